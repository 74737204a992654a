/** Finds values such as "Gate B12" by their labels, and tells a leg's own from those in small print. */
import { type BookingList, SAYS } from '../../languages/booking-words';
import { captionsOf, hasRunningWords, isProse, type Mark, marksIn, type Piece, sentenceBefore } from '../layout/pieces';

const MAX_DETAILS = 200;
/** Running words lead up to the label, as in "The buffet is in". */
const RUNS_UP_TO_LABEL = /\p{L},? \p{Ll}{1,12} $/u;

export function findDetails(pieces: Piece[], list: BookingList, pattern: RegExp): Mark[] {
    const marks = marksIn(pieces, (piece) => {
        const { text } = piece;
        const inline = SAYS[list].findAll(text).flatMap(({ start, end }) => {
            const [match, value] = pattern.exec(text.slice(end)) ?? [];
            const isInsideCode = /\d/.test(text.charAt(start - 1));
            const isCount = isProse(piece) && /^\d \p{Ll}{3,}s\b/u.test(text.slice(end + (match?.length ?? 0) - 1));
            return match && value && !isInsideCode && !isCount ? [{ start, end: end + match.length, value }] : [];
        });
        if (inline.length > 0) return inline;
        const [match, value] = pattern.exec(text) ?? [];
        const isCaptioned = (caption: Piece): boolean =>
            SAYS[list].find(caption.text)?.end === caption.text.replace(/[:. ]+$/, '').length;
        return value && match === text && captionsOf(piece).some(isCaptioned)
            ? [{ start: 0, end: text.length, value }]
            : [];
    });
    return marks.slice(0, MAX_DETAILS);
}

/** The words that name a mark: its captions when it is a bare value, or else its own text. */
export function labelOf({ piece, start, end, value }: Mark): string {
    const captions = end - start === value.length ? captionsOf(piece) : [];
    return [...captions.map(({ text }) => text), piece.text.slice(Math.max(0, start - 12), end)].join(' ');
}

/**
 * A field counts unless it is marked as old. A sentence counts when it is about the reader's leg, and does not tell of
 * a move from one value to another. `ofLegs` are the pieces with the legs' times and places.
 */
export function isCurrentDetail(mark: Mark, ofLegs: Set<Piece | undefined>): boolean {
    if (SAYS.old.test(labelOf(mark))) return false;
    const lead = sentenceBefore(mark);
    if (!RUNS_UP_TO_LABEL.test(lead) && !hasRunningWords(lead)) return true;
    const isMovedFrom = SAYS.changed.test(lead) && SAYS.from.isExactly(lead.split(' ').at(-2) ?? '');
    return !isMovedFrom && (ofLegs.has(mark.piece) || (SAYS.ownLeg.test(lead) && !SAYS.proviso.test(lead)));
}
