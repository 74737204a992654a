import { t } from 'i18next';
import { dueOf } from '@/features/needs-you/wording';
import { dayOf, formatMoney, joined } from '@/services/formatting';
import type { LocalNotification } from '@/services/localNotification';
import type { Day } from '@pfmail/common/api';
import type { Reminder } from '@pfmail/common/reminders';

/** What a reminder says under its title, when it is read on `day`. */
export function detailOf({ bill }: Reminder, day: Day): string {
    return bill
        ? joined(bill.amount && formatMoney(bill.amount, bill.currency), dueOf(bill, day))
        : t('reminders.aboutMessage');
}

export function notificationOf(reminder: Reminder): LocalNotification {
    const { id, title, messageId, fireAt, source } = reminder;
    return {
        id,
        title,
        messageId,
        body: detailOf(reminder, dayOf(fireAt)),
        at: new Date(fireAt),
        followsWallClock: source === 'bill',
    };
}
