/** Keeps the index in step with a mailbox's messages, inside the transactions that change them. */
import type { MessageListener, StoredMessage } from '@/messages/stored-message';
import type { MailboxStorage } from '@/storage/scope';
import { withMarks } from '@pfmail/common/search';
import { labelTerm, stemOf, termsOf, type Terms } from '@pfmail/common/search-terms';
import type { Block } from './block-building';
import { bucketOf, openBucket, sealBucket } from './buckets';
import { fillSlot, slotOf, spanOf, VACANT } from './directory';
import { readPostings, slotCharacter, writePostings } from './postings';
import { addTermList, newStamp, takeTermList, type Entry } from './term-lists';
import { LISTS_WORTH_MOVING, QUIET_MS, tidyIn, tidyWhenWorthIt } from './tidying';

interface Place {
    block: Block;
    slot: number;
}

const entryOf = ({ id, receivedAt }: StoredMessage): Entry => ({ messageId: id, receivedAt: Date.parse(receivedAt) });

export const searchListener: MessageListener = {
    onStored: indexMessage,

    async onChanged(mailbox, before, after) {
        const lost = before.labelIds.filter((id) => !after.labelIds.includes(id));
        const gained = after.labelIds.filter((id) => !before.labelIds.includes(id));
        if (lost.length === 0 && gained.length === 0 && before.receivedAt === after.receivedAt) return;

        const terms = await takeTermList(mailbox, after.id);
        if (terms) {
            const kept = lost.reduce((terms, id) => terms.replaceAll(`${labelTerm(id)} `, ''), terms);
            return addTermList(mailbox, entryOf(after), withMarks(kept, { hasAttachments: false, labelIds: gained }));
        }
        const place = await findPlace(mailbox, before);
        if (!place) return;
        for (const id of lost) await setTerm(mailbox, place, labelTerm(id), false);
        for (const id of gained) await setTerm(mailbox, place, labelTerm(id), true);
        await setEntry(mailbox, place, entryOf(after));
    },

    async onDeleted(mailbox, message) {
        if (await takeTermList(mailbox, message.id)) return;
        const place = await findPlace(mailbox, message);
        if (!place) return;
        await setEntry(mailbox, place, VACANT);
        await tidyIn(mailbox, QUIET_MS);
    },
};

async function indexMessage(mailbox: MailboxStorage, message: StoredMessage, terms: Terms): Promise<void> {
    // The bytes of mail that the user wrote leave out Bcc.
    const { bcc } = message.details;
    const hidden = bcc.length > 0 ? termsOf(bcc) : '';
    await addTermList(mailbox, entryOf(message), withMarks(terms + hidden, message));
    // Looking now and then spares every other delivery a query, with no count to keep across nodes and restarts.
    if (Math.random() < 1 / LISTS_WORTH_MOVING) await tidyWhenWorthIt(mailbox);
}

/** For mail that is read again. Call it inside a transaction. */
export async function indexIfMissing(mailbox: MailboxStorage, message: StoredMessage, terms: Terms): Promise<void> {
    await takeTermList(mailbox, message.id);
    if (!(await findPlace(mailbox, message))) await indexMessage(mailbox, message, terms);
}

/** Blocks cover short spans of time, so mostly one is looked through. */
async function findPlace({ db, userId }: MailboxStorage, message: StoredMessage): Promise<Place | undefined> {
    const { messageId, receivedAt } = entryOf(message);
    const blocks = await db
        .selectFrom('searchBlocks')
        .selectAll()
        .where('userId', '=', userId)
        .where('newest', '>=', receivedAt)
        .where('oldest', '<=', receivedAt)
        .execute();
    for (const block of blocks) {
        const slot = slotOf(block.directory, messageId);
        if (slot !== undefined) return { block, slot };
    }
}

async function setEntry({ db }: MailboxStorage, { block, slot }: Place, entry: Entry): Promise<void> {
    const { directory } = block;
    fillSlot(directory, slot, entry);
    await db
        .updateTable('searchBlocks')
        .set({ directory, stamp: newStamp(), ...(entry === VACANT ? { isStale: 1 } : spanOf(directory)) })
        .where('id', '=', block.id)
        .execute();
}

async function setTerm(mailbox: MailboxStorage, { block, slot }: Place, term: string, isSet: boolean): Promise<void> {
    const bucket = bucketOf(mailbox, stemOf(term));
    const old = await mailbox.db
        .deleteFrom('searchBuckets')
        .where('blockId', '=', block.id)
        .where('bucket', '=', bucket)
        .returningAll()
        .executeTakeFirst();
    const postings = readPostings(old ? openBucket(mailbox, old).toString() : '');
    const others = postings.get(term)?.replaceAll(slotCharacter(slot), '') ?? '';
    postings.set(term, isSet ? others + slotCharacter(slot) : others);
    await mailbox.db
        .insertInto('searchBuckets')
        .values({ userId: mailbox.userId, ...sealBucket(mailbox, block.id, bucket, writePostings(postings)) })
        .execute();
}
