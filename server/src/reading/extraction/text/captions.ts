/** Finds the cells that may name a figure which has no words of its own: to its left, above it or below it. */
import type { Cell } from '../documents/letter';
import { withoutUnits } from './currencies';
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
    /** It has no other words than those, as a button such as "Make a payment" has. */
    onlyNames: (text: string) => boolean;
}

const MAX_TABLE_ROWS = 12;
const MAX_ROWS_APART = 3;
const MAX_LABEL_LENGTH = 40;
const WORDY = /\p{L}{2}.* \p{L}{4}|: /u;
const FINISHED_SENTENCE = /^(?:[^ ]* ){2}.*(?:\p{L}\p{Ll}{3}|\p{Lu}{5})[.!]$/u;

const holds = ({ text }: Pick<Cell, 'text'>, { notice, kind }: Search): boolean =>
    notice.figuresIn(text).some((figure) => figure.kind === kind);

const isWordless = ({ text }: Cell, { notice }: Search): boolean => !/\p{L}{2}/u.test(wordsOf(text, notice));

const isUnit = ({ text }: Cell): boolean => withoutUnits(text) === '';

function isFigureAlone({ text }: Cell, { notice }: Search): boolean {
    return notice.figuresIn(text).length > 0 && isOnlyLinks(wordsOf(text, notice), notice);
}

function isProviso({ text }: Cell, { notice, names }: Search): boolean {
    return text.length <= MAX_LABEL_LENGTH && notice.figuresIn(text).at(-1)?.end === text.length && !names(text);
}

/** The next cell up or down its column. In a PDF, a block at its side may have rows of its own between. */
function beyond({ row, cell }: Place, step: 1 | -1, search: Search): Place | undefined {
    const { rows, source } = search.notice;
    // A figure that is centred beside a label of two lines has a row of its own between them.
    const line = step < 0 && lineAt(row, search) ? lineAt(row - 1, search) : '';
    const reach = search.names(line) && search.onlyNames(line) ? 0 : source === 'html' ? 1 : MAX_ROWS_APART;
    for (let distance = 1; distance <= reach; distance++) {
        const found = rows[row + distance * step]?.cells.find((other) => other.column === cell.column);
        if (found) return { row: row + distance * step, cell: found };
    }
    const cells = rows[row + step]?.cells ?? [];
    const upper = step < 0 ? cells : (rows[row]?.cells ?? []);
    const isUnderLine = upper.length === 1 && (step > 0 || rows[row]?.cells[0] === cell);
    return isUnderLine && cells[0] ? { row: row + step, cell: cells[0] } : undefined;
}

const cellsAt = ({ row }: Place, { notice }: Search): Cell[] => notice.rows[row]?.cells ?? [];

function toTheLeft(place: Place, search: Search): Caption | undefined {
    const cells = cellsAt(place, search);
    const cell = cells.slice(0, cells.indexOf(place.cell)).findLast((other) => !isWordless(other, search));
    const isLabel = cell && !holds(cell, search) && !FINISHED_SENTENCE.test(cell.text);
    return isLabel ? { text: cell.text, isHeading: false } : undefined;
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
        const isOtherFigure = isFigureAlone(upper.cell, search) && !holds(upper.cell, search);
        if (!isList && !isOtherFigure && !isUnit(upper.cell)) return undefined;
        upper = beyond(upper, -1, search);
    }
    if (!upper || !isFree(upper, search)) return undefined;
    const isHeadings = (at: Place): boolean =>
        cellsAt(at, search).length > 2 && !/\d/.test(search.notice.rows[at.row]?.text ?? '');
    const firstLine = beyond(upper, -1, search);
    // "Amount due" may go on in a line such as "after 22 March".
    const goesOn =
        firstLine &&
        (isHeadings(upper) ? isHeadings(firstLine) : isProviso(upper.cell, search) && isFree(firstLine, search));
    const text = goesOn ? `${firstLine.cell.text} ${upper.cell.text}` : upper.cell.text;
    return { text, isHeading: cellsAt(upper, search).length > 1 };
}

/** Some designs set each figure large with its label beneath. Such a run starts with a figure and ends with a label. */
function beneath(place: Place, search: Search): Caption | undefined {
    const endsInLabel = (from: Place, step: 1 | -1, pairs = MAX_TABLE_ROWS): boolean => {
        const label = beyond(from, step, search);
        if (!label || !isFree(label, search) || !search.names(label.cell.text)) return false;
        // A colon points on to what follows it.
        if (label.cell.text.includes(':') || !search.onlyNames(label.cell.text)) return step < 0;
        const next = beyond(label, step, search);
        const goesOn = pairs > 0 && next && isFigureAlone(next.cell, search) && holds(next.cell, search);
        if (!goesOn && step > 0 && next && isUnit(next.cell)) return false;
        return goesOn ? endsInLabel(next, step, pairs - 1) : true;
    };
    const label = endsInLabel(place, 1) && !endsInLabel(place, -1) ? beyond(place, 1, search) : undefined;
    return label && { text: label.cell.text, isHeading: false };
}

/** The text of a row that is one short line, or else nothing. */
function lineAt(index: number, { notice }: Search): string {
    const { cells = [], text = '' } = notice.rows[index] ?? {};
    return cells.length === 1 && text.length <= MAX_LABEL_LENGTH ? text : '';
}

/** The lines that fit, in reading order, going up or down from a row. */
function runFrom(start: number, step: 1 | -1, fits: (text: string) => boolean, search: Search): string[] {
    const lines: string[] = [];
    for (let index = start; lines.length < MAX_TABLE_ROWS && fits(lineAt(index, search)); index += step) {
        lines.push(lineAt(index, search));
    }
    return step < 0 ? lines.reverse() : lines;
}

/** Text copied out of a table may list all its labels and then all its values, which are then paired in order. */
function inStack({ row }: Place, search: Search): string[] | undefined {
    const isValue = (text: string): boolean => /\d/.test(text) && !WORDY.test(wordsOf(text, search.notice));
    const isLabel = (text: string): boolean => /^[^\d,]*(?:[^\d.!,]|\b(?:n[or]|ref|amt)\.)$/i.test(text);
    const offset = runFrom(row - 1, -1, isValue, search).length;
    const values = runFrom(row - offset, 1, isValue, search);
    const labels = runFrom(row - offset - 1, -1, isLabel, search);
    const fields = labels.slice(labels.findLastIndex((text) => !text.endsWith(':')) + 1);
    const stack = fields.length > 1 ? fields : labels.slice(-Math.max(1, values.length));
    if (stack.length < 2) return undefined;

    const known = stack.filter(search.names);
    const hasRivals = values.filter((text) => holds({ text }, search)).length > 1;
    if (!hasRivals && known.length === 1) return known;
    if (fields.length < 2 && known.length < 2) return undefined;
    // A value in words would shift the pairs, and leave one of the figures under a label that is not for it.
    const isInStep = values.every((text, index) => !holds({ text }, search) || search.names(stack[index] ?? ''));
    const isSure = stack.length >= values.length && (isInStep || fields.length > 1 || labels.length === stack.length);
    return isSure ? stack.slice(offset, offset + 1) : [];
}

/** The likeliest first. */
export function captionsOf(place: Place, search: Search): Caption[] {
    return (
        inStack(place, search)?.map((text) => ({ text, isHeading: false })) ??
        [toTheLeft(place, search), beneath(place, search) ?? above(place, search)].flatMap((caption) => caption ?? [])
    );
}
