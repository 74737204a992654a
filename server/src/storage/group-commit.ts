/** Lets writes that arrive together share one transaction, and so one sync to disk. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { transact, type Storage } from './scope';

const MAX_GROUP = 64;
/** A commit costs as much as several writes. So fewer than this wait for the group before them, and more gather. */
const AMPLE_GROUP = 8;
/** SQLite works on the event loop, so a group is cut short before requests notice it. */
const MAX_SQLITE_GROUP_MS = 1;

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
    const isSqlite = scope.engine === 'sqlite';
    let isCommitting = false;
    let onAmple: (() => void) | undefined;

    async function commit(group: Write<Scope>[], onWritten?: () => void): Promise<void> {
        try {
            await transact(scope, async (scope) => {
                const deadline = performance.now() + MAX_SQLITE_GROUP_MS;
                for (const [index, write] of group.entries()) {
                    await write.work(scope);
                    if (isSqlite && performance.now() > deadline) waiting.unshift(...group.splice(index + 1));
                }
                onWritten?.();
            });
            for (const write of group) write.resolve();
        } catch (error) {
            if (group.length === 1) group[0]?.reject(error);
            else for (const write of group) await commit([write]);
        }
    }

    async function commitWaiting(): Promise<void> {
        isCommitting = true;
        while (waiting.length > 0) {
            await nextTurn();
            const group = waiting.splice(0, MAX_GROUP);
            // Every node locks mailboxes in the same order, so two groups never wait for each other.
            if (!isSqlite) group.sort((a, b) => a.userId.localeCompare(b.userId));
            await new Promise<void>((startNext) => {
                // While this group waits for the disk, the next is written if it is ample.
                function onWritten(): void {
                    if (waiting.length >= AMPLE_GROUP) startNext();
                    else onAmple = startNext;
                }
                void commit(group, onWritten).then(startNext);
            });
        }
        isCommitting = false;
    }

    return (userId, work) =>
        new Promise((resolve, reject) => {
            if (waiting.push({ userId, work, resolve, reject }) >= AMPLE_GROUP) onAmple?.();
            if (!isCommitting) void commitWaiting();
        });
}
