/** How mail reaches the cards: when it is delivered or read again, moved, and deleted. */
import { listAddresses } from '@/addresses/addresses';
import { findRecipient, isOurDomain } from '@/addresses/recipients';
import type { Arrival, FollowUpStep } from '@/messages/arrival';
import type { MessageListener } from '@/messages/stored-message';
import type { Findings } from '@/reading/extraction/findings';
import type { Mailbox } from '@/runtime/services';
import { isMutedIn, provenanceOf } from '@/senders/provenance';
import { senderOf } from '@/senders/sender';
import { isDiscarded } from '@pfmail/common/message-lists';
import type { Card } from './card';
import { isFirstFrom, rememberSender } from './known-senders';
import { isUpdate, type News, type Notice } from './merging/notice';
import { isFollowUp } from './merging/same-bill';
import { replaceNotices } from './regrouping';
import { cardsOfMessage } from './store';

const MAX_NOTICES_A_MESSAGE = 20;
const MAX_ATTENDEES_LOOKED_UP = 50;

function noticesOf(messageId: string, cards: Card[]): Notice[] {
    return cards.flatMap(({ notices }) => notices).filter((notice) => notice.messageId === messageId);
}

function newsIn({ actionItems, updates }: Findings): News[] {
    const changes = updates.flatMap((update): News | [] => {
        if (update.kind === 'invitation' || update.kind === 'bill') return update;
        if (update.kind !== 'parcel') return [];
        const { status, ...facts } = update;
        return status === 'shipped' || status === 'delayed' ? { ...facts, progress: status } : { ...facts, status };
    });
    return [...actionItems, ...changes].slice(0, MAX_NOTICES_A_MESSAGE);
}

/** Whichever of the user's addresses is invited, or else the one that the message came to. */
async function recipientOf(mailbox: Mailbox, { message }: Arrival, attendees: string[]): Promise<Notice['recipient']> {
    const addresses = await listAddresses(mailbox);
    const deliveredTo =
        addresses.find(({ id }) => id === message.details.addressId) ?? addresses.find(({ isDefault }) => isDefault);
    const invited = [];
    for (const address of attendees.filter((each) => isOurDomain(mailbox, each)).slice(0, MAX_ATTENDEES_LOOKED_UP)) {
        const found = await findRecipient(mailbox, address);
        if (found?.userId === mailbox.userId) invited.push({ addressId: found.addressId, address });
    }
    const fallback = { addressId: deliveredTo?.id ?? null, address: deliveredTo?.email ?? '' };
    return invited.find(({ addressId }) => addressId === deliveredTo?.id) ?? invited[0] ?? fallback;
}

/** Safe to repeat: a message's notices replace those that it gave before. */
export const noteActionItems: FollowUpStep = async (mailbox, arrival) => {
    const { message, reading, sender, envelope } = arrival;
    const allNews = message.isOutgoing ? [] : newsIn(reading.findings);
    if (sender.isAuthenticated && !isDiscarded(message)) await rememberSender(mailbox, sender, message.id);
    // Only mail that is read again can be in a card already.
    const cards = envelope ? [] : await cardsOfMessage(mailbox, message.id);
    if (allNews.length === 0 && cards.length === 0) return;

    const shared = {
        ...provenanceOf(arrival, noticesOf(message.id, cards)[0]),
        messageId: message.id,
        isFirstFromSender: await isFirstFrom(mailbox, sender, message.id),
        isFollowUp: isFollowUp(message.subject),
        state: message.state,
        snoozedUntil: message.snoozedUntil,
    };
    const notices: Notice[] = [];
    for (const news of allNews) {
        const id = `${message.id} ${news.kind} ${notices.filter((notice) => notice.news.kind === news.kind).length}`;
        if (news.kind === 'invitation' && !isUpdate(news)) {
            const { attendees = [], ...facts } = news;
            notices.push({ ...shared, id, news: facts, recipient: await recipientOf(mailbox, arrival, attendees) });
        } else {
            notices.push({ ...shared, id, news });
        }
    }
    await replaceNotices(mailbox, { messageId: message.id, cards, notices });
};

export const actionItemListener: MessageListener = {
    async onChanged(mailbox, before, { id, state, snoozedUntil, isOutgoing, to }) {
        if (state === before.state && snoozedUntil === before.snoozedUntil) return;
        if (isOutgoing) {
            const recipients = state === 'sent' ? to : [];
            for (const from of recipients)
                await rememberSender(mailbox, senderOf({ from, fromName: '' }, true, mailbox.config.mailDomain), id);
            return;
        }
        const cards = await cardsOfMessage(mailbox, id);
        const notices = noticesOf(id, cards).map((notice) => ({
            ...notice,
            state,
            snoozedUntil,
            isMuted: isMutedIn(state, notice.isMuted),
        }));
        if (notices.length > 0) await replaceNotices(mailbox, { messageId: id, cards, notices });
    },

    async onDeleted(mailbox, { id }) {
        const cards = await cardsOfMessage(mailbox, id);
        if (cards.length > 0) await replaceNotices(mailbox, { messageId: id, cards, notices: [], isDeleted: true });
    },
};
