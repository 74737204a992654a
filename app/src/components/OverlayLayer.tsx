import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { OverlayLayerProps } from './overlayLayerProps';

/**
 * A plain view, and not a Modal. iOS cannot present a Modal while the last is still leaving, and on Android a Modal is
 * a window of its own, whose keyboard React Native does not watch.
 */
export function OverlayLayer({ children, cover, onClose }: OverlayLayerProps): ReactNode {
    const isCovered = Boolean(cover);

    useEffect(() => {
        if (!isCovered) return;
        Keyboard.dismiss();
        // The newest listener is asked first, so the navigator does not also go back.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [isCovered, onClose]);

    return (
        <>
            <View collapsable={false} aria-hidden={isCovered} className="flex-1">
                {children}
            </View>
            {/* Always there, since it learns of the keyboard only at the moment when it opens. */}
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents={isCovered ? 'auto' : 'none'}
                style={StyleSheet.absoluteFill}
            >
                {isCovered && (
                    <Animated.View entering={FadeIn.duration(150)} style={{ flex: 1 }} onAccessibilityEscape={onClose}>
                        {cover}
                    </Animated.View>
                )}
            </KeyboardAvoidingView>
        </>
    );
}
