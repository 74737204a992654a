/** Send goes through the outbox, and can be taken back wherever it has got to. */
import { t } from 'i18next';
import { api, describeError, refusalOf } from '@/services/api';
import { formatMoment } from '@/services/formatting';
import { newId } from '@/services/ids';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { keepDraft, releaseDraft, requestOf, type Draft } from '@/stores/useDraftStore';
import { showNotice, showToast } from '@/stores/useFeedbackStore';
import { useMessageStore } from '@/stores/useMessageStore';
import { defineQueuedAction, useOutboxStore, withdrawCall } from '@/stores/useOutboxStore';
import { upload } from '@/stores/useUploadStore';
import type { Instant } from '@pfmail/common/api';
import type { Message } from '@pfmail/common/messages';
import { SECOND_MS } from '@pfmail/common/time';

/** One tap of Send. */
export interface Send {
    id: string;
    draft: Draft;
    undoSeconds: number;
    queuedAt: Instant;
}

const sayCancelled = (): void => showToast({ text: t('compose.cancelled') });
const sayNotCancelled = (error: unknown): void =>
    showNotice({ tone: 'error', title: t('compose.notCancelled'), text: describeError(error) });

export const queueSend = defineQueuedAction<Send, Message>({
    name: 'send-message',
    topics: ['messages'],
    send: async ({ id, draft, undoSeconds }, signal) => {
        await Promise.all(draft.attachments.map(upload));
        const request = { ...requestOf(draft), id, draftId: draft.id, sendAt: draft.sendAt, undoSeconds };
        return (await api.post<Message>('/messages/send', request, { signal })).data;
    },
    apply: ({ draft }) => useMessageStore.getState().forget(draft.id),
    revert: ({ draft }) => keepDraft(draft),
    onSent: (message) => useMessageStore.getState().putRows([message]),
    onRefused: (error, { draft }) =>
        showNotice({
            tone: 'error',
            title: t('compose.returned', { subject: draft.subject || t('mail.noSubject') }),
            text: refusalOf(error)?.code === 'too_soon' ? t('compose.timePassed') : describeError(error),
        }),
});

/**
 * A send that was taken out of the outbox may have reached the server, with its answer lost. Then the server's copy
 * stands, as a draft or as sent, and ours goes. Otherwise the server answers 404, and refuses the send if it comes.
 */
const queueStop = defineQueuedAction<Send, boolean>({
    name: 'stop-send',
    topics: ['messages'],
    send: async ({ id }) => {
        const validateStatus = (status: number): boolean => status === 200 || status === 404;
        return (await api.post(`/messages/${id}/cancel`, {}, { validateStatus })).status === 200;
    },
    apply: () => undefined,
    revert: () => undefined,
    onSent: (hadArrived, { draft }) => hadArrived && releaseDraft(draft),
    onRefused: (error, { draft }) => {
        if (refusalOf(error)?.code === 'too_late') releaseDraft(draft);
        sayNotCancelled(error);
    },
});

export function send(draft: Draft, undoSeconds: number): void {
    const id = newId();
    queueSend({ id, draft, undoSeconds, queuedAt: new Date().toISOString() });
    releaseDraft(draft);

    const action = { label: t('common.undo'), onPress: () => undoSend(id) };
    if (!useConnectionStore.getState().isOnline) showToast({ text: t('compose.queued'), action });
    else if (draft.sendAt) showToast({ text: t('compose.scheduled', { moment: formatMoment(draft.sendAt) }), action });
    else if (undoSeconds > 0) showToast({ text: t('compose.sending'), action, durationMs: undoSeconds * SECOND_MS });
    else showToast({ text: t('compose.sending') });
}

export function undoSend(id: string): void {
    const waiting = queueSend.among(useOutboxStore.getState().calls).find(({ input }) => input.id === id);
    if (!waiting) return void cancelSend(id);
    withdrawCall(waiting);
    queueStop(waiting.input);
    sayCancelled();
}

/** For mail that the server holds. It is never queued, since it could then come too late. False if it failed. */
export async function cancelSend(id: string): Promise<boolean> {
    try {
        const { data: draft } = await api.post<Message>(`/messages/${id}/cancel`, {});
        useMessageStore.getState().putRows([draft]);
        sayCancelled();
        return true;
    } catch (error) {
        sayNotCancelled(error);
        return false;
    }
}
