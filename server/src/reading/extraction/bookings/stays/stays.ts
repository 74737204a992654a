/** Finds the days and times of stays. */
import type { Day, WallClock } from '@pfmail/common/api';
import { addDays } from '@pfmail/common/time';
import { bookingMatcher, SAYS, STAYING } from '../../languages/booking-words';
import type { WordMatcher } from '../../languages/words';
import { findDayRanges } from '../../text/dates';
import { findTimeRanges } from '../../text/times';
import { findNights, mostPeopleOn } from '../counts';
import { isOnOffer } from '../layout/offers';
import type { Page } from '../layout/page';
import {
    cheapest,
    distance,
    hasRunningWords,
    isProse,
    type Mark,
    orderOf,
    sentenceAround,
    sentenceBefore,
} from '../layout/pieces';
import { followsUntil, type LabelFinder, labelFinder, withRoles } from '../layout/roles';

export interface Stay {
    first: Day;
    last?: Day;
    /** The rows that give its first and last day. */
    firstRow: number;
    lastRow: number;
}

const OTHER = [
    ['otherHotelTime', 'other'],
    ['otherDay', 'other'],
] as const;
const CHECKING = [
    ['checkIn', 'start'],
    ['checkOut', 'end'],
] as const;
const CHECK_LABELS = labelFinder([...OTHER, ...CHECKING]);
const CHECK_TIME_LABELS = labelFinder([...OTHER, ...CHECKING, ['roomReady', 'start']]);
/** A guest's arrival starts a stay, where a traveller's ends a leg. */
const ARRIVAL_LABELS = labelFinder([...OTHER, ...CHECKING, ['end', 'start'], ['start', 'end']]);
const ROOM_LABEL = bookingMatcher('room', 'lodging');
const OF_GUESTS = bookingMatcher('stay', 'lodging', 'people');
export const NOT_A_STAY = bookingMatcher('otherTransport', 'otherOuting');
const OF_A_RULE = bookingMatcher('until', 'conditional');
const OF_THE_STAY = bookingMatcher(
    ...(['booking', 'confirmed', 'welcoming', 'reminder', 'stay', 'lodging', 'people'] as const),
    ...(['checkIn', 'checkOut', 'start', 'end'] as const),
);
const OTHER_KIND = bookingMatcher('flight', 'train', 'dining');
/** The fields of a booking run on about this far under its days. */
const FIELD_ROWS = 5;
const MAX_CHECK_OUT_DISTANCE = 20;
const MAX_TIME_DISTANCE = 4;
const MAX_TIME_GAP = 16;
const MAX_STAYS = 5;
const EARLIEST_CHECK_IN = '08:00';
const LATEST_CHECK_IN = '19:00';
const LATEST_CHECK_OUT = '13:00';

function stayAt(from: Mark<unknown>, to: Mark<unknown>, first: Day, last?: Day): Stay {
    return { first, last, firstRow: from.piece.row, lastRow: to.piece.row };
}

/** A notice of change shows two stays, and nothing marks either as the old one. */
function isUnclearChange({ letter }: Page, stays: Stay[]): boolean {
    return SAYS.changed.test(letter.subject) && new Set(stays.map(({ first, last }) => `${first} ${last}`)).size > 1;
}

function labelledStays(page: Page, labels: LabelFinder): Stay[] {
    // "Refundable until two days before arrival (7 April)" is no arrival.
    const days = withRoles(page.days, labels).filter(
        (day) => day.role !== 'start' || !isProse(day.piece) || !OF_A_RULE.test(sentenceBefore(day)),
    );
    const stays = days.flatMap((checkIn, index) => {
        if (checkIn.role !== 'start' || !checkIn.value) return [];
        const next = days.slice(index + 1, index + 4).find((day) => day.role === 'end' || day.role === 'start');
        const isItsEnd = next?.role === 'end' && distance(checkIn, next) <= MAX_CHECK_OUT_DISTANCE;
        return isItsEnd && next.value && next.value > checkIn.value
            ? [stayAt(checkIn, next, checkIn.value, next.value)]
            : [];
    });
    const checkIn = days.find((day) => day.role === 'start' && day.value);
    const nights = stays.length === 0 && checkIn && findNights(page);
    return nights && checkIn.value ? [stayAt(checkIn, checkIn, checkIn.value, addDays(checkIn.value, nights))] : stays;
}

