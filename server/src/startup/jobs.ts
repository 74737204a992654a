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
import { removeBlobsJob } from '@/storage/blobs';
import type { Job } from '@/storage/jobs';

/** Every kind of job that the server runs. */
export const JOBS: Job<Mailbox, never>[] = [
    announceJob,
    endSnoozeJob,
    fetchPicturesJob,
    releaseJob,
    releaseMailJob,
    removeBlobsJob,
    removeExportJob,
    removeUploadJob,
    tidyIndexJob,
    transferJob,
    writeExportJob,
];
