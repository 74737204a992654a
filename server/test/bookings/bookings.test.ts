import { expect, it } from 'vitest';
import { bookingMail } from '@/demo/bookings';
import { rereadMail } from '@/inbound/reread';
import { openMailbox } from '@/storage/mailbox-keys';
import { serverWithAnn } from '../support/fixtures';

const NOW = '2027-03-10T12:00:00Z';
const MAIL = bookingMail({ now: Date.parse(NOW) }).map(({ minutesAgo, ...mail }) => ({
    ...mail,
    date: new Date(Date.parse(NOW) - minutesAgo * 60_000),
}));

async function start() {
    const { server, ann } = await serverWithAnn({ now: NOW, timeZone: 'America/Toronto' });
    server.authorise('skylark.example', 'casadorio.example', 'juniper.example', 'stranger.example');
    return {
        ann,
        reread: async () => rereadMail(await openMailbox(server.running.services, ann.user.id)),
        send: (subject: string, changes = {}) =>
            server.deliver(ann, { ...MAIL.find((mail) => mail.subject?.includes(subject)), ...changes }),
        cardsOf: async ({ id }: { id: string }) => (await ann.get(`/messages/${id}`)).bookings,
        upcoming: async () => (await ann.get('/bookings')).items,
    };
}

it('lists what is still to come, soonest first', async () => {
    const { send, upcoming } = await start();
    for (const { subject = '' } of MAIL) await send(subject);
    const kinds = (await upcoming()).map(({ kind }: { kind: string }) => kind);
    expect(kinds).toEqual(['train', 'restaurant', 'flight', 'hotel', 'flight', 'flight']);
});

it('shows a change on both messages, though the newer arrives first', async () => {
    const { send, cardsOf } = await start();
    const newer = await send('stay has been updated');
    const older = await send('stay is confirmed');
    expect(await cardsOf(newer)).toMatchObject([{ title: 'Casa do Rio', was: { endLocal: '2027-03-21T11:00' } }]);
    expect(await cardsOf(older)).toMatchObject([{ outcome: { status: 'changed', messageId: newer.id } }]);
});

it('lets the sender cancel a booking, and no stranger', async () => {
    const { ann, send, cardsOf, upcoming } = await start();
    const table = await send('table at Juniper');
    await send('cancelled', { from: 'tables@stranger.example' });
    expect(await upcoming()).toHaveLength(1);
    const { id } = await send('cancelled');
    await ann.patch(`/messages/${id}`, { state: 'trash' });
    expect(await cardsOf(table)).toMatchObject([{ outcome: { status: 'cancelled', messageId: id } }]);
    expect(await upcoming()).toEqual([]);
});

it('leaves out what is hidden, in Junk or deleted', async () => {
    const { ann, send, upcoming } = await start();
    const path = `/messages/${(await send('stay is confirmed')).id}`;
    const ids = [(await upcoming())[0].id];
    await ann.patch(`${path}/bookings`, { ids, isHidden: true });
    expect(await upcoming()).toEqual([]);
    await ann.patch(`${path}/bookings`, { ids, isHidden: false });
    await ann.patch(path, { state: 'junk' });
    expect(await upcoming()).toEqual([]);
    await ann.patch(path, { state: 'inbox' });
    expect(await upcoming()).toHaveLength(1);
    await ann.patch(path, { state: 'trash' });
    await ann.delete(path);
    expect(await upcoming()).toEqual([]);
});

it('keeps a card hidden when its message is read again', async () => {
    const { ann, send, cardsOf, reread } = await start();
    const message = await send('stay is confirmed');
    const [card] = await cardsOf(message);
    await ann.patch(`/messages/${message.id}/bookings`, { ids: [card.id], isHidden: true });
    expect(await reread()).toBe(1);
    expect(await cardsOf(message)).toEqual([{ ...card, isHidden: true }]);
});

it('adds a flight to the calendar in the zones of its airports, once the link is on', async () => {
    const { ann, send, cardsOf } = await start();
    const message = await send('trip to Lisbon');
    const path = `/messages/${message.id}/bookings/calendar`;
    const ids = [(await cardsOf(message))[1].id];
    expect((await ann.call('POST', path, { ids })).status).toBe(403);
    await ann.patch('/me', { settings: { linkCalendar: true } });
    await ann.post(path, { ids });
    expect((await ann.get('/companions/calendar')).items).toMatchObject([
        {
            start: '2027-03-22T18:05:00Z',
            end: '2027-03-22T19:25:00Z',
            timeZone: 'Europe/Lisbon',
            endTimeZone: 'Europe/Madrid',
        },
    ]);
});
