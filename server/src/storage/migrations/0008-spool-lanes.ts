import { required, type MigrationStep } from './columns';

export const spoolLanes: MigrationStep = async (db) => {
    await db.schema
        .alterTable('spool')
        .addColumn('lane', 'text', (column) => required(column).defaultTo('small-mail'))
        .execute();
};
