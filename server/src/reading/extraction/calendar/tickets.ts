/** Carriers and hotels send tickets as requests, so that they land in the calendar. Nobody waits for an answer. */
import { DAY_MS, MINUTE_MS } from '@pfmail/common/time';
import type { CalendarEvent } from './events';

const word = (words: string, followedBy = ''): RegExp =>
    new RegExp(`(?<![\\p{L}\\d])(?:${words})(?!\\p{L})${followedBy}`, 'iu');

const A_NUMBER = '[^\\p{L}\\d\\n]{0,4}[A-Z]?\\d';

/** Each is something that a ticket has and a meeting seldom does. */
const SIGNS = [
    word(
        'seats?|coach|carriage|sitzplatz|platz|wagen|siège|voiture|asiento|coche|posto|carrozza|stoel|lugar|miejsce|wagon',
        A_NUMBER,
    ),
    word('platform|gate|terminal|gleis|voie|andén|binario|spoor|peron', A_NUMBER),
    word('departure|departs?|abfahrt|abflug|départ|salida|partenza|vertrek|partida|odjazd|wylot'),
    word('arrival|arrives?|ankunft|arrivée|llegada|arrivo|aankomst|chegada|przyjazd|przylot'),
    word(
        '(?:booking|reservation|confirmation|ticket) (?:code|reference|ref|number|no)|pnr|record locator|e-?ticket|boarding pass',
    ),
    word(
        'buchungs(?:code|nummer)|auftragsnummer|fahrkarte|dossier voyage|localizador|codice di prenotazione|boekingsnummer',
    ),
    word('flight|train|flug|zug|vol|vuelo|tren|volo|treno|vlucht|trein|voo|comboio|pociąg', '[^\\n]{0,12}?\\d\\d'),
    word('check-in', '[^]{0,200}?check-out'),
    /\b[A-Z]{3}\)? ?(?:-|–|→|->|to) ?(?:[\p{L} ]{0,30}\()?[A-Z]{3}\b/u,
];

const MEETING = word(
    'meeting|review|call|interview|besprechung|réunion|reunión|riunione|vergadering|reunião|spotkanie',
);

const MAX_SUMMARY_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 3000;
const ROUTE_MARK = /[→⇒➔➜➝➞➡⟶►▶»>]| [-–—] /;
const NAME = /\p{Lu}\p{L}{2,}/gu;
/** "EC 173", "R 1240", "rj 75". */
const SERVICE_NUMBER = /(?<![\p{L}\d])(?:[A-Z]{1,3}|[A-Za-z]{2}) ?(?!20[2-9]\d)\d{2,5}(?![\p{L}\d]|[.:/-]\d)/u;
const CLOCK = /\b(\d\d?)[:.h](\d\d)\b/g;

const namesIn = (text: string): string[] => text.match(NAME) ?? [];

/** Each end of the route stands in a line with a time, and the two times are as far apart as the event's. */
function hasTimetable(description: string, stops: string[][], minutes: number): boolean {
    const timesAt = (names: string[]): number[] =>
        description
            .split('\n')
            .filter((line) => namesIn(line).some((name) => names.includes(name)))
            .flatMap((line) => [...line.matchAll(CLOCK)].map(([, hour, minute]) => 60 * Number(hour) + Number(minute)));
    const [departures = [], ...later] = stops.map(timesAt).filter((times) => times.length > 0);
    const arrivals = new Set(later.flat());
    return departures.some((time) => arrivals.has((time + minutes) % (DAY_MS / MINUTE_MS)));
}

/** In any language, a journey is titled "A → B" and keeps to a timetable. */
function isShapedAsJourney(
    { summary = '', location = '', start, end, recurrenceRule }: CalendarEvent,
    description: string,
    isAnswerExpected: boolean,
): boolean {
    const stops = summary
        .slice(0, MAX_SUMMARY_LENGTH)
        .split(ROUTE_MARK)
        .map(namesIn)
        .filter((names) => names.length > 0);
    if (stops.length < 2 || !start || !end || recurrenceRule) return false;
    const minutes = (Date.parse(end.at) - Date.parse(start.at)) / MINUTE_MS;
    const [place = ''] = namesIn(location);
    // People meet for a round number of minutes, or one short of it.
    const isOddLength = minutes % 5 !== 0 && minutes % 15 !== 14;
    const isNumbered = SERVICE_NUMBER.test(`${summary}\n${description}`);
    const isTimetabled = hasTimetable(description, stops, minutes);
    const startsAtOrigin = stops.slice(0, -1).flat().includes(place);
    const signs = [isOddLength, isNumbered, isTimetabled, startsAtOrigin].filter(Boolean).length;
    return signs >= (isAnswerExpected && !isOddLength ? 3 : 2);
}

export function isTicket(event: CalendarEvent): boolean {
    const guests = event.attendees.filter(({ address }) => address !== event.organiser?.address);
    if (guests.length > 1) return false;
    const description = event.description?.slice(0, MAX_DESCRIPTION_LENGTH) ?? '';
    const text = [event.summary, event.location, description].join('\n');
    if (MEETING.test(`${event.summary} ${event.location}`)) return false;
    const isAnswerExpected = event.organiser !== undefined && guests.some((guest) => guest.isAskedToReply);
    return (
        SIGNS.filter((sign) => sign.test(text)).length >= (isAnswerExpected ? 3 : 2) ||
        isShapedAsJourney(event, description, isAnswerExpected)
    );
}
