/** A note is what one message says about bookings, with what the user did about them. */
import type { Provenance } from '@/senders/provenance';
import type { BookingFacts, BookingUpdate } from '@pfmail/common/booking-facts';
import { DAY_MS } from '@pfmail/common/time';

export interface Note extends Provenance {
    /** The message's id. */
    id: string;
    /** The party that wrote the message inside a forward, as the forwarder claims. */
    forwardedParty?: string;
    bookings: BookingFacts[];
    cancellations: BookingUpdate[];
    /** Its subject says that something has changed. */
    isChange?: boolean;
    /** In Junk or Trash, so it shows no card. */
    isDiscarded: boolean;
    hiddenIds: string[];
    /** The calendar entry of each booking that the user added, by the booking's id. */
    entryIds: Record<string, string>;
}

/** One booking, as one message gives it. */
export interface Mention {
    note: Note;
    facts: BookingFacts;
}

export const mentionsIn = (note: Note): Mention[] => note.bookings.map((facts) => ({ note, facts }));

export function idOf({ note, facts }: Mention): string {
    const ofItsKind = note.bookings.filter(({ kind }) => kind === facts.kind);
    return `${note.id}-${facts.kind}-${ofItsKind.indexOf(facts)}`;
}

export const entryIdOf = (mention: Mention): string | undefined => mention.note.entryIds[idOf(mention)];

export const byAge = (one: Note, other: Note): number =>
    one.writtenAt - other.writtenAt || one.receivedAt - other.receivedAt || one.id.localeCompare(other.id);

/** A moment by which the booking has ended, in whichever zone it is. */
export function surelyOverAt({ startLocal, endLocal = startLocal }: BookingFacts): number {
    return Date.parse(endLocal.slice(0, 10)) + 2 * DAY_MS;
}
