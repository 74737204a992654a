import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { api, deleteOnce, statusOf } from '@/services/api';
import { readText, removeFile, writeFile } from '@/services/fileStore';
import type { MessagePage } from '@pfmail/common/message-lists';
import { placementAfter, type Message, type MessageChange, type MessageRow } from '@pfmail/common/messages';
import { byId, extentOf, newestFirst, rowOf, rowsOfList, withPage, type ListExtent, type Rows } from './messageLists';
import { registerStore, watchMailbox } from './registry';
import { createSavedStore } from './savedStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

const MAX_SAVED_ROWS = 1000;
const MAX_SAVED_BODIES = 300;
const MAX_OPEN_BODIES = 10;
/** This many of the Inbox's newest messages can be read offline without having been opened. */
const BODIES_AHEAD = 15;

interface MessageState {
    rows: Rows;
    /** The lists on screen that have been loaded, by their names in the API. */
    lists: Record<string, ListExtent>;
    /** Whole messages, the last opened first. Their rows may be newer: read them through `useMessage`. */
    opened: Message[];
    /** Whose bodies are in the file store, the last loaded first. */
    savedBodyIds: string[];
}

interface MessageActions {
    loadList: (list: string) => Promise<void>;
    loadMore: (list: string) => Promise<void>;
    /** Shows the saved copy if there is one, then the server's. */
    open: (id: string) => Promise<void>;
    /** Saves a whole message for reading offline, without opening it. */
    download: (id: string) => Promise<void>;
    /** Caches rows that came another way, such as search results or a queued send. */
    putRows: (rows: MessageRow[]) => void;
    /** Drops a message from this device only. */
    forget: (id: string) => void;
    change: (id: string, change: MessageChange) => void;
    deleteForever: (id: string) => void;
}

export const bodyFile = (id: string): string => `bodies/${id}`;
/** The HTML with its pictures inside it, which is kept for an upcoming booking. */
export const embeddedBodyFile = (id: string): string => `embedded-bodies/${id}`;
const without = <Item extends { id: string }>(items: Item[], id: string): Item[] =>
    items.filter((item) => item.id !== id);

export const useMessageStore = createSavedStore<MessageState & MessageActions>(
    'messages',
    (set, get) => ({
        rows: {},
        lists: {},
        opened: [],
        savedBodyIds: [],

        loadList: (list) =>
            loadInto<MessagePage>('messages', { url: '/messages', params: { folder: list } }, (page) => {
                const { rows, lists } = get();
                const last = page.items.at(-1);
                // Older pages stay while the first still joins up with them, so the reader keeps their place.
                const known = page.nextCursor && last && rows[last.id] ? lists[list] : undefined;
                showPage(list, page, withPage(rows, list, page), known ?? extentOf(page));
            }),

        loadMore: async (list) => {
            const previous = get().lists[list];
            if (!previous?.nextCursor) return;
            const request = { url: '/messages', params: { folder: list, cursor: previous.nextCursor } };
            await loadInto<MessagePage>('messages', request, (page) => {
                const { rows, lists } = get();
                if (lists[list]?.nextCursor !== previous.nextCursor) return;
                showPage(list, page, withPage(rows, list, page, previous), extentOf(page));
            });
        },

        open: async (id) => {
            const isSameMailbox = watchMailbox();
            const saved = isOpen(id) ? null : await readText(bodyFile(id));
            // A copy in memory needs this too: the signal may have gone since it was loaded.
            const html = await readText(embeddedBodyFile(id));
            const known = saved ? (JSON.parse(saved) as Message) : get().opened.find((opened) => opened.id === id);
            if (known && isSameMailbox()) showOpened({ ...known, ...(html && { bodyHtmlSanitised: html }) });
            await loadMessage(id, true);
        },

        download: (id) => loadMessage(id, false),

        putRows: (rows) => set({ rows: { ...get().rows, ...byId(rows.map(rowOf)) } }),

        forget: (id) => {
            const { [id]: forgotten, ...rows } = get().rows;
            const savedBodyIds = get().savedBodyIds.filter((other) => other !== id);
            set({ rows, savedBodyIds, opened: without(get().opened, id) });
            void removeFile(bodyFile(id));
        },

        change: (id, change) => {
            const before = get().rows[id];
            if (before) queueChange({ before, change });
        },

        deleteForever: (id) => {
            const before = get().rows[id];
            if (before) queueDeletion(before);
        },
    }),
    ({ rows, savedBodyIds }) => ({
        rows: byId(newestFirst(Object.values(rows)).slice(0, MAX_SAVED_ROWS)),
        savedBodyIds,
    }),
);

const messages = useMessageStore.getState;
const isOpen = (id: string): boolean => messages().opened.some((message) => message.id === id);
/** The lists on screen, once for each screen that shows them. */
const watchedLists: string[] = [];
let downloadingAhead: Promise<void> | undefined;

