import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { spawnForTest } from '../support/process-fixtures';
import { newInstallation } from '../support/settings';

if (!process.env.TEST_POSTGRES_URL) {
    test('a data folder in use is refused, and is free again after kill -9', async () => {
        const env = await newInstallation();
        const first = await spawnForTest(env);
        const stderr = `pfmail: The data folder ${env.DATA_DIR} is in use by another pfmail. Stop that one first.\n`;
        expect(await runPfmail(['serve'], env)).toEqual({ status: 1, stdout: '', stderr });

        await first.stop('SIGKILL');
        expect((await (await testServer({ env })).anonymous.call('GET', '/health')).status).toBe(200);
    });
}

test('data from a newer version is refused', async () => {
    const { env, running, stop } = await testServer();
    await sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(running.services.db);
    await stop();
    await expect(testServer({ env })).rejects.toThrow(/written by a newer pfmail/);
});

test('a lost master key is named, and no new one is made in its place', async () => {
    const { env, stop } = await testServer();
    await stop();
    const file = join(env.DATA_DIR!, 'master.key');
    rmSync(file);
    await expect(testServer({ env })).rejects.toThrow(`The master key ${file} is missing.`);
    expect(existsSync(file)).toBe(false);
});
