import fc from 'fast-check';
import { completionsOf, endsEntry, splitRecipients } from '@/features/compose/recipients';
import { withSignatureSwapped } from '@/features/compose/signature';
import type { Address } from '@pfmail/common/addresses';

const [IDA, BOB] = ['ida@voss.example', 'bob@ray.example'];

test.each([
    `${IDA},${BOB}`,
    ` ${IDA} ;\r\n${BOB}; `,
    `${IDA} ${BOB}`,
    `"Voss, Ida" <${IDA}>, Bob Ray <${BOB}>`,
    `Voss, Ida <${IDA}>; Ray, Bob J. <${BOB}>`,
    `Ida Voss <${IDA}> Ray, Bob <${BOB}>`,
    `"old@voss.example" <${IDA}>, '${BOB}' <${BOB}>`,
    `To: Ida Voss [mailto:${IDA}]\nCc: ${BOB} (Bob Ray)`,
    `Voss, Ida\t${IDA}\nRay, Bob\t${BOB}\n`,
    `"${IDA}","${BOB}"`,
    `Walkers: ${IDA} and \u202a${BOB}\u202c.`,
])('the pasted list %j gives both addresses', (list) => {
    expect([...new Set(splitRecipients(list))]).toEqual([IDA, BOB]);
});

test('an apostrophe or a plus stays in its address, and a slip is kept to be shown', () => {
    expect(splitRecipients("o'neil+bills@moss.example")).toEqual(["o'neil+bills@moss.example"]);
    expect(splitRecipients(`cyd.example, Bob <${BOB}>, cyd`)).toEqual(['cyd.example', BOB, 'cyd']);
});

test('typing ends an entry only after an address', () => {
    expect(endsEntry('Voss', 'Voss,')).toBe(false);
    expect(endsEntry('cyd, ida', 'cyd, ida@')).toBe(false);
    expect(endsEntry(IDA, `${IDA} `)).toBe(true);
    expect(endsEntry('', `${IDA}, ${BOB}`)).toBe(true);
});

test('completion matches the start of any word, and skips who is there already', () => {
    const people = [
        { email: IDA, name: 'Dr Ida Voss' },
        { email: BOB, name: '' },
    ];
    const offered = (typed: string, chosen: string[] = []) =>
        completionsOf(typed, people, chosen).map(({ email }) => email);
    expect([offered('Ida V'), offered('ray'), offered('bob@r'), offered('oss')]).toEqual([[IDA], [BOB], [BOB], []]);
    expect(offered('example', [IDA.toUpperCase()])).toEqual([BOB]);
});

test('a signature is swapped in place, goes above quoted mail, and is left alone once edited', () => {
    const [ann, shop, none] = ['Ann', 'A. $& Lee', ''].map((signature) => ({ signature }) as Address);
    const quote = '\n\nOn Monday, Ida wrote:\n> Well?';
    expect(withSignatureSwapped(`Yes\n\n-- \nAnn${quote}`, ann, shop!)).toBe(`Yes\n\n-- \nA. $& Lee${quote}`);
    expect(withSignatureSwapped(`Yes${quote}`, none, ann!)).toBe(`Yes\n\n-- \nAnn${quote}`);
    expect(withSignatureSwapped('Yes\n\n-- \nAnn', ann, none!)).toBe('Yes');
    expect(withSignatureSwapped('Yes\n\n-- \nAnnie', ann, shop!)).toBe('Yes\n\n-- \nAnnie');
});

test('whatever is pasted before an address on a line of its own, the address is kept and no entry holds a line break', () => {
    const piece = fc.oneof(fc.constantFrom(...'"<>(),;:@\'\t\r\n .', IDA), fc.string({ unit: 'binary', maxLength: 4 }));
    const property = fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
        const entries = splitRecipients(`${pieces.join('')}\n${BOB}`);
        expect(entries.at(-1)).toBe(BOB);
        expect(entries.join()).not.toMatch(/[\r\n]/);
    });
    fc.assert(property, { seed: 5, numRuns: 1000 });
});
