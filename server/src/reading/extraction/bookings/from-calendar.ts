/** Bookings from calendar events that are tickets. An event's words are read as a page, like any other text. */
import type { WallClock } from '@pfmail/common/api';
import type { BookingFacts } from '@pfmail/common/booking-facts';
import { isLeg } from '@pfmail/common/bookings';
import { wallClockIn } from '@pfmail/common/time';
import { type CalendarEvent, type EventTime, readCalendar } from '../calendar/events';
import { isTicket } from '../calendar/tickets';
import type { Letter, Row } from '../documents/letter';
import { layOutPlainText } from '../documents/plain-text';
import { STAYING } from '../languages/booking-words';
import { hasTime, withZonesAndEnd } from './checks';
import type { Reservation } from './from-markup';
import { bookingsOfPage, withSubject } from './from-text';
import { pageOf, rowOfText } from './layout/page';
import { readLegs } from './legs/legs';
import { slotsOf } from './legs/slots';
import { locatorInSubject } from './references';

const MAX_CALENDARS = 12;
const MAX_EVENTS = 20;
const MAX_TEXT_LENGTH = 3000;

const placeZoneOf = (time: EventTime | undefined): string | undefined =>
    time?.timeZone === 'UTC' ? undefined : time?.timeZone;

/** A writer's zone need not be the place's, and a time in UTC means nothing without the place's. */
function clockAt(time: EventTime, zone: string | undefined): WallClock {
    if (time.isFloating || !hasTime(time.wallClock)) return time.wallClock.slice(0, 16);
    if (zone) return wallClockIn(Date.parse(time.at), zone);
    return time.wallClock.slice(0, placeZoneOf(time) ? 16 : 10);
}

function rowsOf(text: string | undefined): Row[] {
    return layOutPlainText(text?.slice(0, MAX_TEXT_LENGTH) ?? '').rows;
}

/** What the event's words say, with its own start and end written in under the summary for them to gather around. */
function aroundEventTimes(event: CalendarEvent, start: EventTime, letter: Letter): BookingFacts[] {
    const [first, last] = [start, event.end ?? start].map((time) => time.wallClock.slice(0, 16).replace('T', ' '));
    const isStay = STAYING.test(`${event.summary} ${event.location}`) && first?.slice(0, 10) !== last?.slice(0, 10);
    const [opens, closes] = isStay ? ['Check-in', 'Check-out'] : ['Departure', 'Arrival'];
    const heading = withSubject(letter, rowsOf(event.summary));
    const times = rowOfText(`${opens} ${first} ${closes} ${last}`);
    const page = pageOf(letter, [...heading, times, ...rowsOf(event.description), ...rowsOf(event.location)], false);
    const own = <Mark extends { piece: { row: number } }>(marks: Mark[]): Mark[] =>
        marks.filter(({ piece }) => piece.row === heading.length);
    const timed = { ...page, days: own(page.days), times: own(page.times) };
    const [departure, arrival] = timed.times;
    const legs = departure && !isStay ? readLegs(timed, slotsOf([[{ ...departure, role: 'start' }, arrival]])) : [];

    return bookingsOfPage(timed, legs).map((found) => {
        const booking = isLeg(found) ? found : { ...found, address: found.address ?? event.location };
        const { startZone, endZone = isLeg(booking) ? undefined : startZone } = withZonesAndEnd(booking);
        return {
            ...booking,
            startLocal: clockAt(start, startZone),
            endLocal: event.end && clockAt(event.end, endZone),
            startZone: startZone ?? placeZoneOf(start),
            endZone: endZone ?? placeZoneOf(event.end),
        };
    });
}

function bookingsOfEvent(event: CalendarEvent, letter: Letter): BookingFacts[] {
    const { start, summary, description } = event;
    if (!start) return [];
    const fromTimes = aroundEventTimes(event, start, letter);
    const day = rowOfText((fromTimes[0]?.startLocal ?? start.wallClock).slice(0, 10));
    const page = pageOf(letter, withSubject(letter, [...rowsOf(summary), day, ...rowsOf(description)]), false);
    const written = bookingsOfPage(page).filter((booking) => hasTime(booking.startLocal));
    const isSame = written.length === 1 && written[0]?.startLocal === fromTimes[0]?.startLocal;
    return isSame ? [...fromTimes, ...written] : written.length > 0 ? written : fromTimes;
}

/** An event that asks for an answer is an invitation, and a published one counts only in a letter about a booking. */
export function reservationsOfCalendars(letter: Letter, isAboutBooking: boolean): Reservation[] {
    const events = letter.calendars
        .slice(0, MAX_CALENDARS)
        .map(readCalendar)
        .flatMap(({ method, events }) =>
            events
                .filter(
                    (event) =>
                        method !== 'REPLY' &&
                        !event.recurrenceRule &&
                        (isTicket(event) || (isAboutBooking && method !== 'REQUEST' && method !== 'CANCEL')),
                )
                .map((event) => ({ event, isCancelled: method === 'CANCEL' || event.isCancelled })),
        );
    return events.slice(0, MAX_EVENTS).flatMap(({ event, isCancelled }) =>
        bookingsOfEvent(event, letter).map((booking): Reservation => ({
            draft: { ...booking, reference: booking.reference ?? locatorInSubject(event.summary ?? '') },
            status: isCancelled ? 'cancelled' : 'confirmed',
        })),
    );
}
