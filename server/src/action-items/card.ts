/** A card as it is stored: what its messages said, and what the user did about it. */
import type { BillCorrection, Dismissal, Rsvp } from '@pfmail/common/action-items';
import type { Day, Instant } from '@pfmail/common/api';
import { revisionOf, type Notice } from './merging/notice';
import type { Summary } from './merging/summary';

/** A choice remembers the revision that the user was looking at, since a later change may undo it. */
type MadeAt<Choice> = Choice & { revision: string };

export interface Choices {
    answer?: MadeAt<{ rsvp: Rsvp; stamp: number; replyId: string; hasFailed?: boolean }>;
    dismissal?: MadeAt<{ reason: Dismissal }>;
    correction?: MadeAt<{ values: BillCorrection }>;
    reminder?: { askedAt: Instant; seenFor?: Day };
    hasCalendarEntry?: boolean;
}

export interface Card {
    id: string;
    /** In the order written. */
    notices: Notice[];
    summary?: Summary;
    choices: Choices;
}

export const lastWrittenAt = ({ notices }: Card): number => Math.max(...notices.map(({ writtenAt }) => writtenAt));

export function currentRevision({ notices }: Card): string {
    return notices.map(revisionOf).at(-1) ?? '';
}

/** The choice, unless a message has since moved the meeting or changed the bill. */
export function stillHolding<Choice>({ summary }: Card, choice: MadeAt<Choice> | undefined): Choice | undefined {
    return choice && choice.revision >= (summary?.changedIn ?? '') ? choice : undefined;
}
