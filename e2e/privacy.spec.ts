import { startSenderHost } from '../server/test/privacy/sender-host';
import { button, expect, inspectScreen, messageBody, openTab, row, test } from './support/fixtures';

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

for (const isAuthenticated of [false, true]) {
    test(`acceptance 6: a look-alike that ${isAuthenticated ? 'passes' : 'fails'} its checks is in Junk with its reason`, async ({
        app,
        server,
        ann,
    }) => {
        server.dns['paypa1.example'] = { TXT: [isAuthenticated ? 'v=spf1 ip4:127.0.0.1 -all' : 'v=spf1 -all'] };
        await server.deliver(ann, { from: 'Accounts <a@paypa1.example>', subject: 'On hold', text: 'Confirm now.' });
        await app.goto('/app/list/junk');
        await row(app, 'On hold').click();
        await expect(app.getByText(/looks like a payment service \(PayPal\)/)).toBeVisible();
        await inspectScreen(app, 'junk');
    });
}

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
