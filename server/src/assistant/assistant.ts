/** The writing assistant. It sees the text that it is handed and nothing else, and keeps none of it. */
import { spareThread } from '@/storage/spare-thread';
import type { Correction } from '@pfmail/common/assistant';
import { MINUTE_MS } from '@pfmail/common/time';

const TIME_LIMIT_MS = MINUTE_MS;
const IDLE_MS = 5 * MINUTE_MS;
const MAX_WAITING = 20;

export interface Assistant {
    /** In the order of the text, and never overlapping. */
    correct(text: string): Promise<Correction[]>;
}

/** Harper holds about 400 MB, so its thread starts with the first call and ends when it has been idle. */
export function threadedAssistant(): Assistant & { close(): Promise<void> } {
    const pool = spareThread<string, Correction[]>('assistant', { maxQueue: MAX_WAITING, idleTimeout: IDLE_MS });
    return {
        correct: (text) => pool.run(text, { signal: AbortSignal.timeout(TIME_LIMIT_MS) }),
        close: () => pool.destroy(),
    };
}
