/** Names of passengers and guests. */
import { bookingMatcher, SAYS } from '../languages/booking-words';
import { fold } from '../languages/words';
import type { Page } from './layout/page';
import { captionsOf, isLabelLike, isProse, type Piece } from './layout/pieces';

const NAME = /^\p{Lu}[\p{L}'-]+(?:(?: (?:de|van|von|der|da|di|la|\p{Lu}\.))* \p{Lu}[\p{L}'-]+){1,3}$/u;
const SURNAME_FIRST = /^([A-Z][A-Z '-]+) ?\/ ?([A-Z][A-Z '-]+?)( DR| ?(?:MRS?|MS|MISS|MSTR))?$/;
const SECOND_NAME = /[ /]\p{Lu}/u;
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
const OF_A_TRAVELLER = bookingMatcher('person', 'people', 'children', 'title', 'party', 'room', 'outbound', 'inbound');
const OF_ANOTHER = bookingMatcher('otherParty', 'lodging', 'dining', 'otherPerson');
const MAX_NAME_LENGTH = 60;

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

/** A field called "Name" is about whatever heads it. */
function isUnderOtherHeading({ row }: Piece, { rows }: Page): boolean {
    const heading = row > 1 ? rows[row - 1] : undefined;
    if (heading?.cells.length !== 1 || !isLabelLike(heading) || SAYS.person.test(heading.text)) return false;
    return OF_ANOTHER.test(heading.text) && SAYS.anyName.find(rows[row]?.text ?? '')?.start === 0;
}

function namesIn(piece: Piece): string[] {
    const [, label, value = piece.text] = /^([^:]{1,30}): (.+)$/.exec(piece.text) ?? [];
    if (!SECOND_NAME.test(value)) return [];
    const isPersonLabel = (text: string): boolean => SAYS.person.isExactly(text.replace(/^\d\. | \d$| ?\/.*/g, ''));
    const captions = captionsOf(piece);
    const isLabelled = label ? isPersonLabel(label) : captions.some(({ text }) => isPersonLabel(text));
    const isOtherField = ({ text, row }: Piece): boolean =>
        SAYS.otherPerson.test(text) || (row === piece.row && !OF_A_TRAVELLER.test(text) && !SURNAME_FIRST.test(value));
    if (!isLabelled && (label || captions.some(isOtherField))) return [];
    // "Reed, Tom James" is no list.
    if (/^[^\s/]+, /.test(value)) return [];
    return value.split(/, | and | & /).flatMap((each) => nameOf(each, isLabelled) ?? []);
}

export function findNames(page: Page): string[] {
    const names = page.pieces
        .filter(
            (piece) => piece.row > 0 && !piece.isHeader && piece.text.length <= 2 * MAX_NAME_LENGTH && !isProse(piece),
        )
        .flatMap((piece) => namesIn(piece).filter(() => !isUnderOtherHeading(piece, page)));
    return [...new Map(names.map((name) => [fold(name), name])).values()];
}
