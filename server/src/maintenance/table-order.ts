import { sql } from 'kysely';
import { openDatabase } from '@/storage/database';
import { migrate } from '@/storage/migrate';

/**
 * Every table of this format version, each after those that it refers to. They are read from an empty database that
 * the migrations build, so there is no list to keep up.
 */
export async function tablesOf(version: number): Promise<string[]> {
    const model = await openDatabase('sqlite', ':memory:');
    const ordered = new Set<string>();

    async function addAfterParents(table: string): Promise<void> {
        const { rows } = await sql<{ table: string }>`select * from pragma_foreign_key_list(${table})`.execute(model);
        for (const parent of rows) if (parent.table !== table) await addAfterParents(parent.table);
        ordered.add(table);
    }

    try {
        await migrate(model, 'sqlite', version);
        for (const { name } of await model.introspection.getTables()) await addAfterParents(name);
        return [...ordered];
    } finally {
        await model.destroy();
    }
}
