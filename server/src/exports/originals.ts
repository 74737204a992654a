/** A mailbox's messages as they arrived, oldest first. */
import { pacer } from '@/runtime/pacing';
import { readBlob } from '@/storage/blobs';
import type { MailboxStorage } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';

const PAGE = 500;

export interface Original {
    id: string;
    receivedAt: number;
    raw: Buffer;
}

/** Taken in one go, from an index alone: mail that is moved during an export would slip past a cursor over the lists. */
export async function listOriginals({ db, userId }: MailboxStorage): Promise<string[]> {
    const rows = await db
        .selectFrom('messages')
        .select('id')
        .where('userId', '=', userId)
        .orderBy('listedAt')
        .orderBy('id')
        .execute();
    return rows.map(({ id }) => id);
}

/** One at a time, leaving out those that were deleted after the list was taken. */
export async function* readOriginals(mailbox: MailboxStorage, ids: string[]): AsyncGenerator<Original> {
    const pace = pacer();
    for (let start = 0; start < ids.length; start += PAGE) {
        const page = mailbox.db
            .selectFrom('messages')
            .select(['id', 'receivedAt'])
            .where('id', 'in', ids.slice(start, start + PAGE));
        for (const message of await page.orderBy('listedAt').orderBy('id').execute()) {
            const raw = await readBlob(mailbox, rawBlobId(message.id));
            if (raw) yield { ...message, raw };
            await pace();
        }
    }
}
