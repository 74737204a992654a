/** A sanitised body in the form that is stored. It is packed while the message is read, which spares the main thread. */
import { brotliCompressSync, brotliDecompressSync, constants, inflateRawSync } from 'node:zlib';
import type { SanitisedBody } from './sanitising/sanitise';

/** Earlier releases stored deflated JSON, which cannot start with this byte (RFC 1951 §3.2.3). */
const BROTLI_MARK = 0xff;
const QUICKLY = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };

/** A line of JSON, and then the HTML as it stands: escaping it would cost as much as compressing it. */
export function packBody({ html, ...rest }: SanitisedBody): Uint8Array {
    return Buffer.concat([Buffer.of(BROTLI_MARK), brotliCompressSync(`${JSON.stringify(rest)}\n${html}`, QUICKLY)]);
}

export function unpackBody(packed: Uint8Array): SanitisedBody {
    if (packed[0] !== BROTLI_MARK) return JSON.parse(inflateRawSync(packed).toString());
    const bytes = brotliDecompressSync(packed.subarray(1));
    const lineEnd = bytes.indexOf('\n');
    return { html: bytes.toString('utf8', lineEnd + 1), ...JSON.parse(bytes.toString('utf8', 0, lineEnd)) };
}
