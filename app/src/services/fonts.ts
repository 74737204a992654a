import { loadAsync } from 'expo-font';
import { BUNDLED_FONTS } from './bundledFonts';

/** The app waits for this, since text that is drawn sooner would keep the system's font. */
export function loadFonts(): Promise<void> {
    return loadAsync(BUNDLED_FONTS);
}
