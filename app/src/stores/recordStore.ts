/** A store of small records that the user adds, edits and deletes. Every change goes through the outbox. */
import type { StoreApi, UseBoundStore } from 'zustand';
import { api, deleteOnce } from '@/services/api';
import type { Page, Topic } from '@pfmail/common/api';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface RecordStore<Item> {
    /** In their order. */
    items: Item[];
    /** Adds the item, or replaces the one with its id. */
    save: (item: Item) => void;
    remove: (item: Item) => void;
}

/** The topic is also the records' path in the API. */
export function createRecordStore<Item extends { id: string }>(
    topic: Topic,
    compare: (a: Item, b: Item) => number,
): UseBoundStore<StoreApi<RecordStore<Item>>> {
    const store = createSavedStore<RecordStore<Item>>(topic, (_set, get) => ({
        items: [],
        save: (item) => queueSaving({ item, before: get().items.find(({ id }) => id === item.id) }),
        remove: (item) => queueRemoval(item),
    }));
    const showAll = (items: Item[]): void => store.setState({ items: items.sort(compare) });
    const otherThan = (item: Item): Item[] => store.getState().items.filter(({ id }) => id !== item.id);
    const show = (item: Item): void => showAll([...otherThan(item), item]);
    const hide = (item: Item): void => showAll(otherThan(item));

    const queueSaving = defineQueuedAction<{ item: Item; before?: Item }>({
        name: `save-${topic}`,
        topics: [topic],
        send: ({ item, before }) => (before ? api.patch(`/${topic}/${item.id}`, item) : api.post(`/${topic}`, item)),
        apply: ({ item }) => show(item),
        revert: ({ item, before }) => (before ? show(before) : hide(item)),
    });
    const queueRemoval = defineQueuedAction<Item>({
        name: `remove-${topic}`,
        topics: [topic],
        send: ({ id }) => deleteOnce(`/${topic}/${id}`),
        apply: hide,
        revert: show,
    });

    registerStore(store, {
        topics: [topic],
        refresh: () => loadInto<Page<Item>>(topic, `/${topic}`, ({ items }) => showAll(items)),
    });
    return store;
}

export function byName(a: { name: string }, b: { name: string }): number {
    return a.name.localeCompare(b.name);
}
