/** Reads flights and trains from how times, days, places and numbers sit on a page. */
import type { Day } from '@pfmail/common/api';
import type { LegFacts, Stop } from '@pfmail/common/booking-facts';
import { addDays } from '@pfmail/common/time';
import { airportStop } from '../../airports/airports';
import { bookingMatcher, SAYS, TRAVELLING } from '../../languages/booking-words';
import { withZonesAndEnd } from '../checks';
import type { Page } from '../layout/page';
import { above, below, isLabelLike, type Mark } from '../layout/pieces';
import { timesOfLegs } from './clock-times';
import { type Clues, gatherClues } from './clues';
import { daysLater, tripDays } from './days';
import { addDetails, type PlacedLeg } from './details';
import { isSamePlace, withoutDoubtful } from './doubts';
import { findNumbers } from './numbers';
import type { Place } from './places';
import { findSlots, headsReturn, type Slot, slotsOf } from './slots';
import { judge, type Verdict } from './verdict';

const VENUE = bookingMatcher('stay', 'lodging', 'dining');
const A_DAY_OR_MORE = /\b(?:2[4-9]|[3-9]\d) ?(?:h|std|uur|godz)|\b\d ?(?:d|days?|tage?|jours?)\b/i;
const MAX_ROWS_TO_CONNECTION = 4;
const MAX_UNTIMED_LEGS = 12;

/** A leg with no day of its own follows on from the one before, unless it is the way back from more than a day out. */
function inheritedDay(
    page: Page,
    clues: Clues,
    leg: Pick<LegFacts, 'from' | 'to'>,
    earlier: PlacedLeg[],
): Day | undefined {
    const previous = earlier.at(-1);
    if (!previous) return undefined;
    const time = clues.slot.departure.value;
    const { startLocal, endLocal = startLocal } = previous.leg;
    if (startLocal.endsWith(time)) return startLocal.slice(0, 10);
    if (
        headsReturn(page, previous.slot.last, clues.slot.departure) ||
        (leg.to && leg.to.name === previous.leg.from?.name)
    ) {
        const isDayTrip =
            previous.leg.kind === 'train' &&
            time > endLocal.slice(11) &&
            new Set(tripDays(page).map(({ value }) => value)).size === 1;
        return isDayTrip ? endLocal.slice(0, 10) : undefined;
    }
    const between = page.rows.slice(previous.slot.last.piece.row + 1, clues.slot.departure.piece.row);
    if (between.some(({ text }) => SAYS.stopover.test(text) && A_DAY_OR_MORE.test(text))) return undefined;
    const isConnection = isSamePlace(leg.from, previous.leg.to);
    const rowsDown = clues.slot.departure.piece.row - previous.slot.last.piece.row;
    if (!isConnection && (rowsDown > MAX_ROWS_TO_CONNECTION || (!leg.from && previous.leg.to))) return undefined;
    return addDays(endLocal.slice(0, 10), time < endLocal.slice(11) ? 1 : 0);
}

/** A town and its airport's name are often on two lines. */
function airportAt(place: Place, town: Place | undefined, { pieces }: Page): Stop {
    const lines = [above(place.piece, pieces), below(place.piece, pieces)].flatMap((line) =>
        line && isLabelLike(line) ? [line.text] : [],
    );
    const stop = airportStop(place.value, undefined, [town?.value, ...lines].join(', '));
    const joined = stop.code ? [] : lines.map((line) => airportStop(`${place.value} ${line}`));
    return joined.find(({ code }) => code) ?? stop;
}

function partsOf(page: Page, { kind, route, clues: { numbers, names } }: Verdict): Omit<LegFacts, 'startLocal'> {
    const [from, to] = (['from', 'to'] as const).map(
        (end) => route && (kind === 'flight' ? airportAt(route[end], names?.[end], page) : { name: route[end].value }),
    );
    return { kind, number: numbers[kind]?.value, from, to };
}

