/** Finds the day on which a bill is due or will be collected. */
import type { Day } from '@pfmail/common/api';
import { daysBetween } from '@pfmail/common/time';
import { blanked, type DaysFigure } from './figures';
import { isConditional, type Mention, mentionsOf } from './mentions';
import { affirms, endsWith, isOnlyLinks, speaksToReader, states } from './notice';
import { atFullPrice, dayByTerms } from './payment-terms';
import { amountsIn, asksForPayment, type BillNotice, type Sum } from './sums';

const MAX_DAYS_AWAY = 400;
const MAX_UNNAMED_DAYS_AHEAD = 62;

/** What a day may stand as, surest first. */
const STANDINGS = ['dueField', 'due', 'collection', 'payment', 'demanded', 'terms', 'threat', 'unnamed'] as const;
type Standing = (typeof STANDINGS)[number];

export interface DueDay {
    day: Day;
    standing: Standing;
    /** It stands beside its label as in a form, and not in prose. */
    isField: boolean;
    /** Payment is asked for "by" it. */
    isDeadline?: boolean;
    /** Its label, such as "Deadline", does not say that it is for paying. */
    isVague?: boolean;
    row?: number;
}

type DayMention = Mention<DaysFigure, 'other' | 'due' | 'collection' | 'payment' | 'issue'>;

/** In a sentence that asks for payment, a day to come is the day asked for. Any other needs a "by" or an "on". */
function isDemanded({ text, value, lead }: DayMention, notice: BillNotice): boolean {
    const { words, dates } = notice;
    // "Pay today" urges; only "collected today" names the day.
    if (value.isRelative) return states(text, words.collections, notice);
    const isAsking = asksForPayment(text, notice);
    if (value.last <= dates.today) return isAsking && endsWith(lead, words.dayLeads, notice);
    // Some languages put the verb last.
    const isForPaying =
        affirms(text.slice(0, value.start), words.paying, notice) ||
        (affirms(text, words.paying, notice) && endsWith(text, words.paying, notice));
    return isAsking || (isForPaying && !words.adverts.test(text) && !notice.grammar.negations.test(lead));
}

/** Papers, decisions and babies are due too. */
function isOtherThingDue({ text, row, setting }: DayMention, notice: BillNotice): boolean {
    const { titles, charges, paying, amountLabels, totalLabels, collections, dueDateLabels } = notice.words;
    const label = dueDateLabels.find(text);
    if (!label || row < 0 || setting !== 'prose') return false;
    const subject = text.slice(0, label.start).split(/[,:] /).findLast(Boolean) ?? '';
    const { pronouns, conjunctions, possessives } = notice.grammar;
    const nouns = blanked(subject, [...pronouns.findAll(subject), ...conjunctions.findAll(subject)]);
    return (
        !notice.figuresIn(text).some(({ kind }) => kind === 'money') &&
        ![titles, charges, paying, amountLabels, totalLabels, collections].some((list) => list.test(text)) &&
        (possessives.test(subject) || !isOnlyLinks(nouns, notice))
    );
}

/** Its sentence is about another amount, and not to the reader. */
function isOthersDebt({ text, setting }: DayMention, sum: Sum | undefined, notice: BillNotice): boolean {
    if (!sum?.sentence || setting !== 'prose' || speaksToReader(text, notice)) return false;
    const amounts = amountsIn(text, notice);
    return amounts.length > 0 && !amounts.includes(Number(sum.amount));
}

function standingOf(mention: DayMention, sum: Sum | undefined, notice: BillNotice): Standing | undefined {
    const { text, value, cues, setting, label, lead, row } = mention;
    const { words, subject, dates } = notice;
    const ahead = daysBetween(dates.today, value.last);
    if (value.first || cues.includes('other') || Math.abs(ahead) > MAX_DAYS_AWAY) return undefined;
    const isEarly = atFullPrice(text, notice)[value.start] === ' ' || (lead === '' && words.discounts.test(label));
    if (isEarly || isOtherThingDue(mention, notice) || isOthersDebt(mention, sum, notice)) return undefined;

    // "If it is not received by Friday" may be the only day that a reminder names.
    if (cues.includes('due'))
        return isConditional(mention, notice) ? 'threat' : setting === 'prose' ? 'due' : 'dueField';
    // The record of this month's charge also says when the next one comes.
    const isRecord = sum?.isField && (sum.standing === 'total' || sum.standing === 'billTotal');
    if (isRecord && words.renewals.test(`${label} ${text}`) && !words.renewals.test(subject)) return undefined;
    if (notice.grammar.negations.test(lead) && cues.length > 0) return undefined;
    if (ahead > 0 && cues.includes('collection')) return 'collection';
    if (ahead > 0 && cues.includes('payment')) return 'payment';
    if (isDemanded(mention, notice)) return 'demanded';
    const isAlone = lead === '' && Math.abs(row - (sum?.row ?? Infinity)) <= 1;
    const isBesideSum =
        isAlone || (row === sum?.row && endsWith(lead, words.deadlines, notice) && !words.adverts.test(text));
    return isBesideSum && !value.isRelative && ahead > 0 && ahead <= MAX_UNNAMED_DAYS_AHEAD ? 'unnamed' : undefined;
}

