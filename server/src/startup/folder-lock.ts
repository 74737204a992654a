/**
 * Keeps a second server off an SQLite installation. The lock is the operating system's, taken through SQLite on a file
 * of its own, so it ends with its process however that ends.
 */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError, withSetting } from '@/runtime/errors';
import type { Place } from './open-storage';

const WAIT_MS = 500;

/** Resolves with the way to unlock it. Nodes that share a PostgreSQL database may share a folder too. */
export async function lockSqliteFolder({ dataDir, databaseUrl, demo }: Place): Promise<() => void> {
    if (databaseUrl || demo) return () => {};
    const { default: Sqlite } = await import('better-sqlite3');
    await withSetting('DATA_DIR', () => mkdir(dataDir, { recursive: true, mode: 0o700 }));
    const lock = new Sqlite(join(dataDir, 'lock'), { timeout: WAIT_MS });
    try {
        lock.exec('pragma journal_mode = memory; begin exclusive');
    } catch (error) {
        lock.close();
        if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
        throw new SetupError(`The data folder ${dataDir} is in use by another pfmail. Stop that one first.`);
    }
    return () => void lock.close();
}
