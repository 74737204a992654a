/** Which of a page's times may be a departure or an arrival, and which of the two where labels tell. */
import { bookingMatcher, SAYS, TRAVELLING } from '../../languages/booking-words';
import { underHeadings } from '../layout/headings';
import type { Page } from '../layout/page';
import { isProse, type Mark, type Piece, type Role } from '../layout/pieces';
import { followsUntil, isGeneralTalk, labelFinder, withRoles } from '../layout/roles';
import { DAY_LABELS } from './days';
import { isPlainAirportCode } from './places';

const OF_A_LEG = bookingMatcher('flight', 'train', 'schedule', 'outbound', 'inbound', 'start', 'end', 'notAPlace');
export const DAY_MINUTES = 24 * 60;
const MAX_ZONE_SHIFT = 8 * 60;
/** Few legs leave before this, and many take less. */
const SMALL_HOURS = '05:00';
const MAX_UNLABELLED_TEXT = 170;
/** A stamp such as 11:10:45 tells when something was printed. */
const STAMP = /:\d\d:(?!00)\d\d/;

const OF_TIMES = [
    ['otherTime', 'other'],
    ['start', 'start'],
    ['end', 'end'],
] as const;
const COLUMN_LABELS = labelFinder([...OF_TIMES]);
const TIME_LABELS = labelFinder([['otherDay', 'other'], ...OF_TIMES]);

const writingOf = ({ piece, start, end }: Mark): string => piece.text.slice(start, end);

function withRolesOfColumns({ pieces }: Page, times: Mark[]): Mark[] {
    const roles = new Map<Mark, Role | undefined>();
    const current = times.filter(({ role }) => role !== 'old');
    const tables = underHeadings(pieces, current, (piece) => COLUMN_LABELS(piece).map(({ role }) => role));
    for (const { titles, marks, records } of tables) {
        if (!titles.includes('start') || !titles.includes('end')) continue;
        // A list of stops has arrivals before departures, but the first stop has no arrival.
        const isListOfStops = titles.join() === 'end,start';
        if (!isListOfStops) for (const record of records) record.forEach((time, at) => roles.set(time, titles[at]));
        else if (marks.length % 2 === 0 && !marks.every(({ piece }) => piece.header))
            marks.forEach((time, at) => roles.set(time, titles[(at + 1) % 2]));
    }
    return times.map((time) => ({ ...time, role: roles.get(time) ?? time.role }));
}

export const minutesOf = (time: Mark | undefined): number =>
    Number(time?.value.slice(0, 2)) * 60 + Number(time?.value.slice(3));

/** A sender writes all clock times one way, so "1h56" beside "08:00" or "08h00" is a length of time. */
function withoutOddOnes(times: Mark[]): Mark[] {
    const writings = times.map(writingOf);
    const hasColons = writings.filter((writing) => writing.includes(':')).length > 1;
    const isPadded = writings.some((writing) => /^0\d ?h/i.test(writing));
    const odd = hasColons ? /^\d+ ?h/i : isPadded ? /^\d ?h/i : undefined;
    return times.filter((time) => time.role ?? !odd?.test(writingOf(time)));
}

/** A length of time can be written like a time. It shows when times come in threes that add up, but for zones. */
function withoutDurations(times: Mark[]): Mark[] {
    const threes = times.flatMap((_, index) => (index % 3 === 0 ? [times.slice(index, index + 3)] : []));
    const maxShift = threes.length > 1 ? MAX_ZONE_SHIFT : MAX_ZONE_SHIFT / 4;
    const addsUp = (three: Mark[], at: number): boolean => {
        const [departure, arrival] = three.toSpliced(at, 1);
        const shift = Math.abs(minutesOf(arrival) - minutesOf(departure) - minutesOf(three[at])) % DAY_MINUTES;
        return !three[at]?.role && shift % 60 === 0 && Math.min(shift, DAY_MINUTES - shift) <= maxShift;
    };
    const [first = '', second = ''] = times.map(({ value }) => value);
    const places = first < SMALL_HOURS && first < second ? [0, 1, 2] : [1, 2];
    const place = places.find((at) => threes.slice(0, 2).every((three) => addsUp(three, at)));
    if (place === undefined) return times;
    return threes.flatMap((three) => (addsUp(three, place) ? three.toSpliced(place, 1) : three));
}

/** "Live chat 08:00": a place would have capitals throughout, and a leg's label would be known. */
function hasUnknownLabel({ text, previous, row }: Piece): boolean {
    const lead = /^\d/.test(text) && previous?.row === row ? previous.text : text;
    const [label, lastWord = ''] =
        /^\p{Lu}\p{Ll}+(?: \p{Ll}+)* (\p{Ll}{3,})(?=:?$|:? \(?\d\d?[:.h]?\d\d)/u.exec(lead) ?? [];
    return label !== undefined && !OF_A_LEG.test(label) && !SAYS.station.test(lastWord);
}

/** In a sentence, a time with no label counts only if the sentence is about a journey. */
function mayBeBare({ piece, start, end }: Mark, isDated: boolean): boolean {
    const { text } = piece;
    // A body that has lost all its line breaks still has each time by its airport's code.
    const beside = [/\b([A-Z]{3})\)? $/.exec(text.slice(0, start)), /^ \(?([A-Z]{3})\b/.exec(text.slice(end))];
    if (isDated && beside.some((match) => isPlainAirportCode(match?.[1] ?? ''))) return true;
    if (text.length > MAX_UNLABELLED_TEXT || (!isDated && hasUnknownLabel(piece))) return false;
    const isSentence = isProse(piece) || /[?!]/.test(text);
    return !isSentence || isDated || TRAVELLING.test(text) || /\([A-Z]{3}\)/.test(text);
}

/** A service may be named for the time at which it leaves. */
const restates = (time: Mark, earlier: Mark | undefined): boolean =>
    !time.role && earlier?.role === 'start' && earlier.value === time.value && earlier.piece.row === time.piece.row;

export function timesOfLegs(page: Page): Mark[] {
    const dated = new Set(page.days.map((day) => day.piece));
    const otherDays = withRoles(page.days, DAY_LABELS).filter((day) => day.role === 'other' || followsUntil(day));
    const possible = withRolesOfColumns(page, withRoles(page.times, TIME_LABELS)).filter((time) => {
        const { role, piece } = time;
        if (piece.row === 0 || STAMP.test(writingOf(time)) || (!dated.has(piece) && isGeneralTalk(time))) return false;
        if (role) return role === 'start' || role === 'end';
        const followsOtherDay = otherDays.some(
            (day) =>
                day.piece.row === piece.row && piece.index - day.piece.index <= 1 && day.piece.index <= piece.index,
        );
        return !followsOtherDay && mayBeBare(time, dated.has(piece));
    });
    return withoutDurations(withoutOddOnes(possible.filter((time, index) => !restates(time, possible[index - 1]))));
}
