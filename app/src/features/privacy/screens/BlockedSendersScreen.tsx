import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DetailFrame } from '@/components/Frames';
import { OnceLoaded } from '@/components/OnceLoaded';
import { Section } from '@/components/Section';
import { ShortForm } from '@/components/ShortForm';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { EMAIL_INPUT } from '@/components/TextField';
import { ask } from '@/components/dialogs';
import { useBlockedSenderStore } from '@/stores/useBlockedSenderStore';
import { senderAddressSchema } from '@pfmail/common/privacy';

export function BlockedSendersScreen(): ReactNode {
    const { t } = useTranslation();
    const { senders, block, unblock } = useBlockedSenderStore();
    const add = async (): Promise<void> => {
        const address = await ask<string>('sheet', t('privacy.blockAddress'), (answer) => (
            <ShortForm
                {...EMAIL_INPUT}
                label={t('privacy.emailAddress')}
                submitLabel={t('privacy.blockConfirm')}
                problemWith={(typed) => (senderAddressSchema.isValidSync(typed) ? undefined : t('common.notAnEmail'))}
                onAnswer={answer}
            />
        ));
        if (address) block(address);
    };
    return (
        <DetailFrame
            title={t('privacy.blockedSenders')}
            footer={<Button variant="filled" icon="add" label={t('privacy.blockAddress')} onPress={add} />}
        >
            {senders.length === 0 ? (
                <OnceLoaded store={useBlockedSenderStore}>
                    <EmptyState
                        icon="ban-outline"
                        title={t('privacy.nobodyBlocked')}
                        detail={t('privacy.nobodyBlockedDetail')}
                    />
                </OnceLoaded>
            ) : (
                <Section footer={t('privacy.blockedFooter')}>
                    {senders.map(({ id, address }) => (
                        <View key={id} className="min-h-[52px] flex-row items-center gap-2 pl-4 pr-2">
                            <Text numberOfLines={2} className="flex-1">
                                {address}
                            </Text>
                            <Button
                                variant="text"
                                label={t('privacy.unblock')}
                                accessibilityLabel={t('privacy.unblockAddress', { address })}
                                onPress={() => unblock({ id, address })}
                            />
                        </View>
                    ))}
                </Section>
            )}
        </DetailFrame>
    );
}
