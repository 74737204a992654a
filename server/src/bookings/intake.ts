/** How mail reaches the bookings: when it is delivered or read again, moved, and deleted. */
import type { FollowUpStep } from '@/messages/arrival';
import type { MessageListener } from '@/messages/stored-message';
import type { Findings } from '@/reading/extraction/findings';
import { SAYS } from '@/reading/extraction/languages/booking-words';
import { announce, type Mailbox } from '@/runtime/services';
import { isMutedIn, provenanceOf } from '@/senders/provenance';
import { senderOf } from '@/senders/sender';
import type { BookingUpdate } from '@pfmail/common/booking-facts';
import { MAX_BOOKINGS_A_MESSAGE } from '@pfmail/common/bookings';
import { isDiscarded } from '@pfmail/common/message-lists';
import { followWithCalendar } from './calendar-entries';
import { rereadIn } from './matching';
import { idOf, mentionsIn, type Note } from './note';
import { findNote, notesNear, putNote, removeNote } from './store';

const isCancellation = (update: Findings['updates'][number]): update is BookingUpdate =>
    ['booking', 'flight', 'train', 'hotel', 'restaurant'].includes(update.kind);

/** Brings the calendar and the open apps up to date, once a note has come, changed or gone. */
async function spreadNews(mailbox: Mailbox, note: Note): Promise<void> {
    const related = await notesNear(mailbox, note);
    await followWithCalendar(mailbox, related);
    announce(mailbox, { topic: 'bookings' });
    for (const { id } of related) announce(mailbox, { topic: 'messages', id });
}

/** A better extractor may find more legs, or put a field right, so what the user did goes by likeness and not by id. */
function choicesCarriedOver(before: Note, after: Note): Pick<Note, 'hiddenIds' | 'entryIds'> {
    if (before.bookings.length === 0 || after.bookings.length === 0)
        return { hiddenIds: before.hiddenIds, entryIds: before.entryIds };
    const hidden = mentionsIn(after).filter((mention) => {
        const former = rereadIn(before, mention);
        return former && before.hiddenIds.includes(idOf(former));
    });
    const entries = mentionsIn(before).flatMap((former) => {
        const [mention, entryId] = [rereadIn(after, former), before.entryIds[idOf(former)]];
        return mention && entryId ? [[idOf(mention), entryId] as const] : [];
    });
    return { hiddenIds: hidden.map(idOf), entryIds: Object.fromEntries(entries) };
}

/** Safe to repeat: a message's note replaces the one that it gave before. */
export const noteBookings: FollowUpStep = async (mailbox, arrival) => {
    const { message, envelope } = arrival;
    const { bookings, updates, forwarded } = arrival.reading.findings;
    const cancellations = updates.filter(isCancellation);
    // Only mail that is read again can have a note already.
    const before = envelope ? undefined : await findNote(mailbox, message.id);
    if (message.isOutgoing || (!before && bookings.length + cancellations.length === 0)) return;

    const author = forwarded && senderOf({ from: forwarded.from, fromName: '' }, false, mailbox.config.mailDomain);
    const fresh: Note = {
        ...provenanceOf(arrival, before),
        id: message.id,
        forwardedParty: author?.party || undefined,
        bookings: bookings.slice(0, MAX_BOOKINGS_A_MESSAGE),
        cancellations: cancellations.slice(0, MAX_BOOKINGS_A_MESSAGE),
        isChange: SAYS.changed.test(message.subject),
        isDiscarded: isDiscarded(message),
        hiddenIds: [],
        entryIds: {},
    };
    const note = before ? { ...fresh, ...choicesCarriedOver(before, fresh) } : fresh;
    if (JSON.stringify(note) === JSON.stringify(before)) return;
    await putNote(mailbox, note);
    await spreadNews(mailbox, note);
};

export const bookingListener: MessageListener = {
    async onChanged(mailbox, before, { id, state }) {
        const matters = state !== before.state && (isDiscarded({ state }) || isDiscarded(before));
        const note = matters && (await findNote(mailbox, id));
        if (!note) return;
        await putNote(mailbox, {
            ...note,
            isDiscarded: isDiscarded({ state }),
            isMuted: isMutedIn(state, note.isMuted),
        });
        await spreadNews(mailbox, note);
    },

    async onDeleted(mailbox, { id }) {
        const note = await findNote(mailbox, id);
        if (!note) return;
        await removeNote(mailbox, id);
        await spreadNews(mailbox, note);
    },
};
