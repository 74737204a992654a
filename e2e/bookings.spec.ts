import type { Page } from '@playwright/test';
import { cancellation, change, confirmation, flight, stay, table, train } from '../server/test/support/booking-mail';
import { button, expect, inspectScreen, messageBody, openTab, row, test } from './support/fixtures';
import { enlargeText, layoutFaultsIn } from './support/layout';
import { savedText } from './support/saved';

// Far from every booking, so that a time that was moved to the device's zone would show.
test.use({ serverOptions: { now: '2027-03-10T12:00:00Z' }, timezoneId: 'America/Toronto' });

const OUT = flight('214', ['LGW', '2027-03-19T07:25'], ['LIS', '2027-03-19T10:15'], { terminal: 'South', gate: '23' });
const HOME = [
    flight('630', ['LIS', '2027-03-22T18:05'], ['MAD', '2027-03-22T20:25']),
    flight('219', ['MAD', '2027-03-22T22:55'], ['LGW', '2027-03-23T00:20']),
];
const TRAINS = [
    train('NR 118', ['London Kings Cross', '2027-03-13T09:06'], ['York', '2027-03-13T11:02']),
    train('NR 562', ['York', '2027-03-13T11:16'], ['Harrogate', '2027-03-13T11:51'], { platform: '8' }),
];
const STAY = stay('2027-03-19T15:00', '2027-03-21T11:00');
const TABLE = table('2027-03-13T19:30');

const card = (page: Page, kind: string) => page.getByRole('group', { name: new RegExp(`^${kind}: `) });
const open = (page: Page, { id }: { id: string }) => page.goto(`/app/message/${id}`);

const KINDS: [string, object[], string[]][] = [
    ['Flight', [OUT, ...HOME], ['In 9 days', 'ZL 214', '07:25', 'LGW', '2 h 50', 'South', '23', '14A', 'Ann Lee']],
    ['Train', TRAINS, ['Cross to Harrogate', 'NR 118', '09:06', '1 h 56', '14 min to change at York', 'Platform 8']],
    ['Hotel', [STAY], ['Casa do Rio', 'from 15:00', '2 nights', 'until 11:00', 'Double, river view']],
    ['Restaurant', [TABLE], ['The Copper Pot', 'In 3 days', '8 Mill Lane, York', '19:30', 'Table for4']],
];

for (const [kind, reservations, texts] of KINDS) {
    test(`${kind}: the details are as on the ticket, with the reference in view`, async ({ app, server, ann }) => {
        await open(app, await server.deliver(ann, confirmation(...reservations)));
        for (const text of texts) await expect(card(app, kind)).toContainText(text);
        await expect(button(app, 'Copy booking reference')).toBeInViewport({ ratio: 1 });
        await inspectScreen(app, `booking-${kind}`);
    });
}

test('the reference and the address can be copied', async ({ app, server, ann }) => {
    await open(app, await server.deliver(ann, confirmation(TABLE)));
    await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const copied = () => app.evaluate(() => navigator.clipboard.readText());
    await button(app, 'Copy booking reference').click();
    await expect.poll(copied).toBe('CP20418');
    await button(app, /^Copy address/).click();
    await expect.poll(copied).toBe('8 Mill Lane, York');
});

