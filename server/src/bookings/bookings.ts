/** Bookings for a message and for the list, and hiding a wrong one. */
import { readProfile } from '@/accounts/users';
import { orNotFound } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import { isOver, type Booking } from '@pfmail/common/bookings';
import { historyOf } from './history';
import { mentionsIn } from './note';
import { findNote, listedNotes, notesNear, putNote } from './store';
import { bookingsOf, toBooking } from './view';

export async function bookingsOfMessage(mailbox: Mailbox, messageId: string): Promise<Booking[]> {
    const note = await findNote(mailbox, messageId);
    return note ? bookingsOf(note, await notesNear(mailbox, note), (await readProfile(mailbox)).timeZone) : [];
}

/** Soonest first, each from the newest message about it. */
export async function upcomingBookings(mailbox: Mailbox): Promise<Booking[]> {
    const { timeZone } = await readProfile(mailbox);
    const standing: Booking[] = [];
    for (const note of await listedNotes(mailbox)) {
        const related = await notesNear(mailbox, note);
        for (const mention of mentionsIn(note)) {
            const history = historyOf(mention, related);
            const isRepeated = history.later.some((later) => !later.note.isDiscarded);
            if (!history.outcome && !isRepeated) standing.push(toBooking(mention, history, timeZone));
        }
    }
    return standing
        .filter((booking) => !booking.isHidden && !isOver(booking, mailbox.clock.now()))
        .sort((one, other) => one.start.localeCompare(other.start));
}

export function hideBookings(mailbox: Mailbox, messageId: string, ids: string[], isHidden: boolean): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const note = orNotFound(await findNote(mailbox, messageId), 'booking');
        const shownIds = (await bookingsOfMessage(mailbox, messageId)).map(({ id }) => id);
        const chosen = ids.map((id) => orNotFound(shownIds.includes(id) ? id : undefined, 'booking'));
        const others = note.hiddenIds.filter((id) => !chosen.includes(id));
        await putNote(mailbox, { ...note, hiddenIds: isHidden ? [...others, ...chosen] : others });
        announce(mailbox, { topic: 'bookings' });
        announce(mailbox, { topic: 'messages', id: messageId });
    });
}
