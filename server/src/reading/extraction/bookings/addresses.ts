/** Street addresses on a page. A message also has the guest's and the sender's; this finds those that may be a venue's. */
import { countryCalled } from '../airports/countries';
import { townsCalled } from '../airports/towns';
import { bookingMatcher, SAYS } from '../languages/booking-words';
import type { Page } from './layout/page';
import { below, captionsOf, type Piece } from './layout/pieces';

export interface Address {
    text: string;
    piece: Piece;
    /** What stands before it on its line, which may be whose it is. */
    lead?: string;
    isLabelled: boolean;
}

const POSTCODE = /\b(?:\d{4,6}(?:-\d{3})?|\d\d-\d{3}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b/;
const NOT_AN_ADDRESS = /[@€£$©:+!?%]|\d{7}|\d{3}\)?[ -]\d{3}[ -]\d{3}/;
const OTHER_MATTER = bookingMatcher(
    'booking',
    'looseReference',
    'checkIn',
    'checkOut',
    'people',
    'nights',
    'button',
    'legal',
    'terminal',
    'coach',
);
const OF_ANOTHER = bookingMatcher('otherParty', 'otherPerson', 'person', 'otherTransport');
const WORDS_OF_A_SENTENCE = /(?: \p{Ll}{3,}){3}|\p{Ll}{3}\. \p{Lu}\p{Ll}+ \p{Ll}{3}/u;
/** "Parking is at 19 Dock Road". */
const AT_NUMBER = / (?:at|is|on|to) \d/;
const RATING = /^\d[.,]\d\b|^\d[ -]stars?\b/;
const PARTS = /, | [-–|·•] |(?<=\d{4}|\d[A-Z]{2}|[a-z]{5})\. (?=[A-Z])/;
const LABEL = /^([^:\d]{3,30}): /;
const MAX_LENGTH = 130;
const MAX_LINE_LENGTH = 60;
const MAX_LINES = 4;
const MAX_ADDRESSES = 20;

const hasPostcode = (text: string): boolean => POSTCODE.test(text.replace(/^\d+ (?=.*,)/, ''));

function isStreet(text: string): boolean {
    if (text.length > MAX_LENGTH || !/\d/.test(text) || NOT_AN_ADDRESS.test(text) || OTHER_MATTER.test(text))
        return false;
    if (WORDS_OF_A_SENTENCE.test(text) || !/.\p{Lu}|^\p{Lu}\S+ \d/u.test(text)) return false;
    const isBeforeTown =
        /^\p{Lu}[\p{L} .]+ \d{1,3}[a-z]?, /u.test(text) && townsCalled(text.split(', ')[1] ?? '').length > 0;
    return (
        SAYS.street.test(text) ||
        isBeforeTown ||
        (text.includes(',') && hasPostcode(text) && !/\b20\d\d\b(?! \p{Lu})/u.test(text))
    );
}

/** The street, and the lines under it as far as the postcode or the town. */
function withLinesBelow(street: string, piece: Piece, pieces: Piece[]): string {
    const lines = [street];
    for (let next = below(piece, pieces); next && lines.length < MAX_LINES; next = below(next, pieces)) {
        const { text } = next;
        if (text.length > MAX_LINE_LENGTH || NOT_AN_ADDRESS.test(text) || OTHER_MATTER.test(text)) break;
        if (/\b20\d\d$/.test(text) || SAYS.notAPlace.test(text)) break;
        lines.push(text);
    }
    const coded = lines.findIndex((line, index) => hasPostcode(index === 0 ? line.replace(/^\d+/, '') : line));
    const last = coded >= 0 ? coded : Number(townsCalled(lines[1] ?? '').length > 0);
    return lines
        .slice(0, last + 1)
        .map((line) => line.replace(/[,.]$/, ''))
        .join(', ');
}

/** After the postcode come only a town, a state and a country. The line may go on to opening days or a credit. */
function withoutTail(parts: string[]): string[] {
    const coded = parts.findIndex((part, index) => index > 0 && /\p{L}/u.test(part) && POSTCODE.test(part));
    const isPlace = (part: string): boolean =>
        !part.includes(' ') || POSTCODE.test(part) || townsCalled(part).length > 0 || countryCalled(part) !== undefined;
    const end = parts.findIndex(
        (part, index) =>
            ((coded >= 0 && index > coded) || (index > 1 && countryCalled(parts[index - 1] ?? ''))) && !isPlace(part),
    );
    return end < 0 ? parts : parts.slice(0, end);
}

function addressIn(piece: Piece, pieces: Piece[]): Address[] {
    if (piece.text.length > 2 * MAX_LENGTH || !/\d/.test(piece.text) || SAYS.legal.test(piece.text)) return [];
    const bare = SAYS.address.find(piece.text);
    const [opening = '', label] =
        LABEL.exec(piece.text) ??
        (bare?.start === 0 ? [piece.text.slice(0, bare.end + 1), piece.text.slice(0, bare.end)] : []);
    const parts = piece.text
        .slice(opening.length)
        .replace(/^at /, '')
        .split(PARTS)
        .filter((part) => !RATING.test(part));
    const first = parts.findIndex((part) => /\d/.test(part) || (SAYS.street.test(part) && !SAYS.lodging.test(part)));
    const rest = parts.slice(first);
    const end = rest.findIndex((part) => NOT_AN_ADDRESS.test(part) || OTHER_MATTER.test(part));
    const street = withoutTail(rest.slice(0, end < 0 ? undefined : end)).join(', ');
    if (!isStreet(street) || AT_NUMBER.test(street)) return [];

    const labels = label ? [label] : captionsOf(piece).map(({ text }) => text);
    if (
        labels.some((text) => SAYS.otherTransport.isExactly(text) || (SAYS.address.test(text) && OF_ANOTHER.test(text)))
    )
        return [];
    const isLabelled = labels.some((text) => SAYS.address.test(text) && text.split(' ').length <= 3);
    return [{ text: withLinesBelow(street, piece, pieces), piece, lead: first > 0 ? parts[0] : undefined, isLabelled }];
}

export function findAddresses({ pieces, days, times }: Page): Address[] {
    const dated = new Set([...days, ...times].map(({ piece }) => piece));
    return pieces
        .flatMap((piece) => (piece.row > 0 && !dated.has(piece) ? addressIn(piece, pieces) : []))
        .slice(0, MAX_ADDRESSES);
}
