/** Mail that the server writes in a user's name, such as an answer to an invitation. It is kept in Sent. */
import MailComposer from 'nodemailer/lib/mail-composer';
import { v7 as newId } from 'uuid';
import { arrivalOf } from '@/messages/arrival';
import { storeMessage } from '@/messages/store';
import type { Mailbox } from '@/runtime/services';
import { putBlobs } from '@/storage/blobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';
import type { Address } from '@pfmail/common/addresses';
import { queueTransfer } from './transfers';

export interface ShortMail {
    address: Address;
    to: string;
    subject: string;
    text: string;
    /** An iCalendar reply. Outlook heeds it only as `text/calendar; method=REPLY`. */
    calendar?: string;
}

/** Resolves with the id of the message in Sent. */
export async function queueMail(
    mailbox: Mailbox,
    { address, to, subject, text, calendar }: ShortMail,
): Promise<string> {
    const id = newId();
    const receivedAt = mailbox.clock.now();
    const raw = await new MailComposer({
        from: { name: address.displayName, address: address.email },
        to: { name: '', address: to },
        date: new Date(receivedAt),
        subject,
        text,
        icalEvent: calendar ? { method: 'REPLY', content: calendar } : undefined,
    })
        .compile()
        .build();
    // The caller's transaction is open, so this small message of our own does not queue for a reader thread.
    const reading = await (await import('@/reading/read-message')).readOwnMessage(raw);
    const { message } = arrivalOf(mailbox, reading, { id, receivedAt, addressId: address.id, envelope: null });
    await changeMailbox(mailbox, async (mailbox) => {
        await putBlobs(mailbox, [{ id: rawBlobId(id), bytes: raw }]);
        const sent = { state: 'sent', isOutgoing: true, isRead: true, hasAttachments: false } as const;
        await storeMessage(mailbox, { ...message, ...sent }, reading.body);
        await queueTransfer(mailbox, raw, { messageId: id, mailFrom: address.email, pending: [to] });
    });
    return id;
}
