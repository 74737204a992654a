import '@/strings/i18n';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '@/components/GestureRoot';
import { ThemeScope } from '@/components/ThemeScope';
import { usePalette } from '@/hooks/usePalette';
import { useSystemTheme } from '@/hooks/useSystemTheme';
import { Navigation } from '@/navigation/Navigation';
import { loadFonts } from '@/services/fonts';
import { keepInSync, restoreDevice } from '@/stores/sync';
import { useHasStarted } from '@/stores/useHasStarted';
import { useSessionStore } from '@/stores/useSessionStore';

// Otherwise it goes at the first frame, which is blank until the saved mail has been read.
void SplashScreen.preventAutoHideAsync();
// Without its fonts the app still works.
const loadingFonts = loadFonts().catch(() => undefined);

/** Draws nothing. The saved mail is drawn before every store's load begins. */
function Syncing(): ReactNode {
    const token = useSessionStore((store) => store.token);
    const hasStarted = useHasStarted();
    useEffect(() => (hasStarted && token ? keepInSync(token) : undefined), [hasStarted, token]);
    return null;
}

export function App(): ReactNode {
    const { scheme } = usePalette();
    // If the saved state cannot be read, the app starts afresh.
    const [preparing] = useState(() => Promise.allSettled([restoreDevice(), loadingFonts]));
    const [isReady, setReady] = useState(false);

    useEffect(() => void preparing.then(() => setReady(true)), [preparing]);
    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);
    useSystemTheme();

    return (
        <GestureRoot>
            <SafeAreaProvider>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ThemeScope>{isReady && <Navigation />}</ThemeScope>
                {isReady && <Syncing />}
            </SafeAreaProvider>
        </GestureRoot>
    );
}
