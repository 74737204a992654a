import type { Label } from '@pfmail/common/organising';
import { byName, createRecordStore } from './recordStore';

export type SavedLabel = Omit<Label, 'userId'>;

export const useLabelStore = createRecordStore<SavedLabel>('labels', byName);
