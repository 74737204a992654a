import { addIndex, mailboxTable, required, type MigrationStep } from './columns';

export const organising: MigrationStep = async (db) => {
    await addIndex(db, 'messages', ['userId', 'list', 'category', 'listedAt', 'id']);

    await mailboxTable(db, 'groupCounts')
        .addColumn('category', 'text', required)
        .addColumn('total', 'integer', required)
        .addPrimaryKeyConstraint('groupCounts_key', ['userId', 'category'])
        .execute();

    await mailboxTable(db, 'messageLabels')
        .addColumn('labelId', 'text', required)
        .addColumn('listedAt', 'bigint', required)
        .addColumn('messageId', 'text', required)
        .addColumn('isShown', 'integer', required)
        .addPrimaryKeyConstraint('messageLabels_key', ['messageId', 'labelId'])
        .execute();
    await addIndex(db, 'messageLabels', ['userId', 'labelId', 'isShown', 'listedAt', 'messageId']);
};
