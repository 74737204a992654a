/** A sheet as one list of cells in reading order, each knowing where it sits and what stands over it. */
import type { Cell, Row } from '../../documents/letter';
import { rowOf } from '../../documents/rows';
import { bookingMatcher, SAYS } from '../../languages/booking-words';
import type { Span } from '../../languages/words';

export interface Piece {
    text: string;
    row: number;
    column: number;
    block: number;
    /** Its place in reading order. */
    index: number;
    isAlone: boolean;
    /** It is in a row of column headings. */
    isHeader: boolean;
    previous?: Piece;
    next?: Piece;
    /** The heading of its column. */
    header?: Piece;
}

export type Role = 'start' | 'end' | 'other' | 'old';

/** Something recognised in a piece: a time, a day, a place, a number. */
export interface Mark<Value = string> extends Span {
    value: Value;
    piece: Piece;
    role?: Role;
}

export const MAX_LABEL_LENGTH = 40;
const MAX_PIECE_LENGTH = 600;
const ROWS_UNDER_HEADER = 4;
const MAX_TITLE_WORDS = 3;
const MAX_HEADING_LINES = 4;
const MIN_WRAPPED_COLUMNS = 5;
const COLUMN_TITLE = bookingMatcher(
    ...([
        'start',
        'end',
        'from',
        'to',
        'otherTime',
        'otherDay',
        'old',
        'new',
        'schedule',
        'checkIn',
        'checkOut',
    ] as const),
    ...(['flight', 'train', 'terminal', 'gate', 'platform', 'coach', 'seat', 'person', 'columnTitle'] as const),
);

export function isLabelLike({ text }: { text: string }): boolean {
    return text.length <= MAX_LABEL_LENGTH && !/\d/.test(text);
}

/** Less than prose, and more than any field has. */
export function hasRunningWords(text: string): boolean {
    return /(?: \p{Ll}{1,20}){3} /u.test(text);
}

export function isProse({ text }: Piece): boolean {
    return /(?: \p{Ll}+,?){4}/u.test(text) || /\p{Ll}{3}\. \p{Lu}\p{Ll}+ \p{Ll}/u.test(text);
}

function isHeaderRow({ cells }: Row): boolean {
    // The first cell of a table's heading may hold the day.
    if (cells.length < 2 || !cells.slice(1).every(isLabelLike)) return false;
    const titles = cells.filter(
        ({ text }) => COLUMN_TITLE.test(text.replace(/ Airport$/i, '')) && text.split(' ').length <= MAX_TITLE_WORDS,
    );
    return titles.length >= (cells.length > 2 && cells.every(isLabelLike) ? 1 : 2);
}

/** Where an outward and a return journey stand side by side, the column at which the return begins. */
function columnOfReturn({ cells }: Row): number | undefined {
    const [outward, back] = [SAYS.outbound, SAYS.inbound].map((words) =>
        cells.find((cell) => cell.text.length <= MAX_LABEL_LENGTH && words.test(cell.text)),
    );
    const isDeparture = cells.length === 2 && SAYS.start.find(cells[0]?.text ?? '')?.start === 0;
    const first = outward ?? (isDeparture ? cells[0] : undefined);
    return first && back && first.column < back.column ? back.column : undefined;
}

/** Puts side-by-side journeys one after the other. Labels to the left of both are repeated for each. */
function unstack(rows: Row[]): Row[] {
    const result: Row[] = [];
    for (let index = 0; index < rows.length; index++) {
        const heading = rows[index] as Row;
        const split = heading.cells.length > 1 ? columnOfReturn(heading) : undefined;
        let end = index + 1;
        while (split !== undefined && spansColumn(rows[end], split, heading)) end++;
        if (split === undefined || end === index + 1) {
            result.push(heading);
            continue;
        }
        const left = heading.cells.at(-2)?.column ?? 0;
        const sides = [(column: number) => column < split, (column: number) => column >= split || column < left];
        for (const isOnSide of sides) {
            for (const row of rows.slice(index, end)) {
                // Plain text drifts out of line, so as many cells as the heading has go by their order.
                const guide = row.cells.length === heading.cells.length ? heading : row;
                const cells = row.cells.filter((_, at) => isOnSide(guide.cells[at]?.column ?? 0));
                if (cells.length > 0) result.push({ ...row, cells, text: cells.map((cell) => cell.text).join('\t') });
            }
        }
        index = end - 1;
    }
    return result;
}

function spansColumn(row: Row | undefined, split: number, { block, cells }: Row): boolean {
    if (!row) return false;
    const isOnRight = row.cells.map((cell) => cell.column >= split);
    return (
        row.block === block ||
        row.cells.length === cells.length ||
        (isOnRight.includes(true) && isOnRight.includes(false))
    );
}

function headerOver(column: number, headers: Piece[]): Piece | undefined {
    // Cells of a table inside a cell have fractions of its column.
    return headers.findLast((header) => header.column <= column && Math.floor(header.column) === Math.floor(column));
}

/** The further lines of a wide table's heading, which is set apart from the rows under it. */
function wrappedLinesOf(heading: number, rows: Row[]): Row[] {
    const { cells, block } = rows[heading] as Row;
    const lines = rows.slice(heading + 1, heading + MAX_HEADING_LINES + 1).filter((row) => row.block === block);
    const isWrapped =
        cells.length >= MIN_WRAPPED_COLUMNS &&
        lines.length < MAX_HEADING_LINES &&
        lines.every((line) => line.cells.length < cells.length && line.cells.every(isLabelLike)) &&
        lines.some(({ text }) => COLUMN_TITLE.test(text));
    return isWrapped ? lines : [];
}

