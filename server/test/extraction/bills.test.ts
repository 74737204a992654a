import { describe, expect, it } from 'vitest';
import type { BillFacts } from '@pfmail/common/action-item-facts';
import { type Draft, findingsIn, table } from './messages';

type Case = [name: string, draft: Draft, bill: Omit<BillFacts, 'kind'>];

const usd = (amount: string, dueDate?: string): Partial<BillFacts> => ({ amount, currency: 'USD', dueDate });
const eur = (amount: string, dueDate?: string): Partial<BillFacts> => ({ amount, currency: 'EUR', dueDate });

const ENGLISH: Case[] = [
    [
        'a bill with nothing in arrears',
        {
            subject: 'Your bill',
            body: table(['Past due amount', '$0.00'], ['Total', '$50.00'], ['Due date is', 'March 9']),
        },
        usd('50.00', '2027-03-09'),
    ],
    [
        'small print that says "paid in full"',
        { subject: 'Your invoice', body: 'Total: $50.00\nDue: March 9\nThe goods stay ours till paid in full.' },
        usd('50.00', '2027-03-09'),
    ],
    [
        'a statement that thanks for the last payment',
        {
            from: 'Lakeshore Power Billing <noreply@lakeshore.example>',
            subject: 'Your bill is ready to view',
            body:
                '<p>Your latest bill for the account ending in 4471 is available.</p>' +
                table(
                    ['Previous balance', '$141.02'],
                    ['Payment received - Thank you!', '-$141.02'],
                    ['Total Amount Due', '$128.44'],
                    ['Due Date', '03/22/2027'],
                ),
        },
        { payee: 'Lakeshore Power', ...usd('128.44', '2027-03-22'), accountNumber: '4471' },
    ],
    [
        'the total, not the minimum',
        {
            subject: 'Your card statement is available',
            body: table(['Minimum payment due', 'Statement balance', 'Due date'], ['$40.00', '$1,834.12', 'Mar 25']),
        },
        usd('1834.12', '2027-03-25'),
    ],
    [
        'the instalment, not the loan',
        {
            subject: 'Your loan statement',
            body: 'Outstanding balance: $301,220.18\nMonthly payment: $2,210.00\nDue date: April 1, 2027',
        },
        usd('2210.00', '2027-04-01'),
    ],
    [
        'what is left after a deposit',
        {
            subject: 'Invoice 5522',
            body: 'Invoice total: $1,000.00\nDeposit paid: $400.00\nBalance: $600.00\nDue: March 20',
        },
        { ...usd('600.00', '2027-03-20'), reference: '5522' },
    ],
    [
        'a direct debit told in sentences',
        {
            subject: "Your March bill's ready",
            body: "This month your bill is £34.50. We'll take it by Direct Debit on or just after 15 March.\n\nUpgrade from £20 a month.",
        },
        { amount: '34.50', currency: 'GBP', dueDate: '2027-03-15', isCollected: true },
    ],
    [
        'a sentence wrapped over lines, beside a late fee',
        {
            subject: 'Rent reminder',
            body: 'This is a friendly reminder that your rent of $1,450.00 is\ndue on Friday, March 5. A late fee of $75.00 applies after March 10.',
        },
        usd('1450.00', '2027-03-05'),
    ],
    [
        'a renewal',
        {
            subject: 'Your subscription renews soon',
            body: 'Your plan will renew on March 8, 2027. Your card will be charged $9.99. To avoid this, cancel by March 7.',
        },
        { ...usd('9.99', '2027-03-08'), isCollected: true },
    ],
    [
        'a payee that an invoicing tool names',
        {
            subject: 'Invoice INV-0412 from Fern Design for Alex',
            body: 'The amount outstanding of NZD 1,150.00 is due on 20 Mar 2027.',
        },
        { payee: 'Fern Design', amount: '1150.00', currency: 'NZD', dueDate: '2027-03-20', reference: 'INV-0412' },
    ],
    [
        "captions below the figures, and the sender's own dollar",
        {
            from: 'ebill@northlight.ca',
            subject: 'Your e-bill is ready',
            body: table(['$86.20<br>Amount due', 'Mar 18, 2027<br>Due date']),
        },
        { payee: 'Northlight', amount: '86.20', currency: 'CAD', dueDate: '2027-03-18' },
    ],
    [
        'yen, which have no decimals',
        { subject: 'Invoice for February', body: 'Total: ¥4,200\nPayment due by 2027/03/27' },
        { amount: '4200', currency: 'JPY', dueDate: '2027-03-27' },
    ],
    [
        "terms counted from the invoice's date",
        { subject: 'Invoice 0001', body: 'Invoice date: 2027-02-20\nPayment terms: Net 30\nTotal (USD)   100.00' },
        { ...usd('100.00', '2027-03-22'), reference: '0001' },
    ],
    [
        'days counted from the message',
        { subject: 'Your bill', body: 'Your bill of $42.50 is due in 3 days.' },
        usd('42.50', '2027-03-04'),
    ],
    [
        'a reminder that allows for a payment already made',
        {
            subject: 'Reminder: invoice 5521 is past due',
            body: 'Invoice 5521 for $300.00, due February 15, has not been paid. If it has been paid, please disregard this.',
        },
        { ...usd('300.00', '2027-02-15'), reference: '5521' },
    ],
    [
        'no day, where 03/04 could be either',
        { subject: 'Your bill', body: 'Amount due: $42.50\nDue date: 03/04/2027' },
        usd('42.50'),
    ],
    [
        '03/04, where the day of issue shows the order',
        { subject: 'Your bill', body: 'Bill date: 03/01/2027\nAmount due: $42.50\nDue date: 03/04/2027' },
        usd('42.50', '2027-03-04'),
    ],
    [
        '03/12, where the other order would make a new bill months overdue',
        { subject: 'Your bill', body: 'Amount due: $42.50\nDue date: 03/12' },
        usd('42.50', '2027-03-12'),
    ],
    [
        'no amount, where labels disagree',
        { subject: 'Your bill', body: 'Amount due: $42.50\nAmount due: $19.00\nDue date: March 9' },
        { dueDate: '2027-03-09' },
    ],
    [
        'neither hidden nor struck-out figures',
        {
            subject: 'Your bill',
            body: '<p style="display:none">Amount due: $1.00</p><p>Amount due: <s>$50.00</s> $45.00</p><p>Due March 9</p>',
        },
        usd('45.00', '2027-03-09'),
    ],
];

