import { sendingAddress } from '@/addresses/addresses';
import { getMessage } from '@/messages/store';
import type { MessageListener, StoredMessage } from '@/messages/stored-message';
import { queueMail } from '@/outbound/queue';
import { postForm } from '@/outside/request';
import { Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import type { Unsubscribe } from '@pfmail/common/privacy';
import { unsubscribeWaysOf } from './list-header';

/** By the id of the message from which the user unsubscribed. */
const requests = sealedCollection<{ id: string }>('unsubscribes');

/** Nothing is offered in Junk: an answer would tell a scammer that the address is read. */
export async function unsubscribeOf(mailbox: Mailbox, message: StoredMessage): Promise<Unsubscribe | null> {
    const { listUnsubscribe, allowsOneClick } = message.details;
    if (!listUnsubscribe || message.state === 'junk') return null;
    const { web, mail } = unsubscribeWaysOf(listUnsubscribe);
    if (!web && !mail) return null;
    return {
        method: allowsOneClick && web?.protocol === 'https:' ? 'one-click' : mail ? 'mail' : 'web',
        mailTo: mail?.to ?? null,
        webUrl: web?.href ?? null,
        isDone: (await requests.find(mailbox, message.id)) !== undefined,
    };
}

export async function unsubscribe(mailbox: Mailbox, id: string): Promise<void> {
    const message = await getMessage(mailbox, id);
    const offer = await unsubscribeOf(mailbox, message);
    if (offer?.isDone) return;
    const { web, mail } = unsubscribeWaysOf(message.details.listUnsubscribe ?? '');
    if (offer?.method === 'one-click' && web) {
        await postForm(mailbox, web, new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })).catch(() => {
            throw new Refusal(424, 'unsubscribe_failed', 'The sender did not accept the request.');
        });
    } else if (offer?.method === 'mail' && mail) {
        const address = await sendingAddress(mailbox, message.details.addressId);
        await queueMail(mailbox, { address, ...mail });
    } else {
        throw new Refusal(409, 'cannot_unsubscribe', 'This message offers no way for us to unsubscribe you.');
    }
    await requests.put(mailbox, { id });
    announce(mailbox, { topic: 'messages', id });
}

export const unsubscribeListener: MessageListener = { onDeleted: (mailbox, { id }) => requests.remove(mailbox, id) };
