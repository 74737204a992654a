/** Reasons to leave a leg out although it was read. No card is better than one with a wrong time. */
import type { Stop } from '@pfmail/common/booking-facts';
import { daysBetween, momentAt } from '@pfmail/common/time';
import { bookingMatcher, SAYS } from '../../languages/booking-words';
import { fold } from '../../languages/words';
import { isLikelyLength } from '../checks';
import { CURRENCY_SIGN } from '../layout/offers';
import type { Page } from '../layout/page';
import { hasRunningWords, type Mark, orderOf } from '../layout/pieces';
import type { PlacedLeg } from './details';
import { waitlistedAmong } from './waitlist';

const OF_THE_TRIP = bookingMatcher('ownLeg', 'inbound');
const NEARBY_ROWS = 4;
const OFFER_ROWS = 3;
const TOWN_LETTERS = 5;

export function isSamePlace(one: Stop | undefined, other: Stop | undefined): boolean {
    const townOf = (stop: Stop): string => fold(stop.city ?? stop.name).slice(0, TOWN_LETTERS);
    return one !== undefined && other !== undefined && townOf(one) === townOf(other);
}

/** Times that no plane or train could keep are not one leg's, unless labels say so or it stops on the way. */
function isMispaired({ leg, slot: { departure, arrival } }: PlacedLeg, { rows }: Page): boolean {
    if (!arrival || isLikelyLength(leg)) return false;
    if (departure.role === 'start' && arrival.role === 'end' && departure.value < arrival.value) return false;
    const around = rows.slice(Math.max(1, departure.piece.row - NEARBY_ROWS), arrival.piece.row + NEARBY_ROWS);
    return !leg.endLocal || !around.some(({ text }) => SAYS.stopover.test(text));
}

/** Another time that nothing explains stands where the departure might as well be. */
function isContested({ leg, slot: { departure, arrival } }: PlacedLeg, strays: Mark[]): boolean {
    return strays.some((stray) => {
        const rowsAbove = departure.piece.row - stray.piece.row;
        // An arrival before a lone departure is a guest's; two departures running are two journeys mixed up.
        if (!arrival && departure.role && leg.from)
            return stray.role === 'end'
                ? rowsAbove >= 0 && rowsAbove <= NEARBY_ROWS
                : stray.role === 'start' && Math.abs(rowsAbove) === 1;
        if (!arrival) return Math.abs(rowsAbove) <= NEARBY_ROWS;
        if (departure.role) return false;
        const isSpacedAlike = rowsAbove === arrival.piece.row - departure.piece.row;
        // The end of check-in may follow the arrival in a row, but is earlier.
        return !stray.role && isSpacedAlike && (orderOf(stray) < orderOf(arrival) || stray.value > arrival.value);
    });
}

/** The same route twice running, at different times, is a choice or a change that we cannot tell the sides of. */
function isRival({ leg }: PlacedLeg, other: PlacedLeg | undefined): boolean {
    if (!other || !leg.from || leg.startLocal === other.leg.startLocal) return false;
    const isSameRoute = leg.from.name === other.leg.from?.name && leg.to?.name === other.leg.to?.name;
    const daysApart = Math.abs(daysBetween(leg.startLocal.slice(0, 10), other.leg.startLocal.slice(0, 10)));
    return isSameRoute && daysApart <= Number(leg.kind === 'flight');
}

/** Nobody boards before they have landed. A journey summed up above its legs is no such case. */
function startsDuring({ leg }: PlacedLeg, { leg: other }: PlacedLeg, all: PlacedLeg[]): boolean {
    const isSummary = all.some(
        (each) => each.leg.startLocal === other.startLocal && each.leg.endLocal !== other.endLocal,
    );
    const zones = [leg.startZone, other.startZone, other.endZone];
    if (isSummary || !other.endLocal || (leg.kind === 'flight' && !zones.every(Boolean))) return false;
    const [start = 0, from = 0, until = 0] = [leg.startLocal, other.startLocal, other.endLocal].map((clock, index) =>
        momentAt(clock, (zones.every(Boolean) && zones[index]) || 'UTC').getTime(),
    );
    return start > from && start <= until;
}

