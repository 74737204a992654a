/** An opened message, put together from the features that each hold a part of it. */
import { actionItemsOfMessage } from '@/action-items/queries';
import { bookingsOfMessage } from '@/bookings/bookings';
import { attachmentsOf } from '@/messages/attachments';
import { getMessage, readBody } from '@/messages/store';
import { bodyWithPictures } from '@/pictures/proxy';
import type { Mailbox } from '@/runtime/services';
import { unsubscribeOf } from '@/unsubscribe/unsubscribe';
import type { Message } from '@pfmail/common/messages';

export async function messageView(mailbox: Mailbox, id: string): Promise<Message> {
    const { details, ...row } = await getMessage(mailbox, id);
    const body = await readBody(mailbox, id);
    const parts = await attachmentsOf(mailbox, id);
    return {
        ...row,
        ...details,
        ...(await bodyWithPictures(mailbox, row, body, parts)),
        text: body.text,
        unsubscribe: await unsubscribeOf(mailbox, { ...row, details }),
        attachments: parts.filter((part) => !part.isInline),
        inlinePictures: parts.filter((part) => part.isInline),
        actionItems: await actionItemsOfMessage(mailbox, row),
        bookings: await bookingsOfMessage(mailbox, id),
    };
}
