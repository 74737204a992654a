/** One sheet, with the days and times on it found once for every kind of booking. */
import type { Day } from '@pfmail/common/api';
import type { Letter, Row } from '../../documents/letter';
import { bookingMatcher } from '../../languages/booking-words';
import { fold, type Span, spanOf } from '../../languages/words';
import { type DateContext, dateContextOf } from '../../text/date-context';
import { datePatternsOf } from '../../text/date-patterns';
import { findDays } from '../../text/dates';
import { findTimes } from '../../text/times';
import { type Age, agesOfSections, markOld } from './changes';
import { below, groupBy, groupByPiece, layOut, type Mark, marksIn, overlaps, type Piece } from './pieces';

export interface Page {
    letter: Letter;
    context: DateContext;
    /** The subject is the first row. */
    rows: Row[];
    pieces: Piece[];
    /** A date that stays ambiguous has no value. It is kept so that no other day is taken in its place. */
    days: Mark<Day | undefined>[];
    times: Mark[];
    /** In a notice of change with headings for before and after, which of them each piece is under. */
    sections: (Age | undefined)[];
}

const MAX_CELLS = 2500;
const MAX_MARKS = 300;
const LOOK_BACK_DAYS = 10;

const BARE_DAY = /^\d\d\.\d\d \d\d:\d\d/;
const NUMERIC_DATE = /(?<![\d/])[0-3]?\d\/[0-3]?\d\/(?:20)?\d\d(?![\d/])/g;
/** Reservation systems write 15MAR, and times as 0825 or 825A. */
export const COMPACT_DATE = /\b\d\d(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)/i;
const COMPACT_TIME = /(?<=^| )(?:([01]\d|2[0-3])([0-5]\d)|(1[0-2]|0?[1-9])([0-5]\d)([AP])M?)(?=$| |[+#]\d)/g;
const DOTTED_TIME = /([01]\d|2[0-3])\.([0-5]\d)/g;
const ONLY_DOTTED = /^\d\d\.\d\d( ?[-–] ?\d\d\.\d\d)?$/;
const TIME_LABEL = bookingMatcher('start', 'end');
const SERVICE_CODE_BEFORE = /(?:^| )(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]) ?$/;

/** A calendar leaf has its day, month and year on lines of their own. */
function dayOfLeaf(piece: Piece, pieces: Piece[], context: DateContext): Day | undefined {
    const month = below(piece, pieces);
    const year = month && below(month, pieces)?.text.match(/^20\d\d$/)?.[0];
    const above = piece.previous?.isAlone ? piece.previous.text : '';
    const writings = [
        `${piece.text} ${month?.text} ${year ?? ''}`,
        `${above} ${piece.text} ${month?.text.match(/^20\d\d$/)?.[0] ?? ''}`,
    ];
    const wholes = writings.flatMap((text) =>
        findDays(text, context).filter(
            ({ start, end, form }) => form !== 'relative' && start === 0 && end === text.trim().length,
        ),
    );
    return wholes[0]?.day;
}

function daysIn(piece: Piece, pieces: Piece[], context: DateContext): (Span & { value: Day | undefined })[] {
    const { text } = piece;
    if (/^\d\d?$/.test(text)) {
        const value = dayOfLeaf(piece, pieces, context);
        return value ? [{ start: 0, end: text.length, value }] : [];
    }
    if (!/\d/.test(text)) return [];
    const { nearDays } = datePatternsOf(context.language);
    // Right before a time, 19.03 is a day even without its closing dot.
    const next = pieces[piece.index + 1];
    const isBareDay = BARE_DAY.test(next?.row === piece.row ? `${text} ${next.text}` : text);
    const days = findDays(isBareDay ? `${text.slice(0, 5)}.` : text, context);
    const dates = days.filter((day) => day.form !== 'relative');
    // "Tomorrow" counts only in the same breath as a time, and a bare weekday is usually opening hours.
    const near = days.filter(({ start, end }) => nearDays.has(fold(text.slice(start, end))));
    const unread = [...text.matchAll(NUMERIC_DATE)]
        .map(spanOf)
        .filter((span) => !dates.some((day) => overlaps(day, span)));
    return [
        ...(dates.length > 0 ? dates : near).map(({ start, end, day }) => ({ start, end, value: day })),
        ...unread.map((span) => ({ ...span, value: undefined })),
    ].sort((a, b) => a.start - b.start);
}

/** Times without a colon, which only a label or a compact date in the row tells from other numbers. */
function bareTimesIn(piece: Piece, row: Row, days: Span[]): (Span & { value: string })[] {
    const { text, header, previous } = piece;
    const left = previous?.row === piece.row ? previous.text : '';
    const isLabelled = (start: number): boolean =>
        TIME_LABEL.test(
            text.endsWith(' at ', start)
                ? row.text
                : `${header?.text ?? ''} ${start === 0 ? left : text.slice(Math.max(0, start - 16), start)}`,
        );
    const [isDotted, isRange] = ONLY_DOTTED.exec(text) ?? [];
    if (isDotted && days.length === 0 && (isRange ?? isLabelled(0)))
        return [...text.matchAll(DOTTED_TIME)].map((match) => ({ ...spanOf(match), value: `${match[1]}:${match[2]}` }));

    return [...text.matchAll(COMPACT_TIME)].flatMap((match) => {
        const [, hour24, minute24, hour12, minute12, half] = match;
        const span = spanOf(match);
        const before = match.index === 0 && left.length === 2 ? left : text.slice(0, match.index);
        const isOtherNumber = SERVICE_CODE_BEFORE.test(before) || days.some((day) => overlaps(day, span));
        const dateAt = row.text.search(COMPACT_DATE);
        const followsDate = dateAt >= 0 && row.text.includes(match[0], dateAt);
        if (isOtherNumber || !(followsDate || half || isLabelled(match.index))) return [];
        const hour = hour24 ?? String((Number(hour12) % 12) + (half === 'P' ? 12 : 0)).padStart(2, '0');
        return [{ ...span, value: `${hour}:${minute24 ?? minute12}` }];
    });
}

function isOpeningHours(text: string, { language }: DateContext): boolean {
    const { weekdays, rangeJoint } = datePatternsOf(language);
    return [...fold(text).matchAll(/\b(?=([a-z]{2,12})(\.? ?- ?| [a-z]{1,7} )([a-z]{2,12}))/g)].some(
        ([, first = '', joint = '', last = '']) => weekdays.has(first) && weekdays.has(last) && rangeJoint.test(joint),
    );
}

function timesIn(piece: Piece, row: Row, days: Span[], context: DateContext): (Span & { value: string })[] {
    if (!/\d|noon|midday/i.test(piece.text)) return [];
    if (days.length === 0 && isOpeningHours(piece.text, context)) return [];
    const times = findTimes(piece.text, context).map(({ start, end, time }) => ({ start, end, value: time }));
    // Some give each time on both clocks: "6:00pm / 18:00".
    const isRestated = (start: number, index: number): boolean =>
        times[index - 1]?.value === times[index]?.value &&
        /^ ?[/(] ?$/.test(piece.text.slice(times[index - 1]?.end, start));
    return times.length > 0
        ? times.filter(({ start }, index) => !isRestated(start, index))
        : bareTimesIn(piece, row, days);
}

/** Trips lie ahead, so a date without a year is hardly ever in the past. */
export function tripDateContext(letter: Letter): DateContext {
    return { ...dateContextOf(letter), lookBackDays: LOOK_BACK_DAYS };
}

/** A lone time beside the day of writing, on a page about later days, tells when something was sent or paid. */
function withoutStamps(times: Mark[], days: Page['days'], today: Day): Mark[] {
    if (!days.some(({ value = '' }) => value > today)) return times;
    const daysByRow = groupBy(days, ({ piece }) => piece.row);
    const isByPastDay = (time: Mark | undefined): boolean => {
        const inRow = daysByRow.get(time?.piece.row ?? -1) ?? [];
        return inRow.length > 0 && inRow.every(({ value }) => value !== undefined && value <= today);
    };
    const isOfJourney = (time: Mark, neighbour: Mark | undefined): boolean =>
        isByPastDay(neighbour) &&
        neighbour?.value !== time.value &&
        Math.abs(time.piece.row - (neighbour?.piece.row ?? 0)) <= 1;
    return times.filter(
        (time, index) =>
            !isByPastDay(time) ||
            TIME_LABEL.test(time.piece.text) ||
            isOfJourney(time, times[index - 1]) ||
            isOfJourney(time, times[index + 1]),
    );
}

export function pageOf(letter: Letter, sheetRows: Row[], showsChange: boolean): Page {
    const context = tripDateContext(letter);
    let cellCount = 0;
    const { rows, pieces } = layOut(sheetRows.filter((row) => (cellCount += row.cells.length) <= MAX_CELLS));
    const days = marksIn(pieces, (piece) => daysIn(piece, pieces, context)).slice(0, MAX_MARKS);
    const daysByPiece = groupByPiece(days);
    const allTimes = marksIn(pieces, (piece) =>
        timesIn(piece, rows[piece.row] as Row, daysByPiece.get(piece) ?? [], context),
    ).slice(0, MAX_MARKS);
    const times = withoutStamps(allTimes, days, context.today);
    if (!showsChange) return { letter, context, rows, pieces, days, times, sections: [] };
    const sections = agesOfSections(pieces);
    return {
        letter,
        context,
        rows,
        pieces,
        days: markOld(days, sections, rows),
        times: markOld(times, sections, rows),
        sections,
    };
}
