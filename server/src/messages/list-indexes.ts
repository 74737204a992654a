/** Keeps each group's count and each label's messages as mail changes, so that listing never has to scan a mailbox. */
import type { Mailbox } from '@/runtime/services';
import { prepared } from '@/storage/prepared';
import { flag } from '@/storage/tables/flag';
import { isDiscarded, type Group } from '@pfmail/common/message-lists';
import type { StoredMessage } from './stored-message';

/** `before` is undefined for a new message, and `after` for a deleted one. */
export async function reindex(mailbox: Mailbox, before?: StoredMessage, after?: StoredMessage): Promise<void> {
    const { userId } = mailbox;
    const [left, joined] = [groupOf(before), groupOf(after)];
    if (left && left !== joined) await addToGroup(mailbox, { userId, category: left, change: -1 });
    if (joined && joined !== left) await addToGroup(mailbox, { userId, category: joined, change: 1 });

    if (before?.labelIds.length) {
        await mailbox.db.deleteFrom('messageLabels').where('messageId', '=', before.id).execute();
    }
    if (after?.labelIds.length) {
        const { id: messageId, labelIds, listedAt } = after;
        const entry = { userId, messageId, listedAt: Date.parse(listedAt), isShown: flag(!isDiscarded(after)) };
        await mailbox.db
            .insertInto('messageLabels')
            .values(labelIds.map((labelId) => ({ ...entry, labelId })))
            .execute();
    }
}

function groupOf(message?: StoredMessage): Group | undefined {
    return message?.state === 'inbox' && message.category !== 'none' ? message.category : undefined;
}

const addToGroup = prepared((db, { userId, category, change }: { userId: string; category: Group; change: number }) =>
    db
        .insertInto('groupCounts')
        .values({ userId, category, total: change })
        .onConflict((conflict) =>
            conflict
                .columns(['userId', 'category'])
                .doUpdateSet((row) => ({ total: row('groupCounts.total', '+', change) })),
        ),
);

export async function groupTotal({ db, userId }: Mailbox, category: Group): Promise<number> {
    const count = await db
        .selectFrom('groupCounts')
        .select('total')
        .where('userId', '=', userId)
        .where('category', '=', category)
        .executeTakeFirst();
    return count?.total ?? 0;
}

/** Wherever they lie, Junk and Trash included. */
export async function someLabelled({ db, userId }: Mailbox, labelId: string, limit: number): Promise<string[]> {
    const entries = await db
        .selectFrom('messageLabels')
        .select('messageId')
        .where('userId', '=', userId)
        .where('labelId', '=', labelId)
        .limit(limit)
        .execute();
    return entries.map(({ messageId }) => messageId);
}
