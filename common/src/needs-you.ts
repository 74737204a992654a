/** What "Needs you" holds, and in what order. The app runs this over its cache as time passes, online or not. */
import type { Occurrence } from './action-item-facts';
import type { ActionItem, ActionItemKind, ActionItemStatus, Invitation } from './action-items';
import type { Day } from './api';
import { addDays, dayIn, daysBetween, isDay, momentAt } from './time';

const BILL_DAYS_AHEAD = 7;
export const BILL_DAYS_OVERDUE = 3;
const PARCEL_DAYS_AHEAD = 3;
const UNDATED_PARCEL_DAYS = 14;

export const KINDS_IN_ORDER: ActionItemKind[] = ['invitation', 'bill', 'parcel'];

/** Now, where the user is. */
export interface Present {
    now: number;
    today: Day;
    timeZone: string;
}

export function presentIn(timeZone: string, now: number): Present {
    return { now, timeZone, today: dayIn(now, timeZone) };
}

type Series = Occurrence & Pick<Invitation, 'laterOccurrences'>;

function isAhead({ eventStart }: Occurrence, { now, today }: Present): boolean {
    return isDay(eventStart) ? eventStart > today : Date.parse(eventStart) > now;
}

export function occurrencesOf({ eventStart, eventEnd, laterOccurrences = [] }: Series): Occurrence[] {
    return [{ eventStart, eventEnd }, ...laterOccurrences];
}

function atNextOccurrence(invitation: Invitation, present: Present): Invitation {
    if (!invitation.laterOccurrences || isAhead(invitation, present)) return invitation;
    const all = occurrencesOf(invitation);
    const [next = all[all.length - 1], ...laterOccurrences] = all.filter((occurrence) => isAhead(occurrence, present));
    return { ...invitation, eventEnd: undefined, ...next, laterOccurrences };
}

export function hasPassed(item: ActionItem, present: Present): boolean {
    if (item.kind === 'invitation') return !isAhead(item, present);
    if (item.kind === 'parcel')
        return (item.arrivalDate ?? addDays(item.lastNewsAt.slice(0, 10), UNDATED_PARCEL_DAYS)) < present.today;
    return item.dueDate !== undefined && daysBetween(item.dueDate, present.today) > BILL_DAYS_OVERDUE;
}

function statusOf(item: ActionItem, present: Present): ActionItemStatus {
    if (item.outcome || item.dismissal) return 'dismissed';
    if (item.kind === 'invitation' && item.rsvp) return 'answered';
    if (item.kind === 'bill' && item.remindedAt) return 'reminded';
    return hasPassed(item, present) ? 'expired' : 'open';
}

/** The item with its status, and a series' next occurrence, brought up to date. */
export function asOf(item: ActionItem, present: Present): ActionItem {
    const current = item.kind === 'invitation' ? atNextOccurrence(item, present) : item;
    return { ...current, status: statusOf(current, present) };
}

/** The day that an item is about; for a range, its first. A parcel that waits can be fetched today. */
function dayOf(item: ActionItem, { timeZone, today }: Present): Day | undefined {
    if (item.kind === 'bill') return item.dueDate;
    if (item.kind === 'parcel')
        return item.progress === 'ready-for-collection' ? today : (item.arrivalFrom ?? item.arrivalDate);
    return isDay(item.eventStart) ? item.eventStart : dayIn(Date.parse(item.eventStart), timeZone);
}

export const SHELVES = ['now', 'overdue', 'later', 'reminded', 'answered', 'undated', 'dismissed'] as const;
export type Shelf = (typeof SHELVES)[number];

/** Where an up-to-date item is listed. `now` is "Needs you"; "Show all" adds the rest. What is over has no place. */
export function shelfOf(item: ActionItem, present: Present): Shelf | undefined {
    if (item.outcome || (item.snoozedUntil && Date.parse(item.snoozedUntil) > present.now)) return undefined;
    if (hasPassed(item, present)) {
        return item.kind === 'bill' && !item.isCollected && !item.dismissal ? 'overdue' : undefined;
    }
    if (item.status !== 'open') return item.status === 'expired' ? undefined : item.status;
    if (item.kind === 'invitation') return 'now';
    const day = dayOf(item, present);
    if (!day) return 'undated';
    return daysBetween(present.today, day) <= (item.kind === 'bill' ? BILL_DAYS_AHEAD : PARCEL_DAYS_AHEAD)
        ? 'now'
        : 'later';
}

function timeOf(item: ActionItem, present: Present): string {
    if (item.kind === 'bill') return item.dueDate ?? '~';
    if (item.kind === 'parcel')
        return `${dayOf(item, present) ?? '~'} ${item.arrivalDate} ${item.slotStart ?? item.slotEnd ?? '~'}`;
    return (
        isDay(item.eventStart) ? momentAt(item.eventStart, present.timeZone) : new Date(item.eventStart)
    ).toISOString();
}

/** Up to date and in order: invitations, bills, then parcels, each with the soonest first. */
export function inOrder(items: ActionItem[], present: Present): ActionItem[] {
    return items
        .map((item) => asOf(item, present))
        .map((item) => ({ item, rank: `${KINDS_IN_ORDER.indexOf(item.kind)} ${timeOf(item, present)} ${item.id}` }))
        .sort((a, b) => (a.rank < b.rank ? -1 : 1))
        .map(({ item }) => item);
}

export function needsYou(items: ActionItem[], present: Present): ActionItem[] {
    return inOrder(items, present).filter((item) => shelfOf(item, present) === 'now');
}
