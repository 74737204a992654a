import { expect, test } from 'vitest';
import type { Draft } from '../messages';
import { linesIn, tables } from './samples';

test.each<[string, Draft]>([
    [
        'a fare advert',
        {
            subject: 'Flights to Lisbon from £29',
            headers: ['List-Unsubscribe: <mailto:u@x.example>'],
            body: tables(`
                Book your flight by midnight

                LGW - LIS|15 Mar 2027|07:25|10:10|ZL 412|£29

                Use code SPRING27 with your booking`),
        },
    ],
    [
        'an advert with a booking code',
        {
            subject: 'New route: Bristol to Bergen',
            headers: ['List-Unsubscribe: <mailto:u@x.example>'],
            body: `
                Flights start 3 May 2027.
                ZL 711 Bristol (BRS) 09:15 - Bergen (BGO) 12:10
                Booking opens today. Quote booking code BERGEN for 10% off.`,
        },
    ],
    [
        'a hotel offer for a booked trip',
        {
            subject: 'Robin, need a hotel in Lisbon?',
            body: `
                Booking reference: K7PQ2M
                Hotels for your trip, 15 - 22 March
                Hotel Baixa from £80 a night
                Tagus Suites from £95 a night`,
        },
    ],
    [
        "a restaurant's news",
        {
            subject: "Mother's Day at Marrow",
            body: `
                Book your table for Sunday 14 March, lunch from 12:00. Set menu for 2 people £70. Make your reservation today.`,
        },
    ],
    [
        'a quote',
        {
            subject: 'Your quote Q-88121',
            body: `
                Reference: Q-88121
                ZL 412 15 Mar 2027 London Gatwick (LGW) 07:25 Lisbon (LIS) 10:10`,
        },
    ],
    [
        'flights to choose from',
        {
            subject: 'Flight options for your trip',
            body: `
                Hi Robin, here are the options, let me know which to book. Our ref 22918.
                Option 1: ZL 412 15MAR LGW LIS 0725 1010
                Option 2: ZL 416 15MAR LGW LIS 1305 1550`,
        },
    ],
    [
        'a held fare',
        {
            subject: 'Your price is locked for 48 hours',
            body: `
                Hold reference: QK82LP. This is not a ticket.
                ZL 412 15 Mar 2027 LGW 07:25 LIS 10:10. Pay by 3 March to confirm the booking.`,
        },
    ],
    [
        'a price alert',
        {
            subject: 'Prices for your tracked flight went down',
            body: `
                London to Lisbon, Mon 15 Mar
                07:25 – 10:10 Skylark Air LGW–LIS £49
                Prices are not guaranteed until you complete a booking. Ref: 88123A`,
        },
    ],
    [
        'an abandoned search',
        {
            subject: 'Lisbon is waiting, Robin',
            body: `
                Complete your booking before prices rise.
                Flight ZL 412, 15 March 2027, LGW 07:25 - LIS 10:10`,
        },
    ],
    [
        'a request for a review',
        {
            subject: 'How was Casa Miradouro?',
            body: `
                Booking number: 4021558913
                Check-in: 15 February 2027
                Check-out: 18 February 2027`,
        },
    ],
    [
        'a survey after a flight',
        {
            subject: 'Tell us about your flight',
            body: `
                You flew ZL 412 from London (LGW) to Lisbon (LIS) on 26 February 2027 at 07:25. Booking reference K7PQ2M.`,
        },
    ],
    [
        "a friend's plans",
        {
            subject: 'Re: Easter',
            body: `
                I was thinking of the flight ZL 412 from Gatwick to Lisbon on 15 March at 07:25, shall I do the booking? We could get a table for 4 that night at 20:00.`,
        },
    ],
    [
        "a colleague's flight",
        {
            subject: 'Visitor next week',
            body: `
                Can someone meet Sam? Their flight is confirmed: ZL 88 from Edinburgh, arriving Amsterdam 9 March at 09:40.`,
        },
    ],
    [
        'a bus',
        {
            subject: 'Your bus ticket',
            body: tables(`
                Booking number: 3081922711

                Fri 12 Mar 2027
                08:30|Berlin central bus station
                Bus N44
                12:45|Hamburg ZOB`),
        },
    ],
    [
        'a hire car',
        {
            subject: 'Your car hire is confirmed',
            body: `
                Reservation number: 99120344
                Pick-up: Lisbon Airport (LIS), 15 March 2027 10:30
                Return: Faro Airport (FAO), 22 March 2027 16:00
                Flight number: ZL 412`,
        },
    ],
    [
        'airport parking',
        {
            subject: 'Your booking at Gatwick Long Stay',
            body: `
                Booking reference: PK22019
                Arrival: 15 March 2027 05:00
                Departure: 22 March 2027 22:30
                Car park: Long Stay North. Outbound flight ZL 412, airport terminal North`,
        },
    ],
    [
        'a taxi to a flight',
        {
            subject: 'Your ride is booked',
            body: `
                Booking reference: 7712045
                15 March 2027 04:30
                From: 12 Elm Road, Brighton
                To: London Gatwick Airport (LGW)
                Flight ZL 412 departs 07:25. Your driver will text you.`,
        },
    ],
    [
        'a cinema',
        {
            subject: 'Booking confirmation',
            body: `
                Booking reference: WX4K2PL
                The Long Tide, Screen 4
                Saturday 6 March 2027 19:30 - 21:40
                2 adults, seats F7, F8. Show these tickets at the door.`,
        },
    ],
    [
        'a conference in a hotel',
        {
            subject: 'Registration confirmed: DataConf',
            body: `
                Confirmation number: 7XK22P
                12 - 14 May 2027, Harbour Hotel, Main Room
                Check-in opens 12 May at 08:00. Hotel rooms are not included.`,
        },
    ],
    [
        'a takeaway',
        {
            subject: 'Your takeaway order is confirmed',
            body: `
                Order #88120 from Saffron Kitchen restaurant. Ready for collection 1 March 2027 at 19:30. Set dinner for 2 people.`,
        },
    ],
    [
        'a cancelled order',
        {
            subject: 'Your order has been cancelled',
            body: `
                Order number: 202-5512-88
                Your order was cancelled. This is your confirmation.`,
        },
    ],
    [
        'a table that was refused',
        {
            subject: 'Your booking at Lilac Bistro',
            body: `
                Sorry, we are full at that time:
                4 people
                April 9, 2027 8:00 pm`,
        },
    ],
])('%s gives no booking', async (_, draft) => {
    expect(await linesIn(draft)).toEqual([]);
});
