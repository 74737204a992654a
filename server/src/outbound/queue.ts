/** Mail in a user's name: written out, kept in their mailbox, and queued. */
import MailComposer from 'nodemailer/lib/mail-composer';
import { v7 as newId } from 'uuid';
import { arrivalOf } from '@/messages/arrival';
import { storeMessage } from '@/messages/store';
import { oneLine } from '@/reading/heading';
import { packBody, unpackBody } from '@/reading/packed-body';
import type { Mailbox } from '@/runtime/services';
import { putBlobs } from '@/storage/blobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';
import type { Address } from '@pfmail/common/addresses';
import { termsOf } from '@pfmail/common/search-terms';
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

export interface OwnMail extends Omit<ShortMail, 'to'> {
    id: string;
    state: 'sent' | 'scheduled' | 'draft';
    leavesAt: number;
    to: string[];
    cc?: string[];
    bcc?: string[];
    /** The thread's Message-IDs, ending with the one that this answers. */
    references?: string[];
    files?: { filename: string; mime: string; bytes: Buffer }[];
}

const asMailbox = (address: string): { name: string; address: string } => ({ name: '', address });

/** RFC 2046 §5.1 and §5.2.1 bar base64 from composite types, and nothing else carries any file unchanged. */
const COMPOSITE_TYPE = /^(message|multipart)\//;

function writeOut(mail: OwnMail, messageId: string, files: OwnMail['files'] = []): Promise<Buffer> {
    const { leavesAt, address, to, cc = [], references, subject, text, calendar } = mail;
    return new MailComposer({
        messageId,
        from: { name: oneLine(address.displayName), address: address.email },
        to: to.map(asMailbox),
        cc: cc.map(asMailbox),
        date: new Date(leavesAt),
        inReplyTo: references?.at(-1),
        references,
        subject: oneLine(subject),
        text,
        icalEvent: calendar ? { method: 'REPLY', content: calendar } : undefined,
        attachments: files.map(({ filename, mime, bytes }) => ({
            filename,
            contentType: COMPOSITE_TYPE.test(mime) ? 'application/octet-stream' : mime,
            content: bytes,
        })),
    })
        .compile()
        .build();
}

/** Resolves with the bytes to deliver. Bcc is kept beside them, never in them. */
export async function storeOwnMail(mailbox: Mailbox, mail: OwnMail): Promise<Buffer> {
    const { id, state, leavesAt, address, to, cc = [], bcc = [], text, files = [] } = mail;
    const messageId = `<${newId()}@${mailbox.config.mailDomain}>`;
    const hasAttachments = files.length > 0;
    const withoutFiles = await writeOut(mail, messageId);
    const raw = hasAttachments ? await writeOut(mail, messageId, files) : withoutFiles;
    // The caller's transaction is open, so this small message of our own does not queue for a reader thread.
    const reading = await (await import('@/reading/read-message')).readOwnMessage(withoutFiles);
    const origin = { id, receivedAt: leavesAt, addressId: address.id, envelope: null };
    const { message } = arrivalOf(mailbox, reading, origin);
    await putBlobs(mailbox, [{ id: rawBlobId(id), bytes: raw }]);
    // The recipients and text are kept as they were typed, since a draft must open as it was left.
    const own = { state, to, hasAttachments, isOutgoing: true, isRead: true, details: { ...message.details, cc, bcc } };
    const terms = reading.terms + termsOf(files.map((file) => file.filename));
    await storeMessage(
        mailbox,
        { ...message, ...own },
        { body: packBody({ ...unpackBody(reading.body), text }), terms },
    );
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
