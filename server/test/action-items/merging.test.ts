import { describe, expect, it } from 'vitest';
import { groupNotices } from '@/action-items/merging/grouping';
import type { News, Notice } from '@/action-items/merging/notice';
import { isFollowUp } from '@/action-items/merging/same-bill';
import { summarise } from '@/action-items/merging/summary';
import { senderOf } from '@/senders/sender';
import type { BillFacts, InvitationFacts, ParcelFacts } from '@pfmail/common/action-item-facts';
import { DAY_MS } from '@pfmail/common/time';

interface Mail {
    /** Days after 1 March. */
    day: number;
    news: News;
    subject?: string;
    from?: string;
    isForged?: boolean;
}

/** The cards that this mail gives when it arrives in this order. */
function cardsOf(mails: Mail[]) {
    const notices = mails.map(({ day, news, subject = '', from = 'a@sender.example', isForged }, arrival): Notice => ({
        id: String(arrival),
        messageId: String(arrival),
        news,
        sender: senderOf({ from, fromName: '' }, !isForged, 'mail.test'),
        isFirstFromSender: false,
        writtenAt: Date.parse('2027-03-01T09:00:00Z') + day * DAY_MS,
        receivedAt: arrival,
        isFollowUp: isFollowUp(subject),
        isMuted: false,
        state: 'inbox',
        snoozedUntil: null,
    }));
    const groups = groupNotices(notices);
    return groups.flatMap((group) => {
        const summary = summarise(group, groups);
        return summary ? { ...summary.facts, outcome: summary.outcome ?? 'none' } : [];
    });
}

function orders<Item>(items: Item[]): Item[][] {
    if (items.length < 2) return [items];
    return items.flatMap((item, index) => orders(items.toSpliced(index, 1)).map((rest) => [item, ...rest]));
}

function inAnyOrder(name: string, mails: Mail[], expected: object[]) {
    it(name, () => {
        for (const order of orders(mails)) {
            const cards = cardsOf(order);
            expect(cards).toHaveLength(expected.length);
            for (const card of expected) expect(cards).toContainEqual(expect.objectContaining(card));
        }
    });
}

const bill = (day: number, facts: Partial<BillFacts> = {}, subject?: string): Mail => ({
    day,
    subject,
    news: { kind: 'bill', payee: 'Riverside Water', amount: '42.50', currency: 'GBP', dueDate: '2027-03-15', ...facts },
});
const receipt = (day: number, facts: Partial<BillFacts> = { amount: '42.50' }): Mail => ({
    day,
    news: { ...facts, kind: 'bill', status: 'paid' },
});
const parcel = (day: number, facts: Partial<ParcelFacts>, from?: string): Mail => ({
    day,
    from,
    news: { kind: 'parcel', ...facts },
});
const delivered = (day: number, facts: Partial<ParcelFacts>, from?: string): Mail => ({
    day,
    from,
    news: { ...facts, kind: 'parcel', status: 'delivered' },
});

const MEETING = { kind: 'invitation', uid: 'u', organiser: 'priya@plots.example' } as const;
const invitation = (sequence: number, facts: Partial<InvitationFacts> = {}, from?: string): Mail => ({
    day: sequence,
    from,
    news: { ...MEETING, sequence, eventStart: '2027-03-08T10:00:00Z', location: 'Hall', isAllDay: false, ...facts },
});
const cancellation = (sequence: number, recurrenceId?: string): Mail => ({
    day: sequence,
    news: { ...MEETING, status: 'cancelled', sequence, recurrenceId },
});

