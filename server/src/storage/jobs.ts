/** Everything that happens later is a row here, written in the same transaction as its cause. */
import { v7 as newId } from 'uuid';
import { afterCommit, type MailboxStorage } from './scope';

export interface Attempt {
    /** From 1. */
    number: number;
    isLast: boolean;
}

export interface Job<Scope, Payload> {
    kind: string;
    /** How many may run at once on one node. */
    concurrency: number;
    maxAttempts: number;
    /** Runs at least once, outside any transaction, so it must be safe to repeat. If it throws, it is tried again later. */
    run(mailbox: Scope, payload: Payload, attempt: Attempt): Promise<void>;
}

type JobOptions<Scope, Payload> = Pick<Job<Scope, Payload>, 'kind' | 'run'> & Partial<Job<Scope, Payload>>;

export function defineJob<Scope, Payload>(job: JobOptions<Scope, Payload>): Job<Scope, Payload> {
    return { concurrency: 4, maxAttempts: 12, ...job };
}

export const jobRow = (id: string): string => `jobs/${id}`;

const idOf = ({ userId }: MailboxStorage, kind: string, subject: string): string => `${kind}/${userId}/${subject}`;

/** With a `subject` (an id, stored in the clear), it replaces the waiting job of this kind for that subject. */
export async function enqueue<Payload>(
    mailbox: MailboxStorage,
    { kind }: Job<never, Payload>,
    payload: Payload,
    { runAt = mailbox.clock.now(), subject = newId() }: { runAt?: number; subject?: string } = {},
): Promise<void> {
    const id = idOf(mailbox, kind, subject);
    const sealed = mailbox.key.sealJson(jobRow(id), payload);
    const waiting = { runAt, lease: null, attempts: 0, lastError: null, sealed };
    await mailbox.db
        .insertInto('jobs')
        .values({ id, userId: mailbox.userId, kind, ...waiting })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(waiting))
        .execute();
    afterCommit(mailbox, () => mailbox.wake(kind));
}

/** A job that has already started still finishes. */
export async function cancelJob(mailbox: MailboxStorage, { kind }: { kind: string }, subject: string): Promise<void> {
    await mailbox.db
        .deleteFrom('jobs')
        .where('id', '=', idOf(mailbox, kind, subject))
        .execute();
}
