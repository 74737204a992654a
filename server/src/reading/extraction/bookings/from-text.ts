/** Bookings from the visible text of one sheet. */
import type { BookingFacts, BookingKind } from '@pfmail/common/booking-facts';
import { townsIn } from '../airports/towns';
import type { Cell, Letter, Row } from '../documents/letter';
import { rowOf } from '../documents/rows';
import { withoutOffers } from './layout/offers';
import { type Page, rowOfText } from './layout/page';
import { isLabelLike } from './layout/pieces';
import type { PlacedLeg } from './legs/details';
import { readLegs } from './legs/legs';
import { findNames } from './people';
import { assignReferences, findReferences, kindNamedIn, referenceOfStay, referencesFor } from './references';
import { readRestaurant } from './restaurants';
import { readHotels } from './stays/hotels';

/** Bookings stand near the top; these keep the work on a huge sheet small. */
const MAX_ROWS = 500;
const MAX_LENGTH = 40_000;

/** Elements that only a stylesheet keeps apart run together: "SFO7:05", "Booking codeK7PQ2M". */
const MISSING_SPACE =
    /[a-z]{3}(?=[A-Z][A-Z\d]{4,7}\b)|(?:[A-Za-z]{3}|\b20\d\d)(?=\d\d?:\d\d)|\d:\d\d(?=[A-Z]{3}\b|[A-Z][a-z]{2})/g;
const MAX_FIELD_ROW_LENGTH = 200;
const LINK = /^\p{Lu}[\p{L} &-]{2,20}$/u;
const MENU_ROWS = 3;

function spaced(row: Row): Row {
    if (row.text.length > MAX_FIELD_ROW_LENGTH || row.text.search(MISSING_SPACE) < 0) return row;
    return rowOf(
        row.cells.map((cell) => ({ ...cell, text: cell.text.replace(MISSING_SPACE, '$& ') })),
        row.block,
        false,
    );
}

/** Plain text and PDFs drift out of line. Values under as many labels are theirs, one by one. */
function underItsLabels(row: Row, index: number, rows: Row[]): Row {
    const labels = rows[index - 1]?.cells ?? [];
    if (labels.length < 2 || labels.length !== row.cells.length || !labels.every(isLabelLike)) return row;
    return { ...row, cells: row.cells.map((cell, at) => ({ ...cell, column: labels[at]?.column ?? cell.column })) };
}

/** Links such as "Parking | Hotels | Lounges" stand at the very top, with no values under them. */
function isMenu({ cells }: Row, index: number, rows: Row[]): boolean {
    const isLink = ({ text }: Cell): boolean => LINK.test(text) && townsIn(text).length === 0;
    // Three letters may be an airport.
    const isWide = cells.filter(({ text }) => text.length > 3).length > 2;
    return index < MENU_ROWS && isWide && rows[index + 1]?.cells.length === 1 && cells.every(isLink);
}

/** The rows that are read for bookings: the subject, then the top of the sheet. */
export function withSubject({ subject }: Letter, rows: Row[]): Row[] {
    let length = 0;
    const top = rows.slice(0, MAX_ROWS).filter((row) => (length += row.text.length) <= MAX_LENGTH);
    return [
        rowOfText(subject || '-'),
        ...withoutOffers(top)
            .filter((row, index, all) => !isMenu(row, index, all))
            .map(spaced)
            .map(underItsLabels),
    ];
}

type Found = { booking: BookingFacts; row: number };

/** Hotels and restaurants also tell how to get there, so legs with no route, or no number or seat, give way. */
function findBookings(page: Page, placedLegs: PlacedLeg[]): Found[] {
    const legs = placedLegs.map(({ leg, slot }) => ({ booking: leg, row: slot.departure.piece.row }));
    const isJourney = placedLegs.some(
        ({ leg, route }) => route && (leg.number ?? leg.seats ?? kindNamedIn(page.letter.subject) === leg.kind),
    );
    const hotels = readHotels(page, isJourney ? legs.map(({ row }) => row) : []);
    const [hotel] = hotels;
    if (isJourney) return [...legs, ...hotels];
    if (hotel) {
        const flights = legs.filter(({ booking, row }) => booking.from?.code && booking.to?.code && row < hotel.row);
        return [...flights, ...hotels];
    }
    const restaurants = readRestaurant(page);
    const isRouted = placedLegs.some(({ route, slot }) => route && slot.arrival);
    return restaurants.some(({ booking }) => booking.partySize ?? !isRouted) ? restaurants : legs;
}

export function bookingsOfPage(page: Page, placedLegs = readLegs(page)): BookingFacts[] {
    const found = findBookings(page, placedLegs);
    if (found.length === 0) return [];

    const references = findReferences(page.rows);
    const names = findNames(page);
    const kinds = new Set<BookingKind>(found.map(({ booking }) => booking.kind));
    const taken = new Set<string | undefined>();
    return [...kinds].flatMap((kind) => {
        const ofKind = found.filter(({ booking }) => booking.kind === kind);
        const rows = ofKind.map(({ row }) => row);
        const isBesideLegs = kind === 'hotel' && kinds.size > 1;
        const values = isBesideLegs
            ? rows.map((row) => referenceOfStay(references, taken, row))
            : assignReferences(referencesFor(kind, references), rows);
        for (const value of values) taken.add(value);
        return ofKind.map(({ booking }, index) => ({ ...booking, reference: values[index], names }));
    });
}
