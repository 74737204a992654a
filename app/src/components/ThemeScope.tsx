import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** Gives the colour roles their values. On the web a modal is outside the app's root, and needs its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
    const { colors } = usePalette();
    const style = useMemo(
        () => vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color]))),
        [colors],
    );
    return (
        <View className="flex-1" style={style}>
            {children}
        </View>
    );
}
