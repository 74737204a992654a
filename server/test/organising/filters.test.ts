import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';

test('a filter stars and labels mail from its sender, and no other', async () => {
    const { server, ann } = await serverWithAnn();
    const work = await ann.post('/labels', { name: 'Work', colour: '#625FFF' });
    await ann.post('/filters', { conditions: { from: 'x@example.test' }, actions: { star: true, labelId: work.id } });
    const filtered = { state: 'inbox', isStarred: true, labelIds: [work.id] };
    expect(await server.deliver(ann, { from: 'X@example.test' })).toMatchObject(filtered);
    expect(await server.deliver(ann, { from: 'alex@example.test' })).toMatchObject({ isStarred: false, labelIds: [] });
    expect(await ann.list(`label:${work.id}`)).toHaveLength(1);
});

test('every condition must hold', async () => {
    const { server, ann } = await serverWithAnn();
    const conditions = { to: 'ann.lee+club@mail.test', subjectContains: 'ROTA', hasAttachment: true };
    await ann.post('/filters', { conditions, actions: { archive: true } });
    const mail = { to: conditions.to, subject: 'March rota', attachments: [{ filename: 'rota.txt', content: 'Ann' }] };
    expect((await server.deliver(ann, mail)).state).toBe('archived');
    for (const change of [{ to: ann.email }, { subject: 'March' }, { attachments: [] }]) {
        expect((await server.deliver(ann, { ...mail, ...change })).state).toBe('inbox');
    }
});

test('filters run in their order, and pass over a folder that has been deleted', async () => {
    const { server, ann } = await serverWithAnn();
    const [early, late] = [await ann.post('/folders', { name: 'Early' }), await ann.post('/folders', { name: 'Late' })];
    const conditions = { from: '@okafor.example' };
    const first = await ann.post('/filters', { conditions, actions: { moveFolderId: early.id, star: true } });
    const second = await ann.post('/filters', { conditions, actions: { moveFolderId: late.id } });
    expect(await server.deliver(ann, {})).toMatchObject({ folderId: late.id, isStarred: true });

    await ann.patch(`/filters/${first.id}`, { order: second.order + 1 });
    expect((await ann.get('/filters')).items).toMatchObject([{ id: second.id }, { id: first.id }]);
    expect(await server.deliver(ann, {})).toMatchObject({ folderId: early.id });
    await ann.delete(`/folders/${early.id}`);
    expect(await server.deliver(ann, {})).toMatchObject({ folderId: late.id });
    expect((await ann.call('PATCH', `/filters/${first.id}`, { order: 0 })).status).toBe(200);
});

test('no filter rescues a scam or a blocked sender', async () => {
    const { server, ann } = await serverWithAnn();
    await ann.post('/filters', { conditions: { to: ann.email }, actions: { archive: true, star: true } });
    await ann.post('/blocked-senders', { address: 'tom@okafor.example' });
    const scam = await server.deliver(ann, { from: 'PayPal Security <alerts@paypa1-secure.example>' });
    expect(scam).toMatchObject({ state: 'junk', isStarred: false });
    expect(await server.deliver(ann, {})).toMatchObject({ state: 'trash', isStarred: false });
});

test.each([
    [{ conditions: { from: ' ' }, actions: { star: true } }, 400],
    [{ conditions: { from: 'tom' }, actions: { star: false } }, 400],
    [{ conditions: { from: 'tom' }, actions: { forwardTo: 'nobody' } }, 400],
    [{ conditions: { from: 'tom' }, actions: { labelId: randomUUID() } }, 404],
])('a filter that could not work is refused: %#', async (filter, status) => {
    const { ann } = await serverWithAnn();
    expect((await ann.call('POST', '/filters', filter)).status).toBe(status);
});
