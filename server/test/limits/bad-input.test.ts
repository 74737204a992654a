import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverWithAnn } from '../support/fixtures';
import { startRelay } from '../support/relay';
import { annAndBob } from '../support/writing';

const ID = randomUUID();
const LATER = '2027-03-11T09:00:00Z';

const CALLS: [call: string, body: Record<string, unknown>][] = [
    ['POST /auth/session', { code: 'local', timeZone: 'UTC' }],
    ['PATCH /me', { timeZone: 'UTC', settings: {} }],
    ['POST /addresses', { local: 'ann.shops', signature: 'Ann', displayName: 'Ann' }],
    ['POST /messages/send', { id: ID, to: ['a@b.example'], subject: 'Hi', text: 'Hi', sendAt: LATER, undoSeconds: 5 }],
    [`PUT /drafts/${ID}`, { cc: [], attachmentIds: [], replyToId: ID }],
    [`PATCH /messages/${ID}`, { isRead: true, state: 'inbox', labelIds: [], snoozedUntil: LATER }],
    [`POST /action-items/${ID}/rsvp`, { rsvp: 'yes' }],
    ['POST /reminders', { messageId: ID, source: 'manual', fireAt: LATER }],
    ['POST /assistant/suggest', { text: 'Hi' }],
    ['POST /labels', { name: 'Work', colour: 'red' }],
    ['POST /filters', { conditions: { from: 'a' }, actions: { star: true } }],
    ['POST /blocked-senders', { address: 'a@b.example' }],
    ['PUT /vacation', { enabled: true, subject: 'Away', body: 'Away', start: '2027-03-11' }],
    ['POST /companions/notes', { messageId: ID, title: 'Call' }],
    ['POST /exports', { format: 'mbox' }],
];

const typeOf = (value: unknown): string => (Array.isArray(value) ? 'list' : typeof value);

test('a field of the wrong type is refused by its name', async () => {
    const { ann } = await serverWithAnn();
    for (const [call, body] of CALLS) {
        const [method = '', path = ''] = call.split(' ');
        for (const [field, right] of Object.entries(body)) {
            const others = ['x', 7, true, { toString: 1 }].filter((value) => typeOf(value) !== typeOf(right));
            for (const wrong of [...others, [{ address: 'a@b.example' }]]) {
                const answer = await ann.call(method, path, { ...body, [field]: wrong });
                expect.soft(answer, `${call} ${field}: ${JSON.stringify(wrong)}`).toMatchObject({
                    status: 400,
                    body: { error: { code: 'invalid', message: expect.stringMatching(`^${field}\\S* must be`) } },
                });
            }
        }
    }
});

test('unknown fields are ignored, a null is a field left out, and an id may be in capitals', async () => {
    const { ann, mail } = await annAndBob();
    const [id, draftId] = [randomUUID(), randomUUID().toUpperCase()];
    await ann.put(`/drafts/${draftId}`, { subject: 'Lunch' });
    const fields = { id: id.toUpperCase(), draftId, constructor: 1, cc: null, undoSeconds: null, state: 'sent' };
    expect(await ann.post('/messages/send', mail(fields))).toMatchObject({ id, cc: [], state: 'scheduled' });
    expect(await ann.list('Draft')).toEqual([]);
});

test('a time that does not exist snoozes nothing', async () => {
    const { server, ann } = await annAndBob();
    const { id } = await server.deliver(ann, { subject: 'Later' });
    for (const snoozedUntil of ['2027-13-01T09:00:00Z', '2027-04-31T09:00:00Z', '2027-04-01T25:00:00Z', '2027-04-01']) {
        expect((await ann.call('PATCH', `/messages/${id}`, { snoozedUntil })).status, snoozedUntil).toBe(400);
    }
    expect(await ann.list()).toHaveLength(1);
    await ann.patch(`/messages/${id}`, { snoozedUntil: '2027-04-01T09:00+02:00' });
    expect(await ann.list('snoozed')).toMatchObject([{ snoozedUntil: '2027-04-01T07:00:00.000Z' }]);
});

test('control characters in a name, and a broken path, are refused in the usual form', async () => {
    const { server, ann } = await serverWithAnn();
    const invalid = { status: 400, body: { error: { code: 'invalid' } } };
    expect(await server.anonymous.call('POST', '/auth/session', { code: 'local:a\0b' })).toMatchObject(invalid);
    expect(await ann.call('POST', '/folders', { name: 'One\nTwo' })).toMatchObject(invalid);
    expect(await ann.call('GET', '/messages/%ff')).toMatchObject(invalid);
    expect(await ann.call('GET', `/messages/${'x'.repeat(200)}`)).toMatchObject({ ...invalid, status: 414 });
});

test('an address may be pasted with its name, and be in any script', async () => {
    const relay = await startRelay();
    const { server, ann, mail, wait } = await annAndBob({ env: { SMTP_RELAY_URL: relay.url } });
    const to = ['"Okafor, Tom" <tom@far.example>', 'mailto:cyd@far.example', 'post@bücher.example'];
    const sent = await ann.post('/messages/send', mail({ to }));
    expect(sent.to).toEqual(['tom@far.example', 'cyd@far.example', 'post@bücher.example']);
    await wait(5000);
    expect(relay.received).toMatchObject([{ to: sent.to }]);
    expect(String(relay.received[0]?.raw)).toContain('post@xn--bcher-kva.example');
    const two = mail({ to: ['cyd@far.example, Tom <tom@far.example>'] });
    expect((await ann.call('POST', '/messages/send', two)).status).toBe(400);

    await ann.post('/filters', { conditions: { from: 'Tom Okafor <tom@far.example>' }, actions: { star: true } });
    await ann.post('/blocked-senders', { address: 'Eve <Eve@spy.example>' });
    expect(await server.deliver(ann, { from: 'tom@far.example' })).toMatchObject({ isStarred: true });
    expect(await server.deliver(ann, { from: 'eve@spy.example' })).toMatchObject({ state: 'trash' });
});
