/** Times here are the wall clock at the place, as on the ticket, and are never moved to the device's zone. */
import { t } from 'i18next';
import type { Tint } from '@/components/tints';
import { clauses, deviceTimeZone, formatDay, formatNearDay, formatTime } from '@/services/formatting';
import type { Day, WallClock } from '@pfmail/common/api';
import type { Stop } from '@pfmail/common/booking-facts';
import { isLeg, isOver, type Booking } from '@pfmail/common/bookings';
import { dayIn, daysBetween, HOUR_MS, isDay, MINUTE_MS } from '@pfmail/common/time';
import { lastOf, townOf, waitBetween, type Leg, type Several } from './journeys';

export const ICONS = { flight: 'airplane', train: 'train', hotel: 'bed', restaurant: 'restaurant' } as const;

const COUNTDOWN_MS = 6 * HOUR_MS;
const DAYS_A_MONTH = 30.4;
const MAX_DAYS_COUNTED = 60;

export const dayText = (time: WallClock): string => formatDay(time.slice(0, 10));
export const clockText = (time?: WallClock): string | undefined =>
    time && !isDay(time) ? formatTime(`${time}Z`, 'UTC') : undefined;
export const whenText = (time: WallClock): string => clauses(dayText(time), clockText(time));
export const daysApart = (from: WallClock, to: WallClock): number => daysBetween(from.slice(0, 10), to.slice(0, 10));

/** Only the part that differs: the day, the time, or both. */
export function formerTimeText(former: WallClock | undefined, current: WallClock | undefined): string | undefined {
    if (!former || !current) return undefined;
    const isOtherTime = clockText(former) !== clockText(current);
    return clauses(daysApart(former, current) !== 0 && dayText(former), isOtherTime && clockText(former));
}

function lengthText(milliseconds: number): string {
    const total = Math.ceil(milliseconds / MINUTE_MS);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return t('bookings.minutes', { minutes });
    if (minutes === 0) return t('bookings.wholeHours', { hours });
    return t('bookings.hours', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** A flight's length cannot be told without the zones of both its airports. */
export function durationText({ kind, start, end, startLocal, endLocal, startZone, endZone }: Leg): string | undefined {
    if (!end || !clockText(startLocal) || !clockText(endLocal)) return undefined;
    if (kind === 'flight' && !(startZone && endZone)) return undefined;
    return end > start ? lengthText(Date.parse(end) - Date.parse(start)) : undefined;
}

export function layoverText(before: Leg | undefined, after: Leg): string | undefined {
    const wait = waitBetween(before, after);
    if (!wait || !after.from) return undefined;
    const time = lengthText(wait);
    return after.kind === 'flight'
        ? t('bookings.layover', { time, place: townOf(after.from) })
        : t('bookings.changeTrains', { time, place: after.from.name });
}

/** `London to Lisbon`, through any connections; or the name of a hotel or restaurant. */
export function journeyTitle(journey: Several<Booking>): string {
    const [first, last] = [journey[0], lastOf(journey)];
    if (!isLeg(first) || !isLeg(last) || !first.from || !last.to) return first.title;
    // A station's own name tells the traveller where to go. An airport's is on the card below.
    const isByTown = first.kind === 'flight' && townOf(first.from) !== townOf(last.to);
    const nameOf = (stop: Stop): string => (isByTown ? townOf(stop) : stop.name);
    return t('bookings.route', { from: nameOf(first.from), to: nameOf(last.to) });
}

export function howSoonText(day: Day, now: number): string {
    const days = daysBetween(dayIn(now, deviceTimeZone()), day);
    if (days < 2) return formatNearDay(day);
    return days <= MAX_DAYS_COUNTED
        ? t('bookings.inDays', { count: days })
        : t('bookings.inMonths', { count: Math.round(days / DAYS_A_MONTH) });
}

export function statusOf(booking: Booking, now: number): { label: string; tone: Tint } {
    if (booking.outcome?.status === 'cancelled') return { label: t('bookings.cancelled'), tone: 'error' };
    if (booking.outcome) return { label: t('bookings.changed'), tone: 'warning' };
    if (isOver(booking, now)) return { label: t('bookings.past'), tone: 'quiet' };
    const { start, startLocal, kind } = booking;
    const wait = Date.parse(start) - now;
    const hasBegun = isDay(startLocal) ? startLocal < dayIn(now, deviceTimeZone()) : wait <= 0;
    if (hasBegun) return { label: t('bookings.underWay'), tone: 'success' };
    const isCountedDown = kind !== 'hotel' && !isDay(startLocal) && wait < COUNTDOWN_MS;
    return {
        label: isCountedDown
            ? t('bookings.inTime', { time: lengthText(wait) })
            : howSoonText(startLocal.slice(0, 10), now),
        tone: 'accent',
    };
}
