/** Splits a sheet's cells into sentences. */
import type { Cell, Row } from '../documents/letter';

export interface Sentence {
    text: string;
    /** The index of its row. The subject is row -1. */
    row: number;
    cell?: Cell;
    opensCell?: boolean;
}

const AFTER_WORD = String.raw`[a-zß-ž]{3}[.;]| (?:i[nst]|u[sp]|o[np]|me|[dt]o|a[bfn]|zu)\.|[!?]|[€)]\.`;
const AFTER_FIGURE = String.raw`(?:\d{4}|[$£€]\d{1,3}|[.,:]\d\d|(?:Jan|Feb|Mar|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6} \d\d?|\d May)\.`;
const ABBREVIATION = String.raw`\b(?:[Ii]n[ck]l?|[Ee]x[ck]l?|[az]b?zgl|einschl|ges|gesetzl|[Vv]orauss|approx|acct)\.`;
/** Not the full stop in "7. Mai", "Thu. March 5" or "incl. VAT". */
const SENTENCE_END = new RegExp(`(?<=${AFTER_WORD}|${AFTER_FIGURE}) (?<!${ABBREVIATION} )(?=[A-ZÀ-ÞĄ-Ż¡¿])`);

export function lastSentenceOf(text: string): string {
    return text.split(SENTENCE_END).at(-1) ?? '';
}

function sentencesOf(cell: Cell, row: number, rows: Row[]): Sentence[] {
    // A range of days may break after its dash.
    const rest = /\w [-–]$/.test(cell.text) && rows[row + 1]?.cells.find(({ column }) => column === cell.column);
    const texts = (rest ? `${cell.text} ${rest.text}` : cell.text).split(SENTENCE_END);
    return texts.map((text, index) => ({ text, row, cell, opensCell: index === 0 }));
}

export function sentencesIn(rows: Row[]): Sentence[] {
    return rows.flatMap(({ cells }, row) => cells.flatMap((cell) => sentencesOf(cell, row, rows)));
}
