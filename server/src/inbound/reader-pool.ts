/** Reads mail in worker threads, where a message that hangs or exhausts memory cannot take the server with it. */
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Reader, Reading, ReadingTask } from '@/reading/reading';
import type { DnsConfig } from '@/runtime/dns';
import { SECOND_MS } from '@pfmail/common/time';

const TIME_LIMIT_MS = 60 * SECOND_MS;
const MEMORY_LIMIT_MB = 1024;
const NICENESS = 5;
const THREADS = Math.min(8, Math.max(1, availableParallelism() - 1));
/** A task mostly waits for DNS, so each thread has several. */
const TASKS_PER_THREAD = 16;

/** How many messages may be in reading at once. */
export const READING_CAPACITY = THREADS * TASKS_PER_THREAD;

type Pool = Piscina<ReadingTask, Reading>;

export interface ReaderPool {
    read: Reader;
    close(): Promise<void>;
}

export function createReaderPool({ mode, dnsRecordsFile }: DnsConfig): ReaderPool {
    const startPool = (maxThreads: number, concurrentTasksPerWorker: number): Pool =>
        new Piscina({
            filename: new URL('reader.worker.js', import.meta.url).href,
            workerData: { mode, dnsRecordsFile },
            minThreads: 0,
            maxThreads,
            concurrentTasksPerWorker,
            idleTimeout: 30 * SECOND_MS,
            // A thread that blocks while it waits for tasks would not hear its DNS answers.
            atomics: 'disabled',
            resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
            // On a busy machine, answering users and senders comes first.
            niceIncrement: NICENESS,
        });
    let shared = startPool(THREADS, TASKS_PER_THREAD);
    const alone = startPool(1, 1);
    let lastAlone: Promise<unknown> = Promise.resolve();

    async function readShared(task: ReadingTask): Promise<Reading> {
        const pool = shared;
        const watchdog = setTimeout(() => {
            if (shared === pool) shared = startPool(THREADS, TASKS_PER_THREAD);
            void pool.destroy();
        }, TIME_LIMIT_MS);
        return pool.run(task).finally(() => clearTimeout(watchdog));
    }

    /** A thread that dies takes all its tasks along. Reading each again by itself shows which was to blame. */
    function readAlone(task: ReadingTask): Promise<Reading> {
        const run = (): Promise<Reading> => alone.run(task, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
        return (lastAlone = lastAlone.then(run, run));
    }

    async function readPlainly(task: ReadingTask, error: unknown): Promise<Reading> {
        const reading = await (await import('@/reading/read-message')).readPlainly(task.raw);
        return { ...reading, failures: [{ step: 'worker', error }] };
    }

    return {
        read: (task) =>
            readShared(task)
                .catch(() => readAlone(task))
                .catch((error) => readPlainly(task, error)),
        close: async () => void (await Promise.all([shared.destroy(), alone.destroy()])),
    };
}
