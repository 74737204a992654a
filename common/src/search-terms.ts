/** How text becomes search terms. The server's index and the app's offline search both use it, so they agree. */
import { withoutExcessMarks } from './combining-marks';

/** A word of at least this many letters also finds the longer words that it starts. */
const PREFIX_LENGTH = 3;

/** A term that is not a word of the text starts with a sign, which no word does. */
export const SENDER_SIGN = '@';
export const HAS_ATTACHMENT = '+attachment';
export const labelTerm = (labelId: string): string => `#${labelId}`;

const MAX_WORD_LENGTH = 32;
const MAX_TEXT_LENGTH = 1_000_000;
const MAX_TERMS = 20_000;
/** Writing without spaces is indexed by the run of this many characters that starts at each of its characters. */
const RUN_LENGTH = 3;

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han, and Hangul, whose particles are joined to their words. */
const UNSPACED =
    '\\u0e00-\\u0fff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}';
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
const SCRIPT_RUN = new RegExp(`[${UNSPACED}]+|[^${UNSPACED}]+`, 'gu');

/** A link's host is kept. The rest is mostly tracking codes, which nobody searches for. */
const LINK = /https?:\/\/([\w.-]*)[!-~]*/g;
/** A quick first cut, at ASCII's spaces and punctuation. */
const CHUNK = /[a-z\d\u00aa-\uffff]+/g;
const PLAIN_WORD = /^[a-z\d]+$/;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Accents, Hebrew and Arabic vowel points, and characters that do not show. */
const IGNORED =
    /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u0655]|[\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f\u2060\ufeff]/g;

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ı: 'i',
    þ: 'th',
    ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** A message's distinct terms, each with a space on both sides. One string is cheap to pass on, seal and scan. */
export type Terms = string;

export function foldText(text: string): string {
    const folded = withoutExcessMarks(text)
        .replace(/[™℠]/g, ' ')
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED, '')
        .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
    // Taking out what does not show can join short runs of marks into a long one.
    return withoutExcessMarks(folded).normalize('NFC');
}

function* wordsOf(text: string): Generator<string> {
    const lower = text.slice(0, MAX_TEXT_LENGTH).toLowerCase().replace(LINK, ' $1 ');
    for (const chunk of new Set(lower.match(CHUNK))) {
        if (PLAIN_WORD.test(chunk)) yield chunk;
        else for (const word of foldText(chunk).match(WORD) ?? []) yield* word.match(SCRIPT_RUN) ?? [];
    }
}

function isUnspaced(word: string): boolean {
    return STARTS_UNSPACED.test(word);
}

function shortened(word: string): string {
    return word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word;
}

function runsOf(word: string): string[] {
    const characters = [...word];
    return characters.map((_, at) => characters.slice(at, at + RUN_LENGTH).join(''));
}

function addTerms(terms: Set<string>, text: string, sign = ''): void {
    for (const word of wordsOf(text)) {
        for (const term of isUnspaced(word) ? runsOf(word) : [shortened(word)]) {
            if (terms.size >= MAX_TERMS) return;
            terms.add(sign + term);
        }
    }
}

/** `sender` is a name and address. Past the limits, the last of the `texts` lose their words first. */
export function termsOf(texts: string[], sender = ''): Terms {
    const terms = new Set<string>();
    addTerms(terms, sender, SENDER_SIGN);
    for (const text of [sender, ...texts]) addTerms(terms, text);
    return ` ${[...terms].join(' ')} `;
}

/** One thing that a message must have, to be found. */
export interface Wanted {
    term: string;
    isPrefix: boolean;
}

export function wantedIn(text: string, sign = ''): Wanted[] {
    return [...wordsOf(text)].flatMap((word) => {
        if (!isUnspaced(word)) return { term: sign + shortened(word), isPrefix: word.length >= PREFIX_LENGTH };
        // Its last runs are cut short, and lie within the last whole one.
        const runs = runsOf(word).filter((run, at) => at === 0 || [...run].length === RUN_LENGTH);
        return runs.map((run) => ({ term: sign + run, isPrefix: true }));
    });
}

/** The start that a wanted term shares with every term that it finds. */
export function stemOf(term: string): string {
    const sign = term.startsWith(SENDER_SIGN) ? SENDER_SIGN : '';
    const word = term.slice(sign.length);
    return sign + (STARTS_UNSPACED.exec(word)?.[0] ?? word.slice(0, PREFIX_LENGTH));
}
