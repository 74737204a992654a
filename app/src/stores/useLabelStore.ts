import { useShallow } from 'zustand/shallow';
import type { Label } from '@pfmail/common/organising';
import { byName, createRecordStore } from './recordStore';

export type SavedLabel = Omit<Label, 'userId'>;

export const useLabelStore = createRecordStore<SavedLabel>('labels', byName);

/** The labels that these ids name. A cached row may still hold the id of a deleted one. */
export function useLabelsAmong(ids: string[]): SavedLabel[] {
    return useLabelStore(useShallow(({ items }) => items.filter(({ id }) => ids.includes(id))));
}
