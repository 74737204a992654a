import { useMemo } from 'react';
import { newestFirst } from '@/stores/messageLists';
import { rowOfDraft, useDraftStore } from '@/stores/useDraftStore';
import type { MessageRow } from '@pfmail/common/messages';

/** Drafts shows what this device holds in place of the server's older copy, or before there is one. */
export function useWithUnsavedDrafts(list: string, rows: MessageRow[]): MessageRow[] {
    const unsaved = useDraftStore(({ drafts }) => (list === 'draft' ? drafts : undefined));
    return useMemo(() => {
        if (!unsaved) return rows;
        return newestFirst([...rows.filter(({ id }) => !unsaved[id]), ...Object.values(unsaved).map(rowOfDraft)]);
    }, [rows, unsaved]);
}
