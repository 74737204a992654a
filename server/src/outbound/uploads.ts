/** Files that wait to be attached. One that no draft or send takes up is removed after a week. */
import { v7 as newId } from 'uuid';
import { requireCompanion } from '@/companions/links';
import { findAttachment, storeAttachment } from '@/messages/attachments';
import { safeFilename, safeMime, type Part } from '@/reading/parts';
import { orNotFound } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { deleteBlobs } from '@/storage/blobs';
import { defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import type { Attachment } from '@pfmail/common/messages';
import { fitInOneMessage } from '@pfmail/common/sending';
import { DAY_MS } from '@pfmail/common/time';
import { requireFreeId, requireRoom, tooLarge } from './refusals';

const UNUSED_LIFE_MS = 7 * DAY_MS;

export type Upload = Pick<Part, 'filename' | 'mime' | 'bytes'>;

/** With an id of the client's, a repeated call stores nothing more. */
export function storeUpload(mailbox: Mailbox, { filename, mime, bytes }: Upload, id = newId()): Promise<Attachment> {
    return changeMailbox(mailbox, async (mailbox) => {
        const stored = await findAttachment(mailbox, id);
        if (stored) return stored;
        if (!fitInOneMessage([{ sizeBytes: bytes.length }])) throw tooLarge();
        await requireFreeId(mailbox, 'attachments', id);
        await requireRoom(mailbox, bytes.length);
        await enqueue(mailbox, removeUploadJob, id, { runAt: mailbox.clock.now() + UNUSED_LIFE_MS });
        const description = { filename: safeFilename(filename) || 'attachment', mime: safeMime(mime) };
        return storeAttachment(mailbox, null, { ...description, bytes, contentId: null, isInline: false }, id);
    });
}

export async function uploadDocument(mailbox: Mailbox, documentId: string): Promise<Attachment> {
    const documents = await requireCompanion(mailbox, 'linkDocs');
    return storeUpload(mailbox, orNotFound(await documents.read(mailbox, documentId), 'document'));
}

export const removeUploadJob = defineJob({
    kind: 'remove-upload',
    run: (mailbox: Mailbox, id: string) =>
        changeMailbox(mailbox, async (mailbox) => {
            if ((await findAttachment(mailbox, id))?.messageId !== null) return;
            await mailbox.db.deleteFrom('attachments').where('id', '=', id).execute();
            await deleteBlobs(mailbox, [id]);
        }),
});