function legsAmong(page: Page, slots: Slot[]): Verdict[] {
    const legs = judge(page, gatherClues(page, slots));
    if (legs.length === slots.length || legs.length === 0) return legs;
    // Times that were no leg took the days, places and numbers around them; without them the rest read better.
    return judge(page, gatherClues(page, slotsOf(legs.map(({ clues: { slot } }) => [slot.departure, slot.arrival]))));
}

function timedLegs(page: Page, slots: Slot[]): PlacedLeg[] {
    const legs: PlacedLeg[] = [];
    for (const verdict of legsAmong(page, slots)) {
        const { clues, kind, route } = verdict;
        const { slot, days } = clues;
        const parts = partsOf(page, verdict);
        const day = days.departure ? days.departure.value : inheritedDay(page, clues, parts, legs);
        // Going back to the day of writing, after a later leg, is a receipt's stamp or a footer.
        const isStamp =
            day !== undefined && day <= page.context.today && day < (legs.at(-1)?.leg.startLocal.slice(0, 10) ?? day);
        if (!day || isStamp) continue;
        // Both ends count their "+1" from the day on which the journey began.
        const later =
            (daysLater(slot.arrival) ?? Number(slot.last.value < slot.departure.value && kind === 'train')) -
            (daysLater(slot.departure) ?? 0);
        const lastDay = days.arrival ?? addDays(day, Math.max(daysLater(slot.departure) ? 0 : -1, later));
        const endLocal = slot.arrival && `${lastDay}T${slot.arrival.value}`;
        legs.push({
            slot,
            route,
            leg: withZonesAndEnd({ ...parts, startLocal: `${day}T${slot.departure.value}`, endLocal }),
        });
    }
    return legs;
}

/** A boarding pass or a cancellation may give no departure time. Its legs are then a number, a route and a day. */
function untimedLegs(page: Page): PlacedLeg[] {
    const isNumbered = Object.values(findNumbers(page)).some((numbers) => numbers.length > 0);
    if (!isNumbered || page.days.some(({ value }) => value === undefined)) return [];
    const days = tripDays(page).filter((day) => (day.value ?? '') >= page.context.today && day.piece.row > 0) as Mark[];
    // Two days running may be one overnight leg's.
    if (days.some((day, index) => addDays(day.value, 1) === days[index + 1]?.value)) return [];
    const slots = slotsOf(days.slice(0, MAX_UNTIMED_LEGS).map((day) => [{ ...day, role: 'start' }]));
    return judge(page, gatherClues(page, slots)).flatMap((verdict) => {
        const {
            kind,
            route,
            clues: { slot, numbers },
        } = verdict;
        if (!numbers[kind] || !route?.from.isSure || !route.to.isSure) return [];
        return [{ slot, route, leg: { ...partsOf(page, verdict), startLocal: slot.departure.value } }];
    });
}

/** A calendar event brings its own slot. */
export function readLegs(page: Page, ownSlots?: Slot[]): PlacedLeg[] {
    const isAtVenue = VENUE.test(page.letter.subject) && !page.rows.some(({ text }) => TRAVELLING.test(text));
    if (page.days.length === 0 || isAtVenue) return [];
    const times = ownSlots ? [] : timesOfLegs(page);
    const slots = ownSlots ?? findSlots(page, times);
    // Beside pairs of times, a lone one with no label is seldom a leg, and would take the first leg's route.
    const firm = slots.filter(({ departure, arrival }) => arrival ?? departure.role);
    let timed = timedLegs(page, slotsOf(firm.map(({ departure, arrival }) => [departure, arrival])));
    if (timed.length === 0 && firm.length < slots.length) timed = timedLegs(page, slots);
    const legs = withoutDoubtful(page, timed.length > 0 ? timed : untimedLegs(page), times);
    if (legs.length > 0) addDetails(page, legs);
    return legs;
}
