/**
 * Text made from a table often loses its columns: the cells run together, drift, or stand one a line. The order of
 * the headings still tells the order of the values, over and over.
 */
import { groupBy, isProse, type Mark, type Piece } from './pieces';

interface Heading<Title> {
    titles: Title[];
    /** The index of its last piece. */
    end: number;
}

const MAX_HEADING_LENGTH = 120;
const MAX_PIECES_BETWEEN_TITLES = 5;
const MAX_TABLE_PIECES = 200;
const MAX_PIECES_TO_FIRST_VALUE = 20;
const FOOTNOTE = /\(\d\)/g;

function findHeadings<Title>(pieces: Piece[], titlesIn: (piece: Piece) => Title[]): Heading<Title>[] {
    const headings: Heading<Title>[] = [];
    let open: Heading<Title> | undefined;
    for (const piece of pieces) {
        const isTitle = piece.row > 0 && piece.text.length <= MAX_HEADING_LENGTH && !isProse(piece);
        if (!isTitle || /\d/.test(piece.text.replace(FOOTNOTE, ''))) open = undefined;
        else if (titlesIn(piece).length > 0) {
            const isSecondLine = !piece.isAlone && piece.row !== pieces[open?.end ?? 0]?.row;
            if (!open || isSecondLine || piece.index - open.end > MAX_PIECES_BETWEEN_TITLES)
                headings.push((open = { titles: [], end: 0 }));
            // A heading in two languages, or of two words that are both labels, is one column.
            const titles = titlesIn(piece).filter((title, index, all) => title !== all[index - 1]);
            Object.assign(open, { titles: [...open.titles, ...titles], end: piece.index });
        }
    }
    return headings.filter(({ titles }) => new Set(titles).size > 1);
}

/** The marks in whole records of a size: rows that have so many, or runs of lines. All are shaped like the first. */
function recordsOf<Value>(marks: Mark<Value>[], size: number): Mark<Value>[][] {
    const rows = [...groupBy(marks, ({ piece }) => piece.row).values()];
    const isStacked = rows[0]?.length === 1 && rows[0][0]?.piece.isAlone;
    const runs = marks.flatMap((_, index) => (index % size === 0 ? [marks.slice(index, index + size)] : []));
    const records = (isStacked ? runs : rows).filter((record) => record.length === size);
    const shapeOf = (record: Mark<Value>[] = []): string =>
        `${(record.at(-1)?.piece.row ?? 0) - (record[0]?.piece.row ?? 0)} ${new Set(record.map(({ piece }) => piece)).size}`;
    const isAlike = (record: Mark<Value>[]): boolean => shapeOf(record) === shapeOf(records[0]);
    const firstUnlike = records.findIndex((record) => !isAlike(record));
    return isStacked && firstUnlike >= 0 ? records.slice(0, firstUnlike) : records.filter(isAlike);
}

/** The marks under each heading of two or more titles, with those titles. */
export function underHeadings<Title, Value>(
    pieces: Piece[],
    marks: Mark<Value>[],
    titlesIn: (piece: Piece) => Title[],
): { titles: Title[]; marks: Mark<Value>[]; records: Mark<Value>[][] }[] {
    const headings = findHeadings(pieces, titlesIn);
    return headings.map(({ titles, end }, index) => {
        const hasOwnLabel = ({ piece }: Mark<Value>): boolean =>
            [piece, piece.previous].some((each) => each && each.index > end && titlesIn(each).length > 0);
        const own = marks.filter(
            (mark) =>
                mark.piece.index > end &&
                mark.piece.index < Math.min(end + MAX_TABLE_PIECES, headings[index + 1]?.end ?? Infinity) &&
                !hasOwnLabel(mark) &&
                !isProse(mark.piece),
        );
        const isRightUnder = (own[0]?.piece.index ?? 0) - end <= MAX_PIECES_TO_FIRST_VALUE;
        return { titles, marks: own, records: isRightUnder ? recordsOf(own, titles.length) : [] };
    });
}
