import { api } from '@/services/api';
import type { VacationFields } from '@pfmail/common/vacation';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { defineQueuedAction, loadInto } from './useOutboxStore';

interface VacationState {
    /** Null until it has been loaded once. */
    vacation: VacationFields | null;
}

interface VacationActions {
    load: () => Promise<void>;
    save: (vacation: VacationFields) => void;
}

export const useVacationStore = createSavedStore<VacationState & VacationActions>('vacation', (set, get) => ({
    vacation: null,
    load: () => loadInto<VacationFields>('vacation', '/vacation', (vacation) => set({ vacation })),
    save: (vacation) => queueSave({ vacation, before: get().vacation }),
}));
registerStore(useVacationStore, { topics: ['vacation'], refresh: () => useVacationStore.getState().load() });

const queueSave = defineQueuedAction<{ vacation: VacationFields; before: VacationFields | null }>({
    name: 'save-vacation',
    topics: ['vacation'],
    send: ({ vacation }) => api.put('/vacation', vacation),
    apply: ({ vacation }) => void useVacationStore.setState({ vacation }),
    revert: ({ before }) => void useVacationStore.setState({ vacation: before }),
});
