import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { storedBytes } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { DAY_MS, HOUR_MS } from '@pfmail/common/time';
import type { TestUser } from '../support/client';
import { serverWithAnn } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { findProgram } from '../support/programs';
import type { TestServer, TestServerOptions } from '../support/server';
import { scratchFolder } from '../support/settings';

const python = findProgram('python3', 'apt-get install python3');
const runPython = (script: string, ...files: string[]) => `${execFileSync(python!, ['-c', script, ...files])}`.trim();

const letter = (subject: string, day: number, body: string) =>
    Buffer.from(`Subject: ${subject}\r\nDate: ${day} Mar 2021 09:00:00 +0000\r\n\r\n${body}`, 'latin1');
const lines = (count: number) => `${'x'.repeat(98)}\r\n`.repeat(count);

const ORIGINALS = [
    letter('Quoting', 1, 'From me Wed Jan  6 09:00:00 2027\r\n\r\nFrom \r\n>From you\r\n>>From us\r\n\r\n\r\n'),
    letter('Longer than a piece', 2, lines(25_000)),
    letter('Not UTF-8', 3, 'Zo\xeb \x80\xff\r\n'),
];

async function withMail(originals: Buffer[], options?: TestServerOptions) {
    const { server, ann } = await serverWithAnn(options);
    for (const raw of originals)
        await server.sendMail({ raw, envelope: { from: 'tom@okafor.example', to: ann.email } });
    return { server, ann, mailbox: await openMailbox(server.running.services, ann.user.id) };
}

async function exportOf(server: TestServer, user: TestUser, format: string) {
    const { id } = await user.post('/exports', { format });
    await server.settle();
    const job = await user.get(`/exports/${id}`);
    const path = job.url.slice(job.url.indexOf('/export-file'));
    const bytes: Buffer = await server.anonymous.get(path);
    const file = join(scratchFolder(), 'export');
    writeFileSync(file, bytes);
    return { job, path, bytes, file };
}

const withoutSeparators = (mbox: Buffer) => mbox.toString('latin1').replace(/^From MAILER-DAEMON .*\n/gm, '');

test('exporting an mbox, importing it and exporting again gives the same bytes', async () => {
    const { server, ann } = await withMail(ORIGINALS);
    const first = await exportOf(server, ann, 'mbox');
    expect(first.job).toMatchObject({ messagesWritten: 3, messagesTotal: 3, sizeBytes: first.bytes.length });

    const bob = await server.newUser('bob.ray');
    const { stdout } = await runPfmail(['import', bob.email, first.file], server.env);
    expect(stdout).toBe('3 imported, 0 already there, 0 failed\n');
    const second = await exportOf(server, bob, 'mbox');
    expect(withoutSeparators(second.bytes) === withoutSeparators(first.bytes)).toBe(true);
});

describe.skipIf(!python)('Python', () => {
    test('counts every message of an mbox, whichever list it lies in', async () => {
        const { server, ann } = await withMail(ORIGINALS);
        const [newest, next] = await ann.list();
        await ann.patch(`/messages/${newest.id}`, { state: 'trash' });
        await ann.patch(`/messages/${next.id}`, { state: 'junk' });
        await ann.post('/messages/send', {
            id: randomUUID(),
            to: ['tom@okafor.example'],
            subject: 'Mine',
            text: 'From me',
        });
        await server.deliver(await server.newUser('bob.ray'), { subject: 'Not hers' });

        const { file } = await exportOf(server, ann, 'mbox');
        const script = 'import mailbox, sys; print(*sorted(m["Subject"] for m in mailbox.mbox(sys.argv[1])), sep="|")';
        expect(runPython(script, file)).toBe('Longer than a piece|Mine|Not UTF-8|Quoting');
    });

    test('unpacks a zip into the originals, byte for byte, which are those that an mbox imports as', async () => {
        const { server, ann } = await withMail(ORIGINALS);
        const folder = scratchFolder();
        const { file } = await exportOf(server, ann, 'eml');
        runPython('import sys, zipfile; zipfile.ZipFile(sys.argv[1]).extractall(sys.argv[2])', file, folder);
        const files = readdirSync(folder).map((name) => join(folder, name));
        expect(files.map((file, at) => readFileSync(file).equals(ORIGINALS[at]!))).toEqual([true, true, true]);

        // An import knows a message that it has had by its exact bytes.
        const bob = await server.newUser('bob.ray');
        await runPfmail(['import', bob.email, (await exportOf(server, ann, 'mbox')).file], server.env);
        const { stdout } = await runPfmail(['import', bob.email, ...files], server.env);
        expect(stdout).toBe('0 imported, 3 already there, 0 failed\n');
    });

    test('opens an empty export', async () => {
        const { server, ann } = await withMail([]);
        expect((await exportOf(server, ann, 'mbox')).bytes).toHaveLength(0);
        const { file } = await exportOf(server, ann, 'eml');
        expect(runPython('import sys, zipfile; print(zipfile.ZipFile(sys.argv[1]).namelist())', file)).toBe('[]');
    });
});