/** One sender writes all legs alike, so beside numbered or labelled legs, a bare one must join up with another. */
function isApart(placed: PlacedLeg, all: PlacedLeg[]): boolean {
    const isFirm = ({ leg, slot }: PlacedLeg): boolean => Boolean(leg.number ?? slot.departure.role);
    if (isFirm(placed) || !all.some(isFirm)) return false;
    const { from, to, startLocal } = placed.leg;
    if (to?.code && to.code === all[0]?.leg.from?.code) return false;
    return !all.some(
        ({ leg }) =>
            leg !== placed.leg &&
            (leg.startLocal === startLocal ||
                (leg.startLocal < startLocal ? isSamePlace(leg.to, from) : isSamePlace(to, leg.from))),
    );
}

/** Under legs that are laid out, one told in a sentence is news of a route, unless it is called the reader's. */
function isOnlyMentioned({ slot: { departure } }: PlacedLeg, [first]: PlacedLeg[]): boolean {
    const { text } = departure.piece;
    return hasRunningWords(text) && !hasRunningWords(first?.slot.departure.piece.text ?? '') && !OF_THE_TRIP.test(text);
}

function cellsOf({ slot }: PlacedLeg, { rows }: Page): string[] {
    return rows
        .slice(slot.departure.piece.row, slot.last.piece.row + 1)
        .flatMap(({ cells }) => cells.map(({ text }) => text));
}

/** An itinerary may still list a leg that has been replaced. */
function isMarkedCancelled(leg: PlacedLeg, page: Page): boolean {
    return !SAYS.cancelled.test(page.letter.subject) && cellsOf(leg, page).some(SAYS.cancelled.isExactly);
}

/** A walk or a replacement bus is listed like the trains around it. */
function isByOtherMeans(placed: PlacedLeg, page: Page): boolean {
    return cellsOf(placed, page).some((text) => SAYS.otherLeg.find(text)?.start === 0) && !placed.leg.number;
}

/** "Need a return flight?" heads it, and it has a price. */
function isOffered({ slot }: PlacedLeg, { rows }: Page): boolean {
    const { row } = slot.departure.piece;
    const question = rows.slice(0, row).findLastIndex(({ text }) => text.includes('?'));
    if (slot.after < 0 || question < 1 || row - question > OFFER_ROWS) return false;
    return rows.slice(question, slot.last.piece.row + 2).some(({ text }) => CURRENCY_SIGN.test(text));
}

const goesNowhere = ({ leg: { from, to } }: PlacedLeg): boolean => from?.code !== undefined && from.code === to?.code;

/** `times` are all that might have been a leg's. */
export function withoutDoubtful(page: Page, legs: PlacedLeg[], times: Mark[]): PlacedLeg[] {
    const used = new Set(legs.flatMap(({ slot }) => [slot.departure.value, slot.last.value]));
    const strays = times.filter((time) => !used.has(time.value));
    const doubts = [isMarkedCancelled, isByOtherMeans, isOffered, goesNowhere, isMispaired];
    const waitlisted = waitlistedAmong(page, legs);
    const sound = legs.filter(
        (leg) => !waitlisted.includes(leg) && !doubts.some((doubt) => doubt(leg, page)) && !isContested(leg, strays),
    );
    const clashes = (leg: PlacedLeg, index: number): boolean =>
        isRival(leg, sound[index - 1]) ||
        isRival(leg, sound[index + 1]) ||
        sound.some((other) => other !== leg && startsDuring(leg, other, sound));
    return sound.filter((leg, index) => !clashes(leg, index) && !isApart(leg, sound) && !isOnlyMentioned(leg, sound));
}
