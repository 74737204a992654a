/** The last step: drops what is implausible and keeps the booking. */
import { DateTime } from 'luxon';
import type { WallClock } from '@pfmail/common/api';
import type { BookingFacts, LegFacts, Stop } from '@pfmail/common/booking-facts';
import { addDays, DAY_MS, daysBetween, HOUR_MS } from '@pfmail/common/time';
import { airportOfCode, zoneOfCity } from '../airports/airports';

const LONGEST_MS = { flight: 24 * HOUR_MS, train: 4 * DAY_MS, hotel: 366 * DAY_MS, restaurant: 12 * HOUR_MS };
/** With a zone unknown, a flight may seem this much shorter or longer than it is. */
const UNKNOWN_SHIFT_MS = 3 * HOUR_MS;
const MAX_TEXT_LENGTH = 160;
const MAX_HEAD_COUNT = 200;
const MAX_LIST_LENGTH = 20;

export const hasTime = (clock: WallClock | undefined): boolean => clock?.includes('T') ?? false;

export function isLeg(booking: BookingFacts): booking is LegFacts {
    return booking.kind === 'flight' || booking.kind === 'train';
}

export function zoneOfStop(stop: Stop | undefined, kind: LegFacts['kind']): string | undefined {
    if (!stop) return undefined;
    // A station's name may start with any town, and small towns share their names with far cities.
    return kind === 'flight'
        ? (airportOfCode(stop.code)?.zone ?? zoneOfCity(stop.name.split(/[,(]/)[0] ?? ''))
        : undefined;
}

function lengthOf({ startLocal, startZone, endZone }: BookingFacts, endLocal: WallClock): number {
    const [from, to] = startZone && endZone ? [startZone, endZone] : ['UTC', 'UTC'];
    return (
        DateTime.fromISO(endLocal, { zone: to }).toMillis() - DateTime.fromISO(startLocal, { zone: from }).toMillis()
    );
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
    return end && lengthOf(booking, end) <= LONGEST_MS[kind] + slack ? end : undefined;
}

export function withZonesAndEnd<Booking extends BookingFacts>(booking: Booking): Booking {
    const zoned = { ...booking };
    if (isLeg(booking)) {
        zoned.startZone = zoneOfStop(booking.from, booking.kind) ?? booking.startZone;
        zoned.endZone = zoneOfStop(booking.to, booking.kind) ?? booking.endZone;
    } else zoned.endZone = booking.endLocal && booking.startZone;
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

export function checked(booking: BookingFacts): BookingFacts {
    const result = withoutImplausible(withZonesAndEnd(booking));
    if (isLeg(result) && !result.from?.name) delete result.from;
    if (isLeg(result) && !result.to?.name) delete result.to;
    return result;
}
