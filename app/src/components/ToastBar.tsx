import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { hideToast, type Toast } from '@/stores/useFeedbackStore';
import { SECOND_MS } from '@pfmail/common/time';
import { Text } from './Text';

export function ToastBar({ text, action, durationMs = 5 * SECOND_MS }: Toast): ReactNode {
    const shown = useSharedValue(0);
    const rise = useAnimatedStyle(() => ({
        opacity: shown.value,
        transform: [{ translateY: 16 * (1 - shown.value) }],
    }));

    useEffect(() => {
        shown.value = withTiming(1, { duration: 180 });
        AccessibilityInfo.announceForAccessibility(text);
        const timer = setTimeout(hideToast, durationMs);
        return () => clearTimeout(timer);
    }, [shown, text, durationMs]);

    const act = (): void => {
        hideToast();
        action?.onPress();
    };
    return (
        <Animated.View style={[{ width: '100%', maxWidth: 420 }, rise]}>
            <View role="status" className="min-h-12 flex-row items-center rounded-xl bg-inverse">
                <Text tone="on-inverse" className="flex-1 px-4 py-3">
                    {text}
                </Text>
                {action && (
                    <Pressable role="button" onPress={act} className="min-h-12 justify-center px-4 active:opacity-60">
                        <Text weight="semibold" tone="inverse-accent">
                            {action.label}
                        </Text>
                    </Pressable>
                )}
            </View>
        </Animated.View>
    );
}
