import type { Page } from '@playwright/test';
import { billMail } from '../server/test/support/card-mail';
import { button, expect, inspectScreen, openTab, row, test } from './support/fixtures';
import { holdRequests } from './support/network';
import { swipe } from './support/swipe';

test.use({ serverOptions: { now: '2027-03-10T10:00:00Z' }, timezoneId: 'UTC' });

const newsletter = (subject: string, from = 'Fellside Walks <letter@fellside.example>') => ({
    from,
    subject,
    text: 'Three short walks.',
    list: { id: 'letter.fellside.example', unsubscribe: 'https://fellside.example/leave' },
});

async function nameIt(page: Page, name: string) {
    await page.getByLabel('Name', { exact: true }).fill(name);
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
}

test('acceptance 10: with grouping on, three newsletters are one row with a count of 3', async ({
    app,
    server,
    ann,
}) => {
    await openTab(app, 'Settings');
    await app.getByRole('switch', { name: 'Group by category' }).click();
    await inspectScreen(app, 'settings');
    await openTab(app, 'Inbox');
    await server.deliver(ann, newsletter('Issue 1'));
    await server.deliver(ann, newsletter('Issue 2', 'The Seed Post <news@seedpost.example>'));
    await server.deliver(ann, newsletter('Issue 3'));
    await server.deliver(ann, { from: 'Loaf <orders@loaf.example>', subject: 'Your receipt', text: 'Total £4' });
    await server.deliver(ann, { ...billMail('2027-03-13'), list: { unsubscribe: 'https://riverside.example/leave' } });
    await server.deliver(ann, { subject: 'Lunch on Friday?', text: 'I could do one o’clock.' });

    const group = button(app, /^Newsletters, /);
    await expect(row(app, 'Lunch on Friday?')).toBeVisible();
    await expect(group.getByText('3', { exact: true })).toBeVisible();
    await expect(app.getByText(/^Issue \d/)).toHaveCount(0);
    await expect(button(app, /^Remind me/)).toBeVisible();
    await inspectScreen(app, 'grouped');

    await group.click();
    await expect(app.getByRole('heading', { name: 'Newsletters' })).toBeVisible();
    await expect(button(app, /, Issue \d, /)).toHaveCount(3);
    await expect(row(app, 'Lunch on Friday?')).toBeHidden();
    await app.context().setOffline(true);
    await swipe(app, row(app, 'Issue 2'), 220);
    await button(app, 'Back').click();
    await expect(group.getByText('2', { exact: true })).toBeVisible();
});

test('acceptance 11: a filter made in the editor stars and labels matching mail', async ({ app, server, ann }) => {
    await openTab(app, 'Settings');
    await button(app, 'Filters').click();
    await inspectScreen(app, 'filters-empty');
    await button(app, 'New filter').click();
    await button(app, 'Save').click();
    await expect(app.getByText('Fill in at least one condition.')).toBeVisible();
    await inspectScreen(app, 'filter-errors');
    await app.getByLabel('From', { exact: true }).fill('x@example.test');
    await app.getByRole('switch', { name: 'Star it' }).click();
    await button(app, 'Add label, None').click();
    await button(app, 'New label').click();
    await inspectScreen(app, 'label-form');
    await nameIt(app, 'Work');
    await expect(button(app, 'Add label, Work')).toBeVisible();
    await inspectScreen(app, 'filter-editor');
    await button(app, 'Save').click();
    await expect(button(app, 'From x@example.test, Label Work · Star')).toBeVisible();
    await inspectScreen(app, 'filters');
    await expect.poll(async () => (await ann.get('/filters')).items).toHaveLength(1);

    await server.deliver(ann, { from: 'x@example.test', subject: 'Rota', text: 'For next week.' });
    await server.deliver(ann, { from: 'y@example.test', subject: 'Other', text: 'Not for work.' });
    await button(app, 'Back').click();
    await openTab(app, 'Inbox');
    await expect(row(app, 'Rota')).toHaveAccessibleName(/Starred, Labelled Work/);
    await expect(row(app, 'Rota').getByText('Work', { exact: true })).toBeVisible();
    await expect(row(app, 'Other')).not.toHaveAccessibleName(/Starred|Labelled/);
    await inspectScreen(app, 'filtered-inbox');
});

test('a swipe archives before the server answers, and Undo brings the message back', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Stays', text: 'Hello' });
    const { id } = await server.deliver(ann, { subject: 'Goes', text: 'Hello' });
    const letThrough = await holdRequests(app, `**/messages/${id}`);

    await swipe(app, row(app, 'Goes'), 220);
    await expect(row(app, 'Goes')).toBeHidden();
    await button(app, 'Undo').click();
    await expect(row(app, 'Goes')).toBeVisible();
    await swipe(app, row(app, 'Goes'), 220);
    await expect(row(app, 'Goes')).toBeHidden();
    expect(await ann.list('archived')).toEqual([]);

    letThrough();
    await expect.poll(() => ann.list('archived')).toMatchObject([{ id, isRead: false }]);
    await row(app, 'Stays').click();
    await expect(app.getByRole('heading', { name: 'Stays' })).toBeVisible();
});

