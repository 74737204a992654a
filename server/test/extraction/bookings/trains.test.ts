import { test } from 'vitest';
import { type Case, expectLines, tables } from './samples';

test.each<Case>([
    {
        name: 'a change and a return, with no numbers',
        subject: 'Your booking confirmation',
        body: tables(`
                Booking reference: 8KT4RW2X

                Outward: Friday 12 March 2027
                08:30|London Kings Cross
                Northline Trains|Coach C, Seat 42
                10:22|York
                10:41|York
                Dales Rail
                11:32|Scarborough

                Return: Sunday 14 March 2027
                16:05|Scarborough
                Dales Rail
                19:10|London Kings Cross

                Customer service is open 08:00 - 20:00`),
        lines: [
            'train 8KT4RW2X 2027-03-12T08:30 2027-03-12T10:22; coach: C; from: London Kings Cross; operator: Northline Trains; seats: 42; to: York',
            'train 8KT4RW2X 2027-03-12T10:41 2027-03-12T11:32; from: York; operator: Dales Rail; to: Scarborough',
            'train 8KT4RW2X 2027-03-14T16:05 2027-03-14T19:10; from: Scarborough; operator: Dales Rail; to: London Kings Cross',
        ],
    },
    {
        name: 'arrival and departure columns',
        subject: 'Electronic ticket',
        body: `
                Electronic ticket # 5544332211

                Route there
                Date        Station/Transfer    Arrival  Departure  Platf.  Connection            Coach/Seats
                Sat 13/03/27 Prague, Main st.            09:21              Prague → Vienna (RJ, RJ 1033)  4/21
                            Brno, Main st.      11:48    12:02      2       Brno → Bratislava (RJ, RJ 1045)  2/17
                            Bratislava, Main st. 13:35

                Price: 15 EUR`,
        lines: [
            'train 5544332211 2027-03-13T09:21 2027-03-13T11:48; from: Prague, Main st.; number: RJ 1033; to: Brno, Main st.',
            'train 5544332211 2027-03-13T12:02 2027-03-13T13:35; from: Brno; number: RJ 1045; to: Bratislava, Main st.',
        ],
    },
    {
        name: 'no arrival times',
        subject: 'eTicket and Receipt for Your 04/06/2027 Trip',
        body: `
                Reservation Number - 4F21C9
                Purchased: 03/01/2027 9:02 AM

                TRAIN 171: New York, NY - Penn Station to Washington, DC - Union Station
                Depart 8:10 AM, Tuesday, April 6, 2027
                1 ADULT RAIL FARE   $56.00

                TRAIN 148: Washington, DC - Union Station to New York, NY - Penn Station
                Depart 4:02 PM, Thursday, April 8, 2027`,
        lines: [
            'train 4F21C9 2027-04-06T08:10 -; from: New York, NY - Penn Station; number: 171; to: Washington, DC - Union Station',
            'train 4F21C9 2027-04-08T16:02 -; from: Washington, DC - Union Station; number: 148; to: New York, NY - Penn Station',
        ],
    },
    {
        name: 'out and back in one day',
        subject: 'Your train tickets',
        body: tables(`
                Booking reference: 5LKQ29TX
                Saturday 13 March 2027

                Outward|09:05|Leeds|09:31|York
                Return|18:12|York|18:38|Leeds`),
        lines: [
            'train 5LKQ29TX 2027-03-13T09:05 2027-03-13T09:31; from: Leeds; to: York',
            'train 5LKQ29TX 2027-03-13T18:12 2027-03-13T18:38; from: York; to: Leeds',
        ],
    },
    {
        name: 'overnight',
        subject: 'Your sleeper booking',
        body: `
                Booking reference: CS2291044
                Train: Highland Sleeper
                From: London Euston
                To: Inverness
                Departure: Thu 25 Mar 2027 21:15
                Arrival: Fri 26 Mar 2027 08:45
                Rooms are ready for boarding from 20:30. Room: Club, Coach L`,
        lines: ['train CS2291044 2027-03-25T21:15 2027-03-26T08:45; coach: L; from: London Euston; to: Inverness'],
    },
    {
        name: 'German',
        subject: 'Ihre Buchung',
        body: tables(`
                Buchungscode: 0412 5521 8834 1190

                Wien Hbf › Salzburg Hbf
                gilt: 26. Mär 2027
                ab 08:30|Wien Hbf|Bahnsteig 8|RJX 162
                an 10:52|Salzburg Hbf|Bahnsteig 3|Wagen 23, Platz 45`),
        lines: [
            'train 0412 5521 8834 1190 2027-03-26T08:30 2027-03-26T10:52; coach: 23; from: Wien Hbf platform 8; number: RJX 162; seats: 45; to: Salzburg Hbf platform 3',
        ],
    },
    {
        name: 'a fare that lists the trains it is tied to',
        subject: 'Ihre Fahrkarte',
        body: tables(`
                Auftragsnummer: 512044871
                Zugbindung: ICE 571, 08:05 Uhr am 26.03.2027
                ICE 105, 08:58 Uhr am 26.03.2027

                Frankfurt(M)Flughafen|26.03.|ab 08:05|ICE 571
                Mannheim Hbf|26.03.|an 08:40
                Mannheim Hbf|26.03.|ab 08:58|ICE 105
                Freiburg(Breisgau) Hbf|26.03.|an 10:21`),
        lines: [
            'train 512044871 2027-03-26T08:05 2027-03-26T08:40; from: Frankfurt(M)Flughafen; number: ICE 571; to: Mannheim Hbf',
            'train 512044871 2027-03-26T08:58 2027-03-26T10:21; from: Mannheim Hbf; number: ICE 105; to: Freiburg(Breisgau) Hbf',
        ],
    },
    {
        name: 'French',
        subject: 'Votre voyage Paris - Lyon',
        body: tables(`
                Référence de dossier : QZRTYU

                Aller : vendredi 19 mars 2027
                08h56|Paris Gare de Lyon|TGV 6607~Voiture 16 - Place 74
                10h54|Lyon Part-Dieu

                Retour : dimanche 21 mars 2027
                18h04|Lyon Part-Dieu|TGV 6630~Voiture 7 - Place 21
                20h02|Paris Gare de Lyon`),
        lines: [
            'train QZRTYU 2027-03-19T08:56 2027-03-19T10:54; coach: 16; from: Paris Gare de Lyon; number: TGV 6607; seats: 74; to: Lyon Part-Dieu',
            'train QZRTYU 2027-03-21T18:04 2027-03-21T20:02; coach: 7; from: Lyon Part-Dieu; number: TGV 6630; seats: 21; to: Paris Gare de Lyon',
        ],
    },
    {
        name: 'Spanish',
        subject: 'Confirmación de venta',
        body: tables(`
                Localizador: 7HQ2LD

                Salida|MADRID P. ATOCHA|25/03/2027|09:30
                Llegada|BARCELONA SANTS|25/03/2027|12:34
                AVE|03093|Turista
                Coche|6|Plaza|08B

                Cierre del acceso al tren 2 minutos antes de la salida`),
        lines: [
            'train 7HQ2LD 2027-03-25T09:30 2027-03-25T12:34; coach: 6; from: MADRID P. ATOCHA; number: AVE 03093; seats: 08B; to: BARCELONA SANTS',
        ],
    },
    {
        name: 'Italian',
        subject: 'Conferma acquisto biglietto',
        body: tables(`
                CODICE BIGLIETTO|KD7YHT

                DATA PARTENZA|DA|A|PARTENZA|ARRIVO|TRENO|CARROZZA|POSTO
                20 MAR 2027|Napoli C.le|Firenze S.M.N.|09.20|12.17|9924|7|31`),
        lines: [
            'train KD7YHT 2027-03-20T09:20 2027-03-20T12:17; coach: 7; from: Napoli C.le; number: 9924; seats: 31; to: Firenze S.M.N.',
        ],
    },
    {
        name: 'Dutch',
        subject: 'Je boeking is bevestigd',
        body: tables(`
                Boekingscode: HLMNPQR

                Heenreis za 3 apr 2027
                Vertrek|09:15|Amsterdam Centraal|spoor 15a
                Aankomst|12:35|Paris Nord
                Trein 9322|Rijtuig 17|Zitplaats 63`),
        lines: [
            'train HLMNPQR 2027-04-03T09:15 2027-04-03T12:35; coach: 17; from: Amsterdam Centraal platform 15a; number: 9322; seats: 63; to: Paris Nord',
        ],
    },
    {
        name: 'Portuguese',
        subject: 'Bilhete eletrónico',
        body: `
                Bilhete nº 3301-88123401
                Data da viagem: 2027-03-27
                Comboio AP 125
                Origem: Lisboa Oriente    Partida: 09:09
                Destino: Porto Campanhã   Chegada: 11:52
                Carruagem 4  Lugar 63`,
        lines: [
            'train 3301-88123401 2027-03-27T09:09 2027-03-27T11:52; coach: 4; from: Lisboa Oriente; number: AP 125; seats: 63; to: Porto Campanhã',
        ],
    },
    {
        name: 'Polish',
        subject: 'Potwierdzenie zakupu biletu',
        body: tables(`
                Numer biletu: WK48211937

                Data|Odjazd|Stacja|Przyjazd|Stacja|Pociąg|Wagon|Miejsce
                20.03.2027|07:40|Warszawa Centralna|10:05|Kraków Główny|EIP 1301|3|56`),
        lines: [
            'train WK48211937 2027-03-20T07:40 2027-03-20T10:05; coach: 3; from: Warszawa Centralna; number: EIP 1301; seats: 56; to: Kraków Główny',
        ],
    },
])('a train: $name', expectLines);
