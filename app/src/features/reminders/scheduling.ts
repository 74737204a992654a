import { deviceTimeZone } from '@/services/formatting';
import { scheduleOnly } from '@/services/notifications';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { currentReminders, useReminderStore } from '@/stores/useReminderStore';
import { hasFired, type Reminder } from '@pfmail/common/reminders';
import { notificationOf } from './wording';

export function remindersNow(): Reminder[] {
    return currentReminders(
        useReminderStore.getState().reminders,
        useActionItemStore.getState().items,
        deviceTimeZone(),
    );
}

/** Makes the device's notifications agree with the reminders that are still to fire. */
export function scheduleReminders(): Promise<void> {
    const waiting = remindersNow().filter((reminder) => !hasFired(reminder, Date.now()));
    return scheduleOnly(waiting.map(notificationOf));
}
