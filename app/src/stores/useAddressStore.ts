import type { Address } from '@pfmail/common/addresses';
import type { Page } from '@pfmail/common/api';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { loadInto } from './useOutboxStore';

interface AddressState {
    addresses: Address[];
}

interface AddressActions {
    load: () => Promise<void>;
}

export const useAddressStore = createSavedStore<AddressState & AddressActions>('addresses', (set) => ({
    addresses: [],

    load: () => loadInto<Page<Address>>('addresses', '/addresses', ({ items }) => set({ addresses: items })),
}));
registerStore(useAddressStore, { topics: ['addresses'], refresh: () => useAddressStore.getState().load() });

export function useDefaultAddress(): Address | undefined {
    return useAddressStore(({ addresses }) => addresses.find(({ isDefault }) => isDefault));
}
