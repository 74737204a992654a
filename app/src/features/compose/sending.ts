/** Send goes through the outbox, and can be taken back wherever it has got to. */
import { t } from 'i18next';
import { api } from '@/services/api';
import { formatMoment } from '@/services/formatting';
import { newId } from '@/services/ids';
import { queueSend, queueStop, sayNotCancelled } from '@/stores/sendCalls';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { releaseDraft, type Draft } from '@/stores/useDraftStore';
import { showToast } from '@/stores/useFeedbackStore';
import { useMessageStore } from '@/stores/useMessageStore';
import { useOutboxStore, withdrawCall } from '@/stores/useOutboxStore';
import type { Message } from '@pfmail/common/messages';
import { SECOND_MS } from '@pfmail/common/time';

const sayCancelled = (): void => showToast({ text: t('compose.cancelled') });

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
