import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { DetailFrame } from '@/components/Frames';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/routes';
import { clauses } from '@/services/formatting';
import { useAddressStore } from '@/stores/useAddressStore';
import type { Address } from '@pfmail/common/addresses';
import { MAX_ADDRESSES } from '@pfmail/common/limits';
import { AddressText } from '../components/AddressText';

function AddressRow({ address, onPress }: { address: Address; onPress: () => void }): ReactNode {
    const { t } = useTranslation();
    const { email, displayName, isDefault, disabled } = address;
    const standing = (isDefault && t('addresses.default')) || (disabled && t('addresses.off'));
    return (
        <Pressable
            role="button"
            aria-label={clauses(email, displayName, standing)}
            onPress={onPress}
            className="min-h-16 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
        >
            <View className="min-w-0 flex-1">
                <AddressText email={email} tone={disabled ? 'quiet' : 'ink'} />
                {displayName !== '' && (
                    <Text size="small" tone="quiet" numberOfLines={1}>
                        {displayName}
                    </Text>
                )}
            </View>
            {standing && <Pill label={standing} tone={isDefault ? 'accent' : 'quiet'} />}
            <Icon name="chevron-forward" size={18} tone="outline" />
        </Pressable>
    );
}

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactNode {
    const { t } = useTranslation();
    const addresses = useAddressStore((store) => store.addresses);
    const isFull = addresses.length >= MAX_ADDRESSES;
    const tally = t(isFull ? 'addresses.full' : 'addresses.tally', { used: addresses.length, max: MAX_ADDRESSES });
    const add = (): void => navigation.navigate('AddAddress');
    return (
        <DetailFrame
            title={t('addresses.title')}
            footer={!isFull && <Button variant="filled" icon="add" label={t('addresses.add')} onPress={add} />}
        >
            <Section footer={tally}>
                {addresses.map((address) => (
                    <AddressRow
                        key={address.id}
                        address={address}
                        onPress={() => navigation.navigate('Address', { id: address.id })}
                    />
                ))}
            </Section>
        </DetailFrame>
    );
}
