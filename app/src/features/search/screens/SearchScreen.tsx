import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListFrame } from '@/components/Frames';
import { EmptyState } from '@/components/States';
import { TextField } from '@/components/TextField';
import { MessageList } from '@/features/messages/components/MessageList';
import { WithReadingPane } from '@/features/messages/components/WithReadingPane';
import { newestFirst } from '@/stores/messageLists';
import { useMessageStore } from '@/stores/useMessageStore';
import type { MessageRow } from '@pfmail/common/messages';

function matches(row: MessageRow, words: string[]): boolean {
    const text = [row.from, row.fromName, row.subject, row.snippet].join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
}

export function SearchScreen(): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const rows = useMessageStore((store) => store.rows);
    const results = useMemo(() => {
        const words = query.toLowerCase().match(/\S+/g);
        return words ? newestFirst(Object.values(rows).filter((row) => matches(row, words))) : [];
    }, [query, rows]);
    return (
        <WithReadingPane>
            <ListFrame exit="none" title={t('mail.tabs.search')}>
                <View className="px-4 pt-3">
                    <TextField
                        label={t('search.field')}
                        placeholder={t('search.field')}
                        isLabelHidden
                        icon="search"
                        inputMode="search"
                        autoCapitalize="none"
                        value={query}
                        onChangeText={setQuery}
                    />
                </View>
                <MessageList
                    rows={results}
                    empty={
                        <EmptyState
                            icon="search-outline"
                            title={t(query.trim() ? 'search.noResults' : 'search.prompt')}
                        />
                    }
                />
            </ListFrame>
        </WithReadingPane>
    );
}
