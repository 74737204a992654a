/** Lets writes that arrive together share one transaction, and so one sync to disk. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { transact, type Storage } from './scope';

const MAX_GROUP = 64;

interface Write<Scope> {
    userId: string;
    work(scope: Scope): Promise<void>;
    resolve(): void;
    reject(error: unknown): void;
}

/** Resolves once `work` is committed. `work` may run twice, if another write of its group fails. */
export type GroupCommit<Scope> = (userId: string, work: (scope: Scope) => Promise<void>) => Promise<void>;

export function groupCommit<Scope extends Storage>(scope: Scope): GroupCommit<Scope> {
    const waiting: Write<Scope>[] = [];
    let isCommitting = false;

    async function commit(group: Write<Scope>[]): Promise<void> {
        try {
            await transact(scope, async (scope) => {
                for (const write of group) await write.work(scope);
            });
            for (const write of group) write.resolve();
        } catch (error) {
            if (group.length === 1) return group[0]?.reject(error);
            for (const write of group) await commit([write]);
        }
    }

    async function commitWaiting(): Promise<void> {
        isCommitting = true;
        while (waiting.length > 0) {
            await nextTurn();
            // Every node locks mailboxes in the same order, so two groups never wait for each other.
            await commit(waiting.splice(0, MAX_GROUP).sort((a, b) => a.userId.localeCompare(b.userId)));
        }
        isCommitting = false;
    }

    return (userId, work) =>
        new Promise((resolve, reject) => {
            waiting.push({ userId, work, resolve, reject });
            if (!isCommitting) void commitWaiting();
        });
}
