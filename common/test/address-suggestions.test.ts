import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findAddressProblem } from '@pfmail/common/address-rules';
import { addressIdeas } from '@pfmail/common/address-suggestions';
import { foldLocalPart } from '@pfmail/common/addresses';

function ideas(typed: string, name: string, count = 4, seed = 0): string[] {
    const found: string[] = [];
    for (const idea of addressIdeas({ typed, name, mailDomain: 'mail.test', seed })) {
        if (found.push(idea) === count) break;
    }
    return found;
}

describe('address ideas', () => {
    it.each(['', 'annlee', 'Ann.Lee'])("come from the person's name when they typed %j", (typed) => {
        expect(ideas(typed, 'Ann Lee').map(foldLocalPart)).toEqual(['annlee', 'leeann', 'alee', 'helloann']);
    });

    it('keep a word that the person typed', () => {
        expect(ideas('bookworm', 'Ann Lee', 3)).toEqual(['bookworm', 'ann.bookworm', 'hello.bookworm']);
    });

    it('start with the nearest allowed spelling', () => {
        expect(ideas('zoë', 'Zoë Brandt', 2)).toEqual(['zoe', 'zoe.brandt']);
    });

    it('drop titles, and use middle names', () => {
        expect(ideas('', 'Dr. Ann Marie O’Neil', 3)).toEqual(['ann.oneil', 'ann.m.oneil', 'ann.marie.oneil']);
    });

    it('do not build on a reserved name', () => {
        expect(ideas('paypal', 'Ann Lee', 50).join()).not.toContain('paypal');
    });

    it('do not spell something rude by accident', () => {
        expect(ideas('', 'Sam Hitchens', 50)).not.toContain('s.hitchens');
    });

    it('are words when the name has no Latin letters, and differ between people', () => {
        expect(ideas('', '李明', 3).join(' ')).toMatch(/^([a-z]+\.[a-z]+ ?){3}$/);
        expect(ideas('', '', 3, 1)).not.toEqual(ideas('', '', 3, 2));
    });

    it('never run out, never repeat, add no digits, and are all allowed', () => {
        const text = fc.oneof(fc.string({ maxLength: 50 }), fc.string({ unit: 'grapheme' }), fc.lorem({ maxCount: 6 }));
        fc.assert(
            fc.property(text, text, fc.nat(), (typed, name, seed) => {
                const found = ideas(typed, name, 60, seed);
                expect(new Set(found.map(foldLocalPart)).size).toBe(60);
                expect(found.filter((idea) => findAddressProblem(idea, 'mail.test'))).toEqual([]);
                expect(found.slice(1).join()).not.toMatch(/\d/);
            }),
            { seed: 3, numRuns: 150 },
        );
    });
});
