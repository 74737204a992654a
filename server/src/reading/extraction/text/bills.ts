/** Weighs the evidence that one sheet is a bill, a receipt or neither. */
import type { BillFacts } from '@pfmail/common/action-item-facts';
import type { Letter, Sheet } from '../documents/letter';
import { BILL_WORDS } from '../languages/bill-words';
import { wordMatcher } from '../languages/words';
import { type BillNotice, findBillSum, labelledSums, type Sum, sumsInSentences } from './bill-amount';
import { findDueDay, isCollected } from './due-date';
import { findIdentifier } from './identifiers';
import { findMoney, isZero } from './money';
import { affirms, noticeOf, openingOf, states } from './notice';
import { vocabularies } from './vocabulary';

export interface BillReading {
    /** `unsure` has facts that may complete another sheet's bill; `void` rules a bill out, as a credit note does. */
    verdict: 'owed' | 'paid' | 'unsure' | 'void';
    facts: Omit<BillFacts, 'kind'>;
}

const HORIZON = { back: 120, ahead: 92 };
const HEADING_ROWS = { html: 12, text: 12, pdf: 40 };
const MAX_HEADING_LENGTH = 60;

const wordsOf = vocabularies(BILL_WORDS);
const ANY_LANGUAGE = Object.values(BILL_WORDS);
const SUBJECT_HINTS = wordMatcher(
    ANY_LANGUAGE.flatMap((words) => [...words.titles, ...words.receipts, ...words.settled]),
);
const BODY_HINTS = wordMatcher(
    ANY_LANGUAGE.flatMap((words) => [
        ...words.dueDateLabels,
        ...words.collections,
        ...words.referenceLabels,
        ...words.titles,
    ]),
);

export function mayBeBill(letter: Letter): boolean {
    return (
        letter.sheets.some((sheet) => sheet.source === 'pdf') ||
        SUBJECT_HINTS.test(letter.subject) ||
        BODY_HINTS.test(openingOf(letter))
    );
}

/** What the subject calls the message or, failing that, the first heading that says. */
function titleOf(notice: BillNotice): 'bill' | 'receipt' | 'other' | 'purchase' | undefined {
    const { subject, rows, source, words } = notice;
    if (words.otherTitles.test(subject)) return 'other';
    if (affirms(subject, words.settled, notice) || isReceipt(subject, notice)) return 'receipt';
    if (words.titles.test(subject)) return 'bill';
    if (words.purchases.test(subject)) return 'purchase';
    for (const { text } of rows.slice(0, HEADING_ROWS[source]).flatMap((row) => row.cells)) {
        if (text.length > MAX_HEADING_LENGTH) continue;
        if (words.otherTitles.find(text)?.start === 0) return 'other';
        if (words.receipts.find(text)?.start === 0) return 'receipt';
        if (words.titles.test(text)) return 'bill';
    }
    return undefined;
}

/** "Due on receipt" is no receipt, and in some languages a receipt that is ready is a bill. */
function isReceipt(text: string, notice: BillNotice): boolean {
    const { words } = notice;
    const [receipt, title] = [words.receipts.find(text), words.titles.find(text)];
    const isPartOfTitle = receipt && title && title.start <= receipt.start && receipt.end <= title.end;
    return affirms(text, words.receipts, notice) && !isPartOfTitle && !words.atOnce.test(text);
}

/** A stamp or a sentence says that this very bill is paid. Words with a sum beside them only list a payment. */
function isSettled(notice: BillNotice): boolean {
    const { rows, sentences, words } = notice;
    const isStamp = rows.some(({ cells, text }) => {
        const [money] = findMoney(text);
        if (money) return money.index === 0 && cells.length === 1 && words.paidStamps.isExactly(text.slice(money.end));
        return cells.length <= 2 && cells.some((cell) => words.paidStamps.isExactly(cell.text));
    });
    const isAboutThisBill = (text: string, row: number): boolean =>
        !words.otherAmounts.test(text.slice(0, words.settled.find(text)?.start)) &&
        !(text.length < 30 && findMoney(rows[row]?.text ?? '').length > 0);
    return (
        isStamp || sentences.some(({ text, row }) => affirms(text, words.settled, notice) && isAboutThisBill(text, row))
    );
}

