import { sql } from 'kysely';
import { addIndex, mailboxTable, required, type MigrationStep } from './columns';

/** While this row of `installation` is there, the messages with a later id are as format 4 left them. */
export const UPGRADED_UP_TO = 'upgradedUpTo';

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

    await sql`insert into installation (name, value) select ${sql.lit(UPGRADED_UP_TO)}, '' from users limit 1`.execute(
        db,
    );
};
