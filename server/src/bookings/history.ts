/** How messages with one reference bear on each other. It depends on when they were written, not on their arrival. */
import { speaksFor, type Sender } from '@/senders/sender';
import type { BookingFacts, BookingUpdate, Stop } from '@pfmail/common/booking-facts';
import { isLeg, type Booking, type ChangeableDetail, type FormerDetails } from '@pfmail/common/bookings';
import { daysBetween, isDay } from '@pfmail/common/time';

export interface Note {
    /** The message's id. */
    id: string;
    sender: Sender;
    writtenAt: number;
    receivedAt: number;
    bookings: BookingFacts[];
    cancellations: BookingUpdate[];
    hiddenIds: string[];
    /** In Junk or Trash, so it shows no card. */
    isSetAside: boolean;
    /** It changes no other message's card either. */
    isMuted: boolean;
}

export interface Mention {
    note: Note;
    facts: BookingFacts;
}

export interface History extends Pick<Booking, 'was' | 'outcome'> {
    /** Oldest first. */
    earlier: Mention[];
    /** A newer message that is still in view says the same. */
    isRepeated: boolean;
}

const compact = (text = ''): string => text.replace(/[\s-]/g, '').toUpperCase();
const isSame = (one?: string, other?: string): boolean => compact(one) !== '' && compact(one) === compact(other);
const isSameStop = (one?: Stop, other?: Stop): boolean => isSame(one?.code ?? one?.name, other?.code ?? other?.name);
const dayOf = (time: string): string => time.slice(0, 10);
const byAge = (one: Note, other: Note): number => one.writtenAt - other.writtenAt || one.receivedAt - other.receivedAt;

export function sharesReference(one: Note, other: Note): boolean {
    const referencesOf = (note: Note) => [...note.bookings, ...note.cancellations].map(({ reference }) => reference);
    return referencesOf(one).some((mine) => referencesOf(other).some((theirs) => isSame(mine, theirs)));
}

/** Zero for two different things. A leg that is rerouted keeps one of its ends, and about its day. */
function likeness(one: BookingFacts, other: BookingFacts): number {
    if (one.kind !== other.kind || !isSame(one.reference, other.reference)) return 0;
    const daysApart = Math.abs(daysBetween(dayOf(one.startLocal), dayOf(other.startLocal)));
    const nearness = 1 / (1 + daysApart);
    if (!isLeg(one) || !isLeg(other)) return nearness;
    const shared = [isSameStop(one.from, other.from), isSameStop(one.to, other.to), isSame(one.number, other.number)];
    const count = shared.filter(Boolean).length;
    return count >= 2 || (count === 1 && daysApart <= 1) ? count + nearness : 0;
}

function likest(facts: BookingFacts, candidates: BookingFacts[]): BookingFacts | undefined {
    return candidates
        .filter((candidate) => likeness(facts, candidate) > 0)
        .sort((one, other) => likeness(facts, other) - likeness(facts, one))[0];
}

/** Each must be the other's best match, so that news of one leg leaves a like leg alone. */
function counterpartIn(other: Note, { note, facts }: Mention): BookingFacts | undefined {
    const found = likest(facts, other.bookings);
    return found && likest(found, note.bookings) === facts ? found : undefined;
}

function detailsOf(facts: BookingFacts): FormerDetails {
    const times = { startLocal: facts.startLocal, endLocal: facts.endLocal };
    if (facts.kind === 'hotel') return { ...times, guests: facts.guests?.toString(), room: facts.room };
    if (facts.kind === 'restaurant') return { ...times, partySize: facts.partySize?.toString() };
    const { number, from, to, coach, seats } = facts;
    return {
        ...times,
        number,
        from: from?.code ?? from?.name,
        to: to?.code ?? to?.name,
        terminal: from?.terminal,
        gate: from?.gate,
        platform: from?.platform,
        coach,
        seats: seats?.join(', '),
    };
}

/** A detail that only one of them gives has not changed, and nor has a day that gains a time. */
function differences(before: BookingFacts, after: BookingFacts): FormerDetails | undefined {
    const current = detailsOf(after);
    const changed = Object.entries(detailsOf(before)).filter(([detail, old]) => {
        const value = current[detail as ChangeableDetail];
        if (!old || !value) return false;
        const isByDay = detail.endsWith('Local') && (isDay(old) || isDay(value));
        return isByDay ? dayOf(old) !== dayOf(value) : !isSame(old, value);
    });
    return changed.length > 0 ? Object.fromEntries(changed) : undefined;
}

function cancels({ kind, reference, number, startLocal }: BookingUpdate, facts: BookingFacts): boolean {
    return (
        (kind === 'booking' || kind === facts.kind) &&
        isSame(reference, facts.reference) &&
        (!number || !isLeg(facts) || !facts.number || isSame(number, facts.number)) &&
        (!startLocal || dayOf(startLocal) === dayOf(facts.startLocal))
    );
}

export function historyOf(mention: Mention, allNotes: Note[]): History {
    const { note, facts } = mention;
    const history: History = { earlier: [], isRepeated: false };
    const related = allNotes.filter((other) => other.id !== note.id && !other.isMuted && sharesReference(note, other));
    for (const other of related.sort(byAge)) {
        const counterpart = counterpartIn(other, mention);
        const age = byAge(other, note) || other.id.localeCompare(note.id);
        if (age < 0 && counterpart && speaksFor(note.sender, other.sender)) {
            history.earlier.push({ note: other, facts: counterpart });
            history.was = differences(counterpart, facts) ?? history.was;
        }
        if (age < 0 || !speaksFor(other.sender, note.sender)) continue;
        if (counterpart && (history.outcome || differences(facts, counterpart)))
            history.outcome = { status: 'changed', messageId: other.id };
        else if (counterpart) history.isRepeated ||= !other.isSetAside;
        else if (other.cancellations.some((update) => cancels(update, facts)))
            history.outcome = { status: 'cancelled', messageId: other.id };
    }
    return history;
}
