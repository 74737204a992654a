import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { TextRange } from '@pfmail/common/assistant';
import { useReview } from '../hooks/useReview';
import { SuggestionCard } from './SuggestionCard';

interface AssistantProps {
    text: string;
    /** Null when nothing is selected, and the whole draft is meant. */
    selection: TextRange | null;
    /** Buttons that share its row. */
    otherTools: ReactNode;
    onChange: (text: string) => void;
}

/** The button and its suggestions. All that it can do is change the text, when one is accepted. */
export function Assistant({ text, selection, otherTools, onChange }: AssistantProps): ReactNode {
    const { t } = useTranslation();
    const { outcome, suggestions, ask, accept, reject, close } = useReview(text, onChange);
    const hasSuggestions = (outcome === 'forDraft' || outcome === 'forSelection') && suggestions.length > 0;
    const start = (): void => {
        // The keyboard would cover the cards.
        Keyboard.dismiss();
        void ask(selection);
    };
    return (
        <View className="gap-2">
            <View className="flex-row flex-wrap gap-2">
                {otherTools}
                <Button
                    icon="sparkles-outline"
                    label={t('assistant.ask')}
                    isBusy={outcome === 'asking'}
                    onPress={start}
                />
            </View>
            <Text role="status" aria-live="polite" size="detail" weight="semibold" tone="quiet" className="px-1">
                {hasSuggestions && t(`assistant.${outcome}`, { count: suggestions.length })}
            </Text>
            {outcome === 'none' && <Banner tone="success" text={t('assistant.none')} onDismiss={close} />}
            {(outcome === 'unavailable' || outcome === 'tooLong') && (
                <Banner tone="error" text={t(`assistant.${outcome}`)} onDismiss={close} />
            )}
            {suggestions.map((suggestion) => (
                <SuggestionCard
                    key={suggestion.id}
                    draft={text}
                    suggestion={suggestion}
                    onAccept={() => accept(suggestion)}
                    onReject={() => reject(suggestion)}
                />
            ))}
        </View>
    );
}
