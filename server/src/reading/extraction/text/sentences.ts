/** Splits a sheet's cells into sentences. */
import type { Cell, Row } from '../documents/letter';
import type { WordMatcher } from '../languages/words';
import type { Figure } from './figures';

export interface Sentence {
    text: string;
    /** The index of its row. The subject is row -1. */
    row: number;
    cell?: Cell;
    opensCell?: boolean;
}

interface Reader {
    figuresIn: (text: string) => Figure[];
    choices: WordMatcher;
}

const MAX_PIECES = 3;
const MAX_PIECE_LENGTH = 80;
const AFTER_WORD = String.raw`[a-zß-ž]{3}[.;]| (?:i[nst]|u[sp]|o[np]|me|[dt]o|a[bfn]|zu)\.|[!?]|[€)]\.`;
const AFTER_FIGURE = String.raw`(?:\d{3}|[$£€/]\d\d?|[.,:]\d\d|\d(?:st|nd|rd|th)|(?:Jan|Feb|Mar|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6} \d\d?|\d May)\.`;
const ABBREVIATION = String.raw`\b(?:[Ii]n[ck]l?|[Ee]x[ck]l?|[az]b?zgl|einschl|ges|gesetzl|[Vv]orauss|approx|acct)\.`;
/** Not the full stop in "7. Mai", "Thu. March 5" or "incl. VAT". */
const SENTENCE_END = new RegExp(`(?<=${AFTER_WORD}|${AFTER_FIGURE}) (?<!${ABBREVIATION} )(?=[A-ZÀ-ÞĄ-Ż¡¿])`);

export function lastSentenceOf(text: string): string {
    return text.split(SENTENCE_END).at(-1) ?? '';
}

/** A day or a range may be set in pieces: "Thursday", "11", "March". They are joined as far as they read as one. */
function withRestOfDay(text: string, pieces: string[], { figuresIn, choices }: Reader): string {
    const [first = '', second] = pieces;
    if (second && choices.isExactly(first)) return `${text} ${first} ${second}`;
    const joinings = pieces.map((_, index) => [text, ...pieces.slice(0, index + 1)].join(' '));
    const isOneDay = (joined: string): boolean =>
        figuresIn(joined).some(
            ({ kind, start, end }) => kind === 'days' && start < text.length && end >= joined.length - 1,
        );
    return joinings.findLast(isOneDay) ?? text;
}

function textOf(cell: Cell, row: number, rows: Row[], reader: Reader): string {
    const { text, column } = cell;
    const last = text.length <= MAX_PIECE_LENGTH ? reader.figuresIn(text).at(-1) : undefined;
    if (last?.kind !== 'days' || last.end < text.length - 2) return text;
    const cells = rows[row]?.cells ?? [];
    const beside = cells.slice(cells.indexOf(cell) + 1).slice(0, MAX_PIECES);
    const below = rows
        .slice(row + 1, row + 1 + MAX_PIECES)
        .flatMap(({ cells }) => cells.filter((other) => other.column === column));
    const joinings = [beside, below].map((pieces) =>
        withRestOfDay(
            text,
            pieces.map((piece) => piece.text),
            reader,
        ),
    );
    return joinings.find((joined) => joined !== text) ?? text;
}

export function sentencesIn(rows: Row[], reader: Reader): Sentence[] {
    return rows.flatMap(({ cells }, row) =>
        cells.flatMap((cell) =>
            textOf(cell, row, rows, reader)
                .split(SENTENCE_END)
                .map((text, index) => ({ text, row, cell, opensCell: index === 0 })),
        ),
    );
}
