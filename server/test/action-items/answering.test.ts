import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { invitationMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';
import { findPythonWith } from '../support/programs';

const python = findPythonWith('icalendar');

const READ_REPLY = `
import icalendar, json, sys
calendar = icalendar.Calendar.from_ical(sys.stdin.buffer.read())
event, = calendar.walk('VEVENT')
values = {name: str(getattr(value, 'dt', value)) for name, value in event.items()}
print(json.dumps({'METHOD': calendar['METHOD'], 'errors': event.errors, **values, **event['ATTENDEE'].params}))`;

const FRIDAY = ['DTSTART:20270312T180000Z', 'DTEND:20270312T190000Z'];

/** The organiser has a mailbox here too, and an assistant sends her invitations. */
async function start() {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T12:00:00Z' });
    const priya = await server.newUser('priya.nair');
    async function invite(lines: string[], options = {}) {
        const mail = invitationMail([...lines, `ORGANIZER:mailto:${priya.email}`], {
            from: 'office@plots.example',
            ...options,
        });
        return (await server.deliver(ann, mail)).actionItems[0];
    }
    async function answer({ id }: { id: string }, rsvp: string) {
        const item = await ann.post(`/action-items/${id}/rsvp`, { rsvp });
        await server.settle();
        return item;
    }
    /** The calendar parts that Priya has had, oldest first. */
    async function replies() {
        const texts = [];
        for (const { id } of (await priya.list()).reverse()) {
            const { attachments } = await priya.get(`/messages/${id}`);
            texts.push(String(await priya.get(`/attachments/${attachments[0].id}`)));
        }
        return texts;
    }
    const list = async (path: string) => (await ann.get(path)).items;
    return { server, ann, priya, invite, answer, replies, list };
}

it.skipIf(!python)("sends a reply that Python's icalendar reads", async () => {
    const { ann, priya, invite, answer, replies } = await start();
    const title = `Käse; Brot, und ${'süße '.repeat(20)}Äpfel`;
    const { email } = await ann.post('/addresses', { local: 'zoe.lee', displayName: 'Lee, Ann; Dr: Zoë' });
    const occurrence = ['SEQUENCE:4', 'RECURRENCE-ID;TZID=Europe/Berlin:20270312T090000', `SUMMARY:${title}`];
    await answer(
        await invite([...FRIDAY, ...occurrence, 'ATTENDEE:mailto:tom@okafor.example'], { attendee: email }),
        'maybe',
    );

    const [input] = await replies();
    expect(JSON.parse(String(execFileSync(python!, ['-c', READ_REPLY], { input })))).toEqual({
        errors: [],
        METHOD: 'REPLY',
        UID: 'committee@plots.example',
        SEQUENCE: '4',
        'RECURRENCE-ID': '2027-03-12 08:00:00+00:00',
        DTSTAMP: '2027-03-10 12:00:00+00:00',
        DTSTART: '2027-03-12 18:00:00+00:00',
        DTEND: '2027-03-12 19:00:00+00:00',
        SUMMARY: title,
        ORGANIZER: `mailto:${priya.email}`,
        ATTENDEE: `mailto:${email}`,
        PARTSTAT: 'TENTATIVE',
        CN: 'Lee, Ann; Dr: Zoë',
    });
});

it('answers for this and all later occurrences, when that is what was asked', async () => {
    const { invite, answer, replies } = await start();
    await answer(await invite([...FRIDAY, 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270312T090000Z']), 'yes');
    expect((await replies())[0]).toContain('RECURRENCE-ID;RANGE=THISANDFUTURE:20270312T090000Z');
});

it('sends each change of answer once, with a later DTSTAMP even within a second', async () => {
    const { invite, answer, replies, list } = await start();
    const item = await invite(FRIDAY);
    for (const rsvp of ['yes', 'yes', 'no'])
        expect(await answer(item, rsvp)).toMatchObject({ status: 'answered', rsvp });
    expect((await replies()).map((text) => text.match(/(?<=DTSTAMP:|PARTSTAT=)\w+/g))).toEqual([
        ['20270310T120000Z', 'ACCEPTED'],
        ['20270310T120001Z', 'DECLINED'],
    ]);
    expect(await list('/action-items')).toEqual([]);
});

it.each([
    ['Garden.Ann@MAIL.test', 'garden.ann@mail.test', 'Garden.Ann@MAIL.test'],
    ['members@plots.example', 'ann.lee@mail.test', 'ann.lee@mail.test'],
])('answers an invitation to %s from %s', async (attendee, from, echoed) => {
    const { ann, priya, invite, answer, replies } = await start();
    await ann.post('/addresses', { local: 'garden.ann' });
    await answer(await invite(FRIDAY, { attendee }), 'yes');
    expect(await priya.list()).toMatchObject([{ from }]);
    expect((await replies())[0]).toContain(`:mailto:${echoed}`);
});

it('brings the card back when its reply is given up, and lets the same answer be sent again', async () => {
    const { server, invite, answer, list } = await start();
    const item = await answer(await invite([...FRIDAY, 'ORGANIZER:mailto:hal.brandt@mail.test']), 'yes');
    expect(await list('/action-items')).toMatchObject([{ status: 'open', failedRsvp: 'yes' }]);

    const hal = await server.newUser('hal.brandt');
    expect(await answer(item, 'yes')).not.toHaveProperty('failedRsvp');
    expect(await hal.list()).toMatchObject([{ subject: 'Accepted: Allotment committee' }]);
    expect(await list('/action-items')).toEqual([]);
});

it('sends nothing when a card is removed without replying', async () => {
    const { server, ann, invite, replies, list } = await start();
    await ann.patch(`/action-items/${(await invite(FRIDAY)).id}`, { dismissal: 'removed' });
    await server.settle();
    expect([await list('/action-items'), await replies()]).toEqual([[], []]);
});

it('keeps one calendar entry through a changed answer, a move and a cancellation', async () => {
    const { ann, invite, answer, list } = await start();
    await ann.patch('/me', { settings: { linkCalendar: true } });
    const item = await invite(FRIDAY);
    expect(await list('/companions/calendar')).toEqual([]);
    await answer(item, 'maybe');
    await answer(item, 'yes');
    const link = expect.stringContaining(`/app/message/${item.messageId}`);
    expect(await list('/companions/calendar')).toMatchObject([
        { title: 'Allotment committee', start: '2027-03-12T18:00:00Z', location: 'Village hall', answer: 'yes', link },
    ]);

    expect(await invite([...FRIDAY, 'SEQUENCE:1', 'SUMMARY:Committee'])).toMatchObject({ status: 'answered' });
    await invite(['DTSTART:20270313T100000Z', 'SEQUENCE:2']);
    expect(await list('/action-items')).toMatchObject([
        { id: item.id, status: 'open', previous: { eventStart: '2027-03-12T18:00:00Z' } },
    ]);
    expect(await list('/companions/calendar')).toMatchObject([{ start: '2027-03-13T10:00:00Z' }]);

    await invite(['SEQUENCE:3'], { method: 'CANCEL' });
    expect([await list('/action-items'), await list('/companions/calendar')]).toEqual([[], []]);
    expect((await ann.call('POST', `/action-items/${item.id}/rsvp`, { rsvp: 'no' })).status).toBe(409);
});

it('keeps an answer when an older version of the invitation turns up', async () => {
    const { invite, answer } = await start();
    await answer(await invite([...FRIDAY, 'SEQUENCE:1']), 'yes');
    expect(await invite(['DTSTART:20270311T100000Z'])).toMatchObject({
        rsvp: 'yes',
        eventStart: '2027-03-12T18:00:00Z',
    });
});

it('warns of a clash with any occurrence of an accepted meeting, even a binned one', async () => {
    const { ann, invite, answer, list } = await start();
    const weekly = await invite([...FRIDAY, 'RRULE:FREQ=WEEKLY', 'UID:choir', 'SUMMARY:Choir']);
    await invite(['DTSTART:20270820T183000Z', 'UID:during']);
    await invite(['DTSTART:20270820T190000Z', 'UID:after']);
    const clashes = async () => (await list('/action-items')).map((item: { clashesWith?: string }) => item.clashesWith);
    await answer(weekly, 'maybe');
    expect(await clashes()).toEqual([undefined, undefined]);
    await answer(weekly, 'yes');
    await ann.patch(`/messages/${weekly.messageId}`, { state: 'trash' });
    expect(await clashes()).toEqual(['Choir', undefined]);
});
