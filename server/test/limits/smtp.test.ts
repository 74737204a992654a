import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createReceiver, MAX_HEADER_BYTES } from '@/inbound/smtp-buffers';
import { MAX_CONNECTIONS_A_CLIENT, MAX_EMPTY_CONNECTIONS_A_MINUTE, MESSAGE_TIME_MS } from '@/inbound/smtp-clients';
import { MAX_MESSAGE_BYTES, MAX_RECIPIENTS } from '@pfmail/common/limits';
import { MINUTE_MS } from '@pfmail/common/time';
import { serverWithAnn } from '../support/fixtures';
import { openSmtp } from '../support/smtp';

const MB = 1024 * 1024;

async function greetingOf(port: number, localAddress?: string) {
    const { greeting, socket } = await openSmtp(port, localAddress);
    socket.destroy();
    return greeting;
}

// Only Linux has a second loopback address without being set up for it.
test.runIf(process.platform === 'linux')(
    'a client with too many connections is refused, and others are not',
    async () => {
        const { server, ann } = await serverWithAnn();
        const { smtpPort } = server.running;
        const greedy = '127.0.0.2';
        const held = await Promise.all(
            Array.from({ length: MAX_CONNECTIONS_A_CLIENT }, () => openSmtp(smtpPort, greedy)),
        );
        expect(held.filter(({ greeting }) => !greeting.startsWith('220'))).toEqual([]);
        expect(await greetingOf(smtpPort, greedy)).toMatch(/^421 .*at most 200 connections/);
        expect(await server.deliver(ann, { subject: 'From another' })).toMatchObject({ subject: 'From another' });

        for (const { socket } of held) socket.destroy();
        await expect.poll(() => greetingOf(smtpPort, greedy)).toMatch(/^220/);
    },
);

test('connections that bring no mail are limited by the minute, and those that do are not counted', async () => {
    const { server, ann } = await serverWithAnn();
    const { smtpPort } = server.running;
    for (let count = 1; count < MAX_EMPTY_CONNECTIONS_A_MINUTE; count++) {
        expect(await greetingOf(smtpPort)).toMatch(/^220/);
    }
    for (const subject of ['One', 'Two', 'Three']) await server.sendMail({ to: ann.email, subject });
    await expect.poll(() => greetingOf(smtpPort)).toMatch(/^421 .*600 connections a minute/);

    await server.advanceClock(MINUTE_MS);
    expect(await greetingOf(smtpPort)).toMatch(/^220/);
});

test('a client that takes too long over a message is cut off, and one that has just sent one is not', async () => {
    const { server, ann } = await serverWithAnn();
    const [slow, steady] = await Promise.all([openSmtp(server.running.smtpPort), openSmtp(server.running.smtpPort)]);
    await slow.startData(ann.email);
    slow.socket.write('Subject: Slow');

    await server.advanceClock(MESSAGE_TIME_MS);
    await steady.startData(ann.email);
    expect(await steady.say('Subject: Steady\r\n\r\nHello\r\n.')).toMatch(/^250/);
    await server.advanceClock(MINUTE_MS);
    expect(await slow.reply()).toMatch(/^421 .*too long/);
    expect(await steady.say('QUIT')).toMatch(/^221/);
    expect((await ann.list()).map((row) => row.subject)).toEqual(['Steady']);
});

test('the recipient after the hundredth must wait for another message', async () => {
    const { server, ann } = await serverWithAnn();
    const { say } = await openSmtp(server.running.smtpPort);
    await say('MAIL FROM:<tom@okafor.example>');
    for (let count = 0; count < MAX_RECIPIENTS; count++) {
        expect(await say(`RCPT TO:<ann.lee+${count}@mail.test>`)).toMatch(/^250/);
    }
    expect(await say(`RCPT TO:<${ann.email}>`)).toMatch(/^452 .*too many recipients/);
    await say('DATA');
    expect(await say('Subject: All\r\n\r\nHello\r\n.')).toMatch(/^250/);
    await say('QUIT');
});

test('the largest message goes to ten mailboxes at a time', async () => {
    const { server } = await serverWithAnn();
    const people = await Promise.all([...'abcdefghijk'].map((letter) => server.newUser(`${letter}.okafor`)));
    const { say } = await openSmtp(server.running.smtpPort);
    async function address(parameters: string) {
        await say('RSET');
        await say(`MAIL FROM:<tom@okafor.example>${parameters}`);
        const codes = [];
        for (const { email } of people) codes.push((await say(`RCPT TO:<${email}>`)).slice(0, 3));
        return codes;
    }

    expect(await address(` SIZE=${MAX_MESSAGE_BYTES}`)).toEqual([...Array(10).fill('250'), '452']);
    expect(await address('')).toEqual(Array(11).fill('250'));
    await say('DATA');
    expect(await say(`Subject: Undeclared\r\n\r\n${'x'.repeat(33 * MB)}\r\n.`)).toMatch(/^552 .*times its recipients/);
    await say('QUIT');
});

test('overlong headers, and a message too large for the room that is left, are refused', async () => {
    const { server, ann } = await serverWithAnn({ env: { QUOTA_MB: '1' } });
    const { say, startData } = await openSmtp(server.running.smtpPort);
    await startData(ann.email);
    expect(await say(`${'A: b\r\n'.repeat(MAX_HEADER_BYTES / 5)}\r\nHello\r\n.`)).toMatch(/^552 .*Headers/);

    await startData(ann.email);
    expect(await say(`Subject: Undeclared\r\n\r\n${'x'.repeat(MB)}\r\n.`)).toMatch(/^452 .*quota/);
    await say(`MAIL FROM:<tom@okafor.example> SIZE=${2 * MB}`);
    expect(await say(`RCPT TO:<${ann.email}>`)).toMatch(/^452 .*quota/);
    await say('QUIT');

    await server.sendMail({ to: ann.email, subject: 'Small' });
    expect((await ann.list()).map((row) => row.subject)).toEqual(['Small']);
});

test('past the memory budget large messages wait their turn, and small ones do not', async () => {
    const receive = createReceiver({ all: 4 * MB, client: 2 * MB });
    const received: string[] = [];

    /** Its name starts with its client's letter. */
    async function start(name: string, size: number) {
        const stream = Object.assign(new PassThrough(), { sizeExceeded: false, byteLength: size });
        const visit = { client: name[0]!, hasBroughtMail: false, since: 0, bytes: 0 };
        const done = receive(stream, visit, async (raw) => void received.push(`${name} ${raw.length / MB}`));
        stream.write(Buffer.alloc(size, '\n'));
        await nextTurn();
        return { stream, done };
    }
    async function send(name: string, size: number) {
        const message = await start(name, size);
        message.stream.end();
        await nextTurn();
        return message;
    }

    const stalled = await start('a-stalled', 2 * MB);
    const sameClient = await send('a-second', MB);
    await (
        await send('b-fits', MB)
    ).done;
    const overBudget = await send('b-over', 2 * MB);
    await (
        await send('a-small', MB / 8)
    ).done;
    expect(received).toEqual(['b-fits 1', 'a-small 0.125']);

    await Promise.allSettled([once(stalled.stream.destroy(), 'close'), stalled.done]);
    await Promise.all([sameClient.done, overBudget.done]);
    expect(received.slice(2).sort()).toEqual(['a-second 1', 'b-over 2']);
});
