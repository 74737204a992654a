/** Finds the bookings in a letter: each source is read alone, then all are merged and checked. */
import type { BookingFacts, BookingUpdate } from '@pfmail/common/booking-facts';
import { addDays } from '@pfmail/common/time';
import type { Letter } from '../documents/letter';
import type { Findings } from '../findings';
import { SAYS } from '../languages/booking-words';
import { checked, hasTime, isLeg, withoutImplausible } from './checks';
import { reservationsOfCalendars } from './from-calendar';
import { type Draft, type Reservation, reservationsOfMarkup } from './from-markup';
import { bookingsOfPage, withSubject } from './from-text';
import { MAX_ROWS, type Page, pageOf } from './layout/page';
import { findNumbers } from './legs/numbers';
import { inOrder, mergeSources, withoutRepeats } from './merge';
import { findReferences, locatorInSubject, type Reference, referencesFor } from './references';
import { type Standing, standingOf } from './standing';

const MAX_BOOKINGS = 30;
const REPLY = /^(?:re|aw|antw|odp|r):/i;

const isDated = (draft: Draft): draft is BookingFacts => draft.startLocal !== undefined;

function referencesOf(letter: Letter): Reference[] {
    const sheets = letter.sheets.length > 0 ? letter.sheets : [{ rows: [] }];
    return sheets.flatMap(({ rows }) => findReferences(withSubject(letter, rows.slice(0, MAX_ROWS))));
}

/** Adverts and people's own plans have routes and times too. Text counts when something says that it was bought. */
function isBought(letter: Letter, standing: Standing, references: Reference[]): boolean {
    if (standing.isNotBought) return false;
    if (references.some(({ list }) => list !== 'looseReference')) return true;
    const hasCode = references.length > 0 || locatorInSubject(letter.subject) !== undefined;
    if (letter.isBulk) return hasCode && standing.isConfirmed;
    return hasCode || (standing.isConfirmed && (!REPLY.test(letter.subject) || SAYS.confirmed.test(letter.subject)));
}

/** One text is often there twice or more, as HTML, plain text and PDF. The fullest reading comes first. */
function readingsOf(pages: Page[], today: string): Draft[][] {
    const worthOf = (booking: Draft): number =>
        Number(hasTime(booking.startLocal)) +
        Number('number' in booking) +
        Number('endLocal' in booking) +
        Number('from' in booking) -
        1;
    const worth = (reading: Draft[]): number => reading.reduce((sum, booking) => sum + worthOf(booking), 0);
    // A stay or a meal that is over is a receipt, or a request for a review.
    const isCurrent = (booking: BookingFacts): boolean => isLeg(booking) || booking.startLocal >= addDays(today, -1);
    return pages
        .map((page) => withoutRepeats(bookingsOfPage(page).filter(isCurrent)))
        .sort((a, b) => worth(b) - worth(a));
}

function cancellationOf(draft: Draft): BookingUpdate {
    const { kind, reference, startLocal } = draft;
    const isOneLeg = kind === 'flight' || kind === 'train';
    return withoutImplausible({
        kind,
        status: 'cancelled',
        reference,
        number: isOneLeg ? draft.number : undefined,
        startLocal: isOneLeg || !reference ? startLocal : undefined,
    });
}

/** A sentence that names a flight or a train ends that one; otherwise the whole booking ends. */
function statedCancellations(
    letter: Letter,
    sentence: string,
    drafts: Draft[],
    references: Reference[],
): BookingUpdate[] {
    const { flight, train } = findNumbers(
        pageOf(
            letter,
            withSubject(letter, [{ cells: [{ text: sentence, column: 0 }], text: sentence, block: 0 }]),
            false,
        ),
    );
    const text = `${letter.subject} ${sentence}`;
    const kinds = [
        ['flight', SAYS.flight],
        ['train', SAYS.train],
        ['hotel', SAYS.lodging],
        ['restaurant', SAYS.dining],
    ] as const;
    const kind = drafts[0]?.kind ?? kinds.find(([, words]) => words.test(text))?.[0];
    const number = kind === 'flight' || kind === 'train' ? { flight, train }[kind][0]?.value : undefined;
    const reference = drafts[0]?.reference ?? referencesFor(kind ?? 'hotel', references)[0]?.value;
    if (kind && number)
        return [
            withoutImplausible({
                kind,
                status: 'cancelled',
                reference,
                number,
                startLocal: drafts.find((draft) => 'number' in draft && draft.number === number)?.startLocal,
            }),
        ];
    const isWhole = SAYS.looseReference.test(text) && reference !== undefined;
    if (drafts.length > 0 && !isWhole) return drafts.map(cancellationOf);
    const isAboutBooking = kind !== undefined || SAYS.booking.test(text);
    const isOneKind = drafts.every((draft) => draft.kind === kind);
    return reference && isAboutBooking
        ? [{ kind: (isOneKind && kind) || 'booking', status: 'cancelled', reference }]
        : [];
}

function draftsWith(status: Reservation['status'], reservations: Reservation[]): Draft[] {
    return withoutRepeats(reservations.filter((each) => each.status === status).map(({ draft }) => draft));
}

export function readBookings(letter: Letter): Partial<Findings> {
    const standing = standingOf(letter);
    const markup = reservationsOfMarkup(letter);
    if (!standing && markup.length === 0 && letter.calendars.length === 0) return {};

    const references = standing || markup.length > 0 ? referencesOf(letter) : [];
    const isTextBought = standing !== undefined && isBought(letter, standing, references);
    const calendar = reservationsOfCalendars(letter, isTextBought);
    const structured = [...markup, ...calendar];
    const cancelled = draftsWith('cancelled', structured);
    const isConfirmed = structured.some(({ status }) => status === 'confirmed');
    if (!isConfirmed && (structured.length > 0 || !isTextBought)) return { updates: cancelled.map(cancellationOf) };

    const pages = letter.sheets.map(({ rows }) =>
        pageOf(letter, withSubject(letter, rows), standing?.showsChange ?? false),
    );
    const shownTimes = new Set(
        pages.flatMap((page) => page.times.filter(({ role }) => role !== 'old').map(({ value }) => value)),
    );
    const [marked, texts, events] = [
        draftsWith('confirmed', markup),
        readingsOf(pages, letter.writtenOn),
        draftsWith('confirmed', calendar),
    ];
    const isGone = (draft: Draft): boolean => cancelled.some((each) => each.startLocal === draft.startLocal);
    const drafts = mergeSources([marked, ...texts, events], (time) => shownTimes.has(time))
        .filter((draft) => !isGone(draft))
        .map((draft): Draft => ({
            ...draft,
            reference:
                draft.reference ?? referencesFor(draft.kind, references)[0]?.value ?? locatorInSubject(letter.subject),
        }));

    const updates = cancelled.map(cancellationOf);
    const hasReplacement = pages.some((page) => page.hasNewSection) && drafts.length > 0;
    if (standing?.cancellation && cancelled.length === 0) {
        updates.push(
            ...statedCancellations(letter, standing.cancellation, hasReplacement ? [] : drafts, references).filter(
                (update) => !hasReplacement || update.number,
            ),
        );
        if (!hasReplacement) return { updates };
    }
    return { bookings: inOrder(drafts.filter(isDated).slice(0, MAX_BOOKINGS).map(checked)), updates };
}