registerStore(useMessageStore, {
    topics: ['messages'],
    refresh: async (changedIds) => {
        const { rows, loadList, download } = messages();
        const lists = watchedLists.length > 0 ? [...new Set(watchedLists)] : ['inbox'];
        await Promise.allSettled([...lists.map(loadList), ...changedIds.filter((id) => rows[id]).map(download)]);
        downloadingAhead ??= downloadAhead()
            .catch(() => undefined)
            .finally(() => (downloadingAhead = undefined));
    },
});

/** Keeps a list fresh until the function returned is called. */
export function watchList(list: string): () => void {
    watchedLists.push(list);
    return () => {
        watchedLists.splice(watchedLists.indexOf(list), 1);
        if (watchedLists.includes(list)) return;
        // Its pages are about to go stale, so it starts from the first when it is next shown.
        const { [list]: stale, ...lists } = messages().lists;
        useMessageStore.setState({ lists });
    };
}

/** A group's size is kept as what has not been loaded, so that it follows the changes made to its rows, even offline. */
function showPage(list: string, { total }: MessagePage, rows: Rows, extent: ListExtent): void {
    const unloaded = total && extent.nextCursor ? Math.max(0, total - rowsOfList(rows, list, extent).length) : 0;
    useMessageStore.setState(({ lists }) => ({ rows, lists: { ...lists, [list]: { ...extent, unloaded } } }));
}

/** One at a time and in the background, so that it never holds up a list. */
async function downloadAhead(): Promise<void> {
    for (let count = 0; count < BODIES_AHEAD; count += 1) {
        const { rows, savedBodyIds, download } = messages();
        const newest = rowsOfList(rows, 'inbox').slice(0, BODIES_AHEAD);
        const missing = newest.find(({ id }) => !savedBodyIds.includes(id));
        if (!missing) return;
        await download(missing.id);
    }
}

function showOpened(message: Message): void {
    useMessageStore.setState(({ opened, rows }) => ({
        opened: [message, ...without(opened, message.id)].slice(0, MAX_OPEN_BODIES),
        rows: rows[message.id] ? rows : { ...rows, [message.id]: rowOf(message) },
    }));
}

function saveBody(message: Message): void {
    const ids = [message.id, ...messages().savedBodyIds.filter((id) => id !== message.id)];
    useMessageStore.setState({ savedBodyIds: ids.slice(0, MAX_SAVED_BODIES) });
    // A full disk costs only the offline copy.
    void Promise.allSettled([
        writeFile(bodyFile(message.id), JSON.stringify(message)),
        ...ids.slice(MAX_SAVED_BODIES).map((id) => removeFile(bodyFile(id))),
    ]);
}

async function loadMessage(id: string, isOpening: boolean): Promise<void> {
    try {
        await loadInto<Message>('messages', `/messages/${encodeURIComponent(id)}`, (message) => {
            messages().putRows([message]);
            if (isOpening || isOpen(id)) showOpened(message);
            saveBody(message);
        });
    } catch (error) {
        if (statusOf(error) === 404 && messages().rows[id]) messages().forget(id);
        throw error;
    }
}

const queueChange = defineQueuedAction<{ before: MessageRow; change: MessageChange }>({
    name: 'change-message',
    topics: ['messages'],
    send: ({ before, change }) => api.patch(`/messages/${before.id}`, change),
    apply: ({ before, change }) => {
        const cached = messages().rows[before.id];
        const row = cached ?? before;
        const { isRead = row.isRead, isStarred = row.isStarred, labelIds = row.labelIds } = change;
        const after = { ...row, isRead, isStarred, labelIds, ...placementAfter(row, change) };
        // Every waiting change is shown again after each call that is sent, and each write saves the whole cache.
        if (!shallow(cached, after)) messages().putRows([after]);
    },
    revert: ({ before }) => messages().putRows([before]),
});

const queueDeletion = defineQueuedAction<MessageRow>({
    name: 'delete-message',
    topics: ['messages'],
    send: ({ id }) => deleteOnce(`/messages/${id}`),
    apply: ({ id }) => messages().forget(id),
    revert: (row) => messages().putRows([row]),
});

/** The cached rows of a list, newest first. */
export function useListRows(list: string): MessageRow[] {
    const rows = useMessageStore((store) => store.rows);
    const extent = useMessageStore((store) => store.lists[list]);
    return useMemo(() => rowsOfList(rows, list, extent), [rows, list, extent]);
}

/** A whole message with the user's latest changes, once `open` has found it. */
export function useMessage(id: string): Message | undefined {
    const row = useMessageStore((store) => store.rows[id]);
    const message = useMessageStore((store) => store.opened.find((opened) => opened.id === id));
    return useMemo(() => message && { ...message, ...row }, [message, row]);
}
