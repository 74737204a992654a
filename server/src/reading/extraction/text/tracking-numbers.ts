/** Finds tracking numbers: by their label, or else by a format that nothing else has. */
import type { WordMatcher } from '../languages/words';
import { ANY_CARRIER, carrierIn } from './carriers';
import { rowsWithSubject } from './identifiers';
import { findLabelled } from './labels';
import { isOnlyLinks, type Notice } from './notice';
import type { ParcelNotice } from './parcel-status';
import { formatsOf } from './tracking-formats';

export interface FoundNumber {
    number: string;
    /** The index of its row; negative for the subject or a link. */
    row: number;
}

const MAX_NUMBERS = 10;
const SUBJECT_ROWS = 2;
/** One run of capitals and digits, or short groups of them with spaces between. */
const WRITTEN_NUMBER =
    /(?<![\w-])(?:[A-Z\d][A-Z\d-]{7,39}|[A-Z\d]{1,7}(?: [A-Z\d]{1,7}(?![\w/:])){1,9}|[A-Z\d]{6,7})(?![\w/@]|[.,]\d)/;
/** In small letters, or in groups with dots between. */
const LOOSE_NUMBER = /\b(?:(?=[a-z]{0,8}\d)[a-z\d]{10,34}|\d{2,8}(?:\.\d{2,8}){3,6})\b/;
const LONG_TOKEN = /(?<![A-Za-z\d])[A-Z\d]{10,34}(?![A-Za-z\d])/g;
const SPACED_TOKEN = /\b[A-Z\d]{2,4}(?: [A-Z\d]{1,4}\b){3,8}/g;
/** UPS and postal numbers look like nothing else, even where the check digit was mistyped. */
const UNMISTAKABLE_SHAPE = /^(?:1Z[A-Z\d]{16}|[A-Z]{2}\d{9}[A-Z]{2}|9[2-5]\d{20}(?:\d{4})?|0034\d{16})$/;
const LONGER_THAN_A_PHONE_NUMBER = /^(?!00)\w{12,}$/;
const TRACKING_LINK = /track|trace|parcel|piececode|sendung|suivi|seguimiento|rastre/i;
/** A carrier's own number for a shipment of several pieces, which no piece carries. */
const MASTER = /master $/i;

function leadingNumber(text: string, notice: Notice): string | undefined {
    const rest = text
        .replace(/^\(?[A-Za-z]{3,12}(?: [A-Z][a-z]+)?\)?:? /, (name) => (carrierIn(name) ? '' : name))
        .replace(LOOSE_NUMBER, (number) => number.toUpperCase().replaceAll('.', ''));
    const match = WRITTEN_NUMBER.exec(rest);
    if (!match || !isOnlyLinks(rest.slice(0, match.index).replace('(s)', ''), notice)) return undefined;
    const number = match[0].replace(/(?: [A-Z]{3,})+$/, '').replaceAll(' ', '');
    return number.replace(/\D/g, '').length >= 5 && !/^\d{4}-\d\d-\d\d$/.test(number) ? number : undefined;
}

function labelledNumbers(notice: ParcelNotice, labels: WordMatcher): FoundNumber[] {
    const rows = rowsWithSubject(notice);
    const { orderLabels, returns } = notice.words;
    // Not "Track order 5512", nor a return's number.
    const found = findLabelled(rows, labels, (text) => leadingNumber(text, notice)).filter(
        ({ before, text }) => orderLabels.find(text)?.start !== 0 && !returns.isExactly(before),
    );
    const pieces = found.filter(({ before }) => !MASTER.test(before));
    return (pieces.length > 0 ? pieces : found).flatMap(({ value, row, text, place }) => {
        // Further numbers of the same length may follow, in the line or down the column.
        const below = rows
            .slice(row + 1, row + 2 * MAX_NUMBERS)
            .flatMap(({ cells }) => cells.slice(0, 1).map((cell) => cell.text));
        const listed = [...text.split(/[,;] ?/), ...below].filter(
            (other) => other.length === value.length && other.startsWith(value.slice(0, 2)) && /^[A-Z\d]+$/.test(other),
        );
        return [value, ...listed].map((number) => ({ number, row: row + Number(place === 'below') - SUBJECT_ROWS }));
    });
}

