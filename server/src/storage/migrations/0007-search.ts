import { addIndex, mailboxTable, primary, required, type MigrationStep } from './columns';

export const search: MigrationStep = async (db, bytes) => {
    await mailboxTable(db, 'searchLists')
        .addColumn('messageId', 'text', required)
        .addColumn('receivedAt', 'bigint', required)
        .addColumn('stamp', 'integer', required)
        .addColumn('sealed', bytes, required)
        .addPrimaryKeyConstraint('searchLists_key', ['userId', 'messageId'])
        .execute();

    await mailboxTable(db, 'searchBlocks')
        .addColumn('id', 'text', primary)
        .addColumn('oldest', 'bigint', required)
        .addColumn('newest', 'bigint', required)
        .addColumn('isFull', 'integer', required)
        .addColumn('isStale', 'integer', required)
        .addColumn('stamp', 'integer', required)
        .addColumn('directory', bytes, required)
        .execute();
    await addIndex(db, 'searchBlocks', ['userId', 'newest', 'oldest', 'id']);

    await mailboxTable(db, 'searchBuckets')
        .addColumn('blockId', 'text', required)
        .addColumn('bucket', 'integer', required)
        .addColumn('sealed', bytes, required)
        .addPrimaryKeyConstraint('searchBuckets_key', ['blockId', 'bucket'])
        .execute();
};
