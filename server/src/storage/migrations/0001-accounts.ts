import { addIndex, mailboxTable, primary, required, type MigrationStep } from './columns';

export const accounts: MigrationStep = async (db, bytes) => {
    await db.schema
        .createTable('users')
        .addColumn('id', 'text', primary)
        .addColumn('issuer', 'text', required)
        .addColumn('accountSubject', 'text', required)
        .addColumn('createdAt', 'bigint', required)
        .addColumn('wrappedKey', bytes, required)
        .addColumn('storedBytes', 'bigint', required)
        .addColumn('sealed', bytes, required)
        .addUniqueConstraint('users_account', ['issuer', 'accountSubject'])
        .execute();

    await mailboxTable(db, 'sessions')
        .addColumn('tokenHash', 'text', primary)
        .addColumn('expiresAt', 'bigint', required)
        .execute();
    await addIndex(db, 'sessions', ['userId']);

    await mailboxTable(db, 'addresses')
        .addColumn('id', 'text', primary)
        .addColumn('local', 'text', required)
        .addColumn('folded', 'text', (column) => column.notNull().unique())
        .addColumn('isDefault', 'integer', required)
        .addColumn('disabled', 'integer', required)
        .addColumn('sealed', bytes, required)
        .execute();
    await addIndex(db, 'addresses', ['userId']);
};
