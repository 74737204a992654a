import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/OverlayHost';
import { ToastHost } from '@/components/ToastHost';
import { AddressSetupScreen } from '@/features/addresses/screens/AddressSetupScreen';
import { ReminderNotifier } from '@/features/reminders/components/ReminderNotifier';
import { SignInScreen } from '@/features/sign-in/screens/SignInScreen';
import { usePalette } from '@/hooks/usePalette';
import type { Routes } from '@/routes';
import { useAccountStore } from '@/stores/useAccountStore';
import { finishStart } from '@/stores/useHasStarted';
import { useSessionStore } from '@/stores/useSessionStore';
import { Tabs } from './Tabs';
import { linking } from './linking';
import { screenLayout } from './screenLayout';
import { SCREENS } from './screens';

const Stack = createStackNavigator<Routes>();

function useNavigatorTheme(): Theme {
    const { scheme, colors } = usePalette();
    return {
        fonts: DefaultTheme.fonts,
        dark: scheme === 'dark',
        colors: {
            primary: colors.accent,
            background: colors.page,
            card: colors.surface,
            text: colors.ink,
            border: colors.divider,
            notification: colors['accent-fill'],
        },
    };
}

export function Navigation(): ReactNode {
    const { t } = useTranslation();
    const isSignedIn = useSessionStore((store) => store.token !== null);
    const hasMailbox = useAccountStore((store) => store.user?.hasMailbox === true);
    // On its side, a phone has its notch or its buttons at the left or right.
    const { left, right } = useSafeAreaInsets();
    const cardStyle = { flex: 1, paddingLeft: left, paddingRight: right };
    return (
        <NavigationContainer
            theme={useNavigatorTheme()}
            linking={linking}
            onReady={finishStart}
            documentTitle={{ formatter: () => t('common.appName') }}
        >
            <OverlayHost>
                <Stack.Navigator
                    screenLayout={screenLayout}
                    // A link that was opened while signed out is followed after sign-in.
                    UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
                    // On the web, detaching a screen freezes its FlashList, and a card scrolls only when it flexes.
                    screenOptions={{ headerShown: false, detachPreviousScreen: false, cardStyle }}
                >
                    {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
                    {isSignedIn && !hasMailbox && <Stack.Screen name="AddressSetup" component={AddressSetupScreen} />}
                    {isSignedIn && hasMailbox && (
                        <>
                            <Stack.Screen name="Tabs" component={Tabs} />
                            {Object.entries(SCREENS).map(([name, { getComponent }]) => (
                                <Stack.Screen
                                    key={name}
                                    name={name as keyof Routes}
                                    getComponent={getComponent as () => ComponentType}
                                />
                            ))}
                        </>
                    )}
                </Stack.Navigator>
                {isSignedIn && hasMailbox && <ReminderNotifier />}
                <ToastHost />
            </OverlayHost>
        </NavigationContainer>
    );
}
