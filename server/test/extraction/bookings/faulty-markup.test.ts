import { expect, test } from 'vitest';
import { jsonLd } from '../messages';
import { linesIn } from './samples';

const FLIGHT = {
    '@type': 'Flight',
    flightNumber: 'ZL412',
    departureAirport: { iataCode: 'DUB' },
    arrivalAirport: { iataCode: 'LIS' },
    departureTime: '2027-04-09T07:25',
};
const RESERVATION = { '@type': 'FlightReservation', reservationNumber: 'K7PQ2M' };
const TEXT = '<p>Booking code: K7PQ2M</p><p>Flight ZL 412, DUB - LIS, departs 9 April 2027 at 07:25</p>';

const reserved = (flight: object, own: object = {}): string =>
    jsonLd({ ...RESERVATION, ...own, reservationFor: { ...FLIGHT, ...flight } });

test.each([
    [
        'a flight named by its id',
        jsonLd([
            { ...FLIGHT, '@id': '#out' },
            { ...RESERVATION, reservationFor: { '@id': '#out' } },
        ]),
    ],
    ['a flight that fell out of its reservation', jsonLd([RESERVATION, FLIGHT])],
    ["a flight's properties on the reservation", jsonLd({ ...FLIGHT, ...RESERVATION })],
    ['a property in the wrong case', reserved({ departureTime: undefined, DepartureTime: FLIGHT.departureTime })],
    [
        'placeholders',
        reserved(
            { departureGate: 'N/A', arrivalTerminal: '-' },
            { reservationNumber: '{{pnr}}', airplaneSeat: 'null' },
        ) + TEXT,
    ],
    ['a link for a reference', reserved({}, { reservationNumber: 'https://acme.example/r/1' }) + TEXT],
    ['a date that was never set', reserved({ departureTime: '1970-01-01T00:00:00' }) + TEXT],
    ['a number without its airline', reserved({ flightNumber: '412' }) + TEXT],
])('markup is read in spite of %s', async (_, body) => {
    expect(await linesIn({ subject: 'Your booking', body })).toEqual([
        'flight K7PQ2M 2027-04-09T07:25 -; from: DUB; number: ZL 412; to: LIS',
    ]);
});

test('the text gives the day when a time in UTC falls on the next, at a place with no known zone', async () => {
    const markup = jsonLd({ '@type': 'FoodEstablishmentReservation', startTime: '2027-04-10T02:00:00Z' });
    const body = `${markup}<p>Table for 2 on Friday, April 9, 2027 at 7:00 pm</p>`;
    expect(await linesIn({ subject: 'Your booking', body })).toEqual(['restaurant - 2027-04-09T19:00 -; partySize: 2']);
});
