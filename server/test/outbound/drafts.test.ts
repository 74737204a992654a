import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { textOfTables } from '../support/tables';
import { annAndBob, fileForm, openNewest } from '../support/writing';

test('a draft opens as it was left, half typed, and each save replaces the last', async () => {
    const { server, ann } = await annAndBob();
    const id = randomUUID();
    await ann.put(`/drafts/${id}`, {});
    const draft = {
        to: ['zebediah@hollo'],
        cc: ['Perpetua'],
        bcc: ['a@b.example'],
        text: '\n\nmarrowbody  \n-- \nAnn',
    };
    await ann.put(`/drafts/${id}`, draft);
    expect(await ann.list('draft')).toMatchObject([{ id, isOutgoing: true }]);
    expect(await ann.get(`/messages/${id}`)).toMatchObject(draft);
    expect(await textOfTables(server.running.services)).not.toMatch(/zebediah|perpetua|marrowbody/i);
});

test('a saved reply keeps its thread, address and attachments until it is sent', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    const { email } = await ann.post('/addresses', { local: 'ann.shops' });
    const received = await server.deliver(ann, { to: email, text: 'Well?' });
    const [kept, dropped] = await Promise.all(
        ['kept.txt', 'dropped.txt'].map((name) => ann.post('/attachments', fileForm(name, name))),
    );
    const draftId = randomUUID();
    await ann.put(`/drafts/${draftId}`, { replyToId: received.id, attachmentIds: [kept.id, dropped.id] });
    await ann.put(`/drafts/${draftId}`, { text: 'Yes', attachmentIds: [kept.id] });
    expect((await ann.call('GET', `/attachments/${dropped.id}`)).status).toBe(404);

    const sent = await ann.post('/messages/send', mail({ draftId, attachmentIds: [kept.id] }));
    await wait(5000);
    expect(sent).toMatchObject({ from: email, threadId: received.threadId, attachments: [{ id: kept.id }] });
    expect((await openNewest(bob)).attachments).toMatchObject([{ filename: 'kept.txt' }]);
    expect(await ann.list('draft')).toEqual([]);
});

test('a draft cannot be saved over other mail, of this mailbox or another', async () => {
    const { server, ann, bob } = await annAndBob();
    const { id } = await server.deliver(ann, { text: 'Original' });
    expect((await ann.call('PUT', `/drafts/${id}`, { text: 'Changed' })).body.error.code).toBe('not_a_draft');
    expect((await bob.call('PUT', `/drafts/${id}`, { text: 'Changed' })).body.error.code).toBe('id_taken');
    expect((await ann.get(`/messages/${id}`)).text).toContain('Original');
});

test('correspondents are those written to, then senders, and never junk, robots or drafts', async () => {
    const { server, ann, bob, mail, wait } = await annAndBob();
    await server.deliver(ann, { text: 'One' });
    await server.deliver(ann, { text: 'Two' });
    await server.deliver(ann, { from: 'Ida Voss <IDA@voss.example>', text: 'Hello' });
    await server.deliver(ann, { from: 'no-reply@shop.example', text: 'Your order' });
    const junk = await server.deliver(ann, { from: 'prize@lottery.example', text: 'You won' });
    await ann.patch(`/messages/${junk.id}`, { state: 'junk' });
    await ann.put(`/drafts/${randomUUID()}`, { to: ['half@typed'] });
    await ann.post('/messages/send', mail({ bcc: ['ida@voss.example'] }));
    await wait(5000);

    expect((await ann.get('/correspondents')).items).toEqual([
        { email: 'ida@voss.example', name: 'Ida Voss' },
        { email: bob.email, name: '' },
        { email: 'tom@okafor.example', name: 'Tom Okafor' },
    ]);
});