function sumPaid(notice: BillNotice): Sum | undefined {
    const { words } = notice;
    const sums = [...labelledSums(notice, words.amountPaidLabels, true), ...sumsInSentences(notice, [words.receipts])];
    return sums.find((sum) => !isZero(sum.amount));
}

function payeeInSubject({ subject, words }: BillNotice): string | undefined {
    const lead = words.payeeLeads.find(subject);
    const [, name] =
        (lead && /^ (\p{Lu}[^\s:,#([]*(?: (?:&|\p{Lu}[^\s:,#([]*))*)/u.exec(subject.slice(lead.end))) ?? [];
    return name && !/\d/.test(subject.slice(lead?.end).split(' ', 3).join('').replace(/#.*/, '')) ? name : undefined;
}

export function readBillSheet(letter: Letter, sheet: Sheet): BillReading {
    const plain = noticeOf(letter, sheet, HORIZON);
    const words = wordsOf(plain.dates.language);
    const notice = { ...plain, words };
    const title = titleOf(notice);
    if (title === 'other') return { verdict: 'void', facts: {} };

    const { sum, standing } = findBillSum(notice) ?? {};
    const due = findDueDay(notice);
    const paid = sumPaid(notice);
    const identity = {
        payee: payeeInSubject(notice),
        reference: findIdentifier(notice, words.referenceLabels),
        accountNumber: findIdentifier(notice, words.accountLabels),
    };
    const isAskedFor = standing === 'balance' || standing === 'due' || standing === 'demanded';
    const says = (text: string): boolean => states(text, words.demands, notice);
    const isDemanded =
        isAskedFor || due !== undefined || notice.sentences.some(({ text }) => says(text)) || isCollected(notice);

    if (sum?.isNegative) return { verdict: 'void', facts: {} };
    const isNil = sum !== undefined && isZero(sum.amount);
    const hasBalance = standing === 'balance' && !isNil && paid?.amount !== sum?.amount;
    if (title === 'receipt' && hasBalance) return { verdict: 'void', facts: {} };
    const isPaidInFull = paid !== undefined && paid.amount === sum?.amount && !(isAskedFor && due?.isWritten);
    // A statement thanks for the last payment, and then asks for the next.
    const thanks =
        !isAskedFor &&
        !due?.isWritten &&
        notice.sentences.some(({ text }) => isReceipt(text, notice) && text.includes(' ') && !/receipt/i.test(text));
    if (title === 'receipt' || isNil || (!hasBalance && (isPaidInFull || thanks || isSettled(notice)))) {
        const { amount, currency } = paid ?? (isNil ? undefined : sum) ?? {};
        return { verdict: 'paid', facts: { ...identity, amount, currency } };
    }

    // A total says nothing of what is left once part of it is paid.
    const owed = isAskedFor || !paid || (due?.isWritten === true && standing === 'bill-total') ? sum : undefined;
    const facts = {
        ...identity,
        amount: owed?.amount,
        currency: owed?.currency,
        dueDate: due?.day,
        isCollected: isCollected(notice) || undefined,
    };
    const isLabelledInFull = (standing === 'balance' || standing === 'due') && due?.isWritten === true;
    const namesBill =
        identity.reference !== undefined ||
        identity.accountNumber !== undefined ||
        notice.sentences.some(({ text }) => words.titles.test(text) && (says(text) || findMoney(text).length > 0));
    const isSureBill = {
        bill: isDemanded || (standing === 'bill-total' && sheet.source !== 'pdf' && !words.purchases.test(notice.text)),
        purchase: owed !== undefined && due?.isWritten === true && identity.reference !== undefined,
        untitled: isLabelledInFull || (owed !== undefined && due !== undefined && namesBill),
    }[title ?? 'untitled'];
    return { verdict: isSureBill && (owed ?? due) ? 'owed' : 'unsure', facts };
}
