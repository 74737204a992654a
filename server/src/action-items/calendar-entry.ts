/** An answered invitation has one entry in the companion calendar, under the card's id. */
import { readProfile } from '@/accounts/users';
import { linkedCompanion, linkToMessage } from '@/companions/links';
import type { Mailbox } from '@/runtime/services';
import { presentIn } from '@pfmail/common/needs-you';
import type { Card } from './card';
import { toActionItem } from './view';

/** Makes the entry say what the card says. False when the calendar link is off, and nothing was called. */
export async function followWithCalendar(mailbox: Mailbox, card: Card): Promise<boolean> {
    const calendar = await linkedCompanion(mailbox, 'linkCalendar');
    if (!calendar) return false;
    // Seen from the start of time, a series keeps the occurrences that have passed.
    const item = toActionItem(card, presentIn((await readProfile(mailbox)).timeZone, 0));
    if (item?.kind !== 'invitation' || item.outcome || (item.dismissal && !item.rsvp)) {
        await calendar.remove(mailbox, card.id);
        return true;
    }
    await calendar.put(mailbox, {
        id: card.id,
        title: item.title,
        start: item.eventStart,
        end: item.eventEnd,
        timeZone: item.timeZone,
        location: item.location,
        laterStarts: item.laterOccurrences?.map(({ eventStart }) => eventStart),
        answer: item.rsvp,
        messageId: item.messageId,
        link: linkToMessage(mailbox, item.messageId),
    });
    return true;
}
