/** Bookings from the visible text of one sheet. */
import type { BookingFacts, BookingKind } from '@pfmail/common/booking-facts';
import type { Letter, Row } from '../documents/letter';
import { rowOf } from '../documents/rows';
import { readHotels } from './hotels';
import type { Page } from './layout/page';
import { readLegs } from './legs/legs';
import { findNames } from './people';
import { assignReferences, findReferences, nearestReference, referencesFor } from './references';
import { readRestaurant } from './restaurants';

export function rowOfText(text: string): Row {
    return rowOf([{ text, column: 0 }], -1, false);
}

export function withSubject({ subject }: Letter, rows: Row[]): Row[] {
    return [rowOfText(subject || '-'), ...rows];
}

export function bookingsOfPage(page: Page, placedLegs = readLegs(page)): BookingFacts[] {
    const legs = placedLegs.map(({ leg, slot }) => ({ booking: leg, row: slot.departure.piece.row }));
    const hotels = readHotels(page, legs.length > 0);
    const found = legs.length + hotels.length > 0 ? [...legs, ...hotels] : readRestaurant(page);
    if (found.length === 0) return [];

    const references = findReferences(page.rows);
    const names = findNames(page);
    const kinds = new Set<BookingKind>(found.map(({ booking }) => booking.kind));
    return [...kinds].flatMap((kind) => {
        const ofKind = found.filter(({ booking }) => booking.kind === kind);
        const candidates = referencesFor(kind, references);
        const rows = ofKind.map(({ row }) => row);
        const values =
            kind === 'hotel' && kinds.size > 1
                ? rows.map((row) => nearestReference(candidates, row))
                : assignReferences(candidates, rows);
        return ofKind.map(({ booking }, index) => ({ ...booking, reference: values[index], names }));
    });
}
