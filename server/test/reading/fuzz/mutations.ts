import fc from 'fast-check';

/** `FUZZ=100` makes each run a hundred times as long, from another seed. */
export function runs(count: number) {
    const factor = Number(process.env.FUZZ ?? 1);
    return { seed: 4 + factor, numRuns: count * factor };
}

/** What parsers of mail give a meaning to, and values at the edges of what they expect. */
const TROUBLE = [
    ...'<>"\'\\;:,.=()[]{}&%@/-+*?$^|\0\r\n\t \u202e\u0301\ud800İß£€',
    ...`0 00 -1 31 99 0000 9999 275761 1e999 99999999999999999999 24:00 31/02/2027 0000-00-00 2027-13-45 +99:99
        null [] {} true constructor __proto__ toString =?utf-8?b? </td> <tr> <!-- &#0; %zz`.split(/\s+/),
    '\r\n',
    '\n\n',
];

const WORD_OR_SIGN = /\p{L}+|\d+|[^]/gu;

/** Real input with a few of its words and signs dropped, swapped or repeated: near enough to reach deep into a parser. */
export function mutated(original: string, extras: string[] = []): fc.Arbitrary<string> {
    const tokens = original.match(WORD_OR_SIGN) ?? [''];
    const place = fc.noBias(fc.nat(tokens.length - 1));
    const edit = fc.record({
        at: place,
        dropped: fc.constantFrom(0, 1, 1, 1, 2, 9),
        added: fc.oneof(
            fc.constantFrom('', ...TROUBLE),
            fc.constantFrom('', ...extras),
            fc.tuple(place, fc.nat(12)).map(([from, count]) => tokens.slice(from, from + count).join('')),
        ),
    });
    return fc.array(edit, { maxLength: 8 }).map((edits) => {
        const changed = [...tokens];
        for (const { at, dropped, added } of edits) changed.splice(at, dropped, added);
        return changed.join('');
    });
}
