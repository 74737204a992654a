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
    expect((await ann.call('POST', '/filters', { conditions: {}, actions: { archive: true } })).status).toBe(400);
});

test('a folder can be renamed, and deleting it leaves its mail in Archive', async () => {
    const { server, ann } = await serverWithAnn();
    const folder = await ann.post('/folders', { name: 'Gardn' });
    expect(await ann.patch(`/folders/${folder.id}`, { name: ' Garden ' })).toEqual({ ...folder, name: 'Garden' });
    await ann.post('/filters', { conditions: { subjectContains: 'seed' }, actions: { moveFolderId: folder.id } });
    const { id } = await server.deliver(ann, { subject: 'Seed list' });
    expect(await ann.list(folder.id)).toMatchObject([{ id }]);

    await ann.delete(`/folders/${folder.id}`);
    expect(await ann.list('archived')).toMatchObject([{ id }]);
    expect(await server.deliver(ann, { subject: 'More seeds' })).toMatchObject({ state: 'inbox' });
    expect((await ann.call('PATCH', `/messages/${id}`, { folderId: randomUUID() })).status).toBe(404);
});

test('snoozed mail comes back unread, at the top', async () => {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    const { id } = await server.deliver(ann, { subject: 'Later' });
    await ann.patch(`/messages/${id}`, { isRead: true, snoozedUntil: '2027-03-11T09:00:00Z' });
    await server.moveClockTo('2027-03-11T08:59:00Z');
    await server.deliver(ann, { subject: 'Newer' });
    expect(await ann.list()).toMatchObject([{ subject: 'Newer' }]);
    await server.moveClockTo('2027-03-11T09:00:00Z');
    expect(await ann.list()).toMatchObject([{ subject: 'Later', isRead: false }, { subject: 'Newer' }]);
});
