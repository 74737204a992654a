/** Finds the bookings in a letter: each source is read alone, then all are merged and checked. */
import type { BookingFacts, BookingUpdate } from '@pfmail/common/booking-facts';
import { isLeg } from '@pfmail/common/bookings';
import { addDays } from '@pfmail/common/time';
import type { Letter } from '../documents/letter';
import type { Findings } from '../findings';
import { cancellationOf, replacedLegs, statedCancellations } from './cancellations';
import { checked } from './checks';
import { reservationsOfCalendars } from './from-calendar';
import { type Draft, type Reservation, reservationsOfMarkup } from './from-markup';
import { bookingsOfPage, withSubject } from './from-text';
import { type Page, pageOf } from './layout/page';
import { operatorMarks } from './legs/operators';
import { inOrder, isLegDraft, mergeSources, withoutRepeats } from './merge';
import { bareLocator, findReferences, locatorInSubject, type Reference, referencesFor } from './references';
import { proofOfPurchase, type Standing, standingOf } from './standing';

interface Reading {
    page: Page;
    drafts: Draft[];
}

const MAX_BOOKINGS = 30;

const isDated = (draft: Draft): draft is BookingFacts => draft.startLocal !== undefined;

function referencesOf(letter: Letter): Reference[] {
    const sheets = letter.sheets.length > 0 ? letter.sheets : [{ rows: [] }];
    return sheets.flatMap(({ rows }) => findReferences(withSubject(letter, rows)));
}

const isWholeLeg = (draft: Draft): boolean => isLegDraft(draft) && Boolean(draft.number && draft.endLocal);
const wholeLegsIn = ({ drafts }: Reading): number => drafts.filter(isWholeLeg).length;

/** What is all over is the subject of a receipt, or of a request for a review. */
function isOver(bookings: BookingFacts[], letter: Letter, standing: Standing | undefined): boolean {
    if (letter.isForwarded || (standing?.confirmation === 'plain' && bookings.every(isLeg))) return false;
    return bookings.every(({ startLocal }) => startLocal < addDays(letter.writtenOn, -1));
}

const startsAllIn = (some: Reading, all: Reading): boolean =>
    some.drafts.every(({ startLocal = '' }) => all.drafts.some((other) => other.startLocal?.startsWith(startLocal)));

/**
 * One text is often there twice or more, as HTML, plain text and PDF. The reading with most whole legs comes first.
 * The plain text is made from the HTML and has lost its layout, so it counts only where it finds all that the HTML does.
 */
function readSheets(pages: Page[], standing: Standing | undefined, references: Reference[]): Reading[] {
    const readings: Reading[] = [];
    for (const [index, page] of pages.entries()) {
        const { letter } = page;
        const html = letter.sheets[index]?.source === 'text' ? readings[0] : undefined;
        if (html && html.drafts.length > 0 && wholeLegsIn(html) === html.drafts.length) continue;
        const found = bookingsOfPage(page);
        const isOneKind = found.every(({ kind }) => kind === found[0]?.kind);
        const bookings = isOneKind ? found.map((booking) => withoutLesserReference(booking, references)) : found;
        const reading = { page, drafts: isOver(bookings, letter, standing) ? [] : withoutRepeats(bookings) };
        if (!html || startsAllIn(html, reading)) readings.push(reading);
    }
    return readings.sort((a, b) => wholeLegsIn(b) - wholeLegsIn(a));
}

function draftsWith(status: Reservation['status'], reservations: Reservation[]): Draft[] {
    return withoutRepeats(reservations.filter((each) => each.status === status).map(({ draft }) => draft));
}

const startsAsOneOf = (drafts: Draft[], { startLocal }: Draft): boolean =>
    drafts.some((other) => other.startLocal === startLocal);

/** The reference is often in the body while the legs are in an attachment. */
function withReference(draft: Draft, letter: Letter, references: Reference[]): Draft {
    const labelled = draft.reference ?? referencesFor(draft.kind, references)[0]?.value;
    const bare =
        labelled ?? locatorInSubject(letter.subject) ?? (draft.kind === 'flight' ? bareLocator(letter) : undefined);
    const isItsNumber = !labelled && isLegDraft(draft) && draft.number?.replace(' ', '') === bare;
    return { ...draft, reference: isItsNumber ? undefined : bare };
}

/** One sheet may have only the order's number, and another the booking's own. */
function withoutLesserReference(booking: BookingFacts, references: Reference[]): BookingFacts {
    const best = referencesFor(booking.kind, references);
    const isLesser = best.length > 0 && !best.some(({ value }) => value === booking.reference);
    return isLesser ? { ...booking, reference: undefined } : booking;
}

function findingsOf(drafts: Draft[], updates: BookingUpdate[]): Partial<Findings> {
    return { bookings: inOrder(drafts.filter(isDated).slice(0, MAX_BOOKINGS).map(checked)), updates };
}

export function readBookings(letter: Letter): Partial<Findings> {
    const standing = standingOf(letter);
    let pages: Page[] | undefined;
    const pagesOf = (): Page[] =>
        (pages ??= letter.sheets.map(({ rows }) =>
            pageOf(letter, withSubject(letter, rows), standing?.showsChange ?? false),
        ));
    const isShown = (time: string): boolean =>
        pagesOf().some(({ times }) => times.some(({ value, role }) => value === time && role !== 'old'));
    const markup = reservationsOfMarkup(letter, isShown);
    if (!standing && markup.length === 0 && letter.calendars.length === 0) return {};

    const references = standing || markup.length > 0 ? referencesOf(letter) : [];
    const proof = standing ? proofOfPurchase(letter, standing, references) : 'none';
    const isOnBooking =
        standing?.isSubjectOnBooking === true && !standing.isNotBought && !letter.isBulk && !standing.invitesToBook;
    const calendar = reservationsOfCalendars(letter, proof === 'whole' || isOnBooking);
    const structured = [...markup, ...calendar];
    const cancelled = draftsWith('cancelled', structured);
    const hasConfirmed = structured.some(({ status }) => status === 'confirmed');
    if (structured.length > 0 ? !hasConfirmed : proof === 'none') return findingsOf([], cancelled.map(cancellationOf));

    const readings = readSheets(pagesOf(), standing, references);
    const sources = [
        draftsWith('confirmed', markup),
        ...readings.map(({ drafts }) => (proof === 'legs' && !hasConfirmed ? drafts.filter(isWholeLeg) : drafts)),
        draftsWith('confirmed', calendar),
    ];
    const isOperator = (name: string | undefined): boolean =>
        pagesOf().some(({ pieces }) => operatorMarks(pieces).some(({ value }) => value === name));
    // A traveller on the waiting list for a better cabin has the same flight twice.
    const unbought = draftsWith('not-bought', markup).filter((draft) => !startsAsOneOf(sources[0] ?? [], draft));
    const drafts = mergeSources(sources, { isShown, isOperator })
        .filter((draft) => !startsAsOneOf([...cancelled, ...unbought], draft))
        .map((draft) => withReference(draft, letter, references));

    // Senders leave "confirmed" in the markup of a cancellation, but only the subject is sure enough to overrule it.
    const sentence = hasConfirmed && standing?.cancellation !== letter.subject ? undefined : standing?.cancellation;
    if (!sentence || cancelled.length > 0) return findingsOf(drafts, cancelled.map(cancellationOf));
    const withReplacement = drafts.length > 0 && pagesOf().find((page) => page.sections.length > 0);
    if (withReplacement) return findingsOf(drafts, replacedLegs(withReplacement, drafts));
    return findingsOf([], statedCancellations(letter, sentence, drafts, references));
}
