/** The server's results for the query on screen. Their rows lie in the message cache, so changes show in them too. */
import { create } from 'zustand';
import type { Page } from '@pfmail/common/api';
import type { MessageRow } from '@pfmail/common/messages';
import { registerStore } from './registry';
import { useMessageStore } from './useMessageStore';
import { loadInto } from './useOutboxStore';

interface Results {
    query: string;
    ids: string[];
    nextCursor: string | null;
}

interface SearchState {
    /** The last one asked. An answer to any other has come too late. */
    query: string;
    results: Results | null;
}

interface SearchActions {
    search: (query: string) => Promise<void>;
    loadMore: () => Promise<void>;
}

export const useSearchStore = create<SearchState & SearchActions>((set, get) => ({
    query: '',
    results: null,

    search: async (query) => {
        set(query ? { query } : { query, results: null });
        if (!query) return;
        await loadPage(query, undefined, (page) => {
            const { results } = get();
            // Older pages stay while the first still joins up with them, so the reader keeps their place.
            const joint = results?.query === query && page.nextCursor ? results.ids.indexOf(page.ids.at(-1) ?? '') : -1;
            if (!results || joint < 0) return page;
            return { ...results, ids: [...new Set([...page.ids, ...results.ids.slice(joint + 1)])] };
        });
    },

    loadMore: async () => {
        const before = get().results;
        if (!before?.nextCursor) return;
        await loadPage(before.query, before.nextCursor, (page) => {
            const { results } = get();
            if (results?.nextCursor !== before.nextCursor) return results;
            return { ...page, ids: [...results.ids, ...page.ids] };
        });
    },
}));

registerStore(useSearchStore, {
    topics: ['messages'],
    refresh: () => useSearchStore.getState().search(useSearchStore.getState().query),
});

function loadPage(query: string, cursor: string | undefined, merge: (page: Results) => Results | null): Promise<void> {
    const request = { url: '/search', params: { q: query, cursor } };
    return loadInto<Page<MessageRow>>('messages', request, ({ items, nextCursor }) => {
        if (useSearchStore.getState().query !== query) return;
        useMessageStore.getState().putRows(items);
        useSearchStore.setState({ results: merge({ query, ids: items.map(({ id }) => id), nextCursor }) });
    });
}
