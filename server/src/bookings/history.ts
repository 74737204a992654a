/** How messages about one booking bear on each other. It depends on when they were written, not on their arrival. */
import { speaksFor } from '@/senders/sender';
import type { BookingFacts } from '@pfmail/common/booking-facts';
import type { Booking } from '@pfmail/common/bookings';
import { differences, withStandingDetails } from './differences';
import { cancels, counterpartIn, isReplacedIn } from './matching';
import { byAge, entryIdOf, mentionsIn, surelyOverAt, type Mention, type Note } from './note';

export interface History extends Pick<Booking, 'was' | 'outcome'> {
    /** The same booking in older and in newer messages, oldest first. */
    earlier: Mention[];
    later: Mention[];
}

/**
 * An airline may change a confirmation that the user forwarded in. Anyone can claim to forward an airline, so a
 * forward changes only its own sender's bookings.
 */
function mayChange(next: Note, first: Note): boolean {
    const { party, isAuthenticated } = next.sender;
    return speaksFor(next.sender, first.sender) || (isAuthenticated && party === first.forwardedParty);
}

/** References are used again, so news that was written after a booking ended is about another. */
const isInTime = (next: Note, { facts }: Mention): boolean => next.writtenAt < surelyOverAt(facts);

function earlierMention(other: Note, mention: Mention): Mention | undefined {
    const { note } = mention;
    // A forward that comes afterwards must not put its "was" on a card that is already there.
    const isTrusted =
        speaksFor(note.sender, other.sender) || (mayChange(note, other) && other.receivedAt <= note.receivedAt);
    const earlier = isTrusted ? counterpartIn(other, mention) : undefined;
    return earlier && isInTime(note, earlier) ? earlier : undefined;
}

export function historyOf(mention: Mention, related: Note[]): History {
    const { note, facts } = mention;
    const others = related.filter(({ id, isMuted }) => id !== note.id && !isMuted).sort(byAge);
    const earlier = others.flatMap((other) => (byAge(other, note) < 0 && earlierMention(other, mention)) || []);
    const was = earlier.map((each) => differences(each.facts, facts)).findLast(Boolean);
    const history: History = { earlier, was, later: [] };

    for (const other of others) {
        if (byAge(other, note) < 0 || !mayChange(other, note) || !isInTime(other, mention)) continue;
        const later = counterpartIn(other, mention);
        if (later) history.later.push(later);
        if (later ? (history.outcome ?? differences(facts, later.facts)) : isReplacedIn(other, mention))
            history.outcome = { status: 'changed', messageId: other.id };
        else if (!later && other.cancellations.some((update) => cancels(update, facts)))
            history.outcome = { status: 'cancelled', messageId: other.id };
    }
    return history;
}

/** What the message says, with its gaps filled from the earlier ones. */
export function factsOf(mention: Mention, { earlier }: History): BookingFacts {
    return [...earlier, mention].map(({ facts }) => facts).reduce(withStandingDetails);
}

/** The booking's calendar entry, whichever of its messages it was added from. */
export function entryIdIn(mention: Mention, { earlier, later }: History): string | undefined {
    return [mention, ...earlier, ...later].map(entryIdOf).find(Boolean);
}

/** What a message cancels, each booking as it last stood. */
export function cancelledBy(note: Note, related: Note[]): { mention: Mention; history: History }[] {
    return related
        .filter(({ isMuted }) => !isMuted)
        .flatMap(mentionsIn)
        .map((mention) => ({ mention, history: historyOf(mention, related) }))
        .filter(({ history: { outcome, later } }) => outcome?.messageId === note.id && later.length === 0);
}