describe('bills', () => {
    const APRIL = { dueDate: '2027-04-15' };
    const chased = [
        bill(0),
        bill(10, { amount: undefined }, 'Reminder'),
        bill(20, { amount: '47.50', dueDate: '2027-03-28' }, 'Final notice'),
    ];

    inAnyOrder('bill, reminder and final notice are one card', chased, [
        {
            amount: '47.50',
            dueDate: '2027-03-28',
            previous: { amount: '42.50', dueDate: '2027-03-15' },
            outcome: 'none',
        },
    ]);
    inAnyOrder('the matching receipt closes it', [...chased, receipt(22, { amount: '47.50' })], [{ outcome: 'paid' }]);
    inAnyOrder('a receipt written just before its bill closes it', [receipt(0), bill(0.01)], [{ outcome: 'paid' }]);
    inAnyOrder(
        "last month's receipt leaves this month's bill open",
        [bill(0), receipt(14), bill(31, APRIL)],
        [{ outcome: 'paid' }, { ...APRIL, outcome: 'none' }],
    );
    inAnyOrder(
        "this month's receipt leaves last month's bill open",
        [bill(0), bill(31, APRIL), receipt(40)],
        [{ outcome: 'none' }, { ...APRIL, outcome: 'paid' }],
    );
    inAnyOrder(
        'a monthly "reminder" is a new bill each month',
        [bill(0, {}, 'Reminder'), bill(31, APRIL, 'Reminder')],
        [{ dueDate: '2027-03-15' }, APRIL],
    );
    inAnyOrder(
        'so is one with a standing reference',
        [bill(0, { reference: 'LEE-1' }), bill(31, { ...APRIL, reference: 'LEE-1' })],
        [{ dueDate: '2027-03-15' }, APRIL],
    );
    inAnyOrder(
        'a late final notice is found by its reference',
        [bill(0, { reference: 'INV-7' }), bill(35, { ...APRIL, reference: 'inv 7' }, 'Letzte Mahnung')],
        [APRIL],
    );

    for (const [field, inBill, inReceipt] of [
        ['accountNumber', '4471 2290', 'xxxx2290'],
        ['reference', 'INV-0042', '0042'],
        ['payee', 'Riverside Water', 'Sender'],
    ] as const) {
        inAnyOrder(
            `a receipt may give the ${field} as "${inReceipt}"`,
            [bill(0, { [field]: inBill }), receipt(1, { amount: '42.50', [field]: inReceipt })],
            [{ outcome: 'paid' }],
        );
    }

    for (const field of ['reference', 'accountNumber', 'payee', 'amount']) {
        inAnyOrder(
            `another ${field} is another bill`,
            [bill(0, { [field]: '1' }), bill(0, { [field]: '2' })],
            [{ [field]: '1' }, { [field]: '2' }],
        );
    }
    inAnyOrder(
        'a part payment, or one of something else, closes nothing',
        [
            bill(0, { reference: 'A' }),
            receipt(1, { reference: 'A', amount: '10.00' }),
            receipt(2, { amount: '9.99' }),
            receipt(3, {}),
        ],
        [{ outcome: 'none' }],
    );
});

