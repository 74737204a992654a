/** Recurrence rules (RFC 5545 §3.3.10) under a budget: a rule such as "every 30 February" never yields and never ends. */
import { DAY_MS } from '@pfmail/common/time';
import { readDateValue, type DateValue } from './date-values';

/** How many more days one calendar may look at, over all its events and zones. */
export interface Budget {
    days: number;
}

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export interface Rule {
    frequency: (typeof FREQUENCIES)[number];
    interval: number;
    count?: number;
    until?: DateValue;
    weekStart: number;
    months: Set<number>;
    monthDays: Set<number>;
    yearDays: Set<number>;
    weeks: Set<number>;
    /** `TU` or `-1SU`, without a plus sign. */
    weekdays: Set<string>;
    positions: Set<number>;
}

/** Rules finer than a day are not read: such an event keeps its first date. */
export function readRule(text: string): Rule | undefined {
    const pairs = text
        .toUpperCase()
        .replace(/[\s+\\]/g, '')
        .split(';');
    const parts = new Map(pairs.map((pair) => pair.split('=') as [string, string | undefined]));
    const list = (name: string): string[] => parts.get(name)?.split(',').filter(Boolean) ?? [];
    const numbers = (name: string): Set<number> => new Set(list(name).map(Number));
    const frequency = FREQUENCIES.find((known) => known === parts.get('FREQ'));
    if (!frequency) return undefined;
    return {
        frequency,
        interval: Math.max(1, parseInt(parts.get('INTERVAL') ?? '') || 1),
        count: Number(parts.get('COUNT')) > 0 ? Number(parts.get('COUNT')) : undefined,
        until: readDateValue(parts.get('UNTIL') ?? ''),
        weekStart: Math.abs(WEEKDAYS.indexOf(parts.get('WKST') ?? 'MO')),
        months: numbers('BYMONTH'),
        monthDays: numbers('BYMONTHDAY'),
        yearDays: numbers('BYYEARDAY'),
        weeks: numbers('BYWEEKNO'),
        weekdays: new Set(list('BYDAY').map((day) => day.replace(/^(-?)0/, '$1'))),
        positions: numbers('BYSETPOS'),
    };
}

/** Where the rule's day, week, month or year begins, `periods` after the one that holds `start`. */
function periodStart({ frequency, weekStart }: Rule, start: Date, periods: number): number {
    const [year, month, day] = [start.getUTCFullYear(), start.getUTCMonth(), start.getUTCDate()];
    if (frequency === 'YEARLY') return Date.UTC(year + periods, 0);
    if (frequency === 'MONTHLY') return Date.UTC(year, month + periods);
    if (frequency === 'DAILY') return Date.UTC(year, month, day + periods);
    return Date.UTC(year, month, day - ((start.getUTCDay() - weekStart + 7) % 7) + 7 * periods);
}

function isOnWeekday(rule: Rule, day: Date): boolean {
    const weekday = WEEKDAYS[day.getUTCDay()] ?? '';
    if (rule.weekdays.has(weekday)) return true;
    const frequency = rule.frequency === 'YEARLY' && rule.months.size === 0 ? 'YEARLY' : 'MONTHLY';
    const weeksTo = (periods: number): number =>
        (periodStart({ ...rule, frequency }, day, periods) - day.getTime()) / (7 * DAY_MS);
    const [fromStart, fromEnd] = [Math.floor(-weeksTo(0)) + 1, -Math.ceil(weeksTo(1))];
    return rule.weekdays.has(`${fromStart}${weekday}`) || rule.weekdays.has(`${fromEnd}${weekday}`);
}

/** Whether the list holds the day's place in its year, counted from either end in steps of `days`. */
function isAtPlaceInYear(places: Set<number>, day: Date, days: number): boolean {
    const stepsTo = (year: number): number => (Date.UTC(year, 0) - day.getTime()) / (days * DAY_MS);
    const year = day.getUTCFullYear();
    return places.has(Math.floor(-stepsTo(year)) + 1) || places.has(-Math.ceil(stepsTo(year + 1)));
}

/** A week belongs to the year that holds its fourth day. */
function isInListedWeek(rule: Rule, day: Date): boolean {
    const fourthDay = new Date(periodStart({ ...rule, frequency: 'WEEKLY' }, day, 0) + 3 * DAY_MS);
    return isAtPlaceInYear(rule.weeks, fourthDay, 7);
}

function matches(rule: Rule, start: Date, day: Date): boolean {
    const { frequency, months, monthDays, weekdays, yearDays, weeks } = rule;
    if (yearDays.size > 0 && !isAtPlaceInYear(yearDays, day, 1)) return false;
    if (weeks.size > 0 && !isInListedWeek(rule, day)) return false;
    if (months.size > 0 && !months.has(day.getUTCMonth() + 1)) return false;
    if (weekdays.size > 0 && !isOnWeekday(rule, day)) return false;
    if (monthDays.size > 0) {
        const monthLength = new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0)).getUTCDate();
        return monthDays.has(day.getUTCDate()) || monthDays.has(day.getUTCDate() - monthLength - 1);
    }
    if (weekdays.size > 0 || yearDays.size > 0 || frequency === 'DAILY') return true;
    // What the rule leaves open comes from its first date.
    if (frequency === 'WEEKLY' || weeks.size > 0) return day.getUTCDay() === start.getUTCDay();
    const isInMonth = frequency === 'MONTHLY' || months.size > 0 || day.getUTCMonth() === start.getUTCMonth();
    return isInMonth && day.getUTCDate() === start.getUTCDate();
}

const LONGEST_PERIOD_DAYS = { DAILY: 1, WEEKLY: 7, MONTHLY: 31, YEARLY: 366 };

/**
 * The wall clocks after `first` at which a rule repeats, up to `to`. Those before `from` may be skipped.
 * UNTIL is left to the caller, who knows the zone.
 */
export function* repeats(rule: Rule, first: number, from: number, to: number, budget: Budget): Generator<number> {
    const start = new Date(first);
    const timeOfDay = ((first % DAY_MS) + DAY_MS) % DAY_MS;
    const stride = LONGEST_PERIOD_DAYS[rule.frequency] * DAY_MS * rule.interval;
    const skipped = rule.count ? 0 : Math.max(0, Math.floor((from - first) / stride) - 1);
    let left = (rule.count ?? Infinity) - 1;
    for (let period = skipped * rule.interval; periodStart(rule, start, period) <= to; period += rule.interval) {
        const days: number[] = [];
        const end = periodStart(rule, start, period + 1);
        for (let day = periodStart(rule, start, period); day < end; day += DAY_MS) {
            if (--budget.days < 0) return;
            if (matches(rule, start, new Date(day))) days.push(day + timeOfDay);
        }
        const { positions } = rule;
        for (const [index, wall] of days.entries()) {
            const isChosen = positions.size === 0 || positions.has(index + 1) || positions.has(index - days.length);
            if (!isChosen || wall <= first) continue;
            if (wall > to || left-- <= 0) return;
            yield wall;
        }
    }
}
