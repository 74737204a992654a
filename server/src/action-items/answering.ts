/** Yes, Maybe and No. The reply is queued in the transaction that records the answer, so neither is ever without the other. */
import { sendingAddress } from '@/addresses/addresses';
import { queueMail } from '@/outbound/queue';
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { ActionItem, Rsvp } from '@pfmail/common/action-items';
import { followWithCalendar } from './calendar-entry';
import { currentRevision } from './card';
import { getCard } from './queries';
import { nextStamp, replyTo } from './reply';
import { cardsOfMessage, saveCard } from './store';

export function answerInvitation(mailbox: Mailbox, id: string, rsvp: Rsvp): Promise<ActionItem> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { card, item } = await getCard(mailbox, id);
        if (item.kind !== 'invitation')
            throw new Refusal(400, 'not_an_invitation', 'Only an invitation can be answered.');
        if (item.outcome) throw new Refusal(409, 'cancelled', 'This meeting has been cancelled.');
        if (item.rsvp === rsvp) return item;

        const invitedId = card.notices.findLast(({ recipient }) => recipient)?.recipient?.addressId;
        const address = await sendingAddress(mailbox, invitedId);
        const stamp = nextStamp(mailbox.clock.now(), card.choices.answer?.stamp);
        const { subject, text, calendar } = replyTo(item, rsvp, address.displayName, stamp);
        const replyId = await queueMail(mailbox, { address, to: item.organiser, subject, text, calendar });

        const { choices } = card;
        choices.answer = { rsvp, stamp, replyId, revision: currentRevision(card) };
        choices.dismissal = undefined;
        if (await followWithCalendar(mailbox, card)) choices.hasCalendarEntry = true;
        await saveCard(mailbox, card);
        return (await getCard(mailbox, id)).item;
    });
}

/** For the outgoing queue, when it gives a message up. If that was an answer, its card returns and says so. */
export function noteFailedReply(mailbox: Mailbox, messageId: string): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        for (const card of await cardsOfMessage(mailbox, messageId)) {
            if (card.choices.answer?.replyId !== messageId) continue;
            card.choices.answer.hasFailed = true;
            await saveCard(mailbox, card);
            if (card.choices.hasCalendarEntry) await followWithCalendar(mailbox, card);
        }
    });
}
