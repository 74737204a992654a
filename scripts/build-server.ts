import { build } from 'esbuild';
import manifest from '../package.json';
import { airportTable } from './airport-table';

/** Bundles our own server code. It takes a fraction of a second, so it is never skipped. */
export async function buildServer(): Promise<void> {
    await build({
        entryPoints: ['server/src/cli/pfmail.ts', 'server/src/**/*.worker.ts'],
        entryNames: '[name]',
        outdir: 'dist/server',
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
