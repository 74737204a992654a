import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const EDGES = {
    accent: 'border-l-4 border-accent-fill',
    warning: 'border-l-4 border-warning-edge',
    success: 'border-l-4 border-success-edge',
    error: 'border-l-4 border-error',
    quiet: 'border-l-4 border-outline',
};

/** It has no padding of its own: pass `className="p-4"`, or fill it with rows. */
export function Card({ edge, className = '', ...rest }: ViewProps & { edge?: keyof typeof EDGES }): ReactNode {
    return (
        <View className={`overflow-hidden rounded-xl bg-surface ${edge ? EDGES[edge] : ''} ${className}`} {...rest} />
    );
}

export function Divider({ className = '' }: { className?: string }): ReactNode {
    return <View className={`h-px bg-divider ${className}`} />;
}
