import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ShortForm } from '@/components/ShortForm';
import { ask, showMenu } from '@/components/dialogs';
import { useLabelStore } from '@/stores/useLabelStore';
import { MAX_TYPED_LENGTH, type Query } from '@pfmail/common/search';

function SenderForm({ onAnswer }: { onAnswer: (sender: string) => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <ShortForm
            label={t('search.sender')}
            submitLabel={t('search.apply')}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={MAX_TYPED_LENGTH}
            onAnswer={onAnswer}
        />
    );
}

interface SearchChipsProps {
    query: Query;
    onChange: (change: Partial<Query>) => void;
}

/** A tap sets a chip, asking for its value if it needs one, and the next tap takes it off. */
export function SearchChips({ query: { from, hasAttachment, labelId }, onChange }: SearchChipsProps): ReactNode {
    const { t } = useTranslation();
    const labels = useLabelStore((store) => store.items);
    const label = labels.find(({ id }) => id === labelId);

    const askSender = async (): Promise<void> =>
        onChange({ from: await ask<string>('sheet', t('search.from'), (answer) => <SenderForm onAnswer={answer} />) });
    const askLabel = (): void =>
        showMenu(
            t('search.label'),
            labels.map(({ id, name, colour }) => ({
                icon: 'pricetag',
                iconColour: colour,
                label: name,
                onPress: () => onChange({ labelId: id }),
            })),
        );

    return (
        <View className="flex-row flex-wrap gap-x-2">
            <Chip
                icon={from ? 'close' : 'person-outline'}
                label={from ? t('search.fromSender', { sender: from }) : t('search.from')}
                isSelected={Boolean(from)}
                onPress={from ? () => onChange({ from: undefined }) : askSender}
            />
            <Chip
                icon={hasAttachment ? 'close' : 'attach'}
                label={t('search.hasAttachment')}
                isSelected={Boolean(hasAttachment)}
                onPress={() => onChange({ hasAttachment: !hasAttachment })}
            />
            {labels.length > 0 && (
                <Chip
                    icon={label ? 'close' : 'pricetag-outline'}
                    label={label ? t('search.labelNamed', { name: label.name }) : t('search.label')}
                    isSelected={Boolean(label)}
                    onPress={label ? () => onChange({ labelId: undefined }) : askLabel}
                />
            )}
        </View>
    );
}