test.describe('with long names and a twelve-hour clock', () => {
    test.use({ locale: 'en-US' });

    const passenger = 'Maximiliane Featherstonehaugh-Wolkenstein';
    const airline = 'Transcontinental Skylark Airways International';
    const address = 'Courtyard Entrance, 1184 Boulevard of the Eleventh of November, Saint-Remy-en-Bouzemont';
    const reference = 'RES-2027-0319-884410932-B';
    const stations = ['Llanfairpwllgwyngyllgogerychwyrndrobwll', 'Frankfurt (Main) Flughafen Fernbahnhof'] as const;
    const booked = (time: string) => [
        flight('2140', ['DTW', `2027-03-19T${time}`], ['CDG', '2027-03-20T12:45'], {
            airline,
            passenger,
            terminal: 'McNamara',
        }),
        train('NR 11842', [stations[0], `2027-03-21T${time}`], [stations[1], '2027-03-22T10:48'], {
            operator: airline,
        }),
        stay(`2027-03-22T${time}`, '2027-04-03T11:00', {
            name: 'Grand Hotel Schwarzwaldhochstrassenblick and Spa',
            address,
            reference,
            room: 'Superior twin with balcony and mountain view',
        }),
        table(`2027-03-24T${time}`, {
            name: 'The Old Copper Pot and Kettle at Harrogate Station',
            address,
            partySize: 12,
        }),
    ];

    for (const width of [320, 390]) {
        test(`nothing is cut off or overlaps at ${width} px, in usual and in large text`, async ({
            app,
            server,
            ann,
        }) => {
            await app.setViewportSize({ width, height: 3000 });
            await server.deliver(ann, confirmation(...booked('20:30')));
            await server.advanceClock(1000);
            await open(app, await server.deliver(ann, change(...booked('22:50'))));
            await expect(app.getByText(/^was 8:30/)).toHaveCount(4);

            for (const size of ['usual', 'large']) {
                if (size === 'large') await enlargeText(app);
                await inspectScreen(app, `booking-${width}-${size}`);
                for (const colorScheme of ['light', 'dark'] as const) {
                    await app.emulateMedia({ colorScheme });
                    expect(await layoutFaultsIn(app.getByRole('group'))).toEqual([]);
                }
            }
        });
    }
});

test('the next journey is open, and later and past legs fold away', async ({ app, server, ann, moveClockTo }) => {
    await open(app, await server.deliver(ann, confirmation(OUT, ...HOME)));
    const legs = card(app, 'Flight').getByRole('img');
    await expect(legs).toHaveCount(1);
    await expect(legs).toHaveAccessibleName(
        /^Flight, Skylark Air, ZL 214, leaves London Gatwick, Fri,? 19 Mar, 07:25, arrives Lisbon.*10:15, Terminal South, Gate 23, Seat 14A, Passenger Ann Lee$/,
    );
    await button(app, /^Lisbon.* to London/).click();
    await expect(card(app, 'Flight')).toContainText(/2 h 30 layover in Madrid.*00:20\+1/);
    await inspectScreen(app, 'booking-unfolded');

    await moveClockTo('2027-03-22T20:00:00Z');
    await app.reload();
    await expect(legs).toHaveAccessibleName(/ZL 219/);
    await expect(card(app, 'Flight')).toContainText('In 1 h 55');
    await inspectScreen(app, 'booking-under-way');
    await button(app, /^2 earlier legs/).click();
    await expect(legs).toHaveCount(3);
});

test('a change and a cancellation show on every message, and in the calendar', async ({ app, server, ann }) => {
    const entries = async () => (await ann.get('/companions/calendar')).items;
    await open(app, await server.deliver(ann, confirmation(STAY)));
    await expect(card(app, 'Hotel')).toBeVisible();
    await expect(button(app, 'Add to calendar')).toBeHidden();
    await ann.patch('/me', { settings: { linkCalendar: true } });
    await button(app, 'Add to calendar').click();
    await expect.poll(entries).toMatchObject([{ title: 'Casa do Rio', start: '2027-03-19', end: '2027-03-22' }]);

    await server.advanceClock(1000);
    await server.deliver(ann, change(stay('2027-03-19T15:00', '2027-03-22T11:00')));
    await expect(card(app, 'Hotel')).toContainText('Changed');
    await inspectScreen(app, 'booking-superseded');
    await button(app, 'See newest').click();
    await expect(app.getByText(/^was Sun,? 21 Mar/)).toBeVisible();
    await expect(button(app, 'In your calendar')).toBeVisible();
    expect(await entries()).toMatchObject([{ end: '2027-03-23' }]);
    await inspectScreen(app, 'booking-changed');

    await server.advanceClock(1000);
    await server.deliver(ann, cancellation('44710932'));
    await expect(card(app, 'Hotel')).toContainText('Cancelled');
    await button(app, 'See newest').click();
    await expect(app.getByRole('heading', { name: 'Your booking has been cancelled' })).toBeVisible();
    await expect(card(app, 'Hotel')).toContainText(/Casa do Rio.*Cancelled/);
    expect(await entries()).toEqual([]);
    await inspectScreen(app, 'booking-cancelled');
});

