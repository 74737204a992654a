import { isOurDomain } from '@/addresses/recipients';
import type { FollowUpStep } from '@/messages/arrival';
import { readBlob } from '@/storage/blobs';
import { rawBlobId } from '@/storage/spool';
import { queueTransfer } from './transfers';

/** Mail for postmaster and abuse goes on, unchanged, to an operator whose address is elsewhere. */
export const forwardToOperator: FollowUpStep = async (mailbox, { message, envelope }) => {
    const { postmasterAddress, mailDomain } = mailbox.config;
    if (mailbox.userId !== mailbox.operatorId || !postmasterAddress || isOurDomain(mailbox, postmasterAddress)) return;
    // Passing on a bounce could loop.
    if (!envelope?.mailFrom) return;
    const raw = await readBlob(mailbox, rawBlobId(message.id));
    const transfer = { messageId: message.id, mailFrom: `postmaster@${mailDomain}`, pending: [postmasterAddress] };
    if (raw) await queueTransfer(mailbox, raw, transfer);
};
