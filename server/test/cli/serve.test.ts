import { expect, test } from 'vitest';
import { signIn } from '../support/client';
import { processWithAnn, spawnForTest } from '../support/process-fixtures';
import { newInstallation } from '../support/settings';
import { openSmtp, sendOverSmtp } from '../support/smtp';

test('after kill -9 during a burst, every message that got a 250 is there once', async () => {
    const { env, server, ann } = await processWithAnn();
    const accepted: string[] = [];
    let isKilled = false;

    async function sendUntilKilled(sender: number) {
        const { startData, say } = await openSmtp(server.smtpPort);
        for (let count = 0; !isKilled; count++) {
            const subject = `Burst ${sender}-${count}`;
            await startData(ann.email);
            const reply = await say(`From: tom@okafor.example\r\nSubject: ${subject}\r\n\r\nHello\r\n.`);
            if (!reply.startsWith('250')) return;
            accepted.push(subject);
        }
    }
    // One message first, so that the reader threads are up and the kill meets delivery as well as the spool.
    await sendOverSmtp(server.smtpPort, { to: ann.email, subject: 'First', text: 'Hello' });
    await expect.poll(() => ann.list()).toHaveLength(1);
    // The kill resets their connections.
    const senders = Promise.allSettled([1, 2, 3, 4].map(sendUntilKilled));
    await expect.poll(() => accepted.length, { interval: 5 }).toBeGreaterThan(80);
    isKilled = true;
    await server.stop('SIGKILL');
    await senders;

    const restarted = await spawnForTest(env);
    const annAgain = await signIn(() => restarted.url, 'ann.lee');
    const subjects = async () => (await annAgain.list()).map((row) => row.subject);
    await expect.poll(subjects, { interval: 250 }).toEqual(expect.arrayContaining(accepted));
    const listed = await subjects();
    expect(new Set(listed).size).toBe(listed.length);
});

test('the reader threads read a whole message, and SIGTERM then ends the server with status 0', async () => {
    const { server, ann } = await processWithAnn();
    const attachments = [{ filename: 'route.txt', content: 'Left at the mill' }];
    await sendOverSmtp(server.smtpPort, { to: ann.email, subject: 'Sunday', html: '<b>Walk?</b>', attachments });
    await expect.poll(() => ann.list()).toHaveLength(1);

    const message = await ann.get(`/messages/${(await ann.list())[0].id}`);
    expect(message).toMatchObject({
        bodyHtmlSanitised: expect.stringContaining('<b>Walk?</b>'),
        authentication: { spf: 'none' },
        attachments: [{ filename: 'route.txt' }],
    });
    expect(`${await ann.get(`/attachments/${message.attachments[0].id}`)}`).toBe('Left at the mill');
    expect(await server.stop('SIGTERM')).toBe(0);
});

test('the demo starts with mail in its inbox, its groups and its folder', async () => {
    const demo = await spawnForTest(await newInstallation(), 'demo');
    const ann = await signIn(() => demo.url);
    expect((await ann.list()).length).toBeGreaterThan(3);
    expect(await ann.list('inbox:newsletter')).toHaveLength(3);
    expect(await ann.list((await ann.get('/folders')).items[0].id)).not.toEqual([]);
    expect(await demo.stop()).toBe(0);
});
