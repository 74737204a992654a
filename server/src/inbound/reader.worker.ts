import { workerData } from 'piscina';
import { readMessage, type Turn } from '@/reading/read-message';
import type { Reading } from '@/reading/reading';
import { resolverFor } from '@/runtime/dns';
import type { ThreadData, Ticketed } from './reader-thread';
import { ownThreadId } from './thread-time';

const { dns, computing, threadId }: ThreadData = workerData;
Atomics.store(threadId, 0, ownThreadId());

const resolve = resolverFor(dns);
let lastTurn: Promise<unknown> = Promise.resolve();

/** Messages compute one at a time, so the main thread can tell which one is to blame when this thread is stuck. */
function turnOf(ticket: number): Turn {
    return (compute) => {
        function run(): Promise<Reading> {
            Atomics.store(computing, 0, ticket);
            return compute().finally(() => Atomics.store(computing, 0, 0));
        }
        const turn = lastTurn.then(run);
        lastTurn = turn.then(
            () => {},
            () => {},
        );
        return turn;
    };
}

export default ({ ticket, task }: Ticketed): Promise<Reading> => readMessage(task, resolve, turnOf(ticket));
