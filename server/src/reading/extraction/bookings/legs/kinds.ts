/** Tells a flight from a train, and both from the buses, ferries and hire cars that are laid out the same way. */
import type { LegFacts } from '@pfmail/common/booking-facts';
import { kilometresBetween, townsIn, wellKnownOf } from '../../airports/towns';
import { bookingPattern, SAYS } from '../../languages/booking-words';
import { fold } from '../../languages/words';
import type { Page } from '../layout/page';
import { DAY_MINUTES, minutesOf } from './clock-times';
import type { Clues } from './clues';
import { MAX_LOOSE_COST } from './routes';

export type Kind = LegFacts['kind'];
type Tally = Record<Kind | 'otherTransport', number>;

/** The words of the subject and the sender's name, of the page down to its last slot, and of the rest. */
export type PageTallies = Record<'heading' | 'body' | 'footer', Tally>;

/** Brands run their words together: "SwiftBus". */
const INNER_CAPITAL = /(?<=\p{Ll})(?=\p{Lu})/gu;
const SEAT_IN_COACH = new RegExp(String.raw`${bookingPattern('coach')}:?\s\d{1,3}\W{1,3}${bookingPattern('seat')}`);
const NEARBY_ROWS = 4;
const MAX_TALLIED_LENGTH = 6000;
const MAX_TALLY = 4;
/** Words by the leg or in the heading count this many times those in the body. The footer's only break a tie. */
const NEAR_WEIGHT = 3;
const FOOTER_WEIGHT = 0.2;
const CLUE_WEIGHT = 5;
const FASTEST_TRAIN_KM_AN_HOUR = 280;

function tally(text: string): Tally {
    const count = (list: keyof Tally): number => Math.min(MAX_TALLY, SAYS[list].findAll(text).length);
    return { flight: count('flight'), train: count('train'), otherTransport: count('otherTransport') };
}

function textOfRows({ rows }: Page, first: number, last: number): string {
    const texts = rows.slice(Math.max(1, first), last + 1).map((row) => row.text);
    return texts.join('\n').slice(0, MAX_TALLIED_LENGTH);
}

const tallyRows = (page: Page, first: number, last: number): Tally => tally(textOfRows(page, first, last));

export function talliesOf(page: Page, lastRow: number): PageTallies {
    return {
        heading: tally(`${page.rows[0]?.text} ${page.letter.from.name.replace(INNER_CAPITAL, ' ')}`),
        body: tallyRows(page, 1, lastRow + 1),
        footer: tallyRows(page, lastRow + 2, page.rows.length),
    };
}

function isTooFastForATrain({ names, slot: { departure, arrival } }: Clues): boolean {
    const [from, to] = [names?.from, names?.to].map((place) =>
        wellKnownOf(townsIn(place?.value ?? '')[0]?.namesakes ?? []),
    );
    if (!from || !to || !arrival) return false;
    // The clocks at the two ends may be an hour apart.
    const hours = 1 + ((minutesOf(arrival) - minutesOf(departure) + DAY_MINUTES) % DAY_MINUTES) / 60;
    return kilometresBetween(from, to) / hours > FASTEST_TRAIN_KM_AN_HOUR;
}

/** How much the leg's own codes, numbers, places and seats speak for each kind. */
function signsOf(clues: Clues, words: Record<Kind, number>, nearby: string): Record<Kind, number> {
    const { codes, names, numbers } = clues;
    const places = `${names?.from.value} ${names?.to.value}`;
    const isAtStation = SAYS.station.test(places) && !SAYS.flight.test(places);
    // Many words and ticket codes are some airport's code, so they count only by the leg or with talk of flying.
    const hasCodes = codes !== undefined && (codes.cost < MAX_LOOSE_COST || words.flight >= 1);
    const [flight = '', train = ''] = [numbers.flight?.value, numbers.train?.value];
    // "FR 5160" may be either.
    const isEither = flight === train && /^\w\w /.test(train);
    const readsAsFlight = isEither
        ? words.flight + CLUE_WEIGHT * Number(hasCodes) > words.train + Number(isAtStation)
        : flight !== train;
    const hasAirlineCode =
        readsAsFlight && (words.flight >= words.train || hasCodes ? /^\w{2,3} \d/ : /^\w\w \d/).test(flight);
    const trainSigns = hasAirlineCode && isEither ? [] : [/^\D{2}/.test(train), train !== '' && !hasAirlineCode];
    return {
        flight:
            (hasCodes && hasAirlineCode ? 4 : Number(hasCodes || hasAirlineCode)) + Number(isTooFastForATrain(clues)),
        train: trainSigns.filter(Boolean).length + 2 * Number(SEAT_IN_COACH.test(fold(nearby))),
    };
}

export function kindOf(page: Page, clues: Clues, { heading, body, footer }: PageTallies): Kind | undefined {
    const { slot, numbers, codes, names } = clues;
    const [first, last] = [slot.departure.piece.row, slot.last.piece.row];
    const nearby = textOfRows(page, first - NEARBY_ROWS, last + NEARBY_ROWS);
    const near = tally(nearby);
    const wordsFor = (kind: Kind): number =>
        NEAR_WEIGHT * (near[kind] + heading[kind]) + body[kind] + FOOTER_WEIGHT * footer[kind];
    const words = { flight: wordsFor('flight'), train: wordsFor('train') };
    const signs = signsOf(clues, words, nearby);
    const [flight, train] = [words.flight + CLUE_WEIGHT * signs.flight, words.train + CLUE_WEIGHT * signs.train];

    // Offers of cars and parking follow most legs, so what comes after a leg counts little against it.
    const isAnnounced = signs.flight > 1 || heading.flight + heading.train > 0;
    const against =
        NEAR_WEIGHT * tallyRows(page, first - NEARBY_ROWS, last + 1).otherTransport +
        heading.otherTransport +
        (isAnnounced ? 0 : body.otherTransport + FOOTER_WEIGHT * footer.otherTransport);
    const own = tallyRows(page, first, last);
    const isOtherLeg =
        (own.otherTransport > 0 && own.flight + own.train + signs.flight + signs.train === 0) ||
        [names?.from, names?.to].every((place) => SAYS.otherTransport.test(place?.value ?? ''));
    if (Math.max(flight, train) <= against || isOtherLeg || (!codes && !names && near.otherTransport > 0))
        return undefined;

    // Stations tell of airports too, and a flight nearly always has a number or codes.
    const isOnlyTalkOfFlights = signs.flight === 0 && !numbers.flight && heading.flight <= heading.train;
    if (train >= flight || (train >= 1 && isOnlyTalkOfFlights)) return 'train';
    return codes || numbers.flight || slot.departure.role || near.flight > 0 || signs.flight > 0 ? 'flight' : undefined;
}
