import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { SECOND_MS } from '@pfmail/common/time';
import { useWaitingSends, type WaitingSend } from '../hooks/useWaitingSends';

/** An ordinary send is gone sooner, and would only make the banner flash. */
const SLOW_AFTER_MS = 3 * SECOND_MS;

const isSlow = ({ waitedMs, draft }: WaitingSend): boolean => waitedMs >= SLOW_AFTER_MS || draft.attachments.length > 0;

export function OutboxBanner(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useConnectionStore((store) => store.isOnline);
    const sends = useWaitingSends();
    if (sends.length === 0 || (isOnline && !sends.some(isSlow))) return null;
    const isStuck = sends.some((send) => send.isStuck);
    return (
        <View className="px-4 pb-1 pt-3">
            <Banner
                tone={isStuck ? 'warning' : 'accent'}
                icon={isStuck ? 'warning' : 'paper-plane'}
                text={t(isStuck ? 'compose.outbox.stuck' : 'compose.outbox.waiting', { count: sends.length })}
                action={{ label: t('compose.outbox.show'), onPress: () => navigation.navigate('Outbox') }}
            />
        </View>
    );
}
