import type { Flag } from './flag';

/** A `stamp` is random, and new with each write. The job that makes a block notices by it what changed meanwhile. */
export interface SearchTables {
    /** The terms of a message that is not in a block yet. */
    searchLists: { userId: string; messageId: string; receivedAt: number; stamp: number; sealed: Buffer };
    searchBlocks: {
        id: string;
        userId: string;
        /** No message of the block was received outside these times. */
        oldest: number;
        newest: number;
        isFull: Flag;
        /** Its buckets still hold the terms of a deleted message. */
        isStale: Flag;
        stamp: number;
        /** The id and time of the message in each slot. */
        directory: Buffer;
    };
    searchBuckets: { userId: string; blockId: string; bucket: number; sealed: Buffer };
}
