/** mailauth's three checks by their own entry points. Its whole takes twice as long to load, and writes headers too. */
import { isIP } from 'node:net';
import type { AuthenticateResult, DNSResolver, SPFResult } from 'mailauth';
import { dkimVerify } from 'mailauth/lib/dkim/verify';
import { evaluateDmarc } from 'mailauth/lib/dmarc';
import { spf as spfVerify } from 'mailauth/lib/spf';
import { withBareKeys } from './dkim-keys';

const MAX_SIGNATURES = 5;

export interface Envelope {
    ip: string;
    helo: string;
    mailFrom: string;
}

type Results = Pick<AuthenticateResult, 'dkim' | 'dmarc' | 'dmarcSkipReason'> & { spf: SPFResult };

export async function runChecks(
    raw: Buffer,
    { ip, helo, mailFrom }: Envelope,
    resolver: DNSResolver,
): Promise<Results> {
    const client = helo || ip;
    const [dkim, spf] = await Promise.all([
        dkimVerify(raw, {
            sender: mailFrom,
            resolver: withBareKeys(resolver),
            maxSignatures: MAX_SIGNATURES,
            rejectRsaSha1: true,
        }),
        // An address in place of a name is written in brackets (RFC 5321 §4.1.3).
        spfVerify({ ip, helo: isIP(client) ? `[${client}]` : client, sender: mailFrom, mta: 'localhost', resolver }),
    ]);
    const { headerFrom, fromFields, fromSyntax, results } = dkim;
    const { response, reason } = await evaluateDmarc({
        headerFrom,
        fromFields,
        fromSyntax,
        spfDomains: spf.status.result === 'pass' ? [spf.domain] : [],
        dkimDomains: results
            .filter(({ status }) => status.result === 'pass')
            .map(({ signingDomain = '', status }) => ({ domain: signingDomain, underSized: status.underSized })),
        resolver,
    });
    return { dkim, spf, dmarc: response, dmarcSkipReason: reason };
}
