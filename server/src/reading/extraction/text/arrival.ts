/** Finds when a parcel arrives: a day or a range of days, and a time slot. */
import type { ParcelFacts } from '@pfmail/common/action-item-facts';
import { daysBetween } from '@pfmail/common/time';
import type { ParcelWords } from '../languages/parcel-words';
import type { Span, WordMatcher } from '../languages/words';
import { findDayRanges, findDays } from './dates';
import { findLabelled } from './labels';
import { endsWith, isLabelTail, isOnlyLinks, type Notice, reports, type Sentence, states } from './notice';
import { findTimeRanges, findTimes } from './times';
import type { Vocabulary } from './vocabulary';

export interface ParcelNotice extends Notice {
    words: Vocabulary<ParcelWords>;
}

type Days = Required<Pick<ParcelFacts, 'arrivalDate'>> & Pick<ParcelFacts, 'arrivalFrom'>;
type Slot = Pick<ParcelFacts, 'slotStart' | 'slotEnd'>;

export interface Arrival extends Sentence {
    days: Days;
    /** The label that it stood beside. Under the same label twice stand two parcels. */
    label?: string;
}

interface Mention extends Span {
    days: Days;
    isRelative: boolean;
}

const MAX_DAYS_AHEAD = 180;
const MAX_PRONOUN_WORDS = 2;
const MAX_SLOT_LINE_LENGTH = 60;

function mentionsIn(text: string, { dates }: Notice): Mention[] {
    const ranges = findDayRanges(text, dates);
    const single = findDays(text, dates).filter(
        ({ start }) => !ranges.some((range) => range.start <= start && start < range.end),
    );
    return [
        ...ranges.map(({ first, last, ...span }) => ({
            ...span,
            days: { arrivalFrom: first, arrivalDate: last },
            isRelative: false,
        })),
        ...single.map(({ day, form, ...span }) => ({
            ...span,
            days: { arrivalDate: day },
            isRelative: form === 'relative',
        })),
    ].sort((one, other) => one.start - other.start);
}

function withoutTimes(text: string, { dates }: Notice): string {
    const [first] = [...findTimeRanges(text, dates), ...findTimes(text, dates)];
    return first ? text.slice(0, first.start) + text.slice(first.end) : text;
}

function leadingMention(text: string, notice: Notice): Mention | undefined {
    const [mention] = mentionsIn(text, notice);
    return mention && isOnlyLinks(withoutTimes(text.slice(0, mention.start), notice), notice) ? mention : undefined;
}

/** A notice sent just after midnight may still speak of yesterday. */
function isAhead({ arrivalDate }: Days, { dates }: Notice): boolean {
    const days = daysBetween(dates.today, arrivalDate);
    return days >= -1 && days <= MAX_DAYS_AHEAD;
}

/** "Our spring range arrives in May" is about something else. A subject as short as "It" or "We" is taken on trust. */
function isAboutParcel(sentence: string, beforeVerb: string, notice: ParcelNotice): boolean {
    const { words, grammar } = notice;
    const subject = beforeVerb.split(/[,:!–—] /).at(-1) ?? '';
    return (
        subject.trim().split(' ').length <= MAX_PRONOUN_WORDS ||
        words.things.test(sentence) ||
        grammar.possessives.test(sentence)
    );
}

function labelledArrivals(notice: ParcelNotice, labels: WordMatcher, mustStartCell: boolean): Arrival[] {
    const { rows, words, grammar } = notice;
    const isTail = (after: string): boolean => isLabelTail(after, notice);
    return findLabelled(rows, labels, (text) => leadingMention(text, notice), isTail)
        .filter(({ before, label, after, row, value }) => {
            const clause = before.split(/[.!?] /).at(-1) ?? '';
            const isPromise = words.offers.test(clause + after.split(/[.!?] /)[0]) || grammar.conditions.test(clause);
            const isOther = endsWith(clause, words.otherDays, notice) || endsWith(clause, grammar.negations, notice);
            const isEmptyList = [1, 2].some((step) => words.noParcels.test(rows[row + step]?.text ?? ''));
            return (
                !(mustStartCell && before) &&
                isAboutParcel(clause + label, clause, notice) &&
                !isPromise &&
                !isOther &&
                !isEmptyList &&
                isAhead(value.days, notice)
            );
        })
        .sort((one, other) => Number(one.value.isRelative) - Number(other.value.isRelative))
        .map(({ value, text, row, place, before, label }) => ({
            days: value.days,
            text,
            row: row + Number(place === 'below'),
            label: before ? undefined : label,
        }));
}

/** "Wir stellen Ihr Paket morgen zu": a sentence about the parcel's coming, and the day nearest after that word. */
function arrivalsInSentences(notice: ParcelNotice, sentences: Sentence[]): Arrival[] {
    const { words } = notice;
    return sentences.flatMap((sentence) => {
        const { text, row } = sentence;
        const verb = states(text, words.arrivals, notice) ? words.arrivals.find(text) : undefined;
        if (!verb || words.offers.test(text) || endsWith(text.slice(0, verb.start), words.otherDays, notice)) return [];
        const mentions = mentionsIn(text, notice).filter(
            ({ start, days }) => isAhead(days, notice) && !endsWith(text.slice(0, start), words.otherDays, notice),
        );
        const mention = mentions.find(({ start }) => start >= verb.start) ?? mentions.at(-1);
        const isDenied = notice.grammar.negations.test(text.slice(Math.max(0, verb.start - 20), verb.end));
        return mention && (row < 0 || isAboutParcel(text, text.slice(0, verb.start), notice)) && !isDenied
            ? { ...sentence, days: mention.days }
            : [];
    });
}

/** Shops draw every step of the journey in one row, so a bare "Out for delivery" counts only in the subject. */
export function outForDelivery(notice: ParcelNotice): Sentence | undefined {
    const { sentences, words } = notice;
    return sentences.find(
        ({ text, row }) =>
            reports(text, words.outForDelivery, notice) &&
            (row < 0 || words.things.test(text.slice(0, words.outForDelivery.find(text)?.start))),
    );
}

/** The arrivals of the surest kind that the notice has, best first. */
export function findArrivals(notice: ParcelNotice): Arrival[] {
    const { words, sentences, dates } = notice;
    const today = (): Arrival[] =>
        [outForDelivery(notice) ?? []].flat().map((sentence) => ({ ...sentence, days: { arrivalDate: dates.today } }));
    const searches = [
        () => labelledArrivals(notice, words.arrivalLabels, false),
        () => arrivalsInSentences(notice, sentences).slice(0, 1),
        today,
        () => labelledArrivals(notice, words.vagueArrivalLabels, true),
    ];
    for (const search of searches) {
        const arrivals = search();
        if (arrivals.length > 0) return arrivals;
    }
    return [];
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
