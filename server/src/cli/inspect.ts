import { extractFindings } from '@/reading/extraction/extract';
import { parseMail } from '@/reading/parse';
import { filesAt, messagesIn } from './mail-files';
import { fail, print, report } from './output';

export async function inspect(paths: string[]): Promise<void> {
    for (const file of paths.flatMap(filesAt)) {
        const warn = (error: unknown): void => report(`${file}: a part could not be read: ${String(error)}`);
        try {
            for await (const raw of messagesIn(file)) {
                print(JSON.stringify({ file, ...(await extractFindings(await parseMail(raw), new Date(), warn)) }));
            }
        } catch (error) {
            fail(error, file);
        }
    }
}
