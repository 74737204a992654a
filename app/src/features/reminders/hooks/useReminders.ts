import { useActionItemStore } from '@/stores/useActionItemStore';
import { currentReminders, useReminderStore } from '@/stores/useReminderStore';
import type { Reminder } from '@pfmail/common/reminders';

export function useReminders(timeZone: string): Reminder[] {
    const listed = useReminderStore((store) => store.reminders);
    const items = useActionItemStore((store) => store.items);
    return currentReminders(listed, items, timeZone);
}
