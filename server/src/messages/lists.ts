/** A page of one list, newest first. A cursor names the last row, so a page costs the same however deep it lies. */
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import type { Page } from '@pfmail/common/api';
import { PAGE_SIZE } from '@pfmail/common/limits';
import type { MessageRow } from '@pfmail/common/messages';
import { fromRecord, toMessageRow } from './stored-message';

export async function listMessages(mailbox: Mailbox, list: string, cursor?: string): Promise<Page<MessageRow>> {
    let query = mailbox.db
        .selectFrom('messages')
        .selectAll()
        .where('userId', '=', mailbox.userId)
        .where('list', '=', list)
        .orderBy('listedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1);
    if (cursor) {
        const { listedAt, id } = readCursor(cursor);
        query = query.where((row) => row(row.refTuple('listedAt', 'id'), '<', row.tuple(listedAt, id)));
    }
    const records = await query.execute();
    const last = records.length > PAGE_SIZE ? records[PAGE_SIZE - 1] : undefined;
    return {
        items: records.slice(0, PAGE_SIZE).map((record) => toMessageRow(fromRecord(mailbox, record))),
        nextCursor: last ? `${last.listedAt}_${last.id}` : null,
    };
}

function readCursor(cursor: string): { listedAt: number; id: string } {
    const [, listedAt, id] = /^(-?\d{1,15})_([\w-]{36})$/.exec(cursor) ?? [];
    if (!id) throw new Refusal(400, 'invalid', 'cursor must be a nextCursor from an earlier page.');
    return { listedAt: Number(listedAt), id };
}
