import type { Page } from '@playwright/test';
import { field, openList, write } from './support/compose';
import { button, expect, inspectScreen, row, test } from './support/fixtures';

test.use({ serverOptions: { now: '2027-03-10T09:00:00Z' } });

const SEND = '**/messages/send';

/** The toast's seconds then pass only when the test says so, as the server's do. */
async function holdPageClock(page: Page) {
    await page.clock.pauseAt('2027-03-10T09:30:00Z');
}

async function sendLater(page: Page, wallClock: string) {
    await button(page, /^(Send later|Change time)$/).click();
    await page.getByLabel('Date and time').fill(wallClock);
    await button(page, 'Use this time').click();
}

test('acceptance 7: Undo within 5 seconds returns it to Drafts, undelivered', async ({ app, server, ann }) => {
    const bob = await server.newUser('bob.ray');
    await write(app, `Bob Ray <${bob.email}>`);
    await inspectScreen(app, 'compose');
    await holdPageClock(app);
    await button(app, 'Send').click();
    await expect.poll(() => ann.list('scheduled')).toMatchObject([{ receivedAt: '2027-03-10T09:00:05.000Z' }]);
    await app.clock.runFor(4900);
    await server.advanceClock(4900);
    await button(app, 'Undo').click();
    await expect.poll(() => ann.list('draft')).toMatchObject([{ subject: 'Lunch', to: [bob.email] }]);
    await app.clock.resume();
    await server.advanceClock(60_000);
    expect(await bob.list()).toEqual([]);

    await openList(app, 'Drafts');
    await row(app, 'Lunch').click();
    await expect(field(app, 'Message')).toHaveValue('Shall we say one?');
    await field(app, 'Message').fill('Shall we say two?');
    await button(app, 'Send').click();
    await expect.poll(() => ann.list('scheduled')).toHaveLength(1);
    await server.advanceClock(5000);
    expect(await bob.list()).toMatchObject([{ snippet: 'Shall we say two?' }]);
    expect(await ann.list('draft')).toEqual([]);
});

test('the toast goes after 5 seconds, and an Undo that comes too late says so', async ({ app, server, ann }) => {
    await write(app, ann.email);
    await holdPageClock(app);
    await button(app, 'Send').click();
    await expect(button(app, 'Undo')).toBeVisible();
    await app.clock.runFor(5000);
    await expect(button(app, 'Undo')).toBeHidden();

    await write(app, ann.email, 'Dinner');
    await button(app, 'Send').click();
    await expect.poll(() => ann.list('scheduled')).toHaveLength(2);
    await server.advanceClock(5000);
    await button(app, 'Undo').click();
    await expect(app.getByText('Too late: it has already been sent.')).toBeVisible();
    expect(await ann.list('draft')).toEqual([]);
});

for (const lost of ['request', 'answer']) {
    test(`Undo works while the send’s ${lost} is still on its way`, async ({ app, server, ann }) => {
        let request: unknown;
        await app.route(SEND, async (route) => {
            if (lost === 'answer') await route.fetch();
            request = route.request().postDataJSON();
        });
        await write(app, ann.email);
        await holdPageClock(app);
        await button(app, 'Send').click();
        await expect.poll(() => request).toBeDefined();
        const stopped = app.waitForResponse('**/cancel');
        await button(app, 'Undo').click();
        await stopped;
        await app.clock.resume();

        await ann.call('POST', '/messages/send', request);
        await server.advanceClock(60_000);
        await expect.poll(() => ann.list('draft')).toMatchObject([{ subject: 'Lunch' }]);
        expect(await ann.list()).toEqual([]);
        await openList(app, 'Drafts');
        await expect(row(app, 'Lunch')).toHaveCount(1);
    });
}

test('acceptance 8: a send scheduled ten minutes ahead moves to Sent', async ({ app, server, ann, moveClockTo }) => {
    const bob = await server.newUser('bob.ray');
    await write(app, bob.email);
    await sendLater(app, '2027-03-10T09:10');
    await inspectScreen(app, 'compose-later');
    await button(app, 'Schedule').click();
    await expect.poll(() => ann.list('scheduled')).toHaveLength(1);
    await moveClockTo('2027-03-10T09:09:59Z');
    expect(await bob.list()).toEqual([]);
    await moveClockTo('2027-03-10T09:10:00Z');
    await openList(app, 'Sent');
    await expect(row(app, 'Lunch')).toBeVisible();
    expect(await bob.list()).toHaveLength(1);
});

test('scheduled mail can be seen, edited and cancelled', async ({ app, server, ann }) => {
    const mail = { id: crypto.randomUUID(), to: ['ida@voss.example'], subject: 'Lunch', text: 'At one?' };
    await ann.post('/messages/send', { ...mail, sendAt: '2027-03-11T08:00:00Z' });
    await openList(app, 'Scheduled');
    await row(app, 'Lunch').click();
    await expect(app.getByText('Scheduled for tomorrow, 08:00')).toBeVisible();
    await inspectScreen(app, 'scheduled');
    await button(app, 'Edit').click();
    await field(app, 'Subject').fill('Supper');
    await button(app, 'Schedule').click();
    await expect
        .poll(() => ann.list('scheduled'))
        .toMatchObject([{ subject: 'Supper', receivedAt: '2027-03-11T08:00:00.000Z' }]);

    await row(app, 'Supper').click();
    await button(app, 'Cancel sending').click();
    await expect.poll(() => ann.list('draft')).toMatchObject([{ subject: 'Supper' }]);
    await server.moveClockTo('2027-03-12T00:00:00Z');
    expect(await ann.list('sent')).toEqual([]);
});

test('offline, mail waits in the outbox and says when it is stuck', async ({ app, server, ann, moveClockTo }) => {
    const bob = await server.newUser('bob.ray');
    await app.context().setOffline(true);
    for (const subject of ['Lunch', 'Mistake', 'Birthday']) {
        await write(app, bob.email, subject);
        if (subject === 'Birthday') await sendLater(app, '2027-03-10T09:20');
        await button(app, /^(Send|Schedule)$/).click();
    }
    await expect(app.getByText('3 messages are waiting in the outbox.')).toBeVisible();
    await inspectScreen(app, 'outbox-banner');

    await moveClockTo('2027-03-10T09:30:00Z');
    await button(app, 'Show').click();
    await expect(app.getByText(/^Stuck since today, 09:0/)).toHaveCount(3);
    await inspectScreen(app, 'outbox');
    await button(app, 'Cancel sending, Mistake').click();
    await button(app, 'Back').click();
    await expect(app.getByText('2 messages are stuck in the outbox.')).toBeVisible();

    // The first answer is lost, so the send is made twice.
    await app.route(SEND, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await app.context().setOffline(false);
    await expect(app.getByText('“Birthday” was not sent, and is in Drafts')).toBeVisible();
    await expect(app.getByText('Its time came while it waited in the outbox.')).toBeVisible();
    const draftSubjects = async () => (await ann.list('draft')).map(({ subject }) => subject).sort();
    await expect.poll(draftSubjects).toEqual(['Birthday', 'Mistake']);
    await server.advanceClock(5000);
    expect(await bob.list()).toMatchObject([{ subject: 'Lunch' }]);
});
