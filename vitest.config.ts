import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: { alias: { '@': fileURLToPath(new URL('server/src', import.meta.url)) } },
    test: { include: ['{common,server}/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
