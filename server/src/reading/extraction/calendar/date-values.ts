/** iCalendar's dates and durations. A wall clock is held as the milliseconds that it would be in UTC. */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@pfmail/common/time';

export interface DateValue {
    wall: number;
    isDate: boolean;
    /** Minutes east of UTC, when the value says so itself. */
    offset?: number;
}

/** RFC 5545 §3.3.5, and the ISO 8601 punctuation and offsets that some writers add. */
const DATE_TIME = /^([12]\d{3})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d))?(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/i;
const OFFSET = /^([+-]?)(\d\d?):?(\d\d)?/;
const DURATION = /^\+?P(?:(\d+)W)?(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/i;

/** Minutes east of UTC. */
export function readOffset(text: string): number | undefined {
    const [, sign, hours, minutes = 0] = OFFSET.exec(text) ?? [];
    return hours ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : undefined;
}

export function readDateValue(text: string): DateValue | undefined {
    const [, year, month, day, hour, minute = '00', second = '00', zone] = DATE_TIME.exec(text.trim()) ?? [];
    const midnight = Date.parse(`${year}-${month}-${day}`);
    const wall = Date.parse(`${year}-${month}-${day}T${hour ?? '00'}:${minute}:${second}Z`);
    if (Number.isNaN(wall) || new Date(midnight).getUTCDate() !== Number(day)) return undefined;
    if (hour === undefined) return { wall, isDate: true };
    return { wall, isDate: false, offset: zone ? (readOffset(zone) ?? 0) : undefined };
}

/** Days follow the wall clock, and the rest is elapsed time (RFC 5545 §3.3.6). */
export function readDuration(text: string): { wall: number; elapsed: number } | undefined {
    const parts = DURATION.exec(text)?.slice(1);
    if (!parts || parts.some((part) => Number(part) > 99_999)) return undefined;
    const [weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = parts.map((part) => Number(part ?? 0));
    return { wall: (weeks * 7 + days) * DAY_MS, elapsed: hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS };
}
