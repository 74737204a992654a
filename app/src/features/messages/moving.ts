import { t } from 'i18next';
import { confirm } from '@/components/dialogs';
import { showToast } from '@/stores/useFeedbackStore';
import { useMessageStore } from '@/stores/useMessageStore';
import type { MessageChange, MessageRow } from '@pfmail/common/messages';

/** The change that puts a message back where it is now. Drafts and scheduled mail have none. */
function wayBack({ state, folderId, snoozedUntil }: MessageRow): MessageChange | undefined {
    if (folderId) return { folderId };
    if (snoozedUntil) return { snoozedUntil };
    return state === 'draft' || state === 'scheduled' ? undefined : { state };
}

/** Makes a change that takes a message out of its list, and says so in a toast with Undo. */
export function moveWithUndo(message: MessageRow, change: MessageChange, text: string): void {
    const store = useMessageStore.getState();
    const back = wayBack(message);
    store.change(message.id, change);
    showToast({ text, action: back && { label: t('common.undo'), onPress: () => store.change(message.id, back) } });
}

export function moveTo(message: MessageRow, state: 'inbox' | 'archived' | 'junk' | 'trash'): void {
    moveWithUndo(message, { state }, t(`mail.moved.${state}`));
}

/** Moves a message to Trash or, from there or Drafts, deletes it after asking. False if the user kept it. */
export async function deleteMessage(message: MessageRow): Promise<boolean> {
    if (message.state !== 'trash' && message.state !== 'draft') {
        moveTo(message, 'trash');
        return true;
    }
    const isConfirmed = await confirm({
        title: t('mail.deleteForeverTitle'),
        detail: t('mail.deleteForeverDetail'),
        confirmLabel: t('mail.deleteForever'),
        isDestructive: true,
    });
    if (isConfirmed) useMessageStore.getState().deleteForever(message.id);
    return isConfirmed;
}
