import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export interface FadingProps extends PropsWithChildren {
    isNew: boolean;
    isLeaving: boolean;
    durationMs: number;
}

/** Fades in if it is new, and out as it leaves, while the room that it takes opens or closes. */
export function Fading({ isNew, isLeaving, durationMs, children }: FadingProps): ReactNode {
    const height = useSharedValue(0);
    const shown = useSharedValue(isNew ? 0 : 1);
    const closing = useAnimatedStyle(() => ({
        // Until a newcomer is measured, it must take no room.
        position: isNew && height.value === 0 && shown.value < 1 ? 'absolute' : 'relative',
        width: '100%',
        opacity: shown.value ** 2,
        marginBottom: (shown.value - 1) * height.value,
    }));
    useEffect(() => {
        shown.value = withTiming(isLeaving ? 0 : 1, { duration: durationMs });
    }, [isLeaving, durationMs, shown]);
    return (
        <Animated.View style={closing}>
            <View
                aria-hidden={isLeaving}
                pointerEvents={isLeaving ? 'none' : 'auto'}
                onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
            >
                {children}
            </View>
        </Animated.View>
    );
}
