/** Files in the documents app. They are copies, which outlive the mail they came from and count towards the quota. */
import { v7 as newId } from 'uuid';
import { attachmentsOf, readAttachment } from '@/messages/attachments';
import { getMessage } from '@/messages/store';
import { requireRoom } from '@/outbound/refusals';
import type { Upload } from '@/outbound/uploads';
import { safeFilename, safeMime } from '@/reading/parts';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { CompanionDocument } from '@pfmail/common/companions';
import { requireCompanion, requireRoomAmong } from './links';

type NewDocument = Upload & { id?: string };

/** All or none. One whose id is there already is left as it is, so a repeated call saves nothing more. */
export function saveDocuments(mailbox: Mailbox, files: NewDocument[]): Promise<CompanionDocument[]> {
    return changeMailbox(mailbox, async (mailbox) => {
        const documents = await requireCompanion(mailbox, 'linkDocs');
        const held = await documents.list(mailbox);

        async function add({ id = newId(), filename, mime, bytes }: NewDocument): Promise<CompanionDocument> {
            requireRoomAmong(held, 'documents');
            await requireRoom(mailbox, bytes.length);
            const name = safeFilename(filename) || 'document';
            const document = { id, filename: name, mime: safeMime(mime), sizeBytes: bytes.length };
            await documents.save(mailbox, document, Buffer.from(bytes));
            held.push(document);
            return document;
        }

        const saved: CompanionDocument[] = [];
        for (const file of files) saved.push(held.find(({ id }) => id === file.id) ?? (await add(file)));
        return saved;
    });
}

/** Each document takes its attachment's id. Pictures that the body shows are left out. */
export async function saveAttachments(mailbox: Mailbox, messageId: string): Promise<CompanionDocument[]> {
    await getMessage(mailbox, messageId);
    const files: NewDocument[] = [];
    for (const { id, isInline } of await attachmentsOf(mailbox, messageId)) {
        if (!isInline) files.push(await readAttachment(mailbox, id));
    }
    return saveDocuments(mailbox, files);
}
