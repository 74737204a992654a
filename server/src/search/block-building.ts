/** Works out a block's next state, outside any transaction: without its deleted messages, and with new ones. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Selectable } from 'kysely';
import type { Mailbox } from '@/runtime/services';
import type { Tables } from '@/storage/schema';
import { bucketOf, BUCKETS, openBucket, sealBucket, type SealedBucket } from './buckets';
import { slotCount, timeAt, withEntries } from './directory';
import { termLists, type TermList } from './term-lists';

export const BLOCK_MESSAGES = 1024;
/** A block of very long messages is closed early, which bounds the memory and time that it takes to write. */
const BLOCK_BYTES = 8 * 1024 * 1024;

/** Blocks are made while mail pours in, so requests are let in after about a millisecond's work. */
const BUCKETS_A_TURN = 16;
const STEMS_A_TURN = 200;

export type Block = Selectable<Tables['searchBlocks']>;

type Draft = Pick<Block, 'id' | 'isFull' | 'directory'>;

export interface BuiltBlock {
    directory: Buffer;
    buckets: SealedBucket[];
    isFull: boolean;
    /** The lists that it has taken in. */
    lists: TermList[];
}

export async function buildBlock(mailbox: Mailbox, block: Draft): Promise<BuiltBlock> {
    const firstSlot = slotCount(block.directory);
    const slots = Array.from({ length: firstSlot }, (_, slot) => slot);
    const lists = block.isFull ? [] : await takeLists(mailbox, BLOCK_MESSAGES - firstSlot);
    const byStem = await mailbox.mergePostings({
        postings: firstSlot > 0 ? await postingsOf(mailbox, block.id) : '',
        vacantSlots: slots.filter((slot) => Number.isNaN(timeAt(block.directory, slot))),
        added: lists.map(({ terms }) => terms),
        firstSlot,
    });
    const directory = withEntries(block.directory, lists);
    const buckets = await sealBuckets(mailbox, block.id, byStem);
    const bytes = buckets.reduce((sum, { sealed }) => sum + sealed.length, 0);
    return { directory, buckets, lists, isFull: slotCount(directory) === BLOCK_MESSAGES || bytes >= BLOCK_BYTES };
}

/** If the block changes between two reads, its stamp does too, and what is built from them is not stored. */
async function postingsOf(mailbox: Mailbox, blockId: string): Promise<string> {
    const buckets = mailbox.db.selectFrom('searchBuckets').selectAll().where('blockId', '=', blockId);
    let postings = '';
    for (let first = 0; first < BUCKETS; first += BUCKETS_A_TURN) {
        const rows = await buckets
            .where('bucket', '>=', first)
            .where('bucket', '<', first + BUCKETS_A_TURN)
            .execute();
        for (const row of rows) postings += openBucket(mailbox, row).toString();
        await nextTurn();
    }
    return postings;
}

async function takeLists(mailbox: Mailbox, room: number): Promise<TermList[]> {
    const taken: TermList[] = [];
    let bytes = 0;
    for await (const page of termLists(mailbox)) {
        for (const list of page) {
            taken.push(list);
            bytes += list.terms.length;
            if (taken.length === room || bytes >= BLOCK_BYTES) return taken;
        }
        await nextTurn();
    }
    return taken;
}

async function sealBuckets(mailbox: Mailbox, blockId: string, byStem: Map<string, string>): Promise<SealedBucket[]> {
    const buckets = new Map<number, string>();
    let stems = 0;
    for (const [stem, postings] of byStem) {
        if (stems++ % STEMS_A_TURN === 0) await nextTurn();
        const bucket = bucketOf(mailbox, stem);
        buckets.set(bucket, (buckets.get(bucket) ?? '') + postings);
    }
    const sealed: SealedBucket[] = [];
    for (const [bucket, postings] of buckets) {
        if (sealed.length % BUCKETS_A_TURN === 0) await nextTurn();
        sealed.push(sealBucket(mailbox, blockId, bucket, postings));
    }
    return sealed;
}
