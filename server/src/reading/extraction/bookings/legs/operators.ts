/** The airlines and railways that a page names. */
import type { LegFacts } from '@pfmail/common/booking-facts';
import { type BookingList, bookingMatcher, SAYS } from '../../languages/booking-words';
import { isLabelLike, type Mark, marksIn, type Piece } from '../layout/pieces';
import { findDetails } from './detail-marks';

const LABELLED_NAME =
    /^[ :/]*(\p{Ll}{0,4}\p{Lu}[\p{L}.&'-]*(?: (?:del? )?\p{Lu}[\p{L}.&'-]*(?![\p{L}\d]| ?\d)){0,4})(?<=\p{L}{3}\.?)/u;
const BARE_NAME = /(?:^| [-|·] )(\p{Lu}[\p{L} ]{2,30}?)(?:$| [-|·] | (?=(?:[A-Z\d]{2} ?)?\d))/u;
const OTHER_TITLE = bookingMatcher('flight', 'person', 'seat', 'start', 'end', 'schedule', 'notAPlace');
const ANY_LABEL = bookingMatcher('operatedBy', 'carrierLabel');
const NO_CARRIER = bookingMatcher('booking', 'looseReference', 'seller');

const isCarrier = (name: string): boolean =>
    SAYS.carrier.test(name) && !SAYS.carrier.isExactly(name) && !NO_CARRIER.test(name);

function namesAfter(list: BookingList, pieces: Piece[]): Mark[] {
    return findDetails(pieces, list, LABELLED_NAME).filter(
        ({ value, piece }) => !NO_CARRIER.test(value) && !(isLabelLike(piece) && OTHER_TITLE.isExactly(value)),
    );
}

/** Those that are said to run a leg. Small print says the same of a website, but further into its sentence. */
export function operatorMarks(pieces: Piece[]): Mark[] {
    return namesAfter('operatedBy', pieces).filter(
        ({ piece, start }) => !SAYS.legal.test(piece.text) || !/\p{Ll}/u.test(piece.text.slice(0, start)),
    );
}

/** Those that are only named, and may have sold a leg that another runs. */
export function carrierMarks(pieces: Piece[]): Mark[] {
    const labelled = namesAfter('carrierLabel', pieces);
    if (labelled.length > 0) return labelled;
    return marksIn(pieces, ({ text }) => {
        const name = BARE_NAME.exec(text)?.[1] ?? '';
        const isName =
            isCarrier(name) && !SAYS.notAPlace.test(name) && !/ \p{Ll}{4}/u.test(name) && !ANY_LABEL.test(name);
        return isName ? [{ start: 0, end: name.length, value: name }] : [];
    });
}

/** A carrier that writes runs the legs itself, unless their numbers are of several airlines. */
export function sendingOperator(sender: string, legs: LegFacts[]): string | undefined {
    const airlines = legs.flatMap(({ kind, number = '' }) =>
        kind === 'flight' && /\D/.test(number) ? number.slice(0, 2) : [],
    );
    // Ticket shops are called "Rail Something".
    return isCarrier(sender) && !/^rail /i.test(sender) && new Set(airlines).size <= 1 ? sender : undefined;
}
