/** A message's parts, each a row with a blob of the same id. */
import type { Selectable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Part } from '@/reading/parts';
import { orNotFound } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import type { Tables } from '@/storage/schema';
import type { Attachment } from '@pfmail/common/messages';

type Description = Omit<Part, 'bytes'>;

export type StoredAttachment = Attachment & Description;

const rowOf = (id: string): string => `attachments/${id}`;

function fromRecord({ key }: Mailbox, record: Selectable<Tables['attachments']>): StoredAttachment {
    const { id, messageId, sizeBytes, sealed } = record;
    return { id, messageId, sizeBytes, ...key.openJson<Description>(rowOf(id), sealed) };
}

/** Call it inside a transaction. An upload has no message yet. */
export async function storeAttachment(
    mailbox: Mailbox,
    messageId: string | null,
    { bytes, ...description }: Part,
    id = newId(),
): Promise<StoredAttachment> {
    const sealed = mailbox.key.sealJson(rowOf(id), description);
    await putBlobs(mailbox, [{ id, bytes }]);
    await mailbox.db
        .insertInto('attachments')
        .values({ id, userId: mailbox.userId, messageId, sizeBytes: bytes.length, sealed })
        .execute();
    return { id, messageId, sizeBytes: bytes.length, ...description };
}

export async function attachmentsOf(mailbox: Mailbox, messageId: string): Promise<StoredAttachment[]> {
    const records = await mailbox.db
        .selectFrom('attachments')
        .selectAll()
        .where('userId', '=', mailbox.userId)
        .where('messageId', '=', messageId)
        .orderBy('id')
        .execute();
    return records.map((record) => fromRecord(mailbox, record));
}

export async function findAttachment(mailbox: Mailbox, id: string): Promise<StoredAttachment | undefined> {
    const record = await mailbox.db
        .selectFrom('attachments')
        .selectAll()
        .where('id', '=', id)
        .where('userId', '=', mailbox.userId)
        .executeTakeFirst();
    return record && fromRecord(mailbox, record);
}

export async function readAttachment(mailbox: Mailbox, id: string): Promise<StoredAttachment & { bytes: Buffer }> {
    const attachment = orNotFound(await findAttachment(mailbox, id), 'attachment');
    return { ...attachment, bytes: orNotFound(await readBlob(mailbox, id), 'attachment') };
}

export async function moveAttachment({ db, userId }: Mailbox, id: string, messageId: string | null): Promise<void> {
    await db.updateTable('attachments').set({ messageId }).where('id', '=', id).where('userId', '=', userId).execute();
}

export async function deleteAttachmentsOf(mailbox: Mailbox, messageId: string): Promise<void> {
    const records = await mailbox.db
        .deleteFrom('attachments')
        .where('userId', '=', mailbox.userId)
        .where('messageId', '=', messageId)
        .returning('id')
        .execute();
    await deleteBlobs(
        mailbox,
        records.map((record) => record.id),
    );
}
