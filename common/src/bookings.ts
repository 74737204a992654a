import { array, boolean, object, string } from 'yup';
import type { Instant } from './api';
import type { BookingFacts, LegFacts } from './booking-facts';
import { HOUR_MS, momentAt } from './time';

export const MAX_BOOKINGS_A_MESSAGE = 40;
/** A booking stays current this long after its end, since flights run late and dinners run long. */
const GRACE_MS = 3 * HOUR_MS;

export type ChangeableDetail =
    | 'startLocal'
    | 'endLocal'
    | 'number'
    | 'from'
    | 'to'
    | 'terminal'
    | 'gate'
    | 'platform'
    | 'coach'
    | 'seats'
    | 'guests'
    | 'room'
    | 'partySize';

/** The earlier value of each detail that has changed. */
export type FormerDetails = Partial<Record<ChangeableDetail, string>>;

/** One leg, stay or table. */
export type Booking = BookingFacts & {
    id: string;
    messageId: string;
    title: string;
    /** Where the place's zone is not known, the user's is assumed. Cards show `startLocal` and `endLocal`. */
    start: Instant;
    end?: Instant;
    place?: string;
    isHidden: boolean;
    isInCalendar: boolean;
    was?: FormerDetails;
    /** What a newer message has done to it. */
    outcome?: { status: 'changed' | 'cancelled'; messageId: string };
    /** Earlier messages about it, one of which may hold the ticket. */
    earlierMessageIds: string[];
};

export const bookingChoiceSchema = object({
    ids: array(string().required()).min(1).max(MAX_BOOKINGS_A_MESSAGE).required(),
});
export const bookingHidingSchema = bookingChoiceSchema.shape({ isHidden: boolean().required() });

export function isLeg<Facts extends BookingFacts>(facts: Facts): facts is Facts & LegFacts {
    return facts.kind === 'flight' || facts.kind === 'train';
}

export function isOver({ start, end, endLocal, startLocal }: Booking, now: number): boolean {
    const lastsAllDay = !(endLocal ?? startLocal).includes('T');
    return Date.parse(end ?? start) + (lastsAllDay ? 24 * HOUR_MS : GRACE_MS) < now;
}

/** The zones that its times are read in: an unknown end takes the other end's, and then the user's. */
export function zonesOf({ startZone, endZone }: BookingFacts, userZone: string): [string, string] {
    return [startZone ?? endZone ?? userZone, endZone ?? startZone ?? userZone];
}

export function momentsOf(facts: BookingFacts, userZone: string): [Date, Date | undefined] {
    const [startZone, endZone] = zonesOf(facts, userZone);
    return [momentAt(facts.startLocal, startZone), facts.endLocal ? momentAt(facts.endLocal, endZone) : undefined];
}
