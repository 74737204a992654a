import { test } from 'vitest';
import { type Case, expectLines, tables } from './samples';

test.each<Case>([
    {
        name: 'a row for each leg',
        from: 'Skylark Air <a@skylark.example>',
        subject: 'Your Skylark Air booking',
        body: tables(`
                Booking reference: K7PQ2M

                Date|Flight|From|To|Departs|Arrives|Seat
                Mon 15 Mar 2027|ZL 412|London Gatwick (LGW)|Lisbon (LIS)|07:25|10:10|14A
                Mon 22 Mar 2027|ZL 417|Lisbon (LIS)|London Gatwick (LGW)|18:40|21:20|15C

                Passengers
                Ms Robin Vale
                Mr Sam Vale`),
        lines: [
            'flight K7PQ2M 2027-03-15T07:25 2027-03-15T10:10; from: LGW; names: Robin Vale,Sam Vale; number: ZL 412; operator: Skylark Air; seats: 14A; to: LIS',
            'flight K7PQ2M 2027-03-22T18:40 2027-03-22T21:20; from: LIS; names: Robin Vale,Sam Vale; number: ZL 417; operator: Skylark Air; seats: 15C; to: LGW',
        ],
    },
    {
        name: 'outward and return side by side',
        subject: 'Booking confirmation HT4W9Z',
        body: tables(`
                Your reservation code is HT4W9Z

                Outbound|Return
                Flight ZL 881|Flight ZL 882
                Dublin to Faro|Faro to Dublin
                Sat 10 Apr 2027|Sat 17 Apr 2027
                Departs 06:15|Departs 10:05
                Arrives 09:20|Arrives 13:00`),
        lines: [
            'flight HT4W9Z 2027-04-10T06:15 2027-04-10T09:20; from: DUB; number: ZL 881; to: FAO',
            'flight HT4W9Z 2027-04-17T10:05 2027-04-17T13:00; from: FAO; number: ZL 882; to: DUB',
        ],
    },
    {
        name: 'codes over cities over times',
        subject: 'Your trip confirmation (JFK - LAX)',
        body: tables(`
                Record locator: QWHZLP

                Thursday, April 8, 2027

                JFK~New York Kennedy~6:00 AM|→|LAX~Los Angeles~9:21 AM
                Bluejay Airlines 171|Seats: 22A, 22B

                Tuesday, April 13, 2027

                LAX~Los Angeles~10:45 PM|→|JFK~New York Kennedy~7:10 AM
                Bluejay Airlines 10|Seats: 30C, 30D

                Need help? Call 24 hours a day.`),
        lines: [
            'flight QWHZLP 2027-04-08T06:00 2027-04-08T09:21; from: JFK city New York; number: 171; operator: Bluejay Airlines; seats: 22A,22B; to: LAX',
            'flight QWHZLP 2027-04-13T22:45 2027-04-14T07:10; from: LAX; number: 10; operator: Bluejay Airlines; seats: 30C,30D; to: JFK city New York',
        ],
    },
    {
        name: "a reservation system's lines",
        subject: 'ITINERARY VALE/ROBIN',
        body: `
                RECORD LOCATOR: 5XK2LM
                 1.VALE/ROBIN MS
                 2  ZL 117 Y 15MAR 1 LHRJFK HK1  0825 1105
                 3  ZL 112 Y 20MAR 6 JFKLHR HK1  1830 0630+1`,
        lines: [
            'flight 5XK2LM 2027-03-15T08:25 2027-03-15T11:05; from: LHR; number: ZL 117; to: JFK city New York',
            'flight 5XK2LM 2027-03-20T18:30 2027-03-21T06:30; from: JFK city New York; number: ZL 112; to: LHR',
        ],
    },
    {
        name: 'columns of plain text',
        subject: 'Your itinerary',
        body: `
                BOOKING REF: 6PLM2K
                SERVICE               FROM                TO                  DEPART  ARRIVE
                --------------        ------------------- ------------------- ------  ------
                SKYLARK AIR - ZL 961
                MON 12APR             GENEVA CH           MADRID ES           0700    0905
                                      GENEVA INTL         BARAJAS
                NON STOP              TERMINAL 1          TERMINAL 4          DURATION 2:05

                SKYLARK AIR - ZL 968
                WED 14APR             MADRID ES           GENEVA CH           1945    2145
                                      BARAJAS             GENEVA INTL
                NON STOP              TERMINAL 4          TERMINAL 1          DURATION 2:00`,
        lines: [
            'flight 6PLM2K 2027-04-12T07:00 2027-04-12T09:05; from: GENEVA CH terminal 1; number: ZL 961; operator: SKYLARK AIR; to: MAD terminal 4',
            'flight 6PLM2K 2027-04-14T19:45 2027-04-14T21:45; from: MAD terminal 4; number: ZL 968; operator: SKYLARK AIR; to: GENEVA CH terminal 1',
        ],
    },
    {
        name: 'a sentence wrapped over lines',
        subject: 'E-ticket',
        body: `
                Thank you for booking with us. Your confirmation code is ZXCV12.
                Your flight, ZL 77, leaves Boston (BOS) on Friday, April 9, 2027 at
                6:45 PM and arrives in Reykjavik (KEF) on Saturday, April 10, 2027 at
                4:05 AM. Your return flight, ZL 76, leaves Reykjavik (KEF) on Friday,
                April 16, 2027 at 5:00 PM and arrives in Boston (BOS) at 6:40 PM.`,
        lines: [
            'flight ZXCV12 2027-04-09T18:45 2027-04-10T04:05; from: BOS city Boston; number: ZL 77; to: KEF city Reykjavik',
            'flight ZXCV12 2027-04-16T17:00 2027-04-16T18:40; from: KEF city Reykjavik; number: ZL 76; to: BOS city Boston',
        ],
    },
    {
        name: 'days after their times, with +1',
        subject: 'Your e-ticket',
        body: tables(`
                Booking reference|PL92KD

                Riga (RIX) → Oslo (OSL)
                07:45 – 08:40
                Mon, 5 Apr 2027
                ZT151

                Oslo (OSL) → Riga (RIX)
                21:15 – 00:05+1
                Fri, 9 Apr 2027
                ZT160`),
        lines: [
            'flight PL92KD 2027-04-05T07:45 2027-04-05T08:40; from: RIX; number: ZT 151; to: OSL',
            'flight PL92KD 2027-04-09T21:15 2027-04-10T00:05; from: OSL; number: ZT 160; to: RIX',
        ],
    },
    {
        name: 'a summary above the legs, and a layover',
        subject: 'Booking 310 552 871: confirmed',
        body: tables(`
                BOOKING NUMBER
                310 552 871

                Vienna → Porto
                Sat 8 May 2027|06:10 – 13:25|1 stop

                Details
                Sat 8 May 2027
                06:10|Vienna VIE~Vienna International
                2h 20m|Skylark Air · ZL 7350
                08:30|Barcelona BCN~El Prat
                3h 55m layover
                12:25|Barcelona BCN~El Prat
                2h|Bluejay · ZV 8476
                13:25|Porto OPO~Francisco Sá Carneiro

                Baggage
                Vienna → Porto|Sat 8 May 2027|1 x cabin bag`),
        lines: [
            'flight 310 552 871 2027-05-08T06:10 2027-05-08T08:30; from: VIE; number: ZL 7350; operator: Skylark Air; to: BCN',
            'flight 310 552 871 2027-05-08T12:25 2027-05-08T13:25; from: BCN; number: ZV 8476; to: OPO',
        ],
    },
    {
        name: 'a connection after midnight has the next day',
        subject: 'Your itinerary',
        body: tables(`
                PNR: H2LM8Q

                Saturday 20 March
                ZE 30|LHR 16:50|DXB 03:40+1
                Connection time 5h 50m
                ZE 384|DXB 09:30|BKK 18:40`),
        lines: [
            'flight H2LM8Q 2027-03-20T16:50 2027-03-21T03:40; from: LHR; number: ZE 30; to: DXB',
            'flight H2LM8Q 2027-03-21T09:30 2027-03-21T18:40; from: DXB; number: ZE 384; to: BKK',
        ],
    },
    {
        name: 'across the date line',
        subject: 'Confirmation: itinerary',
        body: tables(`
                Booking reference: 5QW8EN

                ZS 321|Depart~London (LHR)~22:05~Sat 20 Mar 2027|Arrive~Singapore (SIN)~19:10~Sun 21 Mar 2027
                ZS 231|Depart~Singapore (SIN)~00:45~Mon 22 Mar 2027|Arrive~Sydney (SYD)~11:50~Mon 22 Mar 2027
                ZS 12|Depart~Sydney (SYD)~10:15~Fri 9 Apr 2027|Arrive~Los Angeles (LAX)~06:55~Fri 9 Apr 2027`),
        lines: [
            'flight 5QW8EN 2027-03-20T22:05 2027-03-21T19:10; from: LHR; number: ZS 321; to: SIN',
            'flight 5QW8EN 2027-03-22T00:45 2027-03-22T11:50; from: SIN; number: ZS 231; to: SYD',
            'flight 5QW8EN 2027-04-09T10:15 2027-04-09T06:55; from: SYD; number: ZS 12; to: LAX',
        ],
    },
    {
        name: 'airports by name, with terminals',
        subject: 'Your e-ticket receipt J9DLEB',
        body: tables(`
                Booking reference: J9DLEB

                Your Itinerary

                ZB0779: Albion Airways | Euro Traveller | Confirmed

                23 Dec 2027~13:50~Arlanda (Stockholm)~Terminal 2|23 Dec 2027~15:40~Heathrow (London)~Terminal 5

                ZB0247: Albion Airways | World Traveller | Confirmed

                23 Dec 2027~21:25~Heathrow (London)~Terminal 5|24 Dec 2027~06:10~Guarulhos Intl (Sao Paulo)~Terminal 3

                Passenger|MS ROBIN VALE`),
        lines: [
            'flight J9DLEB 2027-12-23T13:50 2027-12-23T15:40; from: ARN terminal 2; names: ROBIN VALE; number: ZB 779; to: LHR terminal 5',
            'flight J9DLEB 2027-12-23T21:25 2027-12-24T06:10; from: LHR terminal 5; names: ROBIN VALE; number: ZB 247; to: GRU terminal 3',
        ],
    },
    {
        name: 'cells of unequal height',
        subject: 'Booking confirmed',
        body: tables(`
                Reservation code: 9KLQ2W

                Lisbon Humberto Delgado~Airport (LIS)~13 Apr 2027~19:40|Funchal (FNC)~13 Apr 2027~21:25|ZP 1693

                Funchal (FNC)~20 Apr 2027~06:00|Lisbon Humberto Delgado~Airport (LIS)~20 Apr 2027~07:40|ZP 1680`),
        lines: [
            'flight 9KLQ2W 2027-04-13T19:40 2027-04-13T21:25; from: LIS; number: ZP 1693; to: FNC city Funchal',
            'flight 9KLQ2W 2027-04-20T06:00 2027-04-20T07:40; from: FNC city Funchal; number: ZP 1680; to: LIS',
        ],
    },
    {
        name: 'lengths of time written like times',
        subject: 'Your trip is booked',
        body: `
                Booking number
                88201445
                Departure
                Fri 9 Apr 2027
                06:30
                STN
                London
                02:25
                Direct
                09:55
                CIA
                Rome
                Skylark Air ZL 3002
                Return
                Mon 12 Apr 2027
                21:40
                CIA
                Rome
                02:40
                Direct
                23:20
                STN
                London
                Skylark Air ZL 3015`,
        lines: [
            'flight 88201445 2027-04-09T06:30 2027-04-09T09:55; from: STN; number: ZL 3002; operator: Skylark Air; to: CIA',
            'flight 88201445 2027-04-12T21:40 2027-04-12T23:20; from: CIA; number: ZL 3015; operator: Skylark Air; to: STN',
        ],
    },
    {
        name: 'a day on three lines',
        subject: 'Your booking',
        body: tables(`
                Booking reference|D5HK2P

                15~Apr~2027|ZL 90|Dublin~09:10|Boston~11:25
                29~Apr~2027|ZL 91|Boston~17:50|Dublin~04:40`),
        lines: [
            'flight D5HK2P 2027-04-15T09:10 2027-04-15T11:25; from: DUB; number: ZL 90; to: Boston',
            'flight D5HK2P 2027-04-29T17:50 2027-04-30T04:40; from: Boston; number: ZL 91; to: DUB',
        ],
    },
    {
        name: 'two boarding passes are one booking',
        subject: 'Your boarding passes',
        body: tables(`
                Robin Vale|Booking ref|J7HQ2W
                Flight|Date|Gate closes|Departs
                ZL 88|02 Mar 2027|06:40|07:10
                EDI Edinburgh|→|AMS Amsterdam
                Seat 4A

                Sam Vale|Booking ref|J7HQ2W
                Flight|Date|Gate closes|Departs
                ZL 88|02 Mar 2027|06:40|07:10
                EDI Edinburgh|→|AMS Amsterdam
                Seat 4B`),
        lines: ['flight J7HQ2W 2027-03-02T07:10 -; from: EDI; number: ZL 88; seats: 4A,4B; to: AMS'],
    },
    {
        name: 'a boarding time is no departure',
        subject: 'Boarding pass',
        body: tables(`
                PNR|T8W2QX
                Flight|ZC 2020
                Date|02 Mar 2027
                From|Izmir (ADB)
                To|Ankara (ESB)
                Boarding time|08:15
                Seat|21F`),
        lines: ['flight T8W2QX 2027-03-02 -; from: ADB; number: ZC 2020; seats: 21F; to: ESB'],
    },
    {
        name: 'a reference for each airline',
        subject: 'Booking 55120931: e-ticket',
        body: `
                Booking number 55120931

                Prague PRG -> Milan BGY
                Sun, 4 Apr 2027   10:15   Prague, Czechia   Vaclav Havel Airport
                Sun, 4 Apr 2027   11:45   Milan, Italy      Orio al Serio
                Carrier: Skylark Air    Flight no: ZL 3529
                Carrier reservation number (PNR): AB12CD

                Milan BGY -> Palermo PMO
                Sun, 4 Apr 2027   15:30   Milan, Italy      Orio al Serio
                Sun, 4 Apr 2027   17:10   Palermo, Italy    Falcone Borsellino
                Carrier: Aria Sud    Flight no: ZI 812
                Carrier reservation number (PNR): XY98ZW`,
        lines: [
            'flight AB12CD 2027-04-04T10:15 2027-04-04T11:45; from: PRG; number: ZL 3529; operator: Skylark Air; to: BGY city Milan',
            'flight XY98ZW 2027-04-04T15:30 2027-04-04T17:10; from: BGY city Milan; number: ZI 812; operator: Aria Sud; to: PMO',
        ],
    },
    {
        name: 'German',
        subject: 'Ihre Reisebestätigung',
        body: `
                Sehr geehrte Frau Vale,

                Buchungscode: LP0Q8W

                Hinflug am Montag, 12.04.2027
                ZH 190 von Frankfurt (FRA) um 14:45 Uhr nach Berlin (BER), Ankunft 15:55 Uhr

                Rückflug am Mittwoch, 14.04.2027
                ZH 199 von Berlin (BER) um 18:45 Uhr nach Frankfurt (FRA), Ankunft 19:55 Uhr

                Bitte finden Sie sich spätestens 30 Minuten vor Abflug am Gate ein.`,
        lines: [
            'flight LP0Q8W 2027-04-12T14:45 2027-04-12T15:55; from: FRA; number: ZH 190; to: BER',
            'flight LP0Q8W 2027-04-14T18:45 2027-04-14T19:55; from: BER; number: ZH 199; to: FRA',
        ],
    },
    {
        name: 'French',
        subject: 'Votre billet électronique',
        body: `
                Réf. de réservation : 3WPL8Q
                De : NICE COTE D'AZUR    Vol : ZF 6203    Date : 12AVR    Départ : 07:15
                À : PARIS ORLY    Arrivée : 08:40    Fin d'enregistrement : 06:45
                De : PARIS ORLY    Vol : ZF 6238    Date : 14AVR    Départ : 19:00
                À : NICE COTE D'AZUR    Arrivée : 20:25    Fin d'enregistrement : 18:30`,
        lines: [
            'flight 3WPL8Q 2027-04-12T07:15 2027-04-12T08:40; from: NCE; number: ZF 6203; to: ORY',
            'flight 3WPL8Q 2027-04-14T19:00 2027-04-14T20:25; from: ORY; number: ZF 6238; to: NCE',
        ],
    },
    {
        name: 'Spanish',
        subject: 'Confirmación de reserva',
        body: tables(`
                Código de reserva|HJ5TR2

                IDA
                viernes, 9 de abril de 2027
                Barcelona (T1)|Sevilla
                BCN|SVQ
                07:05h|08:50h
                ZV2210

                VUELTA
                domingo, 11 de abril de 2027
                Sevilla|Barcelona (T1)
                SVQ|BCN
                21:30h|23:10h
                ZV2227

                Fecha de compra: 01/03/2027 09:12`),
        lines: [
            'flight HJ5TR2 2027-04-09T07:05 2027-04-09T08:50; from: BCN terminal 1; number: ZV 2210; to: SVQ',
            'flight HJ5TR2 2027-04-11T21:30 2027-04-11T23:10; from: SVQ; number: ZV 2227; to: BCN terminal 1',
        ],
    },
    {
        name: 'Italian',
        subject: 'Ricevuta del tuo biglietto',
        body: `
                Codice di prenotazione: MB3K9P

                Volo ZI 1610 operato da Aria Sud
                Da: Bari (BRI)
                A: Roma Fiumicino (FCO)
                Partenza: gio 15 apr 2027, 06:30
                Arrivo: gio 15 apr 2027, 07:35
                Termine accettazione: 05:50`,
        lines: [
            'flight MB3K9P 2027-04-15T06:30 2027-04-15T07:35; from: BRI; number: ZI 1610; operator: Aria Sud; to: FCO city Roma',
        ],
    },
    {
        name: 'Portuguese',
        subject: 'Reserva confirmada',
        body: `
                Localizador: RMVQTA

                Ida: 12/04/2027 - Voo ZG 1432 - Congonhas (CGH) 07:00 - Santos Dumont (SDU) 08:05
                Volta: 14/04/2027 - Voo ZG 1051 - Santos Dumont (SDU) 19:30 - Congonhas (CGH) 20:35`,
        lines: [
            'flight RMVQTA 2027-04-12T07:00 2027-04-12T08:05; from: CGH; number: ZG 1432; to: SDU',
            'flight RMVQTA 2027-04-14T19:30 2027-04-14T20:35; from: SDU; number: ZG 1051; to: CGH',
        ],
    },
    {
        name: 'Polish',
        subject: 'Potwierdzenie rezerwacji',
        body: tables(`
                Numer rezerwacji: SD8F2K

                Wylot|Przylot|Rejs
                Warszawa (WAW)~12 kwietnia 2027, 07:20|Gdańsk (GDN)~12 kwietnia 2027, 08:15|ZO3827`),
        lines: ['flight SD8F2K 2027-04-12T07:20 2027-04-12T08:15; from: WAW; number: ZO 3827; to: GDN'],
    },
    {
        name: 'a train, then a flight',
        subject: 'Ihre Buchung',
        body: tables(`
                Buchungscode: MN4B7V

                Mo. 12. April 2027: Köln – Frankfurt
                08:55 Uhr|Köln Hbf (QKL)
                09:50 Uhr|Frankfurt Flughafen Fernbahnhof
                Zug ICE 15

                Mo. 12. April 2027: Frankfurt – Boston
                12:50 Uhr|Frankfurt (FRA)
                15:05 Uhr|Boston (BOS)
                Flug ZH 422`),
        lines: [
            'train MN4B7V 2027-04-12T08:55 2027-04-12T09:50; from: Köln Hbf (QKL); number: ICE 15; to: Frankfurt Flughafen Fernbahnhof',
            'flight MN4B7V 2027-04-12T12:50 2027-04-12T15:05; from: FRA; number: ZH 422; to: BOS city Boston',
        ],
    },
    {
        name: 'a flight and a hotel',
        subject: 'Your trip to Rome',
        body: tables(`
                Itinerary number: 7281993012

                Flight
                Airline confirmation: LM4Q8Z
                Thu, Apr 15
                7:10am London (LGW) - 10:45am Rome (FCO)
                Skylark Air ZL 540

                Hotel
                Albergo Fontana
                Via del Corso 12, 00186 Rome
                Check-in: Thu, Apr 15
                Check-out: Sun, Apr 18`),
        lines: [
            'flight LM4Q8Z 2027-04-15T07:10 2027-04-15T10:45; from: LGW; number: ZL 540; operator: Skylark Air; to: FCO city Rome',
            'hotel 7281993012 2027-04-15 2027-04-18; address: Via del Corso 12, 00186 Rome; name: Albergo Fontana',
        ],
    },
])('a flight: $name', expectLines);
