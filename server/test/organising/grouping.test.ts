import { expect, test } from 'vitest';
import { GROUPS } from '@pfmail/common/message-lists';
import { CATEGORIES } from '@pfmail/common/messages';
import { billMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';
import { fillLists } from '../support/many-messages';

const LIST = { list: { unsubscribe: 'https://fellside.example/leave' } };

test("a group's count follows its mail in and out of the Inbox", async () => {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    const total = async () => (await ann.get('/messages?folder=inbox:newsletter')).total;
    expect(await total()).toBe(0);
    const letters = [await server.deliver(ann, LIST), await server.deliver(ann, LIST), await server.deliver(ann, LIST)];
    await server.deliver(ann, { subject: 'Lunch?' });
    expect(await total()).toBe(3);
    expect(await ann.list('inbox:none')).toMatchObject([{ subject: 'Lunch?' }]);
    expect(await ann.list()).toHaveLength(4);

    const [archived, snoozed, deleted] = letters.map(({ id }) => `/messages/${id}`) as [string, string, string];
    await ann.patch(archived, { state: 'archived' });
    await ann.patch(archived, { state: 'archived' });
    await ann.patch(snoozed, { snoozedUntil: '2027-03-11T09:00:00Z' });
    await ann.patch(deleted, { isRead: true });
    expect(await total()).toBe(1);
    await ann.patch(deleted, { state: 'trash' });
    await ann.delete(deleted);
    await server.moveClockTo('2027-03-11T09:00:00Z');
    expect(await total()).toBe(1);
    expect(await ann.list('inbox:newsletter')).toMatchObject([{ id: letters[1].id }]);
});

test('the groups and the rest make up the Inbox, over several pages', async () => {
    const { server, ann } = await serverWithAnn();
    await fillLists(server, ann, 240, (index) => ({ category: CATEGORIES[index % CATEGORIES.length] }));
    const inbox = await ann.list();
    for (const category of CATEGORIES) {
        expect(await ann.list(`inbox:${category}`)).toEqual(inbox.filter((row) => row.category === category));
    }
    for (const group of GROUPS) expect((await ann.get(`/messages?folder=inbox:${group}`)).total).toBe(60);
});

test('a bill from a list keeps its own row, and its card', async () => {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z' });
    await ann.patch('/me', { settings: { groupCategories: true } });
    const { id } = await server.deliver(ann, { ...billMail('2027-03-13'), ...LIST });
    expect(await ann.list('inbox:none')).toMatchObject([{ id }]);
    expect((await ann.get('/action-items')).items).toMatchObject([{ messageId: id }]);
});
