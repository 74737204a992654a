/** An itinerary lists a leg on the waiting list just like the confirmed ones beside it. */
import { bookingMatcher, SAYS } from '../../languages/booking-words';
import { agreed } from '../agreed';
import type { Page } from '../layout/page';
import { captionsOf, type Mark, marksIn, type Piece } from '../layout/pieces';
import type { PlacedLeg } from './details';
import { hasNumber } from './numbers';
import { share } from './slots';

const BETWEEN_FIELDS = /[():,|·]| [-–] /;
const UNSURE = bookingMatcher('pending', 'waitlisted');
const REACH = 12;

/** True for "Waitlisted" or "Status: on request", and false for "Confirmed". A meal's or an upgrade's is not the leg's. */
function isWaiting(piece: Piece): boolean | undefined {
    const fields = piece.text.split(BETWEEN_FIELDS).map((field) => field.trim());
    const states = fields.flatMap((field, index) => {
        if (!UNSURE.isExactly(field) && !SAYS.secured.isExactly(field)) return [];
        const labels = index > 0 ? fields.slice(index - 1, index) : captionsOf(piece).map(({ text }) => text);
        if (labels.some(SAYS.extras.test)) return [];
        if (SAYS.secured.isExactly(field)) return false;
        return SAYS.waitlisted.isExactly(field) || labels.some(SAYS.status.isExactly) ? true : [];
    });
    return states[0];
}

/** "ZL 413 is waitlisted." */
function isToldToWait({ leg }: PlacedLeg, { pieces }: Page): boolean {
    const tells = (clause: string): boolean =>
        SAYS.waitlisted.test(clause) &&
        hasNumber(clause, leg.number) &&
        ![SAYS.extras, SAYS.supposing, SAYS.confirmed, SAYS.before].some((words) => words.test(clause));
    return pieces.some(({ text }) => text.split(/[.;,] /).some(tells));
}

/** The only leg whose number is on its row, or else the only one in its block. */
function plainOwnerOf({ row, block }: Piece, legs: PlacedLeg[], { rows }: Page): PlacedLeg | undefined {
    return (
        agreed(legs.filter(({ leg }) => hasNumber(rows[row]?.text ?? '', leg.number))) ??
        agreed(legs.filter(({ slot }) => slot.departure.piece.block === block))
    );
}

export function waitlistedAmong(page: Page, legs: PlacedLeg[]): PlacedLeg[] {
    if (legs.length === 0 || !page.rows.some(({ text }) => UNSURE.test(text))) return [];
    const states: Mark<boolean>[] = marksIn(page.pieces, (piece) => {
        const value = isWaiting(piece);
        return value === undefined ? [] : [{ start: 0, end: piece.text.length, value }];
    });
    const shares = share(
        states,
        legs.map(({ slot }) => slot),
        REACH,
    );
    const statesOf = (leg: PlacedLeg, index: number): Mark<boolean>[] =>
        states.filter((state) => {
            const owner = plainOwnerOf(state.piece, legs, page);
            return owner ? owner === leg : shares[index]?.includes(state);
        });
    // Of several passengers, one may have a place while another waits.
    const isMarked = (own: Mark<boolean>[]): boolean => own.length > 0 && own.every(({ value }) => value);
    return legs.filter((leg, index) => isMarked(statesOf(leg, index)) || isToldToWait(leg, page));
}
