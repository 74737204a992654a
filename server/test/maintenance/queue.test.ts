import { expect, test } from 'vitest';
import { readMessage } from '@/reading/read-message';
import { recordsResolver } from '@/runtime/dns';
import { DAY_MS } from '@pfmail/common/time';
import { serverWithAnn } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { startRelay } from '../support/relay';
import { annAndBob } from '../support/writing';

// The commands go by the real time. From a server whose clock is ahead of it, what they make due is due at once.
const tomorrow = () => Date.now() + DAY_MS;

test('the queue shows failed jobs, and a retry runs them but hurries no scheduled mail', async () => {
    const relay = await startRelay();
    relay.isDown = true;
    const { server, ann, mail } = await annAndBob({ now: tomorrow(), env: { SMTP_RELAY_URL: relay.url } });
    const send = (fields: object) => ann.post('/messages/send', mail({ to: ['tom@okafor.example'], ...fields }));
    await send({ undoSeconds: 0 });
    await server.settle();
    await server.running.services.db.updateTable('jobs').set({ runAt: null }).where('kind', '=', 'transfer').execute();
    await send({ undoSeconds: 0 });
    await send({ sendAt: new Date(server.clock.now() + DAY_MS).toISOString() });
    await server.settle();

    const { stdout } = await runPfmail(['queue'], server.env);
    expect(stdout).toMatch(/^release +0 +1 +0 +0$/m);
    expect(stdout).toMatch(/^transfer +0 +0 +1 +1$/m);
    expect(stdout).not.toMatch(/okafor|Lunch/);
    const [, failedId] = /^(transfer\/\S+) +1 +\w+ +never$/m.exec(stdout)!;

    relay.isDown = false;
    expect((await runPfmail(['retry', 'transfer/none'], server.env)).status).toBe(1);
    await runPfmail(['retry', failedId], server.env);
    await server.settle();
    expect(relay.received).toHaveLength(1);
    await runPfmail(['retry'], server.env);
    await server.settle();
    expect(relay.received).toHaveLength(2);
    expect(await ann.list('scheduled')).toHaveLength(1);
});

test('mail that could not be delivered shows in the spool, and a retry delivers it', async () => {
    let isBroken = true;
    const { server, ann } = await serverWithAnn({
        now: tomorrow(),
        overrides: {
            read: (task) => (isBroken ? Promise.reject(new Error('Broken')) : readMessage(task, recordsResolver({}))),
        },
    });
    await server.sendMail({ to: ann.email, subject: 'Sunday', text: 'Walk?' });
    expect((await runPfmail(['queue'], server.env)).stdout).toMatch(/^spool +0 +0 +1 +0$/m);

    isBroken = false;
    await runPfmail(['retry'], server.env);
    await server.settle();
    expect(await ann.list()).toMatchObject([{ subject: 'Sunday' }]);
});
