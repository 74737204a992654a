/** A user is a subject of an account service, with settings and a mailbox key. */
import { v7 as newId } from 'uuid';
import { announce, type Mailbox } from '@/runtime/services';
import { newMailboxKey } from '@/storage/mailbox-keys';
import { changeMailbox, type MailboxStorage, type Storage } from '@/storage/scope';
import { DEFAULT_SETTINGS, type AccountChange, type Settings, type User } from '@pfmail/common/accounts';

export interface Identity {
    issuer: string;
    subject: string;
    name: string | null;
}

export interface Profile {
    name: string | null;
    timeZone: string;
    settings: Settings;
}

const rowOf = (userId: string): string => `users/${userId}`;

/** The id of the user with this identity, who is created the first time. */
export async function userIdFor(storage: Storage, { issuer, subject, name }: Identity): Promise<string> {
    const id = newId();
    const { key, wrappedKey } = newMailboxKey(storage, id);
    const profile: Profile = { name, timeZone: 'UTC', settings: DEFAULT_SETTINGS };
    const sealed = key.sealJson(rowOf(id), profile);
    const user = await storage.db
        .insertInto('users')
        .values({
            id,
            issuer,
            accountSubject: subject,
            createdAt: storage.clock.now(),
            wrappedKey,
            storedBytes: 0,
            sealed,
        })
        .onConflict((conflict) => conflict.columns(['issuer', 'accountSubject']).doUpdateSet({ issuer }))
        .returning('id')
        .executeTakeFirstOrThrow();
    return user.id;
}

export async function readProfile({ db, userId, key }: MailboxStorage): Promise<Profile> {
    const { sealed } = await db.selectFrom('users').select('sealed').where('id', '=', userId).executeTakeFirstOrThrow();
    return key.openJson(rowOf(userId), sealed);
}

export async function readUser(mailbox: Mailbox): Promise<User> {
    const { db, userId } = mailbox;
    const user = await db
        .selectFrom('users')
        .select(['accountSubject', 'createdAt'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    const address = await db.selectFrom('addresses').select('id').where('userId', '=', userId).executeTakeFirst();
    return {
        id: userId,
        accountSubject: user.accountSubject,
        createdAt: new Date(user.createdAt).toISOString(),
        hasMailbox: address !== undefined,
        ...(await readProfile(mailbox)),
    };
}

export async function changeAccount(mailbox: Mailbox, change: AccountChange): Promise<void> {
    await changeMailbox(mailbox, async (mailbox) => {
        const before = await readProfile(mailbox);
        const profile: Profile = {
            name: before.name,
            timeZone: change.timeZone ?? before.timeZone,
            settings: { ...before.settings, ...change.settings },
        };
        await mailbox.db
            .updateTable('users')
            .set({ sealed: mailbox.key.sealJson(rowOf(mailbox.userId), profile) })
            .where('id', '=', mailbox.userId)
            .execute();
        announce(mailbox, { topic: 'account' });
    });
}
