/** Reads flights and trains from how times, days, places and numbers sit on a page. */
import type { Day } from '@pfmail/common/api';
import type { LegFacts } from '@pfmail/common/booking-facts';
import { addDays } from '@pfmail/common/time';
import { SAYS } from '../../languages/booking-words';
import { fold } from '../../languages/words';
import { withZonesAndEnd } from '../checks';
import type { Page } from '../layout/page';
import { type Mark, type Piece } from '../layout/pieces';
import { daysLater, daysOfSlots, type SlotDays, tripDays } from './days';
import { addDetails, type PlacedLeg } from './details';
import { findNumbers } from './numbers';
import { findPlaces } from './places';
import { airportStop, type Route, routesOfSlots } from './routes';
import { findSlots, share, type Slot, slotsOf } from './slots';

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
/** Codes say more than names, so they win even from a little further off. */
const CODE_ADVANTAGE = 7;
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
    return ({ slot, numbers, codes }) => {
        const near = tally(textOfRows(page, slot.departure.piece.row - NEARBY_ROWS, slot.last.piece.row + NEARBY_ROWS));
        const weigh = (kind: Kind | 'other'): number => 3 * near[kind] + 3 * heading[kind] + whole[kind];
        const hasAirlineCode =
            /^\w\w \d/.test(numbers.flight?.value ?? '') && numbers.flight?.value !== numbers.train?.value;
        const flight = weigh('flight') + (codes ? 4 : 0) + (hasAirlineCode ? 3 : 0) + (codes && hasAirlineCode ? 8 : 0);
        const train =
            weigh('train') +
            (/^\D{2}/.test(numbers.train?.value ?? '') ? 6 : 0) +
            (numbers.train && !numbers.flight ? 4 : 0);
        const isOtherSubject = heading.other > 0 && heading.flight + heading.train === 0;
        if (Math.max(flight, train) <= weigh('other') + (isOtherSubject ? 12 : 0)) return undefined;
        return flight > train ? 'flight' : 'train';
    };
}

function routeOf(kind: Kind, { codes, names }: Clues): Route | undefined {
    if (kind === 'train') return names;
    return codes && codes.cost <= (names?.cost ?? Infinity) + CODE_ADVANTAGE ? codes : (names ?? codes);
}

/** Times and a day are also opening hours. A leg needs a number, or a route that is plainly one. */
function isLeg(kind: Kind, { slot, numbers }: Clues, route: Route | undefined): boolean {
    const hasNumber = numbers[kind] !== undefined;
    const isLabelled = slot.departure.role === 'start';
    if (!route) return hasNumber && isLabelled && (slot.arrival !== undefined || kind === 'flight');
    const sureEnds = Number(route.from.isSure) + Number(route.to.isSure);
    if (!slot.arrival) return sureEnds === 2 ? isLabelled || hasNumber || route.cost < 6 : isLabelled && hasNumber;
    return hasNumber || sureEnds === 2 || (route.cost < 10 && (isLabelled || sureEnds === 1 || kind === 'train'));
}

function headsReturn(page: Page, slot: Slot, previous: Slot): boolean {
    const between = page.pieces.slice(previous.last.piece.index + 1, slot.departure.piece.index + 1);
    return between.some((piece) => SAYS.inbound.test(piece.text.slice(0, 40)));
}

/** A leg with no day of its own follows on from the one before, unless it is the way back. */
function inheritedDay(
    page: Page,
    clues: Clues,
    leg: Pick<LegFacts, 'from' | 'to'>,
    earlier: PlacedLeg[],
): Day | undefined {
    const previous = earlier.at(-1);
    if (!previous || headsReturn(page, clues.slot, previous.slot)) return undefined;
    const time = clues.slot.departure.value;
    const { startLocal, endLocal = startLocal } = previous.leg;
    if (startLocal.endsWith(time)) return startLocal.slice(0, 10);
    if (leg.to && leg.to.name === previous.leg.from?.name) return undefined;
    const isConnection = leg.from && fold(leg.from.name).slice(0, 4) === fold(previous.leg.to?.name ?? '').slice(0, 4);
    if (!isConnection && clues.slot.departure.piece.row - previous.slot.last.piece.row > NEARBY_ROWS) return undefined;
    return addDays(endLocal.slice(0, 10), time < endLocal.slice(11) ? 1 : 0);
}

function partsOf(kind: Kind, clues: Clues, route: Route | undefined): Omit<LegFacts, 'startLocal'> {
    const [from, to] = [route?.from, route?.to].map(
        (place) => place && (kind === 'flight' ? airportStop(place.value) : { name: place.value }),
    );
    return { kind, number: clues.numbers[kind]?.value, from, to };
}

function gatherClues(page: Page, slots: Slot[]): Clues[] {
    const numbers = findNumbers(page);
    const isNear = ({ row }: Piece): boolean =>
        slots.some((slot) => row >= slot.departure.piece.row - PLACE_ROWS && row <= slot.last.piece.row + PLACE_ROWS);
    const places = findPlaces(page, page.pieces.filter(isNear), [...numbers.flight, ...numbers.train]);
    const [codes, names] = [routesOfSlots(places.codes, slots), routesOfSlots(places.names, slots)];
    const [flights, trains] = [share(numbers.flight, slots, NUMBER_REACH), share(numbers.train, slots, NUMBER_REACH)];
    return daysOfSlots(page, slots).map((days, index) => ({
        slot: slots[index] as Slot,
        days,
        numbers: { flight: flights[index]?.[0], train: trains[index]?.[0] },
        codes: codes[index],
        names: names[index],
    }));
}

function assemble(page: Page, slots: Slot[]): PlacedLeg[] {
    const kindOf = kindTeller(page);
    const legs: PlacedLeg[] = [];
    for (const clues of gatherClues(page, slots)) {
        const { slot, days } = clues;
        const kind = kindOf(clues);
        const route = kind && routeOf(kind, clues);
        if (!kind || !isLeg(kind, clues, route)) continue;
        const parts = partsOf(kind, clues, route);
        const day = days.departure ? days.departure.value : inheritedDay(page, clues, parts, legs);
        if (!day) continue;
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
        .filter((day) => day.value !== undefined && day.piece.row > 0)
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

export function readLegs(page: Page, given = findSlots(page)): PlacedLeg[] {
    if (page.days.length === 0) return [];
    let legs = given.length > 0 ? assemble(page, given) : [];
    // Times that were no leg took the days, places and numbers around them; without them the rest read better.
    const pairs = legs.map(({ slot }): [Mark, Mark?] => [slot.departure, slot.arrival]);
    if (legs.length === 0) legs = untimedLegs(page);
    else if (legs.length < given.length) legs = assemble(page, slotsOf(pairs));
    if (legs.length > 0) addDetails(page, legs);
    return legs;
}
