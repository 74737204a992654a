import { useIsFocused, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CrashGuard } from '@/components/CrashGuard';
import { SCREENS } from './screens';

function ScreenLayout({ children }: PropsWithChildren): ReactNode {
    const isOverTabs = useRoute().name in SCREENS;
    return (
        // In a browser a covered screen stays in the page, where the keyboard would otherwise still reach its controls.
        <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>
            <CrashGuard exit={isOverTabs ? 'back' : 'none'}>{children}</CrashGuard>
        </View>
    );
}

/** What the navigators put around every screen. */
export function screenLayout({ children }: PropsWithChildren): ReactElement {
    return <ScreenLayout>{children}</ScreenLayout>;
}
