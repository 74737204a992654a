/** The name and address of a hotel or a restaurant. */
import { zoneOfCity } from '../airports/airports';
import { bookingMatcher, SAYS } from '../languages/booking-words';
import { fold } from '../languages/words';
import { findLabelled } from '../text/labels';
import type { Page } from './layout/page';
import { below, type Piece } from './layout/pieces';

export interface Venue {
    name?: string;
    address?: string;
}

type VenueList = 'lodging' | 'dining';

const WORD = String.raw`\p{Lu}[\p{L}\d'&-]*`;
const PARTICLE = "(?:&|of|the|de la|des|de|del|della|da|do|di|du|la|le|am|an der|zum|zur|by|on the|pod|[dl]')";
const PROPER_NAME = new RegExp(
    String.raw`^ ?(?:(?:the|restaurant|restaurante|ristorante|restauracji|hotelu?) )?(${WORD}(?: (?:${PARTICLE} ?)?${WORD}){0,6})`,
    'u',
);
const POSTCODE = /\b(?:\d{4,5}(?:-\d{3})?|\d\d-\d{3}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b/;
const NOT_AN_ADDRESS = /[@€£$©:+]|\d{6}|\d{3}[ -]\d{3}[ -]\d{3}/;
const NOT_A_NAME = bookingMatcher(
    'booking',
    'notAPlace',
    'checkIn',
    'checkOut',
    'schedule',
    'person',
    'title',
    'address',
    'people',
    'looseReference',
);
const ABOUT_A_BOOKING = bookingMatcher('booking', 'stay', 'dining', 'confirmed');
const KIND_OF_VENUE = bookingMatcher('lodging', 'dining');
const MAX_NAME_LENGTH = 60;
const MAX_ADDRESS_LENGTH = 110;
const MAX_ADDRESS_LINES = 4;
const OPENING_ROWS = 25;

function isName(text: string): boolean {
    const isShort = text.length <= MAX_NAME_LENGTH && text.split(' ').length <= 7;
    return isShort && /\p{Lu}/u.test(text) && !/[:!?@]|\d{3}|[.,]$/.test(text) && !NOT_A_NAME.test(text);
}

function isStreet(text: string): boolean {
    const isShaped = text.length <= MAX_ADDRESS_LENGTH && /\d/.test(text) && !NOT_AN_ADDRESS.test(text);
    return (
        isShaped &&
        !SAYS.booking.test(text) &&
        (SAYS.street.test(text) || (text.includes(',') && POSTCODE.test(text) && !/\b20\d\d\b/.test(text)))
    );
}

/** The street, and the lines under it as far as the postcode. */
function addressFrom(street: string, piece: Piece, pieces: Piece[]): string {
    const lines = [street];
    for (let next = below(piece, pieces); next && lines.length < MAX_ADDRESS_LINES; next = below(next, pieces)) {
        if (
            next.text.length > MAX_NAME_LENGTH ||
            NOT_AN_ADDRESS.test(next.text) ||
            NOT_A_NAME.test(next.text) ||
            /\b20\d\d$/.test(next.text)
        )
            break;
        lines.push(next.text);
    }
    const last = lines.findIndex((line, index) => POSTCODE.test(index === 0 ? line.replace(/^\d+/, '') : line));
    return lines
        .slice(0, Math.max(0, last) + 1)
        .map((line) => line.replace(/[,.]$/, ''))
        .join(', ');
}

/** "Your stay at Harbour House is confirmed". */
function namesInPhrase(piece: Piece, { days, pieces }: Page): string[] {
    const { text } = piece;
    return SAYS.venue.findAll(text).flatMap(({ start, end }) => {
        const name = PROPER_NAME.exec(text.slice(end))?.[1];
        if (!name || !isName(name) || KIND_OF_VENUE.isExactly(name)) return [];
        const isDay = days.some((day) => day.piece === piece && day.start <= end + 1 && day.end > end);
        const isInsideName = piece.row > 0 && KIND_OF_VENUE.isExactly(text.slice(0, start));
        if (isDay || isInsideName) return [];
        if (KIND_OF_VENUE.test(name)) return [name];
        const mayBeTown =
            SAYS.inTown.isExactly(text.slice(start, end)) &&
            !pieces.some((other) => other.text === name) &&
            (!name.includes(' ') || zoneOfCity(name));
        return ABOUT_A_BOOKING.test(text.slice(0, end)) && !mayBeTown ? [name] : [];
    });
}

function nameOf(page: Page, list: VenueList, streets: Piece[]): string | undefined {
    const { rows, pieces, letter } = page;
    const labelled = findLabelled(rows.slice(1), SAYS[list], (text) => (isName(text) ? text : undefined)).find(
        ({ before, label, place, row, value }) =>
            before === '' &&
            !SAYS.people.test(label) &&
            !SAYS.party.test(label) &&
            !SAYS.stay.test(value) &&
            (place === 'next-cell' || rows[row + 1]?.text.includes(`${label}:`)),
    );
    const overStreets = pieces.filter(
        (piece) =>
            piece.row > 0 &&
            isName(piece.text) &&
            !isStreet(piece.text) &&
            streets.includes(below(piece, pieces) as Piece),
    );
    const isTelling = (name: string): boolean => SAYS[list].test(name) && !SAYS[list].isExactly(name);
    const sender = letter.from.name;
    const isSenderNamed = isName(sender) && (isTelling(sender) || overStreets.some(({ text }) => text === sender));
    const lines = pieces.filter(
        ({ text, row }) => row > 0 && row <= OPENING_ROWS && isName(text) && PROPER_NAME.exec(text)?.[0] === text,
    );
    return (
        labelled?.value ??
        pieces.filter(({ row }) => row <= OPENING_ROWS).flatMap((piece) => namesInPhrase(piece, page))[0] ??
        overStreets.find(({ text }) => isTelling(text))?.text ??
        (isSenderNamed ? sender : undefined) ??
        letter.subject.split(/: | - | \| /).find((part) => isName(part) && isTelling(part)) ??
        lines.find(({ text }) => isTelling(text))?.text ??
        overStreets.find(({ previous }) => !previous || !SAYS.address.test(previous.text))?.text
    );
}

/** A message also has the guest's address and the sender's. The venue's stands by its name or under a label. */
function addressOf({ rows, pieces }: Page, name: string | undefined, streets: Piece[]): string | undefined {
    const isName = (text: string | undefined): boolean => name !== undefined && fold(text ?? '').includes(fold(name));
    const byName = streets.find(
        (street) =>
            !isName(street.text) &&
            [1, 2, 3, 4].some(
                (up) =>
                    street.row > up &&
                    (rows[street.row - up]?.cells ?? []).some(
                        ({ text }) => isName(text) && text.length <= MAX_NAME_LENGTH,
                    ),
            ),
    );
    if (byName) return addressFrom(byName.text, byName, pieces);

    const labelled = findLabelled(rows, SAYS.address, (text) => (isStreet(text) ? text : undefined)).find(
        ({ before, row }) =>
            !rows
                .slice(Math.max(0, row - 1), row + 1)
                .some(({ text }) => SAYS.person.test(text) && !isName(text) && !SAYS.people.test(text)) &&
            !SAYS.person.test(before) &&
            !SAYS.otherParty.test(before) &&
            !SAYS.notAPlace.test(before),
    );
    const piece = labelled && pieces.find(({ row, text }) => row >= labelled.row && text.endsWith(labelled.value));
    if (labelled && piece) return addressFrom(labelled.value, piece, pieces);

    const afterName = pieces.map(({ text }) =>
        name && text.startsWith(name) ? text.slice(name.length).replace(/^[ ,|·•–-]+/, '') : '',
    );
    return afterName.find(isStreet);
}

export function findVenue(page: Page, list: VenueList): Venue {
    const dated = new Set([...page.days, ...page.times].map(({ piece }) => piece));
    const streets = page.pieces.filter((piece) => isStreet(piece.text) && !dated.has(piece)).slice(0, 20);
    const name = nameOf(page, list, streets);
    return { name, address: addressOf(page, name, streets) };
}
