/** Reads EN 16931 e-invoices in both syntaxes: UN/CEFACT CII (ZUGFeRD, Factur-X, XRechnung) and UBL (Peppol). */
import { type Element, isTag } from 'domhandler';
import { findOne, textContent } from 'domutils';
import { parseDocument } from 'htmlparser2';
import { tidy } from '../documents/rows';
import type { BillReading } from '../text/bills';
import { withUsualPlaces } from '../text/currencies';
import { isZero } from '../text/money';
import { dayOfMarkup } from './values';

/** UNTDID 1001: credit notes of every kind, and invoices that the buyer writes. */
const NOT_A_DEMAND = new Set(['81', '83', '261', '262', '296', '308', '381', '389', '396', '420', '458', '532']);
/** UNTDID 4461: direct debit and SEPA direct debit. */
const DIRECT_DEBITS = new Set(['49', '59']);
const ROOT = /<(?:[\w.-]{1,40}:)?(?:CrossIndustryInvoice|CrossIndustryDocument|Invoice|CreditNote)[\s>]/;

/** Each field's possible paths. A step is an element's name without its prefix, at any depth below the last. */
const CII = {
    type: ['ExchangedDocument TypeCode', 'HeaderExchangedDocument TypeCode'],
    reference: ['ExchangedDocument ID', 'HeaderExchangedDocument ID'],
    payee: ['PayeeTradeParty Name', 'SellerTradeParty Name'],
    amount: ['DuePayableAmount', 'GrandTotalAmount'],
    total: ['GrandTotalAmount'],
    currency: ['InvoiceCurrencyCode'],
    dueDate: ['SpecifiedTradePaymentTerms DueDateDateTime'],
    means: ['SpecifiedTradeSettlementPaymentMeans TypeCode'],
};
const UBL: typeof CII = {
    type: ['InvoiceTypeCode'],
    reference: ['ID'],
    payee: ['PayeeParty Name', 'AccountingSupplierParty PartyName', 'AccountingSupplierParty RegistrationName'],
    amount: ['LegalMonetaryTotal PayableAmount'],
    total: ['LegalMonetaryTotal TaxInclusiveAmount'],
    currency: ['DocumentCurrencyCode'],
    dueDate: ['DueDate', 'PaymentDueDate'],
    means: ['PaymentMeansCode'],
};

const localName = (element: Element): string => element.name.slice(element.name.indexOf(':') + 1);

/** Payment terms with a discount name the day for paying early. */
const offersDiscount = (element: Element): boolean =>
    element.children.some((child) => isTag(child) && localName(child) === 'ApplicableTradePaymentDiscountTerms');

function textAtPath(root: Element, path: string): string {
    let element: Element | null = root;
    for (const step of path.split(' '))
        element = element && findOne((each) => localName(each) === step && !offersDiscount(each), element.children);
    return element ? tidy(textContent(element)) : '';
}

export function readEInvoice(xml: string): BillReading | undefined {
    const root = ROOT.test(xml) ? parseDocument(xml, { xmlMode: true }).children.find(isTag) : undefined;
    if (!root) return undefined;
    const paths = localName(root).startsWith('CrossIndustry') ? CII : UBL;
    const field = (name: keyof typeof CII): string | undefined =>
        paths[name].map((path) => textAtPath(root, path)).find(Boolean);

    const [amount = '', total = '', currency = ''] = [field('amount'), field('total'), field('currency')];
    if (localName(root) === 'CreditNote' || NOT_A_DEMAND.has(field('type') ?? '') || amount.startsWith('-')) {
        return { verdict: 'void', facts: {} };
    }
    const stated = isZero(amount) ? total : amount;
    if (!/^\d{1,15}(?:\.\d{1,6})?$/.test(stated) || !/^[A-Z]{3}$/.test(currency)) return undefined;
    const facts = {
        payee: field('payee'),
        amount: withUsualPlaces(stated, currency),
        currency,
        reference: field('reference'),
    };
    if (isZero(amount)) return { verdict: 'paid', facts };
    const isCollected = DIRECT_DEBITS.has(field('means') ?? '') || undefined;
    return { verdict: 'owed', facts: { ...facts, dueDate: dayOfMarkup(field('dueDate')), isCollected } };
}
