import { describe, expect, it } from 'vitest';
import { billMail, invitationMail, parcelMail, receiptMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';

async function start(timeZone = 'Europe/London') {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T12:00:00Z', timeZone });
    server.authorise('riverside.example', 'northwind.example', 'plots.example');
    const needsYou = async (query = '') => (await ann.get(`/action-items${query}`)).items;
    const move = (message: { id: string }, state: string) => ann.patch(`/messages/${message.id}`, { state });
    return { server, ann, needsYou, move };
}

it('lists an invitation, a bill and a parcel in order, with all that their cards show', async () => {
    const { server, ann, needsYou } = await start();
    const parcel = await server.deliver(ann, parcelMail('2027-03-11'));
    const bill = await server.deliver(ann, billMail('2027-03-13'));
    await server.deliver(ann, invitationMail(['DTSTART;TZID=Romance Standard Time:20270312T193000', 'DURATION:PT1H']));

    expect(await needsYou()).toMatchObject([
        {
            kind: 'invitation',
            status: 'open',
            title: 'Allotment committee',
            eventStart: '2027-03-12T18:30:00Z',
            eventEnd: '2027-03-12T19:30:00Z',
            location: 'Village hall',
            timeZone: 'Europe/Paris',
            organiserName: 'Priya Nair',
            attendee: ann.email,
        },
        {
            kind: 'bill',
            messageId: bill.id,
            title: 'Riverside Water',
            amount: '42.50',
            currency: 'GBP',
            dueDate: '2027-03-13',
            dueAt: '2027-03-13T12:00:00Z',
            reference: 'RW-20270313',
        },
        {
            kind: 'parcel',
            messageId: parcel.id,
            title: 'Northwind Books',
            arrivalDate: '2027-03-11',
            trackingNumber: 'SP4471093277',
        },
    ]);
    expect(bill.actionItems).toEqual([(await needsYou())[1]]);
});

it("lets a bill enter and expire as the user's days pass", async () => {
    const { server, ann, needsYou } = await start('Asia/Tokyo');
    await server.deliver(ann, billMail('2027-03-18'));
    const shownAt = async (instant: string) => {
        await server.moveClockTo(instant);
        return (await needsYou()).length;
    };
    expect([await shownAt('2027-03-10T14:59:00Z'), await shownAt('2027-03-10T15:00:00Z')]).toEqual([0, 1]);
    expect([await shownAt('2027-03-21T14:59:00Z'), await shownAt('2027-03-21T15:00:00Z')]).toEqual([1, 0]);
    expect(await needsYou('?all=1')).toMatchObject([{ status: 'expired' }]);
});

it("reads a time in no zone on the user's clock", async () => {
    const { server, ann } = await start('America/New_York');
    const { actionItems } = await server.deliver(ann, invitationMail(['DTSTART:20270312T100000']));
    expect(actionItems).toMatchObject([{ eventStart: '2027-03-12T15:00:00Z' }]);
});

it('keeps one card as its mail arrives, and leads older messages to the newest', async () => {
    const { server, ann, needsYou } = await start();
    const late = await server.deliver(ann, parcelMail('2027-03-13', 'Your delivery is delayed'));
    const early = await server.deliver(ann, { ...parcelMail('2027-03-11'), date: new Date('2027-03-08T12:00:00Z') });
    const card = {
        id: late.actionItems[0].id,
        messageId: late.id,
        messageIds: [early.id, late.id],
        arrivalDate: '2027-03-13',
        previous: { arrivalDate: '2027-03-11' },
    };
    expect(await needsYou()).toMatchObject([card]);
    expect(early.actionItems).toMatchObject([card]);
});

describe('a parcel that will not come to the door', () => {
    const news = (what: string, from = parcelMail('').from) => ({
        from,
        subject: `Your order ${what}`,
        text: 'Order number: NB-88213\nOakby store',
    });
    const [CANCELLED, READY] = ['has been cancelled', 'is ready for collection'];

    it('is closed when its order is cancelled', async () => {
        const { server, ann, needsYou } = await start();
        const [{ id }] = (await server.deliver(ann, parcelMail('2027-03-11'))).actionItems;
        const { actionItems } = await server.deliver(ann, news(CANCELLED));
        expect(actionItems).toMatchObject([{ id, status: 'dismissed', outcome: 'cancelled' }]);
        expect(await needsYou()).toEqual([]);
    });

    it('waits for collection past its day, until it is handed over', async () => {
        const { server, ann, needsYou } = await start();
        const [{ id }] = (await server.deliver(ann, parcelMail('2027-03-11'))).actionItems;
        await server.deliver(ann, news(READY));
        await server.moveClockTo('2027-03-14T12:00:00Z');
        const [card] = await needsYou();
        expect(card).toMatchObject({ id, progress: 'ready-for-collection', trackingNumber: 'SP4471093277' });
        expect(card.arrivalDate).toBeUndefined();
        const { actionItems } = await server.deliver(ann, news('has been delivered'));
        expect(actionItems).toMatchObject([{ id, outcome: 'delivered' }]);
    });

    it('is on its way again when a new day is given', async () => {
        const { server, ann, needsYou } = await start();
        for (const mail of [parcelMail('2027-03-10'), news(READY), parcelMail('2027-03-12')]) {
            await server.deliver(ann, mail);
            await server.advanceClock(1000);
        }
        expect(await needsYou()).toMatchObject([{ arrivalDate: '2027-03-12', progress: 'shipped' }]);
    });

    it.each([CANCELLED, READY])('is left alone by a stranger or forger who says that it %s', async (what) => {
        const { server, ann, needsYou } = await start();
        const forged = news(what, 'orders@forged.northwind.example');
        for (const mail of [forged, parcelMail('2027-03-11'), forged, news(what, 'a@plots.example')])
            await server.deliver(ann, mail);
        expect(await needsYou()).toMatchObject([{ arrivalDate: '2027-03-11', progress: 'shipped' }]);
    });
});

it('says when a sender is new or not authenticated', async () => {
    const { server, ann } = await start();
    const senderOf = async (mail: object) => (await server.deliver(ann, mail)).actionItems[0].sender;
    expect(await senderOf(billMail('2027-03-11'))).toEqual({
        name: 'Riverside Water',
        domain: 'riverside.example',
        party: 'riverside.example',
        isFirst: true,
        isAuthenticated: true,
    });
    expect(await senderOf(billMail('2027-03-11', { from: 'tom@posteo.example' }))).toMatchObject({
        party: 'tom@posteo.example',
    });
    expect(await senderOf(billMail('2027-04-11'))).toMatchObject({ isFirst: false });
    expect(await senderOf(billMail('2027-03-11', { from: 'a@pay.other.example' }))).toMatchObject({
        domain: 'other.example',
        isAuthenticated: false,
    });
});

describe("a card and its message's place", () => {
    it('stays when archived, and is gone in Junk or Trash until the message returns', async () => {
        const { server, ann, needsYou, move } = await start();
        const message = await server.deliver(ann, billMail('2027-03-13'));
        for (const [state, shown] of Object.entries({ archived: true, junk: false, inbox: true, trash: false })) {
            await move(message, state);
            const expected = shown ? message.actionItems : [];
            expect(await needsYou('?all=1')).toEqual(expected);
            expect((await ann.get(`/messages/${message.id}`)).actionItems).toEqual(expected);
        }
    });

    it('is hidden while snoozed', async () => {
        const { server, ann, needsYou } = await start();
        const { id } = await server.deliver(ann, billMail('2027-03-13'));
        await ann.patch(`/messages/${id}`, { snoozedUntil: '2027-03-11T08:00:00Z' });
        expect(await needsYou()).toEqual([]);
        await server.moveClockTo('2027-03-11T08:00:00Z');
        expect(await needsYou()).toHaveLength(1);
    });

    it('reopens when its receipt is called junk, but not when that is binned or deleted', async () => {
        const { server, ann, needsYou, move } = await start();
        await server.deliver(ann, billMail('2027-03-13'));
        const receipt = await server.deliver(ann, receiptMail());
        expect(receipt.actionItems).toMatchObject([{ status: 'dismissed', outcome: 'paid' }]);
        await move(receipt, 'junk');
        expect(await needsYou()).toMatchObject([{ id: receipt.actionItems[0].id }]);
        await move(receipt, 'inbox');
        await move(receipt, 'trash');
        expect(await needsYou()).toEqual([]);
        await ann.delete(`/messages/${receipt.id}`);
        expect(await needsYou('?all=1')).toMatchObject([{ status: 'dismissed', dismissal: 'done' }]);
    });

    it('loses what a deleted message gave it, and goes with its last', async () => {
        const { server, ann, needsYou, move } = await start();
        const first = await server.deliver(ann, billMail('2027-03-13'));
        const second = await server.deliver(ann, billMail('2027-03-13', { amount: '£47.50', subject: 'Reminder' }));
        expect(await needsYou()).toMatchObject([{ amount: '47.50' }]);
        await move(second, 'trash');
        await ann.delete(`/messages/${second.id}`);
        expect(await needsYou()).toEqual(first.actionItems);
        await move(first, 'trash');
        await ann.delete(`/messages/${first.id}`);
        for (const table of ['actionItems', 'actionItemKeys'] as const) {
            expect(await server.running.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
        }
    });
});

describe('what the user does', () => {
    it('dismisses a card, which a reminder does not bring back but undo does', async () => {
        const { server, ann, needsYou } = await start();
        const [{ id }] = (await server.deliver(ann, billMail('2027-03-13'))).actionItems;
        expect(await ann.patch(`/action-items/${id}`, { dismissal: 'done' })).toMatchObject({ status: 'dismissed' });
        await server.deliver(ann, billMail('2027-03-13', { subject: 'Reminder' }));
        expect(await needsYou()).toEqual([]);
        await ann.patch(`/action-items/${id}`, { dismissal: null });
        expect(await needsYou()).toMatchObject([{ id, status: 'open' }]);
    });

    it('corrects a bill, until the biller changes it', async () => {
        const { server, ann, needsYou } = await start();
        const [{ id }] = (await server.deliver(ann, billMail('2027-03-25'))).actionItems;
        await ann.patch(`/action-items/${id}`, { amount: '40.00' });
        await ann.patch(`/action-items/${id}`, { dueDate: '2027-03-12' });
        await server.deliver(ann, billMail('2027-03-25', { subject: 'Reminder' }));
        expect(await needsYou()).toMatchObject([{ amount: '40.00', dueDate: '2027-03-12', isCorrected: true }]);
        await server.advanceClock(1000);
        await server.deliver(ann, billMail('2027-03-25', { subject: 'Reminder', amount: '£50.00' }));
        expect(await needsYou('?all=1')).toMatchObject([{ amount: '50.00', dueDate: '2027-03-25' }]);
    });

    it("is refused for bad values, the wrong kind, and another person's card", async () => {
        const { server, ann } = await start();
        const [bill] = (await server.deliver(ann, billMail('2027-03-13'))).actionItems;
        const [parcel] = (await server.deliver(ann, parcelMail('2027-03-11'))).actionItems;
        const bob = await server.newUser('bob.stone');
        const answers = [
            await ann.call('PATCH', `/action-items/${bill.id}`, { amount: '4,2' }),
            await ann.call('PATCH', `/action-items/${bill.id}`, { dueDate: '2027-02-30' }),
            await ann.call('PATCH', `/action-items/${parcel.id}`, { amount: '4.20' }),
            await ann.call('POST', `/action-items/${bill.id}/rsvp`, { rsvp: 'yes' }),
            await bob.call('PATCH', `/action-items/${bill.id}`, { dismissal: 'done' }),
            await bob.call('POST', '/reminders', { source: 'bill', messageId: bill.messageId }),
        ];
        expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 400, 404, 404]);
    });
});
