/** Finds booking references by their labels. */
import type { BookingKind } from '@pfmail/common/booking-facts';
import { townsCalled } from '../airports/towns';
import type { Letter, Row } from '../documents/letter';
import { type BookingList, bookingMatcher, SAYS, TRAVELLING } from '../languages/booking-words';
import { fold } from '../languages/words';
import { datePatternsOf } from '../text/date-patterns';
import { findLabelled } from '../text/labels';
import { cheapest, isLabelLike } from './layout/pieces';

export interface Reference {
    value: string;
    list: BookingList;
    row: number;
    /** The label with the words before it, which may tell what it is a reference for. */
    label: string;
    /** It is not the first, and stands under the heading of a hotel or a car. */
    isOfAddOn?: boolean;
}

/** Best first. */
const LISTS = ['airlineReference', 'reference', 'looseReference', 'ticketNumber', 'orderNumber', 'code'] as const;
const LOCATOR_LISTS = ['airlineReference', 'reference'] as const;
const ANY_LABEL = bookingMatcher(...LISTS);
const ADD_ON = bookingMatcher('lodging', 'otherTransport', 'coach');
/** A UUID's. */
const MAX_CODE_LENGTH = 36;
const MAX_REFERENCES = 60;
const MIN_TABLE_COLUMNS = 4;
const MAX_FIELD_ROW_LENGTH = 150;
const MAX_HEADING_LENGTH = 80;
const MAX_ROWS_TO_LOCATOR = 5;
const MAX_ROWS_TO_HEADING = 3;
const LABEL_LEAD = 24;
const MAX_LABELLED_LENGTH = 1500;

