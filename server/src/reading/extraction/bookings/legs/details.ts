/** Terminals, gates, platforms, coaches, seats and operators, each given to the leg that it stands with. */
import type { LegFacts, Stop } from '@pfmail/common/booking-facts';
import type { Row } from '../../documents/letter';
import { type BookingList, bookingMatcher, SAYS } from '../../languages/booking-words';
import { spanOf } from '../../languages/words';
import type { Page } from '../layout/page';
import {
    captionsOf,
    cheapest,
    distance,
    isLabelLike,
    isProse,
    type Mark,
    marksIn,
    orderOf,
    type Piece,
} from '../layout/pieces';
import { ANY_DETAIL } from './places';
import type { Route } from './routes';
import { distanceToSlot, share, type Slot } from './slots';

export interface PlacedLeg {
    leg: LegFacts;
    slot: Slot;
    route?: Route;
}

const END = String.raw`(?![\p{L}\d]|[:.,]\d\d\b| (?:min|mn|Min))`;
const valuePattern = (value: string): RegExp =>
    new RegExp(String.raw`^[ :.#]*(?:(?:n[°ºor]|number)\.?:? ?)?(${value})${END}`, 'u');

const TERMINAL = valuePattern(String.raw`T?\d{1,2}[A-Z]?|[A-Z]{1,2}|North|South`);
const GATE = valuePattern(String.raw`[A-Z]?\d{1,3}[A-Z]?`);
const PLATFORM = valuePattern(String.raw`\d{1,2}(?: ?[A-Z]-[A-Z]|[A-Za-z])?|[IVX]{1,4}`);
const COACH = valuePattern(String.raw`\d{1,3}|[A-Z]`);
const SEAT = String.raw`\d{1,3}[A-L]?`;
const SEATS = valuePattern(String.raw`${SEAT}(?:(?:, ?| | and | & | ?/ ?)${SEAT}(?![\p{L}\d]| \p{Lu}\p{Ll})){0,8}`);
const SHORT_TERMINAL = /\(T(\d[A-Z]?)\)|\b(North|South) Terminal\b/g;
const CLOSING_SEATS = /(?<=^| )\d\d?[A-K](?:,? \d\d?[A-K]){0,8}$/;
const AFTER_JOINT = /\p{L}\)? (?:[-–→]|to) \p{Lu}[\p{L} ]{1,40}$/u;
const CARRIER_NAME =
    /^[ :]*(\p{Lu}[\p{L}.&'-]*(?: (?:del? )?\p{Lu}[\p{L}.&'-]*(?![\p{L}\d]| ?\d)){0,4})(?<=\p{L}{3}\.?)/u;
const OTHER_TITLE = bookingMatcher('flight', 'person', 'seat', 'start', 'end', 'schedule', 'notAPlace');
const MAX_DETAIL_LENGTH = 200;
const MAX_BARE_LENGTH = 20;
const REACH = 12;
const ARRIVAL_REACH = 6;
const MAX_DETAILS = 200;

function findDetails(pieces: Piece[], list: BookingList, pattern: RegExp): Mark[] {
    const marks = marksIn(pieces, (piece) => {
        const { text } = piece;
        const inline = SAYS[list].findAll(text).flatMap(({ start, end }) => {
            const [match, value] = pattern.exec(text.slice(end)) ?? [];
            const isInsideCode = /\d/.test(text.charAt(start - 1));
            const isCount = isProse(piece) && /^\d \p{Ll}{3,}s\b/u.test(text.slice(end + (match?.length ?? 0) - 1));
            return match && value && !isInsideCode && !isCount ? [{ start, end: end + match.length, value }] : [];
        });
        if (inline.length > 0) return inline;
        const [match, value] = pattern.exec(text) ?? [];
        const isCaptioned = (caption: Piece): boolean =>
            SAYS[list].find(caption.text)?.end === caption.text.replace(/[:. ]+$/, '').length;
        return value && match === text && captionsOf(piece).some(isCaptioned)
            ? [{ start: 0, end: text.length, value }]
            : [];
    });
    return marks.slice(0, MAX_DETAILS);
}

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

