import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import type { Database, Engine } from './database';
import { accounts } from './migrations/0001-accounts';
import { storage } from './migrations/0002-storage';
import { messages } from './migrations/0003-messages';
import { actionItems } from './migrations/0004-action-items';
import { organising } from './migrations/0005-organising';
import { bookings } from './migrations/0006-bookings';
import { search } from './migrations/0007-search';
import { spoolLanes } from './migrations/0008-spool-lanes';
import { callCounts } from './migrations/0009-call-counts';
import { neededCards } from './migrations/0010-needed-cards';
import type { MigrationStep } from './migrations/columns';

/** A released step is never edited: a change is a new step. */
const STEPS: Record<string, MigrationStep> = {
    '0001-accounts': accounts,
    '0002-storage': storage,
    '0003-messages': messages,
    '0004-action-items': actionItems,
    '0005-organising': organising,
    '0006-bookings': bookings,
    '0007-search': search,
    '0008-spool-lanes': spoolLanes,
    '0009-call-counts': callCounts,
    '0010-needed-cards': neededCards,
};

/** The format's version is the number of steps taken. */
export const FORMAT_VERSION = Object.keys(STEPS).length;

export async function formatVersionOf(db: Database): Promise<number> {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return 0;
    return (await sql`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db)).rows.length;
}

export async function migrate(db: Database, engine: Engine, version = FORMAT_VERSION): Promise<void> {
    const bytes = engine === 'sqlite' ? 'blob' : 'bytea';
    const migrations = Object.fromEntries(
        Object.entries(STEPS)
            .slice(0, version)
            .map(([name, step]): [string, Migration] => [name, { up: (db) => step(db, bytes) }]),
    );
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    // Kysely opens a transaction only on PostgreSQL, and a crash half-way through a step must leave nothing behind.
    if (engine === 'sqlite') await sql`begin`.execute(db);
    const { error } = await migrator.migrateToLatest();
    if (engine === 'sqlite') await (error ? sql`rollback` : sql`commit`).execute(db);
    if (error) throw error;
}
