import { button, expect, inspectScreen, openTab, row, test } from './support/fixtures';

test('search finds mail by its body and by chips, follows new mail, and goes on offline', async ({
    app,
    server,
    ann,
}) => {
    const label = await ann.post('/labels', { name: 'Home', colour: '#625FFF' });
    const attachments = [{ filename: 'lease.pdf', content: 'a' }];
    const lease = await server.deliver(ann, {
        subject: 'The new lease',
        text: 'Shall we sign at the café?',
        attachments,
    });
    await ann.patch(`/messages/${lease.id}`, { labelIds: [label.id] });
    await server.deliver(ann, { subject: 'Minutes', text: 'Nothing was decided.' });
    await openTab(app, 'Search');
    await inspectScreen(app, 'search-empty');

    await app.getByPlaceholder('Search mail').fill('cafe');
    await expect(row(app, 'The new lease')).toBeVisible();
    await expect(row(app, 'Minutes')).toBeHidden();
    await server.deliver(ann, {
        from: 'Priya Nair <priya@nair.example>',
        subject: 'Lunch',
        text: 'The cafeteria, at one',
    });
    await expect(row(app, 'Lunch')).toBeVisible();
    await inspectScreen(app, 'search-results');

    for (const name of ['Has attachment', 'Label', 'Home', 'From']) await button(app, name).click();
    await app.getByLabel('Name or address').fill('tom');
    await inspectScreen(app, 'search-from');
    await app.keyboard.press('Enter');
    await expect(row(app, 'Lunch')).toBeHidden();

    await app.context().setOffline(true);
    await expect(app.getByText('Offline, search covers only the mail saved on this device.')).toBeVisible();
    await expect(row(app, 'The new lease')).toBeVisible();
    await inspectScreen(app, 'search-offline');
});

test('results past the first page load as the list is scrolled', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Oldest', text: 'quince' });
    await Promise.all(
        Array.from({ length: 55 }, () => server.sendMail({ to: ann.email, subject: 'Newer', text: 'quince' })),
    );
    await openTab(app, 'Search');
    await app.getByPlaceholder('Search mail').fill('quin');
    await row(app, 'Newer').first().hover();
    await expect(async () => {
        await app.mouse.wheel(0, 3000);
        await expect(row(app, 'Oldest')).toBeVisible({ timeout: 1000 });
    }).toPass();
});
