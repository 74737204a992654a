/** What this app hands to its companion apps: calendar, notes and documents. */
import { boolean, object, string, type InferType } from 'yup';
import type { Settings } from './accounts';
import { idSchema, type Day, type Instant, type WallClock } from './api';
import { instantSchema } from './fields';

/** Of tasks, and of documents, in one mailbox. */
export const MAX_COMPANION_ITEMS = 2000;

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
    isDone: boolean;
    messageId: string;
    link: string;
}

export interface CompanionDocument {
    id: string;
    filename: string;
    mime: string;
    sizeBytes: number;
}

/** A client may choose the id of what it adds, so that a repeated call adds it once. */
export const newEntrySchema = object({
    id: idSchema,
    messageId: idSchema.required(),
    fireAt: instantSchema.required(),
});
export type NewEntry = InferType<typeof newEntrySchema>;

const titleSchema = string().trim().min(1).max(1000);

export const newTaskSchema = object({ id: idSchema, messageId: idSchema.required(), title: titleSchema });
export type NewTask = InferType<typeof newTaskSchema>;

export const taskChangeSchema = object({ title: titleSchema, isDone: boolean() });
export type TaskChange = InferType<typeof taskChangeSchema>;
