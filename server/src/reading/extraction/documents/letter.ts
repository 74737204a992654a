import type { Day } from '@pfmail/common/api';

/** A run of text that the layout sets apart: a table cell, a PDF column, or a whole line of prose. */
export interface Cell {
    /** Visible text on one line, with single plain spaces. Never empty. */
    text: string;
    /** Cells above one another have the same column, in rows of the same table. */
    column: number;
}

/** What the eye reads as one line. Side-by-side cells of several lines each give several rows, column by column. */
export interface Row {
    cells: Cell[];
    /** The cells' text, joined by tabs. */
    text: string;
    /** Rows that sit together share a block. A blank line, a paragraph or a table starts a new one. */
    block: number;
}

/** The visible text of a body or of one PDF, in reading order, without text quoted in a reply. */
export interface Sheet {
    source: 'html' | 'text' | 'pdf';
    rows: Row[];
    /** Where its links lead; tracking numbers sometimes stand only there. */
    links: string[];
}

/** A schema.org item from JSON-LD or microdata. `@type` is the bare name, such as `FlightReservation`. */
export type MarkupItem = { '@type'?: string } & Record<string, unknown>;

/** One author's words: the message itself, or a message forwarded inside it or attached to it. */
export interface Letter {
    from: { address: string; name: string };
    subject: string;
    /** When it was written, and that day on its author's clock. "Tomorrow" is read against these. */
    writtenAt: Date;
    writtenOn: Day;
    isForwarded: boolean;
    /** It has List-Id, List-Unsubscribe or Precedence: bulk. */
    isBulk: boolean;
    /** It came through a list that its readers write to. */
    isListPost?: boolean;
    sheets: Sheet[];
    markup: MarkupItem[];
    /** The text of each distinct iCalendar part. */
    calendars: string[];
    /** The text of each XML attachment, and of XML embedded in a PDF. */
    xmlFiles: string[];
}
