import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { build, type OutputFile } from 'esbuild';
import manifest from '../package.json';
import { airportTable } from './airport-table';

/** Bundles our own server code. It takes a fraction of a second, so it is never skipped. */
export async function buildServer(entry = 'server/src/cli/pfmail.ts', outdir = 'dist/server'): Promise<void> {
    const { outputFiles } = await build({
        entryPoints: [entry, 'server/src/**/*.worker.ts'],
        entryNames: '[name]',
        outdir,
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        external: Object.keys(manifest.dependencies),
        plugins: [airportTable],
        sourcemap: true,
        logLevel: 'error',
        write: false,
    });
    mkdirSync(outdir, { recursive: true });
    outputFiles.forEach(putInPlace);
}

/** A server or another command may be loading from the same folder, and must never find a file half written. */
function putInPlace({ path, text }: OutputFile): void {
    if (existsSync(path) && readFileSync(path, 'utf8') === text) return;
    const partial = `${path}.${process.pid}`;
    writeFileSync(partial, text, { mode: text.startsWith('#!') ? 0o755 : 0o644 });
    renameSync(partial, path);
}
