/**
 * Holds arriving messages in memory, within a budget. Past it nothing is refused: a connection is not read until
 * there is room, and TCP makes its sender wait.
 */
import { once } from 'node:events';
import type { SMTPServerDataStream } from 'smtp-server';
import { MAX_MESSAGE_BYTES } from '@pfmail/common/limits';
import type { Visit } from './smtp-clients';
import { SmtpRefusal } from './smtp-refusal';

const MB = 1024 * 1024;
/** A message of up to this size never waits, so ordinary mail flows whatever others hold. */
const FREE_BYTES = MB / 4;
const BUDGET = { all: 128 * MB, client: 64 * MB };
/** Every header is parsed to check the sender, before any limit of reading applies. */
export const MAX_HEADER_BYTES = MB / 4;
/** A sender that trickles bytes would otherwise cost an object for each. */
const MAX_CHUNKS = 4096;

/** Gives the whole message to `use`, and counts its bytes until that is done. */
export type Receiver = (
    stream: SMTPServerDataStream,
    visit: Visit,
    use: (raw: Buffer) => Promise<void>,
) => Promise<void>;

interface Holding {
    client: string;
    bytes: number;
    resume?: () => void;
}

export function createReceiver(budget = BUDGET): Receiver {
    /** Oldest first. The oldest in a budget always goes on, so that messages never all wait for each other. */
    const holdings = new Set<Holding>();

    function mustWait(holding: Holding): boolean {
        const isFull = (sharers: Holding[], limit: number): boolean =>
            sharers[0] !== holding && sharers.reduce((sum, { bytes }) => sum + bytes, 0) > limit;
        const all = [...holdings];
        const own = all.filter(({ client }) => client === holding.client);
        return isFull(all, budget.all) || isFull(own, budget.client);
    }

    function release(holding: Holding): void {
        if (holdings.delete(holding)) for (const other of holdings) other.resume?.();
    }

    async function collect(stream: SMTPServerDataStream, visit: Visit, holding: Holding): Promise<Buffer> {
        const chunks: Buffer[] = [];
        let joined = 0;
        holding.resume = () => mustWait(holding) || stream.resume();
        stream.on('data', (chunk: Buffer) => {
            visit.bytes = holding.bytes += chunk.length;
            if (stream.sizeExceeded) {
                chunks.length = 0;
                return release(holding);
            }
            if (chunks.push(chunk) - joined > MAX_CHUNKS) chunks.push(Buffer.concat(chunks.splice(joined++)));
            if (holding.bytes <= FREE_BYTES) return;
            holdings.add(holding);
            if (mustWait(holding)) stream.pause();
        });
        await once(stream, 'close');
        if (!stream.readableEnded) throw new Error('The message was cut short');
        if (stream.sizeExceeded) throw new SmtpRefusal(552, `Messages may be at most ${MAX_MESSAGE_BYTES} bytes`);
        return Buffer.concat(chunks);
    }

    return async (stream, visit, use) => {
        const holding: Holding = { client: visit.client, bytes: 0 };
        try {
            const raw = await collect(stream, visit, holding);
            if (hasLongHeader(raw)) throw new SmtpRefusal(552, `Headers may be at most ${MAX_HEADER_BYTES} bytes`);
            await use(raw);
        } finally {
            release(holding);
        }
    };
}

function hasLongHeader(raw: Buffer): boolean {
    const start = raw.subarray(0, MAX_HEADER_BYTES);
    return raw.length > MAX_HEADER_BYTES && !start.includes('\n\r\n') && !start.includes('\n\n');
}
