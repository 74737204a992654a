/** Tells what a cancellation ends: one leg, or the whole booking. */
import type { BookingKind, BookingUpdate } from '@pfmail/common/booking-facts';
import type { Letter } from '../documents/letter';
import { SAYS } from '../languages/booking-words';
import { withoutImplausible } from './checks';
import type { Draft } from './from-markup';
import { withSubject } from './from-text';
import { type Page, pageOf, rowOfText } from './layout/page';
import { findNumbers } from './legs/numbers';
import { isLegDraft } from './merge';
import { kindNamedIn, type Reference, referencesFor } from './references';

export function cancellationOf(draft: Draft): BookingUpdate {
    const { kind, reference, startLocal } = draft;
    const which = isLegDraft(draft)
        ? { number: draft.number, startLocal }
        : { startLocal: reference ? undefined : startLocal };
    return withoutImplausible({ kind, status: 'cancelled', reference, ...which });
}

function numbersOn(
    page: Page,
    kind: BookingKind | undefined,
    isWanted: (pieceIndex: number) => boolean = () => true,
): string[] {
    const marks = kind === 'flight' || kind === 'train' ? findNumbers(page)[kind] : [];
    return [...new Set(marks.filter(({ piece }) => isWanted(piece.index)).map(({ value }) => value))];
}

/** A sentence that names a flight or a train ends that one. Otherwise it ends the legs shown, or the booking. */
export function statedCancellations(
    letter: Letter,
    sentence: string,
    drafts: Draft[],
    references: Reference[],
): BookingUpdate[] {
    const text = `${letter.subject} ${sentence}`;
    const kind = drafts[0]?.kind ?? kindNamedIn(text);
    const reference = drafts[0]?.reference ?? referencesFor(kind, references)[0]?.value;

    const numbers = numbersOn(pageOf(letter, withSubject(letter, [rowOfText(sentence)]), false), kind);
    if ((kind === 'flight' || kind === 'train') && numbers.length > 0) {
        return numbers.map((number) =>
            cancellationOf(
                drafts.find((draft) => isLegDraft(draft) && draft.number === number) ?? { kind, reference, number },
            ),
        );
    }
    const endsWholeBooking = reference !== undefined && SAYS.looseReference.test(text);
    if (drafts.length > 0 && !endsWholeBooking) return drafts.map(cancellationOf);
    if (!reference || !(kind ?? SAYS.booking.test(text))) return [];
    return [
        {
            kind: kind && drafts.every((draft) => draft.kind === kind) ? kind : 'booking',
            status: 'cancelled',
            reference,
        },
    ];
}

/** Where a cancelled leg is shown with its replacement, the numbers that are only on the old side have ended. */
export function replacedLegs(page: Page, drafts: Draft[]): BookingUpdate[] {
    const [first] = drafts;
    if (!first || !isLegDraft(first)) return [];
    return numbersOn(page, first.kind, (index) => page.sections[index] !== 'new')
        .filter((number) => !drafts.some((draft) => isLegDraft(draft) && draft.number === number))
        .map((number) => cancellationOf({ kind: first.kind, reference: first.reference, number }));
}
