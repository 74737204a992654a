import type { ComponentType } from 'react';
import { AddAddressScreen } from '@/features/addresses/screens/AddAddressScreen';
import { AddressScreen } from '@/features/addresses/screens/AddressScreen';
import { AddressesScreen } from '@/features/addresses/screens/AddressesScreen';
import { BookingsScreen } from '@/features/bookings/screens/BookingsScreen';
import { ComposeScreen } from '@/features/compose/screens/ComposeScreen';
import { OutboxScreen } from '@/features/compose/screens/OutboxScreen';
import { ExportScreen } from '@/features/export/screens/ExportScreen';
import { FilterScreen, NewFilterScreen } from '@/features/filters/screens/FilterScreen';
import { FiltersScreen } from '@/features/filters/screens/FiltersScreen';
import { MessageListScreen } from '@/features/messages/screens/MessageListScreen';
import { MessageScreen } from '@/features/messages/screens/MessageScreen';
import { AllCardsScreen } from '@/features/needs-you/screens/AllCardsScreen';
import { BillCorrectionScreen } from '@/features/needs-you/screens/BillCorrectionScreen';
import { BlockedSendersScreen } from '@/features/privacy/screens/BlockedSendersScreen';
import { VacationScreen } from '@/features/vacation/screens/VacationScreen';
import type { Routes, ScreenProps } from '@/routes';

type Screens = {
    [Name in Exclude<keyof Routes, 'SignIn' | 'AddressSetup' | 'Tabs'>]: {
        getComponent: () => ComponentType<ScreenProps<Name>>;
        /** Its deep link, after `pfmail://` or `/app/`. */
        path: string;
    };
};

/** The screens that open over the tabs. The code of each runs only once it is opened. */
export const SCREENS: Screens = {
    Addresses: { getComponent: () => AddressesScreen, path: 'addresses' },
    AddAddress: { getComponent: () => AddAddressScreen, path: 'new-address' },
    Address: { getComponent: () => AddressScreen, path: 'address/:id' },
    BlockedSenders: { getComponent: () => BlockedSendersScreen, path: 'blocked-senders' },
    Bookings: { getComponent: () => BookingsScreen, path: 'bookings' },
    Message: { getComponent: () => MessageScreen, path: 'message/:id' },
    Vacation: { getComponent: () => VacationScreen, path: 'vacation' },
    Export: { getComponent: () => ExportScreen, path: 'export' },
    Compose: { getComponent: () => ComposeScreen, path: 'compose' },
    Outbox: { getComponent: () => OutboxScreen, path: 'outbox' },
    AllCards: { getComponent: () => AllCardsScreen, path: 'cards' },
    BillCorrection: { getComponent: () => BillCorrectionScreen, path: 'cards/:id/correct' },
    MessageList: { getComponent: () => MessageListScreen, path: 'list/:list' },
    Filters: { getComponent: () => FiltersScreen, path: 'filters' },
    NewFilter: { getComponent: () => NewFilterScreen, path: 'new-filter' },
    Filter: { getComponent: () => FilterScreen, path: 'filter/:id' },
};
