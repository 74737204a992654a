/** Shows on a message the recipients that it did not reach, whether they were refused at once or bounced later. */
import type { FollowUpStep } from '@/messages/arrival';
import { findMessage, updateMessage } from '@/messages/store';
import type { MessageListener } from '@/messages/stored-message';
import { readDeliveryReport } from '@/reading/delivery-report';
import type { Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { changeMailbox } from '@/storage/scope';
import type { SendFailure } from '@pfmail/common/messages';
import { onTheWire } from './relay';

/** What went to the relay and so may bounce, under a keyed hash of its Message-ID. */
const relayed = sealedCollection<{ id: string; messageId: string; recipients: string[] }>('relayed');

const keyOf = ({ key }: Mailbox, messageIdHeader: string): string => key.digest('relayed', messageIdHeader);

export async function noteFailures(mailbox: Mailbox, messageId: string, failures: SendFailure[]): Promise<void> {
    const message = await findMessage(mailbox, messageId);
    const known = message?.details.sendFailures ?? [];
    const added = failures.filter(({ recipient }) => !known.some((failure) => failure.recipient === recipient));
    if (added.length === 0) return;
    for (const listener of mailbox.messageListeners) await listener.onSendFailed?.(mailbox, messageId);
    if (!message) return;
    await updateMessage(mailbox, messageId, ({ details }) => ({
        isRead: false,
        details: { ...details, sendFailures: [...known, ...added] },
    }));
}

/** Called before the relay has the message, since a bounce can overtake the relay's own answer. */
export function expectBounces(mailbox: Mailbox, messageId: string, recipients: string[]): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const header = (await findMessage(mailbox, messageId))?.details.messageIdHeader;
        if (!header) return;
        const id = keyOf(mailbox, header);
        const earlier = (await relayed.find(mailbox, id))?.recipients ?? [];
        await relayed.put(mailbox, { id, messageId, recipients: [...new Set([...earlier, ...recipients])] });
    });
}

/**
 * Any server on the way may report, so a report cannot be judged by who sent it. It counts when it has the empty
 * envelope sender (RFC 3464 §2), quotes our random Message-ID, and names a recipient that we gave to the relay.
 */
export const noteBounce: FollowUpStep = async (mailbox, { reading, envelope }) => {
    const report = envelope?.mailFrom === '' ? readDeliveryReport(reading.parts) : undefined;
    const sent = report && (await relayed.find(mailbox, keyOf(mailbox, report.messageIdHeader)));
    if (!report || !sent) return;
    const failures = sent.recipients.flatMap((recipient) => {
        const wire = onTheWire(recipient)?.toLowerCase() ?? '';
        const failure = report.failures.find(({ addresses }) => addresses.includes(wire));
        return failure ? { recipient, reason: failure.reason } : [];
    });
    await noteFailures(mailbox, sent.messageId, failures);
};

export const bounceListener: MessageListener = {
    async onDeleted(mailbox, { id, details }) {
        const key = keyOf(mailbox, details.messageIdHeader);
        // A copy in the Inbox has the same Message-ID as the one in Sent.
        if ((await relayed.find(mailbox, key))?.messageId === id) await relayed.remove(mailbox, key);
    },
};
