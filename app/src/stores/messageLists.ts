/** The cache holds each row once. A list is the rows that belong to it, as far back as its pages have been loaded. */
import { isInScope, scopeOf, type MessagePage } from '@pfmail/common/message-lists';
import type { Message, MessageRow } from '@pfmail/common/messages';

export type Rows = Record<string, MessageRow>;

export interface ListExtent {
    nextCursor: string | null;
    /** When its last loaded row was listed, in milliseconds. Null once there is nothing older to load. */
    oldest: number | null;
    /** For a group: how many of its messages lie beyond the loaded pages. */
    unloaded?: number;
}

const listedTime = (row: MessageRow): number => Date.parse(row.listedAt);

export function newestFirst(rows: MessageRow[]): MessageRow[] {
    return rows
        .map((row) => ({ row, time: listedTime(row) }))
        .sort((a, b) => b.time - a.time)
        .map(({ row }) => row);
}

export function byId(rows: MessageRow[]): Rows {
    return Object.fromEntries(rows.map((row) => [row.id, row]));
}

export function rowsOfList(rows: Rows, list: string, extent?: ListExtent): MessageRow[] {
    const oldest = extent?.oldest ?? -Infinity;
    const scope = scopeOf(list);
    return newestFirst(Object.values(rows).filter((row) => isInScope(row, scope) && listedTime(row) >= oldest));
}

export function extentOf({ items, nextCursor }: MessagePage): ListExtent {
    const last = items.at(-1);
    return { nextCursor, oldest: nextCursor && last ? listedTime(last) : null };
}

/** Adds a page that follows `previous`, and drops the cached rows in its span that the server no longer lists. */
export function withPage(rows: Rows, list: string, page: MessagePage, previous?: ListExtent): Rows {
    const newest = previous?.oldest ?? Infinity;
    const oldest = extentOf(page).oldest ?? -Infinity;
    const scope = scopeOf(list);
    const listed = byId(page.items);
    const isInSpan = (row: MessageRow): boolean => listedTime(row) > oldest && listedTime(row) < newest;
    const kept = Object.values(rows).filter((row) => !listed[row.id] && !(isInScope(row, scope) && isInSpan(row)));
    // Rows listed in the same millisecond keep the server's order, since sorting is stable.
    return byId(previous ? [...kept, ...page.items] : [...page.items, ...kept]);
}

/** Leaves out the body and the other details, which are too large to save with the rows. */
export function rowOf(message: Message | MessageRow): MessageRow {
    const {
        messageIdHeader,
        cc,
        bcc,
        replyTo,
        addressId,
        bodyHtmlSanitised,
        text,
        trackersRemoved,
        authentication,
        listUnsubscribe,
        attachments,
        inlinePictures,
        actionItems,
        bookings,
        ...row
    } = message as Message;
    return row;
}
