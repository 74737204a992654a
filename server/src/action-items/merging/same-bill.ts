/** Whether a bill or a receipt is about a bill that we already have. Hiding next month's bill is the worst mistake. */
import { DAY_MS, daysBetween } from '@pfmail/common/time';
import { agree, factsIn, isUpdate, latest, normalised, type BillNotice } from './notice';

/** Two due days this far apart are two billing periods. */
const PERIOD_DAYS = 25;
/** A direct debit that falls on a weekend or a holiday slips by a few days. */
const SLIP_DAYS = 4;
const PAYMENT_DAYS = 60;

const FOLLOW_UP_STEMS = [
    'remind|overdue|past due|unpaid|outstanding|(?:final|second|last) (?:notice|demand)|failed|changed|updated|corrected|revised|new due date',
    'erinnerung|mahnung|überfällig|korrigiert',
    'rappel|relance|impayé|mise en demeure',
    'recordatorio|vencida|último aviso',
    'sollecito|promemoria|scaduta',
    'herinnering|aanmaning',
    'lembrete|em atraso',
    'przypomnienie|wezwanie|zaległ',
];
const FOLLOW_UP = new RegExp(FOLLOW_UP_STEMS.join('|'), 'i');

export function isFollowUp(subject: string): boolean {
    return FOLLOW_UP.test(subject);
}

/**
 * "Riverside Water" and "Riverside Water Billing" are one payee. Two shops on one invoicing service are not.
 * A name that only repeats the sender's domain tells nothing.
 */
function isOtherPayee(a: string | undefined, b: string | undefined, domain: string): boolean {
    const [one, other] = [a, b].map((name) => (agree(name, domain.split('.')[0]) ? undefined : normalised(name)));
    return one !== undefined && other !== undefined && !one.includes(other) && !other.includes(one);
}

/** "INV-0042" may be quoted as "0042". */
function referencesAgree(a: string | undefined, b: string | undefined): boolean | undefined {
    const bare = (reference: string | undefined): string | undefined => reference?.replace(/^\D+/, '');
    return agree(bare(a), b) || agree(a, bare(b)) || agree(a, b);
}

/** One message gives the whole number, and another only its end. */
function accountsAgree(a: string | undefined, b: string | undefined): boolean | undefined {
    const [one, other] = [a, b].map((number) => normalised(number)?.replace(/^X+/, ''));
    return one && other ? one.endsWith(other) || other.endsWith(one) : undefined;
}

/** How surely `notice` belongs with the earlier `group`; 0 when it does not. */
export function billMatch(group: BillNotice[], notice: BillNotice): number {
    const { news } = notice;
    const known = group.map((each) => each.news);
    const bills = factsIn(group);
    const isPaid = bills.length < group.length;
    const sameReference = referencesAgree(news.reference, latest(known, 'reference'));
    const sameAccount = accountsAgree(news.accountNumber, latest(known, 'accountNumber'));
    const amounts = known.flatMap(({ amount }) => (amount ? Number(amount) : []));
    const sameAmount = news.amount && amounts.length > 0 ? amounts.includes(Number(news.amount)) : undefined;
    const daysSince = (notice.writtenAt - (group.at(-1)?.writtenAt ?? 0)) / DAY_MS;

    if (sameReference === false || sameAccount === false || agree(news.currency, latest(known, 'currency')) === false)
        return 0;
    const isSurelySame = sameAccount || (sameReference && sameAmount);
    if (!isSurelySame && known.every(({ payee }) => isOtherPayee(news.payee, payee, notice.sender.domain))) return 0;

    if (isUpdate(news)) {
        const isPartPayment = sameAmount === false && Number(news.amount) < Math.min(...amounts);
        if (sameReference) return isPartPayment ? 0 : 3;
        if (isPaid || daysSince > PAYMENT_DAYS) return 0;
        return sameAmount ? 2 : Number(sameAccount === true && sameAmount === undefined);
    }

    const dueDate = latest(bills, 'dueDate');
    const gap = news.dueDate && dueDate ? Math.abs(daysBetween(dueDate, news.dueDate)) : undefined;
    // Some billers print the same payment reference every month.
    if (sameReference) return (gap ?? daysSince) < PERIOD_DAYS || (notice.isFollowUp && !isPaid) ? 3 : 0;
    if (gap === 0) return sameAmount !== false || notice.isFollowUp ? 2 : 0;
    // A receipt can be written a moment before the bill that it pays.
    if (isPaid) return Number(sameAmount === true && bills.length === 0 && daysSince < 1);
    if (notice.isFollowUp && (gap ?? daysSince) < PERIOD_DAYS) {
        // A late fee changes the amount, but only once the bill was due.
        const wasDue = dueDate !== undefined && Date.parse(dueDate) < notice.writtenAt;
        return sameAmount === false ? Number(wasDue && Number(news.amount) > Math.max(...amounts)) : 2;
    }
    return Number(sameAmount === true && (gap ?? daysSince) <= SLIP_DAYS);
}
