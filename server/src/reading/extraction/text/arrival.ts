/** Finds when a parcel arrives: a day or a range of days, and a time slot. */
import type { ParcelFacts } from '@pfmail/common/action-item-facts';
import { daysBetween } from '@pfmail/common/time';
import type { Span } from '../languages/words';
import { blanked, type DaysFigure } from './figures';
import { isConditional, type Mention, mentionsOf } from './mentions';
import { affirms, endsWith, isOnlyLinks, isYours, reportsDone, states, wordsOf } from './notice';
import { outForDelivery, type ParcelNotice, stageOf } from './parcel-status';
import type { Sentence } from './sentences';
import { findTimeRanges, findTimes } from './times';

type Days = Required<Pick<ParcelFacts, 'arrivalDate'>> & Pick<ParcelFacts, 'arrivalFrom'>;
type Slot = Pick<ParcelFacts, 'slotStart' | 'slotEnd'>;
type DayMention = Mention<DaysFigure, 'other' | 'arrival' | 'vague'>;

/** What a day may stand as, surest first. */
const STANDINGS = ['labelled', 'told', 'outForDelivery', 'vague', 'unnamed'] as const;
type Standing = (typeof STANDINGS)[number];

export interface Arrival extends Sentence {
    days: Days;
    standing: Standing;
    /** The label that it stood beside. Under the same label twice stand two parcels. */
    label?: string;
}

