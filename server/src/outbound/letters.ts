/** What saving a draft and sending have in common: the thread, the attachments, and the draft that is replaced. */
import { listAddresses } from '@/addresses/addresses';
import { findAttachment, moveAttachment, readAttachment, storeAttachment } from '@/messages/attachments';
import { deleteMessage, findMessage } from '@/messages/store';
import { orNotFound, Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import { fitInOneMessage, totalBytes, type DraftRequest } from '@pfmail/common/sending';
import { storeOwnMail, type OwnMail } from './queue';
import { requireFreeId, requireRoom, tooLarge } from './refusals';

/** What a letter takes over from the draft that it replaces, and from the message that it answers. */
interface Origin {
    draftId?: string;
    addressId?: string | null;
    references?: string[];
}

/** Either may be missing: a draft can be sent before it was ever saved, and an answered message deleted since. */
export async function originOf(mailbox: Mailbox, draftId?: string | null, replyToId?: string | null): Promise<Origin> {
    const draft = draftId ? await findMessage(mailbox, draftId) : undefined;
    if (draft && draft.state !== 'draft') throw new Refusal(409, 'not_a_draft', 'That message is not a draft.');
    const answered = replyToId ? (await findMessage(mailbox, replyToId))?.details : undefined;
    return {
        draftId: draft?.id,
        addressId: (draft?.details ?? answered)?.addressId,
        references: answered
            ? [...answered.references, answered.messageIdHeader].filter(Boolean)
            : draft?.details.references,
    };
}

/** Uploads and the draft's own attachments keep their ids. Those of another message are copied. */
export async function storeLetter(
    mailbox: Mailbox,
    { draftId, references }: Origin,
    { attachmentIds, ...letter }: OwnMail & Pick<DraftRequest, 'attachmentIds'>,
): Promise<void> {
    const files = await readFiles(mailbox, [...new Set(attachmentIds)]);
    const movable = files.filter(({ messageId }) => messageId === null || messageId === draftId);
    const copied = files.filter((file) => !movable.includes(file));

    for (const { id } of movable) await moveAttachment(mailbox, id, null);
    if (draftId) await deleteMessage(mailbox, draftId);
    await requireFreeId(mailbox, 'messages', letter.id);
    await requireRoom(mailbox, letter.text.length + totalBytes(files) + totalBytes(copied));

    for (const { id } of movable) await moveAttachment(mailbox, id, letter.id);
    for (const { filename, mime, bytes } of copied) {
        await storeAttachment(mailbox, letter.id, { filename, mime, bytes, contentId: null, isInline: false });
    }
    await storeOwnMail(mailbox, { ...letter, references, files });
}

/** Their sizes are checked before any is read. */
async function readFiles(mailbox: Mailbox, ids: string[]): Promise<Awaited<ReturnType<typeof readAttachment>>[]> {
    const found = await Promise.all(ids.map((id) => findAttachment(mailbox, id)));
    if (!found.every((attachment) => attachment !== undefined)) {
        throw new Refusal(404, 'not_found', 'An attachment is no longer there. Remove it, and attach it again.');
    }
    if (!fitInOneMessage(found)) throw tooLarge();
    return Promise.all(ids.map((id) => readAttachment(mailbox, id)));
}

/** A draft may be from an address that is turned off: only sending it is refused. */
export function saveDraft(mailbox: Mailbox, id: string, request: DraftRequest): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const origin = await originOf(mailbox, id, request.replyToId);
        const addressId = request.addressId ?? origin.addressId;
        const addresses = await listAddresses(mailbox);
        const chosen = addresses.find((address) => (addressId ? address.id === addressId : address.isDefault));
        const address = orNotFound(chosen, 'address');
        await storeLetter(mailbox, origin, { ...request, id, state: 'draft', leavesAt: mailbox.clock.now(), address });
    });
}
