import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

const MARGIN = 16;

type Wiring = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'innerViewRef'> & { ref?: RefObject<ScrollView | null> };

/** Props for a ScrollView that the keyboard shrinks. Android and browsers scroll to the field in use by themselves. */
export function useFocusedFieldInView(): Wiring {
    const ref = useRef<ScrollView>(null);
    const content = useRef<View>(null!);
    const offset = useRef(0);
    if (Platform.OS !== 'ios') return {};

    const reveal = (room: number): void =>
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
            // Of a field that is taller than the room, the top is shown.
            const y = Math.min(top + height + MARGIN - room, top - MARGIN);
            if (y > offset.current) ref.current?.scrollTo({ y });
        });
    return {
        ref,
        innerViewRef: content,
        onLayout: ({ nativeEvent }) => reveal(nativeEvent.layout.height),
        onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    };
}
