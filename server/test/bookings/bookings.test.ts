import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '@pfmail/common/time';
import { cancellation, change, confirmation, flight, stay, table, train, TRAVEL } from '../support/booking-mail';
import { serverWithAnn } from '../support/fixtures';
import type { Mail } from '../support/smtp';

const OUT = flight('214', ['LGW', '2027-03-19T07:25'], ['LIS', '2027-03-19T10:15']);
const OUT_LATER = flight('214', ['LGW', '2027-03-19T09:40'], ['LIS', '2027-03-19T12:30']);
const HOME = [
    flight('630', ['LIS', '2027-03-22T18:05'], ['MAD', '2027-03-22T20:25']),
    flight('219', ['MAD', '2027-03-22T22:55'], ['LGW', '2027-03-23T00:20']),
];
const STAY = stay('2027-03-19T15:00', '2027-03-21T11:00');
const LONGER_STAY = stay('2027-03-19T15:00', '2027-03-22T11:00');

async function start() {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T12:00:00Z', timeZone: 'America/Toronto' });
    server.authorise('skylark.example', 'stranger.example', 'old.example');
    const cardsOf = async ({ id }: { id: string }) => (await ann.get(`/messages/${id}`)).bookings;
    const idsOf = async (message: { id: string }) => (await cardsOf(message)).map(({ id }: { id: string }) => id);
    return {
        server,
        ann,
        cardsOf,
        idsOf,
        /** An hour after the last. */
        async send(mail: Mail) {
            await server.advanceClock(HOUR_MS);
            return server.deliver(ann, mail);
        },
        move: ({ id }: { id: string }, state: string) => ann.patch(`/messages/${id}`, { state }),
        upcoming: async () => (await ann.get('/bookings')).items,
        linkCalendar: (linkCalendar = true) => ann.patch('/me', { settings: { linkCalendar } }),
        addToCalendar: async (message: { id: string }) =>
            ann.call('POST', `/messages/${message.id}/bookings/calendar`, { ids: await idsOf(message) }),
        entries: async () => (await ann.get('/companions/calendar')).items,
    };
}

function forwarded({ subject, html }: { subject: string; html: string }, day: number, from = 'ann@old.example') {
    const content = `From: ${TRAVEL}\r\nDate: ${day} Mar 2027 08:00 +0000\r\nSubject: ${subject}\r\nContent-Type: text/html\r\n\r\n${html}`;
    return {
        from,
        subject: `Fwd: ${subject}`,
        text: 'See below.',
        attachments: [{ filename: 'booking.eml', content }],
    };
}

describe('the list', () => {
    it('has what is still to come, soonest first, until it is over', async () => {
        const { server, send, upcoming } = await start();
        await send(confirmation(OUT, ...HOME, STAY));
        await send(confirmation(table('2027-03-13T19:30')));
        await send(confirmation(train('NR 118', ['Leeds', '2027-03-13T09:06'], ['York', '2027-03-13T09:32'])));
        const kinds = async () => (await upcoming()).map(({ kind }: { kind: string }) => kind);
        expect(await kinds()).toEqual(['train', 'restaurant', 'flight', 'hotel', 'flight', 'flight']);
        await server.moveClockTo('2027-03-20T12:00:00Z');
        expect(await kinds()).toEqual(['hotel', 'flight', 'flight']);
    });

    it("places a stay whose zone is not known where its flight lands, and not in the user's zone", async () => {
        const { send, upcoming } = await start();
        await send(confirmation(OUT, stay('2027-03-19T15:00', '2027-03-21T11:00', { address: '4 Harbour Steps' })));
        expect(await upcoming()).toMatchObject([{ kind: 'flight' }, { start: '2027-03-19T15:00:00Z' }]);
    });

    it('has a booking once when its sender repeats it, even with no reference', async () => {
        const { send, upcoming } = await start();
        const [lunch, dinner] = ['13:00', '19:30'].map((time) => table(`2027-03-13T${time}`, { reference: '' }));
        await send(confirmation(lunch!));
        const first = await send(confirmation(dinner!));
        const again = await send(confirmation(dinner!));
        expect(await upcoming()).toMatchObject([
            { startLocal: '2027-03-13T13:00' },
            { messageId: again.id, earlierMessageIds: [first.id] },
        ]);
    });

    it('leaves out what is hidden, in Junk or deleted', async () => {
        const { ann, send, move, idsOf, upcoming } = await start();
        const message = await send(confirmation(STAY));
        const [path, ids] = [`/messages/${message.id}`, await idsOf(message)];
        await ann.patch(`${path}/bookings`, { ids, isHidden: true });
        expect(await upcoming()).toEqual([]);
        await ann.patch(`${path}/bookings`, { ids, isHidden: false });
        await move(message, 'junk');
        expect(await upcoming()).toEqual([]);
        await move(message, 'archived');
        expect(await upcoming()).toHaveLength(1);
        await move(message, 'trash');
        await ann.delete(path);
        expect(await upcoming()).toEqual([]);
    });
});

