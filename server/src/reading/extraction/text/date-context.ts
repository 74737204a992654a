/** What a letter as a whole tells about how to read its dates. */
import type { Day } from '@pfmail/common/api';
import type { Letter } from '../documents/letter';
import { type Language, languageOf } from '../languages/language';

export interface DateContext {
    today: Day;
    language: Language;
    /** How 03/04/2027 is meant. Without it, such a date is read only when its own line settles it. */
    order?: 'day-first' | 'month-first';
    /** How far before `today` a date without a year may lie. Anything earlier is next year's. */
    lookBackDays: number;
}

const USUAL_LOOK_BACK_DAYS = 120;
const NUMERIC_DATE = /(?<![\d/-])(\d{1,2})([/-])(\d{1,2})\2(?:20)?\d\d(?![\d/])/g;
const US_STATE =
    'A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[AL]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HK]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[IVY]|WA(?! 6)';
/** Some states' codes are words too, and count only after a town's comma. */
const US_POSTAL_ADDRESS = new RegExp(String.raw`[A-Za-z](?:,? (?:${US_STATE})|, (?:DE|I[DN]|OR)),? \d{5}\b`);
const EUROPEAN_MONEY = /[£€]|\b(?:GBP|EUR|CHF)\b/;
/** Countries that put the month first or mix both ways, and country endings that are sold to anyone. */
const UNTELLING_COUNTRIES = new Set('ca ph cn jp kr tw io co me tv ai ly to fm cc'.split(' '));

function orderShownByDates(text: string): DateContext['order'] | 'mixed' {
    const orders = new Set<DateContext['order']>();
    for (const [, first, , second] of text.matchAll(NUMERIC_DATE)) {
        const [a, b] = [Number(first), Number(second)];
        if (a > 12 && a <= 31 && b <= 12) orders.add('day-first');
        if (b > 12 && b <= 31 && a <= 12) orders.add('month-first');
    }
    return orders.size > 1 ? 'mixed' : [...orders][0];
}

function orderOf(letter: Letter, language: Language): DateContext['order'] {
    const text = letter.sheets.flatMap((sheet) => sheet.rows.map((row) => row.text)).join('\n');
    const shown = orderShownByDates(text);
    if (shown) return shown === 'mixed' ? undefined : shown;
    if (language !== 'en') return 'day-first';

    const ending = letter.from.address.toLowerCase().split('.').at(-1) ?? '';
    if (ending === 'us') return 'month-first';
    if (ending.length === 2 && !UNTELLING_COUNTRIES.has(ending)) return 'day-first';

    const isAmerican = US_POSTAL_ADDRESS.test(text);
    if (isAmerican === EUROPEAN_MONEY.test(text)) return undefined;
    return isAmerican ? 'month-first' : 'day-first';
}

const contexts = new WeakMap<Letter, DateContext>();

/** Worked out once for a letter, however many readers ask. */
export function dateContextOf(letter: Letter): DateContext {
    let context = contexts.get(letter);
    if (!context) {
        const language = languageOf(letter);
        const order = orderOf(letter, language);
        context = { today: letter.writtenOn, language, order, lookBackDays: USUAL_LOOK_BACK_DAYS };
        contexts.set(letter, context);
    }
    return context;
}
