/** Turns text that only has positions, as in a plain message or a PDF, into rows and columns. */
import type { Cell } from './letter';
import { type DraftRow, MAX_CELLS_IN_ROW, rowOf } from './rows';

export interface Span {
    text: string;
    left: number;
    right: number;
}

export interface PlacedLine {
    spans: Span[];
    block: number;
    isQuoted: boolean;
    /** Tabs or bars divide its cells, so their order tells their columns and their positions do not. */
    isDelimited?: boolean;
}

/** A shorter line ended because its author ended it. */
const MIN_WRAPPED_LENGTH = 55;
const MAX_PARAGRAPH_LENGTH = 1500;
const MAX_LINES_BETWEEN = 2;
/** Prose in a narrow column breaks between two words in small letters. */
const NARROW_PROSE = /^(?:\S+ ){4,}\p{Ll}+\n\p{Ll}+[ .,]/u;
const STARTS_A_FIELD = /^(?:[^:]{1,32}:(?:\s|$)|[-*•>] )/;
const ENDS_MID_SENTENCE = /(?:(?:^| )\p{Ll}+|,)$/u;
const SPLIT_TIME = /\d:\d\d\n(?:[AP]M|pm|[ap]\.m\.)[ ,.]/;
const STARTS_WITH_TIME = /^\d\d?:\d\d/;
const ENDS_WITH_PREPOSITION = /(?: \p{Ll}{1,6}|between|,|\d{4})$/u;
const STARTS_MID_SENTENCE = /^[\p{Ll}\p{Sc}\d(]/u;

/** A table's headings that have run together: words only, and most with a capital. */
function isRowOfTitles(text: string): boolean {
    const words = text.split(' ');
    return !/[\d,:]/.test(text) && words.filter((word) => /^\p{Ll}/u.test(word)).length < words.length / 4;
}

function isWrapped(above: PlacedLine, line: PlacedLine): boolean {
    if (above.spans.length !== 1 || line.spans.length !== 1) return false;
    if (above.block !== line.block || above.isQuoted !== line.isQuoted) return false;
    const start = above.spans[0]?.text ?? '';
    const rest = line.spans[0]?.text ?? '';
    if (STARTS_A_FIELD.test(rest)) return false;
    if (SPLIT_TIME.test(`${start.slice(-5)}\n${rest.slice(0, 5)}`)) return true;
    if (start.length < MIN_WRAPPED_LENGTH) return NARROW_PROSE.test(`${start}\n${rest}`);
    if (STARTS_WITH_TIME.test(rest)) return ENDS_WITH_PREPOSITION.test(start.slice(-30));
    return (
        (STARTS_MID_SENTENCE.test(rest) && !(/^\d/.test(rest) && isRowOfTitles(start))) ||
        ENDS_MID_SENTENCE.test(start.slice(-30))
    );
}

function overlap(one: Span, other: Span): number {
    return Math.min(one.right, other.right) - Math.max(one.left, other.left);
}

function mostOverlapping(span: Span, others: Span[]): Span | undefined {
    let best: Span | undefined;
    for (const other of others) {
        if (overlap(span, other) > (best ? overlap(span, best) : 0)) best = other;
    }
    return best;
}

/** The span that this one stands under. A block at its side may have put lines of its own between them. */
function spanOver(span: Span, line: PlacedLine, linesAbove: PlacedLine[]): Span | undefined {
    const nearest = linesAbove.at(-1)?.spans ?? [];
    if (nearest.length === line.spans.length) {
        // Headings may be centred over values that are not.
        const isOffset = nearest.length > 2 && line.spans.some((each) => !mostOverlapping(each, nearest));
        if (line.isDelimited || isOffset) return nearest[line.spans.indexOf(span)];
    }
    const over = linesAbove.map(({ spans }) => mostOverlapping(span, spans)).findLast(Boolean);
    return over && mostOverlapping(over, line.spans) === span ? over : undefined;
}

export function rowsOfPlacedLines(allLines: PlacedLine[]): DraftRow[] {
    const lines = allLines.map((line) => ({ ...line, spans: line.spans.slice(0, MAX_CELLS_IN_ROW) }));
    const rows: DraftRow[] = [];
    const columns = new Map<Span | undefined, number>();
    let columnCount = 0;
    for (const [index, line] of lines.entries()) {
        const linesAbove = lines.slice(Math.max(0, index - MAX_LINES_BETWEEN - 1), index);
        const above = linesAbove.at(-1);
        const cells: Cell[] = [];
        for (const span of line.spans) {
            const shared = columns.get(spanOver(span, line, linesAbove));
            const column =
                shared === undefined || cells.some((cell) => cell.column === shared) ? columnCount++ : shared;
            columns.set(span, column);
            cells.push({ text: span.text, column });
        }
        const last = rows.at(-1);
        if (last && above && last.text.length < MAX_PARAGRAPH_LENGTH && isWrapped(above, line)) {
            const joined = cells.map((cell) => ({ ...cell, text: `${last.text} ${cell.text}` }));
            rows[rows.length - 1] = rowOf(joined, line.block, line.isQuoted);
        } else rows.push(rowOf(cells, line.block, line.isQuoted));
    }
    return rows;
}
