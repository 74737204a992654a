/** Finds the words of a list in text, without regard to case or accents. */

export interface Span {
    start: number;
    end: number;
}

export interface WordMatcher {
    /** One of the words stands somewhere in the text. */
    test(text: string): boolean;
    /** The first place where one stands; the longest word wins. */
    find(text: string): Span | undefined;
    findAll(text: string): Span[];
    /** The text is one of the words and nothing else, but for punctuation around it. */
    isExactly(text: string): boolean;
}

const NOT_ASCII = /[\u0080-\uffff]/g;
const PLAIN_FORMS: Record<string, string> = { ł: 'l', ø: 'o', '’': "'", '–': '-', '—': '-', '‑': '-', '−': '-' };
const foldedCharacters = new Map(Object.entries(PLAIN_FORMS));

function foldCharacter(character: string): string {
    let folded = foldedCharacters.get(character);
    if (folded === undefined) {
        const lower = character.toLowerCase();
        folded = PLAIN_FORMS[lower] ?? lower.normalize('NFD').charAt(0);
        foldedCharacters.set(character, folded);
    }
    return folded;
}

let lastFold = { text: '', folded: '' };

/** Lower case, with no accents and plain dashes. The length is kept, so positions carry over to the original. */
export function fold(text: string): string {
    // One line is usually put to several matchers in a row.
    if (text === lastFold.text) return lastFold.folded;
    const isAscii = Buffer.byteLength(text) === text.length;
    lastFold = { text, folded: (isAscii ? text : text.replace(NOT_ASCII, foldCharacter)).toLowerCase() };
    return lastFold.folded;
}

const patternOf = (letters: string): string =>
    letters.replace(/[.+?^${}()|[\]\\]/g, '\\$&').replaceAll('*', '[a-zß]{0,20}');
const endAfter = (letters: string): string => (/[a-zß*]$/.test(letters) ? '(?![a-zß])' : '');

/** Each letter of the words' beginnings is tried once, however many words share it. Longer words come first. */
function branchesOf(endings: string[], last: string): string {
    const [only] = endings;
    if (only !== undefined && endings.length === 1) return patternOf(only) + endAfter(last + only);
    const byLetter = new Map<string, string[]>();
    for (const ending of endings.filter(Boolean)) {
        const letter = ending.charAt(0);
        const rests = byLetter.get(letter) ?? [];
        byLetter.set(letter, rests);
        rests.push(ending.slice(1));
    }
    const branches = [...byLetter].map(([letter, rests]) => patternOf(letter) + branchesOf(rests, letter));
    if (endings.includes('')) branches.push(endAfter(last));
    return branches.length === 1 ? branches.join('') : `(?:${branches.join('|')})`;
}

/** The words as one alternation, for a larger expression that runs on folded text. A `*` stands for any letters. */
export function wordsPattern(words: readonly string[]): string {
    const longestFirst = [...new Set(words.map(fold))].sort((a, b) => b.length - a.length);
    return words.length > 0 ? `(?:${branchesOf(longestFirst, '')})` : '(?!)';
}

/** Matches whole words and phrases. A `*` stands for any letters, so `rechnung*` also finds "Rechnungsbetrag". */
export function wordMatcher(words: readonly string[]): WordMatcher {
    let compiled: { anywhere: RegExp; whole: RegExp } | undefined;
    // There are hundreds of lists, and most messages need few of them.
    const patterns = (): { anywhere: RegExp; whole: RegExp } => {
        if (compiled) return compiled;
        const pattern = `(?<![a-z])${wordsPattern(words)}`;
        const whole = new RegExp(`^[^a-z0-9]{0,4}${pattern}[^a-z0-9]{0,4}$`);
        return (compiled = { anywhere: new RegExp(pattern, 'g'), whole });
    };
    const findFrom = (text: string, from: number): Span | undefined => {
        const { anywhere } = patterns();
        anywhere.lastIndex = from;
        const match = anywhere.exec(fold(text));
        return match ? spanOf(match) : undefined;
    };
    return {
        test: (text) => fold(text).search(patterns().anywhere) >= 0,
        find: (text) => findFrom(text, 0),
        findAll(text) {
            const spans: Span[] = [];
            for (let span = findFrom(text, 0); span; span = findFrom(text, Math.max(span.end, span.start + 1)))
                spans.push(span);
            return spans;
        },
        isExactly: (text) => patterns().whole.test(fold(text)),
    };
}

export function spanOf(match: RegExpExecArray): Span {
    return { start: match.index, end: match.index + match[0].length };
}

function withEachChoice(phrase: string): string[] {
    const [choices, inside = ''] = /\{([^{}]*)\}/.exec(phrase) ?? [];
    return choices ? inside.split('|').flatMap((choice) => withEachChoice(phrase.replace(choices, choice))) : [phrase];
}

/**
 * Turns `'due date, pay by'` into its phrases, so that a long list reads as a paragraph.
 * Braces hold choices: `pay {by|before}` is two phrases, and so is `{total|} due`.
 */
export function phrases(list: string): string[] {
    return list
        .split(',')
        .flatMap(withEachChoice)
        .map((phrase) => phrase.trim().replace(/\s+/g, ' '));
}
