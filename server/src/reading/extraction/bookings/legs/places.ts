/** Finds what may be an airport or a station: codes, and runs of capitalised words. */
import { airportOfCode, airportOfName, townServedIn } from '../../airports/airports';
import { townsCalled, townsIn } from '../../airports/towns';
import { bookingMatcher, SAYS } from '../../languages/booking-words';
import { fold, type Span, spanOf } from '../../languages/words';
import { datePatternsOf } from '../../text/date-patterns';
import type { Page } from '../layout/page';
import {
    captionsOf,
    groupBy,
    groupByPiece,
    type Mark,
    marksIn,
    overlaps,
    type Piece,
    type Role,
} from '../layout/pieces';
import { COMPACT_DATE } from '../layout/times';

export interface Place extends Mark {
    /** It is known as an airport or a station, or is labelled as a stop. */
    isSure: boolean;
}

const CODE = /(?<![\p{L}\d])[A-Z]{3}(?![\p{L}\d])/gu;
/** Reservation systems run two codes together, beside the day: "15MAR 1 FRAJFK". */
const JOINED_CODES = new RegExp(
    String.raw`(?<=${COMPACT_DATE.source}\d{0,4}\s(?:\w\w?[\s*]?)?)[A-Z]{6}\b|\b[A-Z]{6}(?=\s${COMPACT_DATE.source})`,
);
/** Airports whose codes are far more often money, zones or words. */
const USUALLY_NO_AIRPORT =
    /^(?:EUR|USD|GBP|CHF|SEK|NOK|DKK|PLN|BRL|CAD|AUD|VAT|TAX|MRS|PNR|REF|NVA|BAG|ADT|CET|GMT|UTC|[PMCE][SD]T|BST|MEZ|HRS|UHR|SAS|KLM|TAP|LOT|AIR|THE|AND|FOR|NON|DEP|ARR|ICE|IDA|INR|PDF|APP|VIA|SAT|SUN|MON|TUE|WED|THU|FRI)$/;

const PARTICLE =
    "(?:de la|de|del|al|da|do|dos|di|du|des|la|le|les|am|an der|im|upon|on|sur|en|aan den|nad|hl\\.n\\.|[dl]')";
