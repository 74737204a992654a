import type { Language } from '../languages/language';
import { type Span, type WordMatcher, wordMatcher } from '../languages/words';

export type Vocabulary<Words> = Record<keyof Words, WordMatcher>;

/** V8 does not optimise an expression of over 20,000 characters, which then runs ten times slower. */
const MAX_WORDS_IN_MATCHER = 600;

/** Gives a language's word lists as matchers, built when first asked for. English is mixed into any language's mail. */
export function vocabularies<Words extends Record<keyof Words, string[]>>(
    table: Record<Language, Words>,
): (language: Language) => Vocabulary<Words> {
    const built: Partial<Record<Language, Vocabulary<Words>>> = {};
    const names = Object.keys(table.en) as (keyof Words)[];
    return (language) =>
        (built[language] ??= Object.fromEntries(
            names.map((name) => [name, wordMatcher([...table[language][name], ...table.en[name]])]),
        ) as Vocabulary<Words>);
}

/** Of two that overlap, the earlier stays, or else the longer. */
function withoutOverlaps(spans: Span[]): Span[] {
    const kept: Span[] = [];
    for (const span of spans.sort((one, other) => one.start - other.start || other.end - one.end)) {
        if (span.start >= (kept.at(-1)?.end ?? 0)) kept.push(span);
    }
    return kept;
}

/** Some lists of every language as one matcher, for a first look before the language is known. */
export function hintsIn<Name extends string>(
    table: Record<Language, Record<Name, string[]>>,
    names: Name[],
): Pick<WordMatcher, 'test' | 'findAll'> {
    const words = Object.values(table).flatMap((lists) => names.flatMap((name) => lists[name]));
    // "Due" alone is too common to tell anything.
    const hints = words.filter((word) => word !== 'due').sort();
    const matchers: WordMatcher[] = [];
    while (hints.length > 0) matchers.push(wordMatcher(hints.splice(0, MAX_WORDS_IN_MATCHER)));
    return {
        test: (text) => matchers.some((matcher) => matcher.test(text)),
        findAll: (text) => withoutOverlaps(matchers.flatMap((matcher) => matcher.findAll(text))),
    };
}
