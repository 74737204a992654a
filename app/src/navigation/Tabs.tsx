import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/Icon';
import { FoldersScreen } from '@/features/folders/screens/FoldersScreen';
import { InboxScreen } from '@/features/inbox/screens/InboxScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { usePalette } from '@/hooks/usePalette';
import type { TabRoutes } from '@/routes';
import { screenLayout } from './screenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
    { name: 'Inbox', getComponent: () => InboxScreen, icon: 'mail', title: 'mail.tabs.inbox' },
    { name: 'Search', getComponent: () => SearchScreen, icon: 'search', title: 'mail.tabs.search' },
    { name: 'Folders', getComponent: () => FoldersScreen, icon: 'folder', title: 'mail.tabs.folders' },
    { name: 'Settings', getComponent: () => SettingsScreen, icon: 'settings', title: 'mail.tabs.settings' },
] as const;

export function Tabs(): ReactNode {
    const { t } = useTranslation();
    const { colors } = usePalette();
    const insets = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenLayout={screenLayout}
            // The stack keeps the sides clear.
            safeAreaInsets={{ left: 0, right: 0 }}
            screenOptions={{
                headerShown: false,
                tabBarHideOnKeyboard: true,
                tabBarActiveTintColor: colors.accent,
                tabBarInactiveTintColor: colors.quiet,
                tabBarStyle: { height: 58 + insets.bottom, elevation: 0 },
                tabBarLabelStyle: { fontFamily: 'Inter_500Medium', fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
            }}
        >
            {TABS.map(({ name, getComponent, icon, title }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    getComponent={getComponent}
                    options={{
                        title: t(title),
                        tabBarAccessibilityLabel: t(title),
                        tabBarIcon: ({ focused }) => (
                            <Icon
                                name={focused ? icon : `${icon}-outline`}
                                size={24}
                                tone={focused ? 'accent' : 'quiet'}
                            />
                        ),
                    }}
                />
            ))}
        </Tab.Navigator>
    );
}
