import { type PlacedLine, rowsOfPlacedLines, type Span } from './placed-text';
import { type DraftRow, MAX_ROWS, tidy } from './rows';

const MAX_LENGTH = 300_000;
const TAB_WIDTH = 8;
const FULL_LINE = /^[^\s>•-].{46,78}[^.!?:]$/;
const REST_OF_SENTENCE = /^(?!\p{Lu}[^:]{1,32}:\s)[^\s>•-].{0,1000}[.!?:] ?$|^\p{Ll}[\p{Ll} ]{0,80}\. /u;
const QUOTE_MARKS = /^(?: ?>){1,20} ?/;
const LINK = /<?(https?:\/\/[^\s<>)\]]+)>?/g;
/** What is left of a link's brackets, and the stars that stand for bold. */
const DECORATION = /\( *\)|\[ *\]|\*+/g;
/** Tabs, a table's bars, leader dots, or a gap that is more than the two spaces after a sentence. */
const CELL_GAP = /(?:[\t|]|\.{4,}| {3}|(?<![.!?,]) {2})[ \t|]*/g;
const HAS_WORDS = /[\p{L}\p{N}\p{Sc}]/u;

function spansOf(line: string): Span[] {
    const spans: Span[] = [];
    let start = 0;
    let left = 0;
    const addUpTo = (end: number): void => {
        const text = tidy(line.slice(start, end));
        if (HAS_WORDS.test(text)) spans.push({ text, left, right: left + end - start });
        left += end - start;
    };
    for (const gap of line.matchAll(CELL_GAP)) {
        addUpTo(gap.index);
        for (const character of gap[0]) left += character === '\t' ? TAB_WIDTH - (left % TAB_WIDTH) : 1;
        start = gap.index + gap[0].length;
    }
    addUpTo(line.length);
    return spans;
}

/** Prose that runs up to a margin: it has no gaps, and most of its words are in small letters. */
function isFullLine(line: string): boolean {
    if (!FULL_LINE.test(line) || line.search(CELL_GAP) >= 0) return false;
    const words = line.split(' ');
    return words.filter((word) => /^\p{Ll}/u.test(word)).length * 2 >= words.length;
}

/** Makes one line of a sentence that was filled to a margin, wherever in a name or a date it breaks. */
function unfilled(lines: string[]): string[] {
    const joined: string[] = [];
    for (const line of lines.toReversed()) {
        const isBroken = REST_OF_SENTENCE.test(joined.at(-1) ?? '') && isFullLine(line.trimEnd());
        joined.push(isBroken ? `${line.trimEnd()} ${joined.pop()}` : line);
    }
    return joined.reverse();
}

export function layOutPlainText(text: string): { rows: DraftRow[]; links: string[] } {
    const lines: PlacedLine[] = [];
    const links: string[] = [];
    let block = 0;
    const withoutLinks = text.slice(0, MAX_LENGTH).replace(LINK, (_, link: string) => {
        links.push(link);
        return '';
    });
    for (const line of unfilled(withoutLinks.replace(DECORATION, '').split(/\r?\n/, MAX_ROWS))) {
        const spans = spansOf(line.replace(QUOTE_MARKS, ''));
        if (spans.length > 0)
            lines.push({ spans, block, isQuoted: QUOTE_MARKS.test(line), isDelimited: /[\t|]/.test(line) });
        else block++;
    }
    return { rows: rowsOfPlacedLines(lines), links };
}
