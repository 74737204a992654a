/** From iCalendar text to events whose zones are resolved. It never throws: what cannot be read is left out. */
import type { Day, Instant, WallClock } from '@pfmail/common/api';
import { DAY_MS, instantOf, MINUTE_MS } from '@pfmail/common/time';
import {
    childrenOf,
    propertiesOf,
    propertyOf,
    readComponents,
    textOf,
    type Component,
    type Property,
} from './content-lines';
import { readDateValue, readDuration, type DateValue } from './date-values';
import { readRule, repeats, type Budget } from './recurrence';
import { fixedZone, zoneFinder, type Zone } from './zones';

const MAX_CALENDAR_CHARACTERS = 1_000_000;
const MAX_EVENTS = 200;
const MAX_ADDRESS_LENGTH = 260;
const MAX_LISTED_DATES = 1000;
const MAX_RECURRENCE_DAYS = 100_000;
const SERIES_HORIZON_MS = 5 * 366 * DAY_MS;

export interface EventTime {
    /** As the writer's clock shows it; a Day for a whole day. */
    wallClock: WallClock;
    /** The moment, or the Day. A time in no known zone is read as UTC. */
    at: Instant | Day;
    /** An IANA zone in which `at` shows as `wallClock`. It is `UTC` for a time written with Z. */
    timeZone?: string;
    /** The time names no zone that we know, so it means "wherever the reader is". */
    isFloating: boolean;
}

export interface Person {
    address: string;
    name?: string;
    /** Who acts for them, such as an assistant or a calendar service. */
    sentBy?: string;
    isAskedToReply: boolean;
}

export interface CalendarEvent {
    uid?: string;
    sequence: number;
    recurrenceId?: Instant | Day;
    includesLater: boolean;
    isCancelled: boolean;
    summary?: string;
    description?: string;
    location?: string;
    organiser?: Person;
    attendees: Person[];
    /** Only a cancellation may lack it. */
    start?: EventTime;
    /** For whole days, the day after the last. */
    end?: EventTime;
    isAllDay: boolean;
    recurrenceRule?: string;
    /** The starts from about `from` on, in order, by RRULE, RDATE and EXDATE. */
    startsFrom(from: Date, limit: number): (Instant | Day)[];
}

export interface Calendar {
    /** Upper case: REQUEST, PUBLISH, CANCEL, REPLY… */
    method?: string;
    events: CalendarEvent[];
}

type ZonedValue = DateValue & { zone?: Zone };

interface Reading {
    zoneOf(id: string): Zone | undefined;
    defaultZone?: Zone;
    budget: Budget;
}

const millisecondsOf = ({ wall, isDate, zone }: ZonedValue): number =>
    wall - (isDate ? 0 : (zone?.offsetAt(wall) ?? 0) * MINUTE_MS);

function atOf(value: ZonedValue): Instant | Day {
    const text = instantOf(millisecondsOf(value));
    return value.isDate ? text.slice(0, 10) : text;
}

function timeOf(value: ZonedValue): EventTime {
    return {
        wallClock: instantOf(value.wall).slice(0, value.isDate ? 10 : 16),
        at: atOf(value),
        timeZone: value.isDate ? undefined : value.zone?.nameAt(value.wall),
        isFloating: !value.isDate && !value.zone,
    };
}

function valuesOf(event: Component, name: string, reading: Reading, fallback = reading.defaultZone): ZonedValue[] {
    const texts = propertiesOf(event, name).flatMap(({ value, parameters }) =>
        value.split(',').map((text) => ({ text, parameters })),
    );
    return texts.slice(0, MAX_LISTED_DATES).flatMap(({ text, parameters }) => {
        // Lotus Notes lists a series as periods, `start/end`.
        const value = readDateValue(text.split('/')[0] ?? '');
        if (!value || --reading.budget.days < 0) return [];
        const id = parameters.get('TZID');
        const zone =
            value.offset === undefined ? ((id ? reading.zoneOf(id) : undefined) ?? fallback) : fixedZone(value.offset);
        return {
            ...value,
            zone,
            isDate: value.isDate || (parameters.get('VALUE') === 'DATE' && value.wall % DAY_MS === 0),
        };
    });
}

function endOf(event: Component, start: ZonedValue, reading: Reading): ZonedValue | undefined {
    const [written] = valuesOf(event, 'DTEND', reading, start.zone);
    const duration = readDuration(propertyOf(event, 'DURATION')?.value ?? '');
    // With neither, a whole day lasts that day (RFC 5545 §3.6.1). Some writers end it on the day that it starts.
    const isOneDay = start.isDate && (written ? written.wall === start.wall : !duration);
    if (isOneDay) return { ...start, wall: start.wall + DAY_MS };
    if (written || !duration) return written;
    const wall = start.wall + duration.wall + duration.elapsed;
    const { zone } = start;
    const clockChange = zone ? zone.offsetAt(wall) - zone.offsetAt(start.wall + duration.wall) : 0;
    return { ...start, wall: wall + (start.isDate ? 0 : clockChange * MINUTE_MS) };
}

/** Writers double the `mailto:`, leave it out, or put a name before the address. */
function addressIn(text = ''): string | undefined {
    return text.length < MAX_ADDRESS_LENGTH ? /[^\s@:,;"<>]+@[^\s@:,;"<>?]+/.exec(text)?.[0] : undefined;
}

