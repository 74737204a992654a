/** Finds the value that belongs to a label: after it, in the next cell, or in the cell below. */
import type { Cell, Row } from '../documents/letter';

/** A value stands close to its label; reading no further keeps long lines cheap. */
const MAX_VALUE_LENGTH = 160;
const MAX_LABEL_TAIL = 24;
const MAX_MATCHES_IN_CELL = 8;
const SEPARATORS = /^[\s:：=#–—]+|^- /;
/** What may follow a label that still ends its cell: a note in brackets, or a few words and a colon. */
const LABEL_TAIL = /^\s*(?:\([^)]*\))?[\s:：.#*]*$|^[^\d.!?]*:$/;

export interface Labelled<Value> {
    value: Value;
    /** The label as it was written, and the text before it in its cell. */
    label: string;
    before: string;
    /** The text that the value was read from. */
    text: string;
    place: 'same-cell' | 'next-cell' | 'below';
    /** The index of the label's row. */
    row: number;
}

/**
 * A pattern for any of the phrases as whole words, in any letter case. A phrase is itself a pattern, so
 * `colou?r` works. Longer phrases are tried first.
 */
export function phrasePattern(phrases: readonly string[]): RegExp {
    const choices = [...new Set(phrases)].sort((one, other) => other.length - one.length).join('|');
    // Unicode classes would be exact, but with the `i` flag they make the search many times slower.
    return new RegExp(`(?<![a-zß-öø-ž])(?:${choices || '(?!)'})(?![a-zß-öø-ž])`, 'i');
}

function cellBelow(rows: Row[], index: number, cell: Cell): Cell | undefined {
    const below = rows[index + 1]?.cells ?? [];
    const isAlone = rows[index]?.cells.length === 1;
    return below.find((other) => other.column === cell.column) ?? (isAlone ? below[0] : undefined);
}

/**
 * Each value that `read` accepts beside a label, in reading order. `read` gets the text that follows the label,
 * without the colon, and should insist that the value stands at or near its start.
 */
export function findLabelled<Value>(
    rows: Row[],
    label: RegExp,
    read: (text: string) => Value | undefined,
): Labelled<Value>[] {
    const found: Labelled<Value>[] = [];
    rows.forEach((row, index) => {
        if (!label.test(row.text)) return;
        row.cells.forEach((cell, position) => {
            let offset = 0;
            for (let count = 0; count < MAX_MATCHES_IN_CELL; count++) {
                const match = label.exec(cell.text.slice(offset));
                if (!match) return;
                const before = cell.text.slice(0, offset + match.index);
                offset += match.index + match[0].length;
                const rest = cell.text.slice(offset, offset + MAX_VALUE_LENGTH);
                const places: [Labelled<Value>['place'], string | undefined][] = [['same-cell', rest]];
                if (rest.length <= MAX_LABEL_TAIL && LABEL_TAIL.test(rest)) {
                    const next = row.cells.slice(position + 1).find((other) => other.text !== ':');
                    places.push(['next-cell', next?.text], ['below', cellBelow(rows, index, cell)?.text]);
                }
                for (const [place, written] of places) {
                    const text = written?.slice(0, MAX_VALUE_LENGTH).replace(SEPARATORS, '');
                    const value = text ? read(text) : undefined;
                    if (!text || value === undefined) continue;
                    found.push({ value, label: match[0], before, text, place, row: index });
                    break;
                }
            }
        });
    });
    return found;
}
