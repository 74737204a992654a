/** Takes accepted mail from the spool, reads it, and delivers it. */
import { arrivalOf } from '@/messages/arrival';
import { SlowMessage } from '@/reading/reading';
import type { Services } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { groupCommit } from '@/storage/group-commit';
import { createLane, type Lane } from '@/storage/lane';
import { openMailbox } from '@/storage/mailbox-keys';
import {
    envelopeOf,
    moveToSlowLane,
    oldestSpooled,
    postponeSpooled,
    rawBlobId,
    removeSpooled,
    type SpoolEntry,
} from '@/storage/spool';
import type { SpoolLane } from '@/storage/tables/storage';
import { SECOND_MS } from '@pfmail/common/time';
import { deliver } from './deliver';
import { giveWay } from './giving-way';
import { LARGE_READING_CAPACITY, READING_CAPACITY } from './reader-pool';

/** A DNS error holds a message back for 35 seconds at most. It is then delivered, and the error is no failure. */
const DNS_RETRIES = 3;
/** Once mail has waited this long, delivery stops giving way, and so slows the senders down instead. */
const BEHIND_MS = 3 * SECOND_MS;
/** So few messages are no burst, and are delivered at once. */
const FEW = 8;
/** Each look at the spool also finds the mail that is in hand, so a backlog is fetched well ahead. */
const LANEFULS_A_LOOK = 4;

/** How many messages each lane holds at once also bounds the memory that they take. */
export function spoolLanes(services: Services): [SpoolLane, Lane][] {
    return [
        ['small-mail', spoolLane(services, 'small-mail', READING_CAPACITY)],
        ['large-mail', spoolLane(services, 'large-mail', LARGE_READING_CAPACITY)],
        ['slow-mail', spoolLane(services, 'slow-mail', 1)],
    ];
}

function spoolLane(services: Services, name: SpoolLane, concurrency: number): Lane {
    const pace = name === 'slow-mail' ? 'patient' : 'quick';
    let hasNewMail = false;
    let upcoming: SpoolEntry[] = [];
    const commit = groupCommit(services);
    const onError = (error: unknown): void => services.log.error({ error }, 'delivery failed and will be tried again');

    async function deliverEntry(entry: SpoolEntry): Promise<void> {
        const { id, receivedAt } = entry;
        const mailbox = await openMailbox(services, entry.userId);
        const raw = await readBlob(mailbox, rawBlobId(id));
        // Another node has delivered it, and its owner has already deleted it.
        if (!raw) return;
        const envelope = envelopeOf(mailbox, entry);
        const smtp = envelope.client ? { ...envelope.client, mailFrom: envelope.mailFrom } : undefined;
        const reading = await services.read({ raw, receivedAt, smtp }, pace);
        if (reading.authentication?.isInconclusive && entry.attempts < DNS_RETRIES)
            return postponeSpooled(services, entry);
        const arrival = arrivalOf(mailbox, reading, { id, receivedAt, addressId: envelope.addressId, envelope });
        await deliver(services, commit, arrival, (mailbox) => removeSpooled(mailbox, id));
    }

    /** While more mail has come since the last look, and none has waited long. */
    function mayWait(): boolean {
        const [oldest] = upcoming;
        const isArriving = hasNewMail;
        hasNewMail = false;
        return isArriving && oldest !== undefined && services.clock.now() - oldest.receivedAt < BEHIND_MS;
    }

    const lane = createLane<SpoolEntry>({
        concurrency,
        async take(count, running) {
            if (upcoming.length < count) {
                const oldest = await oldestSpooled(services, services.nodeId, name, LANEFULS_A_LOOK * concurrency);
                upcoming = oldest.filter((entry) => !running.has(entry.id));
            }
            if (running.size + upcoming.length > FEW) await giveWay(mayWait);
            return upcoming.splice(0, count);
        },
        run: (entry) =>
            deliverEntry(entry).catch((error: unknown) => {
                if (error instanceof SlowMessage) {
                    services.log.warn({ messageId: entry.id }, 'a message is slow to read, and was set aside');
                    return moveToSlowLane(services, entry.id);
                }
                onError(error);
                return postponeSpooled(services, entry);
            }),
        onError,
    });
    return {
        ...lane,
        wake() {
            hasNewMail = true;
            lane.wake();
        },
    };
}
