import type { Filter } from '@pfmail/common/organising';
import { createRecordStore } from './recordStore';

export type SavedFilter = Omit<Filter, 'userId'>;

export const useFilterStore = createRecordStore<SavedFilter>('filters', (a, b) => a.order - b.order);

/** Two filters change places. All are numbered afresh, since two devices may have given the same order. */
export function swapFilters(first: number, second: number): void {
    const { items, save } = useFilterStore.getState();
    const moved = { [first]: second, [second]: first };
    for (const [index, filter] of items.entries()) {
        const order = moved[index] ?? index;
        if (filter.order !== order) save({ ...filter, order });
    }
}
