/** Terminals, gates, platforms, coaches, seats and operators, each given to the leg that it stands with. */
import type { LegFacts, Stop } from '@pfmail/common/booking-facts';
import type { Row } from '../../documents/letter';
import { type BookingList, SAYS } from '../../languages/booking-words';
import { spanOf } from '../../languages/words';
import { agreed } from '../agreed';
import type { Page } from '../layout/page';
import {
    captionsOf,
    cheapest,
    distance,
    isProse,
    type Mark,
    marksIn,
    orderOf,
    type Piece,
    sentenceBefore,
} from '../layout/pieces';
import { findDetails, isCurrentDetail, labelOf } from './detail-marks';
import { hasNumber } from './numbers';
import { carrierMarks, operatorMarks, sendingOperator } from './operators';
import { ANY_DETAIL } from './places';
import type { Route } from './routes';
import { distanceToSlot, share, type Slot } from './slots';

export interface PlacedLeg {
    leg: LegFacts;
    slot: Slot;
    route?: Route;
}

type End = (typeof ENDS)[number];

const ENDS = ['from', 'to'] as const;
const END = String.raw`(?![\p{L}\d]|[:.,]\d\d\b| (?:min|mn|Min)|\. ?Kl)`;
const valuePattern = (value: string): RegExp =>
    new RegExp(String.raw`^[ :.#]*(?:(?:n[°ºor]|number)\.?:? ?)?(${value})${END}`, 'u');

const TERMINAL = valuePattern(String.raw`T?\d{1,2}[A-Z]?|[A-Z]{1,2}|North|South`);
const GATE = valuePattern(String.raw`[A-Z]?\d{1,3}[A-Z]?`);
const PLATFORM = valuePattern(String.raw`\d{1,2}(?: ?[A-Z]-[A-Z]|[A-Za-z])?|[IVX]{1,4}`);
const COACH = valuePattern(String.raw`\d{1,3}|[A-Z]`);
const SEAT = String.raw`\d{1,3}(?:-?[A-L])?(?![-–]\d)`;
const SEATS = valuePattern(
    String.raw`${SEAT}(?:(?:, ?| | (?:and|und|e[nt]?|[yi&]) | ?/ ?)${SEAT}(?![\p{L}\d]| \p{Lu}\p{Ll})){0,8}`,
);
const SHORT_TERMINAL = /\(T(\d[A-Z]?)\)|\b(North|South) Terminal\b/g;
const CLOSING_SEATS = /(?<=^| )\d\d?[A-K](?:,? \d\d?[A-K]){0,8}$/;
/** A plural with one small number: "Seats: 2". */
const NUMBER_OF_SEATS = /(?:s|ze|ti):? [1-9]$/i;
const PLACE_OR_PLATFORM = /\bpl\b/i;
const AFTER_JOINT = /\p{L}\)? (?:[-–→]|to) \p{Lu}[\p{L} ]{1,40}$/u;
const MAX_DETAIL_LENGTH = 200;
const MAX_BARE_LENGTH = 20;
const REACH = 12;
const ARRIVAL_REACH = 6;

/** "Barcelona (T1)" and "North Terminal". */
function shortTerminals(pieces: Piece[]): Mark[] {
    return marksIn(pieces, ({ text }) =>
        [...text.matchAll(SHORT_TERMINAL)].map((match) => ({ ...spanOf(match), value: match[1] ?? match[2] ?? '' })),
    );
}

/** A table of passengers gives each flight's seats on a row with its number or its two codes. */
function seatsListedFor({ kind, number, from, to }: LegFacts, pieces: Piece[], rows: Row[]): Mark[] {
    if (kind === 'train' || !rows.some(({ text }) => SAYS.seat.test(text))) return [];
    const route = from?.code && to?.code && new RegExp(`${from.code}\\W{1,4}${to.code}`);
    const digits = /\d{2,}$/.exec(number ?? '')?.[0];
    const isOfLeg = (text = ''): boolean =>
        Boolean(route && route.test(text)) ||
        text.match(/\d+\b/g)?.some((each) => Number(each) === Number(digits)) === true;
    return marksIn(pieces, ({ text, row }) => {
        const seats = CLOSING_SEATS.exec(text);
        const areSeats = seats && !SAYS.terminal.test(text) && !SAYS.gate.test(text) && isOfLeg(rows[row]?.text);
        return areSeats ? [{ ...spanOf(seats), value: seats[0] }] : [];
    });
}

