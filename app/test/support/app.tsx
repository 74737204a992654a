/** Runs the whole app on a clean phone, against a server of the test's own. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { App } from '@/App';
import { api } from '@/services/api';
import { wipeStores } from '@/stores/registry';
import { useDeviceStore } from '@/stores/useDeviceStore';
import { useHasStarted } from '@/stores/useHasStarted';
import { useSessionStore } from '@/stores/useSessionStore';
import { files, keychain, networkListeners } from './phone';
import { startServer, type Server } from './server';

let server: Server | undefined;
let isConnected = true;

api.interceptors.request.use((request) => {
    if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return request;
});

async function quit() {
    await cleanupAsync();
    useSessionStore.setState({ token: null, health: null });
    useHasStarted.setState(false);
    await wipeStores();
}

afterEach(async () => {
    await quit();
    await AsyncStorage.clear();
    keychain.clear();
    files.clear();
    isConnected = true;
    await server?.stop();
    server = undefined;
});

/** Shows the Sign-in screen. */
export async function launch(options?: Parameters<typeof startServer>[0]) {
    server = await startServer(options);
    useDeviceStore.setState({ chosenServerUrl: server.url });
    render(<App />);
    await screen.findByText(/local server/);
    return server;
}

/** Shows the Inbox of Ann, whose address is ann.lee@mail.test. */
export async function launchAsAnn(options?: Parameters<typeof startServer>[0]) {
    const server = await launch(options);
    const client = await server.signIn();
    const address = await client.post('/addresses', { local: 'ann.lee', displayName: 'Ann Lee' });
    await press('Sign in');
    await screen.findByText('No mail yet');
    return { server, ann: { ...client, address, email: address.email as string } };
}

/** Ends the app and starts it again with only what it had saved. */
export async function restart() {
    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await quit();
    await AsyncStorage.multiSet(saved as [string, string][]);
    render(<App />);
    await screen.findAllByRole('button');
}

/** An event, and what follows from it at once. An async `act` ends in a pause, when the server's news draws a warning. */
export async function happen(event: () => unknown) {
    act(() => void event());
    await waitFor(() => undefined);
}

export async function setConnected(value: boolean) {
    isConnected = value;
    await happen(() => networkListeners.forEach((listener) => listener({ isConnected })));
}

/** Waits for an enabled button, and presses it. */
export async function press(name: string | RegExp) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await happen(() => fireEvent.press(button));
}

export async function openTab(name: 'Inbox' | 'Search' | 'Folders' | 'Settings') {
    const labelled = await screen.findAllByLabelText(name);
    await happen(() => fireEvent.press(labelled.at(-1)!));
}

/** As when another app opens `pfmail://` and the path. */
export async function openLink(path: string) {
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    await happen(() => listener({ url: `pfmail://${path}` }));
}
