import type { ReactNode } from 'react';
import { View } from 'react-native';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
    const percent = Math.floor(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="my-1 h-1.5 overflow-hidden rounded-full bg-divider"
        >
            <View className="h-full bg-accent-fill" style={{ width: `${percent}%` }} />
        </View>
    );
}
