/** The three companion apps, each behind a small interface: stored by this backend, or kept in memory. */
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import { memoryCollection, sealedCollection, type Collection } from '@/storage/collections';
import { changeMailbox, type MailboxStorage } from '@/storage/scope';
import type { CalendarEntry, CompanionDocument, Task } from '@pfmail/common/companions';

export interface Documents {
    list(mailbox: MailboxStorage): Promise<CompanionDocument[]>;
    /** Its id must be new. */
    save(mailbox: MailboxStorage, document: CompanionDocument, bytes: Buffer): Promise<void>;
    read(mailbox: MailboxStorage, id: string): Promise<(CompanionDocument & { bytes: Buffer }) | undefined>;
    remove(mailbox: MailboxStorage, id: string): Promise<void>;
}

/** Each is named by the setting that turns it on. Features reach them through `links.ts`, which checks it. */
export interface Companions {
    linkCalendar: Collection<CalendarEntry>;
    linkNotes: Collection<Task>;
    linkDocs: Documents;
}

export function storedCompanions(): Companions {
    const documents = sealedCollection<CompanionDocument>('documents');
    const blobId = (id: string): string => `documents/${id}`;
    return {
        linkCalendar: sealedCollection('calendar-entries'),
        linkNotes: sealedCollection('tasks'),
        linkDocs: {
            list: documents.list,
            save: (mailbox, document, bytes) =>
                changeMailbox(mailbox, async (mailbox) => {
                    await putBlobs(mailbox, [{ id: blobId(document.id), bytes }]);
                    await documents.put(mailbox, document);
                }),
            async read(mailbox, id) {
                const document = await documents.find(mailbox, id);
                const bytes = await readBlob(mailbox, blobId(id));
                return document && bytes && { ...document, bytes };
            },
            remove: (mailbox, id) =>
                changeMailbox(mailbox, async (mailbox) => {
                    await deleteBlobs(mailbox, [blobId(id)]);
                    await documents.remove(mailbox, id);
                }),
        },
    };
}

export function memoryCompanions(): Companions {
    const documents = memoryCollection<CompanionDocument & { bytes: Buffer }>();
    return {
        linkCalendar: memoryCollection(),
        linkNotes: memoryCollection(),
        linkDocs: {
            list: async (mailbox) => (await documents.list(mailbox)).map(({ bytes, ...document }) => document),
            save: (mailbox, document, bytes) => documents.put(mailbox, { ...document, bytes }),
            read: documents.find,
            remove: documents.remove,
        },
    };
}
