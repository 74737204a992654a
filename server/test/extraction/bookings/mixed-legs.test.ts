import { describe, expect, test } from 'vitest';
import type { LegFacts } from '@pfmail/common/booking-facts';
import { findingsIn, jsonLd } from '../messages';
import { tables } from './samples';

const OUT = 'Fri 9 April 2027|Flight ZL 412\n07:25|Dublin (DUB)\n10:10|Lisbon (LIS)';
const BACK = 'Mon 19 April 2027|Flight ZL 413\n11:00|Lisbon (LIS)\n13:45|Dublin (DUB)';

async function legsIn(text: string, markup = ''): Promise<LegFacts[]> {
    const body = markup + tables(`Booking reference: K7PQ2M\n\n${text}`);
    const from = 'Skylark Air <trips@skylark.example>';
    return (await findingsIn({ from, subject: 'Your booking is confirmed', body })).bookings as LegFacts[];
}

function markupOf(number: string, departureTime: string, flight: object, reservationStatus = 'Confirmed'): string {
    const reservationFor = { '@type': 'Flight', flightNumber: number, departureTime, ...flight };
    return jsonLd({ '@type': 'FlightReservation', reservationStatus, reservationFor });
}

describe('a leg on the waiting list is left out', () => {
    const numbersIn = async (text: string, markup?: string) => (await legsIn(text, markup)).map(({ number }) => number);

    test.each([
        ['by a field under it', `${OUT}\nStatus|Confirmed\n\n${BACK}\nStatus|Waitlisted`, 'ZL 412'],
        ['by a field over it', `Status: Waitlisted\n${OUT}\n\nStatus: Confirmed\n${BACK}`, 'ZL 413'],
        ['by a mark that only it has', `${OUT}\nEconomy - Waitlist\n\n${BACK}\nEconomy`, 'ZL 413'],
        ['by a mark after its number', `${OUT}\n\n${BACK.replace('413', '413 (wait-listed)')}`, 'ZL 412'],
        ['by a heading', `${OUT}\n\nWaitlisted\n${BACK}`, 'ZL 412'],
        ['by a sentence', `${OUT}\n\n${BACK}\n\nPlease note that flight ZL412 is waitlisted.`, 'ZL 413'],
        ['when it is on request', `${OUT}\nStatus|OK\n\n${BACK}\nStatus|On request`, 'ZL 412'],
        ['in German', `${OUT}\nBestätigt\n\n${BACK}\nWarteliste`, 'ZL 412'],
        [
            'by a column',
            'Flight|Date|From|To|Departs|Arrives|Status\nZL 412|9 Apr 2027|DUB|LIS|07:25|10:10|Confirmed\nZL 416|9 Apr 2027|DUB|LIS|15:25|18:10|Waitlisted',
            'ZL 412',
        ],
    ])('%s', async (_, text, number) => {
        expect(await numbersIn(text)).toEqual([number]);
    });

    test('by its markup, although the text shows it', async () => {
        const markup =
            markupOf('ZL412', '2027-04-09T07:25', { departureAirport: { iataCode: 'DUB' } }) +
            markupOf('ZL413', '2027-04-19T11:00', { departureAirport: { iataCode: 'LIS' } }, 'ReservationPending');
        expect(await numbersIn(`${OUT}\n\n${BACK}`, markup)).toEqual(['ZL 412']);
    });

    test.each([
        'Upgrade|Waitlisted',
        'Meal: on request',
        'Wheelchair|Pending',
        'Join the waitlist for our lounge',
        'Your upgrade on ZL 413 is waitlisted.',
        'ZL 413 was waitlisted and is now confirmed.',
    ])('but not by: %s', async (line) => {
        expect(await numbersIn(`${OUT}\n\n${BACK}\n${line}`)).toEqual(['ZL 412', 'ZL 413']);
    });
});

describe('a codeshare shows the airline that flies it', () => {
    const operatorsIn = async (text: string, markup?: string) =>
        (await legsIn(text, markup)).map(({ operator }) => operator);

    test.each([
        ['Airline: Skylark Air\nOperated by: Wren Regional', 'Wren Regional'],
        ['Marketing carrier|Skylark Air\nOperating carrier|Wren Regional', 'Wren Regional'],
        ['Operated by Wren Regional Ltd', 'Wren Regional Ltd'],
        ['OPERATED BY /WREN REGIONAL', 'WREN REGIONAL'],
        ['Operated by flyWren', 'flyWren'],
        ['This website is operated by Finch Holdings Ltd', 'Skylark Air'],
    ])('%s', async (lines, operator) => {
        expect(await operatorsIn(`${OUT}\n${lines}\n\n${BACK}`)).toEqual([operator, 'Skylark Air']);
    });

    test('a footnote goes to the leg whose number it has', async () => {
        const operators = await operatorsIn(`${OUT}\n\n${BACK}\n\n* ZL 412 is operated by Wren Regional`);
        expect(operators).toEqual(['Wren Regional', 'Skylark Air']);
    });

    test('a footnote that names no leg leaves the seller out too', async () => {
        const operators = await operatorsIn(`${OUT}\n\n${BACK}\n\nSome are operated by Wren Regional`);
        expect(operators).toEqual([undefined, undefined]);
    });

    test.each([
        ['the text', `${OUT}\nOperated by Wren Regional`, {}],
        ['the markup', OUT, { operatedBy: { '@type': 'Airline', name: 'Wren Regional' } }],
    ])('markup names the seller, and %s the operator', async (_, text, flight) => {
        const airline = { '@type': 'Airline', name: 'Skylark Air' };
        const markup = markupOf('ZL412', '2027-04-09T07:25', { airline, ...flight });
        expect(await operatorsIn(text, markup)).toEqual(['Wren Regional']);
    });
});
