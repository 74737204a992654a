import { describe, expect, test } from 'vitest';
import { type Draft, findingsIn, jsonLd, pdfFile, rawMessage } from '../messages';
import { type Case, expectLines, linesIn, tables } from './samples';

const subject = 'Your booking';
const FLIGHT = 'flight K7PQ2M 2027-07-15T07:25 2027-07-15T10:10; from: LGW; number: ZL 412; to: LIS';
const FLIGHT_TEXT = 'Booking reference: K7PQ2M\nZL 412, 15 July\n07:25 London Gatwick (LGW)\n10:10 Lisbon (LIS)';

function flight(trip: object = {}, reservation: object = {}): object {
    return {
        '@type': 'FlightReservation',
        reservationNumber: 'K7PQ2M',
        reservationFor: {
            flightNumber: 'ZL412',
            departureAirport: { iataCode: 'LGW' },
            arrivalAirport: { iataCode: 'LIS' },
            departureTime: '2027-07-15T07:25:00+01:00',
            arrivalTime: '2027-07-15T10:10:00+01:00',
            ...trip,
        },
        ...reservation,
    };
}

function calendar(method: string, ...lines: string[]): Draft['files'] {
    const content = [
        'BEGIN:VCALENDAR',
        `METHOD:${method}`,
        'BEGIN:VEVENT',
        'UID:1',
        ...lines,
        'END:VEVENT',
        'END:VCALENDAR',
    ];
    return [{ type: 'text/calendar', name: 'trip.ics', content: content.join('\r\n') }];
}

describe('markup', () => {
    test.each([
        [
            'a @graph and a full type name',
            jsonLd({ '@graph': [flight({}, { '@type': 'http://schema.org/FlightReservation' })] }),
        ],
        ['a missing comma', jsonLd(flight()).replace(',"reservationFor"', ' "reservationFor"')],
        ['a wrong offset, which leaves the wall clock', jsonLd(flight({ departureTime: '2027-07-15T07:25:00-08:00' }))],
        ['a time in UTC, which is converted', jsonLd(flight({ departureTime: '20270715T062500Z' }))],
        [
            'a time that the visible text overrules',
            jsonLd(flight({ departureTime: '2027-07-15T07:25:00Z' })) + tables(FLIGHT_TEXT),
        ],
        ['no time, which the text supplies', jsonLd(flight({ departureTime: '' })) + tables(FLIGHT_TEXT)],
    ])('with %s', async (_, body) => {
        expect(await linesIn({ subject, body })).toEqual([FLIGHT]);
    });

    test.each<Case>([
        {
            name: "an overnight arrival with the departure's date",
            subject,
            body: jsonLd(flight({ departureTime: '2027-07-15T22:30', arrivalTime: '2027-07-15T01:15' })),
            lines: ['flight K7PQ2M 2027-07-15T22:30 2027-07-16T01:15; from: LGW; number: ZL 412; to: LIS'],
        },
        {
            name: 'an implausible arrival, which is dropped',
            subject,
            body: jsonLd(flight({ arrivalTime: '2026-07-15T10:10' })),
            lines: ['flight K7PQ2M 2027-07-15T07:25 -; from: LGW; number: ZL 412; to: LIS'],
        },
        {
            name: 'a reservation for each passenger',
            subject,
            body: jsonLd(
                [
                    ['Robin Vale', '4A'],
                    ['Sam Vale', '4B'],
                ].map(([name, airplaneSeat]) => flight({}, { underName: { name }, airplaneSeat })),
            ),
            lines: [FLIGHT.replace('number: ZL 412', 'names: Robin Vale,Sam Vale; number: ZL 412; seats: 4A,4B')],
        },
        {
            name: 'a cancellation with only the reference',
            subject,
            body: jsonLd({
                '@type': 'LodgingReservation',
                reservationId: '5521',
                reservationStatus: 'ReservationCancelled',
            }),
            lines: ['hotel cancelled 5521'],
        },
        {
            name: 'a reservation on hold',
            subject,
            body: jsonLd(flight({}, { reservationStatus: 'ReservationHold' })) + tables(FLIGHT_TEXT),
            lines: [],
        },
        {
            name: 'a train',
            subject,
            body: jsonLd({
                '@type': 'TrainReservation',
                reservationId: 'QZRTYU',
                reservedTicket: { ticketedSeat: { seatSection: '7', seatNumber: '21' } },
                reservationFor: {
                    trainNumber: 'IC 21',
                    provider: { name: 'Dales Rail' },
                    departureStation: { name: 'Leeds' },
                    departurePlatform: '4',
                    departureTime: '2027-03-13T09:05',
                    arrivalStation: { name: 'York' },
                    arrivalTime: '2027-03-13T09:31',
                },
            }),
            lines: [
                'train QZRTYU 2027-03-13T09:05 2027-03-13T09:31; coach: 7; from: Leeds platform 4; number: IC 21; operator: Dales Rail; seats: 21; to: York',
            ],
        },
        {
            name: 'a stay, with an entity in its name',
            subject,
            body: jsonLd({
                '@type': 'LodgingReservation',
                reservationId: '5521',
                checkinDate: '2027-04-02',
                checkinTime: '15:00',
                checkoutDate: '2027-04-04T00:00:00Z',
                numAdults: 2,
                numChildren: '1',
                lodgingUnitDescription: 'Family room',
                reservationFor: { name: 'Fox &amp; Hound', address: '4 Mill Lane, Ely' },
            }),
            lines: [
                'hotel 5521 2027-04-02T15:00 2027-04-04; address: 4 Mill Lane, Ely; guests: 3; name: Fox & Hound; room: Family room',
            ],
        },
        {
            name: 'microdata in UTC at a place whose zone is not known, which keeps only the day',
            subject,
            body: `<div itemscope itemtype="http://schema.org/FoodEstablishmentReservation">
                <meta itemprop="startTime" content="2027-07-15T17:30:00Z"><meta itemprop="partySize" content="2">
                <p itemprop="reservationFor" itemscope><b itemprop="name">Marrow</b></p></div>`,
            lines: ['restaurant - 2027-07-15 -; name: Marrow; partySize: 2'],
        },
    ])('$name', expectLines);
});

