import { describe, expect, it } from 'vitest';
import type { BillFacts } from '@pfmail/common/action-item-facts';
import { type Draft, findingsIn, pdfFile, table } from './messages';

type Bill = Partial<Omit<BillFacts, 'kind'>>;

const BILL = { kind: 'bill', payee: 'Acme', amount: '120.00', currency: 'USD', dueDate: '2027-03-22' };
const DUE = '\n\nDue date: March 22';

async function expectBill(draft: Draft, differences: Bill = {}): Promise<void> {
    expect(await findingsIn(draft)).toEqual({ actionItems: [{ ...BILL, ...differences }], bookings: [], updates: [] });
}

describe('wordings that no list has', () => {
    it.each<[string, string, Bill?]>([
        ['the only amount', `This month it's $120.00${DUE}`],
        [
            'the amount that the others add up to',
            table(['$120.00'], ['Valve', '100.00'], ['Levy', '20.00'], ['Due March 22']),
        ],
        ['a total carried past its tax', `Total  $100.00\nVAT  $20.00\nAltogether  $120.00${DUE}`],
        ['a total carried past a credit', `Total  $150.00\nGoodwill  -$30.00\nLeaves  $120.00${DUE}`],
        ['a balance carried past a fee', `Balance due  $115.00\nLate fee  $5.00\nAmount to pay  $120.00${DUE}`],
        ['a plain label before a qualified one', `Amount due: $120.00\nLoyalty balance remaining: $0.00${DUE}`],
        ['a last day beside the amount', 'Your bill comes to $120.00. Kindly clear it before March 22.'],
        ['a direct debit that is only offered', `Amount due: $120.00${DUE}\n\nSet up your Direct Debit online.`],
        [
            'the answer to the title, and not an extra',
            `This month it's $120.00.\nYou made $4.00 of calls outside your plan.${DUE}`,
        ],
        ['a label that says what it includes', `Amount billed (tax incl.)  $120.00\nOf which tax  $20.00${DUE}`],
        [
            'a label that only a stylesheet sets apart',
            '<p><b>Total</b><b>$120.00</b></p><p><b>Due date</b><b>22 March</b></p>',
        ],
        [
            'a date broken at the margin',
            'Thanks for working with us. Your bill of $120.00 falls due on 22\nMarch 2027.',
        ],
        [
            'the new total under a cleared balance',
            `Previous balance  $99.00\nPayment  -$99.00\nRemaining balance  $0.00\nAmount due  $120.00${DUE}`,
        ],
        ['a price with raised cents', '<p>Amount due: $120<sup>00</sup></p><p>Due March 22</p>'],
        [
            'a dollar that an address settles',
            `Amount due: $120.00${DUE}\n\n1 Elm St, Toronto, ON M5V 3G5`,
            { currency: 'CAD' },
        ],
        [
            'no amount, where part is paid and the rest not shown',
            `Total  $120.00\nAmount paid  $20.00${DUE}`,
            { amount: undefined, currency: undefined },
        ],
    ])('%s', (_, body, differences) => expectBill({ subject: 'Your bill', body }, differences));
});

describe('days', () => {
    it.each<[string, string]>([
        ['terms in weeks and in words', 'Amount due: $120.00\nPlease pay within three weeks.'],
        [
            "a reminder's new deadline",
            'Due date: February 15\nTotal: $120.00\n\nPlease transfer the total by March 22.',
        ],
        [
            'not the day that something else is due',
            'Your bill of $120.00 is due March 22. Meter readings are due March 9.',
        ],
        ['a day after a pronoun', "This month you're paying $120.00.\n\nThat's due on 22 March."],
        [
            'a sentence that ends in its day',
            'Your bill of $120.00 is due on March 22nd. Readings are due on March 9th.',
        ],
        ['terms with no word before them', 'Amount due: $120.00\n21 days net'],
        ['a weekday and a day with no month', 'Amount due: $120.00\nDue date: Monday 22nd'],
        ['a short date after a word that announces one', 'Your bill of $120.00 is due on 3/22.'],
    ])('%s', (_, body) => expectBill({ subject: 'Your bill', body }));
});

describe('tables', () => {
    it.each<[string, string, Bill?]>([
        ['columns divided by bars', 'Minimum due | Statement balance | Due date\n$9.00 | $120.00 | March 22'],
        ['all the labels, then all the values', 'Minimum due\nStatement balance\nDue date\n$9.00\n$120.00\nMarch 22'],
        ['captions beneath', '$120.00\nStatement balance\n$9.00\nMinimum due\nMarch 22\nDue date'],
        ['a button beneath', `Extras\n$9.00\nTotal due by March 22\n$120.00\nMake a payment`],
        [
            'a value between the lines of its label',
            'Total  $120.00\n\nDate:        1 March\nPayment due\n             22 March\ndate',
        ],
        [
            'amounts for before and after the day',
            table(['Amount due<br>by March 22', 'Amount due<br>after March 22'], ['$120.00', '$130.00']),
        ],
        ['a "Paid" that is answered with no', table(['Total', '$120.00'], ['Due', 'March 22'], ['Paid', 'No'])],
        ['a "Paid" above nothing', `Total\n120.00 usd\nPaid\n0.00 usd${DUE}`],
        ['an earlier bill that was paid', `Amount due: $120.00${DUE}\nYour February bill was paid on February 14.`],
        [
            'a part payment in its own column',
            table(['Due date', 'Total', 'Paid', 'Open'], ['March 22', '$200.00', '$80.00', '$120.00']),
        ],
        ['net, tax and gross in a line', `Total $100.00 $20.00 $120.00${DUE}`],
        [
            'headings of two lines',
            table(['Previous<br>balance', 'Amount<br>due', 'Due<br>date'], ['$9.00', '$120.00', 'March 22']),
        ],
        [
            'no amount from a row that has lost its cells',
            `Minimum due Statement balance\n$9.00 $120.00${DUE}`,
            { amount: undefined, currency: undefined },
        ],
    ])('%s', (_, body, differences) => expectBill({ subject: 'Your bill', body }, differences));
});

