/** The iCalendar answer to an invitation (RFC 5546 §3.2.3). */
import ICAL from 'ical.js';
import type { Invitation, Rsvp } from '@pfmail/common/action-items';
import type { Day, Instant } from '@pfmail/common/api';
import { instantOf, isDay, SECOND_MS } from '@pfmail/common/time';

const ANSWERS: Record<Rsvp, { status: string; word: string; sentence: string }> = {
    yes: { status: 'ACCEPTED', word: 'Accepted', sentence: 'has accepted' },
    maybe: { status: 'TENTATIVE', word: 'Tentative', sentence: 'may come to' },
    no: { status: 'DECLINED', word: 'Declined', sentence: 'has declined' },
};

/** Organisers keep the answer with the latest DTSTAMP, which has whole seconds (RFC 5546 §2.1.5). */
export function nextStamp(now: number, lastStamp = 0): number {
    return Math.max(now - (now % SECOND_MS), lastStamp + SECOND_MS);
}

type Line = [name: string, parameters: Record<string, string>, type: string, value: string | number];

const text = (name: string, value: string): Line => [name, {}, 'text', value];
const time = (name: string, value: Instant | Day, parameters = {}): Line => [
    name,
    parameters,
    isDay(value) ? 'date' : 'date-time',
    value,
];

export function replyTo(
    invitation: Invitation,
    rsvp: Rsvp,
    name: string,
    stamp: number,
): { subject: string; text: string; calendar: string } {
    const { title, attendee, recurrenceId, recurrenceRule, laterOccurrences, eventStart, eventEnd } = invitation;
    const { status, word, sentence } = ANSWERS[rsvp];
    // Our start of a series is its next occurrence. Echoing that could be taken for a move.
    const isSeries = recurrenceRule !== undefined || laterOccurrences !== undefined;
    const range = invitation.includesLater ? { range: 'THISANDFUTURE' } : {};
    const lines: Line[] = [
        text('uid', invitation.uid),
        ['sequence', {}, 'integer', invitation.sequence],
        ...(recurrenceId ? [time('recurrence-id', recurrenceId, range)] : []),
        time('dtstamp', instantOf(stamp)),
        ...(isSeries ? [] : [time('dtstart', eventStart), ...(eventEnd ? [time('dtend', eventEnd)] : [])]),
        text('summary', title),
        ['organizer', {}, 'cal-address', `mailto:${invitation.organiser}`],
        ['attendee', { partstat: status, ...(name && { cn: name }) }, 'cal-address', `mailto:${attendee}`],
    ];
    const heading = [text('prodid', '-//pfmail//EN'), text('version', '2.0'), text('method', 'REPLY')];
    return {
        subject: `${word}: ${title}`,
        text: `${name || attendee} ${sentence} "${title}".`,
        calendar: ICAL.stringify(['vcalendar', heading, [['vevent', lines, []]]]),
    };
}
