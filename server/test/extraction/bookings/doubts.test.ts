import { describe, expect, test } from 'vitest';
import { jsonLd } from '../messages';
import { linesIn, tables } from './samples';

const FLIGHT = 'Fri 9 April 2027|Flight ZL 412\n07:25|Dublin (DUB)\n10:10|Lisbon (LIS)';
const LINE = 'flight K7PQ2M 2027-04-09T07:25 2027-04-09T10:10; from: DUB; number: ZL 412; to: LIS';

function linesOf(text: string, subject = 'Your booking is confirmed'): Promise<string[]> {
    return linesIn({ subject, body: tables(`Booking reference: K7PQ2M\n\n${text}`) });
}

describe('a flight stays as it is', () => {
    test.each([
        ['under a stamp', `Date|1 Mar 2027\nTime|14:32\n\n${FLIGHT}`],
        ['over a deadline', `${FLIGHT}\n\nOnline check-in opens|7 Apr 2027|06:15`],
        ['over other flights on offer', `${FLIGHT}\n\nLisbon (LIS) - Faro (FAO)|20 Apr 2027|06:10 - 06:55|from £29`],
        ['over a hotel on offer', `${FLIGHT}\n\nCheck-in|9 Apr 2027\nCheck-out|12 Apr 2027\nHotel Aurora\nBook now`],
        ['over extras to buy', `${FLIGHT}\n\nComplete your booking with a bag. This is not a ticket.`],
        ['over directions', `${FLIGHT}\n\nIn town, trains leave Lisboa Oriente at 11:30 and arrive in Porto at 14:25.`],
        ['under opening hours', `Mon - Fri|06:00 - 09:00\nSat|06:30 - 09:15\n\n${FLIGHT}`],
        ['over a wish that is unconfirmed', `${FLIGHT}\n\nYour meal request is not confirmed.`],
        ['beside the number of the order', `Order number: 99887766\n\n${FLIGHT}`],
    ])('%s', async (_, text) => {
        expect(await linesOf(text)).toEqual([LINE]);
    });
});

test.each(['Your booking is cancelled after 24 hours without payment.', 'Has your flight been cancelled?'])(
    'nothing is cancelled by: %s',
    async (sentence) => {
        expect(await linesOf(`${FLIGHT}\n\n${sentence}`, 'Your itinerary')).toEqual([LINE]);
    },
);

test.each(['Your e-ticket and cancellation terms', 'Your receipt and hotel offers'])(
    'a flight stands under the subject: %s',
    async (subject) => {
        expect(await linesOf(FLIGHT, subject)).toEqual([LINE]);
    },
);

test('the second word of a title is no reference', async () => {
    const body = tables(`BOOKING POLICY\n\nReservation: K7PQ2M\n\n${FLIGHT}`);
    expect(await linesIn({ subject: 'Your itinerary', body })).toEqual([LINE]);
});

describe('there is no card', () => {
    test.each([
        [
            'for times that no plane could keep',
            'Fri 9 April 2027|Flight ZL 412\n10:10|Dublin (DUB)\n07:25|Lisbon (LIS)',
        ],
        ['for three times that nothing tells apart', '9 April 2027|Flight ZL 412|DUB|LIS|06:40|07:25|10:10'],
        ['for a day that reads both ways', 'Flight ZL 412|05/06/2027|Dublin (DUB) 07:25|Lisbon (LIS) 10:10'],
        [
            'for journeys side by side that have lost their columns',
            'Flight ZL 881\nFlight ZL 882\nDublin to Faro\nFaro to Dublin\n10 Apr 2027\n17 Apr 2027\nDeparts 06:15\nDeparts 10:05\nArrives 09:20\nArrives 13:00',
        ],
        [
            'for the hours of an open ticket',
            'Reading to London Paddington\nValid on 9 April 2027. Not valid on trains leaving between 16:00 and 19:00.',
        ],
        ['for parking', 'Long Stay South\nArrival|9 Apr 2027 04:30\nDeparture|16 Apr 2027 23:00\nFlight|ZL 8061'],
        ['for a kennel', 'Happy Paws Kennels\nCheck-in|9 April 2027\nCheck-out|12 April 2027'],
        ["for a host's own guest", 'Check-in|9 April 2027\nCheck-out|12 April 2027\n2 guests\nHost payout|$412.00'],
    ])('%s', async (_, text) => {
        expect(await linesOf(text)).toEqual([]);
    });
});

