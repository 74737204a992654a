import { randomUUID } from 'node:crypto';
import PostalMime from 'postal-mime';
import { expect, test } from 'vitest';
import { DKIM_SELECTOR, dkimKey } from '@/outbound/dkim';
import { authenticate } from '@/reading/authenticate';
import { recordsResolver } from '@/runtime/dns';
import { MAX_DAILY_RECIPIENTS } from '@pfmail/common/sending';
import { DAY_MS } from '@pfmail/common/time';
import { serverWithAnn } from '../support/fixtures';
import { startRelay } from '../support/relay';
import type { Mail } from '../support/smtp';

const TOM = 'tom@okafor.example';
const AWAY = { enabled: true, subject: 'Away', body: 'Back on the 21st.', start: '2027-03-10', end: '2027-03-20' };

async function annAway({ now = '2027-03-10T09:00:00Z', timeZone = 'UTC' } = {}) {
    const relay = await startRelay();
    const { server, ann } = await serverWithAnn({ now, timeZone, env: { SMTP_RELAY_URL: relay.url } });
    await ann.put('/vacation', AWAY);
    async function isAnswered(mail: Mail = {}) {
        const before = relay.received.length;
        await server.deliver(ann, mail);
        return relay.received.length > before;
    }
    return { server, ann, relay, isAnswered };
}

test('the reply goes to the envelope sender, from the address written to, marked and signed', async () => {
    const { server, ann, relay } = await annAway();
    const { email } = await ann.post('/addresses', { local: 'ann.shops' });
    await ann.put('/vacation', { ...AWAY, subject: 'Away\r\nBcc: eve@spy.example' });
    await server.sendMail({
        to: 'Ann.Shops@mail.test',
        replyTo: 'desk@okafor.example',
        messageId: '<lunch@okafor.example>',
        envelope: { from: 'thomas@okafor.example', to: email },
    });

    expect(relay.received).toMatchObject([{ from: '', to: ['thomas@okafor.example'] }]);
    const { raw } = relay.received[0];
    expect(await PostalMime.parse(raw)).toMatchObject({
        from: { address: email },
        subject: 'Away Bcc: eve@spy.example',
        inReplyTo: '<lunch@okafor.example>',
        text: expect.stringContaining(AWAY.body),
    });
    expect(`${raw}`).toMatch(/^Auto-Submitted: auto-replied/m);
    const record = `v=DKIM1; p=${(await dkimKey(server.running.services)).publicKey}`;
    const resolve = recordsResolver({ [`${DKIM_SELECTOR}._domainkey.mail.test`]: { TXT: [record] } });
    const envelope = { ip: '127.0.0.1', helo: 'mail.test', mailFrom: '' };
    expect(await authenticate(raw, envelope, resolve)).toMatchObject({ dkim: 'pass', isAligned: true });
});

test('each sender is answered once in four days, even if the reply is saved again', async () => {
    const { server, ann, isAnswered } = await annAway();
    expect(await isAnswered()).toBe(true);
    expect(await isAnswered({ from: 'zoe@okafor.example' })).toBe(true);
    await server.advanceClock(4 * DAY_MS - 1);
    await ann.put('/vacation', AWAY);
    expect(await isAnswered({ from: 'Tom@okafor.example' })).toBe(false);
    await server.advanceClock(1);
    expect(await isAnswered()).toBe(true);
});

test("its days are the user's own, both included, and it can be turned off", async () => {
    const { server, ann, isAnswered } = await annAway({ now: '2027-03-09T14:59:59Z', timeZone: 'Asia/Tokyo' });
    expect(await isAnswered()).toBe(false);
    await server.moveClockTo('2027-03-09T15:00:00Z');
    expect(await isAnswered()).toBe(true);
    await server.moveClockTo('2027-03-20T14:59:59Z');
    expect(await isAnswered()).toBe(true);
    await server.moveClockTo('2027-03-20T15:00:00Z');
    expect(await isAnswered({ from: 'zoe@okafor.example' })).toBe(false);
    await ann.put('/vacation', { ...AWAY, end: null, enabled: false });
    expect(await isAnswered({ from: 'zoe@okafor.example' })).toBe(false);
    await ann.put('/vacation', { ...AWAY, end: null });
    expect(await isAnswered({ from: 'zoe@okafor.example' })).toBe(true);
});

test('lists, robots, bounces, Junk, blocked and forged senders, and blind copies get no reply', async () => {
    const { server, ann, isAnswered } = await annAway();
    await ann.post('/blocked-senders', { address: 'pest@noise.example' });
    server.dns['bystander.example'] = { TXT: ['v=spf1 -all'] };
    const robots = ['no-reply', 'shop_DoNotReply', 'MAILER-DAEMON', 'owner-seeds', 'seeds-request', 'bounces+7'];
    const unanswered: Mail[] = [
        { headers: { 'List-Id': '<seeds.okafor.example>' } },
        { list: { unsubscribe: 'mailto:leave@okafor.example' } },
        { headers: { Precedence: 'bulk' } },
        { headers: { 'Auto-Submitted': 'auto-generated' } },
        { headers: { 'X-Auto-Response-Suppress': 'DR, OOF' } },
        ...robots.map((name) => ({ from: `${name}@okafor.example` })),
        { envelope: { from: '', to: ann.email } },
        { from: 'bob.ray@mail.test', envelope: { from: TOM, to: ann.email } },
        { from: 'pest@noise.example' },
        { from: 'sam@bystander.example' },
        { to: 'zoe@okafor.example', bcc: ann.email },
    ];
    for (const mail of unanswered) expect.soft(await isAnswered(mail), JSON.stringify(mail)).toBe(false);
    const personal = { to: 'zoe@okafor.example', cc: ann.email, headers: { 'Auto-Submitted': 'no' } };
    expect(await isAnswered(personal)).toBe(true);
});

test('two people who are away do not answer each other, and nobody answers themselves', async () => {
    const { server, ann } = await annAway();
    const bob = await server.newUser('bob.ray');
    await ann.put('/vacation', { ...AWAY, subject: '' });
    await bob.put('/vacation', AWAY);
    await bob.post('/messages/send', { id: randomUUID(), to: [ann.email, bob.email], subject: 'Hi', undoSeconds: 0 });
    await server.settle();
    expect((await bob.list()).map(({ subject }) => subject).sort()).toEqual(['Auto: Hi', 'Hi']);
    expect(await ann.list()).toHaveLength(1);
});

test('replies count against the sending limit', async () => {
    const { ann, isAnswered } = await annAway();
    const crowd = Array.from({ length: MAX_DAILY_RECIPIENTS - 1 }, (_, index) => `guest${index}@party.example`);
    while (crowd.length > 0) await ann.post('/messages/send', { id: randomUUID(), to: crowd.splice(0, 100) });
    expect([await isAnswered(), await isAnswered({ from: 'zoe@okafor.example' })]).toEqual([true, false]);
});

test('it starts off, and a bad one is refused', async () => {
    const { ann } = await serverWithAnn();
    for (const fields of [{ body: ' ' }, { end: '2027-03-09' }, { start: '2027-02-30' }, { enabled: undefined }]) {
        expect((await ann.call('PUT', '/vacation', { ...AWAY, ...fields })).status).toBe(400);
    }
    expect(await ann.get('/vacation')).toMatchObject({ enabled: false, start: null });
    expect(await ann.put('/vacation', AWAY)).toEqual({ ...AWAY, userId: ann.user.id });
});
