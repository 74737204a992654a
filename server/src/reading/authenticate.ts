import type { AuthenticateResult, DKIMResult, DNSResolver } from 'mailauth';
import { getDomain } from 'tldts';
import type { Authentication, CheckResult } from '@pfmail/common/messages';
import type { Envelope } from './sender-checks';

/** Answers as `dns.promises.resolve` does: a name with no record rejects with the code ENOTFOUND or ENODATA. */
export type DnsResolver = DNSResolver;

export interface AuthenticationReport extends Authentication {
    /** Every address in every From header, in lower case. */
    authors: string[];
    /** The From headers name several domains, or there are several of them, so no check can vouch for the author. */
    hasAmbiguousAuthor: boolean;
    /** The From domain asks that mail which fails DMARC be rejected or quarantined. */
    isPolicyEnforced: boolean;
    /** The From domain's own SPF record says that this client may not send for it. */
    isDisowned: boolean;
    /** It offers one-click unsubscribe, and a valid signature covers both headers (RFC 8058 §4). */
    allowsOneClick: boolean;
    /** A DNS error may have hidden a pass, so the checks are worth running again later. */
    isInconclusive: boolean;
}

const UNSUBSCRIBE_HEADERS = ['list-unsubscribe', 'list-unsubscribe-post'];
const ONE_CLICK = /^List-Unsubscribe-Post:\s*List-Unsubscribe=One-Click\s*$/i;

/** They are slow to load, and only the threads that read incoming mail need them. */
let checks: Promise<typeof import('./sender-checks')> | undefined;

/** Runs SPF, DKIM and DMARC. Results that the message itself carries are ignored: anyone can write them. */
export async function authenticate(
    raw: Buffer,
    envelope: Envelope,
    resolve: DnsResolver,
): Promise<AuthenticationReport> {
    const { runChecks } = await (checks ??= import('./sender-checks'));
    const { spf, dkim, dmarc, dmarcSkipReason } = await runChecks(raw, envelope, resolve);
    const authors = dkim.headerFrom.map((address) => address.toLowerCase());
    const authorDomain = dmarc ? organisationOf(authors[0] ?? '') : undefined;
    const spfDomain = organisationOf(spf.domain);
    const spfResult = resultOf(spf.status.result);
    // A signature that leaves the end of the body out lets anyone add to it (RFC 6376 §8.2).
    const signatures = dkim.results.filter(({ status }) => status.result === 'pass' && !status.underSized);
    const verifiedDomains = new Set(signatures.map(signerOf));
    if (spfResult === 'pass') verifiedDomains.add(spfDomain);

    const dmarcResult = dmarc ? resultOf(dmarc.status.result) : 'none';
    const isAligned = dmarcResult !== 'fail' && authorDomain !== undefined && verifiedDomains.has(authorDomain);
    const hasDnsError =
        dmarcResult === 'temperror' ||
        (spfResult === 'temperror' && spfDomain === authorDomain) ||
        dkim.results.some((result) => result.status.result === 'temperror' && signerOf(result) === authorDomain);
    return {
        spf: spfResult,
        dkim: overallResultOf(dkim.results),
        // A failure that a DNS error may have caused is not a failure (RFC 7489 §6.6.2).
        dmarc: dmarcResult === 'fail' && hasDnsError ? 'temperror' : dmarcResult,
        isAligned,
        authors,
        hasAmbiguousAuthor: dmarcSkipReason === 'multiple-author-domains' || dkim.fromFields > 1,
        isPolicyEnforced: dmarc !== false && (dmarc.policy === 'reject' || dmarc.policy === 'quarantine'),
        isDisowned: spfResult === 'fail' && spfDomain === authorDomain,
        allowsOneClick: signatures.some((signature) => signsOneClick(signature, dkim)),
        isInconclusive: hasDnsError && !isAligned,
    };
}

/** The domain that someone registered: `shop.example` for `ann@mail.shop.example`. */
export function organisationOf(addressOrHost: string): string {
    const host = addressOrHost.slice(addressOrHost.lastIndexOf('@') + 1).toLowerCase();
    return getDomain(host, { allowPrivateDomains: true }) ?? host;
}

function signerOf({ signingDomain }: DKIMResult): string {
    return organisationOf(signingDomain ?? '');
}

/** Soft failures, neutral results and broken records say nothing definite. */
function resultOf(result: string): CheckResult {
    return result === 'pass' || result === 'fail' || result === 'temperror' ? result : 'none';
}

function overallResultOf(signatures: DKIMResult[]): CheckResult {
    const results = signatures.map(({ status }) => status.result);
    if (results.includes('pass')) return 'pass';
    if (results.includes('temperror')) return 'temperror';
    return results.every((result) => result === 'none') ? 'none' : 'fail';
}

/** A second copy of a header, added above the signed one, would be the one that is read. */
function signsOneClick({ signingHeaders }: DKIMResult, { headers }: AuthenticateResult['dkim']): boolean {
    const signed = signingHeaders?.keys.toLowerCase().split(/\s*:\s*/) ?? [];
    const isSignedOnce = (name: string): boolean =>
        signed.includes(name) && headers?.parsed.filter(({ key }) => key === name).length === 1;
    return UNSUBSCRIBE_HEADERS.every(isSignedOnce) && !!signingHeaders?.headers.some((line) => ONE_CLICK.test(line));
}
