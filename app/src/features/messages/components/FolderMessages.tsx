import { type ReactElement, type ReactNode } from 'react';
import { ErrorState, LoadingState } from '@/components/States';
import { useMessageStore } from '@/stores/useMessageStore';
import { useList } from '../hooks/useList';
import { MessageList } from './MessageList';

interface FolderMessagesProps {
    /** Its name in the API. */
    list: string;
    header?: ReactNode;
    empty?: ReactElement;
}

/** The mail of one list: from the cache at once, then from the server a page at a time. */
export function FolderMessages({ list, header, empty }: FolderMessagesProps): ReactNode {
    const { rows, extent, error, load } = useList(list);
    const loadMore = (): Promise<void> => useMessageStore.getState().loadMore(list);
    const unloaded = error ? <ErrorState text={error} onRetry={load} /> : <LoadingState />;
    return (
        <MessageList
            rows={rows}
            header={header}
            empty={extent ? empty : unloaded}
            loadMore={extent?.nextCursor ? loadMore : undefined}
        />
    );
}