const WORD = String.raw`\p{Lu}[\p{L}.'’+]*(?:[-/]\p{L}[\p{L}.']*)*`;
const BRACKETS = String.raw`(?: ?\([\p{L} .'-]{2,30}\)|\(\p{Lu}\))`;
const NAME = new RegExp(
    String.raw`(?<![\p{L}\d])${WORD}(?:,? (?:${PARTICLE} ?)?${WORD}|,? (?:hl\.n|st)\.| \p{Ll}{0,12}station| / ${WORD}(?= |$)(?! \p{Lu})|${BRACKETS}(?:${WORD})?){0,7}(?![\p{L}\d])`,
    'gu',
);
const ROUTE_MARK = /^ ?(?:[-–—>→⇒➔➜➝✈›»]|->|=>)\ufe0f? ?$/u;
const DASH = /^ [-–—] $/;
const LEADING_TIME = /^ \d\d:\d\d/;
const isJoint = (text: string): boolean => ROUTE_MARK.test(text) || SAYS.to.isExactly(text);
const BETWEEN_FIELDS = /(?:^|[-–—>→|•·:,;#()[\]/]|\d) ?$/;
const MAX_FIELD_LENGTH = 120;
const MAX_PLACES = 600;
const TOWN_POPULATION = 100_000;
const CITY_POPULATION = 500_000;
const GAP = '|';

const FIELD_LABEL = bookingMatcher('start', 'end', 'from', 'to', 'outbound', 'inbound', 'schedule');
export const ANY_DETAIL = bookingMatcher('terminal', 'gate', 'platform', 'coach', 'seat');
const NO_PLACE = bookingMatcher(
    'notAPlace',
    'otherTime',
    'otherDay',
    'operatedBy',
    'carrierLabel',
    'carrier',
    'person',
    'booking',
    'reference',
    'looseReference',
    'legal',
    'greeting',
    'room',
);
const NOT_ALONE = bookingMatcher('button', 'station', 'stay', 'address', 'columnTitle', 'lodging', 'people');
const ORIGIN = bookingMatcher('from', 'start');
const DESTINATION = bookingMatcher('to', 'end');
const VEHICLE = bookingMatcher('flight', 'train', 'schedule');

export function isPlainAirportCode(word: string): boolean {
    return airportOfCode(word) !== undefined && !USUALLY_NO_AIRPORT.test(word);
}

function joinedCodesIn(text: string, rowText: string): (Span & { value: string })[] {
    const joined = JOINED_CODES.exec(rowText)?.[0];
    if (!joined || !text.includes(joined) || townsCalled(joined).length > 0 || airportOfName(joined)) return [];
    const halves = [0, 3].map((offset) => {
        const start = text.indexOf(joined) + offset;
        return { start, end: start + 3, value: text.slice(start, start + 3) };
    });
    return halves.every(({ value }) => airportOfCode(value)) ? halves : [];
}

function codesIn({ text, row }: Piece, taken: Span[], page: Page): (Span & { value: string })[] {
    if (!/[A-Z]{3}/.test(text)) return [];
    const codes = [...text.matchAll(CODE)].flatMap((match) => {
        const span = spanOf(match);
        const [before, after] = [text.slice(0, span.start), text.slice(span.end)];
        const isBracketed = before.endsWith('(') && after.startsWith(')');
        // Among other capitals, as in "SAN JOSE", three letters are a word.
        const airport = airportOfCode(match[0]);
        if (!airport) return [];
        const isAmongCapitals =
            /^(?:[ /]\p{Lu}{4}| \p{Lu}{2}\b(?<!TO)(?! ?\d))/u.test(after) || /\p{Lu}{4} $/u.test(before);
        const isWord =
            isAmongCapitals &&
            (!townServedIn(text, airport) || townsIn(text).some(({ written }) => written.includes(match[0])));
        const isMoney = /^ ?\d+[.,]\d\d\b/.test(after) || /\d[.,]\d\d $/.test(before);
        if (USUALLY_NO_AIRPORT.test(match[0]) && !(isBracketed && townServedIn(text, airport))) return [];
        const isDoubtful = isWord || isMoney || taken.some((each) => overlaps(each, span));
        return isBracketed || !isDoubtful ? [{ ...span, value: match[0] }] : [];
    });
    const bracketed = codes.filter(({ start }) => text[start - 1] === '(');
    if (bracketed.length > 0) return bracketed;
    return codes.length > 0 ? codes : joinedCodesIn(text, page.rows[row]?.text ?? '');
}

/** The text with everything that is known to be no place blanked out, at the same length. */
function blanked(text: string, taken: Span[]): string {
    const labels = FIELD_LABEL.findAll(text).filter(({ start, end }) => {
        const isParticle = end - start <= 3 && /\p{L}(?:,? |\.)$/u.test(text.slice(0, start));
        return !isParticle || /^(?:TO|DEP|ARR)$/.test(text.slice(start, end));
    });
    const details = ANY_DETAIL.findAll(text).flatMap(({ start, end }) => {
        const value = /^[.:]? ?(?:\d\S*|(?!D[EIOU] )[A-Z]{1,2}\b|$)/.exec(text.slice(end));
        const endsName = start > 0 && value?.[0] === '.' && SAYS.station.isExactly(text.slice(start, end));
        return value && !endsName ? [{ start, end: end + value[0].length }] : [];
    });
    return [...taken, ...labels, ...details].reduce(
        (result, { start, end }) => result.slice(0, start) + GAP.repeat(end - start) + result.slice(end),
        text,
    );
}

function roleOfWords(words: string): Role | undefined {
    const [isOrigin, isDestination] = [ORIGIN.test(words), DESTINATION.test(words)];
    if (isOrigin === isDestination) return undefined;
    return isOrigin ? 'start' : 'end';
}

/** From the word or two just before it, or from a caption that is only such a word. */
function labelledRole({ piece, start }: Mark): Role | undefined {
    const words =
        /(?:[\p{L}.]+ )?[\p{L}.]+:? ?$/u
            .exec(piece.text.slice(Math.max(0, start - 30), start))?.[0]
            .trim()
            .split(' ') ?? [];
    const last = words.at(-1) ?? '';
    // FRA is Frankfurt, and not the Norwegian "from".
    if (!isPlainAirportCode(last) && (ORIGIN.isExactly(last) || DESTINATION.isExactly(last))) return roleOfWords(last);
    if (words.length === 2 && (/^(?:at|in|em|en|station)$/i.test(last) || last.endsWith(':')))
        return roleOfWords(words[0] ?? '');
    const caption =
        start === 0 && captionsOf(piece).find(({ text }) => text.split(' ').length <= 3 && roleOfWords(text));
    // A lone "Departure" above a route is the heading of the outward journey.
    return caption && (!caption.isAlone || !SAYS.start.test(caption.text)) ? roleOfWords(caption.text) : undefined;
}

/** Small towns share their names with people and words. */
function isTown(name: string): boolean {
    const [town] = townsIn(name);
    const isWhole = town?.start === 0 && /^(?:$|[,(-]| [(-])/.test(name.slice(town.written.length));
    return town?.start === 0 && (town.namesakes[0]?.population ?? 0) >= (isWhole ? TOWN_POPULATION : CITY_POPULATION);
}

function isKnown(name: string): boolean {
    return SAYS.station.test(name) || /\([A-Z]{3}\)/.test(name) || isTown(name) || airportOfName(name) !== undefined;
}

function namesIn(piece: Piece, taken: Span[], page: Page): (Span & { value: string })[] {
    const { weekdays, months } = datePatternsOf(page.context.language);
    const names = [...blanked(piece.text, taken).matchAll(NAME)].map((match) => ({
        ...spanOf(match),
        value: match[0]
            .replace(/(?<=\p{L}{4})\.(?: .*)?$| ?\(\w+ Terminal\)$/u, '')
            .replace(/ \(\p{Ll}[^(]*$/u, (note) => (NO_PLACE.test(note) ? '' : note)),
    }));
    return names.filter(({ value }) => {
        const word = fold(value).replace('.', '');
        const isCalendarWord = weekdays.has(word) || months.has(word);
        const isVehicle = VEHICLE.isExactly(value.split(' ')[0] ?? '') && !(value.includes(' ') && isKnown(value));
        return (
            value.length > 2 &&
            !isCalendarWord &&
            !isVehicle &&
            !NOT_ALONE.isExactly(value) &&
            !USUALLY_NO_AIRPORT.test(value) &&
            !NO_PLACE.test(value.replace(/,? [A-Z]{2}\b/g, '')) &&
            SAYS.title.find(value)?.start !== 0
        );
    });
}

/** A dash also divides a town from its airport or station, as in "Berlin - Tegel to Rome - Ciampino". */
function joinHalves(names: Mark[]): Mark[] {
    const joined: Mark[] = [];
    const byPiece = groupByPiece(names);
    const dashedByRow = groupBy(
        [...byPiece].filter(([{ text }, { length }]) => length === 2 && / [-–—] /.test(text)),
        ([{ row }]) => row,
    );
    for (const [{ row }, inPiece] of byPiece) {
        const gaps = inPiece.map((name, index) =>
            name.piece.text.slice(inPiece[index - 1]?.end ?? name.start, name.start),
        );
        const hasOtherJoint =
            dashedByRow.get(row)?.length === 2 ||
            gaps.some((gap) => !DASH.test(gap) && isJoint(gap.replace(LEADING_TIME, '')));
        for (const [index, name] of inPiece.entries()) {
            const town = DASH.test(gaps[index] ?? '') ? joined.at(-1) : undefined;
            const value = `${town?.value} - ${name.value}`;
            if (town && (hasOtherJoint || airportOfName(value))) Object.assign(town, { value, end: name.end });
            else joined.push({ ...name });
        }
    }
    return joined;
}

/** Two places with an arrow, a dash or "to" between them are a route. */
function joinRoutes(places: Place[], areCodes: boolean): void {
    for (const [index, from] of places.entries()) {
        const to = places[index + 1];
        if (!to || to.piece.row !== from.piece.row || from.role === 'end' || to.role === 'start') continue;
        const isInOnePiece = to.piece === from.piece;
        const between = isInOnePiece ? from.piece.text.slice(from.end, to.start) : (to.piece.previous?.text ?? '');

        const hasThird = areCodes && places[index + 2]?.piece === from.piece;
        if (!isJoint(between) && !(areCodes && isInOnePiece && !hasThird)) continue;
        Object.assign(from, { role: 'start', isSure: true });
        Object.assign(to, { role: 'end', isSure: true });
    }
}

function standsAsField({ piece, start, end }: Mark, taken: Span[]): boolean {
    const isSetOff = BETWEEN_FIELDS.test(piece.text.slice(0, start)) || taken.some((span) => span.end + 1 === start);
    return (
        piece.text.length <= MAX_FIELD_LENGTH && isSetOff && !/^(?: \p{Ll}{3}| \p{Ll}+:|:)/u.test(piece.text.slice(end))
    );
}

/** `numbers` and the page's days and times are not places. Only the pieces given are searched. */
export function findPlaces(page: Page, pieces: Piece[], numbers: Mark[]): { codes: Place[]; names: Place[] } {
    const taken = groupByPiece<unknown>([...page.days, ...page.times, ...numbers]);
    const place = (mark: Mark, isSure: boolean): Place => {
        const role = labelledRole(mark);
        return { ...mark, role, isSure: isSure || (role !== undefined && mark.piece.text.length <= MAX_FIELD_LENGTH) };
    };
    const codes = marksIn(pieces, (piece) => codesIn(piece, taken.get(piece) ?? [], page))
        .slice(0, MAX_PLACES)
        .map((mark) => place(mark, true));
    const names = joinHalves(
        marksIn(pieces, (piece) => namesIn(piece, taken.get(piece) ?? [], page)).slice(0, MAX_PLACES),
    ).map((mark) => place(mark, isKnown(mark.value)));
    const namesByPiece = groupByPiece(names);
    for (const code of codes) code.role ??= namesByPiece.get(code.piece)?.find((name) => overlaps(name, code))?.role;
    joinRoutes(codes, true);
    joinRoutes(names, false);
    return { codes, names: names.filter((name) => name.role ?? standsAsField(name, taken.get(name.piece) ?? [])) };
}
