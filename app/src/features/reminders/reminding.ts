/** Setting and cancelling reminders. One is saved first, whatever the device then says about notifications. */
import { t } from 'i18next';
import { deviceTimeZone, formatMoment } from '@/services/formatting';
import { askToNotify, notifyNow, openNotificationSettings } from '@/services/notifications';
import { showNotice, showToast } from '@/stores/useFeedbackStore';
import { useReminderStore } from '@/stores/useReminderStore';
import type { Bill } from '@pfmail/common/action-items';
import type { MessageRow } from '@pfmail/common/messages';
import { hasFired, reminderOf, type Reminder } from '@pfmail/common/reminders';
import { instantOf } from '@pfmail/common/time';
import { scheduleReminders } from './scheduling';
import { notificationOf } from './wording';

async function confirm(reminder: Reminder): Promise<void> {
    const isDue = hasFired(reminder, Date.now());
    showToast({
        text: isDue ? t('reminders.firesNow') : t('reminders.setFor', { moment: formatMoment(reminder.fireAt) }),
        action: { label: t('common.undo'), onPress: () => useReminderStore.getState().cancel(reminder) },
    });
    if (await askToNotify().catch(() => false)) {
        // iOS refuses to schedule until it has the permission.
        await (isDue ? notifyNow(notificationOf(reminder)) : scheduleReminders());
        return;
    }
    showNotice({
        tone: 'warning',
        title: t('reminders.deniedTitle'),
        text: t('reminders.denied'),
        action: openNotificationSettings && { label: t('reminders.settings'), onPress: openNotificationSettings },
    });
}

export function remindOfBill(bill: Bill): void {
    const remindedAt = instantOf(Date.now());
    const reminder = reminderOf({ ...bill, remindedAt }, '', deviceTimeZone());
    if (!reminder) return;
    useReminderStore.getState().addForBill(bill, remindedAt);
    void confirm(reminder);
}

/** With the calendar link on, the server also makes a calendar entry that links back to the message. */
export function remindOfMessage(message: MessageRow, fireAt: Date): void {
    void confirm(useReminderStore.getState().addForMessage(message, fireAt));
}

export function cancelReminder(reminder: Reminder): void {
    useReminderStore.getState().cancel(reminder);
    showToast({ text: t('reminders.cancelled') });
}
