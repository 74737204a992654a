import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { billMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';
import { fillLists } from '../support/many-messages';
import { dumpTables } from '../support/tables';

const WORK = { name: 'Work', colour: '#625FFF' };

test('a folder can be renamed, and deleting it leaves its mail in Archive', async () => {
    const { server, ann } = await serverWithAnn();
    const folder = await ann.post('/folders', { name: 'Gardn' });
    expect(await ann.patch(`/folders/${folder.id}`, { name: ' Garden ' })).toEqual({ ...folder, name: 'Garden' });
    const { id } = await server.deliver(ann, { subject: 'Seed list' });
    await ann.patch(`/messages/${id}`, { folderId: folder.id });
    expect(await ann.list(folder.id)).toMatchObject([{ id, folderId: folder.id }]);

    await ann.delete(`/folders/${folder.id}`);
    expect(await ann.list('archived')).toMatchObject([{ id, folderId: null }]);
    expect((await ann.call('PATCH', `/messages/${id}`, { folderId: folder.id })).status).toBe(404);
});

test('a name is used once, and a repeated call adds one record', async () => {
    const { ann } = await serverWithAnn();
    const label = { ...WORK, id: randomUUID() };
    await ann.post('/labels', label);
    await ann.post('/labels', label);
    expect((await ann.call('POST', '/labels', { ...WORK, name: ' WORK' })).body.error.code).toBe('name_taken');
    expect((await ann.call('POST', '/folders', { name: '  ' })).status).toBe(400);
    expect(await ann.patch(`/labels/${label.id}`, { name: 'work' })).toMatchObject({ name: 'work' });
    expect((await ann.get('/labels')).items).toHaveLength(1);
});

test('a label lists its mail wherever it lies but in Junk and Trash, and deleting it only takes it off', async () => {
    const { server, ann } = await serverWithAnn();
    const [work, home] = [await ann.post('/labels', WORK), await ann.post('/labels', { ...WORK, name: 'Home' })];
    for (const state of ['inbox', 'archived', 'junk', 'trash']) {
        const { id } = await server.deliver(ann, { subject: state });
        await ann.patch(`/messages/${id}`, { state, labelIds: [work.id, home.id, work.id] });
    }
    expect(await ann.list(`label:${work.id}`)).toMatchObject([{ subject: 'archived' }, { subject: 'inbox' }]);
    expect(await (await server.newUser('bob')).list(`label:${work.id}`)).toEqual([]);
    expect((await ann.call('GET', '/messages?folder=label:Work')).status).toBe(400);

    await ann.delete(`/labels/${work.id}`);
    for (const state of ['inbox', 'archived', 'junk', 'trash']) {
        expect(await ann.list(state)).toMatchObject([{ labelIds: [home.id] }]);
    }
});

test('a large folder and a large label give up all their mail, also across a restart', async () => {
    const { server, ann } = await serverWithAnn();
    const [folder, work] = [await ann.post('/folders', { name: 'Old' }), await ann.post('/labels', WORK)];
    await fillLists(server, ann, 2101, (index) => ({
        state: 'archived',
        folderId: folder.id,
        labelIds: index <= 120 ? [work.id] : [],
    }));
    expect(await ann.list(`label:${work.id}`)).toHaveLength(120);

    await ann.delete(`/folders/${folder.id}`);
    await ann.delete(`/labels/${work.id}`);
    await server.restart();
    await server.settle();
    const archived = await ann.list('archived');
    expect(archived).toHaveLength(2100);
    expect(archived.filter(({ folderId, labelIds }) => folderId || labelIds.length > 0)).toEqual([]);
});

test('snoozed mail comes back unread, at the top, unless it was moved meanwhile', async () => {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    const [later, moved] = [await server.deliver(ann, { subject: 'Later' }), await server.deliver(ann, {})];
    await ann.patch(`/messages/${later.id}`, { isRead: true, snoozedUntil: '2027-03-10T12:00:00Z' });
    for (const { id } of [later, moved]) await ann.patch(`/messages/${id}`, { snoozedUntil: '2027-03-11T09:00:00Z' });
    await ann.patch(`/messages/${moved.id}`, { state: 'archived' });
    await server.moveClockTo('2027-03-11T08:59:00Z');
    await server.deliver(ann, { subject: 'Newer' });
    expect(await ann.list()).toMatchObject([{ subject: 'Newer' }]);

    await server.restart(() => server.setClock('2027-03-11T09:00:00Z'));
    await server.settle();
    expect(await ann.list()).toMatchObject([{ subject: 'Later', isRead: false }, { subject: 'Newer' }]);
});

test('deleting for good leaves no row, file, card or search term behind', async () => {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    const work = await ann.post('/labels', WORK);
    const stored = async () => ({
        rows: Object.entries(await dumpTables(server.running.services)).map(([name, rows]) => [name, rows.length]),
        files: (await readdir(server.env.DATA_DIR!, { recursive: true, withFileTypes: true })).filter((entry) =>
            entry.isFile(),
        ).length,
    });
    const before = await stored();
    const attachments = [{ filename: 'meter.bin', content: randomBytes(300_000) }];
    const { id, actionItems } = await server.deliver(ann, { ...billMail('2027-03-13'), attachments });
    await ann.patch(`/messages/${id}`, { labelIds: [work.id], snoozedUntil: '2027-04-01T09:00:00Z' });
    expect(actionItems).toHaveLength(1);
    expect((await stored()).files).toBeGreaterThan(before.files);
    expect((await ann.get('/search?q=water')).items).toHaveLength(1);
    expect((await ann.call('DELETE', `/messages/${id}`)).status).toBe(409);

    await ann.patch(`/messages/${id}`, { state: 'trash' });
    await ann.delete(`/messages/${id}`);
    await server.moveClockTo('2027-03-12T09:00:00Z');
    expect((await ann.get('/search?q=water')).items).toEqual([]);
    expect(await stored()).toEqual(before);
});
