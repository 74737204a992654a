import { t } from 'i18next';
import { api, describeError } from '@/services/api';
import { formatMoment } from '@/services/formatting';
import { showNotice, showToast } from '@/stores/useFeedbackStore';
import { useMessageStore } from '@/stores/useMessageStore';
import type { Message } from '@pfmail/common/messages';
import type { SendRequest } from '@pfmail/common/sending';
import { SECOND_MS } from '@pfmail/common/time';

export async function send(request: SendRequest): Promise<void> {
    const { id, draftId, sendAt, undoSeconds } = request;
    const { data: message } = await api.post<Message>('/messages/send', request);
    const { putRows, forget } = useMessageStore.getState();
    putRows([message]);
    if (draftId) forget(draftId);

    const action = { label: t('common.undo'), onPress: () => void cancelSend(id) };
    if (sendAt) return showToast({ text: t('compose.scheduled', { moment: formatMoment(sendAt) }), action });
    showToast({ text: t('compose.sending'), ...(undoSeconds ? { action, durationMs: undoSeconds * SECOND_MS } : {}) });
}

/** It is never queued: a cancellation that arrived later would be too late. */
export async function cancelSend(id: string): Promise<void> {
    try {
        const { data: draft } = await api.post<Message>(`/messages/${id}/cancel`, {});
        useMessageStore.getState().putRows([draft]);
        showToast({ text: t('compose.cancelled') });
    } catch (error) {
        showNotice({ tone: 'error', title: t('compose.notCancelled'), text: describeError(error) });
    }
}
