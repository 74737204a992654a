/** A block's postings are spread over sealed buckets by a keyed hash of their stem, so a search opens one a block. */
import type { MailboxIdentity } from '@/storage/scope';

export interface SealedBucket {
    blockId: string;
    bucket: number;
    sealed: Buffer;
}

const rowOf = (blockId: string, bucket: number): string => `search-buckets/${blockId}/${bucket}`;

/** One of 256. */
export function bucketOf({ key }: MailboxIdentity, stem: string): number {
    return Buffer.from(key.digest('search', stem), 'base64url').readUInt8();
}

export function sealBucket({ key }: MailboxIdentity, blockId: string, bucket: number, postings: string): SealedBucket {
    return { blockId, bucket, sealed: key.seal(rowOf(blockId, bucket), Buffer.from(postings)) };
}

export function openBucket({ key }: MailboxIdentity, { blockId, bucket, sealed }: SealedBucket): Buffer {
    return key.open(rowOf(blockId, bucket), sealed);
}
