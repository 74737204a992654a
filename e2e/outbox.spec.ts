import type { Page } from '@playwright/test';
import { button, expect, inspectScreen, messageBody, openTab, row, test } from './support/fixtures';
import { savedText } from './support/saved';

const DAY_MS = 24 * 60 * 60 * 1000;

async function archiveOffline(page: Page, subject: string) {
    await row(page, subject).click();
    await expect(messageBody(page).locator('#pfmail-sheet')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, 'Archive').click();
    await expect(page.getByText(/waiting to be sent/)).toBeVisible();
}

test.describe('with the service worker', () => {
    test.use({ serviceWorkers: 'allow' });

    test('the app starts offline, keeps a change, and sends it when the network returns', async ({
        app,
        server,
        ann,
    }) => {
        await server.deliver(ann, { subject: 'Keep me', text: 'The door code is 4471.' });
        await server.deliver(ann, { subject: 'Archive me', text: 'Done with this.' });
        await app.waitForFunction(() => navigator.serviceWorker.controller);
        await expect.poll(() => savedText(app)).toContain('bodyHtmlSanitised');
        await archiveOffline(app, 'Archive me');
        await expect.poll(() => savedText(app)).toMatch(/"change":\{"state":"archived"/);

        await app.goto('/app/');
        await expect(app.getByText('Offline', { exact: true })).toBeVisible();
        await expect(row(app, 'Keep me')).toBeVisible();
        await expect(row(app, 'Archive me')).toBeHidden();
        await inspectScreen(app, 'offline');
        await row(app, 'Keep me').click();
        await expect(messageBody(app).getByText('The door code is 4471.')).toBeVisible();
        expect(await ann.list('archived')).toEqual([]);

        await app.context().setOffline(false);
        await expect.poll(() => ann.list('archived')).toMatchObject([{ subject: 'Archive me' }]);
        await expect(app.getByText('Offline', { exact: true })).toBeHidden();
    });
});

test('a refused change is taken back, with the reason and a way to try again', async ({ app, server, ann }) => {
    const { id } = await server.deliver(ann, { subject: 'Stubborn', text: 'Hello' });
    const refusal = { status: 409, json: { error: { code: 'conflict', message: 'It cannot be moved.' } } };
    await app.route(`**/messages/${id}`, (route) =>
        route.request().postDataJSON()?.state ? route.fulfill(refusal) : route.continue(),
    );
    await row(app, 'Stubborn').click();
    await button(app, 'Archive').click();
    await expect(app.getByRole('alert')).toContainText('It cannot be moved.');
    await expect(row(app, 'Stubborn')).toBeVisible();
    await inspectScreen(app, 'refused');

    await app.unroute(`**/messages/${id}`);
    await button(app, 'Try again').click();
    await expect.poll(() => ann.list('archived')).toMatchObject([{ id }]);
});

test('an expired session shows the retry banner, and keeps unsent work for the same account', async ({
    app,
    server,
    ann,
}) => {
    await server.deliver(ann, { subject: 'Archive me', text: 'Done with this.' });
    await archiveOffline(app, 'Archive me');
    await server.advanceClock(400 * DAY_MS);
    await app.context().setOffline(false);

    await expect(app.getByText('Your session has ended')).toBeVisible();
    const annAgain = await server.signIn();
    expect(await annAgain.list('archived')).toEqual([]);
    await button(app, 'Try again').click();
    await expect.poll(() => annAgain.list('archived')).toMatchObject([{ subject: 'Archive me' }]);
});

test('sign-out asks before dropping unsent work, and then leaves no mail on the device', async ({
    app,
    server,
    ann,
}) => {
    await server.deliver(ann, { subject: 'Private matter', text: 'For your eyes.' });
    await archiveOffline(app, 'Private matter');
    await expect.poll(() => savedText(app)).toContain('For your eyes.');
    await openTab(app, 'Settings');
    await button(app, 'Sign out').click();
    await button(app, 'Cancel').click();
    await button(app, 'Sign out').click();
    await button(app, 'Sign out anyway').click();

    await expect(button(app, 'Sign in')).toBeVisible();
    await expect.poll(() => savedText(app)).not.toMatch(/Private matter|For your eyes|ann\.lee|okafor/);
    expect(await ann.list('archived')).toEqual([]);
});

test('work queued in one tab is sent by another, once the first is closed', async ({ app, server, ann, context }) => {
    await server.deliver(ann, { subject: 'Archive me', text: 'Done with this.' });
    const other = await context.newPage();
    await other.goto('/app/');
    await expect(row(other, 'Archive me')).toBeVisible();
    await app.bringToFront();
    await archiveOffline(app, 'Archive me');
    await expect(other.getByText(/waiting to be sent/)).toBeVisible();

    await app.close();
    await context.setOffline(false);
    await expect.poll(() => ann.list('archived')).toMatchObject([{ subject: 'Archive me' }]);
});
