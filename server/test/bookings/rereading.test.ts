/** `pfmail reread` keeps all that the user did, with bookings and with "Needs you" cards. */
import { expect, it } from 'vitest';
import { fillDemo } from '@/demo/fill-demo';
import { rereadMail } from '@/inbound/reread';
import type { Findings } from '@/reading/extraction/findings';
import { readMessage } from '@/reading/read-message';
import type { Reader } from '@/reading/reading';
import { recordsResolver } from '@/runtime/dns';
import { openMailbox } from '@/storage/mailbox-keys';
import type { ActionItem } from '@pfmail/common/action-items';
import { presentIn, SHELVES, shelfOf } from '@pfmail/common/needs-you';
import { change, confirmation, flight, table } from '../support/booking-mail';
import { billMail, receiptMail } from '../support/card-mail';
import { serverWithAnn, testServer } from '../support/fixtures';

const NOW = '2027-03-10T12:00:00Z';

/** Mail is first read with a fault, which is mended before it is read again. */
async function startWith(fault: (findings: Findings) => Partial<Findings>) {
    let isMended = false;
    const read: Reader = async (task) => {
        const reading = await readMessage(task, recordsResolver({}));
        return isMended ? reading : { ...reading, findings: { ...reading.findings, ...fault(reading.findings) } };
    };
    const { server, ann } = await serverWithAnn({ now: NOW, overrides: { read } });
    async function reread() {
        isMended = true;
        await rereadMail(await openMailbox(server.running.services, ann.user.id));
    }
    return { server, ann, reread };
}

it('changes nothing in the demo mailbox, which has every kind and state of card', async () => {
    const server = await testServer({ now: NOW });
    const mailbox = await fillDemo(server.running.services, server.settle);
    await server.settle();
    const ann = await server.signIn();
    const {
        items: [booking],
    } = await ann.get('/bookings');
    await ann.patch(`/messages/${booking.messageId}/bookings`, { ids: [booking.id], isHidden: true });
    const lists = () => Promise.all(['/action-items?all=1', '/reminders', '/bookings'].map((path) => ann.get(path)));
    const before = await lists();

    const states = [
        ...['open', 'answered', 'reminded', 'dismissed', 'expired'].map((status) => ({ status })),
        ...['cancelled', 'paid', 'delivered'].map((outcome) => ({ outcome })),
        { failedRsvp: 'yes' },
        { isCorrected: true },
    ];
    for (const state of states) expect(before[0].items).toContainEqual(expect.objectContaining(state));
    const present = presentIn('UTC', Date.parse(NOW));
    expect(before[0].items.map((item: ActionItem) => shelfOf(item, present))).toEqual(
        expect.arrayContaining([...SHELVES]),
    );
    await rereadMail(mailbox);
    expect(await lists()).toEqual(before);
});

it('keeps the hidden card and the calendar entry when a missed booking is found before them', async () => {
    const { server, ann, reread } = await startWith(({ bookings }) => ({
        bookings: bookings.filter(({ startLocal }) => startLocal > '2027-03-20'),
    }));
    const out = flight('214', ['LGW', '2027-03-19T07:25'], ['LIS', '2027-03-19T10:15']);
    const home = (time: string) => flight('880', ['LIS', `2027-03-22T${time}`], ['LGW', '2027-03-22T23:40']);
    const tables = [table('2027-03-19T19:30'), table('2027-03-21T13:00', { reference: 'CP99001' })];
    const { id, bookings } = await server.deliver(ann, confirmation(out, home('19:00'), ...tables));
    const idsOf = (kind: string) => [bookings.find((booking: { kind: string }) => booking.kind === kind).id];
    await ann.patch('/me', { settings: { linkCalendar: true } });
    await ann.post(`/messages/${id}/bookings/calendar`, { ids: idsOf('flight') });
    await ann.patch(`/messages/${id}/bookings`, { ids: idsOf('restaurant'), isHidden: true });

    await reread();
    const { items } = await ann.get('/bookings');
    expect(items).toMatchObject([{ number: 'ZL 214' }, { reference: 'CP20418' }, { number: 'ZL 880' }]);
    await server.advanceClock(1000);
    await server.deliver(ann, change(home('21:00')));
    expect((await ann.get('/companions/calendar')).items).toMatchObject([{ start: '2027-03-22T21:00:00Z' }]);
});

it("keeps a bill's correction and reminder when its amount is put right", async () => {
    const { server, ann, reread } = await startWith(({ actionItems }) => ({
        actionItems: actionItems.map((bill) => ({ ...bill, amount: '4.25' })),
    }));
    const { id: messageId, actionItems } = await server.deliver(ann, billMail('2027-03-13'));
    const [{ id }] = actionItems;
    await ann.patch(`/action-items/${id}`, { dueDate: '2027-03-15' });
    await ann.post('/reminders', { source: 'bill', messageId });
    await reread();
    expect((await ann.get('/reminders')).items).toMatchObject([
        { id, bill: { amount: '42.50', dueDate: '2027-03-15' } },
    ]);
});

it('reopens a bill that a misread message had closed', async () => {
    const { server, ann, reread } = await startWith(({ actionItems }) => ({
        updates: actionItems.length > 0 ? [] : [{ kind: 'bill', status: 'paid', amount: '42.50' }],
    }));
    await server.deliver(ann, billMail('2027-03-13'));
    await server.deliver(ann, { ...receiptMail(), subject: 'Works in your street', text: 'We start on Monday.' });
    expect((await ann.get('/action-items')).items).toEqual([]);
    await reread();
    expect((await ann.get('/action-items')).items).toMatchObject([{ status: 'open' }]);
});
