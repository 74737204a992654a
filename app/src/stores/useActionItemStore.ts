import { api } from '@/services/api';
import type { ActionItem, ActionItemChange, Rsvp } from '@pfmail/common/action-items';
import type { Page } from '@pfmail/common/api';
import { registerStore, watchMailbox } from './registry';
import { createSavedStore } from './savedStore';
import { useMessageStore } from './useMessageStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface ActionItemState {
    /** The later and the handled too. `asOf` gives each its status of the moment. */
    items: ActionItem[];
}

interface ActionItemActions {
    load: () => Promise<void>;
    put: (item: ActionItem) => void;
    change: (item: ActionItem, change: ActionItemChange) => void;
    /** Never queued: an answer that went out hours later might no longer be meant. */
    answer: (id: string, rsvp: Rsvp) => Promise<void>;
}

export const useActionItemStore = createSavedStore<ActionItemState & ActionItemActions>('action-items', (set, get) => ({
    items: [],

    load: () => loadInto<Page<ActionItem>>('action-items', '/action-items?all=1', ({ items }) => set({ items })),

    put: (item) => set({ items: [...get().items.filter(({ id }) => id !== item.id), item] }),

    change: (before, change) => queueChange({ before, change }),

    answer: async (id, rsvp) => {
        const isSameMailbox = watchMailbox();
        const { data } = await api.post<ActionItem>(`/action-items/${id}/rsvp`, { rsvp });
        if (isSameMailbox()) get().put(data);
    },
}));

registerStore(useActionItemStore, {
    topics: ['action-items'],
    refresh: (changedIds) => {
        // A card from long ago is not in the list, and an open message has its own copy.
        const { opened, download } = useMessageStore.getState();
        const stale = opened.filter(({ actionItems }) => actionItems.some(({ id }) => changedIds.includes(id)));
        return Promise.all([useActionItemStore.getState().load(), ...stale.map(({ id }) => download(id))]);
    },
});

/** Sets some fields of the cached item, or of `fallback` when it is not cached. */
export function patchItem(fallback: ActionItem, fields: Partial<ActionItem>): void {
    const { items, put } = useActionItemStore.getState();
    put({ ...(items.find(({ id }) => id === fallback.id) ?? fallback), ...fields } as ActionItem);
}

const queueChange = defineQueuedAction<{ before: ActionItem; change: ActionItemChange }>({
    name: 'change-action-item',
    topics: ['action-items'],
    send: ({ before, change }) => api.patch(`/action-items/${before.id}`, change),
    apply: ({ before, change: { dismissal, ...correction } }) =>
        patchItem(
            before,
            dismissal === undefined
                ? { ...correction, isCorrected: true, previous: undefined }
                : { dismissal: dismissal ?? undefined },
        ),
    revert: ({ before }) => useActionItemStore.getState().put(before),
});
