/** Who has written before, so that a card can say when its sender is new. */
import type { Mailbox } from '@/runtime/services';
import type { Sender } from '@/senders/sender';
import { prepared } from '@/storage/prepared';
import type { Tables } from '@/storage/schema';

const digestOf = ({ key }: Mailbox, { party }: Sender): string => key.digest('known-sender', party);

const insertSender = prepared((db, row: Tables['knownSenders']) =>
    db
        .insertInto('knownSenders')
        .values(row)
        .onConflict((conflict) => conflict.doNothing()),
);

export async function rememberSender(mailbox: Mailbox, sender: Sender, firstMessageId: string): Promise<void> {
    await insertSender(mailbox, { userId: mailbox.userId, digest: digestOf(mailbox, sender), firstMessageId });
}

export async function isFirstFrom(mailbox: Mailbox, sender: Sender, messageId: string): Promise<boolean> {
    const known = await mailbox.db
        .selectFrom('knownSenders')
        .select('firstMessageId')
        .where('userId', '=', mailbox.userId)
        .where('digest', '=', digestOf(mailbox, sender))
        .executeTakeFirst();
    return !known || known.firstMessageId === messageId;
}
