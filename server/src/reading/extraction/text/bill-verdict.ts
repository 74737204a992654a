/** Weighs the evidence that a sheet is a bill, a receipt or neither. */
import { type BillNotice, type BillSum, labelledSums, type Sum, sumsInSentences } from './bill-amount';
import type { DueDay } from './due-date';
import { findMoney, isZero } from './money';
import { affirms, isYours, reports, states } from './notice';

export type Title = 'bill' | 'receipt' | 'other' | 'purchase' | 'none';

export interface Evidence extends Partial<BillSum> {
    title: Title;
    due: DueDay | undefined;
    paid: Sum | undefined;
    isCollected: boolean;
    hasReference: boolean;
    hasAccount: boolean;
}

const HEADING_ROWS = { html: 12, text: 12, pdf: 40 };
const MAX_HEADING_LENGTH = 60;
const MAX_BRIEF_LENGTH = 1200;
const OPENING_SENTENCES = 8;
/** A bill that is not titled as one says what it is early, unlike an article that mentions one. */
const NEWS_SENTENCES = 25;

/** "Due on receipt" is no receipt, and in some languages a receipt that is ready is a bill. */
function isTitledReceipt(text: string, notice: BillNotice): boolean {
    const { words } = notice;
    if (reports(text, words.receipts, notice)) return true;
    const receipt = words.receiptTitles.find(text);
    if (!receipt || words.atOnce.test(text)) return false;
    return !words.titles.findAll(text).some(({ start, end }) => start <= receipt.start && receipt.end <= end);
}

/** What the subject calls the message or, failing that, the first heading that says. */
export function titleOf(notice: BillNotice): Title {
    const { subject, rows, source, words } = notice;
    if (words.otherTitles.test(subject)) return 'other';
    if (reports(subject, words.settled, notice) || isTitledReceipt(subject, notice)) return 'receipt';
    if (words.adverts.test(subject)) return 'none';
    if (words.titles.test(subject)) return 'bill';
    if (words.purchases.test(subject)) return 'purchase';
    for (const { text } of rows.slice(0, HEADING_ROWS[source]).flatMap((row) => row.cells)) {
        if (text.length > MAX_HEADING_LENGTH) continue;
        if (words.otherTitles.find(text)?.start === 0) return 'other';
        if (words.receiptTitles.find(text)?.start === 0 || words.receipts.isExactly(text)) return 'receipt';
        const title = words.titles.find(text);
        if (title && (title.start === 0 || text.length < 2 * (title.end - title.start) + 10)) return 'bill';
    }
    return 'none';
}

export function sumPaid(notice: BillNotice): Sum | undefined {
    const { words } = notice;
    const sums = [...labelledSums(notice, words.amountPaidLabels, true), ...sumsInSentences(notice, [words.receipts])];
    return sums.find((sum) => !isZero(sum.amount));
}

function hasPaidStamp({ rows, words }: BillNotice): boolean {
    return rows.some(({ cells, text }) => {
        if (cells.length > 2 || !words.paidStamps.test(text)) return false;
        const [money] = findMoney(text);
        if (money) return money.index === 0 && cells.length === 1 && words.paidStamps.isExactly(text.slice(money.end));
        return cells.some((cell) => words.paidStamps.isExactly(cell.text));
    });
}

/** A sentence says that this very bill is paid. A few words with a sum beside them only list a payment. */
function saysSettled(notice: BillNotice): boolean {
    const { rows, sentences, words } = notice;
    return sentences.some(({ text, row }) => {
        if (!reports(text, words.settled, notice)) return false;
        const start = words.settled.find(text)?.start ?? 0;
        // "Paid in full" reports only at the start: goods also stay the seller's "until paid in full".
        if (start > 0 && words.paidStamps.find(text.slice(start))?.start === 0) return false;
        const isEarlierBill = words.otherAmounts.test(text.slice(0, start));
        const listsPayment = text.length < 30 && findMoney(rows[row]?.text ?? '').length > 0;
        return !isEarlierBill && !listsPayment;
    });
}

