import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { DetailFrame, FormFrame } from '@/components/Frames';
import { OnceLoaded } from '@/components/OnceLoaded';
import { LinkRow, SwitchRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { EmptyState } from '@/components/States';
import type { ScreenProps } from '@/routes';
import { useAddressStore } from '@/stores/useAddressStore';
import type { Address, SenderIdentity } from '@pfmail/common/addresses';
import { AddressCard } from '../components/AddressCard';
import { IdentityFields } from '../components/IdentityFields';

/** Whether the address is the default, on or off. These take effect at once. */
function Standing({ address: { id, isDefault, disabled } }: { address: Address }): ReactNode {
    const { t } = useTranslation();
    const change = useAddressStore((store) => store.change);
    if (isDefault) return <Banner icon="star" title={t('addresses.isDefault')} text={t('addresses.isDefaultDetail')} />;
    return (
        <Section>
            <SwitchRow
                icon="mail-outline"
                label={t('addresses.receive')}
                detail={t('addresses.receiveDetail')}
                value={!disabled}
                onChange={(isOn) => change(id, { disabled: !isOn })}
            />
            {!disabled && (
                <LinkRow
                    icon="star-outline"
                    label={t('addresses.makeDefault')}
                    detail={t('addresses.makeDefaultDetail')}
                    endIcon={null}
                    onPress={() => change(id, { isDefault: true })}
                />
            )}
        </Section>
    );
}

function AddressForm({ address }: { address: Address }): ReactNode {
    const { t } = useTranslation();
    const change = useAddressStore((store) => store.change);
    const { id, email, displayName, signature } = address;
    // Until something is typed, the fields follow the store, and so a change made on another device.
    const [edited, setEdited] = useState<SenderIdentity | null>(null);
    const identity = edited ?? { displayName, signature };
    const isDirty = identity.displayName !== displayName || identity.signature !== signature;
    return (
        <FormFrame
            title={t('addresses.address')}
            isDirty={isDirty}
            canSubmit={isDirty}
            submitLabel={t('common.save')}
            onSubmit={() => change(id, identity)}
        >
            <AddressCard email={email} hint={t('addresses.spellings', { tagged: email.replace('@', '+shop@') })} />
            <Standing address={address} />
            <IdentityFields email={email} identity={identity} onChange={setEdited} />
        </FormFrame>
    );
}

export function AddressScreen({ route }: ScreenProps<'Address'>): ReactNode {
    const { t } = useTranslation();
    const address = useAddressStore(({ addresses }) => addresses.find(({ id }) => id === route.params.id));
    if (address) return <AddressForm address={address} />;
    return (
        <DetailFrame title={t('addresses.address')}>
            <OnceLoaded store={useAddressStore}>
                <EmptyState icon="at-outline" title={t('addresses.missing')} />
            </OnceLoaded>
        </DetailFrame>
    );
}