describe('changes', () => {
    it('show on both messages, though the newer arrives first', async () => {
        const { send, cardsOf } = await start();
        const newer = await send(change(LONGER_STAY));
        const older = await send({ ...confirmation(STAY), date: new Date('2027-03-01') });
        expect(await cardsOf(newer)).toMatchObject([{ title: 'Casa do Rio', was: { endLocal: '2027-03-21T11:00' } }]);
        expect(await cardsOf(older)).toMatchObject([{ outcome: { status: 'changed', messageId: newer.id } }]);
    });

    it('to one leg leave the others alone', async () => {
        const { send, upcoming } = await start();
        const first = await send(confirmation(OUT, ...HOME));
        const moved = await send(change(OUT_LATER));
        expect(await upcoming()).toMatchObject([moved, first, first].map(({ id }) => ({ messageId: id })));
    });

    it('from a connection to a direct flight end both of its legs', async () => {
        const { send, upcoming } = await start();
        await send(confirmation(OUT, ...HOME));
        await send(change(flight('880', ['LIS', '2027-03-22T19:00'], ['LGW', '2027-03-22T21:40'])));
        expect(await upcoming()).toMatchObject([{ number: 'ZL 214' }, { number: 'ZL 880' }]);
    });

    it('to a table with no reference go by the nearest time', async () => {
        const { send, upcoming } = await start();
        const at = (time: string): object => table(`2027-03-13T${time}`, { reference: '' });
        for (const time of ['13:00', '19:30']) await send(confirmation(at(time)));
        await send(change(at('20:30')));
        expect(await upcoming()).toMatchObject([
            { startLocal: '2027-03-13T13:00' },
            { startLocal: '2027-03-13T20:30', was: { startLocal: '2027-03-13T19:30' } },
        ]);
    });

    it('are not seen in a later stay under the same reference', async () => {
        const { server, send, cardsOf } = await start();
        const spring = await send(confirmation(STAY));
        server.setClock('2027-03-30T12:00:00Z');
        const summer = await send(confirmation(stay('2027-07-02T15:00', '2027-07-04T11:00')));
        expect((await cardsOf(spring))[0]).not.toHaveProperty('outcome');
        expect((await cardsOf(summer))[0]).not.toHaveProperty('was');
    });
});

