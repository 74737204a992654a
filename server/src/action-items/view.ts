/** A stored card as the API shows it. */
import type { InvitationFacts, Occurrence } from '@pfmail/common/action-item-facts';
import type { ActionItem, Invitation } from '@pfmail/common/action-items';
import { isDiscarded } from '@pfmail/common/message-lists';
import { asOf, occurrencesOf, type Present } from '@pfmail/common/needs-you';
import { instantOf, momentAt } from '@pfmail/common/time';
import { lastWrittenAt, stillHolding, type Card } from './card';
import { byArrival, isUpdate, type Notice } from './merging/notice';

const isKept = (notice: Notice): boolean => !isDiscarded(notice);

/** Junk and Trash give no cards, so one of the messages that gave its facts must be elsewhere. */
export function isShown({ notices }: Card): boolean {
    return notices.some((notice) => isKept(notice) && !isUpdate(notice.news));
}

/** A floating time is that wall clock wherever the user is (RFC 5545 §3.3.5). */
function anchored<Facts extends InvitationFacts & Pick<Invitation, 'previous'>>(
    { isFloating, ...facts }: Facts,
    timeZone: string,
): Omit<Facts, 'isFloating'> {
    if (!isFloating) return facts;
    const local = (time: string): string => instantOf(momentAt(time.slice(0, 16), timeZone));
    const inZone = ({ eventStart, eventEnd }: Occurrence): Occurrence => ({
        eventStart: local(eventStart),
        eventEnd: eventEnd && local(eventEnd),
    });
    const [next, ...later] = occurrencesOf(facts).map(inZone);
    const { eventStart, eventEnd } = facts.previous ?? {};
    return {
        ...facts,
        ...next,
        laterOccurrences: later.length > 0 ? later : undefined,
        previous: eventStart ? { ...facts.previous, ...inZone({ eventStart, eventEnd }) } : facts.previous,
    };
}

export function toActionItem(card: Card, present: Present): ActionItem | undefined {
    const { id, notices, summary, choices } = card;
    const [first] = notices.toSorted(byArrival);
    const newest = notices.findLast(isKept) ?? notices.at(-1);
    if (!summary || !first || !newest) return undefined;
    const { facts, outcome } = summary;
    const { name, domain, party, isAuthenticated } = first.sender;
    const state = {
        id,
        messageId: newest.messageId,
        messageIds: [...new Set(notices.map(({ messageId }) => messageId))],
        status: 'open' as const,
        sender: { name, domain, party, isAuthenticated, isFirst: first.isFirstFromSender },
        outcome,
        dismissal: choices.dismissal?.reason,
        snoozedUntil: newest.snoozedUntil ?? undefined,
    };
    const senderName = name || domain;

    if (facts.kind === 'parcel') {
        const title = facts.shop ?? facts.carrier ?? senderName;
        return asOf({ ...facts, ...state, title, lastNewsAt: instantOf(lastWrittenAt(card)) }, present);
    }
    if (facts.kind === 'bill') {
        const correction = stillHolding(card, choices.correction)?.values;
        const bill = { ...facts, ...(correction && { ...correction, isCorrected: true, previous: undefined }) };
        return asOf(
            {
                ...bill,
                ...state,
                title: bill.payee ?? senderName,
                dueAt: bill.dueDate && `${bill.dueDate}T12:00:00Z`,
                remindedAt: choices.reminder?.askedAt,
                reminderSeenFor: choices.reminder?.seenFor,
            },
            present,
        );
    }
    const answer = stillHolding(card, choices.answer);
    return asOf(
        {
            ...anchored(facts, present.timeZone),
            ...state,
            title: facts.title ?? senderName,
            attendee: notices.findLast(({ recipient }) => recipient)?.recipient?.address ?? '',
            dismissal: stillHolding(card, choices.dismissal)?.reason,
            // An answer that never reached the organiser still needs the user.
            rsvp: answer?.hasFailed ? undefined : answer?.rsvp,
            failedRsvp: answer?.hasFailed ? answer.rsvp : undefined,
        },
        present,
    );
}
