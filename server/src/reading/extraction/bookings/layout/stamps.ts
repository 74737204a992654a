/** Tells the moment when something was sent or paid from the times of a trip that starts on the same day. */
import type { Day } from '@pfmail/common/api';
import type { Row } from '../../documents/letter';
import { bookingMatcher } from '../../languages/booking-words';
import { cheapest, distance, type Mark, orderOf } from './pieces';
import { followsUntil } from './roles';

type DayMark = Mark<Day | undefined>;

const OF_THE_TRIP = bookingMatcher('start', 'end', 'checkIn', 'party');
/** In one row or the next. */
const REACH = 3.4;
const MAX_ROWS_TO_ARRIVAL = 4;

function pastDayBeside(time: Mark, days: DayMark[], today: Day): DayMark | undefined {
    const { row } = time.piece;
    if (days.some(({ piece, value = '' }) => piece.row === row && value > today)) return undefined;
    const day = cheapest(days, (each) => (each.piece.row > row ? Infinity : distance(each, time)), REACH);
    // A stamp gives a date, and never says "tonight".
    return day?.value && day.value <= today && /\d/.test(day.piece.text.slice(day.start, day.end)) ? day : undefined;
}

/** A stamp is a lone time beside the day of writing or an earlier one, on a page about later days. */
export function withoutStamps(times: Mark[], days: DayMark[], rows: Row[], today: Day): Mark[] {
    const laterDays = days.filter((day) => (day.value ?? '') > today && !followsUntil(day));
    if (laterDays.length === 0) return times;
    const pastDays = times.map((time) => pastDayBeside(time, days, today));

    const areOneJourney = (index: number): boolean => {
        const [first, second] = [times[index], times[index + 1]];
        if (!first || !second || !pastDays[index] || first.value === second.value) return false;
        const rowsDown = second.piece.row - first.piece.row;
        if (pastDays[index + 1] && rowsDown <= 1) return true;
        const isRedated = laterDays.some((day) => orderOf(day) > orderOf(first) && day.piece.row <= second.piece.row);
        return (
            pastDays[index].value === today &&
            second.value > first.value &&
            rowsDown <= MAX_ROWS_TO_ARRIVAL &&
            !isRedated
        );
    };
    return times.filter(
        ({ piece }, index) =>
            !pastDays[index] || OF_THE_TRIP.test(rows[piece.row]?.text ?? '') || [index - 1, index].some(areOneJourney),
    );
}
