import type { Page } from '@pfmail/common/api';
import type { Correspondent } from '@pfmail/common/sending';
import { registerStore } from './registry';
import { createSavedStore } from './savedStore';
import { loadInto } from './useOutboxStore';

interface CorrespondentState {
    /** The likeliest first. They are matched here, so that completion works offline and no keystroke is sent. */
    correspondents: Correspondent[];
}

interface CorrespondentActions {
    load: () => Promise<void>;
}

export const useCorrespondentStore = createSavedStore<CorrespondentState & CorrespondentActions>(
    'correspondents',
    (set) => ({
        correspondents: [],
        load: () =>
            loadInto<Page<Correspondent>>('messages', '/correspondents', ({ items }) => set({ correspondents: items })),
    }),
);
registerStore(useCorrespondentStore);
