/** Whether news of a parcel is about one that we already have. One order can be several parcels. */
import type { Outcome } from '@pfmail/common/action-items';
import { DAY_MS } from '@pfmail/common/time';
import { agree, factsIn, isUpdate, latest, type ParcelNotice } from './notice';

/** How long news without any number may still be about the sender's last parcel. */
const UNNUMBERED_DAYS = 10;
/** Carriers use a number again, so news this long after a parcel's last day is about another. */
const REUSE_DAYS = 60;

/** What closed the card. A parcel that came although it was cancelled is delivered. */
export function parcelOutcome(group: ParcelNotice[]): Outcome | undefined {
    const endings = group.flatMap(({ news }) => (isUpdate(news) ? news.status : []));
    if (endings.includes('delivered')) return 'delivered';
    return endings.includes('order-cancelled') ? 'cancelled' : undefined;
}

/** How surely `notice` belongs with the earlier `group`; 0 when it does not. */
export function parcelMatch(group: ParcelNotice[], notice: ParcelNotice): number {
    const { news } = notice;
    const known = group.map((each) => each.news);
    const arrival = Date.parse(latest(factsIn(group), 'arrivalDate') ?? '') || 0;
    if (notice.writtenAt > Math.max(arrival, group.at(-1)?.writtenAt ?? 0) + REUSE_DAYS * DAY_MS) return 0;

    const sameTracking = agree(news.trackingNumber, latest(known, 'trackingNumber'));
    if (sameTracking !== undefined) return sameTracking ? 5 : 0;

    const sameOrder = agree(news.orderNumber, latest(known, 'orderNumber'));
    const isListedBeside = group.some(({ messageId }) => messageId === notice.messageId);
    if (sameOrder === false || isListedBeside) return 0;
    // More news of an order that has come is about another of its parcels, unless it ends the wait for this one.
    if (isUpdate(news) ? parcelOutcome(group) : known.some(isUpdate)) return 0;

    const isOnTheDay =
        latest(factsIn(group), 'arrivalDate') ===
        (isUpdate(news) ? new Date(notice.writtenAt).toISOString().slice(0, 10) : (news.arrivalDate ?? null));
    if (sameOrder) return isOnTheDay ? 4 : 3;
    if (parcelOutcome([notice]) === 'cancelled') return 0;

    // With nothing to compare, only the same sender's news that moves a parcel on can be about it.
    const last = group.at(-1);
    const hasNumber = (each: typeof news): boolean => Boolean(each.trackingNumber ?? each.orderNumber);
    if (
        !last ||
        last.sender.party !== notice.sender.party ||
        notice.writtenAt - last.writtenAt > UNNUMBERED_DAYS * DAY_MS
    )
        return 0;
    if (hasNumber(news) && known.some(hasNumber)) return 0;
    if (isOnTheDay) return 2;
    return Number(isUpdate(news) || news.progress === 'delayed' || news.progress === 'out-for-delivery');
}

/** A shop's mail with both numbers shows that an order and a carrier's parcel are the same thing. */
export function isBridged(byTracking: ParcelNotice[], other: ParcelNotice[], notice: ParcelNotice): boolean {
    const [tracked, ordered] = [byTracking.map(({ news }) => news), other.map(({ news }) => news)];
    return (
        agree(notice.news.trackingNumber, latest(tracked, 'trackingNumber')) === true &&
        agree(notice.news.orderNumber, latest(ordered, 'orderNumber')) === true &&
        latest(tracked, 'orderNumber') === undefined
    );
}
