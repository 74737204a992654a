/** Puts every mailbox key under a new master key. The mail stays as it is sealed. */
import { sql } from 'kysely';
import { SetupError } from '@/runtime/errors';
import type { Database } from '@/storage/database';
import { isWrappedBy, rewrapKey } from '@/storage/mailbox-keys';
import type { Tables } from '@/storage/schema';
import type { Store } from '@/storage/scope';
import type { SealingKey } from '@/storage/sealing';

const PAGE_ROWS = 1000;

type UserRow = Tables['users'];

/**
 * One transaction, so an interruption leaves the old key in force. A key that is under the new one already is left
 * alone, so it is safe to run again. Resolves with how many were changed.
 */
export function rewrapMailboxKeys({ db, engine }: Store, oldKey: SealingKey, newKey: SealingKey): Promise<number> {
    return db.transaction().execute(async (db) => {
        if (engine === 'postgres') await keepNodesOut(db);
        let changed = 0;
        for await (const users of pagesOfUsers(db)) {
            const rewrapped = users.flatMap((user) => underNewKey(user, oldKey, newKey) ?? []);
            if (rewrapped.length === 0) continue;
            // An upsert gives many rows each its own value in one statement, on either engine.
            await db
                .insertInto('users')
                .values(rewrapped)
                .onConflict((conflict) =>
                    conflict.column('id').doUpdateSet((row) => ({ wrappedKey: row.ref('excluded.wrappedKey') })),
                )
                .execute();
            changed += rewrapped.length;
        }
        return changed;
    });
}

function underNewKey(user: UserRow, oldKey: SealingKey, newKey: SealingKey): UserRow | undefined {
    const { id, wrappedKey } = user;
    if (isWrappedBy(oldKey, id, wrappedKey)) return { ...user, wrappedKey: rewrapKey(oldKey, newKey, id, wrappedKey) };
    if (isWrappedBy(newKey, id, wrappedKey)) return undefined;
    throw new SetupError(`Neither master key opens the mailbox ${id}. Nothing was changed.`);
}

/**
 * A node with the old key would wrap new mailboxes with it. A running node always has a connection, and one that
 * starts now waits for the lock and then finds its key wrong. On SQLite, the folder's lock does the same.
 */
async function keepNodesOut(db: Database): Promise<void> {
    await sql`lock table users in exclusive mode`.execute(db);
    const others = await sql`
        select pid from pg_stat_activity
        where datname = current_database()
            and application_name = current_setting('application_name')
            and pid <> pg_backend_pid()`.execute(db);
    if (others.rows.length > 0)
        throw new SetupError('The database is in use by another pfmail. Stop every node first.');
}

async function* pagesOfUsers(db: Database): AsyncGenerator<UserRow[]> {
    const users = db.selectFrom('users').selectAll().orderBy('id').limit(PAGE_ROWS);
    for (let after: string | undefined = ''; after !== undefined;) {
        const page: UserRow[] = await users.where('id', '>', after).execute();
        yield page;
        after = page.at(-1)?.id;
    }
}