describe('a later message that words a flight differently', () => {
    const letter = (subject: string, ...lines: string[]): Mail => ({
        from: TRAVEL,
        subject,
        text: ['Booking reference: Q7XK2M', ...lines].join('\n'),
    });
    const pass = (name: string, seat: string): Mail =>
        letter(
            'Your boarding pass',
            `Passenger: ${name}`,
            'Flight ZL 214',
            'LGW - LIS',
            '19 March 2027',
            `Seat ${seat}`,
        );

    it('keeps its times in the list and the calendar, and adds the seat', async () => {
        const { send, upcoming, linkCalendar, addToCalendar, entries } = await start();
        await linkCalendar();
        await addToCalendar(await send(confirmation(OUT)));
        await send(pass('Ann Reed', '12A'));
        expect(await upcoming()).toMatchObject([{ startLocal: '2027-03-19T07:25', seats: ['12A'] }]);
        expect(await entries()).toMatchObject([{ start: '2027-03-19T07:25:00Z' }]);
    });

    it('changes nothing by leaving out the airline and the codes', async () => {
        const { send, cardsOf, upcoming } = await start();
        const booked = await send(confirmation(OUT));
        await send(letter('Check in', 'Flight 214, 19 March 2027', 'Departs London 07:25', 'Arrives Lisbon 10:15'));
        expect((await cardsOf(booked))[0]).not.toHaveProperty('outcome');
        expect(await upcoming()).toMatchObject([{ from: { code: 'LGW' }, earlierMessageIds: [booked.id] }]);
    });

    it('changes it by naming another airport of the same town', async () => {
        const { send, cardsOf } = await start();
        const booked = await send(confirmation(OUT));
        expect(await cardsOf(booked)).toMatchObject([{ from: { city: 'London' }, to: { city: 'Lisbon' } }]);
        await send(
            letter('Check in', 'Flight 214, 19 March 2027', 'Departs London Lydd 07:25', 'Arrives Lisbon 10:15'),
        );
        expect(await cardsOf(booked)).toMatchObject([{ outcome: { status: 'changed' } }]);
    });

    it("changes nothing by giving another passenger's seat", async () => {
        const { send, cardsOf } = await start();
        const first = await send(pass('Ann Reed', '12A'));
        await send(pass('Tom Reed', '12B'));
        expect(await cardsOf(first)).toEqual([expect.not.objectContaining({ outcome: expect.anything() })]);
    });

    it('cancels it by its digits', async () => {
        const { send, upcoming } = await start();
        await send(confirmation(OUT, ...HOME));
        await send(letter('Flight 214 is cancelled'));
        expect(await upcoming()).toMatchObject([{ number: 'ZL 630' }, { number: 'ZL 219' }]);
    });
});

describe('a cancellation that gives only the reference', () => {
    it('shows the booking as it last stood, on a card that can be hidden', async () => {
        const { ann, send, cardsOf, idsOf } = await start();
        const earlier = [await send(confirmation(STAY)), await send(change(LONGER_STAY))];
        const message = await send(cancellation('44710932'));
        expect(message.bookings).toMatchObject([
            {
                messageId: message.id,
                endLocal: '2027-03-22T11:00',
                outcome: { status: 'cancelled', messageId: message.id },
                earlierMessageIds: earlier.map(({ id }) => id),
            },
        ]);
        await ann.patch(`/messages/${message.id}/bookings`, { ids: await idsOf(message), isHidden: true });
        expect(await cardsOf(message)).toMatchObject([{ isHidden: true }]);
    });

    it('holds from Trash, but not from Junk', async () => {
        const { send, move, cardsOf, upcoming } = await start();
        const booked = await send(confirmation(STAY));
        const message = await send(cancellation('44710932'));
        await move(message, 'trash');
        expect(await cardsOf(booked)).toMatchObject([{ outcome: { status: 'cancelled', messageId: message.id } }]);
        expect(await upcoming()).toEqual([]);
        await move(message, 'junk');
        expect(await upcoming()).toHaveLength(1);
    });
});

