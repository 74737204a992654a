import { readFile } from 'node:fs/promises';
import { extractFindings } from '@/reading/extraction/extract';
import { parseMail } from '@/reading/parse';
import { print, report } from './output';

export async function inspect(files: string[]): Promise<void> {
    for (const file of files) {
        const findings = await extractFindings(await parseMail(await readFile(file)), new Date(), (error) =>
            report(`${file}: part of it could not be read: ${String(error)}`),
        );
        print(JSON.stringify({ file, ...findings }));
    }
}
