import { addIndex, mailboxTable, primary, required, type MigrationStep } from './columns';

export const bookings: MigrationStep = async (db, bytes) => {
    await mailboxTable(db, 'bookingNotes')
        .addColumn('id', 'text', primary)
        .addColumn('listedUntil', 'bigint', required)
        .addColumn('sealed', bytes, required)
        .execute();
    await addIndex(db, 'bookingNotes', ['userId', 'listedUntil']);

    await mailboxTable(db, 'bookingKeys')
        .addColumn('noteId', 'text', (column) => column.notNull().references('bookingNotes.id').onDelete('cascade'))
        .addColumn('digest', 'text', required)
        .addPrimaryKeyConstraint('bookingKeys_key', ['noteId', 'digest'])
        .execute();
    await addIndex(db, 'bookingKeys', ['userId', 'digest', 'noteId']);
};
