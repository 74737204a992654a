import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FeedbackAction } from '@/stores/useFeedbackStore';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

const ICONS: Record<Tint, IconName> = {
    accent: 'information-circle',
    warning: 'warning',
    success: 'checkmark-circle',
    error: 'alert-circle',
    quiet: 'information-circle',
};

/** Beside more text than this, a button would squeeze it into a narrow column. */
const SHORT_LENGTH = 80;

interface BannerProps {
    title?: string;
    text: string;
    tone?: Tint;
    icon?: IconName;
    action?: FeedbackAction;
    onDismiss?: () => void;
}

export function Banner({
    title,
    text,
    tone = 'accent',
    icon = ICONS[tone],
    action,
    onDismiss,
}: BannerProps): ReactNode {
    const { t } = useTranslation();
    const isLong = text.length > SHORT_LENGTH;
    return (
        <View
            role={tone === 'error' ? 'alert' : 'status'}
            aria-live="polite"
            className={`min-h-11 flex-row items-center rounded-xl pl-3 pr-1 ${TINTS[tone]}`}
        >
            <Icon name={icon} tone={tone} />
            <View className="flex-1 flex-row flex-wrap items-center pl-0.5">
                <View className={`grow px-2 py-2.5 ${isLong ? 'w-full' : 'w-1/2'}`}>
                    {title && (
                        <Text size="detail" weight="semibold">
                            {title}
                        </Text>
                    )}
                    <Text size="detail">{text}</Text>
                </View>
                {action && <Button variant="text" className={isLong ? '-mt-2.5' : ''} {...action} />}
            </View>
            {onDismiss && <IconButton icon="close" size={20} label={t('common.dismiss')} onPress={onDismiss} />}
        </View>
    );
}
