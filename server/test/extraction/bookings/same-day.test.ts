import { test } from 'vitest';
import { type Case, expectLines, tables } from './samples';

test.each<Case>([
    {
        name: 'a train, with a return on a later day',
        subject: 'Your train tickets',
        body: tables(`
                Booking reference: 8KT4RW2X

                Outward: 1 March 2027
                14:30|Leeds
                Dales Rail
                15:01|York

                Return: 4 March 2027
                16:05|York
                Dales Rail
                16:33|Leeds`),
        lines: [
            'train 8KT4RW2X 2027-03-01T14:30 2027-03-01T15:01; from: Leeds; operator: Dales Rail; to: York',
            'train 8KT4RW2X 2027-03-04T16:05 2027-03-04T16:33; from: York; operator: Dales Rail; to: Leeds',
        ],
    },
    {
        name: 'a flight whose day ends its row',
        subject: 'Your booking is confirmed',
        body: tables(`
                Booking reference: K7PQ2M

                ZL 412|DUB 17:25|LIS 20:10|1 Mar 2027
                ZL 413|LIS 11:00|DUB 13:45|5 Mar 2027`),
        lines: [
            'flight K7PQ2M 2027-03-01T17:25 2027-03-01T20:10; from: DUB; number: ZL 412; to: LIS',
            'flight K7PQ2M 2027-03-05T11:00 2027-03-05T13:45; from: LIS; number: ZL 413; to: DUB',
        ],
    },
    {
        name: 'a stay whose days have no labels',
        subject: 'Your stay at Harbour House is confirmed',
        body: tables(`
                Booking reference: 5521907

                Mon 1 March 2027|Wed 3 March 2027
                Double room, 2 guests`),
        lines: ['hotel 5521907 2027-03-01 2027-03-03; guests: 2; name: Harbour House'],
    },
])('booked on the day that it starts: $name', expectLines);