test('a swipe to the left labels and snoozes, and snoozed mail returns unread at the top', async ({
    app,
    server,
    ann,
    moveClockTo,
}) => {
    await ann.post('/labels', { name: 'Garden', colour: '#1C9E57' });
    const { id } = await server.deliver(ann, { subject: 'Seed list', text: 'Broad beans and dill.' });
    await ann.patch(`/messages/${id}`, { isRead: true });
    await server.deliver(ann, { subject: 'Newer', text: 'Hello' });
    await expect(row(app, 'Newer')).toBeVisible();

    await swipe(app, row(app, 'Seed list'), -200);
    await inspectScreen(app, 'swiped');
    await button(app, 'Label').click();
    await inspectScreen(app, 'label-picker');
    await app.getByRole('checkbox', { name: 'Garden' }).click();
    await expect(row(app, 'Seed list')).toHaveAccessibleName(/Labelled Garden/);

    await swipe(app, row(app, 'Seed list'), -200);
    await button(app, 'Snooze').click();
    await inspectScreen(app, 'snooze');
    await button(app, /^Tomorrow, /).click();
    await expect(row(app, 'Seed list')).toBeHidden();
    await expect.poll(() => ann.list('snoozed')).toMatchObject([{ snoozedUntil: '2027-03-11T09:00:00.000Z' }]);

    await moveClockTo('2027-03-11T09:00:00Z');
    await expect(row(app, 'Seed list')).toHaveAccessibleName(/^Unread/);
    const [returned, newer] = [await row(app, 'Seed list').boundingBox(), await row(app, 'Newer').boundingBox()];
    expect(returned!.y).toBeLessThan(newer!.y);
});

test('holding a row opens its menu, which stays when the finger lifts', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Seed list', text: 'Hello' });
    await row(app, 'Seed list').hover();
    const { x, y } = (await row(app, 'Seed list').boundingBox())!;
    const browser = await app.context().newCDPSession(app);
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 100, y: y + 30 }] });
    await expect(button(app, 'Snooze')).toBeVisible();
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await inspectScreen(app, 'row-menu');
    await button(app, 'Star').tap();
    await expect(row(app, 'Seed list')).toHaveAccessibleName(/^Unread.*Starred/);
});

test('a message moves to a new folder, which is renamed, then deleted without its mail', async ({
    app,
    server,
    ann,
}) => {
    await ann.post('/labels', { name: 'Work', colour: '#2B8AE0' });
    await server.deliver(ann, { subject: 'Seed list', text: 'Broad beans and dill.' });
    await row(app, 'Seed list').click();
    await button(app, 'More').click();
    await button(app, 'Label').click();
    await app.getByRole('checkbox', { name: 'Work' }).click();
    await button(app, 'More').click();
    await inspectScreen(app, 'more-menu');
    await button(app, 'Move').click();
    await inspectScreen(app, 'move');
    await button(app, 'New folder').click();
    await nameIt(app, 'Gardn');
    await expect(app.getByText('No mail yet')).toBeVisible();

    await openTab(app, 'Folders');
    await button(app, 'Options for Gardn').click();
    await button(app, 'Rename').click();
    await nameIt(app, 'Garden');
    await inspectScreen(app, 'folders');
    await button(app, 'Garden').click();
    await expect(row(app, 'Seed list')).toBeVisible();
    await expect.poll(async () => (await ann.get('/folders')).items).toMatchObject([{ name: 'Garden' }]);
    await app.reload();
    await expect(app.getByRole('heading', { name: 'Garden' })).toBeVisible();
    await button(app, 'Back').click();

    await openTab(app, 'Folders');
    await button(app, 'Options for Garden').click();
    await button(app, 'Delete').click();
    await expect(app.getByText('Its mail is kept')).toBeVisible();
    await button(app, 'Delete').click();
    await button(app, 'Archive').click();
    await expect(row(app, 'Seed list')).toBeVisible();
    await expect.poll(() => ann.list('archived')).toMatchObject([{ subject: 'Seed list', folderId: null }]);
});

test('scrolling through 10,000 rows keeps only a few mounted', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Model', text: 'Hello' });
    const [model] = await ann.list();
    const rows = Array.from({ length: 10_000 }, (_, index) => {
        const listedAt = new Date(Date.parse(model.listedAt) - index * 60_000).toISOString();
        return { ...model, id: `row-${index}`, subject: `Number ${index}`, state: 'archived', listedAt };
    });
    await app.route('**/messages?folder=archived', (route) =>
        route.fulfill({ json: { items: rows, nextCursor: null } }),
    );
    await app.goto('/app/list/archived');
    await row(app, 'Number 0').hover();

    const mounted = button(app, /, Number \d+, /);
    await expect(async () => {
        await app.mouse.wheel(0, 100_000);
        await expect(row(app, 'Number 9999')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    expect(await mounted.count()).toBeLessThan(60);
});
