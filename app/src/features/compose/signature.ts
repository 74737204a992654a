import type { Address } from '@pfmail/common/addresses';

// RFC 3676 §4.3
export const SIGNATURE_RULE = '-- ';
export const FORWARD_RULE = '---------- ';

/** A blank line, then "… wrote:" over a quoted line, or the rule over a forwarded message. */
const QUOTE_START = new RegExp(`\n\n(?:.*\n>|${FORWARD_RULE})`);

export const signatureOf = (address?: Address): string =>
    address?.signature ? `\n\n${SIGNATURE_RULE}\n${address.signature}` : '';

/** A signature that the user has edited or removed is left as it is. A first one goes above any quoted mail. */
export function withSignatureSwapped(text: string, before: Address | undefined, after: Address): string {
    const old = signatureOf(before);
    const start = old ? `${text}\n`.indexOf(`${old}\n`) : (QUOTE_START.exec(text)?.index ?? text.length);
    return start < 0 ? text : text.slice(0, start) + signatureOf(after) + text.slice(start + old.length);
}
