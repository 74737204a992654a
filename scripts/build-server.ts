import { build } from 'esbuild';
import manifest from '../package.json';
import { airportTable } from './airport-table';

/** Bundles our own server code. It takes a fraction of a second, so it is never skipped. */
export async function buildServer(entry = 'server/src/cli/pfmail.ts', outdir = 'dist/server'): Promise<void> {
    await build({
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
    });
}
