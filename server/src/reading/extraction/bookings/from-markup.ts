/** Bookings from schema.org reservations. */
import type { WallClock } from '@pfmail/common/api';
import type { BookingKind, HotelFacts, LegFacts, RestaurantFacts, Stop } from '@pfmail/common/booking-facts';
import { airportStop } from '../airports/airports';
import { endsOf, zoneOfAddress } from '../airports/zones';
import type { Letter, MarkupItem } from '../documents/letter';
import { itemsAt, textAt } from '../markup/items';
import { findTimes } from '../text/times';
import { tripDateContext } from './layout/trip-dates';
import { type ClockContext, wallClockOf } from './markup-times';

type Undated<Facts> = Omit<Facts, 'startLocal'> & { startLocal?: WallClock };
/** Markup may leave out even the day, which the text can then supply. */
export type Draft = Undated<LegFacts> | Undated<HotelFacts> | Undated<RestaurantFacts>;

export interface Reservation {
    draft: Draft;
    status: 'confirmed' | 'cancelled' | 'not-bought';
}

const KINDS = new Map<string, BookingKind>([
    ['FlightReservation', 'flight'],
    ['TrainReservation', 'train'],
    ['LodgingReservation', 'hotel'],
    ['FoodEstablishmentReservation', 'restaurant'],
    ['Reservation of Flight', 'flight'],
    ['Reservation of TrainTrip', 'train'],
    ['Reservation of LodgingBusiness', 'hotel'],
    ['Reservation of Hotel', 'hotel'],
    ['Reservation of FoodEstablishment', 'restaurant'],
    ['Reservation of Restaurant', 'restaurant'],
]);
const MAX_ITEMS = 100;
const ADDRESS_PARTS = ['streetAddress', 'addressLocality', 'addressRegion', 'postalCode', 'addressCountry'];

function kindOf(item: MarkupItem): BookingKind | undefined {
    const type = item['@type'] ?? '';
    return KINDS.get(type) ?? KINDS.get(`${type} of ${itemsAt(item, 'reservationFor')[0]?.['@type']}`);
}

function firstText(item: MarkupItem, ...names: string[]): string | undefined {
    return names.map((name) => textAt(item, ...name.split('.'))).find(Boolean);
}

const referenceOf = (item: MarkupItem): string | undefined => firstText(item, 'reservationNumber', 'reservationId');

function countAt(item: MarkupItem, name: string): number | undefined {
    return Number.parseInt(firstText(item, `${name}.value`, name) ?? '') || undefined;
}

function namesOf(item: MarkupItem): string[] {
    const people = itemsAt(item, 'underName').map(
        (person) =>
            textAt(person, 'name') ?? [textAt(person, 'givenName'), textAt(person, 'familyName')].join(' ').trim(),
    );
    return people.length > 0 ? people : [firstText(item, 'underName', 'reservedTicket.underName') ?? ''];
}

function flightNumberOf(flight: MarkupItem): string | undefined {
    const written = textAt(flight, 'flightNumber')?.toUpperCase();
    const [, ownCode, digits] = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])? ?0*(\d{1,4}[A-Z]?)$/.exec(written ?? '') ?? [];
    const code = ownCode ?? firstText(flight, 'airline.iataCode', 'provider.iataCode');
    return digits ? [code, digits].filter(Boolean).join(' ') : written;
}

function stopOf(trip: MarkupItem, end: 'departure' | 'arrival', kind: LegFacts['kind']): Stop | undefined {
    if (kind === 'train') {
        const name = textAt(trip, `${end}Station`);
        return name ? { name, platform: textAt(trip, `${end}Platform`) } : undefined;
    }
    const code = /^[A-Z]{3}$/.exec(textAt(trip, `${end}Airport`, 'iataCode')?.toUpperCase() ?? '')?.[0];
    const name = textAt(trip, `${end}Airport`) ?? code;
    return name
        ? {
              ...airportStop(name, code),
              terminal: textAt(trip, `${end}Terminal`),
              gate: textAt(trip, `${end}Gate`),
          }
        : undefined;
}

