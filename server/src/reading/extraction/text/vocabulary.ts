import type { Language } from '../languages/language';
import { type WordMatcher, wordMatcher } from '../languages/words';

export type Vocabulary<Words> = Record<keyof Words, WordMatcher>;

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

/** Some lists of every language as one matcher, for a first look before the language is known. */
export function hintsIn<Name extends string>(
    table: Record<Language, Record<Name, string[]>>,
    names: Name[],
): WordMatcher {
    const words = Object.values(table).flatMap((lists) => names.flatMap((name) => lists[name]));
    // "Due" alone is too common to tell anything.
    return wordMatcher(words.filter((word) => word !== 'due'));
}
