import { defaultServerUrl } from '@/services/defaultServer';
import { createSavedStore } from './savedStore';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface DeviceState {
    theme: (typeof THEME_CHOICES)[number];
    /** The address that a phone's user typed. */
    chosenServerUrl: string | null;
}

/** Choices that belong to this device, and outlast a sign-out. */
export const useDeviceStore = createSavedStore<DeviceState>('device', () => ({
    theme: 'system',
    chosenServerUrl: null,
}));

export function serverUrl(): string {
    return useDeviceStore.getState().chosenServerUrl ?? defaultServerUrl();
}
