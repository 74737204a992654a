import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { AssistantSuggestion } from '@pfmail/common/assistant';

/** Up to three whole words on either side, from the same line. */
const WORDS_BEFORE = /(?:^|\s)((?:\S+ ){0,3}\S*)$/;
const WORDS_AFTER = /^\S*(?: \S+){0,3}/;
const CONTEXT_LENGTH = 80;

interface SuggestionCardProps {
    draft: string;
    suggestion: AssistantSuggestion;
    onAccept: () => void;
    onReject: () => void;
}

export function SuggestionCard({ draft, suggestion, onAccept, onReject }: SuggestionCardProps): ReactNode {
    const { t } = useTranslation();
    const { range, original, replacement, kind } = suggestion;
    const before = WORDS_BEFORE.exec(draft.slice(Math.max(0, range.start - CONTEXT_LENGTH), range.start))?.[1];
    const after = WORDS_AFTER.exec(draft.slice(range.end, range.end + CONTEXT_LENGTH))?.[0];
    const change = t(replacement ? 'assistant.change' : 'assistant.removal', { original, replacement });
    const choice = (name: 'accept' | 'reject'): { label: string; accessibilityLabel: string } => {
        const label = t(`assistant.${name}`);
        return { label, accessibilityLabel: t('assistant.choice', { choice: label, change }) };
    };
    return (
        <Card edge="accent" className="gap-1.5 px-4 py-3">
            <Text tone="quiet">
                {before}
                <Text tone="error" className="bg-error-tint line-through">
                    {original}
                </Text>{' '}
                <Text tone="success" weight="semibold" className="bg-success-tint">
                    {replacement}
                </Text>
                {after}
            </Text>
            <View className="flex-row flex-wrap items-center gap-2">
                <Text size="small" tone="quiet" className="grow">
                    {t(`assistant.kinds.${kind}`)}
                </Text>
                <Button variant="text" {...choice('reject')} onPress={onReject} />
                <Button icon="checkmark" {...choice('accept')} onPress={onAccept} />
            </View>
        </Card>
    );
}
