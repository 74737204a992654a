/** What a later message changes in a booking, and what it leaves standing. */
import type { BookingFacts } from '@pfmail/common/booking-facts';
import { isLeg, type ChangeableDetail, type FormerDetails } from '@pfmail/common/bookings';
import { isDay } from '@pfmail/common/time';
import { dayOf, isSame, isSameNumber, isSameStop } from './sameness';

const ESSENTIALS: ChangeableDetail[] = ['startLocal', 'endLocal', 'number', 'from', 'to'];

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
        seats: seats?.toSorted().join(', '),
    };
}

/** Each passenger may get a message of their own. */
const areOtherPeople = ({ names = [] }: BookingFacts, { names: others = [] }: BookingFacts): boolean =>
    names.length > 0 && others.length > 0 && !names.some((name) => others.some((other) => isSame(name, other)));

/** The detail reads differently, but nothing has changed. */
function isRestated(detail: ChangeableDetail, before: BookingFacts, after: BookingFacts): boolean {
    const [old = '', value = ''] = [before, after].map((facts) => detailsOf(facts)[detail]);
    if (detail.endsWith('Local')) return (isDay(old) || isDay(value)) && dayOf(old) === dayOf(value);
    if (detail === 'from' || detail === 'to')
        return isLeg(before) && isLeg(after) && isSameStop(before[detail], after[detail]);
    if (detail === 'seats' || detail === 'coach') return areOtherPeople(before, after);
    return detail === 'number' && isSameNumber(old, value);
}

/** The old values. A detail that only one of them gives has not changed. */
export function differences(before: BookingFacts, after: BookingFacts): FormerDetails | undefined {
    const current = detailsOf(after);
    const changed = Object.entries(detailsOf(before)).filter(([detail, old]) => {
        const value = current[detail as ChangeableDetail];
        return old && value && !isSame(old, value) && !isRestated(detail as ChangeableDetail, before, after);
    });
    return changed.length > 0 ? Object.fromEntries(changed) : undefined;
}

/** A boarding pass may say less than the confirmation did. The rest stands, unless the booking has moved. */
export function withStandingDetails(before: BookingFacts, after: BookingFacts): BookingFacts {
    const changed = differences(before, after) ?? {};
    if (ESSENTIALS.some((detail) => detail in changed)) return after;
    const facts = { ...before, ...after } as BookingFacts;
    if (isDay(after.startLocal)) facts.startLocal = before.startLocal;
    if (after.endLocal && isDay(after.endLocal)) facts.endLocal = before.endLocal ?? after.endLocal;
    if (!isLeg(facts) || !isLeg(before) || !isLeg(after)) return facts;
    const [from, to] = (['from', 'to'] as const).map((end) => {
        const [known, given] = [before[end], after[end]];
        return known && given ? { ...known, ...given, name: (given.code ? given : known).name } : (given ?? known);
    });
    return { ...facts, from, to, ...(areOtherPeople(before, after) && { coach: after.coach, seats: after.seats }) };
}
