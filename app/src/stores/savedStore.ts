import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { savedStorage } from '@/services/savedStorage';

const restorers: (() => Promise<void> | void)[] = [];

/** A zustand store that outlives the app. `pick` chooses what is saved; without it, all the state is. */
export function createSavedStore<Store>(
    name: string,
    initialise: StateCreator<Store>,
    pick: (store: Store) => Partial<Store> = (store) => store,
): UseBoundStore<StoreApi<Store>> {
    const store = create<Store>()(
        persist((set, get, api) => initialise(set, get, api), {
            name,
            storage: createJSONStorage(() => savedStorage),
            partialize: pick,
            skipHydration: true,
        }),
    );
    restorers.push(store.persist.rehydrate);
    return store;
}

/** Reads every saved store back. The app shows nothing until this is done. */
export async function restoreStores(): Promise<void> {
    await Promise.all(restorers.map((restore) => restore()));
}
