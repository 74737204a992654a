import type { Locator, Page } from '@playwright/test';

export async function swipe(page: Page, target: Locator, distance: number) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    const [startX, middleY] = [x + width / 2 - distance / 2, y + height / 2];
    const browser = await page.context().newCDPSession(page);
    const mouse = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', part: number) =>
        browser.send('Input.dispatchMouseEvent', {
            type,
            x: startX + distance * part,
            y: middleY,
            button: 'left',
            clickCount: 1,
        });
    // Sent together, or on a slow machine the pause between them would be a long press.
    await Promise.all([mouse('mousePressed', 0), mouse('mouseMoved', 0.1)]);
    for (const part of [0.2, 0.4, 0.6, 0.8, 1]) await mouse('mouseMoved', part);
    await mouse('mouseReleased', 1);
}
