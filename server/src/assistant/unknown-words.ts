/** A word that the dictionary lacks is not always a mistake. */
import { changedRange, type Correction } from '@pfmail/common/assistant';

/** Common in English, and no word in its neighbours. */
const ENGLISH_WORD = /\b(I|[Tt]he|[Aa]nd|[Yy]our?|[Ww]ith|[Tt]h(at|is|anks?)|[Ii]t|[Aa]re|[Pp]lease)\b/;
const FOREIGN = { unknownWords: 3, share: 0.3 };
const ENDS_A_SENTENCE = /(^|[.!?\n])\s*$/;
const MAX_SLIP_LETTERS = 2;

export function isAnotherLanguage(line: string, unknownWords: number): boolean {
    const words = line.match(/\S+/g)?.length ?? 0;
    return unknownWords >= FOREIGN.unknownWords && unknownWords >= FOREIGN.share * words && !ENGLISH_WORD.test(line);
}

/** A capital marks a name, except that a sentence may open with a slip of the fingers. An accent marks a borrowed word. */
export function isLikelyName(text: string, { range, original, replacement }: Correction): boolean {
    if (/[^a-z'’]/.test(original.slice(1))) return true;
    if (/^[a-z]/.test(original)) return false;
    const opensSentence = ENDS_A_SENTENCE.test(text.slice(Math.max(0, range.start - 4), range.start));
    const goesOn = /^ [a-z]/.test(text.slice(range.end, range.end + 2));
    return !(opensSentence && goesOn && lettersOf(original) === lettersOf(replacement));
}

/** The same for words that differ only by swapped or doubled letters, or an apostrophe. */
function lettersOf(word: string): string {
    return [...new Set(word.toLowerCase().match(/[a-z]/g))].sort().join('');
}

/** Whether a writer who meant one word might have typed the other: they differ in one small place, or only in order. */
export function isSlipFor(typed: string, meant: string): boolean {
    const { start, end } = changedRange(typed, meant);
    const differing = end - start + Math.max(0, meant.length - typed.length);
    return differing <= MAX_SLIP_LETTERS || lettersOf(typed) === lettersOf(meant);
}
