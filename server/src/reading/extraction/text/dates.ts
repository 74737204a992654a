/** Finds days and ranges of days in a line. A date that stays ambiguous is left unread. */
import type { Day } from '@pfmail/common/api';
import { addDays, daysBetween } from '@pfmail/common/time';
import { fold, type Span, spanOf } from '../languages/words';
import type { DateContext } from './date-context';
import { type DatePatterns, datePatternsOf } from './date-patterns';

export interface FoundDay extends Span {
    day: Day;
    /** `relative` is "tomorrow" or a bare weekday, which is often just a word: trust it only beside a label. */
    form: 'full' | 'no-year' | 'relative';
}

export interface FoundDayRange extends Span {
    first: Day;
    last: Day;
}

interface DateParts {
    year?: number;
    month: number;
    day: number;
}

type Groups = Record<string, string | undefined>;

/** Enough to hold a weekday, or the other end of a range. */
const NEIGHBOURHOOD = 24;
const DAY_OF_MONTH = /^,? (?:the )?(\d\d?)(?:st|nd|rd|th)?\b(?![:.]\d| ?(?:[ap]\.?m|uhr|h)\b)/;

export function calendarDay(year: number, month: number, day: number): Day | undefined {
    const date = new Date(Date.UTC(year, month - 1, day));
    return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

const weekdayOf = (day: Day): number => (new Date(day).getUTCDay() + 6) % 7;
const yearOf = (day: Day): number => Number(day.slice(0, 4));
const textBefore = ({ input, index }: RegExpExecArray): string =>
    input.slice(Math.max(0, index - NEIGHBOURHOOD), index);
const fullYear = (digits: string): number => Number(digits.length === 2 ? `20${digits}` : digits);

function resolve({ year, month, day }: DateParts, weekday: number | undefined, context: DateContext): Day | undefined {
    if (year !== undefined) return calendarDay(year, month, day);
    const candidates = [-1, 0, 1].flatMap((step) => calendarDay(yearOf(context.today) + step, month, day) ?? []);
    const distance = (candidate: Day): number => daysBetween(context.today, candidate);
    return (
        candidates.find((each) => weekdayOf(each) === weekday && distance(each) > -180 && distance(each) < 400) ??
        candidates.find((each) => distance(each) >= -context.lookBackDays)
    );
}

/** After "15 Jan", a number may be a year, a count or a 24-hour time. */
function isYear(digits: string, gap: string, isCompact: boolean, context: DateContext): boolean {
    const ahead = fullYear(digits) - yearOf(context.today);
    const isSure = digits.length === 4 ? !(isCompact && gap === ' ') : !gap.endsWith(' ');
    return isSure || (ahead >= -1 && ahead <= 1);
}

function namedDate(match: RegExpExecArray, patterns: DatePatterns, context: DateContext): [DateParts[], number] {
    const { day, month, gap = '', year, leadingMonth, laterDay, laterYear }: Groups = match.groups ?? {};
    const hasOtherNumber = year !== undefined && !isYear(year, gap, /^\d+[a-z]{3} /.test(match[0]), context);
    const yearDigits = hasOtherNumber ? undefined : (year ?? laterYear);
    const name = month ?? leadingMonth ?? '';
    const isPlainlyDate = yearDigits !== undefined || (month?.length ?? 0) > 3;
    const index = patterns.months.get(name) ?? (isPlainlyDate ? patterns.foreignMonths.get(name) : undefined);
    const end = spanOf(match).end - (hasOtherNumber ? gap.length + year.length : 0);
    if (index === undefined) return [[], end];
    return [
        [{ year: yearDigits ? fullYear(yearDigits) : undefined, month: index + 1, day: Number(day ?? laterDay) }],
        end,
    ];
}

function numericDate(groups: Groups, isAnnounced: boolean, context: DateContext): DateParts[] {
    const { first = '', second = '', mark, numericYear, closingDot } = groups;
    const isDotted = mark?.startsWith('.');
    const isPadded = first.length === 2 && second.length === 2;
    if (!numericYear) {
        const looksLikeDate = (isPadded || isAnnounced) && (mark === '/' || (mark === '.' && closingDot));
        if (!looksLikeDate) return [];
    } else if (isDotted && second.length === 1 && !isYear(numericYear, ' ', false, context)) {
        return []; // A version number.
    }
    const year = numericYear ? fullYear(numericYear) : undefined;
    const dayFirst = { year, month: Number(second), day: Number(first) };
    return isDotted ? [dayFirst] : [dayFirst, { year, month: dayFirst.day, day: dayFirst.month }];
}

/** Picks between the day-first and the month-first reading. */
function choose(readings: (Day | undefined)[], weekday: number | undefined, context: DateContext): Day | undefined {
    const possible = [...new Set(readings.filter((day) => day !== undefined))];
    if (possible.length < 2) return possible[0];
    const onWeekday = possible.filter((day) => weekdayOf(day) === weekday);
    if (onWeekday.length === 1) return onWeekday[0];
    if (context.order) return possible[context.order === 'day-first' ? 0 : 1];
    const timely = possible.filter((day) => daysBetween(day, context.today) <= context.lookBackDays);
    return timely.length === 1 ? timely[0] : undefined;
}

function readDate(match: RegExpExecArray, patterns: DatePatterns, context: DateContext): FoundDay | undefined {
    const groups: Groups = match.groups ?? {};
    const before = patterns.weekdayBefore.exec(textBefore(match));
    const weekday = patterns.weekdays.get(before?.[1] ?? '');

    let readings: DateParts[];
    let { end } = spanOf(match);
    if (groups.isoYear)
        readings = [{ year: Number(groups.isoYear), month: Number(groups.isoMonth), day: Number(groups.isoDay) }];
    else if (groups.first)
        readings = numericDate(groups, weekday !== undefined || patterns.leadBefore.test(textBefore(match)), context);
    else [readings, end] = namedDate(match, patterns, context);

    const day = choose(
        readings.map((parts) => resolve(parts, weekday, context)),
        weekday,
        context,
    );
    if (!day) return undefined;
    return { day, start: match.index - (before?.[0].length ?? 0), end, form: readings[0]?.year ? 'full' : 'no-year' };
}

function readRelativeDay(match: RegExpExecArray, text: string, context: DateContext): FoundDay | undefined {
    const patterns = datePatternsOf(context.language);
    const [word] = match;
    const { start, end } = spanOf(match);
    const near = patterns.nearDays.get(word);
    if (near !== undefined) return { day: addDays(context.today, near), start, end, form: 'relative' };

    // Short weekdays are also words ("sun", "so"), and one before digits belongs to a date that was left unread.
    const after = match.input.slice(end, end + NEIGHBOURHOOD);
    const isWord = word.length < 3 || (word.length < 5 && text[start] === word[0]);
    if (isWord || /^\.?,? \d\d?[/.-]\d\d?[/.-]/.test(after)) return undefined;
    const ahead = ((patterns.weekdays.get(word) ?? 0) - weekdayOf(context.today) + 7) % 7;
    const [written = '', dayOfMonth] = DAY_OF_MONTH.exec(after) ?? [];
    const numbered = (dayOfMonth ? [0, 7, 14, 21, -7] : [])
        .map((days) => addDays(context.today, ahead + days))
        .find((day) => Number(day.slice(8)) === Number(dayOfMonth));
    if (numbered) return { day: numbered, start, end: end + written.length, form: 'relative' };
    const isNextWeek = ahead === 0 && patterns.followingBefore.test(textBefore(match));
    return { day: addDays(context.today, isNextWeek ? 7 : ahead), start, end, form: 'relative' };
}

/** Every day that the line names, in order. A weekday before a date is part of it. */
export function findDays(text: string, context: DateContext): FoundDay[] {
    const patterns = datePatternsOf(context.language);
    const folded = fold(text);
    const dates: FoundDay[] = [];
    patterns.date.lastIndex = 0;
    for (let match = patterns.date.exec(folded); match; match = patterns.date.exec(folded)) {
        const found = readDate(match, patterns, context);
        if (found) dates.push(found);
        // What was not a date may hold the start of one: "3-5 March".
        patterns.date.lastIndex = found?.end ?? match.index + 1;
    }

    const relative: FoundDay[] = [];
    let next = 0;
    for (const match of folded.matchAll(patterns.relativeDay)) {
        // "Tomorrow, 9 March" and "9 March (Tue)" name one day each.
        while ((dates[next]?.end ?? Infinity) + 2 < match.index) next++;
        const neighbour = dates[next];
        const touchesDate = neighbour && neighbour.start <= spanOf(match).end + 2;
        if (touchesDate) neighbour.start = Math.min(neighbour.start, match.index);
        const found = touchesDate || match.groups?.notDay ? undefined : readRelativeDay(match, text, context);
        if (found) relative.push(found);
    }
    return [...dates, ...relative].sort((a, b) => a.start - b.start);
}

function withDayOfMonth(day: Day, dayOfMonth: string | undefined, year = yearOf(day)): Day | undefined {
    return calendarDay(year, Number(day.slice(5, 7)), Number(dayOfMonth));
}

/** In "28 Dec - 2 Jan 2028" the first day takes its year from the last. */
function firstOfRange(first: FoundDay, last: FoundDay): Day | undefined {
    if (first.form !== 'no-year' || last.form !== 'full') return first.day;
    const crossesNewYear = first.day.slice(5) > last.day.slice(5);
    return withDayOfMonth(first.day, first.day.slice(8), yearOf(last.day) - Number(crossesNewYear));
}

function rangeAt(
    folded: string,
    found: FoundDay,
    next: FoundDay | undefined,
    patterns: DatePatterns,
): Partial<FoundDayRange> {
    if (next && patterns.rangeJoint.test(folded.slice(found.end, next.start))) {
        return { start: found.start, end: next.end, first: firstOfRange(found, next), last: next.day };
    }
    if (found.form === 'relative') return {};
    const opening = patterns.rangeOpening.exec(folded.slice(Math.max(0, found.start - NEIGHBOURHOOD), found.start));
    if (opening) {
        const first = withDayOfMonth(found.day, opening[1]);
        return { start: found.start - opening[0].length, end: found.end, first, last: found.day };
    }
    const closing = patterns.rangeClosing.exec(folded.slice(found.end, found.end + NEIGHBOURHOOD));
    if (!closing || found.form === 'full' || !/\d(?:st|nd|rd|th)?$/.test(folded.slice(found.start, found.end)))
        return {};
    const year = closing[2] ? Number(closing[2]) : undefined;
    const [first, last] = [found.day.slice(8), closing[1]].map((each) => withDayOfMonth(found.day, each, year));
    return { start: found.start, end: found.end + closing[0].length, first, last };
}

/** "3 March - 5 March", "3-5 March", "March 3 - 5, 2027", "Tue to Thu". */
export function findDayRanges(text: string, context: DateContext): FoundDayRange[] {
    const days = findDays(text, context);
    const folded = fold(text);
    const ranges: FoundDayRange[] = [];
    for (const [index, found] of days.entries()) {
        if (found.start < (ranges.at(-1)?.end ?? 0)) continue;
        const {
            start = 0,
            end = 0,
            first,
            last,
        } = rangeAt(folded, found, days[index + 1], datePatternsOf(context.language));
        if (first && last && first < last) ranges.push({ start, end, first, last });
    }
    return ranges;
}
