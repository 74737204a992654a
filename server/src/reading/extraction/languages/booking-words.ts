/** The words of bookings. Tickets mix languages, so each list is searched in all of them at once. */
import { bookings as de } from './de/bookings';
import { bookings as en } from './en/bookings';
import { bookings as es } from './es/bookings';
import { bookings as fr } from './fr/bookings';
import { bookings as it } from './it/bookings';
import { bookings as neighbours } from './neighbours/bookings';
import { bookings as nl } from './nl/bookings';
import { bookings as pl } from './pl/bookings';
import { bookings as pt } from './pt/bookings';
import { phrases, wordMatcher, type WordMatcher, wordsPattern } from './words';

/** Phrases divided by commas. A language leaves out what an earlier one spells the same way. */
export interface BookingWords {
    /** A message about a booking has one of these near its top. */
    booking?: string;
    /** Says that it was bought, which matters when there is no reference. */
    confirmed?: string;
    /** Says the same, less surely. */
    yours?: string;
    /** After "is confirmed" or "is cancelled", makes it a rule and not news. */
    proviso?: string;
    /** In a subject, stands for the booking that the body speaks of. */
    reminder?: string;
    /** Ends mail that was sent to a list of customers. */
    optOut?: string;
    /** In a subject: a quote, a search, a request, or a look back. */
    notBought?: string;
    /** In a subject, says the same unless the message has a booking's reference. */
    advert?: string;
    /** In a subject, one of these is enough. */
    cancelled?: string;
    /** In a body, it takes a statement. */
    wasCancelled?: string;
    /** Makes a mention of cancelling a policy and not news. */
    conditional?: string;
    /** Does the same in a subject. */
    terms?: string;
    changed?: string;
    old?: string;
    new?: string;
    /** What "old" and "new" are said of, besides flights, trains, departures and arrivals. */
    schedule?: string;
    reference?: string;
    /** An agency's message may have the airline's reference too, which is the one that a desk asks for. */
    airlineReference?: string;
    /** Counts when there is nothing better. */
    looseReference?: string;
    /** The reference of a train ticket that has no other. */
    ticketNumber?: string;
    /** The number of the sale, which counts when the booking has none of its own. */
    orderNumber?: string;
    /** Labels a reference only when it stands alone. */
    code?: string;
    flight?: string;
    train?: string;
    /** Part of the names of stations. */
    station?: string;
    /** Laid out like a journey or a stay, but none of our kinds. */
    otherTransport?: string;
    /** Booked for a party at a time, but not a meal. */
    otherOuting?: string;
    start?: string;
    end?: string;
    from?: string;
    to?: string;
    outbound?: string;
    inbound?: string;
    /** A time after one of these is neither a departure nor an arrival. */
    otherTime?: string;
    /** A day after one of these is not a day of the trip. */
    otherDay?: string;
    /** Holds a label, but labels nothing. */
    notALabel?: string;
    /** Capitalised text beside a time that names no stop. */
    notAPlace?: string;
    /** Heads a column of a timetable, and is no other list's. */
    columnTitle?: string;
    terminal?: string;
    gate?: string;
    platform?: string;
    coach?: string;
    seat?: string;
    /** Stands before the airline that flies a leg, which on a codeshare is not the one that sold it. */
    operatedBy?: string;
    /** Labels an airline or a railway, which may have only sold the leg. */
    carrierLabel?: string;
    /** Part of the names of airlines and railways. */
    carrier?: string;
    /** Labels the name of a passenger or guest. */
    person?: string;
    title?: string;
    /** Part of the names of places to stay, and labels for them. */
    lodging?: string;
    stay?: string;
    checkIn?: string;
    checkOut?: string;
    /** Stands before the time from which a room may be had. */
    roomReady?: string;
    nights?: string;
    room?: string;
    freeCancellation?: string;
    /** Follows or labels a head count. */
    people?: string;
    /** Those of them that leave the children out. */
    adults?: string;
    children?: string;
    /** Stands before the size of a party. */
    party?: string;
    dining?: string;
    /** Stands before the name of a hotel or restaurant. */
    venue?: string;
    address?: string;
    street?: string;
    /** Anywhere near the top, says that nothing is booked. */
    notYet?: string;
    /** Says the same, unless the message is plainly a confirmation that sells extras. */
    unfinished?: string;
    /** What may be unconfirmed, or still to buy, while the booking stands. */
    extras?: string;
    /** Makes a sentence's times anyone's, as in directions. */
    generalTalk?: string;
    /** Before a time at a hotel, makes it neither check-in nor check-out. */
    otherHotelTime?: string;
    until?: string;
    /** Makes a reference somebody else's business. */
    otherParty?: string;
    /** Stands before a town as well. */
    inTown?: string;
    /** Marks an old time only when it stands right by it. */
    before?: string;
    /** Invites the reader to book. */
    offer?: string;
    /** Stands before the lowest price in an advert. */
    priceFrom?: string;
    /** Says that a journey stops on the way. */
    stopover?: string;
    /** Opens a link or a button. */
    button?: string;
    greeting?: string;
    /** What a host says, and a booking service does not. */
    welcoming?: string;
    /** Part of the name of a company that runs many hotels. */
    chain?: string;
    /** Marks the sender's own small print. */
    legal?: string;
    /** Makes a sentence's gate, platform or seat the reader's. */
    ownLeg?: string;
    /** Beside a carrier's word, makes the name an agent's or a product's. */
    seller?: string;
    /** Makes a head count a rule or a capacity, and not the party's. */
    limit?: string;
    /** Follows or labels a number of rooms. */
    rooms?: string;
    /** Ends or opens a heading about a hotel or restaurant, which is not its name. */
    venueTopic?: string;
    /** A place inside any hotel or restaurant. */
    venuePart?: string;
    /** Heads other places than the one that is booked. */
    suggestion?: string;
    /** Labels somebody who need not be travelling. */
    otherPerson?: string;
    /** Those labels of a person that label a hotel or a company as well. */
    anyName?: string;
    /** Part of the names of rooms. */
    roomType?: string;
    /** Opens a refusal, where nothing says that the booking is confirmed. */
    regret?: string;
    /** Makes a sentence's time one that the guest may never meet. */
    supposing?: string;
    /** Among a journey's times, marks a part that is not by plane or train. */
    otherLeg?: string;
    /** Labels the state of the booking. */
    status?: string;
    /** A state that is not yet a booking, or never became one. */
    pending?: string;
    /** The state of a leg on which the traveller has a place. */
    secured?: string;
    /** The state of a leg on which the traveller has no place yet. */
    waitlisted?: string;
    /** Part of the names of places where only animals stay. */
    petHotel?: string;
    /** What such a place asks of an owner. A hotel that takes dogs may say one of these too. */
    petCare?: string;
}

export type BookingList = keyof BookingWords;

const LISTS = [en, de, fr, es, it, nl, pt, pl, neighbours];

const WORDS = new Map(
    (Object.keys(en) as BookingList[]).map((list) => [
        list,
        LISTS.flatMap((words) => (words[list] ? phrases(words[list]) : [])),
    ]),
);

const wordsOf = (lists: BookingList[]): string[] => lists.flatMap((list) => WORDS.get(list) ?? []);

/** For a larger expression that runs on folded text. */
export function bookingPattern(...lists: BookingList[]): string {
    return `(?<![a-z])${wordsPattern(wordsOf(lists))}`;
}

export function bookingMatcher(...lists: BookingList[]): WordMatcher {
    return wordMatcher(wordsOf(lists));
}

/** One matcher for each list. English has every list. */
export const SAYS = Object.fromEntries([...WORDS.keys()].map((list) => [list, bookingMatcher(list)])) as Record<
    BookingList,
    WordMatcher
>;

export const TRAVELLING = bookingMatcher('flight', 'train');
export const STAYING = bookingMatcher('stay', 'lodging');
