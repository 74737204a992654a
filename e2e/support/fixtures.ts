/** Each test gets a real server of its own, which serves the web app to its page. */
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { TestUser } from '../../server/test/support/client';
import type { TestServer, TestServerOptions } from '../../server/test/support/server';
import { findChromium, HOW_TO_GET_CHROMIUM } from './chromium';
import { savedText } from './saved';

export { expect };

interface Fixtures {
    /** Set with `test.use`. With `now`, the browser's clock starts there too. */
    serverOptions: TestServerOptions;
    server: TestServer;
    /** The person whom the Sign in button signs in, with the address ann.lee@mail.test. Also an API client. */
    ann: TestUser;
    /** The page, signed in as Ann and showing the Inbox. */
    app: Page;
    /** Moves the server's clock and the browser's date, and runs the jobs that are then due. */
    moveClockTo: (instant: string | number) => Promise<void>;
}

export const test = base.extend<Fixtures, { chromiumFound: void }>({
    chromiumFound: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
        async ({}, use) => {
            base.skip(!findChromium(), HOW_TO_GET_CHROMIUM);
            await use();
        },
        { scope: 'worker', auto: true },
    ],

    serverOptions: [{}, { option: true }],

    server: async ({ serverOptions }, use) => {
        const { startTestServer } = await import(pathToFileURL('.cache/test-server/for-apps.js').href);
        const server: TestServer = await startTestServer({ webRoot: resolve('dist/web'), ...serverOptions });
        await use(server);
        await server.stop();
    },

    baseURL: ({ server }, use) => use(server.url),

    page: async ({ page, serverOptions }, use) => {
        const crashes: Error[] = [];
        page.on('pageerror', (error) => crashes.push(error));
        if (serverOptions.now) await page.clock.setSystemTime(serverOptions.now);
        await use(page);
        expect(crashes).toEqual([]);
    },

    ann: async ({ server, timezoneId }, use) => {
        const client = await server.signIn(undefined, timezoneId);
        const address = await client.post('/addresses', { local: 'ann.lee', displayName: 'Ann Lee' });
        await use({ ...client, address, email: address.email });
    },

    app: async ({ page, ann: _ann }, use) => {
        await signIn(page);
        await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
        // A test that loads another page at once would otherwise cut the saving of the account short.
        await expect.poll(() => savedText(page)).toContain('"hasMailbox":true');
        await use(page);
    },

    moveClockTo: ({ page, server }, use) =>
        use(async (instant) => {
            await page.clock.setSystemTime(instant);
            await server.moveClockTo(instant);
        }),
});

export async function signIn(page: Page, path = '/app/') {
    await page.goto(path);
    await button(page, 'Sign in').click();
}

/** A string is the whole name. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: 'Inbox' | 'Search' | 'Folders' | 'Settings') =>
    page.getByRole('tab', { name }).click();

/** A message's row in the list that is in front. */
export const row = (page: Page, subject: string) => page.getByRole('button', { name: `, ${subject}, ` });

export const messageBody = (page: Page) => page.frameLocator('iframe[title="Message body"]');

/**
 * Checks the screen against WCAG 2 AA. With SCREENSHOTS set to a folder, also saves it there, light and dark.
 * Contrast is read only when asked for, on a screen that stands still: a reading taken during a fade would be wrong.
 */
export async function inspectScreen(page: Page, name: string, { checksContrast = false } = {}) {
    const folder = process.env.SCREENSHOTS;
    for (const colorScheme of folder ? (['dark', 'light'] as const) : []) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(500);
        await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
    }
    const { violations } = await new AxeBuilder({ page })
        .options({ iframes: false })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa'])
        .disableRules(checksContrast ? [] : 'color-contrast')
        .analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}