describe('zones', () => {
    test("airports have their names and zones, and a flight keeps each end's clock", async () => {
        const trip = { arrivalAirport: { iataCode: 'NRT', name: 'Tokyo' }, arrivalTime: '2027-07-15T20:10:00Z' };
        const { bookings } = await findingsIn({ subject, body: jsonLd(flight(trip)) });
        expect(bookings).toMatchObject([
            {
                from: { name: 'London Gatwick' },
                startZone: 'Europe/London',
                to: { name: 'Narita', city: 'Tokyo' },
                endZone: 'Asia/Tokyo',
                endLocal: '2027-07-16T05:10',
            },
        ]);
    });

    test("a restaurant has its country's zone", async () => {
        const reservationFor = { address: { addressLocality: 'Köln', addressCountry: 'Deutschland' } };
        const body = jsonLd({
            '@type': 'FoodEstablishmentReservation',
            startTime: '2027-07-15T17:30:00Z',
            reservationFor,
        });
        const { bookings } = await findingsIn({ subject, body });
        expect(bookings).toMatchObject([{ startLocal: '2027-07-15T19:30', startZone: 'Europe/Berlin' }]);
    });

    test('a ticket sent as a request is a booking in its own zones, and no invitation', async () => {
        const files = calendar(
            'REQUEST',
            'DTSTART;TZID=Europe/London:20270326T090100',
            'DTEND;TZID=Europe/Paris:20270326T122000',
            'SUMMARY:Train 9014 from London to Paris',
            'DESCRIPTION:Booking reference: TXRQPL\\nCoach 9\\, seat 54',
        );
        expect(await findingsIn({ subject: 'Have a good trip', body: 'Enjoy.', files })).toMatchObject({
            actionItems: [],
            bookings: [
                {
                    kind: 'train',
                    reference: 'TXRQPL',
                    startLocal: '2027-03-26T09:01',
                    startZone: 'Europe/London',
                    endLocal: '2027-03-26T12:20',
                    endZone: 'Europe/Paris',
                    coach: '9',
                    seats: ['54'],
                },
            ],
        });
    });
});

