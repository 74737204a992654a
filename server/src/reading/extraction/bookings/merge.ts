/** Makes one booking of all that the sources, and the repeats within one source, say about it. */
import type { BookingFacts, LegFacts, Stop } from '@pfmail/common/booking-facts';
import { isLeg } from '@pfmail/common/bookings';
import { daysBetween, momentAt } from '@pfmail/common/time';
import { fold } from '../languages/words';
import { hasTime, withoutImplausible } from './checks';
import type { Draft } from './from-markup';

type LegDraft = Extract<Draft, { kind: LegFacts['kind'] }>;

export const isLegDraft = (draft: Draft): draft is LegDraft => draft.kind === 'flight' || draft.kind === 'train';
const digitsOf = (number: string | undefined): string | undefined => /\d+$/.exec(number ?? '')?.[0];
const keyOf = (stop: Stop | undefined): string | undefined => stop && (stop.code ?? fold(stop.name));
const areSame = (one: string | undefined, other: string | undefined): boolean => one !== undefined && one === other;
const differ = (one: string | undefined, other: string | undefined): boolean =>
    one !== undefined && other !== undefined && one !== other;

function isSameBooking(one: Draft, other: Draft): boolean {
    const [start, otherStart] = [one.startLocal, other.startLocal];
    const daysApart = start && otherStart ? Math.abs(daysBetween(start.slice(0, 10), otherStart.slice(0, 10))) : 0;
    // A day that is all that was kept of a time in UTC may be one off.
    const isSameDay = daysApart <= Number(one.kind !== 'hotel' && hasTime(start) !== hasTime(otherStart));
    if (!isLegDraft(one) || !isLegDraft(other)) return one.kind === other.kind && isSameDay;
    if (hasTime(start) && start === otherStart) return true;
    if (one.kind !== other.kind || !isSameDay || differ(one.from?.code, other.from?.code)) return false;
    if (one.number && other.number)
        return (
            areSame(digitsOf(one.number), digitsOf(other.number)) &&
            (one.kind === 'flight' || !differ(keyOf(one.from), keyOf(other.from)))
        );
    return areSame(keyOf(one.from), keyOf(other.from)) && !differ(keyOf(one.to), keyOf(other.to));
}

function filledStop(stop: Stop | undefined, other: Stop | undefined): Stop | undefined {
    if (!stop || !other || differ(stop.code, other.code)) return stop ?? other;
    return { ...other, ...stop, ...(!stop.code && other.code && { name: other.name }) };
}

const moreExact = (clock: string | undefined, other: string | undefined): string | undefined =>
    !clock || (!hasTime(clock) && hasTime(other)) ? other : clock;

/** The first, with its gaps filled from the second. */
function filled(draft: Draft, other: Draft): Draft {
    const result = {
        ...other,
        ...draft,
        startLocal: moreExact(draft.startLocal, other.startLocal),
        endLocal: moreExact(draft.endLocal, other.endLocal),
    } as Draft;
    if (!isLegDraft(result) || !isLegDraft(other)) return result;
    const number = other.number?.endsWith(` ${result.number}`) ? other.number : result.number;
    return { ...result, number, from: filledStop(result.from, other.from), to: filledStop(result.to, other.to) };
}

const union = (one: string[] = [], other: string[] = []): string[] => [...new Set([...one, ...other])];

/** A whole journey is often summed up above its legs. It starts with the first, and ends with the last. */
function isSummary(leg: Draft, all: Draft[]): boolean {
    const others = all.filter((other) => other !== leg && isLegDraft(other));
    return (
        others.some(
            (other) =>
                other.startLocal === leg.startLocal && differ(other.endLocal?.slice(11), leg.endLocal?.slice(11)),
        ) &&
        others.some(
            (other) =>
                other.startLocal !== leg.startLocal && areSame(other.endLocal?.slice(11), leg.endLocal?.slice(11)),
        )
    );
}

