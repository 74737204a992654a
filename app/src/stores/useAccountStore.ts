import { api } from '@/services/api';
import { deviceTimeZone } from '@/services/formatting';
import { DEFAULT_SETTINGS, type Settings, type User } from '@pfmail/common/accounts';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface AccountState {
    /** Outlasts an expired session, so that a new one can tell whose the cache and the outbox are. */
    user: User | null;
}

interface AccountActions {
    load: () => Promise<void>;
    changeSettings: (change: Partial<Settings>) => void;
}

export const useAccountStore = createSavedStore<AccountState & AccountActions>('account', (set, get) => ({
    user: null,

    load: async () => {
        await loadInto<User>('account', '/me', (user) => set({ user }));
        const { user } = get();
        const timeZone = deviceTimeZone();
        if (user && user.timeZone !== timeZone) await api.patch('/me', { timeZone });
    },

    changeSettings: (change) => queueSettings({ change, before: get().user?.settings ?? DEFAULT_SETTINGS }),
}));
registerStore(useAccountStore, {
    topics: ['account', 'addresses'],
    refresh: () => useAccountStore.getState().load(),
});

function showSettings(change: Partial<Settings>): void {
    useAccountStore.setState(({ user }) => ({ user: user && { ...user, settings: { ...user.settings, ...change } } }));
}

const queueSettings = defineQueuedAction<{ change: Partial<Settings>; before: Settings }>({
    name: 'change-settings',
    topics: ['account'],
    send: ({ change }) => api.patch('/me', { settings: change }),
    apply: ({ change }) => showSettings(change),
    revert: ({ before }) => showSettings(before),
});

export function useSettings(): Settings {
    return useAccountStore(({ user }) => user?.settings ?? DEFAULT_SETTINGS);
}
