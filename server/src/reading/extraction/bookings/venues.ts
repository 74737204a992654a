/** The name and address of a hotel or a restaurant. No one sign is sure, so each name gathers votes. */
import { townsCalled } from '../airports/towns';
import { bookingMatcher, SAYS, TRAVELLING } from '../languages/booking-words';
import { fold } from '../languages/words';
import { findLabelled } from '../text/labels';
import { type Address, findAddresses } from './addresses';
import type { Page } from './layout/page';
import { above, cheapest, groupBy, isLabelLike, type Piece } from './layout/pieces';
import { findNames } from './people';

export interface Venue {
    name?: string;
    address?: string;
}

type VenueList = 'lodging' | 'dining';
type Sign = keyof typeof VOTES;

const VOTES = {
    labelled: 8,
    inPhrase: 6,
    overAddress: 4,
    saysItsKind: 3,
    inSubject: 2,
    sender: 2,
    /** A booking service does not look forward to your visit. */
    welcomingSender: 2,
    ownLine: 2,
};
const ENOUGH_VOTES = 4;

const WORD = String.raw`\p{Lu}[\p{L}\d'&-]*`;
const PARTICLE = "(?:&|of|the|de la|des|de|del|della|da|do|di|du|la|le|am|an der|zum|zur|by|on the|pod|[dl]')";
const PROPER_NAME = new RegExp(
    String.raw`^ ?(?:(?:the|restaurant|restaurante|ristorante|restauracji|hotelu?) )?(${WORD}(?: (?:${PARTICLE} ?)?${WORD}){0,6})`,
    'u',
);
const STARS = / ?[★☆⭐*]{1,5}$/u;
const LEADING_KIND = /^(?:the|hotelu?|restaurante?|ristorante) /;
const NOT_A_NAME = bookingMatcher(
    ...(['booking', 'notAPlace', 'checkIn', 'checkOut', 'schedule', 'person', 'title', 'address', 'people'] as const),
    ...(['looseReference', 'button', 'greeting', 'legal', 'party', 'otherTime', 'cancelled', 'venueTopic'] as const),
);
/** "View" opens a link, and stands inside many names. */
const INNER_VIEW = / View\b/;
const ABOUT_A_BOOKING = bookingMatcher('booking', 'stay', 'dining', 'confirmed', 'welcoming');
const KIND_OF_VENUE = bookingMatcher('lodging', 'dining');
const NAME_LABEL = bookingMatcher('lodging', 'dining', 'address', 'anyName');
const OF_A_PERSON = bookingMatcher('person', 'otherPerson');
const MAX_NAME_LENGTH = 60;
const MAX_NAME_WORDS = 7;
const OPENING_ROWS = 25;
const MAX_ROWS_TO_ADDRESS = 4;
const MAX_ROWS_TO_HEADING = 5;

function isName(text: string): boolean {
    const isShort = text.length <= MAX_NAME_LENGTH && text.split(' ').length <= MAX_NAME_WORDS;
    const isShaped =
        isShort && /\p{Lu}/u.test(text) && /\p{L}{2}/u.test(text) && !/[:!?@|]|\d{3}|^\d+-|[.,]$/.test(text);
    const isAnyVenues = KIND_OF_VENUE.isExactly(text) || SAYS.venuePart.isExactly(text);
    return isShaped && !isAnyVenues && !NOT_A_NAME.test(text.replace(INNER_VIEW, ''));
}

/** "Your stay at Harbour House is confirmed". */
function namesInPhrase(piece: Piece, { days }: Page): string[] {
    const { text } = piece;
    // In capitals, nothing tells where a name ends.
    if (text === text.toUpperCase()) return [];
    return SAYS.venue.findAll(text).flatMap(({ start, end }) => {
        const [whole = '', name] = PROPER_NAME.exec(text.slice(end)) ?? [];
        const isDay = days.some((day) => day.piece === piece && day.start <= end + 1 && day.end > end);
        const isInsideName = piece.row > 0 && KIND_OF_VENUE.isExactly(text.slice(0, start));
        if (!name || isDay || isInsideName) return [];
        if (KIND_OF_VENUE.test(whole)) return [name];
        const mayBeTown =
            townsCalled(name).length > 0 || (SAYS.inTown.isExactly(text.slice(start, end)) && !name.includes(' '));
        const lead = text.slice(0, end);
        return ABOUT_A_BOOKING.test(lead) && !TRAVELLING.test(lead) && !mayBeTown ? [name] : [];
    });
}

