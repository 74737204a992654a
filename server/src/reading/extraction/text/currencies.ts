/** Tells which currency a sign or a code means. */
import { mostFrequent } from './most-frequent';

const CODES =
    'EUR USD GBP CHF CAD AUD NZD JPY CNY HKD SGD INR PLN CZK HUF RON BGN SEK NOK DKK ISK TRY UAH BRL MXN ARS CLP COP ' +
    'PEN ZAR AED SAR ILS KRW THB MYR IDR PHP VND TWD NGN KES EGP MAD XOF KWD BHD TND';

const SIGNS: Record<string, string> = {
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    eur: 'EUR',
    yen: 'JPY',
    ft: 'HUF',
    lei: 'RON',
    rm: 'MYR',
    fr: 'CHF',
    rp: 'IDR',
    r: 'ZAR',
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

/** Names of a dollar, taxes and postal addresses that only one country's businesses print. */
const COUNTRY_MARKS = {
    us: /\bU\.?S\.? [Dd]ollars/,
    au: /Australian [Dd]ollars|\bABN:? ?\d\d ?\d{3}|\bBPAY\b|\b(?:NSW|VIC|QLD|TAS) \d{4}\b/,
    nz: /New Zealand [Dd]ollars/,
    ca: /Canadian [Dd]ollars|\b(?:HST|QST|TVQ)\b|\b(?:ON|QC|BC|AB|MB|SK|NS|NB),?\s[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
    mx: /pesos mexicanos|\bCFDI\b|\bCLABE\b|\bM\.N\.|Ciudad de México|\bCDMX\b|S\.A\.(?:B\.)? de C\.V\./,
    ar: /pesos argentinos|\bCUIT\b/,
    cl: /pesos chilenos|\bRUT:? \d\d?\.\d{3}\.\d{3}-/,
    sg: /Singapore [Dd]ollars|\bPayNow\b|\bUEN\b/,
};

const CODE = CODES.replaceAll(' ', '|');
const DOLLAR = String.raw`(?:US|CA|AU|NZ|HK|MX|NT|[RCAS])\$|\$US`;
const WORD = String.raw`[Ee]uros?|[Ee]ur|usd|gbp|EUROS?|z[łl]|ZŁ|Kč|(?:[Kk]r|R[Ss])(?:\.|(?!\.))|[Yy]en|Ft|lei|RM|Fr\.(?= ?[\d']+\.(?:\d\d(?!\.)|[-–]))|Rp|dollars|R(?= ?\d[\d ,]{0,12}\.\d\d\b)`;
export const UNIT = `(?<![A-Za-z])(?:${CODE}|${DOLLAR}|${WORD})(?![A-Za-z])|[€£$¥￥₹₩₺₪₴₱₦฿₫円]`;
const ANY_UNIT = new RegExp(UNIT, 'g');

/** What a whole text tells about its money. */
export interface CurrencyClues {
    usualUnit?: string;
    codes: Set<string>;
    country?: string;
}

export function findUnits(text: string): string[] {
    return text.match(ANY_UNIT) ?? [];
}

export function withoutUnits(text: string): string {
    return text.replace(ANY_UNIT, '');
}

export function currencyCluesIn(text: string): CurrencyClues {
    const units = findUnits(text);
    return {
        usualUnit: mostFrequent(units) ?? units[0],
        codes: new Set(units.map((unit) => SIGNS[unit.toLowerCase()] ?? unit)),
        country: Object.entries(COUNTRY_MARKS).find(([, mark]) => mark.test(text))?.[0],
    };
}

/** The ISO 4217 code of a unit. A shared sign is settled by a code in the text, then by the sender's country. */
export function currencyOf(unit: string, senderAddress: string, clues?: CurrencyClues): string | undefined {
    const sign = unit.toLowerCase().replace('.', '').replace('￥', '¥').replace('zl', 'zł').replace('dollars', '$');
    if (Object.hasOwn(SIGNS, sign)) return SIGNS[sign];
    const shared = Object.hasOwn(SHARED_SIGNS, sign) ? SHARED_SIGNS[sign] : undefined;
    if (!shared) return /^[a-z]{3}$/.test(sign) ? sign.toUpperCase() : undefined;

    const countries = Object.entries(shared.byCountry);
    const named = countries.filter(([, code]) => clues?.codes.has(code));
    if (named.length === 1) return named[0]?.[1];
    const home =
        countries.find(([country]) => country === clues?.country) ??
        countries.find(([country]) => senderAddress.endsWith(`.${country}`));
    return home?.[1] ?? shared.otherwise;
}

const placesByCurrency = new Map<string, number>();

function placesOf(currency: string): number {
    if (!placesByCurrency.has(currency)) {
        const format = new Intl.NumberFormat('en', { style: 'currency', currency });
        placesByCurrency.set(currency, format.resolvedOptions().maximumFractionDigits ?? 2);
    }
    return placesByCurrency.get(currency) ?? 2;
}

/** The amount with its currency's usual places. Digits that were written beyond them are kept. */
export function withUsualPlaces(amount: string, currency: string | undefined): string {
    const [whole = '', written = ''] = amount.split('.');
    const fraction = written.replace(/0+$/, '').padEnd(currency ? placesOf(currency) : 2, '0');
    return fraction ? `${whole}.${fraction}` : whole;
}
