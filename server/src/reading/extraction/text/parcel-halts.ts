/** Tells that a parcel will not come to the door: its order is cancelled, or it waits to be fetched. */
import type { ParcelEnding } from '@pfmail/common/action-item-facts';
import { isReply } from '../documents/forwards';
import type { Arrival } from './arrival';
import { endsWith, isYours, reports, reportsDone } from './notice';
import type { ParcelNotice } from './parcel-status';
import type { Sentence } from './sentences';

const OPENING_SENTENCES = 12;
const NUMBER = /\d{4}/;

/** Not a reply's subject, the answer to a question such as "Not at home?", or what holds only in part. */
function statementsIn({ news, subject, words }: ParcelNotice): Sentence[] {
    return news
        .slice(0, OPENING_SENTENCES)
        .filter(({ row }, index) => (row < 0 ? !isReply(subject) : !news[index - 1]?.text.endsWith('?')))
        .filter(({ text }) => !words.caveats.test(text));
}

function saysCancelled({ text, row }: Sentence, notice: ParcelNotice): boolean {
    const { cancelled, cancelledLabels, orderLabels, vagueTrackingLabels } = notice.words;
    const verb = cancelled.find(text) ?? cancelledLabels.find(text);
    if (!verb) return false;
    const next = notice.grammar.conjunctions.findAll(text).find(({ start }) => start > verb.end);
    const isOfOrder = [orderLabels, vagueTrackingLabels].some((names) => names.test(text.slice(0, next?.start)));
    const says = row < 0 ? reports : reportsDone;
    return isOfOrder && (reports(text, cancelled, notice) || says(text, cancelledLabels, notice));
}

function isStillOnItsWay({ text, row }: Sentence, notice: ParcelNotice): boolean {
    const { shipped, things, cancelledLabels } = notice.words;
    return reports(text, shipped, notice) && (row < 0 || isYours(text, things, notice)) && !cancelledLabels.test(text);
}

/** A day to come may only be the last one for fetching it. */
function saysWaiting({ text, row }: Sentence, notice: ParcelNotice): boolean {
    const { waiting, pickupPlaces, things, slotEndLeads, otherDays } = notice.words;
    if (!reports(text, waiting, notice)) return false;
    const isReadyNow = notice
        .figuresIn(text)
        .filter((figure) => figure.kind === 'days' && figure.last > notice.dates.today)
        .every(({ start }) => [slotEndLeads, otherDays].some((leads) => endsWith(text.slice(0, start), leads, notice)));
    return (
        isReadyNow &&
        (row < 0 ||
            isYours(text, things, notice) ||
            NUMBER.test(text) ||
            (text.endsWith('.') && pickupPlaces.test(text)))
    );
}

/** A cancellation may reprint the day of arrival. A parcel that is due today is waiting only if the subject says so. */
export function haltOf(notice: ParcelNotice, arrivals: Arrival[]): ParcelEnding | undefined {
    const { news, words, dates } = notice;
    const days = arrivals.filter(({ standing }) => standing !== 'unnamed').map(({ days }) => days.arrivalDate);
    const statements = statementsIn(notice);
    if (statements.some((each) => saysCancelled(each, notice)))
        return news.some((each) => isStillOnItsWay(each, notice)) ? undefined : 'order-cancelled';
    const isWaiting =
        statements.some((each) => (each.row < 0 || !days.includes(dates.today)) && saysWaiting(each, notice)) &&
        days.every((day) => day <= dates.today) &&
        news.some(({ text }) => words.pickupPlaces.test(text));
    return isWaiting ? 'ready-for-collection' : undefined;
}
