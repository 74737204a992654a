/** Weighs the evidence that one sheet tells of a parcel on its way, or of one delivered. */
import type { ParcelFacts } from '@pfmail/common/action-item-facts';
import type { Letter, Sheet } from '../documents/letter';
import { PARCEL_WORDS, type ParcelWords } from '../languages/parcel-words';
import { wordMatcher } from '../languages/words';
import { senderName } from '../sender-name';
import { type Arrival, findArrivals, findSlot, outForDelivery, type ParcelNotice } from './arrival';
import { carrierIn, carrierOfSender } from './carriers';
import { findIdentifier, rowsWithSubject } from './identifiers';
import { findLabelled } from './labels';
import { affirms, isYours, noticeOf, openingOf, reports } from './notice';
import { carrierOfNumber, findTrackingNumbers, type FoundNumber } from './tracking-numbers';
import { vocabularies } from './vocabulary';

export interface ParcelReading {
    isDelivered: boolean;
    facts: Omit<ParcelFacts, 'kind'>;
}

const HORIZON = { back: 14, ahead: 21 };
/** The news comes first; what follows is small print and adverts. */
const NEWS_SENTENCES = 25;
/** Not the count, year or free phone number that follows "order" in an advert. */
const ORDER_NUMBER = /^(?!1-8\d\d-|(?:19|20)\d\d$)(?:\D*\d){4}/;
const NAME = /^[\p{Lu}\d][^\s,:!]*(?: (?:&|[\p{Lu}\d][^\s,:!]*))*/u;

const wordsOf = vocabularies(PARCEL_WORDS);
const ANY_LANGUAGE = Object.values(PARCEL_WORDS);
const SUBJECT_HINTS = wordMatcher(ANY_LANGUAGE.flatMap((words) => [...titlesIn(words), words.arrivals].flat()));
const BODY_HINTS = wordMatcher(ANY_LANGUAGE.flatMap((words) => words.trackingLabels));

function titlesIn<List>(words: Record<keyof ParcelWords, List>): List[] {
    return [words.things, words.shipped, words.outForDelivery, words.deliveredLabels, words.arrivalLabels];
}

export function mayBeParcel(letter: Letter): boolean {
    return (
        SUBJECT_HINTS.test(letter.subject) ||
        carrierOfSender(letter.from) !== undefined ||
        BODY_HINTS.test(openingOf(letter))
    );
}

function isDelivered(notice: ParcelNotice, arrival: Arrival | undefined): boolean {
    const { subject, sentences, words, dates } = notice;
    const label = words.deliveredLabels.find(subject);
    if (label && !/\p{L}/u.test(subject.slice(0, label.start))) return !words.depots.test(subject);
    // One part of an order may be delivered while the rest is still to come.
    const isToCome =
        arrival !== undefined && (arrival.days.arrivalDate > dates.today || outForDelivery(notice) !== undefined);
    return sentences.slice(0, isToCome ? 1 : NEWS_SENTENCES).some(({ text }) => {
        const verb = reports(text, words.delivered, notice) ? words.delivered.find(text) : undefined;
        return verb !== undefined && !words.depots.test(text.slice(verb.end, verb.end + 50));
    });
}

function progressOf(notice: ParcelNotice, arrival: Arrival): ParcelFacts['progress'] {
    const { sentences, words, dates } = notice;
    const news = sentences.slice(0, NEWS_SENTENCES);
    if (outForDelivery(notice) && arrival.days.arrivalDate === dates.today) return 'out-for-delivery';
    if (news.slice(0, 8).some(({ text }) => affirms(text, words.delayed, notice))) return 'delayed';
    return news.some(({ text }) => reports(text, words.shipped, notice)) ? 'shipped' : undefined;
}

function shopInCarrierNotice(notice: ParcelNotice): string | undefined {
    const read = (text: string): string | undefined =>
        NAME.exec(text)?.[0].replace(/(?<=\p{Ll}{4})\..*$/u, (rest) => (/^\.[a-z]/.test(rest) ? rest : ''));
    return findLabelled(rowsWithSubject(notice), notice.words.shopLabels, read).find(
        ({ before, label, value }) =>
            (before === '' || label.includes(' ')) && /\p{L}{2}/u.test(value) && !carrierIn(value),
    )?.value;
}

