import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readBlob } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { rawBlobId } from '@/storage/spool';
import type { TestUser } from '../support/client';
import type { TestServer } from '../support/server';
import { annAndBob, fileForm, openNewest } from '../support/writing';

async function newestSource(server: TestServer, user: TestUser) {
    const mailbox = await openMailbox(server.running.services, user.user.id);
    return String(await readBlob(mailbox, rawBlobId((await user.list())[0].id)));
}

test('one Send is one delivery, however often it is retried', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const send = mail();
    await Promise.all([1, 2, 3].map(() => ann.post('/messages/send', send)));
    await wait(4999);
    expect(await bob.list()).toEqual([]);
    await wait(1);
    expect(await ann.post('/messages/send', send)).toMatchObject({ state: 'sent' });
    await wait(60_000);
    expect(await bob.list()).toHaveLength(1);
    expect((await ann.call('POST', `/messages/${send.id}/cancel`)).body.error.code).toBe('too_late');
});

test('a mailbox gets one copy, however many of its addresses are named', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const { email } = await bob.post('/addresses', { local: 'bob.shops' });
    await ann.post('/messages/send', mail({ cc: ['BobRay+lunch@mail.test'], bcc: [email, ann.email] }));
    await wait(5000);
    expect(await bob.list()).toHaveLength(1);
    expect(await ann.list()).toHaveLength(1);
    expect((await ann.list('sent'))[0].sendFailures).toBeUndefined();
});

test('undo, edit and send again delivers the edited text, once', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const first = mail();
    await ann.post('/messages/send', first);
    expect(await ann.post(`/messages/${first.id}/cancel`)).toMatchObject({ state: 'draft', text: 'At one?' });
    expect(await ann.post('/messages/send', first)).toMatchObject({ state: 'draft' });
    await ann.post('/messages/send', mail({ draftId: first.id, text: 'At two?' }));
    expect((await ann.call('POST', '/messages/send', first)).body.error.code).toBe('id_used');
    await wait(60_000);
    expect(await bob.list()).toMatchObject([{ snippet: 'At two?' }]);
    expect(await ann.list('draft')).toEqual([]);
    expect(await ann.list('sent')).toHaveLength(1);
});

test('an Undo that overtakes its Send stops it, and leaves the draft alone', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const draftId = randomUUID();
    await ann.put(`/drafts/${draftId}`, mail());
    const send = mail({ draftId });
    expect((await ann.call('POST', `/messages/${send.id}/cancel`)).status).toBe(404);
    expect((await ann.call('POST', '/messages/send', send)).status).toBe(409);
    await wait(60_000);
    expect(await bob.list()).toEqual([]);
    expect(await ann.list('draft')).toMatchObject([{ id: draftId }]);
});

test('Undo racing the deadline ends as sent or as a draft, never both', async () => {
    const { server, ann, bob, mail } = await annAndBob();
    const sends = Array.from({ length: 20 }, (_, index) => mail({ subject: `Race ${index}` }));
    for (const send of sends) await ann.post('/messages/send', send);
    await server.advanceClock(4999);

    const cancels = sends.map(({ id }) => ann.call('POST', `/messages/${id}/cancel`));
    await Promise.race(cancels);
    await server.advanceClock(1);
    const statuses = (await Promise.all(cancels)).map(({ status }) => status);
    await server.advanceClock(60_000);

    const answered = (status: number) => sends.filter((_, index) => statuses[index] === status);
    const subjects = (rows: { subject: string }[]) => rows.map(({ subject }) => subject).sort();
    expect(answered(200).length + answered(409).length).toBe(sends.length);
    expect(subjects(await ann.list('draft'))).toEqual(subjects(answered(200)));
    expect(subjects(await ann.list('sent'))).toEqual(subjects(answered(409)));
    expect(subjects(await bob.list())).toEqual(subjects(answered(409)));
});

test('Undo is too late from the deadline on, even before the job has run', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const { id } = await ann.post('/messages/send', mail());
    server.setClock('2027-03-10T09:00:05Z');
    expect((await ann.call('POST', `/messages/${id}/cancel`)).status).toBe(409);
    await wait(0);
    expect(await bob.list()).toHaveLength(1);
});

