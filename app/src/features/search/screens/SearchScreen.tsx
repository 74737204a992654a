import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListFrame } from '@/components/Frames';
import { IconButton } from '@/components/IconButton';
import { EmptyState } from '@/components/States';
import { TextField } from '@/components/TextField';
import { WithReadingPane } from '@/features/messages/components/WithReadingPane';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { useLabelStore } from '@/stores/useLabelStore';
import { MAX_TYPED_LENGTH, writeQuery, type Query } from '@pfmail/common/search';
import { SavedResults, ServerResults } from '../components/Results';
import { SearchChips } from '../components/SearchChips';

export function SearchScreen(): ReactNode {
    const { t } = useTranslation();
    const [query, setQuery] = useState<Query>({ text: '' });
    const change = (change: Partial<Query>): void => setQuery((before) => ({ ...before, ...change }));
    // A label that is deleted meanwhile takes its chip with it.
    const labelId = useLabelStore(({ items }) => items.find(({ id }) => id === query.labelId)?.id);
    const written = writeQuery({ ...query, labelId });
    const Results = useConnectionStore((store) => store.isOnline) ? ServerResults : SavedResults;

    const clear = (
        <IconButton icon="close-circle" size={20} label={t('search.clear')} onPress={() => change({ text: '' })} />
    );
    return (
        <WithReadingPane>
            <ListFrame exit="none" title={t('mail.tabs.search')}>
                <View className="gap-1 px-4 pt-3">
                    <TextField
                        label={t('search.field')}
                        placeholder={t('search.field')}
                        isLabelHidden
                        icon="search"
                        inputMode="search"
                        autoCapitalize="none"
                        autoCorrect={false}
                        maxLength={MAX_TYPED_LENGTH}
                        end={query.text !== '' && <View className="-mr-2">{clear}</View>}
                        value={query.text}
                        onChangeText={(text) => change({ text })}
                    />
                    <SearchChips query={query} onChange={change} />
                </View>
                {written ? (
                    <Results query={written} />
                ) : (
                    <EmptyState icon="search-outline" title={t('search.prompt')} />
                )}
            </ListFrame>
        </WithReadingPane>
    );
}
