import type { Filter } from '@pfmail/common/organising';
import { createRecordStore } from './recordStore';

export type SavedFilter = Omit<Filter, 'userId'>;

export const useFilterStore = createRecordStore<SavedFilter>('filters', (a, b) => a.order - b.order);
