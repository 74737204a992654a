import { describe, expect, it } from 'vitest';
import type { ParcelFacts } from '@pfmail/common/action-item-facts';
import { type Draft, findingsIn, jsonLd, table } from './messages';

type Parcel = Omit<ParcelFacts, 'kind'>;

const UPS = '1Z999AA10123456784';
const OTHER_UPS = '1Z999AA10123456793';
const POSTAL = 'AB123456785GB';

const CASES: [name: string, draft: Draft, ...parcels: Parcel[]][] = [
    [
        "a shop's range of days, and a number in groups",
        {
            subject: 'A shipment from order #1042 is on the way',
            body: '<p>Estimated delivery: Mar 4 - 8</p><p>UPS tracking number: 1Z 999 AA1 01 2345 6784</p>',
        },
        {
            shop: 'Acme',
            carrier: 'UPS',
            trackingNumber: UPS,
            orderNumber: '1042',
            arrivalFrom: '2027-03-04',
            arrivalDate: '2027-03-08',
            progress: 'shipped',
        },
    ],
    [
        "a carrier's slot, and a number with no label",
        {
            from: 'Royal Mail <no-reply@post.example>',
            subject: 'Your parcel from Inkwell is out for delivery',
            body: `<p>It is due to be delivered:</p><p>Today</p><p>Between 10:32am and 2:32pm</p><p>${POSTAL}</p>`,
        },
        {
            shop: 'Inkwell',
            carrier: 'Royal Mail',
            trackingNumber: POSTAL,
            arrivalDate: '2027-03-01',
            slotStart: '10:32',
            slotEnd: '14:32',
            progress: 'out-for-delivery',
        },
    ],
    [
        'a table, and a labelled number with no valid check digit',
        {
            subject: 'Your items have shipped',
            body: table(['Tracking #', 'Ship date', 'Est. delivery'], ['QX5550001', '03/01/2027', '03/05/2027']),
        },
        { shop: 'Acme', trackingNumber: 'QX5550001', arrivalDate: '2027-03-05', progress: 'shipped' },
    ],
    [
        '"tomorrow" under a row of all the steps',
        {
            subject: 'Shipped: Desk lamp',
            body: `${table(['Ordered', 'Shipped', 'Out for delivery', 'Delivered'])}<p>Arriving tomorrow by 9 PM</p><p>Order # 112-555</p>`,
        },
        { shop: 'Acme', orderNumber: '112-555', arrivalDate: '2027-03-02', slotEnd: '21:00', progress: 'shipped' },
    ],
    [
        'the new day of a delay',
        {
            subject: 'Your order 551234 is delayed',
            body: 'Your order was due to arrive on March 2, but will now arrive on Friday.',
        },
        { shop: 'Acme', orderNumber: '551234', arrivalDate: '2027-03-05', progress: 'delayed' },
    ],
    [
        'a number that stands only in a link',
        {
            subject: 'Your order is out for delivery',
            body: `<a href="https://acme.example/go?tracknum=${UPS}">Follow it</a>`,
        },
        { shop: 'Acme', carrier: 'UPS', trackingNumber: UPS, arrivalDate: '2027-03-01', progress: 'out-for-delivery' },
    ],
    [
        'one order in two parcels',
        {
            subject: 'Order 5512 has shipped',
            body: `Tracking number: ${UPS}\nEstimated delivery: March 4\n\nTracking number: ${OTHER_UPS}\nEstimated delivery: March 8`,
        },
        {
            shop: 'Acme',
            carrier: 'UPS',
            trackingNumber: UPS,
            orderNumber: '5512',
            arrivalDate: '2027-03-04',
            progress: 'shipped',
        },
        {
            shop: 'Acme',
            carrier: 'UPS',
            trackingNumber: OTHER_UPS,
            orderNumber: '5512',
            arrivalDate: '2027-03-08',
            progress: 'shipped',
        },
    ],
    [
        'one order on two days, before it has numbers',
        { subject: 'Your order 5512', body: 'Arriving:\nWednesday\nDesk lamp\n\nArriving:\nTuesday, March 9\nBulbs' },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-03' },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-09' },
    ],
    [
        'markup inside an order',
        {
            subject: 'Hello',
            body: jsonLd({
                '@type': 'Order',
                orderNumber: 5512,
                seller: { name: 'Inkwell' },
                orderDelivery: {
                    '@type': 'ParcelDelivery',
                    provider: 'Fleetfoot',
                    trackingNumber: 'F 123',
                    expectedArrivalFrom: '2027-03-04T18:00:00-08:00',
                    expectedArrivalUntil: '2027-03-04T20:00:00-08:00',
                },
            }),
        },
        {
            shop: 'Inkwell',
            carrier: 'Fleetfoot',
            trackingNumber: 'F123',
            orderNumber: '5512',
            arrivalDate: '2027-03-04',
            slotStart: '18:00',
            slotEnd: '20:00',
        },
    ],
    [
        'a day in a wording that no list has',
        {
            subject: 'Order 5512 has shipped',
            body: 'Keep an eye out for it on Friday, March 5.\nReturns end on March 12.',
        },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-05', progress: 'shipped' },
    ],
    [
        'two days joined by "or"',
        { subject: 'Your parcel', body: `We expect to deliver ${POSTAL} on Tuesday 2 March or Wednesday 3 March.` },
        { shop: 'Acme', trackingNumber: POSTAL, arrivalFrom: '2027-03-02', arrivalDate: '2027-03-03' },
    ],
    [
        'a range that breaks after its dash',
        { subject: 'Your order 5512', body: table(['Arriving:<br>3 March -<br>5 March', 'Address:<br>Ann<br>Oakby']) },
        { shop: 'Acme', orderNumber: '5512', arrivalFrom: '2027-03-03', arrivalDate: '2027-03-05' },
    ],
    [
        'a day set in pieces, which is not the nearest Thursday',
        { subject: 'Your order 5512', body: '<p>Estimated delivery</p><p>THU</p><p>11</p><p>MAR</p>' },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-11' },
    ],
    [
        '"today" before its date, under a label',
        { subject: 'Your order 5512', body: 'Arriving:\ntoday, 1 March' },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-01' },
    ],
    [
        'two days with "or" on a line between them',
        { subject: 'Your order 5512', body: 'Arriving:\n2 March\nor\n3 March' },
        { shop: 'Acme', orderNumber: '5512', arrivalFrom: '2027-03-02', arrivalDate: '2027-03-03' },
    ],
    [
        'a day in brackets, and a number under the name of its carrier',
        {
            subject: 'Your order of Laundry Basket',
            body: 'Shipped today (estimated arrival: 5 March)\n\nFedEx\n555000123456789',
        },
        {
            shop: 'Acme',
            carrier: 'FedEx',
            trackingNumber: '555000123456789',
            arrivalDate: '2027-03-05',
            progress: 'shipped',
        },
    ],
    [
        'the van, and not the first estimate',
        { subject: 'Your order 5512 is out for delivery', body: 'Estimated delivery: March 4' },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-01', progress: 'out-for-delivery' },
    ],
    [
        'a digest that lists letters above its parcel',
        {
            from: 'UPS <mail@post.example>',
            subject: 'Your daily digest',
            body: `Expected today\nFrom: Bolt\nExpected this week\n\nPackages\nExpected today\nFrom: Inkwell\n${UPS}`,
        },
        { shop: 'Inkwell', carrier: 'UPS', trackingNumber: UPS, arrivalDate: '2027-03-01' },
    ],
    [
        "a small shop's own words",
        {
            subject: 'Order 612',
            body: `I posted the mugs, and they should be with you on Thursday.\nTracking number: ${POSTAL}\nDispatched by Hattie`,
        },
        { shop: 'Acme', trackingNumber: POSTAL, orderNumber: '612', arrivalDate: '2027-03-04', progress: 'shipped' },
    ],
    [
        'a second attempt, and not the first',
        {
            subject: 'Sorry',
            body: `We tried to deliver your parcel ${POSTAL} today but nobody was in. We'll try again on Tuesday.`,
        },
        { shop: 'Acme', trackingNumber: POSTAL, arrivalDate: '2027-03-02', progress: 'delayed' },
    ],
    [
        'a time with no day as today',
        { subject: 'Order 5512', body: 'Your order should arrive by 11:40.' },
        { shop: 'Acme', orderNumber: '5512', arrivalDate: '2027-03-01', slotEnd: '11:40' },
    ],
    [
        'the day that follows a handover, and a number in small letters',
        { subject: 'Your parcel', body: "Once we have it, we'll deliver it on 3 March.\nTracking number: qx55500012" },
        { shop: 'Acme', trackingNumber: 'QX55500012', arrivalDate: '2027-03-03' },
    ],
    [
        'German',
        {
            subject: 'Ihr Paket kommt morgen',
            body: `Wir stellen Ihre Sendung am Dienstag, den 02.03. zwischen 11:30 - 14:00 Uhr zu.\nSendungsnummer: ${POSTAL}`,
        },
        { shop: 'Acme', trackingNumber: POSTAL, arrivalDate: '2027-03-02', slotStart: '11:30', slotEnd: '14:00' },
    ],
    [
        'French',
        {
            subject: 'Votre colis est en chemin',
            body: 'Votre colis n° 6A12345678901 vous sera livré jeudi 4 mars entre 8h et 13h.',
        },
        {
            shop: 'Acme',
            trackingNumber: '6A12345678901',
            arrivalDate: '2027-03-04',
            slotStart: '08:00',
            slotEnd: '13:00',
            progress: 'shipped',
        },
    ],
    [
        'Spanish',
        {
            subject: 'Tu pedido ha sido enviado',
            body: 'Tu pedido 88231 salió el 1 de marzo y lo recibirás el miércoles 3 de marzo.',
        },
        { shop: 'Acme', orderNumber: '88231', arrivalDate: '2027-03-03', progress: 'shipped' },
    ],
    [
        'Italian, where delivery to the courier is not the end',
        {
            subject: 'Il tuo ordine è in viaggio',
            body: 'Il tuo pacco è stato consegnato al corriere GLS. La consegna è prevista per giovedì 4 marzo.',
        },
        { shop: 'Acme', carrier: 'GLS', arrivalDate: '2027-03-04', progress: 'shipped' },
    ],
    [
        'Dutch',
        {
            subject: 'Je pakket is onderweg',
            body: 'Verwacht bezorgmoment\nDinsdag 2 maart\n13:15 - 15:45\nBarcode: 3SABCD123456789',
        },
        {
            shop: 'Acme',
            carrier: 'PostNL',
            trackingNumber: '3SABCD123456789',
            arrivalDate: '2027-03-02',
            slotStart: '13:15',
            slotEnd: '15:45',
            progress: 'shipped',
        },
    ],
    [
        'Portuguese',
        {
            subject: 'Seu pedido está a caminho',
            body: 'Seu pedido #5531 foi enviado em 01/03/2027.\nPrevisão de entrega: até 08/03/2027',
        },
        { shop: 'Acme', orderNumber: '5531', arrivalDate: '2027-03-08', progress: 'shipped' },
    ],
    [
        'Polish',
        { subject: 'Twoja paczka', body: 'Paczka o numerze 620123456789 została wydana do doręczenia.' },
        { shop: 'Acme', trackingNumber: '620123456789', arrivalDate: '2027-03-01', progress: 'out-for-delivery' },
    ],
];