function labelledNames({ rows }: Page, list: VenueList): string[] {
    return findLabelled(rows, SAYS[list], (text) => text)
        .filter(({ before, label, place, row, value }) => {
            const isField = place === 'next-cell' || rows[row]?.text.includes(`${label}:`);
            return (
                row > 0 &&
                before === '' &&
                isField &&
                !NOT_A_NAME.test(label) &&
                !SAYS.party.test(`${label} for`) &&
                !SAYS.stay.test(value)
            );
        })
        .map(({ value }) => value.split(', ')[0] ?? '');
}

function namesOverAddresses({ pieces }: Page, addresses: Address[]): string[] {
    return addresses.flatMap(({ piece, lead }) => {
        const lines = [above(piece, pieces), piece.isAlone ? piece.previous : undefined];
        return lead ?? lines.find((line) => line?.row && isName(line.text))?.text ?? [];
    });
}

/** A letter has its reader's name over their address, and greets them by it. */
function isGuest(name: string, { rows }: Page, guests: string[]): boolean {
    const words = fold(name).split(' ');
    const greeted = rows
        .slice(1, OPENING_ROWS)
        .map(({ text }) => fold(text).split(/[,!.]/)[0] ?? '')
        .filter((clause) => SAYS.greeting.find(clause)?.start === 0 && !SAYS.venue.test(clause))
        .flatMap((clause) => clause.split(' '));
    return (
        guests.includes(fold(name)) ||
        (words.length <= 3 && words.some((word) => word.length > 2 && greeted.includes(word)))
    );
}

/** A member of staff has their name before the @, and the venue's after it. */
function isStaff(name: string, { letter: { from } }: Page): boolean {
    const [mailbox = '', domain = ''] = fold(from.address).split('@');
    const words = fold(name).match(/[a-z]{3,}/g) ?? [];
    const isMailbox = words.some((word) => mailbox.split(/[._]/).includes(word));
    return from.name.startsWith(name) && isMailbox && !words.some((word) => domain.includes(word));
}

/** The "Approved" beside "Status". */
function isOtherField({ previous, row }: Piece): boolean {
    return previous?.row === row && isLabelLike(previous) && !NAME_LABEL.test(previous.text);
}

function nameOf(page: Page, list: VenueList, addresses: Address[]): string | undefined {
    const { pieces, rows, letter } = page;
    const dated = new Set([...page.days, ...page.times].map(({ piece }) => piece.text));
    const opening = pieces.filter(({ row }) => row <= OPENING_ROWS);
    const isProperName = (text: string): boolean => PROPER_NAME.exec(text)?.[0] === text;
    const sender = letter.from.name.replace(/ (?:via|-|\|) .*/, '');
    const found: Partial<Record<Sign, string[]>> = {
        labelled: labelledNames(page, list),
        inPhrase: opening.flatMap((piece) => namesInPhrase(piece, page)),
        overAddress: namesOverAddresses(page, addresses),
        ownLine: opening
            .filter((piece) => piece.row > 0 && isProperName(piece.text) && !isOtherField(piece))
            .map(({ text }) => text),
        inSubject: letter.subject.split(/[:,] | [-–|] /).filter(isProperName),
        sender: [sender],
        welcomingSender: rows.some(({ text }) => SAYS.welcoming.test(text)) ? [sender] : [],
    };
    const mentions = Object.entries(found).flatMap(([sign, names]) =>
        names
            .filter((name) => isName(name) && !dated.has(name) && (list === 'dining' || !SAYS.room.test(name)))
            .map((name) => ({ name: name.replace(STARS, ''), sign: sign as Sign })),
    );
    const guests = findNames(page).map(fold);
    const tallies = [...groupBy(mentions, ({ name }) => fold(name).replace(LEADING_KIND, '')).values()].map((all) => {
        // In a sentence a name may be inflected or cut short.
        const name = cheapest(all, (each) => (each.sign === 'inPhrase' ? 0 : -each.name.length))?.name ?? '';
        const signs = new Set(all.map(({ sign }) => sign));
        if (SAYS[list].test(name) && !SAYS.chain.test(name)) signs.add('saysItsKind');
        if (fold(letter.subject).includes(fold(name))) signs.add('inSubject');
        const isOther =
            !signs.has('saysItsKind') &&
            (townsCalled(name).length > 0 ||
                isGuest(name, page, guests) ||
                isStaff(name, page) ||
                (list === 'lodging' && !signs.has('sender') && SAYS.roomType.test(name)));
        return { name, votes: isOther ? 0 : [...signs].reduce((sum, sign) => sum + VOTES[sign], 0) };
    });
    return cheapest(tallies, ({ votes }) => -votes, 1 - ENOUGH_VOTES)?.name;
}

