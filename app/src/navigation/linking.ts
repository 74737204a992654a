import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Routes } from '@/routes';
import { APP_SCHEME, SIGNED_IN_PATH } from '@pfmail/common/accounts';
import { SCREENS } from './screens';

export const linking: LinkingOptions<Routes> = {
    prefixes: [`${APP_SCHEME}://`, createURL('/')],
    // The end of a sign-in belongs to expo-auth-session.
    filter: (url) => !url.includes(SIGNED_IN_PATH),
    config: {
        path: Platform.OS === 'web' ? 'app' : undefined,
        initialRouteName: 'Tabs',
        screens: {
            SignIn: 'sign-in',
            AddressSetup: 'welcome',
            Tabs: { screens: { Inbox: '', Search: 'search', Folders: 'folders', Settings: 'settings' } },
            ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
        },
    },
};
