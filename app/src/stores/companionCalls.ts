/** What is handed to a companion app waits in the outbox like any change, but shows nowhere in this app. */
import { api } from '@/services/api';
import type { NewTask } from '@pfmail/common/companions';
import { defineQueuedAction } from './useOutboxStore';

const UNSEEN = { topics: [], apply: (): void => {}, revert: (): void => {} };

export const queueTask = defineQueuedAction<Required<Pick<NewTask, 'id' | 'messageId'>>>({
    name: 'make-task',
    send: (task) => api.post('/companions/notes', task),
    ...UNSEEN,
});

export const queueSavingAttachments = defineQueuedAction<{ messageId: string }>({
    name: 'save-attachments',
    send: (message) => api.post('/companions/documents', message),
    ...UNSEEN,
});
