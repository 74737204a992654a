/** Tells from the labels around a mark whether it is a start, an end, or something else, such as a boarding time. */
import { type BookingList, bookingMatcher, SAYS } from '../../languages/booking-words';
import type { Span } from '../../languages/words';
import { isLabelLike, isProse, type Mark, MAX_LABEL_LENGTH, type Piece, type Role, sentenceBefore } from './pieces';

type Label = Span & { role: Role };
export type LabelFinder = (piece: Piece) => Label[];

/** How many characters may stand between a label and its value. */
const REACH = { start: 90, end: 90, other: 45, old: 45 };
const STACKED_REACH_ROWS = 3;
const PAIRING = /^ ?(?:(?:[/&–-]|and) ?.|(?:[Tt]imes? )?\p{Lu})$/u;
const OF_THE_READER = bookingMatcher('yours', 'confirmed', 'party', 'people', 'operatedBy', 'carrierLabel');
const LIST_GAP = 16;
const LAST_WORD_BUT_AN_ARTICLE = /(\S*[^\s.,]) (?:(?:las?|les?|el|il|zum|às) )?$/;
/** "ab" and "an" are labels only right before their value. */
const SHORT_LABEL_LENGTH = 2;

/** Where two lists have a word, the earlier one decides. */
export function labelFinder(lists: (readonly [BookingList, Role])[]): LabelFinder {
    const anyLabel = bookingMatcher('notALabel', ...lists.map(([list]) => list));
    const found = new WeakMap<Piece, Label[]>();
    return (piece) => {
        let labels = found.get(piece);
        if (labels) return labels;
        labels = anyLabel.findAll(piece.text).flatMap((span) => {
            const words = piece.text.slice(span.start, span.end);
            const role = lists.find(([list]) => SAYS[list].isExactly(words))?.[1];
            const opensInCapitals = span.start === 0 && words === words.toUpperCase();
            const isLoose =
                words.length <= SHORT_LABEL_LENGTH &&
                !opensInCapitals &&
                !/^[ :.]*(?:\d|$)/.test(piece.text.slice(span.end));
            const endsCode = words.length <= SHORT_LABEL_LENGTH && /\d/.test(piece.text.charAt(span.start - 1));
            return role && !isLoose && !endsCode ? [{ ...span, role }] : [];
        });
        found.set(piece, labels);
        return labels;
    };
}

/** A heading such as "Departure / Arrival" says nothing of one value; "Duration of the outward trip" does. */
function roleOfCaption(caption: Piece, labelsOf: LabelFinder): Role | undefined {
    const roles = new Set(labelsOf(caption).map((label) => label.role));
    if (roles.has('other')) return 'other';
    return roles.size === 1 ? [...roles][0] : undefined;
}

function roleInPiece(mark: Mark<unknown>, earlier: Mark<unknown> | undefined, labelsOf: LabelFinder): Role | undefined {
    const { piece } = mark;
    const from = earlier?.piece === piece ? earlier.end : 0;
    const labels = labelsOf(piece);
    const label = labels.findLast(({ start, end }) => start >= from && end <= mark.start);
    if (label) {
        const between = piece.text.slice(label.end, mark.start);
        const isInReach = between.length <= REACH[label.role] && !/\p{Ll}{3}[.!?] \p{Lu}/u.test(between);
        return isInReach ? label.role : undefined;
    }
    const [after] = labels;
    const isSuffix =
        after && mark.start === 0 && after.start - mark.end <= 2 && !/\d/.test(piece.text.slice(after.end));
    return isSuffix ? after.role : undefined;
}

function roleInRow(mark: Mark<unknown>, earlier: Mark<unknown> | undefined, labelsOf: LabelFinder): Role | undefined {
    const { row } = mark.piece;
    for (let left = mark.piece.previous; left?.row === row && left !== earlier?.piece; left = left.previous) {
        const [label] = labelsOf(left);
        if (!label || (label.start > 0 && left.text.length > MAX_LABEL_LENGTH)) continue;
        const role = roleOfCaption(left, labelsOf);
        // "Duration: 2h 15m" has its value already.
        const isSpent = role === 'other' && (left !== mark.piece.previous || !isLabelLike(left));
        return isSpent ? undefined : role;
    }
    return undefined;
}

/** A wrapped line may leave a label behind: "Tue 6 Apr, arrival:". */
function roleOnLineAbove({ piece: { previous }, start }: Mark<unknown>, labelsOf: LabelFinder): Role | undefined {
    const label =
        start === 0 && previous?.isAlone && previous.text.endsWith(':') ? labelsOf(previous).at(-1) : undefined;
    return label && label.start > 0 && label.end === (previous?.text.length ?? 0) - 1 ? label.role : undefined;
}

/** A timeline has the time first, and what happens then in the next cell. */
function roleAfter({ piece, start, end }: Mark<unknown>, labelsOf: LabelFinder): Role | undefined {
    const { next, row } = piece;
    const isWholeRow = piece.previous?.row !== row && next?.row === row && next.next?.row !== row;
    return isWholeRow && end - start === piece.text.length && isLabelLike(next)
        ? roleOfCaption(next, labelsOf)
        : undefined;
}

function followsValue({ previous, row }: Piece): boolean {
    return previous?.row === row && (!isLabelLike(previous) || followsValue(previous));
}

