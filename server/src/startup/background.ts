/** The work that no request waits for: delivering from the spool, and the jobs. */
import { spoolLanes } from '@/inbound/spool-lane';
import type { Services } from '@/runtime/services';
import { jobLane, releaseLeases } from '@/storage/job-lane';
import type { Lane } from '@/storage/lane';
import { takeOverSpooled } from '@/storage/spool';
import { SECOND_MS } from '@pfmail/common/time';
import { JOBS } from './jobs';

/** How late a job can be, and how soon work left by another node or process is seen. */
const POLL_MS = SECOND_MS / 2;

export interface Background {
    wake(kind: string): void;
    /** Resolves when nothing is due or running. */
    settle(): Promise<void>;
    stop(): Promise<void>;
}

export async function startBackground(services: Services): Promise<Background> {
    const { log, nodeId, engine } = services;
    const lanes = new Map<string, Lane>(spoolLanes(services));
    for (const job of JOBS) {
        lanes.set(
            job.kind,
            jobLane(services, job, (error) => log.error({ error, job: job.kind }, 'a job failed')),
        );
    }

    // One server owns an SQLite database, so whatever is leased there was left by its own last run.
    if (engine === 'sqlite') await releaseLeases(services);
    await takeOverSpooled(services, nodeId, true);

    let polling: Promise<void> | undefined;
    async function poll(): Promise<void> {
        await takeOverSpooled(services, nodeId, false);
        for (const lane of lanes.values()) lane.wake();
    }
    const timer = setInterval(() => {
        polling ??= poll()
            .catch((error: unknown) => log.error({ error }, 'the database cannot be reached'))
            .finally(() => (polling = undefined));
    }, POLL_MS);

    async function settle(): Promise<void> {
        await takeOverSpooled(services, nodeId, false);
        const didWork = await Promise.all([...lanes.values()].map((lane) => lane.drain()));
        if (didWork.includes(true)) await settle();
    }

    return {
        wake: (kind) => lanes.get(kind)?.wake(),
        settle,
        async stop() {
            clearInterval(timer);
            await Promise.all([polling, ...[...lanes.values()].map((lane) => lane.stop())]);
        },
    };
}
