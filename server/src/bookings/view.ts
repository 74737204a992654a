/** A note's bookings as the API shows them. */
import type { BookingFacts } from '@pfmail/common/booking-facts';
import { isLeg, momentsOf, type Booking } from '@pfmail/common/bookings';
import { instantOf } from '@pfmail/common/time';
import { cancelledBy, entryIdIn, factsOf, historyOf, type History } from './history';
import { idOf, mentionsIn, type Mention, type Note } from './note';

export function titleOf({ note: { sender }, facts }: Mention): string {
    const route = isLeg(facts) && [facts.from, facts.to].flatMap((stop) => stop?.name ?? []).join(' → ');
    const title = isLeg(facts) ? [facts.number, route].filter(Boolean).join(' ') : facts.name;
    return title || sender.name || sender.domain;
}

export const placeOf = (facts: BookingFacts): string | undefined => (isLeg(facts) ? facts.from?.name : facts.address);

/** Where a booking names no zone, the traveller is most likely where its neighbour in the message leaves them. */
function nearbyZone({ note: { bookings }, facts }: Mention): string | undefined {
    const index = bookings.indexOf(facts);
    const arrivals = bookings.slice(0, index).map(({ startZone, endZone }) => endZone ?? startZone);
    const departures = bookings.slice(index + 1).map(({ startZone, endZone }) => startZone ?? endZone);
    return arrivals.findLast(Boolean) ?? departures.find(Boolean);
}

export function toBooking(mention: Mention, history: History, userZone: string): Booking {
    const { note } = mention;
    const facts = factsOf(mention, history);
    const [start, end] = momentsOf(facts, nearbyZone(mention) ?? userZone);
    const id = idOf(mention);
    return {
        ...facts,
        id,
        messageId: note.id,
        title: titleOf({ note, facts }),
        start: instantOf(start),
        end: end && instantOf(end),
        place: placeOf(facts),
        isHidden: note.hiddenIds.includes(id),
        isInCalendar: !history.outcome && entryIdIn(mention, history) !== undefined,
        was: history.was,
        outcome: history.outcome,
        earlierMessageIds: history.earlier.map((each) => each.note.id),
    };
}

/** A cancellation often gives only a reference, so its message shows the bookings that it ends. */
export function bookingsOf(note: Note, related: Note[], userZone: string): Booking[] {
    if (note.isDiscarded) return [];
    if (note.bookings.length > 0)
        return mentionsIn(note).map((mention) => toBooking(mention, historyOf(mention, related), userZone));

    const ended = cancelledBy(note, related);
    const shown = { ...note, bookings: ended.map(({ mention }) => mention.facts) };
    return ended.map(({ mention, history: { earlier, outcome } }) =>
        toBooking(
            { note: shown, facts: mention.facts },
            { earlier: [...earlier, mention], later: [], outcome },
            userZone,
        ),
    );
}
