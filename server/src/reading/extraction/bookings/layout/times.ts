/** The clock times on a page, in the many ways that tickets write them. */
import type { Day } from '@pfmail/common/api';
import type { Row } from '../../documents/letter';
import { bookingMatcher } from '../../languages/booking-words';
import { fold, type Span, spanOf } from '../../languages/words';
import type { DateContext } from '../../text/date-context';
import { datePatternsOf } from '../../text/date-patterns';
import { findTimes } from '../../text/times';
import { below, groupByPiece, type Mark, marksIn, overlaps, type Piece } from './pieces';

interface DatedSheet {
    rows: Row[];
    pieces: Piece[];
    days: Mark<Day | undefined>[];
    context: DateContext;
}

type Found = Span & { value: string };

/** Reservation systems write 15MAR, and times as 0825 or 825A. */
export const COMPACT_DATE = /\b\d\d(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)/i;
const COMPACT_TIME = /(?<=^| )(?:([01]\d|2[0-3])([0-5]\d)|(1[0-2]|0?[1-9])([0-5]\d)([AP])M?)(?=$| |[+#]\d)/g;
const DOTTED_TIME = /(?<![\w.,/]|[£€$] ?)([01]\d|2[0-3])\.([0-5]\d)(?![\d%]|[.,/]\d| ?(?:[£€$]|kg|km))/g;
const CLOSING_TIME = /(?:^| )\d\d?:\d\d$/;
const HALF_OF_DAY = /^[ap]\.?m\.?(?=$| \W)/i;
const MONEY = /[£€$%]|\b(?:eur|gbp|usd|chf|sek|nok|dkk|pln|brl|inr|kr|zl|total|fare|fee|tax\w*|price|amount|baggage)\b/;
const TIME_LABEL = bookingMatcher('start', 'end');
const SERVICE_CODE_BEFORE = /(?:^| )(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]) ?$/;
const SENTENCE_END = /\p{Ll}{5}\. /u;
const MAX_TIMES = 300;
const MAX_HOURS_LENGTH = 600;
const MAX_FIELD_LENGTH = 45;
const DOTTED_LEAD_ROWS = 1;
const LABEL_REACH = 16;

function isLabelled({ text, header, previous, row }: Piece, rowText: string, start: number): boolean {
    if (text.endsWith(' at ', start)) return TIME_LABEL.test(rowText);
    const left = previous?.row === row ? previous.text : '';
    const before = start === 0 ? left : text.slice(Math.max(0, start - LABEL_REACH), start);
    return TIME_LABEL.test(`${header?.text ?? ''} ${before.split(SENTENCE_END).at(-1)}`);
}

/** Only a label or a compact date in the row tells these from other numbers. */
function compactTimesIn(piece: Piece, row: Row, days: Span[]): Found[] {
    const { text, previous } = piece;
    const left = previous?.row === piece.row ? previous.text : '';
    return [...text.matchAll(COMPACT_TIME)].flatMap((match) => {
        const [, hour24, minute24, hour12, minute12, half] = match;
        const span = spanOf(match);
        const before = match.index === 0 && left.length === 2 ? left : text.slice(0, match.index);
        const isOtherNumber = SERVICE_CODE_BEFORE.test(before) || days.some((day) => overlaps(day, span));
        const dateAt = row.text.search(COMPACT_DATE);
        const followsDate = dateAt >= 0 && row.text.includes(match[0], dateAt);
        if (isOtherNumber || !(followsDate || half || isLabelled(piece, row.text, match.index))) return [];
        const hour = hour24 ?? String((Number(hour12) % 12) + (half === 'P' ? 12 : 0)).padStart(2, '0');
        return [{ ...span, value: `${hour}:${minute24 ?? minute12}` }];
    });
}

/** 09.30 may be money or a day. It is a time by a label, or away from money and well before any plainer time. */
function dottedTimesIn(piece: Piece, row: Row, days: Span[], isBeforePlain: boolean): Found[] {
    return [...piece.text.matchAll(DOTTED_TIME)].flatMap((match) => {
        const span = spanOf(match);
        if (days.some((day) => overlaps(day, span))) return [];
        const isTime =
            isLabelled(piece, row.text, span.start) ||
            ((isBeforePlain || TIME_LABEL.test(row.text)) && !MONEY.test(fold(`${piece.header?.text} ${row.text}`)));
        return isTime ? [{ ...span, value: `${match[1]}:${match[2]}` }] : [];
    });
}

function hasRangeOfWeekdays(text: string, { language }: DateContext): boolean {
    const { weekdays, rangeJoint } = datePatternsOf(language);
    return [...fold(text).matchAll(/\b(?=([a-z]{2,12})(\.? ?- ?| [a-z]{1,7} )([a-z]{2,12}))/g)].some(
        ([, first = '', joint = '', last = '']) => weekdays.has(first) && weekdays.has(last) && rangeJoint.test(joint),
    );
}

/** "Mon - Fri 09:00 - 17:00", and the lines for single weekdays under it. The times are those in undated pieces. */
function openingHoursAmong(times: Mark[], { rows, days, context }: DatedSheet): Set<Piece> {
    const { weekdays } = datePatternsOf(context.language);
    const datedRows = new Set(days.map(({ piece }) => piece.row));
    const found: Piece[] = [];
    for (const piece of groupByPiece(times).keys()) {
        const text = datedRows.has(piece.row) ? piece.text : (rows[piece.row]?.text.slice(0, MAX_HOURS_LENGTH) ?? '');
        const continues = found.at(-1)?.row === piece.row - 1 && weekdays.has(/^[a-z]*/.exec(fold(text))?.[0] ?? '');
        if (continues || hasRangeOfWeekdays(text, context)) found.push(piece);
    }
    return new Set(found);
}

function plainTimesIn(piece: Piece, { pieces, context }: DatedSheet): Found[] {
    // A large time may have its AM or PM in a cell of its own.
    const neighbours = CLOSING_TIME.test(piece.text) ? [below(piece, pieces), piece.next] : [];
    const half = neighbours.map((each) => HALF_OF_DAY.exec(each?.text ?? '')?.[0]).find(Boolean);
    const text = half ? `${piece.text} ${half}` : piece.text;
    const times = findTimes(text, context).map(({ start, end, time }) => ({
        start,
        end: Math.min(end, piece.text.length),
        value: time,
    }));
    // Some give each time on both clocks: "6:00pm / 18:00".
    const isRestated = (start: number, index: number): boolean =>
        times[index - 1]?.value === times[index]?.value && /^ ?[/(] ?$/.test(text.slice(times[index - 1]?.end, start));
    return times.filter(({ start }, index) => !isRestated(start, index));
}

export function timesOn(sheet: DatedSheet): Mark[] {
    const { rows } = sheet;
    const daysByPiece = groupByPiece(sheet.days);
    const pieces = sheet.pieces.filter(({ text }) => /\d|noon|midday/i.test(text));
    const plain = groupByPiece(marksIn(pieces, (piece) => plainTimesIn(piece, sheet)));
    const isStamp = (piece: Piece): boolean => daysByPiece.get(piece)?.[0]?.value === sheet.context.today;
    const firstPlain = [...plain.keys()].find((piece) => piece.text.length <= MAX_FIELD_LENGTH && !isStamp(piece));
    const isBeforePlain = ({ row }: Piece): boolean => row < (firstPlain?.row ?? Infinity) - DOTTED_LEAD_ROWS;
    const times = marksIn(pieces, (piece) => {
        const [row, days] = [rows[piece.row] as Row, daysByPiece.get(piece) ?? []];
        const dotted = (): Found[] => dottedTimesIn(piece, row, days, isBeforePlain(piece));
        return plain.get(piece) ?? (dotted().length > 0 ? dotted() : compactTimesIn(piece, row, days));
    }).slice(0, MAX_TIMES);
    const hours = openingHoursAmong(
        times.filter(({ piece }) => !daysByPiece.has(piece)),
        sheet,
    );
    return times.filter(({ piece }) => !hours.has(piece));
}
