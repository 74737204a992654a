import { addIndex, mailboxTable, primary, required, type MigrationStep } from './columns';

export const messages: MigrationStep = async (db, bytes) => {
    await mailboxTable(db, 'messages')
        .addColumn('id', 'text', primary)
        .addColumn('state', 'text', required)
        .addColumn('list', 'text', required)
        .addColumn('category', 'text', required)
        .addColumn('receivedAt', 'bigint', required)
        .addColumn('listedAt', 'bigint', required)
        .addColumn('snoozedUntil', 'bigint')
        .addColumn('isRead', 'integer', required)
        .addColumn('isStarred', 'integer', required)
        .addColumn('sealed', bytes, required)
        .execute();
    await addIndex(db, 'messages', ['userId', 'list', 'listedAt', 'id']);

    await mailboxTable(db, 'importedMessages')
        .addColumn('messageId', 'text', primary)
        .addColumn('digest', 'text', required)
        .addUniqueConstraint('importedMessages_digest', ['userId', 'digest'])
        .execute();

    await mailboxTable(db, 'attachments')
        .addColumn('id', 'text', primary)
        .addColumn('messageId', 'text')
        .addColumn('sizeBytes', 'bigint', required)
        .addColumn('sealed', bytes, required)
        .execute();
    await addIndex(db, 'attachments', ['userId', 'messageId']);
};
