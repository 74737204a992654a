import { useActionItemStore } from '@/stores/useActionItemStore';
import { useMessageStore } from '@/stores/useMessageStore';
import type { ActionItem } from '@pfmail/common/action-items';
import { isDiscarded } from '@pfmail/common/message-lists';
import { inOrder, type Present } from '@pfmail/common/needs-you';

/** The cached cards, in order. A message that was just snoozed or binned takes its card along, even offline. */
export function useActionItems(present: Present): ActionItem[] {
    const items = useActionItemStore((store) => store.items);
    const rows = useMessageStore((store) => store.rows);
    const placed = items
        .filter(({ messageIds }) => !messageIds.every((id) => rows[id] && isDiscarded(rows[id])))
        .map((item) => {
            const row = rows[item.messageId];
            return row ? { ...item, snoozedUntil: row.snoozedUntil ?? undefined } : item;
        });
    return inOrder(placed, present);
}
