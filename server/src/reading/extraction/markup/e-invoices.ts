/** Reads e-invoices: UN/CEFACT CII (ZUGFeRD, Factur-X, XRechnung), UBL (Peppol) and Italy's FatturaPA. */
import { type Element, isTag } from 'domhandler';
import { findOne, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';
import type { Day } from '@pfmail/common/api';
import type { Letter } from '../documents/letter';
import { layOutPlainText } from '../documents/plain-text';
import { tidy } from '../documents/rows';
import { billNoticeOf, type BillReading } from '../text/bills';
import { withUsualPlaces } from '../text/currencies';
import { findDueDay } from '../text/due-date';
import { dayOfMarkup } from './values';

/** Credit notes of every kind, and invoices that the buyer writes, in UNTDID 1001 and FatturaPA. */
const NOT_A_DEMAND = new Set('81 83 261 262 296 308 381 389 396 420 458 532 TD04 TD08'.split(' '));
/** In UNTDID 4461 and FatturaPA. */
const DIRECT_DEBITS = new Set('49 59 MP09 MP10 MP11 MP19 MP20 MP21'.split(' '));
/** UBL 2.0 need name the currency only on each amount. */
const AMOUNT_CURRENCY = /PayableAmount currencyID=["']([A-Z]{3})/;
const DECIMAL = /^[+-]?\d{1,12}(?:\.\d{1,6})?$/;

/** Each field's possible paths. A step is an element's name without its prefix, at any depth below the last. */
const CII = {
    type: ['ExchangedDocument TypeCode', 'HeaderExchangedDocument TypeCode'],
    reference: ['ExchangedDocument ID', 'HeaderExchangedDocument ID'],
    payee: ['PayeeTradeParty Name', 'SellerTradeParty Name'],
    payable: ['DuePayableAmount'],
    total: ['GrandTotalAmount'],
    prepaid: ['TotalPrepaidAmount'],
    currency: ['InvoiceCurrencyCode'],
    issueDate: ['IssueDateTime'],
    dueDate: ['SpecifiedTradePaymentTerms DueDateDateTime'],
    terms: ['SpecifiedTradePaymentTerms Description'],
    means: ['SpecifiedTradeSettlementPaymentMeans TypeCode'],
};
const UBL: typeof CII = {
    type: ['InvoiceTypeCode'],
    reference: ['ID'],
    payee: ['PayeeParty Name', 'AccountingSupplierParty PartyName', 'AccountingSupplierParty RegistrationName'],
    payable: ['LegalMonetaryTotal PayableAmount'],
    total: ['LegalMonetaryTotal TaxInclusiveAmount'],
    prepaid: ['LegalMonetaryTotal PrepaidAmount'],
    currency: ['DocumentCurrencyCode'],
    issueDate: ['IssueDate'],
    dueDate: ['DueDate', 'PaymentDueDate', 'InstallmentDueDate'],
    terms: ['PaymentTerms Note'],
    means: ['PaymentMeansCode'],
};
const FATTURA_PA: typeof CII = {
    type: ['TipoDocumento'],
    reference: ['DatiGeneraliDocumento Numero'],
    payee: ['CedentePrestatore Denominazione'],
    payable: ['ImportoPagamento'],
    total: ['ImportoTotaleDocumento'],
    prepaid: [],
    currency: ['Divisa'],
    issueDate: ['DatiGeneraliDocumento Data'],
    dueDate: ['DataScadenzaPagamento'],
    terms: [],
    means: ['ModalitaPagamento'],
};
const SYNTAX_BY_ROOT = new Map([
    ['CrossIndustryInvoice', CII],
    ['CrossIndustryDocument', CII],
    ['Invoice', UBL],
    ['CreditNote', UBL],
    ['FatturaElettronica', FATTURA_PA],
]);
const HAS_ROOT = new RegExp(String.raw`<(?:[\w.-]{1,40}:)?(?:${[...SYNTAX_BY_ROOT.keys()].join('|')})[\s>]`);

const localName = (element: Element): string => element.name.slice(element.name.indexOf(':') + 1);

/** Payment terms with a discount may name the day for paying early. */
const offersDiscount = (element: Element): boolean =>
    element.children.some((child) => isTag(child) && localName(child) === 'ApplicableTradePaymentDiscountTerms');

/** An element's own child comes before one further down, such as the ID in a signature. */
function textAtPath(root: Element, path: string, isAllowed: (element: Element) => boolean): string {
    let element: Element | null = root;
    for (const step of path.split(' ')) {
        const fits = (each: Element): boolean => localName(each) === step && isAllowed(each);
        element = element && (findOne(fits, element.children, false) ?? findOne(fits, element.children));
    }
    return element ? tidy(textContent(element)) : '';
}

/** Many invoices give their terms only in words. XRechnung adds coded lines for discounts, which start with #. */
function dayInTerms(terms: string, issuedOn: Day | undefined, letter: Letter): Day | undefined {
    const { rows } = layOutPlainText(`Date: ${issuedOn}\n\nPayment terms: ${terms.split('#')[0]}`);
    return findDueDay(billNoticeOf(letter, { source: 'pdf', rows, links: [] }))?.day;
}

export function readEInvoice(xml: string, letter: Letter): BillReading | undefined {
    if (!HAS_ROOT.test(xml)) return undefined;
    // Peppol may wrap it in an envelope.
    const root = findOne((each) => SYNTAX_BY_ROOT.has(localName(each)), parseDocument(xml, { xmlMode: true }).children);
    const paths = root && SYNTAX_BY_ROOT.get(localName(root));
    if (!root || !paths) return undefined;
    const field = (name: keyof typeof CII, isAllowed: (element: Element) => boolean = () => true): string | undefined =>
        paths[name].map((path) => textAtPath(root, path, isAllowed)).find(Boolean);
    const amountOf = (name: keyof typeof CII): number => Number(DECIMAL.exec(field(name) ?? '')?.[0]);

    // ZUGFeRD 1 need not state what is left to pay.
    const payable = field('payable') ? amountOf('payable') : amountOf('total') - (amountOf('prepaid') || 0);
    if (localName(root) === 'CreditNote' || NOT_A_DEMAND.has(field('type') ?? '') || payable < 0) {
        return { verdict: 'void', facts: {} };
    }
    const currency = field('currency') ?? AMOUNT_CURRENCY.exec(xml)?.[1] ?? '';
    if (Number.isNaN(payable) || !/^[A-Z]{3}$/.test(currency)) return undefined;
    const stated = payable || amountOf('total');
    const facts = {
        payee: field('payee'),
        amount: stated ? withUsualPlaces(stated.toFixed(3), currency) : undefined,
        currency,
        reference: field('reference'),
    };
    if (payable === 0) return { verdict: 'paid', facts };
    const isFullPrice = (element: Element): boolean => !offersDiscount(element);
    const terms = field('terms', isFullPrice) ?? field('terms') ?? '';
    const dueDate =
        dayOfMarkup(field('dueDate', isFullPrice)) ?? dayInTerms(terms, dayOfMarkup(field('issueDate')), letter);
    const isCollected = DIRECT_DEBITS.has(field('means') ?? '') || undefined;
    return { verdict: 'owed', facts: { ...facts, dueDate, isCollected } };
}
