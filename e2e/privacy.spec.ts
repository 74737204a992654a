import { startSenderHost } from '../server/test/privacy/sender-host';
import { field } from './support/compose';
import { button, expect, inspectScreen, messageBody, openTab, row, test } from './support/fixtures';

const LOOK_ALIKE = { from: 'Accounts <a@paypa1.example>', subject: 'On hold', text: 'Confirm now.' };
const REASON = /looks like a payment service \(PayPal\)/;

test('acceptance 5: opening a message reaches no host of its sender, and its photo shows', async ({
    app,
    server,
    ann,
}) => {
    const sender = await startSenderHost();
    server.running.services.config.fetchAllowedHosts.push(sender.host);
    await server.deliver(ann, {
        subject: 'Walks',
        list: { unsubscribe: 'https://walks.example/leave' },
        html: `<img alt="Ridge" src="http://${sender.host}/photo"><img src="http://${sender.host}/pixel" width="1" height="1">`,
    });
    expect(sender.paths()).toEqual(['/photo']);
    await row(app, 'Walks').click();
    await expect(messageBody(app).getByAltText('Ridge')).toHaveJSProperty('naturalWidth', 64);
    await expect(app.getByText('1 tracker removed')).toBeVisible();
    await inspectScreen(app, 'newsletter');
    expect(sender.paths()).toEqual(['/photo']);
});

test('acceptance 6: a spoofed look-alike lands in Junk, with its reason shown', async ({ app, server, ann }) => {
    server.dns['paypa1.example'] = { TXT: ['v=spf1 -all'] };
    await server.deliver(ann, LOOK_ALIKE);
    await app.goto('/app/list/junk');
    await expect(row(app, 'On hold')).toContainText('Likely a scam');
    await row(app, 'On hold').click();
    await expect(app.getByText(REASON)).toBeVisible();
    await inspectScreen(app, 'junk');
});

test('a look-alike that passes its own checks is junk too, until Not junk is chosen', async ({ app, server, ann }) => {
    server.authorise('paypa1.example');
    const { id } = await server.deliver(ann, LOOK_ALIKE);
    await app.goto(`/app/message/${id}`);
    await expect(app.getByText(REASON)).toBeVisible();
    await button(app, 'Not junk').click();
    await expect(app.getByText(REASON)).toBeHidden();
    await expect.poll(() => ann.list()).toMatchObject([{ id, junkReason: null }]);
});

test('a picture that was not fetched is loaded on a tap, through the proxy', async ({ app, server, ann }) => {
    const sender = await startSenderHost();
    server.running.services.config.fetchAllowedHosts.push(sender.host);
    // Nothing is fetched for Junk.
    const { id } = await server.deliver(ann, {
        ...LOOK_ALIKE,
        html: `<img alt="Ridge" src="http://${sender.host}/photo">`,
    });
    await ann.patch(`/messages/${id}`, { state: 'inbox' });
    await row(app, 'On hold').click();
    await expect(app.getByText('1 picture is not loaded.')).toBeVisible();
    await inspectScreen(app, 'pictures-missing');
    expect(sender.paths()).toEqual([]);

    await button(app, 'Load').click();
    await expect(messageBody(app).getByAltText('Ridge')).toHaveJSProperty('naturalWidth', 64);
    await expect(messageBody(app).getByAltText('Ridge')).toHaveAttribute('src', /^\/proxy\?/);
    await expect(button(app, 'Load')).toBeHidden();
    expect(sender.paths()).toEqual(['/photo']);
});

test('unsubscribing on a web page warns first, and opens it only once that is agreed', async ({ app, server, ann }) => {
    await app.context().route('https://walks.example/**', (route) => route.fulfill({ body: 'Goodbye' }));
    await server.deliver(ann, {
        subject: 'Walks',
        text: 'Hello',
        list: { unsubscribe: 'https://walks.example/leave' },
    });
    await row(app, 'Walks').click();
    await button(app, 'Unsubscribe').click();
    await expect(app.getByText('The sender will see your visit and your IP address.')).toBeVisible();
    const opened = app.context().waitForEvent('request', (request) => request.url().includes('walks.example'));
    await button(app, 'Open the page').click();
    expect((await opened).url()).toBe('https://walks.example/leave');
});

test('a sender is blocked from a message, and unblocked in Settings', async ({ app, server, ann }) => {
    await server.deliver(ann, { subject: 'Again', text: 'Hello' });
    await row(app, 'Again').click();
    for (const name of ['More', 'Block sender', 'Block']) await button(app, name).click();
    await expect.poll(async () => (await ann.get('/blocked-senders')).items).toHaveLength(1);
    await openTab(app, 'Settings');
    await button(app, 'Blocked senders').click();
    await inspectScreen(app, 'blocked-senders');
    await button(app, 'Unblock tom@okafor.example').click();
    await expect.poll(async () => (await ann.get('/blocked-senders')).items).toEqual([]);
});

test('an address can be blocked before it has written', async ({ app, server, ann }) => {
    await app.goto('/app/blocked-senders');
    await button(app, 'Block an address').click();
    await field(app, 'Email address').fill('tom');
    await button(app, 'Block').click();
    await expect(app.getByText('Enter an email address.')).toBeVisible();
    await field(app, 'Email address').fill('Tom@okafor.example');
    await button(app, 'Block').click();
    await expect.poll(async () => (await ann.get('/blocked-senders')).items).toHaveLength(1);
    expect(await server.deliver(ann, { subject: 'Hello', text: 'Hello' })).toMatchObject({ state: 'trash' });
});
