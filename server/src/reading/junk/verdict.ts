import { domainToASCII } from 'node:url';
import type { Brand, BrandSort } from '@pfmail/common/brands';
import { organisationOf, type AuthenticationReport } from '../authenticate';
import { brandImitatedBy, isOpenDomain, ownersOf, regionalOwnersOf } from './brand-domains';
import { brandsClaimedBy } from './display-name';

/** The sender as the app will show them. */
interface Author {
    name: string;
    address: string;
    isFromList: boolean;
}

const SORTS: Record<BrandSort, string> = {
    bank: 'a bank',
    'payment-service': 'a payment service',
    carrier: 'a delivery company',
    'travel-company': 'a travel company',
    shop: 'a shop',
    'phone-company': 'a phone company',
    'online-service': 'an online service',
    'tax-office': 'a tax office',
    'public-body': 'a public body',
};
const MAX_HOST_LENGTH = 253;
/** A list that takes over the From header writes "Ann Lee via Gardeners". */
const SENT_VIA = /\svia\s/i;

/** Why a message from outside belongs in Junk, in words for the reader, or null if it does not. */
export function junkReasonOf(author: Author, checks: AuthenticationReport | null, mailDomain: string): string | null {
    const { name, address, isFromList } = author;
    const report: Partial<AuthenticationReport> = checks ?? {};
    const { authors = [] } = report;
    const host = hostOf(address);
    // The checks and the app each read the From header themselves. Both must have seen the same author.
    const wasChecked = authors.some((checked) => hostOf(checked) === host);
    const isAuthenticated = report.isAligned && wasChecked;

    if (report.hasAmbiguousAuthor || (authors.length > 0 && host !== '' && !wasChecked)) {
        return 'Names more than one sender, which is a way to hide who really sent it.';
    }
    if (!isAuthenticated && (host === mailDomain || host.endsWith(`.${mailDomain}`))) {
        return `Claims to be from an address at ${mailDomain} but was sent from somewhere else.`;
    }
    if (report.dmarc === 'fail' && report.isPolicyEnforced) return forgery(host);

    const owners = [...ownersOf(host), ...(isAuthenticated ? regionalOwnersOf(host) : [])];
    if (owners.length > 0) {
        // Carriers write in a shop's name, and networks in a member's.
        if (isAuthenticated) return null;
        // A list breaks signatures and sends from its own servers, so that failure says nothing of the author.
        if (report.isDisowned || (report.dmarc === 'fail' && !isFromList)) return forgery(host);
    }

    const isRelayed = isFromList && SENT_VIA.test(name);
    const isUnvouched = !isAuthenticated && !isFromList && !report.isInconclusive;
    const claimed = isRelayed ? [] : brandsClaimedBy({ name, address, isUnvouched });
    if (claimed[0] && !claimed.some((brand) => owners.includes(brand))) {
        const source = host ? `an unrelated domain, ${organisationOf(host)}` : 'no address';
        return `Claims to be from ${described(claimed[0])} but was sent from ${source}.`;
    }
    const isKnownHost = owners.length > 0 || isOpenDomain(host) || host === mailDomain;
    const imitated = isKnownHost ? undefined : brandImitatedBy(host, !isUnvouched);
    return imitated
        ? `Sent from ${host}, which looks like ${described(imitated)} but is not one of its domains.`
        : null;
}

/** In ASCII, so that a domain of look-alike letters is shown for what it is. */
function hostOf(address: string): string {
    const at = address.lastIndexOf('@');
    const written = at < 0 ? '' : address.slice(at + 1).toLowerCase();
    const host = written.replace(/\.$/, '').slice(-MAX_HOST_LENGTH);
    return domainToASCII(host) || host;
}

function described({ name, sort }: Brand): string {
    return `${SORTS[sort]} (${name})`;
}

function forgery(host: string): string {
    const [brand] = ownersOf(host);
    return `Claims to be from ${brand ? described(brand) : host} but ${organisationOf(host)} did not send it.`;
}
