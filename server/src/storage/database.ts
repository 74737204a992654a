/** Opens SQLite or PostgreSQL behind one Kysely interface, so that every query is written once. */
import { Kysely, PostgresDialect, type Dialect } from 'kysely';
import type { Tables } from './schema';
import type { Access } from './sqlite';

export type Database = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

/** `location` is a file name or `:memory:` for SQLite, and a URL for PostgreSQL. */
export async function openDatabase(engine: Engine, location: string, access: Access = 'write'): Promise<Database> {
    if (engine === 'postgres') return new Kysely<Tables>({ dialect: await postgresDialect(location) });
    const { sqliteDialect } = await import('./sqlite');
    return new Kysely<Tables>({ dialect: sqliteDialect(location, access) });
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
