/** Finds the day on which a bill is due or will be collected. */
import type { Day } from '@pfmail/common/api';
import { addDays, daysBetween } from '@pfmail/common/time';
import type { WordMatcher } from '../languages/words';
import type { BillNotice } from './bill-amount';
import { findDayRanges, findDays, type FoundDay } from './dates';
import { findLabelled, type Labelled } from './labels';
import { affirms, endsWith, isOnlyLinks, states } from './notice';

const MAX_DAYS_AWAY = 400;
const COUNT_OF_DAYS = /\b(\d{1,3}) ?(\p{L}*(?: \p{L}+)?)/gu;
/** Terms counted from the end of the month, or in working days, are not worked out. */
const UNEVEN_TERMS = /end of (?:the )?month|\beom\b|fin de mois|fine mese|\bf\.?m\b|monatsende/i;
const CLAUSE_END = /[,;] (?=\D|\d+(?:[.,]\d+)? ?%)/;

export interface DueDay {
    day: Day;
    /** Found beside a label or in a sentence, not worked out from terms. */
    isWritten: boolean;
    /** Its label starts a cell, as in a form and unlike in prose. */
    isLabelled: boolean;
}

function leadingDay(text: string, notice: BillNotice): FoundDay | undefined {
    const [found] = findDays(text, notice.dates);
    return found && isOnlyLinks(text.slice(0, found.start), notice) ? found : undefined;
}

function labelledDays(notice: BillNotice, labels: WordMatcher): Labelled<FoundDay>[] {
    const { rows, words, grammar } = notice;
    return findLabelled(rows, labels, (text) => leadingDay(text, notice)).filter(({ before, after }) => {
        const clause = before.split(/[.,;] /).at(-1) ?? '';
        const isDiscounted = words.discounts.test(clause + (after.split(CLAUSE_END)[0] ?? ''));
        const isOther = endsWith(clause, words.otherDays, notice) || /\bnext (?:\w+ )?$/i.test(clause);
        return !isDiscounted && !isOther && !grammar.conditions.test(clause);
    });
}

/** Sentences that ask for payment, without their clauses about paying early. */
function demandsIn(notice: BillNotice): string[] {
    const { sentences, words } = notice;
    const withoutDiscounts = (text: string): string =>
        text
            .split(CLAUSE_END)
            .filter((clause) => !words.discounts.test(clause))
            .join(', ');
    return sentences
        .filter(({ text }) => states(text, words.demands, notice) || states(text, words.collections, notice))
        .map(({ text }) => withoutDiscounts(text));
}

function comingDays(notice: BillNotice, labels: WordMatcher): Labelled<FoundDay>[] {
    return labelledDays(notice, labels).filter(({ value }) => value.day > notice.dates.today);
}

function daysInSentence(text: string, notice: BillNotice): Day[] {
    const { words, dates } = notice;
    const ranges = findDayRanges(text, dates);
    const days = findDays(text, dates).filter(({ start, form, day }) => {
        const before = text.slice(0, start);
        if (ranges.some((range) => range.start <= start && start < range.end)) return false;
        if (endsWith(before, words.otherDays, notice)) return false;
        // "Pay today" urges; only "due today" and "collected today" name the day.
        if (form === 'relative')
            return states(text, words.collections, notice) || endsWith(before, words.dueDateLabels, notice);
        return day > dates.today || endsWith(before, words.dayLeads, notice);
    });
    return new Set(days.map((found) => found.day)).size === 1 ? days.map((found) => found.day) : [];
}

function issueDay(notice: BillNotice): Day | undefined {
    const found = findLabelled(notice.rows, notice.words.issueDateLabels, (text) => leadingDay(text, notice));
    const own = found.filter(({ before, label }) => before === '' || label.length > 5);
    return own.sort((one, other) => other.label.length - one.label.length)[0]?.value.day;
}

function daysOfTerm(text: string, { words }: BillNotice): { days: number; isFromToday: boolean }[] {
    return [...text.matchAll(COUNT_OF_DAYS)].flatMap((match) => {
        const [, count, unit = ''] = match;
        const before = text.slice(0, match.index).trimEnd();
        const lead = words.termLeads.findAll(before).find(({ end }) => end >= before.length - 1);
        const hasUnit = words.termUnits.find(unit)?.start === 0 || /\bnet$/i.test(before);
        return lead && hasUnit ? { days: Number(count), isFromToday: /\bin$/i.test(before) } : [];
    });
}

/** "Net 30" and "within 14 days" count from the invoice's date; "due in 3 days" from the message's. */
function dayByTerms(notice: BillNotice): Day | undefined {
    const { rows, words, dates, source } = notice;
    const termRows = rows
        .map((row) => row.text.replaceAll('\t', ' '))
        .filter((text) => text.length < 80 && !words.discounts.test(text));
    const texts = [
        ...demandsIn(notice),
        ...termRows.filter((text) => states(text, words.demands, notice) || /\bterms\W+net/i.test(text)),
    ];
    if (texts.some((text) => UNEVEN_TERMS.test(text))) return undefined;
    const terms = texts.flatMap((text) => daysOfTerm(text, notice));
    if (terms.length === 0 && words.atOnce.test(notice.text.replaceAll('\t', ' ')))
        terms.push({ days: 0, isFromToday: false });
    const [term] = terms;
    if (!term || terms.some((other) => other.days !== term.days)) return undefined;
    const today = source === 'pdf' ? undefined : dates.today;
    const start = term.isFromToday ? (today ?? issueDay(notice)) : (issueDay(notice) ?? today);
    return start && addDays(start, term.days);
}

/** Of several days, such as instalments, the next one. If all have passed, the last. */
function nextOf(days: Day[], today: Day): Day | undefined {
    const near = days.filter((day) => Math.abs(daysBetween(today, day)) <= MAX_DAYS_AWAY).sort();
    return near.find((day) => day >= today) ?? near.at(-1);
}

export function findDueDay(notice: BillNotice): DueDay | undefined {
    const { words, dates } = notice;
    const labelled = labelledDays(notice, words.dueDateLabels);
    const fields = labelled.filter(({ before }) => before === '');
    for (const found of [
        fields,
        labelled,
        comingDays(notice, words.collectionDateLabels),
        comingDays(notice, words.paymentDateLabels),
    ]) {
        const day = nextOf(
            found.map(({ value }) => value.day),
            dates.today,
        );
        if (day) return { day, isWritten: true, isLabelled: found.some(({ before }) => before === '') };
    }
    const written = nextOf(
        demandsIn(notice).flatMap((text) => daysInSentence(text, notice)),
        dates.today,
    );
    const day = written ?? dayByTerms(notice);
    return day ? { day, isWritten: written !== undefined, isLabelled: false } : undefined;
}

export function isCollected(notice: BillNotice): boolean {
    const { sentences, rows, words } = notice;
    const lines = [
        ...sentences.map(({ text }) => text),
        ...rows.flatMap(({ cells, text }) => (cells.length === 2 ? text.replace('\t', ' ') : [])),
    ];
    const isAboutFee = (text: string): boolean =>
        words.otherAmounts.test(text.slice(0, words.collections.find(text)?.start));
    return (
        lines.some((text) => affirms(text, words.collections, notice) && !isAboutFee(text)) ||
        comingDays(notice, words.collectionDateLabels).length > 0
    );
}
