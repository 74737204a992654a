/** The last step: drops what is implausible and keeps the booking. */
import type { WallClock } from '@pfmail/common/api';
import type { BookingFacts, LegFacts } from '@pfmail/common/booking-facts';
import { isLeg } from '@pfmail/common/bookings';
import { addDays, DAY_MS, daysBetween, HOUR_MS, momentAt } from '@pfmail/common/time';
import { kilometresBetween } from '../airports/towns';
import { endsOf, zoneOfAddress } from '../airports/zones';

const LONGEST_MS = { flight: 2 * DAY_MS, train: 4 * DAY_MS, hotel: 366 * DAY_MS, restaurant: 12 * HOUR_MS };
/** Generous bounds on how long a direct leg takes, in kilometres an hour and hours spent not moving. */
const PACE = {
    flight: { fastest: 1700, slowest: 450, idleHours: 2.5, usualMostHours: 19 },
    train: { fastest: 450, slowest: 40, idleHours: 4, usualMostHours: 18 },
};
/** With a zone unknown, a flight may seem this much shorter than it is. */
const UNKNOWN_SHIFT_MS = 3 * HOUR_MS;
const SHORTEST_FLIGHT_KM = 60;
const MAX_TEXT_LENGTH = 160;
const MAX_HEAD_COUNT = 200;
const MAX_LIST_LENGTH = 20;

export const hasTime = (clock: WallClock | undefined): boolean => clock?.includes('T') ?? false;

function lengthOf({ startLocal, startZone, endZone }: BookingFacts, endLocal: WallClock): number {
    if (!startZone || !endZone || startZone === endZone)
        return Date.parse(`${endLocal}Z`) - Date.parse(`${startLocal}Z`);
    return momentAt(endLocal, endZone).getTime() - momentAt(startLocal, startZone).getTime();
}

/** Whether one plane or train can go between its places in its time. Two times that are not a leg's seldom fit. */
export function isLikelyLength(leg: LegFacts): boolean {
    if (!leg.endLocal) return false;
    const [from, to] = endsOf(leg);
    const { fastest, slowest, idleHours, usualMostHours } = PACE[leg.kind];
    const hours = lengthOf(leg, leg.endLocal) / HOUR_MS;
    if (!from || !to) return hours >= 0 && hours <= usualMostHours;
    const kilometres = kilometresBetween(from, to);
    return hours >= kilometres / fastest && hours <= kilometres / slowest + idleHours;
}

/** An overnight arrival often carries the departure's date. */
function plausibleEnd(booking: BookingFacts): WallClock | undefined {
    const { kind, startLocal, endLocal } = booking;
    if (!endLocal) return undefined;
    const [startDay, endDay] = [startLocal.slice(0, 10), endLocal.slice(0, 10)];
    if (kind === 'hotel' || !hasTime(startLocal) || !hasTime(endLocal)) {
        const days = daysBetween(startDay, endDay);
        return days >= 0 && days * DAY_MS <= LONGEST_MS[kind] && (kind === 'hotel' || hasTime(endLocal))
            ? endLocal
            : undefined;
    }
    const slack = kind === 'flight' && !(booking.startZone && booking.endZone) ? UNKNOWN_SHIFT_MS : 0;
    const candidates = (startDay === endDay ? [0, 1, 2] : [0]).map(
        (days) => addDays(endDay, days) + endLocal.slice(10),
    );
    const end = candidates.find((each) => lengthOf(booking, each) > -slack);
    return end && lengthOf(booking, end) <= LONGEST_MS[kind] ? end : undefined;
}

export function withZonesAndEnd<Booking extends BookingFacts>(booking: Booking): Booking {
    const zoned = { ...booking };
    if (booking.kind === 'hotel' || booking.kind === 'restaurant') {
        zoned.startZone ??= booking.address && zoneOfAddress(booking.address);
        zoned.endZone = booking.endLocal && zoned.startZone;
    } else {
        const [from, to] = endsOf(booking);
        zoned.startZone = from?.zone ?? booking.startZone;
        zoned.endZone = to?.zone ?? booking.endZone;
    }
    return { ...zoned, endLocal: plausibleEnd(zoned) };
}

function plausible(value: unknown): unknown {
    if (typeof value === 'string') return value && value.length <= MAX_TEXT_LENGTH ? value : undefined;
    if (typeof value === 'number')
        return Number.isInteger(value) && value > 0 && value <= MAX_HEAD_COUNT ? value : undefined;
    if (Array.isArray(value)) {
        const entries = value.filter(plausible).slice(0, MAX_LIST_LENGTH);
        return entries.length > 0 ? entries : undefined;
    }
    return value && withoutImplausible(value);
}

export function withoutImplausible<Facts extends object>(facts: Facts): Facts {
    const entries = Object.entries(facts).map(([name, value]) => [name, plausible(value)]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Facts;
}

/** A town and its own airport were taken for the two ends. */
function isNoJourney(leg: LegFacts): boolean {
    const [from, to] = leg.kind === 'flight' && !(leg.from?.code && leg.to?.code) ? endsOf(leg) : [];
    return from !== undefined && to !== undefined && kilometresBetween(from, to) < SHORTEST_FLIGHT_KM;
}

export function checked(booking: BookingFacts): BookingFacts {
    const result = withoutImplausible(withZonesAndEnd(booking));
    if (isLeg(result) && isNoJourney(result))
        return withoutImplausible({ ...result, from: undefined, to: undefined, endZone: undefined });
    if (isLeg(result) && !result.from?.name) delete result.from;
    if (isLeg(result) && !result.to?.name) delete result.to;
    return result;
}
