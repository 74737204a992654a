/** Gathers what stands with each slot. */
import type { LegFacts } from '@pfmail/common/booking-facts';
import { bookingMatcher, SAYS } from '../../languages/booking-words';
import type { Page } from '../layout/page';
import { hasRunningWords, isProse, type Mark, type Piece } from '../layout/pieces';
import { daysOfSlots, type SlotDays } from './days';
import { findNumbers } from './numbers';
import { findPlaces } from './places';
import { type Route, routesOfSlots } from './routes';
import { distanceToSlot, share, type Slot } from './slots';

export interface Clues {
    slot: Slot;
    days: SlotDays;
    numbers: Record<LegFacts['kind'], Mark | undefined>;
    /** The best route among airport codes, and the best among names. */
    codes?: Route;
    names?: Route;
}

const ABOUT_THE_TRIP = bookingMatcher('flight', 'train', 'booking', 'start', 'end', 'station');
const NUMBER_REACH = 22;
const MUCH_NEARER = 1.5;
const PLACE_ROWS = 12;
const MAX_ROUTE_TEXT = 200;

/** A number that was shared to the leg before it, but stands much nearer to a leg with none, is that one's. */
function numbersOfSlots(marks: Mark[], slots: Slot[]): (Mark | undefined)[] {
    const numbers = share(marks, slots, NUMBER_REACH).map(([nearest]) => nearest);
    for (const [index, slot] of slots.entries()) {
        const [number, next] = [numbers[index], slots[index + 1]];
        if (
            number &&
            next?.arrival &&
            !numbers[index + 1] &&
            MUCH_NEARER * distanceToSlot(number, next) < distanceToSlot(number, slot)
        )
            numbers.splice(index, 2, undefined, number);
    }
    return numbers;
}

/** A note under the legs may speak of any of them, and would move each number along by one. */
function isInFootnote({ piece, value }: Mark, marks: Mark[], lastRow: number): boolean {
    const isNote = piece.row > lastRow && (/^\*|\p{Ll}\.$/u.test(piece.text) || hasRunningWords(piece.text));
    return isNote && marks.some((other) => other.value === value && other.piece.row > 0 && other.piece.row <= lastRow);
}

export function gatherClues(page: Page, slots: Slot[]): Clues[] {
    if (slots.length === 0) return [];
    const isCurrent = (piece: Piece): boolean => page.sections[piece.index] !== 'old';
    const numbers = findNumbers(page);
    const timed = new Set(slots.flatMap((slot) => [slot.departure.piece, slot.last.piece]));
    const lastRow = slots.at(-1)?.last.piece.row ?? 0;
    const isSmallPrint = (piece: Piece): boolean =>
        !timed.has(piece) &&
        (piece.text.length > MAX_ROUTE_TEXT ||
            (piece.row > lastRow + 1 && SAYS.legal.test(piece.text)) ||
            (isProse(piece) && !ABOUT_THE_TRIP.test(piece.text)));
    const isNear = ({ row }: Piece): boolean =>
        slots.some((slot) => row >= slot.departure.piece.row - PLACE_ROWS && row <= slot.last.piece.row + PLACE_ROWS);
    const places = findPlaces(
        page,
        page.pieces.filter((piece) => isNear(piece) && !isSmallPrint(piece)),
        [...numbers.flight, ...numbers.train],
    );
    const [codes, names] = [routesOfSlots(places.codes, slots), routesOfSlots(places.names, slots)];
    const [flights = [], trains = []] = [numbers.flight, numbers.train].map((marks) => {
        const current = marks.filter(
            (mark) =>
                isCurrent(mark.piece) &&
                mark.piece.row > 0 &&
                !(slots.length > 1 && isInFootnote(mark, marks, lastRow)),
        );
        return numbersOfSlots(current.length > 0 ? current : marks, slots);
    });
    return daysOfSlots(page, slots).map((days, index) => ({
        slot: slots[index] as Slot,
        days,
        numbers: { flight: flights[index], train: trains[index] },
        codes: codes[index],
        names: names[index],
    }));
}
