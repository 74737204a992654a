/** Dates, money and sizes, in the device's locale and zone. */
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';
import type { Day, Instant } from '@pfmail/common/api';
import { daysBetween, SECOND_MS } from '@pfmail/common/time';

const DAY_PARTS: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' };
const NEAR_DAYS: Record<number, 'common.yesterday' | 'common.today' | 'common.tomorrow'> = {
    [-1]: 'common.yesterday',
    0: 'common.today',
    1: 'common.tomorrow',
};

let zone = { name: 'UTC', readAt: -Infinity };

/** Asking is slow and every card asks, so an answer serves for a second. */
export function deviceTimeZone(): string {
    const now = performance.now();
    if (now - zone.readAt > SECOND_MS) zone = { name: getCalendars()[0].timeZone ?? 'UTC', readAt: now };
    return zone.name;
}

/** The day on the device's calendar. */
export function dayOf(moment: Instant | Date): Day {
    const date = new Date(moment);
    return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

export function today(): Day {
    return dayOf(new Date());
}

/** Making a format costs far more than using one, and every row shows a day. */
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** `Sat 9 Jan`, with the year when it is not this one. */
export function formatDay(day: Day, parts = DAY_PARTS): string {
    const year = day.slice(0, 4) === today().slice(0, 4) ? undefined : 'numeric';
    const options: Intl.DateTimeFormatOptions = { year, ...parts, timeZone: 'UTC' };
    const key = JSON.stringify(options);
    const format = dayFormats.get(key) ?? new Intl.DateTimeFormat(undefined, options);
    dayFormats.set(key, format);
    return format.format(new Date(day));
}

/** `Yesterday`, `Today` or `Tomorrow`, and otherwise as formatDay. */
export function formatNearDay(day: Day, parts = DAY_PARTS): string {
    const word = NEAR_DAYS[daysBetween(today(), day)];
    return word ? t(word) : formatDay(day, parts);
}

/** The day beside a row: `Today`, `Mon` within a week, then `9 Jan`. */
export function formatListDay(moment: Instant): string {
    const day = dayOf(moment);
    const age = daysBetween(day, today());
    const isThisWeek = age >= 0 && age < 7;
    return formatNearDay(day, isThisWeek ? { weekday: 'short', year: undefined } : { day: 'numeric', month: 'short' });
}

export function formatTime(moment: Instant | Date, timeZone?: string): string {
    // A line must not break between a time and its AM or PM.
    return new Date(moment).toLocaleTimeString(undefined, { timeStyle: 'short', timeZone }).replace(/\s/g, '\u00a0');
}

/** `Tomorrow, 18:30`. */
export function formatMoment(moment: Instant | Date): string {
    return t('common.dayAndTime', { day: formatNearDay(dayOf(moment)), time: formatTime(moment) });
}

/** Shows an exact decimal with the places that it has. */
export function formatMoney(amount: string, currency?: string): string {
    const places = amount.split('.')[1]?.length ?? 0;
    return Number(amount).toLocaleString(undefined, {
        ...(currency && { style: 'currency', currency }),
        minimumFractionDigits: places,
        maximumFractionDigits: places,
    });
}

export function formatBytes(bytes: number): string {
    const kilobytes = Math.ceil(bytes / 1024);
    if (kilobytes < 1024) return t('common.kilobytes', { size: kilobytes.toLocaleString() });
    return t('common.megabytes', { size: (kilobytes / 1024).toLocaleString(undefined, { maximumFractionDigits: 1 }) });
}

/** The parts that are known, on one line: `Sat 9 Jan · Village hall`. */
export function joined(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}

/** The parts that are known, as clauses of one sentence, such as a screen reader says. */
export function clauses(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(', ');
}
