import { api } from '@/services/api';
import { removeAllFiles } from '@/services/fileStore';
import { deviceTimeZone } from '@/services/formatting';
import { writeToken } from '@/services/tokenStorage';
import type { Session, SignInRequest } from '@pfmail/common/accounts';
import type { Health } from '@pfmail/common/api';
import { wipeStores } from './registry';
import { createSavedStore } from './savedStore';
import { useAccountStore } from './useAccountStore';

interface SessionState {
    token: string | null;
    /** What the server last said of itself: its mode and mail domain. */
    health: Health | null;
}

interface SessionActions {
    restore: (savedToken: string | null) => void;
    loadHealth: () => Promise<void>;
    signIn: (grant: Omit<SignInRequest, 'timeZone'>) => Promise<void>;
    /** After a 401. The cache and the outbox stay, for the same account's return. */
    expire: () => void;
    /** Drops whatever is still in the outbox, so flush it or ask first. */
    signOut: () => Promise<void>;
}

async function wipeMailbox(): Promise<void> {
    await wipeStores();
    await removeAllFiles();
}

export const useSessionStore = createSavedStore<SessionState & SessionActions>(
    'session',
    (set) => ({
        token: null,
        health: null,

        // A keychain outlives a reinstall, so a token counts only beside the account that it was saved with.
        restore: (savedToken) => set({ token: useAccountStore.getState().user ? savedToken : null }),

        loadHealth: async () => set({ health: (await api.get<Health>('/health')).data }),

        signIn: async (grant) => {
            const { data } = await api.post<Session>('/auth/session', { ...grant, timeZone: deviceTimeZone() });
            if (data.user.id !== useAccountStore.getState().user?.id) await wipeMailbox();
            await writeToken(data.token);
            useAccountStore.setState({ user: data.user });
            set({ token: data.token });
        },

        expire: () => {
            set({ token: null });
            void writeToken(null);
        },

        signOut: async () => {
            // Offline, the device forgets the token all the same, and the server's copy runs out by itself.
            await api.delete('/auth/session').catch(() => undefined);
            set({ token: null });
            await Promise.all([wipeMailbox(), writeToken(null)]);
        },
    }),
    ({ health }) => ({ health }),
);
