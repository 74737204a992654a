import type { Page } from '@playwright/test';
import { billMail, invitationMail, ORGANISER, parcelMail, receiptMail } from '../server/test/support/card-mail';
import { button, expect, inspectScreen, row, signIn, test } from './support/fixtures';
import { enlargeText, layoutFaultsIn } from './support/layout';
import { holdRequests } from './support/network';

test.use({ serverOptions: { now: '2027-03-10T12:00:00Z' }, timezoneId: 'Europe/Berlin' });
test.beforeEach(({ server }) => server.authorise('riverside.example', 'northwind.example', 'plots.example'));

const TOMORROW = ['DTSTART;TZID=GMT Standard Time:20270311T173000', 'DURATION:PT1H'];

const area = (page: Page) => page.getByRole('region', { name: 'Needs you' });
const card = (page: Page, name: string) => page.getByRole('group', { name });

test('acceptance 2: a bill of 42.50 due in 3 days shows at the top, with its amount and date', async ({
    app,
    server,
    ann,
}) => {
    await server.deliver(ann, billMail('2027-03-13'));
    await server.deliver(ann, { subject: 'Newer mail', text: 'Hello' });

    const bill = area(app).getByRole('group', { name: 'Bill: Riverside Water' });
    await expect(bill).toContainText('£42.50');
    await expect(bill).toContainText(/Due in 3 days · Sat,? 13 Mar/);
    await expect(bill).toContainText('New sender: riverside.example');
    expect((await bill.boundingBox())!.y).toBeLessThan((await row(app, 'Newer mail').boundingBox())!.y);
    await inspectScreen(app, 'needs-you');
});

test('acceptance 3: Remind me takes the card away and sets 09:00 on the day before', async ({
    app,
    server,
    ann,
    moveClockTo,
}) => {
    await server.deliver(ann, billMail('2027-03-13'));
    await button(app, 'Remind me').click();

    await expect(card(app, 'Bill')).toBeHidden();
    await expect.poll(() => ann.get('/reminders')).toMatchObject({ items: [{ fireAt: '2027-03-12T08:00:00Z' }] });
    await expect(app.getByText('Notifications are off')).toBeVisible();
    await button(app, 'Show all').click();
    await expect(card(app, 'Bill')).toContainText(/Reminder set: Fri,? 12 Mar, 09:00/);
    await inspectScreen(app, 'all-cards');

    await moveClockTo('2027-03-12T08:00:00Z');
    await app.goto('/app/');
    await button(app, /^Reminder: Riverside Water £42.50 · Due tomorrow/).click();
    await expect(app.getByRole('heading', { name: 'Your water bill' })).toBeVisible();
    await expect.poll(() => ann.get('/reminders')).toMatchObject({ items: [] });
});

test('acceptance 4: Maybe sends TENTATIVE, takes the card away, and makes no calendar entry', async ({
    app,
    server,
    ann,
}) => {
    const priya = await server.newUser('priya.nair');
    await server.deliver(ann, invitationMail([...TOMORROW, `ORGANIZER;CN=Priya Nair:mailto:${priya.email}`]));
    await expect(card(app, 'Invitation')).toContainText('Tomorrow, 18:30–19:30 · Village hall');
    await expect(card(app, 'Invitation')).toContainText('17:30 GMT for the organiser');
    await button(app, 'Maybe').click();

    await expect(card(app, 'Invitation')).toBeHidden();
    await expect
        .poll(() => priya.list())
        .toMatchObject([{ from: ann.email, subject: 'Tentative: Allotment committee' }]);
    const { attachments } = await priya.get(`/messages/${(await priya.list())[0].id}`);
    expect(String(await priya.get(`/attachments/${attachments[0].id}`))).toContain('PARTSTAT=TENTATIVE');
    await ann.patch('/me', { settings: { linkCalendar: true } });
    expect((await ann.get('/companions/calendar')).items).toEqual([]);

    await row(app, 'Invitation').click();
    await expect(button(app, 'Maybe')).toHaveAttribute('aria-pressed', 'true');
    await expect(card(app, 'Invitation')).toContainText(`Your answer goes to ${priya.email}`);
    await button(app, 'Yes').click();
    await expect.poll(async () => (await priya.list()).length).toBe(2);
    await inspectScreen(app, 'answered');
});

