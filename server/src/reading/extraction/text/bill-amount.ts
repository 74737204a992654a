/** Finds what a bill asks for: the total or what is left of it, never a minimum, a fee or a net sum. */
import type { BillWords } from '../languages/bill-words';
import { type CurrencyClues, currencyOf, withUsualPlaces } from './currencies';
import type { MoneyFigure } from './figures';
import { cuesIn, isConditional, type Mention, mentionsOf } from './mentions';
import { affirms, isYours, type Notice, reports, states } from './notice';
import type { Vocabulary } from './vocabulary';

export interface BillNotice extends Notice {
    words: Vocabulary<BillWords>;
    clues: CurrencyClues;
}

/** What an amount may stand as, surest first. */
const STANDINGS = [
    'balance',
    'due',
    'statement',
    'demanded',
    'billTotal',
    'total',
    'amount',
    'arrears',
    'mentioned',
    'unnamed',
] as const;
type Standing = (typeof STANDINGS)[number];

export interface Sum {
    amount: string;
    currency?: string;
    /** In thousandths, and negative for a credit. Only for checking the sheet's own arithmetic. */
    size: number;
    standing: Standing | 'debt' | 'paid' | 'other';
    /** It stands beside its label as in a form, and not in prose. */
    isField: boolean;
    label: string;
    row: number;
}

const QUALIFIER_WORDS_BEFORE = 4;
const QUALIFIER_WORDS_AFTER = 2;
const MAX_ADJUSTMENTS = 6;

/** Where a label has words of several lists, the first of these says what it is. */
function labelsOf({ words }: BillNotice) {
    return {
        other: words.otherAmounts,
        arrears: words.arrearsLabels,
        paid: words.amountPaidLabels,
        statement: words.statementLabels,
        debt: words.debtLabels,
        balance: words.balanceLabels,
        due: words.amountDueLabels,
        billTotal: words.billTotalLabels,
        total: words.totalLabels,
        amount: words.amountLabels,
    };
}

type Cue = keyof ReturnType<typeof labelsOf>;

export function asksForPayment(text: string, notice: BillNotice): boolean {
    return states(text, notice.words.demands, notice) || states(text, notice.words.collections, notice);
}

function standingInSentence({ text, cell }: Mention<MoneyFigure, Cue>, notice: BillNotice): Sum['standing'] {
    const { words } = notice;
    if (reports(text, words.receipts, notice)) return 'paid';
    const isAboutBill = words.titles.test(text) || isYours(text, words.charges, notice);
    // Small print asks for money too, but names neither a day nor the bill.
    const hasDay = (line: string): boolean => notice.figuresIn(line).some(({ kind }) => kind === 'days');
    if (asksForPayment(text, notice) && (isAboutBill || hasDay(text) || hasDay(cell?.text ?? ''))) return 'demanded';
    if (hasDay(text) && affirms(text, words.paying, notice)) return 'demanded';
    return isAboutBill || words.totalLabels.test(text) ? 'mentioned' : 'unnamed';
}

function standingOf(mention: Mention<MoneyFigure, Cue>, notice: BillNotice): Sum['standing'] {
    const { text, cues, setting, lead, trail, value } = mention;
    const labels = labelsOf(notice);
    const before = setting === 'prose' ? lead.split(' ').slice(-QUALIFIER_WORDS_BEFORE).join(' ') : '';
    const after = notice.grammar.inclusions.test(trail) ? '' : trail;
    const isQualified =
        cuesIn(before, labels).some(({ cue }) => cue === 'other') ||
        cuesIn(after, labels).some(
            ({ cue, start }) => cue === 'other' && after.slice(0, start).split(' ').length <= QUALIFIER_WORDS_AFTER,
        );
    const isEarlyPrice = setting === 'prose' && notice.words.discounts.test(text.slice(0, value.start));
    if (isQualified || isEarlyPrice) return 'other';

    const cue = (Object.keys(labels) as Cue[]).find((each) => cues.includes(each));
    if (cue === 'other') return cue;
    if (isConditional(mention, notice)) return 'unnamed';
    const isPlain = cue === 'total' || cue === 'amount' || cue === 'billTotal';
    if (isPlain && setting === 'column') return cue === 'billTotal' ? cue : 'unnamed';
    // A "Promo balance remaining" is not the bill's, so a label with unknown words yields to one without.
    if ((cue === 'balance' || cue === 'due') && setting !== 'prose' && !mention.isExact) return 'demanded';
    if (cue && !(isPlain && setting === 'prose')) return cue;
    const standing = value.unit ? standingInSentence(mention, notice) : 'unnamed';
    return cue && (standing === 'unnamed' || standing === 'mentioned') ? cue : standing;
}