describe('a PDF by itself', () => {
    it.each<[string, string[][]]>([
        [
            'with a block at the side',
            [
                ['Invoice 77'],
                ['Ann Lee', 'Due date'],
                ['1 Elm Street'],
                ['Oakby', '22 March 2027'],
                ['', 'Total', '$120.00'],
            ],
        ],
        [
            'in letter-spaced type',
            [['I N V O I C E', '', ''], ['Invoice 77'], ['T o t a l', '$ 1 2 0 . 0 0'], ['Due date', '22 March 2027']],
        ],
        [
            'with terms from a date that has no label',
            [['Invoice 77'], ['20 February 2027'], ['Please remit $120 within 30 days.']],
        ],
    ])('%s', (_, rows) =>
        expectBill({ subject: 'Hello', body: 'Regards', files: [pdfFile(...rows)] }, { reference: '77' }),
    );
});

describe('who asks', () => {
    const PERSON = 'Dana Lee <dana@home.example>';

    it('a plain demand needs no title', () =>
        expectBill({ subject: 'Hello', body: 'Your licence runs out soon. Please pay $120.00 by March 22.' }));

    it('an order may ask to be paid by a day', () =>
        expectBill({
            subject: 'Your order',
            body: 'Please complete your payment before March 22.\n\nAmount: $120.00\nIBAN: GB33 1234 5678',
        }));

    it('an invoice may refer to a quote', () =>
        expectBill({ subject: 'Invoice 77 for quote Q-12', body: `Total: $120.00${DUE}` }, { reference: '77' }));

    it('a person may send an invoice', () =>
        expectBill(
            {
                from: PERSON,
                subject: 'February invoice',
                body: "I've attached my invoice. The total is $120, due March 22.",
            },
            { payee: 'Dana Lee' },
        ));

    it('a short German letter is read above a long English notice', () =>
        expectBill(
            {
                subject: 'Ihre Rechnung',
                body: `Bitte zahlen Sie den Betrag von 120,00 € bis zum 22. März.\n\n${'Nobody but the addressee may read, copy or keep this message. '.repeat(30)}`,
            },
            { currency: 'EUR' },
        ));

    it.each<[string, string, string?]>([
        ['Invoice from the caterer', "Their invoice is $1,200 and it's due March 22. Shall we pay it?", PERSON],
        ['Overdue bill for clean-up grows', 'A payment of $400 is due on Friday, a court said.'],
        ['Final notice', 'Your payment of $950,000.00 is outstanding. You must claim it by March 22.'],
        [
            'Your invoice',
            table(['Invoice 77'], ['Storage<br>Renews 1 Apr 2027', '$2.99'], ['Total', '$2.99'], ['Visa 4242']),
        ],
        ['Your invoice 77', 'Amount: $49.90\nMethod: PayPal'],
        ['Your bill', 'Your bill of $90.00 is due March 22. Bad credit? Get out of debt with no obligation.'],
        ['We sent your invoice 77', `Amount due: $120.00${DUE}`],
        ['Automatic reply: Invoice 77 for $120.00, due March 22', 'Away until Monday.'],
        ['Document', 'Order confirmation\nInvoice address\nNo. 12345\nTotal: $120.00\nPayment terms: 30 days'],
        ['Rounding on invoices', 'Set terms to Net 14.\nThe page says "Amount due: $100.01", as you can see.'],
        ['The phone bill', 'Hi! The baby is due on March 5.\n\nThey sent an invoice for $95, which seems steep.'],
        ['Your points statement', 'Account number: 44710092\nYour items are due on March 22.'],
        ['Upgrade', 'Your plan will renew at $120 a year.\n\nPay nothing until March 22.'],
        [
            'Late payment rules change',
            'One reader got an invoice for $49. The firm must pay a fine of $350 by March 9. Check your statement.',
        ],
        ['Goodbye', 'Your subscription has ended. You will not be charged $12.00 on April 1.'],
        ['Upcoming payment', 'Your salary of $3,100.00 will be paid on March 22.'],
    ])('"%s" is no bill', async (subject, body, from) => {
        expect((await findingsIn({ from, subject, body })).actionItems).toEqual([]);
    });
});
