/** A booking that the user added to the companion calendar has one entry there, which follows its changes. */
import { v7 as newId } from 'uuid';
import { linkedCompanion, linkToMessage, requireCompanion } from '@/companions/links';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { BookingFacts } from '@pfmail/common/booking-facts';
import { momentsOf, zonesOf } from '@pfmail/common/bookings';
import type { CalendarEntry } from '@pfmail/common/companions';
import { addDays, instantOf, isDay } from '@pfmail/common/time';
import { entryIdIn, factsOf, historyOf } from './history';
import { byAge, entryIdOf, idOf, mentionsIn, type Mention, type Note } from './note';
import { findNote, notesNear, putNote } from './store';
import { placeOf, titleOf } from './view';

function timesOf(facts: BookingFacts): Pick<CalendarEntry, 'start' | 'end' | 'timeZone' | 'endTimeZone'> {
    const { kind, startLocal, endLocal = startLocal } = facts;
    if (kind === 'hotel' || isDay(startLocal))
        return { start: startLocal.slice(0, 10), end: addDays(endLocal.slice(0, 10), 1) };
    const hasEnd = endLocal !== startLocal && !isDay(endLocal);
    const zone = facts.startZone ?? facts.endZone;
    // The user's own zone would be wrong for a table abroad. A floating time is right once they are there.
    if (!zone) return { start: startLocal, end: hasEnd ? endLocal : undefined };
    const [timeZone, endTimeZone] = zonesOf(facts, zone);
    const [start, end] = momentsOf(facts, zone);
    return { start: instantOf(start), end: hasEnd && end ? instantOf(end) : undefined, timeZone, endTimeZone };
}

function entryOf(mailbox: Mailbox, id: string, mention: Mention, related: Note[]): CalendarEntry {
    const { note } = mention;
    const facts = factsOf(mention, historyOf(mention, related));
    return {
        id,
        title: titleOf({ note, facts }),
        ...timesOf(facts),
        location: placeOf(facts),
        messageId: note.id,
        link: linkToMessage(mailbox, note.id),
    };
}

async function rememberEntry(mailbox: Mailbox, mention: Mention, entryId: string): Promise<void> {
    if (entryIdOf(mention) === entryId) return;
    mention.note.entryIds[idOf(mention)] = entryId;
    await putNote(mailbox, mention.note);
    announce(mailbox, { topic: 'messages', id: mention.note.id });
}

/** The booking as its last change left it. Undefined once it is cancelled, or its leg is dropped. */
function standingOf(mention: Mention, related: Note[]): Mention | undefined {
    const { outcome, later } = historyOf(mention, related);
    if (!outcome) return mention;
    const changed = later.find(({ note }) => note.id === outcome.messageId);
    return changed && standingOf(changed, related);
}

/** Makes the entries of these notes say what their cards say. With the link off, nothing is called. */
export async function followWithCalendar(mailbox: Mailbox, related: Note[]): Promise<void> {
    const entered = related.toSorted(byAge).flatMap(mentionsIn).filter(entryIdOf);
    const calendar = entered.length > 0 && (await linkedCompanion(mailbox, 'linkCalendar'));
    if (!calendar) return;
    const oldestByEntry = new Map(entered.toReversed().map((mention) => [entryIdOf(mention) ?? '', mention]));
    for (const [entryId, mention] of oldestByEntry) {
        const standing = standingOf(mention, related);
        await (standing
            ? calendar.put(mailbox, entryOf(mailbox, entryId, standing, related))
            : calendar.remove(mailbox, entryId));
        // The entry must still be followed after the older message is deleted.
        if (standing) await rememberEntry(mailbox, standing, entryId);
    }
}

/** Adding a booking again, from any of its messages, replaces its entry. */
export function addBookingsToCalendar(mailbox: Mailbox, messageId: string, ids: string[]): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const calendar = await requireCompanion(mailbox, 'linkCalendar');
        const note = orNotFound(await findNote(mailbox, messageId), 'booking');
        const related = await notesNear(mailbox, note);
        const mentions = mentionsIn(note);
        for (const id of ids) {
            const mention = orNotFound(
                mentions.find((each) => idOf(each) === id),
                'booking',
            );
            const history = historyOf(mention, related);
            if (history.outcome)
                throw new Refusal(409, 'out_of_date', `This booking has been ${history.outcome.status}.`);
            const entryId = entryIdIn(mention, history) ?? newId();
            await calendar.put(mailbox, entryOf(mailbox, entryId, mention, related));
            await rememberEntry(mailbox, mention, entryId);
        }
    });
}
