/** Weighs the signs that a sheet tells of a parcel on its way to the reader, or of one delivered. */
import type { Arrival } from './arrival';
import { affirms, isYours, totalWeight } from './notice';
import { isDelivered, type ParcelNotice, stageOf } from './parcel-status';

interface Evidence {
    hasTracking: boolean;
    carrier: string | undefined;
    orderNumber: string | undefined;
    arrival: Arrival | undefined;
}

/** The lists whose words, in a subject, announce a parcel. */
export const TITLES = ['things', 'shipped', 'outForDelivery', 'deliveredLabels', 'arrivalLabels'] as const;

const WEIGHT_OF_A_PARCEL = 4;
/** Not the count, year or free phone number that follows "order" in an advert. */
const ORDER_NUMBER = /^(?!1-8\d\d-|(?:19|20)\d\d$)(?:\D*\d){4}/;
/** A product's name may hold any word. */
const PRODUCT_NAME = /["“„«][^"“”»]{0,200}["“”»]|(?<=order of )(?:(?! (?:has|is|was) ).)*/g;

/** One stray word of travel or food may be the name of a product. */
function isOtherArrival(arrival: Arrival | undefined, { news, words, grammar }: ParcelNotice): boolean {
    const lines = news.filter(({ text }) => words.journeys.test(text.replace(PRODUCT_NAME, '')));
    return (
        lines.length > 1 ||
        lines.some(
            ({ text, row }) => row < 0 || row === arrival?.row || /:/.test(text) || grammar.possessives.test(text),
        )
    );
}

/** An advert promises delivery too, and a friend posts parcels, but seldom with many of these signs. */
function weightOf({ hasTracking, carrier, orderNumber = '', arrival }: Evidence, notice: ParcelNotice): number {
    const { subject, news, words, grammar } = notice;
    const aboutYours = news
        .map((sentence) => sentence.text)
        .filter((line) => isYours(line, words.things, notice) && !words.offers.test(line));
    const verbs = [words.shipped, words.arrivals, words.delivered, words.outForDelivery];
    const isNews = (line: string): boolean =>
        !grammar.conditions.test(line) && verbs.some((verb) => affirms(line, verb, notice));
    const hasOrder = ORDER_NUMBER.test(orderNumber);
    const isJourney =
        !aboutYours.some((line) => words.vagueTrackingLabels.test(line)) && isOtherArrival(arrival, notice);
    const isNumbered = hasTracking || hasOrder;
    const hasStage = stageOf(notice) !== undefined || isDelivered(notice, false);
    const hasPrice = news.some(({ text }) => notice.figuresIn(text).some(({ kind }) => kind === 'money'));
    return totalWeight([
        [hasTracking, 3],
        [!carrier && !hasStage && aboutYours.length === 0 && (hasTracking || arrival?.label === undefined), -1],
        [notice.pitches > 0, (isNumbered ? -1 : -3) * notice.pitches],
        [hasOrder && !hasTracking, 2],
        [isNumbered && hasStage, 1],
        [TITLES.some((list) => words[list].test(subject)), 1],
        [aboutYours.length > 0, 1],
        [aboutYours.some(isNews), 2],
        [arrival && arrival.standing !== 'unnamed', 1],
        [aboutYours.includes(subject) && arrival?.label !== undefined, 1],
        [notice.senderKind === 'person' && !(hasTracking && carrier), hasTracking ? -1 : -2],
        [notice.senderKind === 'marketing' && !hasOrder, -2],
        [arrival?.standing === 'unnamed' && stageOf(notice) === undefined, -1],
        [notice.isPersonal && !(hasTracking && orderNumber) && (!isNumbered || aboutYours.length === 0), -3],
        [hasOrder && arrival && arrival.standing !== 'unnamed' && grammar.possessives.test(arrival.text), 1],
        [!isNumbered && !carrier && !hasStage, -1],
        [!isNumbered && hasPrice, -1],
        [!isNumbered && notice.isBulk, -1],
        [!isNumbered && news.some((sentence) => words.offers.test(sentence.text)), -1],
        [!hasTracking && (isJourney || words.offers.test(subject)), -6],
    ]);
}

export function isShipment(evidence: Evidence, notice: ParcelNotice): boolean {
    const { otherTitles, returns, cancelledLabels, waiting, shipped, arrivals } = notice.words;
    const subject = notice.subject.replace(PRODUCT_NAME, '');
    const verb = shipped.find(subject) ?? arrivals.find(subject);
    if (returns.test(subject.slice(0, verb?.start))) return false;
    if (!verb && [otherTitles, cancelledLabels, waiting].some((titles) => titles.test(subject))) return false;
    return weightOf(evidence, notice) >= WEIGHT_OF_A_PARCEL;
}
