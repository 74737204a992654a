/** Any message can go in the calendar at a chosen time. That is a manual reminder and its entry, which share an id. */
import { addReminder, cancelReminder, listReminders } from '@/reminders/reminders';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { NewEntry } from '@pfmail/common/companions';
import type { Reminder } from '@pfmail/common/reminders';
import { requireCompanion } from './links';

export function addToCalendar(mailbox: Mailbox, entry: NewEntry): Promise<Reminder> {
    return changeMailbox(mailbox, async (mailbox) => {
        await requireCompanion(mailbox, 'linkCalendar');
        return addReminder(mailbox, { ...entry, source: 'manual' });
    });
}

/** A reminder does not outlive its entry. */
export function removeFromCalendar(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        await (await requireCompanion(mailbox, 'linkCalendar')).remove(mailbox, id);
        const reminder = (await listReminders(mailbox)).find(({ calendarEntryId }) => calendarEntryId === id);
        if (reminder) await cancelReminder(mailbox, reminder.id);
    });
}
