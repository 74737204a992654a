/** Reads flights and trains from how times, days, places and numbers sit on a page. */
import type { Day } from '@pfmail/common/api';
import type { LegFacts } from '@pfmail/common/booking-facts';
import { addDays, daysBetween } from '@pfmail/common/time';
import { SAYS } from '../../languages/booking-words';
import { fold } from '../../languages/words';
import { withZonesAndEnd } from '../checks';
import type { Page } from '../layout/page';
import { isProse, type Mark, type Piece } from '../layout/pieces';
import { daysLater, daysOfSlots, type SlotDays, tripDays } from './days';
import { addDetails, type PlacedLeg } from './details';
import { findNumbers } from './numbers';
import { findPlaces } from './places';
import { airportStop, type Route, routesOfSlots, withCity } from './routes';
import { findSlots, headsReturn, share, type Slot, slotsOf } from './slots';

type Kind = LegFacts['kind'];

/** All that stands with one slot. */
interface Clues {
    slot: Slot;
    days: SlotDays;
    numbers: Record<Kind, Mark | undefined>;
    codes?: Route;
    names?: Route;
}

const NUMBER_REACH = 16;
const NEARBY_ROWS = 4;
const PLACE_ROWS = 12;
const MAX_ROUTE_TEXT = 200;
/** Codes say more than names, so they win even from a little further off. */
const CODE_ADVANTAGE = 10;
/** A route that costs more than this does not stand right by its times. */
const MAX_LOOSE_COST = 12;
const MAX_TALLIED_LENGTH = 6000;

function tally(text: string): Record<Kind | 'other', number> {
    const count = (list: 'flight' | 'train' | 'otherTransport'): number => Math.min(4, SAYS[list].findAll(text).length);
    return { flight: count('flight'), train: count('train'), other: count('otherTransport') };
}

function textOfRows(page: Page, first: number, last: number): string {
    const rows = page.rows.slice(Math.max(1, first), last + 1);
    return rows
        .map((row) => row.text)
        .join('\n')
        .slice(0, MAX_TALLIED_LENGTH);
}

/** Words by the leg count most, then the subject and sender, then the rest of the page. */
function kindTeller(page: Page): (clues: Clues) => Kind | undefined {
    const heading = tally(`${page.rows[0]?.text} ${page.letter.from.name}`);
    const whole = tally(textOfRows(page, 1, page.rows.length));
    const isOtherSubject = heading.other > 0 && heading.flight + heading.train === 0;
    return ({ slot, numbers, codes, names }) => {
        if (isOtherSubject) return undefined;
        const near = tally(textOfRows(page, slot.departure.piece.row - NEARBY_ROWS, slot.last.piece.row + NEARBY_ROWS));
        const weigh = (kind: Kind): number => 3 * near[kind] + 3 * heading[kind] + whole[kind];
        const hasAirlineCode =
            /^\w{2,3} \d/.test(numbers.flight?.value ?? '') && numbers.flight?.value !== numbers.train?.value;
        const flight = weigh('flight') + (codes ? 4 : 0) + (hasAirlineCode ? 4 : 0) + (codes && hasAirlineCode ? 8 : 0);
        const train =
            weigh('train') +
            (/^\D{2}/.test(numbers.train?.value ?? '') ? 6 : 0) +
            (numbers.train && !numbers.flight ? 4 : 0);
        // Offers of cars and parking follow most legs, so only what leads up to this one counts against it.
        const other =
            3 * tally(textOfRows(page, slot.departure.piece.row - NEARBY_ROWS, slot.last.piece.row + 1)).other +
            heading.other;
        const isSure = (codes !== undefined && hasAirlineCode) || heading.flight + heading.train > 0;
        if (Math.max(flight, train) <= other + (isSure ? 0 : whole.other) || (!codes && !names && near.other > 0))
            return undefined;
        if (flight <= train) return 'train';
        return (codes ?? numbers.flight ?? (slot.departure.role || near.flight > 0)) ? 'flight' : undefined;
    };
}

function routeOf(kind: Kind, { codes, names }: Clues): Route | undefined {
    if (kind === 'train') return names;
    return codes && codes.cost <= (names?.cost ?? Infinity) + CODE_ADVANTAGE ? codes : (names ?? codes);
}

