import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENVIRONMENT } from './expo-environment';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.sha256';
const SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'common/src'];

function sourceFiles(): string[] {
    const settings = readdirSync('app')
        .filter((name) => /\.(css|js|json|ts)$/.test(name))
        .map((name) => join('app', name));
    const sources = SOURCE_FOLDERS.flatMap((folder) =>
        readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
    );
    return ['package-lock.json', 'scripts/build-web.ts', ...settings, ...sources]
        .filter((path) => statSync(path).isFile())
        .sort();
}

/** By content, since a checkout changes every file's time. */
function sourceHash(): string {
    const hash = createHash('sha256');
    for (const path of sourceFiles()) hash.update(path).update(readFileSync(path));
    return hash.digest('hex');
}

/** Caches the app's own files, so that it starts offline. Calls to the API never pass through it. */
async function writeServiceWorker(): Promise<void> {
    const { generateSW } = await import('workbox-build');
    await generateSW({
        globDirectory: OUTPUT,
        globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
        // Expo keeps the fonts under assets/…/node_modules, which workbox would skip.
        globIgnores: [],
        maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
        navigateFallback: 'index.html',
        swDest: join(OUTPUT, 'service-worker.js'),
        inlineWorkboxRuntime: true,
        clientsClaim: true,
        skipWaiting: true,
        sourcemap: false,
    });
}

/** Exports the web app, unless the last export was made from the same sources for the same server. */
export async function buildWeb(): Promise<void> {
    const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
    const stamp = `${sourceHash()} ${serverUrl}`;
    const lastStamp = existsSync(STAMP) ? readFileSync(STAMP, 'utf8') : ' ';
    if (lastStamp === stamp && existsSync(join(OUTPUT, 'service-worker.js'))) return;

    // Metro's cache holds the old address, written into the code.
    const clear = lastStamp.endsWith(` ${serverUrl}`) ? '' : '--clear';
    execSync(`npx expo export --platform web --output-dir ../${OUTPUT} ${clear}`, {
        cwd: 'app',
        stdio: 'inherit',
        env: EXPO_ENVIRONMENT,
    });
    await writeServiceWorker();
    writeFileSync(STAMP, stamp);
}
