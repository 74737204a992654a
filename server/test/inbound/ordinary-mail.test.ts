import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';
import { openSmtp } from '../support/smtp';

const PICTURE = Buffer.from('R0lGODlhEAAQAIAAAP8AAAAAACwAAAAAEAAQAAACDoSPqcvtD6OctNqLsz4FADs=', 'base64');
const FROM = 'From: tom@okafor.example\r\n';
const bytes = (hex: string) => Buffer.from(hex, 'hex').toString('latin1');
const word = (charset: string, hex: string) => `=?${charset}?B?${Buffer.from(hex, 'hex').toString('base64')}?=`;

/** Each character of `source` is one byte. */
async function receive(source: string) {
    const { server, ann } = await serverWithAnn();
    const envelope = { from: 'tom@okafor.example', to: ann.email };
    return server.deliver(ann, { raw: Buffer.from(source, 'latin1'), envelope });
}

test.each([
    ['iso-8859-1', '4772fcdf65', 'Grüße'],
    ['windows-1252', '93803594', '“€5”'],
    ['iso-8859-2', 'a3f364bc', 'Łódź'],
    ['koi8-r', 'edc9d2', 'Мир'],
    ['shift_jis', '93fa967b', '日本'],
    ['iso-2022-jp', '1b2442467c4b5c1b2842', '日本'],
    ['gb2312', 'c4e3bac3', '你好'],
    ['big5', 'a4a4a4e5', '中文'],
    ['ks_c_5601-1987', 'c7d1b1db', '한글'],
    ['x-unheard-of', '48656c6c6f', 'Hello'],
])('a subject and a body in %s read right', async (charset, hex, expected) => {
    const headers = `${FROM}Subject: ${word(charset, hex)}\r\nContent-Type: text/plain; charset=${charset}`;
    const message = await receive(`${headers}\r\n\r\n${bytes(hex)}\r\n`);
    expect([message.subject, message.text.trim()]).toEqual([expected, expected]);
});

test.each([
    ['ISO-2022-JP', '1b2442467c1b2842', '1b24424b5c1b2842', '日本'],
    ['ISO-2022-JP', '1b2442467c4b5c386c1b2842', '1b24424b5c1b2842', '日本語本'],
    ['GB2312', 'c4e3ba', 'c3', '你好'],
    ['GB2312', 'c4', 'e3bac3', '你好'],
    ['UTF-8', '436166c3', 'a9', 'Café'],
])('a subject split over two %s words (%s, %s) is joined', async (charset, first, second, expected) => {
    const message = await receive(`${FROM}Subject: ${word(charset, first)}\r\n ${word(charset, second)}\r\n\r\nHi\r\n`);
    expect(message.subject).toBe(expected);
});

test('files and attached messages open, and a cid: picture is shown in the body', async () => {
    const { server, ann } = await serverWithAnn();
    const file = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
    const message = await server.deliver(ann, {
        html: '<p>Our map</p><img src="cid:map@okafor.example">',
        attachments: [
            { filename: 'Übersicht 日本.bin', content: file },
            {
                contentType: 'message/rfc822',
                filename: 'older.eml',
                content: `${FROM}Subject: Older\r\n\r\nInside\r\n`,
            },
            { filename: 'map.gif', cid: 'map@okafor.example', content: PICTURE },
        ],
    });
    expect(message.attachments).toMatchObject([{ filename: 'Übersicht 日本.bin' }, { mime: 'message/rfc822' }]);
    expect(await ann.get(`/attachments/${message.attachments[0].id}`)).toEqual(file);
    expect(`${await ann.get(`/attachments/${message.attachments[1].id}`)}`).toContain('Subject: Older');
    const [, source] = /<img[^>]* src="([^"]+)"/.exec(message.bodyHtmlSanitised)!;
    expect(await server.anonymous.get(source!)).toEqual(PICTURE);
});

test('bare LF line ends are read', async () => {
    const { server, ann } = await serverWithAnn();
    const { startData, say, socket } = await openSmtp(server.running.smtpPort);
    await startData(ann.email);
    expect(await say('From: tom@okafor.example\nSubject: Bare\n\nOne\nTwo\r\n.')).toMatch(/^250/);
    socket.end();
    await server.settle();
    expect(await ann.list()).toMatchObject([{ subject: 'Bare', from: 'tom@okafor.example', snippet: 'One Two' }]);
});

const multipart = (boundary: string) => `Content-Type: multipart/mixed; boundary=${boundary}\r\n\r\n`;
const nested = Array.from({ length: 300 }, (_, level) => `${multipart(`b${level}x`)}--b${level}x\r\n`).join('');

test.each([
    ['no headers', '\r\nStill here\r\n'],
    ['no From, and a Date that is none', 'Date: soon\r\n\r\nStill here\r\n'],
    ['no closing boundary', `${FROM}${multipart('b')}--b\r\n\r\nStill here\r\n`],
    ['a boundary that never comes', `${FROM}${multipart('b')}Still here\r\n`],
    ['parts nested 300 deep', `${FROM}${nested}\r\nStill here\r\n`],
])('mail with %s is delivered with its text', async (_, source) => {
    expect((await receive(source)).text).toContain('Still here');
});

test('a list of more than 50 comes in pages, newest first, with no row lost or doubled', async () => {
    const { server, ann } = await serverWithAnn();
    const { startData, say, socket } = await openSmtp(server.running.smtpPort);
    const subjects = Array.from({ length: 55 }, (_, index) => `Note ${index}`);
    for (const subject of subjects) {
        await startData(ann.email);
        await say(`${FROM}Subject: ${subject}\r\n\r\nHello\r\n.`);
    }
    socket.end();
    await server.settle();
    expect((await ann.get('/messages')).items).toHaveLength(50);
    expect((await ann.list()).map((row) => row.subject)).toEqual(subjects.reverse());
});
