/** Sorts notices into cards again whenever one is added, muted or removed, and keeps what the user did. */
import { v7 as newId } from 'uuid';
import type { Mailbox } from '@/runtime/services';
import { followWithCalendar } from './calendar-entry';
import { currentRevision, type Card } from './card';
import { groupNotices } from './merging/grouping';
import { byArrival, isUpdate, type Notice } from './merging/notice';
import { summarise } from './merging/summary';
import { cardsNear, deleteCard, saveCard } from './store';

/** A card keeps its first notice, on which trust rests, and its newest. */
const MAX_NOTICES = 30;

function trimmed(group: Notice[]): Notice[] {
    const [first] = group.toSorted(byArrival);
    return group.filter((notice, index) => notice === first || index > group.length - MAX_NOTICES);
}

/** A card lives on in the group that holds its first notice with facts and a say. */
function heirOf(card: Card, groups: Notice[][]): Notice[] | undefined {
    const ownIds = new Set(card.notices.map(({ id }) => id));
    const weakness = ({ isMuted, news }: Notice): number => 2 * Number(isUpdate(news)) + Number(isMuted);
    const [anchor] = groups
        .flat()
        .filter(({ id }) => ownIds.has(id))
        .sort((a, b) => weakness(a) - weakness(b) || byArrival(a, b));
    return groups.find((group) => anchor && group.includes(anchor));
}

/** Deleting a receipt or a cancellation for good takes its words away, but must not bring the card back. */
function keptClosed(card: Card, before: Card | undefined): Card {
    if (!before?.summary?.outcome || card.summary?.outcome) return card;
    const reason = before.summary.outcome === 'cancelled' ? 'removed' : 'done';
    return {
        ...card,
        choices: { ...card.choices, answer: undefined, dismissal: { reason, revision: currentRevision(card) } },
    };
}

interface Replacement {
    messageId: string;
    /** The cards that the message is in now. */
    cards: Card[];
    /** What it says from here on. */
    notices: Notice[];
    isDeleted?: boolean;
}

export async function replaceNotices(mailbox: Mailbox, replacement: Replacement): Promise<void> {
    const { messageId, cards, notices, isDeleted } = replacement;
    const former = cards.flatMap((card) => card.notices).filter((notice) => notice.messageId === messageId);
    const near = await cardsNear(mailbox, [...former, ...notices]);
    const before = [...new Map([...cards, ...near].map((card) => [card.id, card])).values()];
    const others = before.flatMap((card) => card.notices).filter((notice) => notice.messageId !== messageId);
    const groups = groupNotices([...others, ...notices]);
    // When two cards turn out to be one, the older one that the user could see is kept.
    before.sort((a, b) => Number(!a.summary) - Number(!b.summary) || (a.id < b.id ? -1 : 1));
    const heirs = new Map(before.map((card) => [card, heirOf(card, groups)]));
    const gone = new Set(before);

    for (const group of groups) {
        const forebears = before.filter((card) => heirs.get(card) === group);
        const [kept] = forebears;
        const regrouped: Card = {
            id: kept?.id ?? newId(),
            notices: trimmed(group),
            summary: summarise(group, groups),
            choices: Object.assign({}, ...forebears.map(({ choices }) => choices).reverse()),
        };
        const card = isDeleted ? keptClosed(regrouped, kept) : regrouped;
        if (kept) gone.delete(kept);
        if (JSON.stringify(card) === JSON.stringify(kept)) continue;
        await saveCard(mailbox, card);
        if (card.choices.hasCalendarEntry) await followWithCalendar(mailbox, card);
    }
    for (const { id } of gone) await deleteCard(mailbox, id);
}
