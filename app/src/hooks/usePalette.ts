import { useColorScheme } from 'react-native';
import { useDeviceStore } from '@/stores/useDeviceStore';
import palettes from '../../colors.json';

export type Palette = typeof palettes.light;
export type ColorRole = keyof Palette;

export function usePalette(): { scheme: 'light' | 'dark'; colors: Palette } {
    const choice = useDeviceStore((store) => store.theme);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = choice === 'system' ? systemScheme : choice;
    return { scheme, colors: palettes[scheme] };
}
