import { useRef, useState, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

const TRIGGER_DISTANCE = 96;

/** react-native-web's RefreshControl does nothing. The list hands this its scrolling view as a child. */
export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps): ReactNode {
    const { colors } = usePalette();
    const startY = useRef<number | null>(null);
    const [pulled, setPulled] = useState(0);

    const start = ({ currentTarget, touches }: TouchEvent): void => {
        startY.current = currentTarget.lastElementChild?.scrollTop === 0 ? (touches[0]?.clientY ?? null) : null;
    };
    const move = ({ touches: { 0: touch } }: TouchEvent): void => {
        if (startY.current !== null && touch) setPulled(Math.max(0, touch.clientY - startY.current));
    };
    const end = (): void => {
        if (pulled >= TRIGGER_DISTANCE) onRefresh?.();
        setPulled(0);
    };
    const height = (refreshing ? TRIGGER_DISTANCE : Math.min(pulled, TRIGGER_DISTANCE)) / 2;
    return (
        <div className="flex min-h-0 flex-1 flex-col" onTouchStart={start} onTouchMove={move} onTouchEnd={end}>
            {height > 0 && (
                <View className="justify-center overflow-hidden" style={{ height }}>
                    <ActivityIndicator aria-hidden color={colors.accent} />
                </View>
            )}
            {children}
        </div>
    );
}
