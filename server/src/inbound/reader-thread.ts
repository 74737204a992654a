/** One watched worker thread. A message that overruns its time or memory is stopped, and the others are read again. */
import type { Piscina } from 'piscina';
import { SlowMessage, type Reading, type ReadingTask } from '@/reading/reading';
import type { DnsConfig } from '@/runtime/dns';
import { spareThread } from '@/storage/spare-thread';
import { MINUTE_MS } from '@pfmail/common/time';
import { workedMs } from './thread-time';

const MEMORY_LIMIT_MB = 512;
/** Twice the usual room for new objects, so that fewer of a large message's outlive a collection. */
const NURSERY_MB = 96;
const LOOK_MS = 100;
const SUSPECT_MS = 300;
/** For what the watch cannot see: a reading that never ends and takes no turn, or no processor time. */
const LONGEST_READING_MS = 5 * MINUTE_MS;
const NICENESS = 10;
/** A task mostly waits for DNS, so a thread can have several. */
export const TASKS_PER_THREAD = 16;

/** What a thread writes in shared memory, where it can be read even when the thread is stuck. */
interface Gauges {
    /** The ticket of the message that it is computing on, or 0. */
    computing: Int32Array;
    threadId: Int32Array;
}

export interface ThreadData extends Gauges {
    dns: DnsConfig;
}

export interface Ticketed {
    ticket: number;
    task: ReadingTask;
}

export interface ReaderThread {
    /** How many messages it has in hand. */
    load(): number;
    read(task: ReadingTask): Promise<Reading>;
    close(): Promise<void>;
}

/** A thread from its start until it is stopped. */
interface Life extends Gauges {
    worker: Piscina<Ticketed, Reading>;
    culprit?: number;
}

/** `limitMs` is processor time, so a busy machine is not held against a message. */
export function readerThread(dns: DnsConfig, limitMs: number): ReaderThread {
    let life = start(dns);
    let load = 0;
    let lastTicket = 0;
    let watch: NodeJS.Timeout | undefined;
    let seen = { ticket: 0, workedMs: 0, bytes: 0 };
    let isClosed = false;

    function stop(ended: Life, culprit: number): void {
        if (ended !== life || isClosed) return;
        ended.culprit = culprit;
        life = start(dns);
        void ended.worker.destroy();
    }

    function look(): void {
        const ticket = Atomics.load(life.computing, 0);
        if (ticket === 0) return;
        const now = { workedMs: workedMs(Atomics.load(life.threadId, 0)), bytes: process.memoryUsage.rss() };
        if (ticket !== seen.ticket) seen = { ticket, ...now };
        // Memory that another thread gives back must not hide this one's growth.
        seen.bytes = Math.min(seen.bytes, now.bytes);
        const spentMs = now.workedMs - seen.workedMs;
        // A PDF inflates outside the heap, where the thread's own limit does not reach. Only the whole process can be
        // measured, so a message that has hardly worked is not blamed for its growth.
        const isSwelling = spentMs > SUSPECT_MS && now.bytes - seen.bytes > MEMORY_LIMIT_MB * 2 ** 20;
        if (spentMs > limitMs || isSwelling) stop(life, ticket);
    }

    async function run(task: ReadingTask): Promise<Reading> {
        const own = life;
        const ticket = (lastTicket = (lastTicket % 2 ** 30) + 1);
        const deadline = setTimeout(() => stop(own, ticket), LONGEST_READING_MS);
        try {
            return await own.worker.run({ ticket, task });
        } catch (error) {
            if (isClosed) throw error;
            // Unless the watch has stopped it, the thread has died by itself, as when its heap is full.
            stop(own, Atomics.load(own.computing, 0) || ticket);
            if (own.culprit === ticket) throw new SlowMessage('Reading was stopped', { cause: error });
        } finally {
            clearTimeout(deadline);
        }
        return run(task);
    }

    return {
        load: () => load,
        read(task) {
            if (load++ === 0) watch = setInterval(look, LOOK_MS);
            return run(task).finally(() => {
                if (--load === 0) clearInterval(watch);
            });
        },
        close() {
            isClosed = true;
            return life.worker.destroy();
        },
    };
}

function start(dns: DnsConfig): Life {
    const gauge = (): Int32Array => new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const gauges = { computing: gauge(), threadId: gauge() };
    const worker = spareThread<Ticketed, Reading>('reader', {
        workerData: { dns, ...gauges } satisfies ThreadData,
        concurrentTasksPerWorker: TASKS_PER_THREAD,
        // A thread that blocks while it waits for tasks would not hear its DNS answers.
        atomics: 'disabled',
        resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB, maxYoungGenerationSizeMb: NURSERY_MB },
        // On a busy machine, answering users and senders comes first.
        niceIncrement: NICENESS,
    });
    return { worker, ...gauges };
}
