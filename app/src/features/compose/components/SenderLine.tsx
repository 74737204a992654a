import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showMenu } from '@/components/dialogs';
import { useAddressStore } from '@/stores/useAddressStore';
import type { Address } from '@pfmail/common/addresses';
import { HeaderLine } from './HeaderLine';

interface SenderLineProps {
    sender: Address | undefined;
    onChoose: (address: Address) => void;
}

/** From. With more than one address to send from, a tap offers them. */
export function SenderLine({ sender, onChoose }: SenderLineProps): ReactNode {
    const { t } = useTranslation();
    const choices = useAddressStore((store) => store.addresses).filter((each) => !each.disabled || each === sender);
    const hasOthers = choices.some((address) => address !== sender);
    const choose = (): void =>
        showMenu(
            t('compose.from'),
            choices.map((address) => ({
                label: address.email,
                endIcon: address === sender ? 'checkmark' : null,
                onPress: () => onChoose(address),
            })),
        );
    return (
        <HeaderLine label={t('compose.from')}>
            <Pressable
                role="button"
                aria-label={t('compose.fromAddress', { email: sender?.email ?? '' })}
                disabled={!hasOthers}
                onPress={choose}
                className="min-h-12 flex-row items-center gap-2 active:opacity-60"
            >
                <Text className="min-w-0 flex-1">{sender?.email}</Text>
                {hasOthers && <Icon name="chevron-down" size={18} tone="accent" />}
            </Pressable>
        </HeaderLine>
    );
}
