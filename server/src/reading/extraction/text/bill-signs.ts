/** Weighs the signs that a sheet asks its reader for money. */
import type { WordMatcher } from '../languages/words';
import { CLOSING_ROWS, type Evidence, isAskedFor } from './bill-verdict';
import { isWritten } from './due-date';
import { affirms, isYours, speaksToReader, states, totalWeight } from './notice';
import { amountsIn, asksForPayment, type BillNotice, type Sum } from './sums';

const WEIGHT_OF_A_BILL = 5;
const MAX_BRIEF_LENGTH = 1500;
const MAX_LETTER_LENGTH = 3500;
/** In prose, an amount and a day further apart than this are seldom about one thing. */
const MAX_ROWS_APART = 8;
const FIRST_SENTENCES = 4;
const FORTUNE = 100_000;
/** The number of anything that the reader holds, such as a licence or a student's record. */
const ANY_NUMBER = /(?:number|nummer|n[uú]m[eé]ro?|\bid|\bn[or°º]|\bref\w*|iban|#)[ .:\t]{1,4}[A-Z]{0,4}\d[\d /-]{3}/i;

/** An invoice that names no day and asks for nothing is usually the record of a purchase. */
function wantsPaying({ title, sum, due, hasReference }: Evidence, notice: BillNotice): boolean {
    const { rows, sentences, words, source, text, dates } = notice;
    const isDue = due?.standing === 'dueField' || due?.standing === 'due';
    if (
        !isDue &&
        sum?.standing !== 'balance' &&
        sentences.some((sentence) => affirms(sentence.text, words.credits, notice))
    )
        return false;
    const isAsking = (): boolean =>
        sentences.some(({ text }) => asksForPayment(text, notice) && !words.renewals.test(text));
    if (title !== 'bill') {
        if (!sum || !due) return false;
        const isDemand =
            (isAskedFor(sum) && sum.row === due.row) ||
            (isWritten(due) && states(rows[due.row ?? -1]?.text ?? '', words.demands, notice));
        if (title === 'purchase') return ((isDue && !due.isVague) || isDemand) && due.day > dates.today;
        if (due.isVague && !hasReference && !isAskedFor(sum) && !isAsking()) return false;
        return sum.standing !== 'amount' || hasReference || due.isField || due.standing === 'demanded';
    }
    if (!sum) return isWritten(due);
    if (due)
        return due.standing !== 'unnamed' || sum.standing !== 'unnamed' || sum.isField || due.isField || hasReference;
    // A bank statement has a balance too, but no day due.
    if (sum.standing === 'statement') return false;
    if (!hasReference && !sum.isField && (sum.standing === 'unnamed' || sum.standing === 'amount')) return false;
    const isBare = !hasReference && (sum.standing === 'total' || source === 'pdf');
    const mayBeRecord = isBare || words.purchases.test(text) || words.cards.test(text);
    return isAsking() || isAskedFor(sum) || !mayBeRecord;
}

/** Scams and news items name such sums, and a bill for one would have its number. */
function isFortune(sum: Sum | undefined): boolean {
    return Number(sum?.amount) >= FORTUNE && ['USD', 'EUR', 'GBP'].includes(sum?.currency ?? '');
}

/** A bill gives its amount straight after the greeting, before any other. */
function opensWith(sum: Sum | undefined, notice: BillNotice): boolean {
    const [first] = notice.sentences.slice(0, FIRST_SENTENCES).flatMap(({ text }) => amountsIn(text, notice));
    return first === Number(sum?.amount);
}

/** Nothing asks for it, and its sentence is neither about the reader's bill nor beside the day. */
function isPassingRemark({ sum, due }: Evidence, notice: BillNotice): boolean {
    if (!sum?.sentence) return false;
    const isToReader = speaksToReader(sum.sentence, notice);
    const hasDay = notice.figuresIn(sum.sentence).some((figure) => figure.kind === 'days' && figure.last === due?.day);
    if (sum.standing === 'unnamed') return sum.row !== due?.row || !(isToReader || hasDay);
    return sum.standing === 'mentioned' && !isToReader;
}

/** An article, an advert or a friend may name a bill, an amount and a day too, but seldom with many of these signs. */
function weightOf(evidence: Evidence, notice: BillNotice): number {
    const { title, sum, due, hasReference, hasAccount } = evidence;
    const { words, grammar, subject, text, source, senderKind } = notice;
    const lastRow = Math.max(sum?.row ?? 0, due?.row ?? 0);
    const news = notice.news.filter(({ row }) => row <= lastRow + CLOSING_ROWS);
    const isForm =
        hasReference || (hasAccount && senderKind !== 'person') || (sum?.isField === true && due?.isField === true);
    const isEnclosed = news.some(
        (sentence) => grammar.enclosures.test(sentence.text) && words.titles.test(sentence.text),
    );
    const isPersonal = notice.isPersonal && !isEnclosed && source !== 'pdf';
    const isReaders = (list: WordMatcher): boolean => news.some((sentence) => isYours(sentence.text, list, notice));
    const isToThePoint = title === 'bill' && opensWith(sum, notice);
    const signs = totalWeight([
        [title === 'bill', source === 'pdf' ? 3 : 2],
        [title === 'purchase', -1],
        [hasReference, 2],
        [hasAccount || (!hasReference && ANY_NUMBER.test(text)), 1],
        [senderKind === 'billing', 1],
        [isEnclosed || (!isPersonal && [words.titles, words.charges].some(isReaders)), 2],
        [due?.standing === 'due' || news.some((sentence) => asksForPayment(sentence.text, notice)), 1],
        [sum && (sum.standing !== 'unnamed' || sum.isField), 1],
        [sum?.isField && (isAskedFor(sum) || sum.standing === 'billTotal'), 1],
        [isWritten(due), 1],
        [due?.isField, 1],
        [(isAskedFor(sum) || isToThePoint) && isWritten(due) && text.length < MAX_BRIEF_LENGTH, 1],
        [!sum || !due, isForm || sum?.isField ? -1 : -2],
        [!hasReference && !due?.isField && !isToThePoint && isPassingRemark(evidence, notice), -2],
        [words.adverts.test(subject) || subject.endsWith('?'), -2],
        [notice.pitches > 0, (hasReference ? -1 : -2) * notice.pitches],
    ]);
    const doubtsOfProse = totalWeight([
        [isPersonal, 3],
        [!speaksToReader(text, notice) && !ANY_NUMBER.test(text), 2],
        [senderKind === 'marketing', 2],
        [senderKind === 'person' && !isEnclosed, 2],
        [notice.isBulk, text.length < MAX_BRIEF_LENGTH ? 1 : 2],
        [due?.standing === 'threat' && notice.isBulk, 2],
        [title !== 'bill' && senderKind !== 'billing' && text.length > MAX_LETTER_LENGTH, 2],
        [
            sum &&
                due?.row !== undefined &&
                !sum.isField &&
                !due.isField &&
                Math.abs(sum.row - due.row) > MAX_ROWS_APART,
            2,
        ],
        [isFortune(sum), 6],
        [news.some((sentence) => sentence.row <= lastRow && words.adverts.test(sentence.text)), 3],
    ]);
    return isForm ? signs : signs - doubtsOfProse;
}

export function isOwed(evidence: Evidence, notice: BillNotice): boolean {
    return wantsPaying(evidence, notice) && weightOf(evidence, notice) >= WEIGHT_OF_A_BILL;
}
