/** Reads a stay from its check-in and check-out. */
import type { Day } from '@pfmail/common/api';
import type { HotelFacts } from '@pfmail/common/booking-facts';
import { addDays } from '@pfmail/common/time';
import { bookingMatcher, SAYS } from '../languages/booking-words';
import type { WordMatcher } from '../languages/words';
import { findDayRanges, findDays } from '../text/dates';
import { findLabelled } from '../text/labels';
import { findTimeRanges } from '../text/times';
import type { Page } from './layout/page';
import { cheapest, distance, type Mark, orderOf } from './layout/pieces';
import { followsUntil, type LabelFinder, labelFinder, withRoles } from './layout/roles';
import { findHeadCount, findNights } from './people';
import { findVenue } from './venues';

interface Stay {
    checkIn: Mark<Day | undefined>;
    first: Day;
    last: Day;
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
/** A guest's arrival starts a stay, where a traveller's ends a leg. */
const ARRIVAL_LABELS = labelFinder([...OTHER, ...CHECKING, ['end', 'start'], ['start', 'end']]);
const STAYING = bookingMatcher('stay', 'lodging');
const TRAVELLING = bookingMatcher('flight', 'train');
const NOT_A_STAY = bookingMatcher('otherTransport', 'otherOuting');
const MAX_CHECK_OUT_DISTANCE = 20;
const MAX_TIME_DISTANCE = 4;
const MAX_STAYS = 5;
const MAX_ROOM_LENGTH = 60;

function labelledStays(page: Page, labels: LabelFinder): Stay[] {
    const days = withRoles(page.days, labels);
    // A journey departs first and arrives later.
    if (days.find(({ role }) => role === 'start' || role === 'end')?.role === 'end' && labels === ARRIVAL_LABELS)
        return [];
    const stays = days.flatMap((checkIn, index) => {
        if (checkIn.role !== 'start' || !checkIn.value) return [];
        const next = days.slice(index + 1, index + 4).find((day) => day.role === 'end');
        const last = next && distance(checkIn, next) <= MAX_CHECK_OUT_DISTANCE ? next.value : undefined;
        return last && last > checkIn.value ? [{ checkIn, first: checkIn.value, last }] : [];
    });
    const checkIn = days.find((day) => day.role === 'start' && day.value);
    const nights = stays.length === 0 && checkIn && findNights(page);
    return nights && checkIn.value ? [{ checkIn, first: checkIn.value, last: addDays(checkIn.value, nights) }] : stays;
}

/** "from 3 to 5 March", or two unlabelled days that the nights or the check-in and check-out times explain. */
function stayOfRange(page: Page): Stay[] {
    const days = withRoles(page.days, CHECK_LABELS).filter((day) => day.role !== 'other' && day.role !== 'old');
    const nights = findNights(page);
    const hasChecks = [SAYS.checkIn, SAYS.checkOut].every((words) => page.rows.some(({ text }) => words.test(text)));
    if (!nights && !hasChecks && !findHeadCount(page)) return [];
    const ahead = [...new Set(days.flatMap(({ value }) => (value && value > page.context.today ? [value] : [])))];
    const [first, last] = ahead;
    const areNeighbours =
        days.length === 2 && distance(days[0] as Mark, days[1] as Mark) <= MAX_TIME_DISTANCE && !nights;
    if ((hasChecks || areNeighbours) && days[0] && first && last && first < last && ahead.length === 2)
        return [{ checkIn: days[0], first, last }];
    for (const [index, checkIn] of days.entries()) {
        const isFirstInPiece = days[index - 1]?.piece !== checkIn.piece;
        const [range] = isFirstInPiece ? findDayRanges(checkIn.piece.text, page.context) : [];
        if (range && (!nights || addDays(range.first, nights) === range.last))
            return [{ checkIn, first: range.first, last: range.last }];
        const after = nights && checkIn.value ? addDays(checkIn.value, nights) : undefined;
        if (checkIn.value && after && after === days[index + 1]?.value)
            return [{ checkIn, first: checkIn.value, last: after }];
    }
    return nights && days[0] && first && !last ? [{ checkIn: days[0], first, last: addDays(first, nights) }] : [];
}

function timeOf(page: Page, role: 'start' | 'end', day: Day, labels: LabelFinder): string | undefined {
    const marks = page.days.filter((mark) => mark.value === day);
    const apart = (time: Mark): number => Math.min(...marks.map((mark) => distance(mark, time)));
    const isByDay = (time: Mark): boolean =>
        marks.some((mark) => mark.piece === time.piece && orderOf(mark) < orderOf(time) && time.start - mark.end < 16);
    const named = withRoles(page.times, CHECK_LABELS).filter((time) => time.role === role);
    const near = withRoles(page.times, labels).filter(
        (time) => (time.role === role && apart(time) <= MAX_TIME_DISTANCE) || (!time.role && isByDay(time)),
    );
    const time = cheapest(named, apart) ?? named[0] ?? near[0];
    if (!time) return undefined;
    const range = findTimeRanges(time.piece.text, page.context).find(
        ({ start, end }) => start <= time.start && end >= time.end,
    );
    if (range) return role === 'start' ? range.first : range.last;
    return role === 'start' && followsUntil(time) ? undefined : time.value;
}

function roomOf({ rows, pieces }: Page): string | undefined {
    const isRoom = (text: string): boolean =>
        text.length <= MAX_ROOM_LENGTH &&
        !SAYS.notAPlace.isExactly(text) &&
        /\p{L}{4}/u.test(text) &&
        !/[€£$:]|\d[.,]\d\d/.test(text);
    const underHeader = pieces.find(({ header, text }) => header && SAYS.room.isExactly(header.text) && isRoom(text));
    if (underHeader) return underHeader.text;
    const found = findLabelled(rows, SAYS.room, (text) => (isRoom(text) ? text.replace(/ \([^)]*$/, '') : undefined));
    return found.find(
        ({ before, place, label, row }) =>
            before === '' && (place === 'next-cell' || rows[row]?.text.includes(`${label}:`)),
    )?.value;
}

function freeCancellationOf({ rows, context }: Page, first: Day): Day | undefined {
    const read = (text: string): Day | undefined => {
        const day = findDays(text, context).find(({ form, start }) => form !== 'relative' && start < 50);
        return day && day.day <= first && SAYS.until.test(text.slice(0, day.start)) ? day.day : undefined;
    };
    return findLabelled(rows, SAYS.freeCancellation, read)[0]?.value;
}

/** Arrival days and ranges of days are any trip's. They are a stay's where rooms and nights outweigh travel so far. */
function isAboutStaying({ rows, letter }: Page, [stay]: Stay[]): boolean {
    const count = (words: WordMatcher, end?: number): number =>
        rows.slice(0, end).filter(({ text }) => words.test(text)).length;
    return (
        stay !== undefined &&
        count(STAYING) + Number(STAYING.test(letter.from.name)) > count(TRAVELLING, stay.checkIn.piece.row + 3)
    );
}

function findStays(page: Page, hasLegs: boolean): { stays: Stay[]; labels: LabelFinder } {
    const checked = labelledStays(page, CHECK_LABELS);
    if (checked.length > 0 || hasLegs) return { stays: checked, labels: CHECK_LABELS };
    const arrived = labelledStays(page, ARRIVAL_LABELS);
    const stays = arrived.length > 0 ? arrived : stayOfRange(page);
    return { stays: isAboutStaying(page, stays) ? stays : [], labels: ARRIVAL_LABELS };
}

/** On a page with legs, only "check-in" and "check-out" make a stay. */
export function readHotels(page: Page, hasLegs: boolean): { booking: HotelFacts; row: number }[] {
    const { subject } = page.letter;
    if (page.days.length === 0 || (NOT_A_STAY.test(subject) && !STAYING.test(subject))) return [];
    const { stays, labels } = findStays(page, hasLegs);
    if (stays.length === 0) return [];

    const distinct = [...new Map(stays.toReversed().map((stay) => [stay.first, stay])).values()].slice(-MAX_STAYS);
    // Which name, room and guests go with which of several stays is not known.
    const details: Partial<HotelFacts> =
        distinct.length > 1 ? {} : { ...findVenue(page, 'lodging'), guests: findHeadCount(page), room: roomOf(page) };
    // Flights come with offers of hotels for the same days.
    if (hasLegs && distinct.length === 1 && !details.address && !details.room) return [];
    return distinct.map(({ checkIn, first, last }) => {
        const [startLocal = first, endLocal] = (
            [
                ['start', first],
                ['end', last],
            ] as const
        ).map(([role, day]) => {
            const time = timeOf(page, role, day, labels);
            return time && time !== '00:00' ? `${day}T${time}` : day;
        });
        const booking: HotelFacts = {
            ...details,
            kind: 'hotel',
            startLocal,
            endLocal,
            freeCancellationUntil: freeCancellationOf(page, first),
        };
        return { booking, row: checkIn.piece.row };
    });
}
