/** Keeps a bounded number of tasks running from a queue in the database. The spool and each kind of job have one. */
export interface Lane {
    /** Looks for more work. */
    wake(): void;
    /** Looks for work, and resolves when none is due or running, with whether any ran. */
    drain(): Promise<boolean>;
    /** Takes no more work, and resolves when what is running has ended. */
    stop(): Promise<void>;
}

interface LaneOptions<Task> {
    concurrency: number;
    /** Up to `count` tasks that are due, other than those running. */
    take(count: number, running: ReadonlySet<string>): Promise<Task[]>;
    run(task: Task): Promise<void>;
    onError(error: unknown): void;
}

export function createLane<Task extends { id: string }>({ concurrency, take, run, onError }: LaneOptions<Task>): Lane {
    const running = new Set<string>();
    const pending = new Set<Promise<void>>();
    let isFilling = false;
    let isAwake = false;
    let isStopped = false;
    let started = 0;

    function track(work: Promise<void>): void {
        const settled = work.catch(onError).finally(() => pending.delete(settled));
        pending.add(settled);
    }

    // After an error the lane waits for its next waking, so that a database that is down is not hammered.
    async function runThenWake(task: Task): Promise<void> {
        started++;
        running.add(task.id);
        await run(task).finally(() => running.delete(task.id));
        wake();
    }

    async function fill(): Promise<void> {
        isFilling = true;
        try {
            while (isAwake && !isStopped && running.size < concurrency) {
                isAwake = false;
                const tasks = await take(concurrency - running.size, new Set(running));
                for (const task of tasks) track(runThenWake(task));
            }
        } finally {
            isFilling = false;
        }
    }

    function wake(): void {
        isAwake = true;
        if (!isFilling) track(fill());
    }

    async function whenIdle(): Promise<void> {
        while (pending.size > 0) await Promise.all(pending);
    }

    return {
        wake,
        async drain() {
            const before = started - running.size;
            wake();
            await whenIdle();
            return started > before;
        },
        stop() {
            isStopped = true;
            return whenIdle();
        },
    };
}