const OTHER_LANGUAGES: Case[] = [
    [
        'German, with a discount for paying early',
        {
            subject: 'Rechnung RE-41',
            body: `
                Summe netto        1.037,45 €
                Gesamtbetrag       1.234,56 €

                Zahlbar bis 08.03.2027 mit 2 % Skonto (1.209,87 €), bis 15.03.2027 ohne Abzug.
                Ihre Kundennummer: 77123`,
        },
        { ...eur('1234.56', '2027-03-15'), reference: 'RE-41', accountNumber: '77123' },
    ],
    [
        'French',
        {
            subject: 'Votre facture est disponible',
            body: "Votre facture du 28/02/2027 d'un montant de 1 072,14 € est disponible. Elle sera prélevée le 16/03/2027.",
        },
        { ...eur('1072.14', '2027-03-16'), isCollected: true },
    ],
    [
        'French, with the sign as the decimal mark',
        { subject: 'Votre facture', body: 'Montant à payer : 35€99\nÉchéance : 11 mars' },
        eur('35.99', '2027-03-11'),
    ],
    [
        'Spanish',
        {
            subject: 'Tu factura de luz',
            body: table(
                ['Periodo', '28/01/2027 - 26/02/2027'],
                ['Importe', '58,31 €'],
                ['Fecha de cargo', '09/03/2027'],
            ),
        },
        { ...eur('58.31', '2027-03-09'), isCollected: true },
    ],
    [
        'Italian',
        {
            subject: 'La tua bolletta è online',
            body: 'È disponibile la bolletta n. 2027/00123 del 01/03/2027 di importo 112,00 euro con scadenza 21/03/2027.',
        },
        { ...eur('112.00', '2027-03-21'), reference: '2027/00123' },
    ],
    [
        'Dutch',
        {
            subject: 'Je factuur staat klaar',
            body: 'Het bedrag van € 45,- schrijven we rond 26 maart af van je rekening.',
        },
        { ...eur('45.00', '2027-03-26'), isCollected: true },
    ],
    [
        'Portuguese',
        {
            subject: 'Sua fatura chegou',
            body: 'Sua fatura fechou no valor de R$ 1.320,45 e vence no dia 8 de março. Pagamento mínimo: R$ 198,07.',
        },
        { amount: '1320.45', currency: 'BRL', dueDate: '2027-03-08' },
    ],
    [
        'Polish',
        {
            subject: 'Nowa faktura',
            body: 'Wystawiliśmy fakturę nr F/123/27 na kwotę 129,99 zł. Termin płatności: 15.03.2027 r.',
        },
        { amount: '129.99', currency: 'PLN', dueDate: '2027-03-15', reference: 'F/123/27' },
    ],
];

