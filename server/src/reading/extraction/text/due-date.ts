/** Finds the day on which a bill is due or will be collected. */
import type { Day } from '@pfmail/common/api';
import { addDays, daysBetween } from '@pfmail/common/time';
import type { WordMatcher } from '../languages/words';
import type { BillNotice } from './bill-amount';
import { findDayRanges, findDays, type FoundDay } from './dates';
import { rowsWithSubject } from './identifiers';
import { findLabelled, type Labelled } from './labels';
import { moneyFilling } from './money';
import { affirms, endsWith, isLabelTail, isOnlyLinks, states } from './notice';

const MAX_DAYS_AWAY = 400;
const MAX_UNLABELLED_DAYS_AHEAD = 45;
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

const clauseOf = ({ before }: Labelled<FoundDay>): string => before.split(/[.,;] /).at(-1) ?? '';

function labelledDays(notice: BillNotice, labels: WordMatcher): Labelled<FoundDay>[] {
    const { words } = notice;
    const isTail = (after: string): boolean => isLabelTail(after, notice);
    return findLabelled(rowsWithSubject(notice), labels, (text) => leadingDay(text, notice), isTail).filter((found) => {
        const isDiscounted = words.discounts.test(clauseOf(found) + (found.after.split(CLAUSE_END)[0] ?? ''));
        return !isDiscounted && !endsWith(clauseOf(found), words.otherDays, notice);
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

/** A table of one payment, whose headings say no more than "Date" and "Amount". */
function dayBesideAmount(notice: BillNotice): Day | undefined {
    const [row, ...others] = notice.rows.filter(({ cells }) => cells.some(({ text }) => moneyFilling(text)));
    const days = row?.cells.flatMap(({ text }) => leadingDay(text, notice) ?? []) ?? [];
    const ahead = days.length === 1 && days[0] ? daysBetween(notice.dates.today, days[0].day) : 0;
    return others.length === 0 && ahead > 0 && ahead <= MAX_UNLABELLED_DAYS_AHEAD ? days[0]?.day : undefined;
}

/** Of several days, such as instalments, the next one. If all have passed, the last. */
function nextOf(days: Day[], today: Day): Day | undefined {
    const near = days.filter((day) => Math.abs(daysBetween(today, day)) <= MAX_DAYS_AWAY).sort();
    return near.find((day) => day >= today) ?? near.at(-1);
}

export function findDueDay(notice: BillNotice): DueDay | undefined {
    const { words, dates, grammar } = notice;
    const isField = ({ before }: Labelled<FoundDay>): boolean => before === '';
    const isThreat = (found: Labelled<FoundDay>): boolean => grammar.conditions.test(clauseOf(found));
    const written = (days: Day[], isLabelled = false): DueDay | undefined => {
        const day = nextOf(days, dates.today);
        return day ? { day, isWritten: true, isLabelled } : undefined;
    };
    const labelled = (found: Labelled<FoundDay>[]): DueDay | undefined =>
        written(
            found.map(({ value }) => value.day),
            found.some(isField),
        );
    const workedOut = (day: Day | undefined): DueDay | undefined =>
        day ? { day, isWritten: false, isLabelled: false } : undefined;

    const due = labelledDays(notice, words.dueDateLabels);
    return (
        labelled(due.filter(isField)) ??
        labelled(due.filter((found) => !isThreat(found))) ??
        labelled(comingDays(notice, words.collectionDateLabels)) ??
        labelled(comingDays(notice, words.paymentDateLabels)) ??
        written(demandsIn(notice).flatMap((text) => daysInSentence(text, notice))) ??
        workedOut(dayByTerms(notice) ?? dayBesideAmount(notice)) ??
        // "If it is not received by Friday" may be the only day that a reminder names.
        workedOut(
            nextOf(
                due.map(({ value }) => value.day),
                dates.today,
            ),
        )
    );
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
