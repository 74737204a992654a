/** Decides whether a slot is a flight, a train or neither. Opening hours and buses have times and places too. */
import type { LegFacts } from '@pfmail/common/booking-facts';
import { SAYS } from '../../languages/booking-words';
import type { Page } from '../layout/page';
import { isProse, type Mark } from '../layout/pieces';
import type { Clues } from './clues';
import { MAX_LOOSE_COST, type Route } from './routes';
import { distanceToSlot, type Slot } from './slots';

type Kind = LegFacts['kind'];
type Tally = Record<Kind | 'otherTransport', number>;

export interface Verdict {
    clues: Clues;
    kind: Kind;
    route?: Route;
}

const NEARBY_ROWS = 4;
const MAX_TALLIED_LENGTH = 6000;
const MAX_TALLY = 4;
/** Words by the leg, in the subject or in the sender's name count this many times those elsewhere. */
const NEAR_WEIGHT = 3;
const CLUE_WEIGHT = 4;
/** Codes say more than names, so they win even from a little further off. */
const CODE_ADVANTAGE = 10;
/** Within about three rows. */
const CLOSE = 6;

function tally(text: string): Tally {
    const count = (list: keyof Tally): number => Math.min(MAX_TALLY, SAYS[list].findAll(text).length);
    return { flight: count('flight'), train: count('train'), otherTransport: count('otherTransport') };
}

function tallyRows({ rows }: Page, first: number, last: number): Tally {
    const texts = rows.slice(Math.max(1, first), last + 1).map((row) => row.text);
    return tally(texts.join('\n').slice(0, MAX_TALLIED_LENGTH));
}

function kindOf(page: Page, { slot, numbers, codes, names }: Clues, heading: Tally, whole: Tally): Kind | undefined {
    const [top, bottom] = [slot.departure.piece.row - NEARBY_ROWS, slot.last.piece.row];
    const near = tallyRows(page, top, bottom + NEARBY_ROWS);
    const wordsFor = (kind: Kind): number => NEAR_WEIGHT * (near[kind] + heading[kind]) + whole[kind];
    // Many words and ticket codes are some airport's code, so they count only by the leg.
    const hasCodes = codes !== undefined && (codes.cost < MAX_LOOSE_COST || whole.flight + heading.flight > 0);
    // "FR 5160" may be either.
    const isTrainsToo =
        numbers.flight?.value === numbers.train?.value &&
        (!/^\w\w /.test(numbers.train?.value ?? '') || wordsFor('train') >= wordsFor('flight') + Number(hasCodes));
    const hasAirlineCode = /^\w{2,3} \d/.test(numbers.flight?.value ?? '') && !isTrainsToo;
    const isPlainFlight = hasCodes && hasAirlineCode;
    const flight = wordsFor('flight') + CLUE_WEIGHT * (isPlainFlight ? 4 : Number(hasCodes || hasAirlineCode));
    const trainNumber = hasAirlineCode && numbers.flight?.value === numbers.train?.value ? undefined : numbers.train;
    const trainClues = [/^\D{2}/.test(trainNumber?.value ?? ''), trainNumber && !hasAirlineCode].filter(Boolean);
    const train = wordsFor('train') + CLUE_WEIGHT * trainClues.length;

    // Offers of cars and parking follow most legs, so what comes after a leg counts little against it.
    const isAnnounced = isPlainFlight || heading.flight + heading.train > 0;
    const against =
        NEAR_WEIGHT * tallyRows(page, top, bottom + 1).otherTransport +
        heading.otherTransport +
        (isAnnounced ? 0 : whole.otherTransport);
    if (Math.max(flight, train) <= against || (!codes && !names && near.otherTransport > 0)) return undefined;
    const own = tallyRows(page, slot.departure.piece.row, bottom);
    if (own.otherTransport > 0 && own.flight + own.train === 0 && !hasAirlineCode && !trainNumber) return undefined;
    // Stations tell of airports too, and a flight nearly always has a number or codes.
    const isOnlyTalkOfFlights = !hasCodes && !numbers.flight && heading.flight === 0;
    if (train >= flight || (train > 0 && isOnlyTalkOfFlights)) return 'train';
    return codes || numbers.flight || slot.departure.role || near.flight > 0 ? 'flight' : undefined;
}

const sureEndsOf = (route: Route | undefined): number =>
    Number(route?.from.isSure ?? 0) + Number(route?.to.isSure ?? 0);

function routeOf(kind: Kind, { codes, names }: Clues): Route | undefined {
    const named = names && (sureEndsOf(names) > 0 || names.cost < MAX_LOOSE_COST) ? names : undefined;
    return kind === 'flight' && codes && codes.cost <= (named?.cost ?? Infinity) + CODE_ADVANTAGE ? codes : named;
}

/** No word of a sentence, and no telephone number, leads up to it. */
const isBare = ({ piece, start }: Mark): boolean =>
    !isProse(piece) && !/(?: \p{Ll}{4,}|\d{4},) $/u.test(piece.text.slice(0, start).replace(/20\d\d, $/, ''));

/** With no label and no number, only shape tells: bare times, and both places lying the same way from them. */
function isTimetableLine({ departure, last }: Slot, { from, to }: Route): boolean {
    const isParallel = from.piece.row - departure.piece.row === to.piece.row - last.piece.row;
    const isHeading = from.role === 'start' && to.role === 'end' && from.piece.row <= last.piece.row + 1;
    return [departure, last].every(isBare) && !isProse(from.piece) && (isParallel || isHeading);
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
    if (!slot.arrival) return isPlainRoute && (route.cost < CLOSE || (isNumberClose && isRouteClose));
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
    const heading = tally(`${page.rows[0]?.text} ${page.letter.from.name}`);
    if (allClues.length === 0 || (heading.otherTransport > 0 && heading.flight + heading.train === 0)) return [];
    const whole = tallyRows(page, 1, page.rows.length);
    return allClues.flatMap((clues) => {
        const kind = kindOf(page, clues, heading, whole);
        const verdict = kind && { clues, kind, route: routeOf(kind, clues) };
        return verdict && isLeg(verdict) ? [verdict] : [];
    });
}
