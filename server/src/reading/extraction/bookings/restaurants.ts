/** Reads a table booking: one day and one time, for a party. */
import type { Day } from '@pfmail/common/api';
import type { RestaurantFacts } from '@pfmail/common/booking-facts';
import { bookingMatcher, SAYS, STAYING } from '../languages/booking-words';
import { findTimeRanges } from '../text/times';
import { findHeadCount, mostPeopleOn } from './counts';
import { isOnOffer } from './layout/offers';
import type { Page } from './layout/page';
import { captionsOf, cheapest, distance, type Mark } from './layout/pieces';
import { followsUntil, isGeneralTalk, labelFinder, withRoles } from './layout/roles';
import { findVenue } from './venues';

const LABELS = labelFinder([
    ['otherTime', 'other'],
    ['otherDay', 'other'],
    ['schedule', 'start'],
]);
const SOMETHING_ELSE = bookingMatcher('otherOuting', 'otherTransport', 'flight', 'train');
const OF_A_TABLE = bookingMatcher('dining', 'party', 'people', 'booking');
const RESERVING = /re[sz]er[vw]|prenot/i;
const MEALTIME = /^(?:1[2389]|2[01]):/;
const OPENING_ROWS = 40;
const NEARBY_ROWS = 3;
const MAX_ROW_LENGTH = 400;
const MAX_TIMES_IN_PIECE = 3;
const MAX_DISTANCE = 9;
const MAX_CANDIDATES = 12;
/** In the units of `distance`. */
const DOUBT = 4;
const TIE = 1;

/** Beside the time stand words that are no name, day or head count: "Intro to bouldering". */
function namesWhatIsBooked({ pieces, days }: Page, time: Mark): boolean {
    const dated = new Set([time, ...days].map(({ piece }) => piece));
    return pieces
        .filter(({ row, block }) => block === time.piece.block && Math.abs(row - time.piece.row) <= NEARBY_ROWS)
        .filter((piece) => !dated.has(piece) && !SAYS.booking.test(piece.text))
        .some(({ text }) => text.split(' ').some((word) => /^\p{Ll}{4}/u.test(word) && !SAYS.people.test(word)));
}

/**
 * Some never say "table" or "restaurant"; a reservation for some people, or a booking at a mealtime, that is nothing
 * else is one. Only what leads up to the time counts against it: directions and terms come after.
 */
function isAboutAMeal(page: Page, time: Mark): boolean {
    const { rows, letter } = page;
    if (SOMETHING_ELSE.test(letter.subject) && !SAYS.dining.test(letter.subject)) return false;
    const textTo = (end: number): string =>
        [letter.from.name, ...rows.slice(0, end).map(({ text }) => text.slice(0, MAX_ROW_LENGTH))].join('\n');
    const [opening, lead] = [textTo(OPENING_ROWS), textTo(time.piece.row + 2)];
    const isStay = SAYS.checkIn.test(opening) && SAYS.checkOut.test(opening);
    if (isStay && (STAYING.test(letter.subject) || !SAYS.dining.test(letter.subject))) return false;
    const fields = textTo(time.piece.row + NEARBY_ROWS + 1);
    if (fields.split('\n').some((line) => SAYS.room.find(line)?.start === 0) && !SAYS.dining.test(fields)) return false;
    const dining = SAYS.dining.findAll(opening).length;
    if (dining === 0)
        return (
            mostPeopleOn(page) > 1 &&
            (RESERVING.test(lead) || (MEALTIME.test(time.value) && !namesWhatIsBooked(page, time))) &&
            !SAYS.otherOuting.test(opening) &&
            !SOMETHING_ELSE.test(lead) &&
            !SAYS.stay.test(lead)
        );
    const against = SOMETHING_ELSE.findAll(lead).length + SAYS.stay.findAll(lead).length / 2;
    if (SOMETHING_ELSE.test(lead) && SAYS.dining.findAll(lead).length <= against) return false;
    return dining > against && (dining > 1 || mostPeopleOn(page) > 0 || (against === 0 && RESERVING.test(lead)));
}

