/** Dismissing a card, bringing it back, and correcting a bill. */
import { Refusal } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { ActionItem, ActionItemChange } from '@pfmail/common/action-items';
import { followWithCalendar } from './calendar-entry';
import { currentRevision, stillHolding } from './card';
import { getCard } from './queries';
import { saveCard } from './store';

export function changeActionItem(
    mailbox: Mailbox,
    id: string,
    { dismissal, ...values }: ActionItemChange,
): Promise<ActionItem> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { card, item } = await getCard(mailbox, id);
        const { choices } = card;
        const revision = currentRevision(card);
        if (dismissal !== undefined) choices.dismissal = dismissal ? { reason: dismissal, revision } : undefined;
        if (Object.keys(values).length > 0) {
            if (item.kind !== 'bill') throw new Refusal(400, 'not_a_bill', 'Only a bill has an amount and a due day.');
            choices.correction = { values: { ...stillHolding(card, choices.correction)?.values, ...values }, revision };
        }
        await saveCard(mailbox, card);
        if (choices.hasCalendarEntry) await followWithCalendar(mailbox, card);
        return (await getCard(mailbox, id)).item;
    });
}
