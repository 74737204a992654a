/** Upcoming bookings, whose messages, tickets and pictures are kept on the device. */
import { t } from 'i18next';
import { api } from '@/services/api';
import { removeFile, writeFile } from '@/services/fileStore';
import type { Page } from '@pfmail/common/api';
import type { Booking } from '@pfmail/common/bookings';
import type { Attachment, Message } from '@pfmail/common/messages';
import { saveAttachment } from './attachmentFiles';
import { registerStore, watchMailbox } from './registry';
import { createSavedStore } from './savedStore';
import { showToast } from './useFeedbackStore';
import { embeddedBodyFile, useMessageStore } from './useMessageStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

const PICTURE_URL = /\/proxy\?u=[\w.-]+/g;
const TICKET_NAME = /\.(pdf|pkpass)$/i;

interface BookingState {
    upcoming: Booking[];
    /** The messages that are wholly on the device. */
    keptIds: string[];
}

interface Choice {
    messageId: string;
    ids: string[];
}

export const useBookingStore = createSavedStore<BookingState>('bookings', () => ({ upcoming: [], keptIds: [] }));

export const isTicket = ({ filename, mime }: Attachment): boolean =>
    mime === 'application/pdf' || TICKET_NAME.test(filename);

/** Boarding codes are pictures, so they go into the saved body itself. */
async function withPicturesEmbedded(html: string): Promise<string> {
    const embedded = new Map<string, string>();
    for (const url of new Set(html.match(PICTURE_URL))) {
        const { data, headers } = await api.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
        const bytes = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join('');
        embedded.set(url, `data:${headers['content-type']};base64,${btoa(bytes)}`);
    }
    return html.replace(PICTURE_URL, (url) => embedded.get(url) ?? url);
}

async function keep(id: string): Promise<void> {
    const isSameMailbox = watchMailbox();
    await useMessageStore.getState().download(id);
    const { data: message } = await api.get<Message>(`/messages/${id}`);
    for (const ticket of message.attachments.filter(isTicket)) await saveAttachment(ticket);
    const html = await withPicturesEmbedded(message.bodyHtmlSanitised);
    if (!isSameMailbox()) return;
    await writeFile(embeddedBodyFile(id), html);
    useBookingStore.setState(({ keptIds }) => ({ keptIds: [...keptIds, id] }));
}

registerStore(useBookingStore, {
    topics: ['bookings', 'messages'],
    refresh: async (changedIds) => {
        await loadInto<Page<Booking>>('bookings', '/bookings', ({ items }) =>
            useBookingStore.setState({ upcoming: items }),
        );
        const { upcoming, keptIds } = useBookingStore.getState();
        const { savedBodyIds } = useMessageStore.getState();
        const wanted = new Set(upcoming.flatMap((booking) => [booking.messageId, ...booking.earlierMessageIds]));
        const fresh = keptIds.filter((id) => wanted.has(id) && savedBodyIds.includes(id) && !changedIds.includes(id));
        useBookingStore.setState({ keptIds: fresh });
        await Promise.allSettled([
            ...keptIds.filter((id) => !wanted.has(id)).map((id) => removeFile(embeddedBodyFile(id))),
            ...[...wanted].filter((id) => !fresh.includes(id)).map(keep),
        ]);
    },
});

function showHidden({ ids }: Choice, isHidden: boolean): void {
    const marked = (booking: Booking): Booking => (ids.includes(booking.id) ? { ...booking, isHidden } : booking);
    useMessageStore.setState(({ opened }) => ({
        opened: opened.map((message) => ({ ...message, bookings: message.bookings.map(marked) })),
    }));
}

export const setHidden = defineQueuedAction<Choice & { isHidden: boolean }>({
    name: 'hide-booking',
    topics: ['bookings', 'messages'],
    send: ({ messageId, ...change }) => api.patch(`/messages/${messageId}/bookings`, change),
    apply: (choice) => showHidden(choice, choice.isHidden),
    revert: (choice) => showHidden(choice, !choice.isHidden),
});

export const addToCalendar = defineQueuedAction<Choice>({
    name: 'add-booking-to-calendar',
    topics: [],
    send: ({ messageId, ids }) => api.post(`/messages/${messageId}/bookings/calendar`, { ids }),
    apply: () => undefined,
    revert: () => undefined,
    onSent: () => showToast({ text: t('bookings.added') }),
});
