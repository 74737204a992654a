/** Flight and train numbers. */
import { townsIn } from '../../airports/towns';
import { type BookingList, bookingMatcher, SAYS } from '../../languages/booking-words';
import { fold, type Span, spanOf } from '../../languages/words';
import type { Page } from '../layout/page';
import { captionsOf, groupByPiece, type Mark, marksIn, overlaps, type Piece } from '../layout/pieces';
import { COMPACT_DATE } from '../layout/times';

type Numbers = Record<'flight' | 'train', Mark[]>;
type Found = Span & { value: string };

/** An airline's two characters (IATA) or three letters (ICAO), then up to four digits. */
const FLIGHT_NUMBER =
    /(?<![\p{L}\d/.-])([A-Z]{2}|[A-Z]\d|\d[A-Z]|[A-Z]{3}(?=\d{3}| \d{3,4}$))( ?| ?- ?)(\d{1,4})(?![\p{L}\d%]|[.,:]\d|[/-]\d(?!\d? ?\p{L}{3})| ?(?:kg|KG))/gu;
/** Aircraft, booking statuses, terminals, money and short words, which look the same. */
const NOT_A_FLIGHT =
    /^(?:A[23]\d\d$|B7\d\d$|E1[79]\d$|Q400|CO2|HK ?\d$|T\d \d$|(?:OF|NO|NR|ID|PM|PO|EUR|USD|GBP|CHF|PLN|BRL|SEQ|ATR|CRJ|ERJ) ?\d|[A-Z]\d(?:\d|00)$)/;
const TRAIN_CATEGORIES =
    'ICE(?: International| Sprinter)?|ECE|IC|EC|EN|NJ|RJX|RJ|IRE|IR|RE|RB|REX|TGV(?: INOUI| Lyria)?|TER|AVE|MD|FR|EIP|EIC|TLK|AP|FLX|EST|SC|S';
const TRAIN_NAMES =
    'intercit[yé]s?|intercidades|alfa pendular|eurocity|railjet|nightjet|freccia[a-z]+|regionale(?: veloce)?|alvia|avant|sprinter';
const TRAIN_NUMBERS = [
    new RegExp(String.raw`(?<![\p{L}\d])(${TRAIN_CATEGORIES}) ?(?:[Nn]° ?)?(\d{1,6})(?![\p{L}\d:]|[.,/]\d)`, 'gu'),
    new RegExp(String.raw`(?<!\p{L})(${TRAIN_NAMES}) (?:1000 |n[.°] ?)?(\d{2,5})(?![\d:])`, 'giu'),
];
const NUMBER_WORD = String.raw`(?:[ .:#]|n[°º]|n[or]\b|number|nummer|numer[oa]?)*`;
const LABELLED_NUMBER = new RegExp(
    String.raw`^(?:${NUMBER_WORD}|: (?:\p{L}{3,20} ){1,3})((?:[A-Z]{1,4} ?)?\d{2,5})(?![\p{L}\d]|[.,/:-]\d| ?(?:[€%]|kg|min))`,
    'iu',
);
const BARE_NUMBER = /^#? ?((?:[A-Z]{1,4} ?)?\d{1,5})$/;
const OTHER_NUMBER_LABEL = bookingMatcher(
    'gate',
    'seat',
    'terminal',
    'coach',
    'platform',
    'reference',
    'looseReference',
    'otherParty',
);
const OF_A_LEG = bookingMatcher('operatedBy', 'carrierLabel', 'flight', 'train');
const LABEL_REACH = 22;
const MAX_FIELD_LENGTH = 64;
const CATEGORY = new RegExp(`^(?:${TRAIN_CATEGORIES}|${TRAIN_NAMES})$`, 'i');

