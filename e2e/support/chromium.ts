import { pathOfProgram } from '../../server/test/support/programs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const HOW_TO_GET_CHROMIUM =
    'Chromium was not found. Install it (apt install chromium), or set CHROMIUM_PATH to it or to Chrome.';

export function findChromium(): string | undefined {
    return process.env.CHROMIUM_PATH ?? NAMES.map(pathOfProgram).find(Boolean);
}
