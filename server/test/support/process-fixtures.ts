import { onTestFinished } from 'vitest';
import { newUser } from './client';
import { spawnServer } from './process';
import { newInstallation } from './settings';

/** A `pfmail` process that is killed when the test ends. */
export async function spawnForTest(...options: Parameters<typeof spawnServer>) {
    const server = await spawnServer(...options);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
}

export async function processWithAnn() {
    const env = await newInstallation();
    const server = await spawnForTest(env);
    return { env, server, ann: await newUser(() => server.url, 'ann.lee') };
}
