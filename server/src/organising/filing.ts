/** A folder or label must be there to take a message, and gives its messages up when it is deleted. */
import { setImmediate } from 'node:timers/promises';
import { someLabelled } from '@/messages/list-indexes';
import { archiveFromFolder, updateMessage } from '@/messages/store';
import type { MessageListener } from '@/messages/stored-message';
import type { Mailbox } from '@/runtime/services';
import { defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import { folders, labels } from './records';

/** Each batch is one transaction, short enough not to hold up delivery. */
const FOLDER_BATCH = 1000;
const LABEL_BATCH = 50;

interface Deleted {
    kind: 'folder' | 'label';
    id: string;
}

export const filingListener: MessageListener = {
    async onChanged(mailbox, before, { folderId, labelIds }) {
        if (folderId && folderId !== before.folderId) await folders.get(mailbox, folderId);
        for (const id of labelIds) if (!before.labelIds.includes(id)) await labels.get(mailbox, id);
    },
};

/** Its mail goes to Archive. */
export const removeFolder = (mailbox: Mailbox, id: string): Promise<void> => remove(mailbox, { kind: 'folder', id });

/** Its mail stays where it is. */
export const removeLabel = (mailbox: Mailbox, id: string): Promise<void> => remove(mailbox, { kind: 'label', id });

function remove(mailbox: Mailbox, deleted: Deleted): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        await (deleted.kind === 'folder' ? folders : labels).remove(mailbox, deleted.id);
        if (await releaseBatch(mailbox, deleted)) await enqueue(mailbox, releaseMailJob, deleted);
    });
}

export const releaseMailJob = defineJob({
    kind: 'release-filed-mail',
    async run(mailbox: Mailbox, deleted: Deleted) {
        // SQLite answers without ever yielding, so other work gets its turn between batches.
        while (await changeMailbox(mailbox, (mailbox) => releaseBatch(mailbox, deleted))) await setImmediate();
    },
});

/** Whether the batch was full, so that more may be left. */
async function releaseBatch(mailbox: Mailbox, { kind, id }: Deleted): Promise<boolean> {
    if (kind === 'folder') return (await archiveFromFolder(mailbox, id, FOLDER_BATCH)) === FOLDER_BATCH;
    const messageIds = await someLabelled(mailbox, id, LABEL_BATCH);
    for (const messageId of messageIds) {
        await updateMessage(mailbox, messageId, ({ labelIds }) => ({ labelIds: labelIds.filter((one) => one !== id) }));
    }
    return messageIds.length === LABEL_BATCH;
}