test('a scheduled message is always in a list, and goes out after a restart', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const { id } = await ann.post('/messages/send', mail({ sendAt: '2027-03-10T10:10:00+01:00' }));
    await wait(599_000);
    expect(await ann.list('scheduled')).toMatchObject([{ id, receivedAt: '2027-03-10T09:10:00.000Z' }]);
    expect((await ann.call('PATCH', `/messages/${id}`, { state: 'trash' })).status).toBe(409);

    await server.restart(() => server.setClock('2027-03-10T11:00:00Z'));
    await wait(0);
    expect(await ann.list('scheduled')).toEqual([]);
    expect(await ann.list('sent')).toMatchObject([{ id }]);
    expect(await bob.list()).toHaveLength(1);
});

test('a scheduled message whose address was turned off comes back as a draft that says why', async () => {
    const { ann, bob, mail, wait } = await annAndBob();
    const address = await ann.post('/addresses', { local: 'ann.shops' });
    const { id } = await ann.post('/messages/send', mail({ addressId: address.id, sendAt: '2027-03-10T09:10:00Z' }));
    await ann.patch(`/addresses/${address.id}`, { disabled: true });
    await wait(600_000);
    expect(await ann.get(`/messages/${id}`)).toMatchObject({
        state: 'draft',
        sendFailures: [{ recipient: bob.email, reason: 'ann.shops@mail.test is turned off.' }],
    });
    expect(await bob.list()).toEqual([]);
});

test('Bcc is delivered, kept by the sender, and in nobody’s headers', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const cyd = await server.newUser('cyd.moss');
    const { id } = await ann.post('/messages/send', mail({ bcc: [cyd.email, bob.email.toUpperCase()] }));
    await wait(5000);
    expect((await ann.get(`/messages/${id}`)).bcc).toContain(cyd.email);
    for (const user of [bob, cyd]) {
        expect(await user.list()).toHaveLength(1);
        expect(await newestSource(server, user)).not.toMatch(/^bcc:|cyd\.moss/im);
    }
});

test('a line break in a subject, a name or a file’s name adds no header', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const injected = 'Lunch\r\nX-Injected: yes\n\nX-Injected: again';
    await ann.call('PATCH', `/addresses/${ann.address.id}`, { displayName: injected });
    const file = await ann.post('/attachments', fileForm('menu.txt', 'Soup', 'text/plain', { filename: injected }));
    await ann.post('/messages/send', mail({ subject: injected, attachmentIds: [file.id] }));
    await wait(5000);
    expect(await newestSource(server, bob)).not.toMatch(/^X-Injected/m);
    expect((await openNewest(bob)).subject).toBe('Lunch X-Injected: yes X-Injected: again');
});

test('a reply leaves from the address that was written to, threaded by its headers', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const { email } = await ann.post('/addresses', { local: 'ann.shops' });
    const headers = { messageId: '<second@okafor.example>', references: '<first@okafor.example>' };
    const received = await server.deliver(ann, { to: email, text: 'Well?', ...headers });
    const reply = await ann.post('/messages/send', mail({ replyToId: received.id }));
    await wait(5000);
    expect(reply).toMatchObject({ from: email, threadId: received.threadId });
    const source = await newestSource(server, bob);
    expect(source).toContain('In-Reply-To: <second@okafor.example>');
    expect(source).toContain('References: <first@okafor.example> <second@okafor.example>');
});

test('bad requests, a turned-off address and the daily limit are refused', async () => {
    const { ann, bob, mail } = await annAndBob();
    const refusal = async (fields: object) => (await ann.call('POST', '/messages/send', mail(fields))).body.error?.code;
    const crowd = Array.from({ length: 100 }, (_, index) => `guest${index}@party.example`);
    for (const to of [[], ['bob@example'], ['a@b.example\r\nBcc: eve@spy.example']]) {
        expect(await refusal({ to })).toBe('invalid');
    }
    expect(await refusal({ cc: crowd })).toBe('invalid');
    expect(await refusal({ sendAt: '2027-03-10T09:00:59Z' })).toBe('too_soon');
    expect(await refusal({ sendAt: '2028-03-10T09:00:01Z' })).toBe('too_far');
    expect(await refusal({ sendAt: '2028-03-10T09:00:00Z' })).toBeUndefined();
    expect(await refusal({ id: (await bob.post('/messages/send', mail())).id })).toBe('id_taken');
    const { id } = await ann.post('/addresses', { local: 'ann.shops' });
    await ann.patch(`/addresses/${id}`, { disabled: true });
    expect(await refusal({ addressId: id })).toBe('address_disabled');

    for (let count = 0; count < 5; count += 1) await ann.post('/messages/send', mail({ to: crowd }));
    expect(await refusal({})).toBe('sending_limit');
});
