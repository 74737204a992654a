import { required, type MigrationStep } from './columns';

export const neededCards: MigrationStep = async (db) => {
    await db.schema
        .alterTable('actionItems')
        .addColumn('neededUntil', 'bigint', (column) => required(column).defaultTo(Number.MAX_SAFE_INTEGER))
        .execute();
};
