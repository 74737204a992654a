import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createImporter } from '@/inbound/import';
import { rereadMail } from '@/inbound/reread';
import { openBucket } from '@/search/buckets';
import { readPostings } from '@/search/postings';
import { LISTS_WORTH_MOVING, QUIET_MS, tidyIndex } from '@/search/tidying';
import { openMailbox } from '@/storage/mailbox-keys';
import { DAY_MS } from '@pfmail/common/time';
import { serverWithAnn } from '../support/fixtures';
import { dumpTables, textOfTables } from '../support/tables';
import { searchAll } from './searching';

async function searchableServer() {
    const { server, ann } = await serverWithAnn();
    const mailbox = await openMailbox(server.running.services, ann.user.id);
    const subjects = async (query: string) => (await searchAll(ann, query)).map((row) => row.subject);
    return { server, ann, mailbox, subjects };
}

describe.each([
    ['in its own list', false],
    ['in a block', true],
])('a message whose terms are %s', (_where, isInBlock) => {
    test('is found by sender, recipients, subject, body and attachment names, by its owner alone', async () => {
        const { server, ann, mailbox, subjects } = await searchableServer();
        const bob = await server.newUser('bob.ray');
        await server.deliver(ann, { subject: 'Other', text: 'Nothing here' });
        await server.deliver(ann, {
            from: 'Zoë Marlow <zm@quince.example>',
            cc: 'Perpetua Vane <pv@hollow.example>',
            subject: 'Réunion',
            text: 'Open this in a browser.',
            html: '<p>Bring the <b>lad</b>der to 東京都庁</p><p style="display:none">concealed</p>',
            attachments: [{ filename: 'Tamarind-plan.pdf', content: 'gooseberry' }],
        });
        if (isInBlock) await tidyIndex(mailbox);

        const hits = 'zoe zm@quince.example perpetua pv@hollow REUNI ladder 京都 tamarind from:marl has:attachment';
        for (const query of hits.split(' ')) expect(await subjects(query), query).toEqual(['Réunion']);
        for (const query of ['concealed', 'gooseberry', 'from:perpetua', 'ladder nothing', '', '?!']) {
            expect(await subjects(query), query).toEqual([]);
        }
        expect(await searchAll(bob, 'ladder')).toEqual([]);
        expect(await textOfTables(mailbox)).not.toMatch(/ladder|tamarind|perpetua/i);
    });

    test('leaves none behind when it is deleted for good', async () => {
        const { server, ann, mailbox, subjects } = await searchableServer();
        await server.deliver(ann, { subject: 'Kept', text: 'shared' });
        const { id } = await server.deliver(ann, { subject: 'Gone', text: 'shared marrow' });
        if (isInBlock) await tidyIndex(mailbox);
        await ann.patch(`/messages/${id}`, { state: 'trash' });
        expect(await subjects('marrow')).toEqual(['Gone']);

        await ann.delete(`/messages/${id}`);
        expect(await subjects('shared')).toEqual(['Kept']);
        await server.advanceClock(QUIET_MS);

        const buckets = await mailbox.db.selectFrom('searchBuckets').selectAll().execute();
        const terms = buckets.flatMap((bucket) => [...readPostings(`${openBucket(mailbox, bucket)}`).keys()]);
        expect([terms.includes('shared'), terms.includes('marrow')]).toEqual([isInBlock, false]);
        expect(await textOfTables(mailbox)).not.toContain(id);
    });

    test('moves to its new day when a scheduled send is cancelled, and is replaced when the draft is sent', async () => {
        const { server, ann, mailbox, subjects } = await searchableServer();
        const letter = { to: ['tom@okafor.example'], bcc: ['priya@nair.example'] };
        const sendAt = new Date(server.clock.now() + 9 * DAY_MS).toISOString();
        const draft = await ann.post('/messages/send', {
            ...letter,
            id: randomUUID(),
            subject: 'First',
            text: 'quince',
            sendAt,
        });
        if (isInBlock) await tidyIndex(mailbox);
        await ann.post(`/messages/${draft.id}/cancel`);
        await server.advanceClock(DAY_MS);
        await server.deliver(ann, { subject: 'Later', text: 'quince' });
        expect(await subjects('quince')).toEqual(['Later', 'First']);

        await ann.post('/messages/send', {
            ...letter,
            id: randomUUID(),
            draftId: draft.id,
            subject: 'Second',
            text: 'medlar',
        });
        await server.advanceClock(QUIET_MS);
        expect(await subjects('quince')).toEqual(['Later']);
        expect(await searchAll(ann, 'medlar priya')).toMatchObject([{ subject: 'Second', state: 'sent' }]);
    });

    test('is indexed once by rereading, which also adds the mail that has none', async () => {
        const { server, ann, mailbox, subjects } = await searchableServer();
        await server.deliver(ann, { subject: 'Old', text: 'quince' });
        await mailbox.db.deleteFrom('searchLists').execute();
        await server.deliver(ann, { subject: 'New', text: 'quince' });
        if (isInBlock) await tidyIndex(mailbox);
        expect(await subjects('quince')).toEqual(['New']);

        await rereadMail(mailbox);
        expect(await subjects('quince')).toEqual(['New', 'Old']);
        expect((await dumpTables(mailbox)).searchLists).toHaveLength(isInBlock ? 1 : 2);
    });
});

test('a search that had many lists to open has them moved into a block', async () => {
    const { server, mailbox, subjects } = await searchableServer();
    const importMessage = await createImporter(mailbox, null);
    const raws = Array.from({ length: LISTS_WORTH_MOVING }, (_, at) => Buffer.from(`Subject: n${at}\r\n\r\nquince`));
    await Promise.all(raws.map(importMessage));
    const before = await subjects('quince');
    await server.settle();

    expect(await dumpTables(mailbox)).toMatchObject({ searchLists: [], searchBlocks: [{ isFull: 0 }] });
    expect(before).toHaveLength(LISTS_WORTH_MOVING);
    expect(await subjects('quince')).toEqual(before);
});

test('a deletion or a label that comes while a block is being made is not lost', async () => {
    const { server, ann, mailbox, subjects } = await searchableServer();
    const label = await ann.post('/labels', { name: 'Work', colour: '#625FFF' });
    const inBlock = await server.deliver(ann, { subject: 'In a block', text: 'quince' });
    await tidyIndex(mailbox);
    const inList = await server.deliver(ann, { subject: 'In a list', text: 'quince' });
    await ann.patch(`/messages/${inBlock.id}`, { state: 'trash' });

    const changes = [
        () => ann.delete(`/messages/${inBlock.id}`),
        () => ann.patch(`/messages/${inList.id}`, { labelIds: [label.id] }),
    ];
    // Each change lands after a block has been worked out, just before the transaction that would store it.
    const db = mailbox.db.withoutPlugins();
    const execute = async (work: () => Promise<void>) => {
        await changes.shift()?.();
        return mailbox.db.transaction().execute(work);
    };
    await tidyIndex({ ...mailbox, db: Object.assign(db, { transaction: () => ({ execute }) }) });

    expect(changes).toEqual([]);
    expect((await dumpTables(mailbox)).searchLists).toEqual([]);
    expect(await subjects('quince')).toEqual(['In a list']);
    expect(await subjects('label:work')).toEqual(['In a list']);
});

test('a query that is missing or too long, or a cursor that we did not give, is refused', async () => {
    const { ann } = await serverWithAnn();
    for (const path of ['/search', `/search?q=${'a'.repeat(301)}`, '/search?q=a&cursor=b']) {
        expect((await ann.call('GET', path)).status, path).toBe(400);
    }
});
