import { screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { useAccountStore } from '@/stores/useAccountStore';
import { launchAsAnn, press, setConnected } from './support/app';

test('companion actions show only while their links are on, and wait for a connection', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, {
        subject: 'Lease',
        text: 'Hello',
        attachments: [{ filename: 'lease.pdf', content: 'a' }],
    });
    await press(/Lease/);
    await screen.findByText('lease.pdf');
    await press('More');
    await screen.findByText('Snooze');
    expect(screen.queryByText(/Add to calendar|Make task|Save attachments/)).toBeNull();
    await press('Star');

    await ann.patch('/me', { settings: { linkCalendar: true, linkNotes: true, linkDocs: true } });
    await waitFor(() => expect(useAccountStore.getState().user?.settings.linkDocs).toBe(true));
    await setConnected(false);
    for (const name of ['More', 'Make task', 'More', 'Save attachments', 'More', 'Add to calendar', 'Add'])
        await press(name);
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
    await setConnected(true);

    const itemsOf = async (name: string) => (await ann.get(`/companions/${name}`)).items;
    await waitFor(async () => expect(await itemsOf('calendar')).toMatchObject([{ title: 'Lease' }]));
    expect(await itemsOf('notes')).toMatchObject([{ title: 'Lease' }]);
    expect(await itemsOf('documents')).toMatchObject([{ filename: 'lease.pdf' }]);
});
