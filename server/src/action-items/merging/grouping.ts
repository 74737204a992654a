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

/** Between equal matches, a forgery loses to the real sender's card, a stranger's to one's own, and then the older. */
function rankOf([first]: Notice[], strength: number, { sender }: Notice): number {
    return 4 * strength + 2 * Number(first?.sender.isAuthenticated) + Number(first?.sender.party === sender.party);
}

/** Each group is in the order written. */
export function groupNotices(notices: Notice[]): Notice[][] {
    const groups = new Set<Notice[]>();
    for (const notice of notices.toSorted(byRevision)) {
        const candidates = [...groups]
            .map((group) => ({ group, strength: match(group, notice) }))
            .filter(({ group, strength }) => strength > 0 && mayShareCard([...group, notice]))
            .map(({ group, strength }) => ({ group, rank: rankOf(group, strength, notice) }))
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
