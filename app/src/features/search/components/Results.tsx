import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '@/components/States';
import { Text } from '@/components/Text';
import { MessageList } from '@/features/messages/components/MessageList';
import { useTask } from '@/hooks/useTask';
import { useMessageStore } from '@/stores/useMessageStore';
import { useSearchStore } from '@/stores/useSearchStore';
import { useSavedMatches } from '../hooks/useSavedMatches';

/** How long typing must pause before the server is asked. */
const PAUSE_MS = 150;

function NoResults(): ReactNode {
    const { t } = useTranslation();
    return <EmptyState icon="search-outline" title={t('search.noResults')} detail={t('search.noResultsDetail')} />;
}

/** The last query's rows stay until the next one's come, so the list does not flicker as the user types. */
export function ServerResults({ query }: { query: string }): ReactNode {
    const { results, search, loadMore } = useSearchStore();
    const cached = useMessageStore((store) => store.rows);
    const rows = useMemo(() => results?.ids.flatMap((id) => cached[id] ?? []) ?? [], [results, cached]);
    const { run, error } = useTask();

    const load = useCallback(() => void run(() => search(query)), [run, search, query]);
    useEffect(() => {
        const timer = setTimeout(load, PAUSE_MS);
        return () => clearTimeout(timer);
    }, [load]);
    useEffect(() => () => void search(''), [search]);

    const isAnswered = results?.query === query;
    if (error && !isAnswered) return <ErrorState text={error} onRetry={load} />;
    return (
        <MessageList
            rows={rows}
            empty={isAnswered ? <NoResults /> : <LoadingState />}
            loadMore={isAnswered && results.nextCursor ? loadMore : undefined}
        />
    );
}

export function SavedResults({ query }: { query: string }): ReactNode {
    const { t } = useTranslation();
    const { rows, isComplete } = useSavedMatches(query);
    const note = (
        <Text size="detail" tone="quiet" className="pb-3">
            {t('search.offline')}
        </Text>
    );
    return <MessageList rows={rows} header={note} empty={isComplete ? <NoResults /> : <LoadingState />} />;
}
