/** Tells what a sheet calls itself, and whether it says that it is paid. */
import { withoutUnits } from './currencies';
import { type DueDay, isWritten } from './due-date';
import { reports, reportsDone, wordsOf } from './notice';
import type { Sentence } from './sentences';
import { amountsIn, type BillNotice, type Sum } from './sums';

export type Title = 'bill' | 'receipt' | 'other' | 'purchase' | 'none';

export interface Evidence {
    title: Title;
    sum: Sum | undefined;
    due: DueDay | undefined;
    paid: Sum | undefined;
    hasReference: boolean;
    hasAccount: boolean;
}

const HEADING_ROWS = { html: 12, text: 12, pdf: 40 };
const MAX_HEADING_LENGTH = 60;
const MAX_COLUMN_HEADING_LENGTH = 14;
const NOTHING = /^ ?(?:[-–—]|0[0.,]{0,4}) ?$/;
const OPENING_SENTENCES = 8;
/** This many rows after its figures, a sheet's small print begins. */
export const CLOSING_ROWS = 3;

/** "Due on receipt" is no receipt, and in some languages a receipt that is ready is a bill. */
function isTitledReceipt(text: string, notice: BillNotice): boolean {
    const { words } = notice;
    if (reports(text, words.receipts, notice)) return true;
    const receipt = words.receiptTitles.find(text);
    if (!receipt || words.atOnce.test(text)) return false;
    return !words.titles.findAll(text).some(({ start, end }) => start <= receipt.start && receipt.end <= end);
}

/** "Invoice 12 for quote Q-7" only refers to the quote. */
function isTitledOther(subject: string, { words }: BillNotice): boolean {
    return words.otherTitles
        .findAll(subject)
        .some(
            ({ start, end }) =>
                !words.titles.test(subject.slice(0, start)) || !/^ #?[A-Z-]{0,5}\d/.test(subject.slice(end)),
        );
}

/** What the subject calls the message or, failing that, the first heading that says. */
function ownTitleOf(notice: BillNotice): Title {
    const { subject, rows, source, words } = notice;
    if (isTitledOther(subject, notice)) return 'other';
    if (reports(subject, words.settled, notice) || isTitledReceipt(subject, notice)) return 'receipt';
    if (words.adverts.test(subject)) return 'none';
    if (words.titles.test(subject)) return 'bill';
    if (words.purchases.test(subject)) return 'purchase';
    for (const { text } of rows.slice(0, HEADING_ROWS[source]).flatMap((row) => row.cells)) {
        if (text.length > MAX_HEADING_LENGTH) continue;
        if (words.otherTitles.find(text)?.start === 0) return 'other';
        if (words.receiptTitles.find(text)?.start === 0 || words.receipts.isExactly(text)) return 'receipt';
        if (text.length > MAX_COLUMN_HEADING_LENGTH && words.purchases.isExactly(text)) return 'purchase';
        const title = words.titles.find(text);
        if (title && (title.start === 0 || text.length < 2 * (title.end - title.start) + 10)) return 'bill';
    }
    return 'none';
}

/** An attachment with no title takes its message's. An invoice that comes with an order is usually paid already. */
export function titleOf(notice: BillNotice, coveringSubject: string): Title {
    const { titles, purchases } = notice.words;
    const title = ownTitleOf(notice);
    if (titles.test(coveringSubject)) return title === 'none' && notice.source === 'pdf' ? 'bill' : title;
    return title === 'bill' && purchases.test(coveringSubject) ? 'purchase' : title;
}

/** A "paid" beside a deposit is about the deposit. */
function isBesidePart(row: number, { paid, sum }: Evidence): boolean {
    return paid !== undefined && sum !== undefined && paid.amount !== sum.amount && Math.abs(row - paid.row) <= 1;
}

function hasPaidStamp(evidence: Evidence, notice: BillNotice): boolean {
    const { paidStamps } = notice.words;
    return notice.rows.some(({ cells, text }, row) => {
        if (cells.length > 2 || isBesidePart(row, evidence) || !paidStamps.test(text)) return false;
        // "Paid" before an amount only lists a payment.
        const money = notice.figuresIn(text).find(({ kind }) => kind === 'money');
        if (money) return money.start === 0 && cells.length === 1 && paidStamps.isExactly(text.slice(money.end));
        const stamp = cells.findIndex((cell) => paidStamps.isExactly(wordsOf(cell.text, notice)));
        const answer = (cells[stamp + 1] ?? notice.rows[row + 1])?.text ?? '';
        return stamp >= 0 && !NOTHING.test(withoutUnits(answer)) && !notice.grammar.negations.isExactly(answer);
    });
}

/** A sentence says that this very bill is paid. With another amount, or in a few words, it only lists a payment. */
function saysSettled(evidence: Evidence, notice: BillNotice): boolean {
    const { rows, sentences, words, dates } = notice;
    const isStillToPay = isAskedFor(evidence.sum) && (evidence.due?.day ?? '') > dates.today;
    return sentences.some(({ text, row, opensCell }) => {
        const isSaid = reports(text, words.settled, notice);
        if (!isSaid && !(words.titles.test(text) && reportsDone(text, words.paidStamps, notice))) return false;
        const start = (isSaid ? words.settled : words.paidStamps).find(text)?.start ?? 0;
        // "Paid in full" reports only at the start: goods also stay the seller's "until paid in full".
        if (isSaid && start > 0 && words.paidStamps.find(text.slice(start))?.start === 0) return false;
        const isPast = notice.figuresIn(text).some((figure) => figure.kind === 'days' && figure.last < dates.today);
        const isEarlierBill = words.otherAmounts.test(text.slice(0, start)) || (isPast && isStillToPay && start > 0);
        const amounts = amountsIn(text.length < 30 && opensCell ? (rows[row]?.text ?? '') : text, notice);
        const isWhole = text.length >= 30 && amounts.includes(Number(evidence.sum?.amount ?? amounts[0]));
        return !isEarlierBill && !isBesidePart(row, evidence) && (amounts.length === 0 || isWhole);
    });
}

export function isAskedFor(sum: Sum | undefined): boolean {
    return ['balance', 'due', 'statement', 'demanded'].includes(sum?.standing ?? '');
}

export function hasBalanceLeft({ sum, paid }: Evidence): boolean {
    return sum?.standing === 'balance' && sum.size > 0 && paid?.amount !== sum.amount;
}

export function isPaid(evidence: Evidence, notice: BillNotice): boolean {
    const { title, sum, paid, due } = evidence;
    if (hasBalanceLeft(evidence)) return false;
    if (title === 'receipt' || sum?.size === 0) return true;
    if (paid && paid.amount === sum?.amount && !(isAskedFor(sum) && isWritten(due))) return true;
    // A statement thanks for the last payment and then asks for the next.
    const isNearSum = ({ row }: Sentence): boolean => !isAskedFor(sum) && row <= (sum?.row ?? Infinity) + CLOSING_ROWS;
    const thanking = notice.sentences.filter((sentence, index) => index < OPENING_SENTENCES || isNearSum(sentence));
    const thanks = thanking.some(({ text }) => reports(wordsOf(text, notice), notice.words.receipts, notice));
    const asksAgain = isWritten(due) && (title === 'bill' || paid !== undefined);
    return (thanks && !asksAgain) || hasPaidStamp(evidence, notice) || saysSettled(evidence, notice);
}
