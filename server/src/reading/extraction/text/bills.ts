/** Reads one sheet as a bill. */
import type { BillFacts } from '@pfmail/common/action-item-facts';
import type { Letter, Sheet } from '../documents/letter';
import { BILL_WORDS } from '../languages/bill-words';
import { wordMatcher } from '../languages/words';
import { type BillNotice, findBillSum, remainderOf } from './bill-amount';
import { type Evidence, hasBalanceLeft, isAskedFor, isOwed, isPaid, sumPaid, titleOf } from './bill-verdict';
import { currencyCluesIn } from './currencies';
import { findDueDay, isCollected } from './due-date';
import { findIdentifier } from './identifiers';
import { isZero } from './money';
import { noticeOf, openingOf } from './notice';
import { vocabularies } from './vocabulary';

export interface BillReading {
    /** `unsure` has facts that may complete another sheet's bill; `void` rules a bill out, as a credit note does. */
    verdict: 'owed' | 'paid' | 'unsure' | 'void';
    facts: Omit<BillFacts, 'kind'>;
}

const HORIZON = { back: 120, ahead: 92 };

const wordsOf = vocabularies(BILL_WORDS);
const ANY_LANGUAGE = Object.values(BILL_WORDS);
const SUBJECT_HINTS = wordMatcher(
    ANY_LANGUAGE.flatMap((words) => [...words.titles, ...words.receiptTitles, ...words.receipts, ...words.settled]),
);
const BODY_HINTS = wordMatcher(
    ANY_LANGUAGE.flatMap((words) =>
        [words.titles, words.receipts, words.demands, words.collections, words.amountDueLabels].flat(),
    ),
);

export function mayBeBill(letter: Letter): boolean {
    return (
        letter.sheets.some((sheet) => sheet.source === 'pdf') ||
        SUBJECT_HINTS.test(letter.subject) ||
        BODY_HINTS.test(openingOf(letter))
    );
}

function payeeInSubject({ subject, words }: BillNotice): string | undefined {
    const lead = words.payeeLeads.find(subject);
    const [, name] =
        (lead && /^ (\p{Lu}[^\s:,#([]*(?: (?:&|\p{Lu}[^\s:,#([]*))*)/u.exec(subject.slice(lead.end))) ?? [];
    return name && !/\d/.test(subject.slice(lead?.end).split(' ', 3).join('').replace(/#.*/, '')) ? name : undefined;
}

/** Some designs set each figure large, with its label as a caption below. Those are read from the bottom up. */
function findFigures(notice: BillNotice): Pick<Evidence, 'sum' | 'standing' | 'due'> {
    const found = findBillSum(notice);
    const upsideDown = { ...notice, rows: notice.rows.toReversed() };
    const captioned = !found || found.standing === 'alone' ? findBillSum(upsideDown) : undefined;
    if (captioned?.standing !== 'due' && captioned?.standing !== 'balance')
        return { ...found, due: findDueDay(notice) };
    return { ...captioned, due: findDueDay(upsideDown) ?? findDueDay(notice) };
}

export function readBillSheet(letter: Letter, sheet: Sheet): BillReading {
    const plain = noticeOf(letter, sheet, HORIZON);
    const words = wordsOf(plain.dates.language);
    const notice = { ...plain, words, clues: currencyCluesIn(plain.text) };
    const ownTitle = titleOf(notice);
    // The invoice attached to an order or a ticket is usually paid, without saying so.
    const isWithPurchase = words.purchases.test(letter.subject) && !words.titles.test(letter.subject);
    const title = ownTitle === 'bill' && isWithPurchase ? 'purchase' : ownTitle;
    if (title === 'other') return { verdict: 'void', facts: {} };

    const identity = {
        payee: payeeInSubject(notice),
        reference: findIdentifier(notice, words.referenceLabels),
        accountNumber: findIdentifier(notice, words.accountLabels),
    };
    const evidence: Evidence = {
        title,
        ...findFigures(notice),
        paid: sumPaid(notice),
        isCollected: isCollected(notice),
        hasReference: identity.reference !== undefined,
        hasAccount: identity.accountNumber !== undefined,
    };
    const { sum, paid, due } = evidence;
    // The receipt for part of a bill neither closes it nor is a bill.
    if (sum?.isNegative || (title === 'receipt' && hasBalanceLeft(evidence))) return { verdict: 'void', facts: {} };
    if (isPaid(evidence, notice)) {
        if (title === 'purchase' && !evidence.hasReference) return { verdict: 'void', facts: {} };
        const { amount, currency } = paid ?? (sum && !isZero(sum.amount) ? sum : undefined) ?? {};
        return { verdict: 'paid', facts: { ...identity, amount, currency } };
    }

    const owed = sum && paid && !isAskedFor(evidence) ? remainderOf(sum, paid, notice) : sum;
    const { amount, currency } = owed ?? {};
    return {
        verdict: isOwed({ ...evidence, sum: owed }, notice) ? 'owed' : 'unsure',
        facts: { ...identity, amount, currency, dueDate: due?.day, isCollected: evidence.isCollected || undefined },
    };
}
