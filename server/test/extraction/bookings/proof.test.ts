import { describe, expect, test } from 'vitest';
import { linesIn } from './samples';

const STAY = 'Check-in: 9 April 2027\nCheck-out: 12 April 2027\nDouble room';

describe('with no reference, a stay', () => {
    test.each([
        ['Re: Room in April?', 'I am pleased to confirm your booking.'],
        ['Reminder: Hotel Aurora', 'Your reservation is coming up.'],
    ])('is booked by "%s": %s', async (subject, text) => {
        expect(await linesIn({ subject, body: `${text}\n\n${STAY}` })).toHaveLength(1);
    });

    test.each([
        'You left before finishing your reservation.',
        'Your reservation is confirmed once a deposit is paid. Book now.',
        'Your reservation could look like this. Unsubscribe',
    ])('is not booked by: %s', async (text) => {
        expect(await linesIn({ subject: 'Your stay at Hotel Aurora', body: `${text}\n\n${STAY}` })).toEqual([]);
    });
});

test('a reminder with only the day to check in is a stay with no end', async () => {
    const body = 'Booking ID: 42\nCheck-in date: 9 April 2027';
    expect(await linesIn({ subject: 'Your stay at Hotel Aurora', body })).toEqual([
        'hotel 42 2027-04-09 -; name: Hotel Aurora',
    ]);
});
