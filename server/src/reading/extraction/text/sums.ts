/** Lists a sheet's amounts, each with what it stands as: the total, what is left, a payment, a fee. */
import type { BillWords } from '../languages/bill-words';
import type { Span } from '../languages/words';
import { type CurrencyClues, currencyOf, findUnits, withUsualPlaces } from './currencies';
import type { MoneyFigure } from './figures';
import { cuesIn, isConditional, type Mention, mentionsOf } from './mentions';
import { affirms, endsWith, isOnlyLinks, isYours, type Notice, reports, states, wordsOf } from './notice';
import type { Vocabulary } from './vocabulary';

export interface BillNotice extends Notice {
    words: Vocabulary<BillWords>;
    clues: CurrencyClues;
}

/** What an amount may stand as, surest first. */
export const STANDINGS = [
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
    standing: Standing | 'debt' | 'rest' | 'paid' | 'other';
    /** It stands beside its label as in a form, and not in prose. */
    isField: boolean;
    label: string;
    /** The sentence that it stands in, when it is neither a field nor by itself. */
    sentence?: string;
    row: number;
}

const QUALIFIER_WORDS_BEFORE = 4;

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

export function amountsIn(text: string, notice: Notice): number[] {
    return notice.figuresIn(text).flatMap((figure) => (figure.kind === 'money' ? Number(figure.amount) : []));
}

export function asksForPayment(text: string, notice: BillNotice): boolean {
    const { demands, collections } = notice.words;
    // An amount may stand in the middle of the phrase.
    return [text, wordsOf(text, notice)].some(
        (line) => states(line, demands, notice) || affirms(line, collections, notice),
    );
}

function standingInSentence(mention: Mention<MoneyFigure, Cue>, notice: BillNotice): Sum['standing'] {
    const { text, cell, value, lead, trail } = mention;
    const { words } = notice;
    if (reports(text, words.receipts, notice)) return 'paid';
    const isAboutBill = words.titles.test(text) || isYours(text, words.charges, notice);
    // Small print asks for money too, but names neither a day nor the bill.
    const hasDay = (line: string): boolean => notice.figuresIn(line).some(({ kind }) => kind === 'days');
    const isDated = hasDay(cell?.text ?? text) || words.termUnits.test(text);
    if (asksForPayment(text, notice) && (isAboutBill || isDated)) return 'demanded';
    if (hasDay(text) && affirms(text, words.paying, notice)) return 'demanded';
    // "This month it's $20" goes on from the title, and "$4 of calls outside your plan" does not.
    const isAnswer = lead !== '' && isOnlyLinks(`${lead} ${trail}`, notice);
    const isNamed =
        words.titles.test(text) ||
        endsWith(lead, words.collections, notice) ||
        isYours(text.slice(0, value.start), words.charges, notice);
    return isAnswer || isNamed || words.totalLabels.test(text) ? 'mentioned' : 'unnamed';
}

/** In prose, the few words on either side of an amount may make it a fee, a saving or an earlier bill's. */
function isQualified({ text, setting, lead, trail, value }: Mention<MoneyFigure, Cue>, notice: BillNotice): boolean {
    const { words, grammar } = notice;
    const othersIn = (line: string): Span[] => cuesIn(line, labelsOf(notice)).filter(({ cue }) => cue === 'other');
    // In "$86 for last month" the words after it start a new phrase.
    const isClose = ({ start }: Span): boolean =>
        /^(?:\S+ )?$/.test(trail.slice(0, start)) && !grammar.links.test(trail.slice(0, start));
    if (!grammar.inclusions.test(trail) && othersIn(trail).some(isClose)) return true;
    return (
        setting === 'prose' &&
        (othersIn(lead.split(' ').slice(-QUALIFIER_WORDS_BEFORE).join(' ')).length > 0 ||
            endsWith(lead, grammar.inclusions, notice) ||
            words.discounts.test(text.slice(0, value.start)))
    );
}

