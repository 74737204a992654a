import { describe, expect, it } from 'vitest';
import { extractFindings } from '@/reading/extraction/extract';
import { type Draft, findingsIn, jsonLd, parsedMessage, pdfFile } from './messages';

const BILL = {
    kind: 'bill',
    payee: 'Acme',
    amount: '119.00',
    currency: 'EUR',
    dueDate: '2027-03-15',
    reference: 'R-17',
};
const PAID = { kind: 'bill', status: 'paid', payee: 'Acme', amount: '119.00', currency: 'EUR', reference: 'R-17' };

const withFiles = (...files: NonNullable<Draft['files']>): Draft => ({
    subject: 'Documents',
    body: 'See attached.',
    files,
});
const xml = (content: string): Draft => withFiles({ type: 'application/xml', name: 'invoice.xml', content });

describe('a PDF', () => {
    const invoice = (title: string, reference = 'R-17'): ReturnType<typeof pdfFile> =>
        pdfFile(
            [title],
            ['Invoice number', 'Invoice date', 'Due date'],
            [reference, '1 March 2027', '15 March 2027'],
            ['', 'Net total', 'EUR 100.00'],
            ['', 'Total', 'EUR 119.00'],
        );

    it('is read by position, whatever order its text is stored in', async () => {
        expect((await findingsIn(withFiles(invoice('Invoice')))).actionItems).toEqual([BILL]);
    });

    it('completes the note that covers it', async () => {
        const draft = { subject: 'Your invoice', body: 'Amount due: €119.00', files: [invoice('Invoice')] };
        expect((await findingsIn(draft)).actionItems).toEqual([BILL]);
    });

    it('gives one bill for each invoice, and none for a copy', async () => {
        const { actionItems } = await findingsIn(
            withFiles(invoice('Invoice'), invoice('Invoice'), invoice('Invoice', 'R-18')),
        );
        expect(actionItems).toEqual([BILL, { ...BILL, reference: 'R-18' }]);
    });

    it('is paid when it comes with its receipt', async () => {
        const draft = { subject: 'Your receipt', body: 'Amount paid: €119.00', files: [invoice('Invoice')] };
        expect(await findingsIn(draft)).toEqual({ actionItems: [], bookings: [], updates: [PAID] });
    });

    it('gives nothing as a credit note', async () => {
        expect((await findingsIn(withFiles(invoice('Credit note')))).actionItems).toEqual([]);
    });

    it('is reported when broken, and the other files are still read', async () => {
        const failures: unknown[] = [];
        const mail = await parsedMessage(
            withFiles({ type: 'application/pdf', name: 'a.pdf', content: 'torn' }, invoice('Invoice')),
        );
        expect((await extractFindings(mail, new Date(), (error) => failures.push(error))).actionItems).toEqual([BILL]);
        expect(failures).toHaveLength(1);
    });
});

