import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { api } from '@/services/api';
import * as registry from '@/stores/registry';
import { wallClockIn } from '@pfmail/common/time';
import { happen, launchAsAnn, press, restart, setConnected } from './support/app';
import { networkListeners } from './support/phone';

async function openMessage() {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Rota', text: 'Hello' });
    await press(/Rota/);
    return screen.findByLabelText('Message body');
}

test('a sheet puts the keyboard away, and hides the screen under it from a screen reader', async () => {
    await openMessage();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await press('More');
    expect(dismiss).toHaveBeenCalled();
    expect(screen.queryByLabelText('Message body')).toBeNull();
    await press('Close');
    expect(screen.getByLabelText('Message body')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('the back button closes a sheet first, and then the screen', async () => {
        const pressBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
        await openMessage();
        await press('More');
        await pressBack();
        expect(screen.getByLabelText('Message body')).toBeOnTheScreen();
        await pressBack();
        await screen.findByRole('heading', { name: 'Inbox' });
    });
}

test('a body is loaded again when its process ends, and asks before it opens a new window', async () => {
    const body = await openMessage();
    fireEvent(body, Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone');
    expect(body).not.toBeOnTheScreen();
    const nativeEvent = { targetUrl: 'https://albums.example/7' };
    fireEvent(screen.getByLabelText('Message body'), 'openWindow', { nativeEvent });
    await screen.findByText('albums.example');
});

test('a tap on a notification starts the app at its message', async () => {
    const { server, ann } = await launchAsAnn();
    await server.deliver(ann, { subject: 'Rota', text: 'Hello' });
    const [{ id }] = await ann.list('inbox');
    const request = { content: { data: { id: 'gone', messageId: id } } };
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce({ notification: { request } } as never);
    await restart();
    await screen.findByLabelText('Message body');
});

test('the app catches up when the network returns, and not each time that it is reported again', async () => {
    await launchAsAnn();
    await setConnected(false);
    const refreshStores = jest.spyOn(registry, 'refreshStores');
    // Counted inside the event, since the socket may refresh at any other time.
    const refreshesOn = (isConnected: boolean) => {
        refreshStores.mockClear();
        act(() => networkListeners.forEach((listener) => listener({ isConnected })));
        return refreshStores.mock.calls.length;
    };
    expect([refreshesOn(true), refreshesOn(true)]).toEqual([1, 0]);
    await screen.findByText('No mail yet');
});

test('an answer that was on its way when the network went does not take the Offline banner away', async () => {
    await launchAsAnn();
    let arrive: (() => void) | undefined;
    const call = api.get('/me', {
        adapter: (config) =>
            new Promise(
                (resolve) => (arrive = () => resolve({ config, status: 200, statusText: '', headers: {}, data: {} })),
            ),
    });
    await waitFor(() => expect(arrive).toBeDefined());
    await setConnected(false);
    await happen(arrive!);
    await call;
    expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a zone’s clock is read right on a phone that insists on AM and PM', () => {
    const format = jest.spyOn(Intl.DateTimeFormat.prototype as { format: unknown }, 'format', 'get');
    const read = (shown: string) => {
        format.mockReturnValue(() => shown);
        return wallClockIn(0, 'UTC');
    };
    expect(read('01/09/2027, 9:05 PM')).toBe('2027-01-09T21:05');
    expect(read('01/09/2027, 12:05 am')).toBe('2027-01-09T00:05');
    format.mockRestore();
});
