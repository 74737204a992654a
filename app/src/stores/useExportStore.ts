/** The mailbox's one export. It is not saved on the device, since it is of no use without a connection. */
import { create } from 'zustand';
import { api } from '@/services/api';
import type { Page } from '@pfmail/common/api';
import type { ExportFormat, ExportJob } from '@pfmail/common/exports';
import { refreshTopic, registerStore } from './registry';
import { loadInto } from './useOutboxStore';

interface ExportState {
    job?: ExportJob;
}

interface ExportActions {
    start: (format: ExportFormat) => Promise<void>;
}

export const useExportStore = create<ExportState & ExportActions>(() => ({
    start: async (format) => {
        await api.post('/exports', { format });
        // The answer says "queued", which the socket's news may already have overtaken.
        await refreshTopic({ topic: 'exports' });
    },
}));

registerStore(useExportStore, {
    topics: ['exports'],
    refresh: () =>
        loadInto<Page<ExportJob>>('exports', '/exports', ({ items }) => useExportStore.setState({ job: items[0] })),
});
