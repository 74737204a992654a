/** Chooses, for each slot, the two places that sit around its times the way a route does. */
import type { Stop } from '@pfmail/common/booking-facts';
import { airportOfCode, airportOfName, zoneOfCity } from '../../airports/airports';
import { fold } from '../../languages/words';
import { cheapest, distance, orderOf } from '../layout/pieces';
import type { Place } from './places';
import { distanceToSlot, marksAround, type Slot } from './slots';

export interface Route {
    from: Place;
    to: Place;
    cost: number;
}

const MAX_CANDIDATES = 10;
const MAX_COST = 34;
/** A route that costs more than this does not stand right by its times. */
export const MAX_LOOSE_COST = 12;
const UNSURE_COST = 2;
const UNSURE_REACH = 5.5;

function isInColumns(from: Place, to: Place, { departure, last }: Slot): boolean {
    const [left, right] = [departure.piece.column, last.piece.column];
    return left !== right && from.piece.column === left && to.piece.column === right;
}

/** Lowest when both places lie the same way from their times, or together as one heading. */
function lopsidedness(from: Place, to: Place, slot: Slot): number {
    const isOnOwnRows = from.piece.row === slot.departure.piece.row && to.piece.row === slot.last.piece.row;
    if (isOnOwnRows && from.piece.row !== to.piece.row) return -4;
    if (from.role === 'start' && to.role === 'end') return from.piece.row === to.piece.row ? -1 : 0;
    if (!slot.arrival) return from.piece.row === to.piece.row ? 0 : 1;
    if (from.piece === to.piece) return from.piece === slot.departure.piece && from.piece === slot.last.piece ? 0 : 6;
    const offsets = from.piece.row - slot.departure.piece.row - (to.piece.row - slot.last.piece.row);
    return 2 * Math.abs(offsets);
}

function costOf(from: Place, to: Place, slot: Slot): number {
    if (from.role === 'end' || to.role === 'start' || fold(from.value) === fold(to.value)) return Infinity;
    if (isInColumns(to, from, slot) && to.piece.block === slot.departure.piece.block) return Infinity;
    const ends = [distance(from, slot.departure), distance(to, slot.last)];
    const doubt = [from, to].map((place, end) => {
        if (place.isSure) return 0;
        return (ends[end] ?? 0) <= UNSURE_REACH ? UNSURE_COST : Infinity;
    });
    const isBelow = from.piece.row > slot.last.piece.row;
    return [...ends, ...doubt].reduce((sum, each) => sum + each) + lopsidedness(from, to, slot) + (isBelow ? 0.5 : 0);
}

function bestRoute(places: Place[], slot: Slot): Route | undefined {
    const near = places
        .toSorted((a, b) => distanceToSlot(a, slot) - distanceToSlot(b, slot))
        .slice(0, MAX_CANDIDATES)
        .sort((a, b) => orderOf(a) - orderOf(b));
    const routes = near.flatMap((from, index) =>
        near
            .filter(
                (to, at) =>
                    at > index ||
                    (from.role === 'start' && to.role === 'end' && from.piece === to.piece) ||
                    isInColumns(from, to, slot),
            )
            .map((to) => ({ from, to, cost: costOf(from, to, slot) })),
    );
    return cheapest(routes, (route) => route.cost, MAX_COST);
}

/** Routes that follow their times do so for the next leg too. If that one would be left with none, this is its heading. */
function headsNextLeg(route: Route, slot: Slot, next: Slot, places: Place[]): boolean {
    if (route.from.piece.row <= slot.last.piece.row) return false;
    const later = (marksAround(next, places) as Place[]).filter((place) => orderOf(place) > orderOf(route.to));
    return !bestRoute(later, next) && costOf(route.from, route.to, next) < Math.min(MAX_LOOSE_COST, 2 * route.cost);
}

/** A place serves one leg. Legs take theirs in order, so what lies between two legs goes to the first that fits it. */
export function routesOfSlots(places: Place[], slots: Slot[]): (Route | undefined)[] {
    let usedUpTo = -1;
    return slots.map((slot, index) => {
        const [previous, next] = [slots[index - 1], slots[index + 1]];
        const isOnOtherRow = ({ piece: { row } }: Place): boolean =>
            (row === previous?.last.piece.row && row < slot.departure.piece.row) ||
            (row === next?.departure.piece.row && row > slot.last.piece.row);
        const free = (marksAround(slot, places) as Place[]).filter(
            (place) => orderOf(place) > usedUpTo && !isOnOtherRow(place),
        );
        const route = bestRoute(free, slot);
        const above = (): Route | undefined =>
            bestRoute(
                free.filter((place) => place.piece.row <= slot.last.piece.row),
                slot,
            );
        const own = route && next && headsNextLeg(route, slot, next, places) ? above() : route;
        if (own) usedUpTo = Math.max(orderOf(own.from), orderOf(own.to));
        return own;
    });
}

/** An airport under its name in the table, when its code or its name tells which it is. */
export function airportStop(name: string, code?: string): Stop {
    const written = /^[A-Z]{3}$|(?<=\()[A-Z]{3}(?=\))|(?<=\p{Ll} )[A-Z]{3}$/u.exec(name)?.[0];
    const airport = code ? airportOfCode(code) : (airportOfCode(written) ?? airportOfName(name));
    return airport ? { name: airport.name, code: airport.code } : { name, code };
}

/** The table has no cities, and names such as "Narita" leave them out. The sender's word counts if the zone agrees. */
export function withCity(stop: Stop, written: string | undefined): Stop {
    const city = written?.split(/ ?[,(]| - | [A-Z]{3}$/)[0];
    if (
        !city ||
        !stop.code ||
        airportOfName(city) ||
        fold(stop.name).includes(fold(city.replace(/ (?:Intl|International|Airport)\b.*/i, '')))
    )
        return stop;
    return zoneOfCity(city) === airportOfCode(stop.code)?.zone ? { ...stop, city } : stop;
}