/** "The pool is closed from 5 to 10 April". */
function isOfOtherMatter(day: Mark<unknown>): boolean {
    return hasRunningWords(sentenceBefore(day)) && !OF_THE_STAY.test(sentenceAround(day));
}

/** "from 3 to 5 March", or two unlabelled days that the nights or the check-in and check-out times explain. */
function stayOfRange(page: Page): Stay[] {
    const nights = findNights(page);
    const hasChecks = [SAYS.checkIn, SAYS.checkOut].every((words) => page.rows.some(({ text }) => words.test(text)));
    const hasRoomField = page.pieces.some(
        ({ text, isAlone }) => (!isAlone || text.includes(':')) && ROOM_LABEL.isExactly(text.split(':')[0] ?? ''),
    );
    if (!nights && !hasChecks && !hasRoomField && mostPeopleOn(page) === 0) return [];
    const days = withRoles(page.days, CHECK_LABELS).filter(
        (day) => day.role !== 'other' && day.role !== 'old' && !isOfOtherMatter(day),
    );
    const fits = (first: Day, last: Day): boolean => (nights ? addDays(first, nights) === last : first < last);

    const { today } = page.context;
    const later = days.filter(({ value = '' }) => value > today);
    // The day of writing is the first of the stay when it stands side by side with the last.
    const ahead = days.filter(
        (day) => later.includes(day) || (day.value === today && day.piece.row === later[0]?.piece.row),
    );
    const [first, last, third] = new Set(ahead.map(({ value }) => value));
    const [opening, closing] = [ahead[0], ahead.find(({ value }) => value === last)];
    const areNeighbours = opening && closing && ahead.length === 2 && distance(opening, closing) <= MAX_TIME_DISTANCE;
    if (opening && closing && first && last && !third && (hasChecks || areNeighbours) && fits(first, last))
        return [stayAt(opening, closing, first, last)];

    const ranges = days.flatMap((day, index) => {
        const isFirstInPiece = days[index - 1]?.piece !== day.piece;
        const [range] = isFirstInPiece ? findDayRanges(day.piece.text, page.context) : [];
        if (range && fits(range.first, range.last)) return [stayAt(day, day, range.first, range.last)];
        const next = days[index + 1];
        return nights && day.value && next?.value && fits(day.value, next.value)
            ? [stayAt(day, next, day.value, next.value)]
            : [];
    });
    if (ranges.length > 0) return isUnclearChange(page, ranges) ? [] : ranges.slice(0, 1);
    const isOnlyDay =
        nights && opening && first && !last && !ahead.some((day) => day.role === 'end' || followsUntil(day));
    return isOnlyDay ? [stayAt(opening, opening, first, addDays(first, nights))] : [];
}

/** A hotel's reminder may give only the day to check in. */
function openStay(page: Page): Stay[] {
    const days = withRoles(page.days, CHECK_LABELS).filter(({ role }) => role !== 'other');
    const checkIn = days.find(({ role }) => role === 'start');
    if (!checkIn?.value || days.some(({ value }) => value !== checkIn.value)) return [];
    const isAtHotel = STAYING.test(`${page.letter.from.name} ${page.letter.subject}`);
    return isAtHotel && !page.rows.some(({ text }) => SAYS.dining.test(text))
        ? [stayAt(checkIn, checkIn, checkIn.value)]
        : [];
}

function rowsSaying(words: WordMatcher, { rows, letter }: Page, end?: number): number {
    return [letter.from.name, ...rows.slice(0, end).map(({ text }) => text)].filter(words.test).length;
}

/** Arrival days and ranges of days are anyone's. They are a stay's where rooms outweigh travel and dining so far. */
function isAboutStaying(page: Page, { lastRow }: Stay): boolean {
    return rowsSaying(STAYING, page) + rowsSaying(SAYS.checkOut, page) > rowsSaying(OTHER_KIND, page, lastRow + 1);
}

