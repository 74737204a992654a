/** Reads flights and trains from how times, days, places and numbers sit on a page. */
import type { Day } from '@pfmail/common/api';
import type { LegFacts } from '@pfmail/common/booking-facts';
import { addDays, daysBetween } from '@pfmail/common/time';
import { fold } from '../../languages/words';
import { withZonesAndEnd } from '../checks';
import type { Page } from '../layout/page';
import type { Mark } from '../layout/pieces';
import { type Clues, gatherClues } from './clues';
import { daysLater, tripDays } from './days';
import { addDetails, type PlacedLeg } from './details';
import { airportStop, withCity } from './routes';
import { findSlots, headsReturn, type Slot, slotsOf } from './slots';
import { judge, type Verdict } from './verdict';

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
    const isConnection = leg.from && fold(leg.from.name).slice(0, 4) === fold(previous.leg.to?.name ?? '').slice(0, 4);
    if (!isConnection && clues.slot.departure.piece.row - previous.slot.last.piece.row > MAX_ROWS_TO_CONNECTION)
        return undefined;
    return addDays(endLocal.slice(0, 10), time < endLocal.slice(11) ? 1 : 0);
}

function partsOf({ kind, route, clues: { numbers, names } }: Verdict): Omit<LegFacts, 'startLocal'> {
    const [from, to] = (['from', 'to'] as const).map((end) => {
        const place = route?.[end].value;
        if (!place) return undefined;
        return kind === 'flight' ? withCity(airportStop(place), names?.[end].value) : { name: place };
    });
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
        const parts = partsOf(verdict);
        const day = days.departure ? days.departure.value : inheritedDay(page, clues, parts, legs);
        // Going back to the day of writing, after a later leg, is a receipt's stamp or a footer.
        const isStamp =
            day !== undefined && day <= page.context.today && day < (legs.at(-1)?.leg.startLocal.slice(0, 10) ?? day);
        if (!day || isStamp) continue;
        const later = daysLater(slot) ?? Number(slot.last.value < slot.departure.value && kind === 'train');
        const endLocal = slot.arrival && `${days.arrival ?? addDays(day, later)}T${slot.arrival.value}`;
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
    if (page.days.some(({ value }) => value === undefined)) return [];
    const days = tripDays(page).filter((day) => (day.value ?? '') >= page.context.today && day.piece.row > 0) as Mark[];
    const slots = slotsOf(days.slice(0, MAX_UNTIMED_LEGS).map((day) => [{ ...day, role: 'start' }]));
    return judge(page, gatherClues(page, slots)).flatMap((verdict) => {
        const {
            kind,
            route,
            clues: { slot, numbers },
        } = verdict;
        if (!numbers[kind] || !route?.from.isSure || !route.to.isSure) return [];
        return [{ slot, route, leg: { ...partsOf(verdict), startLocal: slot.departure.value } }];
    });
}

/** The same route twice running, at different times, is a choice or a change that we cannot tell the sides of. */
function isRival({ leg }: PlacedLeg, other: PlacedLeg | undefined): boolean {
    if (!other || !leg.from || leg.startLocal === other.leg.startLocal) return false;
    const isSameRoute = leg.from.name === other.leg.from?.name && leg.to?.name === other.leg.to?.name;
    return (
        isSameRoute &&
        Math.abs(daysBetween(leg.startLocal.slice(0, 10), other.leg.startLocal.slice(0, 10))) <=
            Number(leg.kind === 'flight')
    );
}

export function readLegs(page: Page, slots = findSlots(page)): PlacedLeg[] {
    if (page.days.length === 0) return [];
    const timed = slots.length > 0 ? timedLegs(page, slots) : [];
    const found = timed.length > 0 ? timed : untimedLegs(page);
    const legs = found.filter((leg, index) => !isRival(leg, found[index - 1]) && !isRival(leg, found[index + 1]));
    if (legs.length > 0) addDetails(page, legs);
    return legs;
}
