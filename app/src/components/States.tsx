/** What a screen shows in place of its content. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { FeedbackAction } from '@/stores/useFeedbackStore';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    detail?: string;
    action?: FeedbackAction;
    children?: ReactNode;
}

export function EmptyState({ icon, title, detail, action, children }: EmptyStateProps): ReactNode {
    return (
        <View className="items-center gap-2 px-8 pb-12 pt-20">
            <Icon name={icon} size={48} tone="outline" />
            <Text size="large" weight="semibold" className="text-center">
                {title}
            </Text>
            {detail && (
                <Text tone="quiet" className="w-full max-w-[340px] text-center">
                    {detail}
                </Text>
            )}
            {action && <Button className="mt-3" {...action} />}
            {children}
        </View>
    );
}

export function LoadingState(): ReactNode {
    const { t } = useTranslation();
    const { colors } = usePalette();
    return (
        <View className="items-center py-12">
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        </View>
    );
}

export function ErrorState({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={t('common.notLoaded')}
            detail={text}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}
