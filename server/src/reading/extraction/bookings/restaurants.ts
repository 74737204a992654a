/** Reads a table booking: one day and one time, for a party. */
import type { Day } from '@pfmail/common/api';
import type { RestaurantFacts } from '@pfmail/common/booking-facts';
import { bookingMatcher, SAYS } from '../languages/booking-words';
import { findTimeRanges } from '../text/times';
import type { Page } from './layout/page';
import { cheapest, distance, type Mark } from './layout/pieces';
import { followsUntil, labelFinder, withRoles } from './layout/roles';
import { findHeadCount } from './people';
import { findVenue } from './venues';

const LABELS = labelFinder([
    ['otherTime', 'other'],
    ['otherDay', 'other'],
    ['schedule', 'start'],
]);
const SOMETHING_ELSE = bookingMatcher('otherOuting', 'otherTransport', 'flight', 'train');
const OPENING_ROWS = 40;
const MAX_DISTANCE = 9;
const MAX_CANDIDATES = 12;

/** Some never say "table" or "restaurant"; a reservation for some people that is nothing else is one. */
function isAboutAMeal({ rows, letter }: Page, partySize: number | undefined): boolean {
    if (SOMETHING_ELSE.test(letter.subject) && !SAYS.dining.test(letter.subject)) return false;
    const text = [letter.from.name, ...rows.slice(0, OPENING_ROWS).map((row) => row.text.slice(0, 400))].join('\n');
    const withoutSmallPrint = SAYS.dining.test(text) ? text.replace(/^.{70,}$/gm, '') : text;
    const [dining, other] = [
        SAYS.dining.findAll(text).length,
        SOMETHING_ELSE.findAll(withoutSmallPrint).length + SAYS.stay.findAll(text).length / 2,
    ];
    if (SAYS.checkIn.test(text) && SAYS.checkOut.test(text)) return false;
    if (dining === 0) return other === 0 && (partySize ?? 0) > 1 && /re[sz]er[vw]/i.test(text);
    return dining > other && (partySize !== undefined || dining > 1);
}

/** "Booking date" is the day of the meal as often as the day of booking; a day still ahead tells which. */
function mayBeTheDay(day: Mark<Day | undefined>, today: Day): boolean {
    if (day.role === 'old' || followsUntil(day)) return false;
    return day.role !== 'other' || ((day.value ?? '') > today && !SAYS.cancelled.test(day.piece.text));
}

export function readRestaurant(page: Page): { booking: RestaurantFacts; row: number }[] {
    if (page.times.length === 0 || page.days.length === 0) return [];
    const partySize = findHeadCount(page);
    if (!isAboutAMeal(page, partySize)) return [];

    const days = withRoles(page.days, LABELS)
        .filter((day) => mayBeTheDay(day, page.context.today))
        .slice(0, MAX_CANDIDATES);
    const times = withRoles(page.times, LABELS).filter((time) => {
        const isOtherwiseLabelled =
            time.role === 'other' && !days.some((day) => day.piece === time.piece && day.role === 'other');
        return time.role !== 'old' && !isOtherwiseLabelled && !followsUntil(time);
    });
    const pairs = days.flatMap((day) => times.slice(0, MAX_CANDIDATES).map((time) => ({ day, time })));
    const best = cheapest(
        pairs.filter(({ day, time }) => distance(day, time) <= MAX_DISTANCE),
        ({ day, time }) =>
            distance(day, time) +
            time.piece.row / 4 +
            (day.role === 'other' ? 4 : 0) +
            ((day.value ?? '') > page.context.today ? 0 : 4),
    );
    if (!best?.day.value) return [];

    const { day, time } = best;
    const range = findTimeRanges(time.piece.text, page.context).find(
        ({ start, end }) =>
            start <= time.start &&
            end >= time.end &&
            !page.times.some((other) => other.piece === time.piece && other.role === 'old'),
    );
    const [startLocal, endLocal] = [
        `${day.value}T${range?.first ?? time.value}`,
        range && `${day.value}T${range.last}`,
    ];
    return [
        {
            booking: { kind: 'restaurant', startLocal, endLocal, ...findVenue(page, 'dining'), partySize },
            row: time.piece.row,
        },
    ];
}
