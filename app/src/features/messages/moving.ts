import { t } from 'i18next';
import { confirm } from '@/components/dialogs';
import { pickList } from '@/features/folders/picking';
import { discardDraft } from '@/stores/useDraftStore';
import { showToast } from '@/stores/useFeedbackStore';
import { useFolderStore } from '@/stores/useFolderStore';
import { useMessageStore } from '@/stores/useMessageStore';
import { listOf, type MessageChange, type MessageRow } from '@pfmail/common/messages';

type Destination = 'inbox' | 'sent' | 'archived' | 'junk' | 'trash';

/** The change that puts a message back where it is now. Drafts and scheduled mail have none. */
function wayBack({ state, folderId, snoozedUntil }: MessageRow): MessageChange | undefined {
    if (folderId) return { folderId };
    if (snoozedUntil) return { snoozedUntil };
    return state === 'draft' || state === 'scheduled' ? undefined : { state };
}

/** Makes a change, and says so in a toast whose Undo makes the change `back`. */
export function changeWithUndo(
    message: MessageRow,
    change: MessageChange,
    text: string,
    back = wayBack(message),
): void {
    const store = useMessageStore.getState();
    store.change(message.id, change);
    showToast({ text, action: back && { label: t('common.undo'), onPress: () => store.change(message.id, back) } });
}

export function moveTo(message: MessageRow, state: Destination): void {
    changeWithUndo(message, { state }, t(`mail.moved.${state}`));
}

/** Asks where to, and moves the message there. False if it stays. */
export async function moveElsewhere(message: MessageRow): Promise<boolean> {
    const states: Destination[] = message.isOutgoing ? ['sent', 'archived'] : ['inbox', 'archived'];
    const list = await pickList(states, listOf(message));
    if (!list || list === listOf(message)) return false;
    const state = states.find((state) => state === list);
    const folder = useFolderStore.getState().items.find(({ id }) => id === list);
    if (state) moveTo(message, state);
    if (folder) changeWithUndo(message, { folderId: folder.id }, t('mail.movedTo', { name: folder.name }));
    return true;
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
    const remove = message.state === 'draft' ? discardDraft : useMessageStore.getState().deleteForever;
    if (isConfirmed) remove(message.id);
    return isConfirmed;
}