/** The end that a label names, or whose place has the mark's row to itself. */
function statedEndOf(mark: Mark, { route }: PlacedLeg): End | undefined {
    const label = [...captionsOf(mark.piece).map(({ text }) => text), labelOf(mark)].join(' ');
    if (SAYS.end.test(label) !== SAYS.start.test(label)) return SAYS.end.test(label) ? 'to' : 'from';
    return agreed(ENDS.filter((end) => route?.[end].piece.row === mark.piece.row));
}

function endOf(mark: Mark, { slot, route }: PlacedLeg): End {
    const { departure, arrival } = slot;
    const { piece } = mark;
    const before = piece.text.slice(0, mark.start).replace(/ ?\($/, '');
    if (/^.?\(/.test(piece.text.slice(before.length)) && AFTER_JOINT.test(before.trim())) return 'to';
    if (!arrival) return 'from';
    if (piece.header)
        return piece.column === arrival.piece.column && piece.column !== departure.piece.column ? 'to' : 'from';
    const isAfter = (other: Mark | undefined): boolean => other?.piece === piece && other.start < mark.start;
    if (departure.piece.row === arrival.piece.row) {
        const isUnderArrival =
            piece.column === arrival.piece.column &&
            arrival.piece !== departure.piece &&
            (!piece.isAlone || piece.text.length <= MAX_BARE_LENGTH);
        return isAfter(route?.to) || isAfter(arrival) || isUnderArrival ? 'to' : 'from';
    }
    // In a list of labelled lines, "Terminal: 5" is the departure's wherever it stands.
    const isListed =
        piece.row > arrival.piece.row && (piece.text.includes(': ') || mark.end - mark.start === mark.value.length);
    const firstRow =
        route && route.to.piece.row > departure.piece.row
            ? Math.min(route.to.piece.row, arrival.piece.row)
            : arrival.piece.row;
    return piece.row >= firstRow && !isListed && distance(mark, arrival) < ARRIVAL_REACH ? 'to' : 'from';
}

function addToStops(field: keyof Stop, marks: Mark[], placed: PlacedLeg): void {
    const inOrder = marks.toSorted((a, b) => orderOf(a) - orderOf(b));
    const { departure, last } = placed.slot;
    const opensAtArrival = departure.piece.row !== last.piece.row && inOrder[0]?.piece.row === last.piece.row;
    const areNear = inOrder.every((mark) => distanceToSlot(mark, placed.slot) <= REACH && !isProse(mark.piece));
    const isOneForEachEnd = inOrder.length === 2 && field !== 'gate' && !opensAtArrival && areNear;
    for (const [index, mark] of inOrder.entries()) {
        const end = statedEndOf(mark, placed) ?? (isOneForEachEnd ? ENDS[index] : endOf(mark, placed));
        const stop = end && placed.leg[end];
        if (stop) stop[field] ??= mark.value.replace(/^T(?=\d)/, '');
    }
}

function seatsOf(marks: Mark[], { kind, coach }: LegFacts): string[] | undefined {
    const seats = marks
        .filter(
            (mark) =>
                !NUMBER_OF_SEATS.test(labelOf(mark)) && (coach !== undefined || !PLACE_OR_PLATFORM.test(labelOf(mark))),
        )
        .toSorted((a, b) => orderOf(a) - orderOf(b))
        .flatMap((mark) => mark.value.replaceAll('-', '').match(/\d+[A-L]?/g) ?? []);
    const plausible = [...new Set(seats)].filter((seat) => kind === 'train' || /[A-L]/.test(seat));
    return plausible.length > 0 ? plausible : undefined;
}

/** Where only one leg has a detail, no pattern tells whose it is, and one that stands apart may be about them all. */
function sharedAmong(slots: Slot[], marks: Mark[]): Mark[][] {
    if (slots.length === 1) return [marks];
    const shares = share(marks, slots, REACH);
    if (shares.filter((each) => each.length > 0).length > 1) return shares;
    return slots.map((slot, index) => {
        const { departure, last } = slot;
        const isPlainlyIts = (mark: Mark): boolean => {
            const { row, block } = mark.piece;
            const isInItsBlock = slots.every((each) => (each.last.piece.block === block) === (each === slot));
            if (index < slots.length - 1 && isInItsBlock) return true;
            const isBeside =
                row >= departure.piece.row - 1 && row <= last.piece.row + Number(block === last.piece.block);
            return isBeside && cheapest(slots, (each) => distanceToSlot(mark, each)) === slot;
        };
        return shares[index]?.filter(isPlainlyIts) ?? [];
    });
}

/** What is written after a leg's place is that leg's. The rest is shared out. */
function sharedByPlace(legs: PlacedLeg[], marks: Mark[]): Mark[][] {
    const own = legs.map(({ route }) => marks.filter(({ piece }) => ENDS.some((end) => route?.[end].piece === piece)));
    const taken = new Set(own.flat());
    const rest = sharedAmong(
        legs.map(({ slot }) => slot),
        marks.filter((mark) => !taken.has(mark)),
    );
    return own.map((each, index) => [...each, ...(rest[index] ?? [])]);
}

/** Who runs each leg. Where some leg is run by another and nothing tells which, the seller is not named in its place. */
function operatorsOf(page: Page, pieces: Piece[], legs: PlacedLeg[]): (string | undefined)[] {
    const marks = operatorMarks(page.pieces.filter(({ text }) => text.length <= MAX_DETAIL_LENGTH));
    const byNumber = legs.map(({ leg }) => marks.filter((mark) => hasNumber(sentenceBefore(mark), leg.number)));
    const byPlace = sharedByPlace(
        legs,
        marks.filter((mark) => !byNumber.flat().includes(mark)),
    );
    const stated = legs.map((_, index) => (byNumber[index]?.[0] ?? byPlace[index]?.[0])?.value);
    const sender = sendingOperator(
        page.letter.from.name,
        legs.map(({ leg }) => leg),
    );
    if (marks.some(({ value }) => value !== sender && !stated.includes(value))) return stated;
    const carriers = sharedByPlace(legs, carrierMarks(pieces));
    return stated.map((operator, index) => operator ?? carriers[index]?.[0]?.value ?? sender);
}

export function addDetails(page: Page, legs: PlacedLeg[]): void {
    const shared = (marks: Mark[]): Mark[][] => sharedByPlace(legs, marks);
    const pieces = page.pieces.filter(({ text }) => text.length <= MAX_DETAIL_LENGTH && !SAYS.legal.test(text));
    const withDetails = pieces.filter(({ text }) => text.length <= MAX_BARE_LENGTH || ANY_DETAIL.test(text));
    const ofLegs = new Set(
        legs.flatMap(({ slot, route }) =>
            [slot.departure, slot.last, route?.from, route?.to].map((mark) => mark?.piece),
        ),
    );
    const find = (list: BookingList, pattern: RegExp, more: Mark[] = []): Mark[][] =>
        shared([...findDetails(withDetails, list, pattern), ...more].filter((mark) => isCurrentDetail(mark, ofLegs)));
    const terminals = find('terminal', TERMINAL, shortTerminals(pieces));
    const [gates, platforms, coaches] = [find('gate', GATE), find('platform', PLATFORM), find('coach', COACH)];
    const listedSeats = legs.map(({ leg }) => seatsListedFor(leg, pieces, page.rows));
    const isListed = legs.length > 1 && listedSeats.some((marks) => marks.length > 0);
    const seats = isListed ? listedSeats : find('seat', SEATS);
    const operators = operatorsOf(page, pieces, legs);

    for (const [index, placed] of legs.entries()) {
        const { leg } = placed;
        if (leg.kind === 'flight') {
            addToStops('terminal', terminals[index] ?? [], placed);
            addToStops('gate', gates[index] ?? [], placed);
        } else {
            addToStops('platform', platforms[index] ?? [], placed);
            leg.coach = agreed(coaches[index]?.map(({ value }) => value) ?? []);
        }
        const [, coach, seat] = /^(\d+) ?\/ ?(\d+)$/.exec(seats[index]?.[0]?.value ?? '') ?? [];
        if (seat && leg.kind === 'train' && !leg.coach) Object.assign(leg, { coach, seats: [seat] });
        else leg.seats = seatsOf(seats[index] ?? [], leg);
        leg.operator = operators[index];
    }
}
