import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { memoryCompanions, storedCompanions } from '@/companions/companions';
import { serverWithAnn } from '../support/fixtures';
import type { TestServerOptions } from '../support/server';
import { textOfTables } from '../support/tables';

const ALL_ON = { settings: { linkCalendar: true, linkNotes: true, linkDocs: true } };
const FIRE_AT = '2040-03-01T09:00:00Z';

async function withMessage(options?: TestServerOptions, fileBytes = 6) {
    const { server, ann } = await serverWithAnn(options);
    const message = await server.deliver(ann, {
        subject: 'Quince harvest',
        html: '<img src="cid:logo">',
        attachments: [
            { filename: 'plan.txt', content: 'marrow' },
            { filename: 'map.pdf', content: Buffer.alloc(fileBytes) },
            { filename: 'logo.png', content: 'png', cid: 'logo' },
        ],
    });
    const list = async (path: string) => (await ann.get(path)).items;
    return { server, ann, message, list, messageId: message.id as string };
}

function formWith(filename: string, content: string | Buffer<ArrayBuffer>) {
    const form = new FormData();
    form.set('file', new Blob([content], { type: 'text/plain' }), filename);
    return form;
}

describe.each([
    ['stored by the backend', storedCompanions],
    ['in memory', memoryCompanions],
])('companions %s', (_kind, companions) => {
    async function linked() {
        const made = await withMessage({ overrides: { companions: companions() } });
        await made.ann.patch('/me', ALL_ON);
        // A companion app signs in to the same account, with a session of its own.
        return { ...made, companion: await made.server.signIn('ann.lee'), bob: await made.server.newUser('bob.ray') };
    }

    test('Add to calendar makes one manual reminder and its entry, which go together', async () => {
        const { ann, companion, messageId, list } = await linked();
        const entry = { id: randomUUID(), messageId, fireAt: FIRE_AT };
        await ann.post('/companions/calendar', entry);
        await ann.post('/companions/calendar', entry);

        expect(await list('/reminders')).toMatchObject([
            { source: 'manual', fireAt: FIRE_AT, calendarEntryId: entry.id },
        ]);
        expect((await companion.get('/companions/calendar')).items).toMatchObject([
            { title: 'Quince harvest', start: FIRE_AT, link: expect.stringMatching(`/app/message/${messageId}$`) },
        ]);
        await companion.delete(`/companions/calendar/${entry.id}`);
        expect([await list('/reminders'), await list('/companions/calendar')]).toEqual([[], []]);
    });

    test('Make task makes one task that links back, which the notes app can finish and delete', async () => {
        const { server, ann, companion, bob, messageId, list } = await linked();
        const id = randomUUID();
        await ann.post('/companions/notes', { id, messageId });
        await companion.patch(`/companions/notes/${id}`, { isDone: true });
        await ann.post('/companions/notes', { id, messageId });

        const link = expect.stringMatching(`/app/message/${messageId}$`);
        expect(await list('/companions/notes')).toEqual([
            { id, title: 'Quince harvest', isDone: true, messageId, link },
        ]);
        expect(await textOfTables(server.running.services)).not.toContain('Quince');
        await bob.patch('/me', ALL_ON);
        expect((await bob.get('/companions/notes')).items).toEqual([]);
        expect((await bob.call('POST', '/companions/notes', { messageId })).status).toBe(404);
        await companion.delete(`/companions/notes/${id}`);
        expect(await list('/companions/notes')).toEqual([]);
    });

    test('attachments are saved once, and outlive their message', async () => {
        const { ann, companion, bob, messageId, list } = await linked();
        await ann.post('/companions/documents', { messageId });
        await ann.post('/companions/documents', { messageId });
        await ann.patch(`/messages/${messageId}`, { state: 'trash' });
        await ann.delete(`/messages/${messageId}`);

        const documents = await list('/companions/documents');
        expect(documents).toMatchObject([{ filename: 'plan.txt', sizeBytes: 6 }, { filename: 'map.pdf' }]);
        const path = `/companions/documents/${documents[0].id}`;
        expect(`${await companion.get(path)}`).toBe('marrow');
        await bob.patch('/me', ALL_ON);
        expect((await bob.call('GET', path)).status).toBe(404);
        await companion.delete(path);
        expect((await companion.call('GET', path)).status).toBe(404);
    });

    test('a file that the documents app adds can be attached', async () => {
        const { ann, companion } = await linked();
        const { items } = await companion.post('/companions/documents', formWith('lease.txt', 'medlar'));
        const attachment = await ann.post('/attachments', { documentId: items[0].id });
        expect(attachment.filename).toBe('lease.txt');
        expect(`${await ann.get(`/attachments/${attachment.id}`)}`).toBe('medlar');
    });
});

test('each link is off at first, and every call is refused until its own link is on', async () => {
    const { ann, messageId } = await withMessage();
    const id = randomUUID();
    const calls: Record<string, [string, string, unknown?][]> = {
        linkCalendar: [
            ['POST', 'calendar', { messageId, fireAt: FIRE_AT }],
            ['GET', 'calendar'],
            ['DELETE', `calendar/${id}`],
        ],
        linkNotes: [
            ['POST', 'notes', { id, messageId }],
            ['GET', 'notes'],
            ['PATCH', `notes/${id}`, {}],
            ['DELETE', `notes/${id}`],
        ],
        linkDocs: [
            ['POST', 'documents', { messageId }],
            ['POST', 'documents', formWith('a.txt', 'a')],
            ['GET', 'documents'],
            ['GET', `documents/${id}`],
            ['DELETE', `documents/${id}`],
        ],
    };
    for (const [link, linkCalls] of Object.entries(calls)) {
        for (const [method, path, body] of linkCalls) {
            const { status, body: answer } = await ann.call(method, `/companions/${path}`, body);
            expect([status, answer.error.code], `${method} ${path}`).toEqual([403, 'link_off']);
        }
        await ann.patch('/me', { settings: { [link]: true } });
        const [method, path, body] = linkCalls[0]!;
        expect((await ann.call(method, `/companions/${path}`, body)).status).toBe(200);
    }
});

test('attachments that do not all fit the quota are not saved, nor is a file over 25 MB', async () => {
    const { ann, messageId, list } = await withMessage({ env: { QUOTA_MB: '1' } }, 400_000);
    await ann.patch('/me', ALL_ON);
    expect((await ann.call('POST', '/companions/documents', { messageId })).body.error.code).toBe('mailbox_full');
    const large = formWith('large.txt', Buffer.alloc(26 * 2 ** 20));
    expect((await ann.call('POST', '/companions/documents', large)).status).toBe(413);
    expect(await list('/companions/documents')).toEqual([]);
});