/** The labels that stand on lines of their own between the earlier mark and this one. */
function labelsAbove(mark: Mark<unknown>, earlier: Mark<unknown> | undefined, labelsOf: LabelFinder): Piece[] {
    const labels: Piece[] = [];
    let { row } = mark.piece;
    for (let above = mark.piece.previous; above && above !== earlier?.piece; above = above.previous) {
        if (above.row === 0 || row - above.row > (labels.length > 0 ? 1 : STACKED_REACH_ROWS)) break;
        // A label that ends a row may have had its value wrapped to the next.
        const endsRow =
            above === mark.piece.previous &&
            above.row < mark.piece.row &&
            !above.isHeader &&
            (mark.piece.isAlone || followsValue(above));
        if (!(above.isAlone || endsRow) || /\d/.test(above.text) || isProse(above) || labelsOf(above).length === 0)
            continue;
        // "Your trip is booked" is a headline.
        const isOneLabel =
            isLabelLike(above) &&
            (above.text.split(' ').length <= 2 || labelsOf(above)[0]?.start === 0 || above.text.endsWith(':'));
        if (!isOneLabel && labelsOf(above).length === 1) continue;
        labels.unshift(above);
        row = above.row;
    }
    return labels;
}

/** "Check-in / check-out: 3 May - 5 May" labels this mark and the next. */
function followsBothLabels(mark: Mark<unknown>, labelsOf: LabelFinder): Label[] | undefined {
    const caption = mark.start === 0 ? mark.piece.previous : mark.piece;
    const labels = caption ? labelsOf(caption).filter(({ end }) => caption !== mark.piece || end <= mark.start) : [];
    const [first, second] = labels.slice(-2);
    const isPair = first && second && first.role !== second.role;
    return isPair && PAIRING.test(caption?.text.slice(first.end, second.start + 1) ?? '') ? [first, second] : undefined;
}

/** Gives each mark its role. The marks are of one kind and in reading order. */
export function withRoles<Value>(marks: Mark<Value>[], labelsOf: LabelFinder): Mark<Value>[] {
    const result = marks.map((mark, index) => {
        const earlier = marks[index - 1];
        const { header } = mark.piece;
        const isFirstInPiece = earlier?.piece !== mark.piece;
        const fromHeader = header && roleOfCaption(header, labelsOf);
        const isStackedUnderHeader = earlier?.piece.header === header && earlier?.piece.row !== mark.piece.row;
        const role =
            mark.role ??
            roleInPiece(mark, earlier, labelsOf) ??
            (isFirstInPiece ? roleInRow(mark, earlier?.role === 'old' ? undefined : earlier, labelsOf) : undefined) ??
            (earlier?.piece === mark.piece.previous ? roleOnLineAbove(mark, labelsOf) : undefined) ??
            (header ? undefined : roleAfter(mark, labelsOf)) ??
            (fromHeader === 'other' || (isFirstInPiece && !isStackedUnderHeader) ? fromHeader : undefined);
        return { ...mark, role };
    });
    for (const [index, mark] of result.entries()) {
        const [earlier, later] = [result[index - 1], result[index + 1]];
        const isFirstOfTwo =
            earlier?.piece !== mark.piece && later?.piece.row === mark.piece.row && mark.role !== 'old';
        const both = isFirstOfTwo && followsBothLabels(mark, labelsOf);
        if (both && !roleInPiece(later, mark, labelsOf)) [mark.role, later.role] = both.map(({ role }) => role);
        if (mark.role) continue;
        if (earlier?.piece === mark.piece) {
            // The rest of "open 08:00 - 20:00".
            if (earlier.role === 'other' && mark.start - earlier.end <= LIST_GAP) mark.role = 'other';
            continue;
        }
        const labels = labelsAbove(mark, earlier, labelsOf);
        // A table that lost its columns has all its labels first, then all its values.
        const roles = labels
            .flatMap((label) => labelsOf(label).map(({ role }) => role))
            .filter((role, at, all) => role !== all[at - 1]);
        const run = result.slice(index, index + roles.length);
        const isBare = (each: Mark<Value>, at: number): boolean =>
            !each.role &&
            (at === 0 || each.piece === run[at - 1]?.piece || labelsAbove(each, run[at - 1], labelsOf).length === 0);
        if (roles.length > 1 && run.length === roles.length && run.every(isBare)) {
            run.forEach((each, at) => (each.role = roles[at]));
            continue;
        }
        const label = labels.at(-1);
        const role = label && roleOfCaption(label, labelsOf);
        if (role !== 'other' || label === mark.piece.previous) mark.role = role;
    }
    return result;
}

/** "Trains leave at 09:30" is nobody's booking. */
export function isGeneralTalk(mark: Mark<unknown>): boolean {
    const sentence = sentenceBefore(mark);
    // With a capital inside a sentence, it is part of a company's name.
    const isWord = (word: Span): boolean => word.start === 0 || /^\p{Ll}/u.test(sentence.slice(word.start));
    return (
        / \p{Ll}{2}/u.test(sentence) && SAYS.generalTalk.findAll(sentence).some(isWord) && !OF_THE_READER.test(sentence)
    );
}

/** A deadline: "by Friday", "until 22:00". */
export function followsUntil({ piece, start }: Mark<unknown>): boolean {
    // At the start of a cell, the Polish "do" is more often the Dutch Thursday.
    if (start <= SHORT_LABEL_LENGTH + 1) return false;
    const before = piece.text.slice(Math.max(0, start - MAX_LABEL_LENGTH), start);
    return SAYS.until.isExactly(LAST_WORD_BUT_AN_ARTICLE.exec(before)?.[1] ?? '');
}
