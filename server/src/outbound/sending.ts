/** Mail that the user writes. It waits as `scheduled`, dated when it leaves, and ends as sent or as a draft. */
import { readUser } from '@/accounts/users';
import { listAddresses, sendingAddress } from '@/addresses/addresses';
import { deleteMessage, findMessage, getMessage, updateMessage } from '@/messages/store';
import type { StoredMessage } from '@/messages/stored-message';
import { orNotFound, Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { sealedCollection } from '@/storage/collections';
import { cancelJob, defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';
import type { SendFailure } from '@pfmail/common/messages';
import { recipientsOf, SEND_LATER_MS, type SendRequest } from '@pfmail/common/sending';
import { SECOND_MS } from '@pfmail/common/time';
import { countRecipients } from './allowance';
import { storeOwnMail } from './queue';
import { queueTransfer } from './transfers';

/** These outlive their messages, so that a late repeat of a call sends nothing. */
const usedIds = sealedCollection<{ id: string }>('send-ids');

const recipientsOfMessage = ({ to, details }: StoredMessage): string[] => recipientsOf({ ...details, to });

export function sendMessage(mailbox: Mailbox, request: SendRequest): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { id, draftId, replyToId } = request;
        if (await usedIds.find(mailbox, id)) return;
        if (await mailbox.db.selectFrom('messages').select('id').where('id', '=', id).executeTakeFirst()) {
            throw new Refusal(409, 'id_taken', 'Each send needs a new id.');
        }
        const draft = draftId ? await findMessage(mailbox, draftId) : undefined;
        if (draft && draft.state !== 'draft') throw new Refusal(409, 'not_a_draft', 'That message is not a draft.');
        const answered = replyToId ? await findMessage(mailbox, replyToId) : undefined;
        const references = answered
            ? [...answered.details.references, answered.details.messageIdHeader].filter(Boolean)
            : draft?.details.references;
        const address = await sendingAddress(mailbox, request.addressId ?? (draft ?? answered)?.details.addressId);
        const leavesAt = await leavingTime(mailbox, request);

        await countRecipients(mailbox, leavesAt, recipientsOf(request).length);
        await storeOwnMail(mailbox, { ...request, state: 'scheduled', leavesAt, address, references });
        if (draft) await deleteMessage(mailbox, draft.id);
        await usedIds.put(mailbox, { id });
        await enqueue(mailbox, releaseJob, id, { runAt: leavesAt, subject: id });
    });
}

export function cancelSend(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const message = await getMessage(mailbox, id);
        if (message.state === 'draft') return;
        if (message.state !== 'scheduled') throw new Refusal(409, 'too_late', 'Too late: it has already been sent.');
        await cancelJob(mailbox, releaseJob, id);
        await returnToDrafts(mailbox, message);
    });
}

export const releaseJob = defineJob({
    kind: 'release',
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
    const wait = Date.parse(sendAt) - now;
    if (wait >= SEND_LATER_MS.min && wait <= SEND_LATER_MS.max) return now + wait;
    throw new Refusal(400, 'invalid', 'Choose a time between one minute and one year ahead.');
}