describe('parcels', () => {
    const shipped = parcel(0, { shop: 'Inkwell', orderNumber: '77', trackingNumber: 'AB1', progress: 'shipped' });
    inAnyOrder('news without a day makes no card', [shipped], []);
    inAnyOrder(
        "news without a day names the shop on the carrier's card",
        [shipped, parcel(1, { trackingNumber: 'AB1', arrivalDate: '2027-03-03' }, 'a@carrier.example')],
        [{ shop: 'Inkwell', orderNumber: '77', arrivalDate: '2027-03-03' }],
    );
    const CARRIER = 'news@swiftpost.example';
    const journey = [
        parcel(0, { shop: 'Northwind', orderNumber: 'N-1', arrivalFrom: '2027-03-03', arrivalDate: '2027-03-06' }),
        parcel(1, {
            shop: 'Northwind',
            orderNumber: 'N-1',
            trackingNumber: 'SP 100',
            arrivalDate: '2027-03-04',
            progress: 'shipped',
        }),
        parcel(
            2,
            { carrier: 'SwiftPost', trackingNumber: 'SP100', arrivalDate: '2027-03-05', progress: 'delayed' },
            CARRIER,
        ),
        parcel(
            4,
            { trackingNumber: 'SP100', arrivalDate: '2027-03-05', slotEnd: '14:00', progress: 'out-for-delivery' },
            CARRIER,
        ),
    ];
    const ORDER = { orderNumber: 'N-1', arrivalDate: '2027-03-04' };

    inAnyOrder(
        'news with a tracking number and no day joins the card, and leaves its day',
        [
            parcel(0, ORDER),
            parcel(1, { orderNumber: 'N-1', trackingNumber: 'SP100', progress: 'shipped' }),
            parcel(2, { carrier: 'SwiftPost', trackingNumber: 'SP100' }, CARRIER),
        ],
        [{ ...ORDER, carrier: 'SwiftPost', trackingNumber: 'SP100', previous: undefined }],
    );
    inAnyOrder(
        'a tracking number that is used again months later is another parcel',
        [
            parcel(0, { trackingNumber: 'SP100', arrivalDate: '2027-03-04' }),
            delivered(3, { trackingNumber: 'SP100' }),
            parcel(150, { trackingNumber: 'SP100', arrivalDate: '2027-08-02' }),
        ],
        [{ outcome: 'delivered' }, { arrivalDate: '2027-08-02', outcome: 'none' }],
    );
    inAnyOrder('ordered, shipped, delayed and out for delivery are one card across shop and carrier', journey, [
        {
            shop: 'Northwind',
            carrier: 'SwiftPost',
            arrivalFrom: undefined,
            arrivalDate: '2027-03-05',
            slotEnd: '14:00',
            progress: 'out-for-delivery',
            previous: { arrivalDate: '2027-03-04' },
            outcome: 'none',
        },
    ]);
    inAnyOrder(
        'delivered closes it',
        [...journey, delivered(4.2, { trackingNumber: 'SP100' }, CARRIER)],
        [{ outcome: 'delivered' }],
    );
    inAnyOrder(
        'a later mail with both numbers joins two cards',
        [parcel(0, ORDER), parcel(1, { trackingNumber: 'T' }, CARRIER), parcel(2, { ...ORDER, trackingNumber: 'T' })],
        [ORDER],
    );
    inAnyOrder(
        'one order can be two parcels',
        [
            parcel(0, ORDER),
            parcel(1, { ...ORDER, trackingNumber: 'A' }),
            parcel(1.5, { ...ORDER, trackingNumber: 'B' }),
            delivered(3, { trackingNumber: 'A' }),
        ],
        [
            { trackingNumber: 'A', outcome: 'delivered' },
            { trackingNumber: 'B', outcome: 'none' },
        ],
    );
    inAnyOrder(
        'a delay with no new day takes the old day away',
        [parcel(0, ORDER), parcel(1, { orderNumber: 'N-1', progress: 'delayed' })],
        [{ arrivalDate: undefined, previous: { arrivalDate: '2027-03-04' } }],
    );
    inAnyOrder(
        'two orders are two parcels',
        [parcel(0, ORDER), parcel(0, { ...ORDER, orderNumber: 'N-2' })],
        [ORDER, { orderNumber: 'N-2' }],
    );
});

describe('invitations', () => {
    const [FIRST, SECOND, THIRD] = ['08', '15', '22'].map((day) => `2027-03-${day}T10:00:00Z`) as [
        string,
        string,
        string,
    ];
    const series = invitation(0, { laterOccurrences: [{ eventStart: SECOND }, { eventStart: THIRD }] });

    inAnyOrder(
        'the highest SEQUENCE wins, and says what moved',
        [
            invitation(0),
            invitation(1, { location: 'Shed' }),
            { ...invitation(2, { location: 'Shed', eventStart: SECOND }), day: -1 },
        ],
        [{ eventStart: SECOND, location: 'Shed', previous: { eventStart: FIRST } }],
    );
    inAnyOrder('a cancellation ends it', [invitation(0), invitation(1), cancellation(1)], [{ outcome: 'cancelled' }]);
    inAnyOrder('a later request revives it', [invitation(0), cancellation(1), invitation(2)], [{ outcome: 'none' }]);
    inAnyOrder(
        'a series sent again a week on has not moved',
        [series, invitation(1, { eventStart: SECOND })],
        [{ previous: undefined }],
    );
    inAnyOrder(
        'cancelling one occurrence leaves the series alone',
        [series, cancellation(1, FIRST)],
        [{ eventStart: SECOND, laterOccurrences: [{ eventStart: THIRD }], outcome: 'none' }],
    );

    inAnyOrder(
        'cancelling an occurrence and those after it shortens the series',
        [
            series,
            {
                day: 1,
                news: { ...MEETING, status: 'cancelled', sequence: 1, recurrenceId: SECOND, includesLater: true },
            },
        ],
        [{ eventStart: FIRST, laterOccurrences: undefined, outcome: 'none' }],
    );

    const movedOne = invitation(1, { recurrenceId: SECOND, eventStart: '2027-03-16T10:00:00Z' });
    inAnyOrder(
        'so does moving one',
        [series, movedOne],
        [
            { eventStart: FIRST, previous: undefined },
            { recurrenceId: SECOND, previous: { eventStart: SECOND } },
        ],
    );
    inAnyOrder(
        'cancelling the series takes a moved occurrence along',
        [series, movedOne, cancellation(2)],
        [
            { eventStart: FIRST, outcome: 'cancelled' },
            { recurrenceId: SECOND, outcome: 'cancelled' },
        ],
    );
});

