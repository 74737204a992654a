import { describe, expect, test } from 'vitest';
import type { BookingFacts } from '@pfmail/common/booking-facts';
import { findingsIn } from '../messages';
import { tables } from './samples';

const OUT = 'Fri 9 April 2027|Flight ZL 412\n07:25|Dublin (DUB)\n10:10|Lisbon (LIS)';
const BACK = 'Mon 19 April 2027|Flight ZL 413\n11:00|Lisbon (LIS)\n13:45|Dublin (DUB)';
const TRAIN = 'Fri 9 April 2027|Train 9309\n07:25|Leeds\n07:55|York';
const STAY = 'Check-in|9 April 2027\nCheck-out|12 April 2027';
const TABLE = 'Table for 4 on Friday 9 April 2027 at 19:30';

type Row = [name: string, text: string, ...expected: object[]];

/** A field that is expected to be undefined must be absent. */
async function expectFields(...[, text, ...expected]: Row): Promise<void> {
    const body = tables(`Booking reference: K7PQ2M\n\n${text}`);
    const { bookings } = await findingsIn({ subject: 'Your booking is confirmed', body });
    const withAbsent = (booking: BookingFacts, index: number): object => ({
        ...Object.fromEntries(Object.keys(expected[index] ?? {}).map((field) => [field, undefined])),
        ...booking,
    });
    expect(bookings.map(withAbsent)).toMatchObject(expected);
}

describe('legs', () => {
    test.each<Row>([
        [
            'a word of six capitals is not two airports',
            'TICKET NUMBER|ISSUED 01MAR27\n\nDEPARTURE|TOKYO(HANEDA)|ZL841|02APR27|11:05\nARRIVAL|SINGAPORE||02APR27|17:25',
            { from: { code: 'HND' }, to: { name: 'SINGAPORE' } },
        ],
        [
            'across the date line, a flight lands the day before',
            'Flight ZL 888|9 Apr 2027|HKG 00:55|YVR 21:30 -1',
            { endLocal: '2027-04-08T21:30' },
        ],
        [
            'a field called "Time" is the departure',
            'Flight|ZL 412\nFrom|Dublin Airport\nTo|Lisbon Airport\nDate|9 April 2027\nTime|13:45',
            { startLocal: '2027-04-09T13:45' },
        ],
        [
            'a label after a time tells what it is',
            'Flight ZL 412|DUB - LIS|9 April 2027|Departs 07:25\n\n05:25 Bag drop opens\n06:45 Bag drop closes',
            { startLocal: '2027-04-09T07:25', endLocal: undefined },
        ],
        [
            'a delay restates the departure in one paragraph',
            'Your flight ZL412 from Dublin (DUB) to Lisbon (LIS) on 1 March 2027, scheduled to depart at 14:25, is delayed. The new departure time is 16:40.',
            { startLocal: '2027-03-01T16:40' },
        ],
        [
            'a narrow column wraps its date',
            'Fri, Apr~09|Flight ZL 412|DUB 07:25|LIS 10:10',
            { startLocal: '2027-04-09T07:25' },
        ],
        [
            "a terminal under the arrival is the arrival's",
            'Flight|Leaves|Gets in\nZL 412|9 Apr 2027 07:25~Dublin (DUB)|10:10~Lisbon (LIS)~Terminal 2',
            { to: { terminal: '2' } },
        ],
        [
            "seats above both legs are not the first one's",
            `Traveller|Seats\nREED/ANNMRS|32A/28F\n\n${OUT}\n\n${BACK}`,
            { seats: undefined, names: ['ANN REED'] },
            { seats: undefined },
        ],
        [
            "a footnote's operator is not the last leg's",
            `${OUT}\n\n${BACK}\n\nSome are operated by Wren Regional`,
            { operator: undefined },
            { operator: undefined },
        ],
        [
            'minutes are no platform',
            `${TRAIN}\nBe on the platform 20 minutes early`,
            { from: expect.not.objectContaining({ platform: '20' }) },
        ],
        ['days are no seat', `${TRAIN}\nWe will send you your seats 4 days before you go`, { seats: undefined }],
        [
            'a coach and a seat make it a train, even between airport codes',
            '9 April 2027\nMIA|MCO\nMiami|Orlando\n2:45 PM|6:15 PM\nCoach 3, Seat 7A',
            { kind: 'train', coach: '3' },
        ],
        [
            'a number goes to the leg that it stands by',
            'Train, 9 April 2027\nDeparts 08:40|Leeds\nArrives 09:10|York\n\nChange trains\nWalk over the bridge\n\nRE 17615\nDeparts 09:36|York\nArrives 10:25|Scarborough',
            { number: undefined },
            { number: 'RE 17615' },
        ],
    ])('%s', expectFields);
});

