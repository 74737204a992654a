/** For the commands that look after an installation. They need no mailbox, and never change the format's version. */
import { existsSync } from 'node:fs';
import { SetupError } from '@/runtime/errors';
import { checkBucket } from '@/startup/blob-checks';
import { checkMode, recordedMode } from '@/startup/data-checks';
import { lockSqliteFolder } from '@/startup/folder-lock';
import { openStore, sqliteFileIn, type Place } from '@/startup/open-storage';
import type { Store } from '@/storage/scope';
import type { Access } from '@/storage/sqlite';

type Work<Result> = (store: Store) => Promise<Result>;

const nameOf = ({ databaseUrl, dataDir }: Place): string => (databaseUrl ? 'the database of DATABASE_URL' : dataDir);

const noDataIn = (place: Place): SetupError =>
    new SetupError(`There is no pfmail data in ${nameOf(place)}, or only an unfinished copy.`);

export async function withStore<Result>(place: Place, access: Access, work: Work<Result>): Promise<Result> {
    const file = sqliteFileIn(place.dataDir);
    // Only a copy that is under way, or was killed, has a rollback journal.
    if (!place.databaseUrl && (!existsSync(file) || existsSync(`${file}-journal`))) throw noDataIn(place);
    const store = await openStore(place, access);
    try {
        const mode = await recordedMode(store.db);
        if (!mode) throw noDataIn(place);
        checkMode(mode, place);
        return await work(store);
    } finally {
        await store.db.destroy();
    }
}

export async function withEmptyStore<Result>(place: Place, work: Work<Result>): Promise<Result> {
    await checkBucket(place);
    const store = await openStore(place, 'fill');
    try {
        if (!(await recordedMode(store.db))) return await work(store);
        throw new SetupError(`There is pfmail data in ${nameOf(place)} already, and it is never overwritten.`);
    } finally {
        await store.db.destroy();
    }
}

/** Refuses while a server runs on this SQLite installation, and keeps one from starting. */
export async function whileStopped<Result>(place: Place, work: () => Promise<Result>): Promise<Result> {
    const unlock = await lockSqliteFolder(place);
    return work().finally(unlock);
}