describe('a parcel', () => {
    it.each(CASES)('reads %s', async (_, draft, ...parcels) => {
        const actionItems = parcels.map((parcel) => ({ kind: 'parcel', ...parcel }));
        expect(await findingsIn(draft)).toEqual({ actionItems, bookings: [], updates: [] });
    });
});

describe('a delivered parcel is no longer arriving', () => {
    it.each<[string, string, Parcel]>([
        [
            'Delivery notification',
            `Your package has been delivered.\nDelivery date: March 1, 2027\nTracking number: ${UPS}`,
            { carrier: 'UPS', trackingNumber: UPS },
        ],
        ['Order #1042 has been delivered', 'Estimated delivery: March 3, 2027', { orderNumber: '1042' }],
        ['Thanks for collecting your parcel', `Tracking number: ${POSTAL}`, { trackingNumber: POSTAL }],
        ['Delivered: Desk lamp', 'Order 112-555', { orderNumber: '112-555' }],
        [
            'Your shipment',
            `Delivered Mon, March 1 at 11:02.\nTracking: ${POSTAL}\nScheduled delivery: March 1`,
            { trackingNumber: POSTAL },
        ],
        ['Je pakket', `Je pakket ${POSTAL} is vandaag om 14.12 uur bij de buren bezorgd.`, { trackingNumber: POSTAL }],
        ['Ihre Sendung', `Ihr Paket ${POSTAL} wurde heute zugestellt.`, { trackingNumber: POSTAL }],
        [
            'Hello',
            jsonLd({
                '@type': 'ParcelDelivery',
                expectedArrivalUntil: '2027-03-02',
                partOfOrder: { orderNumber: '7', orderStatus: 'https://schema.org/OrderDelivered' },
            }),
            { orderNumber: '7' },
        ],
    ])('"%s"', async (subject, body, identity) => {
        expect(await findingsIn({ subject, body })).toEqual({
            actionItems: [],
            bookings: [],
            updates: [{ kind: 'parcel', status: 'delivered', ...identity }],
        });
    });
});

