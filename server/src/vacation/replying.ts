/** Answers people while the user is away, by the rules for automatic replies (RFC 3834). */
import MailComposer from 'nodemailer/lib/mail-composer';
import { readProfile } from '@/accounts/users';
import { listAddresses } from '@/addresses/addresses';
import { findRecipient } from '@/addresses/recipients';
import type { Arrival, FollowUpStep } from '@/messages/arrival';
import type { StoredMessage } from '@/messages/stored-message';
import { takeAllowance } from '@/outbound/allowance';
import { queueTransfer } from '@/outbound/transfers';
import { ROBOT_SENDERS } from '@/reading/category-words';
import { phrases, wordMatcher } from '@/reading/extraction/languages/words';
import { oneLine } from '@/reading/heading';
import type { Mailbox } from '@/runtime/services';
import type { Address } from '@pfmail/common/addresses';
import { dayIn } from '@pfmail/common/time';
import type { Vacation } from '@pfmail/common/vacation';
import { noteAnswered, readVacation, wasAnsweredLately } from './vacation';

/** Local parts that no person reads: those of §2, and the usual ones of list servers and bulk senders. */
const ROBOT_NAMES = [
    /^(mailer-daemon|postmaster|listserv|majordomo)$/i,
    /^owner-|-(owner|request)$/i,
    /\bbounces?\b/i,
    wordMatcher(phrases(ROBOT_SENDERS)),
];

export const sendVacationReply: FollowUpStep = async (mailbox, arrival) => {
    const { message, envelope } = arrival;
    // The reply goes to the envelope sender, and a bounce has none (§4).
    const to = envelope?.mailFrom;
    if (!to || !isFromPerson(arrival, to)) return;
    const vacation = await readVacation(mailbox);
    if (!vacation.enabled || !(await isAway(mailbox, vacation, message))) return;

    const address = await addressWrittenTo(mailbox, message);
    const isOwn = (await findRecipient(mailbox, to))?.userId === mailbox.userId;
    if (!address || isOwn || (await wasAnsweredLately(mailbox, to))) return;
    if (!(await takeAllowance(mailbox, mailbox.clock.now(), 1))) return;
    await noteAnswered(mailbox, to);
    const raw = await writeReply(vacation, message, { address, to, date: new Date(mailbox.clock.now()) });
    // With no envelope sender, nothing can answer the reply in its turn (§3.3).
    await queueTransfer(mailbox, raw, { mailFrom: '', pending: [to] });
};

function isFromPerson({ message, reading }: Arrival, mailFrom: string): boolean {
    if (message.state === 'junk' || message.state === 'trash') return false;
    if (message.category !== 'none' || reading.heading.isAutomatic) return false;
    // The envelope sender is forged, so a reply would go to a bystander.
    if (reading.authentication?.spf === 'fail') return false;
    const names = [mailFrom, message.from].map((email) => email.slice(0, email.lastIndexOf('@')));
    return !names.some((name) => ROBOT_NAMES.some((robot) => robot.test(name)));
}

async function isAway(mailbox: Mailbox, { start, end }: Vacation, message: StoredMessage): Promise<boolean> {
    const day = dayIn(Date.parse(message.receivedAt), (await readProfile(mailbox)).timeZone);
    return day >= (start ?? day) && day <= (end ?? day);
}

/** The address that it came to, if To or Cc names it (§2). An answer to a blind copy would give that copy away. */
async function addressWrittenTo(mailbox: Mailbox, { to, details }: StoredMessage): Promise<Address | undefined> {
    for (const email of [...to, ...details.cc]) {
        if ((await findRecipient(mailbox, email))?.addressId !== details.addressId) continue;
        return (await listAddresses(mailbox)).find(({ id }) => id === details.addressId);
    }
}

function writeReply(
    { subject, body }: Vacation,
    message: StoredMessage,
    { address, to, date }: { address: Address; to: string; date: Date },
): Promise<Buffer> {
    const { messageIdHeader, references } = message.details;
    return new MailComposer({
        from: { name: oneLine(address.displayName), address: address.email },
        to: { name: '', address: to },
        date,
        subject: oneLine(subject || `Auto: ${message.subject}`),
        ...(messageIdHeader && { inReplyTo: messageIdHeader, references: [...references, messageIdHeader] }),
        headers: { 'Auto-Submitted': 'auto-replied' },
        text: body,
    })
        .compile()
        .build();
}
