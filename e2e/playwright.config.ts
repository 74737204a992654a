import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
    globalSetup: './support/build.ts',
    outputDir: '../test-results/e2e',
    timeout: 120_000,
    expect: { timeout: 30_000 },
    workers: 2,
    retries: process.env.CI ? 1 : 0,
    fullyParallel: true,
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'UTC',
        reducedMotion: 'reduce',
        actionTimeout: 30_000,
        // Only the test of starting offline needs one, and `page.route` cannot see what it answers.
        serviceWorkers: 'block',
        launchOptions: { executablePath: findChromium() },
    },
});
