import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSessionStore } from '@/stores/useSessionStore';
import { ClaimForm } from '../components/ClaimForm';

export function AddressSetupScreen(): ReactNode {
    const { t } = useTranslation();
    const signOut = useSessionStore((store) => store.signOut);
    const welcome = (
        <View className="gap-2 pb-2 pt-8">
            <Text role="heading" size="display" weight="bold" className="text-center">
                {t('addresses.setupTitle')}
            </Text>
            <Text tone="quiet" className="text-center">
                {t('addresses.setupDetail')}
            </Text>
        </View>
    );
    const wayOut = (
        <Button variant="text" label={t('addresses.otherAccount')} onPress={signOut} className="mt-auto self-center" />
    );
    return <ClaimForm exit="none" above={welcome} below={wayOut} />;
}
