import { test } from 'vitest';
import { type Case, expectLines, tables } from './samples';

test.each<Case>([
    {
        name: 'old and new under headings',
        subject: 'Schedule change to your flight',
        body: tables(`
                Booking reference: K7PQ2M

                Previous flight
                ZL 412|15 Mar 2027|LGW 07:25|LIS 10:10

                New flight
                ZL 412|15 Mar 2027|LGW 09:40|LIS 12:25`),
        lines: ['flight K7PQ2M 2027-03-15T09:40 2027-03-15T12:25; from: LGW; number: ZL 412; to: LIS'],
    },
    {
        name: 'the new before the old',
        subject: 'Änderung Ihres Fluges',
        body: tables(`
                Buchungscode TQ4ZUP

                Ihre neuen Flugdaten
                13.04.2027|ZH 2041|Hamburg 08:15|München 09:30

                Ursprüngliche Flugdaten
                12.04.2027|ZH 2041|Hamburg 07:00|München 08:15`),
        lines: ['flight TQ4ZUP 2027-04-13T08:15 2027-04-13T09:30; from: HAM; number: ZH 2041; to: München'],
    },
    {
        name: 'old and new columns',
        subject: 'Flugplanänderung',
        body: tables(`
                Buchungscode: TQ4ZUP

                Flug ZH 2041 Hamburg (HAM) - München (MUC) am 12.04.2027

                |Bisher|Neu
                Abflug|07:00|08:15
                Ankunft|08:15|09:30`),
        lines: ['flight TQ4ZUP 2027-04-12T08:15 2027-04-12T09:30; from: HAM; number: ZH 2041; to: MUC'],
    },
    {
        name: '"from … to" in a sentence',
        subject: 'Your flight time has changed',
        body: `
                Booking reference K7PQ2M

                The departure of flight ZL 412 from London Gatwick to Lisbon on 15 March 2027 has been changed from 07:25 to 09:40.`,
        lines: ['flight K7PQ2M 2027-03-15T09:40 -; from: LGW; number: ZL 412; to: Lisbon'],
    },
    {
        name: 'a delay',
        subject: 'Flight ZL 412 is delayed',
        body: `
                Booking reference: K7PQ2M
                Flight ZL 412 London (LGW) to Lisbon (LIS), 1 March 2027
                Scheduled departure: 14:25
                New departure time: 16:05`,
        lines: ['flight K7PQ2M 2027-03-01T16:05 -; from: LGW; number: ZL 412; to: LIS'],
    },
    {
        name: 'new days for a stay',
        subject: 'Your booking has been modified',
        body: `
                Booking number: 4021558913
                Casa Miradouro
                Previous dates
                Check-in: 15 March 2027
                Check-out: 18 March 2027
                New dates
                Check-in: 16 March 2027
                Check-out: 19 March 2027`,
        lines: ['hotel 4021558913 2027-03-16 2027-03-19'],
    },
    {
        name: 'a table moved',
        subject: 'Your reservation was changed',
        body: `
                Your table at Marrow for 2 people on 12 March has been moved from 19:30 to 20:15. Confirmation #: 21077`,
        lines: ['restaurant 21077 2027-03-12T20:15 -; name: Marrow; partySize: 2'],
    },
    {
        name: 'one flight cancelled',
        subject: 'Important information about your trip',
        body: `
                Booking reference: K7PQ2M

                We are sorry: your flight ZL 417 from Lisbon to London Gatwick on 22 March 2027 has been cancelled.`,
        lines: ['flight cancelled K7PQ2M ZL 417 2027-03-22'],
    },
    {
        name: 'a flight cancelled and replaced',
        subject: 'Your flight has been cancelled: we have rebooked you',
        body: tables(`
                Booking code: TQ4ZUP

                Cancelled flight
                ZH 2041|12 Apr 2027|HAM 07:00|MUC 08:15

                Your new flight
                ZH 2045|12 Apr 2027|HAM 09:00|MUC 10:15`),
        lines: [
            'flight TQ4ZUP 2027-04-12T09:00 2027-04-12T10:15; from: HAM; number: ZH 2045; to: MUC',
            'flight cancelled TQ4ZUP ZH 2041',
        ],
    },
    {
        name: 'a stay cancelled',
        subject: 'Booking cancelled for Casa Miradouro',
        body: `
                Your booking has been cancelled.
                Confirmation number: 4021558913
                Check-in: 15 March 2027
                Check-out: 18 March 2027`,
        lines: ['hotel cancelled 4021558913'],
    },
    {
        name: 'a table with no reference cancelled',
        subject: 'Reservation cancelled',
        body: 'Your reservation at Marrow for 2 people on Friday 12 March at 19:30 has been cancelled.',
        lines: ['restaurant cancelled 2027-03-12T19:30'],
    },
    {
        name: 'terms that speak of cancelling',
        subject: 'Your booking is confirmed',
        body: `
                Booking number: 552190
                Check-in: 2 April 2027
                Check-out: 4 April 2027
                Bookings that are cancelled after 31 March will be charged in full. No refund is given once a room is cancelled.`,
        lines: ['hotel 552190 2027-04-02 2027-04-04'],
    },
])('a notice: $name', expectLines);
