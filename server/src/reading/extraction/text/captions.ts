/** Finds the cells that may name a figure which has no words of its own: to its left, above it or below it. */
import type { Cell } from '../documents/letter';
import type { Figure } from './figures';
import { isOnlyLinks, type Notice, wordsOf } from './notice';

export interface Caption {
    text: string;
    /** It heads one of a table's columns, so it may name each line's share and not the whole. */
    isHeading: boolean;
}

export interface Place {
    row: number;
    cell: Cell;
}

interface Search {
    notice: Notice;
    kind: Figure['kind'];
    /** The text has a word that names such a figure. */
    names: (text: string) => boolean;
}

const MAX_TABLE_ROWS = 12;
const MAX_LABEL_LENGTH = 40;
const FINISHED_SENTENCE = / .* .*\p{L}{4}[.!]$/u;

const holds = ({ text }: Cell, { notice, kind }: Search): boolean =>
    notice.figuresIn(text).some((figure) => figure.kind === kind);

const isWordless = ({ text }: Cell, { notice }: Search): boolean => !/\p{L}{2}/u.test(wordsOf(text, notice));

function isFigureAlone({ text }: Cell, { notice }: Search): boolean {
    return notice.figuresIn(text).length > 0 && isOnlyLinks(wordsOf(text, notice), notice);
}

/** The cell in the same column, one row up or down. */
function beyond({ row, cell }: Place, step: 1 | -1, { notice: { rows } }: Search): Place | undefined {
    const cells = rows[row + step]?.cells ?? [];
    const upper = step < 0 ? cells : (rows[row]?.cells ?? []);
    const isUnderLine = upper.length === 1 && (step > 0 || rows[row]?.cells[0] === cell);
    const found = cells.find((other) => other.column === cell.column) ?? (isUnderLine ? cells[0] : undefined);
    return found && { row: row + step, cell: found };
}

const cellsAt = ({ row }: Place, { notice }: Search): Cell[] => notice.rows[row]?.cells ?? [];

function toTheLeft(place: Place, search: Search): Caption | undefined {
    const cells = cellsAt(place, search);
    const cell = cells.slice(0, cells.indexOf(place.cell)).findLast((other) => !isWordless(other, search));
    return cell && !holds(cell, search) ? { text: cell.text, isHeading: false } : undefined;
}

/** A label whose own figure stands to its right names nothing else. */
function isFree(place: Place, search: Search): boolean {
    const cells = cellsAt(place, search);
    const next = cells[cells.indexOf(place.cell) + 1];
    const isTaken = next !== undefined && holds(next, search) && isFigureAlone(next, search);
    return !isTaken && !holds(place.cell, search) && !FINISHED_SENTENCE.test(place.cell.text);
}

function above(place: Place, search: Search): Caption | undefined {
    let upper = beyond(place, -1, search);
    while (upper && place.row - upper.row < MAX_TABLE_ROWS && isWordless(upper.cell, search)) {
        const isList = cellsAt(upper, search).length > 1 && cellsAt(place, search).length > 1;
        if (!isList && (holds(upper.cell, search) || !isFigureAlone(upper.cell, search))) return undefined;
        upper = beyond(upper, -1, search);
    }
    if (!upper || !isFree(upper, search)) return undefined;
    return { text: upper.cell.text, isHeading: cellsAt(upper, search).length > 1 };
}

/** Some designs set each figure large with its label beneath. Such a run starts with a figure and ends with a label. */
function beneath(place: Place, search: Search): Caption | undefined {
    // A colon points on to what follows it.
    const isLabel = (label: Place, step: 1 | -1): boolean => {
        const { text } = label.cell;
        const fits = step < 0 || (text.length <= MAX_LABEL_LENGTH && !/[\d:]/.test(text));
        return fits && isFree(label, search) && search.names(text);
    };
    const endsInLabel = (from: Place, step: 1 | -1, pairs = MAX_TABLE_ROWS): boolean => {
        const label = beyond(from, step, search);
        if (!label || !isLabel(label, step)) return false;
        const next = beyond(label, step, search);
        const goesOn = pairs > 0 && next && holds(next.cell, search) && isFigureAlone(next.cell, search);
        return goesOn ? endsInLabel(next, step, pairs - 1) : true;
    };
    const label = endsInLabel(place, 1) && !endsInLabel(place, -1) ? beyond(place, 1, search) : undefined;
    return label && { text: label.cell.text, isHeading: false };
}

/**
 * Text copied out of a table may list all its labels and then all its values. They are paired in order when they are
 * as many; otherwise the value has no caption.
 */
function inStack({ row }: Place, { notice, names }: Search): Caption[] | undefined {
    const lineAt = (index: number): string => {
        const { cells = [], text = '' } = notice.rows[index] ?? {};
        return cells.length === 1 && text.length <= MAX_LABEL_LENGTH ? text : '';
    };
    const isValue = (text: string): boolean =>
        /\d/.test(text) && !/\p{L}{2}.* \p{L}{4}|: /u.test(wordsOf(text, notice));
    const isLabel = (text: string): boolean => /^[^\d.!,]+$/.test(text);
    const countFrom = (start: number, step: number, fits: (text: string) => boolean): number => {
        let count = 0;
        while (count < MAX_TABLE_ROWS && fits(lineAt(start + count * step))) count++;
        return count;
    };
    const first = row - countFrom(row - 1, -1, isValue);
    const count = countFrom(first, 1, isValue);
    if (count < 2 || countFrom(first - 1, -1, isLabel) < 2) return undefined;
    const labels = Array.from({ length: count }, (_, index) => lineAt(first - count + index));
    const fields = countFrom(first - 1, -1, (text) => isLabel(text) && text.endsWith(':'));
    const areKnown = labels.filter(names).length > 1;
    if (fields < 2 && !areKnown) return undefined;
    const text = fields <= count && labels.every(isLabel) ? labels[row - first] : undefined;
    return text ? [{ text, isHeading: false }] : [];
}

/** The likeliest first. */
export function captionsOf(place: Place, search: Search): Caption[] {
    return (
        inStack(place, search) ??
        [toTheLeft(place, search), beneath(place, search) ?? above(place, search)].flatMap((caption) => caption ?? [])
    );
}
