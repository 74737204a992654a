/** What each SMTP client may take of this node: connections, and time on each. */
import { normalizeIP } from '@fastify/rate-limit';
import type { SMTPServerSession } from 'smtp-server';
import type { Clock } from '@/storage/scope';
import { MAX_MESSAGE_BYTES } from '@pfmail/common/limits';
import { MINUTE_MS, SECOND_MS } from '@pfmail/common/time';
import { SmtpRefusal } from './smtp-refusal';

export const MAX_CONNECTIONS = 1000;
export const MAX_CONNECTIONS_A_CLIENT = 200;
/** Only connections that bring no mail are counted, so a busy sender never meets this. */
export const MAX_EMPTY_CONNECTIONS_A_MINUTE = 600;
/** The time to bring a message, or to hang up. Each byte of the message adds to it. */
export const MESSAGE_TIME_MS = 2 * MINUTE_MS;
const SLOWEST_BYTES_A_SECOND = 32 * 1024;

/** One admitted connection. */
export interface Visit {
    client: string;
    hasBroughtMail: boolean;
    /** When its time for the next message began. Null while the wait is ours. */
    since: number | null;
    /** Of the message that is arriving. */
    bytes: number;
}

export interface Clients {
    /** Gives a refusal when the client is past a limit. */
    admit(session: SMTPServerSession): SmtpRefusal | undefined;
    leave(session: SMTPServerSession): void;
    visitOf(session: SMTPServerSession): Visit;
    isOverdue(session: SMTPServerSession): boolean;
}

export function trackClients(clock: Clock): Clients {
    const visits = new WeakMap<SMTPServerSession, Visit>();
    const open = new Map<string, number>();
    let empty = { since: clock.now(), counts: new Map<string, number>() };

    function emptyThisMinute(): Map<string, number> {
        if (clock.now() - empty.since >= MINUTE_MS) empty = { since: clock.now(), counts: new Map() };
        return empty.counts;
    }

    return {
        admit(session) {
            // One subscriber has a whole /64 of IPv6 addresses.
            const client = normalizeIP(session.remoteAddress, 64);
            if ((open.get(client) ?? 0) >= MAX_CONNECTIONS_A_CLIENT) {
                return new SmtpRefusal(421, `One client may have at most ${MAX_CONNECTIONS_A_CLIENT} connections`);
            }
            if ((emptyThisMinute().get(client) ?? 0) >= MAX_EMPTY_CONNECTIONS_A_MINUTE) {
                const limit = `${MAX_EMPTY_CONNECTIONS_A_MINUTE} connections a minute that bring no mail`;
                return new SmtpRefusal(421, `One client may make at most ${limit}`);
            }
            add(open, client, 1);
            visits.set(session, { client, hasBroughtMail: false, since: clock.now(), bytes: 0 });
        },
        leave(session) {
            const visit = visits.get(session);
            if (!visit) return;
            add(open, visit.client, -1);
            if (!visit.hasBroughtMail) add(emptyThisMinute(), visit.client, 1);
        },
        visitOf: (session) => visits.get(session)!,
        isOverdue(session) {
            const { since = null, bytes = 0 } = visits.get(session) ?? {};
            const earnedMs = (Math.min(bytes, MAX_MESSAGE_BYTES) / SLOWEST_BYTES_A_SECOND) * SECOND_MS;
            return since !== null && clock.now() - since > MESSAGE_TIME_MS + earnedMs;
        },
    };
}

function add(counts: Map<string, number>, client: string, change: number): void {
    const count = (counts.get(client) ?? 0) + change;
    if (count > 0) counts.set(client, count);
    else counts.delete(client);
}