const MAX_DAYS_AHEAD = 180;
const MAX_UNNAMED_DAYS_AHEAD = 14;
const WORKING_WEEK_DAYS = 5;
const MAX_PRONOUN_WORDS = 2;
const OPENING_SENTENCES = 12;
const NEGATION_REACH = 20;
const CONTRACTION = /['’]\p{L}+/u;
const MAX_SLOT_LINE_LENGTH = 60;

const clauseBefore = (text: string, end: number): string =>
    text
        .slice(0, end)
        .split(/[,:!–—] |\(/)
        .at(-1) ?? '';

/** "Our spring range arrives in May" is about something else. "It" is taken on trust, as is a short name early on. */
function isAboutParcel({ text, row, setting }: DayMention, verbStart: number, notice: ParcelNotice): boolean {
    const { words, grammar, news } = notice;
    if (row < 0 || [words.things, grammar.possessives, grammar.addresses].some((list) => list.test(text))) return true;
    const subject = wordsOf(clauseBefore(text, verbStart), notice);
    if (subject.split(' ').length > MAX_PRONOUN_WORDS) return false;
    const isEarly = news.slice(0, OPENING_SENTENCES).some((sentence) => sentence.text === text);
    const noun = subject.replace(CONTRACTION, '');
    return setting !== 'prose' || isEarly || isOnlyLinks(blanked(noun, grammar.pronouns.findAll(noun)), notice);
}

/** A "not" stands just before the verb, or ends its clause just after it. The "no" before a number is none. */
function isDenied(text: string, verb: Span, notice: ParcelNotice): boolean {
    const { negations } = notice.grammar;
    const before = text.slice(Math.max(0, verb.start - NEGATION_REACH), verb.end).replace(/^.*\d/, '');
    const [, after = ''] = /^([\p{L} ]*)[.,!]/u.exec(text.slice(verb.end, verb.end + NEGATION_REACH)) ?? [];
    return negations.test(before) || negations.find(after)?.end === after.length;
}

/** An advert's promise, a choice still to be made, the heading of an empty list, or "Monday to Friday". */
function isSetAside(mention: DayMention, notice: ParcelNotice): boolean {
    const { words, rows } = notice;
    const { text, row, cues, value } = mention;
    const isWorkingWeek =
        value.isRelative && daysBetween(value.first ?? value.last, value.last) >= WORKING_WEEK_DAYS - 1;
    const isEmptyList = [0, 1, 2].some((step) => words.noParcels.test(rows[row + step]?.text ?? ''));
    const isInDoubt = text.endsWith('?') || (isConditional(mention, notice) && !words.handovers.test(text));
    return cues.includes('other') || words.offers.test(text) || isInDoubt || isEmptyList || isWorkingWeek;
}

/** Nothing names it, but it stands where a notice gives its news: by itself, with a time, or with the parcel. */
function mayBeArrival({ text, value, lead, cell }: DayMention, notice: ParcelNotice): boolean {
    const { words, grammar, news, dates } = notice;
    const ahead = daysBetween(dates.today, value.first ?? value.last);
    const isNews = news.some((sentence) => sentence.text === text && sentence.cell === cell);
    if (!isNews || ahead > MAX_UNNAMED_DAYS_AHEAD || words.otherDays.test(lead)) return false;
    // A notice prints its own date, and says "today" of what has happened.
    if (ahead < 1) return ahead === 0 && findTimeRanges(text, dates).length > 0;
    const isAlone = isOnlyLinks(wordsOf(text, notice), notice);
    if (value.isRelative) return isAlone ? !value.first : words.things.test(lead);
    return isAlone || words.things.test(text) || grammar.pronouns.test(lead);
}

function standingOf(mention: DayMention, notice: ParcelNotice): Standing | undefined {
    const { words, grammar, dates } = notice;
    const { text, value, cues, setting, lead } = mention;
    // A notice sent just after midnight may still speak of yesterday.
    const ahead = daysBetween(dates.today, value.last);
    if (ahead < -1 || ahead > MAX_DAYS_AHEAD || isSetAside(mention, notice)) return undefined;

    const label = cues.includes('arrival') ? (words.arrivalLabels.find(text) ?? { start: 0, end: 0 }) : undefined;
    const verb = label ?? words.arrivals.find(text);
    if (verb && isDenied(text, verb, notice)) return undefined;
    if (verb && !isAboutParcel(mention, verb.start, notice)) return undefined;
    // An instalment is "due on Friday" too.
    const hasPrice = notice.figuresIn(text).some(({ kind }) => kind === 'money');
    if (label && !hasPrice) return 'labelled';
    if (words.asides.test(text.slice(0, value.start)) || grammar.negations.test(lead)) return undefined;
    const hasDayAfterVerb = notice
        .figuresIn(text)
        .some(({ kind, start }) => kind === 'days' && start > (verb?.start ?? 0));
    const isInOtherClause = grammar.conjunctions.test(wordsOf(text.slice(value.end, verb?.start), notice));
    if (verb && value.start < verb.start && (hasDayAfterVerb || isInOtherClause)) return undefined;
    if (verb) return endsWith(clauseBefore(text, verb.start), words.otherDays, notice) ? undefined : 'told';
    if (hasPrice) return undefined;
    if (cues.includes('vague')) return setting === 'prose' ? 'unnamed' : 'vague';
    return mayBeArrival(mention, notice) && !words.asides.test(text) ? 'unnamed' : undefined;
}

/** "Tuesday or Wednesday" is a range too. */
function daysOf({ text, value }: DayMention, notice: ParcelNotice): Days {
    const next = notice.figuresIn(text).find(({ start }) => start >= value.end);
    const isChoice = next?.kind === 'days' && notice.grammar.choices.isExactly(text.slice(value.end, next.start));
    return isChoice && next.last > value.last
        ? { arrivalFrom: value.first ?? value.last, arrivalDate: next.last }
        : { arrivalFrom: value.first, arrivalDate: value.last };
}

/** "Your delivery should arrive by 11:40" means today, in a notice that names no later day. */
function dueWithinHours(notice: ParcelNotice): Sentence | undefined {
    const { news, words } = notice;
    return news.find(({ text }) => {
        const [figure, ...others] = notice.figuresIn(text);
        if (figure?.kind !== 'time' || others.length > 0 || !isYours(text, words.things, notice)) return false;
        return (
            affirms(text, words.arrivals, notice) &&
            endsWith(text.slice(0, figure.start), words.arrivals, notice) &&
            isOnlyLinks(text.slice(figure.end), notice)
        );
    });
}

/** Whatever its subject says, the body's news is that the parcel has just been sent. */
function isOnlyShipped(notice: ParcelNotice): boolean {
    const news = notice.news.filter(({ row }) => row >= 0);
    const saysSent = ({ text }: Sentence): boolean =>
        reportsDone(text, notice.words.shipped, notice) && notice.figuresIn(text).length === 0;
    return news.some(saysSent) && !outForDelivery({ ...notice, news });
}

/** News of the van or of a delay may still print the first estimate. Its clock may be a day from the reader's. */
function isOvertaken({ days, standing }: Arrival, onVan: Sentence | undefined, notice: ParcelNotice): boolean {
    const ahead = daysBetween(notice.dates.today, days.arrivalDate);
    if (onVan) return onVan.row < 0 && ahead > 1 && !isOnlyShipped(notice);
    return ahead < 1 && (standing === 'vague' || standing === 'unnamed') && stageOf(notice) === 'delayed';
}

/** A day in prose yields to a later one in news of a delay, and in the small print to one in the news. */
function yieldsTo(other: Arrival, { days, label, row }: Arrival, notice: ParcelNotice, isDelayed: boolean): boolean {
    if (label !== undefined || other.standing === 'unnamed') return false;
    const lastRow = notice.news.at(-1)?.row ?? 0;
    return other.row <= lastRow && (row > lastRow || (isDelayed && other.days.arrivalDate > days.arrivalDate));
}

/** The arrivals with the surest standing, best first. */
export function findArrivals(notice: ParcelNotice): Arrival[] {
    const { words, dates } = notice;
    const lists = { other: words.otherDays, arrival: words.arrivalLabels, vague: words.vagueArrivalLabels };
    const mentions = mentionsOf(notice, 'days', lists);
    const onVan = outForDelivery(notice);
    const named = mentions
        .sort((one, other) => Number(one.value.isRelative) - Number(other.value.isRelative))
        .flatMap((mention): Arrival | [] => {
            const { text, row, label, setting } = mention;
            const standing = standingOf(mention, notice);
            const days = daysOf(mention, notice);
            const isListed = (standing === 'labelled' || standing === 'vague') && setting !== 'prose' && row >= 0;
            return standing ? { text, row, days, standing, label: isListed ? label : undefined } : [];
        })
        .filter((arrival) => !isOvertaken(arrival, onVan, notice));
    const isDelayed = named.length > 1 && stageOf(notice) === 'delayed';
    const arrivals = named.filter((arrival) => !named.some((other) => yieldsTo(other, arrival, notice, isDelayed)));
    const namesLaterDay = mentions.some(({ value }) => value.last > dates.today);
    const imminent = onVan ?? (namesLaterDay ? undefined : dueWithinHours(notice));
    if (imminent) arrivals.push({ ...imminent, days: { arrivalDate: dates.today }, standing: 'outForDelivery' });

    const surest = STANDINGS.find((standing) => arrivals.some((arrival) => arrival.standing === standing));
    const rivals = arrivals.filter(({ standing }) => standing === surest);
    const areAgreed = new Set(rivals.map(({ days }) => days.arrivalDate)).size === 1;
    return surest !== 'unnamed' || areAgreed ? rivals : [];
}

function slotIn(text: string, notice: ParcelNotice): Slot | undefined {
    const [range] = findTimeRanges(text, notice.dates);
    if (range) return { slotStart: range.first, slotEnd: range.last };
    const [first, second] = findTimes(text, notice.dates);
    if (first && second && text.slice(first.end, second.start) === '\t')
        return { slotStart: first.time, slotEnd: second.time };
    return first && endsWith(text.slice(0, first.start), notice.words.slotEndLeads, notice)
        ? { slotEnd: first.time }
        : undefined;
}

/** The slot stands with the day, on the next line, under a label of its own, or in a sentence about the arrival. */
export function findSlot(arrival: Arrival, notice: ParcelNotice): Slot {
    const { rows, words, sentences } = notice;
    const texts = [
        arrival.text,
        ...rows
            .slice(arrival.row + 1, arrival.row + 2)
            .flatMap(({ text }) => (text.length < MAX_SLOT_LINE_LENGTH ? text : [])),
        ...rows.flatMap(({ text }, index) =>
            words.slotLabels.test(text) ? [text, rows[index + 1]?.text.slice(0, MAX_SLOT_LINE_LENGTH) ?? ''] : [],
        ),
        ...sentences.flatMap(({ text }) =>
            states(text, words.arrivals, notice) && !words.offers.test(text) ? text : [],
        ),
    ];
    return texts.map((text) => slotIn(text, notice)).find(Boolean) ?? {};
}
