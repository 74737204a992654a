/** Carriers and hotels send tickets as requests, so that they land in the calendar. Nobody waits for an answer. */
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

export function isTicket(event: CalendarEvent): boolean {
    const guests = event.attendees.filter(({ address }) => address !== event.organiser?.address);
    if (guests.length > 1) return false;
    const text = [event.summary, event.location, event.description?.slice(0, 3000)].join('\n');
    if (MEETING.test(`${event.summary} ${event.location}`)) return false;
    const isAnswerExpected = event.organiser !== undefined && guests.some((guest) => guest.isAskedToReply);
    return SIGNS.filter((sign) => sign.test(text)).length >= (isAnswerExpected ? 3 : 2);
}