/** In a list of parcels, each number goes with the heading above it, or with the day below if numbers come first. */
function arrivalOf(
    found: FoundNumber,
    numbers: FoundNumber[],
    arrivals: Arrival[],
    notice: ParcelNotice,
): Arrival | undefined {
    const [best] = arrivals;
    const listed = arrivals.filter((arrival) => arrival.label !== undefined).sort((one, other) => one.row - other.row);
    const undatedRow = notice.rows.findLastIndex(
        ({ text }, row) => row < found.row && notice.words.undated.find(text)?.start === 0,
    );
    const above = listed.findLast((arrival) => arrival.row <= found.row);
    if (undatedRow > (above?.row ?? Infinity)) return undefined;
    if (numbers.length < 2 || listed.length < 2) return best;
    const numbersComeFirst = (numbers[0]?.row ?? 0) < (listed[0]?.row ?? 0);
    return numbersComeFirst ? listed.find((arrival) => arrival.row >= found.row) : above;
}

/** Without numbers, an order in two parcels shows as the same label above two different days. */
function separateArrivals(arrivals: Arrival[]): Arrival[] {
    const [best] = arrivals;
    const alike = arrivals.filter(
        (arrival) => arrival === best || (best?.label !== undefined && arrival.label === best.label),
    );
    return alike
        .filter(({ days }, index) => alike.findIndex((other) => other.days.arrivalDate === days.arrivalDate) === index)
        .sort((one, other) => one.row - other.row);
}

/** An advert promises delivery too, and a friend posts parcels. The fewer numbers there are, the more the words must say. */
function isShipment(
    notice: ParcelNotice,
    number: 'tracking' | 'order' | undefined,
    arrival: Arrival | undefined,
): boolean {
    const { subject, sentences, words, text } = notice;
    if (words.otherTitles.test(subject) && !words.shipped.test(subject) && !words.arrivals.test(subject)) return false;
    const isTitled = titlesIn(words).some((title) => title.test(subject));
    const aboutYours = sentences
        .slice(0, NEWS_SENTENCES)
        .map((sentence) => sentence.text)
        .filter((line) => isYours(line, words.things, notice) && !words.offers.test(line));
    if (number === 'tracking') return isTitled || aboutYours.length > 0 || arrival?.label !== undefined;
    if (words.journeys.test(text) || words.offers.test(subject)) return false;
    if (number === 'order') return isTitled || aboutYours.some((line) => words.arrivals.test(line));
    if (!isTitled || notice.isPersonal) return false;
    const verbs = [words.shipped, words.arrivals, words.delivered, words.outForDelivery];
    const isNews = aboutYours.some(
        (line) => !notice.grammar.conditions.test(line) && verbs.some((verb) => affirms(line, verb, notice)),
    );
    return isNews || (aboutYours.includes(subject) && arrival?.label !== undefined);
}

export function readParcelSheet(letter: Letter, sheet: Sheet): ParcelReading[] {
    const plain = noticeOf(letter, sheet, HORIZON);
    const notice = { ...plain, subject: letter.subject, words: wordsOf(plain.dates.language) };
    const sendingCarrier = carrierOfSender(letter.from);
    const namedCarrier = sendingCarrier ?? carrierIn(notice.text);
    const orderNumber = findIdentifier(notice, notice.words.orderLabels);
    const numbers = findTrackingNumbers(notice, namedCarrier, orderNumber);
    const arrivals = findArrivals(notice);
    const surestNumber = numbers.length > 0 ? 'tracking' : ORDER_NUMBER.test(orderNumber ?? '') ? 'order' : undefined;
    if (!isShipment(notice, surestNumber, arrivals[0])) return [];

    const identify = (trackingNumber?: string): ParcelReading['facts'] => ({
        carrier: namedCarrier ?? (trackingNumber && carrierOfNumber(trackingNumber)),
        trackingNumber,
        orderNumber: orderNumber === trackingNumber ? undefined : orderNumber,
    });
    if (isDelivered(notice, arrivals[0])) {
        const delivered = numbers.length > 0 ? numbers.map(({ number }) => identify(number)) : [identify()];
        return delivered.map((facts) => ({ isDelivered: true, facts }));
    }
    const parcels =
        numbers.length > 0
            ? numbers.map((found) => ({ number: found.number, arrival: arrivalOf(found, numbers, arrivals, notice) }))
            : separateArrivals(arrivals).map((arrival) => ({ number: undefined, arrival }));
    const shop = sendingCarrier ? shopInCarrierNotice(notice) : senderName(letter);
    return parcels.map(({ number, arrival }) => ({
        isDelivered: false,
        facts: {
            shop,
            ...identify(number),
            ...(arrival && { ...arrival.days, ...findSlot(arrival, notice), progress: progressOf(notice, arrival) }),
        },
    }));
}
