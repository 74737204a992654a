/** What a group of notices adds up to. */
import { known } from '@/reading/extraction/known';
import type { BillFacts, InvitationFacts, ParcelFacts } from '@pfmail/common/action-item-facts';
import type { Bill, Invitation, Outcome, Parcel } from '@pfmail/common/action-items';
import { occurrencesOf } from '@pfmail/common/needs-you';
import { withoutExceptions } from '@pfmail/common/series';
import {
    factsIn,
    isBill,
    isInvitation,
    isParcel,
    isUpdate,
    latest,
    revisionOf,
    type BillNotice,
    type ParcelNotice,
    type InvitationNotice,
    type Notice,
} from './notice';
import { parcelOutcome } from './same-parcel';
import { mayChange } from './trust';

export interface Summary {
    facts:
        | (InvitationFacts & Pick<Invitation, 'previous'>)
        | (BillFacts & Pick<Bill, 'previous'>)
        | (ParcelFacts & Pick<Parcel, 'previous'>);
    outcome?: Outcome;
    /** The revision that last moved a meeting or changed a bill. What the user chose before it no longer holds. */
    changedIn?: string;
}

/** The old values of what moved. A series sent again later starts at a later occurrence, which is no move. */
function movedFrom(before: InvitationFacts, after: InvitationFacts): Invitation['previous'] {
    const same = occurrencesOf(before).find(({ eventStart }) => eventStart === after.eventStart);
    const { eventStart, eventEnd, location, recurrenceRule } = before;
    const patternOf = (rule = ''): string =>
        rule
            .split(';')
            .filter((part) => !/^(UNTIL|COUNT|WKST)=/.test(part))
            .sort()
            .join();
    const previous = {
        ...((!same || same.eventEnd !== after.eventEnd) && { eventStart, eventEnd }),
        ...(location !== undefined && location !== after.location && { location }),
        ...(patternOf(recurrenceRule) !== patternOf(after.recurrenceRule) && { recurrenceRule: recurrenceRule ?? '' }),
    };
    return Object.keys(previous).length > 0 ? previous : undefined;
}

function lastChange<Facts, Change>(
    steps: { facts: Facts; notice: Notice }[],
    changeBetween: (before: Facts, after: Facts) => Change | undefined,
): { previous?: Change; changedIn?: string } {
    const changes = steps.map(({ facts, notice }, index) => {
        const before = steps[index - 1];
        return { previous: before && changeBetween(before.facts, facts), changedIn: revisionOf(notice) };
    });
    return changes.findLast(({ previous }) => previous) ?? {};
}

/** The card as it stood after each notice that gave facts. */
function stepsOf<Each extends Notice, Facts>(
    group: Each[],
    fold: (notices: Each[]) => Facts | undefined,
): { facts: Facts; notice: Notice }[] {
    return group.flatMap((notice, index) => {
        const facts = isUpdate(notice.news) ? undefined : fold(group.slice(0, index + 1));
        return facts ? { facts, notice } : [];
    });
}

/** `related` holds the other cards of the series: the whole of it, and the occurrences that were changed alone. */
function summariseInvitation(group: InvitationNotice[], related: InvitationNotice[][]): Summary | undefined {
    const steps = stepsOf(group, (notices) => factsIn(notices).at(-1));
    const [facts, newest] = [steps.at(-1)?.facts, group.at(-1)];
    if (!facts || !newest) return undefined;
    const others = related
        .flatMap((other) => other.slice(-1))
        .filter((other) => other.news.uid === facts.uid && group.some((own) => mayChange(other, own)));
    const { previous, changedIn } = lastChange(steps, movedFrom);

    if (facts.recurrenceId) {
        const isSeriesOff = others.some(
            ({ news, writtenAt }) => isUpdate(news) && !news.recurrenceId && writtenAt >= newest.writtenAt,
        );
        const moved =
            facts.recurrenceId === facts.eventStart || facts.isAllDay ? undefined : { eventStart: facts.recurrenceId };
        return {
            facts: { ...facts, previous: previous ?? moved },
            changedIn,
            outcome: isUpdate(newest.news) || isSeriesOff ? 'cancelled' : undefined,
        };
    }
    // A change that brings a rule of its own lists its later occurrences itself.
    const exceptions = others.map(({ news }) => ({
        ...news,
        movedTo: isUpdate(news) || news.laterOccurrences ? undefined : news,
    }));
    const [next, ...later] = withoutExceptions(occurrencesOf(facts), exceptions);
    return {
        facts: { ...facts, ...next, laterOccurrences: later.length > 0 ? later : undefined, previous },
        changedIn,
        outcome: isUpdate(newest.news) || !next ? 'cancelled' : undefined,
    };
}

