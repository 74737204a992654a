import type { ExportFormat } from '@pfmail/common/exports';
import { writeMbox } from './mbox';
import type { Original } from './originals';
import { writeZip } from './zip';

interface Format {
    filename: string;
    mime: string;
    write(originals: AsyncIterable<Original>): AsyncIterable<Buffer>;
}

export const FORMATS: Record<ExportFormat, Format> = {
    mbox: { filename: 'mail.mbox', mime: 'application/mbox', write: writeMbox },
    eml: { filename: 'mail.zip', mime: 'application/zip', write: writeZip },
};