describe('the same flight', () => {
    const body = 'Booking reference: K7PQ2M. Your ticket is attached.';
    const forwardHeader =
        '---------- Forwarded message ---------\nFrom: Acme <hello@acme.example>\nDate: Tue, 16 Feb 2027 at 18:02\nSubject: Your booking';
    const footer = [
        'Total: EUR 212.40, 01 Mar 2027 10:14',
        'Live chat 08:00 - 22:00',
        'Airport Express: first train 05:15, last train 00:30',
        'London - Paris',
        '12 May 2027',
        'Sale ends 31 March 2027 at 23:59',
        'Mon-Sun 06:00-22:00',
        'Acme Ltd, PO Box 12, Leeds LS1 5AB. VAT GB 123 4567 89',
    ];

    test.each<[string, Draft]>([
        [
            'in a calendar file, in UTC',
            {
                subject,
                body,
                files: calendar(
                    'PUBLISH',
                    'DTSTART:20270715T062500Z',
                    'DTEND:20270715T091000Z',
                    'SUMMARY:Flight ZL 412 LGW - LIS',
                ),
            },
        ],
        [
            'in a PDF',
            {
                subject,
                body,
                files: [
                    pdfFile(
                        ['Flight', 'Departs', 'Arrives'],
                        ['ZL 412', 'LGW', 'LIS'],
                        ['15 Jul 2027', '07:25', '10:10'],
                    ),
                ],
            },
        ],
        ['forwarded', { subject: `Fwd: ${subject}`, body: `See below\n\n${forwardHeader}\n\n${FLIGHT_TEXT}` }],
        [
            'in an attached message',
            {
                subject: 'Here it is',
                body: 'Attached.',
                files: [
                    { type: 'message/rfc822', name: 'trip.eml', content: rawMessage({ subject, body: FLIGHT_TEXT }) },
                ],
            },
        ],
        ['above a footer full of times and numbers', { subject, body: [FLIGHT_TEXT, ...footer].join('\n\n') }],
        ['repeated thousands of times', { subject, body: tables(`${FLIGHT_TEXT}\n\n`.repeat(5000)) }],
    ])('%s', async (_, draft) => {
        expect(await linesIn(draft)).toEqual([FLIGHT]);
    });
});

test('a date that could be either day gives no leg, and no other day is taken for it', async () => {
    const body = 'Booking reference: K7PQ2M\nPrepared for 20 March 2027\nZL 412, 04/05/2027\nLGW 07:25 - LIS 10:10';
    expect(await linesIn({ subject, body })).toEqual([]);
});

test("a calendar's time in UTC is read in the zone of its address", async () => {
    const content = [
        'BEGIN:VCALENDAR\nMETHOD:PUBLISH\nBEGIN:VEVENT\nUID:1\nSUMMARY:Table for 2 at Lilac',
        'DTSTART:20270409T233000Z\nLOCATION:567 Union Ave\\, Brooklyn\\, NY 11222\nEND:VEVENT\nEND:VCALENDAR',
    ].join('\n');
    const files = [{ type: 'text/calendar', name: 'table.ics', content }];
    const { bookings } = await findingsIn({ subject: 'Reservation details', body: 'Attached.', files });
    expect(bookings).toMatchObject([{ startLocal: '2027-04-09T19:30', startZone: 'America/New_York' }]);
});
