/** Merges postings in a thread of its own, which starts on demand, so that deliveries do not wait for it. */
import { Piscina } from 'piscina';
import { SECOND_MS } from '@pfmail/common/time';
import type { Merge } from './postings';

export type PostingsMerger = (merge: Merge) => Promise<Map<string, string>>;

export function postingsThread(): { merge: PostingsMerger; close(): Promise<void> } {
    const pool = new Piscina<Merge, Map<string, string>>({
        filename: new URL('postings.worker.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: 30 * SECOND_MS,
    });
    return { merge: (merge) => pool.run(merge), close: () => pool.destroy() };
}
