import { countQueues, listSetbacks, retryJobs, retrySpooled } from '@/maintenance/queue';
import { readConfig } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import { print, printTable } from './output';
import { withStore } from './with-store';

const MAX_LISTED = 100;

export function queue(): Promise<void> {
    return withStore(readConfig(process.env), 'read', async ({ db }) => {
        const counts = await countQueues(db, Date.now());
        printTable([
            ['queue', 'due', 'later', 'retrying', 'failed'],
            ...counts.map(({ kind, due, later, retrying, failed }) => [kind, due, later, retrying, failed]),
        ]);

        const setbacks = await listSetbacks(db, MAX_LISTED);
        if (setbacks.length === 0) return;
        print('');
        printTable([
            ['job', 'tries', 'error', 'next try'],
            ...setbacks.map(({ id, attempts, lastError, runAt }) => {
                return [id, attempts, lastError, runAt === null ? 'never' : new Date(runAt).toISOString()];
            }),
        ]);
        if (setbacks.length === MAX_LISTED) print(`Only the first ${MAX_LISTED} are listed.`);
    });
}

export function retry(id?: string): Promise<void> {
    return withStore(readConfig(process.env), 'write', async ({ db }) => {
        const jobs = await retryJobs(db, Date.now(), id);
        if (id && jobs === 0) throw new SetupError(`No failed job has the id ${id}. "pfmail queue" lists them.`);
        const messages = id ? 0 : await retrySpooled(db, Date.now());
        print(`Due again: ${jobs} of the jobs, and ${messages} of the spooled messages.`);
    });
}
