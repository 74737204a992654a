/** Which calendar events ask for an answer, and which take an invitation back (RFC 5546 §3.2). */
import { createHash } from 'node:crypto';
import type { ActionItemUpdate, InvitationFacts, Occurrence } from '@pfmail/common/action-item-facts';
import { withoutExceptions } from '@pfmail/common/series';
import { shiftedBy } from '@pfmail/common/time';
import type { Letter } from '../documents/letter';
import type { Findings } from '../findings';
import { readCalendar, type CalendarEvent, type EventTime } from './events';
import { isTicket } from './tickets';

const MAX_CALENDARS = 5;
const MAX_INVITATIONS = 10;
const MAX_OCCURRENCES = 100;
const MAX_ATTENDEES = 1000;
/** A place may be a long link to a video call. */
const MAX_TEXT_LENGTH = 1000;

const oneLine = (text: string | undefined): string | undefined =>
    text
        ?.slice(0, MAX_TEXT_LENGTH)
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .join(', ');

function identityOf(
    event: CalendarEvent,
    letter: Letter,
): Pick<InvitationFacts, 'uid' | 'sequence' | 'recurrenceId' | 'includesLater' | 'organiser'> {
    return {
        uid:
            event.uid?.slice(0, 1000) ??
            createHash('sha256').update(`${event.summary} ${event.start?.at}`).digest('hex'),
        sequence: event.sequence,
        recurrenceId: event.recurrenceId,
        includesLater: event.includesLater || undefined,
        organiser: event.organiser?.address ?? letter.from.address,
    };
}

/** A series' occurrences that were not over when the letter was written, with its moved ones in their new places. */
function occurrencesOf(
    event: CalendarEvent,
    start: EventTime,
    exceptions: CalendarEvent[],
    writtenAt: Date,
): Occurrence[] {
    const length = event.end && Date.parse(event.end.at) - Date.parse(start.at);
    const regular = event
        .startsFrom(writtenAt, MAX_OCCURRENCES)
        .map((at) => ({ eventStart: at, eventEnd: length === undefined ? undefined : shiftedBy(at, length) }));
    const changes = exceptions.map(({ start, end, isCancelled, recurrenceId, includesLater }) => ({
        recurrenceId,
        includesLater,
        movedTo: start && !isCancelled ? { eventStart: start.at, eventEnd: end?.at } : undefined,
    }));
    return [...withoutExceptions(regular, changes), ...changes.flatMap(({ movedTo }) => movedTo ?? [])]
        .filter(({ eventStart, eventEnd }) => Date.parse(eventEnd ?? eventStart) >= writtenAt.getTime())
        .sort((a, b) => a.eventStart.localeCompare(b.eventStart));
}

function invitationOf(
    event: CalendarEvent,
    start: EventTime,
    exceptions: CalendarEvent[],
    letter: Letter,
): InvitationFacts {
    const [next = { eventStart: start.at, eventEnd: event.end?.at }, ...later] = occurrencesOf(
        event,
        start,
        exceptions,
        letter.writtenAt,
    );
    return {
        kind: 'invitation',
        title: oneLine(event.summary ?? letter.subject) || undefined,
        ...next,
        location: oneLine(event.location),
        ...identityOf(event, letter),
        organiserName: oneLine(event.organiser ? event.organiser.name : letter.from.name) || undefined,
        attendees: event.attendees.slice(0, MAX_ATTENDEES).map(({ address }) => address),
        // A time written in UTC says nothing about where the organiser is.
        timeZone: start.timeZone?.endsWith('UTC') ? undefined : start.timeZone,
        isAllDay: event.isAllDay,
        isFloating: start.isFloating || undefined,
        recurrenceRule: oneLine(event.recurrenceRule),
        laterOccurrences: later.length > 0 ? later : undefined,
    };
}

/** Without a METHOD, an event is a request only if its organiser sent it and asks for an answer. */
function isRequest(method: string | undefined, event: CalendarEvent, letter: Letter): boolean {
    if (method) return method === 'REQUEST';
    const { address, sentBy } = event.organiser ?? {};
    const isFromOrganiser = [address, sentBy].some((each) => each?.toLowerCase() === letter.from.address.toLowerCase());
    return isFromOrganiser && event.attendees.some((attendee) => attendee.isAskedToReply);
}

export function readInvitations(letter: Letter): Partial<Findings> {
    const invitations = new Map<string, InvitationFacts>();
    const cancellations = new Map<string, ActionItemUpdate>();
    for (const { method, events } of letter.calendars.slice(0, MAX_CALENDARS).map(readCalendar)) {
        const seriesIds = new Set(events.filter((event) => !event.recurrenceId).map((event) => event.uid));
        const ownEvents = events.filter((event) => !event.recurrenceId || !seriesIds.has(event.uid));
        for (const event of ownEvents.slice(0, MAX_INVITATIONS)) {
            const identity = identityOf(event, letter);
            const key = `${identity.uid} ${identity.recurrenceId}`;
            const isAsking = isRequest(method, event, letter);
            if (method === 'CANCEL' || (isAsking && event.isCancelled)) {
                cancellations.set(key, { kind: 'invitation', status: 'cancelled', ...identity });
            } else if (
                isAsking &&
                event.start &&
                !isTicket(event) &&
                event.sequence > (invitations.get(key)?.sequence ?? -1)
            ) {
                const exceptions = event.recurrenceId
                    ? []
                    : events.filter((other) => other.uid === event.uid && other.recurrenceId);
                invitations.set(key, invitationOf(event, event.start, exceptions, letter));
            }
        }
    }
    return { actionItems: [...invitations.values()], updates: [...cancellations.values()] };
}
