/** One watched worker thread. A message that overruns its time or memory is stopped, and the others are read again. */
import { Piscina } from 'piscina';
import { SlowMessage, type Reading, type ReadingTask } from '@/reading/reading';
import type { DnsConfig } from '@/runtime/dns';
import { MINUTE_MS, SECOND_MS } from '@pfmail/common/time';

const MEMORY_LIMIT_MB = 512;
const LOOK_MS = 100;
/** For what the watch cannot see: a reading that never ends and takes no turn, or no processor time. */
const LONGEST_READING_MS = 2 * MINUTE_MS;
const NICENESS = 5;
/** A task mostly waits for DNS, so a thread can have several. */
export const TASKS_PER_THREAD = 16;

export interface ThreadData {
    dns: DnsConfig;
    /** Shared memory: the ticket of the message that the thread is computing on, or 0. */
    computing: Int32Array;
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
interface Life {
    worker: Piscina<Ticketed, Reading>;
    computing: Int32Array;
    culprit?: number;
}

export function readerThread(dns: DnsConfig, limitMs: number): ReaderThread {
    let life = start(dns);
    let load = 0;
    let lastTicket = 0;
    let watch: NodeJS.Timeout | undefined;
    let seen = { ticket: 0, ...usage() };
    let isClosed = false;

    function stop(ended: Life, culprit: number): void {
        if (ended !== life || isClosed) return;
        ended.culprit = culprit;
        life = start(dns);
        void ended.worker.destroy();
    }

    function look(): void {
        const ticket = Atomics.load(life.computing, 0);
        const now = usage();
        if (ticket === 0 || ticket !== seen.ticket) seen = { ticket, ...now };
        // Time in which the machine ran other programs is not held against a message.
        const spentMs = Math.min(now.wallMs - seen.wallMs, now.processorMs - seen.processorMs);
        // A PDF inflates outside the heap, where the thread's own limit does not reach.
        if (spentMs > limitMs || now.memoryMb - seen.memoryMb > MEMORY_LIMIT_MB) stop(life, ticket);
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

/** The thread itself starts with its first task, and rests when it has none. */
function start(dns: DnsConfig): Life {
    const computing = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const worker = new Piscina<Ticketed, Reading>({
        filename: new URL('reader.worker.js', import.meta.url).href,
        workerData: { dns, computing } satisfies ThreadData,
        minThreads: 0,
        maxThreads: 1,
        concurrentTasksPerWorker: TASKS_PER_THREAD,
        idleTimeout: 30 * SECOND_MS,
        // A thread that blocks while it waits for tasks would not hear its DNS answers.
        atomics: 'disabled',
        recordTiming: false,
        resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
        // On a busy machine, answering users and senders comes first.
        niceIncrement: NICENESS,
    });
    // A thread that dies between tasks has harmed none, and the next task starts another.
    worker.on('error', () => {});
    return { worker, computing };
}

/** Of the whole process: Node measures neither memory nor processor time by thread. */
function usage(): { wallMs: number; processorMs: number; memoryMb: number } {
    const { user, system } = process.cpuUsage();
    return {
        wallMs: performance.now(),
        processorMs: (user + system) / 1000,
        memoryMb: process.memoryUsage.rss() / 2 ** 20,
    };
}
