import { expect, test } from 'vitest';
import { readMessage } from '@/reading/read-message';
import { recordsResolver } from '@/runtime/dns';
import { serverWithAnn } from '../support/fixtures';

test('Not junk is remembered for that sender, but only when the mail is authenticated', async () => {
    const { server, ann } = await serverWithAnn();
    const from = 'PayPal <service@paypa1.example>';
    server.authorise('paypa1.example');
    const first = await server.deliver(ann, { from });
    expect(first.state).toBe('junk');

    await ann.patch(`/messages/${first.id}`, { state: 'inbox' });
    expect(await server.deliver(ann, { from })).toMatchObject({ state: 'inbox', junkReason: null });
    const forged = await server.deliver(ann, { from, envelope: { from: 'x@other.example', to: ann.email } });
    expect(forged.state).toBe('junk');
});

test('a DNS error holds a message back until DNS answers', async () => {
    let isDown = true;
    const records = recordsResolver({ 'okafor.example': { TXT: ['v=spf1 ip4:127.0.0.1 -all'] } });
    const resolve = (name, type) =>
        isDown ? Promise.reject(Object.assign(new Error('down'), { code: 'ETIMEOUT' })) : records(name, type);
    const { server, ann } = await serverWithAnn({ overrides: { read: (task) => readMessage(task, resolve) } });
    await server.sendMail({ to: ann.email });
    expect(await ann.list()).toEqual([]);

    isDown = false;
    await server.advanceClock(5000);
    const [{ id }] = await ann.list();
    expect((await ann.get(`/messages/${id}`)).authentication.spf).toBe('pass');
});
