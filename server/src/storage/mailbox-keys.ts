/** Each mailbox has a random key of its own, stored wrapped by the operator's master key. */
import { randomBytes } from 'node:crypto';
import { extended, type MailboxIdentity, type Storage } from './scope';
import { KEY_BYTES, sealingKey, type SealingKey } from './sealing';

const rowOf = (userId: string): string => `mailbox-keys/${userId}`;

export function newMailboxKey({ masterKey }: Storage, userId: string): { key: SealingKey; wrappedKey: Buffer } {
    const secret = randomBytes(KEY_BYTES);
    return { key: sealingKey(secret), wrappedKey: masterKey.seal(rowOf(userId), secret) };
}

export function isWrappedBy(masterKey: SealingKey, userId: string, wrappedKey: Buffer): boolean {
    try {
        return masterKey.open(rowOf(userId), wrappedKey).length === KEY_BYTES;
    } catch {
        return false;
    }
}

export function rewrapKey(oldKey: SealingKey, newKey: SealingKey, userId: string, wrappedKey: Buffer): Buffer {
    return newKey.seal(rowOf(userId), oldKey.open(rowOf(userId), wrappedKey));
}

/** The same scope, for one user's mailbox. */
export async function openMailbox<Scope extends Storage>(
    scope: Scope,
    userId: string,
): Promise<Scope & MailboxIdentity> {
    let key = scope.mailboxKeys.get(userId);
    if (!key) {
        const { wrappedKey } = await scope.db
            .selectFrom('users')
            .select('wrappedKey')
            .where('id', '=', userId)
            .executeTakeFirstOrThrow();
        key = sealingKey(scope.masterKey.open(rowOf(userId), wrappedKey));
        scope.mailboxKeys.set(userId, key);
    }
    return extended(scope, { userId, key });
}
