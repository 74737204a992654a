import { domainToUnicode } from 'node:url';
import { parse } from 'tldts';
import { BRANDS, type Brand, type BrandSort } from '@pfmail/common/brands';
import { mentionsIn, type Mention } from './mentions';

/** Country endings that are sold to anyone, anywhere, so a brand's name under one proves nothing. */
const OPEN_ENDINGS = new Set('ai cc cf cm co ga gq io ly me ml om pw su tk to tv ws'.split(' '));

/** These send their newsletters from more domains than any list holds, named like shopmail.com or shop-news.com. */
const WITH_MAILING_DOMAINS = new Set<BrandSort>(['travel-company', 'shop', 'phone-company']);
const MAILING_ENDING = /^-?(?:e?mail|news(?:letter)?)s?$/;

const OWN_DOMAINS = new Map<string, Brand[]>();
const OPEN_DOMAINS = new Set(BRANDS.flatMap((brand) => brand.openDomains));
for (const brand of BRANDS) {
    for (const domain of [...brand.domains, ...brand.openDomains]) {
        OWN_DOMAINS.set(domain, [...(OWN_DOMAINS.get(domain) ?? []), brand]);
    }
}

/** No list holds every country's domain of a brand, so its exact name under a country's ending stands for its .com. */
function internationalFormOf(host: string): string {
    const { domainWithoutSuffix, publicSuffix } = parse(host);
    const isCountry = /(?:^|\.)[a-z]{2}$/.test(publicSuffix ?? '') && !OPEN_ENDINGS.has(publicSuffix ?? '');
    return isCountry ? `${domainWithoutSuffix}.com` : '';
}

/** Anyone can have an address there, as at gmail.com. */
export function isOpenDomain(host: string): boolean {
    return OPEN_DOMAINS.has(host) || OPEN_DOMAINS.has(internationalFormOf(host));
}

/** The brands that speak from a host. */
export function ownersOf(host: string): Brand[] {
    if (isOpenDomain(host)) return [];
    const labels = host.split('.');
    return labels.flatMap((_label, index) => OWN_DOMAINS.get(labels.slice(index).join('.')) ?? []);
}

export function regionalOwnersOf(host: string): Brand[] {
    return isOpenDomain(host) ? [] : (OWN_DOMAINS.get(internationalFormOf(host)) ?? []);
}

/** The brand that a host which is none of its own is made to look like. */
export function brandImitatedBy(host: string, isAuthenticated: boolean): Brand | undefined {
    // Of ann.github.io, only "ann" is the sender's choice.
    const { subdomain, domainWithoutSuffix } = parse(host, { allowPrivateDomains: true });
    const labels = subdomain ? subdomain.split('.') : [];
    for (const [index, label] of labels.entries()) {
        // paypal.com.account.example
        const borrowed = [2, 3].flatMap((count) => OWN_DOMAINS.get(labels.slice(index, index + count).join('.')) ?? []);
        const brand = borrowed[0] ?? brandInLabel(label, isAuthenticated);
        if (brand) return brand;
    }
    return brandInLabel(domainWithoutSuffix ?? '', isAuthenticated);
}

function brandInLabel(label: string, isAuthenticated: boolean): Brand | undefined {
    const isInternational = label.startsWith('xn--');
    const isImitation = (mention: Mention): boolean => {
        if (isMailingDomain(label, mention)) return !isAuthenticated;
        return (isInternational && mention.standsAlone) || imitates(mention, isAuthenticated);
    };
    return mentionsIn(isInternational ? domainToUnicode(label) : label).find(isImitation)?.name.brand;
}

function isMailingDomain(label: string, { name: { brand, letters } }: Mention): boolean {
    const isNamed = label.startsWith(letters.toLowerCase()) && MAILING_ENDING.test(label.slice(letters.length));
    return isNamed && WITH_MAILING_DOMAINS.has(brand.sort);
}

function imitates({ name, spelling, soundsOfficial, standsAlone }: Mention, isAuthenticated: boolean): boolean {
    if (spelling === 'disguised') return true;
    if (spelling === 'near') return standsAlone && (soundsOfficial || !isAuthenticated);
    if (name.isOrdinary || name.isShort) return standsAlone && soundsOfficial;
    return standsAlone || soundsOfficial || !isAuthenticated;
}
