/** Bookings from schema.org reservations. */
import type { WallClock } from '@pfmail/common/api';
import type { HotelFacts, LegFacts, RestaurantFacts, Stop } from '@pfmail/common/booking-facts';
import { airportStop } from '../airports/airports';
import { endsOf, zoneOfAddress } from '../airports/zones';
import type { Letter, MarkupItem } from '../documents/letter';
import { itemsAt, textAt } from '../markup/items';
import { findTimes } from '../text/times';
import { tripDateContext } from './layout/trip-dates';
import { type MarkedReservation, referenceOf, reservationsAmong, valueAt } from './markup-items';
import { type ClockContext, wallClockOf } from './markup-times';

type Undated<Facts> = Omit<Facts, 'startLocal'> & { startLocal?: WallClock };
/** Markup may leave out even the day, which the text can then supply. */
export type Draft = Undated<LegFacts> | Undated<HotelFacts> | Undated<RestaurantFacts>;

export interface Reservation {
    draft: Draft;
    status: 'confirmed' | 'cancelled' | 'not-bought';
}

const ADDRESS_PARTS = ['streetAddress', 'addressLocality', 'addressRegion', 'postalCode', 'addressCountry'];

function countAt(item: MarkupItem, name: string): number | undefined {
    return Number.parseInt(valueAt(item, `${name}.value`, name) ?? '') || undefined;
}

function namesOf(item: MarkupItem): string[] {
    const people = itemsAt(item, 'underName').map(
        (person) =>
            valueAt(person, 'name') ?? [valueAt(person, 'givenName'), valueAt(person, 'familyName')].join(' ').trim(),
    );
    return people.length > 0 ? people : [valueAt(item, 'underName', 'reservedTicket.underName') ?? ''];
}

function flightNumberOf(flight: MarkupItem): string | undefined {
    const written = valueAt(flight, 'flightNumber')?.toUpperCase();
    const [, ownCode, digits] = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])? ?0*(\d{1,4}[A-Z]?)$/.exec(written ?? '') ?? [];
    const code = ownCode ?? valueAt(flight, 'airline.iataCode', 'provider.iataCode');
    return digits ? [code, digits].filter(Boolean).join(' ') : written;
}

function stopOf(trip: MarkupItem, end: 'departure' | 'arrival', kind: LegFacts['kind']): Stop | undefined {
    if (kind === 'train') {
        const name = valueAt(trip, `${end}Station`);
        return name ? { name, platform: valueAt(trip, `${end}Platform`) } : undefined;
    }
    const code = /^[A-Z]{3}$/.exec(valueAt(trip, `${end}Airport.iataCode`)?.toUpperCase() ?? '')?.[0];
    const name = valueAt(trip, `${end}Airport`) ?? code;
    return name
        ? {
              ...airportStop(name, code),
              terminal: valueAt(trip, `${end}Terminal`)?.replace(/^terminal /i, ''),
              gate: valueAt(trip, `${end}Gate`),
          }
        : undefined;
}

function legOf(item: MarkupItem, trip: MarkupItem, kind: LegFacts['kind'], context: ClockContext): Undated<LegFacts> {
    const [from, to] = [stopOf(trip, 'departure', kind), stopOf(trip, 'arrival', kind)];
    const [start, end] = endsOf({ kind, from, to });
    const barcode = valueAt(item, 'ticketToken', 'reservedTicket.ticketToken');
    const [startLocal, boarding] = [valueAt(trip, 'departureTime', 'departureDay'), valueAt(trip, 'boardingTime')].map(
        (text) => wallClockOf(text, start?.zone, context, barcode),
    );
    return {
        kind,
        startLocal: startLocal ?? boarding?.slice(0, 10),
        endLocal: wallClockOf(valueAt(trip, 'arrivalTime'), end?.zone, context, barcode),
        operator: valueAt(trip, 'operatedBy', 'airline', 'trainCompany', 'provider', 'seller'),
        number: kind === 'flight' ? flightNumberOf(trip) : valueAt(trip, 'trainNumber', 'trainName'),
        from,
        to,
        coach: kind === 'train' ? valueAt(item, 'reservedTicket.ticketedSeat.seatSection') : undefined,
        seats: [valueAt(item, 'airplaneSeat', 'reservedTicket.ticketedSeat.seatNumber') ?? ''],
    };
}

function venueOf(place: MarkupItem): { name?: string; address?: string; startZone?: string } {
    const parts = ADDRESS_PARTS.map((part) => valueAt(place, `address.${part}`));
    const address = [...new Set(parts.filter(Boolean))].join(', ') || valueAt(place, 'address');
    return { name: valueAt(place, 'name'), address, startZone: address && zoneOfAddress(address, parts.at(-1)) };
}

function hotelOf(item: MarkupItem, place: MarkupItem, context: ClockContext): Undated<HotelFacts> {
    const venue = venueOf(place);
    const [startLocal, endLocal] = ['checkin', 'checkout'].map((name) => {
        const texts = [`${name}Time`, `${name}Date`].map((each) =>
            valueAt(item, each)?.replace(/T00:00(?::00.*)?$/, ''),
        );
        const clock = texts.map((text) => wallClockOf(text, venue.startZone, context)).find(Boolean);
        const bareTime = /^\d\d?:/.test(texts[0] ?? '') ? findTimes(texts[0] ?? '', context)[0]?.time : undefined;
        return clock && bareTime ? `${clock.slice(0, 10)}T${bareTime}` : clock;
    });
    const guests = (countAt(item, 'numAdults') ?? 0) + (countAt(item, 'numChildren') ?? 0);
    return {
        kind: 'hotel',
        startLocal,
        endLocal,
        ...venue,
        guests,
        room: valueAt(item, 'lodgingUnitDescription', 'lodgingUnitType'),
    };
}

function restaurantOf(item: MarkupItem, place: MarkupItem, context: ClockContext): Undated<RestaurantFacts> {
    const venue = venueOf(place);
    const [startLocal, endLocal] = ['start', 'end'].map((name) =>
        wallClockOf(valueAt(item, `${name}Time`, `${name}Date`), venue.startZone, context),
    );
    return { kind: 'restaurant', startLocal, endLocal, ...venue, partySize: countAt(item, 'partySize') };
}

function statusOf(item: MarkupItem): Reservation['status'] {
    const status = textAt(item, 'reservationStatus') ?? '';
    if (/cancel/i.test(status)) return 'cancelled';
    return /pending|hold|wait/i.test(status) ? 'not-bought' : 'confirmed';
}

function draftOf({ kind, item, subject }: MarkedReservation, context: ClockContext): Draft {
    if (kind === 'hotel') return hotelOf(item, subject, context);
    return kind === 'restaurant' ? restaurantOf(item, subject, context) : legOf(item, subject, kind, context);
}

export function reservationsOfMarkup(letter: Letter, isShown: ClockContext['isShown']): Reservation[] {
    return reservationsAmong(letter.markup).map((marked) => {
        const { item } = marked;
        const draft = draftOf(marked, { ...tripDateContext(letter), isShown });
        return { draft: { ...draft, reference: referenceOf(item), names: namesOf(item) }, status: statusOf(item) };
    });
}