test('an export goes from queued through running to ready, and no second one starts meanwhile', async () => {
    const { server, ann, mailbox } = await withMail(ORIGINALS);
    const seen: unknown[] = [];
    const write = mailbox.blobStore.write;
    vi.spyOn(mailbox.blobStore, 'write').mockImplementationOnce(async (location, bytes) => {
        seen.push(...(await ann.get('/exports')).items, (await ann.call('POST', '/exports', { format: 'eml' })).status);
        return write(location, bytes);
    });

    expect(await ann.post('/exports', { format: 'mbox' })).toMatchObject({ state: 'queued', url: null });
    await server.settle();
    expect(seen).toMatchObject([{ state: 'running', messagesWritten: 2, messagesTotal: 3, url: null }, 409]);
    expect((await ann.get('/exports')).items).toMatchObject([{ state: 'ready', messagesWritten: 3 }]);
});

test('an export that fails is tried again from the start, and at last says that it failed', async () => {
    const { server, ann, mailbox } = await withMail(ORIGINALS);
    const write = vi.spyOn(mailbox.blobStore, 'write').mockRejectedValue(new Error('The disk is full'));
    await ann.post('/exports', { format: 'mbox' });
    for (let turn = 0; turn < 3; turn++) await server.advanceClock(HOUR_MS);
    expect((await ann.get('/exports')).items).toMatchObject([{ state: 'failed', url: null }]);

    write.mockRestore();
    const whole = await exportOf(server, ann, 'mbox');
    vi.spyOn(mailbox.blobStore, 'write').mockRejectedValueOnce(new Error('The disk is full'));
    await ann.post('/exports', { format: 'mbox' });
    await server.settle();
    await server.advanceClock(HOUR_MS);
    expect((await ann.get('/exports')).items).toMatchObject([{ state: 'ready', sizeBytes: whole.bytes.length }]);
});

test('a link cannot be altered, and ends with its file after 24 hours or at the next export', async () => {
    const { server, ann, mailbox } = await withMail(ORIGINALS);
    const blobs = () => mailbox.db.selectFrom('blobs').select('id').orderBy('id').execute();
    const statusOf = async (path: string) => (await server.anonymous.call('GET', path)).status;
    const before = await blobs();
    const replaced = await exportOf(server, ann, 'eml');
    const { path, job } = await exportOf(server, ann, 'mbox');
    const bob = await server.newUser('bob.ray');

    const altered = [`${path}x`, path.slice(0, -1), path.replace(job.userId, bob.user.id), replaced.path];
    for (const other of altered) expect(await statusOf(other), other).toBe(404);
    await server.advanceClock(DAY_MS - 1);
    expect(await statusOf(path)).toBe(200);
    await server.advanceClock(1);
    expect(await statusOf(path)).toBe(404);
    expect([await blobs(), (await ann.get('/exports')).items]).toEqual([before, []]);
});

test('a mailbox near its quota can export, and goes on receiving mail', async () => {
    const { server, ann, mailbox } = await withMail([letter('Large', 1, lines(6000))], { env: { QUOTA_MB: '1' } });
    const used = await storedBytes(mailbox);
    const { bytes } = await exportOf(server, ann, 'mbox');
    expect(used + bytes.length).toBeGreaterThan(2 ** 20);
    expect(await storedBytes(mailbox)).toBe(used);

    expect(await server.deliver(ann, { subject: 'Still welcome' })).toMatchObject({ subject: 'Still welcome' });
    const withNewMail = await storedBytes(mailbox);
    await server.advanceClock(DAY_MS);
    expect(await storedBytes(mailbox)).toBe(withNewMail);
});
