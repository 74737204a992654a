import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/States';
import { useDefaultAddress } from '@/stores/useAddressStore';
import { AddressCard } from './AddressCard';

/** The empty Inbox, which is the first thing seen after a claim. */
export function NoMailYet(): ReactNode {
    const { t } = useTranslation();
    const email = useDefaultAddress()?.email;
    return (
        <EmptyState icon="mail-outline" title={t('addresses.noMail')} detail={email && t('addresses.noMailDetail')}>
            {email && (
                <View className="mt-3 w-full max-w-[400px]">
                    <AddressCard email={email} />
                </View>
            )}
        </EmptyState>
    );
}
