/** Puts scams in Junk, and remembers the senders that the user has taken out of it. */
import type { SortingStep } from '@/messages/arrival';
import type { MessageListener, StoredMessage } from '@/messages/stored-message';
import { junkReasonOf } from '@/reading/junk/verdict';
import type { Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';

const trustedSenders = sealedCollection<{ id: string }>('trusted-senders');

/** Only an authenticated sender can be trusted: anyone can write another's address. */
function trustIdOf({ key }: Mailbox, { from, details }: StoredMessage): string | undefined {
    return details.authentication?.isAligned ? key.digest('trusted-sender', from.toLowerCase()) : undefined;
}

export const sortJunk: SortingStep = async (mailbox, { message, reading, envelope }) => {
    if (!envelope?.client || message.state === 'trash') return undefined;
    const author = { name: message.fromName, address: message.from, isFromList: reading.heading.listId !== null };
    const junkReason = junkReasonOf(author, reading.authentication, mailbox.config.mailDomain);
    if (!junkReason) return undefined;
    const trustId = trustIdOf(mailbox, message);
    return trustId && (await trustedSenders.find(mailbox, trustId)) ? undefined : { state: 'junk', junkReason };
};

export const junkListener: MessageListener = {
    async onChanged(mailbox, before, after) {
        const id = before.state === after.state ? undefined : trustIdOf(mailbox, after);
        if (!id) return;
        if (after.state === 'junk') await trustedSenders.remove(mailbox, id);
        else if (before.junkReason && after.state !== 'trash') await trustedSenders.put(mailbox, { id });
    },
};