test('the list does not say that there are no bookings while they cannot be loaded', async ({ app }) => {
    const isCall = ({ pathname }: URL) => pathname === '/bookings';
    await app.route(isCall, (route) => route.fulfill({ status: 500 }));
    // Connecting would load them again, and take the button away.
    await app.routeWebSocket(/socket\.io/, () => {});
    await app.goto('/app/bookings');
    await expect(app.getByText('This could not be loaded')).toBeVisible();
    await expect(app.getByText('No upcoming bookings')).toBeHidden();

    await app.unroute(isCall);
    await button(app, 'Try again').click();
    await expect(app.getByText('No upcoming bookings')).toBeVisible();
});

test('a wrong card can be hidden, which takes it off the list, and shown again', async ({ app, server, ann }) => {
    await open(app, await server.deliver(ann, confirmation(TABLE)));
    await button(app, 'Booking options').click();
    await button(app, 'Hide this card').click();
    await expect(card(app, 'Restaurant')).toBeHidden();
    await expect.poll(() => ann.get('/bookings')).toMatchObject({ items: [] });
    await app.reload();
    await button(app, 'Show the hidden booking card').click();
    await expect(card(app, 'Restaurant')).toBeVisible();
    await expect.poll(() => ann.get('/bookings')).toMatchObject({ items: [{ title: 'The Copper Pot' }] });
});

test.describe('with the service worker', () => {
    test.use({ serviceWorkers: 'allow' });

    const CODE = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');
    const keptCount = async (page: Page) => (await savedText(page)).split('"hasAllPictures":true').length - 1;

    test('bookings that were never opened show after a start with no network, with ticket and code', async ({
        app,
        server,
        ann,
    }) => {
        const trip = confirmation(OUT);
        await server.deliver(ann, {
            ...trip,
            html: `${trip.html}<img alt="Boarding code" src="cid:code" width="80" height="80">`,
            attachments: [
                { cid: 'code', filename: 'code.gif', content: CODE },
                { filename: 'boarding.pkpass', content: 'A pass' },
            ],
        });
        for (const reservations of [TRAINS, [STAY], [TABLE]]) await server.deliver(ann, confirmation(...reservations));
        await app.waitForFunction(() => navigator.serviceWorker.controller);
        await expect.poll(() => keptCount(app)).toBe(4);
        await app.context().setOffline(true);
        await app.goto('/app/');

        await openTab(app, 'Folders');
        await button(app, /^Bookings/).click();
        await inspectScreen(app, 'booking-list');
        for (const [kind, name] of Object.entries({ Train: /1 change/, Restaurant: /Copper/, Hotel: /2 nights/ })) {
            await button(app, name).click();
            await expect(card(app, kind)).toContainText('Booking reference');
            await button(app, 'Back').click();
        }
        await button(app, /ZL 214 · Q7XK2M/).click();
        await expect(messageBody(app).getByAltText('Boarding code')).toHaveJSProperty('naturalWidth', 1);
        await inspectScreen(app, 'booking-offline');
        const download = app.waitForEvent('download');
        await card(app, 'Flight').getByText('boarding.pkpass').click();
        expect((await download).suggestedFilename()).toBe('boarding.pkpass');
    });

    test('a saved booking says "Cancelled" offline, though that came while the app was closed', async ({
        app,
        server,
        ann,
    }) => {
        await server.deliver(ann, confirmation(TABLE));
        await app.waitForFunction(() => navigator.serviceWorker.controller);
        await expect.poll(() => keptCount(app)).toBe(1);
        await app.goto('about:blank');
        await server.advanceClock(1000);
        await server.deliver(ann, cancellation('CP20418'));
        await app.goto('/app/');
        await expect.poll(() => keptCount(app)).toBe(0);

        await app.context().setOffline(true);
        await app.reload();
        await row(app, 'Your booking is confirmed').click();
        await expect(card(app, 'Restaurant')).toContainText('Cancelled');
    });
});
