/** What each message says about bookings, sealed under its id. How messages bear on each other is worked out on reading. */
import type { FollowUpStep } from '@/messages/arrival';
import type { MessageListener } from '@/messages/stored-message';
import type { Findings } from '@/reading/extraction/findings';
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import type { BookingUpdate } from '@pfmail/common/booking-facts';
import { MAX_BOOKINGS_A_MESSAGE } from '@pfmail/common/bookings';
import type { MessageState } from '@pfmail/common/messages';
import { sharesReference, type Note } from './history';

export const notes = sealedCollection<Note>('bookings');

const isCancellation = (update: Findings['updates'][number]): update is BookingUpdate =>
    ['booking', 'flight', 'train', 'hotel', 'restaurant'].includes(update.kind);

/** Tidying a cancellation into Trash does not revive its booking. Calling it junk does. */
function standingIn(state: MessageState, wasMuted: boolean): Pick<Note, 'isSetAside' | 'isMuted'> {
    return {
        isSetAside: state === 'junk' || state === 'trash',
        isMuted: state === 'junk' || (state === 'trash' && wasMuted),
    };
}

async function announceAround(mailbox: Mailbox, note: Note): Promise<void> {
    announce(mailbox, { topic: 'bookings' });
    const related = (await notes.list(mailbox)).filter((other) => other.id === note.id || sharesReference(note, other));
    for (const { id } of related) announce(mailbox, { topic: 'messages', id });
}

export async function saveNote(mailbox: Mailbox, note: Note): Promise<void> {
    await notes.put(mailbox, note);
    await announceAround(mailbox, note);
}

/** Safe to repeat: a message that is read again keeps what the user hid. */
export const noteBookings: FollowUpStep = async (mailbox, { message, reading, sender, envelope }) => {
    const bookings = reading.findings.bookings.slice(0, MAX_BOOKINGS_A_MESSAGE);
    const cancellations = reading.findings.updates.filter(isCancellation).slice(0, MAX_BOOKINGS_A_MESSAGE);
    const before = envelope ? undefined : await notes.find(mailbox, message.id);
    if (message.isOutgoing || (!before && bookings.length + cancellations.length === 0)) return;
    const receivedAt = Date.parse(message.receivedAt);
    await saveNote(mailbox, {
        id: message.id,
        sender,
        writtenAt: Math.min(reading.heading.writtenAt ?? receivedAt, receivedAt),
        receivedAt,
        bookings,
        cancellations,
        hiddenIds: before?.hiddenIds ?? [],
        ...standingIn(message.state, before?.isMuted ?? true),
    });
};

export const bookingListener: MessageListener = {
    async onChanged(mailbox, before, { id, state }) {
        const note = state !== before.state && (await notes.find(mailbox, id));
        if (note) await saveNote(mailbox, { ...note, ...standingIn(state, note.isMuted) });
    },

    async onDeleted(mailbox, { id }) {
        const note = await notes.find(mailbox, id);
        if (!note) return;
        await notes.remove(mailbox, id);
        await announceAround(mailbox, note);
    },
};
