/** The ways of writing a day, as expressions over folded text, built from a language's words. */
import { DATE_WORDS, type DateWords } from '../languages/date-words';
import { LANGUAGES, type Language } from '../languages/language';
import { fold, wordsPattern } from '../languages/words';

export interface DatePatterns {
    /** Spelling to index: January, Monday and today are 0. */
    months: Map<string, number>;
    weekdays: Map<string, number>;
    nearDays: Map<string, number>;
    /** Other languages' months, which count only in full or before a year: "2 out of 3" is not October. */
    foreignMonths: Map<string, number>;
    date: RegExp;
    relativeDay: RegExp;
    /** These match the end of the text before a date. */
    weekdayBefore: RegExp;
    leadBefore: RegExp;
    followingBefore: RegExp;
    /** Matches all of the text between the ends of a range. */
    rangeJoint: RegExp;
    /** The "3 -" of "3 - 5 March", and the "- 5, 2027" of "March 3 - 5, 2027". */
    rangeOpening: RegExp;
    rangeClosing: RegExp;
}

function indexSpellings(languages: readonly Language[], list: keyof DateWords): Map<string, number> {
    const entries = languages.flatMap((language) => [...DATE_WORDS[language][list].entries()]);
    return new Map(entries.flatMap(([index, entry]) => entry.split('|').map((word) => [fold(word), index] as const)));
}

const ORDINAL = String.raw`(?:st|nd|rd|th|er|[º°.])?`;
const NOT_A_TIME = String.raw`(?!\d|[:.h]\d| ?[ap]\.?m\b)`;
const FULL_YEAR = String.raw`(?:19|20)\d\d(?!\d|:\d)`;

function compile(language: Language): DatePatterns {
    const spoken: Language[] = ['en', language];
    const foreignMonths = indexSpellings(LANGUAGES, 'months');
    const weekdays = indexSpellings(spoken, 'weekdays');
    const nearDays = indexSpellings(spoken, 'nearDays');
    const month = wordsPattern([...foreignMonths.keys()]);
    const weekday = wordsPattern([...weekdays.keys()]);
    const spokenWords = (list: keyof DateWords): string =>
        wordsPattern(spoken.flatMap((each) => DATE_WORDS[each][list]));
    const until = String.raw`(?: ?[-→>] ?| ${spokenWords('until')} )`;

    const iso = String.raw`(?<isoYear>20\d\d)(?<isoMark>[-/.])(?<isoMonth>\d\d?)\k<isoMark>(?<isoDay>\d\d?)(?!\d)`;
    const dayFirst =
        String.raw`(?<day>\d\d?)${ORDINAL}(?: of | de |[ /-])?(?<month>${month})` +
        String.raw`(?:\.?(?<gap>,? del? |, ?| ?'|[ /-]|)(?<year>${FULL_YEAR}|\d\d${NOT_A_TIME}))?`;
    // In "mar 15 giu", "mar" is Tuesday.
    const notAWeekday = String.raw`(?!mar\.? \d\d?(?: de)? ${month}(?! \d\d?\b(?!:)))`;
    const monthFirst =
        String.raw`${notAWeekday}(?<leadingMonth>${month})\.?[ -]?(?<laterDay>\d\d?)(?:st|nd|rd|th)?${NOT_A_TIME}` +
        String.raw`(?:(?:, ?|[ -])(?<laterYear>${FULL_YEAR}))?`;
    const numeric =
        String.raw`(?<!\d[/.])(?<first>\d\d?)(?<mark>[/-]|\. ?)(?<second>\d\d?)` +
        String.raw`(?:\k<mark>(?<numericYear>${FULL_YEAR}|\d\d(?![\d:]))|(?<closingDot>\.))?(?![\d/]|[.,:]\d)`;

    return {
        months: indexSpellings(spoken, 'months'),
        weekdays,
        nearDays,
        foreignMonths,
        date: new RegExp(String.raw`(?<![a-z\d]|\d:)(?:${iso}|${dayFirst}|${monthFirst}|${numeric})`, 'g'),
        relativeDay: new RegExp(
            String.raw`(?<![a-z])(?:(?<notDay>${spokenWords('notDays')})|${wordsPattern([...nearDays.keys()])}|${weekday})`,
            'g',
        ),
        weekdayBefore: new RegExp(String.raw`(?<![a-z])(${weekday})\.?,? ?(?:the |den |le |dia |- )?$`),
        leadBefore: new RegExp(`(?<![a-z])${spokenWords('beforeDay')}:? $`),
        followingBefore: new RegExp(`(?<![a-z])${spokenWords('following')} $`),
        rangeJoint: new RegExp(`^\\.?${until}$`),
        rangeOpening: new RegExp(String.raw`(?<![\d:.,/a-z])(?:${weekday}\.?,? )?(\d\d?)${ORDINAL}${until}$`),
        rangeClosing: new RegExp(String.raw`^${until}(\d\d?)(?:st|nd|rd|th)?${NOT_A_TIME}(?:,? (${FULL_YEAR}))?`),
    };
}

const compiled: Partial<Record<Language, DatePatterns>> = {};

export function datePatternsOf(language: Language): DatePatterns {
    return (compiled[language] ??= compile(language));
}
