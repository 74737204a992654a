/** What becomes of a series when its occurrences are changed apart from it (RFC 5545 §3.8.4.4). */
import type { InvitationFacts, Occurrence } from './action-item-facts';
import { shiftedBy } from './time';

export interface Exception extends Pick<InvitationFacts, 'recurrenceId' | 'includesLater'> {
    /** Absent when it is cancelled. */
    movedTo?: Occurrence;
}

/** The occurrences that no exception names. Those after one that includes the later ones move or go with it. */
export function withoutExceptions(occurrences: Occurrence[], exceptions: Exception[]): Occurrence[] {
    const named = new Set(exceptions.map(({ recurrenceId }) => recurrenceId));
    const turns = exceptions
        .flatMap(({ recurrenceId: from, includesLater, movedTo }) => (from && includesLater ? { from, movedTo } : []))
        .sort((one, other) => one.from.localeCompare(other.from));
    return occurrences.flatMap((occurrence) => {
        if (named.has(occurrence.eventStart)) return [];
        const turn = turns.findLast(({ from }) => from < occurrence.eventStart);
        if (!turn) return occurrence;
        if (!turn.movedTo) return [];
        const { eventStart, eventEnd } = turn.movedTo;
        const distance = Date.parse(occurrence.eventStart) - Date.parse(turn.from);
        return { eventStart: shiftedBy(eventStart, distance), eventEnd: eventEnd && shiftedBy(eventEnd, distance) };
    });
}