describe('hotels and restaurants', () => {
    test.each<Row>([
        [
            'stars are no part of a name',
            `Hotel Aurora ★★★\n4 Quay Street, Whitby YO21 1AB\n\n${STAY}`,
            { name: 'Hotel Aurora' },
        ],
        [
            'a room from one day to another is a stay',
            'Room|Deluxe\nFrom|2027-04-09\nTo|2027-04-12',
            { endLocal: '2027-04-12' },
        ],
        [
            "a car's time is no time to check in",
            `Hotel Aurora\n${STAY}\n\nPick up:|9 April 2027 14:00`,
            { startLocal: '2027-04-09' },
        ],
        [
            'a reservation for a number is a table',
            'Your reservation for 4 at Lilac is on April 9 at 7:00 PM.',
            { partySize: 4 },
        ],
        ['children are guests', `Hotel Aurora\n${STAY}\nAdults: 2\nChildren: 1`, { guests: 3 }],
        [
            "the address under a guest's name is not the hotel's",
            `Hotel Aurora\nMs Ann Reed\n12 High Street\nLeeds LS1 4AB\n\n${STAY}`,
            { address: undefined },
        ],
        [
            'an afternoon is no time to check out',
            'Hotel Aurora\nCheck-in\n9 April 2027\n3:00 PM Checkout\n12 April 2027',
            { endLocal: '2027-04-12' },
        ],
        [
            'an offer of hotels leaves a table alone',
            `${TABLE}\n\nNeed a hotel?\n9 - 12 April 2027\n3 nights`,
            { kind: 'restaurant' },
        ],
        ["a table's number is no name", `${TABLE}\nTable: T12`, { name: undefined }],
        [
            'an address ends at its town',
            `${TABLE}\n\nGasthaus Linde · Lindenweg 30 · 79098 Freiburg · Montag Ruhetag`,
            { name: 'Gasthaus Linde', address: 'Lindenweg 30, 79098 Freiburg' },
        ],
        [
            'a party at a mealtime, with nothing else booked, is a table',
            '6 people\nApril 9, 2027 1:00 pm',
            { kind: 'restaurant' },
        ],
        ['a party for something else is not', 'Intro to bouldering\nApril 9, 2027 7:00 pm\n3 adults'],
    ])('%s', expectFields);
});

