/** Every write to a message goes through here, so that its listeners and the user's apps always hear of it. */
import { unpackBody } from '@/reading/packed-body';
import type { Reading } from '@/reading/reading';
import type { SanitisedBody } from '@/reading/sanitising/sanitise';
import { orNotFound } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import { prepared } from '@/storage/prepared';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';
import { deleteAttachmentsOf } from './attachments';
import { reindex } from './list-indexes';
import { fromRecord, toRecord, type MessageRecord, type StoredMessage } from './stored-message';

export const bodyBlobId = (messageId: string): string => `${messageId}/body`;

const insertMessage = prepared((db, record: MessageRecord) => db.insertInto('messages').values(record));

/** Its raw bytes, under `rawBlobId`, and its attachments are the caller's to store first. */
export function storeMessage(
    mailbox: Mailbox,
    message: StoredMessage,
    { body, terms }: Pick<Reading, 'body' | 'terms'>,
): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        await putBlobs(mailbox, [{ id: bodyBlobId(message.id), bytes: body }]);
        await insertMessage(mailbox, toRecord(mailbox, message));
        await reindex(mailbox, undefined, message);
        for (const listener of mailbox.messageListeners) await listener.onStored?.(mailbox, message, terms);
        announce(mailbox, { topic: 'messages' });
    });
}

export async function findMessage(mailbox: Mailbox, id: string): Promise<StoredMessage | undefined> {
    const record = await mailbox.db
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', id)
        .where('userId', '=', mailbox.userId)
        .executeTakeFirst();
    return record && fromRecord(mailbox, record);
}

export async function getMessage(mailbox: Mailbox, id: string): Promise<StoredMessage> {
    return orNotFound(await findMessage(mailbox, id), 'message');
}

export async function readBody(mailbox: Mailbox, messageId: string): Promise<SanitisedBody> {
    return unpackBody(orNotFound(await readBlob(mailbox, bodyBlobId(messageId)), 'message'));
}

/** `changesFor` sees the message as it is inside the transaction, and may throw to refuse. */
export function updateMessage(
    mailbox: Mailbox,
    id: string,
    changesFor: (before: StoredMessage) => Partial<StoredMessage>,
): Promise<StoredMessage> {
    return changeMailbox(mailbox, async (mailbox) => {
        const before = await getMessage(mailbox, id);
        const after = { ...before, ...changesFor(before) };
        const { id: _id, userId: _userId, ...columns } = toRecord(mailbox, after);
        await mailbox.db.updateTable('messages').set(columns).where('id', '=', id).execute();
        await reindex(mailbox, before, after);
        for (const listener of mailbox.messageListeners) await listener.onChanged?.(mailbox, before, after);
        announce(mailbox, { topic: 'messages', id });
        return after;
    });
}

/** Resolves with how many it moved. Their state is `archived` already, so listeners have nothing to hear. */
export async function archiveFromFolder(mailbox: Mailbox, folderId: string, limit: number): Promise<number> {
    const { db, userId } = mailbox;
    const held = db.selectFrom('messages').select('id').where('userId', '=', userId).where('list', '=', folderId);
    const { numUpdatedRows } = await db
        .updateTable('messages')
        .set({ list: 'archived' })
        .where('id', 'in', held.limit(limit))
        .executeTakeFirstOrThrow();
    announce(mailbox, { topic: 'messages' });
    return Number(numUpdatedRows);
}

/** For good, with its blobs. */
export function deleteMessage(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const message = await getMessage(mailbox, id);
        for (const listener of mailbox.messageListeners) await listener.onDeleted?.(mailbox, message);
        await deleteAttachmentsOf(mailbox, id);
        await deleteBlobs(mailbox, [rawBlobId(id), bodyBlobId(id)]);
        await mailbox.db.deleteFrom('importedMessages').where('messageId', '=', id).execute();
        await mailbox.db.deleteFrom('messages').where('id', '=', id).execute();
        await reindex(mailbox, message, undefined);
        announce(mailbox, { topic: 'messages', id });
    });
}
