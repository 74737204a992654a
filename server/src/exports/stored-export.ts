/** An export's record, and its file: a run of sealed blobs that take none of the room for mail. */
import { announce, type Mailbox } from '@/runtime/services';
import { deleteBlobs, uncountedBlobId } from '@/storage/blobs';
import { sealedCollection } from '@/storage/collections';
import { defineJob } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import type { ExportJob } from '@pfmail/common/exports';

export type StoredExport = Omit<ExportJob, 'url'> & { pieces: number };

export const storedExports = sealedCollection<StoredExport>('exports');

export const pieceId = (exportId: string, number: number): string => uncountedBlobId(`${exportId}/${number}`);

export function pieceIds({ id, pieces }: StoredExport): string[] {
    return Array.from({ length: pieces }, (_, number) => pieceId(id, number));
}

/** Pieces beyond its new count are deleted. */
export function saveExport(mailbox: Mailbox, job: StoredExport): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const before = await storedExports.find(mailbox, job.id);
        if (before) await deleteBlobs(mailbox, pieceIds(before).slice(job.pieces));
        await storedExports.put(mailbox, job);
        announce(mailbox, { topic: 'exports' });
    });
}

export function removeExport(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const job = await storedExports.find(mailbox, id);
        if (!job) return;
        await deleteBlobs(mailbox, pieceIds(job));
        await storedExports.remove(mailbox, id);
        announce(mailbox, { topic: 'exports' });
    });
}

export const removeExportJob = defineJob({ kind: 'remove-export', run: removeExport });
