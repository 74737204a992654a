/** What a message says about an invitation, a bill or a parcel. What is not known is left out. */
import type { Day, Instant } from './api';

export interface Occurrence {
    /** A Day when the event is all-day. */
    eventStart: Instant | Day;
    /** When all-day, the day after the last, as in iCalendar. */
    eventEnd?: Instant | Day;
}

/** For a series, the start and end are those of its next occurrence. */
export interface InvitationFacts extends Occurrence {
    kind: 'invitation';
    title?: string;
    location?: string;
    uid: string;
    sequence: number;
    recurrenceId?: string;
    /** What it says of that occurrence holds for all the later ones too. */
    includesLater?: boolean;
    organiser: string;
    organiserName?: string;
    attendees?: string[];
    /** The organiser's IANA zone. */
    timeZone?: string;
    isAllDay: boolean;
    /** The times name no zone. They are given as UTC, and mean that wall clock wherever the user is. */
    isFloating?: boolean;
    recurrenceRule?: string;
    laterOccurrences?: Occurrence[];
}

export interface BillFacts {
    kind: 'bill';
    payee?: string;
    /** An exact decimal with the currency's usual places: `42.50`, `4200`. */
    amount?: string;
    /** ISO 4217. */
    currency?: string;
    dueDate?: Day;
    /** The money will be taken by direct debit or card, so the user need not pay by hand. */
    isCollected?: boolean;
    /** The number of this one invoice. */
    reference?: string;
    /** The customer's account or contract number, which many bills share. */
    accountNumber?: string;
}

export interface ParcelFacts {
    kind: 'parcel';
    shop?: string;
    carrier?: string;
    trackingNumber?: string;
    orderNumber?: string;
    /** The first day of a range. */
    arrivalFrom?: Day;
    /** The day, or the last day of a range. */
    arrivalDate?: Day;
    /** A time slot on the recipient's wall clock, `HH:mm`. "By 20:00" has only slotEnd. */
    slotStart?: string;
    slotEnd?: string;
    progress?: 'shipped' | 'delayed' | 'out-for-delivery' | 'ready-for-collection';
}

export type ActionItemFacts = InvitationFacts | BillFacts | ParcelFacts;

/** News of a parcel that names no day. It makes no card, but adds its numbers to the card that a day makes. */
export type ParcelUpdate = { kind: 'parcel'; status: 'shipped' | 'delayed' } & Pick<
    ParcelFacts,
    'shop' | 'carrier' | 'trackingNumber' | 'orderNumber'
>;

/** Why a parcel is no longer on its way. */
export type ParcelEnding = 'delivered' | 'order-cancelled' | 'ready-for-collection';

/** News that only ends what an earlier card announced. It carries whatever identifies that card. */
export type ActionItemUpdate =
    | ({ kind: 'invitation'; status: 'cancelled' } & Pick<
          InvitationFacts,
          'uid' | 'sequence' | 'recurrenceId' | 'includesLater' | 'organiser'
      >)
    | ({ kind: 'bill'; status: 'paid' } & Pick<
          BillFacts,
          'payee' | 'amount' | 'currency' | 'reference' | 'accountNumber'
      >)
    | ({ kind: 'parcel'; status: ParcelEnding } & Pick<ParcelFacts, 'carrier' | 'trackingNumber' | 'orderNumber'>);
