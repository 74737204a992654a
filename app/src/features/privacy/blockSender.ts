import { t } from 'i18next';
import { confirm } from '@/components/dialogs';
import { useBlockedSenderStore } from '@/stores/useBlockedSenderStore';
import { useMessageStore } from '@/stores/useMessageStore';
import type { MessageRow } from '@pfmail/common/messages';

/** Asks, then blocks the sender and moves the message to Trash. False if the user declined. */
export async function blockSender({ id, from }: MessageRow): Promise<boolean> {
    const isConfirmed = await confirm({
        title: t('privacy.blockTitle', { address: from }),
        detail: t('privacy.blockDetail'),
        confirmLabel: t('privacy.blockConfirm'),
        isDestructive: true,
    });
    if (!isConfirmed) return false;
    useBlockedSenderStore.getState().block(from);
    useMessageStore.getState().change(id, { state: 'trash' });
    return true;
}
