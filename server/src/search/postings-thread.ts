/** Merges postings in a thread of its own, which starts on demand, so that deliveries do not wait for it. */
import { spareThread } from '@/storage/spare-thread';
import type { Merge } from './postings';

export type PostingsMerger = (merge: Merge) => Promise<Map<string, string>>;

export function postingsThread(): { merge: PostingsMerger; close(): Promise<void> } {
    const pool = spareThread<Merge, Map<string, string>>('postings');
    return { merge: (merge) => pool.run(merge), close: () => pool.destroy() };
}