function foldBill(notices: BillNotice[]): BillFacts {
    const bills = factsIn(notices);
    const priced = bills.findLast(({ amount }) => amount);
    return {
        kind: 'bill',
        payee: latest(bills.toReversed(), 'payee'),
        amount: priced?.amount,
        currency: priced?.currency ?? latest(bills, 'currency'),
        dueDate: latest(bills, 'dueDate'),
        isCollected: bills.findLast(({ dueDate }) => dueDate)?.isCollected ?? bills.at(-1)?.isCollected,
        reference: latest(bills, 'reference'),
        accountNumber: latest(bills, 'accountNumber'),
    };
}

function summariseBill(group: BillNotice[]): Summary | undefined {
    const steps = stepsOf(group, foldBill);
    const facts = steps.at(-1)?.facts;
    const { previous, changedIn } = lastChange(steps, (before, after) => {
        const [amount, dueDate] = (['amount', 'dueDate'] as const).map((key) =>
            before[key] === after[key] ? undefined : before[key],
        );
        return (amount ?? dueDate) ? { amount, dueDate } : undefined;
    });
    return (
        facts && { facts: { ...facts, previous }, changedIn, outcome: steps.length < group.length ? 'paid' : undefined }
    );
}

function foldParcel(notices: ParcelNotice[]): ParcelFacts {
    const parcels = factsIn(notices);
    // A delay that gives no new day still takes the old one away.
    const timed = parcels.findLast(({ arrivalDate, progress }) => arrivalDate ?? progress === 'delayed');
    const slotted = parcels.findLast(
        ({ arrivalDate, slotEnd, slotStart }) => (slotStart ?? slotEnd) && arrivalDate === timed?.arrivalDate,
    );
    // A carrier knows less of the shop than the mail that has the order number.
    const fromShop = parcels.find(({ shop, orderNumber }) => shop && orderNumber);
    return {
        kind: 'parcel',
        shop: fromShop?.shop ?? latest(parcels.toReversed(), 'shop'),
        carrier: latest(parcels, 'carrier'),
        trackingNumber: latest(parcels, 'trackingNumber'),
        orderNumber: latest(parcels, 'orderNumber'),
        arrivalFrom: timed?.arrivalFrom,
        arrivalDate: timed?.arrivalDate,
        slotStart: slotted?.slotStart,
        slotEnd: slotted?.slotEnd,
        progress: latest(parcels, 'progress'),
    };
}

function summariseParcel(group: ParcelNotice[]): Summary | undefined {
    const steps = stepsOf(group, foldParcel);
    const facts = steps.at(-1)?.facts;
    if (!facts || steps.every((step) => !step.facts.arrivalDate)) return undefined;
    const outcome = parcelOutcome(group);
    // A later day means that it will be brought after all.
    const newest = group.findLast(({ news }) => isUpdate(news) || news.arrivalDate);
    if (!outcome && newest && isUpdate(newest.news)) {
        const { kind, shop, carrier, trackingNumber, orderNumber } = { ...newest.news, ...known(facts) };
        return { facts: { kind, shop, carrier, trackingNumber, orderNumber, progress: 'ready-for-collection' } };
    }
    const { previous } = lastChange(steps, ({ arrivalDate }, after) =>
        arrivalDate && arrivalDate < (after.arrivalDate ?? '~') ? { arrivalDate } : undefined,
    );
    return { facts: { ...facts, previous }, outcome };
}

/** Undefined while the group has only a receipt that came before its bill, or news of a parcel without a day. */
export function summarise(group: Notice[], allGroups: Notice[][]): Summary | undefined {
    const kind = group[0]?.news.kind;
    if (kind === 'bill') return summariseBill(group.filter(isBill));
    if (kind === 'parcel') return summariseParcel(group.filter(isParcel));
    const invitationsIn = (notices: Notice[]): InvitationNotice[] => notices.filter(isInvitation);
    return summariseInvitation(invitationsIn(group), allGroups.filter((other) => other !== group).map(invitationsIn));
}
