import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

function HiddenWhenCovered({ children }: PropsWithChildren): ReactNode {
    return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

/** In a browser a covered screen stays in the page, where the keyboard would otherwise still reach its controls. */
export function screenLayout({ children }: PropsWithChildren): ReactElement {
    return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}
