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
    transaction?: Transaction;
}

interface Transaction {
    afterCommit: (() => void)[];
    lockedMailboxes: Set<string>;
    /** By location: the large blobs that it asked for and lacks, and those that were fetched for it. */
    lackedBlobs: Set<string>;
    fetchedBlobs: Map<string, Buffer>;
}

export interface MailboxIdentity {
    userId: string;
    key: SealingKey;
}

export type MailboxStorage = Storage & MailboxIdentity;

/** What `extended` may fill in. A scope that starts with these keeps one shape, and is many times quicker to copy. */
export const BLANKS: object = { transaction: undefined, userId: undefined, key: undefined };

export function extended<Scope extends object, Added>(scope: Scope, added: Added): Scope & Added {
    return Object.assign({ ...scope }, added);
}

/**
 * Runs `work` in one transaction, or in the one that is already open. Inside, use only the scope that it is given.
 * It never waits for the blob store: if `work` reads from there, it is rolled back, and run again with the blob at hand.
 */
export async function transact<Scope extends Storage, Result>(
    scope: Scope,
    work: (scope: Scope) => Promise<Result>,
    fetchedBlobs = new Map<string, Buffer>(),
): Promise<Result> {
    if (scope.transaction) return work(scope);
    const lackedBlobs = new Set<string>();
    const transaction: Transaction = { afterCommit: [], lockedMailboxes: new Set(), lackedBlobs, fetchedBlobs };
    let result: Result;
    try {
        result = await scope.db.transaction().execute(async (db) => {
            const result = await work(extended(scope, { db, transaction }));
            // `work` may have caught the error, and gone on without the blob.
            if (lackedBlobs.size > 0) throw blobNotAtHand();
            return result;
        });
    } catch (error) {
        if (lackedBlobs.size === 0) throw error;
        for (const location of lackedBlobs) fetchedBlobs.set(location, await scope.blobStore.read(location));
        return transact(scope, work, fetchedBlobs);
    }
    for (const action of transaction.afterCommit) action();
    return result;
}

const blobNotAtHand = (): Error => new Error('A large blob must be fetched before the transaction can go on');

export async function readFromStore({ blobStore, transaction }: Storage, location: string): Promise<Buffer> {
    if (!transaction) return blobStore.read(location);
    const fetched = transaction.fetchedBlobs.get(location);
    if (fetched) return fetched;
    transaction.lackedBlobs.add(location);
    throw blobNotAtHand();
}

/** A transaction that is the only one changing this mailbox, on either engine, so it may read and then write. */
export function changeMailbox<Scope extends MailboxStorage, Result>(
    mailbox: Scope,
    work: (mailbox: Scope) => Promise<Result>,
): Promise<Result> {
    const { engine, transaction, userId } = mailbox;
    if (transaction && (engine === 'sqlite' || transaction.lockedMailboxes.has(userId))) return work(mailbox);
    return transact(mailbox, async (mailbox) => {
        await lockMailboxes(mailbox, [mailbox.userId]);
        return work(mailbox);
    });
}

/** Inside a transaction. Every node locks mailboxes in the same order, so two never wait for each other. */
export async function lockMailboxes({ db, engine, transaction }: Storage, userIds: string[]): Promise<void> {
    // SQLite has one writer at a time already.
    if (engine === 'sqlite') return;
    for (const userId of userIds.toSorted()) {
        if (transaction?.lockedMailboxes.has(userId)) continue;
        await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
        transaction?.lockedMailboxes.add(userId);
    }
}

export function afterCommit(scope: Storage, action: () => void): void {
    if (scope.transaction) scope.transaction.afterCommit.push(action);
    else action();
}
