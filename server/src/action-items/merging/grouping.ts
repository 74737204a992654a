/** One card for one real thing. Notices are always replayed in the order written, so the order of arrival is lost. */
import { byRevision, isBill, isParcel, normalised, type Notice } from './notice';
import { billMatch } from './same-bill';
import { isBridged, parcelMatch } from './same-parcel';
import { mayShareCard } from './trust';

/** Two notices can be about the same thing only if they share one of these. */
export function lookupKeysOf({ news, sender }: Notice): string[] {
    if (news.kind === 'invitation') return [`invitation ${news.uid}`];
    const senderKey = `${news.kind} ${sender.party}`;
    const reference = normalised(news.kind === 'bill' ? news.reference : news.orderNumber);
    const tracking = news.kind === 'parcel' ? normalised(news.trackingNumber) : undefined;
    return [senderKey, reference && `${senderKey} ${reference}`, tracking && `tracking ${tracking}`].flatMap(
        (key) => key ?? [],
    );
}

function match(group: Notice[], notice: Notice): number {
    const [first] = group;
    if (first?.news.kind !== notice.news.kind) return 0;
    if (isBill(notice)) return billMatch(group.filter(isBill), notice);
    if (isParcel(notice)) return parcelMatch(group.filter(isParcel), notice);
    const identityOf = ({ news }: Notice): unknown => news.kind === 'invitation' && `${news.uid} ${news.recurrenceId}`;
    return Number(identityOf(first) === identityOf(notice));
}

/** Each group is in the order written. */
export function groupNotices(notices: Notice[]): Notice[][] {
    const groups = new Set<Notice[]>();
    for (const notice of notices.toSorted(byRevision)) {
        const candidates = [...groups]
            .map((group) => ({ group, strength: match(group, notice) }))
            .filter(({ group, strength }) => strength > 0 && mayShareCard([...group, notice]))
            // Between equals, a forgery loses to the real sender's card, and then the newest wins.
            .map(({ group, strength }) => ({ group, rank: 2 * strength + Number(group[0]?.sender.isAuthenticated) }))
            .sort((a, b) => a.rank - b.rank)
            .map(({ group }) => group);
        const best = candidates.pop() ?? [];
        const bridged = candidates.findLast(
            (other) =>
                isParcel(notice) &&
                isBridged(best.filter(isParcel), other.filter(isParcel), notice) &&
                mayShareCard([...best, ...other, notice]),
        );
        if (bridged) groups.delete(bridged);
        best.push(...(bridged ?? []), notice);
        groups.add(best.sort(byRevision));
    }
    return [...groups];
}
