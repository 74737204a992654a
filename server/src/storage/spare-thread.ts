import { Piscina } from 'piscina';
import { SECOND_MS } from '@pfmail/common/time';

/** One thread that runs the built `<name>.worker.ts`. It starts with its first task, and ends when it has been idle. */
export function spareThread<Task, Result>(
    name: string,
    options?: ConstructorParameters<typeof Piscina>[0],
): Piscina<Task, Result> {
    const filename = new URL(`${name}.worker.js`, import.meta.url).href;
    const thread = new Piscina<Task, Result>({
        filename,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: 30 * SECOND_MS,
        recordTiming: false,
        ...options,
    });
    // A thread that dies between tasks has harmed none, and the next task starts another.
    return thread.on('error', () => {});
}
