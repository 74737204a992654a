/**
 * A backup's snapshot names blobs that their owners may delete before they are copied. While blobs are held, none
 * leaves the blob store. A hold is never released, only left to lapse, so a backup that is killed leaves nothing stuck.
 */
import type { Database } from './database';

const NAME = 'blobsHeldUntil';

export async function holdBlobs(db: Database, until: number): Promise<void> {
    const value = String(until);
    await db
        .insertInto('installation')
        .values({ name: NAME, value })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
        .execute();
}

export async function blobsHeldUntil(db: Database): Promise<number> {
    const row = await db.selectFrom('installation').select('value').where('name', '=', NAME).executeTakeFirst();
    return Number(row?.value ?? 0);
}