function endOf(mark: Mark, { slot, route }: PlacedLeg): 'from' | 'to' {
    const label = `${captionsOf(mark.piece)
        .map(({ text }) => text)
        .join(' ')} ${mark.piece.text.slice(Math.max(0, mark.start - 12), mark.end)}`;
    if (SAYS.end.test(label) !== SAYS.start.test(label)) return SAYS.end.test(label) ? 'to' : 'from';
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
    const isOneForEachEnd = inOrder.length === 2 && field !== 'gate' && !opensAtArrival;
    for (const [index, mark] of inOrder.entries()) {
        const end = isOneForEachEnd ? (['from', 'to'] as const)[index] : endOf(mark, placed);
        const stop = end && placed.leg[end];
        if (stop) stop[field] ??= mark.value.replace(/^T(?=\d)/, '');
    }
}

function operatorMarks(pieces: Piece[]): Mark[] {
    const named = marksIn(pieces, (piece) => {
        const name = /(?:^| [-|·] )(\p{Lu}[\p{L} ]{2,30}?)(?:$| [-|·] | (?=(?:[A-Z\d]{2} ?)?\d))/u.exec(
            piece.text,
        )?.[1];
        const isCarrier =
            name && SAYS.carrier.test(name) && !SAYS.carrier.isExactly(name) && !SAYS.notAPlace.test(name);
        return isCarrier && !/ \p{Ll}{4}/u.test(name) && !SAYS.operatedBy.test(name) && !SAYS.booking.test(name)
            ? [{ start: 0, end: name.length, value: name }]
            : [];
    });
    const labelled = findDetails(pieces, 'operatedBy', CARRIER_NAME).filter(
        ({ value, piece }) => !SAYS.booking.test(value) && !(isLabelLike(piece) && OTHER_TITLE.isExactly(value)),
    );
    return labelled.length > 0 ? labelled : named;
}

function seatsOf(marks: Mark[], kind: LegFacts['kind']): string[] | undefined {
    const seats = marks
        .toSorted((a, b) => orderOf(a) - orderOf(b))
        .flatMap((mark) => mark.value.match(/\d+[A-L]?/g) ?? []);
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

export function addDetails(page: Page, legs: PlacedLeg[]): void {
    const slots = legs.map(({ slot }) => slot);
    const shared = (marks: Mark[]): Mark[][] => sharedAmong(slots, marks);
    const pieces = page.pieces.filter(({ text }) => text.length <= MAX_DETAIL_LENGTH && !SAYS.legal.test(text));
    const withDetails = pieces.filter(({ text }) => text.length <= MAX_BARE_LENGTH || ANY_DETAIL.test(text));
    const find = (list: BookingList, pattern: RegExp): Mark[][] => shared(findDetails(withDetails, list, pattern));
    const terminals = shared([...findDetails(withDetails, 'terminal', TERMINAL), ...shortTerminals(pieces)]);
    const [gates, platforms, coaches] = [find('gate', GATE), find('platform', PLATFORM), find('coach', COACH)];
    const listedSeats = legs.map(({ leg }) => seatsListedFor(leg, pieces, page.rows));
    const isListed = legs.length > 1 && listedSeats.some((marks) => marks.length > 0);
    const [seats, operators] = [isListed ? listedSeats : find('seat', SEATS), shared(operatorMarks(pieces))];
    const sender = page.letter.from.name;

    for (const [index, placed] of legs.entries()) {
        const { leg } = placed;
        if (leg.kind === 'flight') {
            addToStops('terminal', terminals[index] ?? [], placed);
            addToStops('gate', gates[index] ?? [], placed);
        } else {
            addToStops('platform', platforms[index] ?? [], placed);
            leg.coach = coaches[index]?.[0]?.value;
        }
        const [, coach, seat] = /^(\d+) ?\/ ?(\d+)$/.exec(seats[index]?.[0]?.value ?? '') ?? [];
        if (seat && leg.kind === 'train' && !leg.coach) Object.assign(leg, { coach, seats: [seat] });
        else leg.seats = seatsOf(seats[index] ?? [], leg.kind);
        leg.operator =
            operators[index]?.[0]?.value ??
            (SAYS.carrier.test(sender) && !SAYS.carrier.isExactly(sender) && !SAYS.booking.test(sender)
                ? sender
                : undefined);
    }
}
