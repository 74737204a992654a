import type { Category, MessageState } from '@pfmail/common/messages';
import type { Flag } from './flag';

export interface MessageTables {
    messages: {
        id: string;
        userId: string;
        state: MessageState;
        /** Its folder's id, or else its state. */
        list: string;
        category: Category;
        receivedAt: number;
        listedAt: number;
        snoozedUntil: number | null;
        isRead: Flag;
        isStarred: Flag;
        sealed: Buffer;
    };
    /** How many messages of each group the Inbox holds. */
    groupCounts: { userId: string; category: Category; total: number };
    /** Each label's messages, in order. Those in Junk or Trash are not shown. */
    messageLabels: { userId: string; labelId: string; isShown: Flag; listedAt: number; messageId: string };
    /** A keyed hash of each imported message, so that importing a file again adds nothing. */
    importedMessages: { userId: string; digest: string; messageId: string };
    attachments: { id: string; userId: string; messageId: string | null; sizeBytes: number; sealed: Buffer };
}
