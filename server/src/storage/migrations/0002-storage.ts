import { addIndex, mailboxTable, primary, required, type MigrationStep } from './columns';

export const storage: MigrationStep = async (db, bytes) => {
    await db.schema
        .createTable('installation')
        .addColumn('name', 'text', primary)
        .addColumn('value', 'text', required)
        .execute();

    await mailboxTable(db, 'blobs')
        .addColumn('id', 'text', required)
        .addColumn('sizeBytes', 'bigint', required)
        .addColumn('location', 'text')
        .addColumn('bytes', bytes)
        .addPrimaryKeyConstraint('blobs_key', ['userId', 'id'])
        .execute();

    await mailboxTable(db, 'records')
        .addColumn('kind', 'text', required)
        .addColumn('id', 'text', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('sealed', bytes, required)
        .addPrimaryKeyConstraint('records_key', ['userId', 'kind', 'id'])
        .execute();

    await mailboxTable(db, 'jobs')
        .addColumn('id', 'text', primary)
        .addColumn('kind', 'text', required)
        .addColumn('runAt', 'bigint')
        .addColumn('lease', 'text')
        .addColumn('attempts', 'integer', required)
        .addColumn('lastError', 'text')
        .addColumn('sealed', bytes, required)
        .execute();
    await addIndex(db, 'jobs', ['kind', 'runAt']);

    await mailboxTable(db, 'spool')
        .addColumn('id', 'text', primary)
        .addColumn('receivedAt', 'bigint', required)
        .addColumn('nodeId', 'text')
        .addColumn('heldUntil', 'bigint', required)
        .addColumn('attempts', 'integer', required)
        .addColumn('sealed', bytes, required)
        .execute();
};
