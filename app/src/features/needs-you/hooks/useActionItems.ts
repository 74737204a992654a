import { useShallow } from 'zustand/react/shallow';
import { useActionItemStore } from '@/stores/useActionItemStore';
import { useMessageStore } from '@/stores/useMessageStore';
import type { ActionItem } from '@pfmail/common/action-items';
import { isDiscarded } from '@pfmail/common/message-lists';
import { inOrder, type Present } from '@pfmail/common/needs-you';

/** The cached cards, in order. A message that was just snoozed or binned takes its card along, even offline. */
export function useActionItems(present: Present): ActionItem[] {
    const items = useActionItemStore((store) => store.items);
    // Only these two facts are read from the rows, so that reading or starring a message draws no card again.
    const areDiscarded = useMessageStore(
        useShallow(({ rows }) =>
            items.map(({ messageIds }) => messageIds.every((id) => rows[id] && isDiscarded(rows[id]))),
        ),
    );
    const snoozes = useMessageStore(
        useShallow(({ rows }) => items.map((item) => (rows[item.messageId] ?? item).snoozedUntil ?? undefined)),
    );
    const placed = items.flatMap((item, index) =>
        areDiscarded[index] ? [] : { ...item, snoozedUntil: snoozes[index] },
    );
    return inOrder(placed, present);
}
