/** How to read a letter's dates, given that they are a trip's. */
import type { Day } from '@pfmail/common/api';
import { daysBetween } from '@pfmail/common/time';
import type { Letter } from '../../documents/letter';
import { type DateContext, dateContextOf } from '../../text/date-context';
import { calendarDay } from '../../text/dates';
import { mostFrequent } from '../../text/most-frequent';

type Order = DateContext['order'];

const ORDERS = ['day-first', 'month-first'] as const;
/** Trips lie ahead, so a date without a year is hardly ever in the past. */
const LOOK_BACK_DAYS = 10;
const SHORT_TRIP_DAYS = 21;
const MAX_DATES = 40;
const NUMERIC_DATE = /(?<![\d/-])(\d\d?)([/-])(\d\d?)\2(?:20)?(\d\d)(?![\d/])/g;
/** A British postcode, or the money of a country that puts the day first. */
const DAY_FIRST_COUNTRY =
    /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|₹|\b(?:AUD|NZD|INR|SGD|THB|SEK|NOK|DKK|PLN|CZK|BRL|AED)\b/;
const AFTERNOON_ON_24_HOURS = /(?<![\d:])(?:1[3-9]|2[0-3]):[0-5]\d(?![\d:])/;
const AMERICAN_HABIT = /\$|\bUSD\b|\d ?[ap]\.?m\b/i;

function onlyOrder(fits: (order: NonNullable<Order>) => boolean): Order {
    const fitting = ORDERS.filter(fits);
    return fitting.length === 1 ? fitting[0] : undefined;
}

/**
 * English is written both ways. Read the right way, one date is often the day of writing, and the others are days
 * apart and not months. Where that disagrees with what the sender's country suggests, neither is trusted.
 */
function orderOfTrip(letter: Letter, { language, order: suggested, today }: DateContext): Order {
    if (language !== 'en') return suggested;
    const text = letter.sheets.flatMap(({ rows }) => rows.map((row) => row.text)).join('\n');
    const written = [...text.matchAll(NUMERIC_DATE)].slice(0, MAX_DATES);
    // A date with another mark comes from another program, such as the shop's.
    const mark = mostFrequent(written.map((match) => match[2] ?? ''));
    const dates = written.filter((match) => match[2] === mark).map((match) => match.map(Number));
    const daysIn = (order: Order): (Day | undefined)[] =>
        dates.map(([, first = 0, , second = 0, year = 0]) =>
            order === 'day-first' ? calendarDay(2000 + year, second, first) : calendarDay(2000 + year, first, second),
        );
    const isPossible = (order: Order): boolean => !daysIn(order).includes(undefined);
    if (dates.length === 0 || !ORDERS.every(isPossible)) return onlyOrder(isPossible) ?? suggested;

    const isShortTrip = (order: Order): boolean => {
        const days = [...new Set(daysIn(order) as Day[])].sort();
        const [first = today, last = today] = [days[0], days.at(-1)];
        return days.length > 1 && first >= today && daysBetween(first, last) <= SHORT_TRIP_DAYS;
    };
    const byToday = onlyOrder((order) => daysIn(order).includes(today));
    const byLength = onlyOrder(isShortTrip);
    const isDoubtful = suggested === 'month-first' && !AMERICAN_HABIT.test(text);
    const byCountry = isDoubtful ? undefined : (suggested ?? (DAY_FIRST_COUNTRY.test(text) ? 'day-first' : undefined));
    const byClock =
        !suggested && !AMERICAN_HABIT.test(text) && AFTERNOON_ON_24_HOURS.test(text) ? 'day-first' : undefined;
    const isDisputed = byLength && byCountry && byLength !== byCountry;
    const isAhead = (order: Order): boolean => daysIn(order).some((day = '') => day >= today);
    return byToday ?? (isDisputed ? undefined : (byLength ?? byCountry ?? onlyOrder(isAhead) ?? byClock));
}

const contexts = new WeakMap<Letter, DateContext>();

export function tripDateContext(letter: Letter): DateContext {
    const usual = dateContextOf(letter);
    const context = contexts.get(letter) ?? {
        ...usual,
        order: orderOfTrip(letter, usual),
        lookBackDays: LOOK_BACK_DAYS,
    };
    contexts.set(letter, context);
    return context;
}