function personOf({ value, parameters }: Property): Person | undefined {
    // Apple writes an opaque URI as the value, and the address in EMAIL.
    const address = (value.startsWith('/') ? undefined : addressIn(value)) ?? addressIn(parameters.get('EMAIL'));
    if (!address) return undefined;
    const name = parameters.get('CN')?.replaceAll('\\', '').replaceAll("^'", '"');
    return {
        address,
        name: name && name.toLowerCase() !== address.toLowerCase() ? name : undefined,
        sentBy: addressIn(parameters.get('SENT-BY')),
        isAskedToReply: parameters.get('RSVP')?.toUpperCase() === 'TRUE',
    };
}

function startsOf(
    event: Component,
    start: ZonedValue,
    from: number,
    limit: number,
    reading: Reading,
): (Instant | Day)[] {
    const listed = (name: string): ZonedValue[] =>
        valuesOf(event, name, reading, start.zone).map((value) => ({ ...value, isDate: value.isDate || start.isDate }));
    const excluded = new Set(listed('EXDATE').map(atOf));
    const isKept = (value: ZonedValue): boolean =>
        value.wall > from - DAY_MS && !excluded.has(atOf(value)) && !excluded.has(atOf({ ...value, isDate: true }));
    const values = [start, ...listed('RDATE').filter((value) => value.isDate === start.isDate)].filter(isKept);

    const rule = readRule(propertyOf(event, 'RRULE')?.value ?? '');
    if (rule) {
        const { until } = rule;
        const last = until ? until.wall + (until.isDate ? DAY_MS - 1 : 0) : Infinity;
        const to = Math.min(last + DAY_MS, Math.max(from, start.wall) + SERIES_HORIZON_MS);
        let found = 0;
        for (const wall of repeats(rule, start.wall, from - DAY_MS, to, reading.budget)) {
            const value = { ...start, wall };
            if (!isKept(value)) continue;
            if ((until?.offset === undefined ? wall : millisecondsOf(value)) > last || found++ >= limit) break;
            values.push(value);
        }
    }
    return [...new Set(values.map(atOf))].sort().slice(0, limit);
}

function readEvent(event: Component, reading: Reading): CalendarEvent {
    // Some video call services name the zone on a line of its own.
    const ownZone = reading.zoneOf(textOf(event, 'TZID') ?? '');
    const [first] = valuesOf(event, 'DTSTART', reading, ownZone ?? reading.defaultZone);
    // Outlook writes a whole day as midnight to midnight in the organiser's zone.
    const isMarkedAllDay = textOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT')?.toUpperCase() === 'TRUE';
    const isAllDay = first !== undefined && (first.isDate || (isMarkedAllDay && first.wall % DAY_MS === 0));
    const start = first && { ...first, isDate: isAllDay };
    const last = start && endOf(event, start, reading);
    const end = last && { ...last, isDate: isAllDay };
    const [recurrenceId] = valuesOf(event, 'RECURRENCE-ID', reading, start?.zone);
    const organiser = propertyOf(event, 'ORGANIZER');
    return {
        uid: textOf(event, 'UID'),
        sequence: Math.min(Math.max(0, parseInt(textOf(event, 'SEQUENCE') ?? '') || 0), 2 ** 31 - 1),
        recurrenceId: recurrenceId && atOf(recurrenceId),
        includesLater: propertyOf(event, 'RECURRENCE-ID')?.parameters.get('RANGE')?.toUpperCase() === 'THISANDFUTURE',
        isCancelled: /^cancell?ed$/i.test(textOf(event, 'STATUS') ?? ''),
        summary: textOf(event, 'SUMMARY'),
        description: textOf(event, 'DESCRIPTION'),
        location:
            textOf(event, 'LOCATION') ?? propertyOf(event, 'X-APPLE-STRUCTURED-LOCATION')?.parameters.get('X-TITLE'),
        organiser: organiser && personOf(organiser),
        attendees: propertiesOf(event, 'ATTENDEE').flatMap((property) => personOf(property) ?? []),
        start: start && timeOf(start),
        end: start && end && millisecondsOf(end) >= millisecondsOf(start) ? timeOf(end) : undefined,
        isAllDay,
        recurrenceRule: propertyOf(event, 'RRULE')?.value.replaceAll(' ', '').toUpperCase(),
        startsFrom: (from, limit) => (start ? startsOf(event, start, from.getTime(), limit, reading) : []),
    };
}

export function readCalendar(text: string): Calendar {
    const calendar = readComponents(text.slice(0, MAX_CALENDAR_CHARACTERS));
    const events = childrenOf(calendar, 'VEVENT').slice(0, MAX_EVENTS);
    const budget = { days: MAX_RECURRENCE_DAYS };
    const zoneOf = zoneFinder(calendar, budget);
    const [onlyZone, secondZone] = childrenOf(calendar, 'VTIMEZONE');
    const defaultId =
        textOf(calendar, 'X-WR-TIMEZONE') ?? (onlyZone && !secondZone ? textOf(onlyZone, 'TZID') : undefined);
    const reading = { zoneOf, budget, defaultZone: defaultId ? zoneOf(defaultId) : undefined };
    // Some writers put METHOD inside the event.
    const method = [calendar, ...events].map((component) => textOf(component, 'METHOD')).find(Boolean);
    return { method: method?.toUpperCase(), events: events.map((event) => readEvent(event, reading)) };
}