function isOtherNumber(piece: Piece, { start, end }: Span): boolean {
    const before = piece.text.slice(Math.max(0, start - LABEL_REACH), start);
    const label = OTHER_NUMBER_LABEL.findAll(before).at(-1);
    if (label && /^[ :#.]*(?:(?:n[or°]|number|id|ist?|est?)[ :#.]*)?$/i.test(before.slice(label.end))) return true;
    // Telephone and tax numbers run on in groups; in a reservation system's line, times follow.
    if (/^ \d{3,}\b/.test(piece.text.slice(end)) && !COMPACT_DATE.test(piece.text)) return true;
    return (
        end - start === piece.text.length &&
        captionsOf(piece).some(
            ({ text }) => OTHER_NUMBER_LABEL.isExactly(text) || (SAYS.looseReference.test(text) && text.endsWith(':')),
        )
    );
}

/** "operated by KL 1824" is the same flight under its operator's number. */
function isCodeshare({ text, previous, row }: Piece, { start }: Span): boolean {
    const before =
        previous?.row === row && previous.text.endsWith(':')
            ? `${previous.text} ${text.slice(0, start)}`
            : text.slice(0, start);
    return SAYS.operatedBy.test(before) && !SAYS.flight.isExactly(before.split(' ').at(-2) ?? '');
}

function afterLabel(piece: Piece, list: BookingList): Found[] {
    const bare = BARE_NUMBER.exec(piece.text);
    const isCaptioned = (): boolean =>
        captionsOf(piece).some(
            ({ text }) => SAYS[list].test(text) && !SAYS.platform.test(text) && townsIn(text).length === 0,
        );
    if (bare?.[1]) return isCaptioned() ? [{ ...spanOf(bare), value: bare[1] }] : [];
    return SAYS[list].findAll(piece.text).flatMap(({ start, end }) => {
        const match = LABELLED_NUMBER.exec(piece.text.slice(end));
        const word = piece.text.slice(start, end);
        if (
            !match?.[1] ||
            /\p{Ll}/u.test(match[1]) ||
            OTHER_NUMBER_LABEL.test(match[0]) ||
            [SAYS.platform, SAYS.coach, SAYS.seat, SAYS.station].some((other) => other.test(word))
        )
            return [];
        return [{ start: end + match[0].length - match[1].length, end: end + match[0].length, value: match[1] }];
    });
}

function flightNumbersIn(piece: Piece, page: Page): Found[] {
    const [label] = SAYS.flight.findAll(piece.text);
    const coded = [...piece.text.matchAll(FLIGHT_NUMBER)].flatMap((match) => {
        const [text, code = '', , digits = ''] = match;
        // In text that is all capitals, "AT 10" is two words.
        const isInProse = piece.text.length > MAX_FIELD_LENGTH && !page.times.some((time) => time.piece === piece);
        const isWeak = isInProse || code.length === 3 || (digits.length < 3 && text.includes(' '));
        const isBacked =
            label !== undefined ||
            /\([A-Z]{3}\)/.test(piece.text) ||
            text.length === piece.text.length ||
            COMPACT_DATE.test(page.rows[piece.row]?.text ?? '');
        const opensPostcode =
            /^ \d[A-Z]{2}\b/.test(piece.text.slice(spanOf(match).end)) && !text.includes(' ') && digits.length < 3;
        return NOT_A_FLIGHT.test(text) ||
            (code.length === 3 && SAYS.flight.isExactly(code)) ||
            opensPostcode ||
            (isWeak && !isBacked)
            ? []
            : [{ ...spanOf(match), value: `${code} ${Number(digits)}` }];
    });
    if (coded.length > 0) return coded.filter((span) => !isCodeshare(piece, span));
    const [, carrier, bare] = /^(\p{L}{4,20}) (\d{1,4})\*?$/u.exec(piece.text) ?? [];
    if (carrier && bare && fold(page.letter.from.name).startsWith(fold(carrier)))
        return [{ start: 0, end: piece.text.length, value: bare }];
    const { previous } = piece;
    const isCodeBefore =
        previous?.row === piece.row &&
        /^[A-Z][A-Z\d]$/.test(previous.text) &&
        !isOtherNumber(previous, { start: 0, end: previous.text.length });
    const digits = isCodeBefore && /^\d{1,4}(?= [A-Z]\b|$)/.exec(piece.text);
    return digits
        ? [{ ...spanOf(digits), value: `${previous.text} ${Number(digits[0])}` }]
        : [...afterLabel(piece, 'flight'), ...(label ? [] : afterLabel(piece, 'carrier'))];
}

function trainNumbersIn(piece: Piece): Found[] {
    const named = TRAIN_NUMBERS.flatMap((pattern) => [...piece.text.matchAll(pattern)]);
    const category = piece.previous?.row === piece.row ? piece.previous.text : '';
    if (/^\d{2,5}$/.test(piece.text) && CATEGORY.test(category))
        return [{ start: 0, end: piece.text.length, value: `${category} ${piece.text}` }];
    if (named.length === 0) return afterLabel(piece, 'train');
    return named
        .map((match) => ({ ...spanOf(match), value: `${match[1]} ${match[2]}` }))
        .sort((a, b) => a.start - b.start);
}

const mayHoldNumber = ({ text }: Piece): boolean => /\d/.test(text) && (!SAYS.legal.test(text) || OF_A_LEG.test(text));

function numbersOn(page: Page): Numbers {
    const moments = groupByPiece<unknown>([...page.days, ...page.times]);
    const find = (numbersIn: (piece: Piece, page: Page) => Found[]): Mark[] =>
        marksIn(page.pieces, (piece) => (mayHoldNumber(piece) ? numbersIn(piece, page) : [])).filter(
            (mark) =>
                !moments.get(mark.piece)?.some((moment) => overlaps(moment, mark)) && !isOtherNumber(mark.piece, mark),
        );
    return { flight: find(flightNumbersIn), train: find(trainNumbersIn) };
}

/** Whether a text has a leg's number, however it is spaced or padded. */
export function hasNumber(text: string, number: string | undefined): boolean {
    const [, code, digits] = /^(\w+) (\d+)$/.exec(number ?? '') ?? [];
    return code !== undefined && new RegExp(`\\b${code} ?0*${digits}\\b`).test(text);
}

const found = new WeakMap<Page, Numbers>();

export function findNumbers(page: Page): Numbers {
    const numbers = found.get(page) ?? numbersOn(page);
    found.set(page, numbers);
    return numbers;
}
