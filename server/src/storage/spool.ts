/**
 * Mail that is accepted and not yet delivered. Delivery deletes the row in its own transaction, so two nodes that both
 * work on a message still deliver it once; `nodeId` only spares them the double work.
 */
import { v7 as newId } from 'uuid';
import { SECOND_MS } from '@pfmail/common/time';
import { blobSizes, putBlobs } from './blobs';
import { retryDelay } from './job-lane';
import { prepared } from './prepared';
import type { Tables } from './schema';
import { afterCommit, changeMailbox, type MailboxStorage, type Storage } from './scope';
import type { SpoolLane } from './tables/storage';

const HOLD_MS = 30 * SECOND_MS;
const MAX_SMALL_BYTES = 1024 * 1024;

export const SPOOL = 'spool';

export interface Envelope {
    /** Which of the mailbox's addresses it came to. */
    addressId: string | null;
    /** Empty for a bounce. */
    mailFrom: string;
    rcptTo: string;
    /** The SMTP client, which SPF needs. Mail from one of our own mailboxes has none. */
    client: { ip: string; helo: string } | null;
}

export interface SpoolEntry {
    /** Also the id of the message that it becomes. */
    id: string;
    userId: string;
    receivedAt: number;
    attempts: number;
    sealed: Buffer;
}

/** The raw bytes are written once, at acceptance, and stay as the message's original. */
export const rawBlobId = (messageId: string): string => `${messageId}/raw`;

const rowOf = (id: string): string => `spool/${id}`;

const insertEntry = prepared((db, row: Tables['spool']) => db.insertInto('spool').values(row));
const deleteEntry = prepared((db, { id }: { id: string }) => db.deleteFrom('spool').where('id', '=', id));

export function laneBySize(raw: Uint8Array): Exclude<SpoolLane, 'slow-mail'> {
    return raw.length > MAX_SMALL_BYTES ? 'large-mail' : 'small-mail';
}

export async function spoolMessage(
    mailbox: MailboxStorage & { nodeId: string },
    raw: Uint8Array,
    envelope: Envelope,
    id = newId(),
): Promise<void> {
    const { userId, nodeId, key, clock } = mailbox;
    const receivedAt = clock.now();
    const heldUntil = receivedAt + HOLD_MS;
    const lane = laneBySize(raw);
    const sealed = key.sealJson(rowOf(id), envelope);
    await changeMailbox(mailbox, async (mailbox) => {
        await putBlobs(mailbox, [{ id: rawBlobId(id), bytes: raw }]);
        await insertEntry(mailbox, { id, userId, receivedAt, nodeId, heldUntil, lane, attempts: 0, sealed });
        afterCommit(mailbox, () => mailbox.wake(lane));
    });
}

/** Also true once it is delivered. */
export async function wasSpooled(mailbox: MailboxStorage, id: string): Promise<boolean> {
    return (await blobSizes(mailbox, [rawBlobId(id)])).size > 0;
}

export function envelopeOf({ key }: MailboxStorage, entry: SpoolEntry): Envelope {
    return key.openJson(rowOf(entry.id), entry.sealed);
}

export function oldestSpooled({ db }: Storage, nodeId: string, lane: SpoolLane, count: number): Promise<SpoolEntry[]> {
    return db
        .selectFrom('spool')
        .selectAll()
        .where('nodeId', '=', nodeId)
        .where('lane', '=', lane)
        .orderBy('id')
        .limit(count)
        .execute();
}

/** Takes over mail that is due for another try, or that its node has held too long. At start-up, all that is held. */
export async function takeOverSpooled({ db, clock }: Storage, nodeId: string, isStarting: boolean): Promise<void> {
    const now = clock.now();
    const abandoned = db
        .selectFrom('spool')
        .select('id')
        .where('heldUntil', '<=', isStarting ? now + HOLD_MS : now)
        .where((row) => row.or([row('nodeId', 'is', null), row('nodeId', '!=', nodeId)]));
    // Looking first spares an idle server a write every second.
    if (!(await abandoned.limit(1).executeTakeFirst())) return;
    await db
        .updateTable('spool')
        .set({ nodeId, heldUntil: now + HOLD_MS })
        .where('id', 'in', abandoned)
        .execute();
}

export async function postponeSpooled({ db, clock }: Storage, entry: SpoolEntry): Promise<void> {
    const attempts = entry.attempts + 1;
    await db
        .updateTable('spool')
        .set({ nodeId: null, attempts, heldUntil: clock.now() + retryDelay(attempts) })
        .where('id', '=', entry.id)
        .execute();
}

export async function moveToSlowLane({ db, wake }: Storage, id: string): Promise<void> {
    await db.updateTable('spool').set({ lane: 'slow-mail' }).where('id', '=', id).execute();
    wake('slow-mail');
}

/** False when another node has delivered it already. */
export async function removeSpooled(storage: Storage, id: string): Promise<boolean> {
    return Boolean((await deleteEntry(storage, { id })).numAffectedRows);
}
