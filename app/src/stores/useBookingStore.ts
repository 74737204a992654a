/** Upcoming bookings, whose messages are kept on the device. */
import { api } from '@/services/api';
import type { Page } from '@pfmail/common/api';
import type { Booking } from '@pfmail/common/bookings';
import { keepMessage, releaseMessage } from './bookingFiles';
import { registerStore, watchMailbox } from './registry';
import { createSavedStore } from './savedStore';
import { useMessageStore } from './useMessageStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface KeptMessage {
    id: string;
    /** Its bookings as they were listed then. When they differ, the saved copy is out of date. */
    listing: string;
    hasAllPictures: boolean;
}

interface BookingState {
    upcoming: Booking[];
    kept: KeptMessage[];
}

export const useBookingStore = createSavedStore<BookingState>(
    'bookings',
    () => ({ upcoming: [], kept: [] }),
    // The server may fetch a missing picture while the app is closed, so the next start looks again.
    ({ upcoming, kept }) => ({
        upcoming,
        kept: kept.map((each) => (each.hasAllPictures ? each : { ...each, listing: '' })),
    }),
);

const messageIdsOf = ({ messageId, earlierMessageIds }: Booking): string[] => [messageId, ...earlierMessageIds];

async function keepUpcoming(changedIds: string[]): Promise<void> {
    const isSameMailbox = watchMailbox();
    const { upcoming, kept } = useBookingStore.getState();
    const { savedBodyIds } = useMessageStore.getState();
    const record = (id: string, ...entries: KeptMessage[]): void => {
        if (!isSameMailbox()) return;
        useBookingStore.setState(({ kept }) => ({ kept: [...kept.filter((each) => each.id !== id), ...entries] }));
    };

    async function update(id: string): Promise<void> {
        const listed = upcoming.filter((booking) => messageIdsOf(booking).includes(id));
        if (listed.length === 0) return releaseMessage(id).then(() => record(id));
        const listing = JSON.stringify(listed);
        const last = kept.find((each) => each.id === id);
        const isFresh = last?.listing === listing && (last.hasAllPictures || !changedIds.includes(id));
        if (!isFresh || !savedBodyIds.includes(id)) record(id, { id, listing, hasAllPictures: await keepMessage(id) });
    }
    const ids = new Set([...upcoming.flatMap(messageIdsOf), ...kept.map(({ id }) => id)]);
    await Promise.allSettled([...ids].map(update));
}

registerStore(useBookingStore, {
    topics: ['bookings', 'messages'],
    refresh: async (changedIds) => {
        await loadInto<Page<Booking>>('bookings', '/bookings', ({ items }) =>
            useBookingStore.setState({ upcoming: items }),
        );
        await keepUpcoming(changedIds);
    },
});

/** Some bookings of one message. */
interface Choice {
    messageId?: string;
    ids: string[];
}

const choiceOf = (bookings: Booking[]): Choice => ({
    messageId: bookings[0]?.messageId,
    ids: bookings.map(({ id }) => id),
});

function mark({ ids }: Choice, marks: Partial<Pick<Booking, 'isHidden' | 'isInCalendar'>>): void {
    const marked = (booking: Booking): Booking => (ids.includes(booking.id) ? { ...booking, ...marks } : booking);
    useMessageStore.setState(({ opened }) => ({
        opened: opened.map((message) => ({ ...message, bookings: message.bookings.map(marked) })),
    }));
}

const queueHiding = defineQueuedAction<Choice & { isHidden: boolean }>({
    name: 'hide-booking',
    topics: ['bookings', 'messages'],
    send: ({ messageId, ...change }) => api.patch(`/messages/${messageId}/bookings`, change),
    apply: (choice) => mark(choice, { isHidden: choice.isHidden }),
    revert: (choice) => mark(choice, { isHidden: !choice.isHidden }),
});

const queueCalendarEntries = defineQueuedAction<Choice>({
    name: 'add-booking-to-calendar',
    topics: ['messages'],
    send: ({ messageId, ids }) => api.post(`/messages/${messageId}/bookings/calendar`, { ids }),
    apply: (choice) => mark(choice, { isInCalendar: true }),
    revert: (choice) => mark(choice, { isInCalendar: false }),
});

export const setHidden = (bookings: Booking[], isHidden: boolean): void =>
    queueHiding({ ...choiceOf(bookings), isHidden });
export const addToCalendar = (bookings: Booking[]): void => queueCalendarEntries(choiceOf(bookings));
