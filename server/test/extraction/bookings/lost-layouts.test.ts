import { expect, test } from 'vitest';
import { findingsIn } from '../messages';
import { type Case, expectLines, tables } from './samples';

const oneCellALine = (text: string): string => text.replaceAll('|', '\n');

const CASES: Case[] = [
    {
        name: 'a table with one cell a line, whose third time is no leg',
        subject: 'Your electronic ticket receipt',
        body: oneCellALine(`Booking reference|UK8Q2N
From|To|Flight|Date|Departure|Arrival|Last check-in
STOCKHOLM ARLANDA|HELSINKI VANTAA|ZA0806|14Apr|07:15|09:15|06:30
HELSINKI VANTAA|STOCKHOLM ARLANDA|ZA0815|18Apr|16:40|16:45|15:55`),
        lines: [
            'flight UK8Q2N 2027-04-14T07:15 2027-04-14T09:15; from: ARN; number: ZA 806; to: HEL',
            'flight UK8Q2N 2027-04-18T16:40 2027-04-18T16:45; from: HEL; number: ZA 815; to: ARN',
        ],
    },
    {
        name: 'cells run together, with boarding first',
        subject: 'Your boarding pass',
        body: `Booking code: TQ4ZUP
Flight ZH 2041 Hamburg (HAM) - Munich (MUC)
Date Boarding Departure Arrival
2 Mar 2027 06:30 07:00 08:15`,
        lines: ['flight TQ4ZUP 2027-03-02T07:00 2027-03-02T08:15; from: HAM; number: ZH 2041; to: MUC'],
    },
    {
        name: 'a list of stops with no columns, whose heading has arrival first',
        subject: 'Your train ticket',
        body: `Ticket number: 5544332211
Sat 13 March 2027
Station Arrival Departure
Praha hl.n. 09:21 RJ 1033
Brno hl.n. 11:48`,
        lines: [
            'train 5544332211 2027-03-13T09:21 2027-03-13T11:48; from: Praha hl.n.; number: RJ 1033; to: Brno hl.n.',
        ],
    },
    {
        name: 'old and new times that have lost their columns',
        subject: 'Your flight time has changed',
        body: `Booking code: TQ4ZUP
Flight ZH 2041 Hamburg (HAM) - Munich (MUC), 12 April 2027
Previous New
Departure 07:00 08:15
Arrival 08:15 09:30`,
        lines: ['flight TQ4ZUP 2027-04-12T08:15 2027-04-12T09:30; from: HAM; number: ZH 2041; to: MUC'],
    },
    {
        name: 'a length of time before the times',
        subject: 'Votre voyage en train',
        body: tables(`Référence : QKLMZP

Aller : vendredi 9 avril 2027
1h56|08h00|Paris Gare de Lyon|TGV 6605
|09h56|Lyon Part Dieu`),
        lines: [
            'train QKLMZP 2027-04-09T08:00 2027-04-09T09:56; from: Paris Gare de Lyon; number: TGV 6605; to: Lyon Part Dieu',
        ],
    },
    {
        name: 'times with dots',
        subject: 'Tu billete',
        body: `Localizador: 8KQ2ML
Salida      MADRID-P.ATOCHA      09/04/2027     09.30
Llegada     BARCELONA-SANTS      09/04/2027     12.34
Tren AVE 03093     Total 21.30 €`,
        lines: [
            'train 8KQ2ML 2027-04-09T09:30 2027-04-09T12:34; from: MADRID-P.ATOCHA; number: AVE 03093; to: BARCELONA-SANTS',
        ],
    },
    {
        name: 'AM and PM under their times',
        subject: 'Your itinerary',
        body: tables(`Confirmation number: RT8WQM
Fri, Apr 9, 2027|Flight ZQ 101
6:25|5:00
PM|AM
LHR|NBO`),
        lines: ['flight RT8WQM 2027-04-09T18:25 2027-04-10T05:00; from: LHR; number: ZQ 101; to: NBO city Nairobi'],
    },
    {
        name: 'routes that lie nearer to the leg before, and seats in a table of their own',
        subject: 'Booking confirmation',
        body: tables(`Booking reference: 2PLQ7H

LIS|DUB
Departure|Arrival
Thursday|Thursday
June 3, 2027|June 3, 2027
09:10|12:05
ZC 870

DUB|LIS
Departure|Arrival
Saturday|Saturday
June 19, 2027|June 19, 2027
13:10|15:55
ZC 871

Route|Seats
LIS-DUB|31A
DUB-LIS|4C`),
        lines: [
            'flight 2PLQ7H 2027-06-03T09:10 2027-06-03T12:05; from: LIS; number: ZC 870; seats: 31A; to: DUB',
            'flight 2PLQ7H 2027-06-19T13:10 2027-06-19T15:55; from: DUB; number: ZC 871; seats: 4C; to: LIS',
        ],
    },
    {
        name: 'a language that we lack, with a bare record locator',
        subject: 'Biletiniz',
        body: 'Rezervasyon kodu\nKQ8P2L\n09.04.2027\n07:05 Ankara (ESB)\n08:20 Antalya (AYT)\nZP 2184',
        lines: ['flight KQ8P2L 2027-04-09T07:05 2027-04-09T08:20; from: ESB; number: ZP 2184; to: AYT'],
    },
    {
        name: 'two stays, each with its own hotel',
        subject: 'Your trip is booked',
        body: tables(`Hotel Miramar
Calle Larios 4, 29005 Málaga, Spain
Confirmation number: MR88120
Check-in|9 April 2027, 15:00
Check-out|11 April 2027, 12:00
Room|Double Sea View

Posada del Arco
Calle Elvira 18, 18010 Granada, Spain
Confirmation number: PA55431
Check-in / check-out|11 April 2027 - 14 April 2027
Room|Junior Suite
Guests|3`),
        lines: [
            'hotel MR88120 2027-04-09T15:00 2027-04-11T12:00; address: Calle Larios 4, 29005 Málaga, Spain; name: Hotel Miramar; room: Double Sea View',
            'hotel PA55431 2027-04-11 2027-04-14; address: Calle Elvira 18, 18010 Granada, Spain; guests: 3; name: Posada del Arco; room: Junior Suite',
        ],
    },
    {
        name: "a letter with the guest's address under the hotel's",
        subject: 'Reservierungsbestätigung 48812',
        body: `Hotel Alpenblick · Dorfstraße 3 · 6100 Seefeld

Herrn
Robin Vale
Gartenweg 12
80331 München

Sehr geehrter Herr Vale, gerne bestätigen wir Ihre Reservierung Nr. 48812.
Anreise      Abreise      Kategorie
09.04.2027   12.04.2027   Doppelzimmer Süd`,
        lines: [
            'hotel 48812 2027-04-09 2027-04-12; address: Dorfstraße 3, 6100 Seefeld; name: Hotel Alpenblick; room: Doppelzimmer Süd',
        ],
    },
];

test.each(CASES)('a hard layout: $name', expectLines);

test('a surname under headings that have run together is no reference', async () => {
    const flight = 'Flight ZL 412, 9 April 2027\nDeparts Dublin (DUB) 07:25\nArrives Lisbon (LIS) 10:10';
    const table = 'Passenger Ticket Airline Booking Reference\nOKONMA (Last name) 897-6620148835 5TGW8E';
    const body = `Dear Ada Okonma,\nBooking No. 1578940022716\n\n${flight}\n\n${table}`;
    const { bookings } = await findingsIn({ subject: 'Your booking', body });
    expect(bookings).toMatchObject([{ reference: '5TGW8E' }]);
});

test('a line that wraps before its PM keeps the evening', async () => {
    const body = `Booking reference: K7PQ2M\n\nYour flight ZL412 leaves Dublin (DUB) on Friday, April 9 at 7:30\nPM and lands in Lisbon (LIS) at 10:15 PM.`;
    const { bookings } = await findingsIn({ subject: 'Your booking', body });
    expect(bookings).toMatchObject([{ startLocal: '2027-04-09T19:30' }]);
});