const FILLER =
    /^(?:\([^)\d]{0,40}\)(?=[\s:]+\w)|[\s:#.[\]()"'«“-]|[Nn][°º]|I[Dd](?=[ :])|N[ro](?=[ .:])|[A-Z]{2,9}: |(?:no|nr|number|is|IS|ist|lautet|est|es|è|é|to|le|el|il|o)(?=[\s:.])){0,12}/;
const PLAIN_TAIL = /^(?:s?[ -](?:id|nr|no|n[°º]))?[\s:.#\]]*$/i;
const TAIL = /^(?: [^\s\d]{1,7}){0,2}\s*(?:\([^)]*\))?[\s:.#*]*$|^[^\d.!?]*:$/;
const LATER_IS = /^[^.:]{0,60}? (?:is|ist|lautet|est|es|è|é):? |^[^.:\d]{1,30}: /;
const CODE = /^(?:\d{3,4}(?:[ .]\d{3,4}){1,3}(?![\w/-])|[A-Za-z\d]+(?:[-/_][A-Za-z\d]+){0,5})(?![\p{L}\d@%€]|[.,:]\d)/u;
/** Reservation systems put the airline before the record locator. */
const AIRLINE_PREFIX = /^[A-Z\d]{2}\/(?=[A-Z\d]{6}$)/;
const DATE_OR_TIME =
    /^(?:\d\d?[-/]\d\d?(?:[-/]\d{2,4})?|20\d\d-\d\d-\d\d.*|\d\d?-?[A-Za-z]{3}-?(?:\d\d|20\d\d)?|\d\d?(?:h\d\d|[ap]m|st|nd|rd|th))$/;
const RECORD_LOCATOR = /^(?=.*[A-Z])[A-Z\d]{6}$/;
/** Letters and digits, but not a flight's number, a day or a quantity. */
const MIXED_LOCATOR = /^(?![A-Z\d]{2}\d{4}$|\d\d?[A-Z]{3}\d*$|\d+[A-Z]{1,2}$)(?=.*\d)(?=.*[A-Z])[A-Z\d]{6}$/;
const UNSPEAKABLE = /^(?=[A-Z]{6,9}$)(?!.*GHT).*[^AEIOUY]{4}/;
/** As in "BOOKING POLICY". */
const SPEAKABLE = /^(?!.*(?:[^AEIOUYS]{3}|[QXZJ]))[A-Z]{6}$/;
const OPENING_ROWS = 30;
const KNOWN_WORD = bookingMatcher(
    ...(['notAPlace', 'booking', 'flight', 'train', 'person', 'schedule', 'start', 'end', 'from', 'inbound'] as const),
    ...(['changed', 'cancelled', 'lodging', 'stay', 'people', 'seat', 'terminal', 'otherDay', 'otherTime'] as const),
    ...(['button', 'dining', 'address', 'outbound', 'greeting'] as const),
);
const SAYS_KIND = { flight: SAYS.flight, train: SAYS.train, hotel: SAYS.lodging, restaurant: SAYS.dining };

function isWord(code: string): boolean {
    const { months, weekdays } = datePatternsOf('en');
    return KNOWN_WORD.test(code) || months.has(fold(code)) || weekdays.has(fold(code)) || townsCalled(code).length > 0;
}

function codeAtStart(text: string, isLoose: boolean): string | undefined {
    const code = CODE.exec(text.replace(FILLER, ''))?.[0].replace(AIRLINE_PREFIX, '');
    if (!code || code.length > MAX_CODE_LENGTH) return undefined;
    if (/\d/.test(code)) {
        const isTooPlain =
            code.length < (!isLoose && code === text ? 2 : 3) ||
            (isLoose && /^(?:20\d\d|\d{3})$/.test(code) && !text.includes('#'));
        return isTooPlain || (DATE_OR_TIME.test(code) && !RECORD_LOCATOR.test(code)) ? undefined : code;
    }
    const isShouted = /^[A-Z]+ \p{Lu}{2}/u.test(text.replace(FILLER, ''));
    if (text.includes(`${code}:`)) return undefined;
    return (isLoose && !UNSPEAKABLE.test(code) ? /^[A-Z]{6}$/ : /^[A-Z]{5,9}$/).test(code) &&
        !isWord(code) &&
        !(isLoose && isShouted)
        ? code
        : undefined;
}

/** A surname in capitals looks like a record locator, until it turns up as "Okafor" or "OKAFOR/ALEX". */
function isAlsoAName(code: string, rows: Row[]): boolean {
    if (!/^[A-Z]+$/.test(code)) return false;
    const asName = new RegExp(String.raw`\b(?:${code.charAt(0)}${code.slice(1).toLowerCase()}\b|${code}/[A-Z]{3})`);
    return !UNSPEAKABLE.test(code) && rows.some(({ text }) => asName.test(text));
}

/** Other labels are also ordinary words, or label any shop's order. */
export function isPlainLabel(list: BookingList): boolean {
    return list === 'airlineReference' || list === 'reference' || list === 'ticketNumber';
}

/** In a table with a row for each leg, a column may have a reference for each. */
function furtherDown(rows: Row[], first: Reference, text: string): Reference[] {
    const column = rows[first.row + 1]?.cells.find((cell) => cell.text === text)?.column;
    const found: Reference[] = [];
    for (let row = first.row + 2; (rows[row]?.cells.length ?? 0) >= MIN_TABLE_COLUMNS; row++) {
        const value = rows[row]?.cells.find((cell) => cell.column === column)?.text;
        if (value?.length !== first.value.length || codeAtStart(value, true) !== value) break;
        found.push({ ...first, value, row });
    }
    return found;
}

/** A table that lost its columns has other headings and values between a label and its locator. */
function strayLocators(rows: Row[], found: Reference[]): Reference[] {
    return rows.flatMap(({ text }, row) => {
        const isHeading = row > 0 && text.length <= MAX_HEADING_LENGTH && !/\d/.test(text);
        const list = isHeading && LOCATOR_LISTS.find((each) => SAYS[each].test(text));
        if (!list || found.some((each) => each.list === list)) return [];
        const under = rows
            .slice(row + 1, row + 1 + MAX_ROWS_TO_LOCATOR)
            .filter((each) => !SAYS.otherParty.test(each.text));
        const [value, other] = under
            .flatMap((each) => each.text.split(/\s/))
            .filter((word) => MIXED_LOCATOR.test(word));
        return value && !other ? [{ value, list, row, label: text }] : [];
    });
}

function labelledReferences(rows: Row[]): Reference[] {
    const labelled = rows.map((row) =>
        ANY_LABEL.test(row.text.slice(0, MAX_LABELLED_LENGTH)) ? row : { ...row, text: '' },
    );
    return LISTS.flatMap((list) => {
        const isLoose = !isPlainLabel(list);
        const read = (text: string): string | undefined =>
            codeAtStart(text, isLoose) ??
            (!isLoose && LATER_IS.test(text) ? codeAtStart(text.replace(LATER_IS, ''), true) : undefined);
        return findLabelled(labelled, SAYS[list], read, (after) => (isLoose ? PLAIN_TAIL : TAIL).test(after))
            .filter(({ before, after, label, text, row, value }) => {
                const isRestOfTitle = isLoose && row > 0 && after.startsWith(` ${value}`) && SPEAKABLE.test(value);
                const isWordInSmallPrint =
                    isLoose && !/\d/.test(value) && (rows[row]?.text.length ?? 0) > MAX_FIELD_ROW_LENGTH;
                const isOtherCode = before !== '' && SAYS.code.isExactly(label);
                const isPhoneOrCount = isLoose && row > 0 && /^\d{3,4} \d{3}|^\d+ \p{Ll}+s\b/u.test(text);
                const isDiscountCode = /^[^.]{0,40}\d ?%/.test(after);
                const isReplaced = before.length <= LABEL_LEAD && SAYS.old.test(before) && !SAYS.cancelled.test(before);
                return (
                    !isOtherCode &&
                    !isRestOfTitle &&
                    !isWordInSmallPrint &&
                    !isPhoneOrCount &&
                    !isAlsoAName(value, rows) &&
                    !isDiscountCode &&
                    !isReplaced &&
                    !SAYS.otherParty.test(before.slice(-LABEL_LEAD))
                );
            })
            .flatMap(({ value, row, label, before, place, text }) => {
                const first = { value, row, list, label: before.slice(-LABEL_LEAD) + label };
                return place === 'below' ? [first, ...furtherDown(rows, first, text)] : [first];
            })
            .slice(0, MAX_REFERENCES);
    });
}

function isUnderAddOn({ row }: Reference, rows: Row[]): boolean {
    const heading = rows
        .slice(Math.max(1, row - MAX_ROWS_TO_HEADING), row)
        .findLast(({ text }) => ADD_ON.test(text) || TRAVELLING.test(text));
    return heading !== undefined && isLabelLike(heading) && !TRAVELLING.test(`${heading.text} ${rows[row]?.text}`);
}

export function findReferences(rows: Row[]): Reference[] {
    const labelled = labelledReferences(rows);
    const firstRow = Math.min(...labelled.filter(({ list }) => isPlainLabel(list)).map(({ row }) => row));
    return [
        ...labelled.map((each) => ({ ...each, isOfAddOn: each.row > firstRow && isUnderAddOn(each, rows) })),
        ...strayLocators(rows, labelled),
    ];
}

/** With no label in any language that we know, a subject may still hold a plain record locator or a #number. */
export function locatorInSubject(subject: string): string | undefined {
    const words = /\p{Ll}/u.test(subject) ? subject.split(/[^\p{L}\d]+/u) : [];
    const codes = words.filter(
        (word) => MIXED_LOCATOR.test(word) || (word.length === 6 && UNSPEAKABLE.test(word) && !isWord(word)),
    );
    return codes.length === 1 ? codes[0] : /#(\d{5,})\b/.exec(subject)?.[1];
}

/** The one record locator that has a cell of its own near the top, under no label that makes it something else. */
export function bareLocator(letter: Letter): string | undefined {
    const codes = letter.sheets.flatMap(({ rows }) =>
        rows.slice(0, OPENING_ROWS).flatMap(({ cells, text }, index) => {
            const found = cells.filter((cell) => MIXED_LOCATOR.test(cell.text));
            return found.length > 0 && !SAYS.otherParty.test(`${rows[index - 1]?.text} ${text}`) ? found : [];
        }),
    );
    return new Set(codes.map(({ text }) => text)).size === 1 ? codes[0]?.text : undefined;
}

export function kindNamedIn(text: string): BookingKind | undefined {
    return (Object.keys(SAYS_KIND) as BookingKind[]).find((kind) => SAYS_KIND[kind].test(text));
}

/** The best-labelled references that may be for this kind of booking. */
export function referencesFor(kind: BookingKind | undefined, references: Reference[]): Reference[] {
    const possible = references.filter(({ list, label, isOfAddOn }) => {
        if (isOfAddOn && (kind === 'flight' || kind === 'train')) return false;
        const isForOther = kind !== undefined && (kindNamedIn(label) ?? kind) !== kind;
        return !isForOther && !SAYS.otherTransport.test(label) && (list !== 'ticketNumber' || kind === 'train');
    });
    const named = kind === 'hotel' ? possible.filter(({ label }) => kindNamedIn(label) && !label.includes('(')) : [];
    const locators = kind === 'flight' ? possible.filter((each) => RECORD_LOCATOR.test(each.value)) : [];
    const preferred = [named, locators].find((each) => each.length > 0) ?? possible;
    const best = LISTS.find((list) => preferred.some((each) => each.list === list));
    const chosen = preferred.filter(({ list }) => list === best);
    // Where each flight has its own locator, one whose label is cut short must not get its neighbour's.
    const isOneEach = preferred === locators && new Set(chosen.map(({ value }) => value)).size > 1;
    return isOneEach
        ? locators.filter(({ row }) => row >= (chosen[0]?.row ?? 0)).sort((a, b) => a.row - b.row)
        : chosen;
}

/**
 * One reference for each of the bookings that start on these rows. Where several are given, they stand either
 * each above or each below their booking, and one with none of its own shares the one before.
 */
export function assignReferences(candidates: Reference[], rows: number[]): (string | undefined)[] {
    const firstBetween = (from: number, to: number): Reference | undefined =>
        candidates.find(({ row }) => row > from && row <= to);
    const above = rows.map((row, index) => firstBetween(rows[index - 1] ?? -1, row));
    const below = rows.map((row, index) => firstBetween(row - 1, (rows[index + 1] ?? Infinity) - 1));
    const isBelow =
        !above[0] ||
        (rows.length > 1 && below.every(Boolean) && !above.every((each, index) => each?.row === rows[index]));
    const own = isBelow ? below : above;
    let current = own.find(Boolean);
    return own.map((reference) => (current = reference ?? current)?.value);
}

/** Beside legs, a stay has the nearest reference that is not theirs, or else the whole trip's. */
export function referenceOfStay(
    references: Reference[],
    ofLegs: Set<string | undefined>,
    row: number,
): string | undefined {
    const possible = references.filter((reference) => referencesFor('hotel', [reference]).length > 0);
    const costOf = (reference: Reference): number =>
        Math.abs(reference.row - row) + (ofLegs.has(reference.value) ? 1000 : 0) + (reference.row < row ? 2 : 0);
    return cheapest(possible, costOf)?.value;
}
