/** Decides which slots are legs. Opening hours and deadlines have times and places too. */
import { airportOfCode, townServedIn } from '../../airports/airports';
import { townsCalled } from '../../airports/towns';
import { SAYS } from '../../languages/booking-words';
import type { Page } from '../layout/page';
import { captionsOf, isProse, type Mark } from '../layout/pieces';
import type { Clues } from './clues';
import { type Kind, kindOf, talliesOf } from './kinds';
import { MAX_LOOSE_COST, type Route } from './routes';
import { distanceToSlot, type Slot } from './slots';

export interface Verdict {
    clues: Clues;
    kind: Kind;
    route?: Route;
}

/** Codes say more than names, so they win even from a little further off. */
const CODE_ADVANTAGE = 10;
/** Within about three rows. */
const CLOSE = 6;

const sureEndsOf = (route: Route | undefined): number =>
    Number(route?.from.isSure ?? 0) + Number(route?.to.isSure ?? 0);

/** Codes that stand further off than the names, and are of other towns, belong to another leg. */
function areOfOtherTowns(codes: Route, names: Route): boolean {
    const [from, to] = (['from', 'to'] as const).map((end) => {
        const [airport, { value }] = [airportOfCode(codes[end].value), names[end]];
        return airport && (value.includes(airport.code) || townServedIn(value, airport));
    });
    return codes.cost > names.cost && !from && !to && townsCalled(names.from.value).length > 0;
}

function routeOf(kind: Kind, { codes, names }: Clues): Route | undefined {
    const named = names && (sureEndsOf(names) > 0 || names.cost < MAX_LOOSE_COST) ? names : undefined;
    if (kind === 'train' || !codes) return named;
    return named && (codes.cost > named.cost + CODE_ADVANTAGE || areOfOtherTowns(codes, named)) ? named : codes;
}

/** No word of a sentence, and no telephone number, leads up to it. */
const isBare = ({ piece, start }: Mark): boolean =>
    !isProse(piece) && !/(?: \p{Ll}{4,}|\d{4},) $/u.test(piece.text.slice(0, start).replace(/20\d\d, $/, ''));

/** "Time: 13:45", in a list of fields. */
const isTimeField = ({ piece, start }: Mark): boolean =>
    [piece.text.slice(0, start), ...captionsOf(piece).map(({ text }) => text)].some(SAYS.schedule.isExactly);

/** With no label and no number, only shape tells: bare times, with the places alike beside them or around them. */
function isTimetableLine({ departure, last }: Slot, { from, to }: Route): boolean {
    const [before, after] = [departure.piece.row - from.piece.row, to.piece.row - last.piece.row];
    const isEven = before === -after || (before === 1 && after === 1);
    const isHeading = from.role === 'start' && to.role === 'end' && from.piece.row <= last.piece.row + 1;
    return [departure, last].every(isBare) && !isProse(from.piece) && (isEven || isHeading);
}

/** A leg has at least two of: a labelled departure, a number, and a plain route. Two times right by a route will do. */
function isLeg({ kind, route, clues: { slot, numbers, codes } }: Verdict): boolean {
    const number = numbers[kind];
    const isLabelled = slot.departure.role === 'start';
    const isPlainRoute = sureEndsOf(route) === 2;
    if (isLabelled && number) return route !== undefined || slot.arrival !== undefined || kind === 'flight';
    if (!route) return false;
    if (isLabelled) return isPlainRoute || (slot.arrival !== undefined && route.cost < MAX_LOOSE_COST);

    const isNumberClose = number !== undefined && distanceToSlot(number, slot) <= CLOSE;
    const isRouteClose = distanceToSlot(route.to, slot) <= CLOSE;
    const isItsField = number !== undefined && isTimeField(slot.departure);
    if (!slot.arrival) return isPlainRoute && (route.cost < CLOSE || ((isNumberClose || isItsField) && isRouteClose));
    if (number && isPlainRoute) return isNumberClose || (isRouteClose && isBare(slot.departure));
    if (route.cost >= MAX_LOOSE_COST) return false;
    if (isNumberClose || route === codes) return true;
    return (
        isTimetableLine(slot, route) &&
        (kind === 'train' || isPlainRoute || (number !== undefined && sureEndsOf(route) > 0))
    );
}

/** The slots that are flights or trains. */
export function judge(page: Page, allClues: Clues[]): Verdict[] {
    const lastRow = allClues.at(-1)?.slot.last.piece.row;
    if (lastRow === undefined) return [];
    const tallies = talliesOf(page, lastRow);
    if (tallies.heading.otherTransport > 0 && tallies.heading.flight + tallies.heading.train === 0) return [];
    return allClues.flatMap((clues) => {
        const kind = kindOf(page, clues, tallies);
        const verdict = kind && { clues, kind, route: routeOf(kind, clues) };
        return verdict && isLeg(verdict) ? [verdict] : [];
    });
}
