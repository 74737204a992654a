/** Whether two messages speak of the same leg, stay or table. */
import type { BookingFacts, BookingUpdate } from '@pfmail/common/booking-facts';
import { isLeg } from '@pfmail/common/bookings';
import { daysBetween, HOUR_MS, isDay } from '@pfmail/common/time';
import { byAge, type Mention, type Note } from './note';
import { compact, dayOf, isSame, isSameNumber, isSameStop } from './sameness';

const MAX_MOVE_MS = 3 * HOUR_MS;

const daysApart = (one: BookingFacts, other: BookingFacts): number =>
    Math.abs(daysBetween(dayOf(one.startLocal), dayOf(other.startLocal)));

/** Two notes can bear on each other only if they share one of these. */
export function lookupKeysOf({ sender, forwardedParty, bookings, cancellations }: Note): string[] {
    const clues = [...bookings, ...cancellations].flatMap(({ reference, startLocal }) => [
        ...(reference ? [`reference ${compact(reference)}`] : []),
        ...(startLocal ? [`day ${dayOf(startLocal)}`] : []),
    ]);
    const parties = forwardedParty ? [sender.party, forwardedParty] : [sender.party];
    return [...new Set(parties.flatMap((party) => clues.map((clue) => `${party} ${clue}`)))];
}

/** Without a reference on both, two are one by the very same start, or by a near one in a notice of change. */
function isSameBooking(one: BookingFacts, other: BookingFacts, isChange: boolean): boolean {
    if (one.kind !== other.kind) return false;
    if (one.reference && other.reference) return isSame(one.reference, other.reference);
    const isOtherVenue = !isLeg(one) && !isLeg(other) && one.name && other.name && !isSame(one.name, other.name);
    const apart = Math.abs(Date.parse(`${one.startLocal}Z`) - Date.parse(`${other.startLocal}Z`));
    return (one.startLocal === other.startLocal || (isChange && apart <= MAX_MOVE_MS)) && !isOtherVenue;
}

/** Zero for two different things. A leg that is rerouted keeps one of its ends, and about its day. */
function likeness(one: BookingFacts, other: BookingFacts, isChange = false): number {
    if (!isSameBooking(one, other, isChange)) return 0;
    const days = daysApart(one, other);
    const nearness = 1 / (1 + days);
    if (!isLeg(one) || !isLeg(other)) return nearness;
    const shared = [
        isSameStop(one.from, other.from),
        isSameStop(one.to, other.to),
        isSameNumber(one.number, other.number),
        one.startLocal === other.startLocal && !isDay(one.startLocal),
    ];
    const count = shared.filter(Boolean).length;
    return count >= 2 || (count === 1 && days <= 1) ? count + nearness : 0;
}

function best(candidates: BookingFacts[], scoreOf: (candidate: BookingFacts) => number): BookingFacts | undefined {
    const scores = candidates.map(scoreOf);
    const top = Math.max(...scores);
    return top > 0 ? candidates[scores.indexOf(top)] : undefined;
}

const likest = (facts: BookingFacts, { bookings }: Note, isChange?: boolean): BookingFacts | undefined =>
    best(bookings, (candidate) => likeness(facts, candidate, isChange));

/** Each must be the other's best match, so that news of one leg leaves a like leg alone. */
export function counterpartIn(other: Note, { note, facts }: Mention): Mention | undefined {
    const { isChange } = byAge(other, note) > 0 ? other : note;
    const found = likest(facts, other, isChange);
    return found && likest(found, note, isChange) === facts ? { note: other, facts: found } : undefined;
}

/** A direct leg that replaces a connection is the counterpart of one of its legs, and ends the others too. */
export function isReplacedIn(other: Note, { note, facts }: Mention): boolean {
    const direct = isLeg(facts) && likest(facts, other);
    const rival = direct && likest(direct, note);
    if (!direct || !rival || !isLeg(direct) || !isLeg(rival)) return false;
    const spans = (first: typeof rival, last: typeof rival): boolean =>
        isSameStop(direct.from, first.from) && isSameStop(direct.to, last.to) && !isSameStop(first.to, last.to);
    return spans(facts, rival) || spans(rival, facts);
}

/** The same booking in another reading of one message, where any of its fields may have been put right. */
export function rereadIn(other: Note, { note, facts }: Mention): Mention | undefined {
    const ofItsKind = ({ bookings }: Note): BookingFacts[] => bookings.filter(({ kind }) => kind === facts.kind);
    const isOnlyOne = ofItsKind(note).length === 1 && ofItsKind(other).length === 1;
    const found = best(ofItsKind(other), (candidate) => {
        const clues = [
            candidate.startLocal === facts.startLocal,
            daysApart(candidate, facts) === 0,
            isSame(candidate.reference, facts.reference),
            isOnlyOne,
        ];
        return clues.filter(Boolean).length + likeness(candidate, facts);
    });
    return found && { note: other, facts: found };
}

export function cancels({ kind, reference, number, startLocal }: BookingUpdate, facts: BookingFacts): boolean {
    const isNamed = reference && facts.reference ? isSame(reference, facts.reference) : startLocal === facts.startLocal;
    return (
        isNamed &&
        (kind === 'booking' || kind === facts.kind) &&
        (!number || !isLeg(facts) || !facts.number || isSameNumber(number, facts.number)) &&
        (!startLocal || dayOf(startLocal) === dayOf(facts.startLocal))
    );
}
