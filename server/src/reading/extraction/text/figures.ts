/** The amounts, days and times in a line, each read once and none overlapping another. */
import type { Day } from '@pfmail/common/api';
import type { Span } from '../languages/words';
import type { DateContext } from './date-context';
import { findDayRanges, findDays } from './dates';
import { findMoney, type Money } from './money';
import { findTimeRanges, findTimes } from './times';

export interface DaysFigure extends Span {
    kind: 'days';
    /** Only a range has a first day. */
    first?: Day;
    last: Day;
    /** "Today" or a bare weekday, which is often just a word. */
    isRelative: boolean;
}

export type MoneyFigure = Money & { kind: 'money' };
export type Figure = DaysFigure | MoneyFigure | (Span & { kind: 'time' });

const ENDS_IN_SIGN = /(?<![\d.,-] ?)\p{Sc}$/u;

const overlaps = (one: Span, other: Span): boolean => one.start < other.end && other.start < one.end;

/** The text with spaces in place of the spans, so that positions carry over. */
export function blanked(text: string, spans: Span[]): string {
    return spans.reduce((rest, { start, end }) => rest.slice(0, start).padEnd(end) + rest.slice(end), text);
}

function daysIn(text: string, dates: DateContext): DaysFigure[] {
    const days = findDays(text, dates).filter(({ start }) => !ENDS_IN_SIGN.test(text.slice(0, start).slice(-3)));
    const ranges = days.length > 0 ? findDayRanges(text, dates) : [];
    const isRelative = (span: Span): boolean => days.every((day) => day.form === 'relative' || !overlaps(day, span));
    const single = days.filter((day) => !ranges.some((range) => overlaps(day, range)));
    return [...ranges, ...single.map(({ start, end, day }) => ({ start, end, last: day }))].map((found) => ({
        kind: 'days',
        ...found,
        isRelative: isRelative(found),
    }));
}

export function findFigures(text: string, dates: DateContext): Figure[] {
    const figures: Figure[] = daysIn(text, dates);
    if (!/\d/.test(text)) return figures;
    const rest = blanked(text, figures);
    const money = findMoney(rest).map((found) => ({ kind: 'money' as const, ...found }));
    const times = [...findTimeRanges(rest, dates), ...findTimes(rest, dates)];
    const rivals: Figure[] = [
        ...money.filter(({ unit }) => unit),
        ...times.map(({ start, end }) => ({ kind: 'time' as const, start, end })),
        ...money.filter(({ unit }) => !unit),
    ];
    for (const rival of rivals) if (!figures.some((figure) => overlaps(figure, rival))) figures.push(rival);
    return figures.sort((one, other) => one.start - other.start);
}
