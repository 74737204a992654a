/** Reads amounts of money exactly, as decimal text. */
import type { Span } from '../languages/words';
import { UNIT } from './currencies';

export interface Money extends Span {
    /** Unsigned, with a point, and as many places as were written. */
    amount: string;
    /** A sign or an ISO 4217 code, as written. */
    unit?: string;
    isNegative: boolean;
}

/** 1,234.56 and the Indian 1,23,456.00; 1.234,56; 1 234,56 and the Swiss 1'234.56. */
const GROUPED = [
    String.raw`\d{1,3}(?:(?:,\d\d){0,3},\d{3}){1,3}(?:\.\d{1,3})?`,
    String.raw`\d{1,3}(?:\.\d{3}){1,3}(?:,\d\d?)?`,
    String.raw`\d{1,3}(?:[ ']\d{3}){1,3}(?:[.,]\d\d?)?`,
].join('|');
/** Never a piece of a longer run of digits, such as a date. */
const NUMBER = String.raw`(?<!\d[.,/:]?)(?:${GROUPED}|\d{1,9}(?:[.,]\d\d?)?)(?![.,/:]?\d)`;
const MINUS = '[-−–]';
const MONEY = new RegExp(
    `(?<minus>${MINUS}|\\()?(?:(?<lead>${UNIT}) ?(?:\\$ ?)?(?<innerMinus>${MINUS} ?)?)?(?<number>${NUMBER})` +
        `(?:[.,]${MINUS}{1,2})?(?:€(?<cents>\\d\\d)\\b|(?<credit>-(?!\\S)| ?CR\\b)| ?(?<trail>${UNIT})(?!\\d| \\d+[.,]\\d))?`,
    'g',
);
const NOT_AN_AMOUNT = /^(?: ?(?:%|[mb]illion|bn\b|kWh|kg\b|GB\b)|[kKmM]\b)/;

/** A last mark with one or two digits after it is the decimal mark; three digits are a group. */
function decimalOf(number: string): string {
    const [, whole = number, fraction] = /^(.*)[.,](\d\d?)$/.exec(number) ?? /^(.*,.*)\.(\d{3})$/.exec(number) ?? [];
    const digits = whole.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
    return fraction ? `${digits}.${fraction}` : digits;
}

/** Numbers with a currency beside them, and bare numbers with two decimals. */
export function findMoney(text: string): Money[] {
    const found: Money[] = [];
    for (const match of text.matchAll(MONEY)) {
        const { minus, lead, innerMinus, number = '', cents, credit, trail } = match.groups ?? {};
        const end = match.index + match[0].length;
        // The French also write 35€99.
        const unit = cents ? '€' : trail && (!lead || trail.length === 3) ? trail : lead;
        if ((!unit && !/[.,]\d\d$/.test(number)) || NOT_AN_AMOUNT.test(text.slice(end, end + 9))) continue;
        // Accountants bracket a negative amount that stands alone; prose brackets any amount.
        const isBracketed = text.slice(0, match.index).replace(/.*: $/, '') === '' && text.slice(end) === ')';
        const hasMinus =
            minus === '(' ? isBracketed : minus !== undefined && !/\p{L}$/u.test(text.charAt(match.index - 1));
        const isNegative = hasMinus || innerMinus !== undefined || credit !== undefined;
        found.push({
            amount: decimalOf(cents ? `${number},${cents}` : number),
            unit,
            isNegative,
            start: match.index,
            end,
        });
    }
    return found;
}

export function isZero(amount: string): boolean {
    return !/[1-9]/.test(amount);
}
