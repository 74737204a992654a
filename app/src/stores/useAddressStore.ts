import { api } from '@/services/api';
import type { Address, AddressChange, AddressClaim } from '@pfmail/common/addresses';
import type { Page } from '@pfmail/common/api';
import { registerStore, watchMailbox } from './registry';
import { createSavedStore } from './savedStore';
import { useAccountStore } from './useAccountStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface AddressState {
    addresses: Address[];
}

interface AddressActions {
    load: () => Promise<void>;
    /** Never queued: only the server can say who was first. */
    claim: (claim: AddressClaim) => Promise<void>;
    change: (id: string, change: AddressChange) => void;
}

export const useAddressStore = createSavedStore<AddressState & AddressActions>('addresses', (set, get) => ({
    addresses: [],

    load: () => loadInto<Page<Address>>('addresses', '/addresses', ({ items }) => set({ addresses: items })),

    claim: async (claim) => {
        const isSameMailbox = watchMailbox();
        const { data: address } = await api.post<Address>('/addresses', claim);
        if (!isSameMailbox()) return;
        set({ addresses: [...get().addresses.filter(({ id }) => id !== address.id), address] });
        useAccountStore.setState(({ user }) => ({ user: user && { ...user, hasMailbox: true } }));
    },

    change: (id, change) => queueChange({ id, change, before: get().addresses }),
}));
registerStore(useAddressStore, { topics: ['addresses'], refresh: () => useAddressStore.getState().load() });

const queueChange = defineQueuedAction<{ id: string; change: AddressChange; before: Address[] }>({
    name: 'change-address',
    topics: ['addresses'],
    send: ({ id, change }) => api.patch(`/addresses/${id}`, change),
    apply: ({ id, change }) =>
        useAddressStore.setState(({ addresses }) => ({
            addresses: addresses.map((address) =>
                address.id === id
                    ? { ...address, ...change }
                    : { ...address, isDefault: address.isDefault && !change.isDefault },
            ),
        })),
    revert: ({ before }) => useAddressStore.setState({ addresses: before }),
});

export function useDefaultAddress(): Address | undefined {
    return useAddressStore(({ addresses }) => addresses.find(({ isDefault }) => isDefault));
}
