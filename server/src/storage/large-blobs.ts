/**
 * Blobs on their way into and out of the blob store. No transaction waits for that store: a large blob that is put
 * inside one is committed with its row, and a job then moves it out.
 */
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { HOUR_MS } from '@pfmail/common/time';
import { blobsHeldUntil } from './blob-hold';
import { cancelJob, defineJob, enqueue, type Job } from './jobs';
import { changeMailbox, type MailboxStorage } from './scope';
import { NONCE_BYTES } from './sealing';

const UNCLAIMED_LIFE_MS = HOUR_MS;

export interface WrittenBlob {
    location: string;
    /** Keeps it. Call this in the transaction that gives a row its location. */
    claim(mailbox: MailboxStorage): Promise<void>;
}

/** Call it outside any transaction. The blob's removal is booked first, so no failure or crash leaves it for ever. */
export async function writeToStore(mailbox: MailboxStorage, sealed: Buffer): Promise<WrittenBlob> {
    const location = newId();
    const runAt = mailbox.clock.now() + UNCLAIMED_LIFE_MS;
    await enqueue(mailbox, removeBlobsJob, [location], { runAt, subject: location });
    await mailbox.blobStore.write(location, sealed);
    return {
        location,
        async claim(mailbox) {
            await cancelJob(mailbox, removeBlobsJob, location);
            if (mailbox.clock.now() >= runAt) throw new Error('The blob was claimed too late, and may be gone');
        },
    };
}

export const moveBlobJob = defineJob({
    kind: 'move-blob',
    maxAttempts: Infinity,
    async run(mailbox: MailboxStorage, id: string) {
        const { db, userId } = mailbox;
        const blob = db.selectFrom('blobs').select('bytes').where('userId', '=', userId).where('id', '=', id);
        const sealed = (await blob.executeTakeFirst())?.bytes;
        if (!sealed) return;
        const { location, claim } = await writeToStore(mailbox, sealed);
        await changeMailbox(mailbox, async (mailbox) => {
            const { numUpdatedRows } = await mailbox.db
                .updateTable('blobs')
                .set({ location, bytes: null })
                .where('userId', '=', userId)
                .where('id', '=', id)
                // A blob that has replaced this one meanwhile has another nonce.
                .where(sql`substr(bytes, 1, ${sql.lit(NONCE_BYTES)})`, '=', sealed.subarray(0, NONCE_BYTES))
                .executeTakeFirstOrThrow();
            if (numUpdatedRows > 0) await claim(mailbox);
            else await enqueue(mailbox, removeBlobsJob, [location], { subject: location });
        });
    },
});

export const removeBlobsJob: Job<MailboxStorage, string[]> = defineJob({
    kind: 'remove-blobs',
    maxAttempts: Infinity,
    async run(mailbox: MailboxStorage, locations: string[]) {
        const runAt = await blobsHeldUntil(mailbox.db);
        if (runAt > mailbox.clock.now()) return enqueue(mailbox, removeBlobsJob, locations, { runAt });
        for (const location of locations) await mailbox.blobStore.remove(location);
    },
});
