/** Ideas for an address that a person would be glad to say aloud. Which of them are free is for the server to say. */
import { isReserved } from './address-reserved';
import { findAddressProblem, nearestSpelling } from './address-rules';
import { foldLocalPart } from './addresses';

export interface AddressWish {
    /** What is in the address field, allowed or not. */
    typed: string;
    /** The person's name, in any script; empty if unknown. */
    name: string;
    mailDomain: string;
    /** Varies the made-up ideas from person to person, and keeps them steady for one. */
    seed: number;
}

const TITLES = new Set(['mr', 'mrs', 'ms', 'mx', 'miss', 'dr', 'prof', 'sir', 'jr', 'sr', 'ii', 'iii', 'phd']);

/** Easy to spell from hearing them. Both counts are prime, so all pairs come up. */
const QUALITIES = `amber bold breezy bright calm clever coral cosmic early gentle golden happy hazel jolly kind lively
    lucky lunar mellow merry misty nimble noble quiet silver snowy sunny swift velvet`.split(/\s+/);
const THINGS = `acorn aspen brook cedar clover comet falcon fern finch forest garden grove heron island lark lily maple
    meadow ocean olive orchard otter panda pebble pine river robin sparrow spruce valley willow`.split(/\s+/);

/** What an initial and a surname can spell by accident, as in s.hitchens. */
const ACCIDENTS = /^(anal|anus|arse|cock|crap|cunt|fart|nazi|penis|piss|rape|shit|slut|twat|wank|whore)/;

/** How many made-up ideas of one form are tried before a longer form. */
const TRIES_A_FORM = 12;

function wordsOf(text: string): string[] {
    return nearestSpelling(text.replace(/\p{N}/gu, ' '))
        .split('.')
        .filter((word) => word !== '' && !TITLES.has(word));
}

function ideasFromName(words: string[]): string[] {
    const [first, ...others] = words;
    const last = others.at(-1);
    if (!first) return [];
    if (!last) return [first, `hello.${first}`, `${first}.here`, `its.${first}`, `write.to.${first}`, `dear.${first}`];

    const middleInitials = others.slice(0, -1).map((word) => word.charAt(0));
    const withInitial = `${first.charAt(0)}.${last}`;
    return [
        `${first}.${last}`,
        [first, ...middleInitials, last].join('.'),
        words.join('.'),
        `${last}.${first}`,
        ...(ACCIDENTS.test(foldLocalPart(withInitial)) ? [] : [withInitial]),
        `hello.${first}`,
        `${first}.${last.charAt(0)}`,
        `hello.${first}.${last}`,
        `${first}.${last}.mail`,
        `write.to.${first}`,
        `its.${first}.${last}`,
        `${first}.${last}.here`,
        `dear.${first}`,
    ];
}

/** Someone who types "ann" or "annlee" means their name. Someone who types "bookworm" wants that word. */
function personalIdeas(typedWords: string[], nameWords: string[]): string[] {
    const typed = foldLocalPart(typedWords.join(''));
    const fromName = ideasFromName(nameWords);
    if (typed.length < 2 || nameWords.includes(typed) || fromName.some((idea) => foldLocalPart(idea) === typed)) {
        return fromName;
    }
    const [first] = nameWords;
    const blends = first && typedWords.length === 1 && !typed.includes(first) ? [`${first}.${typedWords[0]}`] : [];
    return [...blends, ...ideasFromName(typedWords), ...fromName];
}

/** ann.maple, then ann.golden.maple, then ones that fit whatever the name: there are always more. */
function* madeUpIdeas(stem: string | undefined, seed: number): Generator<string> {
    // Long strides, so that neighbouring ideas do not start alike.
    const quality = (turn: number) => QUALITIES[(seed + turn * 11) % QUALITIES.length];
    const thing = (turn: number) => THINGS[(seed + turn * 7) % THINGS.length];
    const pairs = QUALITIES.length * THINGS.length;

    for (let turn = 0; turn < TRIES_A_FORM; turn++) {
        yield stem ? `${stem}.${thing(turn)}` : `${quality(turn)}.${thing(turn)}`;
    }
    for (let turn = 0; turn < pairs * THINGS.length; turn++) {
        if (stem && turn < pairs) yield `${stem}.${quality(turn)}.${thing(turn)}`;
        const second = thing(turn * 2 + Math.floor(turn / pairs));
        if (second !== thing(turn)) yield `${quality(turn)}.${second}.${thing(turn)}`;
    }
}

/** Allowed local parts, best first, no two of them the same address. It makes only as many as are asked for. */
export function* addressIdeas({ typed, name, mailDomain, seed }: AddressWish): Generator<string> {
    // A reserved name is not built upon: ann.paypal would be allowed, but is nothing to recommend.
    const respelled = isReserved(nearestSpelling(typed), mailDomain) ? '' : nearestSpelling(typed);
    const typedWords = wordsOf(respelled);
    const nameWords = wordsOf(name);
    const stem = [...typedWords, ...nameWords].find((word) => word.length > 1);

    const seen = new Set<string>();
    for (const ideas of [[respelled], personalIdeas(typedWords, nameWords), madeUpIdeas(stem, seed)]) {
        for (const idea of ideas) {
            const key = foldLocalPart(idea);
            if (seen.has(key) || findAddressProblem(idea, mailDomain)) continue;
            seen.add(key);
            yield idea;
        }
    }
}