test('offline, an answer fails at once, while Paid waits and days still pass', async ({ app, server, ann }) => {
    await server.deliver(ann, invitationMail(TOMORROW, { from: ORGANISER }));
    await server.deliver(ann, parcelMail('2027-03-14'));
    await server.deliver(ann, billMail('2027-03-13'));
    await expect(card(app, 'Bill')).toBeVisible();
    await expect(card(app, 'Parcel')).toBeHidden();
    await app.context().setOffline(true);

    await button(app, 'Yes').click();
    await expect(app.getByRole('alert')).toContainText('Your answer was not sent');
    await expect(card(app, 'Invitation')).toBeVisible();

    await app.clock.setSystemTime('2027-03-12T12:00:00Z');
    await button(app, 'Paid').click();
    await expect(card(app, 'Parcel')).toBeVisible();
    await expect(area(app).getByRole('group')).toHaveCount(1);

    await app.context().setOffline(false);
    await expect
        .poll(() => ann.get('/action-items'))
        .toMatchObject({ items: [{ kind: 'invitation', status: 'open' }] });
});

test('on a slow network, a tap on a card shows before the server has answered', async ({ app, server, ann }) => {
    await server.deliver(ann, invitationMail(TOMORROW));
    await server.deliver(ann, parcelMail('2027-03-11'));
    for (const day of [13, 14]) await server.deliver(ann, billMail(`2027-03-${day}`));
    await expect(area(app).getByRole('group')).toHaveCount(4);
    const letThrough = await holdRequests(app, '**/*');

    await button(app, 'Yes').click();
    await expect(button(app, 'Yes')).toHaveAttribute('aria-busy', 'true');
    await expect(button(app, 'No')).toBeDisabled();
    await button(app, 'Got it').click();
    await expect(card(app, 'Parcel')).toBeHidden();
    await button(app, 'Paid').first().click();
    await expect(card(app, 'Bill')).toHaveCount(1);
    await button(app, 'Remind me').click();
    await expect(card(app, 'Bill')).toBeHidden();
    expect((await ann.get('/action-items')).items).toHaveLength(4);

    letThrough();
    await expect(card(app, 'Invitation')).toBeHidden();
    await expect.poll(() => ann.get('/action-items')).toMatchObject({ items: [] });
});

test('a later answer takes away the offer to retry one that failed', async ({ app, server, ann }) => {
    await server.deliver(ann, invitationMail(TOMORROW));
    await app.route('**/rsvp', (route) => route.fulfill({ status: 500 }), { times: 1 });
    await button(app, 'Yes').click();
    await expect(app.getByRole('alert')).toContainText('Your answer was not sent');
    await button(app, 'No').click();
    await expect(card(app, 'Invitation')).toBeHidden();
    await expect(button(app, 'Try again')).toBeHidden();
});

test('bills past the third fold into a row, and a dismissal can be undone', async ({ app, server, ann }) => {
    for (const day of [11, 12, 13, 14, 15]) await server.deliver(ann, billMail(`2027-03-${day}`));
    await server.deliver(ann, parcelMail('2027-03-10'));
    await expect(card(app, 'Parcel')).toContainText('Arriving today');
    await expect(card(app, 'Bill')).toHaveCount(3);
    await button(app, '2 more bills').click();
    await expect(card(app, 'Bill')).toHaveCount(5);

    await app.clock.pauseAt('2027-03-10T13:00:00Z');
    await button(app, 'Got it').click();
    await expect(card(app, 'Parcel')).toBeHidden();
    await button(app, 'Undo').click();
    await expect(card(app, 'Parcel')).toBeVisible();
});

