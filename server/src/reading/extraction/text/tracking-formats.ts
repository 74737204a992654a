/** Carriers' tracking number formats, with their check digits. */

interface Format {
    carrier?: string;
    /** Where there is a check digit, the groups are the digits that it covers, and the digit. */
    pattern: RegExp;
    check?: (serial: string) => number | string;
    /** No order or phone number looks like this, so it needs no label. */
    isDistinctive?: boolean;
}

/** UPS counts A as 2, B as 3 and so on, modulo 10. */
function valueOf(character: string): number {
    return character > '9' ? (character.charCodeAt(0) - 63) % 10 : Number(character);
}

/** The weights repeat, starting from the last character. */
function weightedSum(serial: string, weights: number[]): number {
    const values = [...serial].reverse().map(valueOf);
    return values.reduce((sum, value, index) => sum + value * (weights[index % weights.length] ?? 0), 0);
}

const toNextTen = (sum: number): number => (10 - (sum % 10)) % 10;
const gs1 = (serial: string): number => toNextTen(weightedSum(serial, [3, 1]));
const ups = (serial: string): number => toNextTen(weightedSum(serial, [1, 2]));
const fedexExpress = (serial: string): number => (weightedSum(serial, [1, 3, 7]) % 11) % 10;

function luhn(serial: string): number {
    const doubled = [...serial].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1));
    return toNextTen(weightedSum(doubled.join(''), [1]));
}

/** UPU standard S10. */
function postal(serial: string): number {
    const remainder = weightedSum(serial, [7, 9, 5, 3, 2, 4, 6, 8]) % 11;
    return remainder === 0 ? 5 : (11 - remainder) % 10;
}

/** ISO/IEC 7064, MOD 37,36. */
function hybrid36(serial: string): string {
    const product = [...serial].reduce((carry, digit) => (((carry + Number(digit)) % 36 || 36) * 2) % 37, 36);
    return ((37 - product) % 36).toString(36).toUpperCase();
}

/** OnTrac's letter counts as a digit, unless the number already starts with that digit. */
function onTrac(letterValue: string, serial: string): number {
    return serial.startsWith(letterValue) ? ups(serial) : toNextTen(weightedSum(letterValue + serial, [2, 1]));
}

const FORMATS: Format[] = [
    { carrier: 'UPS', pattern: /^1Z([A-Z\d]{15})(\d)$/, check: ups, isDistinctive: true },
    { carrier: 'UPS', pattern: /^[AHJKTV](\d{9})(\d)$/, check: ups },
    { pattern: /^[A-Z]{2}(\d{8})(\d)[A-Z]{2}$/, check: postal, isDistinctive: true },
    {
        carrier: 'USPS',
        pattern: /^(?:420\d{5})?(9[1-5](?:\d{19}|\d{23}|\d{27}))(\d)$/,
        check: gs1,
        isDistinctive: true,
    },
    { carrier: 'USPS', pattern: /^420\d{9}(9[1-5]\d{19})(\d)$/, check: gs1, isDistinctive: true },
    { carrier: 'USPS', pattern: /^(?:420\d{5}(?:\d{4})?)?(\d{19})(\d)$/, check: gs1 },
    { carrier: 'USPS', pattern: /^(?:420\d{5}(?:\d{4})?)?(\d{19})(\d)$/, check: (serial) => gs1(`91${serial}`) },
    { carrier: 'FedEx', pattern: /^(\d{11})(\d)$/, check: fedexExpress },
    { carrier: 'FedEx', pattern: /^\d{20}(\d{13})(\d)$/, check: fedexExpress },
    { carrier: 'FedEx', pattern: /^3\d{15}(\d{11})(\d)\d{4}$/, check: fedexExpress },
    { carrier: 'FedEx', pattern: /^(?:96\d{5})?(\d{14})(\d)$/, check: gs1 },
    { carrier: 'FedEx', pattern: /^\d\d(\d{15})(\d)$/, check: gs1 },
    { carrier: 'DHL', pattern: /^(\d{9,10})(\d)$/, check: (serial) => Number(serial) % 7 },
    { carrier: 'DHL', pattern: /^(00340\d{14})(\d)$/, check: gs1, isDistinctive: true },
    { carrier: 'DHL', pattern: /^(?:J[A-Z]{2,3}\d{9,10}|JVGL\d{11,20}|GM\d{16,18})$/, isDistinctive: true },
    { carrier: 'DHL', pattern: /^(?:(?:GM|LX|RX|UV|CN|SG|TH|IN|HK|MY)(?=.*\d)[A-Z\d]{10,39}|\d{14})$/ },
    { carrier: 'DPD', pattern: /^(\d{14}|\d{27})([A-Z\d])$/, check: hybrid36 },
    { carrier: 'DPD', pattern: /^\d{14}$/ },
    { carrier: 'Amazon', pattern: /^TB[ACM]\d{12}$/, isDistinctive: true },
    { carrier: 'Amazon', pattern: /^[AFC]\d{10}$/ },
    { carrier: 'Canada Post', pattern: /^(\d{15})(\d)$/, check: gs1 },
    { carrier: 'Canpar', pattern: /^[CDKLSUXZ]\d{21}$/ },
    { carrier: 'GOFO', pattern: /^GFUS\d{14}$/, isDistinctive: true },
    { carrier: 'Landmark Global', pattern: /^LTN\d{8}N1$/, isDistinctive: true },
    {
        carrier: 'LaserShip',
        pattern: /^1LS(?:7[12]\d{10}|7[12]\d\d01[1-4]\d{6}-1|CX[A-Z\d]{10})$/,
        isDistinctive: true,
    },
    { carrier: 'LaserShip', pattern: /^L[AIEHNX][1-3]\d{7}$/ },
    { carrier: 'Old Dominion', pattern: /^((?:77[78]|072|780|80\d)\d{7})(\d)$/, check: luhn },
    { carrier: 'OnTrac', pattern: /^C(\d{13})(\d)$/, check: (serial) => onTrac('4', serial) },
    { carrier: 'OnTrac', pattern: /^D(\d{13})(\d)$/, check: (serial) => onTrac('5', serial) },
    { carrier: 'PostNL', pattern: /^3S[A-Z]{4}\d{7,9}$/, isDistinctive: true },
    { carrier: 'Purolator', pattern: /^([0-5]\d{10})(\d)$/, check: luhn },
    { carrier: 'Purolator', pattern: /^[A-Z]{3}\d{9}$/ },
    { carrier: 'Spee-Dee', pattern: /^SP\d{18}$/, isDistinctive: true },
    { carrier: 'Yodel', pattern: /^JJ?D\d{16}$/, isDistinctive: true },
    { carrier: 'YunExpress', pattern: /^YT\d{16}$/, isDistinctive: true },
];

/** The formats that a number fits, check digit included. It must be in capitals, without spaces. */
export function formatsOf(number: string): Pick<Format, 'carrier' | 'isDistinctive'>[] {
    return FORMATS.filter(({ pattern, check }) => {
        const [whole, serial = '', digit] = pattern.exec(number) ?? [];
        return whole !== undefined && (!check || String(check(serial)) === digit);
    });
}
