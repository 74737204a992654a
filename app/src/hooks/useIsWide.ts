import { useWindowDimensions } from 'react-native';

/** From this width a list and its message sit side by side. */
const WIDE_WINDOW = 768;

export function useIsWide(): boolean {
    return useWindowDimensions().width >= WIDE_WINDOW;
}
