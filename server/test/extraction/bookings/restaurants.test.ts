import { test } from 'vitest';
import { type Case, expectLines, tables } from './samples';

test.each<Case>([
    {
        name: 'a sentence, then an address',
        subject: 'Your reservation at Olive & Ember',
        body: tables(`
                Reservation confirmed

                Olive & Ember
                Table for 4 on Saturday, March 13, 2027 at 7:30 pm
                Name: Robin Vale
                Confirmation #: 21077

                48 Wharf Street
                Portland, ME 04101`),
        lines: [
            'restaurant 21077 2027-03-13T19:30 -; address: 48 Wharf Street, Portland, ME 04101; name: Olive & Ember; names: Robin Vale; partySize: 4',
        ],
    },
    {
        name: '"booking date" is the day of the meal',
        subject: 'Booking Confirmation',
        body: `
                Hi Robin,
                Your booking at The Crown is confirmed.
                Booking date: Sunday 14th March 2027
                Booking time: 1.30pm
                Number of guests: 5
                Reference: DMN-18822031
                We'll need the table back by 3.30pm. Our kitchen is open until 9pm.`,
        lines: ['restaurant DMN-18822031 2027-03-14T13:30 -; name: The Crown; partySize: 5'],
    },
    {
        name: 'tomorrow',
        subject: 'Reminder: your booking tomorrow',
        body: 'See you tomorrow at 12:45 for lunch at The Copper Pot, party of two. Booking ref: CP7731',
        lines: ['restaurant CP7731 2027-03-02T12:45 -; name: The Copper Pot; partySize: 2'],
    },
    {
        name: 'stacked, with a deadline to cancel',
        subject: 'Your reservation at Marrow is confirmed',
        body: tables(`
                Marrow
                Fri, Mar 12
                8:15 PM
                2 Guests, Dining Room

                Cancellation policy: cancel by 12:00 PM on Mar 11 to avoid a $25 fee.

                Marrow~99 Bank Street~New York, NY 10014`),
        lines: [
            'restaurant - 2027-03-12T20:15 -; address: 99 Bank Street, New York, NY 10014; name: Marrow; partySize: 2',
        ],
    },
    {
        name: 'German',
        subject: 'Reservierung bestätigt: Zur Linde',
        body: tables(`
                Ihre Reservierung im Restaurant Zur Linde

                Wann?|Sa., 20. März 2027 um 19 Uhr
                Wie viele?|2 Personen
                Wo?|Lindenstraße 3, 50674 Köln
                Reservierungsnummer|QX7-221`),
        lines: [
            'restaurant QX7-221 2027-03-20T19:00 -; address: Lindenstraße 3, 50674 Köln; name: Zur Linde; partySize: 2',
        ],
    },
    {
        name: 'French',
        subject: 'Votre réservation au Petit Comptoir est confirmée',
        body: tables(`
                Le Petit Comptoir
                12 rue des Martyrs, 75009 Paris

                samedi 13 mars 2027|20h00|4 personnes

                Numéro de réservation : 618220431
                Restaurant ouvert du mardi au samedi de 12h à 23h`),
        lines: [
            'restaurant 618220431 2027-03-13T20:00 -; address: 12 rue des Martyrs, 75009 Paris; name: Petit Comptoir; partySize: 4',
        ],
    },
    {
        name: 'Italian',
        subject: 'Prenotazione confermata',
        body: `
                La tua prenotazione da Osteria del Ponte è confermata per 2 persone, sabato 6 marzo alle 20.30.
                Numero di prenotazione: 553201`,
        lines: ['restaurant 553201 2027-03-06T20:30 -; name: Osteria del Ponte; partySize: 2'],
    },
    {
        name: 'Dutch',
        subject: 'Bevestiging van uw reservering',
        body: `
                Beste Robin, uw reservering bij Restaurant De Lepel op zaterdag 20 maart om 18:30 uur voor 4 personen is bevestigd.`,
        lines: ['restaurant - 2027-03-20T18:30 -; name: Restaurant De Lepel; partySize: 4'],
    },
])('a table: $name', expectLines);
