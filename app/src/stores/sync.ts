/** Starts the stores, and keeps them in step with the server for as long as there is a session. */
import './everyStore';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { configureApi } from '@/services/api';
import { openLiveConnection } from '@/services/socket';
import { readToken } from '@/services/tokenStorage';
import { refreshStores, refreshTopic } from './registry';
import { restoreStores } from './savedStore';
import { useConnectionStore } from './useConnectionStore';
import { serverUrl } from './useDeviceStore';
import { useSessionStore } from './useSessionStore';

const setOnline = (isOnline: boolean): void => useConnectionStore.setState({ isOnline });

let networkLosses = 0;

/** An answer that was already on its way when the network went says nothing of the present. */
function watchContact(): (isReachable: boolean) => void {
    const lossesAtStart = networkLosses;
    return (isReachable) => {
        if (networkLosses === lossesAtStart) setOnline(isReachable);
    };
}

configureApi({
    serverUrl,
    token: () => useSessionStore.getState().token,
    onUnauthorised: () => useSessionStore.getState().expire(),
    watchContact,
});

export async function restoreDevice(): Promise<void> {
    const [token] = await Promise.all([readToken().catch(() => null), restoreStores()]);
    useSessionStore.getState().restore(token);
}

/** Returns the function that stops it. */
export function keepInSync(token: string): () => void {
    const connection = openLiveConnection(serverUrl(), token, {
        onConnect: refreshStores,
        onChange: refreshTopic,
        // If the session is over, this call meets the 401.
        onDropped: () => refreshTopic({ topic: 'account' }),
    });
    const catchUp = (): void => {
        connection.reopen();
        void refreshStores();
    };
    let lastNetwork: NetworkState | undefined;
    const followNetwork = (network: NetworkState): void => {
        // Android reports the same network again whenever its signal changes.
        if (shallow(network, lastNetwork)) return;
        lastNetwork = network;
        if (network.isConnected) return catchUp();
        networkLosses += 1;
        setOnline(false);
    };
    const subscriptions = [
        addNetworkStateListener(followNetwork),
        AppState.addEventListener('change', (state) => state === 'active' && catchUp()),
    ];
    void refreshStores();
    return () => {
        connection.close();
        for (const subscription of subscriptions) subscription.remove();
    };
}
