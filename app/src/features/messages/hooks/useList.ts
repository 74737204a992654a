import { useCallback, useEffect, useState } from 'react';
import { useWithUnsavedDrafts } from '@/features/compose/hooks/useWithUnsavedDrafts';
import { describeError } from '@/services/api';
import type { ListExtent } from '@/stores/messageLists';
import { useHasStarted } from '@/stores/useHasStarted';
import { useListRows, useMessageStore, watchList } from '@/stores/useMessageStore';
import type { MessageRow } from '@pfmail/common/messages';

interface List {
    rows: MessageRow[];
    /** Undefined until the server has answered. */
    extent: ListExtent | undefined;
    error: string | null;
    load: () => void;
}

/** A list from the cache at once, then from the server, and kept fresh for as long as it is shown. */
export function useList(list: string): List {
    const rows = useWithUnsavedDrafts(list, useListRows(list));
    const extent = useMessageStore((store) => store.lists[list]);
    // Not useTask, whose progress would draw the whole list twice more for each load.
    const [error, setError] = useState<string | null>(null);
    const load = useCallback(() => {
        setError(null);
        useMessageStore
            .getState()
            .loadList(list)
            .catch((failure: unknown) => setError(describeError(failure)));
    }, [list]);
    const hasStarted = useHasStarted();
    useEffect(() => {
        if (hasStarted) load();
    }, [hasStarted, load]);
    useEffect(() => watchList(list), [list]);
    return { rows, extent, error, load };
}
