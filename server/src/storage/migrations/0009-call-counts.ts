import { primary, required, type MigrationStep } from './columns';

export const callCounts: MigrationStep = async (db) => {
    await db.schema
        .createTable('callCounts')
        .addColumn('id', 'text', primary)
        .addColumn('calls', 'integer', required)
        .addColumn('endsAt', 'bigint', required)
        .execute();
};
