/**
 * SQLite, with its waits for the disk kept off the event loop. `synchronous = FULL` differs from NORMAL by one sync of
 * the write-ahead log after each commit. Here that same sync is made in the thread pool, and whoever wrote waits for it.
 */
import { open, type FileHandle } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { SqliteDialect, SqliteDriver, type Dialect, type SqliteDialectConfig } from 'kysely';
import { LRUCache } from 'lru-cache';
import { startCheckpoints } from './checkpoints';

/** Twice the usual, which halves the writes that a message takes. */
const PAGE_BYTES = 8192;

/**
 * Only `write` uses a write-ahead log. A file that is to `fill` with one long transaction has none, as the log would
 * hold all of it a second time. It can then be opened to `read` on a read-only disk.
 */
export type Access = 'read' | 'write' | 'fill';

export function sqliteDialect(file: string, access: Access): Dialect {
    const sqlite = new Sqlite(file, { timeout: 15_000, readonly: access === 'read' });
    sqlite.pragma(`page_size = ${PAGE_BYTES}`);
    const usesLog = access === 'write' && !sqlite.memory;
    if (usesLog) sqlite.pragma('journal_mode = WAL');
    sqlite.pragma(`synchronous = ${usesLog ? 'NORMAL' : 'EXTRA'}`);
    const checkpoints = usesLog ? startCheckpoints(sqlite) : undefined;

    const statements = new LRUCache<string, Sqlite.Statement>({
        max: 500,
        // A deferred transaction fails, rather than waits, when another process writes first.
        memoMethod: (sql) => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
    });
    let log: FileHandle | undefined;
    let hasWritten = false;
    /** After a failed sync, the system may drop those pages and yet report the next sync a success. */
    let syncFailure: unknown;

    const syncLog = sharedRuns(async () => {
        if (syncFailure) throw syncFailure;
        try {
            await (log ??= await open(`${file}-wal`, 'r+')).datasync();
        } catch (error) {
            throw (syncFailure = error);
        }
    });

    /** A hole in the log would take every later commit with it, so all of it is copied out, synced, and emptied. */
    function renewLog(): void {
        const isBusy = sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
        if (!isBusy) syncFailure = undefined;
    }

    const config: SqliteDialectConfig = {
        database: {
            prepare(sql) {
                const statement = statements.memo(sql);
                hasWritten ||= !statement.readonly;
                return statement;
            },
            close: () => sqlite.close(),
            get inTransaction() {
                return sqlite.inTransaction;
            },
        },
    };

    /** Kysely gives the connection back after each transaction or lone query, and only then answers its caller. */
    class SyncingDriver extends SqliteDriver {
        override async releaseConnection(): Promise<void> {
            const mustSync = usesLog && hasWritten && !sqlite.inTransaction;
            if (mustSync) hasWritten = false;
            try {
                if (mustSync && syncFailure) renewLog();
                else if (mustSync) checkpoints?.keepUp();
            } finally {
                await super.releaseConnection();
            }
            if (mustSync) await syncLog();
        }

        override async destroy(): Promise<void> {
            await checkpoints?.close();
            await log?.close();
            await super.destroy();
        }
    }
    return Object.assign(new SqliteDialect(config), { createDriver: () => new SyncingDriver(config) });
}

/** Each call is answered by a run that starts after it. Calls that come during one run share the next. */
function sharedRuns(run: () => Promise<void>): () => Promise<void> {
    let last = Promise.resolve();
    let next: Promise<void> | undefined;
    const start = (): Promise<void> => {
        next = undefined;
        return run();
    };
    return () => (next ??= last = last.then(start, start));
}
