import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshStores } from '@/stores/registry';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { dismissNotice, useFeedbackStore, type Notice } from '@/stores/useFeedbackStore';
import { useOutboxStore } from '@/stores/useOutboxStore';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
    const { action } = notice;
    const dismiss = (): void => dismissNotice(notice);
    const act = (): void => {
        dismiss();
        action?.onPress();
    };
    return <Banner {...notice} action={action && { label: action.label, onPress: act }} onDismiss={dismiss} />;
}

/** One line, since it may stay for hours, and a ticket under it must still fit the screen. */
function OfflineStrip(): ReactNode {
    const { t } = useTranslation();
    const waiting = useOutboxStore((store) => store.calls.length);
    return (
        <View role="status" aria-live="polite" className="flex-row items-center gap-2 bg-divider pl-4 pr-1.5">
            <Icon name="cloud-offline" size={18} tone="quiet" />
            <View className="flex-1 flex-row flex-wrap gap-x-1.5 py-1">
                <Text size="small" weight="semibold">
                    {t('common.offline')}
                </Text>
                <Text size="small" className="max-w-full">
                    {waiting > 0 ? t('common.waiting', { count: waiting }) : t('common.offlineDetail')}
                </Text>
            </View>
            <IconButton icon="refresh" size={20} tone="accent" label={t('common.retry')} onPress={refreshStores} />
        </View>
    );
}

/** "Offline" and the newest notice, on the screen that is in front. Dismissing a notice shows the one before. */
export function StatusBanners(): ReactNode {
    const isFocused = useIsFocused();
    const isOnline = useConnectionStore((store) => store.isOnline);
    const notice = useFeedbackStore((store) => store.notices.at(-1));
    if (!isFocused) return null;
    return (
        <>
            {!isOnline && <OfflineStrip />}
            {notice && (
                <View className="px-4 pb-1 pt-3">
                    <NoticeBanner notice={notice} />
                </View>
            )}
        </>
    );
}
