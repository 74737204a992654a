import { generate } from 'selfsigned';
import { expect, test } from 'vitest';
import { authenticate } from '@/reading/authenticate';
import { recordsResolver } from '@/runtime/dns';
import { invitationMail, ORGANISER } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { startRelay } from '../support/relay';

const NOW = '2027-03-10T09:00:00Z';

async function answerInvitation(env) {
    const { server, ann } = await serverWithAnn({ now: NOW, env });
    const { actionItems } = await server.deliver(ann, invitationMail(['DTSTART:20270312T180000Z']));
    await ann.post(`/action-items/${actionItems[0].id}/rsvp`, { rsvp: 'maybe' });
    await server.settle();
    return { server, ann };
}

test('an answer reaches the relay as method=REPLY, signed with the key that pfmail dns prints', async () => {
    const relay = await startRelay();
    const { server } = await answerInvitation({ SMTP_RELAY_URL: relay.url });
    expect(relay.received.map(({ to }) => to)).toEqual([[ORGANISER]]);
    const { raw } = relay.received[0];
    expect(`${raw}`).toMatch(/Content-Type: text\/calendar;[^\n]* method=REPLY/);

    const { stdout } = await runPfmail(['dns'], server.env);
    const record = /_domainkey.* TXT "(.*)"/.exec(stdout)![1].replaceAll('" "', '');
    const resolve = recordsResolver({ 'pfmail._domainkey.mail.test': { TXT: [record] } });
    const envelope = { ip: '127.0.0.1', helo: 'mail.test', mailFrom: 'ann.lee@mail.test' };
    expect(await authenticate(raw, envelope, resolve)).toMatchObject({ dkim: 'pass', isAligned: true });
});

test('a relay on this machine may have a self-signed certificate, as a new Postfix has', async () => {
    const pair = await generate([{ name: 'commonName', value: 'relay.example' }], {
        keyType: 'ec',
        algorithm: 'sha256',
    });
    const relay = await startRelay({ key: pair.private, cert: pair.cert });
    await answerInvitation({ SMTP_RELAY_URL: `${relay.url}?requireTLS=true` });
    expect(relay.received).toHaveLength(1);
});

test('mail that the relay defers goes out once, after a restart', async () => {
    const relay = await startRelay();
    relay.refusesWith = 451;
    const { server } = await answerInvitation({ SMTP_RELAY_URL: relay.url });
    expect(relay.received).toEqual([]);

    await server.restart(() => (relay.refusesWith = 0));
    await server.advanceClock(60_000);
    await server.advanceClock(3_600_000);
    expect(relay.received).toHaveLength(1);
});

test('a refusal shows on the sent message, and the invitation returns', async () => {
    const relay = await startRelay();
    relay.refusesWith = 550;
    const { ann } = await answerInvitation({ SMTP_RELAY_URL: relay.url });
    const [sent] = await ann.list('sent');
    expect((await ann.get(`/messages/${sent.id}`)).sendFailures).toEqual([
        { recipient: ORGANISER, reason: expect.stringContaining('550') },
    ]);
    expect((await ann.get('/action-items')).items).toHaveLength(1);
});

test('without a relay, mail is kept and pfmail outgoing prints it', async () => {
    const { server } = await answerInvitation({});
    const { stdout } = await runPfmail(['outgoing'], server.env);
    expect(JSON.parse(stdout)).toMatchObject({ from: 'ann.lee@mail.test', to: [ORGANISER] });
});

test('mail to postmaster reaches an operator whose address is elsewhere', async () => {
    const relay = await startRelay();
    const env = { SMTP_RELAY_URL: relay.url, POSTMASTER_ADDRESS: 'keeper@host.example' };
    const { server } = await serverWithAnn({ env });
    await server.sendMail({ to: 'PostMaster@mail.test', subject: 'Your server is slow' });
    expect(relay.received.map(({ to }) => to)).toEqual([['keeper@host.example']]);
    expect(`${relay.received[0].raw}`).toContain('Subject: Your server is slow');
});

test('a mailto unsubscribe goes once, from the subscribed address, with nothing of the device', async () => {
    const relay = await startRelay();
    const { server, ann } = await serverWithAnn({ env: { SMTP_RELAY_URL: relay.url } });
    const { email } = await ann.post('/addresses', { local: 'ann.shops' });
    const { id } = await server.deliver(ann, { to: email, list: { unsubscribe: 'mailto:leave@shop.example' } });
    await ann.post(`/messages/${id}/unsubscribe`, {});
    await ann.post(`/messages/${id}/unsubscribe`, {});
    await server.settle();
    expect(relay.received.map(({ to }) => to)).toEqual([['leave@shop.example']]);
    expect(`${relay.received[0].raw}`).toContain(`From: ${email}`);
    expect(`${relay.received[0].raw}`).not.toMatch(/^(Received|X-Mailer|User-Agent):|127\.0\.0\.1/im);
});
