/** A mailbox has one export at a time. Whoever holds its link can download it, until it is deleted a day later. */
import { timingSafeEqual } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { orNotFound, Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import { isUnderWay, type ExportFormat, type ExportJob } from '@pfmail/common/exports';
import { pieceIds, removeExport, saveExport, storedExports, type StoredExport } from './stored-export';
import { writeExportJob } from './writing';

const secretOf = ({ key }: Mailbox, id: string): string => key.digest('export', id);

function toExportJob(mailbox: Mailbox, { pieces, ...job }: StoredExport): ExportJob {
    const query = new URLSearchParams({ user: job.userId, id: job.id, secret: secretOf(mailbox, job.id) });
    return { ...job, url: job.state === 'ready' ? `${mailbox.publicOrigin()}/export-file?${query}` : null };
}

export async function listExports(mailbox: Mailbox): Promise<ExportJob[]> {
    return (await storedExports.list(mailbox)).map((job) => toExportJob(mailbox, job));
}

export async function getExport(mailbox: Mailbox, id: string): Promise<ExportJob> {
    return toExportJob(mailbox, orNotFound(await storedExports.find(mailbox, id), 'export'));
}

/** It replaces an earlier export that has finished. */
export function startExport(mailbox: Mailbox, format: ExportFormat): Promise<ExportJob> {
    return changeMailbox(mailbox, async (mailbox) => {
        for (const earlier of await storedExports.list(mailbox)) {
            if (isUnderWay(earlier)) throw new Refusal(409, 'export_running', 'An export is already being made.');
            await removeExport(mailbox, earlier.id);
        }
        const progress = { messagesWritten: 0, messagesTotal: 0, sizeBytes: 0, pieces: 0, expiresAt: null };
        const job: StoredExport = { id: newId(), userId: mailbox.userId, format, state: 'queued', ...progress };
        await saveExport(mailbox, job);
        await enqueue(mailbox, writeExportJob, job.id);
        return toExportJob(mailbox, job);
    });
}

/** A wrong secret, an unfinished export and an expired one all look like none. */
export async function readExport(
    mailbox: Mailbox,
    id: string,
    secret: string,
): Promise<Pick<ExportJob, 'format' | 'sizeBytes'> & { pieces: AsyncIterable<Buffer> }> {
    const [given, right] = [Buffer.from(secret), Buffer.from(secretOf(mailbox, id))];
    const isRight = given.length === right.length && timingSafeEqual(given, right);
    const found = isRight ? await storedExports.find(mailbox, id) : undefined;
    const isLive = Date.parse(found?.expiresAt ?? '') > mailbox.clock.now();
    const job = orNotFound(isLive ? found : undefined, 'export');
    async function* pieces(): AsyncGenerator<Buffer> {
        for (const id of pieceIds(job)) yield orNotFound(await readBlob(mailbox, id), 'export');
    }
    return { format: job.format, sizeBytes: job.sizeBytes, pieces: pieces() };
}