test.each([
    ['04/09/2027', '04/12/2027', ['2027-04-09', '2027-04-12']],
    ['05/06/2027', '12/06/2027', ['2027-06-05', '2027-06-12']],
])('%s and %s are read as a short trip', async (out, back, days) => {
    const lines = await linesOf(
        `Flight 1422|DEN - PHX|${out}|07:30 - 08:25\nFlight 1423|PHX - DEN|${back}|17:30 - 20:15`,
    );
    expect(lines.map((line) => line.split(/[ T]/)[2])).toEqual(days);
});

test('a date that reads both ways is day first beside a 24-hour clock', async () => {
    const [line] = await linesOf('Flight ZL 412|05/06/2027|Dublin (DUB) 17:25|Lisbon (LIS) 20:10');
    expect(line).toContain('2027-06-05T17:25');
});

test.each([
    ['a post to a list', { headers: ['List-Post: <mailto:talk@list.example>'] }, FLIGHT],
    [
        'a bus company',
        { from: 'SwiftBus <hi@swift.example>' },
        '9 April 2027\nDeparts 07:25|Leeds Station\nArrives 08:10|York Station',
    ],
])('%s gives no card', async (_, heading, text) => {
    const body = tables(`Booking reference: K7PQ2M\n\n${text}`);
    expect(await linesIn({ subject: 'Your booking is confirmed', body, ...heading })).toEqual([]);
});

test('dinner at 7:30, with no PM, keeps only its day', async () => {
    const lines = await linesOf('Dinner for 2 on Friday, April 9 at 7:30');
    expect(lines).toEqual(['restaurant K7PQ2M 2027-04-09 -; partySize: 2']);
});

test.each([
    ['marked as UTC', '2027-04-09T23:15:00Z'],
    ['in UTC with an offset of zero', '2027-04-09T21:15:00+00:00'],
])('a time in markup that is %s is read as the text shows it', async (_, departureTime) => {
    const reservationFor = { departureAirport: { iataCode: 'VIE' }, departureTime };
    const body = `${jsonLd({ '@type': 'FlightReservation', reservationFor })}<p>See you at 23:15</p>`;
    expect(await linesIn({ subject: 'Your flight', body })).toEqual(['flight - 2027-04-09T23:15 -; from: VIE']);
});

describe('a stay with an animal', () => {
    const STAY = 'Check-in|9 April 2027\nCheck-out|12 April 2027\nRoom|Garden suite, 3 nights';

    test.each([
        ['a pet hotel', `Waggy Tails Pet Hotel\n4 Mill Lane, Whitby YO21 1AB\n\nGuest|Biscuit\n${STAY}`],
        ['a dog hotel', `Waggy Tails Dog Hotel\n\nBreed|Beagle\n${STAY}\n\nBring his vaccination card.`],
        ['one in German', `Tierpension Sonnenhof\n\nRasse|Beagle\n${STAY}\n\nBitte den Impfpass mitbringen.`],
    ])('gives no card at %s', async (_, text) => {
        expect(await linesOf(text)).toEqual([]);
    });

    test.each([
        ['is named after one', `The Black Dog Hotel\n\n${STAY}\n\nPets are welcome if they are vaccinated.`],
        ['takes them', `Hotel Aurora\n\n${STAY}\nGuests|2 adults\nDog's name|Biscuit\nBreed|Beagle\nVaccinated|Yes`],
    ])('gives a card at a hotel that %s', async (_, text) => {
        expect(await linesOf(text)).toEqual([expect.stringMatching(/^hotel K7PQ2M 2027-04-09 2027-04-12/)]);
    });
});
