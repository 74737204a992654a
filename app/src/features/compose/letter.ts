/** What the Compose form holds, and how it starts. */
import { t } from 'i18next';
import type { ComposeMode } from '@/routes';
import type { Address } from '@pfmail/common/addresses';
import type { Message } from '@pfmail/common/messages';

export type Letter = Record<'addressId' | 'to' | 'cc' | 'bcc' | 'subject' | 'text', string>;

export interface Source {
    mode: ComposeMode;
    message: Message;
}

// RFC 3676 §4.3
const signatureOf = (address?: Address): string => (address?.signature ? `\n\n-- \n${address.signature}` : '');

const prefixed = (prefix: string, subject: string): string =>
    subject.toLowerCase().startsWith(prefix.toLowerCase()) ? subject : `${prefix} ${subject}`;

export function startLetter(addresses: Address[], source?: Source): Letter {
    const address =
        addresses.find(({ id }) => id === source?.message.addressId) ?? addresses.find(({ isDefault }) => isDefault);
    const blank = { addressId: address?.id ?? '', to: '', cc: '', bcc: '', subject: '', text: signatureOf(address) };
    if (!source) return blank;

    const { mode, message } = source;
    const { to, cc, bcc, subject, text } = message;
    if (mode === 'draft') return { ...blank, to: to.join(', '), cc: cc.join(', '), bcc: bcc.join(', '), subject, text };

    const origin = { sender: message.from, date: new Date(message.receivedAt).toLocaleString() };
    if (mode === 'forward') {
        const forwarded = `${blank.text}\n\n${t('compose.forwarded', origin)}\n\n${text}`;
        return { ...blank, subject: prefixed('Fwd:', subject), text: forwarded };
    }
    const author = message.replyTo.length > 0 ? message.replyTo : [message.from];
    const answered = message.isOutgoing ? to : author;
    const covered = new Set([...answered, ...addresses.map(({ email }) => email)].map((email) => email.toLowerCase()));
    const others = mode === 'replyAll' ? [...to, ...cc].filter((email) => !covered.has(email.toLowerCase())) : [];
    return {
        ...blank,
        to: answered.join(', '),
        cc: others.join(', '),
        subject: prefixed('Re:', subject),
        text: `${blank.text}\n\n${t('compose.wrote', origin)}\n${text.trimEnd().replace(/^/gm, '> ')}`,
    };
}

/** Swaps the signature too, unless the user has edited it. */
export function withSender(letter: Letter, before: Address | undefined, after: Address): Letter {
    const [old, next] = [signatureOf(before), signatureOf(after)];
    const text = old ? letter.text.replace(old, () => next) : letter.text + next;
    return { ...letter, addressId: after.id, text };
}

const QUOTED_NAME = /"[^"]*"/g;
const BRACKETED_ADDRESS = /<([^<>]*)>/g;

/** Reads a typed or pasted list, such as `"Lee, Ann" <ann@mail.test>; bob@mail.test`. */
export function splitRecipients(list: string): string[] {
    return list
        .replace(QUOTED_NAME, '')
        .split(/[,;\n]/)
        .flatMap((entry) => (entry.includes('<') ? (entry.match(BRACKETED_ADDRESS) ?? [entry]) : entry.split(/\s+/)))
        .map((email) => email.replace(BRACKETED_ADDRESS, '$1').trim())
        .filter(Boolean);
}
