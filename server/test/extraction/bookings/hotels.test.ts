import { test } from 'vitest';
import { type Case, expectLines, tables } from './samples';

test.each<Case>([
    {
        name: 'labels beside values',
        subject: 'Thanks! Your booking is confirmed at Casa Miradouro',
        body: tables(`
                Confirmation number: 4021.558.913~PIN code: 4412

                Casa Miradouro
                Rua das Flores 18, 1200-195 Lisbon, Portugal
                Phone: +351 21 000 0000

                Your reservation|3 nights, 1 room
                Check-in|Monday 15 March 2027 (15:00 - 22:00)
                Check-out|Thursday 18 March 2027 (until 11:00)
                You booked for|2 adults, 1 child
                Room type|Double Room with Balcony
                Cancellation|Free cancellation until 13 March 2027 23:59. If you cancel later the first night is charged.`),
        lines: [
            'hotel 4021.558.913 2027-03-15T15:00 2027-03-18T11:00; address: Rua das Flores 18, 1200-195 Lisbon, Portugal; freeCancellationUntil: 2027-03-13; guests: 3; name: Casa Miradouro; room: Double Room with Balcony',
        ],
    },
    {
        name: 'check-in and check-out columns',
        subject: 'Reservation confirmed',
        body: tables(`
                Sunny loft by the canal
                Entire home hosted by Mara

                Check-in|Checkout
                Fri, Apr 9|Mon, Apr 12
                4:00 PM|10:00 AM

                Address
                Kadegracht 12, 1015 AB Amsterdam

                Guests
                2 adults

                Confirmation code
                HMXK2P9QRT`),
        lines: [
            'hotel HMXK2P9QRT 2027-04-09T16:00 2027-04-12T10:00; address: Kadegracht 12, 1015 AB Amsterdam; guests: 2',
        ],
    },
    {
        name: 'arrival and departure, with times apart',
        subject: 'Reservation Confirmation #91822710',
        body: tables(`
                Harborview Inn Boston
                200 Seaport Boulevard, Boston, MA 02210

                Arrival Date:|Tuesday, May 4, 2027
                Departure Date:|Friday, May 7, 2027
                Check-in time:|3:00 PM
                Check-out time:|12:00 PM
                Number of guests:|1
                Room:|1 King Bed, Harbor View`),
        lines: [
            'hotel 91822710 2027-05-04T15:00 2027-05-07T12:00; address: 200 Seaport Boulevard, Boston, MA 02210; guests: 1; name: Harborview Inn Boston; room: 1 King Bed, Harbor View',
        ],
    },
    {
        name: 'a range of days',
        subject: "You're all set for Denver",
        body: tables(`
                Your confirmation number is 3319204477

                The Alder Hotel Denver
                1550 Court Place, Denver, CO 80202

                Apr 20 – 23, 2027|3 nights
                Check in after 4:00 PM|Check out before 11:00 AM
                1 room, 2 adults`),
        lines: [
            'hotel 3319204477 2027-04-20T16:00 2027-04-23T11:00; address: 1550 Court Place, Denver, CO 80202; guests: 2; name: The Alder Hotel Denver',
        ],
    },
    {
        name: 'a first day and a count of nights',
        subject: 'Confirmed: Villa Aurora',
        body: `
                Dear Robin, thank you for your deposit. Your booking (ref VA-2291) is confirmed for 7 nights from Saturday 3 July 2027. The villa sleeps six.`,
        lines: ['hotel VA-2291 2027-07-03 2027-07-10; name: Villa Aurora'],
    },
    {
        name: 'directions and dinner times add no card',
        subject: 'We look forward to your stay',
        body: `
                Reservation number: 118842
                Check-in 19 March 2027 from 3pm
                Check-out 21 March 2027 by 11am
                Our restaurant serves dinner from 6.30pm. Trains from London Paddington take 90 minutes; the 10:30 arrives at 12:00.`,
        lines: ['hotel 118842 2027-03-19T15:00 2027-03-21T11:00'],
    },
    {
        name: 'German',
        from: 'Hotel Lindenhof <a@lindenhof.example>',
        subject: 'Ihre Reservierungsbestätigung',
        body: `
                Sehr geehrte Frau Vale,

                gerne bestätigen wir Ihre Reservierung wie folgt:

                Reservierungsnummer: 88213
                Anreise: 26.03.2027
                Abreise: 28.03.2027
                Zimmertyp: Doppelzimmer Komfort
                Personen: 2

                Ihr Zimmer steht Ihnen am Anreisetag ab 15.00 Uhr zur Verfügung. Frühstück gibt es von 7:00 bis 10:30 Uhr.

                Hotel Lindenhof
                Marktgasse 4
                79098 Freiburg`,
        lines: [
            'hotel 88213 2027-03-26T15:00 2027-03-28; address: Marktgasse 4, 79098 Freiburg; guests: 2; name: Hotel Lindenhof; room: Doppelzimmer Komfort',
        ],
    },
    {
        name: 'French',
        subject: 'Votre réservation',
        body: `
                Bonjour,
                Nous confirmons votre séjour à l'Hôtel des Tilleuls du 2 au 5 avril 2027, pour 2 personnes, en chambre double.
                Numéro de réservation : TL-20931`,
        lines: ['hotel TL-20931 2027-04-02 2027-04-05; guests: 2; name: Hôtel des Tilleuls'],
    },
    {
        name: 'Spanish',
        subject: 'Confirmación de su reserva en Hotel Mar Azul',
        body: tables(`
                Número de reserva|0094412876

                Hotel Mar Azul~Paseo Marítimo 22~29016 Málaga

                Fecha de entrada|Fecha de salida|Noches|Adultos
                16/04/2027|19/04/2027|3|2

                Hora de entrada: a partir de las 14:00. Hora de salida: hasta las 12:00.
                Cancelación gratuita hasta el 14/04/2027`),
        lines: [
            'hotel 0094412876 2027-04-16T14:00 2027-04-19T12:00; address: Paseo Marítimo 22, 29016 Málaga; freeCancellationUntil: 2027-04-14; guests: 2; name: Hotel Mar Azul',
        ],
    },
    {
        name: 'Polish',
        subject: 'Potwierdzenie rezerwacji nr 55812/2027',
        body: `
                Hotel Pod Lipami
                ul. Długa 14, 31-146 Kraków
                Termin pobytu: 07.05.2027 - 09.05.2027 (2 noce)
                Doba hotelowa trwa od 15:00 do 11:00.
                Liczba osób: 2`,
        lines: [
            'hotel 55812/2027 2027-05-07T15:00 2027-05-09; address: ul. Długa 14, 31-146 Kraków; guests: 2; name: Hotel Pod Lipami',
        ],
    },
])('a stay: $name', expectLines);
