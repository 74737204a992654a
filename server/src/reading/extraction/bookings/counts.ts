/** How many people and nights a booking is for. */
import type { Row } from '../documents/letter';
import { type BookingList, bookingMatcher, bookingPattern, SAYS } from '../languages/booking-words';
import { fold, type WordMatcher } from '../languages/words';
import { findLabelled } from '../text/labels';
import { agreed } from './agreed';
import type { Page } from './layout/page';

interface Count {
    value: number;
    /** The word for what is counted. */
    label: string;
}

const SMALL_NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');
const COUNT = String.raw`(\d{1,3}|${SMALL_NUMBERS.join('|')})`;
const countBefore = (list: BookingList): RegExp =>
    new RegExp(String.raw`(?<![\w:.,/-])${COUNT}(?: ?[x×])?[ -](${bookingPattern(list)})(?!:)`, 'g');
const [PEOPLE, CHILDREN] = [countBefore('people'), countBefore('children')];
const [NIGHTS, ROOMS] = [countBefore('nights'), countBefore('rooms')];
const RESERVED_FOR = new RegExp(`reservation for ${COUNT} (at|on|is|has) `, 'g');
const SECOND_ROOM = new RegExp(String.raw`^${bookingPattern('room')} #?2\b`);
const LEADING_COUNT = new RegExp(String.raw`^]? ?${COUNT}(?![\w/]|[.:,]\d| / \d+$| [a-z]{3,9}\.?,? \d\d)`);
/** Before a word, makes it no label: "2 guests", "Supper Club Night". */
const ENDS_COUNT_OR_TITLE = /\d (?:[x×] )?$|^(?:\p{Lu}\p{L}{2,20} ){2,6}$/u;
const HEAD_COUNT_LABEL = bookingMatcher('people', 'party');
const LIMIT_REACH = 18;

const numberOf = (count: string): number => SMALL_NUMBERS.indexOf(count) + 1 || Number(count);

function writtenCounts(rows: Row[], pattern: RegExp): Count[] {
    const counting = rows.filter(({ text }) => fold(text).search(pattern) >= 0);
    return counting.flatMap(({ text }) =>
        [...fold(text).matchAll(pattern)].flatMap(({ 0: whole, 1: count = '', 2: label = '', index }) => {
            const around = text.slice(Math.max(0, index - LIMIT_REACH), index + whole.length + LIMIT_REACH / 2);
            return SAYS.limit.test(around) ? [] : [{ value: numberOf(count), label }];
        }),
    );
}

function labelledCounts(rows: Row[], labels: WordMatcher): Count[] {
    return findLabelled(rows, labels, (text) => LEADING_COUNT.exec(fold(text))?.[1]).flatMap(
        ({ before, text, value, label }) => {
            const counted = /^\S+ (?:[x×] )?(\S+)/.exec(text)?.[1] ?? '';
            const isOwnWord = labels.isExactly(counted);
            const isOfOther = !isOwnWord && [SAYS.stay, SAYS.people].some((words) => words.isExactly(counted));
            if (isOfOther || ENDS_COUNT_OR_TITLE.test(before) || SAYS.limit.test(before.slice(-LIMIT_REACH))) return [];
            return [{ value: numberOf(value), label: isOwnWord ? counted : label }];
        },
    );
}

function countsOfPeople(rows: Row[]): Count[] {
    return [
        ...writtenCounts(rows, PEOPLE),
        ...labelledCounts(rows, HEAD_COUNT_LABEL),
        ...writtenCounts(rows, RESERVED_FOR),
    ];
}

/** The largest head count on the page, sure or not, or 0. */
export function mostPeopleOn({ rows }: Page): number {
    return Math.max(0, ...countsOfPeople(rows).map(({ value }) => value));
}

/** "2 adults, 1 child", "Guests: 4" or "a table for two", where all that the page says comes to the same. */
export function findHeadCount({ rows }: Page): number | undefined {
    const people = countsOfPeople(rows);
    const ofChildren = [...writtenCounts(rows, CHILDREN), ...labelledCounts(rows, SAYS.children)];
    const children = ofChildren.length > 0 ? agreed(ofChildren.map(({ value }) => value)) : 0;
    const isOfAdults = ({ label }: Count): boolean => SAYS.adults.test(label);
    // In "4 people, 1 child", the child may be one of the four.
    if (children === undefined || (children > 0 && !people.some(isOfAdults))) return undefined;
    return agreed(people.map((count) => count.value + (isOfAdults(count) ? children : 0)));
}

export function hasSeveralRooms({ rows }: Page): boolean {
    const counts = [...writtenCounts(rows, ROOMS), ...labelledCounts(rows, SAYS.rooms)];
    return counts.some(({ value }) => value > 1) || rows.some(({ text }) => SECOND_ROOM.test(fold(text)));
}

export function findNights({ rows }: Page): number | undefined {
    return (writtenCounts(rows, NIGHTS)[0] ?? labelledCounts(rows.slice(1), SAYS.nights)[0])?.value;
}
