import { screen, waitFor } from '@testing-library/react-native';
import { launchAsAnn, openTab, press } from './support/app';

test('a sender is blocked from a message, and unblocked in Settings', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, {
        subject: 'Offers',
        text: 'Hello',
        list: { unsubscribe: 'https://shop.example/leave' },
    });
    await press(/Offers/);
    await screen.findByText('This is from a mailing list.');
    for (const name of ['More', 'Block sender', 'Block']) await press(name);
    await waitFor(async () => expect((await ann.get('/blocked-senders')).items).toHaveLength(1));
    await openTab('Settings');
    await press('Blocked senders');
    await press('Unblock tom@okafor.example');
    await screen.findByText('Nobody is blocked');
    await waitFor(async () => expect((await ann.get('/blocked-senders')).items).toEqual([]));
});
