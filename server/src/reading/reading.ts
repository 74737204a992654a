/** What reading a message gives: all that delivery needs, as plain data that can cross from a worker thread. */
import type { Category } from '@pfmail/common/messages';
import type { Terms } from '@pfmail/common/search-terms';
import type { AuthenticationReport } from './authenticate';
import type { Findings } from './extraction/findings';
import type { Heading } from './heading';
import type { Part } from './parts';
import type { SanitisedBody } from './sanitising/sanitise';

export interface ReadingTask {
    raw: Uint8Array;
    receivedAt: number;
    /** Left out for mail that needs no checking: imported, or sent by one of our own mailboxes. */
    smtp?: { ip: string; helo: string; mailFrom: string };
    /** For a message that could not be read whole within the limits. */
    depth?: 'without-cards' | 'plain';
}

export interface Reading {
    heading: Heading;
    /** As `packBody` makes it. */
    body: Uint8Array;
    pictures: SanitisedBody['pictures'];
    snippet: string;
    parts: Part[];
    terms: Terms;
    /** Null when the task had no `smtp`, or the check itself failed. */
    authentication: AuthenticationReport | null;
    category: Category;
    findings: Findings;
    /** Steps that threw. The message is delivered without what they would have given. */
    failures: { step: string; error: unknown }[];
}

/** A message took more time or memory to read than it was allowed. */
export class SlowMessage extends Error {
    override name = 'SlowMessage';
}

/**
 * A `quick` reading rejects with SlowMessage rather than keep other mail waiting. A `patient` one has a thread to
 * itself, and gives a reading to deliver whatever the message holds. Without a pace, one follows the other.
 */
export type Reader = (task: ReadingTask, pace?: 'quick' | 'patient') => Promise<Reading>;
