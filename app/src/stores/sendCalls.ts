/** The outbox's calls that send a message, and that stop one. */
import { t } from 'i18next';
import { api, describeError, refusalOf } from '@/services/api';
import type { Instant } from '@pfmail/common/api';
import type { Message } from '@pfmail/common/messages';
import { keepDraft, releaseDraft, requestOf, type Draft } from './useDraftStore';
import { showNotice } from './useFeedbackStore';
import { useMessageStore } from './useMessageStore';
import { defineQueuedAction } from './useOutboxStore';
import { upload } from './useUploadStore';

/** One tap of Send. */
export interface Send {
    id: string;
    draft: Draft;
    undoSeconds: number;
    queuedAt: Instant;
}

export const sayNotCancelled = (error: unknown): void =>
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
export const queueStop = defineQueuedAction<Send, boolean>({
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
