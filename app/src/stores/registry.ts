/** Every store that holds a mailbox's data is listed here, so that it is kept fresh and wiped on sign-out. */
import { create, type StoreApi } from 'zustand';
import type { Change, Topic } from '@pfmail/common/api';

interface Registration {
    /** Changes on these topics refresh the store. So do signing in, reconnecting and returning to the app. */
    topics?: Topic[];
    /** Gets the ids of the records that are known to have changed. */
    refresh?: (changedIds: string[]) => Promise<unknown>;
    /** Clears whatever the store keeps outside its own state and the file store. */
    onWipe?: () => Promise<unknown> | void;
}

interface Entry extends Registration {
    store: object;
    reset: () => void;
    changedIds: Set<string>;
    isStale: boolean;
    running?: Promise<void>;
}

const entries: Entry[] = [];
let wipes = 0;

/** Whether a store has been loaded since the app started, and if not, why the last try failed. */
type LoadOutcome = { isLoaded: true } | { isLoaded: false; error: unknown };

const useLoadOutcomes = create(() => new Map<object, LoadOutcome>());

/** Undefined while the first try is under way. */
export function useLoadOutcome(store: object): LoadOutcome | undefined {
    return useLoadOutcomes((outcomes) => outcomes.get(store));
}

function recordOutcome({ store }: Entry, outcome: LoadOutcome): void {
    const outcomes = useLoadOutcomes.getState();
    if (!outcomes.get(store)?.isLoaded) useLoadOutcomes.setState(new Map(outcomes).set(store, outcome), true);
}

export function registerStore<Store>(store: StoreApi<Store>, registration: Registration = {}): void {
    const reset = (): void => store.setState(store.getInitialState(), true);
    entries.push({ ...registration, store, reset, changedIds: new Set(), isStale: false });
}

async function refreshUntilFresh(entry: Entry): Promise<void> {
    while (entry.isStale) {
        const changedIds = [...entry.changedIds];
        entry.changedIds.clear();
        entry.isStale = false;
        const isSameMailbox = watchMailbox();
        let outcome: LoadOutcome = { isLoaded: true };
        // The cache stands meanwhile. The API client reports a lost connection, whose return refreshes again.
        await entry.refresh?.(changedIds).catch((error: unknown) => (outcome = { isLoaded: false, error }));
        if (isSameMailbox()) recordOutcome(entry, outcome);
    }
    entry.running = undefined;
}

/** A burst of changes costs two loads: the one under way, and one after it. */
function refresh(entry: Entry, changedId?: string): Promise<void> {
    if (changedId) entry.changedIds.add(changedId);
    entry.isStale = true;
    entry.running ??= refreshUntilFresh(entry);
    return entry.running;
}

export async function refreshTopic({ topic, id }: Change): Promise<void> {
    await Promise.all(entries.filter((entry) => entry.topics?.includes(topic)).map((entry) => refresh(entry, id)));
}

export async function refreshStores(): Promise<void> {
    await Promise.all(entries.map((entry) => refresh(entry)));
}

/** Call before a request. The function returned tells whether its answer still belongs to the mailbox in use. */
export function watchMailbox(): () => boolean {
    const wipesAtStart = wipes;
    return () => wipes === wipesAtStart;
}

export async function wipeStores(): Promise<void> {
    wipes += 1;
    useLoadOutcomes.setState(new Map(), true);
    for (const entry of entries) {
        entry.isStale = false;
        entry.reset();
    }
    await Promise.all(entries.map((entry) => entry.onWipe?.()));
}
