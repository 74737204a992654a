/** Times here are the wall clock at the place, as on the ticket, and are never moved to the device's zone. */
import { t } from 'i18next';
import type { Tint } from '@/components/tints';
import { deviceTimeZone, formatDay, formatNearDay, formatTime } from '@/services/formatting';
import type { WallClock } from '@pfmail/common/api';
import type { LegFacts, Stop } from '@pfmail/common/booking-facts';
import { isLeg, isOver, type Booking } from '@pfmail/common/bookings';
import { DAY_MS, dayIn, daysBetween, isDay, MINUTE_MS } from '@pfmail/common/time';

export type Leg = Booking & LegFacts;

export const ICONS = { flight: 'airplane', train: 'train', hotel: 'bed', restaurant: 'restaurant' } as const;

export const joined = (parts: (string | false | undefined)[], separator: string): string =>
    parts.filter(Boolean).join(separator);
export const dayText = (time: WallClock): string => formatDay(time.slice(0, 10));
export const clockText = (time?: WallClock): string | undefined =>
    time && !isDay(time) ? formatTime(`${time}Z`, 'UTC') : undefined;
export const whenText = (time: WallClock): string => joined([dayText(time), clockText(time)], ', ');
export const daysApart = (from: WallClock, to: WallClock): number => daysBetween(from.slice(0, 10), to.slice(0, 10));
export const townOf = (stop?: Stop): string | undefined => stop?.city ?? stop?.name;

/** Only the part that differs: the day, the time, or both. */
export function formerTimeText(former: WallClock | undefined, current: WallClock): string | undefined {
    if (!former) return undefined;
    const isOtherTime = clockText(former) !== clockText(current);
    return joined([daysApart(former, current) !== 0 && dayText(former), isOtherTime && clockText(former)], ', ');
}

function lengthText(milliseconds: number): string {
    const total = Math.round(milliseconds / MINUTE_MS);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return t('bookings.minutes', { minutes });
    return t('bookings.hours', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** A flight's length cannot be told without the zones of both its airports. */
export function durationText({ kind, start, end, startLocal, endLocal, startZone, endZone }: Leg): string | undefined {
    if (!end || !clockText(startLocal) || !clockText(endLocal)) return undefined;
    if (kind === 'flight' && !(startZone && endZone)) return undefined;
    return end > start ? lengthText(Date.parse(end) - Date.parse(start)) : undefined;
}

/** The wait between two legs of one journey. A return on the same day is not a connection. */
function waitBetween(before: Leg, after: Leg): number | undefined {
    if (!before.end || !clockText(before.endLocal) || !clockText(after.startLocal)) return undefined;
    const wait = Date.parse(after.start) - Date.parse(before.end);
    const isConnection = townOf(before.to) === townOf(after.from) && townOf(before.from) !== townOf(after.to);
    return isConnection && wait > 0 && wait < DAY_MS ? wait : undefined;
}

export function layoverText(before: Leg | undefined, after: Leg): string | undefined {
    const wait = before && waitBetween(before, after);
    if (!wait) return undefined;
    const words = { time: lengthText(wait), place: townOf(after.from) };
    return t(after.kind === 'flight' ? 'bookings.layover' : 'bookings.changeTrains', words);
}

/** A trip is named for its first journey, through any connections. */
export function cardTitle(first: Booking, bookings: Booking[]): string {
    if (!isLeg(first)) return first.title;
    const last = bookings.filter(isLeg).find((leg, index, legs) => {
        const following = legs[index + 1];
        return !following || !waitBetween(leg, following);
    });
    const [from, to] = [townOf(first.from), townOf(last?.to)];
    return from && to ? t('bookings.route', { from, to }) : first.title;
}

export function statusOf(booking: Booking, now: number): { label: string; tone: Tint } {
    if (booking.outcome?.status === 'cancelled') return { label: t('bookings.cancelled'), tone: 'error' };
    if (booking.outcome) return { label: t('bookings.changed'), tone: 'warning' };
    if (isOver(booking, now)) return { label: t('bookings.past'), tone: 'quiet' };
    const day = booking.startLocal.slice(0, 10);
    const count = daysBetween(dayIn(now, deviceTimeZone()), day);
    if (count < 0) return { label: t('bookings.underWay'), tone: 'success' };
    return { label: count < 2 ? formatNearDay(day) : t('bookings.inDays', { count }), tone: 'accent' };
}
