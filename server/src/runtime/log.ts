import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** An error's message may quote mail or an address, so a log line holds only its type, its code and where it arose. */
export function describeError(error: unknown): { type: string; code?: unknown; at?: string[] } {
    if (!(error instanceof Error)) return { type: typeof error };
    const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).split('\n');
    return {
        type: error.name,
        code: 'code' in error ? error.code : undefined,
        at: frames?.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    };
}

/** JSON lines. Log an error as `{ error }`, with a fixed message. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
    return pino({ level, base: undefined, serializers: { error: describeError } }, destination);
}
