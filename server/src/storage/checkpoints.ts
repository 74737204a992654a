/**
 * Copies SQLite's write-ahead log into the database from another thread, while writing goes on. The log can start again
 * only once all of it is copied, so the writer copies the last few pages itself.
 */
import type Sqlite from 'better-sqlite3';
import { spareThread } from './spare-thread';

const PAGES_A_COPY = 400;
const PAGES_A_LOG = 4000;

interface Progress {
    log: number;
    checkpointed: number;
}

export interface Checkpoints {
    /** Call it after each commit. */
    keepUp(): void;
    close(): Promise<void>;
}

export function startCheckpoints(sqlite: Sqlite.Database): Checkpoints {
    sqlite.pragma(`wal_autocheckpoint = ${PAGES_A_LOG}`);
    const progress = sqlite.prepare<[], Progress>('pragma wal_checkpoint(NOOP)');
    const thread = spareThread<string, void>('checkpoint');
    let copying: Promise<void> | undefined;

    async function copy(): Promise<void> {
        await thread.run(sqlite.name);
        copying = undefined;
    }

    return {
        keepUp() {
            if (copying) return;
            const { log, checkpointed } = progress.get()!;
            // After a failure `copying` stays set, and the writer copies the whole log.
            if (log - checkpointed >= PAGES_A_COPY) copying = copy().catch(() => {});
        },
        async close() {
            await copying;
            await thread.destroy();
        },
    };
}
