import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cleanLocalPart, findAddressProblem, nearestSpelling } from '@pfmail/common/address-rules';
import { foldLocalPart } from '@pfmail/common/addresses';
import { BRANDS } from '@pfmail/common/brands';

const DOMAIN = 'post.larkfield.example';
const problemOf = (local: string) => findAddressProblem(local, DOMAIN);

/** Dot-string, from RFC 5321 §4.1.2 and RFC 5322 §3.2.3. */
const ATOM = "[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOT_STRING = new RegExp(`^${ATOM}(\\.${ATOM})*$`);

describe('spelling rules', () => {
    it.each(['ann', 'ann.lee', 'a-b', '007', 'mary-jane.oneil', 'a'.repeat(30)])('allow %s', (local) => {
        expect(problemOf(local)).toBeNull();
    });

    it.each([
        ['', 'too-short'],
        ['al', 'too-short'],
        ['a'.repeat(31), 'too-long'],
        ['ann_lee', 'bad-character'],
        ['zoë', 'bad-character'],
        ['ann+shop', 'bad-character'],
        ['ann\n', 'bad-character'],
        ['ann@elsewhere.example', 'other-domain'],
        ['.ann', 'bad-start'],
        ['-a', 'bad-start'],
        ['ann.', 'bad-end'],
        ['ann-', 'bad-end'],
        ['ann..lee', 'double-separator'],
        ['ann.-lee', 'double-separator'],
    ])('refuse %j as %s', (local, problem) => {
        expect(problemOf(local)).toBe(problem);
    });

    it('accept only what is valid under RFC 5321', () => {
        const text = fc.string({ unit: fc.constantFrom(...'abz019abz019..--_+@" A\n'), maxLength: 8 });
        const accepted = fc.sample(text, { seed: 5321, numRuns: 5000 }).filter((local) => !problemOf(local));
        expect(accepted.length).toBeGreaterThan(100);
        expect(accepted.filter((local) => !DOT_STRING.test(local))).toEqual([]);
    });
});

describe('cleaning up', () => {
    it.each([
        ['  Ann.Lee ', 'ann.lee'],
        ['ann. lee', 'ann.lee'],
        ['\u200bann\u00a0', 'ann'],
        ['Ann@Post.Larkfield.Example\n', 'ann'],
        ['ann@elsewhere.example', 'ann@elsewhere.example'],
    ])('turns %j into %j', (typed, local) => {
        expect(cleanLocalPart(typed, DOMAIN)).toBe(local);
    });

    it('folds case, dots, hyphens and a tag away', () => {
        expect(new Set(['Ann.Lee', 'ann-lee', 'a.n.n.lee+shop.x', 'ANNLEE'].map(foldLocalPart)).size).toBe(1);
    });
});

describe('the nearest spelling', () => {
    it.each([
        ['zoë', 'zoe'],
        ['ann_lee', 'ann.lee'],
        ['Søren Groß', 'soren.gross'],
        ["o'neil", 'oneil'],
        ['.ann..lee-', 'ann.lee'],
        ['mary-jane', 'mary-jane'],
        ['ann+shop@elsewhere.example', 'ann'],
        [`${'a'.repeat(29)}.bcd`, 'a'.repeat(29)],
    ])('of %s is %s', (typed, nearest) => {
        expect(nearestSpelling(typed)).toBe(nearest);
    });

    it('of any text breaks no rule of spelling, unless too little is left', () => {
        fc.assert(
            fc.property(fc.oneof(fc.string({ maxLength: 60 }), fc.string({ unit: 'grapheme' })), (text) => {
                expect([null, 'too-short', 'reserved']).toContain(problemOf(nearestSpelling(text)));
            }),
            { seed: 3, numRuns: 1000 },
        );
    });
});

describe('reserved names', () => {
    it.each([
        ['RFC 2142', 'info marketing sales support abuse noc security postmaster hostmaster usenet news webmaster'],
        ['RFC 2142', 'www uucp ftp'],
        ['proof of owning the domain', 'admin administrator'],
        ['the product', 'pfmail pf.mail privacy-focused-email pfmail.team'],
        ['the mail domain', 'larkfield post.larkfield.example larkfield.support'],
        ['automatic mail', 'mailer-daemon bounces noreply no-reply'],
        ['look-alikes', 'supp0rt adrnin paypa1 post.master lnfo arnazon g00gle vvalmart'],
        ['official-sounding additions', 'paypal.security chase.bank my-amazon-orders the.admin support.team'],
        ['numbers added', 'admin2 paypal2027 paypa124 support.24'],
    ])('include %s', (_kind, locals) => {
        expect(locals.split(' ').filter((local) => problemOf(local) !== 'reserved')).toEqual([]);
    });

    it('include every brand', () => {
        const locals = BRANDS.map((brand) => nearestSpelling(brand.name)).filter((local) => local.length < 30);
        expect(locals.filter((local) => problemOf(local) !== 'reserved')).toEqual([]);
    });

    it('leave real names free', () => {
        const locals = `chase.miller chase1990 badminton appleby fiona.apple sam.sales ingrid irsa ali mali lidia lidi
            norton.james amazonia rooted hello.ann ann.lee.mail upson visalia`.split(/\s+/);
        expect(locals.filter((local) => problemOf(local))).toEqual([]);
    });
});