describe("a value that is not the booking's", () => {
    const DUBLIN = { from: expect.not.objectContaining({ terminal: expect.anything() }) };

    test.each<Row>([
        ['a terminal in small print', `${OUT}\n\nOur lounge is in Terminal 2.`, DUBLIN],
        ['a seat on offer', `${OUT}\n\nUpgrade to seat 1A for £30.`, { seats: undefined }],
        ['but not a seat in a sentence to the reader', `${OUT}\n\nYou are in seat 4C.`, { seats: ['4C'] }],
        [
            'an old gate and seat',
            `${OUT}\nPrevious gate: B12\nNew gate: C4\nOld seat: 12A\nNew seat: 14C`,
            { from: { gate: 'C4' }, seats: ['14C'] },
        ],
        ['the gate that was left', `Your gate has changed from Gate B12 to Gate C4.\n${OUT}`, { from: { gate: 'C4' } }],
        ["the buffet's coach", `${TRAIN}\n\nThe buffet is in coach F.`, { coach: undefined }],
        ['one of two coaches', `${TRAIN}\nCoach B|Seat 12\nCoach D|Seat 40`, { coach: undefined }],
        ['a number of seats', `${TRAIN}\nSeats: 2`, { seats: undefined }],
        ['the first of a range of seats', `${TRAIN}\nCoach 7, seats 41-44`, { coach: '7', seats: undefined }],
        ['half a seat', `${TRAIN}\nCar 7 Seat 12-D, 12-E`, { seats: ['12D', '12E'] }],
        ['a rail card as the operator', `${TRAIN}\nSenior Rail Card`, { operator: undefined }],
        [
            'a reference as the flight number',
            'Your flight from Dublin (DUB) to Lisbon (LIS) on 9 April 2027 departs at 07:25. Your reference is OL7734.',
            { number: undefined },
        ],
        [
            "the next leg's terminal",
            'Flight ZL 412|9 April 2027\nDepart:|Dublin (DUB), Terminal 2\n07:25\nArrive:|Lisbon (LIS), Terminal 1\n10:10\n' +
                'Flight ZL 413|19 April 2027\nDepart:|Lisbon (LIS), Terminal 1\n11:00\nArrive:|Dublin (DUB), Terminal 2\n13:45',
            { from: { terminal: '2' }, to: { terminal: '1' } },
            { from: { terminal: '1' }, to: { terminal: '2' } },
        ],
        [
            'people who do not travel',
            `${OUT}\n\nPassenger|Mr Tom Reed\nEmergency contact|Mrs Ann Reed\n\nPayment\nName|Acme Widgets`,
            { names: ['Tom Reed'] },
        ],
        ['given names alone', `${OUT}\nPassenger|Reed, Tom James`, { names: undefined }],
        ["a room's capacity", `Hotel Aurora\nSleeps up to 6 guests\n${STAY}\nGuests|2 adults`, { guests: 2 }],
        ['a child counted twice', `Hotel Aurora\n${STAY}\n3 guests (2 adults, 1 child)`, { guests: 3 }],
        ["one room's guests", `Hotel Aurora\n${STAY}\nRoom 1|2 adults\nRoom 2|2 adults`, { guests: undefined }],
        ['a rule for large parties', `Parties of 8 people or more pay a deposit.\n${TABLE}`, { partySize: 4 }],
        ['a rate as the room', `Hotel Aurora\n${STAY}\nRoom|Non-refundable`, { room: undefined }],
        ['a room as the hotel', `${STAY}\nAccommodation: Garden Twin`, { name: undefined }],
        ['a heading as the hotel', `${STAY}\nHotel Policies`, { name: undefined }],
        ['a suggested hotel', `${STAY}\n\nYou might also like\nHotel Aurora`, { name: undefined }],
        ['a link in the menu', `Stay|Dine|Gift vouchers\n\n${TABLE}`, { name: undefined }],
        [
            'a late arrival',
            `Hotel Aurora\n${STAY}\nIf you check in after 18:00, ring the bell.`,
            { startLocal: '2027-04-09' },
        ],
        [
            "the guest's address",
            `Sea View Hotel\n${STAY}\n\nGuest details\nName|Tom Reed\nPhone|0123 456\nAddress|12 Elm Road, Leeds LS1 4AB`,
            { name: 'Sea View Hotel', address: undefined },
        ],
        [
            "the car park's address",
            `${TABLE}\nSee you then.\nParking is at 19 Dock Road, Bristol BS1 6XX`,
            { address: undefined },
        ],
        [
            'the days of a set menu as a stay',
            `${TABLE}\nFrom April 8 to 10 we serve a set menu.\nSave on a hotel night.`,
            { kind: 'restaurant' },
        ],
        [
            "a car's stay",
            `Product|Long Stay North\n${STAY}\nVehicle|Blue estate\n\nA\nB\nC\nD\nAdd a room the night before.`,
        ],
        ['a return flight on offer', `${OUT}\n\nNeed a return flight?\n${BACK}\n€49`, { number: 'ZL 412' }],
        ['a replacement bus', `${TRAIN}\n08:10|York|Rail replacement bus\n09:30|Scarborough`, { number: '9309' }],
        [
            "a car's reference",
            `${OUT}\n\nCar\nConfirmation number: H8812C\n\n${BACK}`,
            { reference: 'K7PQ2M' },
            { reference: 'K7PQ2M' },
        ],
        [
            'a platform as a seat',
            'Fri 9 April 2027|Train 9309\n07:25|Leeds|Pl. 3\n07:55|York|Pl. 1',
            { seats: undefined },
        ],
        [
            'a rating in an address',
            `Hotel Aurora\n8.7 Very good · 4 Quay Street, Whitby YO21 1AB\n${STAY}`,
            { address: '4 Quay Street, Whitby YO21 1AB' },
        ],
        [
            'a deadline as the arrival',
            'Hotel Aurora\n9 - 12 April 2027, 3 nights\nYour deposit is refundable until three days before arrival (6 April 2027).',
            { startLocal: '2027-04-09' },
        ],
        [
            'a night boat as a stay',
            'Check-in|9 April 2027 14:00\nDeparture|9 April 2027 15:00\nInside cabin, 2 adults, 1 night',
        ],
        [
            'a treatment with lunch',
            'Spa massage with lunch\n9 April 2027 at 13:30\n2 guests\nLunch is in our restaurant.',
        ],
        [
            'an early check-in on offer',
            `Hotel Aurora\n${STAY}\nCheck in from 11:00 for £20.`,
            { startLocal: '2027-04-09' },
        ],
        ["a party's day as a stay's", 'Your room is booked for 2 nights.\nOur summer party is on 12 June 2027.'],
        ['a dinner on offer', 'Table for 4, this Friday\nJazz dinner on 17 April 2027 at 20:00, £60 a head.'],
        [
            'a new route',
            `${OUT}\nFrom 1 May 2027 you can take our new flight ZL 900, which departs Dublin (DUB) at 09:00 and arrives in Rome (FCO) at 13:00.`,
            { number: 'ZL 412' },
        ],
        ['a table whose status is pending', `${TABLE}\nStatus|Pending`],
    ])('%s', expectFields);
});

