import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';

async function annAndBob() {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    const bob = await server.newUser('bob.ray');
    const mail = (fields = {}) => ({ id: randomUUID(), to: [bob.email], subject: 'Lunch', text: 'At one?', ...fields });
    const wait = async (ms: number) => {
        await server.advanceClock(ms);
        await server.settle();
    };
    return { server, ann, bob, mail, wait };
}

test('a repeated send arrives once, without Bcc or an injected header, and its reply joins the thread', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const send = mail({ to: [], bcc: [bob.email], subject: 'Lunch\r\nCc: eve@spy.example' });
    const held = await ann.post('/messages/send', send);
    expect(held).toMatchObject({ state: 'scheduled', bcc: [bob.email] });
    await ann.post('/messages/send', send);
    await wait(5000);
    const rows = await bob.list();
    expect(rows).toHaveLength(1);
    expect(await bob.get(`/messages/${rows[0].id}`)).toMatchObject({ to: [], cc: [], bcc: [] });
    expect((await ann.call('POST', `/messages/${held.id}/cancel`)).status).toBe(409);

    await bob.post('/messages/send', mail({ to: [ann.email], replyToId: rows[0].id }));
    await wait(5000);
    expect(await ann.list()).toMatchObject([{ threadId: held.threadId }]);
});

test('a cancelled send stays cancelled, and its draft is replaced when it is sent later', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const send = mail();
    await ann.post('/messages/send', send);
    await ann.post(`/messages/${send.id}/cancel`);
    expect(await ann.post('/messages/send', send)).toMatchObject({ state: 'draft' });
    await ann.post('/messages/send', mail({ draftId: send.id, sendAt: '2027-03-10T09:10:00Z' }));
    await ann.call('POST', '/messages/send', send);
    await wait(599_000);
    expect([await bob.list(), await ann.list('draft')]).toEqual([[], []]);
    await wait(1000);
    expect(await bob.list()).toHaveLength(1);
    expect(await ann.list('sent')).toHaveLength(1);
});

test('bad requests, a turned-off address and the daily limit are refused', async () => {
    const { ann, mail } = await annAndBob();
    const refusal = async (fields: object) => (await ann.call('POST', '/messages/send', mail(fields))).body.error?.code;
    const crowd = Array.from({ length: 100 }, (_, index) => `guest${index}@party.example`);
    for (const fields of [
        { to: [] },
        { to: ['a@b.example\r\nBcc: eve@spy.example'] },
        { cc: crowd },
        { attachmentIds: [randomUUID()] },
        { sendAt: '2027-03-10T09:00:30Z' },
        { sendAt: '2028-04-10T09:00:00Z' },
    ]) {
        expect(await refusal(fields)).toBe('invalid');
    }
    const { id } = await ann.post('/addresses', { local: 'ann.shops' });
    await ann.patch(`/addresses/${id}`, { disabled: true });
    expect(await refusal({ addressId: id })).toBe('address_disabled');

    for (let count = 0; count < 5; count += 1) await ann.post('/messages/send', mail({ to: crowd }));
    expect(await refusal({})).toBe('sending_limit');
});
