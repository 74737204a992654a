/** Who has written before, so that a card can say when its sender is new. */
import type { Mailbox } from '@/runtime/services';
import type { Sender } from '@/senders/sender';

const digestOf = ({ key }: Mailbox, { party }: Sender): string => key.digest('known-sender', party);

export async function rememberSender(mailbox: Mailbox, sender: Sender, firstMessageId: string): Promise<void> {
    await mailbox.db
        .insertInto('knownSenders')
        .values({ userId: mailbox.userId, digest: digestOf(mailbox, sender), firstMessageId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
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
