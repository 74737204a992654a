import { once } from 'node:events';
import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';
import { MAX_MESSAGE_BYTES } from '@pfmail/common/limits';
import { serverWithAnn } from '../support/fixtures';
import { openSmtp } from '../support/smtp';

test('mail sent over STARTTLS is listed and opens', async () => {
    const { server, ann } = await serverWithAnn();
    const tls = { requireTLS: true, tls: { rejectUnauthorized: false } };
    await createTransport({ host: '127.0.0.1', port: server.running.smtpPort, ...tls }).sendMail({
        from: 'Tom Okafor <tom@okafor.example>',
        to: ann.email,
        subject: 'Sunday',
        text: 'Shall we walk?',
    });
    await server.settle();

    const [row] = await ann.list();
    expect(row).toMatchObject({ fromName: 'Tom Okafor', subject: 'Sunday', snippet: 'Shall we walk?', isRead: false });
    expect(await ann.get(`/messages/${row.id}`)).toMatchObject({
        from: 'tom@okafor.example',
        addressId: ann.address.id,
        bodyHtmlSanitised: expect.stringContaining('Shall we walk?'),
    });
});

test('unknown recipients and relaying are refused', async () => {
    const { server } = await serverWithAnn();
    const { say, socket } = await openSmtp(server.running.smtpPort);
    await say('MAIL FROM:<tom@okafor.example>');
    expect(await say('RCPT TO:<nobody.here@mail.test>')).toMatch(/^550 .*No such mailbox/);
    expect(await say('RCPT TO:<ann.lee@elsewhere.example>')).toMatch(/^550 .*Relaying/);
    expect(await say('RCPT TO:<ann.lee@notmail.test>')).toMatch(/^550 .*Relaying/);
    expect(await say('DATA')).toMatch(/^5/);
    socket.end();
});

test('oversized mail is refused, declared or not, and the connection still works', async () => {
    const { server, ann } = await serverWithAnn();
    const { say, startData, features, socket } = await openSmtp(server.running.smtpPort);
    expect(features).toContain(`SIZE ${MAX_MESSAGE_BYTES}`);
    expect(await say(`MAIL FROM:<tom@okafor.example> SIZE=${MAX_MESSAGE_BYTES + 1}`)).toMatch(/^552/);

    await startData(ann.email);
    const line = `${'x'.repeat(998)}\r\n`;
    expect(await say(`Subject: Big\r\n\r\n${line.repeat(MAX_MESSAGE_BYTES / 1000 + 1)}.`)).toMatch(/^552/);
    await startData(ann.email);
    expect(await say('Subject: Small\r\n\r\nHello\r\n.')).toMatch(/^250/);
    socket.end();
    await server.settle();
    expect((await ann.list()).map((row) => row.subject)).toEqual(['Small']);
});

test('a message whose sender hangs up half-way is not delivered', async () => {
    const { server, ann } = await serverWithAnn();
    const { startData, socket } = await openSmtp(server.running.smtpPort);
    await startData(ann.email);
    await once(socket.end('Subject: Half\r\n\r\nThe first part\r\n'), 'close');
    await server.sendMail({ to: ann.email, subject: 'Whole' });
    expect((await ann.list()).map((row) => row.subject)).toEqual(['Whole']);
});

test('each mailbox gets one copy, however many of its spellings are named', async () => {
    const { server, ann } = await serverWithAnn();
    const bob = await server.newUser('bob.ray');
    await server.sendMail({ to: [ann.email, 'AnnLee+club@MAIL.test'], bcc: bob.email, subject: 'Picnic' });
    expect(await ann.list()).toHaveLength(1);
    expect(await bob.list()).toHaveLength(1);
});

test('a full mailbox asks the sender to try later, and takes mail again once there is room', async () => {
    const { server, ann } = await serverWithAnn({ env: { QUOTA_MB: '1' } });
    const large = await server.deliver(ann, { attachments: [{ content: Buffer.alloc(600_000) }] });
    await expect(server.sendMail({ to: ann.email })).rejects.toMatchObject({ responseCode: 452 });

    await ann.patch(`/messages/${large.id}`, { state: 'trash' });
    await ann.delete(`/messages/${large.id}`);
    expect(await server.deliver(ann, { subject: 'Room again' })).toMatchObject({ subject: 'Room again' });
});

test('the SPF, DKIM and DMARC results are recorded', async () => {
    const { server, ann } = await serverWithAnn();
    server.authorise('okafor.example');
    server.dns['_dmarc.okafor.example'] = { TXT: ['v=DMARC1; p=none'] };
    server.dns['other.example'] = { TXT: ['v=spf1 -all'] };

    const genuine = await server.deliver(ann, {});
    expect(genuine.authentication).toEqual({ spf: 'pass', dkim: 'none', dmarc: 'pass', isAligned: true });
    const forged = await server.deliver(ann, { envelope: { from: 'x@other.example', to: ann.email } });
    expect(forged.authentication).toEqual({ spf: 'fail', dkim: 'none', dmarc: 'fail', isAligned: false });
});
