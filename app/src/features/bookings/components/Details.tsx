import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';

export interface Detail {
    label: string;
    value: string | number | undefined;
    note?: string;
    was?: string;
}

export function Former({ value, className }: { value: string | undefined; className?: string }): ReactNode {
    const { t } = useTranslation();
    if (!value) return null;
    return (
        <Text size="small" tone="warning" className={className}>
            {t('bookings.was')}{' '}
            <Text size="small" tone="warning" className="line-through">
                {value}
            </Text>
        </Text>
    );
}

/** Labelled values in a row that wraps. One that is not known leaves no gap. */
export function Details({ details, size }: { details: Detail[]; size?: 'large' }): ReactNode {
    const known = details.filter(({ value }) => value);
    if (known.length === 0) return null;
    return (
        <View className="flex-row flex-wrap gap-x-6 gap-y-2">
            {known.map(({ label, value, note, was }) => (
                <View key={label} className="max-w-full">
                    <Text size="small" tone="quiet">
                        {label}
                    </Text>
                    <Text size={size} weight={size ? 'bold' : 'semibold'}>
                        {value}
                    </Text>
                    {note && (
                        <Text size="small" tone="quiet">
                            {note}
                        </Text>
                    )}
                    <Former value={was} />
                </View>
            ))}
        </View>
    );
}
