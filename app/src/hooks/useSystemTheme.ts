import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { useDeviceStore } from '@/stores/useDeviceStore';
import { usePalette } from './usePalette';

/** Gives the chosen theme to what the system draws: the window, the share sheet, and Android's date dialog. */
export function useSystemTheme(): void {
    const choice = useDeviceStore((store) => store.theme);
    const { page } = usePalette().colors;
    useEffect(() => void setBackgroundColorAsync(page), [page]);
    useEffect(() => {
        if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    }, [choice]);
}
