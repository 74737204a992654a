/** Bookings as the API gives them, and what the user does with them. */
import { readProfile } from '@/accounts/users';
import { linkToMessage, requireCompanion } from '@/companions/links';
import { orNotFound } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { BookingFacts } from '@pfmail/common/booking-facts';
import { isLeg, isOver, momentsOf, zonesOf, type Booking } from '@pfmail/common/bookings';
import { instantOf, isDay } from '@pfmail/common/time';
import { historyOf, type History, type Mention, type Note } from './history';
import { notes, saveNote } from './notes';

function idOf({ note, facts }: Mention): string {
    const ofItsKind = note.bookings.filter(({ kind }) => kind === facts.kind);
    return `${note.id}-${facts.kind}-${ofItsKind.indexOf(facts)}`;
}

function titleOf(facts: BookingFacts): string | undefined {
    if (!isLeg(facts)) return facts.name;
    const route = [facts.from, facts.to].flatMap((stop) => (stop ? [stop.name] : [])).join(' → ');
    return [facts.number, route].filter(Boolean).join(' ');
}

function toBooking(mention: Mention, { was, outcome, earlier }: History, userZone: string): Booking {
    const { note, facts } = mention;
    const [start, end] = momentsOf(facts, userZone);
    const id = idOf(mention);
    return {
        ...facts,
        id,
        messageId: note.id,
        title: titleOf(facts) || note.sender.name || note.sender.domain,
        start: instantOf(start),
        end: end && instantOf(end),
        place: isLeg(facts) ? facts.from?.name : facts.address,
        isHidden: note.hiddenIds.includes(id),
        was,
        outcome,
        earlierMessageIds: earlier.map((each) => each.note.id),
    };
}

async function readBookings(mailbox: Mailbox, only?: Note): Promise<{ booking: Booking; history: History }[]> {
    const allNotes = await notes.list(mailbox);
    const { timeZone } = await readProfile(mailbox);
    const shown = (only ? [only] : allNotes).filter(({ isSetAside }) => !isSetAside);
    return shown.flatMap((note) =>
        note.bookings.map((facts) => {
            const history = historyOf({ note, facts }, allNotes);
            return { booking: toBooking({ note, facts }, history, timeZone), history };
        }),
    );
}

export async function bookingsOfMessage(mailbox: Mailbox, messageId: string): Promise<Booking[]> {
    const note = await notes.find(mailbox, messageId);
    return note ? (await readBookings(mailbox, note)).map(({ booking }) => booking) : [];
}

/** Soonest first, each from the newest message about it. */
export async function upcomingBookings(mailbox: Mailbox): Promise<Booking[]> {
    return (await readBookings(mailbox))
        .flatMap(({ booking, history }) => (history.isRepeated ? [] : [booking]))
        .filter((booking) => !booking.outcome && !booking.isHidden && !isOver(booking, mailbox.clock.now()))
        .sort((one, other) => one.start.localeCompare(other.start));
}

async function chosenBookings(mailbox: Mailbox, messageId: string, ids: string[]) {
    const note = orNotFound(await notes.find(mailbox, messageId), 'booking');
    const all = await readBookings(mailbox, note);
    const find = (id: string) => all.find(({ booking }) => booking.id === id);
    return { note, chosen: ids.map((id) => orNotFound(find(id), 'booking')) };
}

export function hideBookings(mailbox: Mailbox, messageId: string, ids: string[], isHidden: boolean): Promise<void> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { note } = await chosenBookings(mailbox, messageId, ids);
        const others = note.hiddenIds.filter((id) => !ids.includes(id));
        await saveNote(mailbox, { ...note, hiddenIds: isHidden ? [...others, ...ids] : others });
    });
}

export async function addBookingsToCalendar(mailbox: Mailbox, messageId: string, ids: string[]): Promise<void> {
    const calendar = await requireCompanion(mailbox, 'linkCalendar');
    const userZone = (await readProfile(mailbox)).timeZone;
    for (const { booking, history } of (await chosenBookings(mailbox, messageId, ids)).chosen) {
        const [timeZone, endTimeZone] = zonesOf(booking, userZone);
        const [first] = history.earlier;
        const isAllDay = isDay(booking.startLocal) || (booking.kind === 'hotel' && isDay(booking.endLocal ?? 'T'));
        await calendar.put(mailbox, {
            // Under the first message's id, so that adding a changed booking replaces its entry.
            id: first ? idOf(first) : booking.id,
            title: booking.title,
            start: isAllDay ? booking.startLocal.slice(0, 10) : booking.start,
            end: isAllDay ? booking.endLocal?.slice(0, 10) : booking.end,
            timeZone,
            endTimeZone,
            location: booking.place,
            messageId,
            link: linkToMessage(mailbox, messageId),
        });
    }
}
