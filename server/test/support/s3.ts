/** A real S3 server of the tests' own, on loopback, with one bucket. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { scratchFolder } from './settings';

const RCLONE = resolve('.cache/rclone/bin/rclone');

/** For `skipIf`. Not every CI machine has micromamba, so its lack is no failure there. */
export const lacksS3 = !existsSync(RCLONE);
if (lacksS3) {
    const howToGet = 'micromamba create -y -p "$PWD/.cache/rclone" -c conda-forge rclone';
    process.stderr.write(`rclone is missing, so the tests that need S3 are skipped. To get it: ${howToGet}\n`);
}

export async function startS3() {
    const root = scratchFolder();
    const bucket = join(root, 'mail');
    mkdirSync(bucket);
    const options = ['--addr', '127.0.0.1:0', '--auth-key', 'tester,open-sesame', '--config', '/dev/null'];
    const child = spawn(RCLONE, ['serve', 's3', root, ...options], { stdio: ['ignore', 'ignore', 'pipe'] });
    const closed = once(child, 'close');
    const origin = await new Promise<string>((resolve, reject) => {
        createInterface({ input: child.stderr }).on('line', (line) => {
            const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
            if (address) resolve(address[0]);
        });
        void closed.then(() => reject(new Error('rclone ended')));
    });
    return {
        env: { S3_URL: `${origin}/mail`, S3_ACCESS_KEY_ID: 'tester', S3_SECRET_ACCESS_KEY: 'open-sesame' },
        /** The blobs in the bucket. */
        locations: () => readdirSync(bucket).filter((name) => name !== 'pfmail-probe'),
        async stop() {
            child.kill('SIGKILL');
            await closed;
        },
    };
}
