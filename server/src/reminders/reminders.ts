/** Reminders of bills, and of any message at a chosen time. Each device notifies from this list. */
import { v7 as newId } from 'uuid';
import { linkedCompanion, linkToMessage } from '@/companions/links';
import { getMessage } from '@/messages/store';
import type { MessageListener } from '@/messages/stored-message';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { changeMailbox } from '@/storage/scope';
import { hasFired, MAX_REMINDERS, type NewReminder, type Reminder } from '@pfmail/common/reminders';
import { HOUR_MS, instantOf } from '@pfmail/common/time';
import { addBillReminder, listBillReminders, markBillReminderSeen, removeBillReminder } from './bill-reminders';

/** A device whose clock is a little ahead shows a reminder before the server thinks it due. */
const CLOCK_SKEW_MS = HOUR_MS;

const manualReminders = sealedCollection<Reminder>('reminders');

function changeReminders<Result>(mailbox: Mailbox, work: (mailbox: Mailbox) => Promise<Result>): Promise<Result> {
    return changeMailbox(mailbox, async (mailbox) => {
        announce(mailbox, { topic: 'reminders' });
        return work(mailbox);
    });
}

/** Those that wait, and those that have fired and were not seen yet; the soonest first. */
export async function listReminders(mailbox: Mailbox): Promise<Reminder[]> {
    const all = [...(await listBillReminders(mailbox)), ...(await manualReminders.list(mailbox))];
    return all.filter(({ isSeen }) => !isSeen).sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

async function addManualReminder(
    mailbox: Mailbox,
    { id = newId(), messageId, fireAt = '' }: NewReminder,
): Promise<Reminder> {
    const waiting = await manualReminders.list(mailbox);
    const repeated = waiting.find((reminder) => reminder.id === id);
    if (repeated) return repeated;
    if (Number.isNaN(Date.parse(fireAt)))
        throw new Refusal(400, 'invalid', 'fireAt must be a date and time that exists.');
    if (waiting.length >= MAX_REMINDERS)
        throw new Refusal(409, 'too_many_reminders', `You can have up to ${MAX_REMINDERS} reminders.`);

    const { subject, fromName, from } = await getMessage(mailbox, messageId);
    const calendar = await linkedCompanion(mailbox, 'linkCalendar');
    const reminder: Reminder = {
        id,
        userId: mailbox.userId,
        messageId,
        fireAt: instantOf(Date.parse(fireAt)),
        source: 'manual',
        calendarEntryId: calendar ? id : null,
        title: subject || fromName || from,
        isSeen: false,
    };
    await manualReminders.put(mailbox, reminder);
    await calendar?.put(mailbox, {
        id,
        title: reminder.title,
        start: reminder.fireAt,
        messageId,
        link: linkToMessage(mailbox, messageId),
    });
    return reminder;
}

export function addReminder(mailbox: Mailbox, request: NewReminder): Promise<Reminder> {
    const add = request.source === 'bill' ? addBillReminder : addManualReminder;
    return changeReminders(mailbox, (mailbox) => add(mailbox, request));
}

/** A manual reminder has then done its work and is forgotten. Its calendar entry stays. */
export function markReminderSeen(mailbox: Mailbox, id: string): Promise<void> {
    return changeReminders(mailbox, async (mailbox) => {
        const reminder = (await listReminders(mailbox)).find((each) => each.id === id);
        // Another device may have seen it first, and a bill may have been given a later day meanwhile.
        if (!reminder || !hasFired(reminder, mailbox.clock.now() + CLOCK_SKEW_MS)) return;
        await (reminder.source === 'bill' ? markBillReminderSeen : manualReminders.remove)(mailbox, id);
    });
}

export function cancelReminder(mailbox: Mailbox, id: string): Promise<void> {
    return changeReminders(mailbox, async (mailbox) => {
        if (await removeBillReminder(mailbox, id)) return;
        const { calendarEntryId } = orNotFound(await manualReminders.find(mailbox, id), 'reminder');
        await manualReminders.remove(mailbox, id);
        if (calendarEntryId) await (await linkedCompanion(mailbox, 'linkCalendar'))?.remove(mailbox, calendarEntryId);
    });
}

export const reminderListener: MessageListener = {
    async onDeleted(mailbox, message) {
        for (const { id, messageId } of await manualReminders.list(mailbox)) {
            if (messageId === message.id) await cancelReminder(mailbox, id);
        }
    },
};
