/** Chooses, for each slot, the two places that sit around its times the way a route does. */
import { airportOfCode, townServedIn } from '../../airports/airports';
import { fold } from '../../languages/words';
import { cheapest, distance, orderOf } from '../layout/pieces';
import type { Place } from './places';
import { distanceToSlot, marksAround, type Slot } from './slots';

export interface Route {
    from: Place;
    to: Place;
    cost: number;
}

interface Trip {
    routes: (Route | undefined)[];
    cost: number;
}

const MAX_PLACES = 10;
const MAX_ROUTES = 12;
const UNLIKE_COST = 4;
const JOINED_WORTH = 2;
const MAX_COST = 34;
/** A route that costs more than this does not stand right by its times. */
export const MAX_LOOSE_COST = 12;
const BELOW_COST = 0.5;
const NEXT_BLOCK_COST = 7;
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

/** A code with its town on the next line is one place. */
function areOnePlace(from: Place, to: Place): boolean {
    const [code, town] = from.value.length === 3 ? [from, to] : [to, from];
    const airport = !from.role && to.piece.previous === from.piece ? airportOfCode(code.value) : undefined;
    return (
        fold(from.value) === fold(to.value) ||
        (airport !== undefined && townServedIn(town.value, airport) === town.value)
    );
}

function costOf(from: Place, to: Place, slot: Slot): number {
    if (from.role === 'end' || to.role === 'start' || areOnePlace(from, to)) return Infinity;
    if (isInColumns(to, from, slot) && to.piece.block === slot.departure.piece.block) return Infinity;
    const ends = [distance(from, slot.departure), distance(to, slot.last)];
    const doubt = [from, to].map((place, end) => {
        if (place.isSure) return 0;
        return (ends[end] ?? 0) <= UNSURE_REACH ? UNSURE_COST : Infinity;
    });
    // What follows the times in a block of its own is more often about the next leg.
    const isBelow = from.piece.row > slot.last.piece.row;
    const lateness = isBelow ? (from.piece.block === slot.last.piece.block ? BELOW_COST : NEXT_BLOCK_COST) : 0;
    return [...ends, ...doubt].reduce((sum, each) => sum + each) + lopsidedness(from, to, slot) + lateness;
}

/** The likeliest routes of a slot, which are among the places nearest to it. */
function candidatesOf(places: Place[], slots: Slot[], index: number): Route[] {
    const [previous, slot, next] = [slots[index - 1], slots[index] as Slot, slots[index + 1]];
    const isOnOtherRow = ({ piece: { row } }: Place): boolean =>
        (row === previous?.last.piece.row && row < slot.departure.piece.row) ||
        (row === next?.departure.piece.row && row > slot.last.piece.row);
    const near = (marksAround(slot, places) as Place[])
        .filter((place) => !isOnOtherRow(place))
        .sort((a, b) => distanceToSlot(a, slot) - distanceToSlot(b, slot))
        .slice(0, MAX_PLACES)
        .sort((a, b) => orderOf(a) - orderOf(b));
    const mayEnd = (from: Place, to: Place): boolean =>
        orderOf(to) > orderOf(from) ||
        (from.role === 'start' && to.role === 'end' && from.piece === to.piece) ||
        isInColumns(from, to, slot);
    return near
        .flatMap((from) =>
            near.filter((to) => mayEnd(from, to)).map((to) => ({ from, to, cost: costOf(from, to, slot) })),
        )
        .filter(({ cost }) => cost < MAX_COST)
        .sort((a, b) => a.cost - b.cost)
        .slice(0, MAX_ROUTES);
}

/** A place serves one leg, a sender lays all legs out alike, and a leg usually starts where the one before ended. */
function costOfFollowing(route: Route | undefined, slot: Slot, before: Route | undefined, slotBefore: Slot): number {
    if (!route || !before) return 0;
    if (Math.min(orderOf(route.from), orderOf(route.to)) <= Math.max(orderOf(before.from), orderOf(before.to)))
        return Infinity;
    const sideOf = ({ from }: Route, { departure }: Slot): number => Math.sign(from.piece.row - departure.piece.row);
    const joinsUp = fold(route.from.value) === fold(before.to.value);
    return (sideOf(route, slot) === sideOf(before, slotBefore) ? 0 : UNLIKE_COST) - (joinsUp ? JOINED_WORTH : 0);
}

/** Chooses the routes together, since what lies between two legs may look nearer to the wrong one. */
export function routesOfSlots(places: Place[], slots: Slot[]): (Route | undefined)[] {
    let trips: Trip[] = [{ routes: [], cost: 0 }];
    for (const [index, slot] of slots.entries()) {
        trips = [...candidatesOf(places, slots, index), undefined].flatMap((route) => {
            const costAfter = ({ routes, cost }: Trip): number =>
                cost +
                (route?.cost ?? MAX_COST) +
                costOfFollowing(route, slot, routes.at(-1), slots[index - 1] ?? slot);
            const before = cheapest(trips, costAfter);
            return before ? [{ routes: [...before.routes, route], cost: costAfter(before) }] : [];
        });
    }
    return cheapest(trips, ({ cost }) => cost)?.routes ?? [];
}