function withWholeHeadings(rows: Row[]): Row[] {
    const result: Row[] = [];
    for (let index = 0; index < rows.length; index++) {
        const row = rows[index] as Row;
        const lines = isHeaderRow(row) ? wrappedLinesOf(index, rows) : [];
        const parts = [row, ...lines].flatMap(({ cells }) => cells);
        const whole = ({ column }: Cell): Cell => ({
            column,
            text: parts
                .filter((part) => part.column === column)
                .map(({ text }) => text)
                .join(' ')
                .replaceAll('- ', '-'),
        });
        result.push(lines.length > 0 ? rowOf(row.cells.map(whole), row.block, false) : row);
        index += lines.length;
    }
    return result;
}

export function layOut(sheetRows: Row[]): { rows: Row[]; pieces: Piece[] } {
    const rows = unstack(withWholeHeadings(sheetRows));
    const pieces: Piece[] = [];
    let headers: Piece[] = [];
    let blockUnderHeaders = 0;
    for (const [row, { cells, block }] of rows.entries()) {
        const below = row - (headers[0]?.row ?? 0);
        if (below === 1) blockUnderHeaders = block;
        const isUnder = block === blockUnderHeaders || (below <= ROWS_UNDER_HEADER && cells.length === headers.length);
        const isHeader = isHeaderRow(rows[row] as Row);
        for (const { text, column } of cells) {
            pieces.push({
                text: text.slice(0, MAX_PIECE_LENGTH),
                row,
                column,
                block,
                index: pieces.length,
                isAlone: cells.length === 1,
                isHeader,
                previous: pieces.at(-1),
                header: isUnder && !isHeader && cells.length > 1 ? headerOver(column, headers) : undefined,
            });
        }
        if (isHeader) headers = pieces.slice(-cells.length);
    }
    for (const piece of pieces) piece.next = pieces[piece.index + 1];
    return { rows, pieces };
}

/** The pieces that may be this one's label: its column's heading, and the one to its left or alone above it. */
export function captionsOf(piece: Piece): Piece[] {
    const { previous, header } = piece;
    const isBeside = previous && (previous.row === piece.row || previous.isAlone);
    return [header, isBeside && !previous.header ? previous : undefined]
        .filter((each) => each !== undefined)
        .filter(isLabelLike);
}

export function marksIn<Value>(pieces: Piece[], find: (piece: Piece) => (Span & { value: Value })[]): Mark<Value>[] {
    return pieces.flatMap((piece) => find(piece).map(({ start, end, value }) => ({ start, end, value, piece })));
}

export function sentenceBefore({ piece, start }: Mark<unknown>): string {
    return piece.text.slice(0, start).split('. ').at(-1) ?? '';
}

export function sentenceAround(mark: Mark<unknown>): string {
    return `${sentenceBefore(mark)}${mark.piece.text.slice(mark.start).split('. ')[0]}`;
}

/** A number that grows in reading order. */
export function orderOf({ piece, start }: Mark<unknown>): number {
    return piece.index * MAX_PIECE_LENGTH + start;
}

/** How far apart two marks look: under 1 in one cell, from 1 in one row, from 2 in neighbouring rows. */
export function distance(one: Mark<unknown>, other: Mark<unknown>): number {
    const [a, b] = [one.piece, other.piece];
    if (a === b) return Math.min(0.9, Math.max(one.start - other.end, other.start - one.end) / 60);
    if (a.row === b.row) return 0.8 + 0.2 * Math.abs(a.index - b.index);
    const isAligned = a.column === b.column || (a.isAlone && b.isAlone);
    return 0.5 + 1.5 * Math.abs(a.row - b.row) + (isAligned ? 0 : 1) + (a.block === b.block ? 0 : 0.3);
}

export function cheapest<Item>(items: Item[], costOf: (item: Item) => number, limit = Infinity): Item | undefined {
    let best: Item | undefined;
    let lowest = limit;
    for (const item of items) {
        const cost = costOf(item);
        if (cost < lowest) [best, lowest] = [item, cost];
    }
    return best;
}

export function overlaps(one: Span, other: Span): boolean {
    return one.start < other.end && other.start < one.end;
}

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const group = groups.get(keyOf(item)) ?? [];
        groups.set(keyOf(item), group);
        group.push(item);
    }
    return groups;
}

export function groupByPiece<Value>(marks: Mark<Value>[]): Map<Piece, Mark<Value>[]> {
    return groupBy(marks, (mark) => mark.piece);
}

export function above(piece: Piece, pieces: Piece[]): Piece | undefined {
    return pieces
        .slice(Math.max(0, piece.index - 12), piece.index)
        .findLast((each) => each.row > 0 && below(each, pieces) === piece);
}

export function below(piece: Piece, pieces: Piece[]): Piece | undefined {
    const nextRow = pieces.slice(piece.index + 1, piece.index + 12).filter(({ row }) => row === piece.row + 1);
    return (
        nextRow.find(({ column }) => column === piece.column) ??
        (nextRow.length === 1 && piece.isAlone ? nextRow[0] : undefined)
    );
}
