/** Reads mail in worker threads, where a message that hangs or exhausts memory cannot take the server with it. */
import { availableParallelism } from 'node:os';
import type { Reader, Reading, ReadingTask } from '@/reading/reading';
import type { DnsConfig } from '@/runtime/dns';
import { laneBySize } from '@/storage/spool';
import { SECOND_MS } from '@pfmail/common/time';
import { readerThread, TASKS_PER_THREAD, type ReaderThread } from './reader-thread';

const SMALL_LIMIT_MS = 2 * SECOND_MS;
const LARGE_LIMIT_MS = 10 * SECOND_MS;
const PATIENT_LIMIT_MS = 20 * SECOND_MS;
const THREADS = Math.min(8, Math.max(1, availableParallelism() - 1));

/** How many small messages may be in reading at once. */
export const READING_CAPACITY = THREADS * TASKS_PER_THREAD;
/** A large message has a thread to itself. */
export const LARGE_READING_CAPACITY = Math.min(2, THREADS);

/** What is left out, try by try, of a message that overruns a patient reading too. */
const RETREATS: Partial<ReadingTask>[] = [
    { depth: 'without-cards' },
    { depth: 'plain' },
    { depth: 'plain', smtp: undefined },
];

export interface ReaderPool {
    read: Reader;
    close(): Promise<void>;
}

export function createReaderPool({ mode, dnsRecordsFile }: DnsConfig): ReaderPool {
    const startThread = (limitMs: number): ReaderThread => readerThread({ mode, dnsRecordsFile }, limitMs);
    const quickThreads = {
        'small-mail': Array.from({ length: THREADS }, () => startThread(SMALL_LIMIT_MS)),
        'large-mail': Array.from({ length: LARGE_READING_CAPACITY }, () => startThread(LARGE_LIMIT_MS)),
    };
    const patientThread = startThread(PATIENT_LIMIT_MS);

    function readQuickly(task: ReadingTask): Promise<Reading> {
        const threads = quickThreads[laneBySize(task.raw)];
        return threads.reduce((idlest, thread) => (thread.load() < idlest.load() ? thread : idlest)).read(task);
    }

    async function readPatiently(task: ReadingTask, [retreat, ...later] = RETREATS): Promise<Reading> {
        try {
            return await patientThread.read(task);
        } catch (error) {
            if (!retreat) throw error;
            const reading = await readPatiently({ ...task, ...retreat }, later);
            return { ...reading, failures: [{ step: 'worker', error }, ...reading.failures] };
        }
    }

    return {
        read(task, pace) {
            if (pace === 'patient') return readPatiently(task);
            return pace === 'quick' ? readQuickly(task) : readQuickly(task).catch(() => readPatiently(task));
        },
        async close() {
            const threads = [...Object.values(quickThreads).flat(), patientThread];
            await Promise.all(threads.map((thread) => thread.close()));
        },
    };
}
