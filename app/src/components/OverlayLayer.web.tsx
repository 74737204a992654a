import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeScope } from './ThemeScope';
import type { OverlayLayerProps } from './overlayLayerProps';

/** In a browser a Modal holds the focus, and closes on Escape. */
function Cover({ cover, label, onClose }: Omit<OverlayLayerProps, 'children'>): ReactNode {
    const animation = useReducedMotion() ? 'none' : 'fade';
    return (
        <Modal transparent aria-label={label} animationType={animation} onRequestClose={onClose}>
            <ThemeScope>{cover}</ThemeScope>
        </Modal>
    );
}

export function OverlayLayer({ children, ...overlay }: OverlayLayerProps): ReactNode {
    return (
        <>
            {children}
            {overlay.cover && <Cover {...overlay} />}
        </>
    );
}
