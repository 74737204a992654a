/** The job that writes an export's file. Tried again, it starts from the beginning. */
import type { Mailbox } from '@/runtime/services';
import { putBlobs } from '@/storage/blobs';
import { defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import { DAY_MS } from '@pfmail/common/time';
import { FORMATS } from './formats';
import { listOriginals, readOriginals, type Original } from './originals';
import { pieceId, removeExportJob, saveExport, storedExports, type StoredExport } from './stored-export';

const PIECE_BYTES = 2 * 1024 * 1024;
const LINK_LIFE_MS = DAY_MS;

async function* inPieces(file: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let held: Buffer[] = [];
    let heldBytes = 0;
    for await (const bytes of file) {
        held.push(bytes);
        heldBytes += bytes.length;
        if (heldBytes < PIECE_BYTES) continue;
        yield Buffer.concat(held);
        [held, heldBytes] = [[], 0];
    }
    yield Buffer.concat(held);
}

async function write(mailbox: Mailbox, fresh: StoredExport): Promise<void> {
    const list = await listOriginals(mailbox);
    const job: StoredExport = { ...fresh, state: 'running', messagesTotal: list.length };
    await saveExport(mailbox, job);

    async function* counted(): AsyncGenerator<Original> {
        for await (const original of readOriginals(mailbox, list)) {
            job.messagesWritten += 1;
            yield original;
        }
    }
    for await (const bytes of inPieces(FORMATS[job.format].write(counted()))) {
        const id = pieceId(job.id, job.pieces);
        job.pieces += 1;
        job.sizeBytes += bytes.length;
        // Noted first, so that no crash leaves a piece behind; and apart, so that no transaction waits for the write.
        await saveExport(mailbox, job);
        await putBlobs(mailbox, [{ id, bytes }]);
    }

    const runAt = mailbox.clock.now() + LINK_LIFE_MS;
    await changeMailbox(mailbox, async (mailbox) => {
        await saveExport(mailbox, { ...job, state: 'ready', expiresAt: new Date(runAt).toISOString() });
        await enqueue(mailbox, removeExportJob, job.id, { runAt });
    });
}

export const writeExportJob = defineJob({
    kind: 'write-export',
    concurrency: 2,
    maxAttempts: 3,
    async run(mailbox: Mailbox, id: string, { isLast }) {
        const job = await storedExports.find(mailbox, id);
        if (!job || job.state === 'ready') return;
        const fresh = { ...job, messagesWritten: 0, sizeBytes: 0, pieces: 0 };
        await write(mailbox, fresh).catch(async (error: unknown) => {
            if (isLast) await saveExport(mailbox, { ...fresh, state: 'failed' });
            throw error;
        });
    },
});
