import type { Day, Instant, WallClock } from './api';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDays(day: Day, days: number): Day {
    return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
    return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function isTimeZone(name: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone: name });
        return true;
    } catch {
        return false;
    }
}

export function instantOf(time: Date | number): Instant {
    return new Date(time).toISOString().replace('.000', '');
}

export function isDay(value: Instant | Day | WallClock): boolean {
    return !value.includes('T');
}

/** A Day stays a Day, and an Instant an Instant. */
export function shiftedBy(value: Instant | Day, milliseconds: number): Instant | Day {
    const shifted = instantOf(Date.parse(value) + milliseconds);
    return isDay(value) ? shifted.slice(0, 10) : shifted;
}

const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** What clocks in a zone show at a moment. It uses only the parts of Intl that Hermes has on both platforms. */
export function wallClockIn(time: Date | number, timeZone: string): WallClock {
    const format =
        clockFormats.get(timeZone) ??
        new Intl.DateTimeFormat('en-US', {
            timeZone,
            year: 'numeric',
            month: '2-digit',
            day: '2-digit',
            hour: '2-digit',
            minute: '2-digit',
            hour12: false,
        });
    clockFormats.set(timeZone, format);
    const shown = format.format(time);
    const [month = 1, day, year = 0, hour = 0, minute] = (shown.match(/\d+/g) ?? []).map(Number);
    // An iPhone's 12-hour setting can overrule the format, and some engines write midnight as 24:00.
    const hourOfDay = /[AP]M/i.test(shown) ? (hour % 12) + (/PM/i.test(shown) ? 12 : 0) : hour % 24;
    return new Date(Date.UTC(year, month - 1, day, hourOfDay, minute)).toISOString().slice(0, 16);
}

export function dayIn(time: Date | number, timeZone: string): Day {
    return wallClockIn(time, timeZone).slice(0, 10);
}

/** When clocks in a zone show a time; a Day means its start. A repeated or skipped hour is read as before the change. */
export function momentAt(wallClock: WallClock, timeZone: string): Date {
    const wall = Date.parse(isDay(wallClock) ? wallClock : `${wallClock}Z`);
    const shownAt = (time: number): number => Date.parse(`${wallClockIn(time, timeZone)}Z`);
    const byOffsetAt = (time: number): number => wall - (shownAt(time) - time);
    const [before, after] = [byOffsetAt(wall - DAY_MS), byOffsetAt(wall + DAY_MS)];
    return new Date(before === after || shownAt(before) === wall || shownAt(after) !== wall ? before : after);
}

/** Whether the text is a Day that exists. */
export function isCalendarDay(text: string): boolean {
    return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}
