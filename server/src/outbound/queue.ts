/** Mail in a user's name: written out, kept in their mailbox, and queued. */
import MailComposer from 'nodemailer/lib/mail-composer';
import { v7 as newId } from 'uuid';
import { arrivalOf } from '@/messages/arrival';
import { storeMessage } from '@/messages/store';
import { oneLine } from '@/reading/heading';
import type { Mailbox } from '@/runtime/services';
import { putBlobs } from '@/storage/blobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';
import type { Address } from '@pfmail/common/addresses';
import { countRecipients } from './allowance';
import { queueTransfer } from './transfers';

export interface ShortMail {
    address: Address;
    to: string;
    subject: string;
    text: string;
    /** An iCalendar reply. Outlook heeds it only as `text/calendar; method=REPLY`. */
    calendar?: string;
}

interface OwnMail extends Omit<ShortMail, 'to'> {
    id: string;
    state: 'sent' | 'scheduled';
    leavesAt: number;
    to: string[];
    cc?: string[];
    bcc?: string[];
    /** The thread's Message-IDs, ending with the one that this answers. */
    references?: string[];
}

const asMailbox = (address: string): { name: string; address: string } => ({ name: '', address });

/** Resolves with the bytes to deliver. Bcc is kept beside them, never in them. */
export async function storeOwnMail(mailbox: Mailbox, mail: OwnMail): Promise<Buffer> {
    const { id, state, leavesAt, address, to, cc = [], bcc = [], references, subject, text, calendar } = mail;
    const raw = await new MailComposer({
        from: { name: oneLine(address.displayName), address: address.email },
        to: to.map(asMailbox),
        cc: cc.map(asMailbox),
        date: new Date(leavesAt),
        inReplyTo: references?.at(-1),
        references,
        subject: oneLine(subject),
        text,
        icalEvent: calendar ? { method: 'REPLY', content: calendar } : undefined,
    })
        .compile()
        .build();
    // The caller's transaction is open, so this small message of our own does not queue for a reader thread.
    const reading = await (await import('@/reading/read-message')).readOwnMessage(raw);
    const origin = { id, receivedAt: leavesAt, addressId: address.id, envelope: null };
    const { message } = arrivalOf(mailbox, reading, origin);
    await putBlobs(mailbox, [{ id: rawBlobId(id), bytes: raw }]);
    const own = { state, isOutgoing: true, isRead: true, hasAttachments: false, details: { ...message.details, bcc } };
    await storeMessage(mailbox, { ...message, ...own }, reading.body);
    return raw;
}

/** Sends at once, as for an answer to an invitation. Resolves with the id of the message in Sent. */
export function queueMail(mailbox: Mailbox, { to, ...mail }: ShortMail): Promise<string> {
    return changeMailbox(mailbox, async (mailbox) => {
        const id = newId();
        const leavesAt = mailbox.clock.now();
        await countRecipients(mailbox, leavesAt, 1);
        const raw = await storeOwnMail(mailbox, { ...mail, id, state: 'sent', leavesAt, to: [to] });
        await queueTransfer(mailbox, raw, { messageId: id, mailFrom: mail.address.email, pending: [to] });
        return id;
    });
}
