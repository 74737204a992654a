/** Mail that the user writes. It waits as `scheduled`, dated when it leaves, and ends as sent or as a draft. */
import { readUser } from '@/accounts/users';
import { listAddresses, sendingAddress } from '@/addresses/addresses';
import { findMessage, updateMessage } from '@/messages/store';
import type { StoredMessage } from '@/messages/stored-message';
import { orNotFound, Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { sealedCollection } from '@/storage/collections';
import { cancelJob, defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';
import type { SendFailure } from '@pfmail/common/messages';
import { recipientsOf, sendLaterRange, type SendRequest } from '@pfmail/common/sending';
import { SECOND_MS } from '@pfmail/common/time';
import { countRecipients } from './allowance';
import { originOf, storeLetter } from './letters';
import { queueTransfer } from './transfers';

/** These outlive their messages, so that a late repeat of a call sends nothing. */
const usedIds = sealedCollection<{ id: string }>('send-ids');

const recipientsOfMessage = ({ to, details }: StoredMessage): string[] => recipientsOf({ ...details, to });

export function sendMessage(mailbox: Mailbox, request: SendRequest): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { id } = request;
        if (await usedIds.find(mailbox, id)) {
            if (await findMessage(mailbox, id)) return;
            throw new Refusal(409, 'id_used', 'That send was cancelled, or its message has since been removed.');
        }
        const origin = await originOf(mailbox, request.draftId, request.replyToId);
        const address = await sendingAddress(mailbox, request.addressId ?? origin.addressId);
        const leavesAt = await leavingTime(mailbox, request);

        await countRecipients(mailbox, leavesAt, recipientsOf(request).length);
        await storeLetter(mailbox, origin, { ...request, state: 'scheduled', leavesAt, address });
        await usedIds.put(mailbox, { id });
        await enqueue(mailbox, releaseJob, id, { runAt: leavesAt, subject: id });
    });
}

/** An Undo can overtake its Send, so an id that is not known yet is used up, and that send is refused when it comes. */
export function cancelSend(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const message = await findMessage(mailbox, id);
        if (!message) return usedIds.put(mailbox, { id });
        if (message.state === 'draft') return;
        if (message.state !== 'scheduled' || mailbox.clock.now() >= Date.parse(message.receivedAt)) {
            throw new Refusal(409, 'too_late', 'Too late: it has already been sent.');
        }
        await cancelJob(mailbox, releaseJob, id);
        await returnToDrafts(mailbox, message);
    });
}

export const releaseJob = defineJob({
    kind: 'release',
    // Past its time a message can no longer be cancelled, so giving up would strand it.
    maxAttempts: Infinity,
    run: (mailbox: Mailbox, id: string) =>
        changeMailbox(mailbox, async (mailbox) => {
            const message = await findMessage(mailbox, id);
            if (message?.state !== 'scheduled') return;
            const pending = recipientsOfMessage(message);
            const address = (await listAddresses(mailbox)).find(({ id }) => id === message.details.addressId);
            if (!address || address.disabled) {
                const failures = pending.map((recipient) => ({ recipient, reason: `${message.from} is turned off.` }));
                return returnToDrafts(mailbox, message, failures);
            }
            const raw = orNotFound(await readBlob(mailbox, rawBlobId(id)), 'message');
            await updateMessage(mailbox, id, () => ({ state: 'sent' }));
            await queueTransfer(mailbox, raw, { messageId: id, mailFrom: address.email, pending });
        }),
});

async function returnToDrafts(mailbox: Mailbox, message: StoredMessage, sendFailures?: SendFailure[]): Promise<void> {
    const now = new Date(mailbox.clock.now()).toISOString();
    await countRecipients(mailbox, Date.parse(message.receivedAt), -recipientsOfMessage(message).length);
    await updateMessage(mailbox, message.id, ({ details }) => ({
        state: 'draft',
        receivedAt: now,
        listedAt: now,
        isRead: !sendFailures,
        details: { ...details, sendFailures },
    }));
}

async function leavingTime(mailbox: Mailbox, { sendAt, undoSeconds }: SendRequest): Promise<number> {
    const now = mailbox.clock.now();
    if (!sendAt) return now + (undoSeconds ?? (await readUser(mailbox)).settings.undoSeconds) * SECOND_MS;
    const leavesAt = Date.parse(sendAt);
    const { earliest, latest } = sendLaterRange(now);
    if (leavesAt >= earliest && leavesAt <= latest) return leavesAt;
    const code = leavesAt < earliest ? 'too_soon' : 'too_far';
    throw new Refusal(400, code, 'Choose a time between one minute and one year ahead.');
}
