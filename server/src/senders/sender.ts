/** Who a message is from, as far as trust goes: it decides whose mail may change an existing card. */
import { getDomain } from 'tldts';
import { MAIL_PROVIDERS } from './mail-providers';

export interface Sender {
    address: string;
    name: string;
    /** The organisational domain: `shop.example` for `news.shop.example`. */
    domain: string;
    /** The organisational domain or, at a mail provider where anyone can have an address, the address. */
    party: string;
    isAuthenticated: boolean;
}

export function senderOf(
    { from, fromName }: { from: string; fromName: string },
    isAuthenticated: boolean,
    ownDomain: string,
): Sender {
    const address = from.toLowerCase();
    const host = address.slice(address.lastIndexOf('@') + 1);
    const domain = getDomain(host, { allowPrivateDomains: true }) ?? host;
    const isProvider = host === ownDomain || MAIL_PROVIDERS.has(domain.split('.')[0] ?? '');
    return { address, name: fromName, domain, party: isProvider ? address : domain, isAuthenticated };
}

/** Whether `next` is the same party as `first`, and at least as well authenticated. */
export function speaksFor(next: Sender, first: Sender): boolean {
    return next.party !== '' && next.party === first.party && (next.isAuthenticated || !first.isAuthenticated);
}
