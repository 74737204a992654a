import { open } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS } from '@pfmail/common/time';
import { serverWithAnn, testServer } from '../support/fixtures';
import { findPostgres, startPostgres } from '../support/postgres';
import { mountSmallDisk } from '../support/small-disk';
import { sendOverSmtp } from '../support/smtp';
import { blobFilesIn, largeMail, locationsIn } from '../support/stores';
import { openSocket } from './socket';

const isPostgres = Boolean(process.env.TEST_POSTGRES_URL);
const TRY_LATER = { responseCode: 451 };
const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };

test.runIf(!isPostgres)('a full disk defers mail and changes, and both work again when there is room', async (test) => {
    const disk = mountSmallDisk();
    if (!disk) return test.skip();
    onTestFinished(disk.unmount);
    const { server, ann } = await serverWithAnn({ env: { DATA_DIR: disk.folder } });
    const { id } = await server.deliver(ann, { subject: 'Before', text: 'Hello' });
    const accepted = ['Before'];
    async function offer(subject: string) {
        await sendOverSmtp(server.running.smtpPort, { ...largeMail(subject), to: ann.email });
        accepted.push(subject);
    }
    const rename = (number: number) => ann.call('PATCH', `/addresses/${ann.address.id}`, { signature: `${number}` });

    // SQLite's files may have some room left inside them.
    disk.fill();
    const offers = (async () => {
        for (let number = 0; number < 100; number++) await offer(`While full ${number}`);
    })();
    await expect(offers).rejects.toMatchObject(TRY_LATER);
    let answer = await rename(0);
    for (let number = 1; answer.status === 200 && number < 1000; number++) answer = await rename(number);
    expect(answer).toMatchObject(UNAVAILABLE);
    expect(await ann.get(`/messages/${id}`)).toMatchObject({ subject: 'Before' });

    disk.free();
    await offer('After');
    expect((await rename(0)).status).toBe(200);
    await server.settle();
    await server.advanceClock(2 * HOUR_MS);
    expect((await ann.list()).map(({ subject }) => subject).sort()).toEqual(accepted.sort());
    expect(blobFilesIn(disk.folder)).toEqual(await locationsIn(server.running.services));
});

test.runIf(!isPostgres)('no 250 comes without a sync, and a commit whose sync failed is not stored twice', async () => {
    const { server, ann } = await serverWithAnn();
    const file = await open(import.meta.filename);
    const sync = vi.spyOn(Object.getPrototypeOf(file), 'datasync');
    onTestFinished(() => sync.mockRestore());
    await file.close();

    sync.mockRejectedValueOnce(new Error('EIO'));
    await server.sendMail({ to: ann.email, subject: 'Once', text: 'Hello' });
    expect(await ann.list()).toMatchObject([{ subject: 'Once' }]);

    sync.mockRejectedValue(new Error('EIO'));
    await expect(server.sendMail({ to: ann.email, text: 'Hello' })).rejects.toMatchObject(TRY_LATER);
});

test.runIf(isPostgres)('a database that is down defers mail and calls, and all recovers with it', async () => {
    const postgres = await startPostgres(findPostgres()!);
    onTestFinished(postgres.stop);
    const { server, ann } = await serverWithAnn({ env: { DATABASE_URL: postgres.url } });
    const other = await testServer({ env: server.env });
    const { changes, connections } = await openSocket(other.url, ann.token);
    const late = await openSocket(server.url, ann.token);
    late.socket.disconnect();
    const mail = { to: ann.email, subject: 'Later', text: 'Hello' };

    postgres.halt();
    try {
        await expect(server.sendMail(mail)).rejects.toMatchObject(TRY_LATER);
        expect(await ann.call('GET', '/messages?folder=inbox')).toMatchObject(UNAVAILABLE);
        expect(await server.anonymous.call('GET', '/health')).toMatchObject(UNAVAILABLE);
        let failedTries = 0;
        late.socket.io.on('close', () => failedTries++);
        late.socket.connect();
        await expect.poll(() => failedTries).toBeGreaterThan(0);
    } finally {
        postgres.start();
    }

    // Its node may have missed news, so the app is made to connect, and reload.
    await expect.poll(connections).toBe(2);
    await expect.poll(() => late.socket.connected).toBe(true);
    await server.sendMail(mail);
    expect(await ann.list()).toMatchObject([{ subject: 'Later' }]);
    await expect.poll(() => changes).toContainEqual({ topic: 'messages' });
});
