/** What every query is handed. Inside a transaction `db` is that transaction, so callers need not know which they have. */
import type { LRUCache } from 'lru-cache';
import type { BlobStore } from './blob-store';
import type { Database, Engine } from './database';
import type { SealingKey } from './sealing';

export interface Clock {
    /** Milliseconds since 1970. */
    now(): number;
}

/** Where an installation's data lies. Without a key, it can be copied but not read. */
export interface Store {
    db: Database;
    engine: Engine;
    blobStore: BlobStore;
}

export interface Storage extends Store {
    masterKey: SealingKey;
    mailboxKeys: LRUCache<string, SealingKey>;
    clock: Clock;
    /** Tells this node's workers that a job of this kind, or the `spool`, has something new. */
    wake(kind: string): void;
    transaction?: { afterCommit: (() => void)[]; lockedMailboxes: Set<string> };
}

export interface MailboxIdentity {
    userId: string;
    key: SealingKey;
}

export type MailboxStorage = Storage & MailboxIdentity;

/** Runs `work` in one transaction, or in the one that is already open. Inside, use only the scope that it is given. */
export async function transact<Scope extends Storage, Result>(
    scope: Scope,
    work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
    if (scope.transaction) return work(scope);
    const transaction: Storage['transaction'] = { afterCommit: [], lockedMailboxes: new Set() };
    const result = await scope.db.transaction().execute((db) => work({ ...scope, db, transaction }));
    for (const action of transaction.afterCommit) action();
    return result;
}

/** A transaction that is the only one changing this mailbox, on either engine, so it may read and then write. */
export function changeMailbox<Scope extends MailboxStorage, Result>(
    mailbox: Scope,
    work: (mailbox: Scope) => Promise<Result>,
): Promise<Result> {
    return transact(mailbox, async (mailbox) => {
        const { db, engine, userId, transaction } = mailbox;
        // SQLite has one writer at a time already.
        if (engine === 'postgres' && !transaction?.lockedMailboxes.has(userId)) {
            await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
            transaction?.lockedMailboxes.add(userId);
        }
        return work(mailbox);
    });
}

export function afterCommit(scope: Storage, action: () => void): void {
    if (scope.transaction) scope.transaction.afterCommit.push(action);
    else action();
}
