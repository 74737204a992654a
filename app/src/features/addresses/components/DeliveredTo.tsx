import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAddressStore } from '@/stores/useAddressStore';
import type { Message } from '@pfmail/common/messages';

/** Which of several addresses a message came to. Its To line cannot tell: it may name a list, or nobody. */
export function DeliveredTo({ message }: { message: Message }): ReactNode {
    const { t } = useTranslation();
    const addresses = useAddressStore((store) => store.addresses);
    const email = addresses.find(({ id }) => id === message.addressId)?.email;
    if (!email || addresses.length < 2 || message.isOutgoing) return null;
    return (
        <View className="-mt-2 mb-3 flex-row items-center gap-1">
            <Icon name="at" size={16} tone="quiet" />
            <Text size="small" tone="quiet" className="min-w-0 flex-1">
                {t('addresses.deliveredTo', { email })}
            </Text>
        </View>
    );
}
