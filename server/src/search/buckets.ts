/**
 * A block's terms are spread over sealed buckets by a keyed hash of their stem, so a search opens one bucket a block.
 * A bucket is text: for each term a line break, the term, a space, and one character for each slot that has the term.
 */
import type { MailboxIdentity } from '@/storage/scope';
import type { Wanted } from '@pfmail/common/search-terms';

/** Slots are the characters that UTF-8 writes in two bytes, of which there are 1,920. */
const FIRST_SLOT_CHARACTER = 0x80;

/** The slots of each term. */
export type Postings = Map<string, string>;

export interface SealedBucket {
    blockId: string;
    bucket: number;
    sealed: Buffer;
}

export const slotCharacter = (slot: number): string => String.fromCharCode(FIRST_SLOT_CHARACTER + slot);

const rowOf = (blockId: string, bucket: number): string => `search-buckets/${blockId}/${bucket}`;

/** One of 256. */
export function bucketOf({ key }: MailboxIdentity, stem: string): number {
    return Buffer.from(key.digest('search', stem), 'base64url').readUInt8();
}

export function sealBucket(
    { key }: MailboxIdentity,
    blockId: string,
    bucket: number,
    postings: Postings,
): SealedBucket {
    let text = '';
    for (const [term, slots] of postings) if (slots) text += `\n${term} ${slots}`;
    return { blockId, bucket, sealed: key.seal(rowOf(blockId, bucket), Buffer.from(`${text}\n`)) };
}

export function openBucket({ key }: MailboxIdentity, { blockId, bucket, sealed }: SealedBucket): Postings {
    const lines = key.open(rowOf(blockId, bucket), sealed).toString().split('\n').slice(1, -1);
    return new Map(lines.map((line) => line.split(' ') as [string, string]));
}

/** Decodes only the lines that match. */
export function slotsWith({ key }: MailboxIdentity, row: SealedBucket, { term, isPrefix }: Wanted): Set<number> {
    const bytes = key.open(rowOf(row.blockId, row.bucket), row.sealed);
    const start = Buffer.from(isPrefix ? `\n${term}` : `\n${term} `);
    const found = new Set<number>();
    for (let at = bytes.indexOf(start); at >= 0; at = bytes.indexOf(start, at + 1)) {
        const slots = bytes.toString('utf8', bytes.indexOf(0x20, at) + 1, bytes.indexOf(0x0a, at + 1));
        for (let each = 0; each < slots.length; each++) found.add(slots.charCodeAt(each) - FIRST_SLOT_CHARACTER);
    }
    return found;
}
