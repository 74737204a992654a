/** A mailbox has one export at a time. Its file is a run of sealed blobs, deleted when its link ends. */
import { timingSafeEqual } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import { sealedCollection } from '@/storage/collections';
import { defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import type { ExportFormat, ExportJob } from '@pfmail/common/exports';
import { DAY_MS } from '@pfmail/common/time';
import { exportedBytes } from './formats';

const PIECE_BYTES = 4 * 1024 * 1024;

type StoredExport = Omit<ExportJob, 'url'> & { pieces: number };

const stored = sealedCollection<StoredExport>('exports');

const pieceIds = ({ id, pieces }: StoredExport): string[] => Array.from({ length: pieces }, (_, at) => `${id}/${at}`);
const secretOf = ({ key }: Mailbox, id: string): string => key.digest('export', id);

function toExportJob(mailbox: Mailbox, { pieces, ...job }: StoredExport): ExportJob {
    const query = new URLSearchParams({ user: job.userId, id: job.id, secret: secretOf(mailbox, job.id) });
    return { ...job, url: job.state === 'ready' ? `${mailbox.publicOrigin()}/export-file?${query}` : null };
}

export async function listExports(mailbox: Mailbox): Promise<ExportJob[]> {
    return (await stored.list(mailbox)).map((job) => toExportJob(mailbox, job));
}

export async function getExport(mailbox: Mailbox, id: string): Promise<ExportJob> {
    return toExportJob(mailbox, orNotFound(await stored.find(mailbox, id), 'export'));
}

/** It replaces an earlier export that has finished. */
export function startExport(mailbox: Mailbox, format: ExportFormat): Promise<ExportJob> {
    return changeMailbox(mailbox, async (mailbox) => {
        for (const { id, state } of await stored.list(mailbox)) {
            if (state === 'queued' || state === 'running')
                throw new Refusal(409, 'export_running', 'An export is already being made.');
            await removeExport(mailbox, id);
        }
        const job: StoredExport = {
            id: newId(),
            userId: mailbox.userId,
            format,
            state: 'queued',
            messagesWritten: 0,
            expiresAt: null,
            pieces: 0,
        };
        await stored.put(mailbox, job);
        await enqueue(mailbox, writeExportJob, job.id);
        return toExportJob(mailbox, job);
    });
}

/** Saves the job's progress with its next piece. Pieces beyond the new count are deleted. */
function save(mailbox: Mailbox, job: StoredExport, piece?: Buffer): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const before = await stored.find(mailbox, job.id);
        if (before) await deleteBlobs(mailbox, pieceIds(before).slice(job.pieces));
        if (piece) await putBlobs(mailbox, [{ id: `${job.id}/${job.pieces - 1}`, bytes: piece }]);
        await stored.put(mailbox, job);
        if (job.expiresAt) await enqueue(mailbox, removeExportJob, job.id, { runAt: Date.parse(job.expiresAt) });
        announce(mailbox, { topic: 'exports' });
    });
}

async function write(mailbox: Mailbox, job: StoredExport): Promise<void> {
    await save(mailbox, job);
    let held: Buffer[] = [];
    let heldBytes = 0;
    for await (const bytes of await exportedBytes(mailbox, job.format, () => job.messagesWritten++)) {
        held.push(bytes);
        if ((heldBytes += bytes.length) < PIECE_BYTES) continue;
        await save(mailbox, { ...job, pieces: ++job.pieces }, Buffer.concat(held));
        [held, heldBytes] = [[], 0];
    }
    const expiresAt = new Date(mailbox.clock.now() + DAY_MS).toISOString();
    await save(mailbox, { ...job, pieces: job.pieces + 1, state: 'ready', expiresAt }, Buffer.concat(held));
}

export const writeExportJob = defineJob({
    kind: 'write-export',
    concurrency: 1,
    maxAttempts: 3,
    async run(mailbox: Mailbox, id: string, { isLast }) {
        const job = await stored.find(mailbox, id);
        if (!job || job.state === 'ready') return;
        const fresh = { ...job, messagesWritten: 0, pieces: 0 };
        await write(mailbox, { ...fresh, state: 'running' }).catch(async (error: unknown) => {
            if (isLast) await save(mailbox, { ...fresh, state: 'failed' });
            throw error;
        });
    },
});

function removeExport(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const job = await stored.find(mailbox, id);
        if (job) await deleteBlobs(mailbox, pieceIds(job));
        await stored.remove(mailbox, id);
    });
}

export const removeExportJob = defineJob({ kind: 'remove-export', run: removeExport });

/** For whoever holds the link. */
export async function readExport(
    mailbox: Mailbox,
    id: string,
    secret: string,
): Promise<{ format: ExportFormat; pieces: AsyncIterable<Buffer> }> {
    const [given, right] = [Buffer.from(secret), Buffer.from(secretOf(mailbox, id))];
    const found =
        given.length === right.length && timingSafeEqual(given, right) ? await stored.find(mailbox, id) : null;
    const job = orNotFound(Date.parse(found?.expiresAt ?? '') > mailbox.clock.now() ? found : null, 'export');
    async function* pieces(): AsyncGenerator<Buffer> {
        for (const pieceId of pieceIds(job)) yield orNotFound(await readBlob(mailbox, pieceId), 'export');
    }
    return { format: job.format, pieces: pieces() };
}
