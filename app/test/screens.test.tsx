import { screen } from '@testing-library/react-native';
import { SCREENS } from '@/navigation/screens';
import type { Routes, TabRoutes } from '@/routes';
import { addDays, dayIn } from '@pfmail/common/time';
import { billMail } from '../../server/test/support/card-mail';
import { launch, launchAsAnn, openLink, press } from './support/app';

/** Each route's heading. A route that is missing here fails the type check. */
const HEADINGS: Record<Exclude<keyof Routes, 'Tabs'> | keyof TabRoutes, string> = {
    SignIn: 'Privacy Focused Email',
    AddressSetup: 'Choose your address',
    Inbox: 'Inbox',
    Search: 'Search',
    Folders: 'Folders',
    Settings: 'Settings',
    Addresses: 'Addresses',
    AddAddress: 'Add an address',
    Address: 'Address',
    BlockedSenders: 'Blocked senders',
    Bookings: 'Bookings',
    Export: 'Export',
    Vacation: 'Vacation reply',
    Message: 'Rota for June',
    Compose: 'New message',
    Outbox: 'Outbox',
    AllCards: 'All cards',
    BillCorrection: 'Correct bill',
    MessageList: 'Trash',
    Filters: 'Filters',
    NewFilter: 'New filter',
    Filter: 'Edit filter',
};

const TAB_PATHS: Record<keyof TabRoutes, string> = {
    Inbox: '',
    Search: 'search',
    Folders: 'folders',
    Settings: 'settings',
};

async function findScreen(name: keyof typeof HEADINGS) {
    expect(HEADINGS).toHaveProperty(name);
    await screen.findByRole('heading', { name: HEADINGS[name] });
}

test('the screens before the Inbox open, and a link waits for them', async () => {
    const server = await launch();
    await findScreen('SignIn');
    await press('Sign in');
    await findScreen('AddressSetup');

    // In development the navigator reports a link that it cannot follow yet.
    const report = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await openLink(SCREENS.Export.path);
    report.mockRestore();
    await (await server.signIn()).post('/addresses', { local: 'ann.lee', displayName: 'Ann Lee' });
    await findScreen('Export');
});

test('every other screen opens from its link, and leads back', async () => {
    const { server, ann } = await launchAsAnn();
    const filter = await ann.post('/filters', { conditions: { subjectContains: 'sale' }, actions: { star: true } });
    await server.deliver(ann, billMail(addDays(dayIn(Date.now(), 'UTC'), 5)));
    await server.deliver(ann, { subject: HEADINGS.Message, text: 'Hello' });
    await screen.findByRole('button', { name: 'Remind me' });
    const messages: { id: string; subject: string }[] = await ann.list('inbox');
    const parameters: Partial<Record<keyof Routes, string>> = {
        Address: ann.address.id,
        Message: messages.find(({ subject }) => subject === HEADINGS.Message)?.id,
        BillCorrection: (await ann.get('/action-items')).items[0].id,
        MessageList: 'trash',
        Filter: filter.id,
    };

    for (const [tab, path] of Object.entries(TAB_PATHS)) {
        await openLink(path);
        await findScreen(tab as keyof TabRoutes);
    }
    for (const name of Object.keys(SCREENS) as (keyof typeof SCREENS)[]) {
        await openLink(SCREENS[name].path.replace(/:\w+/, parameters[name] ?? ''));
        await findScreen(name);
        await press(/^(Back|Close)$/);
        await findScreen('Settings');
    }
});
