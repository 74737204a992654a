/** A bill's reminder is kept on its card and worked out from it, so there is nothing to keep in step. */
import type { Card } from '@/action-items/card';
import { itemsOf, presentOf } from '@/action-items/queries';
import { cardsOfMessage, findCard, listedCards, saveCard } from '@/action-items/store';
import { orNotFound, Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { reminderOf, type NewReminder, type Reminder } from '@pfmail/common/reminders';
import { instantOf } from '@pfmail/common/time';

async function remindersOf(mailbox: Mailbox, cards: Card[]): Promise<Reminder[]> {
    const present = await presentOf(mailbox);
    const reminded = cards.filter(
        ({ choices, notices }) => choices.reminder && !notices.every(({ isMuted }) => isMuted),
    );
    return itemsOf(reminded, present).flatMap((item) => reminderOf(item, mailbox.userId, present.timeZone) ?? []);
}

export async function listBillReminders(mailbox: Mailbox): Promise<Reminder[]> {
    return remindersOf(mailbox, await listedCards(mailbox));
}

/** Asking again changes nothing. */
export async function addBillReminder(mailbox: Mailbox, { messageId, actionItemId }: NewReminder): Promise<Reminder> {
    const cards = await cardsOfMessage(mailbox, messageId);
    const isWanted = ({ id, summary }: Card): boolean => summary?.facts.kind === 'bill' && id === (actionItemId ?? id);
    const card = orNotFound(cards.find(isWanted), 'bill in that message');
    card.choices.reminder ??= { askedAt: instantOf(mailbox.clock.now()) };
    const [reminder] = await remindersOf(mailbox, [card]);
    if (!reminder) throw new Refusal(409, 'nothing_due', 'A reminder needs an unpaid bill with a due day.');
    await saveCard(mailbox, card);
    return reminder;
}

export async function markBillReminderSeen(mailbox: Mailbox, id: string): Promise<void> {
    const card = await findCard(mailbox, id);
    const [reminder] = card ? await remindersOf(mailbox, [card]) : [];
    if (!card?.choices.reminder || !reminder) return;
    card.choices.reminder.seenFor = reminder.bill?.dueDate;
    await saveCard(mailbox, card);
}

/** The bill goes back to "Needs you". False when there was no such reminder. */
export async function removeBillReminder(mailbox: Mailbox, id: string): Promise<boolean> {
    const card = await findCard(mailbox, id);
    if (!card?.choices.reminder) return false;
    await saveCard(mailbox, { ...card, choices: { ...card.choices, reminder: undefined } });
    return true;
}
