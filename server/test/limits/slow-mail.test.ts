import { expect, onTestFinished, test } from 'vitest';
import { READING_CAPACITY } from '@/inbound/reader-pool';
import { readMessage } from '@/reading/read-message';
import { SlowMessage, type Reader } from '@/reading/reading';
import { recordsResolver } from '@/runtime/dns';
import { billMail } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';
import { processWithAnn } from '../support/process-fixtures';
import { openSmtp, sendOverSmtp } from '../support/smtp';

test('more slow messages than can be read at once hold up no other mail, and all arrive', async () => {
    let endWait = (): void => {};
    const wait = new Promise<void>((resolve) => (endWait = resolve));
    const read: Reader = async (task, pace) => {
        if (pace === 'patient') await wait;
        else if (Buffer.from(task.raw).includes('Slow')) throw new SlowMessage();
        return readMessage(task, recordsResolver({}));
    };
    const { server, ann } = await serverWithAnn({ overrides: { read } });
    onTestFinished(endWait);

    const { say, startData } = await openSmtp(server.running.smtpPort);
    const subjects = [...Array<string>(READING_CAPACITY + 1).fill('Slow'), 'Ordinary'];
    for (const subject of subjects) {
        await startData(ann.email);
        await say(`Subject: ${subject}\r\n\r\nHello\r\n.`);
    }
    await say('QUIT');
    await expect.poll(() => ann.list()).toMatchObject([{ subject: 'Ordinary' }]);

    endWait();
    await server.settle();
    expect(await ann.list()).toHaveLength(subjects.length);
});

/** Two bytes that each filter makes 64 times as many of: its embedded file inflates to two gigabytes. */
const PDF_BOMB = Buffer.from(
    `%PDF-1.4
    1 0 obj <</Type /Catalog /Pages 2 0 R /Names <</EmbeddedFiles <</Names [(a) <</EF <</F 4 0 R>>>>]>>>>>> endobj
    2 0 obj <</Type /Pages /Count 1 /Kids [3 0 R]>> endobj
    3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
    4 0 obj <</Length 2 /Filter [${'/RunLengthDecode'.repeat(5)}]>> stream\n\x81\x81\nendstream endobj
    trailer <</Root 1 0 R>>\n%%EOF`,
    'latin1',
);

// The reader threads are the same on both engines, and this test is a heavy one.
test.skipIf(process.env.TEST_POSTGRES_URL)(
    'a PDF that inflates to gigabytes is stopped, its message arrives whole, and the mail around it keeps its cards',
    { timeout: 700_000 },
    async () => {
        const { server, ann } = await processWithAnn();
        const bomb = {
            subject: 'Bomb',
            text: 'See the file.',
            attachments: [{ filename: 'bomb.pdf', content: PDF_BOMB }],
        };
        const bills = ['2031-03-04', '2031-04-04', '2031-05-04'].map((day) => billMail(day));
        const date = new Date('2031-03-01');
        for (const mail of [bomb, ...bills]) await sendOverSmtp(server.smtpPort, { to: ann.email, date, ...mail });
        await expect.poll(() => ann.list(), { timeout: 600_000, interval: 500 }).toHaveLength(4);

        const messages = await Promise.all((await ann.list()).map(({ id }) => ann.get(`/messages/${id}`)));
        expect(messages.map(({ actionItems }) => actionItems.length)).toEqual([1, 1, 1, 0]);
        expect(messages[3].bodyHtmlSanitised).toContain('See the file.');
        expect(PDF_BOMB.equals(await ann.get(`/attachments/${messages[3].attachments[0].id}`))).toBe(true);
        expect(server.output.stderr).toContain('"step":"worker"');
    },
);
