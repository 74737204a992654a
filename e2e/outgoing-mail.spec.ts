import { randomUUID } from 'node:crypto';
import { field, openList } from './support/compose';
import { button, expect, inspectScreen, messageBody, openTab, row, test } from './support/fixtures';

test.use({ serverOptions: { now: '2027-03-10T09:00:00Z' }, timezoneId: 'UTC' });

test('a vacation reply is set in Settings, and answers a sender', async ({ app, server, ann }) => {
    const bob = await server.newUser('bob.ray');
    await openTab(app, 'Settings');
    await button(app, 'Vacation reply, Off').click();
    await app.getByRole('switch', { name: 'Reply while I am away' }).click();
    await app.getByLabel('Last day').fill('2027-03-09');
    await button(app, 'Save').click();
    await expect(app.getByText('The last day cannot be before the first.')).toBeVisible();
    await inspectScreen(app, 'vacation-errors');

    await app.getByLabel('Last day').fill('2027-03-20');
    await field(app, 'Subject').fill('Away until the 20th');
    await field(app, 'Reply').fill('I am walking in the hills, and will answer when I am back.');
    await inspectScreen(app, 'vacation');
    await button(app, 'Save').click();
    await expect(button(app, /^Vacation reply, Until/)).toBeVisible();
    await inspectScreen(app, 'vacation-row');
    await expect.poll(() => ann.get('/vacation')).toMatchObject({ start: '2027-03-10', end: '2027-03-20' });

    await bob.post('/messages/send', { id: randomUUID(), to: [ann.email], subject: 'Lunch', undoSeconds: 0 });
    await expect.poll(() => bob.list()).toMatchObject([{ subject: 'Away until the 20th' }]);
});

test('a failed letter and a failed forward each say so, on their row and above their text', async ({
    app,
    server,
    ann,
}) => {
    const gone = 'nobody.here@mail.test';
    await ann.post('/filters', { conditions: { subjectContains: 'Seeds' }, actions: { forwardTo: gone } });
    await server.deliver(ann, { subject: 'Seeds', text: 'They have come.' });
    await row(app, 'Seeds').click();
    await expect(app.getByRole('alert').getByText(`Not forwarded to ${gone}`)).toBeVisible();
    await button(app, 'Back').click();

    await ann.post('/messages/send', {
        id: randomUUID(),
        to: [gone],
        subject: 'Lunch',
        text: 'At one?',
        undoSeconds: 0,
    });
    await server.settle();
    await openList(app, 'Sent');
    await expect(row(app, 'Lunch')).toContainText(`Not delivered to ${gone}`);
    await row(app, 'Lunch').click();
    await expect(app.getByRole('alert').getByText(`Not delivered to ${gone}`)).toBeVisible();
    await expect(app.getByText('There is no such mailbox.')).toBeVisible();
    await expect(messageBody(app).getByText('At one?')).toBeVisible();
    await inspectScreen(app, 'not-delivered');
});

test('unsubscribing by mail names the address, and writes only once it is confirmed', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Offers', text: 'Hello', list: { unsubscribe: 'mailto:leave@shop.example' } });
    await row(app, 'Offers').click();
    await button(app, 'Unsubscribe').click();
    await expect(app.getByText('leave@shop.example')).toBeVisible();
    await inspectScreen(app, 'unsubscribe-by-mail');
    expect(await ann.list('sent')).toEqual([]);
    await button(app, 'Unsubscribe').last().click();
    await expect(app.getByText('You have unsubscribed.')).toBeVisible();
    expect(await ann.list('sent')).toMatchObject([{ to: ['leave@shop.example'] }]);
});
