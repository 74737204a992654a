import { Asset } from 'expo-asset';
import { BUNDLED_FONTS } from './bundledFonts';

/** A browser draws text again when its font arrives, so nothing waits. expo-font would poll for each font. */
export async function loadFonts(): Promise<void> {
    for (const [family, file] of Object.entries(BUNDLED_FONTS)) {
        const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
        document.fonts.add(font);
        font.load().catch(() => undefined);
    }
}
