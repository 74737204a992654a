import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshStores } from '@/stores/registry';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { dismissNotice, useFeedbackStore, type Notice } from '@/stores/useFeedbackStore';
import { useOutboxStore } from '@/stores/useOutboxStore';
import { Banner } from './Banner';

function NoticeBanner({ notice }: { notice: Notice }): ReactNode {
    const { action } = notice;
    const dismiss = (): void => dismissNotice(notice);
    const act = (): void => {
        dismiss();
        action?.onPress();
    };
    return <Banner {...notice} action={action && { label: action.label, onPress: act }} onDismiss={dismiss} />;
}

/** The "Offline" banner and the notices, on the screen that is in front. */
export function StatusBanners(): ReactNode {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const isOnline = useConnectionStore((store) => store.isOnline);
    const waiting = useOutboxStore((store) => store.calls.length);
    const notices = useFeedbackStore((store) => store.notices);
    if (!isFocused || (isOnline && notices.length === 0)) return null;
    return (
        <View className="gap-2 px-4 pb-1 pt-3">
            {!isOnline && (
                <Banner
                    tone="quiet"
                    icon="cloud-offline"
                    title={t('common.offline')}
                    text={waiting > 0 ? t('common.waiting', { count: waiting }) : t('common.offlineDetail')}
                    action={{ label: t('common.retry'), onPress: refreshStores }}
                />
            )}
            {notices.map((notice) => (
                <NoticeBanner key={`${notice.title} ${notice.text}`} notice={notice} />
            ))}
        </View>
    );
}
