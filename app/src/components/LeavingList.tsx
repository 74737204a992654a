/** A column whose entries fade as they come and go, while what is below slides and does not jump. */
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const LEAVING_MS = 220;

export interface Entry {
    key: string;
    content: ReactNode;
}

function Slot({ isNew, isLeaving, children }: PropsWithChildren<{ isNew: boolean; isLeaving: boolean }>): ReactNode {
    const height = useSharedValue(0);
    const shown = useSharedValue(isNew ? 0 : 1);
    const closing = useAnimatedStyle(() => ({
        // Until a newcomer is measured, it must take no room.
        position: height.value === 0 && shown.value < 1 ? 'absolute' : 'relative',
        width: '100%',
        opacity: shown.value ** 2,
        marginBottom: (shown.value - 1) * height.value,
    }));
    useEffect(() => {
        shown.value = withTiming(isLeaving ? 0 : 1, { duration: LEAVING_MS });
    }, [isLeaving, shown]);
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

/** The entries, with those that have gone put back after whichever they followed. */
function withLeavers(entries: Entry[], drawn: Entry[]): Entry[] {
    const merged = [...entries];
    for (const [index, entry] of drawn.entries()) {
        if (entries.some(({ key }) => key === entry.key)) continue;
        merged.splice(merged.findIndex(({ key }) => key === drawn[index - 1]?.key) + 1, 0, entry);
    }
    return merged;
}

export function LeavingList({ entries }: { entries: Entry[] }): ReactNode {
    const [firstEntries] = useState(entries);
    const [last, setLast] = useState({ entries, drawn: entries });
    if (last.entries !== entries) setLast({ entries, drawn: withLeavers(entries, last.drawn) });
    const isLeaving = (key: string): boolean => !entries.some((entry) => entry.key === key);

    const leavers = last.drawn.flatMap(({ key }) => (isLeaving(key) ? key : [])).join();
    useEffect(() => {
        if (!leavers) return;
        const timer = setTimeout(() => setLast(({ entries }) => ({ entries, drawn: entries })), LEAVING_MS);
        return () => clearTimeout(timer);
    }, [leavers]);

    return last.drawn.map(({ key, content }) => (
        <Slot key={key} isNew={entries !== firstEntries} isLeaving={isLeaving(key)}>
            {content}
        </Slot>
    ));
}
