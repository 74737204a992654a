/** One sheet, with the days and times on it found once for every kind of booking. */
import type { Day } from '@pfmail/common/api';
import type { Letter, Row } from '../../documents/letter';
import { rowOf } from '../../documents/rows';
import { fold, type Span, spanOf } from '../../languages/words';
import type { DateContext } from '../../text/date-context';
import { datePatternsOf } from '../../text/date-patterns';
import { findDays } from '../../text/dates';
import { type Age, agesOfSections, markOld } from './changes';
import { below, layOut, type Mark, marksIn, overlaps, type Piece } from './pieces';
import { withoutStamps } from './stamps';
import { timesOn } from './times';
import { tripDateContext } from './trip-dates';

export interface Page {
    letter: Letter;
    context: DateContext;
    /** The subject is the first row. */
    rows: Row[];
    pieces: Piece[];
    /** A date that stays ambiguous has no value. It is kept so that no other day is taken in its place. */
    days: Mark<Day | undefined>[];
    times: Mark[];
    /** In a notice of change with headings for before and after, which of them each piece is under. */
    sections: (Age | undefined)[];
}

const MAX_CELLS = 2500;
const MAX_DAYS = 300;

/** "9", "Fri 9" or "Fri, Apr". */
const OPENS_DATE = /^(?:(?:\p{L}{2,9}[.,]{0,2} )?\d\d?|\p{L}{3,9}, \p{L}{3,9})$/u;
const BARE_DAY = /^\d\d\.\d\d \d\d:\d\d/;
const NUMERIC_DATE = /(?<![\d/])[0-3]?\d\/[0-3]?\d\/(?:20)?\d\d(?![\d/])/g;

export function rowOfText(text: string): Row {
    return rowOf([{ text, column: 0 }], -1, false);
}

/** A calendar leaf, or a narrow column, has a date's parts on lines of their own. */
function dayOfLeaf(piece: Piece, pieces: Piece[], context: DateContext): Day | undefined {
    const month = below(piece, pieces);
    const year = month && below(month, pieces)?.text.match(/^20\d\d$/)?.[0];
    const above = piece.previous?.isAlone ? piece.previous.text : '';
    // Two leaves that stood side by side have their lines in turn.
    if (/^\d\d?$/.test(above) && /^\d/.test(piece.text)) return undefined;
    const writings = [
        `${piece.text} ${month?.text} ${year ?? ''}`,
        `${above} ${piece.text} ${month?.text.match(/^20\d\d$/)?.[0] ?? ''}`,
    ];
    const wholes = writings.flatMap((text) =>
        findDays(text, context).filter(
            ({ start, end, form }) => form !== 'relative' && start === 0 && end === text.trim().length,
        ),
    );
    return wholes[0]?.day;
}

function daysIn(piece: Piece, pieces: Piece[], context: DateContext): (Span & { value: Day | undefined })[] {
    const { text } = piece;
    const leaf = OPENS_DATE.test(text) ? dayOfLeaf(piece, pieces, context) : undefined;
    if (leaf) return [{ start: 0, end: text.length, value: leaf }];
    if (!/\d/.test(text)) return [];
    const { nearDays } = datePatternsOf(context.language);
    // Right before a time, 19.03 is a day even without its closing dot.
    const { next } = piece;
    const isBareDay = BARE_DAY.test(next?.row === piece.row ? `${text} ${next.text}` : text);
    const days = findDays(isBareDay ? `${text.slice(0, 5)}.` : text, context);
    const dates = days.filter((day) => day.form !== 'relative');
    // "Tomorrow" counts only in the same breath as a time, and a bare weekday is usually opening hours.
    const near = days.filter(({ start, end }) => nearDays.has(fold(text.slice(start, end))));
    const unread = [...text.matchAll(NUMERIC_DATE)]
        .map(spanOf)
        .filter((span) => !dates.some((day) => overlaps(day, span)));
    return [
        ...(dates.length > 0 ? dates : near).map(({ start, end, day }) => ({ start, end, value: day })),
        ...unread.map((span) => ({ ...span, value: undefined })),
    ].sort((a, b) => a.start - b.start);
}

/** Some rows as a page of their own, which the subject and the sender say nothing of. */
export function partOf({ letter, rows }: Page, start: number, end: number): Page {
    const part = pageOf(letter, [rowOfText('-'), ...rows.slice(Math.max(1, start), end)], false);
    return { ...part, letter: { ...letter, subject: '', from: { ...letter.from, name: '' } } };
}

export function pageOf(letter: Letter, sheetRows: Row[], showsChange: boolean): Page {
    const context = tripDateContext(letter);
    let cellCount = 0;
    const { rows, pieces } = layOut(sheetRows.filter((row) => (cellCount += row.cells.length) <= MAX_CELLS));
    const days = marksIn(pieces, (piece) => daysIn(piece, pieces, context)).slice(0, MAX_DAYS);
    const times = withoutStamps(timesOn({ rows, pieces, days, context }), days, rows, context.today);
    if (!showsChange) return { letter, context, rows, pieces, days, times, sections: [] };
    const sections = agesOfSections(pieces);
    return {
        letter,
        context,
        rows,
        pieces,
        days: markOld(days, sections, { rows, pieces }),
        times: markOld(times, sections, { rows, pieces }),
        sections,
    };
}
