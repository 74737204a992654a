/** The checks that uploads, drafts and sends share. */
import { hasRoomFor } from '@/messages/quota';
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';

export function tooLarge(): Refusal {
    return new Refusal(413, 'too_large', 'A message can carry at most 25 MB of attachments.');
}

export async function requireRoom(mailbox: Mailbox, bytes: number): Promise<void> {
    if (await hasRoomFor(mailbox, bytes)) return;
    throw new Refusal(403, 'mailbox_full', 'Your mailbox is full. Delete some mail for good, and try again.');
}

/** The client chooses these ids, and all mailboxes share the table. */
export async function requireFreeId({ db }: Mailbox, table: 'messages' | 'attachments', id: string): Promise<void> {
    if (!(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst())) return;
    throw new Refusal(409, 'id_taken', 'That id is taken. Use a new UUID.');
}
