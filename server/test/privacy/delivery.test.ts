import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { download, type Outside } from '@/outside/request';
import { recordsResolver } from '@/runtime/dns';
import { unsubscribeWaysOf } from '@/unsubscribe/list-header';
import { DAY_MS } from '@pfmail/common/time';
import { serverWithAnn } from '../support/fixtures';
import { PHOTO, startSenderHost } from './sender-host';

const urlsIn = (html: string) => html.match(/\/proxy\?u=[^"']+/g)!;

async function withSender() {
    const sender = await startSenderHost();
    const pictures = (...paths: string[]) => paths.map((path) => `<img src="http://${sender.host}${path}">`).join('');
    return { sender, pictures, ...(await serverWithAnn({ env: { FETCH_ALLOWED_HOSTS: sender.host } })) };
}

test('pictures are fetched at delivery, and served from storage by signed URLs that expire', async () => {
    const { server, ann, sender, pictures } = await withSender();
    const message = await server.deliver(ann, { html: pictures('/photo', '/drawing', '/huge', '/pixel') });
    expect(message).toMatchObject({ trackersRemoved: 1, picturesMissing: 2 });
    const [photo = '', drawing = ''] = urlsIn(message.bodyHtmlSanitised);
    expect(await server.anonymous.get(photo)).toEqual(PHOTO);
    expect((await server.anonymous.call('GET', drawing)).headers.get('content-type')).toBe('image/png');
    expect(sender.requests).toHaveLength(4);
    expect(Object.keys(sender.requests[0]!.headers).sort()).toEqual(['accept', 'connection', 'host', 'user-agent']);

    await ann.post(`/messages/${message.id}/pictures`);
    expect(sender.requests).toHaveLength(6);
    expect((await ann.call('GET', `${photo}x`)).status).toBe(403);
    await server.advanceClock(2 * DAY_MS);
    expect((await server.anonymous.call('GET', photo)).status).toBe(403);
});

test('a cid picture is served from its part', async () => {
    const { server, ann } = await serverWithAnn();
    const attachments = [{ cid: 'a', filename: 'a.gif', content: PHOTO }];
    const message = await server.deliver(ann, { html: '<img src="cid:a">', attachments });
    expect(await ann.get(urlsIn(message.bodyHtmlSanitised)[0])).toEqual(PHOTO);
});

test('Junk and blocked senders get no fetch, and Junk no unsubscribe', async () => {
    const { server, ann, sender, pictures } = await withSender();
    const mail = { html: pictures('/photo'), list: { unsubscribe: 'https://shop.example/leave' } };
    const scam = await server.deliver(ann, { ...mail, from: 'a@paypa1.example' });
    expect(scam).toMatchObject({ state: 'junk', unsubscribe: null });
    expect((await ann.call('POST', `/messages/${scam.id}/pictures`)).status).toBe(409);
    const { id } = await ann.post('/blocked-senders', { address: 'Tom@okafor.example' });
    expect((await server.deliver(ann, mail)).state).toBe('trash');
    expect(sender.requests).toEqual([]);
    await ann.delete(`/blocked-senders/${id}`);
    expect(await server.deliver(ann, mail)).toMatchObject({ state: 'inbox', unsubscribe: { method: 'web' } });
});

test.each([
    [true, 'inbox'],
    [false, 'junk'],
])('Not junk is remembered only if authenticated (%s)', async (isAuthenticated, state) => {
    const { server, ann } = await serverWithAnn();
    if (isAuthenticated) server.authorise('paypa1.example');
    const first = await server.deliver(ann, { from: 'a@paypa1.example' });
    expect(first.junkReason).toContain('PayPal');
    await ann.patch(`/messages/${first.id}`, { state: 'inbox' });
    expect((await server.deliver(ann, { from: 'a@paypa1.example' })).state).toBe(state);
});

test.each([
    'http://inner.example/photo',
    'http://10.0.0.1/photo',
    'http://[::1]/photo',
    'http://[::ffff:10.0.0.1]/photo',
    'http://open.example:25/',
    'ftp://open.example/',
])('a redirect to %s is refused before any connection', async (target) => {
    const sender = await startSenderHost();
    const asked: string[] = [];
    // Whatever address is asked for, this connector reaches only the test's own host.
    const outside: Outside = {
        config: { mode: 'real', fetchAllowedHosts: [] },
        network: {
            resolve: recordsResolver({
                'open.example': { A: ['11.0.0.1'] },
                'inner.example': { A: ['11.0.0.1', '192.168.0.9'] },
            }),
            connect({ address }) {
                asked.push(address);
                return connect(sender.port, '127.0.0.1');
            },
        },
    };
    const url = new URL(`http://open.example/go?to=${encodeURIComponent(target)}`);
    await expect(download(outside, url, 1000, new AbortController().signal)).rejects.toThrow(/^Not a/);
    expect(asked).toEqual(['11.0.0.1']);
});

test('List-Unsubscribe may be folded, and hold both ways', () => {
    const { web, mail } = unsubscribeWaysOf(
        '<mailto:leave+7@shop.example?subject=Stop%20it&cc=b@x.example>,\r\n <https://shop.example/le\r\n ave>',
    );
    expect(web?.href).toBe('https://shop.example/leave');
    expect(mail).toEqual({ to: 'leave+7@shop.example', subject: 'Stop it', text: 'unsubscribe' });
});
