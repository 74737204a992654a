/** A mailbox's sealed byte strings: raw mail, bodies, attachments, pictures. They are what its quota counts. */
import { enqueue } from './jobs';
import { moveBlobJob, removeBlobsJob, writeToStore } from './large-blobs';
import { prepared } from './prepared';
import type { Tables } from './schema';
import { changeMailbox, readFromStore, type MailboxStorage, type Store } from './scope';

export interface NewBlob {
    id: string;
    bytes: Uint8Array;
}

const UNCOUNTED = 'uncounted/';

/** For a passing copy of what the quota has counted already. */
export const uncountedBlobId = (id: string): string => UNCOUNTED + id;

const rowOf = (id: string): string => `blobs/${id}`;

const insertBlob = prepared((db, row: Tables['blobs']) => db.insertInto('blobs').values(row));

const selectBlob = prepared((db, { userId, id }: { userId: string; id: string }) =>
    db.selectFrom('blobs').select(['bytes', 'location']).where('userId', '=', userId).where('id', '=', id),
);

const selectStored = prepared((db, { userId }: { userId: string }) =>
    db.selectFrom('users').select('storedBytes').where('id', '=', userId),
);

const addStored = prepared((db, { userId, bytes }: { userId: string; bytes: number }) =>
    db
        .updateTable('users')
        .set((row) => ({ storedBytes: row('storedBytes', '+', bytes) }))
        .where('id', '=', userId),
);

/** The ids must be new: to replace a blob, delete it first. */
export async function putBlobs(mailbox: MailboxStorage, blobs: NewBlob[]): Promise<void> {
    for (const blob of blobs) await putBlob(mailbox, blob);
}

async function putBlob(mailbox: MailboxStorage, { id, bytes }: NewBlob): Promise<void> {
    const sealed = mailbox.key.seal(rowOf(id), bytes);
    const isLarge = sealed.length > mailbox.blobStore.inlineBytes;
    const written = isLarge && !mailbox.transaction ? await writeToStore(mailbox, sealed) : undefined;
    const place = written ? { location: written.location, bytes: null } : { location: null, bytes: sealed };
    const row = { userId: mailbox.userId, id, sizeBytes: bytes.length, ...place };
    await changeMailbox(mailbox, async (mailbox) => {
        await insertBlob(mailbox, row);
        await addStored(mailbox, { userId: mailbox.userId, bytes: totalSize([row]) });
        if (written) await written.claim(mailbox);
        else if (isLarge) await enqueue(mailbox, moveBlobJob, id);
    });
}

export async function readBlob(mailbox: MailboxStorage, id: string): Promise<Buffer | undefined> {
    const [row] = (await selectBlob(mailbox, { userId: mailbox.userId, id })).rows;
    const sealed = row?.location ? await readFromStore(mailbox, row.location) : row?.bytes;
    return sealed ? mailbox.key.open(rowOf(id), sealed) : undefined;
}

/** The size of each of these that exists. */
export async function blobSizes({ db, userId }: MailboxStorage, ids: string[]): Promise<Map<string, number>> {
    if (ids.length === 0) return new Map();
    const rows = await db
        .selectFrom('blobs')
        .select(['id', 'sizeBytes'])
        .where('userId', '=', userId)
        .where('id', 'in', ids)
        .execute();
    return new Map(rows.map(({ id, sizeBytes }) => [id, sizeBytes]));
}

export async function deleteBlobs(mailbox: MailboxStorage, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await changeMailbox(mailbox, async (mailbox) => {
        const rows = await mailbox.db
            .deleteFrom('blobs')
            .where('userId', '=', mailbox.userId)
            .where('id', 'in', ids)
            .returning(['id', 'sizeBytes', 'location'])
            .execute();
        await addStored(mailbox, { userId: mailbox.userId, bytes: -totalSize(rows) });
        const locations = rows.flatMap((row) => row.location ?? []);
        if (locations.length > 0) await enqueue(mailbox, removeBlobsJob, locations);
    });
}

export async function storedBytes(mailbox: Store & { userId: string }): Promise<number> {
    const [user] = (await selectStored(mailbox, { userId: mailbox.userId })).rows;
    return user!.storedBytes;
}

function totalSize(rows: { id: string; sizeBytes: number }[]): number {
    return rows.reduce((sum, row) => sum + (row.id.startsWith(UNCOUNTED) ? 0 : row.sizeBytes), 0);
}
