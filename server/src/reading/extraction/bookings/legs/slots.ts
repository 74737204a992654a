/** A slot is a departure time with its arrival time. Everything else about a leg is found by its place around them. */
import type { Page } from '../layout/page';
import { distance, type Mark, orderOf } from '../layout/pieces';
import { labelFinder, withRoles } from '../layout/roles';

export interface Slot {
    departure: Mark;
    arrival?: Mark;
    /** The departure, when there is no arrival. */
    last: Mark;
    /** The stretch of reading order between the slots before and after. */
    after: number;
    before: number;
}

const MAX_SLOTS = 40;
/** Times further apart than this are no pair. */
const PAIR_WORTH = 24;
const LABEL_WORTH = 4;
const MAX_UNLABELLED_TEXT = 170;
/** A stamp such as 11:10:45 tells when something was printed. */
const STAMP = /:\d\d:(?!00)\d\d/;

export const TIME_LABELS = labelFinder([
    ['otherTime', 'other'],
    ['otherDay', 'other'],
    ['start', 'start'],
    ['end', 'end'],
]);

function worthAsPair(first: Mark, second: Mark | undefined): number {
    if (!second || first.role === 'end' || second.role === 'start') return 0;
    return (
        PAIR_WORTH -
        distance(first, second) +
        LABEL_WORTH * (Number(first.role === 'start') + Number(second.role === 'end'))
    );
}

export function slotsOf(pairs: [Mark, Mark?][]): Slot[] {
    return pairs.map(([departure, arrival], index) => {
        const [previous, next] = [pairs[index - 1], pairs[index + 1]];
        return {
            departure,
            arrival,
            last: arrival ?? departure,
            after: previous ? orderOf(previous[1] ?? previous[0]) : -1,
            before: next ? orderOf(next[0]) : Infinity,
        };
    });
}

/** Pairs neighbouring times so that the pairs are as close and as well labelled as can be. */
export function findSlots(page: Page): Slot[] {
    const times = withRoles(page.times, TIME_LABELS).filter(({ role, piece, start, end }) => {
        if (piece.row === 0 || STAMP.test(piece.text.slice(start, end))) return false;
        return role ? role === 'start' || role === 'end' : piece.text.length <= MAX_UNLABELLED_TEXT;
    });
    const bestFrom = new Array<number>(times.length + 2).fill(0);
    const paired = (index: number): number =>
        worthAsPair(times[index] as Mark, times[index + 1]) + (bestFrom[index + 2] ?? 0);
    for (let index = times.length - 1; index >= 0; index--) {
        bestFrom[index] = Math.max(paired(index), bestFrom[index + 1] ?? 0);
    }
    const pairs: [Mark, Mark?][] = [];
    for (let index = 0; index < times.length; index++) {
        const time = times[index] as Mark;
        if (worthAsPair(time, times[index + 1]) > 0 && paired(index) === bestFrom[index])
            pairs.push([time, times[++index]]);
        else if (time.role !== 'end' && !/\d ?[-–] ?$/.test(time.piece.text.slice(0, time.start))) pairs.push([time]);
    }
    return slotsOf(pairs.slice(0, MAX_SLOTS));
}

export function marksAround<Value>(slot: Slot, marks: Mark<Value>[]): Mark<Value>[] {
    return marks.filter((mark) => orderOf(mark) > slot.after && orderOf(mark) < slot.before);
}

export function distanceToSlot(mark: Mark<unknown>, slot: Slot): number {
    return Math.min(distance(mark, slot.departure), distance(mark, slot.last));
}

function sideOf(mark: Mark<unknown>, slot: Slot, slots: Slot[]): 'before' | 'within' | 'after' | 'elsewhere' {
    const { row } = mark.piece;
    const isOnRows = ({ departure, last }: Slot): boolean => row >= departure.piece.row && row <= last.piece.row;
    const owners = slots.filter(isOnRows);
    if (owners.length === 1) return owners[0] === slot ? 'within' : 'elsewhere';
    if (orderOf(mark) < orderOf(slot.departure)) return 'before';
    return orderOf(mark) > orderOf(slot.last) ? 'after' : 'within';
}

/**
 * Shares marks out among slots, nearest first. A mark between two slots could be either's, but a sender puts it
 * always before or always after: the way that serves more slots wins, then the closer one.
 */
export function share<Value>(marks: Mark<Value>[], slots: Slot[], reach: number): Mark<Value>[][] {
    const sided = slots.map((slot) =>
        marksAround(slot, marks)
            .map((mark) => ({ mark, side: sideOf(mark, slot, slots), cost: distanceToSlot(mark, slot) }))
            .filter(({ side, cost }) => side === 'within' || cost <= reach)
            .sort((a, b) => Number(b.side === 'within') - Number(a.side === 'within') || a.cost - b.cost),
    );
    const [leading, trailing] = ['before', 'after'].map((way) => {
        const shares = sided.map((all) => all.filter(({ side }) => side === 'within' || side === way));
        const cost = shares.reduce((sum, [nearest]) => sum + (nearest?.cost ?? reach * 2), 0);
        return { cost, marks: shares.map((each) => each.map(({ mark }) => mark)) };
    }) as [Way<Value>, Way<Value>];
    return (trailing.cost < leading.cost ? trailing : leading).marks;
}

interface Way<Value> {
    cost: number;
    marks: Mark<Value>[][];
}
