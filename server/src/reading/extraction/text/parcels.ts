/** Weighs the evidence that one sheet tells of a parcel on its way, or of one delivered. */
import type { ParcelFacts } from '@pfmail/common/action-item-facts';
import type { Letter, Sheet } from '../documents/letter';
import { PARCEL_WORDS } from '../languages/parcel-words';
import { wordMatcher } from '../languages/words';
import { senderName } from '../sender-name';
import { type Arrival, findArrivals, findSlot, outForDelivery, type ParcelNotice } from './arrival';
import { carrierIn, carrierOfSender } from './carriers';
import { findIdentifier, rowsWithSubject } from './identifiers';
import { findLabelled } from './labels';
import { affirms, noticeOf, openingOf } from './notice';
import { carrierOfNumber, findTrackingNumbers, type FoundNumber } from './tracking-numbers';
import { vocabularies } from './vocabulary';

export interface ParcelReading {
    isDelivered: boolean;
    facts: Omit<ParcelFacts, 'kind'>;
}

const HORIZON = { back: 14, ahead: 21 };
/** The news comes first; what follows is small print and adverts. */
const NEWS_SENTENCES = 25;
const NAME = /^[\p{Lu}\d][^\s,:!]*(?: (?:&|[\p{Lu}\d][^\s,:!]*))*/u;

const wordsOf = vocabularies(PARCEL_WORDS);
const HINTS = wordMatcher(
    Object.values(PARCEL_WORDS).flatMap((words) => [
        ...words.yours,
        ...words.trackingLabels,
        ...words.outForDelivery,
        ...words.deliveredLabels,
        ...words.shipped,
    ]),
);

export function mayBeParcel(letter: Letter): boolean {
    return HINTS.test(openingOf(letter));
}

function isDelivered(notice: ParcelNotice, hasArrival: boolean): boolean {
    const { subject, sentences, words } = notice;
    const label = words.deliveredLabels.find(subject);
    const isTitled = label !== undefined && !/\p{L}/u.test(subject.slice(0, label.start));
    // "Has arrived at the depot" is not delivered, so a day still to come outweighs all but the plainest words.
    const says = (text: string): boolean => {
        const verb = words.delivered.find(text);
        const isPlain = verb !== undefined && words.deliveredLabels.test(text.slice(verb.start, verb.end));
        const goesOn =
            verb !== undefined && !isPlain && /^ (?:at|in|to|im|à|au|a|en|al|ao|no|na) /i.test(text.slice(verb.end));
        return affirms(text, words.delivered, notice) && !goesOn && (!hasArrival || (isPlain && text === subject));
    };
    return isTitled || sentences.slice(0, NEWS_SENTENCES).some(({ text }) => says(text));
}

function progressOf(notice: ParcelNotice, arrival: Arrival): ParcelFacts['progress'] {
    const { sentences, words, dates } = notice;
    const news = sentences.slice(0, NEWS_SENTENCES);
    if (outForDelivery(notice) && arrival.days.arrivalDate === dates.today) return 'out-for-delivery';
    if (news.slice(0, 8).some(({ text }) => affirms(text, words.delayed, notice))) return 'delayed';
    return news.some(({ text }) => affirms(text, words.shipped, notice)) ? 'shipped' : undefined;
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
    const above = listed.findLast((arrival) => arrival.row <= found.row + 1);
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
    return alike.filter(
        ({ days }, index) => alike.findIndex((other) => other.days.arrivalDate === days.arrivalDate) === index,
    );
}

/** An advert promises delivery too, and a friend posts parcels; neither has a number or calls the order yours. */
function isShipment(notice: ParcelNotice, hasNumber: boolean, arrival: Arrival | undefined): boolean {
    const { subject, sentences, words, text } = notice;
    if (words.otherTitles.test(subject) && !words.shipped.test(subject) && !words.arrivals.test(subject)) return false;
    const titles = [words.things, words.shipped, words.outForDelivery, words.deliveredLabels, words.arrivalLabels];
    const isTitled = titles.some((title) => title.test(subject));
    const isYours = (line: string): boolean => words.yours.test(line) && !words.offers.test(line);
    if (hasNumber) return isTitled || sentences.slice(0, NEWS_SENTENCES).some((sentence) => isYours(sentence.text));
    if (words.personal.test(text) || words.offers.test(subject)) return false;
    const isNews = sentences
        .slice(0, NEWS_SENTENCES)
        .some(
            (sentence) =>
                isYours(sentence.text) &&
                [words.shipped, words.arrivals, words.delivered, words.outForDelivery].some((verbs) =>
                    affirms(sentence.text, verbs, notice),
                ),
        );
    return isTitled && (isNews || (isYours(subject) && arrival?.label !== undefined));
}

export function readParcelSheet(letter: Letter, sheet: Sheet): ParcelReading[] {
    const plain = noticeOf(letter, sheet, HORIZON);
    const notice = { ...plain, subject: letter.subject, words: wordsOf(plain.dates.language) };
    const sendingCarrier = carrierOfSender(letter.from);
    const namedCarrier = sendingCarrier ?? carrierIn(notice.text);
    const numbers = findTrackingNumbers(notice, notice.words.trackingLabels, namedCarrier);
    const orderNumber = findIdentifier(notice, notice.words.orderLabels);
    const arrivals = findArrivals(notice);
    const hasNumber = numbers.length > 0 || orderNumber !== undefined;
    if (
        !isShipment(notice, hasNumber, arrivals[0]) &&
        !(
            numbers.length > 0 &&
            (sendingCarrier ?? arrivals[0]?.label) &&
            !notice.words.otherTitles.test(letter.subject)
        )
    )
        return [];

    const identify = (trackingNumber?: string): ParcelReading['facts'] => ({
        carrier: namedCarrier ?? (trackingNumber && carrierOfNumber(trackingNumber)),
        trackingNumber,
        orderNumber,
    });
    if (isDelivered(notice, arrivals.length > 0)) {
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
