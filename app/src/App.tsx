import '@/strings/i18n';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeScope } from '@/components/ThemeScope';
import { usePalette } from '@/hooks/usePalette';
import { Navigation } from '@/navigation/Navigation';
import { keepInSync, restoreDevice } from '@/stores/sync';
import { useSessionStore } from '@/stores/useSessionStore';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

async function loadFonts(): Promise<void> {
    const loading = loadAsync(FONTS);
    // A browser draws text again when its font arrives. A phone would keep the system's.
    if (Platform.OS === 'web') loading.catch(() => undefined);
    else await loading;
}

export function App(): ReactNode {
    const { scheme, colors } = usePalette();
    const token = useSessionStore((store) => store.token);
    const [isReady, setReady] = useState(false);

    useEffect(() => {
        // Without its fonts or its saved state the app still works.
        void Promise.allSettled([loadFonts(), restoreDevice()]).then(() => setReady(true));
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
    useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ThemeScope>{isReady && <Navigation />}</ThemeScope>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
