/** One sheet of a letter, made ready for reading a bill or a parcel from it. */
import { daysBetween } from '@pfmail/common/time';
import { isReply } from '../documents/forwards';
import type { Letter, Row, Sheet } from '../documents/letter';
import { GRAMMAR_WORDS, type GrammarWords } from '../languages/grammar-words';
import type { WordMatcher } from '../languages/words';
import { type SenderKind, senderKindOf } from '../sender-name';
import { withoutUnits } from './currencies';
import { type DateContext, dateContextOf } from './date-context';
import { findDays } from './dates';
import { blanked, type Figure, findFigures } from './figures';
import { type Sentence, sentencesIn } from './sentences';
import { vocabularies, type Vocabulary } from './vocabulary';

/** What a notice has to say, it says before its small print. */
const MAX_NOTICE_LENGTH = 20_000;
/** Long bulk mail is nearly always a newsletter, and there is much of it. */
const MAX_BULK_LENGTH = 4000;
const MAX_SENTENCE_LENGTH = 500;
const MAX_NOUN_PHRASE_WORDS = 5;
const NEWS_SENTENCES = 25;
const GREETING_SENTENCES = 12;
const MAX_LINK_LENGTH = 40;
const OPENING_LENGTH = 2500;
/** Companies start a subject with a capital. */
const CASUAL_SUBJECT = /^\p{Ll}{3}[\p{Ll} ',?!]*$/u;
const RATE = /\d+(?:[.,]\d+)? ?%/g;
const SLASHED_DATE = /\d\/\d|\d-\d\d?-\d/;

export interface Notice extends Sheet {
    /** Empty for a PDF, which must speak for itself. */
    subject: string;
    sender: string;
    text: string;
    sentences: Sentence[];
    /** The first sentences. A notice says early what it is, unlike an article that mentions one. */
    news: Sentence[];
    /** It reads as one person writing to others, so its sentences alone make no card. */
    isPersonal: boolean;
    isBulk: boolean;
    /** How many of the stock phrases of junk mail it has. */
    pitches: number;
    senderKind: SenderKind | undefined;
    dates: DateContext;
    grammar: Vocabulary<GrammarWords>;
    figuresIn(text: string): Figure[];
}

/** How many days before and after its writing a notice's dates lie. */
interface Horizon {
    back: number;
    ahead: number;
}

const grammarOf = vocabularies(GRAMMAR_WORDS);

function firstRows(rows: Row[], length: number): Row[] {
    let total = 0;
    const end = rows.findIndex((row) => (total += row.text.length + 1) - row.text.length > length);
    return end < 0 ? rows : rows.slice(0, end);
}

/** The subject and the first lines of each sheet: enough to tell that most mail needs no closer reading. */
export function openingOf({ subject, sheets }: Letter): string {
    const rows = sheets.flatMap((sheet) => firstRows(sheet.rows, OPENING_LENGTH));
    return [subject, ...rows.map((row) => row.text)].join('\n');
}

/**
 * Settles 03/04 when only one order puts a date on the day of writing, or all of them within the horizon. Where it
 * alone does both, it overrules the habit of the sender's country, since billing programs have habits of their own.
 */
function likelyOrder(rows: Row[], context: DateContext, { back, ahead }: Horizon): DateContext['order'] {
    const text = rows.flatMap((row) => (SLASHED_DATE.test(row.text) ? row.text : [])).join('\n');
    const [dayFirst = [], monthFirst = []] = (['day-first', 'month-first'] as const).map((order) =>
        findDays(text, { ...context, order }).map((found) => daysBetween(context.today, found.day)),
    );
    const onlyDayFirst = dayFirst.filter((days, index) => days !== monthFirst[index]);
    const onlyMonthFirst = monthFirst.filter((days, index) => days !== dayFirst[index]);
    const tests = [
        (distances: number[]) => distances.includes(0),
        (distances: number[]) => distances.every((days) => days >= -back && days <= ahead),
    ];
    const [first, second] = tests
        .filter((test) => test(onlyDayFirst) !== test(onlyMonthFirst))
        .map((test) => (test(onlyDayFirst) ? 'day-first' : 'month-first'));
    return first && first === second ? first : (context.order ?? first);
}

export function noticeOf(letter: Letter, sheet: Sheet, horizon: Horizon): Notice {
    const rows = firstRows(sheet.rows, letter.isBulk && sheet.source !== 'pdf' ? MAX_BULK_LENGTH : MAX_NOTICE_LENGTH);
    const subject = sheet.source === 'pdf' ? '' : letter.subject;
    // An attachment need not be in the language of its covering note.
    const context = dateContextOf({ ...letter, subject, sheets: [{ ...sheet, rows }] });
    const dates = { ...context, order: likelyOrder(rows, context, horizon) };
    const grammar = grammarOf(dates.language);
    const figures = new Map<string, Figure[]>();
    const figuresIn = (line: string): Figure[] => {
        const found = figures.get(line) ?? (line.length > MAX_SENTENCE_LENGTH ? [] : findFigures(line, dates));
        figures.set(line, found);
        return found;
    };
    const inBody = sentencesIn(rows, { figuresIn, choices: grammar.choices });
    const sentences = [{ text: subject, row: -1 }, ...inBody].filter(({ text }) => text.length <= MAX_SENTENCE_LENGTH);
    const news = sentences.slice(0, NEWS_SENTENCES);
    const text = [subject, ...rows.map((row) => row.text)].join('\n');
    // A link such as "I have a question" is no sentence.
    const isSpoken = ({ text }: Sentence): boolean =>
        (text.length > MAX_LINK_LENGTH || /[.,!?]/.test(text)) && states(text, grammar.personal, { grammar });
    return {
        ...sheet,
        rows,
        subject,
        sender: letter.from.address,
        text,
        isPersonal:
            isReply(letter.subject) ||
            CASUAL_SUBJECT.test(letter.subject) ||
            news.slice(0, GREETING_SENTENCES).some(isSpoken),
        sentences,
        news,
        isBulk: letter.isBulk,
        pitches: sheet.source === 'pdf' ? 0 : grammar.pitches.findAll(text).length,
        senderKind: senderKindOf(letter),
        dates,
        grammar,
        figuresIn,
    };
}

/** The text holds nothing but such words as "is" and "on the", and punctuation. */
export function isOnlyLinks(text: string, { grammar }: Notice): boolean {
    return !/[\p{L}\d]/u.test(blanked(text, grammar.links.findAll(text)).replace(/[º°]/g, ''));
}

/** What is left of a text whose figures are blanked, without currencies and rates of tax. */
export function wordsLeftIn(text: string): string {
    return withoutUnits(text).replace(RATE, '').replace(/ {2,}/g, ' ').trim();
}

export function wordsOf(text: string, notice: Notice): string {
    return wordsLeftIn(blanked(text, notice.figuresIn(text)));
}

/** One of the words ends the text, or is followed only by links. */
export function endsWith(text: string, words: WordMatcher, notice: Notice): boolean {
    const tail = text.slice(-60);
    const last = words.findAll(tail).at(-1);
    return last !== undefined && isOnlyLinks(tail.slice(last.end), notice);
}

/** The sentence says one of the words outright, and not after an "if". */
export function states(text: string, words: WordMatcher, { grammar }: Pick<Notice, 'grammar'>): boolean {
    const found = words.find(text);
    return found !== undefined && !grammar.conditions.test(text.slice(0, found.end));
}

/** As `states`, and neither after a "not" nor as a question. */
export function affirms(text: string, words: WordMatcher, notice: Notice): boolean {
    return (
        states(text, words, notice) &&
        !text.endsWith('?') &&
        !notice.grammar.negations.test(text.slice(0, words.find(text)?.start))
    );
}

/** As `affirms`, and not after a "will be". */
export function reports(text: string, words: WordMatcher, notice: Notice): boolean {
    if (!affirms(text, words, notice)) return false;
    const start = words.find(text)?.start ?? 0;
    return !notice.grammar.futures.test(text.slice(Math.max(0, start - 20), start));
}

/** "Wurde heute um 9 Uhr zugestellt": one of the participles, however far it stands from its "was". */
export function reportsDone(text: string, participles: WordMatcher, notice: Notice): boolean {
    const { pasts, futures } = notice.grammar;
    const before = text.slice(0, participles.find(text)?.start ?? 0);
    return pasts.test(before) && !futures.test(before) && affirms(text, participles, notice);
}

/** "Your Larkwear parcel": one of the words follows a possessive, with at most a name between. */
export function isYours(text: string, words: WordMatcher, { grammar }: Notice): boolean {
    return grammar.possessives.findAll(text).some(({ start }) => {
        const phrase = text.slice(start).split(' ', MAX_NOUN_PHRASE_WORDS).join(' ');
        return words.test(phrase.split(/[,;:!?]/)[0] ?? '');
    });
}

export function speaksToReader(text: string, { grammar }: Notice): boolean {
    return [grammar.addresses, grammar.possessives, grammar.enclosures].some((words) => words.test(text));
}

export function totalWeight(signs: [isSeen: boolean | undefined, weight: number][]): number {
    return signs.reduce((total, [isSeen, weight]) => total + (isSeen ? weight : 0), 0);
}
