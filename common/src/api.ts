/** The shapes that every route shares. */
import { string } from 'yup';

/** A UUID of any version. Yup's own `uuid()` refuses version 7, which the server issues. */
export const idSchema = string()
    .lowercase()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, '${path} must be a UUID');

/** A moment, as ISO 8601 in UTC: `2027-03-01T09:00:00Z`. */
export type Instant = string;
/** A calendar day, never shifted by a zone: `2027-03-09`. */
export type Day = string;
/** The wall clock at a place, `2027-03-15T07:25`, or a Day when no time is known. */
export type WallClock = string;

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export interface ErrorBody {
    error: { code: string; message: string };
}

/** The answer of `GET /health`, which also tells the app what it is talking to. */
export interface Health {
    mode: 'local' | 'real';
    mailDomain: string;
}

export type Topic =
    | 'account'
    | 'addresses'
    | 'messages'
    | 'action-items'
    | 'bookings'
    | 'reminders'
    | 'folders'
    | 'labels'
    | 'filters'
    | 'blocked-senders'
    | 'vacation'
    | 'exports';

/** Sent over the socket as `changed`. It names what to load again and carries no mail content. */
export interface Change {
    topic: Topic;
    /** Set when one existing record changed, so that a cached copy of it is stale. */
    id?: string;
}
