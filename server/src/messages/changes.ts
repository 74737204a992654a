/** What the owner may do to a message: read, star, move, label, delete. */
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import { isDiscarded } from '@pfmail/common/message-lists';
import { listOf, placementAfter, type MessageChange } from '@pfmail/common/messages';
import { deleteMessage, getMessage, updateMessage } from './store';
import type { StoredMessage } from './stored-message';

export function changeMessage(mailbox: Mailbox, id: string, change: MessageChange): Promise<StoredMessage> {
    return updateMessage(mailbox, id, (before) => {
        const placement = placementAfter(before, change);
        const isUnsent = before.state === 'draft' || before.state === 'scheduled';
        if (isUnsent && listOf(placement) !== listOf(before)) {
            throw new Refusal(409, 'not_sent', 'A message that has not been sent cannot be moved.');
        }
        if (placement.state === 'sent' && !before.isOutgoing) {
            throw new Refusal(409, 'not_outgoing', 'Only mail that you sent can go to Sent.');
        }
        if (placement.state === 'snoozed' && !placement.snoozedUntil) {
            throw new Refusal(400, 'invalid', 'snoozedUntil is needed to snooze a message.');
        }
        return {
            ...placement,
            isRead: change.isRead ?? before.isRead,
            isStarred: change.isStarred ?? before.isStarred,
            labelIds: [...new Set(change.labelIds ?? before.labelIds)],
            junkReason: isDiscarded(placement) ? before.junkReason : null,
        };
    });
}

/** Only what the owner has already set aside can be deleted for good. */
export function discardMessage(mailbox: Mailbox, id: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const message = await getMessage(mailbox, id);
        if (!isDiscarded(message) && message.state !== 'draft') {
            throw new Refusal(409, 'not_in_trash', 'Move a message to Trash before deleting it for good.');
        }
        await deleteMessage(mailbox, id);
    });
}
