import { object, string, type InferType } from 'yup';
import type { BillFacts } from './action-item-facts';
import type { ActionItem } from './action-items';
import { idSchema, type Day, type Instant } from './api';
import { instantSchema } from './fields';
import { addDays, instantOf, momentAt } from './time';

export const MAX_REMINDERS = 500;
const REMINDER_TIME = '09:00';

export interface Reminder {
    /** A bill's reminder has the id of its ActionItem. */
    id: string;
    userId: string;
    messageId: string;
    fireAt: Instant;
    source: 'bill' | 'manual';
    calendarEntryId: string | null;
    /** The payee, or the message's subject. */
    title: string;
    bill?: Pick<BillFacts, 'amount' | 'currency' | 'dueDate' | 'isCollected'>;
    /** It has fired, and the user has seen that on some device. */
    isSeen: boolean;
}

/** The body of `POST /reminders`. */
export const newReminderSchema = object({
    /** The client's id for a manual reminder, so that a repeated call makes one. */
    id: idSchema,
    messageId: idSchema.required(),
    /** Which bill, when the message holds several. */
    actionItemId: idSchema,
    source: string()
        .oneOf(['bill', 'manual'] as const)
        .required(),
    fireAt: instantSchema.when('source', {
        is: 'manual',
        then: (schema) => schema.required('A manual reminder needs fireAt'),
    }),
});
export type NewReminder = InferType<typeof newReminderSchema>;

/** 09:00 on the day before, wherever the user is now; or the moment of asking, if that was later. */
export function billReminderTime(dueDate: Day, askedAt: Instant, timeZone: string): Instant {
    const morning = momentAt(`${addDays(dueDate, -1)}T${REMINDER_TIME}`, timeZone);
    return instantOf(Math.max(morning.getTime(), Date.parse(askedAt)));
}

/** A bill's reminder is worked out from the bill, so it follows a new day, a new zone, and payment. */
export function reminderOf(item: ActionItem, userId: string, timeZone: string): Reminder | undefined {
    if (item.kind !== 'bill' || !item.remindedAt || !item.dueDate || item.outcome || item.dismissal) return undefined;
    const { id, messageId, title, amount, currency, dueDate, isCollected } = item;
    return {
        id,
        userId,
        messageId,
        fireAt: billReminderTime(dueDate, item.remindedAt, timeZone),
        source: 'bill',
        calendarEntryId: null,
        title,
        bill: { amount, currency, dueDate, isCollected },
        isSeen: item.reminderSeenFor === dueDate,
    };
}

export function hasFired(reminder: Reminder, now: number): boolean {
    return Date.parse(reminder.fireAt) <= now;
}
