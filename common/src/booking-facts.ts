/** What a message says about a booking: one entry a leg, stay or table. What is not known is left out. */
import type { Day, WallClock } from './api';

interface SharedFacts {
    startLocal: WallClock;
    endLocal?: WallClock;
    /** IANA zones of the places where it starts and ends. */
    startZone?: string;
    endZone?: string;
    reference?: string;
    /** Passengers or guests. */
    names?: string[];
}

export interface Stop {
    /** `London Gatwick`, `Köln Hbf`. An airport always has one; its code is IATA's. */
    name: string;
    code?: string;
    city?: string;
    terminal?: string;
    gate?: string;
    platform?: string;
}

export interface LegFacts extends SharedFacts {
    kind: 'flight' | 'train';
    /** The airline or train operator. */
    operator?: string;
    /** `SK 214`, `ICE 597`. */
    number?: string;
    from?: Stop;
    to?: Stop;
    coach?: string;
    seats?: string[];
}

export interface HotelFacts extends SharedFacts {
    kind: 'hotel';
    name?: string;
    address?: string;
    guests?: number;
    room?: string;
    freeCancellationUntil?: Day;
}

export interface RestaurantFacts extends SharedFacts {
    kind: 'restaurant';
    name?: string;
    address?: string;
    partySize?: number;
}

export type BookingFacts = LegFacts | HotelFacts | RestaurantFacts;
export type BookingKind = BookingFacts['kind'];

/** A cancellation may carry only the reference. With a number or a start, it ends that leg alone. */
export interface BookingUpdate {
    kind: BookingKind | 'booking';
    status: 'cancelled';
    reference?: string;
    number?: string;
    startLocal?: WallClock;
}
