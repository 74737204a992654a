import type { Page } from '@playwright/test';
import { button, expect, inspectScreen, openTab, row, test } from './support/fixtures';

test.use({ serverOptions: { now: '2027-03-10T09:00:00Z' }, timezoneId: 'UTC' });

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function write(page: Page, to: string) {
    await button(page, 'Compose').click();
    await field(page, 'To').fill(to);
    await field(page, 'Subject').fill('Lunch');
    await field(page, 'Message').fill('Shall we say one?');
}

test('acceptance 7: Undo returns a sent message to Drafts, undelivered', async ({ app, server, ann, moveClockTo }) => {
    const bob = await server.newUser('bob.ray');
    // A longer toast, for a slow machine.
    await ann.patch('/me', { settings: { undoSeconds: 30 } });
    await write(app, `Bob Ray <${bob.email}>`);
    await inspectScreen(app, 'compose');
    await button(app, 'Send').click();
    await button(app, 'Undo').click();
    await expect(app.getByText('Not sent. It is in Drafts.')).toBeVisible();
    await moveClockTo('2027-03-10T09:05:00Z');
    expect(await ann.list('draft')).toMatchObject([{ subject: 'Lunch', to: [bob.email] }]);
    expect(await bob.list()).toEqual([]);

    await openTab(app, 'Folders');
    await button(app, /Drafts/).click();
    await row(app, 'Lunch').click();
    await button(app, 'Edit').click();
    await expect(field(app, 'Message')).toHaveValue(/Shall we say one\?/);
    await button(app, 'Send').click();
    await expect.poll(() => ann.list('draft')).toEqual([]);
});

test('acceptance 8: a send scheduled ten minutes ahead moves to Sent', async ({ app, server, ann, moveClockTo }) => {
    const bob = await server.newUser('bob.ray');
    await write(app, bob.email);
    await button(app, 'Send later').click();
    await app.getByLabel('Date and time').fill('2027-03-10T09:10');
    await button(app, 'Use this time').click();
    await button(app, /^Schedule for/).click();
    await expect.poll(() => ann.list('scheduled')).toHaveLength(1);
    await moveClockTo('2027-03-10T09:10:00Z');
    await openTab(app, 'Folders');
    await button(app, /Sent/).click();
    await expect(row(app, 'Lunch')).toBeVisible();
    expect(await bob.list()).toHaveLength(1);
});

test('a reply goes to Reply-To, and a failed call keeps its text', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Tickets', text: 'How many?', replyTo: 'desk@theatre.example' });
    await row(app, 'Tickets').click();
    await button(app, 'Reply').click();
    await field(app, 'Message').fill('Two, please.');
    await app.route('**/messages/send', (route) => route.abort(), { times: 1 });
    await button(app, 'Send').click();
    await expect(app.getByText('The server cannot be reached.')).toBeVisible();
    await button(app, 'Send').click();
    await expect
        .poll(() => ann.list('scheduled'))
        .toMatchObject([{ to: ['desk@theatre.example'], subject: 'Re: Tickets', snippet: 'Two, please.' }]);
});
