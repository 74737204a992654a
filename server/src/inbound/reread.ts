/** Reads stored mail with today's extractor. Cards keep what the user did with them, and search gains what it lacks. */
import { noteActionItems } from '@/action-items/intake';
import { noteBookings } from '@/bookings/intake';
import { findMessage } from '@/messages/store';
import type { Reading } from '@/reading/reading';
import type { Mailbox } from '@/runtime/services';
import { indexIfMissing } from '@/search/indexing';
import { senderOf } from '@/senders/sender';
import { readBlob } from '@/storage/blobs';
import { changeMailbox } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';

/** This many are read side by side, and then share a commit. */
const BATCH = 16;

/** Resolves with the number of messages read. */
export async function rereadMail(mailbox: Mailbox): Promise<number> {
    const rows = await mailbox.db
        .selectFrom('messages')
        .select(['id', 'receivedAt'])
        .where('userId', '=', mailbox.userId)
        .orderBy('receivedAt')
        .execute();
    let count = 0;
    for (let start = 0; start < rows.length; start += BATCH) {
        const batch = await Promise.all(
            rows.slice(start, start + BATCH).map(async ({ id, receivedAt }) => {
                const raw = await readBlob(mailbox, rawBlobId(id));
                return { id, reading: raw && (await mailbox.read({ raw, receivedAt })) };
            }),
        );
        count += await changeMailbox(mailbox, async (mailbox) => {
            let noted = 0;
            for (const { id, reading } of batch) if (reading && (await note(mailbox, id, reading))) noted++;
            return noted;
        });
    }
    return count;
}

/** False for a message that was deleted meanwhile. */
async function note(mailbox: Mailbox, id: string, reading: Reading): Promise<boolean> {
    const message = await findMessage(mailbox, id);
    if (!message) return false;
    const sender = senderOf(message, Boolean(message.details.authentication?.isAligned), mailbox.config.mailDomain);
    const arrival = { message, reading, sender, envelope: null };
    await noteActionItems(mailbox, arrival);
    await noteBookings(mailbox, arrival);
    await indexIfMissing(mailbox, message, reading.terms);
    return true;
}
