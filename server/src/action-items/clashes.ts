import type { Occurrence } from '@pfmail/common/action-item-facts';
import type { ActionItem, Invitation } from '@pfmail/common/action-items';
import { occurrencesOf } from '@pfmail/common/needs-you';

function overlap(a: Occurrence, b: Occurrence): boolean {
    // A meeting with no end still takes up the moment that it starts.
    const endOf = ({ eventStart, eventEnd }: Occurrence): number =>
        Math.max(Date.parse(eventEnd ?? eventStart), Date.parse(eventStart) + 1);
    return Date.parse(a.eventStart) < endOf(b) && Date.parse(b.eventStart) < endOf(a);
}

/** Gives a function that names the accepted meeting, if any, at an invitation's next time. Whole days never clash. */
export function clashFinder(items: ActionItem[]): (invitation: Invitation) => string | undefined {
    const accepted = items.filter(
        (item): item is Invitation =>
            item.kind === 'invitation' && item.rsvp === 'yes' && !item.outcome && !item.isAllDay,
    );
    return (invitation) => {
        if (invitation.isAllDay) return undefined;
        const isClash = (other: Invitation): boolean =>
            other.uid !== invitation.uid && occurrencesOf(other).some((each) => overlap(each, invitation));
        return accepted.find(isClash)?.title;
    };
}
