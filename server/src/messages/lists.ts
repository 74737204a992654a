/** A page of one list, newest first. */
import type { Mailbox } from '@/runtime/services';
import { PAGE_SIZE } from '@pfmail/common/limits';
import { scopeOf, type MessagePage } from '@pfmail/common/message-lists';
import type { Category } from '@pfmail/common/messages';
import { readCursor, writeCursor, type Position } from './cursor';
import { groupTotal } from './list-indexes';
import { fromRecord, toMessageRow, type MessageRecord } from './stored-message';

const START: Position = { time: Number.MAX_SAFE_INTEGER, id: '' };

export async function listMessages(mailbox: Mailbox, list: string, cursor?: string): Promise<MessagePage> {
    const scope = scopeOf(list);
    const after = cursor ? readCursor(cursor) : START;
    if ('labelId' in scope) return pageOf(mailbox, await labelled(mailbox, scope.labelId, after));
    const { place, category } = scope;
    const page = pageOf(mailbox, await placed(mailbox, place, category, after));
    return category && category !== 'none' ? { ...page, total: await groupTotal(mailbox, category) } : page;
}

function placed(
    { db, userId }: Mailbox,
    place: string,
    category: Category | undefined,
    after: Position,
): Promise<MessageRecord[]> {
    const query = db
        .selectFrom('messages')
        .selectAll()
        .where('userId', '=', userId)
        .where('list', '=', place)
        .where((row) => row(row.refTuple('listedAt', 'id'), '<', row.tuple(after.time, after.id)))
        .orderBy('listedAt', 'desc')
        .orderBy('id', 'desc')
        .limit(PAGE_SIZE + 1);
    return (category ? query.where('category', '=', category) : query).execute();
}

function labelled({ db, userId }: Mailbox, labelId: string, after: Position): Promise<MessageRecord[]> {
    return db
        .selectFrom('messageLabels as label')
        .innerJoin('messages', 'messages.id', 'label.messageId')
        .selectAll('messages')
        .where('label.userId', '=', userId)
        .where('label.labelId', '=', labelId)
        .where('label.isShown', '=', 1)
        .where((row) => row(row.refTuple('label.listedAt', 'label.messageId'), '<', row.tuple(after.time, after.id)))
        .orderBy('label.listedAt', 'desc')
        .orderBy('label.messageId', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
}

/** A record beyond the page shows that there is another. */
function pageOf(mailbox: Mailbox, records: MessageRecord[]): MessagePage {
    const last = records.length > PAGE_SIZE ? records[PAGE_SIZE - 1] : undefined;
    return {
        items: records.slice(0, PAGE_SIZE).map((record) => toMessageRow(fromRecord(mailbox, record))),
        nextCursor: last ? writeCursor(last.listedAt, last.id) : null,
    };
}
