/** Takes the README's pictures from the demo. Run `npm run build` first. */
import { chromium, type Locator } from '@playwright/test';
import { findChromium } from '../e2e/support/chromium';
import { spawnServer } from '../server/test/support/process';

const server = await spawnServer({ PORT: '0', SMTP_PORT: '0' }, 'demo');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
    const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        locale: 'en-GB',
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
    });
    const button = (name: string | RegExp): Locator => page.getByRole('button', { name, exact: true });
    const save = async (name: string): Promise<void> => {
        // Cards slide, and screens fade in.
        await page.waitForTimeout(2000);
        await page.screenshot({ path: `docs/pictures/${name}.png` });
    };

    // A newcomer, who finds the address of the demo's owner taken.
    await page.route(
        '**/auth/session',
        (route) => route.continue({ postData: { ...route.request().postDataJSON(), code: 'local:newcomer' } }),
        { times: 1 },
    );
    await page.goto(`${server.url}/app/`);
    await button('Sign in').click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Ann Lee');
    await page.getByRole('textbox', { name: 'Address' }).fill('ann.lee');
    await page.getByText('That address is taken.').waitFor();
    await save('address');
    await button('Use another account').click();

    // The owner deals with some cards, so that every kind fits on one screen.
    await button('Sign in').click();
    await button(/^Dismiss reminder/).click();
    const dealWith = (card: string, deed: RegExp): Promise<void> =>
        page.getByRole('group', { name: card }).getByRole('button', { name: deed }).click();
    await dealWith('Cover design review', /^Yes/);
    await dealWith('Elm Street Dental', /^Paid/);
    await dealWith('Lumen Broadband', /^Got it/);
    await dealWith('Web Listings', /^Paid/);
    await dealWith('Hedgerow Seeds', /^Got it/);
    await dealWith('Book group', /^More/);
    await button('Remove without replying').click();
    await button('Undo').waitFor({ state: 'hidden' });
    await page.getByRole('heading', { name: 'Needs you' }).hover();
    await page.mouse.wheel(0, -2000);
    await save('needs-you');

    await page.emulateMedia({ colorScheme: 'dark' });
    await button(/Your trip to Lisbon/).click();
    await save('booking');
} finally {
    await browser.close();
    await server.stop();
}