/** Every amount of the notice. A bare number takes the currency that the sheet uses most. */
export function findSums(notice: BillNotice): Sum[] {
    const { sender, clues, words, text } = notice;
    const sums = mentionsOf(notice, 'money', labelsOf(notice)).map((mention): Sum => {
        const { amount, unit = clues.usualUnit, isNegative } = mention.value;
        const currency = unit && currencyOf(unit, sender, clues);
        return {
            amount: withUsualPlaces(amount, currency),
            currency,
            size: Math.round(Number(amount) * (isNegative ? -1000 : 1000)),
            standing: standingOf(mention, notice),
            isField: mention.setting !== 'prose' && mention.cues.length > 0,
            label: mention.label,
            row: mention.row,
        };
    });
    // Where a minimum is named, the statement's balance is the whole. Beside a much smaller instalment, a debt is a loan.
    const isCard = words.minimums.test(text) && sums.some(({ standing }) => standing === 'statement');
    const asked = sums.filter(({ standing, size }) => size > 0 && (standing === 'due' || standing === 'demanded'));
    const isLoan = (debt: Sum): boolean => asked.some(({ size }) => debt.size >= 2 * size);
    return sums.map((sum) => {
        if (isCard && (sum.standing === 'due' || sum.standing === 'balance')) return { ...sum, standing: 'mentioned' };
        return sum.standing === 'debt' ? { ...sum, standing: isLoan(sum) ? 'other' : 'balance' } : sum;
    });
}

const isTotal = ({ standing }: Sum): boolean => ['billTotal', 'total', 'amount'].includes(standing);

/** Two of the other amounts, or a run of them, add up to it. */
function isSumOfOthers(whole: Sum, sums: Sum[]): boolean {
    const parts = sums.map(({ size }) => size).filter((size) => size !== 0 && size < whole.size);
    const [seen, runningTotals] = [new Set<number>(), new Set([0])];
    let total = 0;
    return parts.some((size) => {
        const completes = seen.has(whole.size - size) || runningTotals.has((total += size) - whole.size);
        seen.add(size);
        runningTotals.add(total);
        return completes;
    });
}

/** One of the rivals for a standing, if the rest of the sheet speaks for it. */
function chosen(rivals: Sum[], sums: Sum[]): Sum | undefined {
    const largest = rivals.reduce((most, next) => (next.size >= most.size ? next : most));
    if (rivals.every(({ size }) => size === largest.size)) return rivals.findLast(({ isField }) => isField) ?? largest;
    if (isSumOfOthers(largest, largest.standing === 'unnamed' ? sums : rivals)) return largest;
    // Totals of sections come before the total of all, as net and tax come before gross in one row.
    if (isTotal(largest) && largest.standing !== 'amount' && largest.row === rivals.at(-1)?.row) return largest;
    // A table of one line has its total under the heading.
    if (
        largest.standing === 'unnamed' &&
        largest.isField &&
        rivals.filter(({ label }) => label === largest.label).length === 1
    )
        return largest;

    const named = sums.filter(({ standing }) => standing !== 'unnamed' && standing !== 'other');
    const support = ({ size }: Sum): number =>
        named.reduce((votes, other) => votes + (other.size === size ? 1 + Number(other.isField) : 0), 0);
    const best = rivals.reduce((most, next) => (support(next) > support(most) ? next : most));
    return rivals.some((other) => other.size !== best.size && support(other) === support(best)) ? undefined : best;
}

/**
 * Follows a total down the page: tax may be added to it and payments taken off, under labels that no list has.
 * Once part is paid, the total says nothing unless the sheet shows what is left.
 */
function carriedDown(total: Sum, sums: Sum[]): Sum | undefined {
    let [current, running, isPartPaid] = [total, total.size, false];
    for (const sum of sums.slice(sums.indexOf(total) + 1).slice(0, MAX_ADJUSTMENTS)) {
        const { size, standing } = sum;
        if (standing === 'paid' || size < 0) {
            running -= Math.abs(size);
            isPartPaid ||= standing === 'paid' && size !== 0 && running > 0;
        } else if (standing === 'other' || (size !== running && size < current.size)) running += size;
        else if (size === running && size !== current.size && (isTotal(total) || standing !== 'unnamed')) {
            current = { ...sum, standing: size < current.size ? 'balance' : total.standing, isField: true };
            isPartPaid = false;
        }
    }
    return isPartPaid && isTotal(total) ? undefined : current;
}

/** The amount with the surest standing. Where rivals for it disagree, the amount stays unknown. */
export function sumAskedFor(sums: Sum[]): Sum | undefined {
    for (const standing of STANDINGS) {
        const mayBeNothing = ['balance', 'due', 'statement', 'billTotal', 'total'].includes(standing);
        const rivals = sums.filter((sum) => sum.standing === standing && (mayBeNothing || sum.size > 0));
        if (rivals.length === 0) continue;
        const sum = chosen(rivals, sums);
        return sum && standing !== 'unnamed' ? carriedDown(sum, sums) : sum;
    }
    return undefined;
}
