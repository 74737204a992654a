/** How the bookings of a message make cards, and the legs of a card make journeys. */
import type { LegFacts, Stop } from '@pfmail/common/booking-facts';
import { isLeg, isOver, type Booking } from '@pfmail/common/bookings';
import { DAY_MS, isDay } from '@pfmail/common/time';

export type Leg = Booking & LegFacts;
export type Several<Item> = [Item, ...Item[]];

/** Up to this many legs are all shown, as a simple return is. */
const LEGS_UNFOLDED = 2;

export const townOf = ({ city, name }: Stop): string => city ?? name;

const isSameTown = (one?: Stop, other?: Stop): boolean =>
    Boolean(one && other && (one.name === other.name || townOf(one) === townOf(other)));

/** In order of time. A booking joins the latest group whose last booking it `follows`. */
function grouped<Each extends Booking>(
    bookings: Each[],
    follows: (before: Each, after: Each) => boolean,
): Several<Each>[] {
    const groups: Several<Each>[] = [];
    for (const booking of [...bookings].sort((one, other) => one.start.localeCompare(other.start))) {
        const group = groups.findLast((each) => follows(lastOf(each), booking));
        if (group) group.push(booking);
        else groups.push([booking]);
    }
    return groups;
}

export const lastOf = <Item>(items: Several<Item>): Item => items.at(-1) ?? items[0];

const isSameTrip = (one: Booking, other: Booking): boolean =>
    isLeg(one) && one.kind === other.kind && one.reference === other.reference && one.messageId === other.messageId;

/** The legs of one reference share a card. A stay or a table has its own. */
export const cardsOf = (bookings: Booking[]): Several<Booking>[] => grouped(bookings, isSameTrip);

/** The wait between two legs of one journey. A return on the same day is not a connection. */
export function waitBetween(before: Booking | undefined, after: Booking | undefined): number | undefined {
    if (!before || !after || !isLeg(before) || !isLeg(after)) return undefined;
    if (!before.endLocal || isDay(before.endLocal) || isDay(after.startLocal)) return undefined;
    // Both times are on one station's clock, whose zone may not be known.
    const wait = Date.parse(`${after.startLocal}Z`) - Date.parse(`${before.endLocal}Z`);
    const isConnection = isSameTown(before.to, after.from) && !isSameTown(before.from, after.to);
    return isConnection && wait > 0 && wait < DAY_MS ? wait : undefined;
}

/** Legs that connect are one journey. Anything else is a journey of one. */
export function journeysOf<Each extends Booking>(bookings: Each[]): Several<Each>[] {
    return grouped(bookings, (before, after) => isSameTrip(before, after) && Boolean(waitBetween(before, after)));
}

/** What the traveller needs now. A late leg stays current for a while, unless a connection is waiting. */
export function nextOf(card: Several<Booking>, now: number): Booking {
    const isDone = (booking: Booking, index: number): boolean =>
        isOver(booking, now) || (Boolean(waitBetween(booking, card[index + 1])) && Date.parse(booking.end ?? '') < now);
    return card.find((booking, index) => !isDone(booking, index)) ?? card[0];
}

/** The rest of the next leg's journey is shown, and so is any leg that has news. The others are folded away. */
export function foldsOf(legs: Leg[], next: Leg): { before: Leg[]; shown: Leg[]; after: Leg[] } {
    const first = legs.indexOf(next);
    const journey = journeysOf(legs).find((each) => each.includes(next)) ?? [next];
    const lastWithNews = legs.findLastIndex(({ was, outcome }) => was ?? outcome?.status !== next.outcome?.status);
    const last = Math.max(legs.indexOf(lastOf(journey)), lastWithNews);
    const end = legs.length - first <= LEGS_UNFOLDED ? legs.length : last + 1;
    return { before: legs.slice(0, first), shown: legs.slice(first, end), after: legs.slice(end) };
}
