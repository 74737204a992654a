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
        <View className="grow items-center justify-center gap-2 px-8 py-16">
            <Icon name={icon} size={48} tone="outline" />
            <Text size="large" weight="semibold" className="text-center">
                {title}
            </Text>
            {detail && (
                <Text tone="quiet" className="max-w-full text-center">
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
        <View className="grow items-center justify-center py-12">
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        </View>
    );
}

export function ErrorState({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
    const { t } = useTranslation();
    return (
        <EmptyState icon="cloud-offline-outline" title={text} action={{ label: t('common.retry'), onPress: onRetry }} />
    );
}
