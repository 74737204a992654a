import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

/** What a migration is handed: the database, and this engine's name for a column of bytes. */
export type MigrationStep = (db: Kysely<unknown>, bytes: 'blob' | 'bytea') => Promise<void>;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
export const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();

/** Starts a table whose rows each belong to one mailbox. */
export function mailboxTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
    return db.schema.createTable(name).addColumn('userId', 'text', required);
}

export async function addIndex(db: Kysely<unknown>, table: string, columns: string[]): Promise<void> {
    await db.schema
        .createIndex(`${table}_${columns.join('_')}`)
        .on(table)
        .columns(columns)
        .execute();
}
