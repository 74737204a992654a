/**
 * Lists each amount or day of a notice with the words that name it. Starting from the figure, and not from a label,
 * means that one in an unknown wording is still seen, and can be chosen when nothing competes with it.
 */
import type { Span, WordMatcher } from '../languages/words';
import { type Caption, captionsOf } from './captions';
import { blanked, type Figure } from './figures';
import { isOnlyLinks, type Notice, wordsLeftIn, wordsOf } from './notice';
import { lastSentenceOf, type Sentence } from './sentences';

export interface Mention<Value, Cue> extends Sentence {
    value: Value;
    /** The lists that its label has words from. */
    cues: Cue[];
    label: string;
    /** The label has no other words than those, and links. */
    isExact: boolean;
    /** A label and its value as in a form, a value under a column's heading, or neither. */
    setting: 'field' | 'column' | 'prose';
    /** The words of its clause on each side of it. */
    lead: string;
    trail: string;
}

interface Line extends Sentence {
    /** Its text with the figures blanked. */
    rest: string;
}

type Lists<Cue extends string> = Record<Cue, WordMatcher>;

const MAX_MENTIONS = 400;
const MAX_LABEL_WORDS = 7;
const MAX_FIELD_TRAIL_WORDS = 3;
const MAX_LEAD_LENGTH = 100;
/** Words that end in a colon are the next figure's label. */
const TRAIL = /^[^,;:|•·!?]*?(?=[,;|•·!?(]|\. |$)/;
const CLAUSE_BREAK = /[,;:|•·!?] | [-–—] | \((?=[^()]*$)/g;

const wordCount = (text: string): number => text.match(/\p{L}{2,}/gu)?.length ?? 0;

/** A word inside a longer phrase of another list does not count: "amount" in "amount paid". */
export function cuesIn<Cue extends string>(text: string, lists: Lists<Cue>): (Span & { cue: Cue })[] {
    const found = (Object.keys(lists) as Cue[]).flatMap((cue) =>
        lists[cue].findAll(text).map((span) => ({ ...span, cue })),
    );
    const isInside = (one: Span, other: Span): boolean =>
        other.start <= one.start && one.end <= other.end && other.end - other.start > one.end - one.start;
    return found.filter((one) => !found.some((other) => isInside(one, other)));
}

/** In prose, only the words that lead straight up to a figure name it. */
function cuesAtEnd<Cue extends string>(text: string, lists: Lists<Cue>, notice: Notice): Cue[] {
    const cues: Cue[] = [];
    let reached = text.length;
    for (const { start, end, cue } of cuesIn(text, lists).sort((one, other) => other.end - one.end)) {
        if (!isOnlyLinks(text.slice(end, reached), notice)) break;
        cues.push(cue);
        reached = Math.min(reached, start);
    }
    return cues;
}

/** Where the words that name a figure start: at the nearest break that has some after it, or at its last rival. */
function leadStart({ text, rest }: Line, value: Figure, notice: Notice): number {
    const earlier = notice.figuresIn(text).filter(({ end }) => end <= value.start);
    const rival = earlier.findLast(({ kind }) => kind === value.kind);
    const limit = Math.max(rival?.end ?? 0, value.start - MAX_LEAD_LENGTH);
    const marks = [...rest.slice(limit, value.start).matchAll(CLAUSE_BREAK)].map(({ index }) => limit + index + 1);
    const starts = [...earlier.map(({ end }) => end), ...marks].filter((start) => start > limit);
    const hasWords = (start: number): boolean => !isOnlyLinks(wordsLeftIn(rest.slice(start, value.start)), notice);
    return starts.sort((one, other) => other - one).find(hasWords) ?? limit;
}

function mentionOf<Value extends Figure, Cue extends string>(
    value: Value,
    line: Line,
    lists: Lists<Cue>,
    notice: Notice,
): Mention<Value, Cue> {
    const { rest, ...sentence } = line;
    const { text, row, cell } = sentence;
    const start = leadStart(line, value, notice);
    const lead = wordsLeftIn(rest.slice(start, value.start));
    const trail = wordsLeftIn(TRAIL.exec(rest.slice(value.end))?.[0] ?? '');
    const isSentence =
        wordCount(trail) > MAX_FIELD_TRAIL_WORDS || (/[.!]$/.test(text) && wordCount(`${lead} ${trail}`) > 2);
    const isSetOut = lead.endsWith(':') || (start === 0 && !isSentence);
    const isBare = sentence.opensCell && start === 0 && isOnlyLinks(lead, notice);
    const names = (label: string): boolean => cuesIn(label, lists).length > 0;
    const onlyNames = (label: string): boolean => isOnlyLinks(blanked(label, cuesIn(label, lists)), notice);
    const captions = cell && isBare ? captionsOf({ row, cell }, { notice, kind: value.kind, names, onlyNames }) : [];

    const named = ({ text: written, isHeading }: Caption, isField = true): Mention<Value, Cue> => {
        const words = lastSentenceOf(wordsOf(written.slice(-MAX_LEAD_LENGTH), notice));
        // What a total includes does not make it that thing.
        const inclusion = notice.grammar.inclusions.find(words);
        const label = inclusion ? words.slice(0, inclusion.start).replace(/[(,][^(),]*$/, '') : words;
        const isLabel = isField && wordCount(label) <= MAX_LABEL_WORDS;
        const cues = isLabel ? cuesIn(label, lists).map(({ cue }) => cue) : cuesAtEnd(words, lists, notice);
        const isExact = isLabel && onlyNames(label);
        const setting = !isLabel ? 'prose' : isHeading ? 'column' : 'field';
        return { ...sentence, value, lead, trail, label, isExact, cues, setting };
    };
    const own = named({ text: lead, isHeading: false }, isSetOut);
    return own.cues.length > 0 ? own : (captions.map((each) => named(each)).find(({ cues }) => cues.length > 0) ?? own);
}

/**
 * Figures with only spaces between them are a table's row that has lost its cells. They share one short label, as net,
 * tax and gross do. After a row of headings, nothing tells which is which.
 */
function mentionsInLine<Value extends Figure, Cue extends string>(
    values: Value[],
    line: Line,
    lists: Lists<Cue>,
    notice: Notice,
): Mention<Value, Cue>[] {
    const runs: [Value, ...Value[]][] = [];
    for (const value of values) {
        const last = runs.at(-1)?.at(-1);
        if (last && wordsLeftIn(line.rest.slice(last.end, value.start)) === '') runs.at(-1)?.push(value);
        else runs.push([value]);
    }
    return runs.flatMap((run) => {
        const first = mentionOf(run[0], line, lists, notice);
        const hasOwnLabel = first.cues.length === 1 && first.lead !== '' && first.setting === 'field';
        const isReadable = run.length === 1 || first.cues.length === 0 || hasOwnLabel;
        return isReadable ? run.map((value) => ({ ...first, value })) : [];
    });
}

/** In reading order. */
export function mentionsOf<Kind extends Figure['kind'], Cue extends string>(
    notice: Notice,
    kind: Kind,
    lists: Lists<Cue>,
): Mention<Figure & { kind: Kind }, Cue>[] {
    const isOfKind = (figure: Figure): figure is Figure & { kind: Kind } => figure.kind === kind;
    const mentions: Mention<Figure & { kind: Kind }, Cue>[] = [];
    for (const sentence of notice.sentences) {
        if (mentions.length > MAX_MENTIONS) break;
        const figures = notice.figuresIn(sentence.text);
        const line = { ...sentence, rest: blanked(sentence.text, figures) };
        mentions.push(...mentionsInLine(figures.filter(isOfKind), line, lists, notice));
    }
    return mentions;
}

/** It comes after an "if" in its sentence. */
export function isConditional({ text, value }: Mention<Span, unknown>, { grammar }: Notice): boolean {
    return grammar.conditions.test(text.slice(0, value.start)) && !text.slice(0, value.start).includes('?');
}