/** Within one source, a booking is repeated for each passenger, or shown in short and in full. */
export function withoutRepeats(drafts: Draft[]): Draft[] {
    const merged: Draft[] = [];
    for (const draft of drafts.filter((each) => !isSummary(each, drafts)).map(withoutImplausible)) {
        const index = merged.findIndex(
            (each) =>
                isSameBooking(each, draft) &&
                !(hasTime(each.startLocal) && hasTime(draft.startLocal) && each.startLocal !== draft.startLocal),
        );
        const earlier = merged[index];
        if (!earlier) {
            merged.push(draft);
            continue;
        }
        const seats = isLegDraft(earlier) && isLegDraft(draft) ? { seats: union(earlier.seats, draft.seats) } : {};
        merged[index] = withoutImplausible({
            ...filled(earlier, draft),
            names: union(earlier.names, draft.names),
            ...seats,
        });
    }
    return merged;
}

function startsDuring(leg: Draft, other: Draft): boolean {
    const { startLocal = '', endLocal = startLocal } = other;
    return leg.startLocal !== undefined && leg.startLocal >= startLocal && leg.startLocal < endLocal;
}

/** A lesser source adds a booking only when it is plainly another one, and not a misreading of one already known. */
function isFurther(draft: Draft, known: Draft[]): boolean {
    const alike = known.filter((each) => each.kind === draft.kind || (isLegDraft(each) && isLegDraft(draft)));
    if (alike.length === 0)
        return isLegDraft(draft)
            ? known.length === 0 || draft.number !== undefined
            : known.length === 0 || (draft.kind === 'hotel' && draft.address !== undefined);
    if (!isLegDraft(draft) || !draft.number || !draft.from || !hasTime(draft.startLocal)) return false;
    return alike.every(
        (each) =>
            isLegDraft(each) &&
            digitsOf(each.number) !== digitsOf(draft.number) &&
            !startsDuring(draft, each) &&
            keyOf(each.from) !== keyOf(draft.from),
    );
}

/** What the visible text bears out. */
interface Evidence {
    isShown(time: string): boolean;
    /** It is said to run a leg. Markup often names the airline that sold a codeshare instead. */
    isOperator(name: string | undefined): boolean;
}

/** Sources come most trusted first, but a lesser source's value wins where the visible text bears out only that one. */
export function mergeSources(sources: Draft[][], { isShown, isOperator }: Evidence): Draft[] {
    const isVisible = (clock: string | undefined): boolean => hasTime(clock) && isShown(clock?.slice(11) ?? '');
    return sources.reduce((known, source) => {
        const left = [...source];
        const merged = known.map((draft) => {
            const exact = left.findIndex((each) => each.startLocal === draft.startLocal && isSameBooking(draft, each));
            const index = exact >= 0 ? exact : left.findIndex((each) => isSameBooking(draft, each));
            const [other] = index >= 0 ? left.splice(index, 1) : [];
            if (!other) return draft;
            const result = filled(draft, other);
            for (const end of ['startLocal', 'endLocal'] as const) {
                if (!isVisible(result[end]) && isVisible(other[end])) result[end] = other[end];
            }
            if (isLegDraft(result) && isLegDraft(other) && differ(result.operator, other.operator)) {
                if (!isOperator(result.operator) && isOperator(other.operator)) result.operator = other.operator;
            }
            return withoutImplausible(result);
        });
        return [...merged, ...left.filter((draft) => isFurther(draft, merged))];
    }, []);
}

/** By the moment where zones are known: across the date line, a later leg can have an earlier clock. */
export function inOrder(bookings: BookingFacts[]): BookingFacts[] {
    const legsAreZoned = bookings.every((booking) => booking.startZone);
    const momentOf = (booking: BookingFacts): number => {
        // A stay with no time starts after that day's travel.
        const clock =
            hasTime(booking.startLocal) || isLeg(booking) ? booking.startLocal : `${booking.startLocal}T23:59`;
        return momentAt(clock, (legsAreZoned && booking.startZone) || 'UTC').getTime();
    };
    return bookings.toSorted((a, b) => momentOf(a) - momentOf(b));
}
