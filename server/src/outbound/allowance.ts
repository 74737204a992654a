/** A mailbox's daily sending limit, so that one abuser cannot spoil delivery for all. */
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { MAX_DAILY_RECIPIENTS } from '@pfmail/common/sending';

const sendingDays = sealedCollection<{ id: string; recipients: number }>('sending-days');

export const OVER_LIMIT = `You can write to ${MAX_DAILY_RECIPIENTS} recipients a day.`;

/**
 * Counts against the UTC day on which the mail leaves, so scheduling cannot pile it up. A negative count gives back.
 * False, with nothing counted, when that day has too little left.
 */
export async function takeAllowance(mailbox: Mailbox, leavesAt: number, count: number): Promise<boolean> {
    const id = new Date(leavesAt).toISOString().slice(0, 10);
    const recipients = ((await sendingDays.find(mailbox, id))?.recipients ?? 0) + count;
    if (recipients > MAX_DAILY_RECIPIENTS) return false;
    await sendingDays.put(mailbox, { id, recipients });
    return true;
}

/** The same, for a user who is waiting for an answer. */
export async function countRecipients(mailbox: Mailbox, leavesAt: number, count: number): Promise<void> {
    if (!(await takeAllowance(mailbox, leavesAt, count))) throw new Refusal(403, 'sending_limit', OVER_LIMIT);
}
