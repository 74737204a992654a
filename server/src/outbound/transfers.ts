/** Mail on its way out: to our own mailboxes directly, and to the rest through the relay, until each has it or fails. */
import { v7 as newId } from 'uuid';
import { findRecipient, isOurDomain } from '@/addresses/recipients';
import { hasRoomFor } from '@/messages/quota';
import type { Mailbox } from '@/runtime/services';
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import { sealedCollection } from '@/storage/collections';
import { defineJob, enqueue } from '@/storage/jobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { changeMailbox, lockMailboxes, transact } from '@/storage/scope';
import { spoolMessage, type Envelope } from '@/storage/spool';
import type { SendFailure } from '@pfmail/common/messages';
import { expectBounces, noteFailures } from './failures';
import { handToRelay } from './relay';

export interface Transfer {
    id: string;
    /** The message on which a failure is shown. An automatic reply has none. */
    messageId?: string;
    mailFrom: string;
    /** The recipients that neither have it nor have failed. */
    pending: string[];
    /** For mail that is only passed on: how it came to us. We vouch for it no more than we could then. */
    origin?: Pick<Envelope, 'mailFrom' | 'client'>;
}

export const TRANSFERS = 'transfers';
export const transfers = sealedCollection<Transfer>(TRANSFERS);

/** A copy of its own, so that deleting the message in Sent cannot lose mail that is still going out. */
export const transferBlobId = (id: string): string => `${TRANSFERS}/${id}`;

export function queueTransfer(mailbox: Mailbox, raw: Uint8Array, transfer: Omit<Transfer, 'id'>): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const id = newId();
        await putBlobs(mailbox, [{ id: transferBlobId(id), bytes: raw }]);
        await transfers.put(mailbox, { ...transfer, id, pending: [...new Set(transfer.pending)] });
        await enqueue(mailbox, transferJob, id);
    });
}

export const transferJob = defineJob({
    kind: 'transfer',
    // About four days of tries, as RFC 5321 §4.5.4.1 advises.
    maxAttempts: 105,
    async run(mailbox: Mailbox, id: string, { isLast }) {
        try {
            await attempt(mailbox, id);
        } catch (error) {
            if (!isLast) throw error;
            const pending = (await transfers.find(mailbox, id))?.pending ?? [];
            const reason = 'It could not be handed on in four days of trying.';
            const failures = pending.map((recipient) => ({ recipient, reason }));
            await conclude(mailbox, id, [], failures);
        }
    },
});

async function attempt(mailbox: Mailbox, id: string): Promise<void> {
    const transfer = await transfers.find(mailbox, id);
    const raw = await readBlob(mailbox, transferBlobId(id));
    if (!transfer || !raw) return;

    for (const recipient of transfer.pending.filter((email) => isOurDomain(mailbox, email))) {
        await deliverLocally(mailbox, transfer, raw, recipient);
    }
    const outside = transfer.pending.filter((email) => !isOurDomain(mailbox, email));
    // Local mode may have no relay. The mail is then kept, and `pfmail outgoing` prints it.
    if (outside.length === 0 || !mailbox.config.relayUrl) return;
    if (transfer.messageId) await expectBounces(mailbox, transfer.messageId, outside);
    const handover = { raw, from: transfer.mailFrom, to: outside, isSigned: !transfer.origin?.client };
    const { accepted, refused } = await handToRelay(mailbox, handover);
    await conclude(mailbox, id, accepted, refused);
    if (accepted.length + refused.length < outside.length) throw new Error('The relay deferred a recipient');
}

function deliverLocally(
    mailbox: Mailbox,
    { id, mailFrom, origin }: Transfer,
    raw: Buffer,
    rcptTo: string,
): Promise<void> {
    return transact(mailbox, async (mailbox) => {
        const refuse = (reason: string): Promise<void> => conclude(mailbox, id, [], [{ recipient: rcptTo, reason }]);
        const recipient = await findRecipient(mailbox, rcptTo);
        if (!recipient) return refuse('There is no such mailbox.');
        const target = await openMailbox(mailbox, recipient.userId);
        await lockMailboxes(mailbox, [mailbox.userId, target.userId]);
        // It may have gone with another address of that mailbox, or through a slow node whose job was taken over.
        const pending = (await transfers.find(mailbox, id))?.pending ?? [];
        if (!pending.includes(rcptTo)) return;
        if (!(await hasRoomFor(target, raw.length))) return refuse('Their mailbox is full.');
        await spoolMessage(target, raw, { addressId: recipient.addressId, mailFrom, rcptTo, client: null, ...origin });
        await conclude(mailbox, id, await addressesOf(target, pending), []);
    });
}

async function addressesOf(target: Mailbox, emails: string[]): Promise<string[]> {
    const recipients = await Promise.all(emails.map((email) => findRecipient(target, email)));
    return emails.filter((_email, index) => recipients[index]?.userId === target.userId);
}

/** Takes recipients off the transfer, and ends it with the last of them. */
function conclude(mailbox: Mailbox, id: string, accepted: string[], refused: SendFailure[]): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const transfer = await transfers.find(mailbox, id);
        if (!transfer) return;
        if (transfer.messageId && refused.length > 0) await noteFailures(mailbox, transfer.messageId, refused);
        const done = new Set([...accepted, ...refused.map(({ recipient }) => recipient)]);
        const pending = transfer.pending.filter((recipient) => !done.has(recipient));
        if (pending.length > 0) return transfers.put(mailbox, { ...transfer, pending });
        await transfers.remove(mailbox, id);
        await deleteBlobs(mailbox, [transferBlobId(id)]);
    });
}
