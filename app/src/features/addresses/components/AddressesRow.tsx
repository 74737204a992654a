import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Rows';
import { useDefaultAddress } from '@/stores/useAddressStore';

/** The way in from Settings. */
export function AddressesRow(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <LinkRow
            icon="at-outline"
            label={t('addresses.settingsRow')}
            detail={useDefaultAddress()?.email}
            onPress={() => navigation.navigate('Addresses')}
        />
    );
}
