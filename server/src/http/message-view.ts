/** An opened message, put together from the features that each hold a part of it. */
import { attachmentsOf } from '@/messages/attachments';
import { getMessage, readBody } from '@/messages/store';
import { fillPictures } from '@/reading/sanitising/picture-references';
import type { Mailbox } from '@/runtime/services';
import type { Message } from '@pfmail/common/messages';

export async function messageView(mailbox: Mailbox, id: string): Promise<Message> {
    const { details, ...row } = await getMessage(mailbox, id);
    const body = await readBody(mailbox, id);
    const parts = await attachmentsOf(mailbox, id);
    return {
        ...row,
        ...details,
        bodyHtmlSanitised: fillPictures(body.html, () => ''),
        text: body.text,
        trackersRemoved: body.trackersRemoved,
        attachments: parts.filter((part) => !part.isInline),
        actionItems: [],
        bookings: [],
    };
}
