/** A block's postings are spread over sealed buckets by a keyed hash of their stem, so a search opens one a block. */
import type { MailboxIdentity } from '@/storage/scope';

export interface SealedBucket {
    blockId: string;
    bucket: number;
    sealed: Buffer;
}

/** One byte of the hash chooses among them. */
export const BUCKETS = 256;

const rowOf = (blockId: string, bucket: number): string => `search-buckets/${blockId}/${bucket}`;

export function bucketOf({ key }: MailboxIdentity, stem: string): number {
    return Buffer.from(key.digest('search', stem), 'base64url').readUInt8();
}

export function sealBucket({ key }: MailboxIdentity, blockId: string, bucket: number, postings: string): SealedBucket {
    return { blockId, bucket, sealed: key.seal(rowOf(blockId, bucket), Buffer.from(postings)) };
}

export function openBucket({ key }: MailboxIdentity, { blockId, bucket, sealed }: SealedBucket): Buffer {
    return key.open(rowOf(blockId, bucket), sealed);
}
