/** Keeps every message in a list that exists: a folder must be there to take it, and gives it up when it goes. */
import { updateMessage } from '@/messages/store';
import type { MessageListener } from '@/messages/stored-message';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import { folders, labels } from './records';

export const filingListener: MessageListener = {
    async onChanged(mailbox, before, { folderId, labelIds }) {
        if (folderId && folderId !== before.folderId) await folders.get(mailbox, folderId);
        for (const id of labelIds) if (!before.labelIds.includes(id)) await labels.get(mailbox, id);
    },
};

/** Its mail goes to Archive. */
export function removeFolder(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const held = mailbox.db.selectFrom('messages').select('id').where('userId', '=', mailbox.userId);
        for (const message of await held.where('list', '=', id).execute()) {
            await updateMessage(mailbox, message.id, () => ({ folderId: null }));
        }
        await folders.remove(mailbox, id);
    });
}
