import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { savedStorage, whenSavedElsewhere } from '@/services/savedStorage';

const restorers = new Map<string, () => Promise<void> | void>();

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
    restorers.set(name, store.persist.rehydrate);
    return store;
}

/** Reads every saved store back. The app shows nothing until this is done. */
export async function restoreStores(): Promise<void> {
    await Promise.all([...restorers.values()].map((restore) => restore()));
}

/** For a store that the server cannot give back: otherwise one tab would save over what another has added. */
export function shareBetweenTabs(name: string): void {
    whenSavedElsewhere(name, () => void restorers.get(name)?.());
}