describe('who may change a booking', () => {
    it('is no stranger, and no forger, and neither is shown it', async () => {
        const { server, send, upcoming } = await start();
        const booked = await send(confirmation(STAY));
        const stranger = await send({ ...cancellation('44710932'), from: 'desk@stranger.example' });
        delete server.dns['skylark.example'];
        const forger = await send(cancellation('44710932'));
        expect([stranger.bookings, forger.bookings]).toEqual([[], []]);
        expect(await upcoming()).toEqual(booked.bookings);
    });

    it('is the airline, when the user forwarded its confirmation in', async () => {
        const { send, cardsOf, upcoming } = await start();
        const booked = await send(forwarded(confirmation(OUT), 1));
        await send({ ...cancellation('Q7XK2M'), from: 'desk@stranger.example' });
        const moved = await send(change(OUT_LATER));
        expect(await cardsOf(booked)).toMatchObject([{ outcome: { status: 'changed', messageId: moved.id } }]);
        expect(await upcoming()).toMatchObject([{ messageId: moved.id, was: { startLocal: '2027-03-19T07:25' } }]);
    });

    it('is not someone who claims to forward the airline', async () => {
        const { send, cardsOf } = await start();
        const booked = await send({ ...confirmation(OUT), date: new Date('2027-03-05') });
        for (const day of [1, 9]) await send(forwarded(change(OUT_LATER), day, 'desk@stranger.example'));
        expect(await cardsOf(booked)).toEqual(booked.bookings);
    });

    it('goes by the dates inside, when the user forwards a change before its confirmation', async () => {
        const { send, upcoming } = await start();
        const moved = await send(forwarded(change(OUT_LATER), 5));
        await send(forwarded(confirmation(OUT), 1));
        expect(await upcoming()).toMatchObject([{ messageId: moved.id, startLocal: '2027-03-19T09:40' }]);
    });
});

describe('the calendar', () => {
    it('gets a flight in the zones of its airports, once the link is on', async () => {
        const { send, linkCalendar, addToCalendar, entries } = await start();
        const message = await send(confirmation(HOME[0]!));
        expect((await addToCalendar(message)).status).toBe(403);
        await linkCalendar();
        await addToCalendar(message);
        expect(await entries()).toMatchObject([
            {
                start: '2027-03-22T18:05:00Z',
                end: '2027-03-22T19:25:00Z',
                timeZone: 'Europe/Lisbon',
                endTimeZone: 'Europe/Madrid',
                link: expect.stringContaining(message.id),
            },
        ]);
    });

    it("gets a stay as whole days and a table by its wall clock, never in the user's zone", async () => {
        const { send, linkCalendar, addToCalendar, entries } = await start();
        await linkCalendar();
        await addToCalendar(await send(confirmation(STAY, table('2027-03-20T19:30'))));
        expect(await entries()).toEqual(
            expect.arrayContaining([
                expect.objectContaining({
                    start: '2027-03-19',
                    end: '2027-03-22',
                    location: '12 Rua das Flores, Lisbon',
                }),
                expect.objectContaining({ title: 'The Copper Pot', start: '2027-03-20T19:30' }),
            ]),
        );
    });

    it('keeps one entry through a change, adding again, deleting the first message and a cancellation', async () => {
        const { ann, send, move, linkCalendar, addToCalendar, entries } = await start();
        await linkCalendar();
        const booked = await send(confirmation(OUT));
        await addToCalendar(booked);
        const [{ id }] = await entries();

        const moved = await send(change(OUT_LATER));
        const entry = { id, start: '2027-03-19T09:40:00Z', messageId: moved.id };
        expect(await entries()).toMatchObject([entry]);
        expect((await addToCalendar(booked)).status).toBe(409);
        await addToCalendar(moved);
        await move(booked, 'trash');
        await ann.delete(`/messages/${booked.id}`);
        expect(await entries()).toMatchObject([entry]);

        await send(cancellation('Q7XK2M'));
        expect(await entries()).toEqual([]);
    });

    it('is left alone while the link is off', async () => {
        const { send, linkCalendar, addToCalendar, entries } = await start();
        await linkCalendar();
        await addToCalendar(await send(confirmation(OUT)));
        await linkCalendar(false);
        await send(cancellation('Q7XK2M'));
        await linkCalendar();
        expect(await entries()).toHaveLength(1);
    });
});
