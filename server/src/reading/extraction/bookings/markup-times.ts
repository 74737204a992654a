/** Times in schema.org markup, as the wall clock at the place. */
import type { WallClock } from '@pfmail/common/api';
import { daysBetween, wallClockIn } from '@pfmail/common/time';
import type { DateContext } from '../text/date-context';
import { calendarDay, findDays } from '../text/dates';
import { findTimes } from '../text/times';

export interface ClockContext extends DateContext {
    /** Whether the visible text has a time such as `07:25`. */
    isShown(time: string): boolean;
}

const ISO =
    /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d?):?(\d\d)(?::?\d\d(?:\.\d+)?)? ?(Z|[+-]\d\d:?\d\d)?(?![\d:]| ?[AP]M)|$)/i;
/** The flight's day of the year in a boarding pass's barcode (IATA Resolution 792). */
const BARCODE_DAY = /[A-Z]{6}[A-Z\d]{2,3} ?\d{1,4}[A-Z]? ?(\d{3})[A-Z]\d{3}[A-Z]/;

function writtenClock(text: string, context: DateContext, barcode: string): WallClock | undefined {
    const dayOfYear = Number(BARCODE_DAY.exec(barcode)?.[1]);
    const readings = (['day-first', 'month-first'] as const).map(
        (order) => findDays(text, { ...context, order })[0]?.day,
    );
    const day =
        readings.find((each) => each && daysBetween(`${each.slice(0, 4)}-01-01`, each) + 1 === dayOfYear) ??
        findDays(text, context)[0]?.day;
    const time = findTimes(text, context)[0]?.time;
    return day && time ? `${day}T${time}` : day;
}

/**
 * A time with an offset can be read as written or converted, and the reading that the visible text shows wins.
 * Failing that, senders' numeric offsets are often wrong and their wall clocks right, while a `Z` is usually meant.
 * Where such a time cannot be converted, only its day is kept.
 */
export function wallClockOf(
    text: string | undefined,
    zone: string | undefined,
    context: ClockContext,
    barcode = '',
): WallClock | undefined {
    if (!text) return undefined;
    const [isIso, year, month, dayOfMonth, hour, minute, offset] = ISO.exec(text) ?? [];
    if (!isIso) return writtenClock(text, context, barcode);
    // A date that was never set comes out as the year 1 or 1970.
    if (!year?.startsWith('20')) return undefined;
    const day = calendarDay(Number(year), Number(month), Number(dayOfMonth));
    if (!day || !hour || Number(hour) > 23 || Number(minute) > 59) return day;
    const written = `${day}T${hour.padStart(2, '0')}:${minute}`;
    const moment = offset ? Date.parse(written + offset.toUpperCase()) : NaN;
    if (Number.isNaN(moment)) return written;
    const converted = zone ? wallClockIn(moment, zone) : day;
    const readings = /z/i.test(offset ?? '') ? [converted, written] : [written, converted];
    return (converted !== written && readings.find((clock) => context.isShown(clock.slice(11)))) || readings[0];
}
