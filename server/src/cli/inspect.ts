import { readFile } from 'node:fs/promises';
import { extractFindings } from '@/reading/extraction/extract';
import { parseMail } from '@/reading/parse';
import { print } from './output';

export async function inspect(files: string[]): Promise<void> {
    for (const file of files) {
        const findings = await extractFindings(await parseMail(await readFile(file)), new Date());
        print(JSON.stringify({ file, ...findings }));
    }
}
