/** A mailbox's messages as they arrived, oldest first. */
import { pacer } from '@/runtime/pacing';
import { readBlob } from '@/storage/blobs';
import type { MailboxStorage } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';

interface Listed {
    id: string;
    receivedAt: number;
}

export interface Original extends Listed {
    raw: Buffer;
}

/** Taken in one go, since mail that is moved during an export would slip past a cursor over the lists. */
export function listOriginals({ db, userId }: MailboxStorage): Promise<Listed[]> {
    const messages = db.selectFrom('messages').select(['id', 'receivedAt']).where('userId', '=', userId);
    return messages.orderBy('receivedAt').orderBy('id').execute();
}

/** One at a time, leaving out those that were deleted after the list was taken. */
export async function* readOriginals(mailbox: MailboxStorage, list: Listed[]): AsyncGenerator<Original> {
    const pace = pacer();
    for (const listed of list) {
        const raw = await readBlob(mailbox, rawBlobId(listed.id));
        if (raw) yield { ...listed, raw };
        await pace();
    }
}
