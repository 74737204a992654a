import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ErrorState, LoadingState } from '@/components/States';
import { useTask } from '@/hooks/useTask';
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
    const { t } = useTranslation();
    const { rows, extent, error, load } = useList(list);
    const more = useTask();

    const loadMore = (): void => {
        if (extent?.nextCursor && !more.isBusy) void more.run(() => useMessageStore.getState().loadMore(list));
    };

    const unloaded = error ? <ErrorState text={error} onRetry={load} /> : <LoadingState />;
    const nextPage = more.error ? (
        <Banner tone="error" text={more.error} action={{ label: t('common.retry'), onPress: loadMore }} />
    ) : (
        more.isBusy && <LoadingState />
    );
    return (
        <MessageList
            rows={rows}
            header={header}
            footer={nextPage}
            empty={extent ? empty : unloaded}
            onEndReached={loadMore}
        />
    );
}
