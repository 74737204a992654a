/** A notice of change shows the old times beside the new. This tells which are the old. */
import type { Row } from '../../documents/letter';
import { bookingMatcher, SAYS } from '../../languages/booking-words';
import type { Span } from '../../languages/words';
import { underHeadings } from './headings';
import { isLabelLike, type Mark, MAX_LABEL_LENGTH, type Piece } from './pieces';

export type Age = 'old' | 'new';

const AGE = bookingMatcher('old', 'before', 'new');
const WHAT_CHANGES = bookingMatcher('schedule', 'flight', 'train', 'start', 'end', 'outbound', 'inbound');
const MAX_HEADING_LENGTH = 90;
const NEIGHBOUR_LENGTH = 30;

/** "New departure" and "was 09:15" tell an age; "New York" and "your flight was changed" do not. */
function isLabel(text: string, { start, end }: Span): boolean {
    const after = text.slice(end, end + NEIGHBOUR_LENGTH);
    if (/^(?:$|[:)]| ?\(?\d| [a-z]{2,9}\.?,? \d)/i.test(after)) return true;
    if (SAYS.before.isExactly(text.slice(start, end))) return false;
    const nextWords = /^ (?:\p{Ll}+ )?\S+/u.exec(after)?.[0] ?? '';
    if (WHAT_CHANGES.test(nextWords)) return true;
    const isLowerCase = /^\p{Ll}{5}/u.test(text.slice(start, end));
    return (
        isLowerCase &&
        WHAT_CHANGES.test(/\S+ $/.exec(text.slice(Math.max(0, start - NEIGHBOUR_LENGTH), start))?.[0] ?? '')
    );
}

const ageAt = (text: string, { start, end }: Span): Age => (SAYS.new.isExactly(text.slice(start, end)) ? 'new' : 'old');

/** A heading such as "Previous New" that has lost its columns. */
function agesHeadedBy({ text, previous, row }: Piece): Age[] {
    if (previous?.row === row && !isLabelLike(previous)) return [];
    const labels = AGE.findAll(text);
    const isHeading = labels.length > 1 ? labels[0]?.start === 0 : ageIn(text) !== undefined;
    return isHeading && text.split(' ').length <= 3 * labels.length ? labels.map((label) => ageAt(text, label)) : [];
}

function ageIn(text: string): Age | undefined {
    const label = AGE.findAll(text).findLast((span) => isLabel(text, span));
    return label && ageAt(text, label);
}

/** The age that a heading gives to each piece under it, by index. Nothing is old where nothing is new. */
export function agesOfSections(pieces: Piece[]): (Age | undefined)[] {
    let age: Age | undefined;
    const ages = pieces.map((piece) => {
        const opensRow = piece.previous?.row !== piece.row;
        const isHeading = piece.row > 0 && opensRow && piece.text.length <= MAX_HEADING_LENGTH;
        if (isHeading && !/\d[:.h]\d\d/.test(piece.text)) age = ageIn(piece.text) ?? age;
        return age;
    });
    return ages.includes('new') ? ages : [];
}

function ageBeside(mark: Mark<unknown>, earlier: Mark<unknown> | undefined): Age | undefined {
    const { piece } = mark;
    const inPiece = ageIn(piece.text.slice(earlier?.piece === piece ? earlier.end : 0, mark.start + 1));
    if (inPiece) return inPiece;
    const opening = /^[^:\d]*:/.exec(piece.text)?.[0];
    let age = (opening && ageIn(opening)) || (piece.header && ageIn(piece.header.text));
    for (let left = piece.previous; !age && left?.row === piece.row; left = left.previous) {
        if (left.text.length <= MAX_LABEL_LENGTH) age = ageIn(left.text);
    }
    return age || undefined;
}

/** The first of "moved from 09:15 to 10:30". */
function isMovedFrom(mark: Mark<unknown>, later: Mark<unknown> | undefined): boolean {
    if (later?.piece !== mark.piece) return false;
    const before = mark.piece.text.slice(0, mark.start);
    const sentence = before.slice(before.lastIndexOf('. ') + 1);
    const between = mark.piece.text.slice(mark.end, later.start);
    return (
        SAYS.changed.test(sentence) &&
        SAYS.from.test(sentence.slice(-NEIGHBOUR_LENGTH)) &&
        between.length <= NEIGHBOUR_LENGTH
    );
}

/** "Departure: 14:25" is old when "New departure: 16:05" comes next. */
function isRestatedAsNew(mark: Mark<unknown>, later: Mark<unknown> | undefined, rows: Row[]): boolean {
    const { piece, start, end } = mark;
    if (!later || (later.piece !== piece && later.piece.row - piece.row !== 1)) return false;
    const texts =
        later.piece === piece
            ? [piece.text.slice(0, start), piece.text.slice(end, later.start)]
            : [piece, later.piece].map(({ row }) => rows[row]?.text ?? '');
    return [SAYS.start, SAYS.end].some((label) => texts.every((text) => label.test(text)));
}

/** Gives old marks the role `old`. The marks are of one kind and in reading order. */
export function markOld<Value>(
    marks: Mark<Value>[],
    sections: (Age | undefined)[],
    { rows, pieces }: { rows: Row[]; pieces: Piece[] },
): Mark<Value>[] {
    const inColumns = new Map(
        underHeadings(pieces, marks, agesHeadedBy).flatMap(({ titles, records }) =>
            records.flatMap((record) => record.map((mark, at) => [mark, titles[at]] as const)),
        ),
    );
    const ages = marks.map(
        (mark, index) => inColumns.get(mark) ?? ageBeside(mark, marks[index - 1]) ?? sections[mark.piece.index],
    );
    return marks.map((mark, index) => {
        const isReplaced = !ages[index] && ages[index + 1] === 'new' && isRestatedAsNew(mark, marks[index + 1], rows);
        return ages[index] === 'old' || isReplaced || isMovedFrom(mark, marks[index + 1])
            ? { ...mark, role: 'old' }
            : mark;
    });
}
