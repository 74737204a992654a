/** Reads stored mail with today's extractor. Cards keep what the user did with them, and search gains what it lacks. */
import { noteActionItems } from '@/action-items/intake';
import { noteBookings } from '@/bookings/intake';
import { findMessage } from '@/messages/store';
import type { Mailbox } from '@/runtime/services';
import { indexIfMissing } from '@/search/indexing';
import { senderOf } from '@/senders/sender';
import { readBlob } from '@/storage/blobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';

/** Resolves with the number of messages read. */
export async function rereadMail(mailbox: Mailbox): Promise<number> {
    const rows = await mailbox.db
        .selectFrom('messages')
        .select(['id', 'receivedAt'])
        .where('userId', '=', mailbox.userId)
        .orderBy('receivedAt')
        .execute();
    let count = 0;
    for (const { id, receivedAt } of rows) {
        const raw = await readBlob(mailbox, rawBlobId(id));
        if (!raw) continue;
        const reading = await mailbox.read({ raw, receivedAt });
        await changeMailbox(mailbox, async (mailbox) => {
            const message = await findMessage(mailbox, id);
            if (!message) return;
            const sender = senderOf(
                message,
                Boolean(message.details.authentication?.isAligned),
                mailbox.config.mailDomain,
            );
            const arrival = { message, reading, sender, envelope: null };
            await noteActionItems(mailbox, arrival);
            await noteBookings(mailbox, arrival);
            await indexIfMissing(mailbox, message, reading.terms);
            count += 1;
        });
    }
    return count;
}
