/** Whose mail may change a card. Anyone else's makes a card of its own. */
import { speaksFor } from '@/senders/sender';
import { agree, byArrival, byRevision, isUpdate, type Notice } from './notice';

export function mayChange(next: Notice, earlier: Notice): boolean {
    if (next.isMuted || earlier.isMuted) return false;
    if (speaksFor(next.sender, earlier.sender)) return true;
    const { address, isAuthenticated } = next.sender;
    if (earlier.news.kind === 'invitation') {
        return address === earlier.news.organiser.toLowerCase() && (isAuthenticated || !earlier.sender.isAuthenticated);
    }
    if (earlier.news.kind !== 'parcel' || next.news.kind !== 'parcel') return false;
    return isAuthenticated && agree(next.news.trackingNumber, earlier.news.trackingNumber) === true;
}

/** Arriving first gives no right to close or outdate what comes next. */
function mayJoin(next: Notice, earlier: Notice): boolean {
    const outdates = byRevision(earlier, next) > 0 && JSON.stringify(earlier.news) !== JSON.stringify(next.news);
    return mayChange(next, earlier) && (mayChange(earlier, next) || !(outdates || isUpdate(earlier.news)));
}

/** Trust starts at the notice that came first. It goes by arrival, because a sender can write any date. */
export function mayShareCard(notices: Notice[]): boolean {
    const untrusted = new Set(notices.toSorted(byArrival));
    const trusted = [...untrusted].slice(0, 1);
    for (const earlier of trusted) {
        untrusted.delete(earlier);
        for (const next of untrusted) {
            if (!mayJoin(next, earlier)) continue;
            untrusted.delete(next);
            trusted.push(next);
        }
    }
    return untrusted.size === 0;
}
