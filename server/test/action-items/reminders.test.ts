import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { billMail, receiptMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';

async function start(dueDate: string) {
    const { server, ann } = await serverWithAnn({ now: '2027-03-25T12:00:00Z', timeZone: 'Europe/London' });
    const message = await server.deliver(ann, billMail(dueDate));
    const remind = (more = {}) => ann.post('/reminders', { messageId: message.id, source: 'bill', ...more });
    const list = async (path = '/reminders') => (await ann.get(path)).items;
    return { server, ann, message, remind, list };
}

it('takes a bill out of "Needs you" until 09:00 the day before, across a clock change, and back when cancelled', async () => {
    const { ann, message, remind, list } = await start('2027-03-29');
    const reminder = await remind();
    expect(reminder).toMatchObject({
        userId: ann.user.id,
        messageId: message.id,
        source: 'bill',
        fireAt: '2027-03-28T08:00:00Z',
        title: 'Riverside Water',
    });
    await remind();
    expect(await list()).toEqual([reminder]);
    expect(await list('/action-items')).toEqual([]);
    expect(await list('/action-items?all=1')).toMatchObject([{ status: 'reminded' }]);

    await ann.delete(`/reminders/${reminder.id}`);
    expect(await list()).toEqual([]);
    expect(await list('/action-items')).toHaveLength(1);
});

it('fires at once when that time has passed, and is listed until it is seen', async () => {
    const { server, ann, remind, list } = await start('2027-03-26');
    const { id, fireAt } = await remind();
    expect(fireAt).toBe('2027-03-25T12:00:00Z');
    await server.moveClockTo('2027-03-27T12:00:00Z');
    expect(await list()).toMatchObject([{ id, fireAt }]);
    await ann.post(`/reminders/${id}/seen`);
    expect(await list()).toEqual([]);
});

it('follows the user abroad, a new due day, and payment', async () => {
    const { server, ann, remind, list } = await start('2027-03-29');
    const { id } = await remind();
    await ann.patch('/me', { timeZone: 'America/New_York' });
    await ann.post(`/reminders/${id}/seen`);
    expect(await list()).toMatchObject([{ fireAt: '2027-03-28T13:00:00Z' }]);

    await server.deliver(
        ann,
        billMail('2027-04-02', { number: 'RW-20270329', subject: 'Your bill has a new due date' }),
    );
    expect(await list()).toMatchObject([{ id, fireAt: '2027-04-01T13:00:00Z' }]);

    await ann.patch(`/action-items/${id}`, { dismissal: 'done' });
    expect(await list()).toEqual([]);
    await ann.patch(`/action-items/${id}`, { dismissal: null });
    expect(await list()).toHaveLength(1);
    await server.deliver(ann, receiptMail());
    expect(await list()).toEqual([]);
    expect((await ann.call('POST', '/reminders', { messageId: (await ann.list())[0].id, source: 'bill' })).status).toBe(
        409,
    );
});

it('sets one for any message, with a calendar entry only when the link is on', async () => {
    const { ann, message, remind, list } = await start('2027-03-29');
    const manual = { source: 'manual', fireAt: '2027-04-01T10:00:00+02:00' };
    expect(await remind(manual)).toMatchObject({
        fireAt: '2027-04-01T08:00:00Z',
        calendarEntryId: null,
        title: 'Your water bill',
    });
    expect((await ann.call('POST', '/reminders', { messageId: message.id, source: 'manual' })).status).toBe(400);

    await ann.patch('/me', { settings: { linkCalendar: true } });
    const id = randomUUID();
    await remind({ ...manual, id });
    const { calendarEntryId } = await remind({ ...manual, id });
    expect(await list()).toHaveLength(2);
    expect(await list('/companions/calendar')).toMatchObject([
        {
            id: calendarEntryId,
            start: '2027-04-01T08:00:00Z',
            link: expect.stringContaining(`/app/message/${message.id}`),
        },
    ]);

    await ann.patch(`/messages/${message.id}`, { state: 'trash' });
    await ann.delete(`/messages/${message.id}`);
    expect([await list(), await list('/companions/calendar')]).toEqual([[], []]);
});
