/** A message as the server holds it, and its row in the `messages` table. */
import type { Selectable } from 'kysely';
import type { Mailbox } from '@/runtime/services';
import type { Tables } from '@/storage/schema';
import { flag } from '@/storage/tables/flag';
import { listOf, type Message, type MessageRow } from '@pfmail/common/messages';
import type { Terms } from '@pfmail/common/search-terms';

/** What only an opened message shows. */
export type MessageDetails = Pick<
    Message,
    'sendFailures' | 'messageIdHeader' | 'cc' | 'bcc' | 'replyTo' | 'addressId' | 'authentication' | 'listUnsubscribe'
> & { references: string[]; allowsOneClick?: boolean };

export interface StoredMessage extends Omit<MessageRow, 'sendFailures'> {
    details: MessageDetails;
}

/** How other features follow a message's life. Each call is inside the transaction that makes the change. */
export interface MessageListener {
    onStored?(mailbox: Mailbox, message: StoredMessage, terms: Terms): Promise<void>;
    onChanged?(mailbox: Mailbox, before: StoredMessage, after: StoredMessage): Promise<void>;
    /** Mail that the user sent has failed for good, for at least one recipient. */
    onSendFailed?(mailbox: Mailbox, messageId: string): Promise<void>;
    /** Called first, while its body and attachments can still be read. */
    onDeleted?(mailbox: Mailbox, message: StoredMessage): Promise<void>;
}

export type MessageRecord = Selectable<Tables['messages']>;

const rowOf = (id: string): string => `messages/${id}`;

export function toRecord({ key }: Mailbox, message: StoredMessage): MessageRecord {
    const { id, userId, state, folderId, category, receivedAt, listedAt, snoozedUntil, isRead, isStarred, ...secret } =
        message;
    return {
        id,
        userId,
        state,
        list: listOf(message),
        category,
        receivedAt: Date.parse(receivedAt),
        listedAt: Date.parse(listedAt),
        snoozedUntil: snoozedUntil === null ? null : Date.parse(snoozedUntil),
        isRead: flag(isRead),
        isStarred: flag(isStarred),
        sealed: key.sealJson(rowOf(id), secret),
    };
}

export function fromRecord({ key }: Mailbox, record: MessageRecord): StoredMessage {
    const secret = key.openJson<Omit<StoredMessage, keyof MessageRecord | 'folderId'>>(rowOf(record.id), record.sealed);
    // In Node 20, adding these to a spread costs about as much as unsealing the row.
    return Object.assign(secret, {
        id: record.id,
        userId: record.userId,
        state: record.state,
        folderId: record.list === record.state ? null : record.list,
        category: record.category,
        receivedAt: new Date(record.receivedAt).toISOString(),
        listedAt: new Date(record.listedAt).toISOString(),
        snoozedUntil: record.snoozedUntil === null ? null : new Date(record.snoozedUntil).toISOString(),
        isRead: record.isRead === 1,
        isStarred: record.isStarred === 1,
    });
}

export function toMessageRow({ details, ...row }: StoredMessage): MessageRow {
    return Object.assign(row, { sendFailures: details.sendFailures });
}
