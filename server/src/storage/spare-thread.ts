import { Piscina } from 'piscina';
import { SECOND_MS } from '@pfmail/common/time';

type Options = ConstructorParameters<typeof Piscina>[0];

/** When a thread cannot start, Piscina only reports it and leaves the tasks waiting. Here they fail. */
class FailingPool<Task, Result> extends Piscina<Task, Result> {
    readonly #waiting = new Set<(error: unknown) => void>();

    constructor(options: Options) {
        super(options);
        this.on('error', (error) => this.#waiting.forEach((fail) => fail(error)));
    }

    override run(...task: Parameters<Piscina<Task, Result>['run']>): Promise<Result> {
        return new Promise((resolve, reject) => {
            this.#waiting.add(reject);
            void super
                .run(...task)
                .then(resolve, reject)
                .finally(() => this.#waiting.delete(reject));
        });
    }
}

/** One thread that runs the built `<name>.worker.ts`. It starts with its first task, and ends when it has been idle. */
export function spareThread<Task, Result>(name: string, options?: Options): Piscina<Task, Result> {
    return new FailingPool({
        filename: new URL(`${name}.worker.js`, import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: 30 * SECOND_MS,
        recordTiming: false,
        ...options,
    });
}
