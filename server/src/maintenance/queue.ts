/** The spool and the jobs as an operator sees them: counts, ids and error codes, and nothing of the mail. */
import { sql, type AliasedRawBuilder, type Expression, type SqlBool } from 'kysely';
import type { Database } from '@/storage/database';
import { SPOOL } from '@/storage/spool';

export interface QueueCounts {
    kind: string;
    /** Running, or waiting for a free worker. */
    due: number;
    later: number;
    /** Waiting for another try. */
    retrying: number;
    /** Out of tries. */
    failed: number;
}

export interface Setback {
    id: string;
    attempts: number;
    lastError: string | null;
    /** Null once it has failed for good. */
    runAt: number | null;
}

function countOf<Name extends string>(name: Name, condition: Expression<SqlBool>): AliasedRawBuilder<number, Name> {
    return sql<number>`count(*) filter (where ${condition})`.as(name);
}

const isPostponedMail = sql<SqlBool>`"nodeId" is null`;
const isSetBackJob = sql<SqlBool>`lease is null and "lastError" is not null`;

export async function countQueues(db: Database, now: number): Promise<QueueCounts[]> {
    const spool = await db
        .selectFrom('spool')
        .select([countOf('due', sql`not ${isPostponedMail}`), countOf('retrying', isPostponedMail)])
        .executeTakeFirstOrThrow();
    const jobs = await db
        .selectFrom('jobs')
        .select([
            'kind',
            countOf('due', sql`lease is not null or ("lastError" is null and "runAt" <= ${now})`),
            countOf('later', sql`lease is null and "lastError" is null and "runAt" > ${now}`),
            countOf('retrying', sql`${isSetBackJob} and "runAt" is not null`),
            countOf('failed', sql`"runAt" is null`),
        ])
        .groupBy('kind')
        .orderBy('kind')
        .execute();
    return [{ kind: SPOOL, ...spool, later: 0, failed: 0 }, ...jobs];
}

/** Jobs whose last try failed: first those that are out of tries, then the most tried. */
export function listSetbacks(db: Database, limit: number): Promise<Setback[]> {
    return db
        .selectFrom('jobs')
        .select(['id', 'attempts', 'lastError', 'runAt'])
        .where(isSetBackJob)
        .orderBy(sql`"runAt" is not null`)
        .orderBy('attempts', 'desc')
        .orderBy('id')
        .limit(limit)
        .execute();
}

/** Makes one or every job whose last try failed due, with all its tries anew. A job that awaits its time is left. */
export async function retryJobs(db: Database, now: number, id?: string): Promise<number> {
    const jobs = db.updateTable('jobs').set({ runAt: now, attempts: 0, lastError: null }).where(isSetBackJob);
    return Number((await (id ? jobs.where('id', '=', id) : jobs).executeTakeFirstOrThrow()).numUpdatedRows);
}

export async function retrySpooled(db: Database, now: number): Promise<number> {
    const postponed = db.updateTable('spool').set({ heldUntil: now }).where(isPostponedMail);
    return Number((await postponed.executeTakeFirstOrThrow()).numUpdatedRows);
}
