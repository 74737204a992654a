import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { messagesIn } from '@/cli/mail-files';
import { serverWithAnn } from '../support/fixtures';
import { findProgram } from '../support/programs';
import { scratchFolder } from '../support/settings';

const python = findProgram('python3', 'apt-get install python3');

const ORIGINALS = [
    'Subject: One\r\n\r\nHello\r\nFrom me Wed Jan  6 09:00:00 2027\r\n>From you\r\n',
    `Subject: Two\r\n\r\n${`${'x'.repeat(98)}\r\n`.repeat(45_000)}`,
    'Subject: Three\r\n\r\nZoë\r\n',
];

async function exported(format: string) {
    const { server, ann } = await serverWithAnn();
    for (const raw of ORIGINALS)
        await server.sendMail({ raw, envelope: { from: 'tom@okafor.example', to: ann.email } });
    const { id, state } = await ann.post('/exports', { format });
    expect(state).toBe('queued');
    await server.settle();
    const job = await ann.get(`/exports/${id}`);
    expect(job).toMatchObject({ state: 'ready', messagesWritten: 3 });
    const path = job.url.slice(job.url.indexOf('/export-file'));
    const file = join(scratchFolder(), 'export');
    writeFileSync(file, await server.anonymous.get(path));
    return { server, path, file };
}

test('an mbox reads back byte for byte, and its link cannot be altered or outlive a day', async () => {
    const { server, path, file } = await exported('mbox');
    const read = [];
    for await (const raw of messagesIn(file)) read.push(`${raw}`);
    expect(read.map((text, at) => text === ORIGINALS[at])).toEqual([true, true, true]);

    expect((await server.anonymous.call('GET', `${path}x`)).status).toBe(404);
    await server.advanceClock(24 * 3_600_000);
    expect((await server.anonymous.call('GET', path)).status).toBe(404);
});

test.skipIf(!python).each([
    ['mbox', 'import mailbox, sys; print(len(mailbox.mbox(sys.argv[1])))', '3'],
    [
        'eml',
        'import zipfile, sys; z = zipfile.ZipFile(sys.argv[1]); print(*[len(z.read(n)) for n in z.namelist()])',
        ORIGINALS.map((text) => Buffer.byteLength(text)).join(' '),
    ],
])('Python reads the %s export', async (format, script, expected) => {
    const { file } = await exported(format);
    expect(`${execFileSync(python!, ['-c', script, file])}`.trim()).toBe(expected);
});