/** Times and a day are also opening hours. A leg needs a number, or a route that is plainly one. */
function isLeg(kind: Kind, { slot, numbers, codes }: Clues, route: Route | undefined): boolean {
    const hasNumber = numbers[kind] !== undefined;
    const isLabelled = slot.departure.role === 'start';
    if (!route) return hasNumber && isLabelled && (slot.arrival !== undefined || kind === 'flight');
    const sureEnds = Number(route.from.isSure) + Number(route.to.isSure);
    if (!slot.arrival) return sureEnds === 2 ? isLabelled || hasNumber || route.cost < 6 : isLabelled && hasNumber;
    if (hasNumber || route === codes) return route.cost < MAX_LOOSE_COST || isLabelled || sureEnds === 2;
    if (isLabelled) return sureEnds === 2 || route.cost < MAX_LOOSE_COST;
    const isInProse = [slot.departure, slot.arrival, route.from, route.to].some(({ piece }) => isProse(piece));
    return !isInProse && (kind === 'train' || sureEnds === 2) && route.cost < MAX_LOOSE_COST;
}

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
    if (!isConnection && clues.slot.departure.piece.row - previous.slot.last.piece.row > NEARBY_ROWS) return undefined;
    return addDays(endLocal.slice(0, 10), time < endLocal.slice(11) ? 1 : 0);
}

function partsOf(kind: Kind, { numbers, names }: Clues, route: Route | undefined): Omit<LegFacts, 'startLocal'> {
    const [from, to] = (['from', 'to'] as const).map((end) => {
        const place = route?.[end].value;
        if (!place) return undefined;
        return kind === 'flight' ? withCity(airportStop(place), names?.[end].value) : { name: place };
    });
    return { kind, number: numbers[kind]?.value, from, to };
}

function gatherClues(page: Page, slots: Slot[]): Clues[] {
    if (slots.length === 0) return [];
    const isCurrent = (piece: Piece): boolean => page.sections[piece.index] !== 'old';
    const numbers = findNumbers(page);
    const timed = new Set(slots.flatMap((slot) => [slot.departure.piece, slot.last.piece]));
    const isSmallPrint = (piece: Piece): boolean => piece.text.length > MAX_ROUTE_TEXT && !timed.has(piece);
    const isNear = ({ row }: Piece): boolean =>
        slots.some((slot) => row >= slot.departure.piece.row - PLACE_ROWS && row <= slot.last.piece.row + PLACE_ROWS);
    const places = findPlaces(
        page,
        page.pieces.filter((piece) => isNear(piece) && !isSmallPrint(piece)),
        [...numbers.flight, ...numbers.train],
    );
    const [codes, names] = [routesOfSlots(places.codes, slots), routesOfSlots(places.names, slots)];
    const [flights = [], trains = []] = [numbers.flight, numbers.train].map((marks) => {
        const current = marks.filter(({ piece }) => isCurrent(piece) && piece.row > 0);
        return share(current.length > 0 ? current : marks, slots, NUMBER_REACH);
    });
    return daysOfSlots(page, slots).map((days, index) => ({
        slot: slots[index] as Slot,
        days,
        numbers: { flight: flights[index]?.[0], train: trains[index]?.[0] },
        codes: codes[index],
        names: names[index],
    }));
}

/** The slots that are legs, with their kind and route. */
function legsAmong(page: Page, slots: Slot[]): { clues: Clues; kind: Kind; route?: Route }[] {
    const kindOf = kindTeller(page);
    const legs = gatherClues(page, slots).flatMap((clues) => {
        const kind = kindOf(clues);
        const route = kind && routeOf(kind, clues);
        return kind && isLeg(kind, clues, route) ? [{ clues, kind, route }] : [];
    });
    if (legs.length === slots.length || legs.length === 0) return legs;
    // Times that were no leg took the days, places and numbers around them; without them the rest read better.
    return legsAmong(page, slotsOf(legs.map(({ clues: { slot } }) => [slot.departure, slot.arrival])));
}

function timedLegs(page: Page, slots: Slot[]): PlacedLeg[] {
    const legs: PlacedLeg[] = [];
    for (const { clues, kind, route } of legsAmong(page, slots)) {
        const { slot, days } = clues;
        const parts = partsOf(kind, clues, route);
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
    const days = tripDays(page)
        .filter((day) => (day.value ?? '') >= page.context.today && day.piece.row > 0)
        .slice(0, 12) as Mark[];
    const kindOf = kindTeller(page);
    return gatherClues(page, slotsOf(days.map((day) => [day]))).flatMap((clues) => {
        const kind = kindOf(clues);
        const route = kind && routeOf(kind, clues);
        if (!kind || !clues.numbers[kind] || !route?.from.isSure || !route.to.isSure) return [];
        return [
            {
                slot: clues.slot,
                route,
                leg: { ...partsOf(kind, clues, route), startLocal: clues.slot.departure.value },
            },
        ];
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
