/** Counts calls in the database for @fastify/rate-limit, so that a limit holds however calls are spread over the nodes. */
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { sql } from 'kysely';
import type { Storage } from '@/storage/scope';
import { MINUTE_MS } from '@pfmail/common/time';

const SWEEP_MS = MINUTE_MS;

export function sharedRateStore({ db, clock, masterKey }: Storage): FastifyRateLimitStoreCtor {
    let sweptAt = 0;

    async function count(caller: string, windowMs: number): Promise<{ current: number; ttl: number }> {
        const now = clock.now();
        if (now - sweptAt >= SWEEP_MS) {
            sweptAt = now;
            await db.deleteFrom('callCounts').where('endsAt', '<=', now).execute();
        }
        const fresh = { calls: 1, endsAt: now + windowMs };
        const isOver = sql`"callCounts"."endsAt" <= ${now}`;
        const { calls, endsAt } = await db
            .insertInto('callCounts')
            // A caller may be an IP address, which is never stored.
            .values({ id: masterKey.digest('call-counts', caller), ...fresh })
            .onConflict((conflict) =>
                conflict.column('id').doUpdateSet({
                    calls: sql`case when ${isOver} then 1 else "callCounts".calls + 1 end`,
                    endsAt: sql`case when ${isOver} then excluded."endsAt" else "callCounts"."endsAt" end`,
                }),
            )
            .returning(['calls', 'endsAt'])
            .executeTakeFirstOrThrow();
        return { current: calls, ttl: endsAt - now };
    }

    return class RateStore implements FastifyRateLimitStore {
        route = '';

        incr(...[caller, answer, windowMs]: Parameters<FastifyRateLimitStore['incr']>): void {
            count(`${this.route} ${caller}`, windowMs).then((result) => answer(null, result), answer);
        }

        /** Each route counts by itself. The plugin's types omit where it puts the route's name. */
        child(options: object): RateStore {
            const { method, url } = (options as { routeInfo: { method: string; url: string } }).routeInfo;
            return Object.assign(new RateStore(), { route: `${method} ${url}` });
        }
    };
}