test('a bill can be corrected, and its message leads to the receipt that closed it', async ({ app, server, ann }) => {
    await server.deliver(ann, billMail('2027-03-13'));
    await button(app, 'More for Riverside Water').click();
    await button(app, 'Correct the amount or day').click();
    await app.getByLabel('Amount', { exact: true }).fill('1,234');
    await button(app, 'Save').click();
    await expect(app.getByRole('alert')).toContainText('Write the amount in digits');
    await inspectScreen(app, 'correct-bill');
    await app.getByLabel('Amount', { exact: true }).fill('40,5');
    await app.getByLabel('Due day').fill('2027-03-11');
    await button(app, 'Save').click();
    await expect(card(app, 'Bill')).toContainText(/£40.50.*Due tomorrow/);

    await server.advanceClock(1000);
    await server.deliver(ann, receiptMail());
    await expect(card(app, 'Bill')).toBeHidden();
    await row(app, 'Your water bill').click();
    await expect(card(app, 'Bill')).toContainText('Paid');
    await button(app, 'See newest').click();
    await expect(app.getByRole('heading', { name: 'Payment received' })).toBeVisible();
});

test('a reminder that has fired shows on every device, until it is seen on one', async ({
    app,
    browser,
    server,
    ann,
}) => {
    const other = await browser.newPage({ baseURL: server.url, timezoneId: 'Europe/Berlin' });
    await other.clock.setSystemTime(server.clock.now());
    await signIn(other);
    await server.deliver(ann, billMail('2027-03-10'));
    await expect(card(other, 'Bill')).toBeVisible();
    await other.clock.setSystemTime(server.clock.now() + 60_000);

    await button(app, 'Remind me').click();
    await expect(card(other, 'Bill')).toBeHidden();
    await expect(button(app, /^Reminder: Riverside Water/)).toBeVisible();
    await button(other, 'Dismiss reminder for Riverside Water').click();
    await expect(button(app, /^Reminder: Riverside Water/)).toBeHidden();
    await other.close();
});

test('an answer that cannot be delivered brings its card back, and says so', async ({ app, server, ann }) => {
    await server.deliver(ann, invitationMail([...TOMORROW, 'ORGANIZER:mailto:nobody.here@mail.test']));
    await button(app, 'Yes').click();
    await expect(card(app, 'Invitation')).toContainText('Your “Yes” did not reach nobody.here@mail.test');
    await inspectScreen(app, 'reply-failed');
});

test('a parcel is one card from shop to carrier, and leaves once it is delivered', async ({ app, server, ann }) => {
    const fromCarrier = (subject: string, text: string) => ({
        from: 'SwiftPost <news@swiftpost.example>',
        subject,
        text: `${text}\nTracking number: SP4471093277`,
    });
    server.authorise('swiftpost.example');
    await server.deliver(ann, parcelMail('2027-03-11'));
    await server.advanceClock(1000);
    await server.deliver(
        ann,
        fromCarrier('Your parcel is out for delivery', 'It will arrive today between 14:00 and 16:00.'),
    );
    await expect(card(app, 'Parcel')).toContainText(/Northwind Books.*Arriving today · 14:00–16:00/);

    await server.advanceClock(1000);
    await server.deliver(ann, fromCarrier('Delivered', 'Your parcel has been delivered.'));
    await expect(card(app, 'Parcel')).toBeHidden();
    await row(app, 'Your order has shipped').click();
    await expect(app.getByText('This message is out of date.')).toBeVisible();
    await expect(card(app, 'Parcel')).toContainText('Delivered');
    await inspectScreen(app, 'delivered');
});

test('long names and large text break no card at 320 px', async ({ app, server, ann }) => {
    const from = 'Wasserversorgungszweckverband Oberes Riverside-Tal <post@wasserversorgungszweckverband.example>';
    const title = 'SUMMARY:Extraordinary general meeting of the allotment holders and friends';
    await server.deliver(ann, invitationMail([...TOMORROW, title], { from }));
    await server.deliver(ann, billMail('2027-03-08', { from, amount: '€1,234,567.89' }));
    await server.deliver(ann, { ...parcelMail('2027-03-12'), from });
    await app.setViewportSize({ width: 320, height: 1800 });
    await expect(area(app).getByText('Unverified sender: wasserversorgungszweckverband.example')).toHaveCount(3);

    for (const size of ['usual', 'large']) {
        if (size === 'large') await enlargeText(app);
        await inspectScreen(app, `needs-you-320-${size}`);
        expect(await layoutFaultsIn(area(app).getByRole('group'))).toEqual([]);
    }
});
