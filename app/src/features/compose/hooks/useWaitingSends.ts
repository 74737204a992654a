import { usePresent } from '@/hooks/usePresent';
import { queueSend, type Send } from '@/stores/sendCalls';
import { useOutboxStore } from '@/stores/useOutboxStore';
import { MINUTE_MS } from '@pfmail/common/time';

const STUCK_AFTER_MS = 5 * MINUTE_MS;

export interface WaitingSend extends Send {
    waitedMs: number;
    isStuck: boolean;
}

/** The sends that the server has not taken yet, oldest first. */
export function useWaitingSends(): WaitingSend[] {
    const { now } = usePresent();
    return queueSend.among(useOutboxStore((store) => store.calls)).map(({ input }) => {
        const waitedMs = now - Date.parse(input.queuedAt);
        return { ...input, waitedMs, isStuck: waitedMs >= STUCK_AFTER_MS };
    });
}
