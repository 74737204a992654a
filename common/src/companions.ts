/** What this app hands to its companion apps: calendar, notes and documents. */
import type { Settings } from './accounts';
import type { Day, Instant, WallClock } from './api';

export type CompanionLink = keyof Pick<Settings, 'linkCalendar' | 'linkNotes' | 'linkDocs'>;

export interface CalendarEntry {
    id: string;
    title: string;
    /** As in iCalendar: an all-day entry has Days and ends the day after its last, and a WallClock floats. */
    start: Instant | Day | WallClock;
    end?: Instant | Day | WallClock;
    /** The IANA zones to show its start and end in. */
    timeZone?: string;
    endTimeZone?: string;
    location?: string;
    /** When a series meets again, for the same length of time. */
    laterStarts?: (Instant | Day)[];
    answer?: 'yes' | 'maybe' | 'no';
    messageId: string;
    /** Opens the message. */
    link: string;
}

export interface Task {
    id: string;
    title: string;
    messageId: string;
    link: string;
}

export interface CompanionDocument {
    id: string;
    filename: string;
    mime: string;
    sizeBytes: number;
}
