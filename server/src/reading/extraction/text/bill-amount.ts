/** Finds what a bill asks for: the total or what is left of it, never a minimum, a fee or a net sum. */
import type { BillWords } from '../languages/bill-words';
import type { WordMatcher } from '../languages/words';
import { type CurrencyClues, currencyOf, findUnits, withoutUnits, withUsualPlaces } from './currencies';
import { findDays } from './dates';
import { findLabelled, type Labelled } from './labels';
import { findMoney, isZero, type Money, moneyFilling } from './money';
import { mostFrequent } from './most-frequent';
import { endsWith, isOnlyLinks, isYours, type Notice, states } from './notice';
import type { Vocabulary } from './vocabulary';

export interface BillNotice extends Notice {
    words: Vocabulary<BillWords>;
    clues: CurrencyClues;
}

export interface Sum {
    amount: string;
    currency?: string;
    isNegative: boolean;
    /** Its label starts a cell, as in a form and unlike in prose. */
    isLabelled?: boolean;
}

/** What a sum was found as, surest first. */
type Standing = 'balance' | 'due' | 'statement' | 'demanded' | 'bill-total' | 'total' | 'alone';

export interface BillSum {
    sum: Sum | undefined;
    standing: Standing;
}

const MAX_CAPTION_LENGTH = 60;
const MAX_QUALIFIER_LENGTH = 28;
/** A rate of tax, or a note in brackets that holds no amount. */
const ASIDE = /\d+(?:[.,]\d+)? ?%|\([^()]{0,40}\)(?=.*\d|\W*$)/g;

const isPositive = (sum: Sum): boolean => !isZero(sum.amount);

/** A bare number takes the currency of its label, or the one that the sheet uses most. */
function sumOf(money: Money, label: string, { sender, clues }: BillNotice): Sum {
    const unit = money.unit ?? findUnits(label)[0] ?? clues.usualUnit;
    const currency = unit && currencyOf(unit, sender, clues);
    return { amount: withUsualPlaces(money.amount, currency), currency, isNegative: money.isNegative };
}

/** Nothing here says more than the label did: only links, a currency, a day or a rate of tax. */
function addsNothing(text: string, notice: Notice): boolean {
    let rest = text;
    for (const { start, end } of findDays(text, notice.dates).reverse()) rest = rest.slice(0, start) + rest.slice(end);
    return isOnlyLinks(withoutUnits(rest.replace(/\d+\/\d+\/\d+/, '').replace(ASIDE, '')), notice);
}

function leadingMoney(text: string, notice: Notice): Money | undefined {
    const [money] = findMoney(text);
    return money && addsNothing(text.slice(0, money.index), notice) ? money : undefined;
}

/** The words that belong to a label's phrase: back to the last figure or stop before it, and on to its value. */
function qualifiers({ before, after, place, value }: Labelled<Money>): [string, string] {
    const opening = /[^\d.,;:!?]*$/.exec(before.slice(-MAX_QUALIFIER_LENGTH))?.[0] ?? '';
    return [opening, place === 'same-cell' ? after.slice(0, value.index + 1) : after];
}

/** A row of net, tax and gross gives its gross. */
function grossOfRow(found: Labelled<Money>, notice: Notice): Money {
    if (found.place !== 'next-cell') return found.value;
    const cells = notice.rows[found.row]?.cells ?? [];
    const sums = cells
        .slice(cells.findIndex((cell) => cell.text === found.text))
        .map((cell) => leadingMoney(cell.text, notice));
    if (sums.includes(undefined)) return found.value;
    return sums.reduce<Money>(
        (most, next) => (Number(next?.amount) > Number(most.amount) ? (next ?? most) : most),
        found.value,
    );
}

/** A plain "Total" must fill its cell. Under a table's heading "Amount" stands one line's price, not the total. */
function isPlainTotal(found: Labelled<Money>, notice: Notice): boolean {
    const cellsInRow = notice.rows[found.row]?.cells.length ?? 0;
    const rowAfterValue = notice.rows[found.row + 2];
    const headsList = found.place === 'below' && cellsInRow > 1 && rowAfterValue?.cells.length === cellsInRow;
    return isOnlyLinks(qualifiers(found)[0], notice) && !headsList;
}

export function labelledSums(notice: BillNotice, labels: WordMatcher, isPlain = false): Sum[] {
    const { rows, words, grammar } = notice;
    return findLabelled(
        rows,
        labels,
        (text) => leadingMoney(text, notice),
        (after) => addsNothing(after, notice),
    )
        .filter((found) => !qualifiers(found).some((text) => words.otherAmounts.test(text)))
        .filter((found) => !grammar.conditions.test(found.before.split('. ').at(-1) ?? ''))
        .filter((found) => !isPlain || isPlainTotal(found, notice))
        .map((found) => ({
            ...sumOf(isPlain ? grossOfRow(found, notice) : found.value, found.label + found.after, notice),
            isLabelled: found.before === '',
        }));
}

