import { describe, expect, it } from 'vitest';
import type { ActionItem, Bill, Invitation, Parcel } from '../src/action-items';
import { asOf, needsYou, presentIn, shelfOf } from '../src/needs-you';
import { billReminderTime, reminderOf } from '../src/reminders';

const CARD = {
    id: 'a',
    messageId: 'm',
    messageIds: ['m'],
    status: 'open' as const,
    title: 'A card',
    sender: { name: '', domain: 'a.example', party: 'a.example', isFirst: false, isAuthenticated: true },
};

const bill = (dueDate?: string, more?: Partial<Bill>): Bill => ({ ...CARD, kind: 'bill', dueDate, ...more });
const parcel = (arrivalDate?: string, more?: Partial<Parcel>): Parcel => ({
    ...CARD,
    kind: 'parcel',
    arrivalDate,
    lastNewsAt: '2027-03-09T12:00:00Z',
    ...more,
});
const invitation = (eventStart: string, more?: Partial<Invitation>): Invitation => ({
    ...CARD,
    kind: 'invitation',
    eventStart,
    uid: 'u',
    sequence: 0,
    organiser: 'o@a.example',
    attendee: 'ann@mail.test',
    isAllDay: eventStart.length === 10,
    ...more,
});

const NOW = Date.parse('2027-03-10T23:30:00Z');
const LONDON = presentIn('Europe/London', NOW);
const shelf = (item: ActionItem, present = LONDON): unknown => shelfOf(asOf(item, present), present);

describe('windows', () => {
    it.each<[string, ActionItem, string | undefined]>([
        ['a bill 4 days overdue', bill('2027-03-06'), 'overdue'],
        ['a bill 3 days overdue', bill('2027-03-07'), 'now'],
        ['a bill due in 7 days', bill('2027-03-17'), 'now'],
        ['a bill due in 8 days', bill('2027-03-18'), 'later'],
        ['a bill collected 4 days ago', bill('2027-03-06', { isCollected: true }), undefined],
        ['a bill with no day', bill(), 'undated'],
        ['a bill with a reminder', bill('2027-03-12', { remindedAt: '2027-03-10T10:00:00Z' }), 'reminded'],
        ['a bill that a receipt closed', bill('2027-03-12', { outcome: 'paid' }), undefined],
        ['a bill marked as paid', bill('2027-03-12', { dismissal: 'done' }), 'dismissed'],
        ['a snoozed bill', bill('2027-03-12', { snoozedUntil: '2027-03-11T08:00:00Z' }), undefined],
        ['a bill whose snooze has ended', bill('2027-03-12', { snoozedUntil: '2027-03-10T08:00:00Z' }), 'now'],
        ["yesterday's parcel", parcel('2027-03-09'), undefined],
        ["today's parcel", parcel('2027-03-10'), 'now'],
        ['a parcel in 3 days', parcel('2027-03-13'), 'now'],
        ['a parcel in 4 days', parcel('2027-03-14'), 'later'],
        ['a parcel with no day', parcel(), 'undated'],
        [
            'a parcel with no day and no news for weeks',
            parcel(undefined, { lastNewsAt: '2027-02-20T12:00:00Z' }),
            undefined,
        ],
        ['a range that starts in the window', parcel('2027-03-20', { arrivalFrom: '2027-03-13' }), 'now'],
        ['a range that spans it', parcel('2027-03-20', { arrivalFrom: '2027-03-01' }), 'now'],
        ['an invitation a minute away', invitation('2027-03-10T23:31:00Z'), 'now'],
        ['an invitation next year', invitation('2028-03-10T10:00:00Z'), 'now'],
        ['an invitation that has begun', invitation('2027-03-10T23:30:00Z'), undefined],
        ['a whole day that has begun', invitation('2027-03-10'), undefined],
        ['an answered invitation', invitation('2027-03-11', { rsvp: 'no' }), 'answered'],
    ])('%s', (_, item, expected) => {
        expect(shelf(item)).toBe(expected);
    });

    it("count the user's own days", () => {
        const berlin = presentIn('Europe/Berlin', NOW);
        expect([shelf(bill('2027-03-18'), berlin), shelf(bill('2027-03-07'), berlin)]).toEqual(['now', 'overdue']);
        expect(asOf(bill('2027-03-07'), berlin).status).toBe('expired');
    });

    it('keep a series at its next occurrence until none is left', () => {
        const series = invitation('2027-03-03T10:00:00Z', {
            laterOccurrences: [{ eventStart: '2027-03-10T10:00:00Z' }, { eventStart: '2027-03-17T10:00:00Z' }],
        });
        expect(asOf(series, LONDON)).toMatchObject({ status: 'open', eventStart: '2027-03-17T10:00:00Z' });
        expect(asOf(series, presentIn('UTC', Date.parse('2027-04-01')))).toMatchObject({
            status: 'expired',
            eventStart: '2027-03-17T10:00:00Z',
        });
    });
});

it('orders invitations, then bills by due day, then parcels', () => {
    const ordered = [
        invitation('2027-03-12'),
        invitation('2027-03-12T09:00:00Z'),
        bill('2027-03-08'),
        bill('2027-03-15'),
        parcel('2027-03-10', { slotStart: '09:00' }),
        parcel('2027-03-10'),
        parcel('2027-03-11'),
    ];
    expect(needsYou(ordered.toReversed(), LONDON)).toEqual(ordered);
});

describe("a bill's reminder", () => {
    const ASKED = '2027-03-10T12:00:00Z';

    it.each([
        ['2027-03-28', 'Europe/London', '2027-03-27T09:00:00Z'],
        ['2027-03-29', 'Europe/London', '2027-03-28T08:00:00Z'],
        ['2027-03-15', 'America/New_York', '2027-03-14T13:00:00Z'],
        ['2027-11-08', 'America/New_York', '2027-11-07T14:00:00Z'],
        ['2027-03-15', 'Pacific/Kiritimati', '2027-03-13T19:00:00Z'],
        ['2027-03-15', 'Asia/Kathmandu', '2027-03-14T03:15:00Z'],
        ['2027-03-11', 'Europe/London', ASKED],
    ])('for %s in %s fires at %s', (dueDate, timeZone, fireAt) => {
        expect(billReminderTime(dueDate, ASKED, timeZone)).toBe(fireAt);
    });

    it('ends with the bill, and is unseen again on a new day', () => {
        const reminded = { remindedAt: ASKED, reminderSeenFor: '2027-03-12' };
        expect(reminderOf(bill('2027-03-12', reminded), 'ann', 'UTC')?.isSeen).toBe(true);
        expect(reminderOf(bill('2027-03-20', reminded), 'ann', 'UTC')).toMatchObject({
            isSeen: false,
            fireAt: '2027-03-19T09:00:00Z',
        });
        expect(reminderOf(bill('2027-03-20', { ...reminded, outcome: 'paid' }), 'ann', 'UTC')).toBeUndefined();
    });
});