/** The day labelled so, or else the only one on the sheet if it stands alone, as at the head of a letter. */
function issueDay(mentions: DayMention[], today: Day): Day | undefined {
    const days = mentions.filter(({ value }) => !value.first && !value.isRelative);
    const labelled = days.find(({ cues, isExact }) => cues.includes('issue') && (isExact || !cues.includes('other')));
    const [only, second] = days;
    const isLetterhead = only?.lead === '' && !second && !only.cues.includes('other') && only.value.last <= today;
    return (labelled ?? (isLetterhead ? only : undefined))?.value.last;
}

/** Of several labelled days, such as instalments, the next one, or the last if all have passed. Others must agree. */
function chosen(rivals: DueDay[], today: Day): DueDay | undefined {
    const inOrder = rivals.toSorted((one, other) => one.day.localeCompare(other.day));
    const coming = inOrder.filter(({ day }) => day >= today);
    const next = coming[0] ?? inOrder.at(-1);
    const isGuess = next?.standing === 'unnamed' || next?.standing === 'demanded';
    if (!isGuess || coming.every(({ day }) => day === next.day)) return next;
    return next.standing === 'demanded' ? rivals.find(({ day }) => day >= today) : undefined;
}

export function findDueDay(notice: BillNotice, sum?: Sum): DueDay | undefined {
    const { words, dates } = notice;
    const mentions = mentionsOf(notice, 'days', {
        other: words.otherDays,
        due: words.dueDateLabels,
        collection: words.collectionDateLabels,
        payment: words.paymentDateLabels,
        issue: words.issueDateLabels,
    });
    const days = mentions.flatMap((mention): DueDay | [] => {
        const standing = standingOf(mention, sum, notice);
        const isField = mention.setting !== 'prose' && mention.cues.length > 0 && mention.row >= 0;
        const isDeadline =
            standing !== 'threat' && standing !== 'unnamed' && endsWith(mention.lead, words.deadlines, notice);
        const isVague =
            words.vagueDueDateLabels.test(mention.label) &&
            ![words.paying, words.charges].some((list) => list.test(mention.label));
        return standing ? { day: mention.value.last, standing, isField, isDeadline, isVague, row: mention.row } : [];
    });
    const byTerms = dayByTerms(notice, issueDay(mentions, dates.today));
    if (byTerms) days.push({ day: byTerms, standing: 'terms', isField: false });
    // A reminder quotes the day that was missed, and may set a new one.
    const isReset = days.some(({ day, isDeadline }) => isDeadline && day > dates.today);
    const current = isReset ? days.filter(({ day }) => day >= dates.today) : days;
    const surest = STANDINGS.find((standing) => current.some((day) => day.standing === standing));
    return chosen(
        current.filter(({ standing }) => standing === surest),
        dates.today,
    );
}

/** The day stands in the text as the day due, and was not worked out or guessed. */
export function isWritten(due: DueDay | undefined): boolean {
    return due !== undefined && due.standing !== 'terms' && due.standing !== 'unnamed';
}

export function isCollected(notice: BillNotice, due: DueDay | undefined): boolean {
    const { sentences, rows, words } = notice;
    const lines = [
        ...sentences.map(({ text }) => text),
        ...rows.flatMap(({ cells, text }) => (cells.length === 2 ? text.replace('\t', ' ') : [])),
    ];
    const isAboutFee = (text: string): boolean =>
        words.otherAmounts.test(text.slice(0, words.collections.find(text)?.start));
    return (
        due?.standing === 'collection' ||
        lines.some(
            (text) => affirms(text, words.collections, notice) && !isAboutFee(text) && !words.enrolments.test(text),
        )
    );
}