test.each([
    ['an old one', 'Previous booking reference: A1B2C3'],
    ['a discount code', 'Use booking code SPRING for 10% off your next trip.'],
])('the reference is not %s', async (_, line) => {
    const body = tables(`${line}\nReference: K7PQ2M\n\n${OUT}`);
    const { bookings } = await findingsIn({ subject: 'Your booking is confirmed', body });
    expect(bookings).toMatchObject([{ reference: 'K7PQ2M' }]);
});

test("a train from an airport's station is no flight", async () => {
    const body = tables('Booking reference: K7PQ2M\n\n9 April 2027\ndep 11:45|Zürich Flughafen\narr 12:58|Bern');
    const { bookings } = await findingsIn({ subject: 'Your rail ticket: Zürich Flughafen - Bern', body });
    expect(bookings).toMatchObject([{ kind: 'train' }]);
});

test.each(['Statut : ANNULÉE', 'Reservation cancellation'])('"%s" ends a stay', async (line) => {
    const body = tables(`${line}\nBooking number: 88120\nHotel Aurora\n${STAY}`);
    expect(await findingsIn({ subject: 'Your booking', body })).toMatchObject({
        bookings: [],
        updates: [{ status: 'cancelled', reference: '88120' }],
    });
});

test('a change with two stays, and neither marked as old, gives no card', async () => {
    const body =
        'Booking number: 88120\n\nYour stay of 9 - 12 April 2027 has moved.\n\nStay: 16 - 19 April 2027, 3 nights';
    const { bookings } = await findingsIn({ subject: 'Your booking has been modified', body });
    expect(bookings).toEqual([]);
});
