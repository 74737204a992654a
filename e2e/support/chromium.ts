import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const HOW_TO_GET_CHROMIUM =
    'Chromium was not found. Install it (apt install chromium), or set CHROMIUM_PATH to it or to Chrome.';

export function findChromium(): string | undefined {
    const folders = process.env.PATH?.split(delimiter) ?? [];
    const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
    return process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
}
