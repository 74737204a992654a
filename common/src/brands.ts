/** The names that scams most often borrow. Nobody may claim one as an address, and the Junk check knows them. */
import { BANKS } from './brand-lists/banks';
import { PUBLIC_BODIES, TAX_OFFICES } from './brand-lists/government';
import { ONLINE_SERVICES } from './brand-lists/online';
import { PAYMENT_SERVICES } from './brand-lists/payments';
import { PHONE_COMPANIES, SHOPS } from './brand-lists/retail';
import type { BrandRow } from './brand-lists/row';
import { CARRIERS, TRAVEL_COMPANIES } from './brand-lists/transport';

export type BrandSort =
    | 'bank'
    | 'payment-service'
    | 'carrier'
    | 'travel-company'
    | 'shop'
    | 'phone-company'
    | 'online-service'
    | 'tax-office'
    | 'public-body';

export interface Brand {
    name: string;
    sort: BrandSort;
    /** `name` is also a word, a place or a person's name (Apple, Chase), so alone it proves nothing. No alias is. */
    ordinary: boolean;
    /** Its other names, and those of its products. */
    aliases: string[];
    /** The domains that are its own, with their subdomains. The main one is first. */
    domains: string[];
    /** Its domains where anyone can get an address (gmail.com): not imitations, but not the brand speaking either. */
    openDomains: string[];
}

const splitDomains = (list = ''): string[] => list.match(/\S+/g) ?? [];

function brandsOf(sort: BrandSort, rows: BrandRow[]): Brand[] {
    return rows.map((row) => ({
        name: row.name,
        sort,
        ordinary: row.ordinary ?? false,
        aliases: row.aliases ?? [],
        domains: splitDomains(row.domains),
        openDomains: splitDomains(row.openDomains),
    }));
}

export const BRANDS: readonly Brand[] = [
    ...brandsOf('bank', BANKS),
    ...brandsOf('payment-service', PAYMENT_SERVICES),
    ...brandsOf('carrier', CARRIERS),
    ...brandsOf('travel-company', TRAVEL_COMPANIES),
    ...brandsOf('shop', SHOPS),
    ...brandsOf('phone-company', PHONE_COMPANIES),
    ...brandsOf('online-service', ONLINE_SERVICES),
    ...brandsOf('tax-office', TAX_OFFICES),
    ...brandsOf('public-body', PUBLIC_BODIES),
];
