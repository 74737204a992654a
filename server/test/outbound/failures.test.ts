import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@pfmail/common/time';
import { bounceMail } from '../support/bounce-mail';
import { invitationMail, ORGANISER } from '../support/card-mail';
import { serverWithAnn } from '../support/fixtures';
import { startRelay } from '../support/relay';

const TOM = 'tom@okafor.example';
const ZOE = 'Zoe@Shop.Example';

async function start() {
    const relay = await startRelay();
    const { server, ann } = await serverWithAnn({ now: '2027-03-10T09:00:00Z', env: { SMTP_RELAY_URL: relay.url } });
    const open = (id: string) => ann.get(`/messages/${id}`);
    async function send(bcc = [TOM, ZOE]) {
        const { id } = await ann.post('/messages/send', { id: randomUUID(), bcc, text: 'At one?', undoSeconds: 0 });
        await server.settle();
        return open(id);
    }
    return { server, ann, relay, open, send };
}

test('each refused recipient is shown, the others get the mail, and the text is kept', async () => {
    const { relay, send } = await start();
    relay.refuses = { 'Zoe@shop.example': 550 };
    expect(await send([TOM, ZOE, 'nobody.here@mail.test'])).toMatchObject({
        state: 'sent',
        text: expect.stringContaining('At one?'),
        sendFailures: [
            { recipient: 'nobody.here@mail.test', reason: 'There is no such mailbox.' },
            { recipient: ZOE, reason: expect.stringContaining('550') },
        ],
    });
    expect(relay.received.map(({ to }) => to)).toEqual([[TOM]]);
});

test.each([451, 530])('a recipient put off with %i gets the mail later, and nobody gets it twice', async (code) => {
    const { server, relay, open, send } = await start();
    relay.refuses = { 'Zoe@shop.example': code };
    const { id } = await send();
    relay.refuses = {};
    await server.advanceClock(HOUR_MS);
    expect(relay.received.map(({ to }) => to)).toEqual([[TOM], ['Zoe@shop.example']]);
    expect((await open(id)).sendFailures).toBeUndefined();
});

test('a relay that is down for a day loses nothing, even of mail that is deleted meanwhile', async () => {
    const { server, ann, relay, send } = await start();
    relay.isDown = true;
    const { id } = await send();
    await ann.patch(`/messages/${id}`, { state: 'trash' });
    await ann.delete(`/messages/${id}`);
    for (let waited = 0; waited < DAY_MS; waited += HOUR_MS) await server.advanceClock(HOUR_MS);
    await server.restart(() => (relay.isDown = false));
    await server.advanceClock(HOUR_MS);
    await server.advanceClock(HOUR_MS);
    expect(relay.received.map(({ raw }) => `${raw}`)).toEqual([expect.stringContaining('At one?')]);
});

test('a relay that stays down ends in a failure on the message', async () => {
    const { server, relay, open, send } = await start();
    relay.isDown = true;
    const { id } = await send([TOM]);
    for (let waited = 0; waited < 5 * DAY_MS; waited += HOUR_MS) await server.advanceClock(HOUR_MS);
    expect((await open(id)).sendFailures).toEqual([{ recipient: TOM, reason: expect.stringContaining('four days') }]);
});

test('a later bounce is shown on its message, once, and is delivered too', async () => {
    const { server, ann, open, send } = await start();
    const sent = await send();
    const bounce = bounceMail(sent, [
        'Final-Recipient: rfc822; moved@elsewhere.example',
        'Original-Recipient: RFC822;<zoe@shop.example>',
        'Action: Failed',
        'Diagnostic-Code: smtp; 550 5.1.1 No such',
        '    user here',
        '',
        `Final-Recipient: rfc822; ${TOM}`,
        'Action: delayed',
    ]);
    await server.sendMail(bounce);
    await server.sendMail(bounce);
    expect(await open(sent.id)).toMatchObject({
        isRead: false,
        text: sent.text,
        sendFailures: [{ recipient: ZOE, reason: '550 5.1.1 No such user here' }],
    });
    expect(await ann.list()).toHaveLength(2);
});

test('a stranger cannot mark a message as failed', async () => {
    const { server, ann, open, send } = await start();
    const bob = await server.newUser('bob.ray');
    const sent = await send([TOM, bob.email]);
    const failed = (email: string) => [`Final-Recipient: rfc822; ${email}`, 'Action: failed', 'Status: 5.1.1'];
    await server.sendMail(bounceMail({ ...sent, messageIdHeader: '<guess@mail.test>' }, failed(TOM)));
    await server.sendMail(bounceMail(sent, failed('other@okafor.example')));
    await server.sendMail(bounceMail(sent, failed(bob.email)));
    await server.sendMail(bounceMail({ ...sent, from: bob.email }, failed(TOM)));
    await server.sendMail({ ...bounceMail(sent, failed(TOM)), envelope: { from: 'eve@spy.example', to: ann.email } });
    expect((await open(sent.id)).sendFailures).toBeUndefined();

    await server.sendMail(bounceMail(sent, failed(TOM)));
    expect((await open(sent.id)).sendFailures).toEqual([{ recipient: TOM, reason: '5.1.1' }]);
});

test('an answer that bounces puts its invitation back in "Needs you"', async () => {
    const { server, ann, open } = await start();
    const { actionItems } = await server.deliver(ann, invitationMail(['DTSTART:20270312T180000Z']));
    await ann.post(`/action-items/${actionItems[0].id}/rsvp`, { rsvp: 'yes' });
    await server.settle();
    expect((await ann.get('/action-items')).items).toEqual([]);

    const [{ id }] = await ann.list('sent');
    await server.sendMail(bounceMail(await open(id), [`Final-Recipient: rfc822; ${ORGANISER}`, 'Action: failed']));
    expect((await open(id)).sendFailures).toMatchObject([{ recipient: ORGANISER }]);
    expect((await ann.get('/action-items')).items).toMatchObject([{ id: actionItems[0].id }]);
});