describe('who may change a card', () => {
    const STRANGER = 'x@stranger.example';
    const tracked = parcel(0, { trackingNumber: 'T', arrivalDate: '2027-03-03' });

    it.each<[string, Mail, Mail, string]>([
        ['another part of the same domain', bill(0), { ...receipt(1), from: 'b@pay.sender.example' }, 'paid'],
        ['the real sender, after an unauthenticated one', { ...bill(0), isForged: true }, receipt(1), 'paid'],
        ['not a stranger', bill(0), { ...receipt(1), from: STRANGER }, 'none'],
        ['not a forger', bill(0), { ...receipt(1), isForged: true }, 'none'],
        ['not a forger who backdates', bill(0), { ...receipt(-0.1), isForged: true }, 'none'],
        [
            'not another user of the same provider',
            { ...bill(0), from: 'a@mail.test' },
            { ...receipt(1), from: 'b@mail.test' },
            'none',
        ],
        ['the organiser', invitation(0), { ...cancellation(1), from: MEETING.organiser }, 'cancelled'],
        ['not a stranger who names the organiser', invitation(0), { ...cancellation(1), from: STRANGER }, 'none'],
        [
            "not a forger of the organiser's address",
            invitation(0),
            { ...cancellation(1), from: MEETING.organiser, isForged: true },
            'none',
        ],
        [
            'not a stranger, by way of one occurrence',
            invitation(0),
            { ...cancellation(1, '2027-03-08T10:00:00Z'), from: STRANGER },
            'none',
        ],
        [
            'an authenticated carrier with the tracking number',
            tracked,
            delivered(1, { trackingNumber: 'T' }, STRANGER),
            'delivered',
        ],
        [
            'not an unauthenticated one',
            tracked,
            { ...delivered(1, { trackingNumber: 'T' }, STRANGER), isForged: true },
            'none',
        ],
    ])('%s', (_, first, next, outcome) => {
        expect(cardsOf([first, next])).toMatchObject([{ outcome }]);
    });

    inAnyOrder('not a forger who gets in first', [bill(0), { ...receipt(1), isForged: true }], [{ outcome: 'none' }]);
    inAnyOrder(
        'not a stranger who cancels before the organiser is heard',
        [invitation(0, {}, MEETING.organiser), { ...cancellation(1), from: STRANGER }],
        [{ outcome: 'none' }],
    );

    it("the organiser's invitation joins a guest's copy of it", () => {
        expect(
            cardsOf([{ ...invitation(0, {}, STRANGER), day: 1 }, invitation(0, {}, MEETING.organiser)]),
        ).toHaveLength(1);
    });

    it("the organiser's change goes to their own card, and not a stranger's", () => {
        const own = (sequence: number, location: string): Mail => invitation(sequence, { location }, MEETING.organiser);
        expect(
            cardsOf([own(0, 'Hall'), invitation(1, { location: 'Elsewhere' }, STRANGER), own(2, 'Barn')]),
        ).toMatchObject([{ location: 'Barn' }, { location: 'Elsewhere' }]);
    });

    it("a stranger's change makes a card of its own", () => {
        expect(cardsOf([invitation(0), invitation(5, { location: 'Elsewhere' }, STRANGER)])).toMatchObject([
            { location: 'Hall' },
            { location: 'Elsewhere' },
        ]);
    });
});
