/** Cards for the Inbox, for a message, and one at a time. */
import { readProfile } from '@/accounts/users';
import { listBlockedSenders } from '@/junk/blocked-senders';
import type { StoredMessage } from '@/messages/stored-message';
import { orNotFound } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import type { ActionItem } from '@pfmail/common/action-items';
import { isDiscarded } from '@pfmail/common/message-lists';
import { inOrder, needsYou, presentIn, type Present } from '@pfmail/common/needs-you';
import type { Card } from './card';
import { clashFinder } from './clashes';
import { cardsOfMessage, findCard, listedCards } from './store';
import { isShown, toActionItem } from './view';

/** Enough of a series for the app to move on by itself while it is offline. */
const OCCURRENCES_SENT = 10;

export async function presentOf(mailbox: Mailbox): Promise<Present> {
    return presentIn((await readProfile(mailbox)).timeZone, mailbox.clock.now());
}

export function itemsOf(cards: Card[], present: Present): ActionItem[] {
    return cards.flatMap((card) => toActionItem(card, present) ?? []);
}

/** A meeting that was accepted still clashes after its message has gone to Trash, so `listed` holds hidden cards too. */
async function forApp(mailbox: Mailbox, cards: Card[], present: Present, listed?: Card[]): Promise<ActionItem[]> {
    const items = itemsOf(cards, present);
    if (!items.some(({ kind }) => kind === 'invitation')) return items;
    const answered = (listed ?? (await listedCards(mailbox))).filter(({ choices }) => choices.answer);
    const clashOf = clashFinder(itemsOf(answered, present));
    return items.map((item) =>
        item.kind === 'invitation'
            ? {
                  ...item,
                  clashesWith: clashOf(item),
                  laterOccurrences: item.laterOccurrences?.slice(0, OCCURRENCES_SENT),
              }
            : item,
    );
}

export async function listActionItems(mailbox: Mailbox, includesAll: boolean): Promise<ActionItem[]> {
    const [present, listed] = [await presentOf(mailbox), await listedCards(mailbox, includesAll)];
    const blocked = new Set((await listBlockedSenders(mailbox)).map(({ address }) => address.toLowerCase()));
    const shown = listed.filter(
        (card) => isShown(card) && card.notices.some(({ sender }) => !blocked.has(sender.address)),
    );
    const items = await forApp(mailbox, shown, present, listed);
    return includesAll ? inOrder(items, present) : needsYou(items, present);
}

export async function actionItemsOfMessage(
    mailbox: Mailbox,
    message: Pick<StoredMessage, 'id' | 'state' | 'isOutgoing'>,
): Promise<ActionItem[]> {
    if (message.isOutgoing || isDiscarded(message)) return [];
    const cards = await cardsOfMessage(mailbox, message.id);
    return cards.length > 0 ? forApp(mailbox, cards, await presentOf(mailbox)) : [];
}

export async function getCard(mailbox: Mailbox, id: string): Promise<{ card: Card; item: ActionItem }> {
    const card = orNotFound(await findCard(mailbox, id), 'action item');
    const [item] = await forApp(mailbox, [card], await presentOf(mailbox));
    return { card, item: orNotFound(item, 'action item') };
}