function legOf(item: MarkupItem, trip: MarkupItem, kind: LegFacts['kind'], context: ClockContext): Undated<LegFacts> {
    const [from, to] = [stopOf(trip, 'departure', kind), stopOf(trip, 'arrival', kind)];
    const [start, end] = endsOf({ kind, from, to });
    const barcode = firstText(item, 'ticketToken', 'reservedTicket.ticketToken');
    const [startLocal, boarding] = [firstText(trip, 'departureTime', 'departureDay'), textAt(trip, 'boardingTime')].map(
        (text) => wallClockOf(text, start?.zone, context, barcode),
    );
    return {
        kind,
        startLocal: startLocal ?? boarding?.slice(0, 10),
        endLocal: wallClockOf(textAt(trip, 'arrivalTime'), end?.zone, context, barcode),
        operator: firstText(trip, 'airline', 'trainCompany', 'provider', 'seller'),
        number: kind === 'flight' ? flightNumberOf(trip) : firstText(trip, 'trainNumber', 'trainName'),
        from,
        to,
        coach: kind === 'train' ? textAt(item, 'reservedTicket', 'ticketedSeat', 'seatSection') : undefined,
        seats: [firstText(item, 'airplaneSeat', 'reservedTicket.ticketedSeat.seatNumber') ?? ''],
    };
}

function venueOf(place: MarkupItem): { name?: string; address?: string; startZone?: string } {
    const parts = ADDRESS_PARTS.map((part) => textAt(place, 'address', part));
    const address = [...new Set(parts.filter(Boolean))].join(', ') || textAt(place, 'address');
    return { name: textAt(place, 'name'), address, startZone: address && zoneOfAddress(address, parts.at(-1)) };
}

function hotelOf(item: MarkupItem, place: MarkupItem, context: ClockContext): Undated<HotelFacts> {
    const venue = venueOf(place);
    const [startLocal, endLocal] = ['checkin', 'checkout'].map((name) => {
        const texts = [`${name}Time`, `${name}Date`].map((each) =>
            textAt(item, each)?.replace(/T00:00(?::00.*)?$/, ''),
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
        room: firstText(item, 'lodgingUnitDescription', 'lodgingUnitType'),
    };
}

function restaurantOf(item: MarkupItem, place: MarkupItem, context: ClockContext): Undated<RestaurantFacts> {
    const venue = venueOf(place);
    const [startLocal, endLocal] = ['startTime', 'endTime'].map((name) =>
        wallClockOf(textAt(item, name), venue.startZone, context),
    );
    return { kind: 'restaurant', startLocal, endLocal, ...venue, partySize: countAt(item, 'partySize') };
}

function statusOf(item: MarkupItem): Reservation['status'] {
    const status = textAt(item, 'reservationStatus') ?? '';
    if (/cancel/i.test(status)) return 'cancelled';
    return /pending|hold/i.test(status) ? 'not-bought' : 'confirmed';
}

function reservationsOf(item: MarkupItem, context: ClockContext): Reservation[] {
    const kind = kindOf(item);
    if (!kind) return [];
    const shared = { reference: referenceOf(item), names: namesOf(item) };
    const subjects = itemsAt(item, 'reservationFor');
    return (subjects.length > 0 ? subjects : [{}]).map((subject) => {
        const own =
            kind === 'hotel'
                ? hotelOf(item, subject, context)
                : kind === 'restaurant'
                  ? restaurantOf(item, subject, context)
                  : legOf(item, subject, kind, context);
        return { draft: { ...own, ...shared }, status: statusOf(item) };
    });
}

/** The parts of a package share its reference, unless they have their own. */
function partsOf(item: MarkupItem): MarkupItem[] {
    const parts = ['subReservation', 'about', 'mainEntity'].flatMap((name) => itemsAt(item, name));
    return parts.map((part) => ({ ...part, reservationNumber: referenceOf(part) ?? referenceOf(item) }));
}

export function reservationsOfMarkup(letter: Letter, isShown: ClockContext['isShown']): Reservation[] {
    const items = letter.markup
        .flatMap((item) => [item, ...partsOf(item)])
        .filter((item) => kindOf(item))
        .slice(0, MAX_ITEMS);
    return items.flatMap((item) => reservationsOf(item, { ...tripDateContext(letter), isShown }));
}
