/** Gives each stay its hotel, room and guests, from the part of the page that is about it. */
import type { Day } from '@pfmail/common/api';
import type { HotelFacts } from '@pfmail/common/booking-facts';
import { bookingMatcher, SAYS, STAYING } from '../../languages/booking-words';
import { fold } from '../../languages/words';
import { findDays } from '../../text/dates';
import { findLabelled } from '../../text/labels';
import { findHeadCount, hasSeveralRooms } from '../counts';
import { type Page, partOf } from '../layout/page';
import { findVenue, rowsOfVenues } from '../venues';
import { findStays, NOT_A_STAY, type Stay, withCheckTime } from './stays';

const ONLY_A_COUNT = bookingMatcher('room', 'people', 'nights');
const MAX_ROOM_LENGTH = 60;
const MAX_LEAD_ROWS = 12;
const OFFER_ROWS = 3;
const MIN_PET_SIGNS = 3;

function roomOf({ rows, pieces }: Page): string | undefined {
    const isRoom = (text: string): boolean =>
        text.length <= MAX_ROOM_LENGTH &&
        ![SAYS.notAPlace, SAYS.room].some((words) => words.isExactly(text)) &&
        !SAYS.venueTopic.test(text) &&
        !ONLY_A_COUNT.isExactly(text.replace(/^\d+ |,.*/g, '')) &&
        /\p{L}{4}/u.test(text) &&
        !/[€£$:]|\d[.,]\d\d/.test(text);
    const underHeader = pieces.find(({ header, text }) => header && SAYS.room.isExactly(header.text) && isRoom(text));
    if (underHeader) return underHeader.text;
    const found = findLabelled(rows, SAYS.room, (text) => (isRoom(text) ? text.replace(/ \([^)]*$/, '') : undefined));
    return found.find(
        ({ before, place, label, row }) =>
            before === '' && (place === 'next-cell' || rows[row]?.text.includes(`${label}:`)),
    )?.value;
}

function freeCancellationOf({ rows, context }: Page, first: Day): Day | undefined {
    const read = (text: string): Day | undefined => {
        const day = findDays(text, context).find(({ form, start }) => form !== 'relative' && start < 50);
        const lead = text.slice(0, day?.start);
        return day && day.day <= first && SAYS.until.test(lead) && !/\bnot\b/.test(lead) ? day.day : undefined;
    };
    return findLabelled(rows, SAYS.freeCancellation, read)[0]?.value;
}

function hotelOf(part: Page, { first, last }: Stay): HotelFacts {
    return {
        kind: 'hotel',
        startLocal: withCheckTime(part, 'start', first),
        endLocal: last && withCheckTime(part, 'end', last),
        ...findVenue(part, 'lodging'),
        // With several rooms, a count may be of one room or of all.
        guests: hasSeveralRooms(part) ? undefined : findHeadCount(part),
        room: roomOf(part),
        freeCancellationUntil: freeCancellationOf(part, first),
    };
}

/** A sender names the hotel either over each stay's days or under them. A part runs to the next stay or leg. */
function partsOfStays(page: Page, stays: Stay[], legRows: number[]): Page[] {
    const venueRows = rowsOfVenues(page);
    const heads = stays.map(({ firstRow }, index) => {
        const taken = [stays[index - 1]?.lastRow ?? 0, ...legRows.filter((row) => row < firstRow)];
        return venueRows.find((row) => row > Math.max(...taken, firstRow - MAX_LEAD_ROWS) && row <= firstRow);
    });
    const starts = stays.map(({ firstRow }, index) => (heads[0] && heads[index]) ?? firstRow - 1);
    return stays.map(({ lastRow }, index) => {
        const end = Math.min(starts[index + 1] ?? Infinity, ...legRows.filter((row) => row > lastRow));
        return partOf(page, starts[index] ?? 1, Math.max(end, lastRow + 1));
    });
}

/** Pets have suites, nights and check-in times too, and may be called guests. They are never counted as adults. */
function isForPets({ letter, rows }: Page, { name = '' }: HotelFacts): boolean {
    const text = rows.map((row) => row.text).join('\n');
    const cares = new Set(SAYS.petCare.findAll(text).map(({ start, end }) => fold(text.slice(start, end))));
    const isNamedSo = [letter.from.name, letter.subject, name].some(SAYS.petHotel.test);
    return (isNamedSo || cares.size + Number(SAYS.petHotel.test(text)) >= MIN_PET_SIGNS) && !SAYS.adults.test(text);
}

/** `legRows` are where the page's flights and trains are. */
export function readHotels(page: Page, legRows: number[]): { booking: HotelFacts; row: number }[] {
    const { subject } = page.letter;
    const hasLegs = legRows.length > 0;
    if (page.days.length === 0 || (!hasLegs && NOT_A_STAY.test(subject) && !STAYING.test(subject))) return [];
    const stays = findStays(page, hasLegs);
    const parts = hasLegs || stays.length > 1 ? partsOfStays(page, stays, legRows) : [page];

    const hotels = stays.flatMap((stay, index) => {
        const booking = hotelOf(parts[index] as Page, stay);
        if (isForPets(page, booking)) return [];
        const isOffered = page.rows
            .slice(stay.firstRow - 1, stay.lastRow + OFFER_ROWS)
            .some(({ text }) => SAYS.offer.test(text));
        const isMain = index === 0 && !hasLegs;
        // Confirmations come with offers of hotels for the same days, which have no address or room.
        const isDetailed = (booking.address ?? booking.room) !== undefined;
        const isPlainlyBooked =
            STAYING.test(subject) || (isDetailed && page.rows.some(({ text }) => SAYS.checkIn.test(text)));
        return (isOffered ? isMain && isPlainlyBooked : isMain || isDetailed) ? [{ stay, booking }] : [];
    });
    const isAlone = !hasLegs && hotels.length === 1 && stays.length > 1;
    return hotels.map(({ stay, booking }) => ({
        booking: isAlone ? { ...booking, ...findVenue(page, 'lodging') } : booking,
        row: stay.firstRow,
    }));
}