/** "Your bill of $42 is due on Friday": the one amount in a sentence about the bill or its payment. */
export function sumsInSentences(notice: BillNotice, topics: WordMatcher[]): Sum[] {
    const { words, sentences } = notice;
    return sentences.flatMap(({ text }) => {
        if (!/\d/.test(text) || !topics.some((topic) => states(text, topic, notice))) return [];
        const sums = findMoney(text).filter((money, index, all) => {
            const before = text.slice(
                Math.max(all[index - 1]?.end ?? 0, money.index - 2 * MAX_QUALIFIER_LENGTH),
                money.index,
            );
            const after = text.slice(money.end, money.end + MAX_QUALIFIER_LENGTH).split(/[,.;(]/)[0] ?? '';
            const isLed = /(?:^|[:(,–-] ?)$/.test(before) || endsWith(before, words.amountLeads, notice);
            const isOther =
                words.otherAmounts.test(before.slice(-MAX_QUALIFIER_LENGTH).split(', ').at(-1) ?? '') ||
                words.otherAmounts.test(after.split(' ', 3).join(' '));
            return money.unit !== undefined && isLed && !isOther;
        });
        return sums.length === 1 ? sums.map((money) => sumOf(money, '', notice)) : [];
    });
}

/** The only amount that has a cell to itself, with no label or an unknown one. */
function sumsAlone(notice: BillNotice): Sum[] {
    const { rows, words } = notice;
    const sums = rows.flatMap(({ cells }, index) => {
        const filling = cells.flatMap(({ text }) => moneyFilling(text.replace(/^[^:]{1,40}: /, '')) ?? []);
        const neighbours = filling.length > 0 ? rows.slice(Math.max(0, index - 1), index + 2) : [];
        const isOther = neighbours.some(
            ({ text }) => text.length < MAX_CAPTION_LENGTH && words.otherAmounts.test(text),
        );
        return isOther ? [] : filling.map((money) => sumOf(money, '', notice));
    });
    return new Set(sums.map((sum) => sum.amount)).size === 1 ? sums : [];
}

function debtsDueInFull(notice: BillNotice): Sum[] {
    const { debtLabels, amountDueLabels, demands, collections } = notice.words;
    const debts = labelledSums(notice, debtLabels);
    if (debts.length === 0) return [];
    const asked = [...labelledSums(notice, amountDueLabels), ...sumsInSentences(notice, [demands, collections])];
    const smallest = Math.min(...asked.filter(isPositive).map((sum) => Number(sum.amount)));
    return debts.filter((debt) => Number(debt.amount) < 2 * smallest);
}

function agreed(sums: Sum[]): Sum | undefined {
    const amount = mostFrequent(sums.map((sum) => sum.amount));
    return sums.find((sum) => sum.amount === amount);
}

/** Totals of sections come before the total of all, which is the largest unless a discount follows. */
function lastTotal(sums: Sum[]): Sum | undefined {
    const last = sums.at(-1);
    return sums.every((sum) => Number(sum.amount) <= Number(last?.amount)) ? last : agreed(sums);
}

/** Where the surest labels disagree, the amount stays unknown. */
export function findBillSum(notice: BillNotice): BillSum | undefined {
    const { words, text } = notice;
    const sentences = notice.sentences.filter((sentence) => isYours(sentence.text, words.charges, notice));
    const searches: [Standing, () => Sum[], choose?: typeof agreed][] = [
        ['statement', () => (words.minimums.test(text) ? labelledSums(notice, words.statementLabels) : [])],
        ['balance', () => labelledSums(notice, words.balanceLabels)],
        ['balance', () => debtsDueInFull(notice)],
        ['due', () => labelledSums(notice, words.amountDueLabels)],
        ['statement', () => labelledSums(notice, words.statementLabels)],
        ['demanded', () => sumsInSentences(notice, [words.demands, words.collections]).filter(isPositive)],
        ['bill-total', () => labelledSums(notice, words.billTotalLabels)],
        ['total', () => labelledSums(notice, words.totalLabels, true), lastTotal],
        ['due', () => labelledSums(notice, words.arrearsLabels).filter(isPositive)],
        ['bill-total', () => sumsInSentences(notice, [words.titles, words.billTotalLabels]).filter(isPositive)],
        ['total', () => sumsInSentences({ ...notice, sentences }, [words.charges])],
        ['total', () => sumsInSentences(notice, [words.amountDueLabels, words.totalLabels]).filter(isPositive)],
        ['alone', () => sumsAlone(notice).filter(isPositive)],
    ];
    for (const [standing, search, choose = agreed] of searches) {
        const sums = search();
        if (sums.length > 0) return { sum: choose(sums), standing };
    }
    return undefined;
}

/** A total says nothing of what is left once part of it is paid, unless the sheet also shows the difference. */
export function remainderOf(total: Sum, paid: Sum, notice: Notice): Sum | undefined {
    const minorUnits = (amount: string): bigint => BigInt(withUsualPlaces(amount, total.currency).replace('.', ''));
    const left = minorUnits(total.amount) - minorUnits(paid.amount);
    // More than the total was a payment for an earlier bill.
    if (left < 0n) return total;
    const shown = findMoney(notice.text).find((money) => minorUnits(money.amount) === left);
    return shown && { ...total, amount: withUsualPlaces(shown.amount, total.currency) };
}
