/** Works out a block's next state, outside any transaction: without its deleted messages, and with new ones. */
import type { Selectable } from 'kysely';
import { pacer } from '@/runtime/pacing';
import type { Tables } from '@/storage/schema';
import type { MailboxStorage } from '@/storage/scope';
import { stemOf } from '@pfmail/common/search-terms';
import { bucketOf, openBucket, sealBucket, slotCharacter, type Postings, type SealedBucket } from './buckets';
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

export async function buildBlock(mailbox: MailboxStorage, block: Draft): Promise<BuiltBlock> {
    const postings = await livePostings(mailbox, block);
    const firstSlot = slotCount(block.directory);
    const lists = block.isFull ? [] : await addLists(mailbox, postings, firstSlot);
    const directory = withEntries(block.directory, lists);
    const buckets = await sealBuckets(mailbox, block.id, postings);
    const bytes = buckets.reduce((sum, { sealed }) => sum + sealed.length, 0);
    return { directory, buckets, lists, isFull: slotCount(directory) === BLOCK_MESSAGES || bytes >= BLOCK_BYTES };
}

async function livePostings(mailbox: MailboxStorage, { id, directory }: Draft): Promise<Postings> {
    const rows = await mailbox.db.selectFrom('searchBuckets').selectAll().where('blockId', '=', id).execute();
    const slots = Array.from({ length: slotCount(directory) }, (_, slot) => slot);
    const vacant = slots.filter((slot) => Number.isNaN(timeAt(directory, slot))).map(slotCharacter);
    const anyVacant = new RegExp(`[${vacant.join('')}]`, 'g');
    const postings: Postings = new Map();
    const pace = pacer();
    for (const row of rows) {
        for (const [term, slots] of openBucket(mailbox, row)) postings.set(term, slots.replace(anyVacant, ''));
        await pace();
    }
    return postings;
}

async function addLists(mailbox: MailboxStorage, postings: Postings, firstSlot: number): Promise<TermList[]> {
    const added: TermList[] = [];
    const pace = pacer();
    let bytes = 0;
    for await (const page of termLists(mailbox)) {
        for (const list of page) {
            const slot = slotCharacter(firstSlot + added.length);
            for (const term of list.terms.split(' ')) if (term) postings.set(term, (postings.get(term) ?? '') + slot);
            added.push(list);
            bytes += list.terms.length;
            if (firstSlot + added.length === BLOCK_MESSAGES || bytes >= BLOCK_BYTES) return added;
            await pace();
        }
    }
    return added;
}

async function sealBuckets(mailbox: MailboxStorage, blockId: string, postings: Postings): Promise<SealedBucket[]> {
    const buckets: Postings[] = [];
    const byStem = new Map<string, Postings>();
    const pace = pacer();
    let count = 0;
    for (const [term, slots] of postings) {
        if (!slots) continue;
        const stem = stemOf(term);
        const bucket = byStem.get(stem) ?? (buckets[bucketOf(mailbox, stem)] ??= new Map());
        byStem.set(stem, bucket.set(term, slots));
        if (++count % 256 === 0) await pace();
    }
    const sealed: SealedBucket[] = [];
    for (const [number, bucket] of buckets.entries()) {
        if (bucket) sealed.push(sealBucket(mailbox, blockId, number, bucket));
        await pace();
    }
    return sealed;
}
