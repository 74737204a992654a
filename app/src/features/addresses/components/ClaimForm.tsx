import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFrame } from '@/components/Frames';
import type { HeaderProps } from '@/components/Header';
import { confirm } from '@/components/dialogs';
import { refusalOf } from '@/services/api';
import { useAccountStore } from '@/stores/useAccountStore';
import { useAddressStore, useDefaultAddress } from '@/stores/useAddressStore';
import { showToast } from '@/stores/useFeedbackStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { MAX_DISPLAY_NAME_LENGTH } from '@pfmail/common/addresses';
import { useAddressCheck } from '../hooks/useAddressCheck';
import { AddressPicker } from './AddressPicker';
import { AddressText } from './AddressText';
import { IdentityFields } from './IdentityFields';

function confirmSpelling(email: string): Promise<boolean> {
    return confirm({
        title: t('addresses.confirmTitle'),
        subject: (
            <View className="rounded-lg bg-accent-tint px-3 py-4">
                <AddressText email={email} size="large" className="text-center" />
            </View>
        ),
        detail: t('addresses.confirmDetail'),
        confirmLabel: t('addresses.confirmClaim'),
        cancelLabel: t('addresses.confirmBack'),
    });
}

interface ClaimFormProps extends HeaderProps {
    above?: ReactNode;
    below?: ReactNode;
}

/** Picks and claims an address, whether the first or a further one. */
export function ClaimForm({ above, below, ...header }: ClaimFormProps): ReactNode {
    const { t } = useTranslation();
    const mailDomain = useSessionStore((store) => store.health?.mailDomain ?? '');
    const accountName = useAccountStore((store) => store.user?.name);
    const knownName = useDefaultAddress()?.displayName || accountName || '';
    const [local, setLocal] = useState('');
    const [identity, setIdentity] = useState({
        displayName: knownName.slice(0, MAX_DISPLAY_NAME_LENGTH),
        signature: '',
    });
    const check = useAddressCheck(local, identity.displayName, mailDomain);
    const email = `${local}@${mailDomain}`;
    // A check that failed need not hold anyone up, since the claim itself is the real test.
    const mayClaim = check.status === 'free' || check.status === 'unknown';

    const claim = async (): Promise<boolean> => {
        try {
            await useAddressStore.getState().claim({ local, ...identity });
            return true;
        } catch (error) {
            if (refusalOf(error)?.code !== 'address_taken') throw error;
            check.markTaken();
            showToast({ text: t('addresses.lostRace') });
            return false;
        }
    };

    return (
        <FormFrame
            {...header}
            isDirty={header.exit !== 'none' && (local !== '' || identity.signature !== '')}
            submitLabel={t('addresses.claim')}
            canSubmit={mayClaim}
            confirmFirst={() => confirmSpelling(email)}
            onSubmit={claim}
        >
            {above}
            <AddressPicker local={local} mailDomain={mailDomain} check={check} onChange={setLocal} />
            <IdentityFields email={mayClaim ? email : null} identity={identity} onChange={setIdentity} />
            {below}
        </FormFrame>
    );
}
