/** Every message's original bytes, as an mbox or a zip of .eml files, holding one message in memory at a time. */
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Mailbox } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { rawBlobId } from '@/storage/spool';
import type { ExportFormat } from '@pfmail/common/exports';

interface Entry {
    id: string;
    receivedAt: number;
}

/** Gives nothing for a message that was deleted after the export began. */
type ReadRaw = (entry: Entry) => Promise<Buffer | undefined>;

/** The date as C's asctime writes it (RFC 4155): `Wed Jan 06 09:00:00 2027`. */
function separator(receivedAt: number): string {
    const [weekday, day, month, year, time] = new Date(receivedAt).toUTCString().split(/,? /);
    return `From MAILER-DAEMON ${weekday} ${month} ${day} ${time} ${year}\n`;
}

async function* mbox(entries: Entry[], readRaw: ReadRaw): AsyncGenerator<Buffer> {
    for (const entry of entries) {
        // mboxrd's quoting, which a reader can undo exactly.
        const quoted = (await readRaw(entry))?.toString('latin1').replace(/(?<=^|\n)(?=>*From )/g, '>');
        if (quoted !== undefined) yield Buffer.from(`${separator(entry.receivedAt)}${quoted}\n`, 'latin1');
    }
}

function zip(entries: Entry[], readRaw: ReadRaw): AsyncIterable<Buffer> {
    const file = new ZipFile();
    const output = file.outputStream as Readable;
    file.on('error', (error) => output.destroy(error));
    for (const entry of entries) {
        file.addReadStreamLazy(`${entry.id}.eml`, { mtime: new Date(entry.receivedAt) }, (answer) => {
            readRaw(entry).then(
                (raw) => answer(null, Readable.from(raw ? [raw] : [])),
                (error: Error) => output.destroy(error),
            );
        });
    }
    file.end();
    return output;
}

export const EXPORT_FILES: Record<ExportFormat, { filename: string; mime: string }> = {
    mbox: { filename: 'mail.mbox', mime: 'application/mbox' },
    eml: { filename: 'mail.zip', mime: 'application/zip' },
};

export async function exportedBytes(
    mailbox: Mailbox,
    format: ExportFormat,
    onMessage: () => void,
): Promise<AsyncIterable<Buffer>> {
    const messages = mailbox.db.selectFrom('messages').select(['id', 'receivedAt']);
    const entries = await messages.where('userId', '=', mailbox.userId).orderBy('receivedAt').orderBy('id').execute();
    return { mbox, eml: zip }[format](entries, ({ id }) => readBlob(mailbox, rawBlobId(id)).finally(onMessage));
}
