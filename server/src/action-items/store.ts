/** The queries for cards. */
import { announce, type Mailbox } from '@/runtime/services';
import { BILL_DAYS_OVERDUE, occurrencesOf } from '@pfmail/common/needs-you';
import { DAY_MS } from '@pfmail/common/time';
import { lastWrittenAt, type Card } from './card';
import { lookupKeysOf } from './merging/grouping';
import type { Notice } from './merging/notice';
import { isShown } from './view';

const MAX_LISTED = 1000;
/** For each key, how many cards on either side in time a new notice is compared with. */
const NEIGHBOURS = 8;
/** An unpaid bill matters for longer than a missed meeting. */
const DAYS_LISTED_AFTER = { invitation: 7, bill: 60, parcel: 14 };
/** A day ends within two days of its start in UTC, wherever the user is. */
const DAYS_NEEDED_AFTER = { ...DAYS_LISTED_AFTER, bill: BILL_DAYS_OVERDUE + 2 };

const rowOf = (id: string): string => `action-items/${id}`;
const digestOf = ({ key }: Mailbox, lookupKey: string): string => key.digest('action-item', lookupKey);
const messageKey = (messageId: string): string => `message ${messageId}`;

function endOf(card: Card, daysAfter: typeof DAYS_LISTED_AFTER): number {
    const facts = card.summary?.facts;
    // Junk must not crowd the list. What the user answered or asked to be reminded of still counts from Trash.
    if (!facts || !(isShown(card) || card.choices.answer || card.choices.reminder)) return 0;
    const last =
        facts.kind === 'invitation'
            ? occurrencesOf(facts).at(-1)?.eventStart
            : facts.kind === 'bill'
              ? facts.dueDate
              : facts.arrivalDate;
    const corrected = card.choices.correction?.values.dueDate;
    const times = [last, corrected].flatMap((time) => (time ? Date.parse(time) : []));
    return (times.length > 0 ? Math.max(...times) : lastWrittenAt(card)) + daysAfter[facts.kind] * DAY_MS;
}

const selectCards = ({ db, userId }: Mailbox) =>
    db.selectFrom('actionItems').select(['id', 'sealed']).where('actionItems.userId', '=', userId);

const selectByKey = (mailbox: Mailbox, lookupKey: string) =>
    selectCards(mailbox)
        .innerJoin('actionItemKeys', 'itemId', 'id')
        .where('actionItemKeys.userId', '=', mailbox.userId)
        .where('digest', '=', digestOf(mailbox, lookupKey));

function opened({ key }: Mailbox, rows: { id: string; sealed: Buffer }[]): Card[] {
    const distinct = new Map(rows.map(({ id, sealed }) => [id, sealed]));
    return [...distinct].map(([id, sealed]) => key.openJson<Card>(rowOf(id), sealed));
}

export async function findCard(mailbox: Mailbox, id: string): Promise<Card | undefined> {
    return opened(mailbox, await selectCards(mailbox).where('id', '=', id).execute())[0];
}

/** What is ahead, and what passed not long ago. */
export async function listedCards(mailbox: Mailbox, includesAll = true): Promise<Card[]> {
    const now = mailbox.clock.now();
    const query = selectCards(mailbox).where('listedUntil', '>', now).orderBy('listedUntil').limit(MAX_LISTED);
    return opened(mailbox, await (includesAll ? query : query.where('neededUntil', '>', now)).execute());
}

/** The cards that a message speaks of, or whose answer it carries. */
export async function cardsOfMessage(mailbox: Mailbox, messageId: string): Promise<Card[]> {
    return opened(mailbox, await selectByKey(mailbox, messageKey(messageId)).orderBy('id').execute());
}

/** The cards that these notices might belong to or affect. */
export async function cardsNear(mailbox: Mailbox, notices: Notice[]): Promise<Card[]> {
    const searches = new Map(notices.flatMap((notice) => lookupKeysOf(notice).map((key) => [key, notice.writtenAt])));
    const rows = [];
    for (const [lookupKey, writtenAt] of searches) {
        // A series needs all its changed occurrences at hand, however old.
        const query = selectByKey(mailbox, lookupKey).limit(lookupKey.startsWith('invitation') ? 100 : NEIGHBOURS);
        rows.push(...(await query.where('writtenAt', '<=', writtenAt).orderBy('writtenAt', 'desc').execute()));
        rows.push(...(await query.where('writtenAt', '>', writtenAt).orderBy('writtenAt').execute()));
    }
    return opened(mailbox, rows);
}

export async function saveCard(mailbox: Mailbox, card: Card): Promise<void> {
    const { db, userId, key } = mailbox;
    const { id, notices, choices } = card;
    const columns = {
        listedUntil: endOf(card, DAYS_LISTED_AFTER),
        neededUntil: endOf(card, DAYS_NEEDED_AFTER),
        sealed: key.sealJson(rowOf(id), card),
    };
    await db
        .insertInto('actionItems')
        .values({ id, userId, ...columns })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
        .execute();

    const messageIds = [
        ...notices.map(({ messageId }) => messageId),
        ...(choices.answer ? [choices.answer.replyId] : []),
    ];
    const keys = new Set([...notices.flatMap(lookupKeysOf), ...messageIds.map(messageKey)]);
    const writtenAt = lastWrittenAt(card);
    await db.deleteFrom('actionItemKeys').where('itemId', '=', id).execute();
    await db
        .insertInto('actionItemKeys')
        .values([...keys].map((lookupKey) => ({ userId, itemId: id, digest: digestOf(mailbox, lookupKey), writtenAt })))
        .execute();
    announce(mailbox, { topic: 'action-items', id });
}

export async function deleteCard(mailbox: Mailbox, id: string): Promise<void> {
    await mailbox.db.deleteFrom('actionItems').where('id', '=', id).where('userId', '=', mailbox.userId).execute();
    announce(mailbox, { topic: 'action-items', id });
}
