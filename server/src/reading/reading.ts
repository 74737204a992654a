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

/** Never rejects: whatever happens, there is a reading to deliver. */
export type Reader = (task: ReadingTask) => Promise<Reading>;
