import type { Page } from '@playwright/test';

/** The slowest of networks: these requests wait until the function returned is called. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
    let letThrough = () => {};
    const held = new Promise<void>((resolve) => (letThrough = resolve));
    await page.route(url, async (route) => {
        await held;
        await route.continue();
    });
    return letThrough;
}
