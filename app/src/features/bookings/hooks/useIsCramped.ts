import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/**
 * Whether a row has had to wrap, through a narrow screen, large text or a wordy locale. Give the row's last child the
 * listener. The row gets another try when the window or the text size changes.
 */
export function useIsCramped(): [boolean, (event: LayoutChangeEvent) => void] {
    const { width, fontScale } = useWindowDimensions();
    const room = width / fontScale;
    const [crampedAt, setCrampedAt] = useState<number>();
    return [crampedAt === room, ({ nativeEvent: { layout } }) => layout.y > layout.height / 2 && setCrampedAt(room)];
}
