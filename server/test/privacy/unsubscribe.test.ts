import { generateKeyPairSync } from 'node:crypto';
import { connect } from 'node:net';
import { dkimSign } from 'mailauth';
import { expect, test } from 'vitest';
import { recordsResolver } from '@/runtime/dns';
import { serverWithAnn } from '../support/fixtures';
import { startSenderHost } from './sender-host';

test('one-click needs both headers signed, and is one POST, on request', async () => {
    const sender = await startSenderHost();
    const network = { resolve: recordsResolver({}), connect: () => connect(sender.port, '127.0.0.1') };
    const { server, ann } = await serverWithAnn({
        env: { FETCH_ALLOWED_HOSTS: 'shop.example:443' },
        overrides: { network },
    });
    const keys = generateKeyPairSync('rsa', { modulusLength: 1024 });
    const publicKey = keys.publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
    const privateKey = keys.privateKey.export({ type: 'pkcs8', format: 'pem' });
    server.dns['s._domainkey.shop.example'] = { TXT: [`p=${publicKey}`] };
    const message = [
        'From: news@shop.example',
        'List-Unsubscribe: <https://shop.example/photo>',
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
        '',
        'Hello',
        '',
    ].join('\r\n');
    async function deliverSigning(headerList: string) {
        const signatureData = [{ signingDomain: 'shop.example', selector: 's', privateKey }];
        const { signatures } = await dkimSign(message, { headerList, signatureData });
        return server.deliver(ann, {
            raw: signatures + message,
            envelope: { from: 'news@shop.example', to: ann.email },
        });
    }

    const partly = await deliverSigning('From:List-Unsubscribe');
    expect(partly.unsubscribe.method).toBe('web');
    expect((await ann.call('POST', `/messages/${partly.id}/unsubscribe`)).status).toBe(409);
    const { id } = await deliverSigning('From:List-Unsubscribe:List-Unsubscribe-Post');
    expect(sender.requests).toEqual([]);
    await ann.post(`/messages/${id}/unsubscribe`);
    expect((await ann.post(`/messages/${id}/unsubscribe`)).unsubscribe.isDone).toBe(true);
    expect(sender.requests.map(({ method, headers }) => [method, headers['content-type']])).toEqual([
        ['POST', 'application/x-www-form-urlencoded'],
    ]);
});
