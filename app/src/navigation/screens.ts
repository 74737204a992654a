import type { ComponentType } from 'react';
import { MessageListScreen } from '@/features/messages/screens/MessageListScreen';
import { MessageScreen } from '@/features/messages/screens/MessageScreen';
import type { Routes, ScreenProps } from '@/routes';

type Screens = {
    [Name in Exclude<keyof Routes, 'SignIn' | 'AddressSetup' | 'Tabs'>]: {
        component: ComponentType<ScreenProps<Name>>;
        /** Its deep link, after `pfmail://` or `/app/`. */
        path: string;
    };
};

/** The screens that open over the tabs. */
export const SCREENS: Screens = {
    Message: { component: MessageScreen, path: 'message/:id' },
    MessageList: { component: MessageListScreen, path: 'list/:list' },
};
