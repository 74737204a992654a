/** A session is a random bearer token. Only its hash is stored. */
import { createHash, randomBytes } from 'node:crypto';
import { Refusal } from '@/runtime/errors';
import { prepared } from '@/storage/prepared';
import type { Storage } from '@/storage/scope';
import { DAY_MS } from '@pfmail/common/time';

/** A session ends when it has not been used for this long. */
const LIFETIME_MS = 60 * DAY_MS;

export const hashOfToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function startSession({ db, clock }: Storage, userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const now = clock.now();
    await db.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<=', now).execute();
    await db
        .insertInto('sessions')
        .values({ tokenHash: hashOfToken(token), userId, expiresAt: now + LIFETIME_MS })
        .execute();
    return token;
}

const selectSession = prepared((db, { tokenHash, now }: { tokenHash: string; now: number }) =>
    db
        .selectFrom('sessions')
        .select(['userId', 'expiresAt'])
        .where('tokenHash', '=', tokenHash)
        .where('expiresAt', '>', now),
);

export async function userIdOfSession(storage: Storage, token: string): Promise<string> {
    const { db, clock } = storage;
    const tokenHash = hashOfToken(token);
    const now = clock.now();
    const [session] = (await selectSession(storage, { tokenHash, now })).rows;
    if (!session) throw new Refusal(401, 'signed_out', 'Sign in to continue.');

    const expiresAt = now + LIFETIME_MS;
    if (expiresAt - session.expiresAt > DAY_MS) {
        await db.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
    }
    return session.userId;
}

export async function endSession({ db }: Storage, token: string): Promise<void> {
    await db.deleteFrom('sessions').where('tokenHash', '=', hashOfToken(token)).execute();
}
