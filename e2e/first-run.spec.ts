import { button, expect, inspectScreen, messageBody, openTab, row, signIn, test } from './support/fixtures';

test('acceptance 1: a new account claims an address, sees an empty Inbox, and sends from it by default', async ({
    page,
    server,
}) => {
    await page.goto('/');
    await expect(page.getByText('This is a local server')).toBeVisible();
    await inspectScreen(page, 'sign-in');
    await button(page, 'Sign in').click();

    await page.getByLabel('Address', { exact: true }).fill('ann.lee');
    await button(page, 'Claim').click();
    await button(page, 'Claim it').click();

    await expect(page.getByText('No mail yet')).toBeVisible();
    await expect(page.getByText('ann.lee@mail.test')).toBeVisible();
    await inspectScreen(page, 'empty-inbox');
    const { items } = await (await server.signIn()).get('/addresses');
    expect(items).toMatchObject([{ email: 'ann.lee@mail.test', isDefault: true }]);
    await button(page, 'Compose').click();
    await expect(button(page, 'From ann.lee@mail.test')).toBeVisible();
    await button(page, 'Close').click();

    await server.sendMail({ to: 'ann.lee@mail.test', subject: 'Welcome', text: 'Good to have you here.' });
    await row(page, 'Welcome').click();
    await expect(messageBody(page).getByText('Good to have you here.')).toBeVisible();
});

test('a failed sign-in shows a banner whose retry works', async ({ page, ann: _ann }) => {
    await page.route('**/auth/session', (route) => route.abort(), { times: 1 });
    await signIn(page);
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
    await inspectScreen(page, 'sign-in-failed');
    await button(page, 'Try again').click();
    await expect(page.getByText('No mail yet')).toBeVisible();
});

test('a link to a message is followed after sign-in, and leads back to the Inbox', async ({ page, server, ann }) => {
    const { id } = await server.deliver(ann, { subject: 'Photos from Sunday', text: 'Here they are.' });
    await signIn(page, `/app/message/${id}`);
    await expect(messageBody(page).getByText('Here they are.')).toBeVisible();
    await button(page, 'Back').click();
    await expect(row(page, 'Photos from Sunday')).toBeVisible();
});

test('settings are saved, links start off, and the theme can be chosen', async ({ app, ann }) => {
    await openTab(app, 'Settings');
    for (const name of ['Calendar', 'Notes', 'Documents'])
        await expect(app.getByRole('switch', { name })).not.toBeChecked();
    await app.getByRole('switch', { name: 'Notes' }).click();
    await app.getByText('Group by category').click();
    await expect
        .poll(async () => (await ann.get('/me')).settings)
        .toMatchObject({ linkNotes: true, linkCalendar: false, groupCategories: true });
    await inspectScreen(app, 'settings');

    await button(app, /^Appearance/).click();
    await inspectScreen(app, 'menu');
    await button(app, 'Dark').click();
    await expect(app.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(232, 236, 239)');
    await openTab(app, 'Folders');
    await inspectScreen(app, 'folders');
});
