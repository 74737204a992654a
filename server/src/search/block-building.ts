/** Works out a block's next state, outside any transaction: without its deleted messages, and with new ones. */
import type { Selectable } from 'kysely';
import { pacer } from '@/runtime/pacing';
import type { Mailbox } from '@/runtime/services';
import type { Tables } from '@/storage/schema';
import { bucketOf, openBucket, sealBucket, type SealedBucket } from './buckets';
import { slotCount, timeAt, withEntries } from './directory';
import { termLists, type TermList } from './term-lists';

export const BLOCK_MESSAGES = 1024;
/** A block of very long messages is closed early, which bounds the memory and time that it takes to write. */
const BLOCK_BYTES = 8 * 1024 * 1024;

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
        postings: await postingsOf(mailbox, block.id),
        vacantSlots: slots.filter((slot) => Number.isNaN(timeAt(block.directory, slot))),
        added: lists.map(({ terms }) => terms),
        firstSlot,
    });
    const directory = withEntries(block.directory, lists);
    const buckets = await sealBuckets(mailbox, block.id, byStem);
    const bytes = buckets.reduce((sum, { sealed }) => sum + sealed.length, 0);
    return { directory, buckets, lists, isFull: slotCount(directory) === BLOCK_MESSAGES || bytes >= BLOCK_BYTES };
}

async function postingsOf(mailbox: Mailbox, blockId: string): Promise<string> {
    const rows = await mailbox.db.selectFrom('searchBuckets').selectAll().where('blockId', '=', blockId).execute();
    return Buffer.concat(rows.map((row) => openBucket(mailbox, row))).toString();
}

async function takeLists(mailbox: Mailbox, room: number): Promise<TermList[]> {
    const taken: TermList[] = [];
    const pace = pacer();
    let bytes = 0;
    for await (const page of termLists(mailbox)) {
        for (const list of page) {
            taken.push(list);
            bytes += list.terms.length;
            if (taken.length === room || bytes >= BLOCK_BYTES) return taken;
        }
        await pace();
    }
    return taken;
}

async function sealBuckets(mailbox: Mailbox, blockId: string, byStem: Map<string, string>): Promise<SealedBucket[]> {
    const buckets = new Map<number, string>();
    const pace = pacer();
    for (const [stem, postings] of byStem) {
        const bucket = bucketOf(mailbox, stem);
        buckets.set(bucket, (buckets.get(bucket) ?? '') + postings);
        await pace();
    }
    const sealed: SealedBucket[] = [];
    for (const [bucket, postings] of buckets) {
        sealed.push(sealBucket(mailbox, blockId, bucket, postings));
        await pace();
    }
    return sealed;
}
