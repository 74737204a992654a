import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { useSessionStore } from '@/stores/useSessionStore';
import { launch, launchAsAnn, openTab, press, restart, setConnected } from './support/app';
import { files, keychain } from './support/phone';

const DAY_MS = 24 * 60 * 60 * 1000;

async function archiveOffline(subject: string) {
    await press(new RegExp(subject));
    await screen.findByLabelText('Message body');
    await setConnected(false);
    await press('Archive');
    await screen.findByText(/waiting to be sent/);
}

test('acceptance 1: a new account claims an address, sees an empty Inbox, and sends from it by default', async () => {
    const server = await launch();
    fireEvent.changeText(screen.getByLabelText('Server address'), 'not an address');
    await press('Sign in');
    await screen.findByText(/Enter an address that starts with/);
    fireEvent.changeText(screen.getByLabelText('Server address'), `${server.url}/`);
    await press('Sign in');

    fireEvent.changeText(await screen.findByLabelText('Address'), 'ann.lee');
    await press('Claim');
    await press('Claim it');

    await screen.findByText('No mail yet');
    const { items } = await (await server.signIn()).get('/addresses');
    expect(items).toMatchObject([{ email: 'ann.lee@mail.test', isDefault: true }]);
    expect(keychain.size).toBe(1);
});

test('mail arrives by itself, and opens with its body, links and attachment', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, {
        subject: 'Photos from Sunday',
        html: '<p>The <a href="https://albums.example/7">best ones</a></p>',
        attachments: [{ filename: '../../list.txt', content: 'Beach, pier' }],
    });
    await press(/^Unread, Tom Okafor, Photos from Sunday/);

    const body = await screen.findByLabelText('Message body');
    expect(body.props.source.html).toContain('best ones');
    expect(body.props.source.html).toContain(`default-src 'none'; img-src ${server.url} data:`);
    expect(body.props.onShouldStartLoadWithRequest({ url: 'https://albums.example/7' })).toBe(false);

    fireEvent(body, 'message', { nativeEvent: { data: JSON.stringify({ link: 'https://albums.example/7' }) } });
    await screen.findByText('albums.example');
    expect(Linking.openURL).not.toHaveBeenCalled();
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await press('Open');
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://albums.example/7'));

    await press(/list\.txt/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = jest.mocked(shareAsync).mock.calls[0]!;
    expect(uri).toMatch(/\/attachments\/[\w-]+\/[^/]*list\.txt$/);
    expect(String(files.get(uri))).toBe('Beach, pier');
});

test('a change made offline survives a restart, and goes out when the network returns', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Keep me', text: 'Hello' });
    await server.deliver(ann, { subject: 'Archive me', text: 'Hello' });
    await archiveOffline('Archive me');

    await restart();
    await screen.findByText('Keep me');
    await screen.findByText('Offline');
    expect(screen.queryByText('Archive me')).toBeNull();
    expect(await ann.list('archived')).toEqual([]);

    await setConnected(true);
    await waitFor(async () => expect(await ann.list('archived')).toMatchObject([{ subject: 'Archive me' }]));
});

test('unsent work waits for its own account, and is wiped when another signs in', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Private matter', text: 'Hello' });
    await archiveOffline('Private matter');
    await server.advanceClock(400 * DAY_MS);
    await setConnected(true);
    await screen.findByText(/Your session has ended/);
    expect(keychain.size).toBe(0);
    expect(await AsyncStorage.getItem('outbox')).toContain('Private matter');

    void useSessionStore.getState().signIn({ code: 'local:bob' });
    await screen.findByText('Choose your address');
    expect(JSON.stringify(await AsyncStorage.multiGet(['outbox', 'messages']))).not.toContain('Private matter');
    expect(await (await server.signIn()).list('archived')).toEqual([]);
});

test('sign-out sends what is queued, then wipes the phone', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Private matter', text: 'Hello' });
    await waitFor(() => expect(files.size).toBe(1));
    await openTab('Settings');
    fireEvent(await screen.findByLabelText('Calendar'), 'valueChange', true);
    await press('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect((await ann.get('/me')).settings.linkCalendar).toBe(true);
    await waitFor(() => expect(files.size + keychain.size).toBe(0));
    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(saved)).not.toMatch(/Private matter|ann\.lee/);
});
