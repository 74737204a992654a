import { expect, test } from 'vitest';
import { DAY_MS } from '@pfmail/common/time';
import { serverWithAnn } from '../support/fixtures';
import { dumpTables, textOfTables } from '../support/tables';

test('a token is not stored', async () => {
    const { server, ann } = await serverWithAnn();
    expect((await dumpTables(server.running.services)).sessions).toHaveLength(1);
    expect(await textOfTables(server.running.services)).not.toContain(ann.token);
});

test('a session lasts while it is used, and expires after 60 idle days', async () => {
    const { server, ann } = await serverWithAnn();
    const statusAfter = async (days: number) => {
        await server.advanceClock(days * DAY_MS);
        return (await ann.call('GET', '/me')).status;
    };
    expect([await statusAfter(59), await statusAfter(59), await statusAfter(60)]).toEqual([200, 200, 401]);
});

test('signing out ends that session and no other', async () => {
    const { server, ann } = await serverWithAnn();
    const tablet = await server.signIn('ann.lee');
    await ann.delete('/auth/session');
    expect((await ann.call('GET', '/me')).status).toBe(401);
    expect((await tablet.get('/me')).id).toBe(ann.user.id);
});

test.each([
    ['calendar', 'linkCalendar'],
    ['notes', 'linkNotes'],
    ['documents', 'linkDocs'],
])('the %s companion is refused until its link is turned on', async (name, link) => {
    const { ann } = await serverWithAnn();
    const answer = await ann.call('GET', `/companions/${name}`);
    expect(answer).toMatchObject({ status: 403, body: { error: { code: 'link_off' } } });
    await ann.patch('/me', { settings: { [link]: true } });
    expect((await ann.get(`/companions/${name}`)).items).toEqual([]);
});
