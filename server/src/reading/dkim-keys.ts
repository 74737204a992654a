/**
 * An RSA key in DNS is a bare RSAPublicKey (RFC 6376 §3.6.1), or far more often that same key inside a
 * SubjectPublicKeyInfo. OpenSSL takes eight times as long to load the second, so the checks are given the first.
 */
import type { DNSResolver } from 'mailauth';

/** In hex, all that comes before the bare key, for keys of 1024, 2048, 3072 and 4096 bits (RFC 3279 §2.3.1). */
const WRAPPINGS = [
    '30819f300d06092a864886f70d010101050003818d00',
    '30820122300d06092a864886f70d01010105000382010f00',
    '308201a2300d06092a864886f70d01010105000382018f00',
    '30820222300d06092a864886f70d01010105000382020f00',
].map((hex) => Buffer.from(hex, 'hex'));

const KEY_TAG = /(?<=(?:^|;) ?p=)[A-Za-z0-9+/]+={0,2}(?= ?(?:;|$))/;

function bare(key: string): string {
    const der = Buffer.from(key, 'base64');
    const wrapping = WRAPPINGS.find((start) => start.equals(der.subarray(0, start.length)));
    // A key that is badly encoded is left for the check to refuse.
    return wrapping && der.toString('base64') === key ? der.toString('base64', wrapping.length) : key;
}

export function withBareKeys(resolve: DNSResolver): DNSResolver {
    return async (name, type) => {
        const answers = await resolve(name, type);
        if (type !== 'TXT' || !name.includes('._domainkey.')) return answers;
        return (answers as string[][]).map((strings) => [strings.join('').replace(KEY_TAG, bare)]);
    };
}
