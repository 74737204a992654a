/** Large mail, and mail that proved slow to read, each wait apart, so that neither holds up the rest. */
export type SpoolLane = 'small-mail' | 'large-mail' | 'slow-mail';

export interface StorageTables {
    installation: { name: string; value: string };
    /** A small blob lies in `bytes`; a large one in the blob store, under `location`. */
    blobs: { userId: string; id: string; sizeBytes: number; location: string | null; bytes: Buffer | null };
    records: { userId: string; kind: string; id: string; createdAt: number; sealed: Buffer };
    /** For rate limits that hold across nodes. The id is a keyed hash of the route and the caller. */
    callCounts: { id: string; calls: number; endsAt: number };
    jobs: {
        id: string;
        userId: string;
        kind: string;
        /** When it is due or, while it is leased, when the lease ends. Null once it has failed for good. */
        runAt: number | null;
        lease: string | null;
        attempts: number;
        lastError: string | null;
        sealed: Buffer;
    };
    spool: {
        id: string;
        userId: string;
        receivedAt: number;
        /** The node that is to deliver it. After `heldUntil`, any node may take it over. */
        nodeId: string | null;
        heldUntil: number;
        lane: SpoolLane;
        attempts: number;
        sealed: Buffer;
    };
}
