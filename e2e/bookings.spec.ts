import type { Page } from '@playwright/test';
import { bookingMail } from '../server/src/demo/bookings';
import { button, expect, inspectScreen, messageBody, openTab, row, test } from './support/fixtures';

const NOW = '2027-03-10T12:00:00Z';
const MAIL = bookingMail({ now: Date.parse(NOW) }).sort((one, other) => other.minutesAgo - one.minutesAgo);

/** How many messages the saved booking store says are wholly on the device. */
const keptCount = (page: Page) =>
    page.evaluate(`new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
            target.result.transaction('keyval').objectStore('keyval').getAll().onsuccess = ({ target }) => {
                const saved = target.result.find((text) => text.includes('keptIds'));
                resolve(saved && JSON.parse(saved).state.keptIds.length);
            };
        };
    })`);

test.use({ serverOptions: { now: NOW } });

test('each kind of booking has its card, and a change shows on both messages', async ({ app, server, ann }) => {
    for (const { minutesAgo, ...mail } of MAIL)
        await server.deliver(ann, { ...mail, date: new Date(Date.parse(NOW) - minutesAgo * 60_000) });
    await row(app, 'Your stay is confirmed').click();
    await inspectScreen(app, 'booking-superseded');
    await button(app, 'Open the newer message').click();
    await expect(app.getByText(/^was Sun,? 21 Mar/)).toBeVisible();
    await inspectScreen(app, 'booking-hotel');

    for (const [title, text] of [
        ['London Gatwick to Lisbon', 'Q7XK2M'],
        ['London Kings Cross to York', '1 h 56'],
        ['The Copper Pot', '19:30'],
    ] as const) {
        await app.goto('/app/bookings');
        await button(app, new RegExp(`^${title}`)).click();
        const card = app.getByRole('group', { name: title });
        await expect(card).toContainText(text);
        await inspectScreen(app, `booking-${title}`);
    }
    await button(app, 'Booking options').click();
    await button(app, 'Hide this card').click();
    await expect(button(app, 'Show the hidden booking card')).toBeVisible();
    await expect.poll(async () => (await ann.get('/bookings')).items.length).toBe(5);
});

test('a booking that was never opened shows with its picture, when the server cannot be reached', async ({
    app,
    server,
    ann,
}) => {
    const { minutesAgo, ...flight } = MAIL.find(({ subject }) => subject?.includes('Lisbon'))!;
    const code = 'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';
    await server.deliver(ann, {
        ...flight,
        html: `${flight.html}<img alt="Boarding code" src="cid:code" width="80" height="80">`,
        attachments: [
            { cid: 'code', filename: 'code.gif', content: Buffer.from(code, 'base64') },
            { filename: 'boarding.pkpass', content: 'A pass' },
        ],
    });
    await openTab(app, 'Folders');
    await button(app, 'Bookings').click();
    await expect(button(app, /^London Gatwick to Lisbon/)).toBeVisible();
    await inspectScreen(app, 'booking-list');
    await expect.poll(() => keptCount(app)).toBe(1);
    await app.route(
        (url) => !url.pathname.startsWith('/app'),
        (route) => route.abort(),
    );
    await app.reload();
    await button(app, /^London Gatwick to Lisbon/).click();
    await button(app, 'Show 1 more leg').click();
    await expect(app.getByText('2 h 30 layover in Madrid-Barajas')).toBeVisible();
    await expect(messageBody(app).getByAltText('Boarding code')).toHaveAttribute('src', /^data:image\/gif/);
    await app.setViewportSize({ width: 320, height: 844 });
    await inspectScreen(app, 'booking-connection');
    const download = app.waitForEvent('download');
    await app.getByRole('group', { name: 'London Gatwick to Lisbon' }).getByText('boarding.pkpass').click();
    expect((await download).suggestedFilename()).toBe('boarding.pkpass');
});
