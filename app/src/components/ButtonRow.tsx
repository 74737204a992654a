import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from './Button';

/** On a narrower screen, or with larger text, equal widths would break a label in two. */
const ROOM_FOR_EQUAL_WIDTHS = 350;

/** Buttons that fill a line, and wrap when they must. Those that are false are left out. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false)[] }): ReactNode {
    const { width, fontScale } = useWindowDimensions();
    const share = width / fontScale < ROOM_FOR_EQUAL_WIDTHS ? '' : 'basis-0 web:min-w-fit';
    return (
        <View className="flex-row flex-wrap gap-2">
            {buttons.map(
                (button, index) => button && <Button key={index} {...button} className={`grow !px-2 ${share}`} />,
            )}
        </View>
    );
}
