import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '@pfmail/common/time';
import { apiClient, newUser } from '../support/client';
import { serverWithAnn, testServer } from '../support/fixtures';
import { spawnForTest } from '../support/process-fixtures';
import { newMasterKeyFile } from '../support/real-mode';
import { startRelay } from '../support/relay';
import { lacksS3, startS3 } from '../support/s3';
import { newInstallation, scratchFolder } from '../support/settings';
import { sendOverSmtp } from '../support/smtp';
import { largeMail } from '../support/stores';
import { openNewest } from '../support/writing';
import { openSocket } from './socket';

/** Two processes that start together on an empty database, and share only that, the bucket and the master key. */
async function twoNodes(settings = {}) {
    const s3 = await startS3();
    onTestFinished(s3.stop);
    const env = { ...(await newInstallation()), ...s3.env, MASTER_KEY_FILE: newMasterKeyFile(), ...settings };
    const start = () => spawnForTest({ ...env, DATA_DIR: join(scratchFolder(), 'unused') });
    const [first, second] = await Promise.all([start(), start()]);
    const ann = await newUser(() => first.url, 'ann.lee');
    return { s3, env, first, second, ann, annAtSecond: apiClient(() => second.url, ann.token) };
}

// One server owns an SQLite database.
describe.runIf(process.env.TEST_POSTGRES_URL)('two nodes on PostgreSQL', () => {
    describe.skipIf(lacksS3)('two processes', () => {
        test('each serves the mail, live updates and sign-outs of the other', async () => {
            const { s3, first, second, ann, annAtSecond } = await twoNodes();
            const { socket, changes } = await openSocket(second.url, ann.token);
            const stranger = await openSocket(second.url, (await newUser(() => second.url, 'bob.ray')).token);
            const mail = largeMail('Scan');
            await sendOverSmtp(first.smtpPort, { ...mail, to: ann.email });
            await expect.poll(() => changes).toContainEqual({ topic: 'messages' });
            await expect.poll(s3.locations).toHaveLength(2);
            const { attachments } = await openNewest({ ...ann, ...annAtSecond });
            const file = await annAtSecond.get(`/attachments/${attachments[0].id}`);
            expect(mail.attachments[0].content.equals(file)).toBe(true);

            await ann.delete('/auth/session');
            await expect.poll(() => socket.active).toBe(false);
            expect(stranger.socket.connected).toBe(true);
            expect(stranger.changes).not.toContainEqual({ topic: 'messages' });
            expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
        });

        // The two are processes, so their leases of 30 seconds run out on the real clock.
        test('when one is killed, the other finishes its spool and its jobs', { timeout: 4 * MINUTE_MS }, async () => {
            const relay = await startRelay();
            const { env, first, second, ann, annAtSecond } = await twoNodes({ SMTP_RELAY_URL: relay.url });
            const database = new pg.Client(env.DATABASE_URL);
            await database.connect();
            onTestFinished(() => database.end());
            const count = async (rows: string) => (await database.query(`select 1 from ${rows}`)).rowCount;

            // The second is paused, so that all the work is the first's; and that work is held up half-way.
            process.kill(second.pid, 'SIGSTOP');
            relay.isStuck = true;
            const send = { id: randomUUID(), to: ['tom@okafor.example'], subject: 'Out', text: 'Hi', undoSeconds: 0 };
            await ann.post('/messages/send', send);
            await expect.poll(() => relay.received).toHaveLength(1);
            await database.query('begin; lock table messages in exclusive mode');
            await sendOverSmtp(first.smtpPort, { ...largeMail('In'), to: ann.email });
            await first.stop('SIGKILL');
            await database.query('rollback');
            expect([await count('spool'), await count(`jobs where kind = 'transfer'`)]).toEqual([1, 1]);

            relay.isStuck = false;
            process.kill(second.pid, 'SIGCONT');
            await expect.poll(() => count('spool union all select 1 from jobs'), { timeout: 2 * MINUTE_MS }).toBe(0);
            expect(await annAtSecond.list()).toMatchObject([{ subject: 'In' }]);
            expect(relay.received).toHaveLength(2);
        });
    });

    test('a rate limit counts the calls to every node together', async () => {
        const { server, ann } = await serverWithAnn();
        const other = await testServer({ env: server.env, now: server.clock.now() });
        const clients = [ann, apiClient(() => other.url, ann.token)];
        const check = (client = clients[0]) => client.call('GET', '/addresses/check?local=somebody');
        const limit = Number((await check()).headers.get('x-ratelimit-limit'));
        const answers = await Promise.all(Array.from({ length: limit }, (_, call) => check(clients[call % 2])));
        expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
        expect((await check(await server.signIn('bob'))).status).toBe(200);

        await other.advanceClock(MINUTE_MS);
        expect((await check(clients[1])).status).toBe(200);
    });
});
