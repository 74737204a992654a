/** Takes the README's pictures from the demo. Run `npm run build` first. */
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/chromium';
import { spawnServer } from '../server/test/support/process';

const server = await spawnServer({ PORT: '0', SMTP_PORT: '0' }, 'demo');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
    const save = async (name: string): Promise<void> => {
        await page.waitForTimeout(1500);
        await page.screenshot({ path: `docs/pictures/${name}.png` });
    };
    await page.goto(`${server.url}/app/`);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByText('Needs you').first().waitFor();
    await save('needs-you');
    await page.getByRole('tab', { name: 'Folders' }).click();
    await page.getByRole('button', { name: /^Bookings/ }).click();
    await page
        .getByRole('button', { name: /Lisbon/ })
        .first()
        .click();
    await page.emulateMedia({ colorScheme: 'dark' });
    await save('booking');
} finally {
    await browser.close();
    await server.stop();
}