describe('a bill in the text', () => {
    it.each([...ENGLISH, ...OTHER_LANGUAGES])('reads %s', async (_, draft, bill) => {
        expect(await findingsIn(draft)).toEqual({
            actionItems: [{ kind: 'bill', payee: 'Acme', ...bill }],
            bookings: [],
            updates: [],
        });
    });
});

describe('a receipt', () => {
    it.each<[string, string, Partial<BillFacts>]>([
        [
            'Your receipt',
            table(['Invoice number', 'A1-0007'], ['Amount paid', '$20.00']),
            { ...usd('20.00'), reference: 'A1-0007' },
        ],
        [
            'Thank you!',
            'We received your payment of $128.44 for account ending in 4471.',
            { ...usd('128.44'), accountNumber: '4471' },
        ],
        [
            'Invoice 2231',
            table(['Total', '$49.00'], ['Card', '-$49.00'], ['Amount due', '$0.00']),
            { reference: '2231' },
        ],
        [
            'Invoice 77',
            'Here is your invoice for $65.00. This invoice is already paid.',
            { ...usd('65.00'), reference: '77' },
        ],
        [
            'INV-77 summary',
            'Invoice\nDue: March 9\nAmount: $64.00\nCard surcharge: $1.00\nTotal paid: $65.00',
            { ...usd('65.00'), reference: 'INV-77' },
        ],
        [
            'Invoice 78',
            table(['Due', 'March 9'], ['Total', '$65.00'], ['Card', '$65.00'], ['Balance', '$0.00']),
            { reference: '78' },
        ],
        ['Thanks', 'We received your payment of $20.00 from your card ending in 4242.', usd('20.00')],
        ["We've received your payment", 'Payment amount: $250.00\nYour next payment is due April 21.', usd('250.00')],
        [
            'Ihre Rechnung 99812',
            'Gesamtbetrag: 19,99 €\nDer Betrag wurde bereits per Kreditkarte bezahlt.',
            { ...eur('19.99'), reference: '99812' },
        ],
    ])('"%s" closes its bill and makes no card', async (subject, body, identity) => {
        expect(await findingsIn({ subject, body })).toEqual({
            actionItems: [],
            bookings: [],
            updates: [{ kind: 'bill', status: 'paid', payee: 'Acme', ...identity }],
        });
    });
});

describe('among other amounts, the one to pay', () => {
    it.each([
        [
            'The work came to £300.00 and you sent £220.00, which leaves £80.00 outstanding. It is due on 15 March.',
            'GBP',
        ],
        [
            'It came to £92.00. You were £12.00 in credit, so you have £80.00 left to pay. It must reach us by 15 March.',
            'GBP',
        ],
        ['Total: $80.00\nPay by: 15 March\n\nA $5 fee may apply to overdue amounts above $30.', 'USD'],
        ['Four visits at £20, making £80 altogether. Please pay by 15 March.', 'GBP'],
        ['Total: £80.00\nDue date: 15 March\n\nYour handset plan has £310.00 left to pay.', 'GBP'],
        ['Total payable: R 80.00\nDue date: 15 March\nDeposit held: R 500.00', 'ZAR'],
        ['Client No.\nBill date\nDue date\n558812\n1 March 2027\n15 March 2027\n\nAmount due: €80.00', 'EUR'],
    ])('is found in "%s"', async (body, currency) => {
        const { actionItems } = await findingsIn({ subject: 'Your invoice 7710', body });
        expect(actionItems).toMatchObject([{ amount: '80.00', currency, dueDate: '2027-03-15' }]);
    });
});

