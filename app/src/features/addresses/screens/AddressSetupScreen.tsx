import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFrame } from '@/components/Frames';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { api } from '@/services/api';
import { refreshTopic } from '@/stores/registry';
import { useSessionStore } from '@/stores/useSessionStore';

export function AddressSetupScreen(): ReactNode {
    const { t } = useTranslation();
    const domain = useSessionStore((store) => store.health?.mailDomain);
    const [local, setLocal] = useState('');
    const [signature, setSignature] = useState('');

    const claim = async (): Promise<void> => {
        await api.post('/addresses', { local, signature });
        await refreshTopic({ topic: 'addresses' });
    };
    return (
        <FormFrame
            exit="none"
            isDirty={false}
            submitLabel={t('addresses.claim')}
            canSubmit={local !== ''}
            onSubmit={claim}
        >
            <View className="gap-2 pb-2 pt-10">
                <Text role="heading" size="display" weight="bold" className="text-center">
                    {t('addresses.setupTitle')}
                </Text>
                <Text tone="quiet" className="text-center">
                    {t('addresses.setupTagline')}
                </Text>
            </View>
            <TextField
                label={t('addresses.address')}
                value={local}
                onChangeText={setLocal}
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                end={<Text tone="quiet">@{domain}</Text>}
            />
            <TextField
                label={t('addresses.signature')}
                isOptional
                multiline
                value={signature}
                onChangeText={setSignature}
            />
        </FormFrame>
    );
}