function isUnmistakable(number: string): boolean {
    return UNMISTAKABLE_SHAPE.test(number) || formatsOf(number).some((format) => format.isDistinctive);
}

function fitsCarrier(number: string, carrier: string | undefined): boolean {
    return (
        carrier !== undefined && number.length >= 12 && formatsOf(number).some((format) => format.carrier === carrier)
    );
}

function unlabelledNumbers(notice: Notice, carrier: string | undefined): FoundNumber[] {
    return rowsWithSubject(notice).flatMap(({ text }, row) =>
        [
            ...(text.match(LONG_TOKEN) ?? []),
            ...(text.match(SPACED_TOKEN) ?? []).map((token) => token.replaceAll(' ', '')),
        ]
            .filter((number) => isUnmistakable(number) || fitsCarrier(number, carrier))
            .map((number) => ({ number, row: row - SUBJECT_ROWS })),
    );
}

/** "Your parcel 1550 1234 5678 90": a long number straight after the thing. */
function vaguelyLabelledNumbers(notice: ParcelNotice): FoundNumber[] {
    return labelledNumbers(notice, notice.words.vagueTrackingLabels).filter(({ number }) => /^\w{10,}$/.test(number));
}

/** The one code of letters and digits in the sentences about the parcel, or alone under one. A phone number has no letters. */
function onlyCode({ news, words }: ParcelNotice): FoundNumber[] {
    const codes = news
        .filter(({ text }, index) =>
            words.vagueTrackingLabels.test(text.includes(' ') ? text : (news[index - 1]?.text ?? '')),
        )
        .flatMap(({ text, row }) => (text.match(LONG_TOKEN) ?? []).map((number) => ({ number, row })))
        .filter(({ number }) => /[A-Z]/.test(number) && /\d{6}/.test(number));
    return new Set(codes.map(({ number }) => number)).size === 1 ? codes : [];
}

/** Links are full of ids, so a number counts only as a whole step or value, and with a format that a carrier has. */
function linkedNumbers({ links }: Notice, carrier: string | undefined): FoundNumber[] {
    return links.flatMap((link) =>
        link
            .split(/[/=&?#]/)
            .filter((part) => /^[A-Z\d]{10,34}$/.test(part))
            .filter((part) => isUnmistakable(part) || (TRACKING_LINK.test(link) && fitsCarrier(part, carrier)))
            .map((number) => ({ number, row: -1 })),
    );
}

/** Each number once, at its first place in the body. */
export function findTrackingNumbers(
    notice: ParcelNotice,
    carrier: string | undefined,
    orderNumber: string | undefined,
): FoundNumber[] {
    const searches = [
        () => labelledNumbers(notice, notice.words.trackingLabels),
        () => unlabelledNumbers(notice, carrier),
        () => vaguelyLabelledNumbers(notice),
        () => linkedNumbers(notice, carrier),
        () => labelledNumbers(notice, ANY_CARRIER).filter(({ number }) => LONGER_THAN_A_PHONE_NUMBER.test(number)),
        () => onlyCode(notice),
    ];
    const numbers = new Map<string, FoundNumber>();
    for (const search of searches) {
        for (const found of search().filter(
            ({ number }) => search === searches[0] || number !== orderNumber || isUnmistakable(number),
        ))
            if ((numbers.get(found.number)?.row ?? -1) < 0) numbers.set(found.number, found);
        if (numbers.size > 0) break;
    }
    return [...numbers.values()].slice(0, MAX_NUMBERS);
}

/** The carrier, where the number's format alone tells it. */
export function carrierOfNumber(number: string): string | undefined {
    return formatsOf(number).find((format) => format.isDistinctive)?.carrier;
}
