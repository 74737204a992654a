import { addIndex, mailboxTable, primary, required, type MigrationStep } from './columns';

export const actionItems: MigrationStep = async (db, bytes) => {
    await mailboxTable(db, 'actionItems')
        .addColumn('id', 'text', primary)
        .addColumn('listedUntil', 'bigint', required)
        .addColumn('sealed', bytes, required)
        .execute();
    await addIndex(db, 'actionItems', ['userId', 'listedUntil']);

    await mailboxTable(db, 'actionItemKeys')
        .addColumn('itemId', 'text', (column) => column.notNull().references('actionItems.id').onDelete('cascade'))
        .addColumn('digest', 'text', required)
        .addColumn('writtenAt', 'bigint', required)
        .addPrimaryKeyConstraint('actionItemKeys_key', ['itemId', 'digest'])
        .execute();
    await addIndex(db, 'actionItemKeys', ['userId', 'digest', 'writtenAt']);

    await mailboxTable(db, 'knownSenders')
        .addColumn('digest', 'text', required)
        .addColumn('firstMessageId', 'text', required)
        .addPrimaryKeyConstraint('knownSenders_key', ['userId', 'digest'])
        .execute();
};
