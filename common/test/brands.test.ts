import { parse } from 'tldts';
import { describe, expect, it } from 'vitest';
import { BRANDS } from '@pfmail/common/brands';
import { skeleton } from '@pfmail/common/look-alike';

describe('the brand table', () => {
    it('has at least 200 brands, and no two names that look alike', () => {
        const names = BRANDS.flatMap((brand) => [brand.name, ...brand.aliases]).map(skeleton);
        expect(BRANDS.length).toBeGreaterThanOrEqual(200);
        expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
    });

    it('gives each brand domains under a real public suffix', () => {
        expect(BRANDS.filter((brand) => brand.domains.length === 0)).toEqual([]);
        const domains = BRANDS.flatMap((brand) => [...brand.domains, ...brand.openDomains]);
        expect(domains.filter((domain) => !parse(domain).isIcann || parse(domain).hostname !== domain)).toEqual([]);
    });

    it('never lets a domain that is open to anyone speak for a brand', () => {
        const open = new Set(BRANDS.flatMap((brand) => brand.openDomains));
        expect(BRANDS.flatMap((brand) => brand.domains).filter((domain) => open.has(domain))).toEqual([]);
    });
});

describe('skeleton', () => {
    it.each([
        ['supp0rt', 'support'],
        ['adrnin', 'admin'],
        ['paypa1', 'PayPal'],
        ['PayPaI', 'paypal'],
        ['post.master', 'postmaster'],
        ['vvells-fargo', 'Wells Fargo'],
        ['societe generale', 'Société Générale'],
        ['ＤＨＬ', 'dhl'],
    ])('is the same for %s and %s', (imitation, original) => {
        expect(skeleton(imitation)).toBe(skeleton(original));
    });

    it('keeps different names apart', () => {
        expect(skeleton('chase.miller')).not.toBe(skeleton('chase'));
        expect(skeleton('Иван UPS')).not.toBe(skeleton('UPS'));
    });
});
