/** Finds the value that belongs to a label: after it, in the next cell, or in the cell below. */
import type { Cell, Row } from '../documents/letter';
import type { WordMatcher } from '../languages/words';

/** A value stands close to its label; reading no further keeps long lines cheap. */
const MAX_VALUE_LENGTH = 160;
const MAX_TAIL_LENGTH = 48;
const MAX_LABELS_IN_CELL = 8;
const SEPARATORS = /^(?:[\s:：=#–—]|- )+/;
const USUAL_TAIL = /^\s*(?:\([^)]*\))?[\s:：.#*]*$|^[^\d.!?]*:$/;

export interface Labelled<Value> {
    value: Value;
    /** The label as it was written, and the text on each side of it in its cell. */
    label: string;
    before: string;
    after: string;
    /** The text that the value was read from. */
    text: string;
    place: 'same-cell' | 'next-cell' | 'below';
    /** The index of the label's row. */
    row: number;
}

function cellBelow(rows: Row[], index: number, cell: Cell): Cell | undefined {
    const below = rows[index + 1]?.cells ?? [];
    const isAlone = rows[index]?.cells.length === 1;
    return below.find((other) => other.column === cell.column) ?? (isAlone ? below[0] : undefined);
}

/** Text copied out of a table may list all its labels and then all its values, so the first value is not the last label's. */
function endsStackOfLabels(rows: Row[], index: number, read: (text: string) => unknown): boolean {
    const isBareLabel = (row: Row | undefined): boolean => row?.cells.length === 1 && row.text.endsWith(':');
    const secondValue = rows[index + 2]?.text.slice(0, MAX_VALUE_LENGTH) ?? '';
    return isBareLabel(rows[index]) && isBareLabel(rows[index - 1]) && read(secondValue) !== undefined;
}

/**
 * Each value that `read` accepts beside a label, in reading order. `read` gets the text that follows the label,
 * without the colon, and should insist that the value stands at or near its start.
 *
 * Other cells are tried only when the label ends its own, but for a tail: usually a note in brackets, or a few
 * words and a colon.
 */
export function findLabelled<Value>(
    rows: Row[],
    labels: WordMatcher,
    read: (text: string) => Value | undefined,
    isTail: (after: string) => boolean = (after) => USUAL_TAIL.test(after),
): Labelled<Value>[] {
    const found: Labelled<Value>[] = [];
    rows.forEach((row, index) => {
        if (!labels.test(row.text)) return;
        row.cells.forEach((cell, position) => {
            for (const { start, end } of labels.findAll(cell.text).slice(0, MAX_LABELS_IN_CELL)) {
                const after = cell.text.slice(end, end + MAX_VALUE_LENGTH);
                const places: [Labelled<Value>['place'], string | undefined][] = [['same-cell', after]];
                if (after.length <= MAX_TAIL_LENGTH && isTail(after)) {
                    const next = row.cells.slice(position + 1).find((other) => other.text !== ':');
                    places.push(['next-cell', next?.text]);
                    if (!endsStackOfLabels(rows, index, read))
                        places.push(['below', cellBelow(rows, index, cell)?.text]);
                }
                for (const [place, written] of places) {
                    const text = written?.slice(0, MAX_VALUE_LENGTH).replace(SEPARATORS, '');
                    const value = text ? read(text) : undefined;
                    if (!text || value === undefined) continue;
                    const [before, label] = [cell.text.slice(0, start), cell.text.slice(start, end)];
                    found.push({ value, label, before, after, text, place, row: index });
                    break;
                }
            }
        });
    });
    return found;
}
