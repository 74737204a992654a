/** Most searches need the same directories, and reading them costs more than all the rest. They hold only ids and times. */
import { LRUCache } from 'lru-cache';
import type { MailboxStorage } from '@/storage/scope';

export interface BlockVersion {
    id: string;
    stamp: number;
}

/** Room for the directories of about 700,000 messages. A block that is written has a new stamp, so none goes stale. */
const directories = new LRUCache<string, Buffer>({ maxSize: 32 * 2 ** 20, sizeCalculation: (bytes) => bytes.length });

const keyOf = ({ id, stamp }: BlockVersion): string => `${id}/${stamp}`;

/** By block id, and at least as new as the versions given. A block that has gone meanwhile is left out. */
export async function directoriesOf({ db }: MailboxStorage, blocks: BlockVersion[]): Promise<Map<string, Buffer>> {
    const found = new Map<string, Buffer>();
    const missing: string[] = [];
    for (const block of blocks) {
        const directory = directories.get(keyOf(block));
        if (directory) found.set(block.id, directory);
        else missing.push(block.id);
    }
    if (missing.length === 0) return found;
    const rows = db.selectFrom('searchBlocks').select(['id', 'stamp', 'directory']).where('id', 'in', missing);
    for (const row of await rows.execute()) {
        directories.set(keyOf(row), row.directory);
        found.set(row.id, row.directory);
    }
    return found;
}