export function isAskedFor({ standing }: Evidence): boolean {
    return standing === 'balance' || standing === 'due' || standing === 'statement' || standing === 'demanded';
}

export function hasBalanceLeft({ standing, sum, paid }: Evidence): boolean {
    return standing === 'balance' && sum !== undefined && !isZero(sum.amount) && paid?.amount !== sum.amount;
}

export function isPaid(evidence: Evidence, notice: BillNotice): boolean {
    const { title, sum, paid, due } = evidence;
    if (hasBalanceLeft(evidence)) return false;
    if (title === 'receipt' || (sum && isZero(sum.amount))) return true;
    if (paid && paid.amount === sum?.amount && !(isAskedFor(evidence) && due?.isWritten)) return true;
    // A statement thanks for the last payment and then asks for the next.
    const thanking = isAskedFor(evidence) ? notice.sentences.slice(0, OPENING_SENTENCES) : notice.sentences;
    const thanks = thanking.some(({ text }) => reports(text, notice.words.receipts, notice));
    return (thanks && !due?.isWritten) || hasPaidStamp(notice) || saysSettled(notice);
}

/** The opening sentences about "your bill" or "your subscription", unless a person wrote them. */
function aboutYourBill(notice: BillNotice): string[] {
    const { sentences, words } = notice;
    if (notice.isPersonal) return [];
    return sentences
        .slice(0, NEWS_SENTENCES)
        .map((sentence) => sentence.text)
        .filter((text) => isYours(text, words.titles, notice) || isYours(text, words.charges, notice));
}

function asksForPayment(text: string, notice: BillNotice): boolean {
    return states(text, notice.words.demands, notice) || states(text, notice.words.collections, notice);
}

/** Without a title, it takes both an amount and a day, set out as a form or tied to the reader's own bill. */
function isOwedUntitled(evidence: Evidence, notice: BillNotice): boolean {
    const { title, sum, due, hasReference } = evidence;
    if (!sum || !due) return false;
    if (title === 'purchase') return due.isWritten && hasReference;
    if (hasReference || (due.isLabelled && sum.isLabelled && (isAskedFor(evidence) || evidence.hasAccount)))
        return true;
    const isComing = due.isWritten && due.day > notice.dates.today;
    return isComing && aboutYourBill(notice).some((text) => asksForPayment(text, notice));
}

/** The less of amount and day is known, and the less it is labelled, the more else must say "bill". */
export function isOwed(evidence: Evidence, notice: BillNotice): boolean {
    const { title, sum, standing, due, hasReference, hasAccount } = evidence;
    const { subject, sentences, words, source, text } = notice;
    if (!due?.isWritten && sentences.some((sentence) => affirms(sentence.text, words.credits, notice))) return false;
    if (title !== 'bill') return isOwedUntitled(evidence, notice);

    const isNumbered = hasReference || hasAccount;
    const aboutYours = aboutYourBill(notice);
    if (!sum)
        return (
            due?.isWritten === true &&
            (isNumbered || aboutYours.some((line) => due.isLabelled || asksForPayment(line, notice)))
        );
    const isBriefNotice = text.length < MAX_BRIEF_LENGTH && !notice.isPersonal;
    if (due) return isNumbered || aboutYours.length > 0 || sum.isLabelled || due.isLabelled || isBriefNotice;

    // A bank statement has a balance too, but no day due.
    if (standing === 'statement') return false;
    if (sum.isLabelled && isAskedFor(evidence)) return true;
    if (!isNumbered && source !== 'pdf' && !isYours(subject, words.titles, notice)) return false;
    if (evidence.isCollected || sentences.some((sentence) => asksForPayment(sentence.text, notice))) return true;
    return standing === 'bill-total' && source !== 'pdf' && !words.purchases.test(text);
}
