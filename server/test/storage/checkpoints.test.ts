import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sqliteFileIn } from '@/startup/open-storage';
import { signIn } from '../support/client';
import { processWithAnn, spawnForTest } from '../support/process-fixtures';
import { sendOverSmtp } from '../support/smtp';

const MESSAGES = 40;
const text = `${'word '.repeat(15)}\n`.repeat(2000);

test.skipIf(process.env.TEST_POSTGRES_URL)(
    "SQLite's log is copied out long before it is full, and a crash then loses nothing",
    async () => {
        const { env, server, ann } = await processWithAnn();
        for (let sent = 0; sent < MESSAGES; sent++) await sendOverSmtp(server.smtpPort, { to: ann.email, text });
        await expect
            .poll(() => statSync(sqliteFileIn(env.DATA_DIR!)).size)
            .toBeGreaterThan((MESSAGES / 3) * text.length);

        await server.stop('SIGKILL');
        const restarted = await spawnForTest(env);
        const annAgain = await signIn(() => restarted.url, 'ann.lee');
        await expect.poll(() => annAgain.list()).toHaveLength(MESSAGES);
    },
);