describe('news of a parcel without a day makes no card, but is passed on', () => {
    it.each<[string, string, string, Parcel]>([
        [
            'Order 5512 has shipped',
            `Sent on March 1. Tracking: ${POSTAL}`,
            'shipped',
            { trackingNumber: POSTAL, orderNumber: '5512' },
        ],
        ['Your parcel', `Your parcel ${POSTAL} has arrived at our depot.`, 'shipped', { trackingNumber: POSTAL }],
        ['Delivery exception', `Tracking: ${POSTAL}\nStandard transit: March 1`, 'delayed', { trackingNumber: POSTAL }],
        ['Your order 5512 is delayed', 'We will write when we know more.', 'delayed', { orderNumber: '5512' }],
    ])('"%s"', async (subject, body, status, identity) => {
        expect(await findingsIn({ subject, body })).toEqual({
            actionItems: [],
            bookings: [],
            updates: [{ kind: 'parcel', status, shop: 'Acme', ...identity }],
        });
    });
});

describe('a parcel that will not come to the door', () => {
    const [ORDER, TRACKED] = [{ orderNumber: '551234' }, { trackingNumber: POSTAL }];
    const marked = (orderStatus: string) =>
        jsonLd({ '@type': 'ParcelDelivery', partOfOrder: { ...ORDER, orderStatus } });
    const NOTICES: Record<string, [string, string, Parcel][]> = {
        'order-cancelled': [
            ['Your order 551234 was canceled', 'Estimated delivery: March 4', ORDER],
            ['About order 551234', "We're sorry, we had to cancel your order. Your refund is on its way.", ORDER],
            ['Order news', 'Order 551234 has been cancelled.\n\nEstimated delivery: March 4', ORDER],
            ['Stornierung', 'Wir haben Ihre Bestellung 551234 wie gewünscht storniert.', ORDER],
            ['Votre commande 551234', 'Votre commande a été annulée et vous ne serez pas débité.', ORDER],
            ['Hello', marked('OrderCancelled'), ORDER],
        ],
        'ready-for-collection': [
            ['Order 551234 is ready for pickup', 'Come to the store by Friday 5 March.', ORDER],
            [
                'Your parcel has arrived',
                `Your parcel ${POSTAL} is ready to collect from the locker until 8 March.`,
                TRACKED,
            ],
            ['Ihre Sendung', `Ihr Paket ${POSTAL} liegt in der Filiale für Sie zur Abholung bereit.`, TRACKED],
            [
                'Twoja paczka czeka na odbiór',
                `Numer przesyłki: ${POSTAL}. Odbierz ją w punkcie do 3 marca, dziękujemy.`,
                TRACKED,
            ],
            ['Hello', marked('OrderPickupAvailable'), ORDER],
        ],
    };
    describe.each(Object.entries(NOTICES))('is %s', (status, notices) => {
        it.each(notices)('by "%s"', async (subject, body, identity) => {
            const { actionItems, updates } = await findingsIn({ subject, body });
            expect([...actionItems, ...updates]).toEqual([{ kind: 'parcel', status, ...identity }]);
        });
    });

    it.each([
        'An item in your order has been cancelled',
        'Your order was partially cancelled',
        'Your order could not be cancelled',
        'Your order will be cancelled',
        'The return for your order was cancelled',
        'Ihre Bestellung kann noch bis zum Versand von Ihnen storniert werden',
        'We will write when your order is ready for collection',
        'Your order is almost ready for pickup',
        'Your order is ready for collection from Thursday 4 March',
        'Your parcel is ready for collection by the courier',
    ])('is not what "%s" says', async (line) => {
        const { updates } = await findingsIn({
            subject: line,
            body: `${line}.\n\nOrder number: 551234\n\nOakby store`,
        });
        expect(updates).toEqual([]);
    });

    it.each([
        ['Your order is ready for pickup by UPS', 'Estimated delivery: March 4\nVisit our store'],
        ['Your order is packed', 'Your parcel is ready for collection and DPD will have it shortly.'],
        ['Your order has shipped', 'Not home? Your parcel is then available for collection at the nearest shop.'],
        ['Order 55123 has shipped', 'Order 55001 was cancelled last week.'],
        ['Your order is confirmed', 'Unpaid after 7 days, your order is automatically cancelled.'],
        ['Your plan', 'Your plan was cancelled but your order will still ship.'],
        ['Cancelled: Desk lamp (order 551234)', 'The rest of your order is still on its way.'],
    ])('is not announced by "%s": %s', async (subject, text) => {
        const { updates } = await findingsIn({ subject, body: `${text}\n\nTracking number: ${POSTAL}` });
        expect(updates.filter(({ status }) => status !== 'shipped')).toEqual([]);
    });
});

