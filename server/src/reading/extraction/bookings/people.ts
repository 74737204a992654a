/** Names of passengers and guests, and how many there are. */
import type { Row } from '../documents/letter';
import { bookingMatcher, bookingPattern, SAYS } from '../languages/booking-words';
import { fold, type WordMatcher } from '../languages/words';
import { findLabelled, type Labelled } from '../text/labels';
import type { Page } from './layout/page';
import { captionsOf, isProse, type Piece } from './layout/pieces';

const NAME = /^\p{Lu}[\p{L}'-]+(?:(?: (?:de|van|von|der|da|di|la|\p{Lu}\.))* \p{Lu}[\p{L}'-]+){1,3}$/u;
const SURNAME_FIRST = /^([A-Z][A-Z '-]+) ?\/ ?([A-Z][A-Z '-]+?)( DR| ?(?:MRS?|MS|MISS|MSTR))?$/;
const NOT_A_NAME = bookingMatcher(
    'notAPlace',
    'booking',
    'person',
    'lodging',
    'dining',
    'flight',
    'train',
    'seat',
    'schedule',
    'start',
    'end',
    'room',
    'people',
    'station',
);
const TITLE = bookingMatcher('title', 'children');
const MAX_NAME_LENGTH = 60;

const SMALL_NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');
const COUNT = String.raw`(\d{1,3}|${SMALL_NUMBERS.join('|')})`;
const countBefore = (list: 'people' | 'children' | 'nights'): RegExp =>
    new RegExp(String.raw`(?<![\w:.,/-])${COUNT}(?: ?[x×])?[ -]${bookingPattern(list)}(?!:)`);
const [PEOPLE, CHILDREN, NIGHTS] = [countBefore('people'), countBefore('children'), countBefore('nights')];
const RESERVED_FOR = new RegExp(`reservation for ${COUNT} (?:at|on|is|has) `);
const LEADING_COUNT = new RegExp(String.raw`^]? ?${COUNT}(?![\w/]|[.:,]\d| [a-z]{3,9}\.?,? \d\d)`);
/** Before a word, makes it no label: "2 guests", "Supper Club Night". */
const ENDS_COUNT_OR_TITLE = /\d $|^(?:\p{Lu}\p{L}{2,20} ){2,6}$/u;
const HEAD_COUNT_LABEL = bookingMatcher('people', 'party');

function nameOf(written: string, isLabelled: boolean): string | undefined {
    const text = written.replace(/^\d\.? | ?\(.*$| (?:ADT|CHD|INF)$/g, '');
    const [, surname, given, systemTitle] = SURNAME_FIRST.exec(text) ?? [];
    if (surname)
        return (isLabelled || systemTitle?.startsWith(' ')) && !NOT_A_NAME.test(text)
            ? `${given} ${surname.trim()}`
            : undefined;
    const title = TITLE.find(text);
    const name = title ? `${text.slice(0, title.start)}${text.slice(title.end).replace(/^\.? /, '')}`.trim() : text;
    // A company's small print lists its doctors.
    const isTitled = SAYS.title.find(text)?.start === 0 && !/^dr/i.test(text);
    return (isLabelled || isTitled) && NAME.test(name) && !NOT_A_NAME.test(name) ? name : undefined;
}

function namesIn(piece: Piece): string[] {
    const [, label, value] = /^([^:]{1,30}): (.+)$/.exec(piece.text) ?? [];
    const isPersonLabel = (text: string): boolean => SAYS.person.isExactly(text.replace(/^\d\. | \d$| ?\/.*/g, ''));
    const isLabelled = label ? isPersonLabel(label) : captionsOf(piece).some(({ text }) => isPersonLabel(text));
    const names = (value ?? piece.text).split(/, | and | & /).map((each) => nameOf(each, isLabelled));
    return label && !isLabelled ? [] : names.filter((name) => name !== undefined);
}

export function findNames({ pieces }: Page): string[] {
    const names = pieces
        .filter(
            (piece) => piece.row > 0 && !piece.isHeader && piece.text.length <= 2 * MAX_NAME_LENGTH && !isProse(piece),
        )
        .flatMap(namesIn);
    return [...new Map(names.map((name) => [fold(name), name])).values()];
}

function countIn(text: string, pattern: RegExp): number | undefined {
    const count = pattern.exec(fold(text))?.[1];
    return count ? SMALL_NUMBERS.indexOf(count) + 1 || Number(count) : undefined;
}

function labelledCount(rows: Row[], label: WordMatcher): Labelled<number> | undefined {
    return findLabelled(rows, label, (text) => countIn(text, LEADING_COUNT)).find(({ before, text }) => {
        const counted = text.split(' ')[1] ?? '';
        return !ENDS_COUNT_OR_TITLE.test(before) && (label.isExactly(counted) || !SAYS.stay.isExactly(counted));
    });
}

/** "2 adults, 1 child", "Guests: 4" or "a table for two". */
export function findHeadCount({ rows }: Page): number | undefined {
    const labelled = labelledCount(rows, HEAD_COUNT_LABEL);
    const row = rows.slice(0, labelled && labelled.row + 2).find(({ text }) => PEOPLE.test(fold(text)));
    const adults = row
        ? countIn(row.text, PEOPLE)
        : (labelled?.value ?? rows.map(({ text }) => countIn(text, RESERVED_FOR)).find(Boolean));
    const isOfAdults = labelled && SAYS.adults.test(labelled.label);
    const children =
        countIn(row?.text ?? '', CHILDREN) ?? (isOfAdults && !row ? labelledCount(rows, SAYS.children)?.value : 0);
    return adults && adults + (children ?? 0);
}

export function findNights({ rows }: Page): number | undefined {
    const row = rows.find(({ text }) => NIGHTS.test(fold(text)));
    return row ? countIn(row.text, NIGHTS) : labelledCount(rows.slice(1), SAYS.nights)?.value;
}
