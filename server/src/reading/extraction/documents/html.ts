/** Lays HTML out as the rows and cells that a reader sees. */
import { type Element, type HtmlNode, type HtmlTree, oncePerTag, type Tag } from '../../html-tree';
import type { Cell } from './letter';
import { type DraftRow, MAX_CELLS_IN_ROW, MAX_ROWS, rowOf, tidy } from './rows';

const MAX_DEPTH = 200;
const MAX_LINKS = 300;
const MAX_LINE_LENGTH = 10_000;
/** A lone cell of more lines than this frames the page; it is not a value in a column. */
const MAX_VALUE_LINES = 4;

const UNSEEN = new Set(['script', 'style', 'title', 'template', 'svg', 'select', 'xml']);
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const PARAGRAPHS = new Set(['p', 'table', 'blockquote', 'ul', 'ol', 'dl', 'hr', 'pre', 'section', ...HEADINGS]);
const LINES = new Set(['div', 'li', 'dt', 'dd', 'td', 'th', 'center', 'address', 'caption', 'header', 'footer']);

/** Nearly every element of a newsletter has a style, and few of them matter here. */
const STYLE_OF_NOTE = /display|visibility|opacity|line-through/i;
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden|(?:^|[;\s])opacity\s*:\s*0\s*(?:[;!]|$)/i;
const BLOCK_STYLE = /display\s*:\s*block/i;
const STRUCK_STYLE = /line-through/i;
const STARTS_AS_VALUE = /^(?:\d|[A-Z][A-Za-z]{0,8}[ -]?\d)/;

/** How an element stands among its neighbours. */
type Display = 'none' | 'inline' | 'line' | 'paragraph';

interface Page {
    rows: DraftRow[];
    links: string[];
    block: number;
    /** The line being written. */
    line: string;
    displayOf(tag: Tag): Display;
}

interface Setting {
    depth: number;
    isQuoted: boolean;
    keepsLineBreaks: boolean;
}

export function layOutHtml(tree: HtmlTree): { rows: DraftRow[]; links: string[] } {
    const page: Page = { rows: [], links: [], block: 0, line: '', displayOf: oncePerTag(displayOf) };
    const setting = { depth: 0, isQuoted: false, keepsLineBreaks: false };
    writeNodes(tree.children, page, setting);
    endLine(page, setting);
    return { rows: page.rows, links: page.links };
}

/** Says whether there was anything on the line. */
function endLine(page: Page, setting: Setting): boolean {
    const text = page.line && tidy(page.line);
    if (text) page.rows.push(rowOf([{ text, column: 0 }], page.block, setting.isQuoted));
    page.line = '';
    return text !== '';
}

function breakLine(page: Page, setting: Setting): void {
    if (!endLine(page, setting)) page.block++;
}

function writeText(text: string, page: Page): void {
    const isBlank = text.trim() === '';
    if ((isBlank && !page.line) || page.line.length > MAX_LINE_LENGTH) return;
    // A stylesheet may be all that sets a label apart from its value.
    if (page.line && STARTS_AS_VALUE.test(text) && /[a-z]{2}/.test(page.line.slice(-2))) page.line += ' ';
    page.line += isBlank ? ' ' : text;
}

function writeNodes(nodes: HtmlNode[], page: Page, setting: Setting): void {
    for (const node of nodes) {
        if (page.rows.length >= MAX_ROWS) return;
        if (typeof node !== 'string') writeElement(node, page, setting);
        else if (!setting.keepsLineBreaks) writeText(node, page);
        else {
            node.split('\n', MAX_ROWS).forEach((line, index) => {
                if (index > 0) breakLine(page, setting);
                writeText(line, page);
            });
        }
    }
}

/** A struck-out price or day has been replaced, so it counts as unseen. */
function isUnseen({ name, attribs }: Tag, style: string): boolean {
    if (UNSEEN.has(name) || name === 's' || name === 'del' || name === 'strike' || 'hidden' in attribs) return true;
    return style !== '' && (HIDDEN_STYLE.test(style) || STRUCK_STYLE.test(style));
}

function displayOf(tag: Tag): Display {
    const { name, attribs } = tag;
    const style = attribs.style && STYLE_OF_NOTE.test(attribs.style) ? attribs.style : '';
    if (isUnseen(tag, style)) return 'none';
    if (PARAGRAPHS.has(name)) return 'paragraph';
    return name === 'tr' || LINES.has(name) || BLOCK_STYLE.test(style) ? 'line' : 'inline';
}

/** $42⁵⁰ would otherwise run together as $4250. */
function isRaisedCents({ children: [child] }: Element, { line }: Page): boolean {
    return typeof child === 'string' && /^\d\d$/.test(child) && /\p{Sc} ?[\d,]+$/u.test(line.slice(-12));
}

function isQuote({ name, attribs }: Tag): boolean {
    return name === 'blockquote' && (attribs.type === 'cite' || (attribs.class?.includes('quote') ?? false));
}

function writeElement(element: Element, page: Page, outer: Setting): void {
    const { name, attribs } = element.tag;
    const display = page.displayOf(element.tag);
    if (outer.depth > MAX_DEPTH || display === 'none') return;
    if (name === 'br') return breakLine(page, outer);
    if (name === 'sup' && isRaisedCents(element, page)) page.line += '.';
    if (name === 'a' && attribs.href && page.links.length < MAX_LINKS) page.links.push(attribs.href);

    const setting = {
        depth: outer.depth + 1,
        isQuoted: outer.isQuoted || isQuote(element.tag),
        keepsLineBreaks: outer.keepsLineBreaks || name === 'pre',
    };
    if (display === 'inline') return writeNodes(element.children, page, setting);
    endLine(page, outer);
    if (display === 'paragraph') page.block++;
    if (name === 'tr') writeTableRow(element, page, setting);
    else writeNodes(element.children, page, setting);
    endLine(page, setting);
    if (display === 'paragraph') page.block++;
}

interface Column {
    index: number;
    firstRow: number;
    rowCount: number;
}

/** Writes the cells one after another, then sets them side by side. */
function writeTableRow(tableRow: Element, page: Page, setting: Setting): void {
    const { block } = page;
    const columns: Column[] = [];
    let index = 0;
    for (const child of tableRow.children) {
        if (typeof child === 'string') continue;
        const firstRow = page.rows.length;
        writeNodes([child], page, setting);
        endLine(page, setting);
        if (page.rows.length > firstRow) columns.push({ index, firstRow, rowCount: page.rows.length - firstRow });
        index += Number(child.tag.attribs.colspan) || 1;
    }
    const [first] = columns;
    if (!first || columns.length > MAX_CELLS_IN_ROW) return;
    if (columns.length === 1 && (first.index === 0 || first.rowCount > MAX_VALUE_LINES)) return;

    const written = page.rows.splice(first.firstRow);
    const lines: Cell[][] = [];
    for (const column of columns) {
        for (let line = 0; line < column.rowCount; line++) {
            const cells = written[column.firstRow - first.firstRow + line]?.cells ?? [];
            // Columns of a table inside this cell keep their order, as fractions of its own column.
            const placed = cells.map((cell) => ({
                text: cell.text,
                column: column.index + cell.column / MAX_CELLS_IN_ROW,
            }));
            (lines[line] ??= []).push(...placed);
        }
    }
    lines.forEach((cells, line) => {
        const rowBlock = columns.length === 1 ? (written[line]?.block ?? block) : block;
        page.rows.push(rowOf(cells.slice(0, MAX_CELLS_IN_ROW), rowBlock, written[line]?.isQuoted ?? false));
    });
    if (columns.length > 1) page.block = block;
}
