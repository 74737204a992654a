/** The route names and their parameters. It imports no screen, so any screen may import it. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
    Inbox: undefined;
    Search: undefined;
    Folders: undefined;
    Settings: undefined;
};

/** The message that Compose starts from. */
export interface ComposeSource {
    mode: 'reply' | 'replyAll' | 'forward' | 'draft';
    id: string;
    /** When a draft was due, if it was taken out of Scheduled. */
    sendAt?: string;
}

export type Routes = {
    SignIn: undefined;
    AddressSetup: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Addresses: undefined;
    AddAddress: undefined;
    Address: { id: string };
    BlockedSenders: undefined;
    Bookings: undefined;
    Export: undefined;
    Vacation: undefined;
    Message: { id: string };
    Compose: ComposeSource | undefined;
    Outbox: undefined;
    AllCards: undefined;
    BillCorrection: { id: string };
    /** `list` is a list's name in the API. */
    MessageList: { list: string };
    Filters: undefined;
    NewFilter: undefined;
    Filter: { id: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation()
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends Routes {}
    }
}
