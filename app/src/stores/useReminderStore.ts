import { api, deleteOnce } from '@/services/api';
import { newId } from '@/services/ids';
import { scheduleOnly } from '@/services/notifications';
import type { ActionItem, Bill } from '@pfmail/common/action-items';
import type { Instant, Page } from '@pfmail/common/api';
import type { MessageRow } from '@pfmail/common/messages';
import { reminderOf, type Reminder } from '@pfmail/common/reminders';
import { instantOf } from '@pfmail/common/time';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { patchItem, useActionItemStore } from './useActionItemStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface ReminderState {
    /** As the server last listed them. Read them through `currentReminders`. */
    reminders: Reminder[];
}

interface ReminderActions {
    load: () => Promise<void>;
    addForBill: (bill: Bill, askedAt: Instant) => void;
    addForMessage: (message: MessageRow, fireAt: Date) => Reminder;
    markSeen: (reminder: Reminder) => void;
    cancel: (reminder: Reminder) => void;
}

export const useReminderStore = createSavedStore<ReminderState & ReminderActions>('reminders', (set) => ({
    reminders: [],

    load: () => loadInto<Page<Reminder>>('reminders', '/reminders', ({ items }) => set({ reminders: items })),

    addForBill: (bill, askedAt) => queueForBill({ bill, askedAt }),

    addForMessage: ({ id: messageId, userId, subject, fromName, from }, fireAt) => {
        const reminder: Reminder = {
            id: newId(),
            userId,
            messageId,
            fireAt: instantOf(fireAt),
            source: 'manual',
            calendarEntryId: null,
            title: subject || fromName || from,
            isSeen: false,
        };
        queueForMessage(reminder);
        return reminder;
    },

    markSeen: (reminder) => queueSeen(reminder),

    cancel: (reminder) => queueCancel({ reminder, bill: billOf(reminder) }),
}));

registerStore(useReminderStore, {
    topics: ['reminders', 'action-items'],
    refresh: () => useReminderStore.getState().load(),
    onWipe: () => scheduleOnly([]),
});

/** The unseen ones, soonest first. A cached bill speaks for its own, which so follows it even offline. */
export function currentReminders(listed: Reminder[], items: ActionItem[], timeZone: string): Reminder[] {
    const cachedIds = new Set(items.map(({ id }) => id));
    return [
        ...listed.filter(({ id }) => !cachedIds.has(id)),
        ...items.flatMap((item) => reminderOf(item, '', timeZone) ?? []),
    ]
        .filter(({ isSeen }) => !isSeen)
        .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

function billOf({ id }: Reminder): ActionItem | undefined {
    return useActionItemStore.getState().items.find((item) => item.id === id);
}

function drop({ id }: Reminder): void {
    useReminderStore.setState(({ reminders }) => ({ reminders: reminders.filter((other) => other.id !== id) }));
}

function put(reminder: Reminder): void {
    drop(reminder);
    useReminderStore.setState(({ reminders }) => ({ reminders: [...reminders, reminder] }));
}

const queueForBill = defineQueuedAction<{ bill: Bill; askedAt: Instant }>({
    name: 'remind-of-bill',
    topics: ['action-items'],
    send: ({ bill }) => api.post('/reminders', { source: 'bill', messageId: bill.messageId, actionItemId: bill.id }),
    apply: ({ bill, askedAt }) => patchItem(bill, { remindedAt: askedAt }),
    revert: ({ bill }) => patchItem(bill, { remindedAt: undefined }),
});

const queueForMessage = defineQueuedAction<Reminder>({
    name: 'remind-of-message',
    topics: ['reminders'],
    send: ({ id, messageId, fireAt }) => api.post('/companions/calendar', { id, messageId, fireAt }),
    apply: put,
    revert: drop,
});

const queueSeen = defineQueuedAction<Reminder>({
    name: 'see-reminder',
    topics: ['reminders', 'action-items'],
    send: ({ id }) => api.post(`/reminders/${id}/seen`, {}),
    apply: (reminder) => {
        const bill = billOf(reminder);
        if (bill) patchItem(bill, { reminderSeenFor: reminder.bill?.dueDate });
        drop(reminder);
    },
    revert: put,
});

const queueCancel = defineQueuedAction<{ reminder: Reminder; bill?: ActionItem }>({
    name: 'cancel-reminder',
    topics: ['reminders', 'action-items'],
    send: ({ reminder }) => deleteOnce(`/reminders/${reminder.id}`),
    apply: ({ reminder, bill }) => {
        if (bill) patchItem(bill, { remindedAt: undefined, reminderSeenFor: undefined });
        drop(reminder);
    },
    revert: ({ reminder, bill }) => (bill ? useActionItemStore.getState().put(bill) : put(reminder)),
});
