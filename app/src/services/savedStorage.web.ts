import { del, get, set } from 'idb-keyval';
import type { StateStorage } from 'zustand/middleware';

const otherTabs = new BroadcastChannel('saved-storage');

export const savedStorage: StateStorage = {
    getItem: async (name) => (await get<string>(name)) ?? null,
    setItem: (name, value) => set(name, value).then(() => otherTabs.postMessage(name)),
    removeItem: del,
};

export function whenSavedElsewhere(name: string, listener: () => void): void {
    otherTabs.addEventListener('message', ({ data }) => data === name && listener());
}
