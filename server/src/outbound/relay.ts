/** Hands a message to the operator's relay. */
import MailComposer from 'nodemailer/lib/mail-composer';
import { LOOPBACK_NAMES } from '@/runtime/config';
import type { Services } from '@/runtime/services';
import type { SendFailure } from '@pfmail/common/messages';
import { DKIM_SELECTOR, dkimKey } from './dkim';

export interface Handover {
    raw: Buffer;
    from: string;
    to: string[];
    isSigned: boolean;
}

export interface RelayOutcome {
    accepted: string[];
    /** Refused for good. A recipient in neither list is to be tried again. */
    refused: SendFailure[];
}

interface SmtpError {
    recipient?: string;
    response?: string;
    responseCode?: number;
    command?: string;
    rejectedErrors?: SmtpError[];
}

/** The relay wants a password or TLS first (RFC 4954 §6, RFC 3207 §4). */
const NOT_SIGNED_IN = 530;

/** A 5xx reply is final (RFC 5321 §4.2.1), unless it is about our greeting or password, which the operator can mend. */
function isFinal({ responseCode = 0, command = '' }: SmtpError): boolean {
    return responseCode >= 500 && responseCode !== NOT_SIGNED_IN && /^(MAIL|RCPT|DATA)/.test(command);
}

/** An address as the relay is told it, with its domain in lower case and ASCII. Undefined if SMTP cannot carry it. */
export function onTheWire(address: string): string | undefined {
    return new MailComposer({ envelope: { to: [{ name: '', address }] } }).compile().getEnvelope().to[0];
}

export async function handToRelay(services: Services, handover: Handover): Promise<RelayOutcome> {
    const recipients = handover.to.map((recipient) => ({ recipient, wire: onTheWire(recipient) }));
    const to = recipients.flatMap(({ wire }) => wire ?? []);
    const rejections = to.length > 0 ? await submit(services, { ...handover, to }) : [];

    const outcome: RelayOutcome = { accepted: [], refused: [] };
    for (const { recipient, wire } of recipients) {
        const rejection = rejections.find((error) => error.recipient === wire);
        if (!wire) outcome.refused.push({ recipient, reason: 'That is not an email address.' });
        else if (!rejection) outcome.accepted.push(recipient);
        else if (isFinal(rejection)) outcome.refused.push({ recipient, reason: rejection.response ?? '' });
    }
    return outcome;
}

/** Resolves with an error for each recipient that the relay did not take. */
async function submit(services: Services, { raw, from, to, isSigned }: Handover): Promise<SmtpError[]> {
    const { relayUrl = '', mailDomain } = services.config;
    const { createTransport } = await import('nodemailer');
    const dkim = isSigned
        ? { domainName: mailDomain, keySelector: DKIM_SELECTOR, privateKey: (await dkimKey(services)).privateKey }
        : undefined;
    // No certificate names a loopback address, and nobody can come between us and a relay there.
    const tls = LOOPBACK_NAMES.includes(new URL(relayUrl).hostname) ? { rejectUnauthorized: false } : {};
    const transport = createTransport({ url: relayUrl, name: mailDomain, tls });
    try {
        const sent: SmtpError = await transport.sendMail({ raw, envelope: { from, to }, dkim });
        return sent.rejectedErrors ?? [];
    } catch (thrown) {
        const error = thrown as SmtpError;
        if (error.rejectedErrors) return error.rejectedErrors;
        if (!isFinal(error)) throw thrown;
        return to.map((recipient) => ({ ...error, recipient }));
    }
}
