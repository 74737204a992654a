/** PostgreSQL, which several nodes can share: for their rows, and to tell each other things. */
import { PostgresDialect, sql, type Dialect, type Kysely } from 'kysely';
import pg from 'pg';
import { MINUTE_MS, SECOND_MS } from '@pfmail/common/time';
import type { Tables } from './schema';
import type { Access } from './sqlite';

const RECONNECT_MS = SECOND_MS;

const settingsFor = (connectionString: string): pg.ClientConfig => ({
    connectionString,
    fallback_application_name: 'pfmail',
    connectionTimeoutMillis: 10 * SECOND_MS,
    // Otherwise an idle connection would never learn that the database's machine has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
});

export function postgresDialect(url: string, access: Access): Dialect {
    // Times, sizes and counts are bigint columns, and all fit a JavaScript number.
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    // A node whose machine has died must not keep its mailboxes locked. Only a copy waits inside its transactions.
    const idleLimit = access === 'write' ? MINUTE_MS : undefined;
    const pool = new pg.Pool({ ...settingsFor(url), types, idle_in_transaction_session_timeout: idleLimit });
    // A lost connection fails the query that uses it, and the pool opens another. Unheard, it would end the process.
    const leaveToNextQuery = (): void => {};
    pool.on('error', leaveToNextQuery).on('connect', (client) => client.on('error', leaveToNextQuery));
    return new PostgresDialect({ pool });
}

/** Each payload must be under 8,000 bytes. */
export async function notify(db: Kysely<Tables>, channel: string, payloads: string[]): Promise<void> {
    await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

interface Hearer {
    onPayload(payload: string): void;
    /** The connection was lost and is back. What was sent in between is gone. */
    onGap(): void;
}

/** Listens on a connection of its own, which it keeps open. Resolves with the way to stop. */
export async function listen(url: string, channel: string, { onPayload, onGap }: Hearer): Promise<() => Promise<void>> {
    let client: pg.Client;
    let retry: NodeJS.Timeout | undefined;
    let isStopped = false;

    async function connect(): Promise<void> {
        const opened = (client = new pg.Client(settingsFor(url)));
        const end = (): Promise<void> => opened.end();
        opened.on('notification', ({ payload = '' }) => onPayload(payload)).on('error', end);
        try {
            await opened.connect();
            await opened.query(`listen ${opened.escapeIdentifier(channel)}`);
        } catch (error) {
            await end();
            throw error;
        }
        opened.once('end', reconnectSoon);
    }

    function reconnectSoon(): void {
        if (!isStopped) retry = setTimeout(() => connect().then(onGap, reconnectSoon), RECONNECT_MS);
    }

    await connect();
    return () => {
        isStopped = true;
        clearTimeout(retry);
        return client.end();
    };
}
