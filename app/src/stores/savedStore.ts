import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { savedStorage, whenSavedElsewhere } from '@/services/savedStorage';
import { keepUnchanged } from './keepUnchanged';

const restorers = new Map<string, () => Promise<void> | void>();

/** A middleware. A change that changes nothing is neither drawn nor saved. */
function withoutIdleChanges<Store>(initialise: StateCreator<Store>): StateCreator<Store> {
    return (set, get, api) => {
        api.setState = (change, replaces) => {
            // A wipe is always saved, since another tab may have saved what this one never held.
            if (replaces) return set(change as Store, true);
            const next = keepUnchanged(get(), { ...get(), ...(change instanceof Function ? change(get()) : change) });
            if (next !== get()) set(next, true);
        };
        return initialise(api.setState, get, api);
    };
}

/** A zustand store that outlives the app. `pick` chooses what is saved; without it, all the state is. */
export function createSavedStore<Store>(
    name: string,
    initialise: StateCreator<Store>,
    pick: (store: Store) => Partial<Store> = (store) => store,
): UseBoundStore<StoreApi<Store>> {
    const store = create<Store>()(
        persist((set, get, api) => withoutIdleChanges(initialise)(set, get, api), {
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
