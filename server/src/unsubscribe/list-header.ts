/** Reads List-Unsubscribe: URLs in angle brackets, which folding may have broken with white space (RFC 2369 §2). */

export interface UnsubscribeMail {
    to: string;
    subject: string;
    text: string;
}

export interface UnsubscribeWays {
    web?: URL;
    mail?: UnsubscribeMail;
}

const ONE_ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]{1,200}@[\w.-]{1,253}$/;
const MAX_TEXT = 500;

export function unsubscribeWaysOf(header: string): UnsubscribeWays {
    const entries = header.match(/(?<=<)[^<>]+(?=>)/g) ?? header.split(',');
    const urls = entries.flatMap((entry) => URL.parse(entry.replace(/\s/g, '')) ?? []);
    const withProtocol = (protocol: string): URL[] => urls.filter((url) => url.protocol === protocol);
    return {
        web: withProtocol('https:')[0] ?? withProtocol('http:')[0],
        mail: withProtocol('mailto:').flatMap((url) => mailOf(url) ?? [])[0],
    };
}

/** One recipient, a subject and a body. A sender's other fields, such as `cc`, are not honoured (RFC 6068 §4). */
function mailOf({ pathname, search }: URL): UnsubscribeMail | undefined {
    // A plus sign is itself here, and not a space (RFC 6068 §5).
    const fields = new URLSearchParams(
        `to=${pathname.replaceAll('&', '%26')}&${search.slice(1)}`.replaceAll('+', '%2B'),
    );
    const field = (name: string): string | undefined =>
        [...fields].find(([key]) => key.toLowerCase() === name)?.[1].slice(0, MAX_TEXT);
    const to = field('to') ?? '';
    const subject = field('subject')?.replace(/\s+/g, ' ') || 'unsubscribe';
    return ONE_ADDRESS.test(to) ? { to, subject, text: field('body') || 'unsubscribe' } : undefined;
}
