import { generateKeyPairSync } from 'node:crypto';
import { dkimSign } from 'mailauth';
import { describe, expect, test } from 'vitest';
import { authenticate } from '@/reading/authenticate';
import { withBareKeys } from '@/reading/dkim-keys';
import { recordsResolver } from '@/runtime/dns';

const NAME = 'mail._domainkey.shop.example';
const MESSAGE = 'From: ann@shop.example\r\nSubject: Hello\r\n\r\nHello.\r\n';
const ENVELOPE = { ip: '192.0.2.1', helo: 'client.example', mailFrom: 'ann@shop.example' };

async function signerWith(modulusLength: number) {
    const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength });
    const { signatures } = await dkimSign(MESSAGE, {
        signatureData: [
            {
                signingDomain: 'shop.example',
                selector: 'mail',
                privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
            },
        ],
    });
    const keyAs = (type: 'spki' | 'pkcs1'): string => publicKey.export({ type, format: 'der' }).toString('base64');
    return { raw: Buffer.from(signatures + MESSAGE), wrapped: keyAs('spki'), bare: keyAs('pkcs1') };
}

const publishing = (...strings: string[]) => recordsResolver({ [NAME]: { TXT: [strings] } });
const dkimOf = async (raw: Buffer, ...strings: string[]) =>
    (await authenticate(raw, ENVELOPE, publishing(...strings))).dkim;

describe('a published RSA key', () => {
    test.each([1024, 2048, 3072, 4096])('of %i bits is unwrapped, and verifies in either form', async (bits) => {
        const { raw, wrapped, bare } = await signerWith(bits);
        const strings = [`v=DKIM1; p=${wrapped.slice(0, 100)}`, `${wrapped.slice(100)}; k=rsa`];
        expect(await withBareKeys(publishing(...strings))(NAME, 'TXT')).toEqual([[`v=DKIM1; p=${bare}; k=rsa`]]);
        expect(await dkimOf(raw, ...strings)).toBe('pass');
        expect(await dkimOf(raw, `p=${bare}`)).toBe('pass');
    });

    test('of an unusual size, or with a space in it, still verifies', async () => {
        const [unusual, usual] = await Promise.all([signerWith(1536), signerWith(1024)]);
        expect(await dkimOf(unusual.raw, `p=${unusual.wrapped}`)).toBe('pass');
        expect(await dkimOf(usual.raw, `p=${usual.wrapped.slice(0, 64)} ${usual.wrapped.slice(64)}`)).toBe('pass');
    });

    test("fails when it is another's, cut short, revoked or not for mail", async () => {
        const [{ raw, wrapped }, other] = await Promise.all([signerWith(1024), signerWith(1024)]);
        for (const record of [`p=${other.wrapped}`, `p=${wrapped.slice(0, 200)}`, 'p=', `s=web; p=${wrapped}`]) {
            expect(await dkimOf(raw, record)).toBe('fail');
        }
    });
});