describe('among other days and numbers, the day of arrival', () => {
    const SMALL_PRINT = 'Thanks for shopping with us.\n\n'.repeat(25);

    it.each([
        ['Colis en cours de livraison', 'Votre colis a bien été expédié.\nLivraison prévue le 4 mars'],
        ['Order update', 'Docket no 48120077, ETA 4 March'],
        ['Your parcel is delayed', 'We first said that it would arrive on 2 March. It is now expected on 4 March.'],
        ['Donderdag bezorgen we je pakket', 'Op 29 maart bezorgen we niet.'],
        ['Your parcel is coming on Thursday', `${SMALL_PRINT}We will deliver as usual on 26 March.`],
    ])('is found in "%s"', async (subject, text) => {
        const { actionItems } = await findingsIn({ subject, body: `Tracking number: ${POSTAL}\n\n${text}` });
        expect(actionItems[0]).toMatchObject({ arrivalDate: '2027-03-04' });
    });

    it('is not that of an advert further down', async () => {
        const body = `Tracking number: ${POSTAL}\n\n${SMALL_PRINT}Garden chairs arriving March 9.`;
        expect((await findingsIn({ subject: 'Your order has shipped', body })).actionItems).toEqual([]);
    });
});

describe('a shipping notice takes neither a day nor a number from', () => {
    it.each([
        'Your Black Friday order is on its way.',
        'Tracking will be available tomorrow.',
        'Your order was sent without Sunday delivery.',
        'Join our workshop on Saturday, March 6.',
        'Tomorrow and Tomorrow, paperback',
        'Your parcel will be delivered between Monday and Friday.',
        'We gave your parcel to the courier today, and it should arrive soon.',
        `Return tracking number: ${UPS}`,
        'Track order 55120000',
        'Guten Morgen, Ihr Paket ist auf dem Weg und wir danken für die Bestellung.',
    ])('"%s"', async (line) => {
        const body = `${line}\n\nTracking number: ${POSTAL}`;
        expect(await findingsIn({ subject: 'Order 5512 has shipped', body })).toMatchObject({
            actionItems: [],
            updates: [{ status: 'shipped', trackingNumber: POSTAL }],
        });
    });
});

