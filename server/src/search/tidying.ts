/** The job that keeps the index quick: it moves term lists into blocks, and clears deleted messages out of blocks. */
import { v7 as newId } from 'uuid';
import type { Mailbox } from '@/runtime/services';
import { defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox, type MailboxStorage } from '@/storage/scope';
import { flag } from '@/storage/tables/flag';
import { SECOND_MS } from '@pfmail/common/time';
import { BLOCK_MESSAGES, buildBlock, type Block, type BuiltBlock } from './block-building';
import { spanOf } from './directory';
import { countTermLists, newStamp, removeTermLists } from './term-lists';

/** Every search opens every list, and adding to a block rewrites it. This many lists are worth a rewrite. */
export const LISTS_WORTH_MOVING = 32;
/** A burst of deliveries or deletions is left to end first, so that it costs one rewrite. */
export const QUIET_MS = 10 * SECOND_MS;

class ChangedMeanwhile extends Error {}

/** One block a run, so that one mailbox's import does not keep the others waiting. */
export const tidyIndexJob = defineJob({
    kind: 'tidy-search-index',
    concurrency: 1,
    async run(mailbox: Mailbox, _payload: null) {
        const outcome = await tidyOneBlock(mailbox);
        if (outcome === 'overtaken') await tidyIn(mailbox, QUIET_MS);
        else if (await findBlock(mailbox, 'isStale', 1)) await tidyIn(mailbox, 0);
        else await tidyWhenWorthIt(mailbox);
    },
});

/** For a command that has added much mail, and may have no server beside it to run the job. */
export async function tidyIndex(mailbox: Mailbox): Promise<void> {
    while ((await tidyOneBlock(mailbox)) !== 'idle');
}

export function tidyIn(mailbox: MailboxStorage, waitMs: number): Promise<void> {
    return enqueue(mailbox, tidyIndexJob, null, { runAt: mailbox.clock.now() + waitMs, subject: 'index' });
}

/** At once when the lists would fill a block, and otherwise when the mailbox falls quiet. */
export async function tidyWhenWorthIt(mailbox: MailboxStorage): Promise<void> {
    const count = await countTermLists(mailbox, BLOCK_MESSAGES);
    if (count >= LISTS_WORTH_MOVING) await tidyIn(mailbox, count === BLOCK_MESSAGES ? 0 : QUIET_MS);
}

async function tidyOneBlock(mailbox: Mailbox): Promise<'written' | 'overtaken' | 'idle'> {
    const block = (await findBlock(mailbox, 'isStale', 1)) ?? (await findBlock(mailbox, 'isFull', 0));
    if (!block?.isStale && (await countTermLists(mailbox, 1)) === 0) return 'idle';
    const id = block?.id ?? newId();
    const built = await buildBlock(mailbox, block ?? { id, isFull: 0, directory: Buffer.alloc(0) });
    try {
        await changeMailbox(mailbox, (mailbox) => replaceBlock(mailbox, id, block, built));
        return 'written';
    } catch (error) {
        if (error instanceof ChangedMeanwhile) return 'overtaken';
        throw error;
    }
}

function findBlock({ db, userId }: MailboxStorage, column: 'isStale' | 'isFull', value: 0 | 1) {
    return db
        .selectFrom('searchBlocks')
        .selectAll()
        .where('userId', '=', userId)
        .where(column, '=', value)
        .limit(1)
        .executeTakeFirst();
}

async function replaceBlock(mailbox: MailboxStorage, id: string, old: Block | undefined, built: BuiltBlock) {
    const { db, userId } = mailbox;
    const removed = await db.deleteFrom('searchBlocks').where('id', '=', id).returning('stamp').executeTakeFirst();
    if (removed?.stamp !== old?.stamp || !(await removeTermLists(mailbox, built.lists))) throw new ChangedMeanwhile();
    await db.deleteFrom('searchBuckets').where('blockId', '=', id).execute();

    const { directory, buckets } = built;
    const span = spanOf(directory);
    if (!span) return;
    await db
        .insertInto('searchBlocks')
        .values({ id, userId, ...span, isFull: flag(built.isFull), isStale: 0, stamp: newStamp(), directory })
        .execute();
    if (buckets.length === 0) return;
    await db
        .insertInto('searchBuckets')
        .values(buckets.map((bucket) => ({ userId, ...bucket })))
        .execute();
}
