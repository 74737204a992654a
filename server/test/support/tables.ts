import { sql } from 'kysely';
import type { Store } from '@/storage/scope';

/** Every row of every table, as it is stored. */
export async function dumpTables({ db }: Store) {
    const tables: Record<string, Record<string, unknown>[]> = {};
    for (const { name } of await db.introspection.getTables()) {
        tables[name] = (await sql<Record<string, unknown>>`select * from ${sql.table(name)}`.execute(db)).rows;
    }
    return tables;
}

/** The same as one text, with binary values read as text too. */
export async function textOfTables(store: Store) {
    const rows = Object.values(await dumpTables(store)).flat();
    return rows.flatMap((row) => Object.values(row).map(String)).join('\n');
}