describe('a total with a labelled day', () => {
    const billsIn = async (subject: string, label: string, total = 'Total') => {
        const body = table(['No. 48812907'], [label], ['2027-03-20'], [total, '€240.00'], ['See it in your account.']);
        return (await findingsIn({ from: 'Larch Inn <billing@larch.example>', subject, body })).actionItems;
    };

    it.each([
        ['Your booking is confirmed', 'Cancellation deadline'],
        ['Your booking is confirmed', 'When'],
        ['See you at Larch Inn', 'Cancellation deadline'],
        ['See you at Larch Inn', 'Deadline for changes'],
        ['Votre réservation est confirmée', "Date limite d'annulation"],
        ['Tu reserva para el hotel', 'Fecha límite de cancelación'],
        ['La tua prenotazione', 'Scadenza cancellazione', 'Totale'],
    ])('is no bill in "%s" under "%s"', async (subject, label, total?: string) => {
        expect(await billsIn(subject, label, total)).toEqual([]);
    });

    it.each(['Payment deadline', 'Due date'])('is a bill in a booking under "%s"', async (label) => {
        expect(await billsIn('Your booking is confirmed', label)).toMatchObject([
            { amount: '240.00', dueDate: '2027-03-20' },
        ]);
    });
});

describe('mail about money that is neither', () => {
    it.each([
        ['Payment received for invoice 88', 'Amount paid: $40.00\nBalance due: $60.00'],
        ['Your payment was not received', 'We have not received your payment. Please call us.'],
        ['Your bill is ready', 'Sign in to see the amount and the due date.'],
        ['Credit note CN-12 for invoice 48213', 'Amount: $14.95\nDue date: March 15, 2027'],
        ['Your bill', 'Amount due: -$14.95\nDue date: March 15, 2027'],
        ['Your quotation Q-112', 'Total: £4,500.00\nDeposit due: £450.00 by 20 March 2027.'],
        ['Your monthly statement is ready', 'Statement date: February 28, 2027\nStatement balance: $4,312.77'],
        ['Your payment is scheduled', 'Your payment of $2,100.00 will be deposited into your account on March 5.'],
        ['Order confirmation 55120', 'Subtotal   $40.00\nTotal due  $45.00'],
        ['Cut your energy bill: save £300', 'Switch by 31 March and pay just £89 a month.'],
        ['Tu factura podría bajar', 'Total a pagar: 19,00 €\nContrata ya la tarifa para tu casa.'],
        ['Call for papers', 'Papers are due by March 20, 2027. Registration fee: $450. Payment is due by April 30.'],
        [
            'Senate bill is due for a vote',
            'The bill would give $500 to each household. A vote is due on March 9, 2027.',
        ],
        ['Overdue reminder', 'These books are due on March 4, 2027. Renew online to avoid fines.'],
        ['gas bill', "Hey, the gas bill came, it's £80 and due on Friday. I'll pay if you send me half."],
        ['Re: Invoice 5521', 'Thanks, will look.\n\n> Amount due: $300.00\n> Due date: March 15, 2027'],
    ])('"%s" gives nothing', async (subject, body) => {
        expect(await findingsIn({ subject, body })).toEqual({ actionItems: [], bookings: [], updates: [] });
    });

    it('takes a post to a list for talk', async () => {
        const draft = { subject: 'Phone bill', body: 'Your bill of €140 is due on 14 March.' };
        expect((await findingsIn(draft)).actionItems).toHaveLength(1);
        expect(
            (await findingsIn({ ...draft, headers: ['List-Post: <mailto:talk@lists.example>'] })).actionItems,
        ).toEqual([]);
    });
});
