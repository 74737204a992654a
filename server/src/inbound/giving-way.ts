/** In a burst, senders wait for their 250 and users for their answers, while mail that is spooled is safe. So delivery gives way. */
import { setTimeout as sleep } from 'node:timers/promises';

/** Longer than the senders usually wait for the disk. */
const LOOK_MS = 40;
/** The share of its time above which the event loop counts as busy. */
const BUSY = 0.5;

/** Resolves once the event loop has time to spare, or delivery may wait no longer. */
export async function giveWay(mayWait: () => boolean): Promise<void> {
    const before = performance.eventLoopUtilization();
    let isBusy = true;
    while (isBusy && mayWait()) {
        await sleep(LOOK_MS);
        isBusy = performance.eventLoopUtilization(before).utilization > BUSY;
    }
}