/** "Booking date" is the day of the meal as often as the day of booking; a day still ahead tells which. */
function mayBeTheDay(day: Mark<Day | undefined>, today: Day): boolean {
    if (day.role === 'old' || followsUntil(day) || isOnOffer(day)) return false;
    const label = [day.piece, ...captionsOf(day.piece)].map(({ text }) => text).join(' ');
    const isBookingDate = SAYS.booking.test(label) && !SAYS.cancelled.test(label);
    return day.role !== 'other' || ((day.value ?? '') > today && isBookingDate);
}

/** Dinner "at 7:30" is not in the morning, but the message does not say so. */
function isHalfUnknown({ piece, start, end }: Mark): boolean {
    return /^[1-9][:.]\d\d$/.test(piece.text.slice(start, end));
}

interface Sitting {
    day: Mark<Day | undefined>;
    time: Mark;
    cost: number;
}

/** The day and time that stand closest together and nearest the top. None, if another pair does about as well. */
function findSitting(page: Page): Sitting | undefined {
    const { today } = page.context;
    const allDays = withRoles(page.days, LABELS).slice(0, MAX_CANDIDATES);
    const days = allDays.filter((day) => mayBeTheDay(day, today));
    const isInListOfHours = (time: Mark): boolean =>
        !days.some(({ piece }) => piece === time.piece) &&
        page.times.filter(({ piece }) => piece === time.piece).length > MAX_TIMES_IN_PIECE;
    const times = withRoles(page.times, LABELS).filter((time) => {
        const isOtherwiseLabelled =
            time.role === 'other' && !days.some((day) => day.piece === time.piece && day.role === 'other');
        return (
            time.role !== 'old' &&
            !isInListOfHours(time) &&
            !isOtherwiseLabelled &&
            !followsUntil(time) &&
            !isGeneralTalk(time) &&
            !isOnOffer(time)
        );
    });
    const sittings = times.slice(0, MAX_CANDIDATES).flatMap((time) => {
        const inRow = allDays.filter(({ piece }) => piece.row === time.piece.row);
        const own = inRow.length > 0 ? days.filter((day) => inRow.includes(day)) : days;
        const costOf = (day: Sitting['day']): number =>
            distance(day, time) + (day.role === 'other' ? DOUBT : 0) + ((day.value ?? '') > today ? 0 : DOUBT);
        const day = cheapest(
            own.filter((each) => distance(each, time) <= MAX_DISTANCE),
            costOf,
        );
        const isLikely = time.role === 'start' || OF_A_TABLE.test(page.rows[time.piece.row]?.text ?? '');
        return day ? [{ day, time, cost: costOf(day) + time.piece.row / 4 + (isLikely ? 0 : DOUBT / 2) }] : [];
    });
    const best = cheapest(sittings, ({ cost }) => cost);
    const isRival = ({ day, time, cost }: Sitting): boolean =>
        time.piece !== best?.time.piece && day.value !== best?.day.value && cost < (best?.cost ?? 0) + TIE;
    return sittings.some(isRival) ? undefined : best;
}

export function readRestaurant(page: Page): { booking: RestaurantFacts; row: number }[] {
    const best = findSitting(page);
    if (!best?.day.value || !isAboutAMeal(page, best.time)) return [];

    const { day, time } = best;
    const range = findTimeRanges(time.piece.text, page.context).find(
        ({ start, end }) =>
            start <= time.start &&
            end >= time.end &&
            !page.times.some((other) => other.piece === time.piece && other.role === 'old'),
    );
    const [startLocal, endLocal] = [
        isHalfUnknown(time) && !range ? best.day.value : `${day.value}T${range?.first ?? time.value}`,
        range && `${day.value}T${range.last}`,
    ];
    return [
        {
            booking: {
                kind: 'restaurant',
                startLocal,
                endLocal,
                ...findVenue(page, 'dining'),
                partySize: findHeadCount(page),
            },
            row: time.piece.row,
        },
    ];
}
