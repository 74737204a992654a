import type { ReactNode } from 'react';

export interface OverlayLayerProps {
    /** The screens. */
    children: ReactNode;
    /** What covers them, if anything does. */
    cover: ReactNode;
    label: string | undefined;
    onClose: () => void;
}
