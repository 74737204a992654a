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
        component: ComponentType<ScreenProps<Name>>;
        /** Its deep link, after `pfmail://` or `/app/`. */
        path: string;
    };
};

/** The screens that open over the tabs. */
export const SCREENS: Screens = {
    Addresses: { component: AddressesScreen, path: 'addresses' },
    AddAddress: { component: AddAddressScreen, path: 'new-address' },
    Address: { component: AddressScreen, path: 'address/:id' },
    BlockedSenders: { component: BlockedSendersScreen, path: 'blocked-senders' },
    Bookings: { component: BookingsScreen, path: 'bookings' },
    Message: { component: MessageScreen, path: 'message/:id' },
    Vacation: { component: VacationScreen, path: 'vacation' },
    Export: { component: ExportScreen, path: 'export' },
    Compose: { component: ComposeScreen, path: 'compose' },
    Outbox: { component: OutboxScreen, path: 'outbox' },
    AllCards: { component: AllCardsScreen, path: 'cards' },
    BillCorrection: { component: BillCorrectionScreen, path: 'cards/:id/correct' },
    MessageList: { component: MessageListScreen, path: 'list/:list' },
    Filters: { component: FiltersScreen, path: 'filters' },
    NewFilter: { component: NewFilterScreen, path: 'new-filter' },
    Filter: { component: FilterScreen, path: 'filter/:id' },
};
