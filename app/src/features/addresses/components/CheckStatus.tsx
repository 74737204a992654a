import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { usePalette } from '@/hooks/usePalette';

const ICONS = {
    quiet: 'information-circle-outline',
    success: 'checkmark-circle',
    warning: 'cloud-offline-outline',
    error: 'close-circle',
} as const;

export type StatusTone = keyof typeof ICONS;

interface CheckStatusProps {
    text: string;
    tone: StatusTone;
    isBusy: boolean;
}

/** The line under the address field. It stays mounted, since a screen reader only follows a region that it knows. */
export function CheckStatus({ text, tone, isBusy }: CheckStatusProps): ReactNode {
    const { colors } = usePalette();
    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    }, [text]);

    return (
        <View role="status" aria-live="polite" className="min-w-0 flex-1 flex-row gap-2">
            <View className="h-5 w-5 items-center justify-center">
                {isBusy ? (
                    <ActivityIndicator aria-hidden color={colors.quiet} className="scale-75" />
                ) : (
                    <Icon name={ICONS[tone]} size={18} tone={tone} />
                )}
            </View>
            <Text size="detail" tone={tone} className="min-w-0 flex-1">
                {text}
            </Text>
        </View>
    );
}
