import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '@/runtime/config';
import { serverWithAnn, testServer } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { newMasterKeyFile } from '../support/real-mode';
import { lacksS3, startS3 } from '../support/s3';
import { newInstallation, scratchFolder } from '../support/settings';
import { contentsAt, deleteForGood, largeMail, locationsIn } from '../support/stores';

async function s3ForTest() {
    const s3 = await startS3();
    onTestFinished(s3.stop);
    return s3;
}

test('a half-set store is refused, with what it lacks', () => {
    expect(() => readConfig({ S3_URL: 'https://s3.example/mail' })).toThrow(
        'An S3 store also needs: S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY.',
    );
});

describe.skipIf(lacksS3)('with a real S3 server', () => {
    test('large blobs lie in the bucket until their message is deleted, and no other store will do', async () => {
        const s3 = await s3ForTest();
        const { server, ann } = await serverWithAnn({ env: s3.env });
        const mail = largeMail('Scan');
        const { id, attachments } = await server.deliver(ann, mail);
        expect(s3.locations()).toHaveLength(2);
        expect(s3.locations().sort()).toEqual(await locationsIn(server.running.services));
        expect(mail.attachments[0].content.equals(await ann.get(`/attachments/${attachments[0].id}`))).toBe(true);

        await server.restart(async () => {
            const { DATA_DIR, DATABASE_URL } = server.env;
            const withoutS3 = testServer({ env: { DATA_DIR, DATABASE_URL } });
            await expect(withoutS3).rejects.toThrow('large blobs of this database are not where');
        });
        await deleteForGood(server, ann, id);
        expect(s3.locations()).toEqual([]);
    });

    test('a wrong key, a missing bucket and a store that is down each stop start-up, with the reason', async () => {
        const s3 = await s3ForTest();
        const start = (env = {}) => testServer({ env: { ...s3.env, ...env } });
        await expect(start({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(/S3_URL.*403 SignatureDoesNotMatch/);
        await expect(start({ S3_URL: `${s3.env.S3_URL}-typo` })).rejects.toThrow(/S3_URL.*404 NoSuchBucket/);
        await s3.stop();
        await expect(start()).rejects.toThrow(/The bucket of S3_URL cannot be used: \w+/);
    });

    if (process.env.TEST_POSTGRES_URL) {
        test('an SQLite installation moves to PostgreSQL and S3, where a node needs no data folder', async () => {
            const s3 = await s3ForTest();
            const env = { DATABASE_URL: undefined, MASTER_KEY_FILE: newMasterKeyFile() };
            const { server, ann } = await serverWithAnn({ env });
            const mail = largeMail('Scan');
            const { attachments } = await server.deliver(ann, mail);
            await server.stop();

            const moved = { ...server.env, ...s3.env, DATABASE_URL: (await newInstallation()).DATABASE_URL };
            expect(await runPfmail(['move'], moved)).toMatchObject({ status: 0, stderr: '' });
            expect(await contentsAt(moved)).toEqual(await contentsAt(server.env));
            expect(s3.locations()).toHaveLength(2);

            const DATA_DIR = join(scratchFolder(), 'unused');
            const annThere = await (await testServer({ env: { ...moved, DATA_DIR } })).signIn('ann.lee');
            const file = await annThere.get(`/attachments/${attachments[0].id}`);
            expect(mail.attachments[0].content.equals(file)).toBe(true);
            expect(existsSync(DATA_DIR)).toBe(false);
        });
    }
});
