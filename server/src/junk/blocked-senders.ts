import { v7 as newId } from 'uuid';
import type { SortingStep } from '@/messages/arrival';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { changeMailbox } from '@/storage/scope';
import { MAX_BLOCKED_SENDERS, type BlockedSender, type NewBlockedSender } from '@pfmail/common/privacy';

/** Kept under a keyed hash of the address, so that delivery needs one look-up. */
const blocks = sealedCollection<{ id: string; sender: BlockedSender }>('blocked-senders');

const keyOf = ({ key }: Mailbox, address: string): string => key.digest('blocked-sender', address.toLowerCase());

/** A blocked sender's cards are hidden too. */
function announceBlocks(mailbox: Mailbox): void {
    for (const topic of ['blocked-senders', 'action-items'] as const) announce(mailbox, { topic });
}

export async function listBlockedSenders(mailbox: Mailbox): Promise<BlockedSender[]> {
    return (await blocks.list(mailbox)).map(({ sender }) => sender);
}

export async function isBlocked(mailbox: Mailbox, address: string): Promise<boolean> {
    return (await blocks.find(mailbox, keyOf(mailbox, address))) !== undefined;
}

/** Blocking an address again changes nothing. */
export function blockSender(mailbox: Mailbox, { id = newId(), address }: NewBlockedSender): Promise<BlockedSender> {
    return changeMailbox(mailbox, async (mailbox) => {
        const senders = await listBlockedSenders(mailbox);
        const known = senders.find((sender) => sender.address === address || sender.id === id);
        if (known) return known;
        if (senders.length >= MAX_BLOCKED_SENDERS) {
            throw new Refusal(409, 'too_many_blocked', `At most ${MAX_BLOCKED_SENDERS} senders can be blocked.`);
        }
        const sender = { id, userId: mailbox.userId, address };
        await blocks.put(mailbox, { id: keyOf(mailbox, address), sender });
        announceBlocks(mailbox);
        return sender;
    });
}

export async function unblockSender(mailbox: Mailbox, id: string): Promise<void> {
    const block = (await blocks.list(mailbox)).find(({ sender }) => sender.id === id);
    await blocks.remove(mailbox, orNotFound(block, 'blocked sender').id);
    announceBlocks(mailbox);
}

export const trashBlocked: SortingStep = async (mailbox, { message, envelope }) =>
    envelope && (await isBlocked(mailbox, message.from)) ? { state: 'trash' } : undefined;
