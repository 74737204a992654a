/** A page of the messages that match a query, newest first. Older blocks are opened only while they can reach it. */
import { readCursor, writeCursor } from '@/messages/cursor';
import { fromRecord, toMessageRow } from '@/messages/stored-message';
import { labels } from '@/organising/records';
import { pacer } from '@/runtime/pacing';
import type { Mailbox } from '@/runtime/services';
import type { Page } from '@pfmail/common/api';
import { PAGE_SIZE } from '@pfmail/common/limits';
import type { MessageRow } from '@pfmail/common/messages';
import { hasAll, namesALabel, readQuery } from '@pfmail/common/search';
import { stemOf, type Wanted } from '@pfmail/common/search-terms';
import { BLOCK_MESSAGES } from './block-building';
import { bucketOf, openBucket } from './buckets';
import { idAt, timeAt } from './directory';
import { directoriesOf, type BlockVersion } from './directory-cache';
import { slotsWith } from './postings';
import { newRanking, type Ranking } from './ranking';
import { termLists, type Entry } from './term-lists';
import { LISTS_WORTH_MOVING, tidyIn } from './tidying';

/** How many blocks are searched together. A common word fills its page from the first few. */
const FIRST_ROUND = 2;
const LARGEST_ROUND = 32;
const ALL_SLOTS = Array.from({ length: BLOCK_MESSAGES }, (_, slot) => slot);

export async function searchMessages(mailbox: Mailbox, query: string, cursor?: string): Promise<Page<MessageRow>> {
    const after = cursor ? readCursor(cursor) : undefined;
    const wanted = readQuery(query, namesALabel(query) ? await labels.list(mailbox) : []);
    if (wanted.length === 0) return { items: [], nextCursor: null };

    const ranking = newRanking(PAGE_SIZE + 1, after && { messageId: after.id, receivedAt: after.time });
    // In this order, a message that moves into a block meanwhile may be seen twice, but is never missed.
    await searchLists(mailbox, wanted, ranking);
    await searchBlocks(mailbox, wanted, ranking);

    const found = ranking.best();
    const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
    return {
        items: await rowsOf(mailbox, found.slice(0, PAGE_SIZE)),
        nextCursor: last ? writeCursor(last.receivedAt, last.messageId) : null,
    };
}

async function searchLists(mailbox: Mailbox, wanted: Wanted[], ranking: Ranking): Promise<void> {
    const pace = pacer();
    let count = 0;
    for await (const lists of termLists(mailbox)) {
        for (const { messageId, receivedAt, terms } of lists) {
            if (hasAll(terms, wanted)) ranking.add({ messageId, receivedAt });
        }
        count += lists.length;
        await pace();
    }
    // One search is mostly followed by another, as the user types.
    if (count >= LISTS_WORTH_MOVING) await tidyIn(mailbox, 0);
}

async function searchBlocks(mailbox: Mailbox, wanted: Wanted[], ranking: Ranking): Promise<void> {
    const { db, userId } = mailbox;
    const blocks = await db
        .selectFrom('searchBlocks')
        .select(['id', 'stamp', 'oldest', 'newest'])
        .where('userId', '=', userId)
        .orderBy('newest', 'desc')
        .execute();
    // Longer words are rarer, and a block that lacks one needs no look for the rest.
    const rarestFirst = wanted.toSorted((a, b) => b.term.length - a.term.length);
    const pace = pacer();
    const roomAtFirst = ranking.room();
    for (let searched = 0, left = blocks; ;) {
        left = left.filter(({ oldest, newest }) => ranking.canUse(oldest, newest));
        const round = left.splice(0, roundSize(searched, roomAtFirst - ranking.room(), ranking.room()));
        if (round.length === 0) return;
        searched += round.length;
        const matches = await matchingSlots(mailbox, round, rarestFirst);
        const matching = round.filter(({ id }) => matches.has(id));
        for (const [id, directory] of await directoriesOf(mailbox, matching)) {
            rankSlots(directory, matches.get(id) ?? [], ranking);
        }
        await pace();
    }
}

/** As many blocks as should fill the page at the rate so far. A rate from a few blocks is not trusted far. */
function roundSize(searched: number, found: number, room: number): number {
    const needed = found > 0 && room > 0 ? Math.ceil((searched * room) / found) : Infinity;
    return Math.max(FIRST_ROUND, Math.min(needed, 4 * searched, LARGEST_ROUND));
}

/** By block. Blocks without a match are left out. */
type Matches = Map<string, number[]>;

async function matchingSlots(mailbox: Mailbox, blocks: BlockVersion[], wanted: Wanted[]): Promise<Matches> {
    let matches: Matches | undefined;
    for (const each of wanted) {
        if (matches?.size === 0) break;
        const rows = await mailbox.db
            .selectFrom('searchBuckets')
            .select(['blockId', 'bucket', 'sealed'])
            .where('blockId', 'in', matches ? [...matches.keys()] : blocks.map(({ id }) => id))
            .where('bucket', '=', bucketOf(mailbox, stemOf(each.term)))
            .execute();
        const narrowed: Matches = new Map();
        for (const row of rows) {
            const shared = slotsWith(openBucket(mailbox, row), each, matches?.get(row.blockId) ?? ALL_SLOTS);
            if (shared.length > 0) narrowed.set(row.blockId, shared);
        }
        matches = narrowed;
    }
    return matches ?? new Map();
}

function rankSlots(directory: Buffer, slots: number[], ranking: Ranking): void {
    // Slots mostly run from old to new or from new to old. Starting at the newer end, few are ranked in vain.
    const isRising = timeAt(directory, slots[0] ?? 0) < timeAt(directory, slots.at(-1) ?? 0);
    for (const slot of isRising ? slots.toReversed() : slots) {
        const receivedAt = timeAt(directory, slot);
        if (ranking.canUse(receivedAt, receivedAt)) ranking.add({ messageId: idAt(directory, slot), receivedAt });
    }
}

async function rowsOf(mailbox: Mailbox, entries: Entry[]): Promise<MessageRow[]> {
    if (entries.length === 0) return [];
    const ids = entries.map(({ messageId }) => messageId);
    const records = await mailbox.db.selectFrom('messages').selectAll().where('id', 'in', ids).execute();
    const byId = new Map(records.map((record) => [record.id, record]));
    return ids.flatMap((id) => byId.get(id) ?? []).map((record) => toMessageRow(fromRecord(mailbox, record)));
}
