/** Opens SQLite or PostgreSQL behind one Kysely interface, so that every query is written once. */
import { Kysely, PostgresDialect, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Tables } from './schema';

export type Database = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
/** An SQLite file opened to `read` is left exactly as it is, so it may lie on a read-only disk. */
export type Access = 'read' | 'write';

/** `location` is a file name or `:memory:` for SQLite, and a URL for PostgreSQL. */
export async function openDatabase(engine: Engine, location: string, access: Access = 'write'): Promise<Database> {
    const dialect = await (engine === 'sqlite' ? sqliteDialect(location, access) : postgresDialect(location));
    return new Kysely<Tables>({ dialect });
}

async function sqliteDialect(file: string, access: Access): Promise<Dialect> {
    const { default: Sqlite } = await import('better-sqlite3');
    const sqlite = new Sqlite(file, { timeout: 15_000, readonly: access === 'read' });
    if (access === 'write') sqlite.pragma('journal_mode = WAL');
    // Anything less leaves WAL commits unsynced, and a 250 promises that the message is on disk.
    sqlite.pragma('synchronous = FULL');

    const statements = new LRUCache<string, SqliteStatement>({
        max: 500,
        // A deferred transaction fails, rather than waits, when another process writes first.
        memoMethod: (sql) => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql),
    });
    return new SqliteDialect({
        database: {
            prepare: (sql) => statements.memo(sql),
            close: () => sqlite.close(),
            get inTransaction() {
                return sqlite.inTransaction;
            },
        },
    });
}

async function postgresDialect(connectionString: string): Promise<Dialect> {
    const { default: pg } = await import('pg');
    // Times, sizes and counts are bigint columns, and all fit a JavaScript number.
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    const pool = new pg.Pool({
        connectionString,
        fallback_application_name: 'pfmail',
        types,
        connectionTimeoutMillis: 10_000,
    });
    // A lost connection fails the query that uses it, and the pool opens another. Unheard, it would end the process.
    const leaveToNextQuery = (): void => {};
    pool.on('error', leaveToNextQuery).on('connect', (client) => client.on('error', leaveToNextQuery));
    return new PostgresDialect({ pool });
}