/** "Guest details" is, and the head count "Guests: 2" is not. */
function isOfAPerson(text: string): boolean {
    return (
        OF_A_PERSON.test(text) &&
        !(/\d/.test(text) ? SAYS.people.test(text) : SAYS.people.isExactly(text)) &&
        !SAYS.lodging.test(text)
    );
}

/** The venue's address stands by its name or under a label. */
function addressOf({ rows, days }: Page, name: string | undefined, addresses: Address[]): string | undefined {
    const isItsName = (text: string): boolean =>
        name !== undefined && text.length <= MAX_NAME_LENGTH && fold(text).includes(fold(name));
    const rowsFromName = ({ piece, lead }: Address): number => {
        if (lead && isItsName(lead)) return 0;
        const above = rows.slice(Math.max(1, piece.row - MAX_ROWS_TO_ADDRESS), piece.row + 1).toReversed();
        const up = above.findIndex(({ cells }) => cells.some(({ text }) => isItsName(text)));
        return up < 0 ? Infinity : up;
    };
    const isGuests = ({ piece: { row } }: Address): boolean => {
        const lines = rows.slice(Math.max(1, row - 2), row + 1).map(({ text }) => text);
        const heading = rows
            .slice(Math.max(1, row - MAX_ROWS_TO_HEADING), row)
            .findLast((each) => each.cells.length === 1 && isLabelLike(each) && !each.text.includes(': '));
        return (
            lines.some((text) => SAYS.title.find(text)?.start === 0) ||
            [heading?.text ?? '', ...lines.slice(-2)].some(isOfAPerson)
        );
    };
    const byName = addresses.find((address) => rowsFromName(address) <= 1);
    const others = addresses.filter((address) => !isGuests(address));
    // The sender's own address has its name before it, or stands far below the booking.
    const isByDay = ({ piece, lead }: Address): boolean =>
        !lead &&
        !SAYS.legal.test(piece.previous?.text ?? '') &&
        days.some(
            (day) => day.piece.row > 0 && day.piece.row < piece.row && piece.row - day.piece.row <= MAX_ROWS_TO_ADDRESS,
        );
    const labelled = others.find(({ isLabelled }) => isLabelled);
    return (byName ?? labelled ?? cheapest(others, rowsFromName) ?? others.find(isByDay))?.text;
}

/** The rows on which something like a hotel is named. */
export function rowsOfVenues(page: Page): number[] {
    const overAddresses = findAddresses(page).map(({ piece, lead }) =>
        lead ? piece : (above(piece, page.pieces) ?? piece),
    );
    const named = page.pieces.filter(
        ({ text }) => SAYS.lodging.test(text) && (isName(text) || SAYS.lodging.isExactly(text.split(':')[0] ?? '')),
    );
    return [...overAddresses, ...named].map(({ row }) => row).sort((a, b) => a - b);
}

/** What follows "You might also like" is about other places. */
function withoutSuggestions(page: Page): Page {
    const end = page.pieces.find((piece) => piece.row > 0 && isLabelLike(piece) && SAYS.suggestion.test(piece.text));
    return end ? { ...page, rows: page.rows.slice(0, end.row), pieces: page.pieces.slice(0, end.index) } : page;
}

export function findVenue(wholePage: Page, list: VenueList): Venue {
    const page = withoutSuggestions(wholePage);
    const addresses = findAddresses(page);
    const name = nameOf(page, list, addresses);
    return { name, address: addressOf(page, name, addresses) };
}
