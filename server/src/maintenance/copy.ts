/** Copies an installation from one store to another, sealed as it is. A backup, a restore and a move are each this. */
import type { Kysely } from 'kysely';
import { holdBlobs } from '@/storage/blob-hold';
import type { BlobStore } from '@/storage/blob-store';
import type { Database } from '@/storage/database';
import { formatVersionOf, migrate } from '@/storage/migrate';
import type { Clock, Store } from '@/storage/scope';
import { MINUTE_MS } from '@pfmail/common/time';
import { withSnapshot, type AnyTables } from './snapshot';
import { tablesOf } from './table-order';

const BLOBS_AT_ONCE = 4;
const HOLD_MS = 10 * MINUTE_MS;

export interface Copied {
    rows: number;
    largeBlobs: number;
}

/**
 * The target must be empty. It gets the source's format version, which the next start brings up to date. Its rows are
 * committed together and last, so a copy that is interrupted holds no installation, and can simply be made again.
 */
export async function copyInstallation(source: Store, target: Store): Promise<Copied> {
    const version = await formatVersionOf(source.db);
    const tables = await tablesOf(version);
    await migrate(target.db, target.engine, version);

    const copied: Copied = { rows: 0, largeBlobs: 0 };
    await withSnapshot(source, (read) =>
        (target.db as unknown as Kysely<AnyTables>).transaction().execute(async (db) => {
            for (const table of tables) {
                for await (const rows of read(table)) {
                    const locations = table === 'blobs' ? rows.flatMap((row) => (row.location as string) ?? []) : [];
                    await copyBlobs(source.blobStore, target.blobStore, locations);
                    await db.insertInto(table).values(rows).execute();
                    copied.rows += rows.length;
                    copied.largeBlobs += locations.length;
                }
            }
        }),
    );
    return copied;
}

/** For a copy from a running server. `db` must be a connection other than the one that is read. */
export async function whileBlobsAreHeld<Result>(
    db: Database,
    clock: Clock,
    work: () => Promise<Result>,
): Promise<Result> {
    const hold = (): Promise<void> => holdBlobs(db, clock.now() + HOLD_MS);
    await hold();
    // Should every renewal fail until the hold lapses, the copy stops at the first blob that is gone.
    const renewal = setInterval(() => hold().catch(() => {}), HOLD_MS / 10);
    return work().finally(() => clearInterval(renewal));
}

async function copyBlobs(from: BlobStore, to: BlobStore, locations: string[]): Promise<void> {
    const waiting = locations.values();
    async function copyWaiting(): Promise<void> {
        for (const location of waiting) {
            const bytes = await from.read(location);
            // A move may keep its blob store, and must then not write over the only copy.
            const present = await to.read(location).catch(() => undefined);
            if (!present?.equals(bytes)) await to.write(location, bytes);
        }
    }
    await Promise.all(Array.from({ length: BLOBS_AT_ONCE }, copyWaiting));
}
