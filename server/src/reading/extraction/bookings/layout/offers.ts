/** Confirmations advertise further flights and hotels, laid out like the booking itself. */
import type { Row } from '../../documents/letter';
import { bookingMatcher, bookingPattern } from '../../languages/booking-words';
import { fold } from '../../languages/words';
import { groupBy, type Mark, sentenceAround, sentenceBefore } from './pieces';

const STARTING_PRICE = new RegExp(
    String.raw`${bookingPattern('priceFrom')}\s(?:(?:r?\$|[£€]|eur|gbp|usd|chf) ?\d|\d[\d.,]{0,8} ?(?:[£€]|eur|zl|pln|kr|chf))`,
);
const OF_THE_BOOKING = bookingMatcher('reference', 'looseReference', 'confirmed', 'person');
const SERVICE_NUMBER = /\b[A-Z][A-Z\d]{1,2} ?\d{2,5}\b/;
export const CURRENCY_SIGN = /[£€$]/;
const OF_THE_READER = bookingMatcher('looseReference', 'confirmed', 'party', 'people');
const MAX_OFFER_ROWS = 8;

/** Leaves out a row with a starting price, and the rest of its block when that is small and has nothing of a booking. */
export function withoutOffers(rows: Row[]): Row[] {
    const isBooked = ({ text }: Row): boolean => OF_THE_BOOKING.test(text) || SERVICE_NUMBER.test(text);
    const priced = rows.filter((row) => STARTING_PRICE.test(fold(row.text)) && !isBooked(row));
    if (priced.length === 0) return rows;
    const blocks = groupBy(rows, ({ block }) => block);
    const offers = new Set(
        priced.flatMap((row) => {
            const block = blocks.get(row.block) ?? [];
            return block.length <= MAX_OFFER_ROWS && !block.some(isBooked) ? block : [row];
        }),
    );
    return rows.filter((row) => !offers.has(row));
}

/** Its sentence names a price, and nothing that is booked: "Check in from 11:00 for £20". */
export function isOnOffer(mark: Mark<unknown>): boolean {
    const sentence = sentenceAround(mark);
    return / \p{Ll}/u.test(sentenceBefore(mark)) && CURRENCY_SIGN.test(sentence) && !OF_THE_READER.test(sentence);
}
