import '@/strings/i18n';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeScope } from '@/components/ThemeScope';
import { usePalette } from '@/hooks/usePalette';
import { useSystemTheme } from '@/hooks/useSystemTheme';
import { Navigation } from '@/navigation/Navigation';
import { loadFonts } from '@/services/fonts';
import { keepInSync, restoreDevice } from '@/stores/sync';
import { useSessionStore } from '@/stores/useSessionStore';

// Otherwise it goes at the first frame, which is blank until the saved mail has been read.
void SplashScreen.preventAutoHideAsync();
// Without its fonts the app still works.
const loadingFonts = loadFonts().catch(() => undefined);

export function App(): ReactNode {
    const { scheme } = usePalette();
    const token = useSessionStore((store) => store.token);
    const [isReady, setReady] = useState(false);

    useEffect(() => {
        // If the saved state cannot be read, the app starts afresh.
        void Promise.allSettled([loadingFonts, restoreDevice()]).then(() => setReady(true));
    }, []);
    useEffect(() => {
        if (!isReady || !token) return;
        let stop: (() => void) | undefined;
        // The saved mail is drawn before every store's load begins.
        const timer = setTimeout(() => (stop = keepInSync(token)));
        return () => {
            clearTimeout(timer);
            stop?.();
        };
    }, [isReady, token]);
    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);
    useSystemTheme();

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ThemeScope>{isReady && <Navigation />}</ThemeScope>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
