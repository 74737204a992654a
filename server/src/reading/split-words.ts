import { decodeWords } from 'postal-mime';

const BASE64_WORD = /=\?[^?\s]{1,40}\?b\?([^?\s]*)\?=/gi;
const RUN_IN_ONE_CHARSET = /=\?([^?\s]{1,40})\?b\?[^?\s]*\?=(?:\s*=\?\1\?b\?[^?\s]*\?=)+/gi;

/** Some senders cut a character in two between encoded words, against RFC 2047 §5. Their bytes are joined first. */
export function decodeSplitWords(header: string): string {
    const joined = header.replace(RUN_IN_ONE_CHARSET, (run, charset: string) => {
        const pieces = [...run.matchAll(BASE64_WORD)].map(([, base64 = '']) => Buffer.from(base64, 'base64'));
        return `=?${charset}?B?${Buffer.concat(pieces).toString('base64')}?=`;
    });
    return decodeWords(joined);
}
