import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimForm } from '../components/ClaimForm';

export function AddAddressScreen(): ReactNode {
    const { t } = useTranslation();
    return <ClaimForm title={t('addresses.add')} />;
}
