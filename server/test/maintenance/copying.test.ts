import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { copyInstallation, whileBlobsAreHeld } from '@/maintenance/copy';
import { readConfig } from '@/runtime/config';
import { openStore } from '@/startup/open-storage';
import { FORMAT_VERSION, formatVersionOf, migrate } from '@/storage/migrate';
import type { Store } from '@/storage/scope';
import { HOUR_MS } from '@pfmail/common/time';
import { confirmation, table } from '../support/booking-mail';
import { billMail } from '../support/card-mail';
import { serverWithAnn, testServer } from '../support/fixtures';
import { fillLists } from '../support/many-messages';
import { runPfmail } from '../support/process';
import { newMasterKeyFile } from '../support/real-mode';
import { newInstallation, scratchFolder } from '../support/settings';
import { contentsAt, contentsOf, deleteForGood, largeMail } from '../support/stores';

type Environment = Record<string, string | undefined>;

/** It has rows that refer to others, a table of several batches, and a large blob. */
async function installationWithMail(env?: Environment) {
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z', env });
    await fillLists(server, ann, 250, () => ({}));
    await server.deliver(ann, billMail('2027-03-12'));
    await server.deliver(ann, confirmation(table('2027-03-20T19:30')));
    const mail = largeMail('Scan');
    const large = await server.deliver(ann, mail);

    async function expectToServe(env: Environment) {
        const annThere = await (await testServer({ now: server.clock.now(), env })).signIn('ann.lee');
        expect(await annThere.list()).toEqual(await ann.list());
        const file = await annThere.get(`/attachments/${large.attachments[0].id}`);
        expect(mail.attachments[0].content.equals(file)).toBe(true);
    }
    return { server, ann, large, expectToServe };
}

async function storeAt(env: Environment) {
    const store = await openStore(readConfig(env), 'fill');
    onTestFinished(() => store.db.destroy());
    return store;
}

/** Runs `action` when the copy first reads a large blob, which is when it has copied some tables and not others. */
function interrupted(store: Store, action: () => Promise<unknown>): Store {
    let done: Promise<unknown> | undefined;
    const read = (location: string) => (done ??= action()).then(() => store.blobStore.read(location));
    return { ...store, blobStore: { ...store.blobStore, read } };
}

test('a restored backup equals the original, and serves its mail', async () => {
    const { server, expectToServe } = await installationWithMail();
    const folder = join(scratchFolder(), 'monday');
    const restored = await newInstallation();
    expect(await runPfmail(['backup', folder], server.env)).toMatchObject({ status: 0, stderr: '' });
    expect(await runPfmail(['restore', folder], restored)).toMatchObject({ status: 0, stderr: '' });

    const original = await contentsOf(server.running.services);
    expect(original.largeBlobs).not.toEqual([]);
    expect(original.rows.actionItemKeys).not.toEqual([]);
    expect(await contentsAt(restored)).toEqual(original);
    await expectToServe(restored);
});

test('a copy is of one moment, although mail is delivered and deleted while it is made', async () => {
    const { server, ann, large } = await installationWithMail();
    const { services } = server.running;
    const before = await contentsOf(services);
    const { location } = await services.db
        .selectFrom('blobs')
        .select('location')
        .where('id', '=', `${large.id}/raw`)
        .executeTakeFirstOrThrow();
    const source = interrupted(await storeAt(server.env), async () => {
        await deleteForGood(server, ann, large.id);
        await server.deliver(ann, largeMail('Later'));
    });
    const target = await storeAt(await newInstallation());

    await whileBlobsAreHeld(services.db, server.clock, () => copyInstallation(source, target));
    expect((await ann.list())[0].subject).toBe('Later');
    expect(await contentsOf(target)).toEqual(before);

    await server.advanceClock(HOUR_MS);
    await expect(services.blobStore.read(location!)).rejects.toThrow();
});

test('a backup that was cut short is not restored, and can be made again', async () => {
    const { server } = await installationWithMail();
    const folder = scratchFolder();
    const source = interrupted(await storeAt(server.env), () => Promise.reject(new Error('Cut short')));
    const target = await storeAt({ DATA_DIR: folder });
    await expect(copyInstallation(source, target)).rejects.toThrow('Cut short');
    await target.db.destroy();

    const refusal = await runPfmail(['restore', folder], await newInstallation());
    expect(refusal).toMatchObject({ status: 1, stderr: expect.stringContaining('unfinished copy') });
    expect((await runPfmail(['backup', folder], server.env)).status).toBe(0);
    expect(await contentsAt({ DATA_DIR: folder })).toEqual(await contentsOf(server.running.services));
});

test('nothing is overwritten, restored under the wrong key, or backed up from nowhere', async () => {
    const { server } = await serverWithAnn({ env: { MASTER_KEY_FILE: newMasterKeyFile() } });
    const folder = scratchFolder();
    await runPfmail(['backup', folder], server.env);
    await server.stop();
    expect(existsSync(join(folder, 'master.key'))).toBe(false);

    const wrongKey = { ...(await newInstallation()), MASTER_KEY_FILE: newMasterKeyFile() };
    const refusals = await Promise.all([
        runPfmail(['backup', folder], server.env),
        runPfmail(['restore', folder], server.env),
        runPfmail(['restore', folder], wrongKey),
        runPfmail(['backup', scratchFolder()], await newInstallation()),
    ]);
    const reasons = ['never overwritten', 'never overwritten', 'master key is not the one', 'no pfmail data'];
    expect(refusals).toMatchObject(reasons.map((reason) => ({ status: 1, stderr: expect.stringContaining(reason) })));
});

test('a copy keeps an older format, which the next start brings up to date', async () => {
    const source = await storeAt({ DATA_DIR: scratchFolder() });
    await migrate(source.db, source.engine, 3);
    const env = await newInstallation();
    const target = await storeAt(env);
    await copyInstallation(source, target);
    expect(await formatVersionOf(target.db)).toBe(3);
    await testServer({ env });
    expect(await formatVersionOf(target.db)).toBe(FORMAT_VERSION);
});

if (process.env.TEST_POSTGRES_URL) {
    test('a stopped SQLite installation moves to PostgreSQL', async () => {
        const { server, expectToServe } = await installationWithMail({ DATABASE_URL: undefined });
        const moved = { ...server.env, DATABASE_URL: (await newInstallation()).DATABASE_URL };
        expect(await runPfmail(['move'], moved)).toMatchObject({ status: 1, stderr: expect.stringMatching(/in use/) });

        await server.restart(async () => {
            expect(await runPfmail(['move'], moved)).toMatchObject({ status: 0, stderr: '' });
            expect(await contentsAt(moved)).toEqual(await contentsAt(server.env));
        });
        await expectToServe(moved);
    });
}
