import type { Page } from '@playwright/test';
import { billMail, invitationMail } from '../server/test/support/card-mail';
import { expect, row, test } from './support/fixtures';
import { savedText } from './support/saved';
import { swipe } from './support/swipe';

test.use({ serverOptions: { now: '2027-03-10T10:00:00Z' } });

interface Frame {
    /** The name and place of each card and row that the window shows. */
    inSight: string[];
    mounted: number;
}

declare global {
    interface Window {
        firstFrame: Promise<Frame>;
        readFrame: () => Frame;
    }
}

function watchFrames(): void {
    window.readFrame = () => {
        const all = [...document.querySelectorAll('[role=group], [role=button][aria-label^="Unread, "]')];
        const inSight = all
            .map((element) => ({ name: element.ariaLabel, top: element.getBoundingClientRect().top }))
            .filter(({ top }) => top < document.querySelector('[role=tablist]')!.getBoundingClientRect().top)
            .sort((a, b) => a.top - b.top);
        return { inSight: inSight.map(({ name, top }) => `${name} at ${top}`), mounted: all.length };
    };
    window.firstFrame = new Promise((resolve) => {
        const look = () => (window.readFrame().mounted > 0 ? resolve(window.readFrame()) : requestAnimationFrame(look));
        look();
    });
}

/** Starts the app again, once it has saved the texts. Gives its first frame, and the frame when the rest has come. */
async function restart(page: Page, ...texts: string[]): Promise<[Frame, Frame]> {
    for (const text of texts) await expect.poll(() => savedText(page)).toContain(text);
    await page.addInitScript(watchFrames);
    await page.reload({ waitUntil: 'networkidle' });
    return [await page.evaluate(() => window.firstFrame), await page.evaluate(() => window.readFrame())];
}

test('the first frame has every row in sight, and a row can then be swiped', async ({ app, server, ann }) => {
    for (let number = 1; number <= 30; number += 1) await server.deliver(ann, { subject: `Note ${number}`, text: '' });
    await expect(row(app, 'Note 30')).toBeVisible();

    const [first, settled] = await restart(app, 'Note 30');
    expect(first.inSight.length).toBeGreaterThan(10);
    expect(first.inSight).toEqual(settled.inSight);
    expect(first.mounted).toBeLessThan(settled.mounted);

    await swipe(app, row(app, 'Note 30'), 220);
    await expect.poll(() => ann.list('archived')).toMatchObject([{ subject: 'Note 30' }]);
});

for (const [height, cardsInSight] of [
    [500, 2],
    [1100, 6],
] as const) {
    test(`the first frame has every card in sight, in a window ${height} px high`, async ({ app, server, ann }) => {
        await app.setViewportSize({ width: 390, height });
        for (const day of [12, 13, 14]) {
            await server.deliver(ann, invitationMail([`UID:${day}@plots.example`, `DTSTART:202703${day}T180000Z`]));
            await server.deliver(ann, billMail(`2027-03-${day}`, { amount: `£${day}.00` }));
        }
        await expect(app.getByRole('group')).toHaveCount(6);

        const [first] = await restart(app, '"dueDate":"2027-03-14"', '"snippet":"Invoice number: RW-20270314');
        await expect(app.getByRole('group')).toHaveCount(6);
        const names = first.inSight.filter((name) => !name.startsWith('Unread'));
        expect(names).toHaveLength(cardsInSight);
        expect(first.inSight).toEqual((await app.evaluate(() => window.readFrame())).inSight);
    });
}
