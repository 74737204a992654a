/** Reads schema.org's Invoice. */
import type { Letter, MarkupItem } from '../documents/letter';
import type { BillReading } from '../text/bills';
import { currencyOf, withUsualPlaces } from '../text/currencies';
import { findMoney, isZero } from '../text/money';
import { textAt } from './items';
import { dayOfMarkup, itemsOfType } from './values';

function firstText(item: MarkupItem, ...paths: string[]): string | undefined {
    return paths.map((path) => textAt(item, ...path.split('.'))).find(Boolean);
}

/** A price should be a plain decimal, but senders also write "$70.00". */
function totalOf(invoice: MarkupItem, sender: string): { amount?: string; currency?: string } {
    const price = firstText(invoice, 'totalPaymentDue.price', 'totalPaymentDue.value', 'totalPaymentDue') ?? '';
    const [money] = findMoney(price);
    const amount = /^\d{1,15}(?:\.\d+)?$/.test(price) ? price : money?.amount;
    const unit = firstText(invoice, 'totalPaymentDue.priceCurrency', 'totalPaymentDue.currency') ?? money?.unit;
    const currency = unit && currencyOf(unit, sender);
    return amount ? { amount: money?.isNegative ? '0' : withUsualPlaces(amount, currency), currency } : {};
}

export function readMarkedUpBills({ markup, from }: Letter): BillReading[] {
    return itemsOfType(markup, 'Invoice').map(({ item }) => {
        const status = textAt(item, 'paymentStatus') ?? '';
        const { amount, currency } = totalOf(item, from.address);
        const identity = {
            payee: firstText(item, 'provider', 'broker'),
            reference: firstText(item, 'confirmationNumber', 'identifier'),
            accountNumber: textAt(item, 'accountId'),
        };
        if (amount && isZero(amount)) return { verdict: 'paid', facts: identity };
        if (/complete|^paid/i.test(status)) return { verdict: 'paid', facts: { ...identity, amount, currency } };
        const dueDate = dayOfMarkup(firstText(item, 'paymentDueDate', 'paymentDue', 'scheduledPaymentDate'));
        const isCollected = /automatic/i.test(status) || 'scheduledPaymentDate' in item || undefined;
        return {
            verdict: (amount ?? dueDate) ? 'owed' : 'unsure',
            facts: { ...identity, amount, currency, dueDate, isCollected },
        };
    });
}
