/** Hands a message, DKIM-signed, to the operator's relay. */
import type { Services } from '@/runtime/services';
import { DKIM_SELECTOR, dkimKey } from './dkim';

export interface RelayOutcome {
    accepted: string[];
    /** Refused for good. A recipient in neither list is to be tried again. */
    refused: { recipient: string; reason: string }[];
}

interface SmtpError {
    recipient?: string;
    response?: string;
    responseCode?: number;
    command?: string;
    rejectedErrors?: SmtpError[];
}

/** A 5xx reply is final (RFC 5321 §4.2.1), unless it is to our greeting or password, which the operator can mend. */
function isFinal({ responseCode = 0, command = '' }: SmtpError): boolean {
    return responseCode >= 500 && /^(MAIL|RCPT|DATA)/.test(command);
}

function refusalsIn(errors: SmtpError[] = []): RelayOutcome['refused'] {
    return errors.filter(isFinal).map(({ recipient = '', response = '' }) => ({ recipient, reason: response }));
}

export async function handToRelay(services: Services, raw: Buffer, from: string, to: string[]): Promise<RelayOutcome> {
    const { relayUrl, mailDomain } = services.config;
    const { createTransport } = await import('nodemailer');
    const { privateKey } = await dkimKey(services);
    const transport = createTransport({ url: relayUrl, name: mailDomain });
    try {
        const dkim = { domainName: mailDomain, keySelector: DKIM_SELECTOR, privateKey };
        const sent: SmtpError = await transport.sendMail({ raw, envelope: { from, to }, dkim });
        const rejected = new Set(sent.rejectedErrors?.map(({ recipient }) => recipient));
        return { accepted: to.filter((one) => !rejected.has(one)), refused: refusalsIn(sent.rejectedErrors) };
    } catch (thrown) {
        const error = thrown as SmtpError;
        if (error.rejectedErrors) return { accepted: [], refused: refusalsIn(error.rejectedErrors) };
        if (!isFinal(error)) throw thrown;
        return { accepted: [], refused: to.map((recipient) => ({ recipient, reason: error.response ?? '' })) };
    }
}
