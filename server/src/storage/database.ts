/** Opens SQLite or PostgreSQL behind one Kysely interface, so that every query is written once. */
import { Kysely } from 'kysely';
import type { Tables } from './schema';
import type { Access } from './sqlite';

export type Database = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

/** `location` is a file name or `:memory:` for SQLite, and a URL for PostgreSQL. */
export async function openDatabase(engine: Engine, location: string, access: Access = 'write'): Promise<Database> {
    if (engine === 'postgres') {
        const { postgresDialect } = await import('./postgres');
        return new Kysely<Tables>({ dialect: postgresDialect(location, access) });
    }
    const { sqliteDialect } = await import('./sqlite');
    return new Kysely<Tables>({ dialect: sqliteDialect(location, access) });
}
