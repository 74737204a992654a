/** Puts mail that its owner trusts into a mailbox. It contacts nobody, runs no filters, and keeps the original dates. */
import { v7 as newId } from 'uuid';
import { listAddresses } from '@/addresses/addresses';
import { arrivalOf } from '@/messages/arrival';
import { hasRoomFor } from '@/messages/quota';
import { Refusal } from '@/runtime/errors';
import type { Mailbox, Services } from '@/runtime/services';
import { putBlobs } from '@/storage/blobs';
import { groupCommit } from '@/storage/group-commit';
import { rawBlobId } from '@/storage/spool';
import { MAX_MESSAGE_BYTES } from '@pfmail/common/limits';
import { deliver } from './deliver';

/** Resolves with false for a message that was imported before. Several may run at once, and then share their commits. */
export type Importer = (raw: Buffer) => Promise<boolean>;

export async function createImporter(mailbox: Mailbox, addressId: string | null): Promise<Importer> {
    const { userId, key, clock } = mailbox;
    const commit = groupCommit<Services>(mailbox);
    const ownAddresses = new Set((await listAddresses(mailbox)).map((address) => address.email));

    return async (raw) => {
        if (raw.length > MAX_MESSAGE_BYTES) {
            throw new Refusal(413, 'too_large', `A message may be at most ${MAX_MESSAGE_BYTES / 2 ** 20} MB.`);
        }
        const id = newId();
        const digest = key.digest('imported', raw);
        const now = clock.now();
        const reading = await mailbox.read({ raw, receivedAt: now });
        const receivedAt = Math.min(reading.heading.writtenAt ?? now, now);
        const arrival = arrivalOf(mailbox, reading, { id, receivedAt, addressId, envelope: null });
        if (ownAddresses.has(arrival.sender.address) && !reading.heading.to.some((to) => ownAddresses.has(to))) {
            arrival.message = { ...arrival.message, state: 'sent', isOutgoing: true, isRead: true };
        }

        let isNew = false;
        await deliver(mailbox, commit, arrival, async (mailbox) => {
            const noted = await mailbox.db
                .insertInto('importedMessages')
                .values({ userId, digest, messageId: id })
                .onConflict((conflict) => conflict.columns(['userId', 'digest']).doNothing())
                .returning('messageId')
                .executeTakeFirst();
            isNew = noted !== undefined;
            if (!isNew) return false;
            if (!(await hasRoomFor(mailbox, raw.length))) {
                throw new Refusal(507, 'over_quota', 'The mailbox has reached its storage quota.');
            }
            await putBlobs(mailbox, [{ id: rawBlobId(id), bytes: raw }]);
            return true;
        });
        return isNew;
    };
}
