import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MAX_DAILY_RECIPIENTS } from '@pfmail/common/sending';
import type { TestUser } from '../support/client';
import { serverWithAnn } from '../support/fixtures';
import { startRelay } from '../support/relay';

const TOM = 'tom@okafor.example';
const AWAY = 'ann@elsewhere.example';

const forward = (user: TestUser, forwardTo: string) =>
    user.post('/filters', { conditions: { from: '@' }, actions: { forwardTo } });

async function annForwarding() {
    const relay = await startRelay();
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z', env: { SMTP_RELAY_URL: relay.url } });
    await forward(ann, AWAY);
    return { server, ann, relay };
}

test('a forward keeps every byte, is not signed by us, and goes once under our envelope sender', async () => {
    const { server, ann, relay } = await annForwarding();
    await forward(ann, AWAY.toUpperCase());
    const raw = Buffer.from(`From: ${TOM}\r\nSubject:  Caf\xe9\r\n\tplans \r\n\r\n.A dot  \r\n\xff\r\n\r\n`, 'latin1');
    await server.sendMail({ raw, envelope: { from: TOM, to: ann.email } });
    const marked = Buffer.concat([Buffer.from(`Delivered-To: ${ann.email}\r\n`), raw]);
    expect(relay.received).toEqual([{ from: ann.email, to: [AWAY], raw: marked }]);
    expect(await ann.list()).toHaveLength(1);
});

test('mail that comes back from outside is not forwarded again', async () => {
    const { server, ann, relay } = await annForwarding();
    const other = await ann.post('/addresses', { local: 'ann.shops' });
    await server.deliver(ann, { subject: 'Round and round' });
    await server.sendMail({ raw: relay.received[0].raw, envelope: { from: AWAY, to: other.email } });
    expect(relay.received).toHaveLength(1);
});

test('mailboxes that forward to each other, or to themselves, get one copy each', async () => {
    const { server, ann } = await serverWithAnn();
    const bob = await server.newUser('bob.ray');
    await forward(ann, bob.email);
    await forward(ann, 'AnnLee@mail.test');
    await forward(bob, ann.email);
    await server.deliver(ann, { subject: 'Round and round' });
    expect([(await ann.list()).length, (await bob.list()).length]).toEqual([1, 1]);
});

test('Junk, blocked mail and bounces are never passed on', async () => {
    const { server, ann, relay } = await annForwarding();
    expect(await server.deliver(ann, { from: 'bob.ray@mail.test' })).toMatchObject({ state: 'junk' });
    await ann.post('/blocked-senders', { address: 'pest@noise.example' });
    await server.deliver(ann, { from: 'pest@noise.example' });
    await server.deliver(ann, { envelope: { from: '', to: ann.email } });
    await server.deliver(ann, { attachments: [{ contentType: 'message/delivery-status', content: 'Action: failed' }] });
    expect(await ann.list()).toHaveLength(2);
    expect(relay.received).toEqual([]);
});

test('a forward to another mailbox of ours is trusted exactly as the original was', async () => {
    const { server, ann } = await serverWithAnn();
    const bob = await server.newUser('bob.ray');
    await forward(ann, bob.email);
    const isAlignedForBob = async () => {
        await server.sendMail({ to: ann.email });
        const [{ id }] = await bob.list();
        return (await bob.get(`/messages/${id}`)).authentication.isAligned;
    };
    expect(await isAlignedForBob()).toBe(false);
    server.authorise('okafor.example');
    expect(await isAlignedForBob()).toBe(true);
});

test('forwards count against the sending limit, and the message says when it stops one', async () => {
    const { server, ann, relay } = await annForwarding();
    const crowd = Array.from({ length: MAX_DAILY_RECIPIENTS - 1 }, (_, index) => `guest${index}@party.example`);
    while (crowd.length > 0) await ann.post('/messages/send', { id: randomUUID(), to: crowd.splice(0, 100) });
    expect((await server.deliver(ann, {})).sendFailures).toBeUndefined();
    expect((await server.deliver(ann, {})).sendFailures).toEqual([
        { recipient: AWAY, reason: expect.stringContaining('recipients a day') },
    ]);
    expect(relay.received).toHaveLength(1);
});

test('a forward that the relay refuses shows on the message, and a bad address is refused', async () => {
    const { server, ann, relay } = await annForwarding();
    relay.refusesWith = 550;
    expect((await server.deliver(ann, {})).sendFailures).toMatchObject([{ recipient: AWAY }]);
    await expect(forward(ann, 'a@b.example\r\nBcc: eve@spy.example')).rejects.toThrow('400');
    await expect(forward(ann, ' ')).rejects.toThrow('at least one action');
});
