import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { confirmation, stay } from '../server/test/support/booking-mail';
import { billMail } from '../server/test/support/card-mail';
import type { TestUser } from '../server/test/support/client';
import type { TestServer } from '../server/test/support/server';
import { field } from './support/compose';
import { button, expect, inspectScreen, messageBody, row, test } from './support/fixtures';
import { enlargeText, layoutFaultsIn } from './support/layout';

test.use({ serverOptions: { now: '2027-03-10T12:00:00Z' } });

/** Read as text, since importing the app's types would bring React Native's globals in among Node's. */
const ROUTE_NAMES = readFileSync('app/src/routes.ts', 'utf8').match(/(?<=^ {4})[A-Z]\w+(?=:)/gm);

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

test('axe finds nothing on the screens before a mailbox, contrast included', async ({ page }) => {
    await page.goto('/app/');
    await expect(page.getByText('This is a local server.')).toBeVisible();
    await expect(button(page, 'Sign in')).toBeEnabled();
    await inspectScreen(page, 'SignIn', { checksContrast: true });
    await button(page, 'Sign in').click();
    await expect(heading(page, 'Choose your address')).toBeVisible();
    await inspectScreen(page, 'AddressSetup');
});

/** Fills a mailbox, and runs the check on each of its screens. */
async function onEveryScreen(app: Page, server: TestServer, ann: TestUser, check: (screen: string) => Promise<void>) {
    test.slow();
    const bill = await server.deliver(ann, billMail('2027-03-13'));
    await server.deliver(ann, confirmation(stay('2027-03-19T15:00', '2027-03-21T11:00')));
    const filter = await ann.post('/filters', { conditions: { from: 'tom' }, actions: { star: true } });
    await ann.post('/labels', { name: 'Work', colour: '#2B8AE0' });
    await ann.post('/blocked-senders', { address: 'pest@noise.example' });

    const visits: Record<string, [path: string, lastToShow: string]> = {
        Inbox: ['', 'Remind me'],
        Search: ['search', 'Has attachment'],
        Folders: ['folders', 'Work'],
        Settings: ['settings', ann.email],
        Addresses: ['addresses', 'Default'],
        AddAddress: ['new-address', 'These are free'],
        Address: [`address/${ann.address.id}`, 'This is your default address'],
        BlockedSenders: ['blocked-senders', 'pest@noise.example'],
        Bookings: ['bookings', 'Casa do Rio'],
        Export: ['export', 'One mbox file'],
        Vacation: ['vacation', 'Reply while I am away'],
        Message: [`message/${bill.id}`, 'Forward'],
        Compose: ['compose', 'Send later'],
        Outbox: ['outbox', 'Nothing is waiting to be sent'],
        AllCards: ['cards', 'Remind me'],
        BillCorrection: [`cards/${bill.actionItems[0].id}/correct`, 'Currency'],
        MessageList: ['list/trash', 'Nothing here'],
        Filters: ['filters', 'From tom'],
        NewFilter: ['new-filter', 'Subject contains'],
        Filter: [`filter/${filter.id}`, 'Subject contains'],
    };
    expect(new Set(['SignIn', 'AddressSetup', 'Tabs', ...Object.keys(visits)])).toEqual(new Set(ROUTE_NAMES));

    for (const [screen, [path, lastToShow]] of Object.entries(visits)) {
        await test.step(screen, async () => {
            await app.goto(`/app/${path}`);
            await expect(app.getByText(lastToShow).filter({ visible: true }).first()).toBeVisible();
            await check(screen);
        });
    }
}

for (const colorScheme of ['light', 'dark'] as const) {
    test(`axe finds nothing on any screen of a mailbox, ${colorScheme}`, async ({ app, server, ann }) => {
        await app.emulateMedia({ colorScheme });
        await onEveryScreen(app, server, ann, (screen) => inspectScreen(app, screen, { checksContrast: true }));
    });
}

test('large text sticks out of no screen at 320 px, and lies over no other text', async ({ app, server, ann }) => {
    await app.setViewportSize({ width: 320, height: 3000 });
    await onEveryScreen(app, server, ann, async (screen) => {
        await enlargeText(app);
        await expect
            .configure({ soft: true, timeout: 5000 })
            .poll(() => layoutFaultsIn(app.locator('#root')), screen)
            .toEqual([]);
    });
});

test('mail can be opened, answered and sent by keyboard alone', async ({ app, server, ann }) => {
    const tabTo = async (control: ReturnType<typeof button>) => {
        await expect(control).toBeVisible();
        const isFocused = () => control.evaluate((element) => element === document.activeElement);
        for (let presses = 0; presses < 40 && !(await isFocused()); presses += 1) await app.keyboard.press('Tab');
        await expect(control).toBeFocused();
    };
    const press = async (control: ReturnType<typeof button>) => {
        await tabTo(control);
        await expect(control).toHaveCSS('outline-style', 'solid');
        await app.keyboard.press('Enter');
    };
    await server.deliver(ann, { subject: 'Lunch', text: 'At one?' });

    await press(row(app, 'Lunch'));
    await expect(messageBody(app).getByText('At one?')).toBeVisible();
    await press(button(app, 'More'));
    await press(button(app, 'Star'));
    await press(button(app, 'Reply'));
    await expect(field(app, 'Message')).toBeFocused();
    await app.keyboard.type('Yes, at one.');
    await press(button(app, 'Send'));

    await expect
        .poll(() => ann.list('scheduled'))
        .toMatchObject([{ snippet: expect.stringMatching(/^Yes, at one\./) }]);
    expect(await ann.list()).toMatchObject([{ isStarred: true }]);
});