describe('an e-invoice', () => {
    const cii = (type: string, payable: string): Draft =>
        xml(`<?xml version="1.0"?><rsm:CrossIndustryInvoice>
            <rsm:ExchangedDocumentContext><ram:ID>urn:cen.eu:en16931:2017</ram:ID></rsm:ExchangedDocumentContext>
            <rsm:ExchangedDocument><ram:ID>R-17</ram:ID><ram:TypeCode>${type}</ram:TypeCode></rsm:ExchangedDocument>
            <ram:SellerTradeParty><ram:Name>Lang &amp; Sohn</ram:Name></ram:SellerTradeParty>
            <ram:InvoiceCurrencyCode>EUR</ram:InvoiceCurrencyCode>
            <ram:SpecifiedTradeSettlementPaymentMeans><ram:TypeCode>59</ram:TypeCode></ram:SpecifiedTradeSettlementPaymentMeans>
            <ram:SpecifiedTradePaymentTerms>
                <ram:DueDateDateTime>20270305</ram:DueDateDateTime><ram:ApplicableTradePaymentDiscountTerms/>
            </ram:SpecifiedTradePaymentTerms>
            <ram:SpecifiedTradePaymentTerms><ram:DueDateDateTime>20270315</ram:DueDateDateTime></ram:SpecifiedTradePaymentTerms>
            <ram:GrandTotalAmount>119</ram:GrandTotalAmount><ram:DuePayableAmount>${payable}</ram:DuePayableAmount>
        </rsm:CrossIndustryInvoice>`);

    it('in CII gives what is left to pay, and the day without a discount', async () => {
        const bill = { ...BILL, payee: 'Lang & Sohn', amount: '69.50', isCollected: true };
        expect((await findingsIn(cii('380', '69.5'))).actionItems).toEqual([bill]);
    });

    it('with nothing left to pay is a receipt', async () => {
        expect(await findingsIn(cii('380', '0.00'))).toMatchObject({
            actionItems: [],
            updates: [{ ...PAID, payee: 'Lang & Sohn' }],
        });
    });

    it('gives nothing as a credit note', async () => {
        expect(await findingsIn(cii('381', '119.00'))).toMatchObject({ actionItems: [], updates: [] });
    });

    it.each([
        ['Zahlbar innerhalb 14 Tagen netto bis 15.03.2027, 3% Skonto innerhalb 4 Tagen bis 05.03.2027'],
        ['Zahlbar innerhalb 20 Tagen ohne Abzug\n#SKONTO#TAGE=7#PROZENT=2.00#'],
        ['7 Tage 3% Skonto, 20 Tage netto'],
        ['Bis 05.03.2027 gewähren wir 2% Skonto. Bis zum 15.03.2027 ohne Abzug'],
        ['Net 20 days'],
    ])('in ZUGFeRD 1 takes off what was prepaid, and reads the terms "%s"', async (terms) => {
        const draft = xml(`<rsm:CrossIndustryDocument>
            <rsm:HeaderExchangedDocument><ram:ID>R-17</ram:ID><ram:IssueDateTime>20270223</ram:IssueDateTime></rsm:HeaderExchangedDocument>
            <ram:InvoiceCurrencyCode>EUR</ram:InvoiceCurrencyCode>
            <ram:SpecifiedTradePaymentTerms><ram:Description>${terms}</ram:Description></ram:SpecifiedTradePaymentTerms>
            <ram:GrandTotalAmount>219.10</ram:GrandTotalAmount><ram:TotalPrepaidAmount>100.10</ram:TotalPrepaidAmount>
        </rsm:CrossIndustryDocument>`);
        expect((await findingsIn(draft)).actionItems).toEqual([BILL]);
    });

    it('is read in UBL, signed and in an envelope', async () => {
        const ubl = xml(`<StandardBusinessDocument><Invoice>
            <ext:UBLExtensions><cbc:ID>signature</cbc:ID></ext:UBLExtensions><cbc:ID>R-17</cbc:ID><cbc:DueDate>2027-03-15</cbc:DueDate>
            <cbc:DocumentCurrencyCode>EUR</cbc:DocumentCurrencyCode>
            <cac:LegalMonetaryTotal><cbc:PayableAmount>119.00</cbc:PayableAmount></cac:LegalMonetaryTotal>
        </Invoice></StandardBusinessDocument>`);
        expect((await findingsIn(ubl)).actionItems).toEqual([BILL]);
    });

    it.each([
        [
            'UBL that names its currency only on amounts',
            `<Invoice><ID>R-17</ID><PaymentMeans><PaymentDueDate>2027-03-15</PaymentDueDate></PaymentMeans>
            <LegalMonetaryTotal><PayableAmount currencyID="EUR">119</PayableAmount></LegalMonetaryTotal></Invoice>`,
        ],
        [
            'FatturaPA',
            `<p:FatturaElettronica><DatiGeneraliDocumento><Divisa>EUR</Divisa><Numero>R-17</Numero></DatiGeneraliDocumento>
            <DataScadenzaPagamento>2027-03-15</DataScadenzaPagamento><ImportoPagamento>119.00</ImportoPagamento>
            </p:FatturaElettronica>`,
        ],
    ])('is read in %s', async (_, content) => {
        expect((await findingsIn(xml(content))).actionItems).toEqual([BILL]);
    });
});

describe('schema.org markup', () => {
    const invoice = {
        '@type': 'https://schema.org/Invoice',
        confirmationNumber: 'R-17',
        minimumPaymentDue: { price: 15, priceCurrency: 'EUR' },
        totalPaymentDue: { price: 119, priceCurrency: 'EUR' },
        paymentDueDate: '2027-03-15T23:30:00-08:00',
    };
    const microdata = `<div itemscope itemtype="http://schema.org/Invoice">
        <b itemprop="confirmationNumber">R-17</b><time itemprop="paymentDueDate" datetime="2027-03-15">soon</time>
        <p itemprop="totalPaymentDue" itemscope><meta itemprop="price" content="119"><i itemprop="priceCurrency">EUR</i></p></div>`;

    it.each([
        ['JSON-LD in a graph', jsonLd({ '@graph': [invoice] })],
        ['JSON-LD with a missing comma and an entity', jsonLd(invoice).replace(',', ' ').replace('R-17', 'R&#45;17')],
        ['a price with its sign', jsonLd({ ...invoice, totalPaymentDue: { price: '€119.00' } })],
        ['microdata', microdata],
        [
            'RDFa',
            microdata
                .replace('itemscope itemtype', 'typeof')
                .replace('itemscope', 'typeof=""')
                .replaceAll('itemprop', 'property'),
        ],
    ])('is read from %s', async (_, body) => {
        expect((await findingsIn({ subject: 'Hello', body })).actionItems).toEqual([BILL]);
    });

    it('tells a payment that is automatic, and one that is complete', async () => {
        const withStatus = (paymentStatus: string): Draft => ({
            subject: 'Hello',
            body: jsonLd({ ...invoice, paymentStatus }),
        });
        expect((await findingsIn(withStatus('PaymentAutomaticallyApplied'))).actionItems).toEqual([
            { ...BILL, isCollected: true },
        ]);
        expect(await findingsIn(withStatus('http://schema.org/PaymentComplete'))).toMatchObject({
            actionItems: [],
            updates: [PAID],
        });
    });
});