describe('mail about parcels that announces none', () => {
    it.each([
        [
            'Order #1043 confirmed',
            "We'll tell you when your order is out for delivery. Our spring range arrives March 15.",
        ],
        [
            'Order 551234 received',
            'We expect to ship your order on March 4. Once it has been delivered, you can review it.',
        ],
        ['Last chance for delivery', 'Order by midnight and your order will arrive by Sunday 7 March.'],
        ['your parcel', 'Hi love, I posted your parcel this morning, it should arrive on Wednesday.'],
        ['Your return', `Estimated arrival: March 25. Tracking number: ${UPS}`],
        ['Your refund is on the way', `It should arrive by March 8. Tracking number: ${UPS}`],
        ['Ordine 551234 rimborsato', 'Il tuo ordine è chiuso. Riceverai la somma entro il 8 marzo.'],
        ['Your order 551234', 'Your pizza will arrive today at about 7:15 pm.'],
        ['Your parcel is waiting for you', `Collect ${POSTAL} by Thursday 4 March.`],
        ['Not too late for delivery', 'Send roses for $29.99. Your order will be delivered tomorrow.'],
        ['You left something', 'Complete your order and it will arrive by Friday.'],
        ['Item ending soon', 'Item number: 1234567890\nEstimated delivery: March 10'],
        ['Your order 551234', 'Did your order arrive today?'],
        ['Your item sold', 'Order 12-34567\nEstimated delivery: March 10'],
        ['New package arriving Friday', 'The new package will arrive on Friday. Please test your package against it.'],
        ['Your transfer is on its way', 'Your money should arrive by Wednesday. Order number: 99887766'],
        ['Your daily delivery digest', 'Arriving today\nNo packages to show.'],
        ['Your package', 'You have been selected! Your package will arrive on Friday.'],
    ])('"%s" gives nothing', async (subject, body) => {
        expect(await findingsIn({ subject, body })).toEqual({ actionItems: [], bookings: [], updates: [] });
    });

    const NOTICE = { subject: 'Your delivery', body: 'Your delivery will arrive on Friday.' };

    it("a mail server's report gives nothing", async () => {
        expect((await findingsIn(NOTICE)).actionItems).toHaveLength(1);
        expect((await findingsIn({ ...NOTICE, from: 'mailer-daemon@relay.example' })).actionItems).toEqual([]);
    });

    it('a meeting about a delivery is only a meeting', async () => {
        const content = 'BEGIN:VCALENDAR\nMETHOD:REQUEST\nBEGIN:VEVENT\nDTSTART:20270305T090000Z\nEND:VEVENT';
        const files = [{ type: 'text/calendar', name: 'invite.ics', content }];
        expect((await findingsIn({ ...NOTICE, files })).actionItems).toMatchObject([{ kind: 'invitation' }]);
    });
});
