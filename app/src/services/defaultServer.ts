import { Platform } from 'react-native';

/** A phone's user may name another on the Sign-in screen. */
export function defaultServerUrl(): string {
    if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL.replace(/\/$/, '');
    return Platform.OS === 'web' ? window.location.origin : '';
}
