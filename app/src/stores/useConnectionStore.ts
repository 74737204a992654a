import { create } from 'zustand';

interface ConnectionState {
    /** False when the device has no network, or the last call did not reach the server. */
    isOnline: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isOnline: true }));
