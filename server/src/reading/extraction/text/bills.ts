/** Reads one sheet as a bill. */
import type { BillFacts } from '@pfmail/common/action-item-facts';
import type { Letter, Sheet } from '../documents/letter';
import { BILL_WORDS } from '../languages/bill-words';
import { sumAskedFor } from './bill-amount';
import { isOwed } from './bill-signs';
import { type Evidence, hasBalanceLeft, isPaid, titleOf } from './bill-verdict';
import { currencyCluesIn } from './currencies';
import { findDueDay, isCollected } from './due-date';
import { findIdentifier } from './identifiers';
import { noticeOf, openingOf } from './notice';
import { type BillNotice, findSums } from './sums';
import { hintsIn, vocabularies } from './vocabulary';

export interface BillReading {
    /** `unsure` has facts that may complete another sheet's bill; `void` rules a bill out, as a credit note does. */
    verdict: 'owed' | 'paid' | 'unsure' | 'void';
    facts: Omit<BillFacts, 'kind'>;
}

const VOID: BillReading = { verdict: 'void', facts: {} };
const HORIZON = { back: 62, ahead: 92 };
const REMINDER_HORIZON = { ...HORIZON, back: 120 };
/** It is its own label. */
const INVOICE_NUMBER = /\bINV[-/]?\d[\d/-]{0,20}\d\b/;

const vocabularyOf = vocabularies(BILL_WORDS);
/** It takes the text that follows along, so that the prices of a list count once. */
const MONEY_HINT = /(?:[$£¥₠-₿]|\d(?:[.,]\d\d| ?(?:[A-Z]{3}|[Ee]uro|zł)|(?<=[A-Z]{3} ?\d)))[^]{0,100}/g;
const MAX_MONEY_HINTS = 8;
const HINT_REACH = 250;
const SUBJECT_HINTS = hintsIn(BILL_WORDS, ['titles', 'receiptTitles', 'receipts', 'settled']);
/** Only English leaves the order of a date open. */
const ARREARS_HINTS = /overdue|past.due|was due|unpaid|arrears|outstanding|final notice/i;
const BODY_HINTS = hintsIn(BILL_WORDS, [
    'titles',
    'receipts',
    'demands',
    'collections',
    'amountDueLabels',
    'dueDateLabels',
]);

/** Cheap tests that rule out most mail. Without a hint in its subject, a bill must have one near an amount. */
export function mayBeBill(letter: Letter): boolean {
    if (letter.isListPost) return false;
    if (letter.sheets.some((sheet) => sheet.source === 'pdf') || SUBJECT_HINTS.test(letter.subject)) return true;
    const opening = openingOf(letter);
    return [...opening.matchAll(MONEY_HINT)]
        .slice(0, MAX_MONEY_HINTS)
        .some(({ index }) => BODY_HINTS.test(opening.slice(Math.max(0, index - HINT_REACH), index + HINT_REACH)));
}

function payeeInSubject({ subject, words }: BillNotice): string | undefined {
    const lead = words.payeeLeads.find(subject);
    const [, name] =
        (lead && /^ (\p{Lu}[^\s:,#([]*(?: (?:&|\p{Lu}[^\s:,#([]*))*)/u.exec(subject.slice(lead.end))) ?? [];
    return name && !/\d/.test(subject.slice(lead?.end).split(' ', 3).join('').replace(/#.*/, '')) ? name : undefined;
}

export function billNoticeOf(letter: Letter, sheet: Sheet): BillNotice {
    const isReminder = ARREARS_HINTS.test(openingOf({ ...letter, sheets: [sheet] }));
    const notice = noticeOf(letter, sheet, isReminder || sheet.source === 'pdf' ? REMINDER_HORIZON : HORIZON);
    return { ...notice, words: vocabularyOf(notice.dates.language), clues: currencyCluesIn(notice.text) };
}

export function readBillSheet(letter: Letter, sheet: Sheet): BillReading {
    const notice = billNoticeOf(letter, sheet);
    const { words } = notice;
    const title = titleOf(notice, letter.subject);
    if (title === 'other') return VOID;

    const identity = {
        payee: payeeInSubject(notice),
        reference: findIdentifier(notice, words.referenceLabels) ?? INVOICE_NUMBER.exec(notice.subject)?.[0],
        accountNumber: findIdentifier(notice, words.accountLabels, words.payersAccountLeads),
    };
    const sums = findSums(notice);
    const sum = sumAskedFor(sums);
    const paid = sums.find(({ standing, size }) => standing === 'paid' && size !== 0);
    const due = findDueDay(notice, sum);
    const evidence: Evidence = {
        title,
        sum,
        paid,
        due,
        hasReference: identity.reference !== undefined,
        hasAccount: identity.accountNumber !== undefined,
    };
    // The receipt for part of a bill neither closes it nor is a bill.
    if ((sum && sum.size < 0) || (title === 'receipt' && hasBalanceLeft(evidence))) return VOID;
    if (isPaid(evidence, notice)) {
        if (title === 'purchase' && !evidence.hasReference) return VOID;
        const { amount, currency } = paid ?? (sum?.size ? sum : undefined) ?? {};
        return { verdict: 'paid', facts: { ...identity, amount, currency } };
    }
    const { amount, currency } = sum ?? {};
    return {
        verdict: isOwed(evidence, notice) ? 'owed' : 'unsure',
        facts: { ...identity, amount, currency, dueDate: due?.day, isCollected: isCollected(notice, due) || undefined },
    };
}
