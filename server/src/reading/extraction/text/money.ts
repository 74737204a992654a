/** Reads amounts of money exactly, as decimal text. */

export interface Money {
    /** Unsigned, with a point, and as many places as were written. */
    amount: string;
    /** A sign or an ISO 4217 code, as written. */
    unit?: string;
    isNegative: boolean;
    index: number;
    end: number;
}

const CODES =
    'EUR USD GBP CHF CAD AUD NZD JPY CNY HKD SGD INR PLN CZK HUF RON BGN SEK NOK DKK ISK TRY UAH BRL MXN ARS CLP COP ' +
    'PEN ZAR AED SAR ILS KRW THB MYR IDR PHP VND TWD NGN KES EGP MAD XOF KWD BHD TND';

const SIGNS: Record<string, string> = {
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    eur: 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₪': 'ILS',
    '₴': 'UAH',
    '₱': 'PHP',
    '₦': 'NGN',
    '฿': 'THB',
    '₫': 'VND',
    円: 'JPY',
    zł: 'PLN',
    kč: 'CZK',
    r$: 'BRL',
    us$: 'USD',
    $us: 'USD',
    c$: 'CAD',
    ca$: 'CAD',
    a$: 'AUD',
    au$: 'AUD',
    nz$: 'NZD',
    hk$: 'HKD',
    s$: 'SGD',
    mx$: 'MXN',
    nt$: 'TWD',
};

/** Signs that several currencies share: by the sender's country, and what they mean elsewhere. */
const SHARED_SIGNS: Record<string, { byCountry: Record<string, string>; otherwise?: string }> = {
    $: {
        byCountry: {
            ...{ us: 'USD', ca: 'CAD', au: 'AUD', nz: 'NZD', sg: 'SGD', hk: 'HKD' },
            ...{ mx: 'MXN', ar: 'ARS', cl: 'CLP', tw: 'TWD', 'com.co': 'COP' },
        },
        otherwise: 'USD',
    },
    '¥': { byCountry: { jp: 'JPY', cn: 'CNY' }, otherwise: 'JPY' },
    kr: { byCountry: { se: 'SEK', no: 'NOK', dk: 'DKK', is: 'ISK' } },
    rs: { byCountry: { pk: 'PKR', lk: 'LKR', np: 'NPR' }, otherwise: 'INR' },
};

/** Tax numbers that only one country's businesses print. */
const COUNTRY_MARKS = { au: /\bABN:? ?\d\d ?\d{3}/, ca: /\b(?:GST\/HST|HST|QST|TVQ)\b/ };

const CODE = CODES.replaceAll(' ', '|');
const UNIT = `(?<![A-Za-z])(?:${CODE}|(?:US|CA|AU|NZ|HK|MX|NT|[RCAS])\\$|\\$US|[Ee]uros?|Eur|EURO|z[łl]|Kč|[Kk]r\\.?|Rs\\.?)(?![A-Za-z])|[€£$¥￥₹₩₺₪₴₱₦฿₫円]`;
const GROUPED = String.raw`\d{1,3}(?:(?:,\d\d){0,3},\d{3}){1,3}(?:\.\d{1,3})?|\d{1,3}(?:\.\d{3}){1,3}(?:,\d\d?)?|\d{1,3}(?:[ ']\d{3}){1,3}(?:[.,]\d\d?)?`;
const NUMBER = String.raw`(?<![\d.,/]\d|\d[.,/:]|\d)(?:${GROUPED}|\d{1,9}(?:[.,]\d\d?)?)(?![.,/:]?\d)`;
const MINUS = '[-−–]';
const MONEY = new RegExp(
    `(?<minus>${MINUS}|\\()?(?:(?<lead>${UNIT}) ?(?:\\$ ?)?(?<innerMinus>${MINUS} ?)?)?(?<number>${NUMBER})` +
        `(?:[.,]${MINUS}{1,2})?(?:(?<credit>-(?!\\S)| ?CR\\b)| ?(?<trail>${UNIT})(?! ?\\d+[.,]\\d))?`,
    'g',
);
const NOT_AN_AMOUNT = /^(?: ?(?:%|[mb]illion|bn\b|kWh|kg\b|GB\b)|[kKmM]\b)/;
const ANY_UNIT = new RegExp(UNIT, 'g');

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
        const { minus, lead, innerMinus, number = '', credit, trail } = match.groups ?? {};
        const end = match.index + match[0].length;
        const unit = trail && (!lead || trail.length === 3) ? trail : lead;
        if ((!unit && !/[.,]\d\d$/.test(number)) || NOT_AN_AMOUNT.test(text.slice(end, end + 9))) continue;
        // Accountants bracket a negative amount that stands alone; prose brackets any amount.
        const hasMinus = minus === '(' ? match.index === 0 && text.slice(end) === ')' : minus !== undefined;
        const isNegative = hasMinus || innerMinus !== undefined || credit !== undefined;
        found.push({ amount: decimalOf(number), unit, isNegative, index: match.index, end });
    }
    return found;
}

export function findUnits(text: string): string[] {
    return text.match(ANY_UNIT) ?? [];
}

export function withoutUnits(text: string): string {
    return text.replace(ANY_UNIT, '');
}

/** The ISO 4217 code of a unit. A shared sign is settled by a code in the text, then by the sender's country. */
export function currencyOf(unit: string, text: string, senderAddress: string): string | undefined {
    const sign = unit.toLowerCase().replace('.', '').replace('￥', '¥').replace('zl', 'zł');
    if (Object.hasOwn(SIGNS, sign)) return SIGNS[sign];
    const shared = Object.hasOwn(SHARED_SIGNS, sign) ? SHARED_SIGNS[sign] : undefined;
    if (!shared) return /^[a-z]{3}$/.test(sign) ? sign.toUpperCase() : undefined;

    const countries = Object.entries(shared.byCountry);
    const written = new Set(findUnits(text).map((other) => SIGNS[other.toLowerCase()] ?? other));
    const named = countries.filter(([, code]) => written.has(code));
    if (named.length === 1) return named[0]?.[1];
    const marked = Object.entries(COUNTRY_MARKS).find(([, mark]) => mark.test(text))?.[0];
    const home = countries.find(([country]) => senderAddress.endsWith(`.${country}`) || country === marked);
    return home?.[1] ?? shared.otherwise;
}

/** The amount with its currency's usual places. Digits that were written beyond them are kept. */
export function withUsualPlaces(amount: string, currency: string | undefined): string {
    const format = currency && new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
    const places = format ? (format.maximumFractionDigits ?? 2) : 2;
    const [whole = '', written = ''] = amount.split('.');
    const fraction = written.replace(/0+$/, '').padEnd(places, '0');
    return fraction ? `${whole}.${fraction}` : whole;
}

/** For comparing only: amounts are never computed as floats. */
export function isZero(amount: string): boolean {
    return !/[1-9]/.test(amount);
}
