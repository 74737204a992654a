import { describe, expect, test } from 'vitest';
import { fold, wordMatcher } from '@/reading/extraction/languages/words';
import type { DateContext } from '@/reading/extraction/text/date-context';
import { findDayRanges, findDays } from '@/reading/extraction/text/dates';
import { findTimeRanges, findTimes } from '@/reading/extraction/text/times';

type Case = [text: string, expected: string, context?: Partial<DateContext>];

/** A Monday. */
const USUAL: DateContext = { today: '2027-03-01', language: 'en', lookBackDays: 120 };

describe('days', () => {
    test.each<Case>([
        ['Due 9 March 2027.', '2027-03-09'],
        ['Tuesday, March 9th, 2027 at 10:00', '2027-03-09'],
        ['the 2nd of Jan', '2027-01-02'],
        ['the 2nd of Jan', '2028-01-02', { lookBackDays: 2 }],
        ['15JAN28 16APR 2015 17-Apr-27', '2028-01-15 2027-04-16 2027-04-17'],
        ['15 Mar 10:30', '2027-03-15'],
        ['2027-03-15T07:25', '2027-03-15'],
        ['Mo., 15. März 2027 und 16.03.', '2027-03-15 2027-03-16', { language: 'de' }],
        ['mar 15 giu', '2027-06-15', { language: 'it' }],
        ['1er août 2027', '2027-08-01', { language: 'fr' }],
        ['5 de outubro de 2027', '2027-10-05', { language: 'pt' }],
        ['15 października 2027 r.', '2027-10-15', { language: 'pl' }],
        ['today, or tomorrow, or Fri', '2027-03-01 2027-03-02 2027-03-05'],
        ['tomorrow, 2 March', '2027-03-02'],
        ['25/03/2027 03/26/27', '2027-03-25 2027-03-26'],
        ['03/04/2027', ''],
        ['Sat 03/04/2027', '2027-04-03'],
        ['03/04/2027', '2027-03-04', { order: 'month-first' }],
        ['2 out of 3 like the sun and 24/7, for 12.05 in version 1.2.14', ''],
        ['31 February 2027', ''],
    ])('%s is %s', (text, expected, context) => {
        const days = findDays(text, { ...USUAL, ...context });
        expect(days.map(({ day }) => day).join(' ')).toBe(expected);
    });

    test.each<Case>([
        ['3-5 March', '2027-03-03 2027-03-05'],
        ['March 3 – 5, 2028', '2028-03-03 2028-03-05'],
        ['28 Dec to 2 Jan 2028', '2027-12-28 2028-01-02'],
        ['vom 3. bis 5. März', '2027-03-03 2027-03-05', { language: 'de' }],
        ['Wed 3 Mar - Fri 5 Mar', '2027-03-03 2027-03-05'],
        ['3 March - 10:00', ''],
    ])('the range %s is %s', (text, expected, context) => {
        const ranges = findDayRanges(text, { ...USUAL, ...context });
        expect(ranges.map(({ first, last }) => `${first} ${last}`).join()).toBe(expected);
    });
});

describe('times', () => {
    test.each<Case>([
        ['7:25 pm, 12:05 a.m., 7PM, 6:10p, noon', '19:25 00:05 19:00 18:10 12:00'],
        ['07h25 et 9h', '07:25 09:00', { language: 'fr' }],
        ['7.25 Uhr, 19 Uhr, 12:30 am Gleis 3', '07:25 19:00 12:30', { language: 'de' }],
        ['2027-03-15T07:25:00+01:00', '07:25'],
        ['2h 15m, 2h15, 7.25, seat 12A, 15.03.2027, 25:00', ''],
    ])('%s is %s', (text, expected, context) => {
        const times = findTimes(text, { ...USUAL, ...context });
        expect(times.map(({ time }) => time).join(' ')).toBe(expected);
    });

    test.each<Case>([
        ['between 2 and 4 pm', '14:00 16:00'],
        ['11:15 - 1:15pm', '11:15 13:15'],
        ['9am to 1pm', '09:00 13:00'],
        ['8-12 Uhr', '08:00 12:00', { language: 'de' }],
    ])('the range %s is %s', (text, expected, context) => {
        const ranges = findTimeRanges(text, { ...USUAL, ...context });
        expect(ranges.map(({ first, last }) => `${first} ${last}`).join()).toBe(expected);
    });
});

describe('word lists', () => {
    test('folding keeps positions', () => {
        expect(fold('İŁÓDŹ – Straße')).toBe('ilodz - straße');
    });

    test('whole words match in any case, with or without accents', () => {
        const matcher = wordMatcher(['fällig', 'fällig am', 'rechnung*']);
        expect(matcher.find('Betrag FALLIG AM 3.')).toEqual({ start: 7, end: 16 });
        expect(matcher.test('zufällig')).toBe(false);
        expect(matcher.isExactly('Rechnungsnummer:')).toBe(true);
    });
});