/** Pets, cars and delegates check in too, and offers of hotels may follow. */
function isOfGuests(page: Page, { lastRow }: Stay): boolean {
    const [guests, others] = [OF_GUESTS, NOT_A_STAY].map((words) => rowsSaying(words, page, lastRow + FIELD_ROWS)) as [
        number,
        number,
    ];
    return rowsSaying(OF_GUESTS, page) > 0 ? others <= 2 * guests + 1 : rowsSaying(NOT_A_STAY, page) === 0;
}

/** A journey departs first and arrives later. */
function departsFirst({ days }: Page): boolean {
    const roles = withRoles(days, ARRIVAL_LABELS).flatMap(({ role }) =>
        role === 'start' || role === 'end' ? role : [],
    );
    return roles[0] === 'end' && roles.includes('start');
}

/** On a night boat, one checks in, departs that day and never checks out. */
function isCheckInToLeave(page: Page, { first }: Stay): boolean {
    return (
        rowsSaying(SAYS.checkOut, page) === 0 &&
        withRoles(page.days, ARRIVAL_LABELS).some(({ role, value }) => role === 'end' && value === first)
    );
}

/** In the order of the page. Beside legs, only "check-in" and "check-out" make a stay. */
export function findStays(page: Page, hasLegs: boolean): Stay[] {
    let stays = labelledStays(page, CHECK_LABELS);
    if (stays[0] && (!isOfGuests(page, stays[0]) || (!hasLegs && isCheckInToLeave(page, stays[0])))) return [];
    if (stays.length === 0 && !hasLegs && !departsFirst(page)) {
        const arrived = labelledStays(page, ARRIVAL_LABELS);
        stays = arrived.length > 0 ? arrived : stayOfRange(page);
        if (stays.length === 0) stays = openStay(page);
        if (stays[0] && !isAboutStaying(page, stays[0])) return [];
    }
    if (isUnclearChange(page, stays)) return [];
    // Nobody sleeps in two places, so a stay that overlaps an earlier one only repeats or prices it.
    const isFirstFor = (stay: Stay, index: number): boolean =>
        stays.findIndex(({ first, last }) => !last || !stay.last || (first < stay.last && stay.first < last)) === index;
    return stays.filter(isFirstFor).slice(0, MAX_STAYS);
}

/** A stay's first or last day, with the time to check in from or out by. */
export function withCheckTime(page: Page, role: 'start' | 'end', day: Day): WallClock {
    const marks = page.days.filter((mark) => mark.value === day);
    const apart = (time: Mark): number => Math.min(...marks.map((mark) => distance(mark, time)));
    const isByDay = (time: Mark): boolean =>
        marks.some(
            (mark) =>
                mark.piece === time.piece && orderOf(mark) < orderOf(time) && time.start - mark.end < MAX_TIME_GAP,
        );
    const named = withRoles(page.times, CHECK_TIME_LABELS).filter((time) => time.role === role);
    const near = withRoles(page.times, ARRIVAL_LABELS).filter(
        (time) =>
            (time.role ? time.role === role && apart(time) <= MAX_TIME_DISTANCE : isByDay(time)) &&
            !SAYS.otherTransport.test(page.rows[time.piece.row]?.text ?? ''),
    );
    const time = cheapest(named, apart) ?? named[0] ?? near[0];
    if (!time || isOnOffer(time) || SAYS.supposing.test(sentenceBefore(time))) return day;
    const range = findTimeRanges(time.piece.text, page.context).find(
        ({ start, end }) => start <= time.start && end >= time.end,
    );
    const isDeadline = !range && role === 'start' && followsUntil(time);
    const clock = range?.[role === 'start' ? 'first' : 'last'] ?? time.value;
    const isUsual =
        role === 'start'
            ? clock >= EARLIEST_CHECK_IN && clock <= LATEST_CHECK_IN
            : clock > '00:00' && clock <= LATEST_CHECK_OUT;
    return isDeadline || !isUsual ? day : `${day}T${clock}`;
}
