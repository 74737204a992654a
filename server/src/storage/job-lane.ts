/** Runs the due jobs of one kind: leased, so that one node has each at a time, and retried with growing waits. */
import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { HOUR_MS, SECOND_MS } from '@pfmail/common/time';
import { jobRow, type Job } from './jobs';
import { createLane, type Lane } from './lane';
import { openMailbox } from './mailbox-keys';
import type { Tables } from './schema';
import type { MailboxIdentity, Storage } from './scope';

const LEASE_MS = 30 * SECOND_MS;

type JobRecord = Selectable<Tables['jobs']>;

/** 5 s, 10 s, 20 s and so on, up to an hour. */
export function retryDelay(attempts: number): number {
    return Math.min(5 * SECOND_MS * 2 ** (attempts - 1), HOUR_MS);
}

export function jobLane<Scope extends Storage>(
    scope: Scope,
    job: Job<Scope & MailboxIdentity, never>,
    onError: (error: unknown) => void,
): Lane {
    const { db, clock } = scope;

    async function take(count: number, running: ReadonlySet<string>): Promise<JobRecord[]> {
        const now = clock.now();
        const due = await db
            .selectFrom('jobs')
            .select('id')
            .where('kind', '=', job.kind)
            .where('runAt', '<=', now)
            .orderBy('runAt')
            .limit(count + running.size)
            .execute();
        const ids = due.map((row) => row.id).filter((id) => !running.has(id));
        if (ids.length === 0) return [];
        return db
            .updateTable('jobs')
            .set((row) => ({ lease: randomUUID(), runAt: now + LEASE_MS, attempts: row('attempts', '+', 1) }))
            .where('id', 'in', ids.slice(0, count))
            .where('runAt', '<=', now)
            .returningAll()
            .execute();
    }

    async function run({ id, userId, lease, attempts, sealed }: JobRecord): Promise<void> {
        // Naming the lease leaves alone a job that was replaced or taken over meanwhile.
        const update = db.updateTable('jobs').where('id', '=', id).where('lease', '=', lease);
        const renew = (): Promise<unknown> => update.set({ runAt: clock.now() + LEASE_MS }).execute();
        const renewal = setInterval(() => renew().catch(onError), LEASE_MS / 3);
        const isLast = attempts >= job.maxAttempts;
        try {
            const mailbox = await openMailbox(scope, userId);
            await job.run(mailbox, mailbox.key.openJson<never>(jobRow(id), sealed), { number: attempts, isLast });
            await db.deleteFrom('jobs').where('id', '=', id).where('lease', '=', lease).execute();
        } catch (error) {
            onError(error);
            const runAt = isLast ? null : clock.now() + retryDelay(attempts);
            await update.set({ lease: null, runAt, lastError: nameOf(error) }).execute();
        } finally {
            clearInterval(renewal);
        }
    }

    return createLane({ concurrency: job.concurrency, take, run, onError });
}

/** For a node that knows it is the only one: jobs that were running when it last stopped are due again at once. */
export async function releaseLeases({ db, clock }: Storage): Promise<void> {
    await db.updateTable('jobs').set({ lease: null, runAt: clock.now() }).where('lease', 'is not', null).execute();
}

/** An error's message may quote mail, so only its code or name is kept. */
function nameOf(error: unknown): string {
    if (!(error instanceof Error)) return 'Error';
    return 'code' in error ? String(error.code) : error.name;
}
