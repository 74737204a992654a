/** Finds times of day and ranges of them in a line. */
import { DATE_WORDS, type DateWords } from '../languages/date-words';
import { LANGUAGES } from '../languages/language';
import { fold, type Span, spanOf, wordsPattern } from '../languages/words';
import type { DateContext } from './date-context';
import { datePatternsOf } from './date-patterns';

export interface FoundTime extends Span {
    /** On the 24-hour clock: `07:25`. */
    time: string;
}

export interface FoundTimeRange extends Span {
    first: string;
    last: string;
}

const anyLanguage = (list: keyof DateWords): string =>
    wordsPattern(LANGUAGES.flatMap((each) => DATE_WORDS[each][list]));

const CLOCK = String.raw`(?<hour>\d\d?)(?:(?<mark>[:.hu]| h )(?<minute>[0-5]\d)(?::[0-5]\d)?)?(?!\d|[.,/]\d)`;
const SUFFIX = String.raw`(?: ?(?<half>[ap])(?:\.? ?m\b\.?|(?<=\d[ap])\b)| ?(?<unit>${anyLanguage('afterTime')}|h\b))?`;
const TIME = new RegExp(
    String.raw`(?<![\d+$£€]|\d[.,:]|[a-su-z]|[a-z]t)${CLOCK}${SUFFIX}|\b(?:12 )?(?:noon|midday)\b`,
    'g',
);
const TIME_WORD_BEFORE = new RegExp(`(?<![a-z])${anyLanguage('beforeTime')} ?$`);
const OFFSET_BEFORE = /(?:utc|gmt) ?-$|:\d\d:\d\d-$/;
const MINUTES_AFTER = /^ ?(?:\d\d? ?)?(?:m|mn|mins?|minut[a-z]+)\b/;
const BARE_TIME_BEFORE = /(?<![\d:.,/])(\d\d?)(?:[:.]([0-5]\d))?(\D{1,8})$/;
const NEIGHBOURHOOD = 14;

const clock = (hour: number, minute = '00'): string => `${String(hour).padStart(2, '0')}:${minute}`;
const textBefore = (text: string, start: number): string => text.slice(Math.max(0, start - NEIGHBOURHOOD), start);

function readTime(match: RegExpExecArray, { language }: DateContext): string | undefined {
    const { hour: digits, mark, minute, half, unit } = match.groups ?? {};
    if (digits === undefined) return '12:00';
    const hour = Number(digits);
    if (hour > 23 || !(mark ?? half ?? unit)) return undefined;
    // The German "am" means "on".
    if (half && !(language === 'de' && half === 'a')) {
        if (!minute && !match[0].includes('m')) return undefined; // A seat, such as 12A.
        return clock(hour > 12 ? hour : (hour % 12) + (half === 'p' ? 12 : 0), minute);
    }

    const before = textBefore(match.input, match.index);
    const { end } = spanOf(match);
    if (OFFSET_BEFORE.test(before)) return undefined;
    if (mark === ':') return clock(hour, minute);
    if (MINUTES_AFTER.test(match.input.slice(end, end + NEIGHBOURHOOD))) return undefined;
    if (mark === '.') return unit || TIME_WORD_BEFORE.test(before) ? clock(hour, minute) : undefined;
    // Elsewhere "2h15" and "2 hrs" are lengths of time.
    const writesHours = language === 'fr' || language === 'pt';
    if (mark) return writesHours || digits.length === 2 ? clock(hour, minute) : undefined;
    const isClock = unit === 'h' ? writesHours : unit === 'uhr' || unit === "o'clock" || TIME_WORD_BEFORE.test(before);
    return unit && isClock ? clock(hour) : undefined;
}

/** 07:25, 7:25 pm, 7pm, 07h25, 7.25 Uhr, noon. */
export function findTimes(text: string, context: DateContext): FoundTime[] {
    return [...fold(text).matchAll(TIME)].flatMap((match) => {
        const time = readTime(match, context);
        return time ? [{ time, ...spanOf(match) }] : [];
    });
}

/** In "2 - 4 pm" the first time takes its half of the day from the last. */
function inSameHalf(first: string, last: string): string {
    const hour = Number(first.slice(0, 2));
    const afternoon = clock(hour + 12, first.slice(3));
    return hour < 12 && afternoon < last ? afternoon : first;
}

/** "10:00 - 12:00", "between 2 and 4 pm", "8-12 Uhr". */
export function findTimeRanges(text: string, context: DateContext): FoundTimeRange[] {
    const { rangeJoint } = datePatternsOf(context.language);
    const times = findTimes(text, context);
    const folded = fold(text);
    return times.flatMap(({ start, end, time: last }, index) => {
        const bare = BARE_TIME_BEFORE.exec(textBefore(folded, start));
        const previous = times[index - 1];
        if (bare && Number(bare[1]) < 24 && rangeJoint.test(bare[3] ?? '')) {
            const first = clock(Number(bare[1]), bare[2]);
            const isAfternoon = folded.slice(start, end).includes('p');
            return [{ start: start - bare[0].length, end, first: isAfternoon ? inSameHalf(first, last) : first, last }];
        }
        if (!previous || !rangeJoint.test(folded.slice(previous.end, start))) return [];
        return [{ start: previous.start, end, first: previous.time, last }];
    });
}
