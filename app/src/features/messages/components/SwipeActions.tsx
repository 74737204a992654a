import { impactAsync } from 'expo-haptics';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TINTS, type Tint } from '@/components/tints';
import type { MessageAction } from '../actions';

const BUTTON_WIDTH = 88;

interface SwipeActionsProps {
    /** A recycled row starts closed when this changes. */
    id: string;
    /** A swipe to the right does this at once. */
    leading: MessageAction | false;
    /** A swipe to the left shows these. */
    trailing: (MessageAction & { tone: Tint })[];
    /** A mouse's swipe ends in a click, which the row must ignore. */
    children: (isSwiped: boolean) => ReactNode;
}

function ActionFace({ icon, label, tone }: MessageAction & { tone: Tint }): ReactNode {
    return (
        <View className="h-full items-center justify-center gap-1 px-1" style={{ width: BUTTON_WIDTH }}>
            <Icon name={icon} size={22} tone={tone} />
            <Text size="caption" weight="semibold" tone={tone} className="text-center">
                {label}
            </Text>
        </View>
    );
}

export function SwipeActions({ id, leading, trailing, children }: SwipeActionsProps): ReactNode {
    const swipeable = useRef<SwipeableMethods>(null);
    const [swipedId, setSwipedId] = useState<string | null>(null);
    const isSwiped = swipedId === id;
    useLayoutEffect(() => {
        if (swipedId === null || swipedId === id) return;
        // Only `reset` is instant, and only `close` stops the library from listening for the tap that would close it.
        swipeable.current?.reset();
        swipeable.current?.close();
        setSwipedId(null);
    }, [id, swipedId]);

    const onOpen = (direction: SwipeDirection): void => {
        // A device with nothing to vibrate refuses.
        impactAsync().catch(() => undefined);
        if (direction !== SwipeDirection.RIGHT || !leading) return;
        leading.onPress();
        swipeable.current?.close();
    };
    const choose = ({ onPress }: MessageAction): void => {
        swipeable.current?.close();
        onPress();
    };

    // The sides are measured as a drag begins, so they always have their width, but only a swiped row has buttons.
    const leadingSide = (): ReactNode => (
        <View className={`w-1/2 ${TINTS.success}`}>
            {isSwiped && leading && <ActionFace {...leading} tone="success" />}
        </View>
    );
    const trailingSide = (): ReactNode => (
        <View className="flex-row" style={{ width: BUTTON_WIDTH * trailing.length }}>
            {isSwiped &&
                trailing.map((action) => (
                    <Pressable
                        key={action.label}
                        role="button"
                        aria-label={action.label}
                        onPress={() => choose(action)}
                        className={`active:opacity-60 ${TINTS[action.tone]}`}
                    >
                        <ActionFace {...action} />
                    </Pressable>
                ))}
        </View>
    );
    return (
        <Swipeable
            ref={swipeable}
            enabled={Boolean(leading) || trailing.length > 0}
            overshootLeft={false}
            overshootRight={false}
            renderLeftActions={leading ? leadingSide : undefined}
            renderRightActions={trailingSide}
            onSwipeableOpenStartDrag={() => setSwipedId(id)}
            onSwipeableWillOpen={onOpen}
            onSwipeableClose={() => setSwipedId(null)}
        >
            {children(isSwiped)}
        </Swipeable>
    );
}
