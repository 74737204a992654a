import { removeExportJob } from '@/exports/stored-export';
import { writeExportJob } from '@/exports/writing';
import { releaseMailJob } from '@/organising/filing';
import { endSnoozeJob } from '@/organising/snoozing';
import { releaseJob } from '@/outbound/sending';
import { transferJob } from '@/outbound/transfers';
import { removeUploadJob } from '@/outbound/uploads';
import { fetchPicturesJob } from '@/pictures/fetching';
import { announceJob } from '@/runtime/announce-job';
import type { Mailbox } from '@/runtime/services';
import { tidyIndexJob } from '@/search/tidying';
import type { Job } from '@/storage/jobs';
import { moveBlobJob, removeBlobsJob } from '@/storage/large-blobs';

/** Every kind of job that the server runs. */
export const JOBS: Job<Mailbox, never>[] = [
    announceJob,
    endSnoozeJob,
    fetchPicturesJob,
    moveBlobJob,
    releaseJob,
    releaseMailJob,
    removeBlobsJob,
    removeExportJob,
    removeUploadJob,
    tidyIndexJob,
    transferJob,
    writeExportJob,
];
