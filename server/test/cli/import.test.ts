import { existsSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { messagesIn } from '@/cli/mail-files';
import { serverWithAnn } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { processWithAnn } from '../support/process-fixtures';
import { scratchFolder } from '../support/settings';

function fileWith(name: string, content: string) {
    const file = join(scratchFolder(), name);
    writeFileSync(file, content);
    return file;
}

const letter = (subject: string, day: number, body = 'Hello') =>
    `From: tom@okafor.example\r\nSubject: ${subject}\r\nDate: ${day} Mar 2021 09:30:00 +0100\r\n\r\n${body}\r\n`;
const mbox = (...letters: string[]) =>
    letters.map((text) => `From tom@okafor.example Mon Mar  1 09:30:00 2021\r\n${text}\r\n`).join('');

test('a folder of .eml files and an mbox are imported once, with their dates, while the server runs', async () => {
    const { env, ann } = await processWithAnn();
    const files = [
        dirname(fileWith('one.eml', letter('Third', 3))),
        fileWith('old.mbox', mbox(letter('First', 1, 'Look:\r\n\r\n>From the hill'), letter('Second', 2))),
    ];
    const first = await runPfmail(['import', ann.email, ...files], env);
    expect(first).toMatchObject({ status: 0, stdout: '3 imported, 0 already there, 0 failed\n' });
    const second = await runPfmail(['import', ann.email, ...files], env);
    expect(second).toMatchObject({ status: 0, stdout: '0 imported, 3 already there, 0 failed\n' });

    const rows = await ann.list();
    expect(rows.map((row) => [row.subject, new Date(row.receivedAt).toISOString()])).toEqual([
        ['Third', '2021-03-03T08:30:00.000Z'],
        ['Second', '2021-03-02T08:30:00.000Z'],
        ['First', '2021-03-01T08:30:00.000Z'],
    ]);
    expect((await ann.get('/search?q=hill')).items).toMatchObject([{ subject: 'First' }]);
    expect((await ann.get(`/messages/${rows[2].id}`)).text).toMatch(/^From the hill/m);
});

test('a file that is not mail is named in an error, and the others are still imported', async () => {
    const { server, ann } = await serverWithAnn();
    const files = [fileWith('list.txt', 'milk and eggs\n'), fileWith('one.eml', letter('Kept', 1))];
    const { status, stderr } = await runPfmail(['import', ann.email, ...files], server.env);
    expect(status).toBe(1);
    expect(stderr).toMatch(/list\.txt.*not an \.eml or mbox file/);
    expect(await ann.list()).toMatchObject([{ subject: 'Kept' }]);
});

test('a mistyped data folder is named, and is not made', async () => {
    const DATA_DIR = join(scratchFolder(), 'dta');
    const { stderr } = await runPfmail(['import', 'ann.lee@mail.test', 'one.eml'], { DATA_DIR });
    expect(stderr).toContain(`no pfmail data in ${DATA_DIR}`);
    expect(existsSync(DATA_DIR)).toBe(false);
});

async function readAll(content: string) {
    const messages: string[] = [];
    for await (const raw of messagesIn(fileWith('mail', content))) messages.push(`${raw}`);
    return messages;
}

test.each([
    ['a byte order mark and blank lines', (text: string) => `\ufeff\r\n\r\n${text}`],
    ['Thunderbird’s separators', (text: string) => text.replace(/^From tom.*/gm, 'From - Mon Mar 01 09:30:00 2021')],
    ['a zone in its separators', (text: string) => text.replaceAll(':00 2021', ':00 +0000 2021')],
])('an mbox with %s gives the same messages', async (_name, vary) => {
    const letters = [letter('First', 1, 'Look:\r\n\r\nFrom the hill'), letter('Second', 2)];
    expect(await readAll(vary(mbox(...letters)))).toEqual(letters);
});

test.each([
    ['', /empty/],
    ['PK\x03\x04', /unpack it/],
    [mbox(letter('First', 1)).replaceAll('\n', ''), /line feed/],
])('a file that cannot be read is refused with its cause: %#', async (content, cause) => {
    await expect(readAll(content)).rejects.toThrow(cause);
});
