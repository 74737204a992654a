/** A slot is a departure time with its arrival time. Everything else about a leg is found by its place around them. */
import { daysBetween } from '@pfmail/common/time';
import { SAYS } from '../../languages/booking-words';
import type { Page } from '../layout/page';
import { distance, type Mark, MAX_LABEL_LENGTH, orderOf } from '../layout/pieces';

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
const ONE_ROW_WORTH = 14;
/** Most legs end on the day they start, while an arrival and the next departure go backwards half the time. */
const OVERNIGHT_COST = 5;
const LABEL_WORTH = 4;
const LOPSIDED_COST = 20;
const TIE = 0.5;
const MAX_DAYS_APART = 3;
const MAX_LIFT_ROWS = 3;
const MAX_PIECES_BACK = 60;

export function headsReturn({ pieces }: Page, first: Mark, second: Mark): boolean {
    const between = pieces.slice(
        Math.max(first.piece.index + 1, second.piece.index - MAX_PIECES_BACK),
        second.piece.index + 1,
    );
    return between.some((piece) => SAYS.inbound.test(piece.text.slice(0, MAX_LABEL_LENGTH)));
}

/** An arrival and the next departure from the same station differ only in their time. */
function isSameStop({ rows }: Page, first: Mark, second: Mark): boolean {
    const [one, other] = [first, second].map(({ piece }) =>
        /\p{L}{4}[\p{L} ]*/u.exec(rows[piece.row]?.text ?? '')?.[0].trim(),
    );
    return first.piece.row !== second.piece.row && one !== undefined && one === other;
}

/** Each has a day right before it, and no leg lasts from the one to the other. */
function areDaysApart({ days, context }: Page, ...times: [Mark, Mark]): boolean {
    const [first, second] = times.map((time) => {
        const day = days.findLast((each) => orderOf(each) < orderOf(time));
        return day && time.piece.row - day.piece.row <= 1 ? day.value : undefined;
    });
    return (
        first !== undefined &&
        second !== undefined &&
        first > context.today &&
        daysBetween(first, second) > MAX_DAYS_APART
    );
}

/** Of two cells side by side, the right one may have fewer lines, which lifts its time above the left one's. */
function leftColumnFirst(times: Mark[]): Mark[] {
    const result = [...times];
    for (let index = 0; index + 1 < result.length; index += 2) {
        const [right, left] = result.slice(index, index + 2) as [Mark, Mark];
        const rowsDown = left.piece.row - right.piece.row;
        const isBeside =
            right.piece.previous?.row === right.piece.row && right.piece.previous.column === left.piece.column;
        const isLifted =
            isBeside && rowsDown > 0 && rowsDown <= MAX_LIFT_ROWS && left.piece.block === right.piece.block;
        const isAloneInRow =
            result[index + 2]?.piece.row !== left.piece.row && !SAYS.start.test(right.piece.previous?.text ?? '');
        if (isLifted && isAloneInRow && right.role !== 'start' && left.role !== 'end')
            result.splice(index, 2, left, right);
    }
    return result;
}

function worthAsPair(page: Page, first: Mark, second: Mark | undefined): number {
    if (!second || first.role === 'end' || second.role === 'start') return 0;
    const opensRange =
        second.piece !== first.piece &&
        !second.role &&
        /^ ?[-–] ?\d\d?[:.h]\d\d/.test(second.piece.text.slice(second.end));
    if (opensRange) return 0;
    const areLabelled = first.role === 'start' && second.role === 'end';
    if (!areLabelled && (headsReturn(page, first, second) || areDaysApart(page, first, second))) return 0;
    if (!first.role && !second.role && isSameStop(page, first, second)) return 1;
    return (
        PAIR_WORTH -
        distance(first, second) -
        (second.value < first.value ? OVERNIGHT_COST : 0) +
        (first.piece.row === second.piece.row ? ONE_ROW_WORTH : 0) +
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
            after: previous ? Math.max(orderOf(previous[0]), orderOf(previous[1] ?? previous[0])) : -1,
            before: next ? orderOf(next[0]) : Infinity,
        };
    });
}

/** Pairs neighbouring times so that the pairs are as close and as well labelled as can be. */
export function findSlots(page: Page, timesOfLegs: Mark[]): Slot[] {
    const times = leftColumnFirst(timesOfLegs);
    const bestFrom = new Array<number>(times.length + 2).fill(0);
    const worths = times.map((time, index) => worthAsPair(page, time, times[index + 1]));
    const paired = (index: number): number => (worths[index] ?? 0) + (bestFrom[index + 2] ?? 0);
    for (let index = times.length - 1; index >= 0; index--) {
        bestFrom[index] = Math.max(paired(index), bestFrom[index + 1] ?? 0);
    }
    const pairs: [Mark, Mark?][] = [];
    for (let index = 0; index < times.length; index++) {
        const time = times[index] as Mark;
        if ((worths[index] ?? 0) > 0 && paired(index) > (bestFrom[index] ?? 0) - TIE)
            pairs.push([time, times[++index]]);
        else if (time.role !== 'end' && !/\d ?[-–] ?$/.test(time.piece.text.slice(0, time.start))) pairs.push([time]);
    }
    // A headline that gives the departure alone would take the day and the route from the leg under it.
    const isHeadline = ([time, arrival]: [Mark, Mark?], index: number): boolean =>
        !arrival && pairs[index + 1]?.[1] !== undefined && pairs[index + 1]?.[0].value === time.value;
    // A fare that is tied to its trains lists their departures, which look like the two ends of one leg.
    const departures = new Set(times.filter(({ role }) => role === 'start').map(({ value }) => value));
    const listsDepartures = (pair: [Mark, Mark?]): boolean =>
        pair.length > 1 && pair.every((time) => time && !time.role && departures.has(time.value));
    return slotsOf(
        pairs.filter((pair, index) => !isHeadline(pair, index) && !listsDepartures(pair)).slice(0, MAX_SLOTS),
    );
}

export function marksAround<Value>(slot: Slot, marks: Mark<Value>[]): Mark<Value>[] {
    return marks.filter((mark) => orderOf(mark) > slot.after && orderOf(mark) < slot.before);
}

export function distanceToSlot(mark: Mark<unknown>, slot: Slot): number {
    return Math.min(distance(mark, slot.departure), distance(mark, slot.last));
}

function sideOf(mark: Mark<unknown>, slot: Slot, slots: Slot[]): 'before' | 'within' | 'after' | 'elsewhere' {
    const { row } = mark.piece;
    const isOnRows = ({ departure, last }: Slot): boolean => (row - departure.piece.row) * (row - last.piece.row) <= 0;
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
        // If they came before their legs, the first leg would have one before it.
        const isLopsided = way === 'before' && shares[0]?.every(({ side }) => side === 'within');
        return {
            cost: cost + (isLopsided ? LOPSIDED_COST : 0),
            marks: shares.map((each) => each.map(({ mark }) => mark)),
        };
    }) as [Way<Value>, Way<Value>];
    return (trailing.cost <= leading.cost ? trailing : leading).marks;
}

interface Way<Value> {
    cost: number;
    marks: Mark<Value>[][];
}
