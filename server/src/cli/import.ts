import { createImporter } from '@/inbound/import';
import { READING_CAPACITY } from '@/inbound/reader-pool';
import { announceJob } from '@/runtime/announce-job';
import { tidyIndex } from '@/search/tidying';
import { enqueue } from '@/storage/jobs';
import { SECOND_MS } from '@pfmail/common/time';
import { filesAt, messagesIn } from './mail-files';
import { fail, print, report } from './output';
import { withMailbox } from './with-services';

export function importFiles(address: string, paths: string[]): Promise<void> {
    return withMailbox(address, async (mailbox, addressId) => {
        const importMessage = await createImporter(mailbox, addressId);
        const counts = { imported: 0, present: 0, failed: 0 };
        const summary = (): string =>
            `${counts.imported} imported, ${counts.present} already there, ${counts.failed} failed`;
        const progress = setInterval(() => report(summary()), SECOND_MS).unref();
        const running: Promise<unknown>[] = [];

        function noteFailure(error: unknown, subject: string): void {
            counts.failed++;
            fail(error, subject);
        }

        async function importFile(file: string): Promise<void> {
            let position = 0;
            for await (const raw of messagesIn(file)) {
                const subject = `${file}, message ${++position}`;
                running.push(
                    importMessage(raw).then(
                        (isNew) => counts[isNew ? 'imported' : 'present']++,
                        (error: unknown) => noteFailure(error, subject),
                    ),
                );
                if (running.length >= READING_CAPACITY) await running.shift();
            }
        }

        for (const file of paths.flatMap(filesAt)) {
            await importFile(file).catch((error: unknown) => noteFailure(error, file));
        }
        await Promise.all(running);
        clearInterval(progress);
        await tidyIndex(mailbox);
        await enqueue(mailbox, announceJob, ['messages', 'action-items', 'bookings']);
        print(summary());
    });
}
