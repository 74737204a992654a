/** Reads every table as it stood at one moment, a few rows at a time, without holding up any writer. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Kysely } from 'kysely';
import type { Store } from '@/storage/scope';

/** A blob that waits to be moved to the blob store may be a whole message. */
const batchRows = (table: string): number => (table === 'blobs' ? 8 : 100);

export type Row = Record<string, unknown>;
export type AnyTables = Record<string, Row>;
export type ReadTable = (table: string) => AsyncIterable<Row[]>;

/** The moment is that of the first read. */
export function withSnapshot<Result>(store: Store, work: (read: ReadTable) => Promise<Result>): Promise<Result> {
    const db = store.db as unknown as Kysely<AnyTables>;
    if (store.engine === 'postgres') {
        const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
        return snapshot.execute((db) => work((table) => postgresBatches(db, table)));
    }
    return db.connection().execute(async (db) => {
        // Our ordinary transactions take the write lock at once.
        await sql`begin deferred`.execute(db);
        return work((table) => sqliteBatches(db, table)).finally(() => sql`rollback`.execute(db));
    });
}

async function* postgresBatches(db: Kysely<AnyTables>, table: string): AsyncGenerator<Row[]> {
    await sql`declare batches no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    for (;;) {
        const { rows } = await sql<Row>`fetch ${sql.lit(batchRows(table))} from batches`.execute(db);
        if (rows.length === 0) break;
        yield rows;
    }
    await sql`close batches`.execute(db);
}

async function* sqliteBatches(db: Kysely<AnyTables>, table: string): AsyncGenerator<Row[]> {
    const rows: Row[] = [];
    for await (const row of db.selectFrom(table).selectAll().stream()) {
        if (rows.push(row) < batchRows(table)) continue;
        yield rows.splice(0);
        // SQLite answers without ever waiting, which would starve timers.
        await nextTurn();
    }
    if (rows.length > 0) yield rows;
}
