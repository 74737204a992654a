import { del, get, set } from 'idb-keyval';
import type { StateStorage } from 'zustand/middleware';

export const savedStorage: StateStorage = {
    getItem: async (name) => (await get<string>(name)) ?? null,
    setItem: set,
    removeItem: del,
};
