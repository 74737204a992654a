/** What a letter says of its booking as a whole: bought, only offered, changed or cancelled. */
import { isReply } from '../documents/forwards';
import type { Letter } from '../documents/letter';
import { bookingMatcher, bookingPattern, SAYS } from '../languages/booking-words';
import { fold, type Span, type WordMatcher } from '../languages/words';
import { agreed } from './agreed';
import { bareLocator, isPlainLabel, locatorInSubject, type Reference } from './references';

export interface Standing {
    /** Plainly, as in "is confirmed"; in passing, as in "your booking"; or not at all. */
    confirmation: 'plain' | 'passing' | 'none';
    /** It speaks of "your booking". */
    isYours: boolean;
    isNotBought: boolean;
    isAdvert: boolean;
    /** It was sent to a list of customers, or says that it is sorry. */
    isUnlikeConfirmation: boolean;
    isSubjectOnBooking: boolean;
    invitesToBook: boolean;
    showsChange: boolean;
    /** The subject or sentence that says so. */
    cancellation?: string;
}

const OPENING_LENGTH = 1500;
const PROVISO_LENGTH = 16;
const ABOUT_BOOKINGS = bookingMatcher('booking', 'reference', 'confirmed', 'reminder');
const PERSONAL = bookingMatcher('reference', 'airlineReference', 'ticketNumber', 'cancelled', 'checkIn');
const WORTH_READING = bookingMatcher('booking', 'reference', 'train', 'flight');
const POLICY = bookingMatcher('conditional', 'terms');
const TWO_AIRPORTS = /\([A-Z]{3}\)[^(]{1,80}\([A-Z]{3}\)/;
const OTHER_RESERVATION = /^(?:Boat|Bus|Event|RentalCar|Taxi)Reservation$/;
const STATUS = new RegExp(String.raw`^${bookingPattern('status')}[\s:]{1,4}(.{1,40})`, 'gm');
const CANCELLED_TITLE = new RegExp(`^(?:${bookingPattern('booking')} )?(${bookingPattern('cancelled')})$`, 'm');
const TITLE_ROWS = 2;
const SENTENCE_END = /\n|(?<=\p{Ll}{3}[.!?]) /u;

/** The top of each sheet, where a letter says what it is. */
function openingOf(letter: Letter): string {
    const openings = letter.sheets.map(({ rows }) => {
        let text = '';
        for (let index = 0; index < rows.length && text.length < OPENING_LENGTH; index++)
            text += `${rows[index]?.text}\n`;
        return text.slice(0, OPENING_LENGTH);
    });
    return openings.join('\n');
}

function hasProviso(text: string, { end }: Span): boolean {
    return text[end] === ' ' && SAYS.proviso.find(text.slice(end, end + PROVISO_LENGTH))?.start === 1;
}

const confirms = (text: string): boolean => SAYS.confirmed.findAll(text).some((span) => !hasProviso(text, span));

/** A question, or "is cancelled after 24 hours", tells of a rule, while "was cancelled after you asked" is news. */
const isRule = (sentence: string, span: Span): boolean =>
    sentence.endsWith('?') || (sentence.startsWith('is ', span.start) && hasProviso(sentence, span));

const isOfExtras = (sentence: string, { start, end }: Span): boolean =>
    SAYS.otherParty.isExactly(sentence.slice(0, start)) ||
    SAYS.extras.test(`${sentence.slice(0, start)} ${sentence.slice(end, end + PROVISO_LENGTH)}`);

/** The first sentence that says one of the words as a fact, and is not passed over. */
function stated(
    opening: string,
    words: WordMatcher,
    isPassedOver: (sentence: string, span: Span) => boolean,
): string | undefined {
    if (!words.test(opening)) return undefined;
    return opening.split(SENTENCE_END).find((sentence) => {
        const found = words.find(sentence);
        return found && !SAYS.conditional.test(sentence.slice(0, found.start)) && !isPassedOver(sentence, found);
    });
}

/** What the status fields agree on, or else a title such as "Reservation cancellation". */
function statusIn(opening: string): string {
    const text = fold(opening);
    const fields = [...text.matchAll(STATUS)].map((match) => match[1]);
    return agreed(fields) ?? CANCELLED_TITLE.exec(text.split('\n', TITLE_ROWS).join('\n'))?.[1] ?? '';
}

/** Nothing, when the letter is plainly not about a booking. Most mail leaves here. */
export function standingOf(letter: Letter): Standing | undefined {
    if (letter.isListPost) return undefined;
    const { subject } = letter;
    const opening = openingOf(letter);
    const text = `${subject}\n${opening}`;
    if (!WORTH_READING.test(text) && !TWO_AIRPORTS.test(opening)) return undefined;

    const isYours = SAYS.yours.test(text);
    const confirmation = confirms(text) ? 'plain' : isYours ? 'passing' : 'none';
    // A newsletter may speak of tickets and flights, but not of the reader's own.
    if (letter.isBulk && confirmation === 'none' && !PERSONAL.test(text)) return undefined;

    const isCancelledInSubject = SAYS.cancelled.test(subject) && !POLICY.test(subject);
    const status = statusIn(opening);
    const cancellation = isCancelledInSubject
        ? subject
        : !SAYS.confirmed.test(subject)
          ? (stated(opening, SAYS.wasCancelled, isRule) ?? (SAYS.cancelled.isExactly(status) ? status : undefined))
          : undefined;
    return {
        confirmation,
        isYours,
        isSubjectOnBooking: ABOUT_BOOKINGS.test(subject),
        isAdvert: SAYS.advert.test(subject),
        isUnlikeConfirmation: SAYS.optOut.test(opening) || (!cancellation && SAYS.regret.test(opening)),
        isNotBought:
            SAYS.notBought.test(subject) ||
            SAYS.pending.find(status)?.start === 0 ||
            (confirmation !== 'plain' && stated(opening, SAYS.unfinished, isOfExtras) !== undefined) ||
            stated(opening, SAYS.notYet, isOfExtras) !== undefined,
        invitesToBook: SAYS.offer.test(text),
        showsChange:
            cancellation !== undefined || SAYS.changed.test(`${subject}\n${opening.slice(0, OPENING_LENGTH / 4)}`),
        cancellation,
    };
}

/**
 * Adverts and people's own plans have routes and times too, so text counts when something says that it was bought.
 * An advert that quotes a reference sells extras for a real trip: its numbered legs count, and nothing else.
 */
export function proofOfPurchase(
    letter: Letter,
    standing: Standing,
    references: Reference[],
): 'whole' | 'legs' | 'none' {
    const { confirmation, isYours, isSubjectOnBooking, invitesToBook, isUnlikeConfirmation } = standing;
    const isMarkedAsOther = letter.markup.some((item) => OTHER_RESERVATION.test(item['@type'] ?? ''));
    if (standing.isNotBought || isMarkedAsOther) return 'none';
    const isLabelled = references.some(({ list }) => isPlainLabel(list));
    if (standing.isAdvert) return isLabelled ? 'legs' : 'none';
    const mayBeAdvert = (letter.isBulk || invitesToBook) && confirmation !== 'plain';
    if (references.length > 0 || (locatorInSubject(letter.subject) ?? bareLocator(letter))) {
        if (!mayBeAdvert || (isSubjectOnBooking && (isLabelled || confirmation !== 'none'))) return 'whole';
        const isPersonal = references.some(({ list }) => list !== 'code') || (isSubjectOnBooking && !letter.isBulk);
        return isPersonal ? 'legs' : 'none';
    }
    if (confirmation === 'plain')
        return isSubjectOnBooking || (isYours && !letter.isBulk && !invitesToBook) ? 'whole' : 'none';
    return isYours && isSubjectOnBooking && !isReply(letter.subject) && !mayBeAdvert && !isUnlikeConfirmation
        ? 'whole'
        : 'none';
}
