/** A new message's terms are one sealed row, until a job moves them into a block. */
import { randomInt } from 'node:crypto';
import { prepared } from '@/storage/prepared';
import type { Tables } from '@/storage/schema';
import type { MailboxStorage } from '@/storage/scope';
import type { Terms } from '@pfmail/common/search-terms';

const PAGE = 64;

/** A message, as the index knows it. */
export interface Entry {
    messageId: string;
    receivedAt: number;
}

export interface TermList extends Entry {
    stamp: number;
    terms: Terms;
}

export const newStamp = (): number => randomInt(2 ** 31);

const rowOf = (messageId: string): string => `search-lists/${messageId}`;

const insertList = prepared((db, row: Tables['searchLists']) => db.insertInto('searchLists').values(row));

export async function addTermList(mailbox: MailboxStorage, entry: Entry, terms: Terms): Promise<void> {
    const sealed = mailbox.key.seal(rowOf(entry.messageId), Buffer.from(terms));
    await insertList(mailbox, { userId: mailbox.userId, ...entry, stamp: newStamp(), sealed });
}

/** Deletes a message's list, if it has one, and gives its terms. */
export async function takeTermList({ db, userId, key }: MailboxStorage, messageId: string): Promise<Terms | undefined> {
    const row = await db
        .deleteFrom('searchLists')
        .where('userId', '=', userId)
        .where('messageId', '=', messageId)
        .returning('sealed')
        .executeTakeFirst();
    return row && key.open(rowOf(messageId), row.sealed).toString();
}

/** All of the mailbox's, a page at a time. */
export async function* termLists({ db, userId, key }: MailboxStorage): AsyncGenerator<TermList[]> {
    for (let after: string | undefined = ''; after !== undefined;) {
        const rows: (Entry & { stamp: number; sealed: Buffer })[] = await db
            .selectFrom('searchLists')
            .select(['messageId', 'receivedAt', 'stamp', 'sealed'])
            .where('userId', '=', userId)
            .where('messageId', '>', after)
            .orderBy('messageId')
            .limit(PAGE)
            .execute();
        yield rows.map(({ sealed, ...row }) => ({ ...row, terms: key.open(rowOf(row.messageId), sealed).toString() }));
        after = rows[PAGE - 1]?.messageId;
    }
}

/** Counts no further than `limit`. */
export async function countTermLists({ db, userId }: MailboxStorage, limit: number): Promise<number> {
    const lists = db.selectFrom('searchLists').select('messageId').where('userId', '=', userId).limit(limit);
    const { count } = await db
        .selectFrom(lists.as('lists'))
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
    return count;
}

/** Deletes those that are there, and says whether all were, unchanged. */
export async function removeTermLists({ db, userId }: MailboxStorage, lists: TermList[]): Promise<boolean> {
    if (lists.length === 0) return true;
    const stamps = new Map(lists.map(({ messageId, stamp }) => [messageId, stamp]));
    const rows = await db
        .deleteFrom('searchLists')
        .where('userId', '=', userId)
        .where('messageId', 'in', [...stamps.keys()])
        .returning(['messageId', 'stamp'])
        .execute();
    return rows.length === lists.length && rows.every(({ messageId, stamp }) => stamps.get(messageId) === stamp);
}
