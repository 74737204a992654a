/** Drafts whose last changes the server lacks. Each keystroke is saved here, and goes to the server after a pause. */
import { t } from 'i18next';
import { api, describeError } from '@/services/api';
import type { Instant } from '@pfmail/common/api';
import type { MessageRow } from '@pfmail/common/messages';
import type { DraftRequest } from '@pfmail/common/sending';
import { SECOND_MS } from '@pfmail/common/time';
import { registerStore } from './registry';
import { createSavedStore, shareBetweenTabs } from './savedStore';
import { showNotice } from './useFeedbackStore';
import { useMessageStore } from './useMessageStore';
import { defineQueuedAction, useOutboxStore } from './useOutboxStore';
import { abandonUpload, upload, type AttachedFile } from './useUploadStore';

export interface Draft {
    /** Also its id as a message. */
    id: string;
    changedAt: Instant;
    addressId: string;
    to: string[];
    cc: string[];
    bcc: string[];
    subject: string;
    text: string;
    attachments: AttachedFile[];
    replyToId?: string;
    sendAt?: Instant;
}

const PAUSE_MS = 5 * SECOND_MS;
const SNIPPET_LENGTH = 160;

export const useDraftStore = createSavedStore<{ drafts: Record<string, Draft> }>('drafts', () => ({ drafts: {} }));
shareBetweenTabs('drafts');
registerStore(useDraftStore, { refresh: async () => saveDrafts(), onWipe: () => clearTimeout(pauseTimer) });

let pauseTimer: ReturnType<typeof setTimeout> | undefined;

export const unsavedDraft = (id: string): Draft | undefined => useDraftStore.getState().drafts[id];

export function requestOf({ addressId, to, cc, bcc, subject, text, replyToId, attachments }: Draft): DraftRequest {
    return { addressId, to, cc, bcc, subject, text, replyToId, attachmentIds: attachments.map(({ id }) => id) };
}

/** How a list shows it until the server has it. */
export function rowOfDraft({ id, changedAt, to, subject, text, attachments }: Draft): MessageRow {
    return {
        id,
        userId: '',
        threadId: id,
        folderId: null,
        state: 'draft',
        from: '',
        fromName: '',
        to,
        subject,
        snippet: text.slice(0, SNIPPET_LENGTH).replace(/\s+/g, ' ').trim(),
        receivedAt: changedAt,
        listedAt: changedAt,
        isRead: true,
        isStarred: false,
        isOutgoing: true,
        hasAttachments: attachments.length > 0,
        labelIds: [],
        category: 'none',
        junkReason: null,
        snoozedUntil: null,
    };
}

function saveAfterPause(): void {
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(saveDrafts, PAUSE_MS);
}

export function keepDraft(draft: Draft): void {
    useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
    saveAfterPause();
}

/** Drops this device's copy, unless it has been changed since it was `draft`. */
export function releaseDraft(draft: Draft): void {
    const { [draft.id]: kept, ...drafts } = useDraftStore.getState().drafts;
    if (kept?.changedAt === draft.changedAt) useDraftStore.setState({ drafts });
}

/** From this device and from the server. */
export function discardDraft(id: string): void {
    const { putRows, deleteForever } = useMessageStore.getState();
    const draft = unsavedDraft(id);
    if (draft) {
        releaseDraft(draft);
        draft.attachments.forEach(abandonUpload);
        // A first save may be on its way, so the server is told even of a draft that it has not listed.
        putRows([rowOfDraft(draft)]);
    }
    deleteForever(id);
}

export function saveDrafts(): void {
    clearTimeout(pauseTimer);
    const queued = queueSave.among(useOutboxStore.getState().calls).map(({ input }) => input);
    for (const id of Object.keys(useDraftStore.getState().drafts)) if (!queued.includes(id)) queueSave(id);
}

/** It names the draft and reads it when its turn comes, so that hours of writing offline are one call. */
const queueSave = defineQueuedAction<string, Draft | undefined>({
    name: 'save-draft',
    topics: ['messages'],
    send: async (id) => {
        const draft = unsavedDraft(id);
        if (!draft) return undefined;
        await Promise.all(draft.attachments.map(upload));
        await api.put(`/drafts/${id}`, requestOf(draft));
        // The cache must hold it before this copy goes, or it could not be opened offline.
        await useMessageStore.getState().download(id);
        return draft;
    },
    apply: () => undefined,
    revert: () => undefined,
    onSent: (saved, id) => {
        if (saved) releaseDraft(saved);
        if (unsavedDraft(id)) saveAfterPause();
    },
    onRefused: (error) => showNotice({ tone: 'warning', title: t('compose.onlyHere'), text: describeError(error) }),
});
