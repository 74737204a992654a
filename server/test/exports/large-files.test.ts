import { execFileSync } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { expect, test } from 'vitest';
import { FORMATS } from '@/exports/formats';
import { findProgram } from '../support/programs';
import { scratchFolder } from '../support/settings';

const python = findProgram('python3', 'apt-get install python3');

/** One more than a zip can count without Zip64. */
const COUNT = 2 ** 16;

test.skipIf(!python || process.env.TEST_POSTGRES_URL).each([
    ['mbox', 'import mailbox, sys; m = mailbox.mbox(sys.argv[1]); print(len(m), m[len(m) - 1]["Subject"])'],
    [
        'eml',
        'import sys, zipfile; z = zipfile.ZipFile(sys.argv[1]); n = z.namelist(); print(len(n), z.read(n[-1]).split()[1].decode())',
    ],
] as const)('65,536 messages are written as %s one at a time', { timeout: 300_000 }, async (format, script) => {
    let read = 0;
    let written = 0;
    let mostAhead = 0;
    async function* originals() {
        while (read < COUNT) yield { id: `${++read}`, receivedAt: 0, raw: Buffer.from(`Subject: n${read}\r\n\r\n`) };
    }
    async function* watched() {
        for await (const bytes of FORMATS[format].write(originals())) {
            mostAhead = Math.max(mostAhead, read - written++);
            yield bytes;
        }
    }
    const file = join(scratchFolder(), 'export');
    await pipeline(watched(), createWriteStream(file));

    expect(mostAhead).toBe(1);
    expect(`${execFileSync(python!, ['-c', script, file])}`.trim()).toBe(`${COUNT} n${COUNT}`);
});
