/** What this app hands to its companion apps: calendar, notes and documents. */
import type { Settings } from './accounts';
import type { Day, Instant } from './api';

export type CompanionLink = keyof Pick<Settings, 'linkCalendar' | 'linkNotes' | 'linkDocs'>;

export interface CalendarEntry {
    id: string;
    title: string;
    /** Days for an all-day entry. */
    start: Instant | Day;
    end?: Instant | Day;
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
