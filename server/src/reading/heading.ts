/** The headers that the product uses, cleaned and bounded. Any of them may be missing. */
import type { Address, Mailbox } from 'postal-mime';
import { headerOf, type ParsedMail } from './parse';

const MAX_LINE = 998;
const MAX_LISTED = 200;

/** The headers that mark automatic mail, each with the values that do. */
const AUTOMATIC = new Map([
    ['auto-submitted', /^(?!no\b)/i],
    ['precedence', /^(bulk|list|junk|auto_reply)/i],
    ['x-auto-response-suppress', /\b(all|oof|autoreply)\b/i],
]);

export interface Heading {
    from: string;
    fromName: string;
    to: string[];
    cc: string[];
    bcc: string[];
    replyTo: string[];
    subject: string;
    messageId: string;
    /** The thread's Message-IDs, oldest first, ending with the one that this answers. */
    references: string[];
    /** The Date header, when it can be read. */
    writtenAt: number | null;
    listId: string | null;
    listUnsubscribe: string | null;
    /** The addresses that have already received it and passed it on, latest first (RFC 9228). */
    deliveredTo: string[];
    /** Its headers say that a program or a list sent it, or that it wants no automatic answer (RFC 3834 §2). */
    isAutomatic: boolean;
    /** Another mail program had marked it as read, in the Status header of an mbox. */
    wasRead: boolean;
}

export function readHeading(mail: ParsedMail): Heading {
    const { email } = mail;
    const [from] = mailboxesOf([email.from ?? email.sender ?? []].flat());
    const optional = (name: string): string | null => oneLine(headerOf(mail, name), 4 * MAX_LINE) || null;
    const thread = `${email.references ?? ''} ${email.inReplyTo ?? ''}`.match(/<[^<>\s]{1,250}>/g) ?? [];
    const references = [...new Set(thread)];
    return {
        from: oneLine(from?.address),
        fromName: oneLine(from?.name),
        to: addressesOf(email.to),
        cc: addressesOf(email.cc),
        bcc: addressesOf(email.bcc),
        replyTo: addressesOf(email.replyTo),
        subject: oneLine(email.subject),
        messageId: oneLine(email.messageId),
        // The first names the thread and the last ones are its nearest messages (RFC 5322 §3.6.4).
        references: [...references.slice(0, 1), ...references.slice(1).slice(-20)],
        writtenAt: Date.parse(email.date ?? '') || null,
        listId: optional('list-id'),
        listUnsubscribe: optional('list-unsubscribe'),
        deliveredTo: email.headers
            .filter(({ key }) => key === 'delivered-to')
            .slice(0, MAX_LISTED)
            .map(({ value }) => oneLine(value)),
        isAutomatic: email.headers.some(({ key, value }) => key.startsWith('list-') || AUTOMATIC.get(key)?.test(value)),
        wasRead: /^O?RO?$/.test(headerOf(mail, 'status') ?? ''),
    };
}

/** Without control characters, or the direction overrides that make `fdp.exe` show as `exe.pdf`. */
export function oneLine(text: string | null | undefined, maxLength = MAX_LINE): string {
    return (text ?? '')
        .slice(0, maxLength)
        .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

function mailboxesOf(addresses: Address[]): Mailbox[] {
    return addresses.flatMap((address) => address.group ?? address);
}

function addressesOf(addresses: Address[] = []): string[] {
    return mailboxesOf(addresses)
        .slice(0, MAX_LISTED)
        .flatMap(({ address }) => oneLine(address) || []);
}