/** It stands inside quotation marks, so it is somebody else's demand. */
function isQuoted({ text, value }: Mention<MoneyFigure, Cue>): boolean {
    const mark = Math.max(...['"', '“', '”'].map((each) => text.lastIndexOf(each, value.start)));
    return mark >= 0 && /^ ?["“]\p{L}/u.test(text.slice(Math.max(0, mark - 1), mark + 2));
}

/** "$60 in all, which leaves $40 outstanding": the whole or what is left may be named after its amount. */
function cueAfter({ setting, trail }: Mention<MoneyFigure, Cue>, { words }: BillNotice): 'total' | 'rest' | undefined {
    if (setting !== 'prose') return undefined;
    if (words.totalLabels.isExactly(trail)) return 'total';
    return words.balanceLabels.isExactly(trail) || words.debtLabels.isExactly(trail) ? 'rest' : undefined;
}

/** A bill also tells what is left of other things, so a rest counts only where it is worked out from the first amount. */
function isRestOfBill(rest: Sum, sums: Sum[]): boolean {
    const [whole, ...deductions] = sums.slice(0, sums.indexOf(rest));
    return whole?.size === deductions.reduce((total, { size }) => total + Math.abs(size), rest.size);
}

function standingOf(mention: Mention<MoneyFigure, Cue>, notice: BillNotice): Sum['standing'] {
    const { cues, setting, value } = mention;
    const cue =
        (Object.keys(labelsOf(notice)) as Cue[]).find((each) => cues.includes(each)) ?? cueAfter(mention, notice);
    if (cue === 'other' || isQualified(mention, notice)) return 'other';
    if (isConditional(mention, notice) || isQuoted(mention)) return 'unnamed';
    const isPlain = cue === 'total' || cue === 'amount' || cue === 'billTotal';
    if (isPlain && setting === 'column') return cue === 'billTotal' ? cue : 'unnamed';
    // A "Promo balance remaining" is not the bill's, so a label with unknown words yields to one without.
    if ((cue === 'balance' || cue === 'due') && setting !== 'prose' && !mention.isExact) return 'demanded';
    if (cue && !(isPlain && setting === 'prose')) return cue;
    const standing = value.unit ? standingInSentence(mention, notice) : 'unnamed';
    return cue && (standing === 'unnamed' || standing === 'mentioned') ? cue : standing;
}

/** Every amount of the notice. A bare number takes the currency of its row, or the one that the sheet uses most. */
export function findSums(notice: BillNotice): Sum[] {
    const { sender, clues, words, text, rows } = notice;
    const sums = mentionsOf(notice, 'money', labelsOf(notice)).map((mention): Sum => {
        const { amount, isNegative } = mention.value;
        const unit = mention.value.unit ?? findUnits(rows[mention.row]?.text ?? '')[0] ?? clues.usualUnit;
        const currency = unit && currencyOf(unit, sender, clues);
        return {
            amount: withUsualPlaces(amount, currency),
            currency,
            size: Math.round(Number(amount) * (isNegative ? -1000 : 1000)),
            standing: standingOf(mention, notice),
            isField: mention.setting !== 'prose' && mention.cues.length > 0,
            label: mention.label,
            sentence: mention.setting === 'prose' && !isOnlyLinks(mention.lead, notice) ? mention.text : undefined,
            row: mention.row,
        };
    });
    // Where a minimum is named, the statement's balance is the whole. Beside a much smaller instalment, a debt is a loan.
    const isCard = words.minimums.test(text) && sums.some(({ standing }) => standing === 'statement');
    const asked = sums.filter(({ standing, size }) => size > 0 && (standing === 'due' || standing === 'demanded'));
    const isLoan = (debt: Sum): boolean => asked.some(({ size }) => debt.size >= 2 * size);
    return sums.map((sum) => {
        if (isCard && (sum.standing === 'due' || sum.standing === 'balance')) return { ...sum, standing: 'mentioned' };
        if (sum.standing === 'rest') return { ...sum, standing: isRestOfBill(sum, sums) ? 'balance' : 'mentioned' };
        return sum.standing === 'debt' ? { ...sum, standing: isLoan(sum) ? 'other' : 'balance' } : sum;
    });
}
