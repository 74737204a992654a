import { button, expect, inspectScreen, openTab, row, test } from './support/fixtures';

test('a calendar entry and a task made from a message both link back to it', async ({ app, server, ann }) => {
    const attachments = [{ filename: 'lease.pdf', content: 'a' }];
    await server.deliver(ann, { subject: 'The new lease', text: 'Please sign.', attachments });
    await openTab(app, 'Settings');
    for (const name of ['Calendar', 'Notes', 'Documents']) await app.getByRole('switch', { name }).click();
    await openTab(app, 'Inbox');
    await row(app, 'The new lease').click();
    await expect(button(app, /lease\.pdf/)).toBeVisible();

    await button(app, 'More').click();
    await inspectScreen(app, 'companion-actions');
    for (const name of ['Make task', 'More', 'Save attachments', 'More', 'Add to calendar'])
        await button(app, name).click();
    await app.getByLabel('Date and time').fill('2040-03-01T15:30');
    await inspectScreen(app, 'add-to-calendar');
    await button(app, 'Add').click();

    const itemsOf = async (path: string) => (await ann.get(path)).items;
    await expect.poll(() => itemsOf('/reminders')).toMatchObject([{ source: 'manual', title: 'The new lease' }]);
    expect(await itemsOf('/companions/documents')).toMatchObject([{ filename: 'lease.pdf' }]);
    const [[entry], [task]] = [await itemsOf('/companions/calendar'), await itemsOf('/companions/notes')];
    expect(entry.start).toMatch(/^2040-03-01T/);
    expect(task.link).toBe(entry.link);

    await app.goto('/app/settings');
    await app.goto(new URL(task.link).pathname);
    await expect(app.getByRole('heading', { name: 'The new lease' })).toBeVisible();
});
