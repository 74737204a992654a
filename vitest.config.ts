import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './server/test/support/postgres';

const support = (file: string): string => `server/test/support/${file}.ts`;

/** The server's tests run again on PostgreSQL, but for those of `reading/`, which touch no database. */
const onPostgres = {
    name: 'postgres',
    include: ['server/test/**/*.test.ts'],
    exclude: ['server/test/{reading,extraction}/**'],
    ...(findPostgres()
        ? { globalSetup: [support('postgres-setup')], setupFiles: [support('use-postgres')] }
        : { setupFiles: [support('skip-all')] }),
};

const shared = {
    resolve: { alias: { '@': fileURLToPath(new URL('server/src', import.meta.url)) } },
};
const limits = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 60_000 } } };

export default defineConfig({
    test: {
        globalSetup: [support('build-setup')],
        projects: [{ name: 'sqlite', include: ['{common,server}/test/**/*.test.ts'], setupFiles: [] }, onPostgres].map(
            (project) => ({
                ...shared,
                test: { ...limits, ...project, setupFiles: [...project.setupFiles, support('clean-up')] },
            }),
        ),
    },
});
