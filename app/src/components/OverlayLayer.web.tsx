import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeScope } from './ThemeScope';
import type { OverlayLayerProps } from './overlayLayerProps';

/** In a browser a Modal holds the focus, and closes on Escape. */
export function OverlayLayer({ children, cover, label, onClose }: OverlayLayerProps): ReactNode {
    const animation = useReducedMotion() ? 'none' : 'fade';
    return (
        <>
            {children}
            {cover && (
                <Modal transparent aria-label={label} animationType={animation} onRequestClose={onClose}>
                    <ThemeScope>{cover}</ThemeScope>
                </Modal>
            )}
        </>
    );
}
