/** Passes arriving mail on as it is, so that its author's DKIM signature still holds. */
import { listAddresses } from '@/addresses/addresses';
import { findRecipient, isOurDomain } from '@/addresses/recipients';
import type { Arrival, FollowUpStep } from '@/messages/arrival';
import type { StoredMessage } from '@/messages/stored-message';
import { isDeliveryReport } from '@/reading/delivery-report';
import type { Mailbox } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { rawBlobId } from '@/storage/spool';
import { OVER_LIMIT, takeAllowance } from './allowance';
import { queueTransfer } from './transfers';

/** For a filter, before the message is stored. If the sending limit is in the way, the change returned says so. */
export async function forwardMail(mailbox: Mailbox, arrival: Arrival, to: string[]): Promise<Partial<StoredMessage>> {
    const { message, reading } = arrival;
    if (to.length === 0 || isBounce(arrival)) return {};
    const visited = reading.heading.deliveredTo.map((email) => email.toLowerCase());
    const addresses = await listAddresses(mailbox);
    if (addresses.some(({ email }) => visited.includes(email.toLowerCase()))) return {};
    // Mail for the postmaster came to none of the user's own addresses.
    const { addressId } = message.details;
    const address = addresses.find(({ id, isDefault }) => (addressId ? id === addressId : isDefault));

    const pending: string[] = [];
    for (const email of new Set(to.map((email) => email.toLowerCase()))) {
        const isOwn = (await findRecipient(mailbox, email))?.userId === mailbox.userId;
        if (!isOwn && !visited.includes(email)) pending.push(email);
    }
    if (!address || pending.length === 0) return {};
    if (!(await takeAllowance(mailbox, mailbox.clock.now(), pending.length))) {
        const sendFailures = pending.map((recipient) => ({ recipient, reason: OVER_LIMIT }));
        return { details: { ...message.details, sendFailures } };
    }
    await passOn(mailbox, arrival, address.email, pending);
    return {};
}

/** Mail for postmaster and abuse goes on to an operator whose address is elsewhere. */
export const forwardToOperator: FollowUpStep = async (mailbox, arrival) => {
    const { postmasterAddress, mailDomain } = mailbox.config;
    if (mailbox.userId !== mailbox.operatorId || !postmasterAddress || isOurDomain(mailbox, postmasterAddress)) return;
    const postmaster = `postmaster@${mailDomain}`;
    if (isBounce(arrival) || arrival.reading.heading.deliveredTo.includes(postmaster)) return;
    await passOn(mailbox, arrival, postmaster, [postmasterAddress]);
};

/** A bounce that is passed on could bounce in its turn, for ever. */
function isBounce({ envelope, reading }: Arrival): boolean {
    return !envelope?.mailFrom || isDeliveryReport(reading.parts);
}

/** The one line added shows a loop to us and to every other server on the way (RFC 9228 §4). */
async function passOn(mailbox: Mailbox, arrival: Arrival, mailFrom: string, pending: string[]): Promise<void> {
    const { message, envelope } = arrival;
    const raw = await readBlob(mailbox, rawBlobId(message.id));
    if (!raw || !envelope) return;
    const origin = { mailFrom: envelope.mailFrom, client: envelope.client };
    const marked = Buffer.concat([Buffer.from(`Delivered-To: ${mailFrom}\r\n`), raw]);
    await queueTransfer(mailbox, marked, { messageId: message.id, mailFrom, pending, origin });
}
