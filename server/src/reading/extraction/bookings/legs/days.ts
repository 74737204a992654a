/** Gives each slot the day that stands with it. */
import type { Day } from '@pfmail/common/api';
import { addDays, daysBetween } from '@pfmail/common/time';
import type { Page } from '../layout/page';
import { cheapest, distance, isProse, type Mark, orderOf } from '../layout/pieces';
import { followsUntil, labelFinder, withRoles } from '../layout/roles';
import { marksAround, type Slot } from './slots';

type DayMark = Mark<Day | undefined>;

export interface SlotDays {
    /** Its value is missing when the date could not be read. */
    departure?: DayMark;
    arrival?: Day;
}

const MAX_LEG_DAYS = 2;
const MAX_TRAILING_ROWS = 4;
const MAX_ROWS_TO_ONLY_DAY = 10;
/** A day that is not ahead is usually when the message was written, unless it stands right by the time. */
const PAST_REACH = 8;
const PAST_COST = 5;
/** A day in the subject must not leave the leg's own to the next leg. */
const SUBJECT_COST = 10;
const PROSE_REACH = 20;
const NEXT_DAY_MARK = /^[ (]{0,3}(?:[+#] ?([12])(?![\d:])|-1(?:$|\)| day))/;

export const DAY_LABELS = labelFinder([
    ['otherDay', 'other'],
    ['start', 'start'],
    ['end', 'end'],
]);

function isAfterSlot(day: DayMark, { last }: Slot): boolean {
    return day.piece.row > last.piece.row;
}

/** A day under a leg may be the next leg's heading. It is the leg's own when all have one, alike or with none above. */
function daysTrail(days: DayMark[], slots: Slot[], today: Day): boolean {
    const offsets = slots
        .filter((slot) => slot.arrival ?? slots.length === 1)
        .map(
            (slot) =>
                (marksAround(slot, days).find((day) => isAfterSlot(day, slot) && !isProse(day.piece))?.piece.row ??
                    Infinity) - slot.last.piece.row,
        );
    const noneLeads = !days.some(({ piece }) => piece.row > 0 && piece.row <= (slots[0]?.last.piece.row ?? 0));
    if (noneLeads) return offsets.every((offset) => offset <= MAX_ROWS_TO_ONLY_DAY);
    // One leg shows no pattern, so a coming day in a field above it is its own.
    const isOverOnlyLeg = ({ piece, value = '' }: DayMark): boolean => {
        const rowsUp = (slots[0]?.last.piece.row ?? 0) - piece.row;
        return piece.row > 0 && rowsUp >= 0 && rowsUp <= MAX_TRAILING_ROWS && value > today && !isProse(piece);
    };
    if (slots.length === 1 && days.some(isOverOnlyLeg)) return false;
    return offsets.every((offset) => offset <= MAX_TRAILING_ROWS && offset === offsets[0]);
}

function isUnderItsTime(day: DayMark, { departure, arrival }: Slot): boolean {
    const isSideBySide = departure.piece.row === arrival?.piece.row && departure.piece !== arrival.piece;
    const isClose = day.piece.row - departure.piece.row <= MAX_TRAILING_ROWS && !day.piece.isAlone;
    return (
        isSideBySide &&
        isClose &&
        day.piece.column === departure.piece.column &&
        day.piece.block === departure.piece.block
    );
}

function costAsDeparture(day: DayMark, earlier: DayMark | undefined, slot: Slot, today: Day): number {
    const apart = distance(day, slot.departure);
    const isPast = day.value !== undefined && day.value <= today && day.piece.row !== slot.departure.piece.row;
    if (isPast && apart > PAST_REACH && day.piece.row > 0) return Infinity;
    // A sentence far from the time is about something else, such as the fare's rules.
    if (isProse(day.piece) && day.piece.row > 0 && apart > (isAfterSlot(day, slot) ? 0 : PROSE_REACH)) return Infinity;
    const endsRange = earlier?.piece === day.piece && day.piece !== slot.departure.piece;
    const isLater = orderOf(day) > orderOf(slot.departure);
    return (
        apart +
        (isPast ? PAST_COST : 0) +
        (day.piece.row === 0 ? SUBJECT_COST : 0) +
        (day.role === 'end' || endsRange ? 6 : 0) +
        (isLater ? 0.1 : 0) +
        (isAfterSlot(day, slot) ? 1 : 0)
    );
}

/**
 * The nearest day may be the arrival's, with the departure's before it. Two bare days running that are further apart
 * come from journeys that stood side by side, and either may be this one's.
 */
function firstOfTwo(chosen: DayMark, days: DayMark[], { departure, arrival }: Slot, today: Day): DayMark {
    const index = days.indexOf(chosen);
    const earlier = days[index - 1];
    if (!arrival || !chosen.value || !earlier?.value || chosen.role === 'start') return chosen;
    const gap = daysBetween(earlier.value, chosen.value);
    const isBare = ({ piece, start, end }: DayMark): boolean => end - start >= piece.text.length - 1;
    const areRunning = chosen.piece.previous === earlier.piece && [earlier, chosen].every(isBare);
    if (areRunning && gap > MAX_LEG_DAYS && earlier.value > today) return { ...chosen, value: undefined };
    if (gap < 1 || gap > MAX_LEG_DAYS || days[index + 1]?.value === addDays(chosen.value, 1)) return chosen;
    const isOvernight = gap === 1 && arrival.value < departure.value;
    const isClose = orderOf(chosen) > orderOf(departure) || chosen.piece.row - earlier.piece.row <= 1;
    return (isOvernight && isClose) || (areRunning && earlier.value > today) ? earlier : chosen;
}

function arrivalMark(departure: DayMark, days: DayMark[], slot: Slot): DayMark | undefined {
    const { arrival } = slot;
    const mayTrail = orderOf(departure) > orderOf(slot.departure);
    const next = days.slice(days.indexOf(departure) + 1).filter((day) => mayTrail || !isAfterSlot(day, slot));
    const nearest = arrival && cheapest(next, (day) => distance(day, arrival), distance(departure, slot.departure) + 3);
    const ahead = nearest?.value && departure.value ? daysBetween(departure.value, nearest.value) : Infinity;
    return ahead >= -1 && ahead <= MAX_LEG_DAYS ? nearest : undefined;
}

/** The "+1" after a time, or the "-1" of a flight across the date line. */
export function daysLater(time: Mark | undefined): number | undefined {
    const mark = time && NEXT_DAY_MARK.exec(time.piece.text.slice(time.end));
    return mark ? Number(mark[1] ?? -1) : undefined;
}

export function tripDays(page: Page): DayMark[] {
    const days = withRoles(page.days, DAY_LABELS).filter(
        (day) => day.role !== 'other' && (day.role !== undefined || !followsUntil(day)),
    );
    const current = days.filter((day) => day.role !== 'old');
    // When only the time has moved, the day may be given once, with the old time.
    return current.length > 0 || new Set(days.map((day) => day.value)).size > 1 ? current : days;
}

export function daysOfSlots(page: Page, slots: Slot[]): SlotDays[] {
    const days = tripDays(page);
    const mayTrail = daysTrail(days, slots, page.context.today);
    let usedUpTo = -1;
    return slots.map((slot, index) => {
        const othersRows = [slots[index - 1]?.last, slots[index + 1]?.departure]
            .map((time) => time?.piece.row)
            .filter((row) => row !== slot.departure.piece.row && row !== slot.last.piece.row);
        const free = marksAround(slot, days).filter(
            (day) => orderOf(day) > usedUpTo && !othersRows.includes(day.piece.row),
        );
        const candidates = free.filter((day) => !isAfterSlot(day, slot) || mayTrail || isUnderItsTime(day, slot));
        const nearest = cheapest(candidates, (day) =>
            costAsDeparture(day, free[free.indexOf(day) - 1], slot, page.context.today),
        );
        if (!nearest) return {};
        const departure = firstOfTwo(nearest, free, slot, page.context.today);
        const arrival = departure.value ? arrivalMark(departure, free, slot) : undefined;
        usedUpTo = orderOf(arrival ?? departure);
        return { departure, arrival: arrival?.value };
    });
}
