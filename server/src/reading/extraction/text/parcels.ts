/** Reads one sheet as news of parcels. */
import type { ParcelEnding, ParcelFacts } from '@pfmail/common/action-item-facts';
import type { Letter, Sheet } from '../documents/letter';
import { GRAMMAR_WORDS } from '../languages/grammar-words';
import { PARCEL_WORDS } from '../languages/parcel-words';
import { senderName } from '../sender-name';
import { type Arrival, findArrivals, findSlot } from './arrival';
import { carrierIn, carrierOfSender } from './carriers';
import { findIdentifier, rowsWithSubject } from './identifiers';
import { findLabelled } from './labels';
import { noticeOf, openingOf } from './notice';
import { haltOf } from './parcel-halts';
import { isShipment, TITLES } from './parcel-signs';
import { isDelivered, outForDelivery, type ParcelNotice, stageOf } from './parcel-status';
import { carrierOfNumber, findTrackingNumbers, type FoundNumber } from './tracking-numbers';
import { hintsIn, vocabularies } from './vocabulary';

export interface ParcelReading {
    ending?: ParcelEnding;
    facts: Omit<ParcelFacts, 'kind'>;
}

const HORIZON = { back: 14, ahead: 21 };
const NAME = /^[\p{Lu}\d][^\s,:!]*(?: (?:&|[\p{Lu}\d][^\s,:!]*))*/u;

const vocabularyOf = vocabularies(PARCEL_WORDS);
const SUBJECT_HINTS = hintsIn(PARCEL_WORDS, [...TITLES, 'arrivals']);
const BODY_HINTS = hintsIn(PARCEL_WORDS, [
    'trackingLabels',
    'orderLabels',
    'vagueTrackingLabels',
    'outForDelivery',
    'arrivalLabels',
]);
const POSSESSIVES = hintsIn(GRAMMAR_WORDS, ['possessives']);
const HINT_REACH = 30;

/** Cheap tests that rule out most mail. Without a hint in its subject, a parcel must be numbered or "yours". */
export function mayBeParcel(letter: Letter): boolean {
    // A mail server writes of delivery, arrival and tracking too.
    if (letter.isListPost || /^(?:mailer-daemon|postmaster)@/.test(letter.from.address)) return false;
    if (SUBJECT_HINTS.test(letter.subject) || carrierOfSender(letter.from)) return true;
    const opening = openingOf(letter);
    const hasLongNumber = /\d{9}/.test(opening);
    return BODY_HINTS.findAll(opening).some(
        ({ start, end }) =>
            hasLongNumber ||
            /\d{4}/.test(opening.slice(end, end + HINT_REACH)) ||
            POSSESSIVES.test(opening.slice(Math.max(0, start - HINT_REACH), start)),
    );
}

/** In a list of parcels, the shop is the one just above the number. */
function shopInCarrierNotice(notice: ParcelNotice, number: string | undefined): string | undefined {
    const read = (text: string): string | undefined =>
        NAME.exec(text)?.[0].replace(/(?<=\p{Ll}{4})\..*$/u, (rest) => (/^\.[a-z]/.test(rest) ? rest : ''));
    const rows = rowsWithSubject(notice);
    const shops = findLabelled(rows, notice.words.shopLabels, read).filter(
        ({ before, label, value }) =>
            (before === '' || label.includes(' ')) && /\p{L}{2}/u.test(value) && !carrierIn(value),
    );
    return (shops.find(({ row }) => number !== undefined && rows[row + 1]?.text.includes(number)) ?? shops[0])?.value;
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
    const isUndated = arrivals.some(({ row }) => row >= 0 && row < undatedRow) && undatedRow > (above?.row ?? 0);
    if (isUndated) return listed.find(({ row }) => row === found.row + 1);
    if (numbers.length < 2 || listed.length < 2) return best;
    const numbersComeFirst = (numbers[0]?.row ?? 0) < (listed[0]?.row ?? 0);
    return numbersComeFirst ? listed.find((arrival) => arrival.row >= found.row) : above;
}

/** Without numbers, an order in two parcels shows as the same label above two different days. */
function separateArrivals(arrivals: Arrival[]): Arrival[] {
    const [best] = arrivals;
    const alike = arrivals.filter(
        (arrival) =>
            arrival === best ||
            (best?.standing === 'labelled' && best.label !== undefined && arrival.label === best.label),
    );
    return alike
        .filter(({ days }, index) => alike.findIndex((other) => other.days.arrivalDate === days.arrivalDate) === index)
        .sort((one, other) => one.row - other.row);
}

export function readParcelSheet(letter: Letter, sheet: Sheet): ParcelReading[] {
    const plain = noticeOf(letter, sheet, HORIZON);
    const words = vocabularyOf(plain.dates.language);
    const notice = { ...plain, subject: letter.subject, words };
    const { dates } = notice;
    const sendingCarrier = carrierOfSender(letter.from);
    const namedCarrier = sendingCarrier ?? carrierIn(notice.text);
    const orderNumber = findIdentifier(notice, words.orderLabels);
    const numbers = findTrackingNumbers(notice, namedCarrier, orderNumber);
    const arrivals = findArrivals(notice);
    const carrier = namedCarrier ?? numbers.map(({ number }) => carrierOfNumber(number)).find(Boolean);
    const isOnVan = outForDelivery(notice) !== undefined;
    const isLater = arrivals.some(({ days, standing }) => standing !== 'unnamed' && days.arrivalDate > dates.today);
    const halt = haltOf(notice, arrivals);
    const evidence = { hasTracking: numbers.length > 0, carrier, orderNumber, arrival: arrivals[0] };
    if (!halt && !isShipment(evidence, notice)) return [];

    const identify = (trackingNumber?: string): ParcelReading['facts'] => ({
        carrier: namedCarrier ?? (trackingNumber && carrierOfNumber(trackingNumber)),
        trackingNumber,
        orderNumber: orderNumber === trackingNumber ? undefined : orderNumber,
    });
    const ending = halt ?? (isDelivered(notice, isOnVan || isLater) ? 'delivered' : undefined);
    if (ending) {
        const ended = numbers.length > 0 ? numbers.map(({ number }) => identify(number)) : [identify()];
        return ended.map((facts) => ({ ending, facts }));
    }
    const days = arrivals.length > 0 ? separateArrivals(arrivals) : [undefined];
    const parcels =
        numbers.length > 0
            ? numbers.map((found) => ({ number: found.number, arrival: arrivalOf(found, numbers, arrivals, notice) }))
            : days.map((arrival) => ({ number: undefined, arrival }));
    return parcels.map(({ number, arrival }) => ({
        facts: {
            shop: sendingCarrier ? shopInCarrierNotice(notice, number) : senderName(letter),
            ...identify(number),
            ...(arrival && { ...arrival.days, ...findSlot(arrival, notice) }),
            progress: isOnVan && arrival?.days.arrivalDate === dates.today ? 'out-for-delivery' : stageOf(notice),
        },
    }));
}
