/** How long a thread has worked. Node 20 cannot tell, but Linux can; elsewhere the time that has passed stands in. */
import { readFileSync, readlinkSync } from 'node:fs';
import { basename } from 'node:path';

const IS_LINUX = process.platform === 'linux';
const TICK_MS = 10;

export function ownThreadId(): number {
    return IS_LINUX ? Number(basename(readlinkSync('/proc/thread-self'))) : 0;
}

export function workedMs(threadId: number): number {
    if (!IS_LINUX) return performance.now();
    try {
        // After the name in brackets, the twelfth and thirteenth fields are user and system time (proc_pid_stat(5)).
        const fields = readFileSync(`/proc/self/task/${threadId}/stat`, 'latin1').split(') ').at(-1)!.split(' ');
        return (Number(fields[11]) + Number(fields[12])) * TICK_MS;
    } catch {
        // The thread has just ended.
        return 0;
    }
}
