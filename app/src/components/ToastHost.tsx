import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedbackStore } from '@/stores/useFeedbackStore';
import { ToastBar } from './ToastBar';

/** Clears the tab bar, or a screen's bottom bar. */
const BOTTOM_GAP = 84;

export function ToastHost(): ReactNode {
    const toast = useFeedbackStore((store) => store.toast);
    const insets = useSafeAreaInsets();
    if (!toast) return null;
    return (
        <View
            pointerEvents="box-none"
            className="absolute inset-x-4 items-center"
            style={{ bottom: insets.bottom + BOTTOM_GAP }}
        >
            <ToastBar key={toast.id} {...toast} />
        </View>
    );
}
