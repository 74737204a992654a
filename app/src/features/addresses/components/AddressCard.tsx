import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { copyText } from '@/components/CopyButton';
import { Text } from '@/components/Text';
import { AddressText } from './AddressText';

async function share(email: string): Promise<void> {
    try {
        await Share.share({ message: email });
    } catch (error) {
        // A browser reports a closed share sheet as an AbortError. One that has no sheet gets a copy instead.
        if ((error as Error).name !== 'AbortError') await copyText(email);
    }
}

/** One of the user's addresses, ready to hand to someone. */
export function AddressCard({ email, hint }: { email: string; hint?: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <Card className="w-full gap-3 p-4">
            <AddressText email={email} size="title" selectable className="text-center" />
            {hint && (
                <Text size="small" tone="quiet" className="text-center">
                    {hint}
                </Text>
            )}
            <ButtonRow
                buttons={[
                    {
                        icon: 'copy-outline',
                        label: t('common.copy'),
                        accessibilityLabel: t('addresses.copy'),
                        onPress: () => copyText(email),
                    },
                    {
                        icon: 'share-outline',
                        label: t('addresses.share'),
                        accessibilityLabel: t('addresses.shareLabel'),
                        onPress: () => share(email),
                    },
                ]}
            />
        </Card>
    );
}
